import type { ClientFrameOf } from '@wardline/protocol';
import { sql } from 'kysely';
import type { SignalRouter } from '../cluster/signalRouter';
import {
  type ReceiptChange,
  sendSignal,
  type SignalHeader,
} from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import { lastVisibleSequence } from '../conversations/logQueries';
import { createNotMemberError } from '../conversations/memberships';
import {
  clampWatermark,
  createWatermarks,
  diffWatermarks,
  type StoredWatermarks,
} from '../conversations/watermarks';
import type { Watermarks } from '../database/conversationTables';
import { getDate } from '../runtime/clock';
import type { SocketRequest } from '../socket/connection';
import {
  type CompleteChange,
  completeChanges,
  getMembershipKey,
} from './receiptQueries';

/** A change for more senders than this is addressed to their group. */
const MAX_ADDRESSED_SENDER_COUNT = 4;

export type ReceiptRequest = SocketRequest<ClientFrameOf<'ack' | 'read'>>;

interface LockedMembership extends StoredWatermarks {
  readonly conversation_id: string;
  readonly user_id: string;
  readonly identity_public_key: string | null;
  readonly head_hash: string;
  readonly max_sequence: number;
}

function applyReceipts(
  membership: LockedMembership,
  receipts: readonly ReceiptRequest[],
): Watermarks {
  return createWatermarks(kind => {
    const stored = membership.watermarks[kind];
    const frameType = kind === 'delivered' ? 'ack' : 'read';
    const latest = receipts.reduce(
      (watermark, { frame }) =>
        frame.type === frameType && frame.sequence >= watermark.sequence
          ? frame
          : watermark,
      stored,
    );
    // `max_sequence` is from the statement's snapshot, which can be older than the locked row.
    return clampWatermark(
      latest,
      Math.max(membership.max_sequence, stored.sequence),
    );
  });
}

function addressChange(change: CompleteChange): ReceiptChange {
  const { senderIds } = change.content;
  return {
    ...change,
    subjects:
      senderIds.length > MAX_ADDRESSED_SENDER_COUNT
        ? [change.conversationId]
        : senderIds,
  };
}

/** Writes each membership at most once. `acceptedReceipts` are those that came from a member's device. */
function commitReceipts(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  receipts: readonly ReceiptRequest[],
  signalHeader: SignalHeader,
): Promise<{
  acceptedReceipts: ReadonlySet<ReceiptRequest>;
  changes: ReceiptChange[];
}> {
  const receiptsByMembership = Map.groupBy(receipts, receipt =>
    getMembershipKey(receipt.frame.conversationId, receipt.device.userId),
  );
  return database.transaction().execute(async transaction => {
    const { rows } = await sql<LockedMembership>`
      select conversation_id, user_id, identity_public_key, watermarks, frozen_watermarks, head_hash,
        ${lastVisibleSequence} as max_sequence
      from unnest(${[...receiptsByMembership.keys()]}::text[]) as membership_key
      join memberships on conversation_id = split_part(membership_key, ':', 1)::uuid
        and user_id = split_part(membership_key, ':', 2)::uuid
      join conversations on id = conversation_id
      order by conversation_id, user_id
      for no key update of memberships
    `.execute(transaction);

    const acceptedReceipts = new Set<ReceiptRequest>();
    const updates = rows.flatMap(row => {
      const { conversation_id: conversationId, user_id: userId } = row;
      const key = getMembershipKey(conversationId, userId);
      const memberReceipts = (receiptsByMembership.get(key) ?? []).filter(
        receipt => receipt.device.identityPublicKey === row.identity_public_key,
      );
      memberReceipts.forEach(receipt => acceptedReceipts.add(receipt));
      const stored = { ...row, watermarks: applyReceipts(row, memberReceipts) };
      const changes = diffWatermarks(row, stored).map(({ kind, ranges }) => ({
        conversationId,
        userId,
        kind,
        ranges,
        headHash: row.head_hash,
      }));
      return changes.length > 0 ? [{ key, stored, changes }] : [];
    });

    if (updates.length > 0) {
      await sql`
        update memberships set
          watermarks = next.watermarks,
          updated_at = now(),
          acknowledged_at = case
            when next.watermarks #> '{delivered,sequence}' > memberships.watermarks #> '{delivered,sequence}'
            then ${getDate(clock)} else acknowledged_at end
        from unnest(
          ${updates.map(update => update.stored.conversation_id)}::uuid[],
          ${updates.map(update => update.stored.user_id)}::uuid[],
          ${updates.map(update => update.stored.watermarks)}::jsonb[]
        ) as next (conversation_id, user_id, watermarks)
        where memberships.conversation_id = next.conversation_id and memberships.user_id = next.user_id
      `.execute(transaction);
    }
    const changes = (
      await completeChanges(
        transaction,
        updates.flatMap(update => update.changes),
        new Map(updates.map(update => [update.key, update.stored])),
      )
    )
      .filter(change => change.content.senderIds.length > 0)
      .map(addressChange);
    await sendSignal(transaction, 'receipts_changed', changes, signalHeader);
    return { acceptedReceipts, changes };
  });
}

export async function storeReceipts(
  context: Pick<ServerContext, 'clock' | 'database'>,
  signalRouter: SignalRouter,
  receipts: readonly ReceiptRequest[],
): Promise<void> {
  const header = signalRouter.createHeader();
  const { acceptedReceipts, changes } = await commitReceipts(
    context,
    receipts,
    header,
  );
  signalRouter.publishCommit(header, {
    type: 'receipts_changed',
    items: changes,
  });
  for (const receipt of receipts) {
    if (acceptedReceipts.has(receipt)) {
      receipt.finish();
    } else {
      receipt.reject(createNotMemberError(receipt.frame.conversationId));
    }
  }
}
