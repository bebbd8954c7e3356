import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet } from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { EntryGapNote } from '../components/gaps/EntryGapNote';
import { getMessagePreview } from '../components/payloads/messagePreview';
import { usePayloadViews } from '../components/payloads/usePayloadViews';
import { AcknowledgementList } from '../components/urgency/AcknowledgementList';
import { saveOrShowError } from '../hooks/errorToasts';
import { useCanWrite } from '../hooks/useCanWrite';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Button,
  Card,
  CompactTextScope,
  EmptyState,
  Screen,
  ScreenFooter,
  StackHeader,
  useConfirmation,
} from '../ui';

export function AcknowledgementsScreen({
  navigation,
  route: { params },
}: MainScreenProps<'Acknowledgements'>) {
  const { composer } = useSession();
  const views = usePayloadViews();
  const requestConfirmation = useConfirmation();
  const canWrite = useCanWrite(params.conversationId);
  const message = useLiveQuery(
    ({ timelineReader }) => timelineReader.getMessage(params),
    [params],
  );

  async function withdrawUrgency(): Promise<void> {
    if (
      await requestConfirmation(
        t('urgency.withdrawConfirmation', { returnObjects: true }),
      )
    ) {
      saveOrShowError(() =>
        composer.sendAction(params.conversationId, {
          kind: 'withdraw_urgency',
          targetMessageId: params.messageId,
        }),
      );
    }
  }

  return (
    <Screen testID="acknowledgements-screen">
      <StackHeader
        title={t('urgency.acknowledgements.title')}
        onBack={navigation.goBack}
      />
      {message?.urgency ? (
        <>
          <CompactTextScope>
            <Card isPadded style={styles.summary}>
              <AppText
                variant="sectionLabel"
                tone={message.urgency.isWithdrawn ? 'secondary' : 'warning'}
              >
                {message.urgency.isWithdrawn
                  ? t('urgency.withdrawn')
                  : t('urgency.urgent')}
              </AppText>
              <MessageCaseLabel messageRef={message} />
              <AppText numberOfLines={3}>
                {getMessagePreview(views, message)}
              </AppText>
              <EntryGapNote message={message} numberOfLines={3} />
            </Card>
          </CompactTextScope>
          <AcknowledgementList message={message} />
          {!message.urgency.isWithdrawn && canWrite && (
            <ScreenFooter>
              <Button
                variant="secondary"
                label={t('urgency.withdraw')}
                onPress={withdrawUrgency}
              />
            </ScreenFooter>
          )}
        </>
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t('urgency.acknowledgements.unavailableTitle')}
          body={t('urgency.acknowledgements.unavailableBody')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.md },
});
