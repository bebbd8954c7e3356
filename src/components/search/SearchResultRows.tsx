import { memo } from 'react';
import { View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { findCaseName } from '../../services/features/cases/caseName';
import { getLatestRevisionTimes } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import { AppText, Avatar, Pressable } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { ChatAvatar } from '../chats/ChatAvatar';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { HighlightedText } from '../highlighting/HighlightedText';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';

const AVATAR_SIZE = 44;

export interface ChatResult {
  readonly type: 'chat';
  readonly conversationId: string;
  readonly title: string;
}

interface ResultRowProps<Result> {
  result: Result;
  terms: readonly string[];
  onPress: (result: Result) => void;
}

export const ChatResultRow = memo(function ChatResultRow({
  result,
  terms,
  onPress,
}: ResultRowProps<ChatResult>) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(result)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="chat-result"
    >
      <ChatAvatar conversationId={result.conversationId} size={AVATAR_SIZE} />
      <HighlightedText
        text={result.title}
        terms={terms}
        variant="listTitle"
        numberOfLines={2}
        style={styles.fill}
      />
    </Pressable>
  );
});

function describeSource(
  session: ScreenSession,
  message: MessageEntry,
  showsChat: boolean,
) {
  const { conversationId, senderId } = message;
  const senderName = session.names.getPersonName(senderId);
  const senderLabel = senderId === session.userId ? t('names.you') : senderName;
  const title = showsChat
    ? session.names.getConversationTitle(conversationId)
    : senderLabel;
  const caseName = findCaseName(session, message);
  const context = [
    caseName && formatCaseLabel(caseName),
    senderLabel !== title && senderLabel,
  ];
  return { senderName, title, context: context.filter(Boolean).join(' · ') };
}

export const MessageResultRow = memo(function MessageResultRow({
  result,
  terms,
  showsChat,
  startOfTodayMs,
  onPress,
}: ResultRowProps<MessageEntry> & {
  showsChat: boolean;
  startOfTodayMs: number;
}) {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const time = dateFormatter.formatListTime(result.sentAt, startOfTodayMs);
  const { senderName, title, context } = useLiveQuery(
    session => describeSource(session, result, showsChat),
    [result, showsChat],
  );
  const { payloads } = useSession();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(result)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="message-result"
    >
      {showsChat ? (
        <ChatAvatar conversationId={result.conversationId} size={AVATAR_SIZE} />
      ) : (
        <Avatar id={result.senderId} name={senderName} size={AVATAR_SIZE} />
      )}
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText
            variant="listTitle"
            align="left"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {time}
          </AppText>
        </View>
        {context !== '' && (
          <AppText
            variant="subtitle"
            weight="600"
            tone="secondary"
            align="left"
            numberOfLines={2}
          >
            {context}
          </AppText>
        )}
        <HighlightedText
          text={payloads.getMessageSearchText(result)}
          terms={terms}
          variant="secondary"
          tone="secondary"
          numberOfLines={2}
        />
        <EntryGapNote message={result} numberOfLines={2} />
        <WarningNote
          text={describeWriteTime(
            getLatestRevisionTimes(result),
            dateFormatter.formatTime,
            result.edit ? 'correction' : 'original',
          )}
        />
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.personRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.controlFill },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
