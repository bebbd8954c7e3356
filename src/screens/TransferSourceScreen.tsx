import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DeviceConfirmationPage } from '../components/deviceTransfer/DeviceConfirmationPage';
import { TransferCodePage } from '../components/deviceTransfer/TransferCodePage';
import { TransferIntroduction } from '../components/deviceTransfer/TransferIntroduction';
import { TransferStatusPage } from '../components/deviceTransfer/TransferStatusPage';
import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { LoadingState, Screen, StackHeader } from '../ui';

export function TransferSourceScreen({
  navigation,
}: MainScreenProps<'TransferSource'>) {
  const { appLock, deviceTransfer } = useServices();
  const { goBack } = navigation;
  const step = useAppSelector(state => state.transfer.step);
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const [pinState, setPinState] = useState<
    'unchecked' | 'prompting' | 'checked'
  >('unchecked');
  const start = useMutation({ mutationFn: deviceTransfer.startSending });
  // An unlock can use biometrics, so it does not prove knowledge of the PIN code.
  if (isLocked && pinState === 'checked') {
    setPinState('unchecked');
  }
  useEffect(
    () => navigation.addListener('beforeRemove', deviceTransfer.dismissOutcome),
    [deviceTransfer, navigation],
  );

  async function checkPinCode(pinCode: string) {
    const result = await appLock.checkPinCode(pinCode);
    if (result.isCorrect) {
      start.mutate();
      setPinState('checked');
    }
    return result;
  }

  const needsPinCode =
    step.kind === 'showingCode' || step.kind === 'confirmingDevice';
  if (
    start.isPending ||
    pinState === 'prompting' ||
    (needsPinCode && pinState !== 'checked')
  ) {
    return (
      <Screen>
        <StackHeader title={t('transfer.title')} onBack={goBack} />
        {start.isPending ? (
          <LoadingState label={t('transfer.connecting')} />
        ) : (
          <CurrentPinPrompt
            title={t('transfer.pinTitle')}
            onSubmit={checkPinCode}
          />
        )}
      </Screen>
    );
  }
  if (step.kind === 'showingCode') {
    return <TransferCodePage code={step.code} onBack={goBack} />;
  }
  if (step.kind === 'confirmingDevice') {
    return (
      <DeviceConfirmationPage deviceName={step.deviceName} onBack={goBack} />
    );
  }
  return step.kind === 'idle' || step.kind === 'aborted' ? (
    <TransferIntroduction
      errorText={start.error && getErrorText(start.error)}
      onStart={() => setPinState('prompting')}
      onBack={goBack}
    />
  ) : (
    <TransferStatusPage onBack={goBack} />
  );
}
