import { DAY_MS } from '@wardline/protocol';
import { type RawBuilder, sql } from 'kysely';
import { type PageChange, sendSignal } from '../cluster/signals';
import type { Limits } from '../config/limits';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { getDate } from '../runtime/clock';

const PAGE_RETENTION_MS = 3 * DAY_MS;

export type PagingContext = Pick<
  ServerContext,
  'clock' | 'config' | 'database'
>;

export interface PagingScope {
  readonly database: Database;
  readonly limits: Limits;
  readonly now: Date;
  /** The `expires_at` of new rows. */
  readonly expiresAt: Date;
}

export function createPagingScope({
  clock,
  config,
  database,
}: PagingContext): PagingScope {
  return {
    database,
    limits: config.limits,
    now: getDate(clock),
    expiresAt: getDate(clock, PAGE_RETENTION_MS),
  };
}

/**
 * One at a time across all processes, so that limits and shared deliveries are exact. It makes no gateway request.
 * The timeout releases the lock of a process that froze or lost its network.
 */
export function runPagingTransaction<Result>(
  context: PagingContext,
  runStatements: (scope: PagingScope) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async database => {
    await sql`
      select set_config('idle_in_transaction_session_timeout', '20s', true), pg_advisory_xact_lock(hashtext('paging'))
    `.execute(database);
    return runStatements(createPagingScope({ ...context, database }));
  });
}

/** Runs `statement`, which returns rows of `pages`, and notifies their senders. */
export async function signalPageChanges(
  database: Database,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const { rows } = await sql<PageChange>`
    with changed as (${statement})
    select distinct sender_id as "senderId", conversation_id as "conversationId", message_id as "messageId" from changed
  `.execute(database);
  await sendSignal(database, 'pages_changed', rows);
}
