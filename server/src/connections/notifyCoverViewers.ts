import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { getDate } from '../runtime/clock';
import { listConnectedUserIds } from './connectionRepository';

/** Signals the users who have named one of `coverIds` as their cover, or only those in `ownerIds`, and their contacts. */
export async function notifyCoverViewers(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  coverIds: readonly string[],
  ownerIds?: readonly string[],
): Promise<void> {
  const owners = await transaction
    .selectFrom('users')
    .select('id')
    .where('cover_user_id', 'in', coverIds)
    .where('availability_ends_at', '>', getDate(context.clock))
    .execute();
  for (const { id } of owners) {
    if (!ownerIds || ownerIds.includes(id)) {
      await context.relay.notifyContactsChanged(transaction, [
        id,
        ...(await listConnectedUserIds(transaction, id)),
      ]);
    }
  }
}
