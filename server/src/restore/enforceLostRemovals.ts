import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { LockedConversation } from '../conversations/lockedConversation';
import type { DatabaseTransaction } from '../database/types';

/**
 * Only a device can supply the signed event of a lost removal. Until one does, members that missed it
 * encrypt under a key that the removed member has, so the server withholds their messages from it.
 */
export async function enforceLostRemovals(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto'>,
  transaction: DatabaseTransaction,
  conversationId: string,
): Promise<void> {
  // The time of an uploaded event is that of its upload, so its position decides too.
  // A suspension ends a device, and a lost admission does not put its successor in the chain.
  const { rows } = await sql<{ user_id: string }>`
    select distinct user_id from audit_events as removal, unnest(user_ids) as user_id
    where conversation_id = ${conversationId} and import_state is not null and not details ? 'uploaderId'
      and type in ('remove_members', 'leave_group', 'suspend_membership')
      and not exists (
        select from audit_events
        where conversation_id = removal.conversation_id and type in ('add_members', 'approve_member')
          and user_id = any(user_ids)
          and (occurred_at, details -> 'chainIndex') > (removal.occurred_at, removal.details -> 'chainIndex')
          and (not details ? 'uploaderId' or details -> 'chainIndex' > removal.details -> 'chainIndex')
          and (import_state is null or removal.type <> 'suspend_membership')
      )
  `.execute(transaction);
  if (rows.length > 0) {
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    rows.forEach(row => conversation.withholdMessages(row.user_id));
    await conversation.saveChanges();
  }
}
