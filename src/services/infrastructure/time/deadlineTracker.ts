import { MINUTE_MS } from '@wardline/protocol';
import type { CancelTimer, Platform } from '../../../platform';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { Scheduler } from '../runtime/scheduler';
import type { ServerClock } from './serverClock';

/** Bounds the error after a clock change, and keeps delays within the range of a timer. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

interface DeadlineTrackerDependencies {
  readonly changeTracker: ChangeTracker;
  readonly platform: Pick<Platform, 'appLifecycle'>;
  readonly scheduler: Scheduler;
  readonly serverClock: ServerClock;
}

/** Lets live queries depend on the time. One timer serves the earliest deadline that a query has registered. */
export function createDeadlineTracker({
  changeTracker,
  scheduler,
  serverClock,
  platform,
}: DeadlineTrackerDependencies) {
  const revision = changeTracker.createSignal({});
  let timer: {
    readonly deadlineMs: number;
    readonly cancel: CancelTimer;
  } | null = null;

  function invalidateQueries(): void {
    timer?.cancel();
    timer = null;
    revision.set({});
  }

  // Timers do not run while the app is suspended.
  scheduler.addCleanup(platform.appLifecycle.addListener(invalidateQueries));

  return {
    /** `deadlineMs` is a server time. A live query that gets false runs again when it has passed. */
    hasPassed(deadlineMs: number): boolean {
      revision.get();
      const remainingMs =
        deadlineMs -
        Math.max(serverClock.getEstimateMs(), serverClock.getLowerBoundMs());
      if (remainingMs > 0 && deadlineMs < (timer?.deadlineMs ?? Infinity)) {
        timer?.cancel();
        timer = {
          deadlineMs,
          cancel: scheduler.startTimer(
            invalidateQueries,
            Math.min(remainingMs, MAX_TIMER_DELAY_MS),
          ),
        };
      }
      return remainingMs <= 0;
    },
  };
}
