import { MINUTE_MS } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import type { LocalCalendar } from '../../infrastructure/time/localCalendar';
import type { MessageEntry, NoticeEntry, TimelineEntry } from '../model/types';
import type { WindowContent } from './timelineWindow';

/** After a longer interval a message shows its own time, although its sequence continues. */
const MAX_SHARED_FOOTER_INTERVAL_MS = 5 * MINUTE_MS;

export const INTRO_ROW_KEY = 'intro';

export interface UnreadBoundary {
  readonly firstIndex: number;
  readonly unreadCount: number;
}

/** A sequence is consecutive messages from one sender on one day. */
export interface MessageRowData {
  readonly message: MessageEntry;
  readonly isFirstInSequence: boolean;
  readonly isLastInSequence: boolean;
  /** The next message, when its footer can apply to this one too. */
  readonly followingMessageId: string | null;
}

export type TimelineRow = Readonly<
  {
    key: string;
    /** The index of the entry that the row shows or precedes. Null for the intro and the outbox. */
    index: number | null;
  } & (
    | { type: 'intro' }
    | { type: 'date'; timeMs: number }
    | { type: 'unread'; unreadCount: number }
    | { type: 'notice'; entry: NoticeEntry }
    | ({ type: 'message' } & MessageRowData)
  )
>;

function isSameDay(
  { getDayIndex }: LocalCalendar,
  first: TimelineEntry,
  second: TimelineEntry,
): boolean {
  return getDayIndex(first.sentAt) === getDayIndex(second.sentAt);
}

function isSameSequence(
  calendar: LocalCalendar,
  message: MessageEntry,
  neighbour: TimelineEntry | undefined,
): boolean {
  return (
    neighbour?.type === 'message' &&
    neighbour.senderId === message.senderId &&
    isSameDay(calendar, message, neighbour)
  );
}

function getMessageRowData(
  calendar: LocalCalendar,
  message: MessageEntry,
  previous: TimelineEntry | undefined,
  next: TimelineEntry | undefined,
): MessageRowData {
  const isLastInSequence = !isSameSequence(calendar, message, next);
  const canShareFooter =
    !isLastInSequence &&
    next?.type === 'message' &&
    Math.abs(next.sentAt - message.sentAt) <= MAX_SHARED_FOOTER_INTERVAL_MS;
  return {
    message,
    isFirstInSequence: !isSameSequence(calendar, message, previous),
    isLastInSequence,
    followingMessageId: canShareFooter ? next.messageId : null,
  };
}

const lastRows = new WeakMap<TimelineEntry, TimelineRow>();

/** The list renders a cell again whenever its row's identity changes. */
function reuseEqualRow(entry: TimelineEntry, row: TimelineRow): TimelineRow {
  const lastRow = lastRows.get(entry);
  if (lastRow && isEqual(lastRow, row)) {
    return lastRow;
  }
  lastRows.set(entry, row);
  return row;
}

/** An entry's rows do not depend on where the window ends, so loading a page changes no row that is on screen. */
export function buildTimelineRows(
  { items, previousEntry, nextEntry }: WindowContent,
  unreadBoundary: UnreadBoundary | null,
  calendar: LocalCalendar,
): TimelineRow[] {
  const rows: TimelineRow[] = previousEntry
    ? []
    : [{ type: 'intro', key: INTRO_ROW_KEY, index: null }];
  items.forEach(({ key, index, entry }, itemIndex) => {
    const previous = items[itemIndex - 1]?.entry ?? previousEntry;
    const next = items[itemIndex + 1]?.entry ?? nextEntry;
    if (!previous || !isSameDay(calendar, previous, entry)) {
      rows.push({
        type: 'date',
        key: `date/${key}`,
        index,
        timeMs: entry.sentAt,
      });
    }
    if (index === unreadBoundary?.firstIndex) {
      rows.push({
        type: 'unread',
        key: `unread/${key}`,
        index,
        unreadCount: unreadBoundary.unreadCount,
      });
    }
    rows.push(
      reuseEqualRow(
        entry,
        entry.type === 'notice'
          ? { type: 'notice', key, index, entry }
          : {
              type: 'message',
              key,
              index,
              ...getMessageRowData(calendar, entry, previous, next),
            },
      ),
    );
  });
  return rows;
}
