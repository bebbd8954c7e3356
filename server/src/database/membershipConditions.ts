import { sql } from 'kysely';
import type { IdExpression } from './types';

/** The end of an active member's current period. */
export const OPEN_PERIOD_END = 2 ** 31 - 1;

/** `alias` is a row of `memberships`. True for a member whose removal a restored chain still lacks. */
export function matchWithheldMembership(alias: string) {
  return sql<boolean>`(${sql.table(alias)}.periods -> -1 -> 0 = ${sql.lit(String(OPEN_PERIOD_END))}::jsonb)`;
}

/** `alias` is a row of `memberships`. False also for a pending admission and a withheld member. */
export function matchActiveMembership(alias: string) {
  const row = sql.table(alias);
  return sql<boolean>`(
    ${row}.status = 'active' and ${row}.pending_inviter_id is null and ${matchWithheldMembership(alias)} is not true
  )`;
}

/** One row without columns for each group in which an admin can still approve the user's new device. */
export function selectSuspendedGroups(userId: IdExpression) {
  return sql`
    select from memberships as suspended join chains as chain using (conversation_id)
    where suspended.user_id = ${userId} and suspended.status = 'suspended' and suspended.pending_inviter_id is null
      and chain.state @> '{"kind": "group", "isClosed": false}' and chain.state -> 'members' <> '[]'
  `;
}
