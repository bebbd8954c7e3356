import type { BiometryKind } from '../platform';
import type { PinResult } from '../services/account/lock/pinVerifier';
import { formatCount } from './common';

export const lockText = {
  title: 'Enter your PIN',
  hint: 'Wardline is locked.',
  forgotPin: 'Forgot PIN?',
  forgotPinTitle: 'Forgot your PIN?',
  forgotPinBody:
    'Nobody can reset your PIN, so the only way back in is to erase Wardline on this phone and register again. The messages and photos on this phone can’t be restored, and any still waiting to send won’t be sent. Your colleagues keep their copies and will be asked to confirm it’s you.',
  eraseAndRestart: 'Erase and start again',
  backToPin: 'Try my PIN again',
  understandErasure: 'I understand that my messages and photos will be erased',
  biometricPromptTitle: 'Unlock Wardline',
  biometricPromptCancel: 'Use PIN',
  biometricsFailed: 'That didn’t unlock Wardline. Enter your PIN.',
  biometricUnlockLabels: {
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
  } satisfies Record<BiometryKind, string>,
  formatRemainingAttempts: (count: number) =>
    `${formatCount(count, 'attempt')} left before Wardline erases its data on this phone.`,
};

/** Null for a correct PIN. */
export function getPinErrorText({
  isCorrect,
  remainingAttemptCount,
}: PinResult): string | null {
  return isCorrect
    ? null
    : `Wrong PIN. ${lockText.formatRemainingAttempts(remainingAttemptCount)}`;
}
