import { isLocallyDeleted } from '../../messaging/model/messageContent';
import type { TimelineEntry, TimelineRef } from '../../messaging/model/types';
import type { LocalStores } from '../../messaging/stores/messageStores';
import { getMainTimeline } from '../../messaging/timeline/timelineStore';

interface TimelineCursor {
  readonly index: number;
  readonly entry: TimelineEntry;
}

function findInsertionIndex(
  cursors: readonly TimelineCursor[],
  sentAt: number,
): number {
  let lowIndex = 0;
  let highIndex = cursors.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((cursors[middleIndex]?.entry.sentAt ?? 0) <= sentAt) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Merges the main timelines and case threads of `conversationIds`, which are ordered by latest activity, newest
 * entry first. A chat is opened only when the merge reaches its latest activity. Opening a timeline yields null,
 * so that every step reads a bounded number of records. Most entries that do not match `terms` are skipped.
 */
export function* scanTimelines(
  {
    timelines,
    cases,
    chatActivity,
    textPages,
  }: Pick<LocalStores, 'timelines' | 'textPages' | 'cases' | 'chatActivity'>,
  conversationIds: readonly string[],
  terms: readonly string[],
): Generator<TimelineEntry | null> {
  /** Ascending by `sentAt`. */
  const cursors: TimelineCursor[] = [];

  function insertCursor(timeline: TimelineRef, index: number): void {
    const entry = index >= 0 && timelines.getEntryUncached(timeline, index);
    if (entry) {
      cursors.splice(findInsertionIndex(cursors, entry.sentAt), 0, {
        index,
        entry,
      });
    }
  }

  function* takeEntriesAfter(timeMs: number): Generator<TimelineEntry> {
    for (
      let cursor = cursors.at(-1);
      cursor && cursor.entry.sentAt > timeMs;
      cursor = cursors.at(-1)
    ) {
      const { entry, index } = cursor;
      cursors.pop();
      yield entry;
      const olderIndex =
        entry.type === 'message' && isLocallyDeleted(entry.content)
          ? timelines.skipErasedEntries(entry, index - 1, -1)
          : index - 1;
      if (olderIndex >= 0) {
        insertCursor(entry, textPages.skipMismatches(entry, olderIndex, terms));
      }
    }
  }

  for (const conversationId of conversationIds) {
    yield* takeEntriesAfter(
      chatActivity.getActivity(conversationId).lastActivityAt,
    );
    for (const timeline of [
      getMainTimeline(conversationId),
      ...cases.listCases(conversationId),
    ]) {
      insertCursor(timeline, timelines.getLength(timeline) - 1);
      yield null;
    }
  }
  yield* takeEntriesAfter(-Infinity);
}
