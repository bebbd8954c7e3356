/*
 * After a restore, a chain can list a device that has since been replaced, signed out, revoked or deleted.
 * Suspending it at once would fork the chain, and so lose the events that devices have yet to upload.
 * The suspension therefore waits until a member has finished its upload, or has forked the chain itself,
 * or until `MAX_DEFERRAL_MS` has passed. In a direct conversation only one device can upload, so it waits for no other.
 *
 * The chain can also list a member who had left or been removed. One member's upload does not show that no other has
 * that event, so the server repeats it only after a fork, after `MAX_DEFERRAL_MS`, or when that member's device syncs.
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
import { listRemovedUserIds } from './lostRemovals';

type DeferralContext = Pick<
  ServerContext,
  'clock' | 'config' | 'crypto' | 'database'
>;

/** Which of the deferred events are due. */
type DueEvents = 'none' | 'suspensions' | 'all';

/** Only the ended device may have the lost events, and then nobody uploads them. */
const MAX_DEFERRAL_MS = DAY_MS;

function requestDeviceChecks(database: Database) {
  return database
    .updateTable('chains')
    .set({ device_check_length: sql`coalesce(device_check_length, 0)` });
}

/** An undefined `unfinishedUploaderId` keeps the stored one. */
export async function requestDeviceCheck(
  transaction: DatabaseTransaction,
  conversationId: string,
  unfinishedUploaderId?: string | null,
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

/** The former members whose key is no longer their account's usable key. No event ends their receipts. */
async function listEndedFormerMemberIds(
  transaction: DatabaseTransaction,
  conversationId: string,
): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from memberships left join users on users.id = user_id
    where conversation_id = ${conversationId} and memberships.status = 'former'
      and (prekey is null or users.identity_public_key <> memberships.identity_public_key)
  `.execute(transaction);
  return rows.map(row => row.user_id);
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

function findPendingCheck(database: Database, conversationId: string) {
  return database
    .selectFrom('chains')
    .select([
      'unfinished_uploader_id as uploaderId',
      sql<boolean>`device_check_length <= (state ->> 'length')::integer`.as(
        'hasAwaitedEvents',
      ),
    ])
    .where('conversation_id', '=', conversationId)
    .where('device_check_length', 'is not', null)
    .executeTakeFirst();
}

/** Call when `device` syncs from the start of the log, which it does after uploading its whole chain. */
export async function applyDeferredSuspensions(
  context: DeferralContext,
  device: Device,
  conversationId: string,
): Promise<void> {
  const check = await findPendingCheck(context.database, conversationId);
  if (!check || (check.uploaderId ?? device.userId) !== device.userId) {
    return;
  }
  await context.database
    .updateTable('chains')
    .set({ unfinished_uploader_id: null })
    .where('conversation_id', '=', conversationId)
    .where('unfinished_uploader_id', '=', device.userId)
    .execute();
  // A former member's chain ends at its removal, so its upload may not be the whole chain.
  if (check.hasAwaitedEvents) {
    await appendDeferredEvents(context, conversationId, conversation =>
      conversation.hasActiveMember(device) ? 'suspensions' : 'none',
    );
  }
}

/**
 * Call when `device`, which is withheld or in a direct conversation, syncs with a cursor that the log has, and so has
 * no event to upload. Returns false when the log cannot have changed.
 */
export async function endDeferralForDevice(
  context: DeferralContext,
  device: Device,
  conversationId: string,
): Promise<boolean> {
  const check = await findPendingCheck(context.database, conversationId);
  if (!check || check.uploaderId) {
    return false;
  }
  await appendDeferredEvents(
    context,
    conversationId,
    (conversation, removedUserIds) =>
      removedUserIds.includes(device.userId) ||
      (conversation.chain?.kind === 'direct' &&
        conversation.hasActiveMember(device))
        ? 'all'
        : 'none',
  );
  return true;
}

/** Call after a new control event, which no lost event can follow. */
export async function endSuspensionDeferral(
  context: DeferralContext,
  conversationId: string,
): Promise<void> {
  if (await findPendingCheck(context.database, conversationId)) {
    await appendDeferredEvents(context, conversationId, () => 'all');
  }
}

/** Call periodically. A deferral's period starts at the first call that finds it. */
export async function expireSuspensionDeferrals(
  context: DeferralContext,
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

async function appendDeferredEvents(
  context: DeferralContext,
  conversationId: string,
  getDueEvents: (
    conversation: LockedConversation,
    removedUserIds: readonly string[],
  ) => DueEvents,
): Promise<void> {
  await context.database.transaction().execute(async transaction => {
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    const { chain } = conversation;
    const removedUserIds = await listRemovedUserIds(transaction, conversation);
    const dueEvents = getDueEvents(conversation, removedUserIds);
    if (!chain || dueEvents === 'none') {
      return;
    }
    const reasons = new Map(await findEndedDevices(transaction, chain));
    for (const userId of dueEvents === 'all' ? removedUserIds : []) {
      reasons.set(userId, 'removal_lost');
    }
    reasons.forEach((reason, userId) =>
      conversation.appendSuspension(userId, reason),
    );
    const formerIds = await listEndedFormerMemberIds(
      transaction,
      conversationId,
    );
    formerIds.forEach(userId => conversation.retireDevice(userId));
    await conversation.saveChanges();
    if (dueEvents === 'all' || removedUserIds.length === 0) {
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
