import { Keyboard, useWindowDimensions, type ViewProps } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';
import { createThemedStyles } from '../../theme';
import { Pressable } from '../../ui';
import { isCardContent } from '../cases/isCardContent';
import { MessageBody } from './MessageBody';
import type { MessageHandlers } from './messageHandlers';
import { MessageQuote } from './MessageQuote';
import { isBarePhoto } from './PhotoBody';

const MAX_WIDTH_RATIO = 0.76;
const PHOTO_WIDTH = 210;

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
  const isCard = isCardContent(message.content);
  // A failed bubble is tinted instead of translucent, which keeps the contrast of its text.
  const isOnAccent = isOutgoing && !hasFailed && !isCard;

  return (
    <Pressable
      accessible={false}
      onPress={() =>
        hasFailed ? handlers.openFailureSheet(message) : Keyboard.dismiss()
      }
      style={[
        styles.bubble,
        isOnAccent && styles.outgoing,
        hasFailed && styles.failed,
        !isFirstInSequence &&
          (isOutgoing ? styles.joinedTopEnd : styles.joinedTopStart),
        !isLastInSequence &&
          (isOutgoing ? styles.joinedBottomEnd : styles.joinedBottomStart),
        message.content.kind === 'photo' && styles.photo,
        isBarePhoto(message) && styles.barePhoto,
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
      <MessageBody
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
  failed: { backgroundColor: colors.accentTint },
  photo: { width: PHOTO_WIDTH + 10 },
  barePhoto: {
    width: PHOTO_WIDTH,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    backgroundColor: 'transparent',
  },
  joinedTopStart: { borderTopStartRadius: radii.bubbleJoined },
  joinedTopEnd: { borderTopEndRadius: radii.bubbleJoined },
  joinedBottomStart: { borderBottomStartRadius: radii.bubbleJoined },
  joinedBottomEnd: { borderBottomEndRadius: radii.bubbleJoined },
}));
