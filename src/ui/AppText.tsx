import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  typography,
  useTheme,
  type TextVariant,
  type ThemeColors,
} from '../theme';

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
  return (
    <Text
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
