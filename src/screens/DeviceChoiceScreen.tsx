import { useMutation } from '@tanstack/react-query';
import { TransferAbortNotice } from '../components/deviceTransfer/TransferAbortNotice';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCancelRegistration } from '../components/onboarding/useCancelRegistration';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import { Button, FormPage, Notice, useConfirmation } from '../ui';

export function DeviceChoiceScreen({
  navigation,
}: OnboardingScreenProps<'DeviceChoice'>) {
  const { registration } = useServices();
  const cancelRegistration = useCancelRegistration();
  const skipMutation = useMutation({ mutationFn: registration.skipTransfer });
  const requestConfirmation = useConfirmation();

  async function confirmSkip(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('deviceChoice.skipConfirmation', { returnObjects: true }),
        isDestructive: true,
      })
    ) {
      skipMutation.mutate();
    }
  }

  return (
    <FormPage
      title={t('deviceChoice.title')}
      description={t('deviceChoice.description')}
      aboveTitle={<RegistrationProgress step="code" />}
      onBack={cancelRegistration}
      footer={
        <>
          <Button
            label={t('deviceChoice.transferAction')}
            onPress={() => navigation.navigate('TransferTarget')}
          />
          <Button
            variant="text"
            label={t('deviceChoice.replacementAction')}
            isLoading={skipMutation.isPending}
            onPress={confirmSkip}
          />
        </>
      }
    >
      <TransferAbortNotice />
      {skipMutation.error && (
        <Notice tone="danger" text={getErrorText(skipMutation.error)} />
      )}
    </FormPage>
  );
}
