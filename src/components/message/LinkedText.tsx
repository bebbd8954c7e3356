import { StyleSheet, Text } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { isolateSpans } from '../../services/features/text/isolateSpans';
import type { TextSpan } from '../../services/features/text/textSpans';
import { useTheme } from '../../theme';
import { AppText, type AppTextProps } from '../../ui';
import { useMatchHighlighter } from '../highlighting/HighlightedText';
import { useTextSpans } from './useTextSpans';

type TextProps = Omit<AppTextProps, 'children'>;

/** Nothing is fetched for a link until the user opens it. */
export function SpanText({
  spans,
  ...textProps
}: TextProps & { spans: readonly TextSpan[] }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const highlightMatches = useMatchHighlighter();
  const emphasis = textProps.tone !== 'onAccent' && {
    color: colors.accentText,
  };
  return (
    <AppText {...textProps}>
      {isolateSpans(spans).map((span, index) => {
        switch (span.kind) {
          case 'plain':
            return highlightMatches(span.text);
          case 'mention':
            return (
              <Text
                key={index}
                style={[styles.mention, emphasis]}
                testID="mention"
              >
                {highlightMatches(span.text)}
              </Text>
            );
          case 'link':
            return (
              <Text
                key={index}
                role="link"
                onPress={() => openLink(span.url)}
                style={[styles.link, emphasis]}
              >
                {/* No-break spaces keep a phone number on one line. */}
                {highlightMatches(span.text.replace(/ /g, '\u00a0'))}
              </Text>
            );
        }
      })}
    </AppText>
  );
}

export function LinkedText({
  text,
  mentionedUserIds,
  ...textProps
}: TextProps & { text: string; mentionedUserIds?: readonly string[] }) {
  return (
    <SpanText {...textProps} spans={useTextSpans(text, mentionedUserIds)} />
  );
}

const styles = StyleSheet.create({
  mention: { fontWeight: '700' },
  link: { textDecorationLine: 'underline' },
});
