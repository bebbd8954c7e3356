import { use } from 'react';
import { t } from '../../i18n';
import {
  MAX_PIN_ATTEMPT_COUNT,
  type PinResult,
} from '../../services/account/lock/pinVerifier';
import { BeneathLockContext } from '../../ui';
import { PinPrompt, type PinPromptProps } from './PinPrompt';
import { useLockStatusQuery } from './useLockStatusQuery';

interface CurrentPinPromptProps extends Omit<PinPromptProps, 'onSubmit'> {
  onSubmit: (pin: string) => Promise<PinResult>;
}

function AttemptCountPrompt({
  warningText,
  onSubmit,
  ...promptProps
}: CurrentPinPromptProps) {
  const { data, isFetchedAfterMount, refetch } = useLockStatusQuery();
  const hasFailedAttempts =
    isFetchedAfterMount &&
    data &&
    data.remainingAttemptCount < MAX_PIN_ATTEMPT_COUNT;

  async function submitPin(pin: string) {
    const result = await onSubmit(pin);
    void refetch();
    return result.isCorrect
      ? null
      : t('lock.wrongPin', { count: result.remainingAttemptCount });
  }

  return (
    <PinPrompt
      {...promptProps}
      warningText={
        hasFailedAttempts
          ? t('lock.remainingAttempts', { count: data.remainingAttemptCount })
          : warningText
      }
      onSubmit={submitPin}
    />
  );
}

/** A prompt whose wrong PINs count towards the wipe. It mounts again after an unlock, which resets the count. */
export function CurrentPinPrompt(props: CurrentPinPromptProps) {
  return use(BeneathLockContext) ? null : <AttemptCountPrompt {...props} />;
}
