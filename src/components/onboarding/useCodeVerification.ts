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
  const [admission, setAdmission] = useState<'needs_invite' | 'rejected'>();
  const lockSecondCount = useCountdown(lockedUntil);
  const mutation = useMutation({
    mutationFn: (input: { code: string; inviteCode?: string }) =>
      registration.verifyCode({ phone, ...input }),
    onError(error) {
      if (hasErrorCode(error, 'invalid_code', 'code_locked')) {
        setCode('');
        setAdmission(undefined);
      }
      if (
        error instanceof ProtocolError &&
        error.code === 'registration_blocked'
      ) {
        setAdmission(
          error.details.field === 'inviteCode' ? 'needs_invite' : 'rejected',
        );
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
    admission,
    lockSecondCount,
    isPending: mutation.isPending,
    error: hasErrorCode(mutation.error, 'code_locked') ? null : mutation.error,
    submitCode: (enteredCode: string) => mutation.mutate({ code: enteredCode }),
    submitInviteCode: (inviteCode: string) =>
      mutation.mutate({ code, inviteCode }),
    clearError: mutation.reset,
    changeCode(newCode: string): void {
      mutation.reset();
      setCode(newCode);
    },
  };
}

export type CodeVerification = ReturnType<typeof useCodeVerification>;
