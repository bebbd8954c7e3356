import { ProtocolError, SECOND_MS } from '@wardline/protocol';
import type { CancelTimer, Platform } from '../../../platform';
import { NetworkError } from './errors';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30 * SECOND_MS;
const TIME_SLICE_MS = 16;

/** Exponential backoff with jitter, or the delay that the server specified in `error`. */
export function getRetryDelayMs(failureCount: number, error?: unknown): number {
  if (error instanceof ProtocolError && error.details.retryAfterMs) {
    return error.details.retryAfterMs;
  }
  const maxDelayMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Owns a session's timers and background tasks, so that none starts after a wipe. */
export function createScheduler({
  clock,
  crashReporter,
}: Pick<Platform, 'clock' | 'crashReporter'>) {
  const cleanups = new Set<() => void>();
  const startTasks: (() => unknown)[] = [];
  let isStopped = false;

  /** Ignores network errors and server rejections, which their owners retry. */
  function reportUnexpectedError(error: unknown): void {
    if (
      !isStopped &&
      !(error instanceof NetworkError || error instanceof ProtocolError)
    ) {
      crashReporter.reportError(error);
    }
  }

  /** Starts `task` synchronously and reports its failure. */
  function runInBackground(task: () => unknown): void {
    new Promise(resolve => resolve(task())).catch(reportUnexpectedError);
  }

  function startTimer(task: () => unknown, delayMs: number): CancelTimer {
    if (isStopped) {
      return () => {};
    }
    const cancelTimer = clock.startTimer(() => {
      cleanups.delete(cancelTimer);
      runInBackground(task);
    }, delayMs);
    cleanups.add(cancelTimer);
    return () => {
      cleanups.delete(cancelTimer);
      cancelTimer();
    };
  }

  /** The returned function tells a long computation whether it may continue before it yields. */
  function startTimeSlice(): () => boolean {
    const deadlineMs = clock.getMonotonicTimeMs() + TIME_SLICE_MS;
    return () => clock.getMonotonicTimeMs() < deadlineMs;
  }

  return {
    reportUnexpectedError,
    runInBackground,
    startTimer,
    startTimeSlice,
    isStopped: () => isStopped,

    /** Never resolves after `stopScheduler`, which ends the loop that awaits it. */
    waitForDelay(delayMs: number): Promise<void> {
      return new Promise(resolve => startTimer(resolve, delayMs));
    },

    /** Awaits `processItem` for each of `items` in turn, and yields to the event loop between time slices. */
    async forEachInTimeSlices<Item>(
      items: Iterable<Item>,
      processItem: (item: Item) => unknown,
    ): Promise<void> {
      let hasTimeLeft = startTimeSlice();
      for (const item of items) {
        if (!hasTimeLeft()) {
          await clock.yieldToEventLoop();
          hasTimeLeft = startTimeSlice();
        }
        await processItem(item);
      }
    },

    /** Runs `task`, which yields after each small unit of work, and yields to the event loop between time slices. */
    async runInTimeSlices<Result>(
      task: Generator<void, Result, void>,
    ): Promise<Result> {
      let hasTimeLeft = startTimeSlice();
      let step = task.next();
      for (; !step.done; step = task.next()) {
        if (!hasTimeLeft()) {
          await clock.yieldToEventLoop();
          hasTimeLeft = startTimeSlice();
        }
      }
      return step.value;
    },

    yieldToEventLoop: () => clock.yieldToEventLoop(),

    /** For a factory's first task, which must wait until stored data has been migrated. */
    runAtStart(task: () => unknown): void {
      startTasks.push(task);
    },

    runStartTasks(): void {
      startTasks.splice(0).forEach(runInBackground);
    },

    addCleanup(runCleanup: () => void): void {
      cleanups.add(runCleanup);
    },

    stopScheduler(): void {
      isStopped = true;
      cleanups.forEach(runCleanup => runCleanup());
      cleanups.clear();
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
