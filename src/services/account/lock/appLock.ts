import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import type {
  AppLifecycleState,
  Platform,
  Unsubscribe,
} from '../../../platform';
import { updateLockState } from '../../../redux/features/lockSlice';
import type { WipeReason } from '../../../redux/features/sessionSlice';
import type { AppStore } from '../../../redux/store';
import type { BiometricPrompt, PinResult, PinVerifier } from './pinVerifier';

const LOCK_DELAY_MS = 2 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

export function createAppLock(
  { clock, appLifecycle }: Platform,
  appStore: AppStore,
  pinVerifier: PinVerifier,
  sessionManager: {
    getSession(): object | null;
    signOut(wipeReason: WipeReason): Promise<void>;
  },
) {
  let leftForegroundAt: { wallTimeMs: number; monotonicTimeMs: number } | null =
    null;

  /** The monotonic clock includes device sleep and cannot be set. The wall clock can only cause a lock, never prevent one. */
  function hasLockDelayPassed(): boolean {
    if (!leftForegroundAt) {
      return false;
    }
    const wallElapsedMs = clock.getWallTimeMs() - leftForegroundAt.wallTimeMs;
    const monotonicElapsedMs =
      clock.getMonotonicTimeMs() - leftForegroundAt.monotonicTimeMs;
    const wasClockSetBack =
      wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
    return (
      wasClockSetBack ||
      Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_DELAY_MS
    );
  }

  /** The lock and the removal of the cover are one state change, so no frame shows content between them. */
  function handleLifecycleChange(state: AppLifecycleState): void {
    const isCovered = state !== 'active';
    const isLocked =
      appStore.getState().lock.isLocked ||
      (hasLockDelayPassed() && sessionManager.getSession() !== null);
    leftForegroundAt = isCovered
      ? (leftForegroundAt ?? {
          wallTimeMs: clock.getWallTimeMs(),
          monotonicTimeMs: clock.getMonotonicTimeMs(),
        })
      : null;
    appStore.dispatch(updateLockState({ isCovered, isLocked }));
  }

  /** Every PIN prompt shares one counter, and the last wrong PIN wipes the phone. */
  async function checkPin(pin: string): Promise<PinResult> {
    const result = await pinVerifier.verifyPin(pin);
    if (result.remainingAttemptCount === 0) {
      await sessionManager.signOut('pin_attempts');
    }
    return result;
  }

  function unlockIf(isAuthenticated: boolean): void {
    if (isAuthenticated) {
      appStore.dispatch(updateLockState({ isLocked: false }));
    }
  }

  return {
    checkPin,
    /** Call only after `checkPin` has succeeded. */
    changePin: pinVerifier.setPin,
    /** Enable only after `checkPin` has succeeded. */
    setBiometricUnlockEnabled: pinVerifier.setBiometricUnlockEnabled,
    isBiometricUnlockEnabled: pinVerifier.isBiometricUnlockEnabled,
    getRemainingAttemptCount: pinVerifier.getRemainingAttemptCount,

    watchLifecycle(): Unsubscribe {
      handleLifecycleChange(appLifecycle.getState());
      return appLifecycle.addListener(handleLifecycleChange);
    },

    lockApp(): void {
      appStore.dispatch(updateLockState({ isLocked: true }));
    },

    async unlockWithPin(pin: string): Promise<PinResult> {
      const result = await checkPin(pin);
      unlockIf(result.isCorrect);
      return result;
    },

    async unlockWithBiometrics(prompt: BiometricPrompt): Promise<void> {
      unlockIf(await pinVerifier.verifyBiometrics(prompt));
    },
  };
}
