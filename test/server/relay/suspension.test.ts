import { findMember } from '@wardline/protocol';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import {
  RawConversation,
  readLog,
  toIdentity,
} from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createChat,
  expectRefusal,
  insertAccounts,
  lockConversation,
  readHeads,
  waitForWatermark,
} from './support';

const server = setUpTestServer();

function registerAgain({ phone }) {
  return registerApiAccount(server, { phone });
}

test('a new device sees nothing until approved, and what the old key missed is never delivered or read', async () => {
  const {
    chat,
    conversationId,
    members: [alice, oldDevice],
  } = await createChat(2, server);
  await alice.socket.sendMessage(chat.target);
  await alice.socket.sendMessage(chat.target);
  oldDevice.socket.sendFrame({ type: 'ack', conversationId, sequence: 3 });
  await waitForWatermark(alice.socket, 'delivered', oldDevice, 3);

  const bob = await registerAgain(oldDevice);
  await oldDevice.socket.waitForClose();
  expect(oldDevice.socket.frames.at(-1)).toMatchObject({
    code: 'session_replaced',
  });
  expect(
    await waitForWatermark(alice.socket, 'delivered', bob, 5),
  ).toMatchObject({ excludedRanges: [[4, 5]] });
  await chat.syncChain(alice.socket);
  await expectRefusal(
    alice.socket.sendMessage(chat.target),
    'recipient_unconfirmed',
  );
  const bobSocket = await connectSocket(server, bob);
  expect(await readHeads(server, bob)).toEqual([]);
  expect(
    await server.relay.filterFellowMembers(bob.userId, [alice.userId]),
  ).toEqual([]);
  await expectRefusal(bobSocket.requestSync(conversationId), 'not_member');
  await expectRefusal(bobSocket.sendMessage(chat.target), 'not_member');

  const approval = { type: 'approve_member', ...toIdentity(bob) };
  await expectRefusal(chat.submitAction(alice, approval), 'not_connected');
  const {
    contacts: [{ connectionId }],
  } = await alice.callRoute('listContacts');
  await alice.callRoute('confirmConnection', {
    connectionId,
    identityPublicKey: bob.identityPublicKey,
  });
  await expectRefusal(
    RawConversation.create('direct', bob, [alice]),
    'conversation_exists',
  );
  await chat.submitAction(alice, approval);
  const message = await alice.socket.sendMessage(chat.target);

  const emptyWatermark = { sequence: 0, excludedRanges: [] };
  expect(await readHeads(server, bob)).toMatchObject([
    { delivered: emptyWatermark, read: emptyWatermark },
  ]);
  const log = Object.groupBy(
    await readLog(bobSocket, conversationId),
    event => event.type,
  );
  expect(log.message).toEqual([message]);
  expect(log.group_key.map(event => event.sealedKey !== null)).toEqual([
    false,
    true,
  ]);

  bobSocket.sendFrame({ type: 'ack', conversationId, sequence: 8 });
  bobSocket.sendFrame({ type: 'read', conversationId, sequence: 8 });
  expect(
    await waitForWatermark(alice.socket, 'delivered', bob, 8),
  ).toMatchObject({ excludedRanges: [[4, 5]] });
  expect(await waitForWatermark(alice.socket, 'read', bob, 8)).toMatchObject({
    excludedRanges: [[1, 5]],
  });
});

test('the oldest member succeeds a re-registered admin, and approves it without a connection', async () => {
  const {
    chat,
    members: [oldDevice, successor],
  } = await createChat(3, server);
  await registerAgain(oldDevice);
  const admin = await registerAgain(oldDevice);
  expect(await server.relay.countSuspendedGroups(admin.userId)).toBe(1);

  await chat.syncChain(successor.socket);
  await chat.submitAction(successor, {
    type: 'approve_member',
    ...toIdentity(admin),
  });
  expect(await server.relay.countSuspendedGroups(admin.userId)).toBe(0);
  expect(
    await (await connectSocket(server, admin)).sendMessage(chat.target),
  ).toMatchObject({ sequence: 6 });
});

test('a new device does not inherit a group that the old one left', async () => {
  const {
    chat,
    members: [, leaver],
  } = await createChat(3, server);
  await chat.submitAction(leaver, { type: 'leave_group' });

  expect(await readHeads(server, await registerAgain(leaver))).toEqual([]);
});

test('a direct chat without an active member can be replaced', async () => {
  const { members } = await createChat(2, server);
  const [alice, bob] = await Promise.all(members.map(registerAgain));
  await connectAccounts(alice, bob);
  const { conversationId } = await RawConversation.create('direct', alice, [
    bob,
  ]);

  expect(await readHeads(server, bob)).toMatchObject([{ conversationId }]);
});

test('a key that is admitted while its account registers again is suspended', async () => {
  const [admin, member] = await insertAccounts(server, 2);
  const chat = await RawConversation.create('group', admin, []);
  const lock = await lockConversation(server, chat.conversationId);
  const addition = chat.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(member)],
  });
  await lock.waitForWaiters(1);
  const registration = registerAgain(member);
  await lock.waitForWaiters(2);
  await lock.release();
  await Promise.all([addition, registration]);

  await chat.syncChain(await connectSocket(server, admin));
  expect(findMember(chat.chain, member.userId)).toBeUndefined();
  expect(chat.chain.suspendedMembers).toMatchObject([toIdentity(member)]);
});

test('deleting a suspended account closes its direct chat', async () => {
  const {
    chat,
    members: [alice, bob],
  } = await createChat(2, server);
  await (await registerAgain(bob)).callRoute('deleteAccount');

  await chat.syncChain(alice.socket);
  expect(chat.chain).toMatchObject({ isClosed: true, suspendedMembers: [] });
  await expectRefusal(
    alice.socket.sendMessage(chat.target),
    'conversation_closed',
  );
});
