import { useEffect } from 'react';
import type { TimelineItem } from '../services/timeline/timelineReader';
import type { TimelineRef } from '../services/timeline/types';
import { useIsScreenActive } from './useIsScreenActive';
import { useSession } from './useServices';

/** Marks the items with `displayedKeys` as read, again when one of them changes or the screen becomes active. */
export function useReadReceipts(
  timeline: TimelineRef,
  items: readonly TimelineItem[],
  displayedKeys: ReadonlySet<string>,
): void {
  const { receipts, scheduler } = useSession();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) {
      const indexes = items.flatMap(({ key, index }) =>
        index !== null && displayedKeys.has(key) ? index : [],
      );
      scheduler.runInBackground(() =>
        receipts.markDisplayed(timeline, indexes),
      );
    }
  }, [displayedKeys, isScreenActive, items, receipts, scheduler, timeline]);
}
