import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { ConversationStore } from '../conversations/conversationStore';
import { getMainTimeline, getTimelineId } from '../model/refs';
import type {
  GapNotice,
  LogPosition,
  MessageEntry,
  TimelineRef,
} from '../model/types';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import type { ConversationActivity } from '../timeline/conversationActivity';
import type { ThreadDirectory, ThreadRef } from '../timeline/threadDirectory';
import type { TimelineStore } from '../timeline/timelineStore';

export interface Gap {
  readonly reason: GapNotice['kind'];
  /** The time of the last entry before the gap. 0 when there is none. */
  readonly startedAt: number;
  readonly endedAt: number;
  /** Only a payload after this position can restate anything. */
  readonly endPosition: LogPosition;
}

interface TimelineGapState {
  /** The index of the latest gap notice, or -1. */
  readonly noticeIndex: number;
  readonly isStateOutOfDate: boolean;
}

export const gapTables = {
  /** By conversation, oldest first. */
  gaps: defineTable<readonly Gap[]>({
    name: 'gaps',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
  timelineGapState: defineTable<TimelineGapState>({
    name: 'timelineGapState',
    version: 1,
    scope: 'history',
    defaultValue: { noticeIndex: -1, isStateOutOfDate: false },
  }),
};

interface GapStoreDependencies extends Pick<SessionContext, 'store'> {
  readonly payloads: PayloadRegistry;
  readonly conversations: ConversationStore;
  readonly conversationActivity: ConversationActivity;
  readonly timelines: TimelineStore;
  readonly threads: ThreadDirectory;
}

/**
 * The parts of each log that this device has not read. Anything stored before a gap may have changed inside it, and
 * is out of date until a later payload restates it. Call the functions that write inside a transaction.
 */
export function createGapStore({
  store,
  payloads,
  conversations,
  conversationActivity,
  timelines,
  threads,
}: GapStoreDependencies) {
  const gaps = store.openTable(gapTables.gaps);
  const timelineStates = store.openTable(gapTables.timelineGapState);
  const recordedGaps = createEventChannel<{
    readonly conversationId: string;
    readonly reason: Gap['reason'];
  }>();

  const getTimelineState = (timeline: TimelineRef) =>
    timelineStates.get(getTimelineId(timeline));
  const findLastGap = (conversationId: string) =>
    gaps.get(conversationId).at(-1);

  function updateTimelineState(
    timeline: TimelineRef,
    changes: Partial<TimelineGapState>,
  ): void {
    timelineStates.setIfChanged(getTimelineId(timeline), {
      ...getTimelineState(timeline),
      ...changes,
    });
  }

  function isAfterLastGap(
    conversationId: string,
    position: LogPosition | null,
  ): boolean {
    const end = findLastGap(conversationId)?.endPosition;
    return (
      !end ||
      !position ||
      (position.generation - end.generation ||
        position.sequence - end.sequence) > 0
    );
  }

  /** Consecutive gaps share one notice in a thread. */
  function markThread(thread: ThreadRef): void {
    const gap = findLastGap(thread.conversationId);
    if (!gap) {
      return;
    }
    const { noticeIndex } = getTimelineState(thread);
    const endsWithNotice =
      noticeIndex >= 0 &&
      noticeIndex === timelines.getLength(thread) - 1 &&
      !timelines.isErased(thread, noticeIndex);
    updateTimelineState(thread, {
      isStateOutOfDate: true,
      noticeIndex: endsWithNotice
        ? noticeIndex
        : timelines.appendNotice(thread, gap.endedAt, { kind: 'thread_gap' }),
    });
  }

  /** Key rotations divide a long absence into many runs of missed messages, which share one notice. Returns its index. */
  function addGapNotice(
    timeline: TimelineRef,
    endedAt: number,
    notice: GapNotice,
  ): number {
    const lastIndex = timelines.getLength(timeline) - 1;
    const lastEntry = timelines.getEntry(timeline, lastIndex);
    if (
      notice.kind !== 'messages_missed' ||
      lastEntry?.type !== 'notice' ||
      lastEntry.notice.kind !== notice.kind ||
      timelines.isErased(timeline, lastIndex)
    ) {
      return timelines.appendNotice(timeline, endedAt, notice);
    }
    const messageCount = lastEntry.notice.messageCount + notice.messageCount;
    timelines.runWithIndexChooser(
      () => lastIndex,
      () =>
        timelines.appendNotice(timeline, endedAt, { ...notice, messageCount }),
    );
    return lastIndex;
  }

  function isEntryOutOfDate(message: MessageEntry): boolean {
    const { conversationId, content, position, restatedAt } = message;
    if (message.isUnconfirmedCopy && !restatedAt) {
      return true;
    }
    if (
      !findLastGap(conversationId) ||
      payloads.getPrimaryText(content) === null
    ) {
      return false;
    }
    if (restatedAt) {
      return !isAfterLastGap(conversationId, restatedAt);
    }
    // A restore gives earlier entries new positions, so the index decides too.
    const index = timelines.getAppliedMessage(message)?.location?.index;
    return (
      (index ?? Infinity) < getTimelineState(message).noticeIndex ||
      !isAfterLastGap(conversationId, position)
    );
  }

  const restateEntry = (
    message: MessageEntry,
    position: LogPosition | null,
  ): MessageEntry =>
    position && isEntryOutOfDate(message)
      ? { ...message, restatedAt: position }
      : message;

  return {
    listGaps: gaps.get,
    isAfterLastGap,
    /** The index of the timeline's latest gap notice, or -1. */
    getNoticeIndex: (timeline: TimelineRef) =>
      getTimelineState(timeline).noticeIndex,

    /** Whether the message's text, votes or other state may have changed inside a gap. */
    isEntryOutOfDate,
    /** For a main timeline, the conversation's settings and pinned messages. For a thread, its status. */
    isStateOutOfDate: (timeline: TimelineRef) =>
      getTimelineState(timeline).isStateOutOfDate,

    /** Appends `notice` to the main timeline, and a notice to each thread. The gap ends at `lastSequence` of the current generation. */
    recordGap(
      conversationId: string,
      endedAt: number,
      notice: GapNotice,
      lastSequence = conversations.getCursorSequence(conversationId),
    ): void {
      const mainTimeline = getMainTimeline(conversationId);
      const { lastActivityAt } =
        conversationActivity.getActivity(conversationId);
      const lastGap = findLastGap(conversationId);
      const epoch = conversations.chains.get(conversationId)?.epoch ?? 0;
      const isSameReason = lastGap?.reason === notice.kind;
      const isSameMissingKey =
        isSameReason &&
        notice.kind === 'key_missing' &&
        lastGap.endPosition.epoch === epoch;
      const isContinuation =
        isSameReason && (isSameMissingKey || lastActivityAt <= lastGap.endedAt);
      gaps.set(conversationId, [
        ...gaps.get(conversationId).slice(0, isContinuation ? -1 : undefined),
        {
          reason: notice.kind,
          startedAt: isContinuation
            ? lastGap.startedAt
            : Math.min(lastActivityAt, endedAt),
          endedAt,
          endPosition: {
            generation: conversations.getGeneration(conversationId),
            sequence: lastSequence,
            epoch,
          },
        },
      ]);
      if (!isSameMissingKey) {
        // The main timeline is last, so that the conversation's preview shows its notice.
        threads.listThreads(conversationId).forEach(markThread);
        updateTimelineState(mainTimeline, {
          isStateOutOfDate: true,
          noticeIndex: addGapNotice(mainTimeline, endedAt, notice),
        });
        recordedGaps.emitEvent({ conversationId, reason: notice.kind });
      }
    },
    /** Fires inside the transaction. */
    onGapRecorded: recordedGaps.addListener,
    /** For a thread that may have started inside a gap. Does nothing in a conversation without one. */
    markThread,

    /** For a first admission, which leaves no entry out of date. */
    markStateUnknown: (timeline: TimelineRef) =>
      updateTimelineState(timeline, { isStateOutOfDate: true }),
    /** Call when the payload at `position` has stated the timeline's whole state. */
    confirmState(timeline: TimelineRef, position: LogPosition | null): void {
      if (
        getTimelineState(timeline).isStateOutOfDate &&
        isAfterLastGap(timeline.conversationId, position)
      ) {
        updateTimelineState(timeline, { isStateOutOfDate: false });
      }
    },
    /** Returns the entry to store when the payload at `position` has stated the whole state of `message`. */
    restateEntry,
    /** Like `restateEntry`, for a payload that has stated only the text. */
    restateText: (message: MessageEntry, position: LogPosition | null) =>
      payloads.isRestatedByText(message.content)
        ? restateEntry(message, position)
        : message,
  };
}

export type GapStore = ReturnType<typeof createGapStore>;
