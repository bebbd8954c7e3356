import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useAndroidBack, useConfirmation } from '../../ui';

/** Returns the Back handler of the steps after Code entry, and binds it to Android's Back. */
export function useCancelRegistration(): () => Promise<void> {
  const { sessionManager } = useServices();
  const requestConfirmation = useConfirmation();

  async function cancelRegistration() {
    if (
      await requestConfirmation(
        t('welcome.restartConfirmation', { returnObjects: true }),
      )
    ) {
      await sessionManager.signOut('registration_cancelled');
    }
  }

  useAndroidBack(true, cancelRegistration);
  return cancelRegistration;
}
