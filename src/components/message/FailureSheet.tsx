import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageRef } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import {
  ActionSheet,
  AppText,
  Notice,
  type SheetAction,
  showToast,
} from '../../ui';
import { getUnsentNote } from './useMessageFooter';

interface FailureSheetProps {
  /** Null while the sheet is closed. */
  messageRef: MessageRef | null;
  canSend: boolean;
  onClose: () => void;
}

function findFailedMessage(session: ScreenSession, messageRef: MessageRef) {
  const { timelineReader, delivery, outbox } = session;
  const message = timelineReader.getMessage(messageRef);
  const status = message && delivery.getDeliveryStatus(message);
  return status && (status.failure || status.notDeliveredCount > 0)
    ? {
        message,
        failure: status.failure,
        unsentChange: outbox.findUnsentChange(message),
        unsentNote: getUnsentNote(session, message),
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
      showToast({ tone: 'error', text: t('message.saveFailed') });
    }
  }

  const actions: SheetAction[] = [];
  if (target && canSend && target.failure !== 'case_not_sent') {
    actions.push({
      label: target.failure ? t('common.retry') : t('delivery.sendAgain'),
      icon: RotateCw,
      iconColor: 'blue',
      onPress: () =>
        runWrite(() =>
          target.failure
            ? session.composer.retryMessage(target.message)
            : session.resender.resendMessage(target.message),
        ),
    });
  }
  if (target?.failure) {
    actions.push({
      label: target.unsentChange
        ? t('delivery.discardChange')
        : t('delivery.deleteMessage'),
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        runWrite(() =>
          session.messageDeletion.discardFailedItems(target.message),
        ),
    });
  }

  const title = target?.failure
    ? t(`delivery.failedTitles.${target.unsentChange ?? 'message'}`)
    : t('delivery.notDeliveredTitle');
  return (
    <ActionSheet
      isOpen={target !== null}
      onClose={onClose}
      label={title}
      title={title}
      header={
        <View style={styles.header}>
          <AppText variant="secondary" tone="secondary" align="center">
            {target?.failure
              ? t(`delivery.failureReasons.${target.failure}`)
              : t('delivery.notDeliveredReason')}
          </AppText>
          {target?.unsentNote ? (
            <Notice tone="warning" text={target.unsentNote} />
          ) : null}
        </View>
      }
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.xxl },
});
