import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet } from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { RecipientList } from '../components/message/RecipientList';
import { getMessagePreview } from '../components/payloads/messagePreview';
import { usePayloadViews } from '../components/payloads/usePayloadViews';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Card,
  CompactTextScope,
  EmptyState,
  Screen,
  StackHeader,
} from '../ui';

export function MessageInfoScreen({
  navigation,
  route,
}: MainScreenProps<'MessageInfo'>) {
  const { conversationId, messageId } = route.params;
  const { delivery, serverClock } = useSession();
  const views = usePayloadViews();
  const dateFormatter = useDateFormatter();
  const message = useLiveQuery(
    ({ timelines }) => timelines.findMessage(conversationId, messageId),
    [conversationId, messageId],
  );
  const formatTime = (timeMs: number) =>
    dateFormatter.formatDateTime(timeMs, serverClock.getEstimateMs());

  return (
    <Screen testID="message-info-screen">
      <StackHeader title={t('messageInfo.title')} onBack={navigation.goBack} />
      {message && delivery.hasReceipts(message) ? (
        <>
          <CompactTextScope>
            <Card isPadded style={styles.summary}>
              <MessageCaseLabel messageRef={message} />
              <AppText numberOfLines={3}>
                {getMessagePreview(views, message)}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {t('messageInfo.sentAt', { time: formatTime(message.sentAt) })}
              </AppText>
              {message.edit && (
                <AppText variant="caption" tone="secondary">
                  {t('messageInfo.editedAt', {
                    time: formatTime(message.edit.editedAt),
                  })}
                </AppText>
              )}
            </Card>
          </CompactTextScope>
          <RecipientList message={message} />
        </>
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t('messageInfo.unavailableTitle')}
          body={t('messageInfo.unavailableBody')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.md },
});
