import type { CancelTimer, Clock } from '../../src/platform';

export interface AdjustableClock extends Clock {
  /** Moves both clocks forward in one step, then fires the timers that are due, earliest first. */
  advanceTime(durationMs: number): void;
  /** Moves only the wall clock, as device sleep (positive) or a user's setting (either sign) does. */
  shiftWallTime(offsetMs: number): void;
  cancelAllTimers(): void;
}

interface Timer {
  readonly callback: () => void;
  readonly dueTimeMs: number;
}

/** Runs at the speed of `baseClock`, plus an offset. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const timers = new Map<Timer, CancelTimer>();
  let monotonicOffsetMs = 0;
  let wallOffsetMs = 0;

  function getMonotonicTimeMs() {
    return baseClock.getMonotonicTimeMs() + monotonicOffsetMs;
  }

  function cancelTimer(timer: Timer) {
    timers.get(timer)?.();
    timers.delete(timer);
  }

  function fireTimer(timer: Timer) {
    if (timers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function scheduleTimer(timer: Timer) {
    timers.get(timer)?.();
    const delayMs = Math.max(
      0,
      Math.ceil(timer.dueTimeMs - getMonotonicTimeMs()),
    );
    timers.set(
      timer,
      baseClock.startTimer(() => fireTimer(timer), delayMs),
    );
  }

  return {
    getMonotonicTimeMs,
    getWallTimeMs: () => baseClock.getWallTimeMs() + wallOffsetMs,
    yieldToEventLoop: () => baseClock.yieldToEventLoop(),
    startTimer(callback, delayMs) {
      const timer = { callback, dueTimeMs: getMonotonicTimeMs() + delayMs };
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      monotonicOffsetMs += durationMs;
      wallOffsetMs += durationMs;
      const pendingTimers = [...timers.keys()];
      pendingTimers.forEach(scheduleTimer);
      pendingTimers
        .filter(timer => timer.dueTimeMs <= getMonotonicTimeMs())
        .sort((left, right) => left.dueTimeMs - right.dueTimeMs)
        .forEach(fireTimer);
    },
    shiftWallTime(offsetMs) {
      wallOffsetMs += offsetMs;
    },
    cancelAllTimers() {
      [...timers.keys()].forEach(cancelTimer);
    },
  };
}
