import type { AccountContext } from '../accounts/accountContext';
import { runSessionTransaction } from '../accounts/userRepository';
import type { Session } from '../auth/sessions';
import type { DatabaseTransaction } from '../database/types';
import { insertBlock } from './connectionRepository';
import { assertVisibleOtherUser } from './contactService';

/** Returns whether a request was pending. */
async function declinePendingRequest(
  transaction: DatabaseTransaction,
  requesterId: string,
  addresseeId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('connections')
    .set({ state: 'declined' })
    .where('requester_id', '=', requesterId)
    .where('addressee_id', '=', addresseeId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function blockUser(
  context: AccountContext,
  session: Session,
  otherId: string,
): Promise<void> {
  const { userId } = session;
  await assertVisibleOtherUser(context, userId, otherId);
  await runSessionTransaction(
    context,
    session,
    [otherId],
    async transaction => {
      await insertBlock(transaction, userId, otherId);
      // Accepting the blocker's own request would reveal the blocker's phone number.
      const wasWithdrawn = await declinePendingRequest(
        transaction,
        userId,
        otherId,
      );
      await context.relay.notifyContactsChanged(
        transaction,
        wasWithdrawn ? [userId, otherId] : [userId],
      );
    },
  );
}

export function unblockUser(
  context: AccountContext,
  session: Session,
  otherId: string,
): Promise<void> {
  const { userId } = session;
  return runSessionTransaction(
    context,
    session,
    [otherId],
    async transaction => {
      const { numDeletedRows } = await transaction
        .deleteFrom('blocks')
        .where('blocker_id', '=', userId)
        .where('blocked_id', '=', otherId)
        .executeTakeFirst();
      if (numDeletedRows > 0) {
        // A blocked person's request is stored only so that it looks pending to its sender.
        const wasDeclined = await declinePendingRequest(
          transaction,
          otherId,
          userId,
        );
        await context.relay.notifyContactsChanged(
          transaction,
          wasDeclined ? [userId, otherId] : [userId],
        );
      }
    },
  );
}
