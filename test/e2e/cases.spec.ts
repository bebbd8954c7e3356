import { queueCase } from '../../dev/headless/clinical';
import { syncDevices } from '../../dev/headless/scenarios';
import { RECENT_CASE_COUNT } from '../../src/services/features/cases/caseStore';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { connectDevices, expect } from './support';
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
  getVisibleElement,
} from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import { openListedConversation, test } from './support/groupSteps';

const TITLE = 'Swollen left calf';

test('clinical: the case form keeps its input after an error, and a queued case payload has a thread', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  await device.setOnline(false);
  await openListedConversation(device);
  await chooseAttachment(device, 'Case');
  const longQuestion = 'Why? '.repeat(301);
  await fillFields(device, { Question: longQuestion });
  await device.getButton('Post case').click();
  await expect(device.getVisibleText('Give the case a title.')).toBeVisible();
  await expect(
    device.getVisibleText('Use up to 1,500 characters.'),
  ).toBeVisible();
  await device.getButton('Back').click();
  await confirmInSheet(device, 'Keep editing');
  await expect(getField(device, 'Question')).toHaveValue(longQuestion);

  await fillFields(device, { Title: TITLE, Question: '' });
  await device.getButton('Post case').click();
  await expect(getVisibleElement(device, 'case-card')).toContainText(
    'Not sent yet',
  );
  await openThread(device, TITLE);
  await getConversationPage(device).sendText('Wells score 3');
  await device.setOnline(true);
  await expect(getVisibleElement(device, 'case-intro')).toContainText('Open');
  const caseRef = await bob.waitUntil(({ cases }) =>
    cases.listCases(conversationId).find(ref => cases.getCase(ref)?.replyCount),
  );
  expect(bob.listTexts(conversationId)).toEqual([TITLE]);
  expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([
    'Wells score 3',
  ]);
});

test('clinical: an admin reopens a case, and its replies remain after the case message is deleted', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const caseRef = await queueCase(bob, conversationId, { title: TITLE });
  bob.session.composer.sendContent(caseRef, {
    kind: 'conclusion',
    text: 'Muscle strain',
  });
  const device = await openDevice(alice);
  await openListedConversation(device);
  await expect(
    device.getButton(`Open thread: ${TITLE}, 1 reply, 1 unread`),
  ).toBeVisible();
  await openThread(device, TITLE);
  // A pinned reply would be shown without its patient.
  const { menu, openMenu } = getConversationPage(device);
  await openMenu('Muscle strain');
  await expect(menu.getByRole('button', { name: 'Pin' })).toHaveCount(0);
  await menu.getByRole('button', { name: 'Copy' }).click();
  await chooseCaseAction(device, 'Reopen case');
  await bob.waitUntil(({ cases }) => cases.isCaseOpen(caseRef));

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: caseRef.caseId,
  });
  await device.getButton('Back').click();
  await openThread(device, 'Deleted case');
  await expect(
    getConversationPage(device).getBody('Muscle strain'),
  ).toBeVisible();
  await expect(device.page.getByText(TITLE)).toHaveCount(0);
});

test('clinical: a later member sees which case a reply belongs to, and then its shared case message', async ({
  group: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  const caseRef = await queueCase(bob, conversationId, {
    title: TITLE,
    background: 'Long flight last week',
  });
  await syncDevices(conversationId, [alice, bob]);
  const dana = await createClinician('Dana Weiss');
  await connectDevices(dana, alice);
  await alice.session.groups.addMembers(conversationId, [dana.userId]);
  bob.session.composer.sendText(caseRef, 'Scan booked');

  const danaDevice = await openDevice(dana);
  await openListedConversation(danaDevice);
  await openThread(danaDevice, TITLE);
  await expect(getVisibleElement(danaDevice, 'case-intro')).toContainText(
    'posted before you joined',
  );
  await expect(
    getConversationPage(danaDevice).getBody('Scan booked'),
  ).toBeVisible();

  const aliceDevice = await openDevice(alice);
  await openListedConversation(aliceDevice);
  await openThread(aliceDevice, TITLE);
  await chooseCaseAction(aliceDevice, 'Share the card again');
  await confirmInSheet(aliceDevice, 'Share again');
  await expect(getVisibleElement(danaDevice, 'case-intro')).toContainText(
    'Long flight last week',
  );
  await danaDevice.getButton('Back').click();
  await expect(getVisibleElement(danaDevice, 'case-card')).toContainText(
    'First posted by Bob Osei',
  );
});

test('clinical: a multiple-choice poll is checked, voted on and closed by its author', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(bob);
  await openListedConversation(device);
  await chooseAttachment(device, 'Poll');
  await fillFields(device, {
    Question: 'Teaching topics?',
    'Option 1': 'Sepsis',
    'Option 2': 'sepsis ',
  });
  await device.getButton('Post poll').click();
  await expect(
    device.getVisibleText('This repeats an earlier option.'),
  ).toBeVisible();
  await device.getButton('Add option').click();
  await fillFields(device, { 'Option 3': 'Delirium' });
  await device.getButton('Remove option 2').click();
  await device.page
    .getByRole('switch', { name: 'Allow several answers' })
    .click();
  await device.getButton('Post poll').click();

  const getOption = (name: string) =>
    device.page.getByRole('checkbox', { name });
  await getOption('Sepsis').click();
  await getOption('Delirium').click();
  await expect(device.getVisibleText('1 person voted')).toBeVisible();
  await device.getButton('Close poll').click();
  await confirmInSheet(device, 'Close poll');
  await expect(getOption('Sepsis: 1 vote')).toBeDisabled();
  await alice.waitUntil(
    () => alice.listMessages(conversationId)[0]?.isPollClosed,
  );
  expect(alice.listMessages(conversationId)[0]!.votes).toMatchObject({
    [bob.userId]: { optionIndexes: [0, 1] },
  });
});

test('clinical: the library reaches an old case by scrolling and by searching', async ({
  createClinician,
  openDevice,
}) => {
  const headlessDevice = await createClinician('Alice Hart');
  await queueCase(headlessDevice, NOTES_CONVERSATION_ID, { title: TITLE });
  for (let index = 0; index < RECENT_CASE_COUNT; index++) {
    await queueCase(headlessDevice, NOTES_CONVERSATION_ID, {
      title: `Fall ${index}`,
    });
  }
  const device = await openDevice(headlessDevice);
  const rows = getVisibleElement(device, 'case-library-row');
  await openCaseLibrary(device);
  await rows.first().hover();
  await expect
    .poll(async () => {
      await device.page.mouse.wheel(0, 20_000);
      return rows.filter({ hasText: TITLE }).count();
    })
    .toBe(1);

  await device.page.getByRole('radio', { name: 'All' }).click();
  await openCaseLibrary(device);
  await device.page.getByPlaceholder('Search cases').fill('swollen');
  await expect(rows).toContainText([TITLE]);
});
