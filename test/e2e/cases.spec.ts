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
import { getChat } from './support/conversationSteps';
import { openListedChat, test } from './support/groupSteps';

const TITLE = 'Swollen left calf';

test('clinical: the case form keeps its input after an error, and a queued card has a thread', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  await phone.setOnline(false);
  await openListedChat(phone);
  await chooseAttachment(phone, 'Case');
  const longQuestion = 'Why? '.repeat(301);
  await fillFields(phone, { Question: longQuestion });
  await phone.getButton('Post case').click();
  await expect(phone.getVisibleText('Give the case a title.')).toBeVisible();
  await expect(
    phone.getVisibleText('Use up to 1,500 characters.'),
  ).toBeVisible();
  await phone.getButton('Back').click();
  await confirmInSheet(phone, 'Keep editing');
  await expect(getField(phone, 'Question')).toHaveValue(longQuestion);

  await fillFields(phone, { Title: TITLE, Question: '' });
  await phone.getButton('Post case').click();
  await expect(getVisibleElement(phone, 'case-card')).toContainText(
    'Not sent yet',
  );
  await openThread(phone, TITLE);
  await getChat(phone).sendText('Wells score 3');
  await phone.setOnline(true);
  await expect(getVisibleElement(phone, 'case-intro')).toContainText('Open');
  const caseRef = await bob.waitUntil(({ cases }) =>
    cases.listCases(conversationId).find(ref => cases.getCase(ref)?.replyCount),
  );
  expect(bob.listTexts(conversationId)).toEqual([TITLE]);
  expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([
    'Wells score 3',
  ]);
});

test('clinical: an admin reopens a case, and its replies outlast the card', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const caseRef = await queueCase(bob, conversationId, { title: TITLE });
  bob.session.composer.sendContent(caseRef, {
    kind: 'conclusion',
    text: 'Muscle strain',
  });
  const phone = await openPhone(alice);
  await openListedChat(phone);
  await expect(
    phone.getButton(`Open thread: ${TITLE}, 1 reply, 1 unread`),
  ).toBeVisible();
  await openThread(phone, TITLE);
  // A pinned reply would be shown without its patient.
  const { menu, openMenu } = getChat(phone);
  await openMenu('Muscle strain');
  await expect(menu.getByRole('button', { name: 'Pin' })).toHaveCount(0);
  await menu.getByRole('button', { name: 'Copy' }).click();
  await chooseCaseAction(phone, 'Reopen case');
  await bob.waitUntil(({ cases }) => cases.isCaseOpen(caseRef));

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: caseRef.caseId,
  });
  await phone.getButton('Back').click();
  await openThread(phone, 'Deleted case');
  await expect(getChat(phone).getBody('Muscle strain')).toBeVisible();
  await expect(phone.page.getByText(TITLE)).toHaveCount(0);
});

test('clinical: a later member sees which case a reply belongs to, and then its shared card', async ({
  trio: { alice, bob, conversationId },
  createClinician,
  openPhone,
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

  const danaPhone = await openPhone(dana);
  await openListedChat(danaPhone);
  await openThread(danaPhone, TITLE);
  await expect(getVisibleElement(danaPhone, 'case-intro')).toContainText(
    'posted before you joined',
  );
  await expect(getChat(danaPhone).getBody('Scan booked')).toBeVisible();

  const alicePhone = await openPhone(alice);
  await openListedChat(alicePhone);
  await openThread(alicePhone, TITLE);
  await chooseCaseAction(alicePhone, 'Share the card again');
  await confirmInSheet(alicePhone, 'Share again');
  await expect(getVisibleElement(danaPhone, 'case-intro')).toContainText(
    'Long flight last week',
  );
  await danaPhone.getButton('Back').click();
  await expect(getVisibleElement(danaPhone, 'case-card')).toContainText(
    'First posted by Bob Osei',
  );
});

test('clinical: a multiple-choice poll is checked, voted on and closed by its author', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(bob);
  await openListedChat(phone);
  await chooseAttachment(phone, 'Poll');
  await fillFields(phone, {
    Question: 'Teaching topics?',
    'Option 1': 'Sepsis',
    'Option 2': 'sepsis ',
  });
  await phone.getButton('Post poll').click();
  await expect(
    phone.getVisibleText('This repeats an earlier option.'),
  ).toBeVisible();
  await phone.getButton('Add option').click();
  await fillFields(phone, { 'Option 3': 'Delirium' });
  await phone.getButton('Remove option 2').click();
  await phone.page
    .getByRole('switch', { name: 'Allow several answers' })
    .click();
  await phone.getButton('Post poll').click();

  const getOption = (name: string) =>
    phone.page.getByRole('checkbox', { name });
  await getOption('Sepsis').click();
  await getOption('Delirium').click();
  await expect(phone.getVisibleText('1 person voted')).toBeVisible();
  await phone.getButton('Close poll').click();
  await confirmInSheet(phone, 'Close poll');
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
  openPhone,
}) => {
  const device = await createClinician('Alice Hart');
  await queueCase(device, NOTES_CONVERSATION_ID, { title: TITLE });
  for (let index = 0; index < RECENT_CASE_COUNT; index++) {
    await queueCase(device, NOTES_CONVERSATION_ID, { title: `Fall ${index}` });
  }
  const phone = await openPhone(device);
  const rows = getVisibleElement(phone, 'case-library-row');
  await openCaseLibrary(phone);
  await rows.first().hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 20_000);
      return rows.filter({ hasText: TITLE }).count();
    })
    .toBe(1);

  await phone.page.getByRole('radio', { name: 'All' }).click();
  await openCaseLibrary(phone);
  await phone.page.getByPlaceholder('Search cases').fill('swollen');
  await expect(rows).toContainText([TITLE]);
});
