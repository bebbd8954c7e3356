import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useState } from 'react';
import type { TimelineRow } from '../../services/messaging/timelineView/timelineRows';

const DEFAULT_DRAW_DISTANCE = 400;
/** Against the scroll direction, FlashList renders little more than half of `drawDistance`. */
const TRAILING_BUFFER_RATIO = 0.5;

/** The `drawDistance` that still renders the first visible row once `rows` replaces the list's current data. */
function getRequiredDistance(
  list: FlashListRef<TimelineRow> | null,
  rows: readonly TimelineRow[],
): number {
  const currentRows = list?.props.data;
  if (!currentRows || currentRows[0]?.key === rows[0]?.key) {
    return 0;
  }
  const anchorKey = currentRows[list.getFirstVisibleIndex()]?.key;
  const newIndex = rows.findIndex(row => row.key === anchorKey);
  if (newIndex === -1) {
    return 0;
  }
  const averageRowHeight =
    list.getChildContainerDimensions().height / currentRows.length;
  const newOffset = list.getLayout(newIndex)?.y ?? newIndex * averageRowHeight;
  const shift = newOffset - list.getAbsoluteLastScrollOffset();
  // FlashList renders at least one viewport and twice `drawDistance` from the start. Half a viewport is the margin.
  return shift > 0
    ? (newOffset - list.getWindowSize().height / 2) / 2
    : -shift / TRAILING_BUFFER_RATIO;
}

/**
 * FlashList caches heights by index. After rows are added or dropped at the start, it would correct its offset
 * with another row's height for the first visible row, and the content would jump by the difference.
 * For that one render, the returned distance reaches the row's new index, so that it is measured first.
 */
export function useDrawDistance(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  rows: readonly TimelineRow[],
): number {
  const [measuredRows, setMeasuredRows] = useState(rows);
  const requiredDistance = useMemo(
    () => getRequiredDistance(listRef.current, rows),
    [listRef, rows],
  );
  const isExtended =
    requiredDistance > DEFAULT_DRAW_DISTANCE && measuredRows !== rows;
  useEffect(() => {
    if (isExtended) {
      setMeasuredRows(rows);
    }
  }, [isExtended, rows]);
  return isExtended ? requiredDistance : DEFAULT_DRAW_DISTANCE;
}
