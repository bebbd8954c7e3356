import {
  addRange,
  containsSequence,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getTimelineId } from '../model/refs';
import type { MessageEntry, TimelineRef } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

export const expiryWaitListTables = {
  expiryWaitingRanges: defineTable<readonly SequenceRange[]>({
    name: 'expiryWaitingRanges',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
  expiryWaitingTimelines: defineTable<readonly TimelineRef[]>({
    name: 'expiryWaitingTimelines',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

/** The unread messages with `expiryDays` whose expiry countdown has not started. */
export function createExpiryWaitList({
  store,
  timelines,
  unread,
}: Pick<MessageStores, 'store' | 'timelines' | 'unread'>) {
  const indexRanges = store.openTable(expiryWaitListTables.expiryWaitingRanges);
  const waitingTimelines = store.openRecord(
    expiryWaitListTables.expiryWaitingTimelines,
  );

  return {
    hasWaitingMessages: (timeline: TimelineRef) =>
      indexRanges.get(getTimelineId(timeline)).length > 0,
    isWaiting: (message: MessageEntry) =>
      containsSequence(
        indexRanges.get(getTimelineId(message)),
        timelines.getMessageIndex(message),
      ),

    setWaiting(message: MessageEntry, isWaiting: boolean): void {
      const { conversationId, caseId } = message;
      const timelineId = getTimelineId(message);
      const index = timelines.getMessageIndex(message);
      const previousRanges = indexRanges.get(timelineId);
      const ranges = (isWaiting ? addRange : removeRange)(previousRanges, [
        index,
        index,
      ]);
      if (ranges.length > 0) {
        indexRanges.setIfChanged(timelineId, ranges);
      }
      if (previousRanges.length === 0 && ranges.length > 0) {
        waitingTimelines.set([
          ...waitingTimelines.get(),
          { conversationId, caseId },
        ]);
      } else if (previousRanges.length > 0 && ranges.length === 0) {
        indexRanges.remove(timelineId);
        waitingTimelines.set(
          waitingTimelines
            .get()
            .filter(timeline => getTimelineId(timeline) !== timelineId),
        );
      }
    },

    /** A waiting message that no badge counts: it was skipped, marked as read or hidden by a block. */
    findDismissedMessage(): MessageEntry | undefined {
      for (const timeline of waitingTimelines.get()) {
        const [range] = unread
          .listUnreadMessageRanges(timeline)
          .reduce(removeRange, indexRanges.get(getTimelineId(timeline)));
        const entry = range && timelines.getEntryUncached(timeline, range[0]);
        if (entry?.type === 'message') {
          return entry;
        }
      }
      return undefined;
    },
  };
}
