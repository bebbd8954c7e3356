import type { MemberWatermark } from '@wardline/protocol';
import type { ReceiptChange } from '../cluster/signals';
import type { RosterCache } from '../conversations/rosterCache';
import type { Database } from '../database/types';
import type { ConnectionRegistry } from '../socket/connectionRegistry';
import { completeChanges } from './receiptQueries';

/** By sender id and then by user id. Signals of different processes can arrive in any order. */
function collectWatermarks(changes: readonly ReceiptChange[]) {
  const watermarksBySenderId = new Map<string, Map<string, MemberWatermark>>();
  for (const { userId, content } of changes) {
    if (content?.watermark.sequence) {
      const watermark = { userId, ...content.watermark };
      for (const senderId of content.senderIds) {
        const watermarks =
          watermarksBySenderId.get(senderId) ??
          new Map<string, MemberWatermark>();
        if (watermark.sequence >= (watermarks.get(userId)?.sequence ?? 0)) {
          watermarksBySenderId.set(senderId, watermarks.set(userId, watermark));
        }
      }
    }
  }
  return watermarksBySenderId;
}

/** Sends one frame per conversation and kind to each online sender of an affected message. */
export async function pushReceipts(
  database: Database,
  rosterCache: RosterCache,
  registry: ConnectionRegistry,
  allChanges: readonly ReceiptChange[],
): Promise<void> {
  const changes = allChanges.filter(
    ({ content }) => !content || registry.isAnyOnline(content.senderIds),
  );
  const [rosters, loadedChanges] = await Promise.all([
    rosterCache.loadCurrentRosters(changes),
    completeChanges(
      database,
      changes.filter(change => !change.content),
    ),
  ]);

  for (const [conversationId, conversationChanges] of Map.groupBy(
    [...changes, ...loadedChanges],
    change => change.conversationId,
  )) {
    for (const [kind, kindChanges] of Map.groupBy(
      conversationChanges,
      change => change.kind,
    )) {
      for (const [senderId, watermarks] of collectWatermarks(kindChanges)) {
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
