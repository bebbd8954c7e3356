import { Logger, run, type Runner } from 'graphile-worker';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import {
  CODE_DELIVERY_TASK,
  createCodeDeliveryTask,
} from '../codeDelivery/codeDeliveryJob';
import type { ServerContext } from '../context';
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

/** By default, one worker's exit after a database error stops the whole runner, and with it all code delivery. */
const workerReplacementPlugin: GraphileConfig.Plugin = {
  name: 'WorkerReplacementPlugin',
  worker: {
    middleware: {
      poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker(),
    },
  },
};

export function startJobRunner(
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
    preset: { plugins: [workerReplacementPlugin] },
    taskList: {
      [CODE_DELIVERY_TASK]: createCodeDeliveryTask(context, codeDelivery),
      run_retention: () => runRetention(context),
      delete_expired_records: () => deleteExpiredRecords(context),
    },
  });
}
