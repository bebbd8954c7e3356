import type { TimelineEntry, TimelineRef } from '../model/types';
import type { TimelineStore } from '../timeline/timelineStore';
import type { TimelineItem, TimelineReader } from './timelineReader';

const PAGE_ENTRY_COUNT = 30;
/** How many entries a window keeps on each side of those on screen. */
const RETAINED_ENTRY_COUNT = 2 * PAGE_ENTRY_COUNT;

interface WindowServices {
  readonly timelines: TimelineStore;
  readonly timelineReader: TimelineReader;
}

/** The part of a timeline that a list holds. Its size does not depend on the timeline's length. */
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

export function createWindowAround(
  { timelineReader }: WindowServices,
  timeline: TimelineRef,
  index: number,
): TimelineWindow {
  return {
    firstIndex: timelineReader.findPageStart(timeline, index, PAGE_ENTRY_COUNT),
    maxEntryCount: PAGE_ENTRY_COUNT + RETAINED_ENTRY_COUNT,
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

export function addOlderPage(
  { timelineReader }: WindowServices,
  timeline: TimelineRef,
  { firstIndex, maxEntryCount }: TimelineWindow,
): TimelineWindow {
  return {
    firstIndex: timelineReader.findPageStart(
      timeline,
      firstIndex,
      PAGE_ENTRY_COUNT,
    ),
    maxEntryCount: maxEntryCount + PAGE_ENTRY_COUNT,
  };
}

export function addNewerPage(window: TimelineWindow): TimelineWindow {
  return { ...window, maxEntryCount: window.maxEntryCount + PAGE_ENTRY_COUNT };
}

/**
 * Drops the entries that are far from `displayedKeys`, and keeps capacity for new messages after them.
 * One call changes one edge: FlashList corrects its offset for a moved row only when the row count changes too.
 */
export function fitWindow(
  window: TimelineWindow,
  items: readonly TimelineItem[],
  displayedKeys: ReadonlySet<string>,
): TimelineWindow {
  const precedingCount = items.findIndex(item => displayedKeys.has(item.key));
  if (precedingCount === -1) {
    return window;
  }
  const excessCount = precedingCount - RETAINED_ENTRY_COUNT;
  const firstIndex = items[excessCount]?.index;
  if (excessCount > PAGE_ENTRY_COUNT && typeof firstIndex === 'number') {
    return { firstIndex, maxEntryCount: window.maxEntryCount - excessCount };
  }
  const maxEntryCount =
    precedingCount + displayedKeys.size + RETAINED_ENTRY_COUNT;
  return Math.abs(maxEntryCount - window.maxEntryCount) > PAGE_ENTRY_COUNT
    ? { ...window, maxEntryCount }
    : window;
}
