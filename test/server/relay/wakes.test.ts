import { once } from 'node:events';
import { HOUR_MS } from '@wardline/protocol';
import { createRouteCaller } from '../../support/apiAccount';
import { RawConversation } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createConversation,
  expectRejection,
  insertAccounts,
  waitForWatermark,
} from './support';
import { connectWakeSocket, openWakeSocket } from './wakeSockets';

const ACCOUNT_WAKE = {
  type: 'wake',
  title: 'New message',
  conversationId: null,
};

const server = setUpTestServer();

/** `takeWakeIds` creates a group as a marker, whose wake follows those of all earlier messages. */
async function createScenario(memberCount = 2) {
  const { conversation, conversationId, members } = await createConversation(
    memberCount,
    server,
  );
  const [recipient, sender] = members;
  const wakes = await connectWakeSocket(server, recipient);
  async function takeWakeIds() {
    const marker = await RawConversation.create('group', recipient, []);
    await wakes.waitForWake(marker.conversationId);
    const wakeIds = wakes.listWakeIds();
    wakes.frames.length = 0;
    return [...new Set(wakeIds)].filter(id => id === conversationId);
  }
  return {
    conversationId,
    sender,
    recipient,
    wakes,
    takeWakeIds,
    sendMessage: (alert?) =>
      sender.socket.sendMessage({ ...conversation.target, alert }),
  };
}

test('a message wakes members on every process despite an open app socket, but no sender, blocker or former member', async () => {
  const peer = await server.startPeer();
  const { conversation, conversationId, members } = await createConversation(
    5,
    server,
  );
  const [sender, local, remote, blocker, former] = members;
  await blocker.callRoute('blockUser', { userId: sender.userId });
  await conversation.submitAction(sender, {
    type: 'remove_members',
    userIds: [former.userId],
  });
  await server.context.pool.query(
    `update memberships set watermarks = jsonb_set(watermarks, '{delivered,sequence}', '2') where conversation_id = $1`,
    [conversationId],
  );
  const clients = await Promise.all(
    [local, remote, sender, blocker, former].map(member =>
      connectWakeSocket(member === remote ? peer : server, member),
    ),
  );

  await sender.socket.sendMessage(conversation.target);
  for (const client of clients.slice(0, 2)) {
    await client.waitForWake(conversationId);
    expect(client.frames.slice(0, 2)).toEqual([
      { type: 'ready' },
      { ...ACCOUNT_WAKE, conversationId },
    ]);
  }
  for (const client of clients.slice(2)) {
    client.socket.ping();
    await once(client.socket, 'pong');
    expect(client.frames).toEqual([{ type: 'ready' }]);
  }
});

test('silent and muted messages wake nobody, unless urgent, a mention or a cancellation', async () => {
  const { conversationId, recipient, sendMessage, takeWakeIds } =
    await createScenario();
  await sendMessage({ level: 'silent' });
  expect(await takeWakeIds()).toEqual([]);

  const { pool } = server.context;
  await pool.query(
    `insert into conversation_mutes values ($1, $2, 'infinity')`,
    [recipient.userId, conversationId],
  );
  const { messageId } = await sendMessage();
  await sendMessage({ level: 'normal' });
  expect(await takeWakeIds()).toEqual([]);

  for (const alert of [
    { level: 'urgent' },
    { level: 'normal', userIds: [recipient.userId] },
    { level: 'silent', cancelsMessageId: messageId },
  ]) {
    await sendMessage(alert);
    expect(await takeWakeIds()).toEqual([conversationId]);
  }
  await pool.query(`update conversation_mutes set expires_at = 'epoch'`);
  await sendMessage();
  expect(await takeWakeIds()).toEqual([conversationId]);
});

test('an urgent hint from a restricted member does not override a mute', async () => {
  const { conversationId, recipient, sendMessage, takeWakeIds } =
    await createScenario(3);
  await recipient.callRoute('setConversationAlerts', {
    conversationId,
    mutedUntil: Date.now() + HOUR_MS,
    urgencyRestriction: { isRestricted: true, sequence: 1 },
  });
  await takeWakeIds();
  await sendMessage({ level: 'urgent' });
  expect(await takeWakeIds()).toEqual([]);
});

test('a wake missed while disconnected arrives on connection, until its message is delivered', async () => {
  const { conversationId, sender, recipient, wakes, sendMessage } =
    await createScenario();
  wakes.socket.terminate();
  const { sequence } = await sendMessage();
  await (
    await connectWakeSocket(server, recipient)
  ).waitForWake(conversationId);

  recipient.socket.sendFrame({ type: 'ack', conversationId, sequence });
  await waitForWatermark(sender.socket, 'delivered', recipient, sequence);
  const client = await connectWakeSocket(server, recipient);
  const group = await RawConversation.create('group', sender, [recipient]);
  await client.waitForWake(group.conversationId);
  expect(client.listWakeIds()).not.toContain(conversationId);
});

test('a wake token is stored hashed, opens nothing else and ends with its session', async () => {
  const [account] = await insertAccounts(server, 1);
  const client = await connectWakeSocket(server, account);
  const { wakeToken } = client;
  expect(
    await account.callRoute('issueWakeToken', { currentToken: wakeToken }),
  ).toEqual({ wakeToken });
  await account.callRoute('registerPushToken', { token: wakeToken });
  expect(await server.dumpDatabase()).not.toContain(wakeToken);
  await expectRejection(
    createRouteCaller(server.url, wakeToken)('getAccount'),
    'unauthenticated',
  );
  await expectRejection(
    RawSocket.connect(server.url, wakeToken),
    'unauthenticated',
  );

  const sessionClient = await openWakeSocket(server.url, account.sessionToken);
  await sessionClient.waitForClose();
  expect(sessionClient.frames).toEqual([ACCOUNT_WAKE]);

  await account.callRoute('signOut');
  await client.waitForClose();
  expect(client.frames).toEqual([{ type: 'ready' }, ACCOUNT_WAKE]);
  const lateClient = await openWakeSocket(server.url, wakeToken);
  await lateClient.waitForClose();
  expect(lateClient.frames).toEqual([ACCOUNT_WAKE]);
});

test.each([[7], ['x'.repeat(1000)]])(
  'a malformed hello closes the socket without a frame (%#)',
  async wakeToken => {
    const client = await openWakeSocket(server.url, wakeToken);
    await client.waitForClose();
    expect(client.frames).toEqual([]);
  },
);

describe('with a short heartbeat interval', () => {
  const heartbeatServer = setUpTestServer({
    limits: { wakeHeartbeatIntervalMs: 1000 },
  });

  test('a wake socket counts as online until it misses a heartbeat', async () => {
    const [account] = await insertAccounts(heartbeatServer, 1);
    const client = await connectWakeSocket(heartbeatServer, account, {
      autoPong: false,
    });
    client.socket.on('ping', () => client.socket.pong());
    const countOnlineUsers = async () =>
      (await heartbeatServer.context.pool.query('select from online_users'))
        .rowCount;
    await waitUntil(
      () =>
        client.frames.filter(({ type }) => type === 'heartbeat').length >= 2,
    );
    expect(await countOnlineUsers()).toBe(1);

    client.socket.removeAllListeners('ping');
    await client.waitForClose();
    await waitUntil(async () => (await countOnlineUsers()) === 0);
  });
});
