import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { commonText } from '../../i18n/common';
import { messageText } from '../../i18n/conversation';
import { deliveryText } from '../../i18n/delivery';
import { resendMessage } from '../../services/messaging/resendMessage';
import type { Session } from '../../services/session';
import type { MessageRef } from '../../services/timeline/types';
import { spacing } from '../../theme';
import { ActionSheet, AppText, type SheetAction, showToast } from '../../ui';

interface FailureSheetProps {
  /** Null while the sheet is closed. */
  messageRef: MessageRef | null;
  canSend: boolean;
  onClose: () => void;
}

function findFailedMessage(
  { timelineReader, delivery, outbox }: Session,
  messageRef: MessageRef,
) {
  const message = timelineReader.getMessage(messageRef);
  const status = message && delivery.getDeliveryStatus(message);
  return status && (status.failure || status.notDeliveredCount > 0)
    ? {
        message,
        failure: status.failure,
        isInOutbox: !!outbox.getItem(message),
      }
    : null;
}

/** Says why a message was not sent or delivered, and offers to retry, send again or delete it. */
export function FailureSheet({
  messageRef,
  canSend,
  onClose,
}: FailureSheetProps) {
  const session = useSession();
  const target = useLiveQuery(
    services => messageRef && findFailedMessage(services, messageRef),
    [messageRef],
  );

  // A late confirmation can resolve the failure while the sheet is open.
  useEffect(() => {
    if (messageRef && !target) {
      onClose();
    }
  }, [messageRef, onClose, target]);

  async function runWrite(write: () => unknown): Promise<void> {
    try {
      await write();
    } catch (error) {
      session.scheduler.reportUnexpectedError(error);
      showToast({ tone: 'error', text: messageText.saveFailed });
    }
  }

  const actions: SheetAction[] = [];
  if (target && canSend) {
    actions.push({
      label: target.failure ? commonText.retry : deliveryText.sendAgain,
      icon: RotateCw,
      iconColor: 'blue',
      onPress: () =>
        runWrite(() =>
          target.failure
            ? session.composer.retryMessage(target.message)
            : resendMessage(session, target.message),
        ),
    });
  }
  if (target?.failure) {
    actions.push({
      label: target.isInOutbox
        ? deliveryText.deleteMessage
        : deliveryText.discardChange,
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        runWrite(() => session.composer.discardFailedItems(target.message)),
    });
  }

  const title = target?.failure
    ? deliveryText.failedTitle
    : deliveryText.notDeliveredTitle;
  return (
    <ActionSheet
      isOpen={target !== null}
      onClose={onClose}
      label={title}
      title={title}
      header={
        <AppText
          variant="secondary"
          tone="secondary"
          align="center"
          style={styles.reason}
        >
          {target?.failure
            ? deliveryText.failureReasons[target.failure]
            : deliveryText.notDeliveredReason}
        </AppText>
      }
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.xxl },
});
