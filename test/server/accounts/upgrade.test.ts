import { randomUUID } from 'node:crypto';
import { Migrator } from 'kysely/migration';
import { migrations } from '../../../server/migrations';
import { createDatabase } from '../../../server/src/database/connection';
import { createApiSession, registerApiAccount } from '../../support/apiAccount';
import {
  createTestDatabase,
  createTestPool,
  startTestServer,
  type TestServer,
} from '../../support/testServer';
import { expectRejection, searchNames } from './support';

const resources = new AsyncDisposableStack();
const userIdByPhone = {
  '+4407700900001': randomUUID(),
  '+4407700900002': randomUUID(),
  '+447700900002': randomUUID(),
  '+447700900003': randomUUID(),
};
const [blockerId, ...peerIds] = Object.values(userIdByPhone).reverse();
let server: TestServer;

beforeAll(async () => {
  const { url: databaseUrl } = resources.use(await createTestDatabase());
  const pool = resources.adopt(
    createTestPool({ connectionString: databaseUrl }),
    pool => pool.end(),
  );
  await new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: async () => migrations },
  }).migrateTo('0003_media');
  await pool.query(
    `insert into users (phone, id, full_name, profession, is_listed, created_at)
    select key, value::uuid, '山田太郎', 'nurse', true, now() from json_each_text($1)`,
    [userIdByPhone],
  );
  await pool.query(
    `insert into directory_terms
    select term, '山田太郎', $1, previous_term, ' :nurse nurse 山田太郎'
    from (values (':nurse', ''), ('nurse', ':nurse'), ('山田太郎', 'nurse')) as terms (term, previous_term)`,
    [userIdByPhone['+447700900003']],
  );
  await pool.query(
    `insert into blocked_phones values ('hash', '+4407700900004')`,
  );
  await pool.query(
    `insert into connections (requester_id, addressee_id, is_requested_again, state, unconfirmed_user_id, was_blocked, created_at)
    select *, 'accepted', $1::uuid, true, now()
    from (values ($1::uuid, $2::uuid, false), ($3, $1, false), ($1, $4, true)) as pairs`,
    [blockerId, ...peerIds],
  );
  server = await startTestServer({ databaseUrl });
  resources.defer(server.close);
});
afterAll(() => resources.disposeAsync());

describe('in a database of release 1.0.0', () => {
  test.each([
    ['+4407700900001', '+4407700900001'],
    ['+447700900001', '+4407700900001'],
    ['+4407700900002', '+4407700900002'],
    ['+447700900002', '+447700900002'],
  ])(
    '%s opens the account that was stored as %s',
    async (phone, storedPhone) => {
      const { userId } = await createApiSession(
        {
          url: server.url,
          waitForCode: () => server.waitForCode(phone.replace('+440', '+44')),
        },
        phone,
      );
      expect(userId).toBe(userIdByPhone[storedPhone]);
    },
  );

  test('a block on a non-canonical spelling applies to the canonical one', () =>
    expectRejection(
      createApiSession(server, '+447700900004'),
      'registration_blocked',
    ));

  test('was_blocked becomes a concealed block, unless the new device has requested the connection', async () => {
    const blocks = await server.context.database
      .selectFrom('blocks')
      .select(['blocker_id', 'blocked_id', 'is_concealed'])
      .orderBy('blocked_id')
      .execute();
    expect(blocks.map(Object.values)).toEqual(
      peerIds
        .slice(0, 2)
        .sort()
        .map(peerId => [blockerId, peerId, true]),
    );
  });

  test('the directory finds a given name inside an unspaced name', async () => {
    const viewer = await registerApiAccount(server);
    expect(await searchNames(viewer, '太郎')).toEqual(['山田太郎']);
  });
});
