import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { biometryIcons } from '../components/lock/biometryIcons';
import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import { ForgotPinPage } from '../components/lock/ForgotPinPage';
import { useLockStatusQuery } from '../components/lock/useLockStatusQuery';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { Button, Logo, Screen, useAndroidBack } from '../ui';

/** Shows nothing about the account, not even its owner's name. */
export function LockScreen() {
  const { appLock } = useServices();
  const [isForgotPinOpen, setIsForgotPinOpen] = useState(false);
  const { data } = useLockStatusQuery();
  const biometryKind = data?.isBiometricUnlockEnabled && data.biometryKind;
  const biometricUnlock = useMutation({
    mutationFn: () =>
      appLock.unlockWithBiometrics({
        title: t('lock.biometricPromptTitle'),
        cancel: t('lock.biometricPromptCancel'),
      }),
  });
  useScreenCaptureBlock(true);
  // Back would otherwise reach the navigator beneath the lock.
  useAndroidBack(true, () => BackHandler.exitApp());

  if (isForgotPinOpen) {
    return <ForgotPinPage onBack={() => setIsForgotPinOpen(false)} />;
  }
  return (
    <Screen testID="lock-screen">
      <CurrentPinPrompt
        title={t('lock.title')}
        hint={t('lock.hint')}
        header={<Logo size={72} hasShadow />}
        warningText={
          biometricUnlock.isError ? t('lock.biometricsFailed') : null
        }
        onSubmit={appLock.unlockWithPinCode}
        extraKey={
          biometryKind
            ? {
                label: t(`lock.biometricUnlockLabels.${biometryKind}`),
                icon: biometryIcons[biometryKind],
                onPress: () => biometricUnlock.mutate(),
              }
            : undefined
        }
        footer={
          <Button
            variant="text"
            label={t('lock.forgotPin')}
            onPress={() => setIsForgotPinOpen(true)}
          />
        }
      />
    </Screen>
  );
}
