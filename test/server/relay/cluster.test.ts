import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { registerApiAccount } from '../../support/apiAccount';
import { RawConversation } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  connectSocket,
  createConversation,
  expectRejection,
  getSequences,
  listIntegers,
  lockConversation,
  readHeads,
  waitForMessages,
  waitForWatermark,
} from './support';

const server = setUpTestServer();
let peer;

beforeAll(async () => {
  peer = await server.startPeer();
});

function terminateConnections(condition) {
  return server.context.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and ${condition}
  `);
}

test('two processes that write to many conversations in opposite orders push one gapless order', async () => {
  const {
    members: [alice, bob],
  } = await createConversation(2, server, peer);
  const conversations = await Promise.all(
    listIntegers(0, 70).map(() =>
      RawConversation.create('group', alice, [bob]),
    ),
  );
  await Promise.all(
    [
      [alice, conversations],
      [bob, conversations.toReversed()],
    ].map(async ([{ socket }, orderedConversations]) => {
      for (let round = 0; round < 10; round++) {
        await Promise.all(
          orderedConversations.map(conversation =>
            socket.sendMessage(conversation.target),
          ),
        );
      }
    }),
  );

  for (const { socket } of [alice, bob]) {
    const messages = Map.groupBy(
      await waitForMessages(socket, 1400),
      event => event.conversationId,
    );
    expect([...messages.values()].map(getSequences)).toEqual(
      conversations.map(() => listIntegers(3, 20)),
    );
  }
});

test('a message that reaches two processes at once is stored once', async () => {
  const {
    conversation,
    conversationId,
    members: [alice],
  } = await createConversation(2, server);
  const sockets = [alice.socket, await connectSocket(peer, alice)];
  const lock = await lockConversation(server, conversationId);
  const fields = { ...conversation.target, messageId: randomUUID() };
  const confirmations = Promise.all(
    sockets.map(socket => socket.sendMessage(fields)),
  );
  await lock.waitForWaiters(2);
  await lock.release();

  expect(getSequences(await confirmations)).toEqual([3, 3]);
  await waitUntil(() =>
    sockets.some(socket => socket.getFrames('already_sent').length === 1),
  );
  expect(await alice.socket.sendMessage(conversation.target)).toMatchObject({
    sequence: 4,
  });
});

test('receipts, removal, contact changes and session ends cross processes', async () => {
  const {
    conversation,
    conversationId,
    members: [admin, member],
  } = await createConversation(3, server, peer);
  await admin.socket.sendMessage(conversation.target);
  member.socket.sendFrame({ type: 'read', conversationId, sequence: 3 });
  await waitForWatermark(admin.socket, 'read', member, 3);

  await conversation.submitAction(admin, {
    type: 'remove_members',
    userIds: [member.userId],
  });
  await expectRejection(
    member.socket.sendMessage(conversation.target),
    'not_member',
  );
  await member.socket.waitForFrame(
    'member_changed',
    frame => frame.sequence === 4,
  );

  await registerApiAccount(peer, { phone: admin.phone });
  await member.socket.waitForFrame('contacts_changed');
  await admin.socket.waitForClose();
  expect(admin.socket.frames.at(-1)).toMatchObject({
    code: 'session_replaced',
  });
});

test('a process that reconnects its listener recovers the changes whose signals it missed', async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob, revoked],
  } = await createConversation(3, peer);
  await alice.socket.sendMessage(conversation.target);
  // Direct writes send no signal, exactly as if they had committed during the outage.
  await server.context.pool.query(
    `with inserted as (
      insert into messages (conversation_id, sequence, epoch, event_id, sent_at, sender_id, message_id, ciphertext)
      select $1, generate_series(4, 6), 1, gen_random_uuid(), now(), $2, gen_random_uuid(), 'x'
    ), receipt as (
      update memberships set watermarks = jsonb_set(watermarks, '{read,sequence}', '3'), updated_at = now()
      where user_id = $2
    ), revocation as (update sessions set state = 'revoked' where user_id = $3)
    update conversations set last_sequence = 6, updated_at = now() where id = $1`,
    [conversationId, bob.userId, revoked.userId],
  );
  await terminateConnections(`application_name like 'wardline-signals-%'`);

  expect(getSequences(await waitForMessages(alice.socket, 4))).toEqual([
    3, 4, 5, 6,
  ]);
  await waitForWatermark(alice.socket, 'read', bob, 3);
  await alice.socket.waitForFrame('contacts_changed');
  expect(await revoked.socket.waitForFrame('error')).toMatchObject({
    code: 'session_revoked',
  });
});

test('a send whose connection is terminated is rejected as unavailable, and its retry is delivered', async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob],
  } = await createConversation(2, server, peer);
  const fields = { ...conversation.target, messageId: randomUUID() };
  const lock = await lockConversation(server, conversationId);
  const rejection = expectRejection(
    alice.socket.sendMessage(fields),
    'unavailable',
  );
  await lock.waitForWaiters(1);
  await terminateConnections(`state <> 'idle in transaction'`);
  await rejection;
  await lock.release();

  await waitUntil(() =>
    alice.socket
      .sendMessage(fields)
      .catch(error => expect(error.code).toBe('unavailable')),
  );
  expect(await bob.socket.waitForFrame('message')).toMatchObject({
    ...fields,
    sequence: 3,
  });
});

test('a closing process first commits the sends and receipts that it has received', async () => {
  const closingServer = await server.startPeer();
  const {
    conversation,
    conversationId,
    members: [alice],
  } = await createConversation(2, closingServer);
  const lock = await lockConversation(server, conversationId);
  alice.socket.sendFrame({ type: 'ack', conversationId, sequence: 2 });
  const confirmation = alice.socket.sendMessage(conversation.target);
  await lock.waitForWaiters(1);
  await Promise.all([closingServer.close(), lock.release()]);

  expect(await confirmation).toMatchObject({ sequence: 3 });
  expect(await alice.socket.waitForClose()).toBe(1013);
  expect(await readHeads(server, alice)).toMatchObject([
    { delivered: { sequence: 2 } },
  ]);
});

test('a batch that commits after its connection was lost is still pushed', async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob],
  } = await createConversation(2, server);
  const fields = { ...conversation.target, messageId: randomUUID() };
  const querySpy = jest.spyOn(Client.prototype, 'query');
  const lock = await lockConversation(server, conversationId);
  const rejection = expectRejection(
    alice.socket.sendMessage(fields),
    'unavailable',
  );
  await lock.waitForWaiters(1);
  const { calls, contexts } = querySpy.mock;
  // PostgreSQL notices the closed connection only after it has committed.
  await contexts[
    calls.findIndex(([query]) => query.name === 'insert_messages')
  ].end();
  querySpy.mockRestore();
  await rejection;
  await lock.release();

  expect(await bob.socket.waitForFrame('message')).toMatchObject(fields);
  await alice.socket.waitForFrame('message');
  expect(await alice.socket.sendMessage(fields)).toMatchObject({
    type: 'already_sent',
    sequence: 3,
  });
});
