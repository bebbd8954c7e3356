import {
  controlEventSchema,
  type ControlLogEvent,
  type Cursor,
  parseJson,
  type ServerFrame,
} from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import { ignoreErrorCode } from '../../infrastructure/runtime/errors';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessageApplier } from '../inbox/messageApplier';
import { getMainTimeline, getTimelineId } from '../model/refs';
import type { TimelineRef } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import type { IndexChooser } from '../timeline/timelineStore';

export const historyRepairTables = {
  /** For each conversation, the store's data loss count at its last repair. */
  repairedDataLossCount: defineTable<number>({
    name: 'repairedDataLossCount',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
};

type HistoryRepairDependencies = Pick<
  MessageStores,
  | 'conversations'
  | 'crypto'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'threads'
  | 'timelines'
  | 'unread'
>;

/** After a power failure has left the stores at different transactions, restores history from the server's log. */
export function createHistoryRepair(
  {
    store,
    socket,
    scheduler,
    crypto,
    serverClock,
    conversations,
    timelines,
    threads,
    unread,
  }: HistoryRepairDependencies,
  messageApplier: MessageApplier,
) {
  const repairedLossCounts = store.openTable(
    historyRepairTables.repairedDataLossCount,
  );

  /** Also restores the location of each entry whose index record was lost. */
  async function findMissingIndexes(timeline: TimelineRef): Promise<number[]> {
    const missingIndexes: number[] = [];
    await scheduler.forEachInTimeSlices(
      Array(timelines.getLength(timeline)).keys(),
      index => {
        const entry = timelines.getEntryUncached(timeline, index);
        if (entry?.type === 'message' && !timelines.getAppliedMessage(entry)) {
          timelines.markApplied(entry, { caseId: timeline.caseId, index });
        } else if (
          !entry &&
          timelines.skipErasedEntries(timeline, index, 1) === index
        ) {
          missingIndexes.push(index);
        }
      },
    );
    return missingIndexes;
  }

  /** The server verifies the event again if it is ever uploaded. */
  function restoreControlEvent({
    conversationId,
    control,
  }: ControlLogEvent): void {
    const index =
      controlEventSchema.safeParse(parseJson(control.body)).data?.index ??
      Infinity;
    const eventId = `${conversationId}/${index}`;
    if (
      index < (conversations.chains.get(conversationId)?.length ?? 0) &&
      !conversations.controlEvents.getUncached(eventId)
    ) {
      conversations.controlEvents.set(eventId, control);
    }
  }

  async function restoreEvents(
    conversationId: string,
    chooseIndex: IndexChooser,
  ): Promise<void> {
    const lastSequence = conversations.getCursorSequence(conversationId);
    for (
      let cursor: Cursor | null = null;
      (cursor?.sequence ?? 0) < lastSequence;
    ) {
      const page: ServerFrame | null = await socket
        .sendRequest({
          type: 'sync',
          requestId: createId(crypto),
          conversationId,
          cursor,
        })
        .catch(ignoreErrorCode('not_member'));
      if (page?.type !== 'sync_page') {
        return;
      }
      await scheduler.forEachInTimeSlices(
        page.events.filter(
          event =>
            event.conversationId === conversationId &&
            event.sequence <= lastSequence,
        ),
        event =>
          store.runTransaction(() =>
            event.type === 'message'
              ? timelines.runWithIndexChooser(chooseIndex, () =>
                  messageApplier.restoreMessageEvent(event),
                )
              : restoreControlEvent(event),
          ),
      );
      cursor = page.hasMore
        ? page.cursor
        : { ...page.cursor, sequence: Infinity };
    }
  }

  function reportLostEntries(
    timeline: TimelineRef,
    lostIndexes: readonly number[],
  ): void {
    for (const index of lostIndexes) {
      unread.removeUnreadEntry(timeline, index);
      timelines.markErased(timeline, index);
    }
    if (lostIndexes.length > 0) {
      unread.addUnreadEntry(
        timeline,
        timelines.appendNotice(timeline, serverClock.getEstimateMs(), {
          kind: 'entries_lost',
        }),
      );
    }
  }

  const needsRepair = (conversationId: string) =>
    repairedLossCounts.get(conversationId) < store.getDataLossCount();

  return {
    needsRepair,

    /** Call while no event of the conversation is being applied. */
    async repairIfNeeded(conversationId: string): Promise<void> {
      // The scan opens stores, and so can detect a further loss.
      while (needsRepair(conversationId)) {
        const missingEntries = new Map<
          string,
          { timeline: TimelineRef; indexes: number[] }
        >();
        for (const timeline of [
          getMainTimeline(conversationId),
          ...threads.listThreads(conversationId),
        ]) {
          missingEntries.set(getTimelineId(timeline), {
            timeline,
            indexes: await findMissingIndexes(timeline),
          });
        }
        const lossCount = store.getDataLossCount();
        await restoreEvents(conversationId, timeline =>
          missingEntries.get(getTimelineId(timeline))?.indexes.shift(),
        );
        store.runTransaction(() => {
          missingEntries.forEach(({ timeline, indexes }) =>
            reportLostEntries(timeline, indexes),
          );
          repairedLossCounts.set(conversationId, lossCount);
        });
      }
    },
  };
}

export type HistoryRepair = ReturnType<typeof createHistoryRepair>;
