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
  const { receipts, scheduler, timelines, timelineReader } = useSession();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) {
      const indexes = items.flatMap(({ key, index, entry }) => {
        if (index === null || !displayedKeys.has(key)) {
          return [];
        }
        // A correction notice displays the whole text of its message.
        const corrected = timelineReader.findCorrectedMessage(entry);
        return corrected
          ? [index, timelines.getMessageIndex(corrected)]
          : index;
      });
      scheduler.runInBackground(() =>
        receipts.markDisplayed(timeline, indexes),
      );
    }
  }, [
    displayedKeys,
    isScreenActive,
    items,
    receipts,
    scheduler,
    timeline,
    timelineReader,
    timelines,
  ]);
}
