import { Logger, run, type Runner } from 'graphile-worker';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import {
  CODE_DELIVERY_TASK,
  createCodeDeliveryTask,
} from '../codeDelivery/codeDeliveryJob';
import type { ServerContext } from '../context';
import { deleteExpiredRecords } from './deleteExpiredRecords';

const JOB_CONCURRENCY = 4;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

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
    crontab: '17 * * * * delete_expired_records ?max=3',
    taskList: {
      [CODE_DELIVERY_TASK]: createCodeDeliveryTask(context, codeDelivery),
      delete_expired_records: () => deleteExpiredRecords(context),
    },
  });
}
