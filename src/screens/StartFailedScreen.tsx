import Trash from 'lucide-react-native/icons/trash';
import { RecoveryPage } from '../components/app/RecoveryPage';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { useConfirmation } from '../ui';

export function StartFailedScreen() {
  const { sessionManager } = useServices();
  const requestConfirmation = useConfirmation();

  async function confirmWipe() {
    const isConfirmed = await requestConfirmation({
      title: t('app.startFailedEraseTitle'),
      body: t('app.startFailedEraseBody'),
      confirmLabel: t('app.eraseData'),
      icon: Trash,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.wipeDevice('signed_out');
    }
  }

  return (
    <RecoveryPage
      title={t('app.startFailedTitle')}
      body={t('app.startFailedBody')}
      action={{
        label: t('common.retry'),
        onPress: sessionManager.restoreSession,
      }}
      secondaryAction={{
        label: t('app.startFailedErase'),
        onPress: confirmWipe,
      }}
    />
  );
}
