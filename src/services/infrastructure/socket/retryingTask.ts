import type { CancelTimer } from '../../../platform';
import { getRetryDelayMs, type Scheduler } from '../runtime/scheduler';
import type { SocketClient } from './socketClient';

interface TaskContext {
  readonly scheduler: Scheduler;
  readonly socket: SocketClient;
}

/**
 * Returns a function that runs `task` once at a time. All calls made during a run share one further run, so every
 * caller awaits a run that started after its call. A failed run rejects for its callers and, while the socket is
 * connected, is repeated with backoff. The owner starts the task again after a reconnection.
 */
export function createRetryingTask(
  { scheduler, socket }: TaskContext,
  task: () => Promise<void>,
): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let cancelRetry: CancelTimer | null = null;
  let failureCount = 0;

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    if (socket.isConnected()) {
      cancelRetry = scheduler.startTimer(
        runTask,
        getRetryDelayMs(failureCount, error),
      );
    }
  }

  function runTask(): Promise<void> {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        cancelRetry?.();
        return task();
      });
      previousRun = queuedRun.then(() => (failureCount = 0), scheduleRetry);
    }
    return queuedRun;
  }

  return runTask;
}

/** An independent retrying task for each key. */
export function createKeyedRetryingTask(
  context: TaskContext,
  task: (key: string) => Promise<void>,
): (key: string) => Promise<void> {
  const runners = new Map<string, () => Promise<void>>();
  return key => {
    const runTask =
      runners.get(key) ?? createRetryingTask(context, () => task(key));
    runners.set(key, runTask);
    return runTask();
  };
}
