import type { ErrorCode, SequenceRange } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ReceiptKind } from '../database/conversationTables';
import type { Database } from '../database/types';

export const SIGNAL_CHANNEL = 'wardline_v1';
/** Keeps a signal with the largest items under NOTIFY's limit of 8,000 bytes. */
export const MAX_SIGNAL_ITEM_COUNT = 30;

export interface LogAppend {
  readonly conversationId: string;
  /** The chain's head when `range` was committed, or later. */
  readonly headHash: string;
  readonly range: SequenceRange;
}

export interface ReceiptChange {
  readonly conversationId: string;
  readonly userId: string;
  readonly kind: ReceiptKind;
  /** The sequences whose state changed. */
  readonly ranges: readonly SequenceRange[];
}

export interface PageChange {
  readonly senderId: string;
  readonly conversationId: string;
  readonly messageId: string;
}

interface SignalItems {
  log_appended: LogAppend;
  receipts_changed: ReceiptChange;
  contacts_changed: string;
  join_requests_changed: string;
  pages_changed: PageChange;
  sessions_closed: { readonly userId: string; readonly errorCode: ErrorCode };
}

export type Signal = {
  [Type in keyof SignalItems]: {
    readonly type: Type;
    readonly items: readonly SignalItems[Type][];
    /** Identifies a message writer that pushes these events to its own sockets directly. */
    readonly writerId?: string;
  };
}[keyof SignalItems];

/** Every process, this one included, receives the signal when `transaction` commits. */
export async function sendSignal<Type extends keyof SignalItems>(
  transaction: Database,
  type: Type,
  items: readonly SignalItems[Type][],
): Promise<void> {
  const payloads: string[] = [];
  for (let index = 0; index < items.length; index += MAX_SIGNAL_ITEM_COUNT) {
    payloads.push(
      JSON.stringify({
        type,
        items: items.slice(index, index + MAX_SIGNAL_ITEM_COUNT),
      }),
    );
  }
  if (payloads.length > 0) {
    await sql`
      select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload
    `.execute(transaction);
  }
}
