import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import { useLockStatusQuery } from '../hooks/useLockStatusQuery';
import { useServices } from '../hooks/useServices';
import { lockText } from '../i18n/lock';
import { biometricSetupText } from '../i18n/settings';
import { closeSavedScreen } from '../navigation/closeSavedScreen';
import type { MainScreenProps } from '../navigation/types';
import { Screen, StackHeader } from '../ui';

export function BiometricSetupScreen({
  navigation,
}: MainScreenProps<'BiometricSetup'>) {
  const { appLock } = useServices();
  const { data: lockStatus, refetch } = useLockStatusQuery();
  const biometryKind = lockStatus?.biometryKind ?? undefined;

  async function enableBiometricUnlock(pin: string) {
    const result = await appLock.checkPin(pin);
    if (result.isCorrect) {
      await appLock.setBiometricUnlockEnabled(true);
      await refetch();
      closeSavedScreen(navigation, biometricSetupText.enabled);
    }
    return result;
  }

  return (
    <Screen>
      <StackHeader
        title={biometryKind && lockText.biometricUnlockLabels[biometryKind]}
        onBack={navigation.goBack}
      />
      <CurrentPinPrompt
        title={lockText.title}
        hint={biometricSetupText.hint}
        onSubmit={enableBiometricUnlock}
      />
    </Screen>
  );
}
