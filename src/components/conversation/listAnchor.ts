import type { ScreenSession } from '../../bootstrap/screenServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { ItemAddress } from '../../services/messaging/timelineView/timelineWindow';

/** Where a list opens. `index` is an entry's index or, for `latest` and `queued`, the timeline's length. */
export type ListAnchor = Readonly<
  | { kind: 'latest' | 'unread' | 'message'; index: number }
  | { kind: 'queued'; index: number; rowKey: string }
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

/** A message that is neither stored nor queued gives the end of the list. */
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
    : {
        kind: 'queued',
        index: session.timelines.getLength(timeline),
        rowKey: messageId,
      };
}

export function getAnchorAddress(anchor: ListAnchor): ItemAddress {
  const isInOutbox = anchor.kind === 'latest' || anchor.kind === 'queued';
  return {
    ordinal: isInOutbox ? Infinity : anchor.index,
    messageId: 'rowKey' in anchor ? anchor.rowKey : undefined,
  };
}
