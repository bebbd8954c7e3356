import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { biometryIcons } from '../components/lock/biometryIcons';
import { ForgotPinPage } from '../components/lock/ForgotPinPage';
import { PinPrompt } from '../components/lock/PinPrompt';
import { useLockStatusQuery } from '../hooks/useLockStatusQuery';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { useServices } from '../hooks/useServices';
import { getPinErrorText, lockText } from '../i18n/lock';
import { MAX_PIN_ATTEMPT_COUNT } from '../services/lock/pinVerifier';
import { Button, Logo, Screen, useAndroidBack } from '../ui';

/** Shows nothing about the account, not even its owner's name. */
export function LockScreen() {
  const { appLock } = useServices();
  const [isForgotPinOpen, setIsForgotPinOpen] = useState(false);
  const { data, isFetchedAfterMount, refetch } = useLockStatusQuery();
  const lockStatus = isFetchedAfterMount ? data : undefined;
  const biometryKind = data?.isBiometricUnlockEnabled && data.biometryKind;
  const biometricUnlock = useMutation({
    mutationFn: () =>
      appLock.unlockWithBiometrics({
        title: lockText.biometricPromptTitle,
        cancel: lockText.biometricPromptCancel,
      }),
  });
  useScreenCaptureBlock(true);
  // Back would otherwise reach the navigator beneath the lock.
  useAndroidBack(true, () => BackHandler.exitApp());

  function getWarningText(): string | null {
    if (
      lockStatus &&
      lockStatus.remainingAttemptCount < MAX_PIN_ATTEMPT_COUNT
    ) {
      return lockText.formatRemainingAttempts(lockStatus.remainingAttemptCount);
    }
    return biometricUnlock.isError ? lockText.biometricsFailed : null;
  }

  function closeForgotPin() {
    setIsForgotPinOpen(false);
    void refetch();
  }

  if (isForgotPinOpen) {
    return <ForgotPinPage onBack={closeForgotPin} />;
  }
  return (
    <Screen testID="lock-screen">
      <PinPrompt
        title={lockText.title}
        hint={lockText.hint}
        header={<Logo size={72} hasShadow />}
        warningText={getWarningText()}
        onSubmit={async pin =>
          getPinErrorText(await appLock.unlockWithPin(pin))
        }
        extraKey={
          biometryKind
            ? {
                label: lockText.biometricUnlockLabels[biometryKind],
                icon: biometryIcons[biometryKind],
                onPress: () => biometricUnlock.mutate(),
              }
            : undefined
        }
        footer={
          <Button
            variant="text"
            label={lockText.forgotPin}
            onPress={() => setIsForgotPinOpen(true)}
          />
        }
      />
    </Screen>
  );
}
