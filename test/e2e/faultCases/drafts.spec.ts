import { queueCase } from '../../../dev/headless/clinical';
import { connectDevices } from '../../../dev/headless/scenarios';
import {
  createQuadrantImage,
  findDecodableImages,
} from '../../support/photoFixtures';
import { findEncodedText } from '../../support/storageDumps';
import { expect, type Phone } from '../support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openThread,
} from '../support/clinicalSteps';
import { confirmInSheet, getField, getListRow } from '../support/commonSteps';
import { openChat, startChat, test } from '../support/conversationSteps';
import {
  countFiles,
  dragTool,
  openSource,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from '../support/photoSteps';

/** Ends the app, expects the chat's row to show `expectedPreview`, and opens the chat. */
async function reopenAfterRestart(phone: Phone, expectedPreview: string) {
  await phone.restart();
  await phone.enterPin();
  await expect(getListRow(phone, 'Bob Osei')).toContainText(expectedPreview);
  await openChat(phone, 'Bob Osei');
}

async function expectFields(phone: Phone, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) {
    await expect(getField(phone, name)).toHaveValue(text);
  }
}

test('fault cases: a new chat has a row while it has a draft', async ({
  pair: { alice },
  openPhone,
}) => {
  const { phone, field } = await startChat(await openPhone(alice), 'Bob Osei');
  await field.fill('About bed 4');
  await phone.getButton('Back').click();
  await expect(getListRow(phone, 'Bob Osei')).toContainText(
    'Draft: About bed 4',
  );
  await reopenAfterRestart(phone, 'Draft: About bed 4');
  await field.fill('');
  await phone.getButton('Back').click();
  await expect(phone.getVisibleText('No chats yet')).toBeVisible();
});

test('fault cases: a half-written case and its redacted photo survive the end of the app, encrypted', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const values = {
    Title: 'Spreading erythema',
    'Patient reference': 'MRN 4471902',
    Situation: 'Pain out of proportion',
  };
  const { phone } = await startChat(await openPhone(alice), 'Bob Osei');
  await chooseAttachment(phone, 'Case');
  await phone.setPickedFiles([await createQuadrantImage()]);
  await openSource(phone, 'Gallery', 'Add photos');
  await phone.getButton('Cover or edit').click();
  await dragTool(phone, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await phone.getButton('Done').click();
  await submitPhotos(phone, 'Use photos');
  await phone.getButton('Add SBAR details').click();
  await fillFields(phone, values);
  await phone.page.getByRole('switch', { name: 'Mark as urgent' }).click();

  await reopenAfterRestart(phone, 'Draft case: Spreading erythema');
  const storedValues = (await phone.dumpStorage()).map(entry => entry.value);
  expect(
    Object.values(values).flatMap(text =>
      findEncodedText(Buffer.concat(storedValues), text),
    ),
  ).toEqual([]);
  expect(await findDecodableImages(storedValues)).toEqual([]);

  await phone.getButton('Draft case: Spreading erythema').click();
  await expectFields(phone, values);
  await phone.getButton('Post case').click();
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { quadrants: ['black', 'green', 'blue', expect.anything()] },
  ]);
  expect(bob.session.urgency.listUnacknowledged()).toHaveLength(1);
  await expect(phone.getButton(/^Draft case/)).toHaveCount(0);
  // The vault's photo and its thumbnail.
  await expect.poll(() => countFiles(phone)).toBe(2);
});

test('fault cases: a second opinion keeps its edited text and its covers after the end of the app', async ({
  pair: { alice, conversationId },
  createClinician,
  openPhone,
}) => {
  const consultant = await createClinician('Dana Weiss');
  const referralId = await connectDevices(alice, consultant);
  const { photo } = await alice.session.media.renderDraft(
    await createQuadrantImage(),
  );
  await queueCase(alice, conversationId, { title: 'Rash' }, [photo]);
  await alice.syncConversation(conversationId);
  const { phone } = await openChat(await openPhone(alice), 'Bob Osei');
  await openThread(phone, 'Rash');
  await chooseCaseAction(phone, 'Ask for a second opinion');
  await phone.getButton(/Dana Weiss/).click();
  await fillFields(phone, { Question: 'Biopsy?' });
  await phone.getButton('Review or redact photo 1').click();
  await phone.getButton('Cover or edit').click();
  await dragTool(phone, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await phone.getButton('Done').click();
  await submitPhotos(phone, 'Use photos');

  await reopenAfterRestart(phone, 'Draft second opinion: Rash');
  await phone.getButton('Draft second opinion: Rash').click();
  await phone.getButton(/Dana Weiss/).click();
  await expectFields(phone, { Question: 'Biopsy?' });
  await phone.getButton('Send for second opinion').click();
  expect(await receivePhotos(consultant, referralId)).toMatchObject([
    { quadrants: ['black', 'green', 'blue', expect.anything()] },
  ]);
  // The photo and thumbnail of each case.
  await expect.poll(() => countFiles(phone)).toBe(4);
});

test('fault cases: a poll survives the end of the app, until it is discarded', async ({
  pair: { alice },
  openPhone,
}) => {
  const values = { Question: 'Which agent?', 'Option 1': 'Bisoprolol' };
  const { phone } = await startChat(await openPhone(alice), 'Bob Osei');
  await chooseAttachment(phone, 'Poll');
  await fillFields(phone, values);
  await reopenAfterRestart(phone, 'Draft poll: Which agent?');
  await chooseAttachment(phone, 'Poll');
  await expectFields(phone, values);
  await phone.getButton('Back').click();
  await phone.getButton('Draft poll: Which agent?').click();
  await phone.getButton('Discard draft').click();
  await confirmInSheet(phone, 'Discard');
  await expect(getField(phone, 'Message')).toBeVisible();
  await expect(phone.getButton(/^Draft poll/)).toHaveCount(0);

  await chooseAttachment(phone, 'Poll');
  await fillFields(phone, values);
  await phone.getButton('Back').click();
  await confirmInSheet(phone, 'Discard');
  await expect(getField(phone, 'Message')).toBeVisible();
  await expect(phone.getButton(/^Draft poll/)).toHaveCount(0);
});

test('fault cases: a reply and a conclusion in a thread are listed after the end of the app', async ({
  pair: { alice, conversationId },
  openPhone,
}) => {
  await queueCase(alice, conversationId, { title: 'Chest pain' });
  const { phone, field } = await openChat(await openPhone(alice), 'Bob Osei');
  await openThread(phone, 'Chest pain');
  await field.fill('Repeat the troponin');
  await reopenAfterRestart(phone, 'Draft reply: Chest pain');
  await phone.getButton('Draft reply: Chest pain').click();
  await expect(field).toHaveValue('Repeat the troponin');

  await chooseCaseAction(phone, 'Resolve case');
  await fillFields(phone, { Conclusion: 'Admit under cardiology' });
  await reopenAfterRestart(phone, 'Draft conclusion: Chest pain');
  await phone.getButton('Draft conclusion: Chest pain').click();
  await expectFields(phone, { Conclusion: 'Admit under cardiology' });
});

test('fault cases: a correction and a caption survive the end of the app', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Give 10 units');
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const { phone } = chat;
  await chat.chooseAction('Give 10 units', 'Correct');
  await fillFields(phone, { 'Corrected text': 'Give 6 units' });
  await reopenAfterRestart(phone, 'Draft correction: Give 6 units');
  await phone.getButton('Draft correction: Give 6 units').click();
  await phone.getButton('Send correction').click();
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toEqual(['Give 6 units']);

  await pickFiles(phone, [await createQuadrantImage()]);
  await fillFields(phone, { Caption: 'Rash since Monday' });
  await reopenAfterRestart(phone, 'Draft: Rash since Monday');
  await expect(chat.field).toHaveValue('Rash since Monday');
  await expect(phone.getButton(/^Draft correction/)).toHaveCount(0);
});
