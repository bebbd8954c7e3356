import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/getErrorText';
import { PIN_LENGTH } from '../../services/account/lock/pinVerifier';
import type { PinStatus } from '../../ui';

const ERROR_DISPLAY_DURATION_MS = 420;

/** Returns the reason for refusing `pin`, or null to accept it. */
export type SubmitPin = (pin: string) => Promise<string | null> | string | null;

/** Collects digits and submits the last one. The digits are cleared after every submission. */
export function usePinInput(onSubmit: SubmitPin) {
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

  async function getRefusalText(pin: string): Promise<string | null> {
    try {
      return await onSubmit(pin);
    } catch (error) {
      return getErrorText(error);
    }
  }

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) {
      setDigits(pin);
      setStatus('idle');
      return;
    }
    setDigits('');
    setStatus('verifying');
    setErrorText(null);
    const refusalText = await getRefusalText(pin);
    setErrorText(refusalText);
    setStatus(refusalText === null ? 'idle' : 'error');
  }

  return {
    status,
    errorText,
    filledCount: status === 'idle' ? digits.length : PIN_LENGTH,
    appendDigit,
    deleteDigit: () => setDigits(digits.slice(0, -1)),
  };
}
