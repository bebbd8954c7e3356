import { type ReactNode, useContext } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { findDirectionMarks, hasRightToLeftText } from '../text/textDirection';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  typography,
  type TextVariant,
  type ThemeColors,
} from '../theme';
import { MaxFontScaleContext } from './CompactTextScope';
import { getTextContent, mapTextChildren } from './textChildren';
import { TruncatedText } from './TruncatedText';

/** Text of this size is large already, and doubling it would break words. */
const MIN_TITLE_FONT_SIZE = typography.title.fontSize;
/** A word of 14 letters still fits a 360 dp screen. */
const MAX_SCALED_TITLE_FONT_SIZE = 36;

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

function insertDirectionMarks(children: ReactNode): ReactNode {
  const marks = findDirectionMarks(getTextContent(children));
  return mapTextChildren(children, (text, offset) =>
    text
      .split('')
      .map((codeUnit, index) => (marks.get(offset + index) ?? '') + codeUnit)
      .join(''),
  );
}

/**
 * Keeps a number whole and beside its unit, both where `numberOfLines` cuts the text and in mixed-direction text.
 * All text must be in `children`, at any depth: text that a nested component renders itself cannot be read.
 */
export function AppText({
  variant = 'body',
  tone = 'primary',
  weight,
  align,
  hasTabularNumerals = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const toneStyles = useToneStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  const { fontSize } = typography[variant];
  const text = getTextContent(children);
  const { adjustsFontSizeToFit, numberOfLines: regularLineCount } = textProps;
  const maxFontSizeMultiplier =
    textProps.maxFontSizeMultiplier ??
    (fontSize >= MIN_TITLE_FONT_SIZE
      ? Math.min(COMPACT_MAX_FONT_SCALE, MAX_SCALED_TITLE_FONT_SIZE / fontSize)
      : maxFontScale);
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  // Large text gets more lines, so that it is cut at about the same word.
  const numberOfLines =
    regularLineCount && regularLineCount * Math.max(1, Math.round(fontScale));
  const props = {
    ...textProps,
    maxFontSizeMultiplier,
    numberOfLines,
    style: [
      styles.base,
      styles[variant],
      toneStyles[tone],
      weight !== undefined && { fontWeight: weight },
      align !== undefined && { textAlign: align },
      hasTabularNumerals && styles.tabularNumerals,
      style,
    ],
    children: hasRightToLeftText(text)
      ? insertDirectionMarks(children)
      : children,
  };
  // Text without a number takes the platform's ellipsis, which needs no measurement.
  return numberOfLines && !adjustsFontSizeToFit && /\p{N}/u.test(text) ? (
    <TruncatedText
      key={`${numberOfLines}/${text}`}
      {...props}
      numberOfLines={numberOfLines}
    />
  ) : (
    <Text {...props} />
  );
}

const useToneStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(TEXT_TONE_COLORS).map(([tone, colorName]) => [
      tone,
      { color: colors[colorName] },
    ]),
  ),
);

const styles = StyleSheet.create({
  ...typography,
  base: { writingDirection: 'auto' },
  tabularNumerals: { fontVariant: ['tabular-nums'] },
});
