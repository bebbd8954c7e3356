import { StyleSheet, View } from 'react-native';
import { NewPinForm } from '../components/lock/NewPinForm';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCancelRegistration } from '../components/onboarding/useCancelRegistration';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { spacing } from '../theme';
import { Screen, StackHeader } from '../ui';

export function PinSetupScreen() {
  const { registration } = useServices();
  const cancelRegistration = useCancelRegistration();
  const isWindowShort = useIsWindowShort();

  return (
    <Screen>
      <StackHeader onBack={cancelRegistration} />
      {!isWindowShort && (
        <View style={styles.progress}>
          <RegistrationProgress step="pin" />
        </View>
      )}
      <NewPinForm
        title={t('pinSetup.chooseTitle')}
        savingLabel={t('pinSetup.creatingKeys')}
        failureTitle={t('pinSetup.failureTitle')}
        onSave={registration.completeRegistration}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.formMargin, paddingTop: spacing.sm },
});
