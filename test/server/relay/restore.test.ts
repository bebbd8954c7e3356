import { encodeControlEventBody } from '@wardline/protocol';
import {
  connectAccounts,
  generateIdentity,
  registerApiAccount,
} from '../../support/apiAccount';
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
  insertAccounts,
  readHeads,
} from './support';

const server = setUpTestServer();

function uploadEvents(caller, conversationId, events) {
  return caller.callRoute('restoreControlEvents', { conversationId, events });
}

test('members restore a lost chain concurrently, and those removed or suspended stay out', async () => {
  const {
    conversation,
    conversationId,
    members: [admin, member, removed, suspended],
  } = await createConversation(4, server);
  const conflictingEvent = conversation.signAction(admin, {
    type: 'close_group',
  });
  await conversation.submitAction(admin, {
    type: 'remove_members',
    userIds: [removed.userId],
  });
  await registerApiAccount(server, { phone: suspended.phone });
  await conversation.syncChain(admin.socket);
  await conversation.submitAction(admin, null);
  const lostLog = await readLog(member.socket, conversationId);
  const events = lostLog.map(event => event.control);
  await server.context.pool.query('delete from conversations where id = $1', [
    conversationId,
  ]);

  const [stranger] = await insertAccounts(server, 1);
  await expectRejection(
    uploadEvents(stranger, conversationId, events),
    'not_member',
  );
  await expectRejection(
    uploadEvents(member, conversationId, events.slice(1)),
    'stale_chain',
  );
  await Promise.all([
    uploadEvents(member, conversationId, events),
    uploadEvents(admin, conversationId, events),
    uploadEvents(admin, conversationId, events.slice(0, 2)),
  ]);

  expect(
    (await readLog(member.socket, conversationId)).map(event => event.control),
  ).toEqual(events);
  expect(
    await member.socket.requestSync(conversationId, lostLog.at(-1)),
  ).toMatchObject({ type: 'log_reset', chainLength: 6 });
  await expectRejection(
    uploadEvents(admin, conversationId, [conflictingEvent]),
    'stale_chain',
  );
  await expectRejection(
    removed.socket.sendMessage(conversation.target),
    'not_member',
  );
  expect(await server.relay.countSuspendedGroups(suspended.userId)).toBe(1);
  const message = await admin.socket.sendMessage(conversation.target);
  expect(await member.socket.waitForFrame('message')).toEqual(message);
});

test('a sequence that a restored log reuses is pushed again', async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob],
  } = await createConversation(2, server);
  const events = (await readLog(alice.socket, conversationId)).map(
    event => event.control,
  );
  await alice.socket.sendMessage(conversation.target);
  await server.context.pool.query(
    'with lost as (delete from messages where conversation_id = $1) delete from conversations where id = $1',
    [conversationId],
  );
  await uploadEvents(bob, conversationId, events);

  const { eventId } = await alice.socket.sendMessage(conversation.target);
  expect(
    await bob.socket.waitForFrame(
      'message',
      frame => frame.eventId === eventId,
    ),
  ).toMatchObject({ sequence: 3 });
});

test('a suspension that the server did not author is rejected', async () => {
  const {
    conversation,
    conversationId,
    members: [admin, member],
  } = await createConversation(3, server);
  const body = encodeControlEventBody(
    conversationId,
    conversation.chain,
    null,
    {
      type: 'suspend_membership',
      userId: admin.userId,
      reason: 'revoked',
    },
  );

  await expectRejection(
    uploadEvents(member, conversationId, [
      { body, signature: generateBase64(64) },
    ]),
    'invalid_signature',
  );
});

/** Signs a chain that the server has never seen. */
function signLostChain(author, actions, conversation = new RawConversation()) {
  const events = actions.flatMap(action => {
    const { submission, chain } = conversation.prepareSubmission(
      author,
      action,
    );
    conversation.chain = chain;
    return submission.events;
  });
  return { conversation, conversationId: conversation.conversationId, events };
}

function describeGroup(...members) {
  return {
    type: 'create_conversation',
    kind: 'group',
    members: members.map(toIdentity),
    titleCommitment: generateBase64(32),
  };
}

async function countVisibleRecords(viewer, { userId }) {
  const input = { userIds: [userId] };
  const { profiles } = await viewer.callRoute('queryProfiles', input);
  const { keys } = await viewer.callRoute('queryKeys', input);
  return profiles.length + keys.length;
}

test('an uploaded admission of a stranger has no effect until their device claims it', async () => {
  const [uploader] = await insertAccounts(server, 1);
  const {
    conversation: otherConversation,
    members: [stranger],
  } = await createConversation(2, server);
  const socket = await connectSocket(server, uploader);
  const { conversation, conversationId, events } = signLostChain(uploader, [
    describeGroup(uploader, stranger),
  ]);
  await uploadEvents(uploader, conversationId, events);
  await socket.sendMessage(conversation.target);
  // Pushes keep their order, so this response would follow any frame of the uploaded group.
  await stranger.socket.sendMessage(otherConversation.target);

  expect(await countVisibleRecords(uploader, stranger)).toBe(0);
  expect(
    JSON.stringify([stranger.socket.frames, await readHeads(server, stranger)]),
  ).not.toContain(conversationId);

  expect(await readLog(stranger.socket, conversationId)).toHaveLength(3);
  expect(await countVisibleRecords(uploader, stranger)).toBe(2);
  const { eventId } = await socket.sendMessage(conversation.target);
  await stranger.socket.waitForFrame(
    'message',
    frame => frame.eventId === eventId,
  );
});

test("naming a user's connection as the author, or approving the user, reveals nothing", async () => {
  const [uploader] = await insertAccounts(server, 1);
  const [user, colleague] = await insertAccounts(server, 2);
  const author = generateIdentity(colleague.userId);
  const { conversation, conversationId, events } = signLostChain(author, [
    describeGroup(author, uploader, generateIdentity(user.userId)),
  ]);
  await uploadEvents(uploader, conversationId, events);
  await conversation.syncChain(await connectSocket(server, uploader));
  expect(await server.relay.countSuspendedGroups(user.userId)).toBe(0);
  await conversation.submitAction(uploader, {
    type: 'approve_member',
    ...toIdentity(user),
  });

  expect(await countVisibleRecords(uploader, user)).toBe(0);
  expect(await countVisibleRecords(uploader, colleague)).toBe(0);
  expect(await readHeads(server, user)).toEqual([]);
});

test('a pending admission is offered once its inviter is a connection again', async () => {
  const [inviter] = await insertAccounts(server, 1);
  const [member] = await insertAccounts(server, 1);
  const { conversationId, events } = signLostChain(inviter, [
    describeGroup(inviter, member),
  ]);
  await uploadEvents(inviter, conversationId, events);
  await connectAccounts(inviter, member);
  expect(await readHeads(server, member)).toMatchObject([{ conversationId }]);
});
