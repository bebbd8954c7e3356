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
import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import type { MessageApplier } from '../inbox/messageApplier';
import { getLatestRevision } from '../model/messageContent';
import { getMainTimeline, getTimelineId } from '../model/refs';
import type { MessageEntry, NoticeEntry, TimelineRef } from '../model/types';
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

interface TimelineLosses {
  readonly timeline: TimelineRef;
  readonly missingIndexes: number[];
  /** The notices of the corrections that their messages lack. */
  readonly correctionNotices: NoticeEntry[];
}

type HistoryRepairDependencies = Pick<
  MessageStores,
  | 'conversations'
  | 'crypto'
  | 'gaps'
  | 'payloads'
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
    payloads,
    conversations,
    gaps,
    timelines,
    threads,
    unread,
  }: HistoryRepairDependencies,
  messageApplier: MessageApplier,
) {
  const repairedLossCounts = store.openTable(
    historyRepairTables.repairedDataLossCount,
  );

  function isCorrectionLost({ conversationId, notice }: NoticeEntry): boolean {
    if (notice.kind !== 'message_corrected') {
      return false;
    }
    const message = timelines.findMessage(conversationId, notice.messageId);
    return (
      !!message &&
      message.content.kind !== 'deleted' &&
      getLatestRevision(message) < notice.revision
    );
  }

  /** Restores what the log cannot: the location of `message`, and its deletion on this device. */
  function repairMessage(message: MessageEntry, index: number): void {
    if (!timelines.getAppliedMessage(message)?.location) {
      timelines.markApplied(message, { caseId: message.caseId, index });
    }
    if (
      timelines.isErased(message, index) &&
      message.content.kind !== 'deleted' &&
      timelines.getMessageIndex(message) === index
    ) {
      timelines.replaceMessage(payloads.createTombstone(message, 'local'));
    }
  }

  /** The next sync applies their events again, possibly at other indexes. Notes have no log. */
  function repairOrphanedEntries(timeline: TimelineRef): void {
    for (const entry of timelines.removeOrphanedEntries(timeline)) {
      if (
        entry.type === 'message' &&
        entry.conversationId === NOTES_CONVERSATION_ID
      ) {
        timelines.addMessage(entry);
      }
    }
  }

  /** Returns the losses that only the log can repair. */
  async function repairTimeline(
    timeline: TimelineRef,
  ): Promise<TimelineLosses> {
    const losses: TimelineLosses = {
      timeline,
      missingIndexes: [],
      correctionNotices: [],
    };
    store.runTransaction(() => repairOrphanedEntries(timeline));
    await scheduler.forEachInTimeSlices(
      Array(timelines.getLength(timeline)).keys(),
      index => {
        const entry = timelines.getEntryUncached(timeline, index);
        if (entry?.type === 'message') {
          repairMessage(entry, index);
        } else if (entry && isCorrectionLost(entry)) {
          losses.correctionNotices.push(entry);
        } else if (!entry && !timelines.isErased(timeline, index)) {
          losses.missingIndexes.push(index);
        }
      },
    );
    return losses;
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

  /** The lost writes may also have changed other entries, so they are a gap of the whole conversation. */
  function reportLostEntries(
    conversationId: string,
    losses: readonly TimelineLosses[],
  ): void {
    const remainingLosses = losses.filter(
      ({ missingIndexes, correctionNotices }) =>
        missingIndexes.length > 0 || correctionNotices.some(isCorrectionLost),
    );
    if (remainingLosses.length === 0) {
      return;
    }
    for (const { timeline, missingIndexes } of remainingLosses) {
      for (const index of missingIndexes) {
        unread.removeUnreadEntry(timeline, index);
        timelines.markErased(timeline, index);
      }
    }
    gaps.recordGap(conversationId, serverClock.getEstimateMs(), {
      kind: 'entries_lost',
    });
    for (const { timeline } of remainingLosses) {
      if (timeline.caseId) {
        gaps.markThread({ conversationId, caseId: timeline.caseId });
      }
      unread.addUnreadEntry(timeline, gaps.getNoticeIndex(timeline));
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
        const lossesByTimelineId = new Map<string, TimelineLosses>();
        for (const timeline of [
          getMainTimeline(conversationId),
          ...threads.listThreads(conversationId),
        ]) {
          lossesByTimelineId.set(
            getTimelineId(timeline),
            await repairTimeline(timeline),
          );
        }
        const lossCount = store.getDataLossCount();
        await restoreEvents(conversationId, timeline =>
          lossesByTimelineId
            .get(getTimelineId(timeline))
            ?.missingIndexes.shift(),
        );
        store.runTransaction(() => {
          reportLostEntries(conversationId, [...lossesByTimelineId.values()]);
          repairedLossCounts.set(conversationId, lossCount);
        });
      }
    },
  };
}

export type HistoryRepair = ReturnType<typeof createHistoryRepair>;
