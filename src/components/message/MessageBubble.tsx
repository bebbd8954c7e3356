import { Keyboard, useWindowDimensions, type ViewProps } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { isUrgent } from '../../services/messaging/model/messageContent';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';
import { createThemedStyles } from '../../theme';
import { Pressable } from '../../ui';
import { getBubbleView } from '../payloads/payloadView';
import { usePayloadViews } from '../payloads/usePayloadViews';
import type { MessageHandlers } from './messageHandlers';
import { MessageQuote } from './MessageQuote';

const MAX_WIDTH_RATIO = 0.76;

interface MessageBubbleProps {
  row: MessageRowData;
  handlers: MessageHandlers;
  accessibilityProps?: ViewProps;
}

export function MessageBubble({
  row: { message, isFirstInSequence, isLastInSequence },
  handlers,
  accessibilityProps,
}: MessageBubbleProps) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  const isOutgoing = message.senderId === useSession().userId;
  const hasFailed = useLiveQuery(
    ({ outbox }) => !!outbox.getItem(message)?.failure,
    [message],
  );
  const { Body, isCard, getBubbleStyle } = getBubbleView(
    usePayloadViews(),
    message.content,
  );
  // A failed bubble is tinted instead of translucent, which keeps the contrast of its text.
  const isOnAccent = isOutgoing && !hasFailed && !isCard && !isUrgent(message);

  return (
    <Pressable
      accessible={false}
      onPress={() =>
        hasFailed ? handlers.openFailureSheet(message) : Keyboard.dismiss()
      }
      style={[
        styles.bubble,
        isOnAccent && styles.outgoing,
        isUrgent(message) && styles.urgent,
        hasFailed && styles.failed,
        !isFirstInSequence &&
          (isOutgoing ? styles.joinedTopEnd : styles.joinedTopStart),
        !isLastInSequence &&
          (isOutgoing ? styles.joinedBottomEnd : styles.joinedBottomStart),
        getBubbleStyle?.(message),
        message.quote || isCard ? { width: maxWidth } : { maxWidth },
      ]}
      testID="message-bubble"
    >
      {message.quote && (
        <MessageQuote
          conversationId={message.conversationId}
          quote={message.quote}
          isOnAccent={isOnAccent}
          onPress={handlers.showMessage}
        />
      )}
      <Body
        message={message}
        isOnAccent={isOnAccent}
        accessibilityProps={accessibilityProps}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 13,
    paddingTop: 7,
    paddingBottom: 8,
    borderRadius: radii.bubble,
    backgroundColor: colors.bubbleIncoming,
  },
  outgoing: { backgroundColor: colors.bubbleOutgoing },
  // An outline takes no space, so withdrawing the urgency moves no row.
  urgent: {
    backgroundColor: colors.urgentBackground,
    outlineColor: colors.urgentText,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  failed: { backgroundColor: colors.accentTint },
  joinedTopStart: { borderTopStartRadius: radii.bubbleJoined },
  joinedTopEnd: { borderTopEndRadius: radii.bubbleJoined },
  joinedBottomStart: { borderBottomStartRadius: radii.bubbleJoined },
  joinedBottomEnd: { borderBottomEndRadius: radii.bubbleJoined },
}));
