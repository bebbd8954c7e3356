import { queueCase } from '../../../dev/headless/clinical';
import { connectDevices } from '../../../dev/headless/scenarios';
import {
  createQuadrantImage,
  findDecodableImages,
} from '../../support/photoFixtures';
import { findEncodedText } from '../../support/storageDumps';
import { expect, type BrowserDevice } from '../support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openThread,
} from '../support/clinicalSteps';
import { confirmInSheet, getField, getListRow } from '../support/commonSteps';
import {
  openConversation,
  startConversation,
  test,
} from '../support/conversationSteps';
import {
  countFiles,
  dragTool,
  openSource,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from '../support/photoSteps';

/** Ends the app, expects the conversation's row to show `expectedPreview`, and opens the conversation. */
async function reopenAfterRestart(
  device: BrowserDevice,
  expectedPreview: string,
) {
  await device.restart();
  await device.enterPinCode();
  await expect(getListRow(device, 'Bob Osei')).toContainText(expectedPreview);
  await openConversation(device, 'Bob Osei');
}

async function expectFields(
  device: BrowserDevice,
  values: Record<string, string>,
) {
  for (const [name, text] of Object.entries(values)) {
    await expect(getField(device, name)).toHaveValue(text);
  }
}

test('fault cases: a new conversation has a row while it has a draft', async ({
  pair: { alice },
  openDevice,
}) => {
  const { device, field } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await field.fill('About bed 4');
  await device.getButton('Back').click();
  await expect(getListRow(device, 'Bob Osei')).toContainText(
    'Draft: About bed 4',
  );
  await reopenAfterRestart(device, 'Draft: About bed 4');
  await field.fill('');
  await device.getButton('Back').click();
  await expect(device.getVisibleText('No chats yet')).toBeVisible();
});

test('fault cases: a case draft and its redacted photo survive termination, encrypted', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const values = {
    Title: 'Spreading erythema',
    'Patient reference': 'MRN 4471902',
    Situation: 'Pain out of proportion',
  };
  const { device } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await chooseAttachment(device, 'Case');
  await device.setPickedFiles([await createQuadrantImage()]);
  await openSource(device, 'Gallery', 'Add photos');
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await device.getButton('Done').click();
  await device.page
    .getByRole('checkbox', { name: /^Patient consented/ })
    .click();
  await submitPhotos(device, 'Use photos');
  await device.getButton('Add SBAR details').click();
  await fillFields(device, values);
  await device.page.getByRole('switch', { name: 'Mark as urgent' }).click();

  await reopenAfterRestart(device, 'Draft case: Spreading erythema');
  const storedValues = (await device.dumpStorage()).map(entry => entry.value);
  expect(
    Object.values(values).flatMap(text =>
      findEncodedText(Buffer.concat(storedValues), text),
    ),
  ).toEqual([]);
  expect(await findDecodableImages(storedValues)).toEqual([]);

  await device.getButton('Draft case: Spreading erythema').click();
  await expectFields(device, values);
  await device.getButton('Post case').click();
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    {
      hasConsent: true,
      quadrants: ['black', 'green', 'blue', expect.anything()],
    },
  ]);
  expect(bob.session.urgency.listUnacknowledged()).toHaveLength(1);
  await expect(device.getButton(/^Draft case/)).toHaveCount(0);
  // The vault's photo and its thumbnail.
  await expect.poll(() => countFiles(device)).toBe(2);
});

test('fault cases: a second opinion keeps its edited text and its covers after termination', async ({
  pair: { alice, conversationId },
  createClinician,
  openDevice,
}) => {
  const consultant = await createClinician('Dana Weiss');
  const referralId = await connectDevices(alice, consultant);
  const { photo } = await alice.session.media.renderDraft(
    await createQuadrantImage(),
  );
  await queueCase(alice, conversationId, { title: 'Rash' }, [photo]);
  await alice.syncConversation(conversationId);
  const { device } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await openThread(device, 'Rash');
  await chooseCaseAction(device, 'Ask for a second opinion');
  await device.getButton(/Dana Weiss/).click();
  await fillFields(device, { Question: 'Biopsy?' });
  await device.getButton('Review or redact photo 1').click();
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await device.getButton('Done').click();
  await submitPhotos(device, 'Use photos');

  await reopenAfterRestart(device, 'Draft second opinion: Rash');
  await device.getButton('Draft second opinion: Rash').click();
  await device.getButton(/Dana Weiss/).click();
  await expectFields(device, { Question: 'Biopsy?' });
  await device.getButton('Send for second opinion').click();
  expect(await receivePhotos(consultant, referralId)).toMatchObject([
    { quadrants: ['black', 'green', 'blue', expect.anything()] },
  ]);
  // The photo and thumbnail of each case.
  await expect.poll(() => countFiles(device)).toBe(4);
});

test('fault cases: a poll survives termination, until it is discarded', async ({
  pair: { alice },
  openDevice,
}) => {
  const values = { Question: 'Which agent?', 'Option 1': 'Bisoprolol' };
  const { device } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await chooseAttachment(device, 'Poll');
  await fillFields(device, values);
  await reopenAfterRestart(device, 'Draft poll: Which agent?');
  await chooseAttachment(device, 'Poll');
  await expectFields(device, values);
  await device.getButton('Back').click();
  await device.getButton('Draft poll: Which agent?').click();
  await device.getButton('Discard draft').click();
  await confirmInSheet(device, 'Discard');
  await expect(getField(device, 'Message')).toBeVisible();
  await expect(device.getButton(/^Draft poll/)).toHaveCount(0);

  await chooseAttachment(device, 'Poll');
  await fillFields(device, values);
  await device.getButton('Back').click();
  await confirmInSheet(device, 'Discard');
  await expect(getField(device, 'Message')).toBeVisible();
  await expect(device.getButton(/^Draft poll/)).toHaveCount(0);
});

test('fault cases: a reply and a conclusion in a thread are listed after termination', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  await queueCase(alice, conversationId, { title: 'Chest pain' });
  const { device, field } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await openThread(device, 'Chest pain');
  await field.fill('Repeat the troponin');
  await reopenAfterRestart(device, 'Draft reply: Chest pain');
  await device.getButton('Draft reply: Chest pain').click();
  await expect(field).toHaveValue('Repeat the troponin');

  await chooseCaseAction(device, 'Resolve case');
  await fillFields(device, { Conclusion: 'Admit under cardiology' });
  await reopenAfterRestart(device, 'Draft conclusion: Chest pain');
  await device.getButton('Draft conclusion: Chest pain').click();
  await expectFields(device, { Conclusion: 'Admit under cardiology' });
});

test('fault cases: a correction and a caption survive termination', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Give 10 units');
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const { device } = conversation;
  await conversation.chooseAction('Give 10 units', 'Correct');
  await fillFields(device, { 'Corrected text': 'Give 6 units' });
  await reopenAfterRestart(device, 'Draft correction: Give 6 units');
  await device.getButton('Draft correction: Give 6 units').click();
  await device.getButton('Send correction').click();
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toEqual(['Give 6 units']);

  await pickFiles(device, [await createQuadrantImage()]);
  await fillFields(device, { Caption: 'Rash since Monday' });
  await reopenAfterRestart(device, 'Draft: Rash since Monday');
  await expect(conversation.field).toHaveValue('Rash since Monday');
  await expect(device.getButton(/^Draft correction/)).toHaveCount(0);
});
