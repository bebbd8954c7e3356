import { once } from 'node:events';
import { sql } from 'kysely';
import { DEFAULT_LIMITS } from '../../server/src/config/limits';
import {
  createDatabase,
  createPool,
  isDatabaseUnavailable,
} from '../../server/src/database/connection';
import { closeUnresponsiveConnections } from '../../server/src/monitoring/closeUnresponsiveConnections';
import { createLogger } from '../../server/src/runtime/logger';
import { createTestDatabase } from '../support/testServer';

const TIMEOUT_MS = 60_000;

test('an idle connection is kept, and one that stops responding inside a transaction is replaced', async () => {
  const resources = new AsyncDisposableStack();
  try {
    const databaseUrl = resources.use(await createTestDatabase()).url;
    const pool = createPool(
      {
        databaseUrl,
        limits: {
          ...DEFAULT_LIMITS,
          databasePoolSize: 1,
          databaseConnectTimeoutMs: TIMEOUT_MS,
        },
      },
      createLogger('silent'),
    );
    resources.defer(() => pool.end());
    closeUnresponsiveConnections(pool, TIMEOUT_MS);
    const sockets = [];
    pool.on('connect', client => sockets.push(client.connection.stream));

    await pool.query('select 1');
    const [socket] = sockets;
    expect(socket.timeout).toBe(TIMEOUT_MS);
    await once(socket.setTimeout(1), 'timeout');
    socket.setTimeout(TIMEOUT_MS);
    expect(socket.destroyed).toBe(false);

    const isUnavailable = await createDatabase(pool)
      .transaction()
      .execute(transaction => {
        socket.pause().setTimeout(1);
        return sql`select 1`.execute(transaction);
      })
      .catch(isDatabaseUnavailable);
    expect(isUnavailable).toBe(true);
    await pool.query('select 1');
    expect(sockets).toHaveLength(2);
  } finally {
    await resources.disposeAsync();
  }
});
