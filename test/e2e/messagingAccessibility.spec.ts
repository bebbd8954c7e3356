import { createGroup, expect, expectAccessible, type Phone } from './support';
import { getSheet } from './support/commonSteps';
import { openChat, test } from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import { getChatRow, getSearchField } from './support/messagingSteps';

const SMALL_PHONE = { width: 320, height: 568 };

async function checkAndDismissSheet(phone: Phone, name: string) {
  await expect(getSheet(phone, name)).toBeVisible();
  await expectAccessible(phone.page);
  await phone.getButton('Dismiss').click({ position: { x: 20, y: 20 } });
  await expect(getSheet(phone, name)).toBeHidden();
}

test('accessibility: the message menu, its sheets, the pinned bar and search within a chat', async ({
  pair: { alice, bob },
  openPhone,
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
  const chat = await openChat(await openPhone(alice, SMALL_PHONE), 'Ward 7');
  const { phone, page } = chat;
  await expectAccessible(page);

  await chat.openMenu(replyText);
  await expectAccessible(page);
  await expect(page.getByRole('group', { name: 'React' })).toBeInViewport({
    ratio: 1,
  });
  await phone.getButton('Delete').click();
  await checkAndDismissSheet(phone, 'Delete this message?');
  await page.getByTestId('pinned-bar').click();
  await chat.openMenu(ownText);
  await expectAccessible(page);
  await expect(page.getByRole('group', { name: 'React' })).toBeInViewport({
    ratio: 1,
  });
  await expect(phone.getButton('Delete')).toBeInViewport({ ratio: 1 });
  await phone.getButton('Correct').click();
  await checkAndDismissSheet(phone, 'Correct message');
  await phone.getButton('Edited').click();
  await checkAndDismissSheet(phone, 'Versions of this message');
  await page.getByTestId('message-reactions').click();
  await checkAndDismissSheet(phone, 'Reactions');

  await phone.getButton('Search this chat').click();
  await getSearchField(phone).fill('g');
  await expect(page.getByTestId('message-result')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByTestId('message-result').first().click();
  await expectAccessible(page);
});

test('accessibility: Chats with filters and search, the chat sheet, the archive and automatic deletion', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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
  const phone = await openPhone(alice, SMALL_PHONE);
  const { page } = phone;
  await expect(getChatRow(phone, 'Ward 7')).toBeVisible();
  await expectAccessible(page);

  await phone.longPress(
    getChatRow(phone, 'Ward 7'),
    getSheet(phone, 'Chat actions'),
  );
  await checkAndDismissSheet(phone, 'Chat actions');
  await getSearchField(phone).fill('ward');
  await expect(page.getByText('2 messages')).toBeVisible();
  await expectAccessible(page);
  await phone.getButton('Clear search').click();
  await phone.getButton(/^Archived/).click();
  await expect(getChatRow(phone, 'My notes')).toBeVisible();
  await expectAccessible(page);
  await openChat(phone, 'My notes');
  await openChatInfo(phone);
  await expect(phone.getButton(/^Automatic deletion/)).toBeVisible();
  await expectAccessible(page);
  await phone.getButton(/^Automatic deletion/).click();
  await checkAndDismissSheet(phone, 'Automatic deletion');
});
