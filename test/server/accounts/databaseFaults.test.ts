import { Client } from 'pg';
import { getMaintenanceDatabaseUrl } from '../../../dev/server/database';
import { registerApiAccount } from '../../support/apiAccount';
import { createTestDatabase, startTestServer } from '../../support/testServer';
import { expectRefusal } from './support';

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
  const { database } = new Client(server.databaseUrl);
  const maintenanceClient = resources.adopt(
    new Client(getMaintenanceDatabaseUrl()),
    client => client.end(),
  );
  await maintenanceClient.connect();

  await maintenanceClient.query(
    `alter database ${database} allow_connections false`,
  );
  await maintenanceClient.query(
    'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = current_user',
    [database],
  );
  await expectRefusal(account.callRoute('createInvite'), 'unavailable');
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  await maintenanceClient.query(
    `alter database ${database} allow_connections true`,
  );
  await account.callRoute('createInvite');
  await registerApiAccount(server);
});
