import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { droppedActionText } from '../../i18n/droppedActions';
import type { DroppedActionNotice as NoticeData } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

interface DroppedActionNoticeProps {
  conversationId: string;
  notice: NoticeData;
  onShowMessage: (messageId: string) => void;
}

export function DroppedActionNotice({
  conversationId,
  notice: { action, reason, targetMessageId: messageId },
  onShowMessage,
}: DroppedActionNoticeProps) {
  const hasMessage = useLiveQuery(
    ({ timelineReader }) => {
      const message = timelineReader.getMessage({ conversationId, messageId });
      return !!message && message.content.kind !== 'deleted';
    },
    [conversationId, messageId],
  );
  return (
    <Notice
      tone="warning"
      title={droppedActionText.titles[action]}
      text={droppedActionText.reasons[reason]}
      action={
        hasMessage
          ? {
              label: droppedActionText.showMessage,
              onPress: () => onShowMessage(messageId),
            }
          : undefined
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { width: '80%', alignSelf: 'center', marginVertical: spacing.sm },
});
