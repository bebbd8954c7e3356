import { SECOND_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { startPolling } from '../runtime/startPolling';
import {
  CODE_DELIVERY_TASK,
  DELIVERY_FAILURE_MESSAGE,
} from './codeDeliveryJob';
import { settleCodeRequest } from './codeRequests';

/** Longer than a delivery's timeout, and short enough that the code arrives within the app's resend timer. */
const LOCK_TIMEOUT_SECONDS = 30;
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** The queue unlocks by process, so a job that the same process still runs may run twice. Every task allows that. */
async function recoverDeliveries({
  database,
  logger,
}: Pick<ServerContext, 'database' | 'logger'>): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
    where task_identifier = ${CODE_DELIVERY_TASK} and locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
  `.execute(database);
  // The queue would keep a job without attempts, and so its phone number, forever.
  const { rows } = await sql<{ request_id: string | null }>`
    select payload ->> 'requestId' as request_id from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = ${CODE_DELIVERY_TASK} and locked_at is null and attempts >= max_attempts
    ))
  `.execute(database);
  if (rows.length > 0) {
    logger.error({ jobCount: rows.length }, DELIVERY_FAILURE_MESSAGE);
  }
  for (const row of rows) {
    await settleCodeRequest(database, row.request_id, 'failed');
  }
}

/** Repeats deliveries that a killed process or a database outage left locked. The queue itself waits four hours. */
export function startDeliveryRecovery(
  context: Pick<ServerContext, 'database' | 'logger'>,
): () => Promise<void> {
  return startPolling(
    CHECK_INTERVAL_MS,
    () => recoverDeliveries(context),
    error =>
      context.logger.warn({ err: error }, 'code delivery recovery failed'),
  ).close;
}
