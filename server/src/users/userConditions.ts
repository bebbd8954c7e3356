import { type RawBuilder, sql } from 'kysely';

/** A value, or a qualified column such as `sql.ref('request.user_id')`. */
type IdExpression = string | RawBuilder<unknown>;

/** True while the user has registered again, and a colleague or an open group has yet to confirm the new key. */
export function matchUnconfirmedKey(userId: IdExpression) {
  return sql<boolean>`exists (
    select from connections as unconfirmed
    where (unconfirmed.requester_id = ${userId} or unconfirmed.addressee_id = ${userId})
      and unconfirmed.unconfirmed_user_id = ${userId}
    union all
    select from memberships as suspended join chains as chain using (conversation_id)
    where suspended.user_id = ${userId} and suspended.status = 'suspended' and suspended.pending_inviter_id is null
      and chain.state @> '{"kind": "group", "isClosed": false}' and chain.state -> 'members' <> '[]'
  )`;
}

/** True when either user has blocked the other. */
export function matchBlock(userId: IdExpression, otherId: IdExpression) {
  return sql<boolean>`exists (
    select from blocks as block
    where (block.blocker_id, block.blocked_id) in ((${userId}, ${otherId}), (${otherId}, ${userId}))
  )`;
}
