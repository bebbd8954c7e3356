import type { ServerContext } from '../context/serverContext';
import { LockedConversation } from '../conversations/lockedConversation';
import type { DatabaseTransaction } from '../database/types';
import { requestDeviceCheck } from './deferredSuspensions';
import { findEndedMemberships, listRemovedUserIds } from './lostRemovals';

/**
 * Until a lost removal is uploaded or repeated, members that missed it encrypt under a key that the removed member
 * has, so the server withholds their messages from it.
 */
export async function enforceLostRemovals(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto'>,
  transaction: DatabaseTransaction,
  conversationId: string,
): Promise<void> {
  if ((await findEndedMemberships(transaction, conversationId)).size === 0) {
    return;
  }
  const conversation = await LockedConversation.acquire(
    context,
    transaction,
    conversationId,
  );
  const endings = await findEndedMemberships(transaction, conversationId, {
    isUploadRequired: false,
  });
  endings.keys().forEach(userId => conversation.withholdMessages(userId));
  await conversation.saveChanges();
  if ((await listRemovedUserIds(transaction, conversation)).length > 0) {
    await requestDeviceCheck(transaction, conversationId);
  }
}
