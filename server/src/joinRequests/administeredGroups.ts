import { type ChainState, isAdmin, ProtocolError } from '@wardline/protocol';
import { sql } from 'kysely';
import { sendSignal } from '../cluster/signals';
import { matchActiveMembership } from '../database/membershipConditions';
import type { Database } from '../database/types';

/** With `memberId`, omits the groups in which that user is not an active member. */
export async function loadGroupChains(
  database: Database,
  conversationIds: readonly string[],
  memberId?: string,
): Promise<ChainState[]> {
  const rows = await database
    .selectFrom('chains')
    .select('state')
    .where('conversation_id', '=', sql<string>`any(${conversationIds}::uuid[])`)
    .$if(memberId !== undefined, query =>
      query.where(sql<boolean>`exists (
        select from memberships as own
        where own.conversation_id = chains.conversation_id and user_id = ${memberId} and ${matchActiveMembership('own')}
      )`),
    )
    .orderBy('conversation_id')
    .execute();
  return rows.map(row => row.state).filter(chain => chain.kind === 'group');
}

/** Throws unless `userId` administers each of `conversationIds`, and each is an open group but no community. */
export async function assertPrivateGroupAdmin(
  database: Database,
  userId: string,
  conversationIds: readonly string[],
): Promise<void> {
  const chains = await loadGroupChains(database, conversationIds, userId);
  for (const conversationId of conversationIds) {
    const chain = chains.find(item => item.conversationId === conversationId);
    const errorCode = !chain
      ? 'not_member'
      : (!isAdmin(chain, userId) && 'not_admin') ||
        (chain.isClosed && 'conversation_closed') ||
        (chain.isCommunity && 'invalid_state');
    if (errorCode) {
      throw new ProtocolError(
        errorCode,
        `expected an admin of an open group that is not a community: conversationId=${conversationId}`,
      );
    }
  }
}

/** An array of the open groups that `userId` administers and that have a row in `table`. Only their chains are read. */
export function selectAdministeredGroupIds(
  userId: string,
  table: 'join_requests' | 'placements',
) {
  return sql<string[]>`array(
    with candidates as materialized (
      select conversation_id from memberships as own
      where user_id = ${userId} and ${matchActiveMembership('own')}
        and exists (select from ${sql.table(table)} as item where item.conversation_id = own.conversation_id)
    )
    select conversation_id from candidates
    where (select state from chains where chains.conversation_id = candidates.conversation_id)
      @> ${JSON.stringify({ isClosed: false, members: [{ userId, role: 'admin' }] })}::jsonb
  )`;
}

/** Signals the admins of `chains`, and `userIds`. */
export function notifyJoinRequestsChanged(
  transaction: Database,
  chains: readonly ChainState[],
  userIds: readonly string[] = [],
): Promise<void> {
  const adminIds = chains.flatMap(chain =>
    chain.members.flatMap(({ userId, role }) =>
      role === 'admin' ? userId : [],
    ),
  );
  return sendSignal(transaction, 'join_requests_changed', [
    ...new Set([...adminIds, ...userIds]),
  ]);
}

/** Signals the users of `rows`, and the admins of their groups. */
export async function notifyChangedRows(
  transaction: Database,
  rows: readonly { conversation_id: string; user_id?: string }[],
): Promise<void> {
  if (rows.length > 0) {
    await notifyJoinRequestsChanged(
      transaction,
      await loadGroupChains(transaction, [
        ...new Set(rows.map(row => row.conversation_id)),
      ]),
      rows.flatMap(row => row.user_id ?? []),
    );
  }
}
