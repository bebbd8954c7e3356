import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import type {
  AppLifecycleState,
  Platform,
  Unsubscribe,
} from '../../../platform';
import { updateLockState } from '../../../redux/features/lockSlice';
import type { WipeReason } from '../../../redux/features/sessionSlice';
import type { AppStore } from '../../../redux/store';
import { createIdleLock } from './idleLock';
import type {
  BiometricPrompt,
  PinCodeResult,
  PinCodeVerifier,
} from './pinCodeVerifier';

const LOCK_DELAY_MS = 2 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

export function createAppLock(
  { clock, appLifecycle }: Platform,
  appStore: AppStore,
  pinCodeVerifier: PinCodeVerifier,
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

  /** Every PIN code prompt shares one counter, and the last incorrect attempt wipes the device. */
  async function checkPinCode(pinCode: string): Promise<PinCodeResult> {
    const result = await pinCodeVerifier.verifyPinCode(pinCode);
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
    ...createIdleLock(clock, appStore),
    checkPinCode,
    /** Call only after `checkPinCode` has succeeded. */
    changePinCode: pinCodeVerifier.setPinCode,
    /** Enable only after `checkPinCode` has succeeded. */
    setBiometricUnlockEnabled: pinCodeVerifier.setBiometricUnlockEnabled,
    isBiometricUnlockEnabled: pinCodeVerifier.isBiometricUnlockEnabled,
    getRemainingAttemptCount: pinCodeVerifier.getRemainingAttemptCount,

    watchLifecycle(): Unsubscribe {
      handleLifecycleChange(appLifecycle.getState());
      return appLifecycle.addListener(handleLifecycleChange);
    },

    lockApp(): void {
      appStore.dispatch(updateLockState({ isLocked: true }));
    },

    async unlockWithPinCode(pinCode: string): Promise<PinCodeResult> {
      const result = await checkPinCode(pinCode);
      unlockIf(result.isCorrect);
      return result;
    },

    async unlockWithBiometrics(prompt: BiometricPrompt): Promise<void> {
      unlockIf(await pinCodeVerifier.verifyBiometrics(prompt));
    },
  };
}
