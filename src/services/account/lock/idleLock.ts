import { MINUTE_MS } from '@wardline/protocol';
import type { CancelTimer, Clock, Unsubscribe } from '../../../platform';
import { updateLockState } from '../../../redux/features/lockSlice';
import type { AppStore } from '../../../redux/store';

/** Locks the app `policy.idleLockMinutes` after the last input or unlock, by the monotonic clock. */
export function createIdleLock(clock: Clock, appStore: AppStore) {
  /** Null while locked. */
  let lastActivityTimeMs: number | null = null;
  let cancelTimer: CancelTimer | undefined;

  function checkIdleTime(): void {
    cancelTimer?.();
    const { lock, policy } = appStore.getState();
    if (lock.isLocked) {
      lastActivityTimeMs = null;
      return;
    }
    const currentTimeMs = clock.getMonotonicTimeMs();
    lastActivityTimeMs ??= currentTimeMs;
    const remainingMs =
      lastActivityTimeMs + policy.idleLockMinutes * MINUTE_MS - currentTimeMs;
    if (remainingMs > 0) {
      cancelTimer = clock.startTimer(checkIdleTime, remainingMs);
    } else {
      appStore.dispatch(updateLockState({ isLocked: true }));
    }
  }

  return {
    recordActivity(): void {
      if (lastActivityTimeMs !== null) {
        lastActivityTimeMs = clock.getMonotonicTimeMs();
      }
    },

    /** Store changes cover an unlock, a new policy, and a return from the background, where timers do not run. */
    watchIdleTime(): Unsubscribe {
      lastActivityTimeMs = null;
      const unsubscribe = appStore.subscribe(checkIdleTime);
      checkIdleTime();
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  };
}
