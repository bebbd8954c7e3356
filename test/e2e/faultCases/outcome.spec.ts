import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg } from '../../../dev/headless/photos';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createGroup, expect, expectAccessible } from '../support';
import { openThread, sendUrgentText } from '../support/clinicalSteps';
import {
  type ConversationPage,
  openConversation,
  startConversation,
  test,
} from '../support/conversationSteps';
import { getChatRow, getSearchField } from '../support/messagingSteps';
import { pickFiles, submitPhotos } from '../support/photoSteps';

const WRITTEN_EARLIER = /Written \d\d:\d\d, 6 h earlier/;

async function correctText(
  conversation: ConversationPage,
  text: string,
  correctedText: string,
) {
  await conversation.chooseAction(text, 'Correct');
  await conversation.page
    .getByRole('textbox', { name: 'Corrected text' })
    .fill(correctedText);
  await conversation.device.getButton('Send correction').click();
}

test('fault cases: late messages and corrections show when they were written on both devices', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'K is 4.1');
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.device.setOnline(false);
  await correctText(conversation, 'K is 4.1', 'K is 6.1');
  await sendUrgentText(conversation.device, 'give 10 units now');
  await conversation.sendText('then recheck');
  await conversation.device.advanceTime(6 * HOUR_MS);
  await conversation.device.setOnline(true);

  const bobDevice = await openDevice(bob);
  await expect(bobDevice.page.getByTestId('urgent-banner')).toContainText(
    WRITTEN_EARLIER,
  );
  await expect(getChatRow(bobDevice, 'Alice Hart')).toContainText(
    'Sent 6 h late:',
  );
  for (const { list, getRow, getBody } of [
    conversation,
    await openConversation(bobDevice, 'Alice Hart'),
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
  await expectAccessible(bobDevice.page);

  await conversation.chooseAction('then recheck', 'Pin');
  await conversation.chooseAction('then recheck', 'Reply');
  await conversation.sendText('Done');
  for (const copy of [
    conversation.page.getByTestId('pinned-bar'),
    conversation.getQuote('Done'),
  ]) {
    await expect(copy).toContainText('Sent 6 h late: then recheck');
  }
  await bobDevice.getButton('Search this chat').click();
  await getSearchField(bobDevice).fill('recheck');
  await expect(bobDevice.page.getByTestId('message-result')).toContainText(
    WRITTEN_EARLIER,
  );
});

test('fault cases: an unsent correction or deletion shows the content that recipients still have', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const groupId = await createGroup(bob, 'Night team', [alice]);
  await alice.sendText(groupId, 'Give 50 mg');
  await alice.sendText(conversationId, 'Give 20 mg');
  await alice.sendText(conversationId, 'Wrong patient');
  const device = await openDevice(alice);
  const conversation = await openConversation(device, 'Bob Osei');
  await device.setOnline(false);
  await correctText(conversation, 'Give 20 mg', 'Give 2 mg');
  await expect(conversation.getRow('Give 2 mg')).toContainText(
    'Bob Osei still has the earlier text',
  );
  await conversation.chooseAction('Wrong patient', 'Delete');
  await device.getButton(/^Delete for everyone/).click();
  await expect(conversation.getRow('Message deleted')).toContainText(
    'Bob Osei still has this message',
  );

  await device.getButton('Back').click();
  await openConversation(device, 'Night team');
  await correctText(conversation, 'Give 50 mg', 'Give 5 mg');
  await bob.session.groups.closeGroup(groupId);
  await device.setOnline(true);
  await expect(conversation.getRow('Give 5 mg')).toContainText(
    'The group still has the earlier text',
  );
  await device.getButton(/Not sent: this chat is closed/).click();
  await expect(
    device.page.getByRole('dialog', { name: 'Correction not sent' }),
  ).toContainText('The group still has the earlier text');
  await expectAccessible(device.page);
  await device.getButton('Discard change').click();
  await expect(conversation.getRow('Give 50 mg')).not.toContainText(
    'still has',
  );
});

test('fault cases: a photo that is sent while its deletion awaits confirmation is withdrawn', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const conversation = await startConversation(device, 'Bob Osei');
  await device.setOnline(false);
  await pickFiles(device, [await createEcgJpeg()]);
  await submitPhotos(device);
  await conversation.list.getByRole('button', { name: /^Photo/ }).click();
  await device.getButton('Delete').click();
  await expect(
    device.getVisibleText('Delete this unsent message?'),
  ).toBeVisible();
  await device.setOnline(true);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(['']);

  await device.getButton('Delete message').click();
  await expect(conversation.list).toContainText(
    'Your message had already been sent',
  );
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(['[deleted]']);
});

test('fault cases: Chats warns while a full disk prevents storing a message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const setDiskFull = (isFull: boolean) =>
    device.page.evaluate(
      shouldThrow =>
        window.wardline!.platform.disk.setWriteHook(() => {
          if (shouldThrow) {
            throw new Error('disk full');
          }
        }),
      isFull,
    );
  const warning = device.page
    .getByRole('alert')
    .filter({ hasText: 'Free up storage' });
  await setDiskFull(true);
  await bob.sendText(conversationId, 'Bed 4 is unresponsive', {
    isUrgent: true,
  });
  await expect(warning).toBeVisible();
  await device.setOnline(false);
  await expectAccessible(device.page);
  await expect(warning).toBeVisible();

  await device.setOnline(true);
  await setDiskFull(false);
  await device.advanceTime(MINUTE_MS);
  await expect(device.page.getByTestId('urgent-banner')).toContainText(
    'Bed 4 is unresponsive',
  );
  await expect(warning).toHaveCount(0);
});

test('fault cases: a vote that arrives after the poll closed notifies the voter', async ({
  pair: { alice, bob, conversationId },
  openDevice,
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
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.device.setOnline(false);
  await conversation.list.getByText('No', { exact: true }).click();
  composer.sendAction(conversationId, { kind: 'close_poll', targetMessageId });
  await bob.syncConversation(conversationId);
  await conversation.device.setOnline(true);

  await expect(conversation.list).toContainText('Your vote wasn’t counted');
  await expect(conversation.list).toContainText('The poll had closed.');
  await expectAccessible(conversation.page);
  await conversation.device.getButton('Show message').click();
  await expect(conversation.highlightedRow).toContainText('Thrombolyse bed 4?');
});

test('fault cases: a reply waits for its failed case and follows the retry', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  alice.setOnline(false);
  const { caseId } = await queueCase(alice, conversationId, {
    title: 'Bed 2 rash',
  });
  alice.session.outbox.updateItem(
    { conversationId, messageId: caseId },
    { failure: 'quota_exceeded' },
  );
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await openThread(conversation.device, 'Bed 2 rash');
  await conversation.sendText('Give ceftriaxone 2 g');

  await expect(conversation.getRow('Give ceftriaxone 2 g')).toContainText(
    'Waits for the case, which failed to send',
  );
  expect(bob.listTexts(conversationId, caseId)).toEqual([]);

  await conversation.device.advanceTime(6 * HOUR_MS);
  await conversation.device.getButton('Back').click();
  await conversation.device.getButton(/file storage is full/).click();
  await conversation.device.getButton('Try again').click();
  await expect
    .poll(() => bob.listTexts(conversationId, caseId))
    .toEqual(['Give ceftriaxone 2 g']);
  await openThread(conversation.device, 'Bed 2 rash');
  await expect(conversation.page.getByTestId('case-intro')).toContainText(
    WRITTEN_EARLIER,
  );
});
