import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { comparePositions } from '../model/comparePositions';
import { getMainTimeline } from '../model/refs';
import type {
  GapNotice,
  LogPosition,
  MessageEntry,
  TimelineRef,
} from '../model/types';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import type { ConversationActivity } from '../timeline/conversationActivity';
import {
  createTimelineMarks,
  type TimelineMarksDependencies,
} from './timelineMarks';

export interface Gap {
  readonly reason: GapNotice['kind'];
  /** The time of the last entry before the gap. 0 when there is none. */
  readonly startedAt: number;
  readonly endedAt: number;
  /** Only a payload after this position can restate anything. */
  readonly endPosition: LogPosition;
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
};

interface GapStoreDependencies extends TimelineMarksDependencies {
  readonly payloads: PayloadRegistry;
  readonly conversationActivity: ConversationActivity;
}

/**
 * The parts of each log that this device has not read. Anything stored before a gap may have changed inside it, and
 * is out of date until a later payload restates it. Call the functions that write inside a transaction.
 */
export function createGapStore(services: GapStoreDependencies) {
  const { store, payloads, timelines } = services;
  const { conversations, conversationActivity } = services;
  const gaps = store.openTable(gapTables.gaps);
  const recordedGaps = createEventChannel<{
    readonly conversationId: string;
    readonly reason: Gap['reason'];
  }>();

  const findLastGap = (conversationId: string) =>
    gaps.get(conversationId).at(-1);
  const { getTimelineState, updateTimelineState, markThread, markAllThreads } =
    createTimelineMarks(
      services,
      conversationId => findLastGap(conversationId)?.endedAt,
    );

  function isAfterLastGap(
    conversationId: string,
    position: LogPosition | null,
  ): boolean {
    const end = findLastGap(conversationId)?.endPosition;
    return !end || !position || comparePositions(position, end) > 0;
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
    areSettingsOutOfDate: (conversationId: string) =>
      getTimelineState(getMainTimeline(conversationId)).isStateOutOfDate,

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
        lastGap.endPosition.sequence === lastSequence - 1;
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
        markAllThreads(conversationId);
        updateTimelineState(mainTimeline, {
          isStateOutOfDate: true,
          noticeIndex: addGapNotice(mainTimeline, endedAt, notice),
        });
        recordedGaps.emitEvent({ conversationId, reason: notice.kind });
      }
    },
    /** Fires inside the transaction. */
    onGapRecorded: recordedGaps.addListener,
    /** For a thread that may have started inside a gap, or that needs its notice at once. Does nothing without a gap. */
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
