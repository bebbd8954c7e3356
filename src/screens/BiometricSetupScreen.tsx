import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import { useLockStatusQuery } from '../components/lock/useLockStatusQuery';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { Screen, StackHeader } from '../ui';

export function BiometricSetupScreen({
  navigation,
}: MainScreenProps<'BiometricSetup'>) {
  const { appLock } = useServices();
  const { data: lockStatus, refetch } = useLockStatusQuery();
  const biometryKind = lockStatus?.biometryKind ?? undefined;

  async function enableBiometricUnlock(pinCode: string) {
    const result = await appLock.checkPinCode(pinCode);
    if (result.isCorrect) {
      await appLock.setBiometricUnlockEnabled(true);
      await refetch();
      closeSavedScreen(navigation, t('lock.biometricSetup.enabled'));
    }
    return result;
  }

  return (
    <Screen>
      <StackHeader
        title={biometryKind && t(`lock.biometricUnlockLabels.${biometryKind}`)}
        onBack={navigation.goBack}
      />
      <CurrentPinPrompt
        title={t('lock.title')}
        hint={t('lock.biometricSetup.hint')}
        onSubmit={enableBiometricUnlock}
      />
    </Screen>
  );
}
