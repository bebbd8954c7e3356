import { listAllMembers } from '@wardline/protocol';
import { sql } from 'kysely';
import type { LockedConversation } from '../conversations/lockedConversation';
import type { DatabaseTransaction } from '../database/types';

/**
 * Maps each user whose membership a lost event ended, and whom no later event admitted, to true for a removal or
 * departure and to false for the suspension of a device. With `isUploadRequired`, a lost admission counts only once a
 * device has uploaded it.
 */
export async function findEndedMemberships(
  transaction: DatabaseTransaction,
  conversationId: string,
  { isUploadRequired = true } = {},
): Promise<ReadonlyMap<string, boolean>> {
  // The time of an uploaded event is that of its upload, so its position decides too.
  // A suspension ends a device, and a lost admission does not put its successor in the chain.
  const { rows } = await sql<{ user_id: string; is_removal: boolean }>`
    select user_id, bool_or(is_removal) as is_removal
    from audit_events as ending, unnest(user_ids) as user_id,
      lateral (select coalesce(details ->> 'suspensionReason' = 'removal_lost', type <> 'suspend_membership')) as kind (is_removal)
    where conversation_id = ${conversationId} and import_state is not null and not details ? 'uploaderId'
      and type in ('remove_members', 'leave_group', 'suspend_membership')
      and not exists (
        select from audit_events as admission
        where conversation_id = ending.conversation_id and type in ('add_members', 'approve_member')
          and user_id = any(user_ids)
          and (occurred_at, details -> 'chainIndex') > (ending.occurred_at, ending.details -> 'chainIndex')
          and (not details ? 'uploaderId' or details -> 'chainIndex' > ending.details -> 'chainIndex')
          and (import_state is null or is_removal and (${!isUploadRequired} or exists (
            select from audit_events
            where conversation_id = ending.conversation_id and type = admission.type and user_id = any(user_ids)
              and import_state is null and details ? 'uploaderId'
              and details -> 'chainIndex' = admission.details -> 'chainIndex'
          )))
      )
    group by user_id
  `.execute(transaction);
  return new Map(rows.map(row => [row.user_id, row.is_removal]));
}

/**
 * The active and suspended members of a group whose removal or departure its chain lacks. Includes those whose
 * readmission is lost too, because after a fork a device that has applied only the removal sends nothing to them.
 */
export async function listRemovedUserIds(
  transaction: DatabaseTransaction,
  conversation: LockedConversation,
): Promise<string[]> {
  const { chain } = conversation;
  if (chain?.kind !== 'group') {
    return [];
  }
  const endings = await findEndedMemberships(transaction, chain.conversationId);
  // A member stays withheld when a further restore loses its readmission.
  return listAllMembers(chain)
    .filter(
      member =>
        endings.get(member.userId) ?? conversation.hasWithheldMember(member),
    )
    .map(member => member.userId);
}
