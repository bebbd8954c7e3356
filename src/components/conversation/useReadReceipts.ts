import { useContext, useEffect } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { TimelineItem } from '../../services/messaging/timelineView/timelineReader';
import { BeneathOverlayContext } from '../../ui';

/** Marks `displayedItems` as read while nothing covers them, again when one of them changes or its photos load. */
export function useReadReceipts(
  timeline: TimelineRef,
  displayedItems: readonly TimelineItem[],
): void {
  const { receipts, scheduler, media } = useSession();
  const isBeneathOverlay = useContext(BeneathOverlayContext);
  const isUncovered = useIsScreenActive() && !isBeneathOverlay;
  const entries = useLiveQuery(
    () =>
      displayedItems.flatMap(({ index }) =>
        index === null
          ? []
          : { index, photos: receipts.listUnreadAttachments(timeline, index) },
      ),
    [displayedItems, receipts, timeline],
  );

  useEffect(() => {
    if (!isUncovered) {
      return undefined;
    }
    let isCurrent = true;
    scheduler.runInBackground(async () => {
      // A stored photo fails to load too when its file is corrupted.
      const loadedIndexes = await Promise.all(
        entries.map(async ({ index, photos }) => {
          const thumbnails = await Promise.all(
            photos
              .filter(({ status }) => status === 'stored')
              .map(({ ref }) => media.loadJpeg(ref, 'thumbnail')),
          );
          return thumbnails.includes(null) ? [] : index;
        }),
      );
      if (isCurrent) {
        receipts.markDisplayed(timeline, loadedIndexes.flat());
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [entries, isUncovered, media, receipts, scheduler, timeline]);
}
