import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { sendPhotos, waitForPhoto } from '../../dev/headless/photos';
import { connectDevices, createGroup, expect } from './support';
import { getSheet } from './support/commonSteps';
import {
  appendNumberedHistory,
  getConversationPage,
  listDeliveryStates,
  openConversation,
  startConversation,
  test,
} from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import {
  chooseChatAction,
  chooseReaction,
  getChatRow,
  getSearchField,
} from './support/messagingSteps';
import { countFiles } from './support/photoSteps';

test('messaging: a correction keeps the draft, is unread for a reader who was offline, and leaves their quote and reaction with the old version', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await alice.sendText(conversationId, 'Give 50 mg');
  await bob.waitForMessage(conversationId, messageId);
  bob.readTimeline(conversationId);
  const bobDevice = await openDevice(bob);
  await bobDevice.setOnline(false);
  const bobConversation = await openConversation(bobDevice, 'Alice Hart');
  await chooseReaction(bobConversation, 'Give 50 mg', 'Done');
  await bobConversation.chooseAction('Give 50 mg', 'Reply');
  await bobConversation.sendText('Agreed');
  await bobDevice.getButton('Back').click();
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const field = conversation.page.getByRole('textbox', {
    name: 'Corrected text',
  });
  const sendButton = conversation.device.getButton('Send correction');

  await conversation.field.fill('Half a sentence');
  await conversation.chooseAction('Give 50 mg', 'Correct');
  await expect(field).toHaveValue('Give 50 mg');
  await expect(sendButton).toBeDisabled();
  await field.fill(' ');
  await sendButton.click();
  await expect(
    conversation.page.getByText('Enter the corrected text'),
  ).toBeVisible();
  await field.fill('a'.repeat(4001));
  await expect(
    conversation.page.getByText('Too long by 1 character'),
  ).toBeVisible();
  await field.fill('Give 5 mg');
  await conversation.device
    .getButton('Dismiss')
    .click({ position: { x: 20, y: 80 } });
  await conversation.device.getButton('Keep editing').click();
  await sendButton.click();
  await expect(conversation.getRow('Give 5 mg')).toContainText('Edited');
  await expect(conversation.field).toHaveValue('Half a sentence');

  await bobDevice.setOnline(true);
  await expect(conversation.getQuote('Agreed')).toContainText('Give 50 mg');
  const chatRow = getChatRow(bobDevice, 'Alice Hart');
  // The correction, and the notice that the reaction was not applied.
  await expect(chatRow.getByLabel('2 unread messages')).toBeVisible();
  await expect(chatRow).toContainText(/Correct.*Give 5 mg/);
  await expect(conversation.getQuote('Agreed')).toContainText('Edited since');
  await expect(conversation.page.getByTestId('message-reactions')).toHaveCount(
    0,
  );
  await openConversation(bobDevice, 'Alice Hart');
  await expect(bobConversation.getBody('Give 5 mg')).toBeVisible();
  await expect(bobConversation.list).toContainText(
    'Your reaction wasn’t applied',
  );
  await bobDevice.getButton('Edited').click();
  await expect(bobConversation.page.getByTestId('message-revision')).toHaveText(
    [/^Current.*Give 5 mg$/, /^Original.*Give 50 mg✅ Bob Osei$/],
  );
});

test('messaging: the notice of a correction far back shows the new text, counts as read and jumps to the message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId: targetMessageId } = await bob.sendText(
    conversationId,
    'Insulin 40 units',
  );
  await alice.waitForMessage(conversationId, targetMessageId);
  alice.readTimeline(conversationId);
  appendNumberedHistory(alice, conversationId, 300);
  alice.setOnline(false);
  for (const text of ['Insulin 14 units', 'Insulin 4 units']) {
    bob.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId,
      text,
    });
  }
  await bob.syncConversation(conversationId);
  const device = await openDevice(alice);
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['delivered']);

  const conversation = await openConversation(device, 'Bob Osei');
  const notice = conversation.page.getByTestId('correction-notice');
  await expect(notice).toHaveText(
    'Bob Osei corrected a messageInsulin 4 units',
  );
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await notice.click();
  await expect(conversation.getBody('Insulin 4 units')).toBeInViewport();
});

test('messaging: deleting while offline removes text and photos from the other device’s conversation, search and vault', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(conversationId, 'Lunch?');
  const photoRef = await sendPhotos(alice, conversationId, {
    caption: 'Okafor ECG',
  });
  await waitForPhoto(bob, photoRef);
  await bob.sendText(conversationId, 'Flutter', {
    quote: { messageId: photoRef.messageId, revision: 0 },
  });
  await alice.syncConversation(conversationId);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const bobDevice = await openDevice(bob);
  await getSearchField(bobDevice).fill('okafor');
  await expect(bobDevice.page.getByTestId('message-result')).toHaveCount(1);

  await conversation.device.setOnline(false);
  await conversation.chooseAction('Lunch?', 'Delete');
  await expect(
    getSheet(conversation.device, 'Delete this message?'),
  ).not.toContainText('everyone');
  await conversation.device.getButton(/^Delete for me/).click();
  await expect(conversation.getBody('Lunch?')).toHaveCount(0);
  await conversation.chooseAction('Okafor ECG', 'Delete');
  await conversation.device.getButton(/^Delete for everyone/).click();
  await expect(conversation.getMark('Message deleted', 'Queued')).toBeVisible();
  await conversation.device.setOnline(true);

  await expect(bobDevice.getVisibleText('Nothing found')).toBeVisible();
  await bobDevice.getButton('Clear search').click();
  const bobConversation = await openConversation(bobDevice, 'Alice Hart');
  await expect
    .poll(bobConversation.listTexts)
    .toEqual(['Lunch?', 'Message deleted', 'Flutter']);
  await expect(bobConversation.getRow('Flutter')).toContainText(
    'Original message unavailable',
  );
  await expect.poll(() => countFiles(bobDevice)).toBe(0);
});

test('messaging: automatic deletion is announced, marks later messages and runs offline despite an incorrect clock', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Before');
  const bobDevice = await openDevice(bob);
  await bobDevice.setOnline(false);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await openChatInfo(conversation.device);
  await conversation.device.getButton(/^Automatic deletion/).click();
  await conversation.page.getByRole('radio', { name: '1 day' }).click();
  await expect(
    conversation.device.getButton(/^Automatic deletion/),
  ).toContainText('1 day');
  await conversation.device.getButton('Back').click();
  await conversation.sendText('After');

  await bobDevice.setOnline(true);
  const bobConversation = await openConversation(bobDevice, 'Alice Hart');
  await expect(bobConversation.list).toContainText(
    'Alice Hart set automatic deletion',
  );
  await expect(
    bobConversation.getMark('After', 'Deleted 1 day after it’s read'),
  ).toBeVisible();
  await expect(conversation.getMark('After', 'Read')).toBeVisible();

  await bobDevice.setOnline(false);
  await bobDevice.shiftWallTime(30 * DAY_MS);
  await bobDevice.advanceTime(23 * HOUR_MS);
  expect(await bobConversation.listTexts()).toEqual(['Before', 'After']);
  await bobDevice.advanceTime(2 * HOUR_MS);
  await expect.poll(bobConversation.listTexts).toEqual(['Before']);
});

test('messaging: the personal default applies to a conversation started offline, and a message marked as read expires unopened', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  const [device, bobDevice] = await Promise.all([
    openDevice(alice),
    openDevice(bob),
  ]);
  await device.setOnline(false);
  await device.page.getByRole('tab', { name: /^Settings/ }).click();
  await device.getButton(/^Automatic deletion/).click();
  await device.page.getByRole('radio', { name: '7 days' }).click();
  await device.page.getByRole('tab', { name: /^Chats/ }).click();
  const conversation = await startConversation(device, 'Bob Osei');
  await conversation.sendText('Okafor is in bed 4');
  await device.setOnline(true);

  const row = getChatRow(bobDevice, 'Alice Hart');
  await expect(row).toContainText('Okafor');
  await chooseChatAction(bobDevice, 'Alice Hart', 'Mark as read');
  const deliveredMark = conversation.getMark('Okafor is in bed 4', 'Delivered');
  await expect(deliveredMark).toBeVisible();
  await bobDevice.setOnline(false);
  await bobDevice.advanceTime(MINUTE_MS);
  await bobDevice.advanceTime(7 * DAY_MS);
  await expect(row).toContainText('Alice Hart set automatic deletion');
  await expect(deliveredMark).toBeVisible();
});

test('messaging: a reaction made offline arrives, names who reacted, and can be changed and removed', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.waitForMessage(
    conversationId,
    (await alice.sendText(conversationId, 'Bloods sent')).messageId,
  );
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const bobConversation = await openConversation(
    await openDevice(bob),
    'Alice Hart',
  );
  const reactions = conversation.page.getByTestId('message-reactions');
  const bobReactions = bobConversation.page.getByTestId('message-reactions');

  await bobConversation.device.setOnline(false);
  await chooseReaction(bobConversation, 'Bloods sent', 'Thumbs up');
  await expect(bobReactions).toHaveText('👍 1');
  await chooseReaction(bobConversation, 'Bloods sent', 'Thanks');
  await chooseReaction(conversation, 'Bloods sent', 'Done');
  await bobConversation.device.setOnline(true);
  await expect(reactions).toHaveText('✅ 1🙏 1');
  await reactions.click();
  await expect(getSheet(conversation.device, 'Reactions')).toContainText(
    'Bob Osei🙏',
  );

  await bobReactions.click();
  await bobConversation.device.getButton('Remove').click();
  await expect(bobReactions).toHaveText('✅ 1');
  await expect(getSheet(conversation.device, 'Reactions')).not.toContainText(
    'Bob Osei',
  );
});

test('messaging: an admin pins messages, and a member who is added while offline gets them as shared', async ({
  pair: { alice, bob },
  createClinician,
  openDevice,
}) => {
  const carol = await createClinician('Carol Diaz');
  await connectDevices(alice, carol);
  carol.setOnline(false);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await bob.sendText(groupId, 'Handover is at 08:00');
  await alice.syncConversation(groupId);
  const conversation = await openConversation(
    await openDevice(alice),
    'Ward 7',
  );
  const pinnedBar = conversation.page.getByTestId('pinned-bar');
  await conversation.chooseAction('Handover is at 08:00', 'Pin');
  for (let index = 0; index < 20; index++) {
    await bob.sendText(groupId, `Observation ${index}`);
  }
  await conversation.sendText('Bay 2 is closed');
  await conversation.chooseAction('Bay 2 is closed', 'Pin');
  await expect(pinnedBar).toHaveText('Pinned 1 of 2Bay 2 is closed');
  await pinnedBar.click();
  await expect(pinnedBar).toHaveText('Pinned 2 of 2Handover is at 08:00');
  await conversation.chooseAction('Bay 2 is closed', 'Unpin');
  await expect(
    conversation.getBody('Handover is at 08:00'),
  ).not.toBeInViewport();
  await pinnedBar.click();
  await expect(conversation.getBody('Handover is at 08:00')).toBeInViewport();

  await conversation.page.evaluate(
    ({ conversationId, userId }) =>
      window
        .wardline!.services.sessionManager.getSession()!
        .groups.addMembers(conversationId, [userId]),
    { conversationId: groupId, userId: carol.userId },
  );
  const carolConversation = await openConversation(
    await openDevice(carol),
    'Ward 7',
  );
  await expect(carolConversation.page.getByTestId('pinned-bar')).toHaveText(
    'Pinned · Shared by Alice HartHandover is at 08:00',
  );
  await expect(carolConversation.getRow('Handover is at 08:00')).toContainText(
    'Shared by Alice Hart',
  );
  await carolConversation.openMenu('Handover is at 08:00');
  await expect(
    carolConversation.menu.getByRole('button').filter({ hasText: /./ }),
  ).toHaveText(['Reply', 'Forward', 'Copy', 'Select to export', 'Delete']);
});

test('messaging: a reply in a case thread cannot be pinned, because the bar would not name its patient', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  alice.setOnline(false);
  const thread = await queueCase(bob, conversationId, { title: 'Chest pain' });
  bob.session.composer.sendText(thread, 'Stop the heparin');
  await bob.syncConversation(conversationId);
  const device = await openDevice(alice);
  await expect(getChatRow(device, 'Stop the heparin')).toBeVisible();
  await getSearchField(device).fill('heparin');
  await device.page.getByTestId('message-result').click();
  const conversation = getConversationPage(device);
  await conversation.openMenu('Stop the heparin');
  await expect(
    conversation.menu.getByRole('button').filter({ hasText: /./ }),
  ).toHaveText(['Reply', 'Forward', 'Copy', 'Select to export', 'Delete']);
});

test('messaging: links and phone numbers open without a fetched preview, and mentions are marked', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  const text =
    '@Alice Hart see https://example.org/af, ring 020 7946 0958. NHS 207 946 0958, 2400000 units';
  alice.setOnline(false);
  await bob.sendText(groupId, text, { mentionedUserIds: [alice.userId] });
  const device = await openDevice(alice);
  const requestedUrls: string[] = [];
  await device.page.route(/example\.org/, route => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await expect(
    getChatRow(device, 'Ward 7').getByLabel('1 mention'),
  ).toBeVisible();

  const conversation = await openConversation(device, 'Ward 7');
  const links = conversation.list.getByRole('link');
  await expect(conversation.list.getByTestId('mention')).toHaveText(
    '@Alice Hart',
  );
  await expect(links).toHaveText(['https://example.org/af', '020 7946 0958']);
  await device.longPress(links.last(), conversation.menu);
  await device.getButton('Copy').click();
  expect(await device.getCopiedTexts()).toEqual([text]);
  await links.first().click();
  await links.last().click();
  expect(await device.getOpenedUrls()).toEqual([
    'https://example.org/af',
    'tel:+442079460958',
  ]);
  expect(requestedUrls).toEqual([]);
});
