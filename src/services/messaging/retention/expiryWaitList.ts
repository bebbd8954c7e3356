import {
  addRange,
  containsSequence,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import type { MessageEntry, TimelineRef } from '../model/types';
import { getTimelineId } from '../timeline/timelineStore';

/** The unread messages that have a deletion period which has not started. */
export function createExpiryWaitList({
  store,
  timelines,
  unread,
}: MessagingServices) {
  const indexRanges = store.openTable<readonly SequenceRange[]>(
    'expiryWaitingRanges',
    [],
  );
  const waitingTimelines = store.openRecord<readonly TimelineRef[]>(
    'expiryWaitingTimelines',
    [],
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
      indexRanges.setIfChanged(timelineId, ranges);
      if (previousRanges.length === 0 && ranges.length > 0) {
        waitingTimelines.set([
          ...waitingTimelines.get(),
          { conversationId, caseId },
        ]);
      } else if (previousRanges.length > 0 && ranges.length === 0) {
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
