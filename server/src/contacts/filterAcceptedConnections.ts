import { sql } from 'kysely';
import type { Database } from '../database/types';
import {
  selectBlockedUserIds,
  selectConfirmedConnections,
} from './connectionRepository';

/** Returns those of `userIds` whose connection with `userId` is accepted, confirmed and not blocked in either direction. */
export async function filterAcceptedConnections(
  database: Database,
  userId: string,
  userIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom(selectConfirmedConnections(database, userId).as('confirmed'))
    .select('other_id')
    .where('other_id', '=', sql<string>`any(${userIds}::uuid[])`)
    .where('other_id', 'not in', selectBlockedUserIds(database, userId))
    .where(
      'other_id',
      'not in',
      database
        .selectFrom('blocks')
        .select('blocker_id')
        .where('blocked_id', '=', userId),
    )
    .execute();
  return rows.map(row => row.other_id);
}
