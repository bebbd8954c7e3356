import { randomUUID } from 'node:crypto';
import {
  generateBase64,
  RawConversation,
  readLog,
  toIdentity,
} from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createConversation,
  expectRejection,
  getSequences,
  insertAccounts,
  readHeads,
  syncPage,
} from './support';

const server = setUpTestServer({
  limits: { maxSyncPageEventCount: 4, maxSyncPageBytes: 20_000 },
});

test('pages are bounded by count and by bytes, and an oversized event gets its own page', async () => {
  const {
    conversation,
    conversationId,
    members: [{ socket }],
  } = await createConversation(2, server);
  for (const byteCount of [3, 3, 3, 9000, 9000, 30_000, 3]) {
    await socket.sendMessage({
      ...conversation.target,
      ciphertext: generateBase64(byteCount),
    });
  }

  const pages = [await syncPage(socket, conversationId)];
  while (pages.at(-1).hasMore) {
    pages.push(await syncPage(socket, conversationId, pages.at(-1).cursor));
  }
  expect(pages.map(page => getSequences(page.events))).toEqual([
    [1, 2, 3, 4],
    [5, 6],
    [7],
    [8],
    [9],
  ]);
  const { cursor } = pages.at(-1);
  expect(await syncPage(socket, conversationId, cursor)).toMatchObject({
    events: [],
    cursor,
    hasMore: false,
  });
});

test('a member gets every control event, but messages and keys only from its periods of membership', async () => {
  const [admin, member] = await insertAccounts(server, 2);
  const conversation = await RawConversation.create('group', admin, []);
  const adminSocket = await connectSocket(server, admin);
  const memberSocket = await connectSocket(server, member);
  const addition = { type: 'add_members', members: [toIdentity(member)] };
  const messages = [await adminSocket.sendMessage(conversation.target)];
  for (const action of [
    addition,
    { type: 'remove_members', userIds: [member.userId] },
    addition,
  ]) {
    await conversation.submitAction(admin, action);
    messages.push(await adminSocket.sendMessage(conversation.target));
  }

  const log = Object.groupBy(
    await readLog(memberSocket, conversation.conversationId),
    event => event.type,
  );
  expect(log.member_changed).toHaveLength(4);
  expect(log.group_key.map(event => event.sealedKey !== null)).toEqual([
    false,
    true,
    false,
    true,
  ]);
  expect(log.message).toEqual([messages[1], messages[3]]);
  expect(memberSocket.getFrames('message')).toEqual(log.message);
});

test("a former member's log, live and synced, ends at its removal", async () => {
  const {
    conversation,
    conversationId,
    members: [admin, former],
  } = await createConversation(3, server);
  await admin.socket.sendMessage(conversation.target);
  await conversation.submitAction(admin, {
    type: 'remove_members',
    userIds: [former.userId],
  });
  await admin.socket.sendMessage(conversation.target);

  const log = await readLog(former.socket, conversationId);
  expect(getSequences(log)).toEqual([1, 2, 3, 4]);
  expect(
    former.socket.getFrames('message', 'member_changed', 'group_key').slice(-2),
  ).toEqual(log.slice(2));
  expect(await readHeads(server, former)).toMatchObject([
    { conversationId, cursor: { sequence: 4, eventId: log[3].eventId } },
  ]);
});

test('an unrecognised cursor or conversation resets the log, and a stranger is rejected', async () => {
  const {
    conversation,
    conversationId,
    members: [{ socket }],
  } = await createConversation(2, server);
  for (const sequence of [1, 2, 3, 2 ** 31 - 1]) {
    expect(
      await socket.requestSync(conversationId, {
        sequence,
        eventId: randomUUID(),
      }),
    ).toMatchObject({
      type: 'log_reset',
      chainLength: 2,
      chainHeadHash: conversation.chain.headHash,
    });
  }
  expect(await socket.requestSync(randomUUID())).toMatchObject({
    type: 'log_reset',
    chainLength: 0,
    chainHeadHash: null,
  });

  const [stranger] = await insertAccounts(server, 1);
  await expectRejection(
    (await connectSocket(server, stranger)).requestSync(conversationId),
    'not_member',
  );
});

test('ready is the first frame, and every event after its head is pushed', async () => {
  const {
    conversation,
    members: [sender, recipient],
  } = await createConversation(2, server);
  let isSending = true;
  const sending = (async () => {
    while (isSending) {
      await sender.socket.sendMessage(conversation.target);
    }
  })();

  for (let attempt = 0; attempt < 20; attempt++) {
    const socket = await connectSocket(server, recipient);
    const [ready] = socket.frames;
    expect(ready).toMatchObject({
      type: 'ready',
      prekeyId: recipient.prekey.prekeyId,
    });
    const { sequence } = ready.conversations[0].cursor;
    expect(
      await socket.waitForFrame('message', frame => frame.sequence > sequence),
    ).toMatchObject({ sequence: sequence + 1 });
    await socket.close();
  }
  isSending = false;
  await sending;
});
