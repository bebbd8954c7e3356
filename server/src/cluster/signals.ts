import { randomUUID } from 'node:crypto';
import type {
  ErrorCode,
  MessageLogEvent,
  SequenceRange,
  Watermark,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ReceiptKind } from '../database/conversationTables';
import type { Database } from '../database/types';

/** Processes of release 1.0.0 share the channel during a rolling upgrade, so a payload may only gain fields. */
export const SIGNAL_CHANNEL = 'wardline_v1';
/** Every process subscribes to this subject. Any other is the id of a user or a group. */
export const BROADCAST_SUBJECT = 'all';
/** Joins the subjects in `signals.subjects`, as it does the user ids in `conversations.direct_pair_key`. */
export const SUBJECT_SEPARATOR = ':';
/** Keeps one item within `MAX_PART_BYTES`. */
export const MAX_ITEM_SUBJECT_COUNT = 100;
/** The items' share of NOTIFY's limit of 8,000 bytes. */
const MAX_PART_BYTES = 7700;

export interface LogAppend {
  readonly conversationId: string;
  /** The chain's head when `range` was committed, or later. */
  readonly headHash: string;
  readonly range: SequenceRange;
  /** Defaults to `BROADCAST_SUBJECT`. */
  readonly subjects?: readonly string[];
  /** A recipient reads it from the database when it is absent, as it always is from NOTIFY and `signals`. */
  readonly content?: MessageLogEvent;
}

export interface ReceiptChange {
  readonly conversationId: string;
  readonly userId: string;
  readonly kind: ReceiptKind;
  /** The sequences whose state changed. */
  readonly ranges: readonly SequenceRange[];
  /** The next three are as in `LogAppend`. Release 1.0.0 sends none of them. */
  readonly headHash?: string;
  readonly subjects?: readonly string[];
  readonly content?: {
    readonly watermark: Watermark;
    /** The other senders of the messages in `ranges`. */
    readonly senderIds: readonly string[];
  };
}

export interface PageChange {
  readonly senderId: string;
  readonly conversationId: string;
  readonly messageId: string;
}

interface SignalItems {
  log_appended: LogAppend;
  receipts_changed: ReceiptChange;
  /** Access changed without a new chain head. */
  roster_changed: { readonly conversationId: string };
  contacts_changed: string;
  join_requests_changed: string;
  pages_changed: PageChange;
  sessions_closed: { readonly userId: string; readonly errorCode: ErrorCode };
}

export type SignalItem = SignalItems[keyof SignalItems];

export type Signal = {
  [Type in keyof SignalItems]: {
    readonly type: Type;
    readonly items: readonly SignalItems[Type][];
    /** Its rows in `signals` have this id. Release 1.0.0 stores none. */
    readonly id?: string;
    /** Set when `items` are exactly those of one row. */
    readonly partIndex?: number;
    /** Names a process that applies the signal from memory, and therefore ignores its NOTIFY. */
    readonly writerId?: string;
  };
}[keyof SignalItems];

export interface SignalHeader {
  readonly id: string;
  readonly writerId?: string;
  /** False when the signal is published after the commit instead. */
  readonly usesNotify: boolean;
}

export function getSubjects(item: SignalItem): readonly string[] {
  if (typeof item === 'string') {
    return [item];
  }
  if ('senderId' in item) {
    return [item.senderId];
  }
  if ('errorCode' in item) {
    return [item.userId];
  }
  return ('subjects' in item && item.subjects) || [BROADCAST_SUBJECT];
}

export function omitContent(item: SignalItem): SignalItem {
  return typeof item === 'object' && 'content' in item
    ? { ...item, content: undefined }
    : item;
}

function splitIntoParts(items: readonly SignalItem[]): SignalItem[][] {
  const parts: SignalItem[][] = [];
  let freeByteCount = 0;
  for (const item of items.map(omitContent)) {
    const byteCount = JSON.stringify(item).length + 1;
    if (byteCount > freeByteCount) {
      parts.push([]);
      freeByteCount = MAX_PART_BYTES;
    }
    parts.at(-1)?.push(item);
    freeByteCount -= byteCount;
  }
  return parts;
}

/**
 * Stores the signal with `transaction`. By default every process, this one included, is notified when it commits, so
 * the caller needs no `SignalBus`.
 */
export async function sendSignal<Type extends keyof SignalItems>(
  transaction: Database,
  type: Type,
  items: readonly SignalItems[Type][],
  { id, writerId, usesNotify }: SignalHeader = {
    id: randomUUID(),
    usesNotify: true,
  },
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const rows = splitIntoParts(items).map((partItems, partIndex) => {
    const subjects = [...new Set(partItems.flatMap(getSubjects))];
    const part = { writerId, id, partIndex, type, items: partItems };
    return sql`(${id}, ${partIndex}, ${subjects.join(SUBJECT_SEPARATOR)}, ${JSON.stringify(part)})`;
  });
  await sql`
    insert into signals (id, part_index, subjects, payload) values ${sql.join(rows)}
    returning case when ${usesNotify} then pg_notify(${SIGNAL_CHANNEL}, payload) end
  `.execute(transaction);
}
