import { SECOND_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { getDate } from '../runtime/clock';
import { startPolling } from '../runtime/startPolling';
import { advancePages, matchOpenPage } from './advancePages';
import {
  attemptDelivery,
  deleteObsoleteDeliveries,
  type LeasedDelivery,
  leaseDeliveries,
} from './pageDeliveries';
import type { PageGateway } from './pageGateway';
import { type PagingContext, runPagingTransaction } from './pagingTransaction';
import { runPagingJobs } from './runPagingJobs';

const POLL_INTERVAL_MS = SECOND_MS;
/** For each channel, so that a gateway that hangs does not delay the other. */
const MAX_CONCURRENT_ATTEMPT_COUNT = 20;

export interface Pager {
  /** Resolves when everything that is due has had one attempt. */
  runDueWork(): Promise<void>;
  /** Finishes the attempts in flight. */
  close(): Promise<void>;
}

async function hasWork({ database, clock }: PagingContext): Promise<boolean> {
  const now = getDate(clock);
  const { rows } = await sql`
    select where exists (select from paging_jobs where due_at <= ${now})
      or exists (select from pages as page where ${matchOpenPage(now)})
      or exists (select from page_deliveries where due_at <= ${now})
  `.execute(database);
  return rows.length > 0;
}

/** Every process runs one. All state is in the database, so any of them continues the work of one that was killed. */
export function startPager(
  context: PagingContext & Pick<ServerContext, 'logger'>,
  gateway: PageGateway,
): Pager {
  const { logger } = context;
  const attempts = {
    sms: new Set<Promise<unknown>>(),
    voice: new Set<Promise<unknown>>(),
  };
  let isClosed = false;

  function startAttempt(delivery: LeasedDelivery): void {
    const attempt: Promise<unknown> = attemptDelivery(
      context,
      gateway,
      delivery,
    )
      .catch(error =>
        logger.error({ err: error }, 'page result was not stored'),
      )
      .finally(() => attempts[delivery.channel].delete(attempt));
    attempts[delivery.channel].add(attempt);
  }

  async function startDueAttempts(): Promise<void> {
    let hasMoreJobs = await hasWork(context);
    while (hasMoreJobs && !isClosed) {
      const deliveries = await runPagingTransaction(context, async scope => {
        hasMoreJobs = await runPagingJobs(scope);
        await advancePages(scope, gateway.isVoiceAvailable);
        await deleteObsoleteDeliveries(scope);
        const leaseForChannel = (channel: keyof typeof attempts) =>
          leaseDeliveries(
            scope,
            channel,
            MAX_CONCURRENT_ATTEMPT_COUNT - attempts[channel].size,
          );
        return [
          ...(await leaseForChannel('sms')),
          ...(await leaseForChannel('voice')),
        ];
      });
      deliveries.forEach(startAttempt);
    }
  }

  const waitForAttempts = () =>
    Promise.all([...attempts.sms, ...attempts.voice]);
  const poller = startPolling(POLL_INTERVAL_MS, startDueAttempts, error =>
    logger.warn({ err: error }, 'paging poll failed'),
  );

  return {
    async runDueWork() {
      await poller.runOnce();
      await waitForAttempts();
    },
    async close() {
      isClosed = true;
      await poller.close();
      await waitForAttempts();
    },
  };
}
