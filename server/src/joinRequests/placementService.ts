import type { Placement, RouteOutput } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';
import {
  notifyChangedRows,
  selectAdministeredGroupIds,
} from './administeredGroups';

type PlacementList = Pick<
  RouteOutput<'listJoinRequests'>,
  'endedPlacements' | 'nextPlacementEndsAt'
>;

export async function listPlacements(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  adminId: string,
): Promise<PlacementList> {
  const { rows } = await sql<{
    placementId: string;
    endsAt: Date;
    groups: Placement['groups'] | null;
  }>`
    select placement_id as "placementId", ends_at as "endsAt",
      jsonb_agg(jsonb_build_object('conversationId', conversation_id, 'userIds', user_ids))
        filter (where ends_at <= ${getDate(clock)}) as groups
    from (
      select placement_id, ends_at, conversation_id, array_agg(user_id) as user_ids
      from placements join memberships using (conversation_id, user_id)
      where conversation_id = any(${selectAdministeredGroupIds(adminId, 'placements')})
        and status <> 'former' and user_id <> ${adminId}
      group by placement_id, ends_at, conversation_id
    ) as placement
    group by placement_id, ends_at
    order by ends_at, placement_id
  `.execute(database);
  return {
    endedPlacements: rows.flatMap(({ placementId, endsAt, groups }) =>
      groups ? { placementId, endsAt: endsAt.getTime(), groups } : [],
    ),
    nextPlacementEndsAt:
      rows.find(row => !row.groups)?.endsAt.getTime() ?? null,
  };
}

/** Ends the offer of removals in the groups that the caller administers. Its own removal is left to another admin. */
export function dismissPlacement(
  context: Pick<ServerContext, 'database'>,
  session: Session,
  placementId: string,
): Promise<void> {
  return runSessionTransaction(context, session, [], async transaction => {
    const { rows } = await sql<{ conversation_id: string }>`
      delete from placements
      where placement_id = ${placementId} and user_id <> ${session.userId}
        and conversation_id = any(${selectAdministeredGroupIds(session.userId, 'placements')})
      returning conversation_id
    `.execute(transaction);
    await notifyChangedRows(transaction, rows);
  });
}
