import BellOff from 'lucide-react-native/icons/bell-off';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageRef } from '../../services/messaging/model/types';
import { IconButton } from '../../ui';

/** Rendered only while the reminder repeats for `message`. */
export function SilenceButton({
  message: { conversationId, messageId },
}: {
  message: MessageRef;
}) {
  const { notifications } = useSession();
  const isRepeating = useLiveQuery(
    session => session.notifications.isRepeating({ conversationId, messageId }),
    [conversationId, messageId],
  );
  return (
    isRepeating && (
      <IconButton
        icon={BellOff}
        label={t('notifications.silence')}
        onPress={() =>
          void notifications.silenceReminder().catch(showErrorToast)
        }
      />
    )
  );
}
