import { createGroup } from '../../../dev/headless/scenarios';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { setUpTestDevices } from '../../support/testDevices';
import { expectWorkingConversation, waitForMembers } from '../restore/support';

const { createDevice, createPair } = setUpTestDevices();

/** Bob receives `conversationId`'s next rotation with an invalid signature. */
async function createFaultyPair(createConversation) {
  const interceptor = createFrameInterceptor();
  const pair = await createPair(
    {},
    { overridePlatform: interceptor.overridePlatform },
  );
  const conversationId = await createConversation(pair);
  const corruptEvent = event =>
    event.type === 'group_key' && event.conversationId === conversationId
      ? {
          ...event,
          control: {
            ...event.control,
            signature: Buffer.alloc(64).toString('base64'),
          },
        }
      : event;
  interceptor.mapServerFrame = frame =>
    frame.type === 'sync_page'
      ? { ...frame, events: frame.events.map(corruptEvent) }
      : corruptEvent(frame);
  await pair.alice.session.submitControlChange(conversationId, () => ({}));
  await pair.bob.waitUntil(
    ({ composer }) =>
      composer.getSendRestriction(conversationId) === 'invalid_chain',
  );
  return { ...pair, conversationId };
}

test('20 members leave at once, while an admin removes one of them and renames the group', async () => {
  const admin = await createDevice('Admin');
  const members = [];
  for (let index = 0; index < 20; index++) {
    members.push(await createDevice(`Member ${index}`));
  }
  const groupId = await createGroup(admin, 'Ward 7', members);

  const results = await Promise.allSettled([
    admin.session.groups.removeMembers(groupId, [members[19].userId]),
    admin.session.groups.renameGroup(groupId, 'Ward 8'),
    ...members.map(member => member.session.groups.leaveGroup(groupId)),
  ]);
  expect(
    results.flatMap(result => result.reason?.code ?? result.reason ?? []),
  ).toEqual([]);
  await waitForMembers(admin, groupId, [admin]);
  expect(admin.session.conversations.getConversation(groupId).title.text).toBe(
    'Ward 8',
  );
});

test('a group with an invalid chain can be left', async () => {
  const { alice, bob, conversationId } = await createFaultyPair(pair =>
    createGroup(pair.alice, 'Ward 7', [pair.bob]),
  );

  await bob.session.groups.leaveGroup(conversationId);
  await bob.session.groups.leaveGroup(conversationId);
  await waitForMembers(alice, conversationId, [alice]);
  await bob.restartApp();
  await bob.syncConversation(conversationId);
  const { composer, conversationDeletion } = bob.session;
  expect(composer.getSendRestriction(conversationId)).toBe('not_member');
  expect(conversationDeletion.isConversationDeletable(conversationId)).toBe(
    true,
  );
});

test('a direct conversation with an invalid chain can be started again', async () => {
  const { alice, bob, conversationId } = await createFaultyPair(
    pair => pair.conversationId,
  );

  const newId = await bob.session.directConversations.openDirectConversation(
    alice.userId,
  );
  expect(newId).not.toBe(conversationId);
  await expectWorkingConversation(newId, [bob, alice]);
  await alice.syncConversation(conversationId);
  const { composer, directConversations } = alice.session;
  expect(composer.getSendRestriction(conversationId)).toBe(
    'conversation_closed',
  );
  expect(directConversations.findDirectConversation(bob.userId)).toBe(newId);
});
