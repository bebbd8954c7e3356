import type { TimelineEntry, TimelineRef } from '../model/types';
import type { TimelineStore } from '../timeline/timelineStore';
import type { TimelineItem, TimelineReader } from './timelineReader';

/** A page is mounted in one task, so this bounds the longest task of a scroll. */
const PAGE_ENTRY_COUNT = 3;
/** On each side of the entry at which a window opens. */
const INITIAL_ENTRY_COUNT = 12;

interface WindowServices {
  readonly timelines: TimelineStore;
  readonly timelineReader: TimelineReader;
}

/** The part of a timeline that a list mounts. Its size does not depend on the timeline's length. */
export interface TimelineWindow {
  readonly firstIndex: number;
  readonly maxEntryCount: number;
}

export interface WindowContent {
  /** Ends with the outbox when the window reaches the end of the timeline. */
  readonly items: readonly TimelineItem[];
  /** The visible entries next to the window. Undefined at the start and at the end of the timeline. */
  readonly previousEntry: TimelineEntry | undefined;
  readonly nextEntry: TimelineEntry | undefined;
}

export interface WindowDemand {
  readonly isNearStart: boolean;
  readonly isNearEnd: boolean;
  /** The entries before the first and after the last of these keys are dropped. Undefined keeps all. */
  readonly retainedKeys?: ReadonlySet<string>;
}

export function createWindowAround(
  { timelineReader }: WindowServices,
  timeline: TimelineRef,
  index: number,
): TimelineWindow {
  return {
    firstIndex: timelineReader.findPageStart(
      timeline,
      index,
      INITIAL_ENTRY_COUNT,
    ),
    maxEntryCount: 2 * INITIAL_ENTRY_COUNT,
  };
}

export function readWindow(
  { timelines, timelineReader }: WindowServices,
  timeline: TimelineRef,
  { firstIndex, maxEntryCount }: TimelineWindow,
): WindowContent {
  const endIndex = timelineReader.findPageEnd(
    timeline,
    firstIndex,
    maxEntryCount,
  );
  return {
    items: timelineReader.listItems(timeline, firstIndex, endIndex),
    previousEntry: timelineReader.findPreviousEntry(timeline, firstIndex),
    nextEntry:
      endIndex === Infinity
        ? undefined
        : timelines.getEntry(timeline, endIndex),
  };
}

/**
 * Adds a page at each edge that the screen is near, and drops distant entries. At the end of the timeline, the page is
 * capacity for new messages. Returns `window` itself when it needs no page and would drop only a few entries.
 */
export function moveWindow(
  { timelineReader }: WindowServices,
  timeline: TimelineRef,
  window: TimelineWindow,
  { items, previousEntry }: WindowContent,
  { isNearStart, isNearEnd, retainedKeys }: WindowDemand,
): TimelineWindow {
  const storedCount = items.filter(({ index }) => index !== null).length;
  const olderCount = isNearStart && previousEntry ? PAGE_ENTRY_COUNT : 0;
  const newerCount =
    isNearEnd && window.maxEntryCount - storedCount < PAGE_ENTRY_COUNT
      ? PAGE_ENTRY_COUNT
      : 0;
  const retainedIndexes = items.flatMap(({ key }, itemIndex) =>
    retainedKeys?.has(key) && itemIndex < storedCount ? itemIndex : [],
  );
  const startIndex = (isNearStart ? undefined : retainedIndexes[0]) ?? 0;
  const lastIndex =
    (isNearEnd ? undefined : retainedIndexes.at(-1)) ??
    window.maxEntryCount - 1;
  const droppedCount = startIndex + Math.max(0, storedCount - 1 - lastIndex);
  if (olderCount + newerCount === 0 && droppedCount < 2 * PAGE_ENTRY_COUNT) {
    return window;
  }
  return {
    firstIndex: olderCount
      ? timelineReader.findPageStart(timeline, window.firstIndex, olderCount)
      : (items[startIndex]?.index ?? window.firstIndex),
    maxEntryCount: olderCount + (lastIndex + 1 - startIndex) + newerCount,
  };
}
