import { type ComponentRef, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles } from '../../theme';
import { AppText, Avatar, useHaptics } from '../../ui';
import { CopyNotes } from '../forwarding/CopyNotes';
import { ForwardLabel } from '../forwarding/ForwardLabel';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { getMarkPosition } from '../gaps/getMarkPosition';
import { getMessagePreview } from '../payloads/messagePreview';
import { getContentText } from '../payloads/payloadText';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { hasAnnotations, MessageAnnotations } from './MessageAnnotations';
import { MessageBubble } from './MessageBubble';
import { MessageEntrance } from './MessageEntrance';
import { MessageFooter } from './MessageFooter';
import { MessageGestures } from './MessageGestures';
import type { MessageHandlers } from './messageHandlers';
import { getSenderCredentials, SenderCredentials } from './SenderCredentials';
import { useMenuActions } from './useMenuActions';
import { WarningNote } from './WarningNote';
import { listWriteTimeNotes } from './writeTime';

const SENDER_INDENT = 34;
const REACT_ACTION = { name: 'react', getLabel: () => t('reactions.react') };

export interface MessageRowProps {
  row: MessageRowData;
  handlers: MessageHandlers;
  isHighlighted: boolean;
  isBubbleHidden: boolean;
  /** Shown directly under the bubble. */
  children?: ReactNode;
}

export function MessageRow({
  row,
  handlers,
  isHighlighted,
  isBubbleHidden,
  children,
}: MessageRowProps) {
  const { message, isFirstInSequence, isLastInSequence } = row;
  const { conversationId, senderId, content } = message;
  const styles = useStyles();
  const haptics = useHaptics();
  const bubbleRef = useRef<ComponentRef<typeof View>>(null);
  const { actions, canReact, runAction } = useMenuActions(message, handlers);
  const {
    isOutgoing,
    isGroup,
    senderName,
    credentials,
    hasNameDetail,
    markPosition,
  } = useLiveQuery(
    session => ({
      isOutgoing: senderId === session.userId,
      isGroup:
        session.conversations.getConversation(conversationId).kind === 'group',
      senderName: session.names.getPersonName(senderId),
      credentials: getSenderCredentials(session, conversationId, senderId),
      hasNameDetail: session.names.hasNameDetail(senderId),
      markPosition: getMarkPosition(session, message),
    }),
    [conversationId, message, senderId],
  );
  const showsSender = isGroup && !isOutgoing;
  const { payloads } = useSession();
  const views = usePayloadViews();
  const { formatTime } = useDateFormatter();
  const label = t('message.label', {
    sender: isOutgoing
      ? t('names.you')
      : [senderName, credentials?.label]
          .filter(Boolean)
          .join(t('lists.separator')),
    text: payloads.getPrimaryText(content) || getMessagePreview(views, message),
    time: [
      ...(getContentText(views, content.kind).listAccessibilityNotes?.(
        content,
      ) ?? []),
      formatTime(message.sentAt),
      ...listWriteTimeNotes(message, formatTime),
      ...(markPosition ? [t('gaps.outOfDate')] : []),
    ].join('. '),
  });

  function openMenu(): void {
    if (actions.length > 0) {
      haptics.triggerFeedback('longPress');
      bubbleRef.current?.measureInWindow((x, y, width, height) =>
        handlers.openMenu({ row, frame: { x, y, width, height } }),
      );
    }
  }

  return (
    <View
      style={isFirstInSequence && styles.sequenceStart}
      testID="message-row"
    >
      <MessageEntrance message={message}>
        <MessageGestures
          canReply={actions.some(action => action.name === 'reply')}
          onReply={() => runAction('reply')}
          onLongPress={openMenu}
          style={isHighlighted && styles.highlight}
          testID={isHighlighted ? 'highlighted-message' : undefined}
          contentStyle={[
            styles.column,
            isOutgoing && styles.outgoingColumn,
            showsSender && styles.indentedColumn,
          ]}
        >
          {showsSender && isFirstInSequence && (
            <AppText
              aria-hidden
              variant="badge"
              weight="600"
              tone="secondary"
              numberOfLines={hasNameDetail ? undefined : 1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.senderName}
            >
              {senderName}
            </AppText>
          )}
          {showsSender && isFirstInSequence && credentials && (
            <SenderCredentials {...credentials} />
          )}
          {message.forwardedFrom && (
            <ForwardLabel
              origin={message.forwardedFrom}
              style={styles.senderName}
            />
          )}
          <View
            ref={bubbleRef}
            collapsable={false}
            style={[styles.bubbleFrame, isBubbleHidden && styles.hidden]}
          >
            {showsSender && isLastInSequence && (
              <View style={styles.avatar}>
                <Avatar id={senderId} name={senderName} size={28} />
              </View>
            )}
            <MessageBubble
              row={row}
              handlers={handlers}
              accessibilityProps={{
                accessible: true,
                role: 'article',
                'aria-label': label,
                accessibilityActions: (canReact
                  ? [...actions, REACT_ACTION]
                  : actions
                ).map(action => ({
                  name: action.name,
                  label: action.getLabel(),
                })),
                onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
                  actionName === REACT_ACTION.name
                    ? openMenu()
                    : runAction(actionName),
              }}
            />
          </View>
          {children}
          {!!(message.forwardedFrom || message.caseId) && (
            <CopyNotes message={message} />
          )}
          {markPosition === 'line' && <EntryGapNote message={message} />}
          {message.hasUnsupportedAction && (
            <WarningNote text={t('message.unsupportedAction')} />
          )}
          {hasAnnotations(message) && (
            <MessageAnnotations message={message} handlers={handlers} />
          )}
          <MessageFooter row={row} handlers={handlers} isGroup={isGroup} />
        </MessageGestures>
      </MessageEntrance>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  sequenceStart: { paddingTop: 6 },
  highlight: { backgroundColor: colors.messageHighlight },
  column: {
    alignItems: 'flex-start',
    paddingVertical: 3,
    paddingHorizontal: spacing.xxl,
  },
  outgoingColumn: { alignItems: 'flex-end' },
  indentedColumn: { marginStart: SENDER_INDENT },
  senderName: {
    maxWidth: '100%',
    marginBottom: 3,
    paddingHorizontal: spacing.xs,
  },
  bubbleFrame: { maxWidth: '100%', flexDirection: 'row' },
  hidden: { opacity: 0 },
  avatar: { position: 'absolute', start: -SENDER_INDENT, bottom: 0 },
}));
