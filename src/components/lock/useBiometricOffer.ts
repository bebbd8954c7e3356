import { useRef } from 'react';
import { showErrorToast } from '../../hooks/errorToasts';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useConfirmation } from '../../ui';
import { biometryIcons } from './biometryIcons';

/** Adds the offer of biometric unlock to `savePinCode`, which sets the device's first PIN code. A retry does not ask again. */
export function useBiometricOffer(
  savePinCode: (pinCode: string) => Promise<void>,
) {
  const { appLock, platform } = useServices();
  const requestConfirmation = useConfirmation();
  const isAcceptedRef = useRef<boolean>(null);

  return async (pinCode: string): Promise<void> => {
    const biometryKind = await platform.biometricStorage.getBiometryKind();
    if (!biometryKind) {
      return savePinCode(pinCode);
    }
    isAcceptedRef.current ??= await requestConfirmation({
      icon: biometryIcons[biometryKind],
      title: t('lock.biometricSetup.offerTitle'),
      body: t('lock.biometricSetup.hint'),
      confirmLabel: t(`lock.biometricUnlockLabels.${biometryKind}`),
      cancelLabel: t('permissions.notNow'),
    });
    await savePinCode(pinCode);
    // The PIN code is saved, so a failure here must not fail the step.
    await appLock
      .setBiometricUnlockEnabled(isAcceptedRef.current)
      .catch(showErrorToast);
  };
}
