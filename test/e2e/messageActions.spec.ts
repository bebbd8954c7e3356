import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { sendPhotos, waitForPhoto } from '../../dev/headless/photos';
import { connectDevices, createGroup, expect } from './support';
import { getSheet } from './support/commonSteps';
import {
  appendNumberedHistory,
  getChat,
  listDeliveryStates,
  openChat,
  startChat,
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
  openPhone,
}) => {
  const { messageId } = await alice.sendText(conversationId, 'Give 50 mg');
  await bob.waitForMessage(conversationId, messageId);
  bob.readTimeline(conversationId);
  const bobPhone = await openPhone(bob);
  await bobPhone.setOnline(false);
  const bobChat = await openChat(bobPhone, 'Alice Hart');
  await chooseReaction(bobChat, 'Give 50 mg', 'Done');
  await bobChat.chooseAction('Give 50 mg', 'Reply');
  await bobChat.sendText('Agreed');
  await bobPhone.getButton('Back').click();
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const field = chat.page.getByRole('textbox', { name: 'Corrected text' });
  const sendButton = chat.phone.getButton('Send correction');

  await chat.field.fill('Half a sentence');
  await chat.chooseAction('Give 50 mg', 'Correct');
  await expect(field).toHaveValue('Give 50 mg');
  await expect(sendButton).toBeDisabled();
  await field.fill(' ');
  await sendButton.click();
  await expect(chat.page.getByText('Enter the corrected text')).toBeVisible();
  await field.fill('a'.repeat(4001));
  await expect(chat.page.getByText('Too long by 1 character')).toBeVisible();
  await field.fill('Give 5 mg');
  await chat.phone.getButton('Dismiss').click({ position: { x: 20, y: 80 } });
  await chat.phone.getButton('Keep editing').click();
  await sendButton.click();
  await expect(chat.getRow('Give 5 mg')).toContainText('Edited');
  await expect(chat.field).toHaveValue('Half a sentence');

  await bobPhone.setOnline(true);
  await expect(chat.getQuote('Agreed')).toContainText('Give 50 mg');
  const chatRow = getChatRow(bobPhone, 'Alice Hart');
  // The correction, and the notice that the reaction was not applied.
  await expect(chatRow.getByLabel('2 unread messages')).toBeVisible();
  await expect(chatRow).toContainText(/Correct.*Give 5 mg/);
  await expect(chat.getQuote('Agreed')).toContainText('Edited since');
  await expect(chat.page.getByTestId('message-reactions')).toHaveCount(0);
  await openChat(bobPhone, 'Alice Hart');
  await expect(bobChat.getBody('Give 5 mg')).toBeVisible();
  await expect(bobChat.list).toContainText('Your reaction wasn’t applied');
  await bobPhone.getButton('Edited').click();
  await expect(bobChat.page.getByTestId('message-revision')).toHaveText([
    /^Current.*Give 5 mg$/,
    /^Original.*Give 50 mg✅ Bob Osei$/,
  ]);
});

test('messaging: the notice of a correction far back shows the new text, counts as read and jumps to the message', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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
  const phone = await openPhone(alice);
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['delivered']);

  const chat = await openChat(phone, 'Bob Osei');
  const notice = chat.page.getByTestId('correction-notice');
  await expect(notice).toHaveText(
    'Bob Osei corrected a messageInsulin 4 units',
  );
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await notice.click();
  await expect(chat.getBody('Insulin 4 units')).toBeInViewport();
});

test('messaging: deleting while offline removes text and photos from the other phone’s chat, search and vault', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const bobPhone = await openPhone(bob);
  await getSearchField(bobPhone).fill('okafor');
  await expect(bobPhone.page.getByTestId('message-result')).toHaveCount(1);

  await chat.phone.setOnline(false);
  await chat.chooseAction('Lunch?', 'Delete');
  await expect(getSheet(chat.phone, 'Delete this message?')).not.toContainText(
    'everyone',
  );
  await chat.phone.getButton(/^Delete for me/).click();
  await expect(chat.getBody('Lunch?')).toHaveCount(0);
  await chat.chooseAction('Okafor ECG', 'Delete');
  await chat.phone.getButton(/^Delete for everyone/).click();
  await expect(chat.getMark('Message deleted', 'Queued')).toBeVisible();
  await chat.phone.setOnline(true);

  await expect(bobPhone.getVisibleText('Nothing found')).toBeVisible();
  await bobPhone.getButton('Clear search').click();
  const bobChat = await openChat(bobPhone, 'Alice Hart');
  await expect
    .poll(bobChat.listTexts)
    .toEqual(['Lunch?', 'Message deleted', 'Flutter']);
  await expect(bobChat.getRow('Flutter')).toContainText(
    'Original message unavailable',
  );
  await expect.poll(() => countFiles(bobPhone)).toBe(0);
});

test('messaging: automatic deletion is announced, marks later messages and runs offline despite a wrong clock', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Before');
  const bobPhone = await openPhone(bob);
  await bobPhone.setOnline(false);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await openChatInfo(chat.phone);
  await chat.phone.getButton(/^Automatic deletion/).click();
  await chat.page.getByRole('radio', { name: '1 day' }).click();
  await expect(chat.phone.getButton(/^Automatic deletion/)).toContainText(
    '1 day',
  );
  await chat.phone.getButton('Back').click();
  await chat.sendText('After');

  await bobPhone.setOnline(true);
  const bobChat = await openChat(bobPhone, 'Alice Hart');
  await expect(bobChat.list).toContainText('Alice Hart set automatic deletion');
  await expect(
    bobChat.getMark('After', 'Deleted 1 day after it’s read'),
  ).toBeVisible();
  await expect(chat.getMark('After', 'Read')).toBeVisible();

  await bobPhone.setOnline(false);
  await bobPhone.shiftWallTime(30 * DAY_MS);
  await bobPhone.advanceTime(23 * HOUR_MS);
  expect(await bobChat.listTexts()).toEqual(['Before', 'After']);
  await bobPhone.advanceTime(2 * HOUR_MS);
  await expect.poll(bobChat.listTexts).toEqual(['Before']);
});

test('messaging: the personal default applies to a chat started offline, and a message marked as read expires unopened', async ({
  pair: { alice, bob },
  openPhone,
}) => {
  const [phone, bobPhone] = await Promise.all([
    openPhone(alice),
    openPhone(bob),
  ]);
  await phone.setOnline(false);
  await phone.page.getByRole('tab', { name: /^Settings/ }).click();
  await phone.getButton(/^Automatic deletion/).click();
  await phone.page.getByRole('radio', { name: '7 days' }).click();
  await phone.page.getByRole('tab', { name: /^Chats/ }).click();
  const chat = await startChat(phone, 'Bob Osei');
  await chat.sendText('Okafor is in bed 4');
  await phone.setOnline(true);

  const row = getChatRow(bobPhone, 'Alice Hart');
  await expect(row).toContainText('Okafor');
  await chooseChatAction(bobPhone, 'Alice Hart', 'Mark as read');
  const deliveredMark = chat.getMark('Okafor is in bed 4', 'Delivered');
  await expect(deliveredMark).toBeVisible();
  await bobPhone.setOnline(false);
  await bobPhone.advanceTime(MINUTE_MS);
  await bobPhone.advanceTime(7 * DAY_MS);
  await expect(row).toContainText('Alice Hart set automatic deletion');
  await expect(deliveredMark).toBeVisible();
});

test('messaging: a reaction made offline arrives, names who reacted, and can be changed and removed', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await bob.waitForMessage(
    conversationId,
    (await alice.sendText(conversationId, 'Bloods sent')).messageId,
  );
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const bobChat = await openChat(await openPhone(bob), 'Alice Hart');
  const reactions = chat.page.getByTestId('message-reactions');
  const bobReactions = bobChat.page.getByTestId('message-reactions');

  await bobChat.phone.setOnline(false);
  await chooseReaction(bobChat, 'Bloods sent', 'Thumbs up');
  await expect(bobReactions).toHaveText('👍 1');
  await chooseReaction(bobChat, 'Bloods sent', 'Thanks');
  await chooseReaction(chat, 'Bloods sent', 'Done');
  await bobChat.phone.setOnline(true);
  await expect(reactions).toHaveText('✅ 1🙏 1');
  await reactions.click();
  await expect(getSheet(chat.phone, 'Reactions')).toContainText('Bob Osei🙏');

  await bobReactions.click();
  await bobChat.phone.getButton('Remove').click();
  await expect(bobReactions).toHaveText('✅ 1');
  await expect(getSheet(chat.phone, 'Reactions')).not.toContainText('Bob Osei');
});

test('messaging: an admin pins messages, and a member who is added while offline gets them as shared', async ({
  pair: { alice, bob },
  createClinician,
  openPhone,
}) => {
  const carol = await createClinician('Carol Diaz');
  await connectDevices(alice, carol);
  carol.setOnline(false);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await bob.sendText(groupId, 'Handover is at 08:00');
  await alice.syncConversation(groupId);
  const chat = await openChat(await openPhone(alice), 'Ward 7');
  const pinnedBar = chat.page.getByTestId('pinned-bar');
  await chat.chooseAction('Handover is at 08:00', 'Pin');
  for (let index = 0; index < 20; index++) {
    await bob.sendText(groupId, `Observation ${index}`);
  }
  await chat.sendText('Bay 2 is closed');
  await chat.chooseAction('Bay 2 is closed', 'Pin');
  await expect(pinnedBar).toHaveText('Pinned 1 of 2Bay 2 is closed');
  await pinnedBar.click();
  await expect(pinnedBar).toHaveText('Pinned 2 of 2Handover is at 08:00');
  await chat.chooseAction('Bay 2 is closed', 'Unpin');
  await expect(chat.getBody('Handover is at 08:00')).not.toBeInViewport();
  await pinnedBar.click();
  await expect(chat.getBody('Handover is at 08:00')).toBeInViewport();

  await chat.page.evaluate(
    ({ conversationId, userId }) =>
      window
        .wardline!.services.sessionManager.getSession()!
        .groups.addMembers(conversationId, [userId]),
    { conversationId: groupId, userId: carol.userId },
  );
  const carolChat = await openChat(await openPhone(carol), 'Ward 7');
  await expect(carolChat.page.getByTestId('pinned-bar')).toHaveText(
    'Pinned · Shared by Alice HartHandover is at 08:00',
  );
  await expect(carolChat.getRow('Handover is at 08:00')).toContainText(
    'Shared by Alice Hart',
  );
  await carolChat.openMenu('Handover is at 08:00');
  await expect(
    carolChat.menu.getByRole('button').filter({ hasText: /./ }),
  ).toHaveText(['Reply', 'Copy', 'Delete']);
});

test('messaging: a reply in a case thread cannot be pinned, because the bar would not name its patient', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  alice.setOnline(false);
  const thread = await queueCase(bob, conversationId, { title: 'Chest pain' });
  bob.session.composer.sendText(thread, 'Stop the heparin');
  await bob.syncConversation(conversationId);
  const phone = await openPhone(alice);
  await expect(getChatRow(phone, 'Stop the heparin')).toBeVisible();
  await getSearchField(phone).fill('heparin');
  await phone.page.getByTestId('message-result').click();
  const chat = getChat(phone);
  await chat.openMenu('Stop the heparin');
  await expect(
    chat.menu.getByRole('button').filter({ hasText: /./ }),
  ).toHaveText(['Reply', 'Copy', 'Delete']);
});

test('messaging: links and phone numbers open without a fetched preview, and mentions are marked', async ({
  pair: { alice, bob },
  openPhone,
}) => {
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  const text =
    '@Alice Hart see https://example.org/af, ring 020 7946 0958. NHS 207 946 0958, 2400000 units';
  alice.setOnline(false);
  await bob.sendText(groupId, text, { mentionedUserIds: [alice.userId] });
  const phone = await openPhone(alice);
  const requestedUrls: string[] = [];
  await phone.page.route(/example\.org/, route => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await expect(
    getChatRow(phone, 'Ward 7').getByLabel('1 mention'),
  ).toBeVisible();

  const chat = await openChat(phone, 'Ward 7');
  const links = chat.list.getByRole('link');
  await expect(chat.list.getByTestId('mention')).toHaveText('@Alice Hart');
  await expect(links).toHaveText(['https://example.org/af', '020 7946 0958']);
  await phone.longPress(links.last(), chat.menu);
  await phone.getButton('Copy').click();
  expect(await phone.getCopiedTexts()).toEqual([text]);
  await links.first().click();
  await links.last().click();
  expect(await phone.getOpenedUrls()).toEqual([
    'https://example.org/af',
    'tel:+442079460958',
  ]);
  expect(requestedUrls).toEqual([]);
});
