import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { ConversationStore } from '../conversations/conversationStore';
import { getTimelineId } from '../model/refs';
import type { TimelineRef } from '../model/types';
import type { ThreadDirectory, ThreadRef } from '../timeline/threadDirectory';
import type { TimelineStore } from '../timeline/timelineStore';

const THREADS_PER_TRANSACTION = 20;

interface TimelineGapState {
  /** The index of the latest gap notice, or -1. */
  readonly noticeIndex: number;
  readonly isStateOutOfDate: boolean;
}

export const timelineMarksTables = {
  timelineGapState: defineTable<TimelineGapState>({
    name: 'timelineGapState',
    version: 1,
    scope: 'history',
    defaultValue: { noticeIndex: -1, isStateOutOfDate: false },
  }),
  /** By conversation, the threads that have yet to get the notice of its last gap, oldest first. */
  unmarkedThreadIds: defineTable<readonly string[]>({
    name: 'unmarkedThreadIds',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

export interface TimelineMarksDependencies extends Pick<
  SessionContext,
  'scheduler' | 'store'
> {
  readonly conversations: ConversationStore;
  readonly timelines: TimelineStore;
  readonly threads: ThreadDirectory;
}

/**
 * Each timeline's gap state. A conversation can have thousands of threads, so most get their notice after the gap's
 * transaction: in the background, or before their next change. Until then they read as if they had it.
 */
export function createTimelineMarks(
  {
    store,
    scheduler,
    conversations,
    timelines,
    threads,
  }: TimelineMarksDependencies,
  findGapEndTime: (conversationId: string) => number | undefined,
) {
  const states = store.openTable(timelineMarksTables.timelineGapState);
  const unmarkedIds = store.openTable(timelineMarksTables.unmarkedThreadIds);

  const isUnmarked = (timeline: TimelineRef): timeline is ThreadRef =>
    !!timeline.caseId &&
    unmarkedIds.get(timeline.conversationId).includes(timeline.caseId);

  /** Consecutive gaps share one notice. */
  function addNotice(thread: ThreadRef): void {
    const endedAt = findGapEndTime(thread.conversationId);
    if (endedAt === undefined) {
      return;
    }
    const { noticeIndex } = states.get(getTimelineId(thread));
    const endsWithNotice =
      noticeIndex >= 0 &&
      noticeIndex === timelines.getLength(thread) - 1 &&
      !timelines.isErased(thread, noticeIndex);
    states.setIfChanged(getTimelineId(thread), {
      isStateOutOfDate: true,
      noticeIndex: endsWithNotice
        ? noticeIndex
        : timelines.appendNotice(thread, endedAt, { kind: 'thread_gap' }),
    });
  }

  function markThread(thread: ThreadRef): void {
    const { conversationId, caseId } = thread;
    store.runTransaction(() => {
      unmarkedIds.setIfChanged(
        conversationId,
        setListMembership(unmarkedIds.get(conversationId), caseId, false),
      );
      addNotice(thread);
    });
  }

  function markIfDue(timeline: TimelineRef): void {
    if (isUnmarked(timeline)) {
      markThread(timeline);
    }
  }

  function markThreads(
    conversationId: string,
    caseIds = unmarkedIds.get(conversationId),
  ): void {
    if (caseIds.length === 0) {
      return;
    }
    store.runTransaction(() => {
      const remainingIds = caseIds.slice(0, -THREADS_PER_TRANSACTION);
      unmarkedIds.setIfChanged(conversationId, remainingIds);
      caseIds
        .slice(-THREADS_PER_TRANSACTION)
        .forEach(caseId => addNotice({ conversationId, caseId }));
      if (remainingIds.length > 0) {
        scheduler.startTimer(() => markThreads(conversationId), 0);
      }
    });
  }

  timelines.onWillAppend(markIfDue);
  scheduler.runAtStart(() =>
    scheduler.startTimer(
      () =>
        scheduler.forEachInTimeSlices(
          conversations.conversationIds.get(),
          conversationId => markThreads(conversationId),
        ),
      0,
    ),
  );

  return {
    markThread,

    markAllThreads: (conversationId: string) =>
      markThreads(
        conversationId,
        threads.listThreads(conversationId).map(thread => thread.caseId),
      ),

    getTimelineState: (timeline: TimelineRef): TimelineGapState =>
      isUnmarked(timeline)
        ? { noticeIndex: timelines.getLength(timeline), isStateOutOfDate: true }
        : states.get(getTimelineId(timeline)),

    updateTimelineState(
      timeline: TimelineRef,
      changes: Partial<TimelineGapState>,
    ): void {
      const timelineId = getTimelineId(timeline);
      markIfDue(timeline);
      states.setIfChanged(timelineId, {
        ...states.get(timelineId),
        ...changes,
      });
    },
  };
}
