import { sql } from 'kysely';
import { sendSignal } from '../cluster/signals';
import type { Database, DatabaseTransaction } from '../database/types';

export async function countConcealedBlocks(
  database: Database,
  blockerId: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('blocks')
    .select(database.fn.countAll().as('count'))
    .where('blocker_id', '=', blockerId)
    .where('is_concealed', '=', true)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Adds the blocks of `blockerIds` to their contact lists: those of `blockedIds`, or all without it. */
export async function revealBlocks(
  transaction: DatabaseTransaction,
  blockerIds: readonly string[],
  blockedIds?: readonly string[],
): Promise<void> {
  const rows = await transaction
    .updateTable('blocks')
    .set({ is_concealed: false })
    .where('is_concealed', '=', true)
    .where('blocker_id', '=', sql<string>`any(${blockerIds}::uuid[])`)
    .$if(blockedIds !== undefined, query =>
      query.where('blocked_id', '=', sql<string>`any(${blockedIds}::uuid[])`),
    )
    .returning('blocker_id')
    .execute();
  if (rows.length > 0) {
    await sendSignal(transaction, 'contacts_changed', [
      ...new Set(rows.map(row => row.blocker_id)),
    ]);
  }
}

/** For a blocker who asks to connect, and cannot unblock a user whom it does not list. */
export async function deleteConcealedBlock(
  transaction: DatabaseTransaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await transaction
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .where('is_concealed', '=', true)
    .execute();
}
