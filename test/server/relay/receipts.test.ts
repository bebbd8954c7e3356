import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import { connectAccounts } from '../../support/apiAccount';
import { toIdentity } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createConversation,
  expectRejection,
  insertAccounts,
  readHeads,
  syncPage,
  waitForWatermark,
} from './support';

const server = setUpTestServer();

test('a receipt reaches only the senders of the messages that it covers', async () => {
  const {
    conversation,
    conversationId,
    members: [first, second, reader, bystander],
  } = await createConversation(4, server);
  await first.socket.sendMessage(conversation.target);
  await second.socket.sendMessage(conversation.target);

  reader.socket.sendFrame({ type: 'ack', conversationId, sequence: 3 });
  await waitForWatermark(first.socket, 'delivered', reader, 3);
  reader.socket.sendFrame({ type: 'ack', conversationId, sequence: 4 });
  await waitForWatermark(second.socket, 'delivered', reader, 4);

  for (const [{ socket }, frameCount] of [
    [first, 1],
    [second, 1],
    [bystander, 0],
  ]) {
    expect(await syncPage(socket, conversationId)).toMatchObject({
      delivered: [{ userId: reader.userId, sequence: 4, excludedRanges: [] }],
      read: [],
    });
    expect(socket.getFrames('delivered', 'read')).toHaveLength(frameCount);
  }
});

test('a watermark is clamped to the log, never moves back, and replaces its excluded ranges', async () => {
  const {
    conversation,
    conversationId,
    members: [sender, reader],
  } = await createConversation(2, server);
  await sender.socket.sendMessage(conversation.target);
  await sender.socket.sendMessage(conversation.target);

  reader.socket.sendFrame({
    type: 'read',
    conversationId,
    sequence: 99,
    excludedRanges: [[3, 50]],
  });
  expect(
    await waitForWatermark(sender.socket, 'read', reader, 4),
  ).toMatchObject({ excludedRanges: [[3, 4]] });

  const expected = { sequence: 4, excludedRanges: [[4, 4]] };
  reader.socket.sendFrame({ type: 'read', conversationId, ...expected });
  reader.socket.sendFrame({ type: 'read', conversationId, sequence: 3 });
  const { watermarks } = await sender.socket.waitUntil(
    () => sender.socket.getFrames('read')[1],
  );
  expect(watermarks).toEqual([{ userId: reader.userId, ...expected }]);
  expect(await readHeads(server, reader)).toMatchObject([
    { read: expected, delivered: { sequence: 0 } },
  ]);
});

test("a stranger's receipt is rejected", async () => {
  const { conversationId } = await createConversation(2, server);
  const socket = await connectSocket(
    server,
    (await insertAccounts(server, 1))[0],
  );
  socket.sendFrame({ type: 'ack', conversationId, sequence: 2 });

  expect(await socket.waitForFrame('error')).toMatchObject({
    code: 'not_member',
  });
});

test('a full group rejects one more member, and a receipt round in it costs O(500) frames and few writes', async () => {
  const { conversation, conversationId, members } = await createConversation(
    MAX_GROUP_MEMBER_COUNT,
    server,
  );
  const [sender] = members;
  const [extra] = await insertAccounts(server, 1);
  await connectAccounts(sender, extra);
  const addition = conversation.signAction(sender, {
    type: 'add_members',
    members: [toIdentity(extra)],
  });
  await expectRejection(
    sender.callRoute('changeGroupMembers', {
      conversationId,
      events: [addition],
      sealedKeys: [],
    }),
    'group_full',
  );

  const { counters } = server.relay;
  const initialCounters = { ...counters };
  const { sequence } = await sender.socket.sendMessage(conversation.target);
  for (const { socket } of members) {
    await socket.waitForFrame('message');
    socket.sendFrame({ type: 'ack', conversationId, sequence });
    socket.sendFrame({ type: 'read', conversationId, sequence });
  }
  for (const kind of ['delivered', 'read']) {
    await sender.socket.waitUntil(() => {
      const watermarks = sender.socket
        .getFrames(kind)
        .flatMap(frame => frame.watermarks);
      return (
        new Set(watermarks.map(watermark => watermark.userId)).size ===
        members.length - 1
      );
    });
  }

  expect(counters.sentFrameCount - initialCounters.sentFrameCount).toBeLessThan(
    600,
  );
  expect(
    counters.receiptBatchCount - initialCounters.receiptBatchCount,
  ).toBeLessThan(10);
  expect(
    members.filter(
      ({ socket }) => socket.getFrames('delivered', 'read').length > 0,
    ),
  ).toHaveLength(1);
});
