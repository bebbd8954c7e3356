import { addRange, type SequenceRange } from '@wardline/protocol';
import { useMemo, useRef, useState } from 'react';
import { getLatestRevision } from '../../services/messaging/model/messageContent';
import type { TimelineItem } from '../../services/messaging/timelineView/timelineReader';
import type { Viewport } from './listLayout';

/** Less than a row's padding plus one line of text. */
const EDGE_TOLERANCE = 16;

/** Changes with a correction. Null for a message that has been read. */
function getRevisionKey({ key, entry }: TimelineItem): string | null {
  if (entry.type === 'notice') {
    return key;
  }
  return entry.isUnread ? `${key}/${getLatestRevision(entry)}` : null;
}

/** Omits from `displayedItems` the unread ones of which some part has not been on screen. */
export function useSeenItems(
  items: readonly TimelineItem[],
  displayedItems: readonly TimelineItem[],
) {
  /** For each visible row, as distances from its top. */
  const seenRangesRef = useRef(new Map<string, readonly SequenceRange[]>());
  const [seenKeys, setSeenKeys] = useState<readonly string[]>([]);

  function recordVisibleRanges(viewport: Viewport): void {
    const seenRanges = new Map<string, readonly SequenceRange[]>();
    const keys: string[] = [];
    for (const frame of viewport.frames) {
      const item = items.find(({ key }) => key === frame.key);
      const key = item && getRevisionKey(item);
      if (!key) {
        continue;
      }
      const top = viewport.top - frame.top;
      const ranges = addRange(seenRangesRef.current.get(key) ?? [], [
        Math.floor(top),
        Math.ceil(top + viewport.height),
      ]);
      seenRanges.set(key, ranges);
      const isCovered = ranges.some(
        ([start, end]) =>
          start <= EDGE_TOLERANCE && end >= frame.height - EDGE_TOLERANCE,
      );
      if (isCovered) {
        keys.push(key);
      }
    }
    seenRangesRef.current = seenRanges;
    if (keys.some(key => !seenKeys.includes(key))) {
      setSeenKeys(keys);
    }
  }

  const seenItems = useMemo(
    () =>
      displayedItems.filter(item => {
        const key = getRevisionKey(item);
        return key === null || seenKeys.includes(key);
      }),
    [displayedItems, seenKeys],
  );
  return { seenItems, recordVisibleRanges };
}
