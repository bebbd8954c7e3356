import { type RawBuilder, sql } from 'kysely';
import type { LogAppend } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import {
  matchMute,
  matchUrgencyRestriction,
} from '../conversations/alertConditions';
import type { Database } from '../database/types';
import { JOIN_REQUEST_LIFETIME_MS } from '../joinRequests/joinRequestRepository';
import { getDate } from '../runtime/clock';

type QueryContext = Pick<ServerContext, 'clock' | 'database'>;

export interface ConversationWake {
  readonly userId: string;
  readonly conversationId: string;
}

/**
 * Keeps the candidates whose range holds their admission to a group, or a message that alerts them.
 * `candidates` yields rows of `memberships`, each with a `range_start` and a `range_end`.
 */
async function filterCandidates(
  { database, clock }: QueryContext,
  candidates: RawBuilder<unknown>,
): Promise<ConversationWake[]> {
  const conversationId = sql.ref('member.conversation_id');
  const { rows } = await sql<ConversationWake>`
    select distinct member.user_id as "userId", member.conversation_id as "conversationId"
    from (${candidates}) as member
    join users on users.id = member.user_id and users.identity_public_key = member.identity_public_key
    join conversations on conversations.id = member.conversation_id, lateral (
      select (periods -> -1 ->> 0)::integer as period_start, (periods -> -1 ->> 1)::integer as period_end
    ) as period
    where status = 'active' and pending_inviter_id is null and (
      (direct_pair_key is null and period_start between range_start and range_end) or exists (
        select from messages
        where conversation_id = member.conversation_id
          and sequence between greatest(range_start, period_start) and least(range_end, period_end)
          and sender_id <> member.user_id
          and not exists (select from blocks where blocker_id = member.user_id and blocked_id = sender_id)
          and case
            when alert ? 'cancelsMessageId' then true -- The device must remove a notification or stop its reminder.
            when alert ->> 'level' = 'silent' then false
            when alert -> 'userIds' ? member.user_id::text then true
            when alert ->> 'level' = 'urgent' and not ${matchUrgencyRestriction(conversationId, sql.ref('messages.sender_id'))} then true
            else not ${matchMute(conversationId, sql.ref('member.user_id'), getDate(clock))}
          end
      )
    )
  `.execute(database);
  return rows;
}

/** Ignores the delivered watermark, because an app in the background can acknowledge a message and then be frozen. */
export function findAppendWakes(
  context: QueryContext,
  appends: readonly LogAppend[],
): Promise<ConversationWake[]> {
  return filterCandidates(
    context,
    sql`
      select memberships.*, range_start, range_end
      from unnest(
        ${appends.map(append => append.conversationId)}::uuid[],
        ${appends.map(append => append.range[0])}::integer[],
        ${appends.map(append => append.range[1])}::integer[]
      ) as append (conversation_id, range_start, range_end)
      join memberships using (conversation_id)
    `,
  );
}

export function findUndeliveredWakes(
  context: QueryContext,
  userIds: readonly string[],
): Promise<ConversationWake[]> {
  return filterCandidates(
    context,
    sql`
      select memberships.*, (watermarks #>> '{delivered,sequence}')::integer + 1 as range_start, last_sequence as range_end
      from memberships join conversations on id = conversation_id
      where user_id = any(${userIds}::uuid[])
    `,
  );
}

/** For each of `userIds` with a pending connection request, or join request under its code, the time of the latest. */
export async function findLatestRequests(
  database: Database,
  userIds: readonly string[],
) {
  const { rows } = await sql<{ userId: string; requestedAt: Date }>`
    select addressee_id as "userId", max(created_at) as "requestedAt"
    from (
      select addressee_id, requester_id, created_at from connections where state = 'pending'
      union all
      select creator_id, user_id, request.expires_at - ${JOIN_REQUEST_LIFETIME_MS} * interval '1 millisecond'
      from group_codes join join_requests as request on code_id = id
      where not is_declined and not is_revoked
    ) as pending
    where addressee_id = any(${userIds}::uuid[])
      and not exists (select from blocks where blocker_id = addressee_id and blocked_id = requester_id)
    group by addressee_id
  `.execute(database);
  return rows;
}
