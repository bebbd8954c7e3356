import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import type { DeliveryStatus } from '../../services/messaging/receipts/delivery';
import { spacing } from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { DeliveryMark } from './DeliveryMark';
import type { MessageHandlers } from './messageHandlers';

function describeDeliveryFailure({
  failure,
  notDeliveredCount,
  recipientCount,
}: DeliveryStatus): string {
  if (failure) {
    return t(`delivery.failurePrompts.${failure}`);
  }
  return notDeliveredCount < recipientCount
    ? t('delivery.notDeliveredTo', { notDeliveredCount, recipientCount })
    : t('delivery.states.not_delivered');
}

interface FailurePromptProps {
  message: MessageEntry;
  status: DeliveryStatus;
  handlers: MessageHandlers;
}

/** Shown under a message that was not sent, or that cannot reach a recipient. */
export function FailurePrompt({
  message,
  status,
  handlers,
}: FailurePromptProps) {
  const isResendable = useLiveQuery(
    session => session.resender.canResendMessage(message),
    [message],
  );
  const canResend = !status.failure && isResendable && handlers.canSend;
  const description = describeDeliveryFailure(status);
  const content = (
    <View style={styles.line}>
      <DeliveryMark state={status.failure ? 'failed' : 'not_delivered'} />
      <AppText variant="badge" weight="600" tone="danger" style={styles.text}>
        {canResend ? t('delivery.resendPrompt', { description }) : description}
      </AppText>
    </View>
  );
  return status.failure || canResend ? (
    <PressableScale
      onPress={() => handlers.openFailureSheet(message)}
      style={styles.target}
    >
      {content}
    </PressableScale>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  // Reaches a height of 44 by overlapping the bubble's bottom padding.
  target: {
    maxWidth: '100%',
    minHeight: 44,
    marginTop: -spacing.sm,
    paddingTop: spacing.sm,
  },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: spacing.xs,
  },
  text: { flexShrink: 1 },
});
