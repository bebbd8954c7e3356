import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { MAX_PIN_ATTEMPT_COUNT } from '../../services/account/lock/pinVerifier';
import { Button, ErrorState, LoadingState } from '../../ui';
import { PinPrompt } from './PinPrompt';

interface NewPinFormProps {
  title: string;
  savingLabel: string;
  failureTitle: string;
  onSave: (pin: string) => Promise<void>;
}

/** Asks for a PIN twice. After a failed save, the retry reuses it. */
export function NewPinForm({
  title,
  savingLabel,
  failureTitle,
  onSave,
}: NewPinFormProps) {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const mutation = useMutation({ mutationFn: onSave });

  function submitPin(pin: string) {
    if (chosenPin === null) {
      setChosenPin(pin);
    } else if (pin === chosenPin) {
      mutation.mutate(pin);
    } else {
      setChosenPin(null);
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
      title={chosenPin ? t('pinSetup.confirmTitle') : title}
      hint={
        chosenPin
          ? t('pinSetup.confirmHint')
          : t('pinSetup.chooseHint', { limit: MAX_PIN_ATTEMPT_COUNT })
      }
      onSubmit={submitPin}
      footer={
        chosenPin !== null && (
          <Button
            variant="text"
            label={t('pinSetup.chooseAgain')}
            onPress={() => setChosenPin(null)}
          />
        )
      }
    />
  );
}
