import type { SequenceRange } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ReceiptChange } from '../cluster/signals';
import {
  getPublicWatermark,
  type StoredWatermarks,
} from '../conversations/watermarks';
import type { Database } from '../database/types';

export type CompleteChange = ReceiptChange &
  Required<Pick<ReceiptChange, 'content'>>;

export function getMembershipKey(
  conversationId: string,
  userId: string,
): string {
  return `${conversationId}:${userId}`;
}

function getRangeKey(
  conversationId: string,
  [first, last]: SequenceRange,
): string {
  return `${conversationId}:${first}:${last}`;
}

/** Members mostly acknowledge the same ranges, so each distinct range is read once. */
async function loadSenderIds(
  database: Database,
  changes: readonly ReceiptChange[],
): Promise<ReadonlyMap<string, readonly string[]>> {
  const rangeKeys = new Set(
    changes.flatMap(change =>
      change.ranges.map(range => getRangeKey(change.conversationId, range)),
    ),
  );
  const { rows } = await sql<{ range_key: string; sender_ids: string[] }>`
    select range_key, to_json(array(
      select sender_id from messages
      where conversation_id = range.id and sequence between range.first and range.last
      union
      select sender_id from expired_message_senders
      where conversation_id = range.id and last_sequence >= range.first
    )) as sender_ids
    from unnest(${[...rangeKeys]}::text[]) as range_key,
      lateral (
        select split_part(range_key, ':', 1)::uuid, split_part(range_key, ':', 2)::integer,
          split_part(range_key, ':', 3)::integer
        offset 0
      ) as range (id, first, last)
  `.execute(database);
  return new Map(rows.map(row => [row.range_key, row.sender_ids]));
}

async function loadWatermarks(
  database: Database,
  changes: readonly ReceiptChange[],
): Promise<ReadonlyMap<string, StoredWatermarks>> {
  const { rows } = await sql<
    StoredWatermarks & { conversation_id: string; user_id: string }
  >`
    select conversation_id, user_id, watermarks, frozen_watermarks
    from memberships
    where (conversation_id, user_id) in (
      select * from unnest(
        ${changes.map(change => change.conversationId)}::uuid[],
        ${changes.map(change => change.userId)}::uuid[]
      )
    )
  `.execute(database);
  return new Map(
    rows.map(row => [getMembershipKey(row.conversation_id, row.user_id), row]),
  );
}

/** Adds the `content` of each change whose membership exists. `knownWatermarks`, by membership key, saves a query. */
export async function completeChanges(
  database: Database,
  changes: readonly ReceiptChange[],
  knownWatermarks?: ReadonlyMap<string, StoredWatermarks>,
): Promise<CompleteChange[]> {
  if (changes.length === 0) {
    return [];
  }
  const [senderIdsByRange, storedWatermarks] = await Promise.all([
    loadSenderIds(database, changes),
    knownWatermarks ?? loadWatermarks(database, changes),
  ]);
  return changes.flatMap(change => {
    const { conversationId, userId, kind, ranges } = change;
    const stored = storedWatermarks.get(
      getMembershipKey(conversationId, userId),
    );
    if (!stored) {
      return [];
    }
    const senderIds = new Set(
      ranges.flatMap(
        range => senderIdsByRange.get(getRangeKey(conversationId, range)) ?? [],
      ),
    );
    senderIds.delete(userId);
    const watermark = getPublicWatermark(stored, kind);
    return { ...change, content: { watermark, senderIds: [...senderIds] } };
  });
}
