import { SECOND_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { getDate } from '../runtime/clock';
import { SERVER_TEXTS } from '../texts/serverTexts';
import {
  isPageCancelled,
  isUserPageable,
  selectSuppression,
} from './pageConditions';
import type { PageGateway, PageMessage } from './pageGateway';
import {
  type PagingContext,
  type PagingScope,
  runPagingTransaction,
  signalPageChanges,
} from './pagingTransaction';
import type { DeliveryReason } from './requestDelivery';

const ATTEMPT_TIMEOUT_MS = 20 * SECOND_MS;
/** After this, any process repeats an attempt that stored no result. Longer than `ATTEMPT_TIMEOUT_MS`. */
const LEASE_DURATION_MS = 25 * SECOND_MS;
const RETRY_DELAYS_MS = [3, 10, 30, 60, 120].map(
  seconds => seconds * SECOND_MS,
);

export interface LeasedDelivery extends Omit<PageMessage, 'text'> {
  readonly id: string;
  readonly reason: DeliveryReason;
  readonly recipientId: string;
  readonly failureCount: number;
}

/** Deletes the due deliveries whose cause has ended, so that a retry does not follow a read. */
export async function deleteObsoleteDeliveries({
  database,
  now,
}: PagingScope): Promise<void> {
  const { rows } = await sql<{ id: string; recipientId: string }>`
    delete from page_deliveries as delivery
    where due_at <= ${now} and (
      not exists (select from users where users.id = delivery.recipient_id and ${isUserPageable})
      or reason = 'urgent' and not exists (
        select from pages as page
        where page.recipient_id = delivery.recipient_id and delivery.id in (sms_delivery_id, voice_delivery_id)
          and read_at is null and not ${isPageCancelled} and ${selectSuppression(now)} is null
      )
    )
    returning id, recipient_id as "recipientId"
  `.execute(database);
  for (const row of rows) {
    await signalDeliveryChange(database, row);
  }
}

function signalDeliveryChange(
  database: Database,
  { id, recipientId }: Pick<LeasedDelivery, 'id' | 'recipientId'>,
): Promise<void> {
  return signalPageChanges(
    database,
    sql`select * from pages where recipient_id = ${recipientId} and ${id} in (sms_delivery_id, voice_delivery_id)`,
  );
}

export async function leaseDeliveries(
  { database, now }: PagingScope,
  channel: PageMessage['channel'],
  maxCount: number,
): Promise<LeasedDelivery[]> {
  const { rows } = await sql<LeasedDelivery>`
    update page_deliveries as delivery set due_at = ${new Date(now.getTime() + LEASE_DURATION_MS)}
    from users
    where users.id = recipient_id and phone is not null and delivery.id = any(array(
      select id from page_deliveries where due_at <= ${now} and channel = ${channel}
      order by reason <> 'urgent', due_at limit ${maxCount}
    ))
    returning delivery.id, phone, language, channel, reason, recipient_id as "recipientId", failure_count as "failureCount"
  `.execute(database);
  return rows;
}

async function sendWithTimeout(
  gateway: PageGateway,
  { phone, channel, language, reason }: LeasedDelivery,
): Promise<void> {
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(
    () =>
      timeout.reject(
        new Error(`gateway did not respond: timeoutMs=${ATTEMPT_TIMEOUT_MS}`),
      ),
    ATTEMPT_TIMEOUT_MS,
  );
  await Promise.race([
    gateway.deliverPage({
      phone,
      channel,
      language,
      text: SERVER_TEXTS[language].sms[reason],
    }),
    timeout.promise,
  ]).finally(() => clearTimeout(timer));
}

/** Makes one gateway request and stores its result. Only a stored failure counts towards the retry limit. */
export async function attemptDelivery(
  context: PagingContext & Pick<ServerContext, 'logger'>,
  gateway: PageGateway,
  delivery: LeasedDelivery,
): Promise<void> {
  const { id, channel, reason, recipientId, failureCount } = delivery;
  const retryDelayMs = RETRY_DELAYS_MS[failureCount];
  const state = await sendWithTimeout(gateway, delivery).then(
    () => 'sent',
    error => {
      if (retryDelayMs) {
        context.logger.warn({ err: error, channel }, 'page attempt failed');
        return 'retrying';
      }
      // Operators alert on this text.
      context.logger.error(
        { err: error, channel },
        'page failed after the last attempt',
      );
      return 'failed';
    },
  );
  await runPagingTransaction(context, async ({ database, now }) => {
    await sql`
      update page_deliveries set state = ${state}, sent_at = ${state === 'sent' ? now : null},
        failure_count = ${state === 'sent' ? failureCount : failureCount + 1},
        due_at = ${state === 'retrying' ? getDate(context.clock, retryDelayMs) : null}
      where id = ${id} and state <> 'sent'
    `.execute(database);
    if (state === 'failed' && reason === 'reminder') {
      await sql`update paging_states set reminded_at = null where user_id = ${recipientId}`.execute(
        database,
      );
    }
    await signalDeliveryChange(database, delivery);
  });
}
