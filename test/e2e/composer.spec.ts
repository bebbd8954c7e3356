import { connectDevices, expect } from './support';
import {
  openConversation,
  startConversation,
  test,
} from './support/conversationSteps';

test('composer: text and quote are restored after switching conversations and restarting', async ({
  pair: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  await connectDevices(alice, await createClinician('Carol Diaz'));
  await bob.sendText(conversationId, 'Which antibiotic?');
  const device = await openDevice(alice);
  const conversation = await openConversation(device, 'Bob Osei');
  async function expectDraftRestored() {
    await openConversation(device, 'Bob Osei');
    await expect(conversation.field).toHaveValue('Co-amoxiclav, unless');
    await expect(conversation.replyBar).toContainText('Which antibiotic?');
  }

  await conversation.chooseAction('Which antibiotic?', 'Reply');
  await conversation.field.pressSequentially('Co-amoxiclav, unless');
  await device.getButton('Back').click();
  await startConversation(device, 'Carol Diaz');
  await expect(conversation.field).toHaveValue('');
  await expect(conversation.replyBar).toBeHidden();
  await device.getButton('Back').click();
  await expectDraftRestored();
  await device.restart();
  await device.enterPinCode();
  await expectDraftRestored();

  await device.getButton('Send').dblclick();
  await expect(
    conversation.getMark('Co-amoxiclav, unless', 'Delivered'),
  ).toBeVisible();
  await expect(conversation.getQuote('Co-amoxiclav, unless')).toContainText(
    'Which antibiotic?',
  );
  expect(bob.listTexts(conversationId)).toEqual([
    'Which antibiotic?',
    'Co-amoxiclav, unless',
  ]);
});

test('composer: 4,000 four-byte characters are delivered whole, and 4,001 are rejected and kept', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const conversation = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const longestText = '💊'.repeat(4000);
  await conversation.sendText(longestText);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual([longestText]);

  await conversation.field.focus();
  await conversation.page.keyboard.insertText(`${longestText}💊`);
  await expect(conversation.page.getByRole('alert')).toContainText(
    'Too long by 1 character',
  );
  await expect(conversation.device.getButton('Send')).toBeDisabled();
  await expect(conversation.field).toHaveValue(`${longestText}💊`);
  await conversation.field.press('Backspace');
  await expect(conversation.device.getButton('Send')).toBeEnabled();

  await conversation.field.fill(' \n ');
  await expect(conversation.device.getButton('Send')).toBeHidden();
});

test('composer: a storage error keeps the text, which is sent once storage works again', async ({
  pair: { alice, bob, conversationId },
  openDevice,
  pageErrors,
}) => {
  const conversation = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.field.fill('Hold the');
  await conversation.page.evaluate(() =>
    window.wardline!.platform.disk.setWriteHook(() => {
      throw new Error('ENOSPC');
    }),
  );
  await conversation.field.fill('Hold the warfarin');
  await expect(conversation.page.getByRole('alert')).toContainText(
    'This draft couldn’t be saved',
  );
  await conversation.device.getButton('Send').click();
  await expect(conversation.page.getByRole('alert')).toContainText('Not sent');
  await expect(conversation.field).toHaveValue('Hold the warfarin');
  expect(await conversation.listTexts()).toEqual([]);

  await conversation.page.evaluate(() =>
    window.wardline!.platform.disk.setWriteHook(null),
  );
  await conversation.device.getButton('Send').click();
  await expect(conversation.field).toHaveValue('');
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toEqual(['Hold the warfarin']);
  expect(
    pageErrors.splice(0).filter(error => !error.includes('ENOSPC')),
  ).toEqual([]);
});
