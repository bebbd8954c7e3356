import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { getDate } from '../runtime/clock';
import { GRACE_PERIOD_MS, MAX_RETENTION_MS } from './retentionPeriods';

/** A message waits for every device that was a member when it was sequenced, a former member's included. */
export async function expireMessages(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  conversationIds: readonly string[],
): Promise<void> {
  await sql`
    update messages set acknowledged_at = greatest(progress.acknowledged_at, sent_at)
    from (
      select id, max(acknowledged_at) as acknowledged_at,
        range_agg(int8range(greatest(first_sequence, delivered_sequence + 1), last_sequence, '[]'))
          filter (where delivered_sequence < last_sequence) as pending_sequences
      from unnest(${conversationIds}::uuid[]) as id
      left join membership_periods on conversation_id = id and conversation_id = any(${conversationIds}::uuid[])
      group by id
    ) as progress
    where conversation_id = id and conversation_id = any(${conversationIds}::uuid[])
      and messages.acknowledged_at is null
      and (pending_sequences @> sequence::bigint) is not true
  `.execute(database);
  await sql`
    with deleted as (
      delete from messages
      where conversation_id = any(${conversationIds}::uuid[])
        and (acknowledged_at <= ${getDate(clock, -GRACE_PERIOD_MS)} or sent_at <= ${getDate(clock, -MAX_RETENTION_MS)})
      returning conversation_id, sequence, sender_id, message_id
    ), linked as (
      update media_objects as object set message_sequence = sequence
      from deleted
      where (sender_id, deleted.message_id, deleted.conversation_id)
        = (uploader_id, object.message_id, object.conversation_id)
    )
    insert into expired_message_senders as stored (conversation_id, sender_id, last_sequence, last_message_id)
    select distinct on (conversation_id, sender_id) conversation_id, sender_id, sequence, message_id from deleted
    where exists (select from memberships where conversation_id = deleted.conversation_id and user_id = sender_id)
    order by conversation_id, sender_id, sequence desc
    on conflict (conversation_id, sender_id)
      do update set last_sequence = excluded.last_sequence, last_message_id = excluded.last_message_id
      where stored.last_sequence < excluded.last_sequence
  `.execute(database);
}

/** An unacknowledged copy is kept for as long as a message of its epoch can be. */
export async function expireSealedKeys(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  conversationIds: readonly string[],
): Promise<void> {
  await sql`
    update sealed_keys set acknowledged_at = period.acknowledged_at
    from membership_periods as period
    where sealed_keys.conversation_id = any(${conversationIds}::uuid[])
      and (period.conversation_id, period.user_id) = (sealed_keys.conversation_id, sealed_keys.user_id)
      and sealed_keys.acknowledged_at is null and sequence <= delivered_sequence
  `.execute(database);
  await sql`
    delete from sealed_keys
    where conversation_id = any(${conversationIds}::uuid[])
      and (acknowledged_at <= ${getDate(clock, -GRACE_PERIOD_MS)} or exists (
        select from control_events as later
        where later.conversation_id = sealed_keys.conversation_id and later.sequence > sealed_keys.sequence
          and action_type in ('rotate_key', 'close_group') and sent_at <= ${getDate(clock, -MAX_RETENTION_MS)}
      ))
  `.execute(database);
}

/** A conversation without an active member can never change, and is kept only for former members to sync. */
export async function deleteAbandonedConversations(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  conversationIds: readonly string[],
): Promise<void> {
  await sql`
    delete from conversations
    where id = any(${conversationIds}::uuid[])
      and not exists (select from memberships where conversation_id = id and status = 'active')
      and not exists (select from messages where conversation_id = id)
      and (not exists (select from memberships where conversation_id = id) or not exists (
        select from control_events where conversation_id = id and sent_at > ${getDate(clock, -MAX_RETENTION_MS)}
      ))
  `.execute(database);
}
