import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getTimelineId } from '../model/refs';
import type { MessageEntry, TimelineEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import type { ThreadRef } from '../timeline/threadDirectory';

export const ENTRIES_PER_SCAN_STEP = 20;

interface ThreadScan extends ThreadRef {
  readonly nextIndex: number;
  /** The thread's length when the scan started. */
  readonly endIndex: number;
}

export const threadScansTables = {
  expiryThreadScans: defineTable<readonly ThreadScan[]>({
    name: 'expiryThreadScans',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

/**
 * Passes each message of a thread that has `expiryDays` to `visitMessage`, in steps that continue after a restart.
 * Call both functions inside a transaction.
 */
export function createThreadScans(
  {
    store,
    threads,
    timelines,
  }: Pick<MessageStores, 'store' | 'threads' | 'timelines'>,
  visitMessage: (message: MessageEntry) => void,
) {
  const scans = store.openRecord(threadScansTables.expiryThreadScans);

  function visitEntry(entry: TimelineEntry | undefined): void {
    if (entry?.type === 'message' && entry.expiryDays) {
      visitMessage(entry);
    }
  }

  /** Replaces the stored scan of the thread. Returns whether `scan` is complete. */
  function runStep(scan: ThreadScan): boolean {
    let { nextIndex } = scan;
    for (
      let count = 0;
      count < ENTRIES_PER_SCAN_STEP && nextIndex < scan.endIndex;
      count++
    ) {
      visitEntry(timelines.getEntryUncached(scan, nextIndex));
      nextIndex = timelines.skipErasedEntries(scan, nextIndex + 1, 1);
    }
    const isComplete = nextIndex >= scan.endIndex;
    scans.set(
      scans
        .get()
        .filter(other => getTimelineId(other) !== getTimelineId(scan))
        .concat(isComplete ? [] : { ...scan, nextIndex }),
    );
    return isComplete;
  }

  return {
    /** Visits the roots and runs the first step. Returns whether the scan is complete. */
    startScan({ conversationId, caseId }: ThreadRef): boolean {
      const thread = { conversationId, caseId };
      for (const messageId of threads.listRootMessageIds(thread)) {
        visitEntry(timelines.findMessage(conversationId, messageId));
      }
      return runStep({
        ...thread,
        nextIndex: 0,
        endIndex: timelines.getLength(thread),
      });
    },

    /** Runs one step. Returns false when no scan is incomplete. */
    continueScan(): boolean {
      const [scan] = scans.get();
      if (scan) {
        runStep(scan);
      }
      return !!scan;
    },
  };
}
