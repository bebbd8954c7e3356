import type { MemberWatermark, SequenceRange } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ReceiptChange } from '../cluster/signals';
import type { RosterCache } from '../conversations/rosterCache';
import {
  getPublicWatermark,
  type StoredWatermarks,
} from '../conversations/watermarks';
import type { Database } from '../database/types';
import type { ConnectionRegistry } from '../socket/connectionRegistry';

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
  const { rows } = await sql<StoredWatermarks & { membership_key: string }>`
    select conversation_id || ':' || user_id as membership_key, watermarks, frozen_watermarks
    from memberships
    where (conversation_id, user_id) in (
      select * from unnest(
        ${changes.map(change => change.conversationId)}::uuid[],
        ${changes.map(change => change.userId)}::uuid[]
      )
    )
  `.execute(database);
  return new Map(rows.map(row => [row.membership_key, row]));
}

/** Sends one frame per conversation and kind to each online sender of an affected message. */
export async function pushReceipts(
  database: Database,
  rosterCache: RosterCache,
  registry: ConnectionRegistry,
  allChanges: readonly ReceiptChange[],
): Promise<void> {
  const rosters = await rosterCache.loadRosters(
    allChanges.map(change => change.conversationId),
  );
  const changes = allChanges.filter(change =>
    registry.isAnyOnline(
      rosters.get(change.conversationId)?.readers.keys() ?? [],
    ),
  );
  if (changes.length === 0) {
    return;
  }
  const [senderIdsByRange, storedWatermarks] = await Promise.all([
    loadSenderIds(database, changes),
    loadWatermarks(database, changes),
  ]);

  for (const [conversationId, conversationChanges] of Map.groupBy(
    changes,
    change => change.conversationId,
  )) {
    for (const [kind, kindChanges] of Map.groupBy(
      conversationChanges,
      change => change.kind,
    )) {
      const watermarksBySenderId = new Map<
        string,
        Map<string, MemberWatermark>
      >();
      for (const { userId, ranges } of kindChanges) {
        const stored = storedWatermarks.get(`${conversationId}:${userId}`);
        const watermark = stored && {
          userId,
          ...getPublicWatermark(stored, kind),
        };
        const senderIds = ranges.flatMap(
          range =>
            senderIdsByRange.get(getRangeKey(conversationId, range)) ?? [],
        );
        for (const senderId of senderIds) {
          if (watermark?.sequence && senderId !== userId) {
            const watermarks =
              watermarksBySenderId.get(senderId) ??
              new Map<string, MemberWatermark>();
            watermarksBySenderId.set(
              senderId,
              watermarks.set(userId, watermark),
            );
          }
        }
      }
      for (const [senderId, watermarks] of watermarksBySenderId) {
        const sender = rosters.get(conversationId)?.readers.get(senderId);
        for (const connection of sender
          ? registry.getDeviceConnections(sender)
          : []) {
          connection.sendFrame({
            type: kind,
            conversationId,
            watermarks: [...watermarks.values()],
          });
        }
      }
    }
  }
}
