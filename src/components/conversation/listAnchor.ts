import type { ScreenSession } from '../../bootstrap/screenServices';
import type { TimelineRef } from '../../services/messaging/model/types';

/** Where a list opens. `index` is an entry's index or, for `latest`, the timeline's length. */
export type ListAnchor = Readonly<
  | { kind: 'latest' | 'unread' | 'message'; index: number }
  // The top of the list is `rowOffset` below the top of the row `rowKey`.
  | { kind: 'position'; index: number; rowKey: string; rowOffset: number }
>;

export function getLatestAnchor(
  { timelines }: ScreenSession,
  timeline: TimelineRef,
): ListAnchor {
  return { kind: 'latest', index: timelines.getLength(timeline) };
}

/** The first unread entry, or the end. */
export function getDefaultAnchor(
  session: ScreenSession,
  timeline: TimelineRef,
): ListAnchor {
  const index = session.unread.getFirstUnreadIndex(timeline);
  return index === null
    ? getLatestAnchor(session, timeline)
    : { kind: 'unread', index };
}

/** A message that is not stored is in the outbox, at the end of the list. */
export function getMessageAnchor(
  session: ScreenSession,
  timeline: TimelineRef,
  messageId: string,
): ListAnchor {
  const message = session.timelines.findMessage(
    timeline.conversationId,
    messageId,
  );
  return message?.caseId === timeline.caseId
    ? { kind: 'message', index: session.timelines.getMessageIndex(message) }
    : getLatestAnchor(session, timeline);
}
