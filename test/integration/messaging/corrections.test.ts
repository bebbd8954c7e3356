import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { listPinnedMessages } from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { groupReactions } from '../../../src/services/features/reactions/reactions';
import { setUpTestDevices } from '../../support/testDevices';
import { createActionSender, getUnreadCount } from './support';

const { createPair, createDevice } = setUpTestDevices();

test('a correction is unread for someone who read the original, and counts once for someone who did not', async () => {
  const { alice, bob } = await createPair();
  const carol = await createDevice('Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const sendAction = createActionSender(groupId, [alice, bob, carol]);
  const { messageId: targetMessageId } = await alice.sendText(
    groupId,
    'Give 50 mg',
    { mentionedUserIds: [bob.userId] },
  );
  await bob.waitForMessage(groupId, targetMessageId);
  bob.readTimeline(groupId);

  await sendAction(alice, { kind: 'edit', targetMessageId, text: 'Give 5 mg' });
  expect(
    [alice, bob, carol].map(device => getUnreadCount(device, groupId)),
  ).toEqual([0, 1, 1]);
  expect(bob.session.chatList.getChatSummary(groupId).mentionCount).toBe(1);
  expect(bob.listMessages(groupId)).toMatchObject([
    {
      content: { text: 'Give 5 mg' },
      isUnread: true,
      edit: { earlierRevisions: [{ text: 'Give 50 mg' }] },
    },
  ]);
  expect(
    alice.session.delivery.getDeliveryStatus(alice.listMessages(groupId)[0]!)
      ?.readCount,
  ).toBe(0);

  await sendAction(alice, { kind: 'delete', targetMessageId });
  expect([bob, carol].map(device => getUnreadCount(device, groupId))).toEqual([
    0, 0,
  ]);
});

test('every device ignores an action whose sender is not authorised', async () => {
  const { alice: admin, bob: author } = await createPair();
  const member = await createDevice('Carol');
  const devices = [admin, author, member];
  const groupId = await createGroup(admin, 'Ward 7', [author, member]);
  const sendAction = createActionSender(groupId, devices);
  const { messageId: targetMessageId } = await author.sendText(
    groupId,
    'Give 5 mg',
  );

  await sendAction(admin, {
    kind: 'edit',
    targetMessageId,
    text: 'Give 500 mg',
  });
  await sendAction(member, {
    kind: 'edit',
    targetMessageId,
    text: 'Give 500 mg',
  });
  await sendAction(member, { kind: 'delete', targetMessageId });
  await sendAction(author, {
    kind: 'pin',
    messageId: targetMessageId,
    isPinned: true,
  });
  await sendAction(member, { kind: 'set_expiry', expiryDays: 1 });
  for (const device of devices) {
    expect(device.listTexts(groupId)).toEqual(['Give 5 mg']);
    expect(
      device.session.conversationSettings.getSettings(groupId),
    ).toMatchObject({
      expiryDays: null,
      pinnedMessageIds: [],
    });
  }

  await sendAction(admin, { kind: 'delete', targetMessageId });
  for (const device of devices) {
    expect(device.listMessages(groupId)[0]?.content).toEqual({
      kind: 'deleted',
      reason: 'admin',
    });
  }
});

test('neither member in a direct conversation can delete the other’s message for everyone', async () => {
  const { alice, bob, conversationId } = await createPair();
  const sendAction = createActionSender(conversationId, [alice, bob]);
  const first = await alice.sendText(conversationId, 'First');
  const second = await bob.sendText(conversationId, 'Second');
  await sendAction(bob, { kind: 'delete', targetMessageId: first.messageId });
  await sendAction(alice, {
    kind: 'delete',
    targetMessageId: second.messageId,
  });
  expect(alice.listTexts(conversationId)).toEqual(['First', 'Second']);
  expect(bob.listTexts(conversationId)).toEqual(['First', 'Second']);
});

test('actions on an unsent message show at once, survive a restart and reach the other device', async () => {
  const { alice, bob, conversationId } = await createPair();
  alice.setOnline(false);
  const { composer } = alice.session;
  const messageId = composer.sendText(
    { conversationId, caseId: null },
    'Bed 3',
  );
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Bed 4',
  });
  composer.sendAction(conversationId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '✅',
  });
  composer.sendAction(conversationId, {
    kind: 'pin',
    messageId,
    isPinned: true,
  });
  await alice.restartApp();

  function expectActionsApplied({ session }: typeof alice) {
    const [message] = listPinnedMessages(session, conversationId);
    expect(message?.content).toEqual({ kind: 'text', text: 'Bed 4' });
    expect(groupReactions(session, message!)).toEqual([
      { emoji: '✅', userIds: [alice.userId] },
    ]);
  }
  expectActionsApplied(alice);
  alice.setOnline(true);
  await syncDevices(conversationId, [alice, bob]);
  [alice, bob].forEach(expectActionsApplied);
});

test('an archived conversation returns with a message, unless it is muted and the message does not bypass mute', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { chatList } = bob.session;
  async function isArchivedAfterMessage(options = {}) {
    chatList.setFlag(conversationId, 'archived', true);
    const { messageId } = await alice.sendText(
      conversationId,
      'Update',
      options,
    );
    await bob.waitForMessage(conversationId, messageId);
    return chatList.listChatIds({ isArchived: true }).includes(conversationId);
  }
  expect(await isArchivedAfterMessage()).toBe(false);
  chatList.setMutedUntil(conversationId, Number.MAX_SAFE_INTEGER);
  expect(await isArchivedAfterMessage()).toBe(true);
  expect(await isArchivedAfterMessage({ isUrgent: true })).toBe(false);
});
