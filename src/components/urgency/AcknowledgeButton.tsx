import Check from 'lucide-react-native/icons/check';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { Button, showToast, useHaptics } from '../../ui';

export function AcknowledgeButton({ message }: { message: MessageEntry }) {
  const { urgency, connection } = useSession();
  const haptics = useHaptics();
  const canSend = useLiveQuery(
    () => urgency.canSendAcknowledgement(message),
    [urgency, message],
  );

  function acknowledgeMessage(): void {
    urgency.acknowledgeMessage(message);
    haptics.triggerFeedback('success');
    if (canSend && !connection.isConnected()) {
      showToast({ tone: 'warning', text: t('urgency.acknowledgedOffline') });
    }
  }

  return (
    <Button
      variant="inverted"
      size="small"
      icon={Check}
      label={canSend ? t('urgency.acknowledge') : t('common.dismiss')}
      onPress={() => saveOrShowError(acknowledgeMessage)}
    />
  );
}
