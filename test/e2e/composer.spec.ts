import { connectDevices, expect } from './support';
import { openChat, startChat, test } from './support/conversationSteps';

test('composer: text and quote are restored after switching chats and restarting', async ({
  pair: { alice, bob, conversationId },
  createClinician,
  openPhone,
}) => {
  await connectDevices(alice, await createClinician('Carol Diaz'));
  await bob.sendText(conversationId, 'Which antibiotic?');
  const phone = await openPhone(alice);
  const chat = await openChat(phone, 'Bob Osei');
  async function expectDraftRestored() {
    await openChat(phone, 'Bob Osei');
    await expect(chat.field).toHaveValue('Co-amoxiclav, unless');
    await expect(chat.replyBar).toContainText('Which antibiotic?');
  }

  await chat.chooseAction('Which antibiotic?', 'Reply');
  await chat.field.pressSequentially('Co-amoxiclav, unless');
  await phone.getButton('Back').click();
  await startChat(phone, 'Carol Diaz');
  await expect(chat.field).toHaveValue('');
  await expect(chat.replyBar).toBeHidden();
  await phone.getButton('Back').click();
  await expectDraftRestored();
  await phone.restart();
  await phone.enterPin();
  await expectDraftRestored();

  await phone.getButton('Send').dblclick();
  await expect(chat.getMark('Co-amoxiclav, unless', 'Delivered')).toBeVisible();
  await expect(chat.getQuote('Co-amoxiclav, unless')).toContainText(
    'Which antibiotic?',
  );
  expect(bob.listTexts(conversationId)).toEqual([
    'Which antibiotic?',
    'Co-amoxiclav, unless',
  ]);
});

test('composer: 4,000 four-byte characters are delivered whole, and 4,001 are refused and kept', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const chat = await startChat(await openPhone(alice), 'Bob Osei');
  const longestText = '💊'.repeat(4000);
  await chat.sendText(longestText);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual([longestText]);

  await chat.field.focus();
  await chat.page.keyboard.insertText(`${longestText}💊`);
  await expect(chat.page.getByRole('alert')).toContainText(
    'Too long by 1 character',
  );
  await expect(chat.phone.getButton('Send')).toBeDisabled();
  await expect(chat.field).toHaveValue(`${longestText}💊`);
  await chat.field.press('Backspace');
  await expect(chat.phone.getButton('Send')).toBeEnabled();

  await chat.field.fill(' \n ');
  await expect(chat.phone.getButton('Send')).toBeHidden();
});

test('composer: a storage error keeps the text, which is sent once storage works again', async ({
  pair: { alice, bob, conversationId },
  openPhone,
  pageErrors,
}) => {
  const chat = await startChat(await openPhone(alice), 'Bob Osei');
  await chat.field.fill('Hold the');
  await chat.page.evaluate(() =>
    window.wardline!.platform.disk.setWriteHook(() => {
      throw new Error('ENOSPC');
    }),
  );
  await chat.field.fill('Hold the warfarin');
  await expect(chat.page.getByRole('alert')).toContainText(
    'This draft couldn’t be saved',
  );
  await chat.phone.getButton('Send').click();
  await expect(chat.page.getByRole('alert')).toContainText('Not sent');
  await expect(chat.field).toHaveValue('Hold the warfarin');
  expect(await chat.listTexts()).toEqual([]);

  await chat.page.evaluate(() =>
    window.wardline!.platform.disk.setWriteHook(null),
  );
  await chat.phone.getButton('Send').click();
  await expect(chat.field).toHaveValue('');
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toEqual(['Hold the warfarin']);
  expect(
    pageErrors.splice(0).filter(error => !error.includes('ENOSPC')),
  ).toEqual([]);
});
