import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@wardline/protocol';
import { up as createSignalsTable } from '../../../server/migrations/0019_signals';
import { SignalRecovery } from '../../../server/src/cluster/signalRecovery';
import { sendSignal } from '../../../server/src/cluster/signals';
import { DEFAULT_LIMITS } from '../../../server/src/config/limits';
import { createDatabase } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/runtime/logger';
import { createTestDatabase, createTestPool } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

/** On the fake clock, which stands still while PostgreSQL works. */
const QUERY_DURATION_MS = 500;

const resources = new AsyncDisposableStack();
let pool, database, recovery, onMissedSignal, onGap;

beforeAll(async () => {
  const { url } = resources.use(await createTestDatabase());
  pool = createTestPool({ connectionString: url, idleTimeoutMillis: 0 });
  resources.defer(() => pool.end());
  database = createDatabase(pool);
  await createSignalsTable(database);
});
afterAll(() => resources.disposeAsync());
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(async () => {
  await recovery.close();
  jest.useRealTimers();
});

async function startRecovery(transformRow = row => row) {
  onMissedSignal = jest.fn(() => performance.now());
  onGap = jest.fn();
  recovery = new SignalRecovery(
    {
      config: { limits: DEFAULT_LIMITS },
      logger: createLogger('silent'),
      database: database.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
          jest.advanceTimersByTime(QUERY_DURATION_MS);
          return { ...result, rows: result.rows.map(transformRow) };
        },
      }),
    },
    { isSubscribed: () => true, onMissedSignal, onGap },
  );
  await recovery.start();
}

async function runNextTimer() {
  await jest.advanceTimersToNextTimerAsync();
  await waitUntil(
    () => pool.waitingCount === 0 && pool.idleCount === pool.totalCount,
  );
}

const commitLostSignal = () =>
  sendSignal(database, 'contacts_changed', [randomUUID()], {
    id: randomUUID(),
    usesNotify: false,
  });

test('a signal that is lost just after a snapshot is applied once within 5 s, with slow queries', async () => {
  const snapshotTimeMs = performance.now();
  await startRecovery();
  await commitLostSignal();
  while (performance.now() - snapshotTimeMs < 15 * SECOND_MS) {
    await runNextTimer();
  }

  expect(onMissedSignal).toHaveBeenCalledTimes(1);
  expect(onMissedSignal.mock.results[0].value - snapshotTimeMs).toBeLessThan(
    5 * SECOND_MS,
  );
  expect(onGap).not.toHaveBeenCalled();
});

test('a lost signal that is deleted between two checks is a gap', async () => {
  await startRecovery();
  await commitLostSignal();
  await runNextTimer();
  await pool.query('delete from signals');
  await runNextTimer();

  expect(onGap).toHaveBeenCalledTimes(1);
});

test('a database that reuses transaction ids, as after a failover, is a gap', async () => {
  const laterSnapshots = [`${2 ** 40 + 3}:${2 ** 40 + 3}:`];
  await startRecovery(row => ({
    ...row,
    snapshot: laterSnapshots.pop() ?? row.snapshot,
  }));
  await runNextTimer();
  await runNextTimer();

  expect(onGap).toHaveBeenCalledTimes(1);
});
