import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { DroppedActionNotice as NoticeData } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { Notice } from '../../ui';
import { usePayloadViews } from '../payloads/usePayloadViews';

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
  const views = usePayloadViews();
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
      title={views[`droppedAction:${action}`]()}
      text={views[`dropReason:${reason}`]()}
      action={
        hasMessage
          ? {
              label: t('droppedActions.showMessage'),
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
