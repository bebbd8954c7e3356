import { sql } from 'kysely';
import {
  isPageAcknowledged,
  isPageCancelled,
  matchWatermark,
  selectSuppression,
} from './pageConditions';
import type { PageMessage } from './pageGateway';
import { addToSentAt, STEP_DELAYS_MS } from './pagingSchedule';
import { type PagingScope, signalPageChanges } from './pagingTransaction';
import { requestDelivery } from './requestDelivery';

/** Pages whose receipts are watched. A later read has no recorded time. */
export const matchOpenPage = (now: Date) => sql<boolean>`(
  page.read_at is null and (page.due_at is not null or page.sent_at > ${now}::timestamptz - interval '1 hour')
)`;

async function endPages({ database, now }: PagingScope): Promise<void> {
  await signalPageChanges(
    database,
    sql`
      update pages as page set read_at = ${now}, due_at = null
      where ${matchOpenPage(now)} and (${matchWatermark('delivered')} and ${matchWatermark('read')} or ${isPageAcknowledged})
      returning *
    `,
  );
  await sql`
    update pages as page set due_at = null where due_at <= ${now} and ${isPageCancelled}
  `.execute(database);
}

/** A suppressed page skips the delivery, but still reaches the step that tells its sender. */
async function runChannelStep(
  scope: PagingScope,
  channel: PageMessage['channel'],
  nextStep: keyof typeof STEP_DELAYS_MS,
): Promise<void> {
  const { database, now } = scope;
  const isDue = sql`due_at <= ${now} and next_step = ${channel}`;
  const { rows } = await sql<{
    recipientId: string;
    senderId: string;
    isSuppressed: boolean;
  }>`
    with due as (update pages as page set suppression = ${selectSuppression(now)} where ${isDue} returning *)
    select distinct recipient_id as "recipientId", sender_id as "senderId", suppression is not null as "isSuppressed" from due
  `.execute(database);
  for (const { recipientId, senderId, isSuppressed } of rows) {
    const delivery = isSuppressed
      ? null
      : await requestDelivery(scope, {
          recipientId,
          senderId,
          channel,
          reason: 'urgent',
        });
    await signalPageChanges(
      database,
      sql`
        update pages set ${sql.ref(`${channel}_delivery_id`)} = ${delivery?.id ?? null},
          next_step = ${nextStep}, due_at = ${addToSentAt(STEP_DELAYS_MS[nextStep])}
        where ${isDue} and recipient_id = ${recipientId} and sender_id = ${senderId}
          and (suppression is not null) = ${isSuppressed}
        returning *
      `,
    );
  }
}

async function runSenderStep(scope: PagingScope): Promise<void> {
  const { rows } = await sql<{ senderId: string }>`
    with due as (update pages set due_at = null where due_at <= ${scope.now} and next_step = 'sender' returning *)
    select distinct sender_id as "senderId" from due
    where not exists (
      select from pages where conversation_id = due.conversation_id and sequence = due.sequence and read_at is not null
    )
  `.execute(scope.database);
  for (const { senderId } of rows) {
    await requestDelivery(scope, {
      recipientId: senderId,
      senderId,
      channel: 'sms',
      reason: 'unread',
    });
  }
}

/** Moves each unread page through its steps: `sms`, `voice` and `sender`. A null `due_at` means that it has ended. */
export async function advancePages(
  scope: PagingScope,
  isVoiceAvailable: boolean,
): Promise<void> {
  await endPages(scope);
  await runChannelStep(scope, 'sms', isVoiceAvailable ? 'voice' : 'sender');
  await runChannelStep(scope, 'voice', 'sender');
  await runSenderStep(scope);
}
