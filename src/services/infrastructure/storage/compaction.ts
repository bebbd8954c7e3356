import { MINUTE_MS } from '@wardline/protocol';
import type { AppLifecycle, CancelTimer } from '../../../platform';
import type { Scheduler } from '../runtime/scheduler';
import type { RecordStore } from './recordStore';
import { storageTables } from './storageTables';

export const COMPACTION_DELAY_MS = 5 * MINUTE_MS;

/**
 * Removes deleted values from the stores' files. Compaction rewrites a whole file, so it waits until the app leaves
 * the foreground or the delay ends. A request survives a restart.
 */
export function startCompaction(
  store: RecordStore,
  scheduler: Scheduler,
  appLifecycle: AppLifecycle,
): void {
  const storeIds = store.openRecord(storageTables.uncompactedStoreIds);
  let cancelTimer: CancelTimer | null = null;

  function compactWhile(hasTimeLeft: () => boolean): void {
    cancelTimer?.();
    cancelTimer = null;
    for (const storeId of storeIds.get()) {
      store.compactStore(storeId);
      storeIds.set(storeIds.get().slice(1));
      if (!hasTimeLeft()) {
        return startCompactionTimer(0);
      }
    }
  }

  function startCompactionTimer(delayMs: number): void {
    cancelTimer ??= scheduler.startTimer(
      () => compactWhile(scheduler.startTimeSlice()),
      delayMs,
    );
  }

  startCompactionTimer(COMPACTION_DELAY_MS);
  store.onCompactionRequest(() => startCompactionTimer(COMPACTION_DELAY_MS));
  // Timers do not run in the background, so the work cannot be split there.
  scheduler.addCleanup(
    appLifecycle.addListener(
      state =>
        state === 'background' &&
        scheduler.runInBackground(() => compactWhile(() => true)),
    ),
  );
}
