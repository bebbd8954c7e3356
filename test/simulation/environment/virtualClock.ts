import {
  setImmediate as yieldToEventLoop,
  setTimeout as sleep,
} from 'node:timers/promises';
import type { CancelTimer } from '../../../src/platform';

/** The virtual latency of real work. It is far below the request timeout, so a slow machine causes no timeouts. */
const MAX_VIRTUAL_LATENCY_MS = 1000;
/** Real work that takes longer no longer blocks the clock, so a request without a response times out. */
const MAX_REAL_LATENCY_MS = 3000;

/**
 * The time of all devices. It advances only when the schedule advances it, so timeouts and backoff take no real time.
 */
export function createVirtualClock() {
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();
  const pendingWork = new Set<{
    virtualDeadlineMs: number;
    realDeadlineMs: number;
  }>();
  let elapsedMs = 0;

  function startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, dueTimeMs: elapsedMs + delayMs };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Registers work that takes real time, such as a request to a server. Returns the function that ends it. */
  function beginWork(): () => void {
    const work = {
      virtualDeadlineMs: elapsedMs + MAX_VIRTUAL_LATENCY_MS,
      realDeadlineMs: performance.now() + MAX_REAL_LATENCY_MS,
    };
    pendingWork.add(work);
    return () => void pendingWork.delete(work);
  }

  const isBlocked = (virtualTimeMs: number) =>
    pendingWork
      .values()
      .some(
        work =>
          work.virtualDeadlineMs <= virtualTimeMs &&
          performance.now() < work.realDeadlineMs,
      );

  async function waitForOverdueWork(virtualTimeMs = elapsedMs): Promise<void> {
    while (isBlocked(virtualTimeMs)) {
      await sleep(1);
    }
  }

  async function runDueTimers(): Promise<void> {
    [...timers]
      .filter(timer => timer.dueTimeMs <= elapsedMs)
      .sort((left, right) => left.dueTimeMs - right.dueTimeMs)
      .forEach(timer => timers.delete(timer) && timer.callback());
    await yieldToEventLoop();
  }

  return {
    startTimer,
    waitForOverdueWork,
    beginWork,
    getElapsedMs: () => elapsedMs,
    trackWork: <Result>(work: Promise<Result>) => work.finally(beginWork()),
    waitForDelay: (delayMs: number) =>
      new Promise<void>(resolve => startTimer(resolve, delayMs)),

    async advanceTime(durationMs: number): Promise<void> {
      await waitForOverdueWork();
      elapsedMs += durationMs;
      await runDueTimers();
    },

    /** No request spans the skip, and no timer runs before `updateServerClocks` ends, so no device gets the earlier time afterwards. */
    async skipTime(
      durationMs: number,
      updateServerClocks: () => Promise<unknown>,
    ): Promise<void> {
      await waitForOverdueWork(elapsedMs + durationMs);
      elapsedMs += durationMs;
      await updateServerClocks();
      await runDueTimers();
    },
  };
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;
