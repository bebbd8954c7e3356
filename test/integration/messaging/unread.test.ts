import { randomUUID } from 'node:crypto';
import { containsSequence } from '@wardline/protocol';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { getChatRowContent } from '../../../src/components/chats/getChatRowContent';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { ownWatermarksTables } from '../../../src/services/messaging/unread/ownWatermarks';
import { setUpTestDevices } from '../../support/testDevices';
import { createMediaInterceptor, respondWithStatus } from '../photos/support';
import { createActionSender } from './support';

const { createPair } = setUpTestDevices();

/** A direct conversation in which Alice writes and Bob reads. */
async function createConversation() {
  const downloads = createMediaInterceptor();
  const { alice, bob, conversationId } = await createPair(
    {},
    downloads.options,
  );
  const timeline = getMainTimeline(conversationId);
  const sendAction = createActionSender(conversationId, [alice, bob]);
  return {
    alice,
    bob,
    conversationId,
    timeline,
    downloads,
    sendAction,
    getRow: () => getChatRowContent(bob.session, payloadTexts, conversationId),
    getReadWatermark: () =>
      bob.session.ownWatermarks.getWatermarks(conversationId).read,
    displayEntries: (...indexes) =>
      bob.session.receipts.markDisplayed(timeline, indexes),
    sendCorrection: ({ messageId }, text) =>
      sendAction(alice, { kind: 'edit', targetMessageId: messageId, text }),
    async receiveText(text, options?) {
      const { messageId } = await alice.sendText(conversationId, text, options);
      return bob.waitForMessage(conversationId, messageId);
    },
  };
}

test('displaying a message leaves the earlier ones in the count', async () => {
  const { receiveText, displayEntries, getRow } = await createConversation();
  for (const text of ['First', 'Second', 'Third', 'Fourth']) {
    await receiveText(text);
  }
  displayEntries(2);
  expect(getRow().unreadCount).toBe(3);
});

test('a mention and the correction of an unread message stay unread after a jump and a skip', async () => {
  const {
    bob,
    timeline,
    receiveText,
    displayEntries,
    getRow,
    ...conversation
  } = await createConversation();
  const dose = await receiveText('Give 50 mg');
  await receiveText('@Bob please review', { mentionedUserIds: [bob.userId] });
  await conversation.sendCorrection(dose, 'Give 5 mg');
  await receiveText('Routine');
  await receiveText('Latest');

  displayEntries(4);
  expect(getRow()).toMatchObject({ unreadCount: 3, mentionCount: 1 });
  bob.session.unread.skipUnreadEntries(timeline, 4);
  expect(getRow()).toMatchObject({ unreadCount: 2, mentionCount: 1 });
  displayEntries(1);
  expect(getRow()).toMatchObject({ unreadCount: 1, mentionCount: 0 });
  displayEntries(2);
  expect(getRow().unreadCount).toBe(0);
});

test('the notice of a superseded correction does not mark the message as read', async () => {
  const { receiveText, displayEntries, sendCorrection, getRow } =
    await createConversation();
  const dose = await receiveText('Give 50 mg');
  displayEntries(0);
  await sendCorrection(dose, 'Give 15 mg');
  await sendCorrection(dose, 'Give 5 mg');
  displayEntries(1);
  expect(getRow().unreadCount).toBe(1);
  displayEntries(2);
  expect(getRow().unreadCount).toBe(0);
});

test.each([true, false])(
  'the conversation row shows an unread correction after a pin payload, a later message and the user’s own reply, isOriginalRead=%s',
  async isOriginalRead => {
    const { alice, bob, conversationId, receiveText, getRow, ...conversation } =
      await createConversation();
    const { messageId } = await receiveText('Give 50 mg');
    conversation.displayEntries(...(isOriginalRead ? [0] : []));
    await conversation.sendCorrection({ messageId }, 'Give 5 mg');
    await conversation.sendAction(alice, {
      kind: 'pin',
      messageId,
      isPinned: true,
    });
    expect(getRow().preview.text).toMatch(/^Correct.*Give 5 mg/);
    await receiveText('Thanks');
    expect(getRow().preview.text).toMatch(/^Correct.*Give 5 mg/);
    await bob.sendText(conversationId, 'Agreed');
    expect(getRow().preview.text).toMatch(/^Correct.*Give 5 mg/);
    await receiveText('Come now', { isUrgent: true });
    expect(getRow().preview.text).toContain('Come now');
    await receiveText('Bed 4');
    bob.readTimeline(conversationId);
    expect(getRow().preview.text).toBe('Bed 4');
  },
);

test('the conversation row shows an unread message instead of a later system line', async () => {
  const { alice, receiveText, sendAction, displayEntries, getRow } =
    await createConversation();
  const { messageId } = await receiveText('Stop heparin');
  await sendAction(alice, { kind: 'pin', messageId, isPinned: true });
  expect(getRow().preview.text).toBe('Stop heparin');
  displayEntries(0);
  expect(getRow().preview.text).toContain('pinned a message');
});

test('the notice of a sixth pinned message says that the oldest was removed', async () => {
  const { alice, bob, conversationId, receiveText, sendAction, getRow } =
    await createConversation();
  for (
    let pinnedMessageCount = 1;
    pinnedMessageCount <= 6;
    pinnedMessageCount++
  ) {
    const { messageId } = await receiveText(`Order ${pinnedMessageCount}`);
    await sendAction(alice, { kind: 'pin', messageId, isPinned: true });
    bob.readTimeline(conversationId);
    expect(getRow().preview.text).toMatch(
      pinnedMessageCount < 6 ? /pinned a message$/ : /oldest pin was removed/,
    );
  }
});

test('a photo is read only once it has loaded', async () => {
  const { alice, bob, conversationId, downloads, ...conversation } =
    await createConversation();
  downloads.handleRequest = respondWithStatus(503);
  const ref = await sendPhotos(alice, conversationId);
  await bob.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(ref) === 'failed',
  );
  conversation.displayEntries(0);
  expect(conversation.getReadWatermark().sequence).toBe(0);
  expect(conversation.getRow().unreadCount).toBe(1);

  downloads.handleRequest = null;
  bob.session.attachments.retryDownload(ref);
  await waitForPhoto(bob, ref);
  conversation.displayEntries(0);
  await alice.waitForDeliveryState(
    alice.listMessages(conversationId)[0],
    'read',
  );
  expect(conversation.getRow().unreadCount).toBe(0);
});

test('the notice of a corrected caption does not mark an unseen photo as read', async () => {
  const { alice, bob, conversationId, ...conversation } =
    await createConversation();
  const ref = await sendPhotos(alice, conversationId, { caption: 'Left' });
  await waitForPhoto(bob, ref);
  bob.session.chatList.clearUnreadBadge(conversationId);
  await conversation.sendCorrection(ref, 'Right');
  conversation.displayEntries(1);
  expect(conversation.getReadWatermark().sequence).toBe(0);
  expect(conversation.getRow().unreadCount).toBe(1);
  conversation.displayEntries(0);
  expect(conversation.getRow().unreadCount).toBe(0);
});

test('the stored receipt state stays bounded and excludes every message that was never displayed', async () => {
  const { alice, bob, conversationId, ...conversation } =
    await createConversation();
  const { store, timelines } = bob.session;
  bob.setOnline(false);
  const sequences = Array.from(
    { length: 700 },
    (_value, index) => 2 * index + 10,
  );
  store.runTransaction(() => {
    for (const sequence of sequences) {
      const origin = {
        conversationId,
        messageId: randomUUID(),
        senderId: alice.userId,
        sentAt: Date.now(),
        position: { generation: 0, sequence, epoch: 1 },
      };
      timelines.addMessage({
        ...createMessageEntry(origin, { kind: 'text', text: 'Update' }),
        isUnread: true,
      });
    }
  });
  conversation.displayEntries(sequences.length - 1);

  const { excludedRanges } = conversation.getReadWatermark();
  expect(
    sequences.filter(sequence => !containsSequence(excludedRanges, sequence)),
  ).toEqual(sequences.slice(-1));
  expect(
    store.openTable(ownWatermarksTables.ownReceiptState).get(conversationId)
      .unreadRanges.length,
  ).toBeLessThanOrEqual(512);
});
