import { findMember } from '@wardline/protocol';
import { deleteAccount } from '../../../server/src/accounts/operatorService';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import {
  RawConversation,
  readLog,
  toIdentity,
} from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  connectSocket,
  createConversation,
  expectRejection,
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
    conversation,
    conversationId,
    members: [alice, oldDevice],
  } = await createConversation(2, server);
  await alice.socket.sendMessage(conversation.target);
  await alice.socket.sendMessage(conversation.target);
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
  await conversation.syncChain(alice.socket);
  await expectRejection(
    alice.socket.sendMessage(conversation.target),
    'recipient_unconfirmed',
  );
  const bobSocket = await connectSocket(server, bob);
  expect(await readHeads(server, bob)).toEqual([]);
  expect(
    await server.relay.filterVisibleMembers(bob.userId, [alice.userId]),
  ).toEqual([]);
  await expectRejection(bobSocket.requestSync(conversationId), 'not_member');
  await expectRejection(
    bobSocket.sendMessage(conversation.target),
    'not_member',
  );

  const approval = { type: 'approve_member', ...toIdentity(bob) };
  await expectRejection(
    conversation.submitAction(alice, approval),
    'not_connected',
  );
  const {
    contacts: [{ connectionId }],
  } = await alice.callRoute('listContacts');
  await alice.callRoute('confirmConnection', {
    connectionId,
    identityPublicKey: bob.identityPublicKey,
  });
  await expectRejection(
    RawConversation.create('direct', bob, [alice]),
    'conversation_exists',
  );
  await conversation.submitAction(alice, approval);
  const message = await alice.socket.sendMessage(conversation.target);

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
    conversation,
    members: [oldDevice, successor],
  } = await createConversation(3, server);
  await registerAgain(oldDevice);
  const admin = await registerAgain(oldDevice);
  expect(await server.relay.countSuspendedGroups(admin.userId)).toBe(1);

  await conversation.syncChain(successor.socket);
  await conversation.submitAction(successor, {
    type: 'approve_member',
    ...toIdentity(admin),
  });
  expect(await server.relay.countSuspendedGroups(admin.userId)).toBe(0);
  expect(
    await (await connectSocket(server, admin)).sendMessage(conversation.target),
  ).toMatchObject({ sequence: 6 });
});

test('a new device does not inherit a group that the old one left', async () => {
  const {
    conversation,
    members: [, leaver],
  } = await createConversation(3, server);
  await conversation.submitAction(leaver, { type: 'leave_group' });

  expect(await readHeads(server, await registerAgain(leaver))).toEqual([]);
});

test('a direct conversation without an active member can be replaced', async () => {
  const { members } = await createConversation(2, server);
  const [alice, bob] = await Promise.all(members.map(registerAgain));
  await connectAccounts(alice, bob);
  const { conversationId } = await RawConversation.create('direct', alice, [
    bob,
  ]);

  expect(await readHeads(server, bob)).toMatchObject([{ conversationId }]);
});

test('a key that is admitted while its account registers again is suspended', async () => {
  const [admin, member] = await insertAccounts(server, 2);
  const conversation = await RawConversation.create('group', admin, []);
  const lock = await lockConversation(server, conversation.conversationId);
  const addition = conversation.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(member)],
  });
  await lock.waitForWaiters(1);
  const registration = registerAgain(member);
  await lock.waitForWaiters(2);
  await lock.release();
  await Promise.all([addition, registration]);

  await conversation.syncChain(await connectSocket(server, admin));
  expect(findMember(conversation.chain, member.userId)).toBeUndefined();
  expect(conversation.chain.suspendedMembers).toMatchObject([
    toIdentity(member),
  ]);
});

test('deleting a suspended account closes its direct conversation', async () => {
  const {
    conversation,
    members: [alice, bob],
  } = await createConversation(2, server);
  await registerAgain(bob);
  await deleteAccount(server.context, bob.userId);

  await conversation.syncChain(alice.socket);
  expect(conversation.chain).toMatchObject({
    isClosed: true,
    suspendedMembers: [],
  });
  await expectRejection(
    alice.socket.sendMessage(conversation.target),
    'conversation_closed',
  );
});
