import { registerApiAccount } from '../../support/apiAccount';
import { setDatabaseAvailable } from '../../support/databaseOutage';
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

  await setDatabaseAvailable(server.databaseUrl, false);
  await expectRefusal(account.callRoute('createInvite'), 'unavailable');
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  await setDatabaseAvailable(server.databaseUrl, true);
  await account.callRoute('createInvite');
  await registerApiAccount(server);
});
