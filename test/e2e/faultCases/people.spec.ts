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
import { getConversationPage } from '../support/conversationSteps';
import { generatePhoneNumber } from '../support/fixtures';
import {
  getMemberRow,
  GROUP_TITLE,
  openChatInfo,
  openListedConversation,
  test,
  togglePeople,
} from '../support/groupSteps';

test('fault cases: an offline sign-out shows a warning until the server confirms it', async ({
  group: { alice, bob },
  openDevice,
}) => {
  await setStatus(bob, 'on_call');
  const viewer = await openDevice(alice);
  const device = await openDevice(bob);
  await openTab(viewer, 'Contacts');
  await expect(getListRow(viewer, 'Bob Osei .*On call')).toBeVisible();
  await openTab(device, 'Settings');
  await device.setOnline(false);
  await device.getButton('Sign out').click();
  await device.getButton('Sign out and erase').click();
  const warning = device.getVisibleText('Your colleagues don’t know yet');
  await expect(warning).toBeVisible();
  await device.restart();
  await expect(warning).toBeVisible();

  await device.setOnline(true);
  await expect(warning).toHaveCount(0);
  expect(await device.dumpStorage()).toEqual([]);
  await getListRow(viewer, 'Bob Osei Signed out').click();
  await expect(getVisibleElement(viewer, 'departure-notice')).toContainText(
    'Signed out',
  );
});

test('fault cases: an on-call user who deletes the account is shown as having left', async ({
  group: { alice, bob },
  openDevice,
}) => {
  await setStatus(bob, 'on_call');
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');
  await getListRow(device, 'Bob Osei .*On call').click();
  await deleteAccount(bob);
  await expect(getVisibleElement(device, 'departure-notice')).toContainText(
    'Left Wardline',
  );
  await expect(device.getVisibleText('On call')).toHaveCount(0);
  await expect(device.getButton('Connect with Bob Osei')).toHaveCount(0);
});

test('fault cases: a cover is notified, and so is the colleague who loses that cover', async ({
  group: { alice, bob, carol },
  openDevice,
}) => {
  await setStatus(bob, 'off_duty', alice);
  await setStatus(alice, 'busy', carol);
  const device = await openDevice(alice);
  await expect(
    device.getVisibleText(/You’re covering for Bob Osei until .*\d/),
  ).toBeVisible();
  await signOut(carol);
  const warning = device.getVisibleText('Carol Núñez can’t cover for you');
  await expect(warning).toBeVisible();
  await device.getButton('Choose a cover').click();
  await device.getButton(/^Covering colleague/).click();
  await expect(
    device.page.getByRole('radio', { name: 'Carol Núñez Signed out' }),
  ).toBeDisabled();
  await device.page.getByRole('radio', { name: 'Nobody' }).click();
  await device.getButton('Save').click();
  await expect(getVisibleElement(device, 'chats-screen')).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('fault cases: a cover whom the viewer has blocked is flagged', async ({
  group: { alice, bob, carol },
  openDevice,
}) => {
  await setStatus(alice, 'off_duty', carol);
  await blockUser(bob, carol);
  const device = await openDevice(bob);
  await openTab(device, 'Contacts');
  await getListRow(device, 'Alice Hart').click();
  await expect(getVisibleElement(device, 'availability-card')).toContainText(
    'You’ve blocked their cover, Carol Núñez.',
  );
});

test('fault cases: a group is created without the member who blocked its admin, and shows a notice', async ({
  group: { alice, bob },
  openDevice,
}) => {
  await blockUser(bob, alice);
  const device = await openDevice(alice);
  await device.getButton('New group').click();
  await togglePeople(device, 'Bob Osei');
  await device.getButton('Next (1)').click();
  await getField(device, 'Group name').fill('Theatre 2');
  await device.getButton('Create group').click();
  const explanation = device.getVisibleText('Bob Osei couldn’t be added');
  await expect(explanation).toBeVisible();

  await device.getButton('Back').click();
  await togglePeople(device, 'Carol Núñez');
  await device.getButton('Next (2)').click();
  await device.getButton('Create group').click();
  await expect(getVisibleElement(device, 'conversation-heading')).toContainText(
    '2 members',
  );
  await expect(explanation).toBeVisible();
});

test('fault cases: Blocked people counts the blocks of the earlier device', async ({
  createClinician,
  openDevice,
}) => {
  const options = { phone: generatePhoneNumber() };
  await blockUser(
    await createClinician('Alice Hart', options),
    await createClinician('Bob Osei'),
  );
  const device = await openDevice(await createClinician('Alice Hart', options));
  await openTab(device, 'Settings');
  await device.getButton(/^Blocked people/).click();
  await expect(
    device.getVisibleText('1 person is still blocked'),
  ).toBeVisible();
  await expect(device.getVisibleText('Nobody is blocked')).toHaveCount(0);
});

test('fault cases: namesakes with equal profiles are distinguished on every screen', async ({
  createClinician,
  openDevice,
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
  const device = await openDevice(alice);
  async function expectBothNames(getLocator) {
    for (const { userId } of namesakes) {
      const name = `Sam Lee (#${userId.slice(0, 4).toUpperCase()})`;
      await expect(getLocator(name).first()).toBeVisible();
    }
  }
  const getByRole = role => name => device.page.getByRole(role, { name });
  const getText = name => device.getVisibleText(name, { exact: true });

  await expectBothNames(getText);
  await device.getButton('New group').click();
  await expectBothNames(getByRole('checkbox'));
  await device.getButton('Back').click();
  await openTab(device, 'Contacts');
  await expectBothNames(name => device.getButton(`Message ${name}`));
  await openTab(device, 'Chats');
  await openListedConversation(device);
  await expect(getField(device, 'Message')).toBeVisible();
  await expectBothNames(getText);
  await getField(device, 'Message').pressSequentially('@Sam');
  await expectBothNames(name =>
    device.page
      .getByRole('group')
      .getByRole('button', { name: `${name} Doctor` }),
  );
  await getField(device, 'Message').clear();
  await getConversationPage(device).chooseAction(
    'Bed 4 please',
    'Message info',
  );
  await expectBothNames(name =>
    device.page.getByTestId('message-info-screen').getByText(name),
  );
  await device.getButton('Back').click();
  await openChatInfo(device);
  await expectBothNames(name => getMemberRow(device, name));
});

test('fault cases: a long name keeps its detail in the selection and in the header', async ({
  createClinician,
  openDevice,
}) => {
  const fullName = 'Alexandria Montgomery-Smythe';
  const [alice, doctor, nurse] = await Promise.all([
    createClinician('Alice Hart'),
    createClinician(fullName),
    createClinician(fullName, { profession: 'nurse' }),
  ]);
  await connectDevices(doctor, alice);
  await nurse.sendText(await connectDevices(nurse, alice), 'Hello');
  const device = await openDevice(alice);
  const name = `${fullName} (Nurse)`;
  const isNameTruncated = container =>
    container
      .getByText(name)
      .evaluate(
        label =>
          label.scrollWidth > label.clientWidth ||
          label.scrollHeight > label.clientHeight,
      );

  await device.getButton('New group').click();
  await device.page.getByRole('checkbox', { name }).click();
  expect(
    await isNameTruncated(
      device.page.getByRole('group', { name: /^Selected/ }),
    ),
  ).toBe(false);
  await device.restart();
  await device.enterPinCode();
  await device.getButton(/Hello/).click();
  expect(
    await isNameTruncated(getVisibleElement(device, 'conversation-heading')),
  ).toBe(false);
});
