import { createEcgCommunity } from '../../dev/demo/ecgCommunity';
import { queueCase } from '../../dev/headless/clinical';
import {
  approveCommunityRequests,
  createCommunity,
  joinCommunity,
  submitTeachingCase,
} from '../../dev/headless/communities';
import { syncDevices, waitForEpochKey } from '../../dev/headless/scenarios';
import { setAccountVerified } from '../../server/src/accounts/operatorService';
import { isMarkedHelpful } from '../../src/services/features/communities/helpfulMarks';
import { expect, expectAccessible } from './support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openCaseLibrary,
  openThread,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getListRow,
  getSheet,
  getVisibleElement,
  openTab,
} from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  openChatInfo,
  openListedConversation,
  test,
} from './support/groupSteps';
import { getSearchField } from './support/messagingSteps';
import { capturePhoto } from './support/photoSteps';

const SMALL_SCREEN = { width: 360, height: 640 };
const REVIEW_TITLE = 'Could this identify the patient?';

test.use({ serverOptions: {} });

test('communities: a new GP finds a community, joins it, reads an earlier teaching case and gets an answer', async ({
  server,
  createClinician,
  openDevice,
}) => {
  test.slow();
  const [tomas, mei, callum, gp] = await Promise.all(
    ['Tomás Lindqvist', 'Mei Tanaka', 'Callum Reid', 'Grace Park'].map(name =>
      createClinician(name),
    ),
  );
  await setAccountVerified(server.context, tomas.userId, true);
  const conversationId = await createEcgCommunity({ tomas, mei, callum });
  const device = await openDevice(gp, SMALL_SCREEN);
  const { page } = device;
  await expect(device.getButton('Browse the directory')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Discover communities').click();
  await getSearchField(device).fill('dermatology');
  await expect(device.getVisibleText('No community matches')).toBeVisible();
  await getSearchField(device).fill('cardiologist');
  await expect(getListRow(device, 'ECG Club')).toContainText(
    /3 members.*Verified admin/,
  );
  await expectAccessible(page);
  await getListRow(device, 'ECG Club').click();
  await device.getButton('Ask to join').click();
  await expect(device.getButton('Withdraw request')).toBeVisible();
  await expectAccessible(page);
  await approveCommunityRequests(tomas, conversationId);
  await device.getButton('Open community').click();

  await expect(device.getButton('Teaching library')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Teaching library').click();
  await getSearchField(device).fill('aortic stenosis');
  await expect(getVisibleElement(device, 'search-highlight')).toHaveText([
    'aortic',
    'stenosis',
  ]);
  await expectAccessible(page);
  await getVisibleElement(device, 'teaching-case-row').click();
  await expect(getVisibleElement(device, 'teaching-case-screen')).toContainText(
    /Echocardiogram2 votes.*Severe aortic stenosis on echo/,
  );
  await expect(device.getButton('Photo')).toBeEnabled();
  await expectAccessible(page);
  await device.getButton('Photo').click();
  await expect(
    getVisibleElement(device, 'teaching-photo-screen'),
  ).toContainText('Lateral T-wave');
  await expectAccessible(page);
  for (const name of ['Close', 'Back', 'Back']) {
    await device.getButton(name).click();
  }

  await expect(device.getButton('Mark as urgent')).toHaveCount(0);
  await chooseAttachment(device, 'Case');
  await fillFields(device, {
    Title: 'Long QT',
    Question: 'Mrs Adeyemi, QTc 510 on citalopram. Stop it?',
  });
  await expect(getField(device, 'Patient reference')).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
  await device.getButton('Post case').click();
  await expect(getSheet(device, REVIEW_TITLE)).toContainText('Mrs Adeyemi');
  await expectAccessible(page);
  await confirmInSheet(device, 'Keep editing');
  await fillFields(device, { Question: 'QTc 510 on citalopram. Stop it?' });
  await device.getButton('Post case').click();
  await confirmInSheet(device, 'Nothing identifies them');
  await openThread(device, 'Long QT');

  const question = await tomas.waitUntil(() =>
    tomas
      .listMessages(conversationId)
      .find(message => message.senderId === gp.userId),
  );
  expect(JSON.stringify(question)).not.toContain('Adeyemi');
  const replyText = 'Stop it, and check potassium and magnesium today.';
  const replyId = tomas.session.composer.sendText(
    { conversationId, caseId: question.messageId },
    replyText,
  );
  const thread = getConversationPage(device);
  await expect(thread.getRow(replyText)).toContainText('Doctor · Verified');
  await thread.chooseAction(replyText, 'This helped');
  await expect(thread.getRow(replyText)).toContainText('Helped the author');
  await tomas.waitUntil(session =>
    isMarkedHelpful(
      session,
      session.timelines.findMessage(conversationId, replyId),
    ),
  );
  await expectAccessible(page);
});

test('communities: a founder lists a community, approves a request, accepts a teaching case and reports a profile', async ({
  server,
  createClinician,
  openDevice,
}) => {
  test.slow();
  const bob = await createClinician('Bob Stone');
  const device = await openDevice(
    await createClinician('Alice Hart'),
    SMALL_SCREEN,
  );
  const { page } = device;
  await device.getButton('Browse the directory').click();
  await getListRow(device, 'Bob Stone').click();
  await device.getButton('Report profile').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await expectAccessible(page);
  await device.getButton('Send report').click();
  await expect(device.getVisibleText('Report sent')).toBeVisible();
  expect(
    (await server.context.pool.query('select subject_id, reason from reports'))
      .rows,
  ).toEqual([{ subject_id: bob.userId, reason: 'spam' }]);
  await device.getButton('Back').click();
  await device.getButton('Done').click();

  await device.getButton('Discover communities').click();
  await device.getButton('New community').first().click();
  await fillFields(device, { Name: 'Skin forum', Specialty: 'Dermatology' });
  await device.getButton('Create community').click();
  await expect(device.getVisibleText('Say who it’s for')).toBeVisible();
  await expectAccessible(page);
  await fillFields(device, { Description: 'Rashes and moles' });
  await device.getButton('Create community').click();
  await openChatInfo(device);
  const { communities, composer } = bob.session;
  const [{ conversationId }] = (
    await communities.searchListings({ query: 'dermatologist' })
  ).listings;
  await communities.requestAdmission(conversationId);
  await device.getButton(/^Listing in Discover/).scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await device.getButton(/^Listing in Discover/).click();
  await device.getButton('Edit listing').click();
  await device.getButton(/^Language/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expectAccessible(page);
  await device.getButton('Save').click();
  await expect(getVisibleElement(device, 'community-screen')).toContainText(
    'Français',
  );
  await device.getButton('Edit listing').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await device.getButton('Back').click();
  await device.getButton('Join requests 1').click();
  await device.getButton('Approve Bob Stone').click();
  await waitForEpochKey(conversationId, [bob]);
  await device.getButton('Back').click();
  await device.getButton('Back').click();

  const caseRef = await queueCase(bob, conversationId, { title: 'Night itch' });
  composer.sendContent(caseRef, { kind: 'conclusion', text: 'Scabies' });
  await bob.syncConversation(conversationId);
  await submitTeachingCase(bob, caseRef);
  await device.getButton('Review').click();
  await getVisibleElement(device, 'teaching-case-row').click();
  await expect(device.getButton('Decline')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Accept into library').click();
  await bob.waitUntil(
    ({ teachingLibrary }) =>
      teachingLibrary.listEntries(conversationId)[0].isAccepted,
  );
});

test('communities: messages, corrections and photos get the identifier review, and the only admin is warned at sign-out', async ({
  createClinician,
  openDevice,
}) => {
  const [alice, bob] = await Promise.all(
    ['Alice Hart', 'Bob Stone'].map(name => createClinician(name)),
  );
  const conversationId = await createCommunity(alice, { name: 'GP forum' });
  await joinCommunity(alice, conversationId, [bob]);
  const device = await openDevice(alice, SMALL_SCREEN);
  await getListRow(device, 'GP forum').click();
  const conversation = getConversationPage(device);
  async function cancelReview(buttonName, expectedFinding) {
    await device.getButton(buttonName).click();
    await expect(getSheet(device, REVIEW_TITLE)).toContainText(expectedFinding);
    await getSheet(device, REVIEW_TITLE)
      .getByRole('button', { name: 'Keep editing' })
      .click();
    await expect(getSheet(device, REVIEW_TITLE)).toHaveCount(0);
  }

  await conversation.field.fill('It is mrs patel');
  await cancelReview('Send', 'mrs patel');
  await expect(conversation.field).toHaveValue('It is mrs patel');
  await conversation.sendText('She is 68');
  await conversation.chooseAction('She is 68', 'Correct');
  const correctionField = device.page.getByRole('dialog').getByRole('textbox');
  await correctionField.fill('Seen 03/04/2026');
  await cancelReview('Send correction', '03/04/2026');
  await correctionField.fill('She is 69');
  await device.getButton('Send correction').click();

  await capturePhoto(device);
  await device.getButton('Send').click();
  await confirmInSheet(device, 'Nothing identifies them');
  await bob.waitUntil(() => bob.listMessages(conversationId).length === 2);
  expect(JSON.stringify(bob.listMessages(conversationId))).not.toMatch(
    /patel|03\/04/,
  );

  await device.getButton('Back').click();
  await openTab(device, 'Settings');
  await device.getButton('Sign out').click();
  await expect(device.page.getByRole('dialog')).toContainText(
    /only admin of .?GP forum/,
  );
  await expectAccessible(device.page);
});

test('communities: a correction of the original marks its teaching case and stops a draft', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const caseRef = await queueCase(alice, conversationId, { title: 'Hot knee' });
  await syncDevices(conversationId, [alice, bob]);
  const conclusionId = bob.session.composer.sendContent(caseRef, {
    kind: 'conclusion',
    text: 'Colchicine 5 mg',
  });
  await syncDevices(conversationId, [bob, alice]);
  await submitTeachingCase(alice, caseRef);
  const device = await openDevice(alice, SMALL_SCREEN);
  await openListedConversation(device);
  await openThread(device, 'Hot knee');
  await chooseCaseAction(device, 'Add to teaching library');
  await device.page.getByRole('checkbox', { name: 'has consented' }).click();
  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: conclusionId,
    text: 'Colchicine 0.5 mg',
  });
  await expect(device.getButton('I’ve checked')).toBeVisible();
  await device.getButton('Add to library').click();
  await expect(
    device.getVisibleText('Check this copy against it'),
  ).toBeVisible();
  await expectAccessible(device.page);
  await fillFields(device, { Conclusion: 'Colchicine 0.5 mg' });
  await device.getButton('I’ve checked').click();
  await device.getButton('Add to library').click();
  await confirmInSheet(device, 'Nothing identifies them');

  const rows = getVisibleElement(device, 'teaching-case-row');
  await expect(rows).toHaveCount(2);
  const markedRow = rows.filter({ hasText: 'May be wrong' });
  await expect(markedRow).toContainText('Colchicine 5 mg');
  await expectAccessible(device.page);
  await markedRow.click();
  await expect(device.getVisibleText('Don’t rely on its doses')).toBeVisible();
  await expectAccessible(device.page);
});

test('communities: an author removes the patient’s name from a teaching case, confirms consent and later withdraws it', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const caseRef = await queueCase(alice, conversationId, {
    title: 'Hot knee',
    patientReference: 'Okonkwo',
  });
  alice.session.composer.sendContent(caseRef, {
    kind: 'poll',
    question: 'Aspirate?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  });
  alice.session.composer.sendContent(caseRef, {
    kind: 'conclusion',
    text: 'Okonkwo had gout',
  });
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice, SMALL_SCREEN);
  await openListedConversation(device);
  await openThread(device, 'Hot knee');
  await chooseCaseAction(device, 'Add to teaching library');
  await expect(
    device.getVisibleText('This still contains the patient reference'),
  ).toBeVisible();
  await expectAccessible(device.page);
  await fillFields(device, { Conclusion: 'Gout' });
  await device.page.getByRole('switch', { name: 'Aspirate?' }).click();
  await device.getButton('Back').click();
  await device.getButton(/^Draft teaching case/).click();
  await device.getButton('Add to library').click();
  await expect(
    device.getVisibleText('Confirm the patient’s consent first.'),
  ).toBeVisible();
  await device.page.getByRole('checkbox', { name: 'has consented' }).click();
  await device.getButton('Add to library').click();
  await confirmInSheet(device, 'Nothing identifies them');

  const listEntries = () =>
    bob.session.teachingLibrary.listEntries(conversationId);
  const { entryId } = await bob.waitUntil(() => listEntries()[0]);
  expect(
    await bob.session.teachingLibrary.loadCases(conversationId, [entryId]),
  ).toMatchObject({
    [entryId]: { conclusion: 'Gout', polls: [] },
  });
  await expect(getVisibleElement(device, 'teaching-case-row')).toBeVisible();
  for (let index = 0; index < 3; index++) {
    await device.getButton('Back').click();
  }
  await openCaseLibrary(device);
  await expectAccessible(device.page);
  await device.getButton('Ward 7 nights 1 case').click();
  await getVisibleElement(device, 'teaching-case-row').click();
  await device.getButton('Withdraw from library').click();
  await confirmInSheet(device, 'Remove');
  await expect(device.getVisibleText('No teaching cases yet')).toBeVisible();
  await bob.waitUntil(() => listEntries().length === 0);
});
