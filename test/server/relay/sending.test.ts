import { randomUUID } from 'node:crypto';
import { MAX_CIPHERTEXT_BYTES } from '@wardline/protocol';
import { generateBase64, readLog } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createConversation,
  expectRejection,
  getSequences,
  insertAccounts,
  listIntegers,
  lockConversation,
  waitForMessages,
} from './support';

const server = setUpTestServer();

test('sender, recipient and sync get the same event', async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob],
  } = await createConversation(2, server);
  const fields = {
    ...conversation.target,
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
  const { conversation, members } = await createConversation(3, server);
  const initialBatchCount = server.relay.counters.messageBatchCount;
  const confirmations = await Promise.all(
    members.map(({ socket }) =>
      Promise.all(
        listIntegers(0, 100).map(() => socket.sendMessage(conversation.target)),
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

test('rejected and repeated sends leave the rest of their batch intact', async () => {
  const {
    conversation,
    members: [{ socket }],
  } = await createConversation(2, server);
  const repeated = { ...conversation.target, messageId: randomUUID() };
  const results = await Promise.all(
    [
      repeated,
      { ...conversation.target, epoch: 7 },
      { conversationId: randomUUID(), epoch: 1 },
      repeated,
      conversation.target,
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
  const { conversation, members } = await createConversation(2, server);
  const frame = {
    type: 'send',
    ...conversation.target,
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
    conversation,
    members: [admin, member],
  } = await createConversation(3, server);
  const fields = { ...conversation.target, messageId: randomUUID() };
  await member.socket.sendMessage(fields);
  await conversation.submitAction(admin, {
    type: 'remove_members',
    userIds: [member.userId],
  });

  expect(await member.socket.sendMessage(fields)).toMatchObject({
    type: 'already_sent',
    sequence: 3,
  });
  await expectRejection(
    member.socket.sendMessage(conversation.target),
    'not_member',
  );
});

test('an epoch accepts messages only once it has its key', async () => {
  const {
    conversation,
    members: [admin, leaver],
  } = await createConversation(3, server);
  const oldTarget = conversation.target;
  await conversation.submitAction(leaver, { type: 'leave_group' });
  await expectRejection(admin.socket.sendMessage(oldTarget), 'stale_epoch');
  await expectRejection(
    admin.socket.sendMessage(conversation.target),
    'stale_epoch',
  );

  await conversation.submitAction(admin, null);
  expect(await admin.socket.sendMessage(conversation.target)).toMatchObject({
    epoch: 2,
    sequence: 5,
  });
});

test('a stranger and a member of a closed group cannot send', async () => {
  const {
    conversation,
    members: [admin],
  } = await createConversation(3, server);
  const [stranger] = await insertAccounts(server, 1);
  await expectRejection(
    (await connectSocket(server, stranger)).sendMessage(conversation.target),
    'not_member',
  );

  await conversation.submitAction(admin, { type: 'close_group' });
  await expectRejection(
    admin.socket.sendMessage(conversation.target),
    'conversation_closed',
  );
});

test.each([1, 2])(
  "a send in epoch %d that waits behind its sender's removal is rejected",
  async epoch => {
    const {
      conversation,
      conversationId,
      members: [admin, member],
    } = await createConversation(3, server);
    const lock = await lockConversation(server, conversationId);
    const removal = conversation.submitAction(admin, {
      type: 'remove_members',
      userIds: [member.userId],
    });
    await lock.waitForWaiters(1);
    const rejection = expectRejection(
      member.socket.sendMessage({ conversationId, epoch }),
      'not_member',
    );
    await lock.waitForWaiters(2);
    await lock.release();

    await Promise.all([removal, rejection]);
  },
);

test("every member of a large group gets concurrent senders' messages in one order", async () => {
  const { conversation, members } = await createConversation(100, server);
  await Promise.all(
    members.slice(0, 8).map(async ({ socket }) => {
      for (let round = 0; round < 5; round++) {
        await socket.sendMessage(conversation.target);
      }
    }),
  );

  for (const { socket } of members) {
    expect(getSequences(await waitForMessages(socket, 40))).toEqual(
      listIntegers(3, 40),
    );
  }
});
