import type { ServerContext } from '../context/serverContext';
import { LockedConversation } from '../conversations/lockedConversation';
import type { AuditRecord } from '../database/auditRecord';
import type { DatabaseTransaction } from '../database/types';

/**
 * Only a device can supply the signed event of a lost removal. Until one does, members that missed it
 * encrypt under a key that the removed member has, so the server withholds their messages from it.
 */
export async function replayRemoval(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto'>,
  transaction: DatabaseTransaction,
  { type, conversationId, userIds, details: { chainIndex = 0 } }: AuditRecord,
): Promise<void> {
  if (!conversationId || !['remove_members', 'leave_group'].includes(type)) {
    return;
  }
  const conversation = await LockedConversation.acquire(
    context,
    transaction,
    conversationId,
  );
  if (conversation.chain && conversation.chain.length <= chainIndex) {
    userIds.forEach(userId => conversation.withholdMessages(userId));
    await conversation.saveChanges();
  }
}
