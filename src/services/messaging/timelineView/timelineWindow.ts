import type { TimelineEntry, TimelineRef } from '../model/types';
import type {
  NumberedItem,
  TimelineItem,
  TimelineReader,
} from './timelineReader';

/** A page is committed and laid out in one task, so this bounds the longest task of a scroll. */
const PAGE_ITEM_COUNT = 3;
/** On each side of the item at which a window opens. */
const INITIAL_ITEM_COUNT = 12;
const MIN_DROPPED_COUNT = 2 * PAGE_ITEM_COUNT;
/** Near the end of the timeline, dropping rows takes a scroll command, which stops a fling. */
const MIN_DROPPED_COUNT_AT_END = 10 * PAGE_ITEM_COUNT;

interface WindowServices {
  readonly timelineReader: TimelineReader;
}

/** The message while it exists, and otherwise `ordinal`. */
export interface ItemAddress {
  readonly ordinal: number;
  readonly messageId?: string;
}

/** The part of a timeline and its outbox that a list mounts. Its size does not depend on their length. */
export interface TimelineWindow {
  readonly start: ItemAddress;
  readonly maxItemCount: number;
}

export interface WindowContent {
  readonly items: readonly TimelineItem[];
  /** The visible entries next to the window. Undefined at the start of the timeline and at the end of its outbox. */
  readonly previousEntry: TimelineEntry | undefined;
  readonly nextEntry: TimelineEntry | undefined;
}

export interface WindowDemand {
  readonly isNearStart: boolean;
  readonly isNearEnd: boolean;
  /** The items before the first and after the last of these keys are dropped. Undefined keeps all. */
  readonly retainedKeys?: ReadonlySet<string>;
}

/** Up to `count` items from `address` on or, with `step` -1, before it and nearest first. */
function readItems(
  { timelineReader }: WindowServices,
  timeline: TimelineRef,
  address: ItemAddress,
  count: number,
  step: 1 | -1,
): NumberedItem[] {
  const ordinal =
    (address.messageId === undefined
      ? undefined
      : timelineReader.findOrdinal(timeline, address.messageId)) ??
    address.ordinal;
  const items: NumberedItem[] = [];
  for (const item of timelineReader.iterateItems(
    timeline,
    step === 1 ? ordinal : ordinal - 1,
    step,
  )) {
    if (items.push(item) === count) {
      break;
    }
  }
  return items;
}

/** The address of the last of `items`, or of the timeline's start. */
function getLastAddress(items: readonly NumberedItem[]): ItemAddress {
  const last = items.at(-1);
  return last?.item.index === null
    ? { ordinal: last.ordinal, messageId: last.item.key }
    : { ordinal: last?.ordinal ?? 0 };
}

/** A first page starts at 0, so that it also gets the entries that are later stored before a queued message. */
function findPageStart(
  services: WindowServices,
  timeline: TimelineRef,
  end: ItemAddress,
  count: number,
): ItemAddress {
  const items = readItems(services, timeline, end, count + 1, -1);
  return getLastAddress(items.length > count ? items.slice(0, count) : []);
}

export function createWindowAround(
  services: WindowServices,
  timeline: TimelineRef,
  address: ItemAddress,
): TimelineWindow {
  return {
    start: findPageStart(services, timeline, address, INITIAL_ITEM_COUNT),
    maxItemCount: 2 * INITIAL_ITEM_COUNT,
  };
}

export function readWindow(
  services: WindowServices,
  timeline: TimelineRef,
  { start, maxItemCount }: TimelineWindow,
): WindowContent {
  const items = readItems(services, timeline, start, maxItemCount + 1, 1);
  return {
    items: items.slice(0, maxItemCount).map(({ item }) => item),
    previousEntry: readItems(services, timeline, start, 1, -1)[0]?.item.entry,
    nextEntry: items[maxItemCount]?.item.entry,
  };
}

/** Whether less than a page of capacity is left for newer items. */
export function isWindowFull(
  { maxItemCount }: TimelineWindow,
  { items }: WindowContent,
): boolean {
  return maxItemCount - items.length < PAGE_ITEM_COUNT;
}

/**
 * Adds a page at each edge that the screen is near. At the end of the timeline, the page is capacity for new messages.
 * Returns `window` itself when it needs no page.
 */
export function extendWindow(
  services: WindowServices,
  timeline: TimelineRef,
  window: TimelineWindow,
  content: WindowContent,
  { isNearStart, isNearEnd }: WindowDemand,
): TimelineWindow {
  const olderCount = isNearStart && content.previousEntry ? PAGE_ITEM_COUNT : 0;
  const newerCount =
    isNearEnd && isWindowFull(window, content) ? PAGE_ITEM_COUNT : 0;
  if (olderCount + newerCount === 0) {
    return window;
  }
  return {
    start:
      olderCount > 0
        ? findPageStart(services, timeline, window.start, olderCount)
        : window.start,
    maxItemCount: olderCount + window.maxItemCount + newerCount,
  };
}

/** Drops distant items. Returns `window` itself when it would drop only a few. */
export function trimWindow(
  services: WindowServices,
  timeline: TimelineRef,
  window: TimelineWindow,
  { items, nextEntry }: WindowContent,
  { isNearStart, isNearEnd, retainedKeys }: WindowDemand,
): TimelineWindow {
  const retainedIndexes = items.flatMap(({ key }, itemIndex) =>
    retainedKeys?.has(key) ? itemIndex : [],
  );
  const distantCount = (isNearStart ? undefined : retainedIndexes[0]) ?? 0;
  const startIndex =
    nextEntry || distantCount >= MIN_DROPPED_COUNT_AT_END ? distantCount : 0;
  const lastIndex =
    (isNearEnd ? undefined : retainedIndexes.at(-1)) ?? window.maxItemCount - 1;
  const droppedCount = startIndex + Math.max(0, items.length - 1 - lastIndex);
  if (droppedCount < MIN_DROPPED_COUNT) {
    return window;
  }
  return {
    start:
      startIndex > 0
        ? getLastAddress(
            readItems(services, timeline, window.start, startIndex + 1, 1),
          )
        : window.start,
    maxItemCount: lastIndex + 1 - startIndex,
  };
}
