import { sql } from 'kysely';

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
