import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import { createConversation } from './support';

const server = setUpTestServer();

test('only offline members that have not blocked the sender are woken, without content', async () => {
  const peer = await server.startPeer();
  const { conversation, conversationId, members } = await createConversation(
    6,
    server,
    peer,
  );
  const [sender, , , offline, blocker, former] = members;
  for (const member of members) {
    await member.callRoute('registerPushToken', { token: member.userId });
  }
  await blocker.callRoute('blockUser', { userId: sender.userId });
  await conversation.submitAction(sender, {
    type: 'remove_members',
    userIds: [former.userId],
  });
  await Promise.all(
    [offline, blocker, former].map(({ socket }) => socket.close()),
  );
  const { pool } = server.context;
  await waitUntil(
    async () => (await pool.query('select from online_users')).rowCount === 3,
  );
  await pool.query(`insert into online_users values ($1, 'crashed-process')`, [
    offline.userId,
  ]);

  await sender.socket.sendMessage(conversation.target);
  await waitUntil(() => server.pushSender.wakes.length > 0);
  expect(
    server.pushSender.wakes.map(({ pushToken, payload }) => [
      pushToken,
      payload,
    ]),
  ).toEqual([[offline.userId, { title: 'New message', conversationId }]]);
});
