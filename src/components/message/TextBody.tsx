import { View, type ViewProps } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { t } from '../../i18n';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { MatchProbe } from '../highlighting/MatchProbe';
import type { BodyProps } from '../payloads/payloadView';
import { SpanText } from './LinkedText';
import { useTextSpans } from './useTextSpans';

const TEXT_PROPS = {
  variant: 'bubble',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface TextBodyProps extends BodyProps {
  text: string;
}

export function TextBody({
  message,
  text,
  isOnAccent,
  accessibilityProps,
}: TextBodyProps) {
  const openLink = useOpenLink();
  const spans = useTextSpans(text, message.mentionedUserIds);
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

export function PlainTextBody(props: BodyProps<'text'>) {
  return <TextBody {...props} text={props.message.content.text} />;
}
