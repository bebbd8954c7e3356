import { randomUUID } from 'node:crypto';
import {
  type ChainState,
  type ControlAction,
  DAY_MS,
  findMember,
  MAX_GROUP_MEMBER_COUNT,
  ProtocolError,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { sendSignal } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import {
  loadGroupChains,
  notifyChangedRows,
  notifyJoinRequestsChanged,
} from './administeredGroups';

export const JOIN_REQUEST_LIFETIME_MS = 90 * DAY_MS;

interface NewJoinRequest {
  readonly conversationIds: readonly string[];
  readonly code?: { readonly codeId: string; readonly mac: string };
  /** Applies to the groups that are teams at the time of the request. */
  readonly isTeamOptIn?: boolean;
}

export function isGroupFull(chain: ChainState): boolean {
  return chain.members.length >= MAX_GROUP_MEMBER_COUNT;
}

/** Returns the open groups of `chains` that lack `userId`. Throws unless one of them can admit a member. */
export function getRequestableGroups(
  chains: readonly ChainState[],
  userId: string,
): ChainState[] {
  const openChains = chains.filter(
    chain => !chain.isClosed && chain.members.length > 0,
  );
  const requestableChains = openChains.filter(
    chain => !findMember(chain, userId),
  );
  const errorCode =
    (openChains.length === 0 && 'conversation_closed') ||
    (requestableChains.length === 0 && 'already_member') ||
    (requestableChains.every(isGroupFull) && 'group_full');
  if (errorCode) {
    throw new ProtocolError(
      errorCode,
      `no requested group can admit the caller: groupCount=${chains.length}`,
    );
  }
  return requestableChains;
}

/** Replaces the caller's earlier requests to the same groups. A repetition keeps its `request_id`. The caller is locked. */
export async function saveJoinRequest(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  transaction: DatabaseTransaction,
  { userId, identityPublicKey }: Session,
  { conversationIds, code, isTeamOptIn = false }: NewJoinRequest,
): Promise<void> {
  const chains = getRequestableGroups(
    await loadGroupChains(transaction, conversationIds),
    userId,
  );
  await consumeRateLimit(context, 'joinRequestsPerDay', userId, transaction);
  const groupIds = chains.map(chain => chain.conversationId);
  const codeId = code?.codeId ?? null;
  await sql`
    insert into join_requests
      (conversation_id, user_id, request_id, identity_public_key, code_id, mac, is_team_opt_in, is_declined, expires_at)
    select group_id, ${userId}, coalesce((
        select request_id from join_requests
        where user_id = ${userId} and conversation_id = any(${groupIds}::uuid[]) and code_id is not distinct from ${codeId}
        limit 1
      ), ${randomUUID()}),
      ${identityPublicKey}, ${codeId}, ${code?.mac ?? null},
      ${isTeamOptIn} and exists (select from teams where conversation_id = group_id),
      false, ${getDate(context.clock, JOIN_REQUEST_LIFETIME_MS)}
    from unnest(${groupIds}::uuid[]) as group_id
    on conflict (conversation_id, user_id) do update
    set request_id = excluded.request_id, identity_public_key = excluded.identity_public_key, code_id = excluded.code_id,
      mac = excluded.mac, is_team_opt_in = excluded.is_team_opt_in, is_declined = false, expires_at = excluded.expires_at
  `.execute(transaction);
  await notifyJoinRequestsChanged(transaction, chains, [userId]);
}

/**
 * Replaces what earlier memberships of `userIds` left behind with the placement and team choice of their requests. In
 * the code's other groups, its placement replaces one that ends earlier.
 */
async function completeJoinRequests(
  transaction: DatabaseTransaction,
  chain: ChainState,
  userIds: readonly string[],
): Promise<void> {
  const isAdmitted = sql`conversation_id = ${chain.conversationId} and user_id = any(${userIds}::uuid[])`;
  await sql`
    with deleted_placements as (delete from placements where ${isAdmitted})
    delete from team_choices where ${isAdmitted}
  `.execute(transaction);
  const { rows } = await sql<{ user_id: string }>`
    with completed as (delete from join_requests where ${isAdmitted} returning *),
      inserted_placements as (
        insert into placements (conversation_id, user_id, placement_id, ends_at)
        select conversation_id, user_id, code_id, placement_ends_at
        from completed join group_codes on group_codes.id = code_id
        where placement_ends_at is not null and not is_declined
      ),
      extended_placements as (
        update placements set placement_id = code_id, ends_at = placement_ends_at
        from completed join group_codes on group_codes.id = code_id
        where placements.user_id = completed.user_id and placements.conversation_id = any(conversation_ids)
          and ends_at < placement_ends_at and not is_declined
      ),
      inserted_choices as (
        insert into team_choices (conversation_id, user_id, is_opted_in)
        select conversation_id, user_id, true from completed join teams using (conversation_id)
        where is_team_opt_in for key share of teams
      )
    select user_id from completed
  `.execute(transaction);
  if (rows.length > 0) {
    await notifyJoinRequestsChanged(
      transaction,
      [chain],
      rows.map(row => row.user_id),
    );
  }
}

/** Call in the transaction that appends `action`. `chain` is the state after it. */
export async function updateJoinRequests(
  transaction: DatabaseTransaction,
  chain: ChainState,
  action: ControlAction,
): Promise<void> {
  if (action.type === 'add_members') {
    await completeJoinRequests(
      transaction,
      chain,
      action.members.map(member => member.userId),
    );
  } else if (action.type === 'approve_member' && chain.kind === 'group') {
    await transaction
      .deleteFrom('join_requests')
      .where('conversation_id', '=', chain.conversationId)
      .where('user_id', '=', action.userId)
      .execute();
    await notifyJoinRequestsChanged(transaction, [chain], [action.userId]);
  } else if (action.type === 'promote_member') {
    await sendSignal(transaction, 'join_requests_changed', [action.userId]);
  }
}

/** For a device that has ended. Only it could verify its codes, and a new device inherits no request or team choice. */
export async function clearDeviceJoinData(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const { rows } = await sql<{ conversation_id: string }>`
    with revoked_codes as (update group_codes set is_revoked = true where creator_id = ${userId}),
      deleted_choices as (delete from team_choices where user_id = ${userId})
    delete from join_requests where user_id = ${userId} returning conversation_id
  `.execute(transaction);
  await notifyChangedRows(transaction, rows);
}

/** Deletes what `clearDeviceJoinData` keeps. Revoked codes expire by themselves, because other users' requests name them. */
export async function deleteAccountJoinData(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await sql`
    with deleted_uses as (delete from group_code_uses where user_id = ${userId})
    delete from placements where user_id = ${userId}
  `.execute(transaction);
}
