import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { NewPinForm } from '../components/lock/NewPinForm';
import { useBiometricOffer } from '../components/lock/useBiometricOffer';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { showErrorToast } from '../hooks/errorToasts';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { spacing } from '../theme';
import { Screen, StackHeader, useAndroidBack } from '../ui';

export function PinSetupScreen() {
  const { registration } = useServices();
  const isWindowShort = useIsWindowShort();
  const completion = useMutation({
    mutationFn: useBiometricOffer(registration.completeRegistration),
  });
  const returnToProfile = completion.isPending
    ? undefined
    : () => void registration.returnToProfile().catch(showErrorToast);
  useAndroidBack(true, () => returnToProfile?.());

  return (
    <Screen>
      <StackHeader onBack={returnToProfile} />
      {!isWindowShort && (
        <View style={styles.progress}>
          <RegistrationProgress step="pin" />
        </View>
      )}
      <NewPinForm
        title={t('pinSetup.chooseTitle')}
        savingLabel={t('pinSetup.creatingKeys')}
        failureTitle={t('pinSetup.failureTitle')}
        onSave={pinCode => completion.mutateAsync(pinCode)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.formMargin, paddingTop: spacing.sm },
});
