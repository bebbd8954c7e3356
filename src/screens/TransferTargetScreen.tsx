import { useMutation } from '@tanstack/react-query';
import { TRANSFER_CODE_LENGTH } from '@wardline/protocol';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTransferErrorText } from '../components/deviceTransfer/getTransferErrorText';
import { NewPinForm } from '../components/lock/NewPinForm';
import { useBiometricOffer } from '../components/lock/useBiometricOffer';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import {
  parseTransferCode,
  splitTransferCode,
} from '../services/features/deviceTransfer/transferCode';
import { TransferError } from '../services/features/deviceTransfer/transferError';
import { typography } from '../theme';
import { Button, FormPage, Screen, StackHeader, TextField } from '../ui';

export function TransferTargetScreen({
  navigation,
}: OnboardingScreenProps<'TransferTarget'>) {
  const { deviceTransfer } = useServices();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const codeCheck = useMutation({
    mutationFn: deviceTransfer.checkCode,
    onError: error => setErrorText(getTransferErrorText(error)),
  });
  const submitPinCode = useBiometricOffer(pinCode =>
    deviceTransfer.startReceiving(text, pinCode),
  );
  const counts = {
    digitCount: parseTransferCode(text).length,
    limit: TRANSFER_CODE_LENGTH,
  };
  useScreenCaptureBlock(true);

  /** Groups the digits only when they are appended or pasted, so that a correction keeps the caret's position. */
  function changeText(newText: string) {
    setErrorText(null);
    setText(
      newText.startsWith(text) || !newText.includes(' ')
        ? splitTransferCode(parseTransferCode(newText)).join(' ')
        : newText,
    );
  }

  function submitCode() {
    if (counts.digitCount === TRANSFER_CODE_LENGTH) {
      setErrorText(null);
      codeCheck.mutate(text);
    } else {
      setErrorText(t('transfer.lengthError', counts));
    }
  }

  /** The offer can have ended while the user chose `pinCode`. */
  async function startReceiving(pinCode: string) {
    try {
      await submitPinCode(pinCode);
    } catch (error) {
      if (!(error instanceof TransferError)) {
        throw error;
      }
      setErrorText(getTransferErrorText(error));
      codeCheck.reset();
    }
  }

  return codeCheck.isSuccess ? (
    <Screen>
      <StackHeader onBack={codeCheck.reset} />
      <NewPinForm
        title={t('pinSetup.chooseTitle')}
        savingLabel={t('transfer.connecting')}
        failureTitle={t('transfer.startFailureTitle')}
        onSave={startReceiving}
      />
    </Screen>
  ) : (
    <FormPage
      title={t('transfer.entryTitle')}
      description={t('transfer.entryDescription')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={codeCheck.isPending}
          onPress={submitCode}
        />
      }
    >
      <TextField
        label={t('transfer.codeLabel')}
        value={text}
        onChangeText={changeText}
        hint={t('transfer.entryHint', counts)}
        error={errorText}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        multiline
        inputStyle={styles.input}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.codeDigit,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
});
