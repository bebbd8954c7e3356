/*
 * Anyone can sign a chain that names any user, and a restored database may have lost the connection that permitted
 * an admission. An uploaded admission is therefore pending unless its inviter is a connection of the user, or the
 * audit log shows that this server had accepted it.
 * A pending member is not visible to the others and is sent nothing, until its own device asks for the conversation.
 */
import {
  findMember,
  type AppliedControlEvent,
  type ControlEvent,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { listUnconfirmedColleagueIds } from '../connections/connectionRepository';
import { filterAcceptedConnections } from '../connections/filterAcceptedConnections';
import {
  getAdmittedMembers,
  isGroupApproval,
} from '../conversations/controlActions';
import type { LockedConversation } from '../conversations/lockedConversation';
import type { Device } from '../conversations/memberships';
import type { Database, DatabaseTransaction } from '../database/types';

/** Also holds when the author has since deleted the account or registered again. */
async function listAuditedUserIds(
  transaction: DatabaseTransaction,
  { conversationId, index, authorId, action }: ControlEvent,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('audit_events')
    .select('user_ids')
    .where('conversation_id', '=', conversationId)
    .where('type', '=', action.type)
    .where('actor_id', '=', authorId)
    .where(
      sql<boolean>`(details ->> 'chainIndex')::integer = ${index} and not details ? 'uploaderId'`,
    )
    .execute();
  return rows.flatMap(row => row.user_ids);
}

/** `identityKeys` has the current key of the event's author. */
export async function markPendingAdmissions(
  transaction: DatabaseTransaction,
  conversation: LockedConversation,
  { chain, event }: AppliedControlEvent,
  uploaderId: string,
  identityKeys: ReadonlyMap<string, string | null>,
): Promise<void> {
  const userIds = getAdmittedMembers(event.action).map(member => member.userId);
  if (userIds.length === 0 || isGroupApproval(chain, event.action)) {
    return;
  }
  // An author's id proves nothing unless the chain has that account's own key.
  const author = findMember(chain, event.authorId ?? uploaderId);
  const inviterId =
    author && identityKeys.get(author.userId) === author.identityPublicKey
      ? author.userId
      : uploaderId;
  const admittedIds = new Set([
    uploaderId,
    inviterId,
    ...(await filterAcceptedConnections(transaction, inviterId, userIds)),
    ...(await listAuditedUserIds(transaction, event)),
    ...(await listUnconfirmedColleagueIds(transaction, inviterId)),
  ]);
  for (const userId of userIds) {
    conversation.setPendingInviter(
      userId,
      admittedIds.has(userId) ? null : inviterId,
    );
  }
}

/** Returns whether `device` has an admission. */
export async function claimAdmission(
  database: Database,
  device: Device,
  conversationId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('memberships')
    .set({ pending_inviter_id: null })
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', device.userId)
    .where('identity_public_key', '=', device.identityPublicKey)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
