import { sql } from 'kysely';
import type { Database } from '../database/types';

/** Returns those of `userIds` whose connection with `userId` is accepted, confirmed and not blocked in either direction. */
export async function filterAcceptedConnections(
  database: Database,
  userId: string,
  userIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ other_id: string }>`
    select other_id
    from connections,
      lateral (select case requester_id when ${userId} then addressee_id else requester_id end) as other (other_id)
    where (requester_id = ${userId} or addressee_id = ${userId})
      and other_id = any(${userIds}::uuid[])
      and state = 'accepted'
      and unconfirmed_user_id is null
      and not exists (select from blocks where blocker_id = ${userId} and blocked_id = other_id)
      and not exists (select from blocks where blocker_id = other_id and blocked_id = ${userId})
  `.execute(database);
  return rows.map(row => row.other_id);
}
