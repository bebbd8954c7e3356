import { useMutation } from '@tanstack/react-query';
import {
  CODE_LOCK_DURATION_MS,
  hasErrorCode,
  ProtocolError,
} from '@wardline/protocol';
import { useState } from 'react';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';

/** A rejected code is cleared. After any other failure it is kept for a retry. */
export function useCodeVerification(phone: string) {
  const { registration, platform } = useServices();
  const [code, setCode] = useState('');
  const [lockedUntil, setLockedUntil] = useState(0);
  const lockSecondCount = useCountdown(lockedUntil);
  const mutation = useMutation({
    mutationFn: (enteredCode: string) =>
      registration.verifyCode({ phone, code: enteredCode }),
    onError(error) {
      if (hasErrorCode(error, 'invalid_code', 'code_locked')) {
        setCode('');
      }
      if (error instanceof ProtocolError && error.code === 'code_locked') {
        setLockedUntil(
          platform.clock.getWallTimeMs() +
            (error.details.retryAfterMs ?? CODE_LOCK_DURATION_MS),
        );
      }
    },
  });

  return {
    code,
    lockSecondCount,
    isPending: mutation.isPending,
    error: hasErrorCode(mutation.error, 'code_locked') ? null : mutation.error,
    submitCode: (enteredCode: string) => mutation.mutate(enteredCode),
    changeCode(newCode: string): void {
      mutation.reset();
      setCode(newCode);
    },
  };
}
