import { sql } from 'kysely';
import type { Database } from '../database/types';
import {
  selectBlockedUserIds,
  selectBlockerIds,
  selectConfirmedConnections,
} from './connectionRepository';

/** The users whose connection with `userId` is accepted, confirmed and not blocked in either direction. */
function selectAcceptedConnections(database: Database, userId: string) {
  return database
    .selectFrom(selectConfirmedConnections(database, userId).as('confirmed'))
    .select('other_id')
    .where('other_id', 'not in', selectBlockedUserIds(database, userId))
    .where('other_id', 'not in', selectBlockerIds(database, userId));
}

export async function filterAcceptedConnections(
  database: Database,
  userId: string,
  userIds: readonly string[],
): Promise<string[]> {
  const rows = await selectAcceptedConnections(database, userId)
    .where('other_id', '=', sql<string>`any(${userIds}::uuid[])`)
    .execute();
  return rows.map(row => row.other_id);
}
