import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { sendSignal } from '../../../server/src/cluster/signals';
import { LockedConversation } from '../../../server/src/conversations/lockedConversation';
import { registerApiAccount } from '../../support/apiAccount';
import { RawConversation } from '../../support/rawConversation';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  connectSocket,
  createConversation,
  expectRejection,
  getSequences,
  insertAccounts,
  listIntegers,
  lockConversation,
  readHeads,
  waitForMessages,
  waitForWatermark,
} from './support';
import { connectWakeSocket } from './wakeSockets';

/** What every `SignalBus` must pass. `startBus` resolves to the server options that select it. */
export function defineSignalBusTests(startBus) {
  const resources = new AsyncDisposableStack();
  let server;
  let peer;
  /** While set, a batch is neither notified nor published, as if its process had ended after the commit. */
  let isLosingSignals = false;

  beforeAll(async () => {
    server = await startTestServer({
      ...(await startBus(resources)),
      wrapSignalBus: bus => ({
        ...bus,
        needsNotify: () => !isLosingSignals && bus.needsNotify(),
        publishSignal: signal => isLosingSignals || bus.publishSignal(signal),
      }),
    });
    resources.defer(server.close);
    peer = await server.startPeer();
  });
  afterEach(() => {
    isLosingSignals = false;
  });
  afterAll(() => resources.disposeAsync());

  /** The frames that were pushed before the call precede the `pong`. */
  async function listMessagesAfterPong(socket) {
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrame('pong');
    return socket.getFrames('message');
  }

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

  test('a process with sockets of both members pushes a direct message once', async () => {
    const {
      conversation,
      members: [alice, bob],
    } = await createConversation(2, server, peer);
    await connectWakeSocket(peer, alice);
    for (const sequence of listIntegers(3, 5)) {
      await alice.socket.sendMessage(conversation.target);
      await bob.socket.waitForFrame(
        'message',
        frame => frame.sequence === sequence,
      );
    }
    expect(getSequences(await listMessagesAfterPong(bob.socket))).toEqual(
      listIntegers(3, 5),
    );
  });

  test('a socket that returns to a process is not pushed the messages of its absence', async () => {
    const {
      conversation,
      conversationId,
      members: [alice, bob],
    } = await createConversation(2, server, peer);
    await alice.socket.sendMessage(conversation.target);
    await bob.socket.waitForFrame('message');
    const { pool } = server.context;
    const waitForPresence = expectedRowCount =>
      waitUntil(async () => {
        const { rowCount } = await pool.query(
          'select from online_users where user_id = $1',
          [bob.userId],
        );
        return rowCount === expectedRowCount;
      });
    await waitForPresence(1);
    await bob.socket.close();
    await waitForPresence(0);
    // Has no signal, like a commit whose signal was checked before the return.
    await pool.query(
      `with inserted as (
        insert into messages (conversation_id, sequence, epoch, event_id, sent_at, sender_id, message_id, ciphertext)
        values ($1, 4, 1, gen_random_uuid(), now(), $2, gen_random_uuid(), 'x')
      )
      update conversations set last_sequence = 4 where id = $1`,
      [conversationId, alice.userId],
    );

    const socket = await connectSocket(peer, bob);
    await alice.socket.sendMessage(conversation.target);
    expect(await socket.waitForFrame('message')).toMatchObject({ sequence: 5 });
  });

  test('a process applies no signal of a conversation without one of its sockets', async () => {
    const idlePeer = await server.startPeer();
    const [observer] = await insertAccounts(server, 1);
    const socket = await connectSocket(idlePeer, observer);
    for (const memberCount of [2, 3]) {
      const {
        conversation,
        conversationId,
        members: [alice, bob],
      } = await createConversation(memberCount, server, peer);
      await alice.socket.sendMessage(conversation.target);
      bob.socket.sendFrame({ type: 'read', conversationId, sequence: 3 });
      await waitForWatermark(alice.socket, 'read', bob, 3);
    }
    await sendSignal(server.context.database, 'contacts_changed', [
      observer.userId,
    ]);

    await socket.waitForFrame('contacts_changed');
    expect(idlePeer.relay.counters.signalItemCount).toBe(1);
    await idlePeer.close();
  });

  test.each([3, 120])(
    'sockets that precede their admission to a group of %i get its messages and wakes',
    async memberCount => {
      const [admin, ...others] = await insertAccounts(server, memberCount);
      const sender = await connectSocket(server, admin);
      const recipient = await connectSocket(peer, others[0]);
      const wakes = await connectWakeSocket(peer, others[1]);
      const group = await RawConversation.create('group', admin, others);
      await sender.sendMessage({ ...group.target, alert: { level: 'silent' } });
      await recipient.waitForFrame('message');
      await wakes.waitForWake(group.conversationId);

      await recipient.close();
      wakes.frames.length = 0;
      await sender.sendMessage(group.target);
      await wakes.waitForWake(group.conversationId);
      expect(
        getSequences(
          recipient.getFrames('member_changed', 'group_key', 'message'),
        ),
      ).toEqual([1, 2, 3]);
    },
  );

  test.each([2, 3])(
    'messages, wakes and receipts whose signals are lost still reach a conversation of %i',
    async memberCount => {
      const {
        conversation,
        conversationId,
        members: [alice, bob],
      } = await createConversation(memberCount, server, peer);
      await server.context.pool.query(
        `update memberships set watermarks = jsonb_set(watermarks, '{delivered,sequence}', '2') where conversation_id = $1`,
        [conversationId],
      );
      const wakes = await connectWakeSocket(peer, bob);
      const { recoveredSignalCount } = server.relay.counters;
      isLosingSignals = true;

      const event = await alice.socket.sendMessage(conversation.target);
      bob.socket.sendFrame({ type: 'read', conversationId, sequence: 3 });

      expect(await bob.socket.waitForFrame('message')).toEqual(event);
      await wakes.waitForWake(conversationId);
      await waitForWatermark(alice.socket, 'read', bob, 3);
      expect(server.relay.counters.recoveredSignalCount).toBeGreaterThan(
        recoveredSignalCount,
      );
    },
  );

  test('sessions that end without a notification are closed, also when their transactions commit out of order', async () => {
    const {
      members: [alice, bob],
    } = await createConversation(2, peer);
    const { database } = server.context;
    async function revokeSilently(transaction, { userId }) {
      await transaction
        .updateTable('sessions')
        .set({ state: 'revoked' })
        .where('user_id', '=', userId)
        .execute();
      await sendSignal(
        transaction,
        'sessions_closed',
        [{ userId, errorCode: 'session_revoked' }],
        { id: randomUUID(), usesNotify: false },
      );
    }

    await database.transaction().execute(async transaction => {
      await revokeSilently(transaction, alice);
      await revokeSilently(database, bob);
      await bob.socket.waitForClose();
    });

    for (const { socket } of [alice, bob]) {
      await socket.waitForClose();
      expect(socket.frames.at(-1)).toMatchObject({ code: 'session_revoked' });
    }
  });

  test('a process whose cached roster predates a removal sends the removed member no later message', async () => {
    const {
      conversation,
      members: [admin, removed, , remaining],
    } = await createConversation(4, server, peer);
    await admin.socket.sendMessage(conversation.target);
    await removed.socket.waitForFrame('message');
    const { emit } = Client.prototype;
    const emitSpy = jest
      .spyOn(Client.prototype, 'emit')
      .mockImplementation(function (name, value) {
        const isControlSignal =
          name === 'notification' && !value.payload.includes('writerId');
        return isControlSignal || emit.call(this, name, value);
      });
    try {
      await conversation.submitAction(admin, {
        type: 'remove_members',
        userIds: [removed.userId],
      });
      const { sequence } = await admin.socket.sendMessage(conversation.target);
      await remaining.socket.waitForFrame(
        'message',
        frame => frame.sequence === sequence,
      );
    } finally {
      emitSpy.mockRestore();
    }

    expect(getSequences(await listMessagesAfterPong(removed.socket))).toEqual([
      3,
    ]);
  });

  test('a member that is withheld without a new chain head leaves the cached roster of another process', async () => {
    const {
      conversation,
      conversationId,
      members: [admin, withheld, , remaining],
    } = await createConversation(4, server, peer);
    await admin.socket.sendMessage(conversation.target);
    await withheld.socket.waitForFrame('message');
    await server.context.database.transaction().execute(async transaction => {
      const locked = await LockedConversation.acquire(
        server.context,
        transaction,
        conversationId,
      );
      locked.withholdMessages(withheld.userId);
      await locked.saveChanges();
      await sendSignal(transaction, 'pages_changed', [
        { senderId: remaining.userId, conversationId, messageId: randomUUID() },
      ]);
    });
    await remaining.socket.waitForFrame('pages_changed');

    await admin.socket.sendMessage(conversation.target);
    await waitForMessages(remaining.socket, 2);
    expect(getSequences(await listMessagesAfterPong(withheld.socket))).toEqual([
      3,
    ]);
  });

  test('a notification of release 1.0.0, which has no subjects and no stored row, is applied', async () => {
    const {
      conversationId,
      members: [alice, bob],
    } = await createConversation(2, peer);
    await server.context.pool.query(
      `with inserted as (
      insert into messages (conversation_id, sequence, epoch, event_id, sent_at, sender_id, message_id, ciphertext)
      values ($1, 3, 1, gen_random_uuid(), now(), $2, gen_random_uuid(), 'x')
    )
    update conversations set last_sequence = 3 where id = $1
    returning pg_notify('wardline_v1', format(
      '{"type":"log_appended","writerId":"%s","items":[{"conversationId":"%s","headHash":"%s","range":[3,3]}]}',
      gen_random_uuid(), id, head_hash
    ))`,
      [conversationId, alice.userId],
    );

    expect(await bob.socket.waitForFrame('message')).toMatchObject({
      sequence: 3,
      senderId: alice.userId,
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
}
