import { readUnknownCopies } from '../../server/src/restore/auditCopies';
import { connectAccounts, registerApiAccount } from '../support/apiAccount';
import { RawConversation } from '../support/rawConversation';
import { startTestServer } from '../support/testServer';

let server, admin, member, group;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await registerApiAccount(server);
  member = await registerApiAccount(server);
  await connectAccounts(admin, member);
  group = await RawConversation.create('group', admin, [member]);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

const removeMember = () =>
  group.submitAction(admin, {
    type: 'remove_members',
    userIds: [member.userId],
  });

test.each([
  ['remove_members', removeMember],
  ['leave_group', () => group.submitAction(admin, { type: 'leave_group' })],
  [
    'change_access',
    () => admin.callRoute('blockUser', { userId: member.userId }),
  ],
  ['sign_out', () => admin.callRoute('signOut')],
  ['delete_account', () => admin.callRoute('deleteAccount')],
])('%s is copied before its request succeeds', async (type, sendRequest) => {
  const { pool } = server.context;
  await sendRequest();
  const { rows } = await pool.query(
    'select event_id, is_copied from audit_events where type = $1 and actor_id = $2 order by id desc',
    [type, admin.userId],
  );
  expect(rows[0].is_copied).toBe(true);

  await pool.query('delete from audit_copies');
  const { records } = await readUnknownCopies(server.context);
  expect(records.map(record => record.eventId)).toContain(rows[0].event_id);
});

test('a removal fails when the database is lost between its commit and its copy', async () => {
  const { mediaStore, pool } = server.context;
  const outage = Object.assign(new Error('connection refused'), {
    code: 'ECONNREFUSED',
    syscall: 'connect',
  });
  jest.spyOn(mediaStore, 'writeObject').mockImplementation(async () => {
    jest.spyOn(pool, 'query').mockRejectedValue(outage);
    throw outage;
  });
  await expect(removeMember()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a removal succeeds while the media store does not respond', async () => {
  const write = Promise.withResolvers();
  const writeObject = jest
    .spyOn(server.context.mediaStore, 'writeObject')
    .mockReturnValue(write.promise);
  try {
    await removeMember();
    expect(writeObject).toHaveBeenCalledTimes(1);
  } finally {
    write.reject(new Error('write timed out'));
  }
});
