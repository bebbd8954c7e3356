import { createGroup, expect } from './support';
import { confirmInSheet } from './support/commonSteps';
import {
  getConversationPage,
  listDeliveryStates,
  openConversation,
  test,
} from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import { chooseChatAction, getChatRow } from './support/messagingSteps';
import { capturePhoto, submitPhotos } from './support/photoSteps';

test('messaging: conversations are pinned, marked unread, muted and filtered offline, without a read receipt', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const message = await bob.sendText(conversationId, 'Call me');
  await alice.waitForMessage(conversationId, message.messageId);
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  const device = await openDevice(alice);
  const { page } = device;
  const directRow = getChatRow(device, 'Call me');
  const groupRow = getChatRow(device, 'Ward 7');
  const selectChip = (name: string) =>
    page.getByRole('radio', { name }).click();
  await device.setOnline(false);

  await chooseChatAction(device, 'Call me', 'Pin chat');
  await chooseChatAction(device, 'Call me', 'Mark as read');
  await selectChip('Unread');
  await expect(page.getByText('Nothing unread')).toBeVisible();
  await selectChip('Groups');
  await expect(page.getByTestId('chat-row')).toHaveText([/Ward 7/]);
  await chooseChatAction(device, 'Ward 7', 'Mark as unread');
  await selectChip('Unread');
  await expect(groupRow.getByLabel('Marked as unread')).toBeVisible();
  await openConversation(device, 'Ward 7');
  await device.getButton('Back').click();
  await expect(page.getByText('Nothing unread')).toBeVisible();
  await selectChip('All');
  await chooseChatAction(device, 'Ward 7', 'Mute');
  await device.getButton(/8 hours/).click();

  await bob.sendText(groupId, 'Newer message');
  await device.setOnline(true);
  await device.restart();
  await device.enterPinCode();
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

test('messaging: a conversation is archived from Chat info, and is unarchived manually or by a new message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Discharged');
  const device = await openDevice(alice);
  await device.setOnline(false);
  await chooseChatAction(device, 'Bob Osei', 'Chat info');
  await device.getButton('Archive chat').click();
  await device.getButton('Back').click();
  await expect(
    device.getVisibleText('All your chats are archived'),
  ).toBeVisible();

  await device.getButton(/^Archived/).click();
  await chooseChatAction(device, 'Bob Osei', 'Move out of archive');
  await expect(device.getVisibleText('No archived chats')).toBeVisible();
  await device.getButton('Back').click();
  await chooseChatAction(device, 'Bob Osei', 'Archive chat');
  await bob.sendText(conversationId, 'Readmitted');
  await expect(getChatRow(device, 'Bob Osei')).toHaveCount(0);
  await device.setOnline(true);
  await expect(getChatRow(device, 'Readmitted')).toBeVisible();
  await expect(device.getButton(/^Archived/)).toBeHidden();
});

test('messaging: a conversation is deleted with its draft once it has been read, and returns with a new message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(conversationId, 'Discharged');
  const device = await openDevice(alice);
  await chooseChatAction(device, 'Bob Osei', 'Delete chat');
  await expect(device.getVisibleText('has unread messages')).toBeVisible();

  const conversation = await openConversation(device, 'Bob Osei');
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await conversation.field.fill('Thanks');
  await openChatInfo(device);
  await device.getButton('Delete chat').click();
  await confirmInSheet(device, 'Delete chat');
  await expect(device.getVisibleText('No chats yet')).toBeVisible();

  await bob.sendText(conversationId, 'Readmitted');
  await openConversation(device, 'Bob Osei');
  await expect.poll(conversation.listTexts).toEqual(['Readmitted']);
  await expect(conversation.field).toHaveValue('');
});

test('messaging: My notes keeps a photo taken offline until a recipient is chosen', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Hello');
  const device = await openDevice(alice);
  await device.setOnline(false);
  await device.getButton('New chat').click();
  await device.getButton(/^My notes/).click();
  const conversation = getConversationPage(device);
  await conversation.sendText('Chase bed 4 bloods');
  await expect(conversation.getBody('Chase bed 4 bloods')).toBeVisible();
  await expect(
    conversation.getMark('Chase bed 4 bloods', 'Queued'),
  ).toHaveCount(0);
  await capturePhoto(device);
  await submitPhotos(device, 'Save to vault');
  await conversation.list.getByRole('button', { name: /photo/i }).click();
  await device.getButton('Send to a chat').click();
  await device.getButton(/^Bob Osei/).click();
  await submitPhotos(device);
  await device.setOnline(true);
  await expect
    .poll(() =>
      bob.listMessages(conversationId).map(({ content }) => content.kind),
    )
    .toEqual(['text', 'photo']);
});
