import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type PageDelivery } from '@wardline/protocol';
import { sql } from 'kysely';
import type { PageMessage } from './pageGateway';
import type { PagingScope } from './pagingTransaction';

/** Pages within this time of an SMS or call share it, until its recipient reads one of them. */
const SHARING_WINDOW_MS = 2 * MINUTE_MS;
/** The share of each limit that other reasons may use, so that they cannot exhaust it for urgent messages. */
const NON_URGENT_LIMIT_RATIO = 0.5;

export type DeliveryReason = 'urgent' | 'unread' | 'reminder' | 'test';

export interface DeliveryRequest {
  readonly recipientId: string;
  /** The account whose limit the delivery counts towards. */
  readonly senderId: string;
  readonly channel: PageMessage['channel'];
  readonly reason: DeliveryReason;
}

export async function isDeliveryLimited(
  { database, limits, now }: PagingScope,
  { recipientId, senderId, reason }: Omit<DeliveryRequest, 'channel'>,
): Promise<boolean> {
  const scaleLimit = (limit: number) =>
    Math.floor(reason === 'urgent' ? limit : limit * NON_URGENT_LIMIT_RATIO);
  const { rows } = await sql`
    select from (
      select *, created_at > ${now}::timestamptz - interval '1 hour' as is_recent from page_deliveries
      where created_at > ${now}::timestamptz - interval '24 hours' and state not in ('limited', 'failed')
    ) as delivery
    having count(*) >= ${scaleLimit(limits.pagesPerDay)}
      or count(*) filter (where is_recent and sender_id = ${senderId}) >= ${scaleLimit(limits.pagesPerSenderPerHour)}
      or count(*) filter (where is_recent and recipient_id = ${recipientId}) >= ${scaleLimit(limits.pagesPerRecipientPerHour)}
  `.execute(database);
  return rows.length > 0;
}

/** Returns a delivery that `request` can share, or else a new one. */
export async function requestDelivery(
  scope: PagingScope,
  request: DeliveryRequest,
): Promise<{ id: string; state: PageDelivery['state'] }> {
  const { database, now, expiresAt } = scope;
  const { recipientId, senderId, channel, reason } = request;
  const {
    rows: [sharedDelivery],
  } = await sql<{ id: string; state: PageDelivery['state'] }>`
    select id, state from page_deliveries as delivery
    where recipient_id = ${recipientId} and channel = ${channel} and reason = ${reason}
      and (due_at is not null or sent_at > ${new Date(now.getTime() - SHARING_WINDOW_MS)})
      and not exists (
        select from pages
        where recipient_id = ${recipientId} and delivery.id in (sms_delivery_id, voice_delivery_id) and read_at is not null
      )
    order by created_at desc limit 1
  `.execute(database);
  if (sharedDelivery) {
    // Otherwise `request` would get only the attempts that remain.
    await sql`update page_deliveries set failure_count = 0 where id = ${sharedDelivery.id} and state = 'retrying'`.execute(
      database,
    );
    return sharedDelivery;
  }
  const id = randomUUID();
  const state = (await isDeliveryLimited(scope, request))
    ? 'limited'
    : 'pending';
  await sql`
    insert into page_deliveries (id, recipient_id, sender_id, channel, reason, state, created_at, due_at, expires_at)
    values (
      ${id}, ${recipientId}, ${senderId}, ${channel}, ${reason}, ${state}, ${now},
      ${state === 'pending' ? now : null}, ${expiresAt}
    )
  `.execute(database);
  return { id, state };
}
