import { PinPrompt } from '../components/lock/PinPrompt';
import { useServices } from '../hooks/useServices';
import { lockText } from '../i18n/lock';
import { Logo, Screen } from '../ui';

export function LockScreen() {
  const { appLock } = useServices();

  async function submitPin(pin: string) {
    const { isCorrect, remainingAttemptCount } =
      await appLock.unlockWithPin(pin);
    return isCorrect ? null : lockText.formatWrongPin(remainingAttemptCount);
  }

  return (
    <Screen testID="lock-screen">
      <PinPrompt
        title={lockText.title}
        hint={lockText.hint}
        header={<Logo size={72} hasShadow />}
        onSubmit={submitPin}
      />
    </Screen>
  );
}
