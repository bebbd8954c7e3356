import Trash from 'lucide-react-native/icons/trash';
import { RecoveryPage } from '../components/app/RecoveryPage';
import { useServices } from '../hooks/useServices';
import { appText } from '../i18n/app';
import { commonText } from '../i18n/common';
import { useConfirmation } from '../ui';

export function StartFailedScreen() {
  const { sessionManager } = useServices();
  const requestConfirmation = useConfirmation();

  async function confirmWipe() {
    const isConfirmed = await requestConfirmation({
      title: appText.startFailedEraseTitle,
      body: appText.startFailedEraseBody,
      confirmLabel: appText.eraseData,
      icon: Trash,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.wipeDevice('signed_out');
    }
  }

  return (
    <RecoveryPage
      title={appText.startFailedTitle}
      body={appText.startFailedBody}
      action={{
        label: commonText.retry,
        onPress: sessionManager.restoreSession,
      }}
      secondaryAction={{
        label: appText.startFailedErase,
        onPress: confirmWipe,
      }}
    />
  );
}
