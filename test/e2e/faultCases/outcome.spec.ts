import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg } from '../../../dev/headless/photos';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createGroup, expect, expectAccessible } from '../support';
import { openThread, sendUrgentText } from '../support/clinicalSteps';
import {
  type Chat,
  openChat,
  startChat,
  test,
} from '../support/conversationSteps';
import { getChatRow, getSearchField } from '../support/messagingSteps';
import { pickFiles, submitPhotos } from '../support/photoSteps';

const WRITTEN_EARLIER = /Written \d\d:\d\d, 6 h earlier/;

async function correctText(chat: Chat, text: string, correctedText: string) {
  await chat.chooseAction(text, 'Correct');
  await chat.page
    .getByRole('textbox', { name: 'Corrected text' })
    .fill(correctedText);
  await chat.phone.getButton('Send correction').click();
}

test('fault cases: late messages and corrections show when they were written on both devices', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'K is 4.1');
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await chat.phone.setOnline(false);
  await correctText(chat, 'K is 4.1', 'K is 6.1');
  await sendUrgentText(chat.phone, 'give 10 units now');
  await chat.sendText('then recheck');
  await chat.phone.advanceTime(6 * HOUR_MS);
  await chat.phone.setOnline(true);

  const bobPhone = await openPhone(bob);
  await expect(bobPhone.page.getByTestId('urgent-banner')).toContainText(
    WRITTEN_EARLIER,
  );
  await expect(getChatRow(bobPhone, 'Alice Hart')).toContainText(
    'Sent 6 h late:',
  );
  for (const { list, getRow, getBody } of [
    chat,
    await openChat(bobPhone, 'Alice Hart'),
  ]) {
    await expect(getRow('give 10 units now')).toContainText(WRITTEN_EARLIER);
    await expect(getBody('then recheck')).toHaveAccessibleName(WRITTEN_EARLIER);
    await expect(list.getByTestId('correction-notice')).toContainText(
      WRITTEN_EARLIER,
    );
    await expect(getRow('K is 6.1')).toContainText(
      /Correction written \d\d:\d\d, 6 h/,
    );
  }
  await expectAccessible(bobPhone.page);

  await chat.chooseAction('then recheck', 'Pin');
  await chat.chooseAction('then recheck', 'Reply');
  await chat.sendText('Done');
  for (const copy of [
    chat.page.getByTestId('pinned-bar'),
    chat.getQuote('Done'),
  ]) {
    await expect(copy).toContainText('Sent 6 h late: then recheck');
  }
  await bobPhone.getButton('Search this chat').click();
  await getSearchField(bobPhone).fill('recheck');
  await expect(bobPhone.page.getByTestId('message-result')).toContainText(
    WRITTEN_EARLIER,
  );
});

test('fault cases: an unsent correction or deletion says what colleagues still have', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const groupId = await createGroup(bob, 'Night team', [alice]);
  await alice.sendText(groupId, 'Give 50 mg');
  await alice.sendText(conversationId, 'Give 20 mg');
  await alice.sendText(conversationId, 'Wrong patient');
  const phone = await openPhone(alice);
  const chat = await openChat(phone, 'Bob Osei');
  await phone.setOnline(false);
  await correctText(chat, 'Give 20 mg', 'Give 2 mg');
  await expect(chat.getRow('Give 2 mg')).toContainText(
    'Bob Osei still has the earlier text',
  );
  await chat.chooseAction('Wrong patient', 'Delete');
  await phone.getButton(/^Delete for everyone/).click();
  await expect(chat.getRow('Message deleted')).toContainText(
    'Bob Osei still has this message',
  );

  await phone.getButton('Back').click();
  await openChat(phone, 'Night team');
  await correctText(chat, 'Give 50 mg', 'Give 5 mg');
  await bob.session.groups.closeGroup(groupId);
  await phone.setOnline(true);
  await expect(chat.getRow('Give 5 mg')).toContainText(
    'The group still has the earlier text',
  );
  await phone.getButton(/Not sent: this chat is closed/).click();
  await expect(
    phone.page.getByRole('dialog', { name: 'Correction not sent' }),
  ).toContainText('The group still has the earlier text');
  await expectAccessible(phone.page);
  await phone.getButton('Discard change').click();
  await expect(chat.getRow('Give 50 mg')).not.toContainText('still has');
});

test('fault cases: a photo that is sent during the question about deleting it is withdrawn', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const chat = await startChat(phone, 'Bob Osei');
  await phone.setOnline(false);
  await pickFiles(phone, [await createEcgJpeg()]);
  await submitPhotos(phone);
  await chat.list.getByRole('button', { name: /^Photo/ }).click();
  await phone.getButton('Delete').click();
  await expect(
    phone.getVisibleText('Delete this unsent message?'),
  ).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(['']);

  await phone.getButton('Delete message').click();
  await expect(chat.list).toContainText('Your message had already been sent');
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(['[deleted]']);
});

test('fault cases: Chats warns while a full disk keeps a message out', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const setDiskFull = (isFull: boolean) =>
    phone.page.evaluate(
      shouldThrow =>
        window.wardline!.platform.disk.setWriteHook(() => {
          if (shouldThrow) {
            throw new Error('disk full');
          }
        }),
      isFull,
    );
  const warning = phone.page
    .getByRole('alert')
    .filter({ hasText: 'Free up storage' });
  await setDiskFull(true);
  await bob.sendText(conversationId, 'Bed 4 is unresponsive', {
    isUrgent: true,
  });
  await expect(warning).toBeVisible();
  await phone.setOnline(false);
  await expectAccessible(phone.page);
  await expect(warning).toBeVisible();

  await phone.setOnline(true);
  await setDiskFull(false);
  await phone.advanceTime(MINUTE_MS);
  await expect(phone.page.getByTestId('urgent-banner')).toContainText(
    'Bed 4 is unresponsive',
  );
  await expect(warning).toHaveCount(0);
});

test('fault cases: a vote that arrives after the poll closed tells the voter', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const { composer } = bob.session;
  const targetMessageId = composer.sendContent(
    getMainTimeline(conversationId),
    {
      kind: 'poll',
      question: 'Thrombolyse bed 4?',
      options: ['Yes', 'No'],
      isMultipleChoice: false,
    },
  );
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await chat.phone.setOnline(false);
  await chat.list.getByText('No', { exact: true }).click();
  composer.sendAction(conversationId, { kind: 'close_poll', targetMessageId });
  await bob.syncConversation(conversationId);
  await chat.phone.setOnline(true);

  await expect(chat.list).toContainText('Your vote wasn’t counted');
  await expect(chat.list).toContainText('The poll had closed.');
  await expectAccessible(chat.page);
  await chat.phone.getButton('Show message').click();
  await expect(chat.highlightedRow).toContainText('Thrombolyse bed 4?');
});

test('fault cases: a reply waits for its failed case and follows the retry', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  alice.setOnline(false);
  const { caseId } = await queueCase(alice, conversationId, {
    title: 'Bed 2 rash',
  });
  alice.session.outbox.updateItem(
    { conversationId, messageId: caseId },
    { failure: 'quota_exceeded' },
  );
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await openThread(chat.phone, 'Bed 2 rash');
  await chat.sendText('Give ceftriaxone 2 g');

  await expect(chat.getRow('Give ceftriaxone 2 g')).toContainText(
    'Waits for the case, which failed to send',
  );
  expect(bob.listTexts(conversationId, caseId)).toEqual([]);

  await chat.phone.advanceTime(6 * HOUR_MS);
  await chat.phone.getButton('Back').click();
  await chat.phone.getButton(/photo storage is full/).click();
  await chat.phone.getButton('Try again').click();
  await expect
    .poll(() => bob.listTexts(conversationId, caseId))
    .toEqual(['Give ceftriaxone 2 g']);
  await openThread(chat.phone, 'Bed 2 rash');
  await expect(chat.page.getByTestId('case-intro')).toContainText(
    WRITTEN_EARLIER,
  );
});
