import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/getErrorText';
import { PIN_CODE_LENGTH } from '../../services/account/lock/pinCodeVerifier';
import type { PinStatus } from '../../ui';

const ERROR_DISPLAY_DURATION_MS = 420;

/** Returns the reason for rejecting `pinCode`, or null to accept it. */
export type SubmitPinCode = (
  pinCode: string,
) => Promise<string | null> | string | null;

/** Collects digits and submits the last one. The digits are cleared after every submission. */
export function usePinCodeInput(onSubmit: SubmitPinCode) {
  const { clock } = useServices().platform;
  const [digits, setDigits] = useState('');
  const [status, setStatus] = useState<PinStatus>('idle');
  const [errorText, setErrorText] = useState<string | null>(null);

  useEffect(
    () =>
      status === 'error'
        ? clock.startTimer(() => setStatus('idle'), ERROR_DISPLAY_DURATION_MS)
        : undefined,
    [clock, status],
  );

  async function getRejectionText(pinCode: string): Promise<string | null> {
    try {
      return await onSubmit(pinCode);
    } catch (error) {
      return getErrorText(error);
    }
  }

  async function appendDigit(digit: string): Promise<void> {
    const pinCode = digits + digit;
    if (pinCode.length < PIN_CODE_LENGTH) {
      setDigits(pinCode);
      setStatus('idle');
      return;
    }
    setDigits('');
    setStatus('verifying');
    setErrorText(null);
    const rejectionText = await getRejectionText(pinCode);
    setErrorText(rejectionText);
    setStatus(rejectionText === null ? 'idle' : 'error');
  }

  return {
    status,
    errorText,
    filledCount: status === 'idle' ? digits.length : PIN_CODE_LENGTH,
    appendDigit,
    deleteDigit: () => setDigits(digits.slice(0, -1)),
  };
}
