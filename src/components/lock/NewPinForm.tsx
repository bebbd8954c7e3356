import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { MAX_PIN_CODE_ATTEMPT_COUNT } from '../../services/account/lock/pinCodeVerifier';
import { Button, ErrorState, LoadingState } from '../../ui';
import { PinPrompt } from './PinPrompt';

interface NewPinFormProps {
  title: string;
  savingLabel: string;
  failureTitle: string;
  onSave: (pinCode: string) => Promise<void>;
}

/** Prompts for a PIN code twice. After a failed save, the retry reuses it. */
export function NewPinForm({
  title,
  savingLabel,
  failureTitle,
  onSave,
}: NewPinFormProps) {
  const [chosenPinCode, setChosenPinCode] = useState<string | null>(null);
  const mutation = useMutation({ mutationFn: onSave });

  function submitPinCode(pinCode: string) {
    if (chosenPinCode === null) {
      setChosenPinCode(pinCode);
    } else if (pinCode === chosenPinCode) {
      mutation.mutate(pinCode);
    } else {
      setChosenPinCode(null);
      return t('pinSetup.mismatch');
    }
    return null;
  }

  if (mutation.isError) {
    return (
      <ErrorState
        title={failureTitle}
        body={getErrorText(mutation.error)}
        onRetry={() => mutation.mutate(mutation.variables)}
      />
    );
  }
  if (!mutation.isIdle) {
    return <LoadingState label={savingLabel} />;
  }
  return (
    <PinPrompt
      title={chosenPinCode ? t('pinSetup.confirmTitle') : title}
      hint={
        chosenPinCode
          ? t('pinSetup.confirmHint')
          : t('pinSetup.chooseHint', { limit: MAX_PIN_CODE_ATTEMPT_COUNT })
      }
      onSubmit={submitPinCode}
      footer={
        chosenPinCode !== null && (
          <Button
            variant="text"
            label={t('pinSetup.chooseAgain')}
            onPress={() => setChosenPinCode(null)}
          />
        )
      }
    />
  );
}
