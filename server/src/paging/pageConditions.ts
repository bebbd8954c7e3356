import type { PageSuppression } from '@wardline/protocol';
import { sql } from 'kysely';

// SQL expressions over a row named `page`, which has the identifying columns of the `pages` table.

export function matchWatermark(kind: 'delivered' | 'read') {
  return sql<boolean>`exists (
    select from memberships as member
    where member.conversation_id = page.conversation_id and member.user_id = page.recipient_id
      and (watermarks -> ${sql.lit(kind)} ->> 'sequence')::integer >= page.sequence
      and not exists (
        select from jsonb_array_elements(watermarks -> ${sql.lit(kind)} -> 'excludedRanges') as range
        where page.sequence between (range ->> 0)::integer and (range ->> 1)::integer
      )
  )`;
}

/** The last condition selects the partial index. */
const laterHints = sql`
  messages as later where later.conversation_id = page.conversation_id and later.sequence > page.sequence
    and later.alert ?| array['cancelsMessageId', 'acknowledgesSequence']
`;

export const isPageCancelled = sql<boolean>`exists (
  select from ${laterHints} and later.alert ->> 'cancelsMessageId' = page.message_id::text
    and (later.sender_id = page.sender_id or later.alert ? 'isFromAdmin')
)`;

export const isPageAcknowledged = sql<boolean>`exists (
  select from ${laterHints} and later.alert ->> 'acknowledgesSequence' = page.sequence::text
    and later.sender_id = page.recipient_id
)`;

/** Over a row of `users`: whether it may be texted or called at all. */
export const isUserPageable = sql<boolean>`(
  users.phone is not null and users.suspended_at is null
  and exists (select from sessions where sessions.user_id = users.id and sessions.state = 'active')
  and not exists (select from paging_states where paging_states.user_id = users.id and not is_enabled)
)`;

/** Null when the recipient is paged. A null `page.sequence` stands for a message that is yet to be sent. */
export function selectSuppression(now: Date) {
  return sql<PageSuppression | null>`case
    when not exists (
      select from memberships as member
      join users on users.id = member.user_id and users.identity_public_key = member.identity_public_key
      where member.conversation_id = page.conversation_id and member.user_id = page.recipient_id
        and member.status = 'active' and member.pending_inviter_id is null and ${isUserPageable}
        and coalesce((member.periods -> -1 ->> 0)::integer <= page.sequence, true)
    ) or exists (
      select from blocks where blocker_id = page.recipient_id and blocked_id = page.sender_id
    ) then 'unavailable'
    when exists (
      select from users
      where users.id = page.recipient_id and availability_status = 'off_duty' and availability_ends_at > ${now}
    ) then 'off_duty'
  end`;
}
