import { queueCase } from '../../dev/headless/clinical';
import { createEcgJpeg, waitForPhoto } from '../../dev/headless/photos';
import { syncDevices } from '../../dev/headless/scenarios';
import { correctCase } from '../../src/services/features/cases/caseCorrections';
import { takeCase } from '../../src/services/features/cases/caseOwner';
import { getCaseView } from '../../src/services/features/cases/caseView';
import { connectDevices, expect, expectAccessible } from './support';
import {
  chooseCaseAction,
  fillFields,
  openCaseLibrary,
  openThread,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getSheet,
  getVisibleElement,
} from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  GROUP_TITLE,
  openListedConversation,
  test,
} from './support/groupSteps';

const SMALL_DEVICE = { width: 360, height: 640 };
const DETAILS = {
  title: 'Fast AF',
  patientReference: 'Bed 4',
  recommendation: 'Digoxin second dose',
};
const ADVICE = 'Do NOT give the second digoxin dose';

test('handover: a specialist’s advice is posted to the original case, and the patient’s summary contains it', async ({
  group: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  test.slow();
  const dana = await createClinician('Dana Weiss');
  const directId = await connectDevices(alice, dana);
  const caseRef = await queueCase(alice, conversationId, DETAILS);
  const { media } = alice.session;
  await media.sendContentWithPhotos(
    caseRef,
    { kind: 'photo', text: 'ECG at 02:00' },
    [(await media.renderDraft(await createEcgJpeg())).photo],
  );
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice, SMALL_DEVICE);
  const { page } = device;
  const conversation = getConversationPage(device);
  await openListedConversation(device);
  await openThread(device, DETAILS.title);

  await chooseCaseAction(device, 'Ask for a second opinion');
  await device.getButton(/Dana Weiss/).click();
  await expect(
    page.getByRole('switch', { name: 'Keep the patient reference' }),
  ).not.toBeChecked();
  await page.getByRole('switch', { name: 'photos and documents' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'ECG at 02:00' }),
  ).toBeChecked();
  await expectAccessible(page);
  await page
    .getByRole('switch', { name: 'Keep the patient reference' })
    .click();
  await device.getButton('Send for second opinion').click();
  const referral = await dana.waitUntil(({ cases }) =>
    cases.listCases(directId).find(ref => cases.getCase(ref)?.replyCount),
  );
  expect(getCaseView(dana.session, referral).patientReference).toBe('Bed 4');
  const [ecg] = dana.listMessages(directId, referral.caseId);
  await waitForPhoto(dana, { ...ecg!, attachmentIndex: 0 });
  const adviceId = dana.session.composer.sendText(referral, ADVICE);

  await openThread(device, DETAILS.title);
  await conversation.chooseAction(ADVICE, 'Post to original case');
  await expect(getSheet(device, 'Post to the original case?')).toContainText(
    `Bed 4 · Case: Fast AF, in ${GROUP_TITLE}`,
  );
  await expectAccessible(page);
  await confirmInSheet(device, 'Post to original case');
  await expect(conversation.getRow(ADVICE)).toContainText(
    'Copied to the original case',
  );
  await device.getButton(`Original case: ${GROUP_TITLE}`).click();
  await expect(conversation.getRow(ADVICE)).toContainText(
    'Forwarded from Dana Weiss',
  );

  const correctedAdvice = `${ADVICE}. Check the potassium`;
  dana.session.composer.sendAction(directId, {
    kind: 'edit',
    targetMessageId: adviceId,
    text: correctedAdvice,
  });
  await expect(
    device.getVisibleText('The original of your copy was corrected'),
  ).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => bob.listTexts(conversationId, caseRef.caseId))
    .toEqual(['ECG at 02:00', correctedAdvice]);
  await expect(getVisibleElement(device, 'correction-notice')).toBeVisible();

  await chooseCaseAction(device, 'Copy summary');
  await expect
    .poll(async () => (await device.getCopiedTexts()).join())
    .toMatch(
      new RegExp(
        `Patient reference: Bed 4[^]*forwarded from Dana Weiss \\(Doctor\\), written .*:\\n  ${correctedAdvice}`,
      ),
    );
});

test('clinical: a case that its new owner corrects keeps its earlier version, and a reply is forwarded with the new bed', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  test.slow();
  const directId =
    await alice.session.directConversations.openDirectConversation(bob.userId);
  const caseRef = await queueCase(bob, conversationId, DETAILS);
  const replyId = bob.session.composer.sendText(caseRef, 'Potassium 2.9');
  await syncDevices(conversationId, [alice, bob]);
  takeCase(alice.session, caseRef);
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice, SMALL_DEVICE);
  const { page } = device;
  const conversation = getConversationPage(device);
  await openListedConversation(device);
  await conversation.chooseAction(DETAILS.title, 'Correct');
  await expect(device.getButton('Send correction')).toBeDisabled();
  await fillFields(device, {
    'Patient reference': 'Bed 7',
    Recommendation: 'Withhold digoxin',
  });
  correctCase(bob.session, caseRef, {
    ...getCaseView(bob.session, caseRef).caseMessage!.content.details,
    background: 'Renal failure',
  });
  await expect(page.getByRole('textbox', { name: 'Background' })).toHaveValue(
    'Renal failure',
  );
  await expectAccessible(page);
  await device.getButton('Send correction').click();
  await expect(getVisibleElement(device, 'correction-notice')).toContainText(
    /corrected the case card.*Bed 7.*Withhold digoxin/,
  );
  await expectAccessible(page);

  await openThread(device, DETAILS.title);
  await device.getButton(/^Corrected/).click();
  await expect(page.getByTestId('message-revision')).toContainText([
    /Bed 7.*Renal failure.*Withhold digoxin.*Corrected by Alice/,
    /Bed 4.*Renal failure.*Digoxin second dose/,
    /Bed 4.*Digoxin second dose/,
  ]);
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 5, y: 5 } });

  await conversation.chooseAction('Potassium 2.9', 'Forward');
  await expect(device.page.getByRole('searchbox')).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton(/Bob Osei/).click();
  await expect(getSheet(device, 'Forward to Bob Osei?')).toContainText(
    'Bed 7 · Case: Fast AF',
  );
  await expectAccessible(page);
  await confirmInSheet(device, 'Forward');
  await expect
    .poll(() => bob.listMessages(directId))
    .toMatchObject([
      {
        content: { text: 'Potassium 2.9' },
        forwardedFrom: { caseName: { patientReference: 'Bed 7' } },
      },
    ]);
  await expect(conversation.getBody('Potassium 2.9')).toBeVisible();

  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: replyId,
    text: 'Potassium 3.9',
  });
  await device.getButton('Back').click();
  await expect(device.getButton(/^Open thread/)).toBeVisible();
  await device.getButton('Back').click();
  await openListedConversation(device, 'Bob Osei');
  await expect(getVisibleElement(device, 'source-change-notice')).toContainText(
    'Potassium 3.9',
  );
  await expectAccessible(page);
  await device.getButton('Correct copy').click();
  await expect.poll(() => bob.listTexts(directId)).toEqual(['Potassium 3.9']);
});

test('clinical: Chats sets availability, and Cases filters by owner and chat and starts a case', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const directId =
    await alice.session.directConversations.openDirectConversation(bob.userId);
  await queueCase(alice, directId, { title: 'Vertigo' });
  const caseRef = await queueCase(bob, conversationId, DETAILS);
  bob.session.composer.sendText(caseRef, 'Rate is down to 96');
  bob.session.tasks.sendTask(caseRef, { text: 'Repeat ECG' });
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice, SMALL_DEVICE);
  const { page } = device;
  await expectAccessible(page);
  await device.getButton('Set your availability').click();
  await page.getByRole('radio', { name: 'Busy' }).click();
  await device.getButton('Save').click();
  await expect(
    device.getButton(/^Your availability: Busy until/),
  ).toBeVisible();

  await openCaseLibrary(device);
  const rows = getVisibleElement(device, 'case-library-row');
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);
  await device.getButton('New case').click();
  await expectAccessible(page);
  await getVisibleElement(device, 'new-case-recipient-screen')
    .getByRole('button', { name: 'Bob Osei' })
    .click();
  await expect(getVisibleElement(device, 'case-form')).toContainText(
    'To Bob Osei',
  );
  await device.getButton('Back').click();
  const ownerFilter = page.getByRole('checkbox', { name: 'Mine' });
  await ownerFilter.click();
  await expect(rows).toHaveText([/Vertigo/]);
  await device.getButton('All chats').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: GROUP_TITLE }).click();
  await expect(device.getVisibleText('No matching cases')).toBeVisible();
  await ownerFilter.click();
  await expect(rows).toHaveText([
    /Fast AF.*Bob Osei: Rate is down to 96.*1 open job.*With Bob Osei/,
  ]);

  await device.getButton('New case').click();
  await fillFields(device, { Title: 'New confusion' });
  await device.getButton('Post case').click();
  await expect(device.getButton(/^Open thread: New confusion/)).toBeVisible();
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toContain('New confusion');
});
