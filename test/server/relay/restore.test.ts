import { encodeControlEventBody } from '@wardline/protocol';
import { registerApiAccount } from '../../support/apiAccount';
import { generateBase64, readLog } from '../../support/rawConversation';
import {
  createChat,
  expectRefusal,
  insertAccounts,
  useTestServer,
} from './support';

const server = useTestServer();

function uploadEvents(caller, conversationId, events) {
  return caller.callRoute('restoreControlEvents', { conversationId, events });
}

test('members restore a lost chain concurrently, and those removed or suspended stay out', async () => {
  const {
    chat,
    conversationId,
    members: [admin, member, removed, suspended],
  } = await createChat(4, server);
  const conflictingEvent = chat.signAction(admin, { type: 'close_group' });
  await chat.submitAction(admin, {
    type: 'remove_members',
    userIds: [removed.userId],
  });
  await registerApiAccount(server, { phone: suspended.phone });
  await chat.syncChain(admin.socket);
  await chat.submitAction(admin, null);
  const lostLog = await readLog(member.socket, conversationId);
  const events = lostLog.map(event => event.control);
  await server.context.pool.query('delete from conversations where id = $1', [
    conversationId,
  ]);

  const [stranger] = await insertAccounts(server, 1);
  await expectRefusal(
    uploadEvents(stranger, conversationId, events),
    'not_member',
  );
  await expectRefusal(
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
  await expectRefusal(
    uploadEvents(admin, conversationId, [conflictingEvent]),
    'stale_chain',
  );
  await expectRefusal(removed.socket.sendMessage(chat.target), 'not_member');
  expect(await server.relay.countSuspendedGroups(suspended.userId)).toBe(1);
  const message = await admin.socket.sendMessage(chat.target);
  expect(await member.socket.waitForFrame('message')).toEqual(message);
});

test('a sequence that a restored log reuses is pushed again', async () => {
  const {
    chat,
    conversationId,
    members: [alice, bob],
  } = await createChat(2, server);
  const events = (await readLog(alice.socket, conversationId)).map(
    event => event.control,
  );
  await alice.socket.sendMessage(chat.target);
  await server.context.pool.query(
    'with lost as (delete from messages where conversation_id = $1) delete from conversations where id = $1',
    [conversationId],
  );
  await uploadEvents(bob, conversationId, events);

  const { eventId } = await alice.socket.sendMessage(chat.target);
  expect(
    await bob.socket.waitForFrame(
      'message',
      frame => frame.eventId === eventId,
    ),
  ).toMatchObject({ sequence: 3 });
});

test('a suspension that the server did not author is refused', async () => {
  const {
    chat,
    conversationId,
    members: [admin, member],
  } = await createChat(3, server);
  const body = encodeControlEventBody(conversationId, chat.chain, null, {
    type: 'suspend_membership',
    userId: admin.userId,
    reason: 'revoked',
  });

  await expectRefusal(
    uploadEvents(member, conversationId, [
      { body, signature: generateBase64(64) },
    ]),
    'invalid_signature',
  );
});
