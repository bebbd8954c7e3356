import { MINUTE_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { LogAppend, ReceiptChange } from '../cluster/signals';
import { lastVisibleSequence } from '../conversations/logQueries';
import { RECEIPT_KINDS } from '../database/conversationTables';
import type { Database } from '../database/types';

/** `updated_at` is the start of a transaction, which signals only when it commits. */
const MAX_TRANSACTION_DURATION_MS = MINUTE_MS;

/** Rebuilds the signals for the conversations of `userIds` since a `performance.now()` value. */
export async function findMissedChanges(
  database: Database,
  userIds: readonly string[],
  sinceTimeMs: number,
): Promise<{ heads: LogAppend[]; receiptChanges: ReceiptChange[] }> {
  const windowMs =
    performance.now() - sinceTimeMs + MAX_TRANSACTION_DURATION_MS;
  const windowStart = sql`now() - ${windowMs} * interval '1 millisecond'`;
  const heads = await sql<LogAppend>`
    select distinct id as "conversationId", head_hash as "headHash",
      array[${lastVisibleSequence}, ${lastVisibleSequence}] as range
    from memberships join conversations on id = conversation_id
    where user_id = any(${userIds}::uuid[]) and conversations.updated_at >= ${windowStart}
    order by range
  `.execute(database);
  const receiptChanges = await sql<ReceiptChange>`
    select id as "conversationId", user_id as "userId", kind, array[array[1, last_sequence]] as ranges
    from memberships join conversations on id = conversation_id, unnest(${RECEIPT_KINDS}::text[]) as kind
    where id in (select conversation_id from memberships where user_id = any(${userIds}::uuid[]))
      and memberships.updated_at >= ${windowStart}
  `.execute(database);
  return { heads: heads.rows, receiptChanges: receiptChanges.rows };
}
