import { useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  PixelRatio,
  StyleSheet,
  Text,
  type TextLayoutEvent,
  type TextProps,
  View,
} from 'react-native';
import { ELLIPSIS, findCutOffset } from '../text/truncation';
import { typography } from '../theme';
import { getTextContent, mapTextChildren } from './textChildren';

const DEFAULT_LINE_HEIGHT_RATIO = 1.2;
/** Exceeds the height of any line. */
const OVERFLOW_HEIGHT = 200;

interface TruncatedTextProps extends TextProps {
  numberOfLines: number;
  maxFontSizeMultiplier: number;
}

/**
 * Ends the last line with an ellipsis at `findCutOffset`, whereas the platforms cut at any character ("digoxin 25…").
 * One more line is laid out and clipped, so that `onTextLayout` reports how much fits. The text after the cut is
 * transparent, so screen readers still read it. The `key` must change with the text.
 */
export function TruncatedText({
  numberOfLines,
  style,
  children,
  ...textProps
}: TruncatedTextProps) {
  const text = getTextContent(children);
  const [cutOffset, setCutOffset] = useState(text.length);
  const widthRef = useRef(Infinity);
  const isCut = cutOffset < text.length;
  const {
    color,
    fontSize = typography.body.fontSize,
    fontStyle,
    fontVariant,
    fontWeight,
    letterSpacing,
    lineHeight = Math.round(fontSize * DEFAULT_LINE_HEIGHT_RATIO),
    textAlign,
    writingDirection,
    ...frameStyle
  } = StyleSheet.flatten(style) ?? {};
  const scaledLineHeight =
    lineHeight *
    Math.min(PixelRatio.getFontScale(), textProps.maxFontSizeMultiplier);

  /** Only shortens, until the ellipsis is on a visible line. */
  function handleTextLayout({ nativeEvent: { lines } }: TextLayoutEvent): void {
    const visibleLength = lines
      .slice(0, numberOfLines)
      .reduce((length, line) => length + line.text.length, 0);
    if (lines.length > numberOfLines && visibleLength <= cutOffset) {
      setCutOffset(
        findCutOffset(
          text,
          Math.min(visibleLength, Math.max(0, cutOffset - 1)),
        ),
      );
    }
  }

  /** Measures again in a wider frame. The ellipsis itself widens the frame by less than a line's height. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isCut && layout.width > widthRef.current + scaledLineHeight) {
      setCutOffset(text.length);
    }
    widthRef.current = layout.width;
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.frame,
        frameStyle,
        { maxHeight: numberOfLines * scaledLineHeight },
      ]}
    >
      <View style={styles.overflowSpacer} />
      <Text
        {...textProps}
        numberOfLines={numberOfLines + 1}
        onTextLayout={handleTextLayout}
        style={[
          styles.overflowingText,
          {
            color,
            fontSize,
            fontStyle,
            fontVariant,
            fontWeight,
            letterSpacing,
            lineHeight,
            textAlign,
            writingDirection,
          },
        ]}
      >
        {isCut ? (
          <>
            {mapTextChildren(children, (part, offset) =>
              part.slice(0, Math.max(0, cutOffset - offset)),
            )}
            <Text aria-hidden>{ELLIPSIS}</Text>
            <Text style={styles.remainder}>{text.slice(cutOffset)}</Text>
          </>
        ) : (
          children
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', overflow: 'hidden' },
  // Yoga limits a child to its parent's `maxHeight` less the child's margins. These two margins cancel and lift that limit.
  overflowSpacer: { marginTop: OVERFLOW_HEIGHT },
  overflowingText: { marginTop: -OVERFLOW_HEIGHT },
  remainder: { opacity: 0 },
});
