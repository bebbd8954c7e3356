import { sql } from 'kysely';
import { matchActiveMembership } from '../database/membershipConditions';
import type { Database } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';
import { matchBlock, matchUnconfirmedKey } from '../users/userConditions';

/** True when both are active members of an open team in which the addressee has opted in. */
function matchTeamOptIn(requesterId: string, addresseeId: string) {
  return sql<boolean>`exists (
    select from team_choices as choice
    join memberships as addressee using (conversation_id, user_id)
    join memberships as requester using (conversation_id)
    join chains using (conversation_id)
    where choice.user_id = ${addresseeId} and is_opted_in and ${matchActiveMembership('addressee')}
      and requester.user_id = ${requesterId} and ${matchActiveMembership('requester')}
      and state @> '{"isClosed": false}'
  )`;
}

/** True when the requester is verified, and the row of `users` is on call and accepts such requests. */
function matchOnCallOptIn(clock: ServerClock, requesterId: string) {
  return sql<boolean>`(
    on_call_details @> '{"acceptsVerified": true}' and availability_ends_at > ${getDate(clock)}
    and (select requester.is_verified from users as requester where requester.id = ${requesterId})
  )`;
}

/**
 * Whether a connection request needs no decision by its addressee. A block, an addressee who has declined or removed
 * this requester, and an unconfirmed key on either side always need one.
 */
export async function isAcceptedAtOnce(
  database: Database,
  clock: ServerClock,
  requesterId: string,
  addresseeId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from users
    where id = ${addresseeId} and id <> ${requesterId} and suspended_at is null
      and (${matchTeamOptIn(requesterId, addresseeId)} or ${matchOnCallOptIn(clock, requesterId)})
      and not ${matchBlock(requesterId, addresseeId)}
      and not ${matchUnconfirmedKey(requesterId)} and not ${matchUnconfirmedKey(addresseeId)}
      and not exists (
        select from connections
        where (requester_id, addressee_id) in ((${requesterId}, ${addresseeId}), (${addresseeId}, ${requesterId}))
          and ended_by = ${addresseeId}
      )
  `.execute(database);
  return rows.length > 0;
}
