import { useState } from 'react';
import { NewPinForm } from '../components/lock/NewPinForm';
import { PinPrompt } from '../components/lock/PinPrompt';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { getPinErrorText } from '../i18n/lock';
import { changePinText, settingsText } from '../i18n/settings';
import { closeSavedScreen } from '../navigation/closeSavedScreen';
import type { MainScreenProps } from '../navigation/types';
import { Screen, StackHeader } from '../ui';

export function ChangePinScreen({ navigation }: MainScreenProps<'ChangePin'>) {
  const { appLock } = useServices();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const isLocked = useAppSelector(state => state.lock.isLocked);
  // Whoever unlocks may do so with biometrics, without knowing the PIN.
  if (isLocked && isAuthenticated) {
    setIsAuthenticated(false);
  }

  async function checkCurrentPin(pin: string) {
    const result = await appLock.checkPin(pin);
    setIsAuthenticated(result.isCorrect);
    return getPinErrorText(result);
  }

  async function savePin(pin: string) {
    await appLock.changePin(pin);
    closeSavedScreen(navigation, changePinText.saved);
  }

  return (
    <Screen>
      <StackHeader title={settingsText.changePin} onBack={navigation.goBack} />
      {isAuthenticated ? (
        <NewPinForm
          title={changePinText.newPinTitle}
          savingLabel={changePinText.saving}
          failureTitle={changePinText.failureTitle}
          onSave={savePin}
        />
      ) : (
        <PinPrompt
          title={changePinText.currentPinTitle}
          onSubmit={checkCurrentPin}
        />
      )}
    </Screen>
  );
}
