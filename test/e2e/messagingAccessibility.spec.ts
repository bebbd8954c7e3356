import {
  createGroup,
  expect,
  expectAccessible,
  type BrowserDevice,
} from './support';
import { getSheet } from './support/commonSteps';
import { openConversation, test } from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import { getChatRow, getSearchField } from './support/messagingSteps';

const SMALL_DEVICE = { width: 320, height: 568 };

async function checkAndDismissSheet(device: BrowserDevice, name: string) {
  await expect(getSheet(device, name)).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Dismiss').click({ position: { x: 20, y: 20 } });
  await expect(getSheet(device, name)).toBeHidden();
}

test('accessibility: the message menu, its sheets, the pinned bar and search within a conversation', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const { sendAction } = alice.session.composer;
  sendAction(groupId, { kind: 'set_expiry', expiryDays: 7 });
  const { messageId } = await alice.sendText(groupId, 'Give 50 mg');
  const ownText = 'Give 5 mg, per www.example.org';
  sendAction(groupId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: ownText,
  });
  sendAction(groupId, { kind: 'pin', messageId, isPinned: true });
  sendAction(groupId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '✅',
  });
  await alice.syncConversation(groupId);
  bob.session.composer.sendAction(groupId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '👍',
  });
  const replyText = '@Alice Hart ring 020 7946 0958';
  await bob.sendText(groupId, replyText, { mentionedUserIds: [alice.userId] });
  await alice.syncConversation(groupId);
  const conversation = await openConversation(
    await openDevice(alice, SMALL_DEVICE),
    'Ward 7',
  );
  const { device, page } = conversation;
  await expectAccessible(page);

  await conversation.openMenu(replyText);
  await expectAccessible(page);
  await expect(page.getByRole('group', { name: 'React' })).toBeInViewport({
    ratio: 1,
  });
  await device.getButton('Delete').click();
  await checkAndDismissSheet(device, 'Delete this message?');
  await page.getByTestId('pinned-bar').click();
  await conversation.openMenu(ownText);
  await expectAccessible(page);
  await expect(page.getByRole('group', { name: 'React' })).toBeInViewport({
    ratio: 1,
  });
  await expect(device.getButton('Delete')).toBeInViewport({ ratio: 1 });
  await device.getButton('Correct').click();
  await checkAndDismissSheet(device, 'Correct message');
  await device.getButton('Edited').click();
  await checkAndDismissSheet(device, 'Versions of this message');
  await page.getByTestId('message-reactions').click();
  await checkAndDismissSheet(device, 'Reactions');

  await device.getButton('Search this chat').click();
  await getSearchField(device).fill('g');
  await expect(page.getByTestId('message-result')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByTestId('message-result').first().click();
  await expectAccessible(page);
});

test('accessibility: Chats with filters and search, the conversation sheet, the archive and automatic deletion', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await alice.sendText(conversationId, 'On my way to the ward');
  await alice.sendText('notes', 'Chase bloods');
  await bob.sendText(groupId, '@Alice Hart ward round at nine', {
    mentionedUserIds: [alice.userId],
  });
  await alice.syncConversation(groupId);
  const { chatList } = alice.session;
  chatList.setFlag(conversationId, 'pinned', true);
  chatList.setFlag(conversationId, 'markedUnread', true);
  chatList.setFlag('notes', 'archived', true);
  const device = await openDevice(alice, SMALL_DEVICE);
  const { page } = device;
  await expect(getChatRow(device, 'Ward 7')).toBeVisible();
  await expectAccessible(page);

  await device.longPress(
    getChatRow(device, 'Ward 7'),
    getSheet(device, 'Chat actions'),
  );
  await checkAndDismissSheet(device, 'Chat actions');
  await getSearchField(device).fill('ward');
  await expect(page.getByText('2 messages')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Clear search').click();
  await device.getButton(/^Archived/).click();
  await expect(getChatRow(device, 'My notes')).toBeVisible();
  await expectAccessible(page);
  await openConversation(device, 'My notes');
  await openChatInfo(device);
  await expect(device.getButton(/^Automatic deletion/)).toBeVisible();
  await expectAccessible(page);
  await device.getButton(/^Automatic deletion/).click();
  await checkAndDismissSheet(device, 'Automatic deletion');
});
