import { use } from 'react';
import { t } from '../../i18n';
import {
  MAX_PIN_CODE_ATTEMPT_COUNT,
  type PinCodeResult,
} from '../../services/account/lock/pinCodeVerifier';
import { BeneathLockContext } from '../../ui';
import { PinPrompt, type PinPromptProps } from './PinPrompt';
import { useLockStatusQuery } from './useLockStatusQuery';

interface CurrentPinPromptProps extends Omit<PinPromptProps, 'onSubmit'> {
  onSubmit: (pinCode: string) => Promise<PinCodeResult>;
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
    data.remainingAttemptCount < MAX_PIN_CODE_ATTEMPT_COUNT;

  async function submitPinCode(pinCode: string) {
    const result = await onSubmit(pinCode);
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
      onSubmit={submitPinCode}
    />
  );
}

/**
 * A prompt whose incorrect PIN codes count towards the wipe. It mounts again after an unlock, which resets the count.
 */
export function CurrentPinPrompt(props: CurrentPinPromptProps) {
  return use(BeneathLockContext) ? null : <AttemptCountPrompt {...props} />;
}
