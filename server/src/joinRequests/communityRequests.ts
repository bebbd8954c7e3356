import { sql } from 'kysely';
import type { Database } from '../database/types';
import { matchBlock } from '../users/userConditions';
import { selectAdministeredGroupIds } from './administeredGroups';

/**
 * Those of `userIds` that `adminId` may admit to `conversationId`, or without it to some community. A request takes
 * the place of a connection, for that admission only.
 */
export async function filterCommunityRequesters(
  database: Database,
  adminId: string,
  userIds: readonly string[],
  conversationId?: string,
): Promise<string[]> {
  const conversationIds = conversationId
    ? sql`${[conversationId]}::uuid[]`
    : selectAdministeredGroupIds(adminId, 'join_requests');
  const { rows } = await sql<{ user_id: string }>`
    select request.user_id
    from join_requests as request
    join community_listings as listing using (conversation_id)
    join users on users.id = request.user_id
    where request.user_id = any(${userIds}::uuid[]) and request.conversation_id = any(${conversationIds})
      and not request.is_declined and (users.is_verified or not listing.is_verified_only)
      and not ${matchBlock(sql`${adminId}::uuid`, sql.ref('request.user_id'))}
  `.execute(database);
  return rows.map(row => row.user_id);
}
