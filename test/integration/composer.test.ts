import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../support/testDevices';

const { createPair, createDevice } = setUpTestDevices();

test('a draft and its quote survive a restart, in their own conversation only', async () => {
  const { alice, conversationId } = await createPair();
  const { messageId } = await alice.sendText(conversationId, 'original');
  const draft = { text: 'half a reply', quote: { messageId, revision: 0 } };
  alice.session.drafts.updateDraft(getMainTimeline(conversationId), draft);
  await alice.restartApp();
  expect(
    alice.session.drafts.getDraft(getMainTimeline(conversationId)),
  ).toMatchObject(draft);
  expect(alice.session.drafts.getDraft(getMainTimeline('notes'))).toMatchObject(
    { text: '', quote: null },
  );
});

test.each([
  ['four-byte characters', '🩺'],
  ['characters that JSON escapes', '\u0001'],
])(
  '4,000 %s are delivered whole and 4,001 are rejected',
  async (_description, character) => {
    const { alice, bob, conversationId } = await createPair();
    const text = `🩺${character.repeat(3999)}`;
    const { messageId } = await alice.sendText(conversationId, text);
    await bob.waitForMessage(conversationId, messageId);
    expect(bob.listTexts(conversationId)).toEqual([text]);
    expect(() => alice.sendText(conversationId, text + character)).toThrow(
      'text: expected at most 4000 code points',
    );
    expect(alice.listMessages(conversationId)).toHaveLength(1);
  },
);

test('a quote shows the first 140 code points of the original on both devices', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { messageId } = await alice.sendText(conversationId, '🩺'.repeat(200));
  await bob.waitForMessage(conversationId, messageId);
  const reply = await bob.sendText(conversationId, 'Seen', {
    quote: { messageId, revision: 0 },
  });
  for (const device of [alice, bob]) {
    const { quote } = await device.waitForMessage(
      conversationId,
      reply.messageId,
    );
    expect(
      device.session.timelineReader.resolveQuote(conversationId, quote).snippet,
    ).toBe(`${'🩺'.repeat(140)}…`);
  }
});

test('two users who open their conversation at once get the same conversation', async () => {
  const [alice, bob] = await Promise.all([
    createDevice('Alice'),
    createDevice('Bob'),
  ]);
  const { connectionId } = await alice.session.contacts.requestConnection(
    bob.userId,
  );
  await bob.session.api.callRoute('acceptConnection', { connectionId });
  await Promise.all(
    [alice, bob].map(device => device.session.contacts.refreshContacts()),
  );
  const [aliceConversationId, bobConversationId] = await Promise.all([
    alice.session.directConversations.openDirectConversation(bob.userId),
    bob.session.directConversations.openDirectConversation(alice.userId),
  ]);
  expect(aliceConversationId).toBe(bobConversationId);
});

test('blocking hides messages, unread counts and receipts until the user is unblocked', async () => {
  const { alice, bob, conversationId } = await createPair();
  await alice.sendText(conversationId, 'before the block');
  await bob.syncConversation(conversationId);
  await bob.session.contacts.setBlocked(alice.userId, true);
  const message = await alice.sendText(conversationId, 'during the block');
  await bob.syncConversation(conversationId);
  await alice.syncConversation(conversationId);
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(bob.session.chatList.getChatSummary(conversationId)).toMatchObject({
    unreadCount: 0,
    lastEntry: null,
  });
  expect(alice.session.delivery.getDeliveryStatus(message).state).toBe('sent');

  await bob.session.contacts.setBlocked(alice.userId, false);
  expect(bob.listTexts(conversationId)).toEqual([
    'before the block',
    'during the block',
  ]);
  await alice.waitForDeliveryState(message, 'delivered');
});
