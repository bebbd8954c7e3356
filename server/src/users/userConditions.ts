import { sql } from 'kysely';
import { selectSuspendedGroups } from '../database/membershipConditions';
import type { IdExpression } from '../database/types';

/** True while the user has registered again, and a colleague or an open group has yet to confirm the new key. */
export function matchUnconfirmedKey(userId: IdExpression) {
  return sql<boolean>`exists (
    select from connections as unconfirmed
    where (unconfirmed.requester_id = ${userId} or unconfirmed.addressee_id = ${userId})
      and unconfirmed.unconfirmed_user_id = ${userId}
    union all
    ${selectSuspendedGroups(userId)}
  )`;
}

/** True when either user has blocked the other. */
export function matchBlock(userId: IdExpression, otherId: IdExpression) {
  return sql<boolean>`exists (
    select from blocks as block
    where (block.blocker_id, block.blocked_id) in ((${userId}, ${otherId}), (${otherId}, ${userId}))
  )`;
}
