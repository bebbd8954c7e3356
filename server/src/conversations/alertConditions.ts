import { sql } from 'kysely';
import type { IdExpression } from '../database/types';

/** True when the server must treat this sender's `urgent` hint as `normal`. */
export function matchUrgencyRestriction(
  conversationId: IdExpression,
  senderId: IdExpression,
) {
  return sql<boolean>`exists (
    select from conversations as community where community.id = ${conversationId} and community.is_community
    union all
    select from urgency_restrictions as restriction join chains as chain using (conversation_id)
    where restriction.conversation_id = ${conversationId} and restriction.is_restricted
      and not chain.state -> 'members' @> jsonb_build_array(jsonb_build_object('userId', ${senderId}::uuid, 'role', 'admin'))
  )`;
}

/** True while the user has muted the conversation. */
export function matchMute(
  conversationId: IdExpression,
  userId: IdExpression,
  now: Date,
) {
  return sql<boolean>`exists (
    select from conversation_mutes as mute
    where mute.conversation_id = ${conversationId} and mute.user_id = ${userId} and mute.expires_at > ${now}
  )`;
}
