import { createGroup, expect } from './support';
import { confirmInSheet } from './support/commonSteps';
import {
  getChat,
  listDeliveryStates,
  openChat,
  test,
} from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import { chooseChatAction, getChatRow } from './support/messagingSteps';
import { capturePhoto, submitPhotos } from './support/photoSteps';

test('messaging: chats are pinned, marked unread, muted and filtered offline, without telling the sender', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const message = await bob.sendText(conversationId, 'Call me');
  await alice.waitForMessage(conversationId, message.messageId);
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  const phone = await openPhone(alice);
  const { page } = phone;
  const directRow = getChatRow(phone, 'Call me');
  const groupRow = getChatRow(phone, 'Ward 7');
  const selectChip = (name: string) =>
    page.getByRole('radio', { name }).click();
  await phone.setOnline(false);

  await chooseChatAction(phone, 'Call me', 'Pin chat');
  await chooseChatAction(phone, 'Call me', 'Mark as read');
  await selectChip('Unread');
  await expect(page.getByText('Nothing unread')).toBeVisible();
  await selectChip('Groups');
  await expect(page.getByTestId('chat-row')).toHaveText([/Ward 7/]);
  await chooseChatAction(phone, 'Ward 7', 'Mark as unread');
  await selectChip('Unread');
  await expect(groupRow.getByLabel('Marked as unread')).toBeVisible();
  await openChat(phone, 'Ward 7');
  await phone.getButton('Back').click();
  await expect(page.getByText('Nothing unread')).toBeVisible();
  await selectChip('All');
  await chooseChatAction(phone, 'Ward 7', 'Mute');
  await phone.getButton(/8 hours/).click();

  await bob.sendText(groupId, 'Newer message');
  await phone.setOnline(true);
  await phone.restart();
  await phone.enterPin();
  await expect(groupRow).toContainText('Newer message');
  await expect(groupRow.getByLabel('Muted')).toBeVisible();
  await expect(directRow.getByLabel('Pinned')).toBeVisible();
  expect((await directRow.boundingBox())!.y).toBeLessThan(
    (await groupRow.boundingBox())!.y,
  );
  await expect
    .poll(() => bob.session.delivery.getDeliveryStatus(message)?.state)
    .toBe('delivered');
});

test('messaging: a chat is archived from Chat info, and returns by hand or with a new message', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Discharged');
  const phone = await openPhone(alice);
  await phone.setOnline(false);
  await chooseChatAction(phone, 'Bob Osei', 'Chat info');
  await phone.getButton('Archive chat').click();
  await phone.getButton('Back').click();
  await expect(
    phone.getVisibleText('All your chats are archived'),
  ).toBeVisible();

  await phone.getButton(/^Archived/).click();
  await chooseChatAction(phone, 'Bob Osei', 'Move out of archive');
  await expect(phone.getVisibleText('No archived chats')).toBeVisible();
  await phone.getButton('Back').click();
  await chooseChatAction(phone, 'Bob Osei', 'Archive chat');
  await bob.sendText(conversationId, 'Readmitted');
  await expect(getChatRow(phone, 'Bob Osei')).toHaveCount(0);
  await phone.setOnline(true);
  await expect(getChatRow(phone, 'Readmitted')).toBeVisible();
  await expect(phone.getButton(/^Archived/)).toBeHidden();
});

test('messaging: a chat is deleted with its draft once it has been read, and returns with a new message', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await bob.sendText(conversationId, 'Discharged');
  const phone = await openPhone(alice);
  await chooseChatAction(phone, 'Bob Osei', 'Delete chat');
  await expect(phone.getVisibleText('has unread messages')).toBeVisible();

  const chat = await openChat(phone, 'Bob Osei');
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await chat.field.fill('Thanks');
  await openChatInfo(phone);
  await phone.getButton('Delete chat').click();
  await confirmInSheet(phone, 'Delete chat');
  await expect(phone.getVisibleText('No chats yet')).toBeVisible();

  await bob.sendText(conversationId, 'Readmitted');
  await openChat(phone, 'Bob Osei');
  await expect.poll(chat.listTexts).toEqual(['Readmitted']);
  await expect(chat.field).toHaveValue('');
});

test('messaging: My notes keeps a photo taken offline until a recipient is chosen', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Hello');
  const phone = await openPhone(alice);
  await phone.setOnline(false);
  await phone.getButton('New chat').click();
  await phone.getButton(/^My notes/).click();
  const chat = getChat(phone);
  await chat.sendText('Chase bed 4 bloods');
  await expect(chat.getBody('Chase bed 4 bloods')).toBeVisible();
  await expect(chat.getMark('Chase bed 4 bloods', 'Queued')).toHaveCount(0);
  await capturePhoto(phone);
  await submitPhotos(phone, 'Save to vault');
  await chat.list.getByRole('button', { name: /photo/i }).click();
  await phone.getButton('Send to a chat').click();
  await phone.getButton(/^Bob Osei/).click();
  await submitPhotos(phone);
  await phone.setOnline(true);
  await expect
    .poll(() =>
      bob.listMessages(conversationId).map(({ content }) => content.kind),
    )
    .toEqual(['text', 'photo']);
});
