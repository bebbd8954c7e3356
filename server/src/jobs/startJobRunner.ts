import { run, type Runner } from 'graphile-worker';
import { offboardDueEntries } from '../accounts/offboarding';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import {
  CODE_DELIVERY_TASK,
  createCodeDeliveryTask,
} from '../codeDelivery/codeDeliveryJob';
import { startDeliveryRecovery } from '../codeDelivery/startDeliveryRecovery';
import type { ServerContext } from '../context/serverContext';
import { isDatabaseUnavailable } from '../database/connection';
import { createAccountRelay } from '../relay/createAccountRelay';
import { runRetention } from '../retention/runRetention';
import { createWorkerOptions } from './createWorkerOptions';
import { deleteExpiredRecords } from './deleteExpiredRecords';

const JOB_CONCURRENCY = 4;

/** The named queue keeps retention runs from overlapping. */
const CRONTAB = `
1 * * * * offboard_due_entries ?max=3
17 * * * * delete_expired_records ?max=3
47 * * * * run_retention ?max=3&queue=retention
`;

function runWorkers(
  context: ServerContext,
  codeDelivery: CodeDelivery,
): Promise<Runner> {
  return run({
    ...createWorkerOptions(context),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      [CODE_DELIVERY_TASK]: createCodeDeliveryTask(context, codeDelivery),
      offboard_due_entries: () =>
        offboardDueEntries({ ...context, relay: createAccountRelay(context) }),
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
  const runner = await runWorkers(context, codeDelivery);
  process.on('unhandledRejection', handleRejection);
  const stopDeliveryRecovery = startDeliveryRecovery(context);
  return {
    async stop() {
      await stopDeliveryRecovery();
      await runner
        .stop()
        .finally(() => process.off('unhandledRejection', handleRejection));
    },
  };
}
