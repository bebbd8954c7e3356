import { sql } from 'kysely';
import { publishUserUpdate } from '../accounts/accountService';
import { applyBlock, applyUnblock } from '../contacts/blockService';
import { findOtherUserId } from '../connections/connectionRepository';
import { endConnection } from '../connections/endConnection';
import type { AccountContext } from '../context/accountContext';
import type { AccessChange } from '../database/accessChange';
import type { DatabaseTransaction } from '../database/types';
import { eraseLibraryEntry } from '../library/libraryService';
import { CLEARED_AVAILABILITY, lockUsers } from '../users/userRepository';

interface LostChange {
  readonly actorId: string;
  readonly occurredAt: string;
  readonly change: AccessChange;
}

/** Returns false when one of the accounts is deleted, or is not in the backup. */
async function lockAccounts(
  transaction: DatabaseTransaction,
  userIds: readonly string[],
): Promise<boolean> {
  const users = await lockUsers(transaction, userIds);
  return users.filter(user => user.phone).length === userIds.length;
}

/** Servers may have run on the restored database before the log is reapplied. */
async function hasLaterBlockChange(
  transaction: DatabaseTransaction,
  { actorId, occurredAt }: LostChange,
  userId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from audit_events
    where type = 'change_access' and occurred_at > ${occurredAt} and import_state is null
      and actor_id = ${actorId} and details -> 'accessChange' ->> 'userId' = ${userId}
  `.execute(transaction);
  return rows.length > 0;
}

/** Does nothing when the backup lacks the subject of the change. */
export async function replayAccessChange(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  lostChange: LostChange,
): Promise<unknown> {
  const { actorId, change } = lostChange;
  switch (change.kind) {
    case 'block_user':
    case 'unblock_user': {
      const applyChange =
        change.kind === 'block_user' ? applyBlock : applyUnblock;
      return (
        (await lockAccounts(transaction, [actorId, change.userId])) &&
        !(await hasLaterBlockChange(transaction, lostChange, change.userId)) &&
        applyChange(context, transaction, actorId, change.userId)
      );
    }
    case 'end_connection': {
      const otherId = await findOtherUserId(
        transaction,
        actorId,
        change.connectionId,
      );
      if (!otherId || !(await lockAccounts(transaction, [actorId, otherId]))) {
        return undefined;
      }
      await endConnection(context, transaction, [actorId, otherId], change);
      return context.relay.notifyContactsChanged(transaction, [
        actorId,
        otherId,
      ]);
    }
    case 'hide_profile':
    case 'end_availability':
      return (
        (await lockAccounts(transaction, [actorId])) &&
        publishUserUpdate(
          context,
          transaction,
          actorId,
          change.kind === 'hide_profile'
            ? { is_listed: false }
            : CLEARED_AVAILABILITY,
        )
      );
    case 'use_invite':
      return sql`
        delete from invites where owner_id = ${change.ownerId} and expires_at = ${change.expiresAt}
      `.execute(transaction);
    case 'revoke_group_code':
      return sql`
        update group_codes set is_revoked = true where id = ${change.codeId}
      `.execute(transaction);
    case 'end_join_requests':
      return sql`
        delete from join_requests where request_id = any(${change.requestIds}::uuid[]) and not is_declined
      `.execute(transaction);
    case 'delete_team':
      return sql`
        delete from teams where conversation_id = ${change.conversationId}
      `.execute(transaction);
    case 'end_team_opt_in':
      return sql`
        with updated_request as (
          update join_requests set is_team_opt_in = false where conversation_id = ${change.conversationId} and user_id = ${actorId}
        )
        update team_choices set is_opted_in = false where conversation_id = ${change.conversationId} and user_id = ${actorId}
      `.execute(transaction);
    case 'hide_listing':
      return sql`
        update community_listings set is_listed = false where conversation_id = ${change.conversationId}
      `.execute(transaction);
    case 'restrict_listing':
      return sql`
        update community_listings set is_verified_only = true where conversation_id = ${change.conversationId}
      `.execute(transaction);
    case 'delete_library_entry':
      return eraseLibraryEntry(transaction, change.entryId);
  }
}
