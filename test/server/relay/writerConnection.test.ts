import { DEFAULT_LIMITS } from '../../../server/src/config/limits';
import { createWriterPool } from '../../../server/src/relay/insertMessages';
import { startDatabasePooler } from '../../support/databasePooler';
import {
  createTestDatabase,
  startTestServer,
  type TestServer,
} from '../../support/testServer';
import { createConversation } from './support';

const resources = new AsyncDisposableStack();
let databaseUrl: string;
let server: TestServer;

beforeAll(async () => {
  databaseUrl = resources.use(await createTestDatabase()).url;
  const pooler = resources.use(await startDatabasePooler(databaseUrl));
  server = await startTestServer({ databaseUrl: pooler.url });
  resources.defer(server.close);
});
afterAll(() => resources.disposeAsync());

async function getStatus(path: string) {
  return (await fetch(server.url + path)).status;
}

test('a message is delivered behind a session pooler', async () => {
  const {
    conversation,
    members: [alice, bob],
  } = await createConversation(2, server);
  const event = await alice.socket.sendMessage(conversation.target);
  expect(event.type).toBe('message');
  expect(await bob.socket.waitForFrame('message')).toEqual(event);
});

test('the server does not start behind a pooler that drops notifications, as in transaction mode', async () => {
  const pooler = resources.use(
    await startDatabasePooler(databaseUrl, { dropsNotifications: true }),
  );
  await expect(
    startTestServer({ databaseUrl: pooler.url, limits: DEFAULT_LIMITS }),
  ).rejects.toThrow(/^DATABASE_URL is not usable: .*session mode$/);
});

test("the writer's first statement runs with its planner settings", async () => {
  const pool = createWriterPool(server.context);
  const { rows } = await pool
    .query('show plan_cache_mode')
    .finally(() => pool.end());
  expect(rows).toEqual([{ plan_cache_mode: 'force_generic_plan' }]);
});

test('/ready responds 503 while the database responds but cannot store a message', async () => {
  const { pool } = server.context;
  await pool.query('alter table messages rename to renamed_messages');
  const statuses = [await getStatus('/health'), await getStatus('/ready')];
  await pool.query('alter table renamed_messages rename to messages');
  expect(statuses).toEqual([200, 503]);
  expect(await getStatus('/ready')).toBe(200);
});
