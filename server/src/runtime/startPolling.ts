export interface Poller {
  /** Resolves after a run that began after the call. It also works after `close`. */
  runOnce(): Promise<void>;
  /** Finishes the run in flight, and schedules no other. */
  close(): Promise<void>;
}

/** Runs `runTask` `intervalMs` after the start and after the end of each run, so that runs never overlap. */
export function startPolling(
  intervalMs: number,
  runTask: () => Promise<void>,
  onError: (error: unknown) => void,
): Poller {
  let pendingRun: Promise<void> | null = null;
  let isClosed = false;
  let timer = setTimeout(startRun, intervalMs);

  function startRun(): Promise<void> {
    clearTimeout(timer);
    return (pendingRun ??= runTask()
      .catch(onError)
      .finally(() => {
        pendingRun = null;
        if (!isClosed) {
          timer = setTimeout(startRun, intervalMs);
        }
      }));
  }

  return {
    async runOnce() {
      await pendingRun;
      await startRun();
    },
    async close() {
      isClosed = true;
      clearTimeout(timer);
      await pendingRun;
    },
  };
}
