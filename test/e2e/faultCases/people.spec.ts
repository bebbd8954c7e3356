import { connectDevices, createGroup } from '../../../dev/headless/scenarios';
import {
  blockUser,
  deleteAccount,
  setStatus,
  signOut,
} from '../../integration/people/support';
import { expect } from '../support';
import {
  getField,
  getListRow,
  getVisibleElement,
  openTab,
} from '../support/commonSteps';
import { getChat } from '../support/conversationSteps';
import { generatePhoneNumber } from '../support/fixtures';
import {
  getMemberRow,
  GROUP_TITLE,
  openChatInfo,
  openListedChat,
  test,
  togglePeople,
} from '../support/groupSteps';

test('fault cases: an offline sign-out says that nobody knows, until the server is told', async ({
  trio: { alice, bob },
  openPhone,
}) => {
  await setStatus(bob, 'on_call');
  const viewer = await openPhone(alice);
  const phone = await openPhone(bob);
  await openTab(viewer, 'Contacts');
  await expect(getListRow(viewer, 'Bob Osei On call')).toBeVisible();
  await openTab(phone, 'Settings');
  await phone.setOnline(false);
  await phone.getButton('Sign out').click();
  await phone.getButton('Sign out and erase').click();
  const warning = phone.getVisibleText('Your colleagues don’t know yet');
  await expect(warning).toBeVisible();
  await phone.restart();
  await expect(warning).toBeVisible();

  await phone.setOnline(true);
  await expect(warning).toHaveCount(0);
  expect(await phone.dumpStorage()).toEqual([]);
  await getListRow(viewer, 'Bob Osei Signed out').click();
  await expect(getVisibleElement(viewer, 'departure-notice')).toContainText(
    'Signed out',
  );
});

test('fault cases: someone on call who deletes the account has left', async ({
  trio: { alice, bob },
  openPhone,
}) => {
  await setStatus(bob, 'on_call');
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');
  await getListRow(phone, 'Bob Osei On call').click();
  await deleteAccount(bob);
  await expect(getVisibleElement(phone, 'departure-notice')).toContainText(
    'Left Wardline',
  );
  await expect(phone.getVisibleText('On call')).toHaveCount(0);
  await expect(phone.getButton('Connect with Bob Osei')).toHaveCount(0);
});

test('fault cases: a cover is told, and so is the colleague who loses that cover', async ({
  trio: { alice, bob, carol },
  openPhone,
}) => {
  await setStatus(bob, 'off_duty', alice);
  await setStatus(alice, 'busy', carol);
  const phone = await openPhone(alice);
  await expect(
    phone.getVisibleText(/You’re covering for Bob Osei until .*\d/),
  ).toBeVisible();
  await signOut(carol);
  const warning = phone.getVisibleText('Carol Núñez can’t cover for you');
  await expect(warning).toBeVisible();
  await phone.getButton('Choose a cover').click();
  await phone.getButton(/^Covering colleague/).click();
  await expect(
    phone.page.getByRole('radio', { name: 'Carol Núñez Signed out' }),
  ).toBeDisabled();
  await phone.page.getByRole('radio', { name: 'Nobody' }).click();
  await phone.getButton('Save').click();
  await expect(getVisibleElement(phone, 'chats-screen')).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('fault cases: a cover whom the viewer has blocked is flagged', async ({
  trio: { alice, bob, carol },
  openPhone,
}) => {
  await setStatus(alice, 'off_duty', carol);
  await blockUser(bob, carol);
  const phone = await openPhone(bob);
  await openTab(phone, 'Contacts');
  await getListRow(phone, 'Alice Hart').click();
  await expect(getVisibleElement(phone, 'availability-card')).toContainText(
    'You’ve blocked their cover, Carol Núñez.',
  );
});

test('fault cases: a group is created without the member who blocked its admin, and says so', async ({
  trio: { alice, bob },
  openPhone,
}) => {
  await blockUser(bob, alice);
  const phone = await openPhone(alice);
  await phone.getButton('New group').click();
  await togglePeople(phone, 'Bob Osei');
  await phone.getButton('Next (1)').click();
  await getField(phone, 'Group name').fill('Theatre 2');
  await phone.getButton('Create group').click();
  const explanation = phone.getVisibleText('Bob Osei couldn’t be added');
  await expect(explanation).toBeVisible();

  await phone.getButton('Back').click();
  await togglePeople(phone, 'Carol Núñez');
  await phone.getButton('Next (2)').click();
  await phone.getButton('Create group').click();
  await expect(getVisibleElement(phone, 'conversation-heading')).toContainText(
    '2 members',
  );
  await expect(explanation).toBeVisible();
});

test('fault cases: Blocked people counts the blocks of the earlier phone', async ({
  createClinician,
  openPhone,
}) => {
  const options = { phone: generatePhoneNumber() };
  await blockUser(
    await createClinician('Alice Hart', options),
    await createClinician('Bob Osei'),
  );
  const phone = await openPhone(await createClinician('Alice Hart', options));
  await openTab(phone, 'Settings');
  await phone.getButton(/^Blocked people/).click();
  await expect(phone.getVisibleText('1 person is still blocked')).toBeVisible();
  await expect(phone.getVisibleText('Nobody is blocked')).toHaveCount(0);
});

test('fault cases: namesakes with equal profiles are told apart on every screen', async ({
  createClinician,
  openPhone,
}) => {
  const [alice, ...namesakes] = await Promise.all(
    ['Alice Hart', 'Sam Lee', 'Sam Lee'].map(name =>
      createClinician(name, { organisation: 'St Anne’s' }),
    ),
  );
  const conversationId = await createGroup(alice, GROUP_TITLE, namesakes);
  for (const namesake of namesakes) {
    await namesake.sendText(await connectDevices(namesake, alice), 'Hello');
    await namesake.sendText(conversationId, 'On my way');
  }
  await alice.sendText(conversationId, 'Bed 4 please');
  const phone = await openPhone(alice);
  async function expectBothNames(getLocator) {
    for (const { userId } of namesakes) {
      const name = `Sam Lee (#${userId.slice(0, 4).toUpperCase()})`;
      await expect(getLocator(name).first()).toBeVisible();
    }
  }
  const getByRole = role => name => phone.page.getByRole(role, { name });
  const getText = name => phone.getVisibleText(name, { exact: true });

  await expectBothNames(getText);
  await phone.getButton('New group').click();
  await expectBothNames(getByRole('checkbox'));
  await phone.getButton('Back').click();
  await openTab(phone, 'Contacts');
  await expectBothNames(name => phone.getButton(`Message ${name}`));
  await openTab(phone, 'Chats');
  await openListedChat(phone);
  await expect(getField(phone, 'Message')).toBeVisible();
  await expectBothNames(getText);
  await getField(phone, 'Message').pressSequentially('@Sam');
  await expectBothNames(name =>
    phone.page
      .getByRole('group')
      .getByRole('button', { name: `${name} Doctor` }),
  );
  await getField(phone, 'Message').clear();
  await getChat(phone).chooseAction('Bed 4 please', 'Message info');
  await expectBothNames(name =>
    phone.page.getByTestId('message-info-screen').getByText(name),
  );
  await phone.getButton('Back').click();
  await openChatInfo(phone);
  await expectBothNames(name => getMemberRow(phone, name));
});

test('fault cases: a long name keeps its detail in the selection and in the header', async ({
  createClinician,
  openPhone,
}) => {
  const fullName = 'Alexandria Montgomery-Smythe';
  const [alice, doctor, nurse] = await Promise.all([
    createClinician('Alice Hart'),
    createClinician(fullName),
    createClinician(fullName, { profession: 'nurse' }),
  ]);
  await connectDevices(doctor, alice);
  await nurse.sendText(await connectDevices(nurse, alice), 'Hello');
  const phone = await openPhone(alice);
  const name = `${fullName} (Nurse)`;
  const isNameTruncated = container =>
    container
      .getByText(name)
      .evaluate(
        label =>
          label.scrollWidth > label.clientWidth ||
          label.scrollHeight > label.clientHeight,
      );

  await phone.getButton('New group').click();
  await phone.page.getByRole('checkbox', { name }).click();
  expect(
    await isNameTruncated(phone.page.getByRole('group', { name: /^Selected/ })),
  ).toBe(false);
  await phone.restart();
  await phone.enterPin();
  await phone.getButton(/Hello/).click();
  expect(
    await isNameTruncated(getVisibleElement(phone, 'conversation-heading')),
  ).toBe(false);
});
