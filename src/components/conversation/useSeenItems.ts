import type { FlashListRef } from '@shopify/flash-list';
import { addRange, type SequenceRange } from '@wardline/protocol';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getLatestRevision } from '../../services/messaging/model/messageContent';
import type { TimelineItem } from '../../services/messaging/timelineView/timelineReader';
import type { TimelineRow } from '../../services/messaging/timelineView/timelineRows';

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
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  items: readonly TimelineItem[],
  displayedItems: readonly TimelineItem[],
) {
  /** For each visible row, as distances from its top. */
  const seenRangesRef = useRef(new Map<string, readonly SequenceRange[]>());
  const [seenKeys, setSeenKeys] = useState<readonly string[]>([]);

  const recordVisibleRanges = useStableCallback(() => {
    const list = listRef.current;
    if (!list?.getLayout(0)) {
      return;
    }
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const seenRanges = new Map<string, readonly SequenceRange[]>();
    const keys: string[] = [];
    for (let rowIndex = startIndex; rowIndex <= endIndex; rowIndex++) {
      const rowKey = list.props.data?.[rowIndex]?.key;
      const item = items.find(({ key }) => key === rowKey);
      const key = item && getRevisionKey(item);
      const layout = list.getLayout(rowIndex);
      if (!key || !layout) {
        continue;
      }
      const top = list.getAbsoluteLastScrollOffset() - layout.y;
      const ranges = addRange(seenRangesRef.current.get(key) ?? [], [
        Math.floor(top),
        Math.ceil(top + list.getWindowSize().height),
      ]);
      seenRanges.set(key, ranges);
      const isCovered = ranges.some(
        ([start, end]) =>
          start <= EDGE_TOLERANCE && end >= layout.height - EDGE_TOLERANCE,
      );
      if (isCovered && displayedItems.includes(item)) {
        keys.push(key);
      }
    }
    seenRangesRef.current = seenRanges;
    if (keys.some(key => !seenKeys.includes(key))) {
      setSeenKeys(keys);
    }
  });
  useLayoutEffect(recordVisibleRanges, [displayedItems, recordVisibleRanges]);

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
