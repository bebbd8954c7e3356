import { closePool } from '../../../server/src/database/connection';
import { registerApiAccount } from '../../support/apiAccount';
import { setDatabaseAvailable } from '../../support/databaseOutage';
import {
  createTestDatabase,
  createTestPool,
  startTestServer,
} from '../../support/testServer';
import { expectRejection } from './support';

let resources: AsyncDisposableStack;

beforeEach(() => {
  resources = new AsyncDisposableStack();
});
afterEach(() => resources.disposeAsync());

async function startServerOn(databaseUrl?: string) {
  return resources.adopt(await startTestServer({ databaseUrl }), server =>
    server.close(),
  );
}

test('servers that start together on an empty database all come up', async () => {
  const { url } = resources.use(await createTestDatabase());
  for (const server of await Promise.all([url, url, url].map(startServerOn))) {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  }
});

test('a database outage gives 503, and requests and jobs resume after it', async () => {
  const server = await startServerOn();
  const account = await registerApiAccount(server);

  await setDatabaseAvailable(server.databaseUrl, false);
  await expectRejection(account.callRoute('createInvite'), 'unavailable');
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  await setDatabaseAvailable(server.databaseUrl, true);
  await account.callRoute('createInvite');
  await registerApiAccount(server);
});

test('closing the pool completes the queries that wait for a connection', async () => {
  const { url } = resources.use(await createTestDatabase());
  const pool = createTestPool({ connectionString: url, max: 1 });
  const queries = [1, 2, 3].map(value =>
    pool.query('select $1::integer as value', [value]),
  );
  await closePool(pool);
  expect((await Promise.all(queries)).map(({ rows }) => rows[0].value)).toEqual(
    [1, 2, 3],
  );
});
