import {
  type JoinRequest,
  MAX_GROUP_MEMBER_COUNT,
  type OwnJoinRequest,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { recordAccessChange } from '../audit/accessChanges';
import type { AccountContext } from '../context/accountContext';
import type { UserRow } from '../database/accountTables';
import type { DatabaseTransaction } from '../database/types';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import { matchBlock, matchUnconfirmedKey } from '../users/userConditions';
import { runSessionTransaction } from '../users/userRepository';
import { toPublicProfile } from '../users/userViews';
import {
  notifyChangedRows,
  selectAdministeredGroupIds,
} from './administeredGroups';

type ServiceContext = Pick<AccountContext, 'clock' | 'database' | 'relay'>;

/** Matches the rows of `join_requests as request` on which `adminId` can decide. */
function matchPendingRequests({ clock }: ServiceContext, adminId: string) {
  return sql`
    request.conversation_id = any(${selectAdministeredGroupIds(adminId, 'join_requests')})
    and not request.is_declined and request.expires_at > ${getDate(clock)}
    and not ${matchBlock(adminId, sql.ref('request.user_id'))}
  `;
}

/** The oldest `MAX_GROUP_MEMBER_COUNT`. Requests with a code are first, so that a community's cannot displace them. */
export async function listJoinRequests(
  context: ServiceContext,
  adminId: string,
): Promise<JoinRequest[]> {
  const { rows } = await sql<Omit<JoinRequest, 'profile'> & UserRow>`
    with pending as (
      select request_id, user_id, identity_public_key, code_id, mac, array_agg(conversation_id) as conversation_ids,
        min(expires_at) as expires_at
      from join_requests as request
      where ${matchPendingRequests(context, adminId)}
      group by request_id, user_id, identity_public_key, code_id, mac
      order by code_id is null, min(expires_at), request_id
      limit ${MAX_GROUP_MEMBER_COUNT}
    )
    select users.id, full_name, profession, specialisation, organisation, is_verified,
      request_id as "requestId", identity_public_key as "identityPublicKey", pending.conversation_ids as "conversationIds",
      (select jsonb_build_object('codeId', code_id, 'creatorId', creator_id, 'mac', mac) from group_codes where group_codes.id = code_id) as code,
      ${matchUnconfirmedKey(sql.ref('users.id'))} as "isKeyUnconfirmed"
    from pending join users using (identity_public_key)
    where users.id = user_id and suspended_at is null
    order by pending.expires_at, request_id
  `.execute(context.database);
  return rows.flatMap(row => {
    const profile = toPublicProfile(row);
    return profile
      ? {
          requestId: row.requestId,
          profile,
          identityPublicKey: row.identityPublicKey,
          conversationIds: row.conversationIds,
          code: row.code,
          isKeyUnconfirmed: row.isKeyUnconfirmed,
        }
      : [];
  });
}

/** A request of which only some groups were declined appears twice. */
export async function listOwnJoinRequests(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<OwnJoinRequest[]> {
  const { rows } = await sql<OwnJoinRequest>`
    select request_id as "requestId", array_agg(conversation_id) as "conversationIds", is_declined as "isDeclined",
      case when code_id is not null then coalesce(min(full_name) filter (where not is_revoked), '') end as "creatorName"
    from join_requests as request
    left join group_codes on group_codes.id = code_id
    left join users on users.id = creator_id
    where user_id = ${userId} and request.expires_at > ${getDate(clock)}
    group by request_id, code_id, is_declined
    order by min(request.expires_at), request_id
  `.execute(database);
  return rows;
}

/** Locks the caller and the authors of `requestIds`, which orders the decision with their admissions and new devices. */
async function runDecision(
  context: ServiceContext,
  session: Session,
  requestIds: readonly string[],
  applyDecision: (
    transaction: DatabaseTransaction,
    isSelected: ReturnType<typeof matchPendingRequests>,
  ) => Promise<void>,
): Promise<void> {
  const isSelected = sql`request.request_id = any(${requestIds}::uuid[]) and ${matchPendingRequests(context, session.userId)}`;
  const { rows } = await sql<{ user_id: string }>`
    select distinct user_id from join_requests as request where ${isSelected}
  `.execute(context.database);
  await runSessionTransaction(
    context,
    session,
    rows.map(row => row.user_id),
    transaction => applyDecision(transaction, isSelected),
  );
}

/** Skips requests without a code, and never confirms a connection whose other side has registered again. */
export function connectJoinRequesters(
  context: ServiceContext,
  session: Session,
  requestIds: readonly string[],
): Promise<void> {
  const adminId = session.userId;
  return runDecision(
    context,
    session,
    requestIds,
    async (transaction, isSelected) => {
      const { rows } = await sql<{ user_ids: string[] }>`
        insert into connections (requester_id, addressee_id, state, created_at)
        select distinct user_id, ${adminId}::uuid, 'accepted', ${getDate(context.clock)}::timestamptz
        from join_requests as request where ${isSelected} and code_id is not null and user_id <> ${adminId}
        on conflict (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
        do update set state = 'accepted' where connections.state <> 'accepted'
        returning array[requester_id, addressee_id] as user_ids
      `.execute(transaction);
      await context.relay.notifyContactsChanged(transaction, [
        ...new Set(rows.flatMap(row => row.user_ids)),
      ]);
    },
  );
}

interface EndedRequest {
  readonly conversation_id: string;
  readonly user_id: string;
  readonly request_id: string;
}

async function recordEndedRequests(
  { clock }: ServiceContext,
  transaction: DatabaseTransaction,
  { userId }: Session,
  rows: readonly EndedRequest[],
): Promise<void> {
  if (rows.length > 0) {
    await recordAccessChange(transaction, clock, userId, {
      kind: 'end_join_requests',
      requestIds: [...new Set(rows.map(row => row.request_id))],
    });
  }
}

export function declineJoinRequests(
  context: ServiceContext,
  session: Session,
  requestIds: readonly string[],
): Promise<void> {
  return runDecision(
    context,
    session,
    requestIds,
    async (transaction, isSelected) => {
      const { rows } = await sql<EndedRequest>`
        update join_requests as request set is_declined = true where ${isSelected} returning conversation_id, user_id, request_id
      `.execute(transaction);
      await recordEndedRequests(context, transaction, session, rows);
      await notifyChangedRows(transaction, rows);
    },
  );
}

/** With `isDeclined`, dismisses the declined part of the request; otherwise withdraws the pending part. */
export function deleteOwnJoinRequest(
  context: ServiceContext,
  session: Session,
  { requestId, isDeclined }: Pick<OwnJoinRequest, 'requestId' | 'isDeclined'>,
): Promise<void> {
  return runSessionTransaction(context, session, [], async transaction => {
    const rows = await transaction
      .deleteFrom('join_requests')
      .where('user_id', '=', session.userId)
      .where('request_id', '=', requestId)
      .where('is_declined', '=', isDeclined)
      .returning(['conversation_id', 'user_id', 'request_id'])
      .execute();
    if (!isDeclined) {
      await recordEndedRequests(context, transaction, session, rows);
    }
    await notifyChangedRows(transaction, rows);
  });
}
