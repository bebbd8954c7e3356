import { MINUTE_MS } from '@wardline/protocol';
import type { AppLifecycle, CancelTimer } from '../../../platform';
import type { Scheduler } from '../runtime/scheduler';
import type { RecordStore } from './recordStore';

export const COMPACTION_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns the function that asks for deleted values to be removed from the store's file. Compaction rewrites the
 * whole file, so it waits until the app leaves the foreground or the delay ends. A request survives a restart.
 */
export function createCompactionScheduler(
  store: RecordStore,
  scheduler: Scheduler,
  appLifecycle: AppLifecycle,
): () => void {
  const isCompactionDue = store.openRecord('isCompactionDue', false);
  let cancelTimer: CancelTimer | null = null;

  function compactIfDue(): void {
    cancelTimer?.();
    cancelTimer = null;
    if (isCompactionDue.get()) {
      store.compactFile();
      isCompactionDue.set(false);
    }
  }

  function startCompactionTimer(): void {
    cancelTimer ??= scheduler.startTimer(compactIfDue, COMPACTION_DELAY_MS);
  }

  startCompactionTimer();
  scheduler.addCleanup(
    appLifecycle.addListener(
      state =>
        state === 'background' && scheduler.runInBackground(compactIfDue),
    ),
  );
  return () => {
    isCompactionDue.set(true);
    store.runAfterCommit(startCompactionTimer);
  };
}
