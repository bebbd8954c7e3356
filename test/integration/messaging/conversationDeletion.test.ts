import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../../support/testDevices';
import { waitForFileCount } from '../photos/support';
import {
  createActionSender,
  dumpRecords,
  getUnreadCount,
  queueCase,
} from './support';

const { createPair } = setUpTestDevices();

const listChatIds = device =>
  device.session.chatList.listChatIds({ isArchived: false });

test('deleting a conversation erases its text, cases, draft and photos from this device only, and later messages list it again', async () => {
  const { alice, bob, conversationId } = await createPair();
  const timeline = getMainTimeline(conversationId);
  const { chatList, drafts, timelineReader } = bob.session;
  const { messageId } = await alice.sendText(conversationId, 'Okafor: 50 mg');
  const caseId = queueCase(alice, conversationId, { title: 'Okafor: case' });
  const thread = { conversationId, caseId };
  alice.session.composer.sendText(thread, 'Okafor: reply');
  await waitForPhoto(bob, await sendPhotos(alice, conversationId));
  drafts.updateDraft(timeline, { text: 'Okafor: draft' });
  chatList.clearUnreadBadge(conversationId);

  expect(
    await bob.session.conversationDeletion.deleteConversation(conversationId),
  ).toBeNull();
  expect(listChatIds(bob)).toEqual([]);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
  await waitForFileCount(bob, 0);
  await syncDevices(conversationId, [alice, bob]);
  expect(listChatIds(bob)).toEqual([]);
  expect(alice.listTexts(conversationId)).toContain('Okafor: 50 mg');

  alice.session.composer.sendText(thread, 'Later reply');
  await createActionSender(conversationId, [alice, bob])(alice, {
    kind: 'edit',
    targetMessageId: messageId,
    text: '5 mg',
  });
  expect(listChatIds(bob)).toEqual([conversationId]);
  expect(getUnreadCount(bob, conversationId)).toBe(2);
  expect(
    timelineReader
      .listItems(timeline, 0)
      .flatMap(({ entry }) => (entry.type === 'message' ? entry.content : [])),
  ).toMatchObject([{ kind: 'deleted', caseId }, { text: '5 mg' }]);
});

test('deleting a conversation frees most of its bytes, and keeps no sender or time of a message', async () => {
  const { alice, bob, conversationId } = await createPair();
  const countStoredBytes = () =>
    bob.disk
      .listEntries()
      .reduce((sum, { key, value }) => sum + key.length + value.length, 0);

  const initialByteCount = countStoredBytes();

  const { sentAt } = await alice.sendText(
    conversationId,
    'Bed 0: cultures are back, please review the antibiotics',
  );
  for (let index = 1; index < 100; index++) {
    alice.queueText(
      conversationId,
      `Bed ${index}: cultures are back, please review the antibiotics`,
    );
  }
  await syncDevices(conversationId, [alice, bob]);
  bob.readTimeline(conversationId);
  const historyByteCount = countStoredBytes() - initialByteCount;

  await bob.session.conversationDeletion.deleteConversation(conversationId);
  // The messages' alerts are otherwise removed by a timer.
  await bob.session.notifications.syncSystemAlerts();
  expect(
    (countStoredBytes() - initialByteCount) / historyByteCount,
  ).toBeLessThan(0.25);
  expect(await dumpRecords(bob)).not.toContain('senderId');
  expect(await dumpRecords(bob)).not.toContain(`"sentAt":${sentAt}`);
});

test('a conversation with an unread, unacknowledged or unsent message is not deleted', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { session } = bob;
  const { messageId } = await alice.sendText(conversationId, 'Come now', {
    isUrgent: true,
  });
  const message = await bob.waitForMessage(conversationId, messageId);
  expect(
    await session.conversationDeletion.deleteConversation(conversationId),
  ).toBe('unread');
  session.chatList.clearUnreadBadge(conversationId);
  expect(
    await session.conversationDeletion.deleteConversation(conversationId),
  ).toBe('unacknowledged');
  bob.setOnline(false);
  session.urgency.acknowledgeMessage(message);
  session.composer.sendText(getMainTimeline(conversationId), 'On my way');
  expect(
    await session.conversationDeletion.deleteConversation(conversationId),
  ).toBe('unsent');
  expect(bob.listTexts(conversationId)).toEqual(['Come now', 'On my way']);
});

test('a group is deletable only after leaving it, and its notices do not keep it listed', async () => {
  const { alice, bob } = await createPair();
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await bob.sendText(groupId, 'Last shift');
  expect(
    bob.session.conversationDeletion.isConversationDeletable(groupId),
  ).toBe(false);
  await bob.session.groups.leaveGroup(groupId);
  await bob.waitUntil(session =>
    session.conversationDeletion.isConversationDeletable(groupId),
  );

  expect(
    await bob.session.conversationDeletion.deleteConversation(groupId),
  ).toBeNull();
  expect(listChatIds(bob)).toEqual([]);
});
