import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import {
  CODE_DELIVERY_TASK,
  createCodeDeliveryTask,
} from '../codeDelivery/codeDeliveryJob';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../database/connection';
import { runRetention } from '../retention/runRetention';
import { deleteExpiredRecords } from './deleteExpiredRecords';

const JOB_CONCURRENCY = 4;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

/** The named queue keeps retention runs from overlapping. */
const CRONTAB = `
17 * * * * delete_expired_records ?max=3
47 * * * * run_retention ?max=3&queue=retention
`;

function runWorkers(
  context: ServerContext,
  codeDelivery: CodeDelivery,
): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // The worker's log metadata is dropped, because it includes job payloads.
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVELS[level]](message),
    ),
    crontab: CRONTAB,
    taskList: {
      [CODE_DELIVERY_TASK]: createCodeDeliveryTask(context, codeDelivery),
      run_retention: () => runRetention(context),
      delete_expired_records: () => deleteExpiredRecords(context),
    },
  });
}

export async function startJobRunner(
  context: ServerContext,
  codeDelivery: CodeDelivery,
): Promise<Pick<Runner, 'stop'>> {
  // graphile-worker does not await the query that stores a job's result, so a database outage during a job would end the process.
  const handleRejection = (error: unknown) => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    context.logger.error({ err: error }, 'job result was not stored');
  };
  // The runner migrates its own schema, which fails when another process does so at the same time.
  const runner = await context.database
    .transaction()
    .execute(async transaction => {
      await sql`select pg_advisory_xact_lock(hashtextextended('graphile_worker', 0))`.execute(
        transaction,
      );
      return runWorkers(context, codeDelivery);
    });
  process.on('unhandledRejection', handleRejection);
  return {
    stop: () =>
      runner
        .stop()
        .finally(() => process.off('unhandledRejection', handleRejection)),
  };
}
