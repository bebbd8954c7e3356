import { useState } from 'react';
import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import { NewPinForm } from '../components/lock/NewPinForm';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { Screen, StackHeader } from '../ui';

export function ChangePinScreen({ navigation }: MainScreenProps<'ChangePin'>) {
  const { appLock } = useServices();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const isLocked = useAppSelector(state => state.lock.isLocked);
  // An unlock can use biometrics, so it does not prove knowledge of the PIN code.
  if (isLocked && isAuthenticated) {
    setIsAuthenticated(false);
  }

  async function checkCurrentPinCode(pinCode: string) {
    const result = await appLock.checkPinCode(pinCode);
    setIsAuthenticated(result.isCorrect);
    return result;
  }

  async function savePinCode(pinCode: string) {
    await appLock.changePinCode(pinCode);
    closeSavedScreen(navigation, t('pinSetup.change.saved'));
  }

  return (
    <Screen>
      <StackHeader title={t('settings.changePin')} onBack={navigation.goBack} />
      {isAuthenticated ? (
        <NewPinForm
          title={t('pinSetup.change.newPinTitle')}
          savingLabel={t('pinSetup.change.saving')}
          failureTitle={t('pinSetup.change.failureTitle')}
          onSave={savePinCode}
        />
      ) : (
        <CurrentPinPrompt
          title={t('pinSetup.change.currentPinTitle')}
          onSubmit={checkCurrentPinCode}
        />
      )}
    </Screen>
  );
}
