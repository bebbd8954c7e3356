import { insertSorted } from '../../infrastructure/runtime/lists';
import type { IndexRebuild } from '../../infrastructure/storage/migrationRunner';
import type { TableDefinition } from '../../infrastructure/storage/tableDefinition';
import {
  type ConversationStore,
  NOTES_CONVERSATION_ID,
} from '../conversations/conversationStore';
import { getMainTimeline } from '../model/refs';
import type { TimelineRef } from '../model/types';
import type { ConversationActivity } from './conversationActivity';
import { type Projection, projectNewEntry } from './projections';
import type { ThreadDirectory } from './threadDirectory';
import type { IndexedEntry, TimelineStore } from './timelineStore';

interface RebuildServices {
  readonly conversations: ConversationStore;
  readonly timelines: TimelineStore;
  readonly threads: ThreadDirectory;
  readonly conversationActivity: ConversationActivity;
}

/** The entries of `timelineRefs` by `sentAt`, each timeline's in its own order. */
function* mergeTimelines(
  timelines: TimelineStore,
  timelineRefs: readonly TimelineRef[],
): Generator<IndexedEntry> {
  const cursors: IndexedEntry[] = [];

  function insertCursor(timeline: TimelineRef, startIndex: number): void {
    const [next] = timelines.iterateEntries(timeline, startIndex, 1, {
      isCached: false,
    });
    if (next) {
      insertSorted(cursors, next, ({ entry }) => -entry.sentAt);
    }
  }

  timelineRefs.forEach(timeline => insertCursor(timeline, 0));
  for (let cursor = cursors.pop(); cursor; cursor = cursors.pop()) {
    yield cursor;
    insertCursor(cursor.entry, cursor.index + 1);
  }
}

/** One step for each entry, which applies it to those of `projections` that have a table in `outdatedTables`. */
export function planProjectionRebuild(
  { conversations, timelines, threads, conversationActivity }: RebuildServices,
  projections: readonly Projection[],
  outdatedTables: readonly TableDefinition[],
): IndexRebuild {
  const rebuiltProjections = projections.filter(({ rebuiltTables }) =>
    rebuiltTables?.some(table => outdatedTables.includes(table)),
  );
  const conversationIds = new Set([
    NOTES_CONVERSATION_ID,
    ...conversations.conversationIds.get(),
    ...conversationActivity.listConversationIds(),
  ]);
  const timelineGroups = Array.from(
    rebuiltProjections.length > 0 ? conversationIds : [],
    conversationId => [
      getMainTimeline(conversationId),
      ...threads.listThreads(conversationId),
    ],
  );

  function* generateSteps() {
    for (const timelineRefs of timelineGroups) {
      for (const { entry, index } of mergeTimelines(timelines, timelineRefs)) {
        yield () =>
          rebuiltProjections.forEach(projection =>
            projectNewEntry(projection, entry, index),
          );
      }
    }
  }

  return {
    tables: rebuiltProjections.flatMap(
      ({ rebuiltTables = [] }) => rebuiltTables,
    ),
    steps: generateSteps(),
    stepCount: timelineGroups
      .flat()
      .reduce((sum, timeline) => sum + timelines.getLength(timeline), 0),
  };
}
