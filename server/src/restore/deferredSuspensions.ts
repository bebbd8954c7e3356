/*
 * After a restore, a chain can list a device that has since been replaced, signed out, revoked or deleted.
 * Suspending it at once would fork the chain, and so lose the events that devices have yet to upload.
 * The suspension therefore waits until a member has finished its upload, or has forked the chain itself,
 * or until `MAX_DEFERRAL_MS` has passed.
 */
import {
  type ChainState,
  DAY_MS,
  type SuspensionReason,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { LockedConversation } from '../conversations/lockedConversation';
import type { Device } from '../conversations/memberships';
import { deleteUserData } from '../conversations/suspendMemberships';
import type { AuditRecord } from '../database/auditRecord';
import type { Database, DatabaseTransaction } from '../database/types';

/** Only the ended device may have the lost events, and then nobody uploads them. */
const MAX_DEFERRAL_MS = DAY_MS;

function requestDeviceChecks(database: Database) {
  return database
    .updateTable('chains')
    .set({ device_check_length: sql`coalesce(device_check_length, 0)` });
}

export async function requestDeviceCheck(
  transaction: DatabaseTransaction,
  conversationId: string,
  unfinishedUploaderId: string | null,
): Promise<void> {
  await requestDeviceChecks(transaction)
    .set({ unfinished_uploader_id: unfinishedUploaderId })
    .where('conversation_id', '=', conversationId)
    .execute();
}

/** Replaces `suspendMemberships` while an audit log is applied again. */
export async function deferSuspensions(
  transaction: DatabaseTransaction,
  userId: string,
  reason: SuspensionReason,
): Promise<void> {
  await requestDeviceChecks(transaction)
    .where(
      'conversation_id',
      'in',
      transaction
        .selectFrom('memberships')
        .select('conversation_id')
        .where('user_id', '=', userId),
    )
    .execute();
  await deleteUserData(transaction, userId, reason);
}

/** By user id, the active members whose key is no longer their account's usable key, and the suspended ones whose account is deleted. */
async function findEndedDevices(
  transaction: DatabaseTransaction,
  { members, suspendedMembers }: ChainState,
): Promise<ReadonlyMap<string, SuspensionReason>> {
  const { rows } = await sql<{ userId: string; reason: SuspensionReason }>`
    select "userId", case
      when phone is null then 'deleted'
      when identity_public_key is distinct from "identityPublicKey" then 'reregistered'
      when exists (select from sessions where user_id = "userId" and state = 'revoked') then 'revoked'
      else 'signed_out'
    end as reason
    from jsonb_to_recordset(${JSON.stringify([...members, ...suspendedMembers])}) as member ("userId" uuid, "identityPublicKey" text)
    left join users on id = "userId"
    where prekey is null or identity_public_key <> "identityPublicKey"
  `.execute(transaction);
  const activeIds = new Set(members.map(member => member.userId));
  return new Map(
    rows
      .filter(row => row.reason === 'deleted' || activeIds.has(row.userId))
      .map(row => [row.userId, row.reason]),
  );
}

async function setDeviceCheckLength(
  transaction: DatabaseTransaction,
  conversationId: string,
  chainLength: number,
  chainIndex: number,
): Promise<void> {
  // Only the first gap is awaited, because a later one can follow a suspension that no device received.
  await transaction
    .updateTable('chains')
    .set({ device_check_length: chainIndex })
    .where('conversation_id', '=', conversationId)
    .where('device_check_length', '<=', chainLength)
    .execute();
}

/** At its original position, a suspension has the same body as the one that devices may hold. */
export async function replaySuspension(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto'>,
  transaction: DatabaseTransaction,
  { conversationId, userIds: [userId], details }: AuditRecord,
): Promise<void> {
  const { chainIndex, suspensionReason } = details;
  if (!conversationId || !userId || !chainIndex || !suspensionReason) {
    return;
  }
  const conversation = await LockedConversation.acquire(
    context,
    transaction,
    conversationId,
  );
  const { chain } = conversation;
  if (chain && chain.length < chainIndex) {
    await setDeviceCheckLength(
      transaction,
      conversationId,
      chain.length,
      chainIndex,
    );
  } else if (
    chain?.length === chainIndex &&
    (await findEndedDevices(transaction, chain)).has(userId)
  ) {
    conversation.appendSuspension(userId, suspensionReason);
    await conversation.saveChanges();
  }
}

/** Call when `device` syncs from the start of the log, which it does after uploading its whole chain. */
export async function applyDeferredSuspensions(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  device: Device,
  conversationId: string,
): Promise<void> {
  const dueCheck = await context.database
    .selectFrom('chains')
    .select('device_check_length')
    .where('conversation_id', '=', conversationId)
    .where(
      'device_check_length',
      '<=',
      sql<number>`(state ->> 'length')::integer`,
    )
    .where(where =>
      where('unfinished_uploader_id', 'is', null).or(
        'unfinished_uploader_id',
        '=',
        device.userId,
      ),
    )
    .executeTakeFirst();
  // A former member's chain ends at its removal, so its upload may not be the whole chain.
  if (dueCheck) {
    await suspendEndedDevices(context, conversationId, conversation =>
      conversation.hasActiveMember(device),
    );
  }
}

/** Call after a new control event, which no lost event can follow. */
export async function endSuspensionDeferral(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  conversationId: string,
): Promise<void> {
  const pendingCheck = await context.database
    .selectFrom('chains')
    .select('device_check_length')
    .where('conversation_id', '=', conversationId)
    .where('device_check_length', 'is not', null)
    .executeTakeFirst();
  if (pendingCheck) {
    await suspendEndedDevices(context, conversationId, () => true);
  }
}

/** Call periodically. A deferral's period starts at the first call that finds it. */
export async function expireSuspensionDeferrals(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
): Promise<void> {
  const nowMs = context.clock.getWallTimeMs();
  const pendingChecks = await context.database
    .selectFrom('chains')
    .select([
      'conversation_id as conversationId',
      'device_check_due_at as dueAt',
    ])
    .where('device_check_length', 'is not', null)
    .execute();
  for (const { conversationId, dueAt } of pendingChecks) {
    if (!dueAt) {
      await context.database
        .updateTable('chains')
        .set({ device_check_due_at: new Date(nowMs + MAX_DEFERRAL_MS) })
        .where('conversation_id', '=', conversationId)
        .where('device_check_length', 'is not', null)
        .execute();
    } else if (dueAt.getTime() <= nowMs) {
      await endSuspensionDeferral(context, conversationId);
    }
  }
}

async function suspendEndedDevices(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  conversationId: string,
  isDue: (conversation: LockedConversation) => boolean,
): Promise<void> {
  await context.database.transaction().execute(async transaction => {
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    const { chain } = conversation;
    if (chain && isDue(conversation)) {
      for (const [userId, reason] of await findEndedDevices(
        transaction,
        chain,
      )) {
        conversation.appendSuspension(userId, reason);
      }
      await conversation.saveChanges();
      await transaction
        .updateTable('chains')
        .set({
          device_check_length: null,
          device_check_due_at: null,
          unfinished_uploader_id: null,
        })
        .where('conversation_id', '=', conversationId)
        .execute();
    }
  });
}
