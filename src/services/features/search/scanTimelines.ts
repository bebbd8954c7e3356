import { insertSorted } from '../../infrastructure/runtime/lists';
import { getMainTimeline } from '../../messaging/model/refs';
import type { TimelineEntry, TimelineRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { IndexedEntry } from '../../messaging/timeline/timelineStore';
import type { createTextPages } from './textPages';

/** A function picks the members that it needs. */
export interface SearchServices extends MessagingServices {
  readonly textPages: ReturnType<typeof createTextPages>;
}

/**
 * Merges the main timelines and case threads of `conversationIds`, which are ordered by latest activity, newest entry
 * first. A conversation is opened only when the merge reaches its latest activity. Opening a timeline yields null, so
 * that every step reads a bounded number of records. Most entries that do not match `terms` are skipped.
 */
export function* scanTimelines(
  {
    timelines,
    threads,
    conversationActivity,
    textPages,
  }: Pick<
    SearchServices,
    'conversationActivity' | 'textPages' | 'threads' | 'timelines'
  >,
  conversationIds: readonly string[],
  terms: readonly string[],
): Generator<TimelineEntry | null> {
  /** Ascending by `sentAt`. */
  const cursors: IndexedEntry[] = [];

  function insertCursor(timeline: TimelineRef, index: number): void {
    const [cursor] = timelines.iterateEntries(timeline, index, -1, {
      isCached: false,
    });
    if (cursor) {
      insertSorted(cursors, cursor, ({ entry }) => entry.sentAt);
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
      if (index > 0) {
        insertCursor(entry, textPages.skipMismatches(entry, index - 1, terms));
      }
    }
  }

  for (const conversationId of conversationIds) {
    yield* takeEntriesAfter(
      conversationActivity.getActivity(conversationId).lastActivityAt,
    );
    for (const timeline of [
      getMainTimeline(conversationId),
      ...threads.listThreads(conversationId),
    ]) {
      insertCursor(timeline, timelines.getLength(timeline) - 1);
      yield null;
    }
  }
  yield* takeEntriesAfter(-Infinity);
}
