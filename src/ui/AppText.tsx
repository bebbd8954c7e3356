import { useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  typography,
  useTheme,
  type TextVariant,
  type ThemeColors,
} from '../theme';
import { MaxFontScaleContext } from './CompactTextScope';

/** Text of this size is large already, and doubling it would break words. */
const MIN_TITLE_FONT_SIZE = typography.title.fontSize;

export const TEXT_TONE_COLORS = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  tertiary: 'textTertiary',
  accent: 'accentText',
  danger: 'dangerText',
  success: 'successText',
  warning: 'warningText',
  onAccent: 'textOnAccent',
  inverted: 'textInverted',
} as const satisfies Record<string, keyof ThemeColors>;

export type TextTone = keyof typeof TEXT_TONE_COLORS;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: TextStyle['fontWeight'];
  /** By default, alignment follows the direction of the text's own script. */
  align?: TextStyle['textAlign'];
  hasTabularNumerals?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  weight,
  align,
  hasTabularNumerals = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = typography[variant].fontSize >= MIN_TITLE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? COMPACT_MAX_FONT_SCALE : maxFontScale}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[TEXT_TONE_COLORS[tone]] },
        weight !== undefined && { fontWeight: weight },
        align !== undefined && { textAlign: align },
        hasTabularNumerals && styles.tabularNumerals,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { writingDirection: 'auto' },
  tabularNumerals: { fontVariant: ['tabular-nums'] },
});
