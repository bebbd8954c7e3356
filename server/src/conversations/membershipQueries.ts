import { sql } from 'kysely';
import { selectSuspendedGroups } from '../database/membershipConditions';
import type { Database } from '../database/types';

export async function countSuspendedGroups(
  database: Database,
  userId: string,
): Promise<number> {
  const { rows } = await selectSuspendedGroups(userId).execute(database);
  return rows.length;
}

/** Returns those of `userIds` that appear in a log that the viewer's current device may read. */
export async function filterVisibleMembers(
  database: Database,
  viewerId: string,
  userIds: readonly string[],
): Promise<string[]> {
  // A last period of one sequence follows withheld messages: it is the open end, or the viewer's removal.
  const { rows } = await sql<{ user_id: string }>`
    select distinct member.user_id
    from users
    join memberships as viewer on viewer.user_id = users.id and viewer.identity_public_key = users.identity_public_key
    join memberships as member using (conversation_id)
    where users.id = ${viewerId}
      and member.user_id = any(${userIds}::uuid[])
      and viewer.pending_inviter_id is null and member.pending_inviter_id is null
      and member.joined_sequence <= (
        viewer.periods -> (case when viewer.periods -> -1 -> 0 = viewer.periods -> -1 -> 1 then -2 else -1 end) ->> 1
      )::integer
  `.execute(database);
  return rows.map(row => row.user_id);
}
