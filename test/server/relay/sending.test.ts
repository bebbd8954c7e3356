import { randomUUID } from 'node:crypto';
import { MAX_CIPHERTEXT_BYTES } from '@wardline/protocol';
import { generateBase64, readLog } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createChat,
  expectRefusal,
  getSequences,
  insertAccounts,
  listIntegers,
  lockConversation,
  waitForMessages,
} from './support';

const server = setUpTestServer();

test('sender, recipient and sync get the same event', async () => {
  const {
    chat,
    conversationId,
    members: [alice, bob],
  } = await createChat(2, server);
  const fields = {
    ...chat.target,
    ciphertext: generateBase64(MAX_CIPHERTEXT_BYTES),
    quotedMessageId: randomUUID(),
  };
  const event = await alice.socket.sendMessage(fields);

  expect(event).toMatchObject({
    ...fields,
    type: 'message',
    senderId: alice.userId,
    sequence: 3,
  });
  expect(await bob.socket.waitForFrame('message')).toEqual(event);
  expect((await readLog(bob.socket, conversationId)).at(-1)).toEqual(event);
});

test('pipelined sends share batches, keep their order and get gapless sequences', async () => {
  const { chat, members } = await createChat(3, server);
  const initialBatchCount = server.relay.counters.messageBatchCount;
  const confirmations = await Promise.all(
    members.map(({ socket }) =>
      Promise.all(
        listIntegers(0, 100).map(() => socket.sendMessage(chat.target)),
      ),
    ),
  );

  for (const sequences of confirmations.map(getSequences)) {
    expect(sequences).toEqual(
      sequences.toSorted((left, right) => left - right),
    );
  }
  for (const { socket } of members) {
    expect(getSequences(await waitForMessages(socket, 300))).toEqual(
      listIntegers(3, 300),
    );
  }
  expect(
    server.relay.counters.messageBatchCount - initialBatchCount,
  ).toBeLessThan(30);
});

test('refused and repeated sends leave the rest of their batch intact', async () => {
  const {
    chat,
    members: [{ socket }],
  } = await createChat(2, server);
  const repeated = { ...chat.target, messageId: randomUUID() };
  const results = await Promise.all(
    [
      repeated,
      { ...chat.target, epoch: 7 },
      { conversationId: randomUUID(), epoch: 1 },
      repeated,
      chat.target,
    ].map(fields =>
      socket.sendMessage(fields).then(
        event => event.sequence,
        error => error.code,
      ),
    ),
  );

  expect(results).toEqual([3, 'stale_epoch', 'not_member', 3, 4]);
  expect(getSequences(socket.getFrames('already_sent'))).toEqual([3]);
  expect(getSequences(socket.getFrames('message'))).toEqual([3, 4]);
});

test('two senders may use one messageId', async () => {
  const { chat, members } = await createChat(2, server);
  const frame = {
    type: 'send',
    ...chat.target,
    messageId: randomUUID(),
    ciphertext: 'AAAA',
  };
  members.forEach(({ socket }) => socket.sendFrame(frame));

  expect(getSequences(await waitForMessages(members[0].socket, 2))).toEqual([
    3, 4,
  ]);
});

test('already_sent precedes the membership and epoch checks', async () => {
  const {
    chat,
    members: [admin, member],
  } = await createChat(3, server);
  const fields = { ...chat.target, messageId: randomUUID() };
  await member.socket.sendMessage(fields);
  await chat.submitAction(admin, {
    type: 'remove_members',
    userIds: [member.userId],
  });

  expect(await member.socket.sendMessage(fields)).toMatchObject({
    type: 'already_sent',
    sequence: 3,
  });
  await expectRefusal(member.socket.sendMessage(chat.target), 'not_member');
});

test('an epoch accepts messages only once it has its key', async () => {
  const {
    chat,
    members: [admin, leaver],
  } = await createChat(3, server);
  const oldTarget = chat.target;
  await chat.submitAction(leaver, { type: 'leave_group' });
  await expectRefusal(admin.socket.sendMessage(oldTarget), 'stale_epoch');
  await expectRefusal(admin.socket.sendMessage(chat.target), 'stale_epoch');

  await chat.submitAction(admin, null);
  expect(await admin.socket.sendMessage(chat.target)).toMatchObject({
    epoch: 2,
    sequence: 5,
  });
});

test('a stranger and a member of a closed group cannot send', async () => {
  const {
    chat,
    members: [admin],
  } = await createChat(3, server);
  const [stranger] = await insertAccounts(server, 1);
  await expectRefusal(
    (await connectSocket(server, stranger)).sendMessage(chat.target),
    'not_member',
  );

  await chat.submitAction(admin, { type: 'close_group' });
  await expectRefusal(
    admin.socket.sendMessage(chat.target),
    'conversation_closed',
  );
});

test.each([1, 2])(
  "a send in epoch %d that waits behind its sender's removal is refused",
  async epoch => {
    const {
      chat,
      conversationId,
      members: [admin, member],
    } = await createChat(3, server);
    const lock = await lockConversation(server, conversationId);
    const removal = chat.submitAction(admin, {
      type: 'remove_members',
      userIds: [member.userId],
    });
    await lock.waitForWaiters(1);
    const refusal = expectRefusal(
      member.socket.sendMessage({ conversationId, epoch }),
      'not_member',
    );
    await lock.waitForWaiters(2);
    await lock.release();

    await Promise.all([removal, refusal]);
  },
);

test("every member of a large group gets concurrent senders' messages in one order", async () => {
  const { chat, members } = await createChat(100, server);
  await Promise.all(
    members.slice(0, 8).map(async ({ socket }) => {
      for (let round = 0; round < 5; round++) {
        await socket.sendMessage(chat.target);
      }
    }),
  );

  for (const { socket } of members) {
    expect(getSequences(await waitForMessages(socket, 40))).toEqual(
      listIntegers(3, 40),
    );
  }
});
