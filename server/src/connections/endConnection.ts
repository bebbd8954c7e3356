import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { updateConnection } from './connectionRepository';
import { notifyCoverViewers } from './notifyCoverViewers';

/** Ends a connection or a request between two locked users. */
export async function endConnection(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  pairIds: readonly [actorId: string, otherId: string],
  {
    connectionId,
    isOwnRequest,
  }: { readonly connectionId: string; readonly isOwnRequest: boolean },
): Promise<void> {
  await updateConnection(transaction, connectionId, {
    state: 'declined',
    ...(!isOwnRequest && { ended_by: pairIds[0] }),
  });
  // Only a connection can be a cover.
  await notifyCoverViewers(context, transaction, pairIds, pairIds);
  await transaction
    .updateTable('users')
    .set({ cover_user_id: null })
    .where('id', 'in', pairIds)
    .where('cover_user_id', 'in', pairIds)
    .execute();
}
