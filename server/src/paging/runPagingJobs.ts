import type { AlertHint, ChainState } from '@wardline/protocol';
import { type RawBuilder, sql } from 'kysely';
import {
  matchMute,
  matchUrgencyRestriction,
} from '../conversations/alertConditions';
import { isProcessAlive } from '../push/presence';
import {
  isPageCancelled,
  matchWatermark,
  selectSuppression,
} from './pageConditions';
import {
  addToSentAt,
  REMINDER_DELAY_MS,
  selectPagedUserIds,
  STEP_DELAYS_MS,
} from './pagingSchedule';
import { type PagingScope, signalPageChanges } from './pagingTransaction';
import { requestDelivery } from './requestDelivery';

const MAX_JOB_COUNT = 50;

interface DueMessage {
  readonly conversation_id: string;
  readonly sequence: number;
  readonly sender_id: string;
  /** For a correction, the id of the corrected message. */
  readonly message_id: string;
  readonly sent_at: Date;
  readonly alert: AlertHint;
  readonly is_restricted: boolean;
}

const subjectMessageId = sql`coalesce((message.alert ->> 'cancelsMessageId')::uuid, message.message_id)`;

async function insertPages(
  { database, now, expiresAt }: PagingScope,
  messages: readonly DueMessage[],
): Promise<void> {
  const { rows } = await sql<{ conversation_id: string; state: ChainState }>`
    select conversation_id, state from chains
    where conversation_id = any(${messages.map(message => message.conversation_id)}::uuid[])
  `.execute(database);
  const chains = new Map(rows.map(row => [row.conversation_id, row.state]));
  const plans = messages.map(
    ({ alert, is_restricted: isRestricted, ...message }) => {
      const chain = chains.get(message.conversation_id);
      return {
        ...message,
        recipient_ids:
          chain && !isRestricted
            ? selectPagedUserIds(chain, message.sender_id, alert.userIds)
            : [],
      };
    },
  );
  const plan = sql`
    json_to_recordset(${JSON.stringify(plans)}::json) as plan (
      conversation_id uuid, sequence integer, sender_id uuid, message_id uuid, sent_at timestamptz, recipient_ids uuid[]
    )
  `;
  await signalPageChanges(
    database,
    sql`
      insert into pages (
        conversation_id, sequence, recipient_id, sender_id, message_id, sent_at, expires_at, suppression, due_at
      )
      select conversation_id, sequence, recipient_id, sender_id, message_id, sent_at, ${expiresAt}, ${selectSuppression(now)},
        case when exists (select from online_users where user_id = recipient_id and ${isProcessAlive})
          then ${addToSentAt(STEP_DELAYS_MS.sms)} else sent_at end
      from (select * from ${plan}, unnest(recipient_ids) as recipient_id) as page
      on conflict do nothing
      returning *
    `,
  );
  // An urgent message that pages nobody is treated as a normal one.
  await sql`
    insert into paging_jobs (due_at, conversation_ids, sequences)
    select ${addToSentAt(REMINDER_DELAY_MS)}, array_agg(conversation_id), array_agg(sequence)
    from ${plan} where recipient_ids = '{}' group by sent_at
  `.execute(database);
}

/** An `ack` after the previous reminder shows that the app has connected. */
async function requestReminders(
  scope: PagingScope,
  dueMessages: RawBuilder<unknown>,
): Promise<void> {
  const { database, now } = scope;
  const { rows } = await sql<{ recipientId: string; senderId: string }>`
    select distinct on (recipient_id) recipient_id as "recipientId", sender_id as "senderId"
    from (
      select conversation_id, sequence, sender_id, ${subjectMessageId} as message_id, user_id as recipient_id,
        coalesce(alert -> 'userIds' ? user_id::text, false) as is_named, direct_pair_key is not null as is_direct
      from ${dueMessages}
      join memberships using (conversation_id)
      join conversations on conversations.id = conversation_id
      where due_at > sent_at
    ) as page
    where recipient_id <> sender_id and not ${matchWatermark('delivered')}
      and (is_named or (is_direct and not ${matchMute(sql.ref('page.conversation_id'), sql.ref('page.recipient_id'), now)}))
      and ${selectSuppression(now)} is null and not ${isPageCancelled}
      and not exists (
        select from paging_states where user_id = page.recipient_id and reminded_at is not null and not exists (
          select from memberships where user_id = page.recipient_id and acknowledged_at >= reminded_at
        )
      )
  `.execute(database);
  for (const row of rows) {
    const { state } = await requestDelivery(scope, {
      ...row,
      channel: 'sms',
      reason: 'reminder',
    });
    if (state !== 'limited') {
      await sql`
        insert into paging_states (user_id, reminded_at) values (${row.recipientId}, ${now})
        on conflict (user_id) do update set reminded_at = excluded.reminded_at
      `.execute(database);
    }
  }
}

/**
 * Replaces due jobs with pages and reminders, and resolves to whether more are due. A job that is due at its messages'
 * `sent_at` is urgent. The newest run first, so that a backlog of reminders does not delay it.
 */
export async function runPagingJobs(scope: PagingScope): Promise<boolean> {
  const { database, now } = scope;
  const { rows: jobs } = await sql<{
    due_at: Date;
    conversation_ids: string[];
    sequences: number[];
  }>`
    delete from paging_jobs
    where ctid = any(array(select ctid from paging_jobs where due_at <= ${now} order by due_at desc limit ${MAX_JOB_COUNT}))
    returning due_at, conversation_ids, sequences
  `.execute(database);
  if (jobs.length === 0) {
    return false;
  }
  const items = jobs.flatMap(job =>
    job.sequences.map((sequence, index) => ({
      conversation_id: job.conversation_ids[index],
      sequence,
      due_at: job.due_at,
    })),
  );
  const dueMessages = sql`
    json_to_recordset(${JSON.stringify(items)}::json) as due (conversation_id uuid, sequence integer, due_at timestamptz)
    join messages as message using (conversation_id, sequence)
  `;
  const { rows: urgentMessages } = await sql<DueMessage>`
    select conversation_id, sequence, sender_id, ${subjectMessageId} as message_id, sent_at, alert,
      ${matchUrgencyRestriction(sql.ref('message.conversation_id'), sql.ref('message.sender_id'))} as is_restricted
    from ${dueMessages} where due_at = sent_at
  `.execute(database);
  if (urgentMessages.length > 0) {
    await insertPages(scope, urgentMessages);
  }
  if (urgentMessages.length < items.length) {
    await requestReminders(scope, dueMessages);
  }
  return jobs.length === MAX_JOB_COUNT;
}
