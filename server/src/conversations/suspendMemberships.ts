import { findMember, type SuspensionReason } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { lockUsers } from '../users/userRepository';
import { LockedConversation } from './lockedConversation';

/**
 * Does nothing unless `reason` ends the account. Signed control events stay, because other members verify them.
 * Messages and uploads are left to retention, because a recipient may still lack a correction or a deletion.
 */
export async function deleteUserData(
  transaction: DatabaseTransaction,
  userId: string,
  reason: SuspensionReason,
): Promise<void> {
  if (reason !== 'deleted') {
    return;
  }
  await sql`
    with deleted_memberships as (delete from memberships where user_id = ${userId} returning conversation_id),
      deleted_downloads as (delete from media_downloads where user_id = ${userId}),
      deleted_keys as (
        delete from sealed_keys
        where user_id = ${userId} and conversation_id in (select conversation_id from deleted_memberships)
      )
    delete from expired_message_senders
    where sender_id = ${userId} and conversation_id in (select conversation_id from deleted_memberships)
  `.execute(transaction);
}

/** Ends the access of the user's current device to every conversation, those that it has left included. */
export async function suspendMemberships(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto'>,
  transaction: DatabaseTransaction,
  userId: string,
  reason: SuspensionReason,
): Promise<void> {
  // Waits for admissions of the current key, so that the next statement sees them.
  await lockUsers(transaction, [userId]);
  const memberships = await transaction
    .selectFrom('memberships')
    .select('conversation_id')
    .where('user_id', '=', userId)
    .orderBy('conversation_id')
    .execute();

  for (const { conversation_id: conversationId } of memberships) {
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    const { chain } = conversation;
    const needsEvent =
      chain &&
      (findMember(chain, userId) ||
        (reason === 'deleted' &&
          chain.suspendedMembers.some(member => member.userId === userId)));
    if (needsEvent) {
      conversation.appendSuspension(userId, reason);
    }
    conversation.retireDevice(userId);
    await conversation.saveChanges();
    await transaction
      .deleteFrom('sealed_keys')
      .where('conversation_id', '=', conversationId)
      .where('user_id', '=', userId)
      .execute();
  }
  await deleteUserData(transaction, userId, reason);
}
