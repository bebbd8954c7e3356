import { recordAccessChange } from '../audit/accessChanges';
import { insertBlock } from '../connections/connectionRepository';
import { notifyCoverViewers } from '../connections/notifyCoverViewers';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';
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

/** The other user is signalled only about a declined request or a changed cover. */
async function notifyBlockChange(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  pairIds: readonly [blockerId: string, blockedId: string],
  wasRequestDeclined: boolean,
): Promise<void> {
  await context.relay.notifyContactsChanged(
    transaction,
    wasRequestDeclined ? pairIds : [pairIds[0]],
  );
  await notifyCoverViewers(context, transaction, pairIds, pairIds);
}

/** The caller holds the locks of both users. */
export async function applyBlock(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await insertBlock(transaction, userId, otherId);
  // Accepting the blocker's own request would reveal the blocker's phone number.
  const wasWithdrawn = await declinePendingRequest(
    transaction,
    userId,
    otherId,
  );
  await notifyBlockChange(
    context,
    transaction,
    [userId, otherId],
    wasWithdrawn,
  );
}

/** The caller holds the locks of both users. Returns whether a block existed. */
export async function applyUnblock(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  otherId: string,
): Promise<boolean> {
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
    await notifyBlockChange(
      context,
      transaction,
      [userId, otherId],
      wasDeclined,
    );
  }
  return numDeletedRows > 0;
}

export async function blockUser(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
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
      await applyBlock(context, transaction, userId, otherId);
      await recordAccessChange(transaction, context.clock, userId, {
        kind: 'block_user',
        userId: otherId,
      });
    },
  );
}

export function unblockUser(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
  otherId: string,
): Promise<void> {
  const { userId } = session;
  return runSessionTransaction(
    context,
    session,
    [otherId],
    async transaction => {
      if (await applyUnblock(context, transaction, userId, otherId)) {
        await recordAccessChange(transaction, context.clock, userId, {
          kind: 'unblock_user',
          userId: otherId,
        });
      }
    },
  );
}
