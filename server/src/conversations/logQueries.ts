import type {
  ConversationHead,
  LogEvent,
  SealedKey,
  SequenceRange,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { matchWithheldMembership } from '../database/membershipConditions';
import type { Database } from '../database/types';
import type { Device } from './memberships';

/** For a join of `memberships` and `conversations`: the log's end, or the event that removed the member. */
export const lastVisibleSequence = sql<number>`
  least(conversations.last_sequence, (memberships.periods -> -1 ->> 1)::integer)
`;

export interface EventQuery {
  readonly conversationId: string;
  readonly range: SequenceRange;
  /** The parts of `range` whose messages are included. Control events always are. */
  readonly messageRanges: readonly SequenceRange[];
  /** The users whose sealed keys are included. */
  readonly userIds: readonly string[];
}

export interface StoredEvent {
  readonly event: LogEvent;
  /** For `group_key`, by user id. */
  readonly sealedKeys?: Readonly<Record<string, SealedKey>> | null;
}

export function getEventForUser(
  { event, sealedKeys }: StoredEvent,
  userId: string,
): LogEvent {
  return event.type === 'group_key'
    ? { ...event, sealedKey: sealedKeys?.[userId] ?? null }
    : event;
}

const positionFields = sql`
  'conversationId', conversation_id, 'sequence', sequence, 'eventId', event_id,
  'sentAt', (extract(epoch from sent_at) * 1000)::bigint
`;

/** Returns each query's events in sequence order. */
export async function loadEvents(
  database: Database,
  queries: readonly EventQuery[],
): Promise<StoredEvent[][]> {
  if (queries.length === 0) {
    return [];
  }
  // `offset 0` keeps each range an index scan of its own.
  const { rows } = await sql<StoredEvent & { query_index: number }>`
    select (ordinality - 1)::integer as query_index, event, sealed_keys as "sealedKeys"
    from unnest(${queries}::jsonb[]) with ordinality as input (fields),
      jsonb_to_record(fields) as query ("conversationId" uuid, range integer[], "userIds" uuid[]),
      lateral (
        select sequence, null::json as sealed_keys, json_build_object(
          'type', 'message', ${positionFields}, 'senderId', sender_id, 'messageId', message_id, 'epoch', epoch,
          'ciphertext', replace(encode(ciphertext, 'base64'), chr(10), ''), 'quotedMessageId', quoted_message_id
        ) as event
        from jsonb_array_elements(fields -> 'messageRanges') as bounds, lateral (
          select * from messages
          where conversation_id = "conversationId"
            and sequence between (bounds ->> 0)::integer and (bounds ->> 1)::integer
          offset 0
        ) as message
        union all
        select sequence, (
          select json_object_agg(user_id, json_build_object('prekeyId', prekey_id, 'ciphertext', ciphertext))
          from sealed_keys
          where conversation_id = "conversationId" and user_id = any("userIds") and sequence = control_events.sequence
        ), json_build_object(
          'type', case action_type when 'rotate_key' then 'group_key' else 'member_changed' end,
          ${positionFields}, 'control', json_build_object('body', body, 'signature', signature)
        )
        from control_events
        where conversation_id = "conversationId" and sequence between range[1] and range[2]
      ) as log_event
  `.execute(database);
  const eventsByQuery = Map.groupBy(
    rows.sort((left, right) => left.event.sequence - right.event.sequence),
    row => row.query_index,
  );
  return queries.map((_query, index) => eventsByQuery.get(index) ?? []);
}

export interface MembershipHead {
  readonly head: ConversationHead;
  /** Set while the device has yet to claim its admission, and may not read the conversation. */
  readonly pendingInviterId: string | null;
  readonly isWithheld: boolean;
  readonly isDirect: boolean;
}

/** Returns, for each device, the heads of its conversations, or of `conversationId` alone. */
export async function loadHeads(
  database: Database,
  devices: readonly Device[],
  conversationId?: string,
): Promise<MembershipHead[][]> {
  // `offset 0` keeps each device and each conversation an index scan of its own.
  const { rows } = await sql<MembershipHead & { device_index: number }>`
    select (ordinality - 1)::integer as device_index, pending_inviter_id as "pendingInviterId",
    ${matchWithheldMembership('memberships')} is true as "isWithheld", direct_pair_key is not null as "isDirect",
    json_build_object(
      'conversationId', id, 'delivered', watermarks -> 'delivered', 'read', watermarks -> 'read',
      'cursor', json_build_object('sequence', ${lastVisibleSequence}, 'eventId', case status when 'active' then last_event_id else (
        select event_id from control_events where conversation_id = id and sequence = ${lastVisibleSequence}
      ) end)
    ) as head
    from unnest(
      ${devices.map(device => device.userId)}::uuid[], ${devices.map(device => device.identityPublicKey)}::text[]
    ) with ordinality as device (user_id, identity_public_key), lateral (
      select * from memberships
      where user_id = device.user_id and identity_public_key = device.identity_public_key
        and ${conversationId ? sql`conversation_id = ${conversationId}` : sql`true`}
      offset 0
    ) as memberships, lateral (
      select * from conversations where id = conversation_id offset 0
    ) as conversations
  `.execute(database);
  const rowsByDevice = Map.groupBy(rows, row => row.device_index);
  return devices.map((_device, index) => rowsByDevice.get(index) ?? []);
}
