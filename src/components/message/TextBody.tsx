import { View, type ViewProps } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTextSpans } from '../../hooks/useTextSpans';
import { t } from '../../i18n';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { MatchProbe } from '../search/MatchProbe';
import { SpanText } from './LinkedText';
import type { BodyProps } from './MessageBody';

const TEXT_PROPS = {
  variant: 'bubble',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface TextBodyProps extends BodyProps {
  text: string;
  mentionedUserIds?: readonly string[];
}

export function TextBody({
  text,
  mentionedUserIds,
  isOnAccent,
  accessibilityProps,
}: TextBodyProps) {
  const openLink = useOpenLink();
  const spans = useTextSpans(text, mentionedUserIds);
  const links = spans.filter(span => span.kind === 'link');
  // A screen reader treats the message as one element, so each link is also one of its actions.
  const linkProps: ViewProps | undefined = accessibilityProps && {
    accessibilityActions: [
      ...(accessibilityProps.accessibilityActions ?? []),
      ...links.map(link => ({
        name: link.url,
        label: t('message.links.openAction', { link: link.text }),
      })),
    ],
    onAccessibilityAction(event) {
      const link = links.find(
        ({ url }) => url === event.nativeEvent.actionName,
      );
      return link
        ? openLink(link.url)
        : accessibilityProps.onAccessibilityAction?.(event);
    },
  };
  return (
    <View {...accessibilityProps} {...linkProps}>
      <SpanText
        {...TEXT_PROPS}
        spans={spans}
        tone={isOnAccent ? 'onAccent' : 'primary'}
      />
      <MatchProbe {...TEXT_PROPS} text={text} />
    </View>
  );
}
