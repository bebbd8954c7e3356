import { createGroup } from '../../dev/headless/scenarios';
import { connectDevices, expect, expectAccessible } from './support';
import { confirmInSheet, getListRow, openTab } from './support/commonSteps';
import {
  GROUP_TITLE,
  openChatInfo,
  openListedConversation,
  test,
} from './support/groupSteps';
import {
  choosePinCode,
  getCodeInput,
  requestCode,
  submitProfile,
} from './support/registrationSteps';

const getPhone = device => device.session.profiles.getAccount().phone;

async function confirmDevice(colleague, identity) {
  await colleague.waitUntil(({ approvals }) =>
    approvals.isAwaitingConfirmation(identity.userId),
  );
  await colleague.session.approvals.confirmColleague(identity);
}

test('replacement: a code changes nothing until the new device has a PIN, and the old one then offers no invite', async ({
  group: { alice, bob },
  createDevice,
  openDevice,
  server,
}) => {
  const phone = getPhone(bob);
  await createGroup(bob, 'Ward 9', [alice]);
  const oldDevice = await openDevice(bob);
  const newDevice = await createDevice('new', { width: 360, height: 640 });
  async function enterCode() {
    await requestCode(newDevice, phone);
    await getCodeInput(newDevice).fill(await server.waitForCode(phone));
    await expect(
      newDevice.getVisibleText('This number is on another phone'),
    ).toBeVisible();
  }

  await enterCode();
  await expectAccessible(newDevice.page);
  await newDevice.getButton('Back').click();
  await confirmInSheet(newDevice, 'Start again');
  await expect(newDevice.getButton('Get started')).toBeVisible();
  await alice.session.contacts.refreshContacts();
  expect(alice.session.contacts.getContact(bob.userId).state).toBe('accepted');
  await openTab(oldDevice, 'Contacts');
  await expect(oldDevice.getButton('Invite a colleague')).toBeVisible();

  await enterCode();
  await newDevice.getButton('Start without it').click();
  await expectAccessible(newDevice.page);
  await confirmInSheet(newDevice, 'Start with nothing');
  await submitProfile(newDevice, 'Bob Osei');
  await choosePinCode(newDevice);
  await expect(oldDevice.getButton('Invite a colleague')).toBeHidden();
  await expectAccessible(oldDevice.page);
  await openTab(oldDevice, 'Chats');
  await expect(oldDevice.getButton('New chat')).toBeVisible();
  await expect(oldDevice.getButton('New group')).toBeHidden();
  await openListedConversation(oldDevice, 'Ward 9');
  const chatInfo = await openChatInfo(oldDevice);
  await expect(chatInfo).toContainText('Alice Hart');
  await expect(chatInfo).not.toContainText(/Invite with a code|Add members/);
  await oldDevice.getButton(/^This phone is read-only/).click();
  await oldDevice.getButton('Erase Wardline on this phone').click();
  await expect(
    oldDevice.getVisibleText('Your account is on your other phone'),
  ).toBeVisible();
});

test('replacement: a new device says who has yet to confirm it, and cannot delete the account until one has', async ({
  group: { alice, bob, carol },
  createClinician,
  openDevice,
}) => {
  const dan = await createClinician('Dan Reyes');
  await connectDevices(dan, bob);
  await createGroup(carol, 'Ward 9', [bob]);
  const newBob = await createClinician('Bob Osei', { phone: getPhone(bob) });
  const { identity } = newBob.session;
  const device = await openDevice(newBob, { width: 360, height: 640 });

  await openTab(device, 'Settings');
  await device.getButton(/^Wipe linked data/).click();
  await confirmInSheet(device, 'Delete account and data');
  await expect(
    device.getVisibleText('once a colleague has confirmed this phone'),
  ).toBeVisible();
  await expectAccessible(device.page);

  await openTab(device, 'Contacts');
  await device.getButton(/^Enter a.* code/).click();
  await device.page
    .getByRole('textbox')
    .fill((await alice.session.contacts.createInvite()).code);
  await device.page.keyboard.press('Enter');
  const explanation = device.getVisibleText('has to confirm your new phone');
  await expect(explanation).toContainText('Alice Hart');
  await expect(device.getVisibleText('You’re now connected')).toBeHidden();
  await expectAccessible(device.page);
  await device.getButton('Back').click();
  await expect(device.page.getByTestId('contacts-screen')).toContainText(
    '3 colleagues and 2 groups',
  );
  await device.getButton('Message Alice Hart').click();
  await expect(device.page.getByTestId('safety-code-screen')).toBeVisible();
  await device.getButton('Back').click();

  await openTab(device, 'Chats');
  await confirmDevice(alice, identity);
  await dan.session.approvals.rejectColleague(bob.userId);
  const chatsScreen = device.page.getByTestId('chats-screen');
  await expect(chatsScreen).toContainText('1 colleague and 1 group');
  await expect(chatsScreen).toContainText('To reconnect, send them an invite');
  await expectAccessible(device.page);
  await device.getButton('Got it').click();
  await expect(getListRow(device, GROUP_TITLE)).toBeVisible();
  await confirmDevice(carol, identity);
  await expect(chatsScreen).not.toContainText(
    /asked to confirm|no longer connected/,
  );
});

test('replacement: a confirmation clears the key warning and the sign-out in shared groups', async ({
  group: { alice, bob, carol },
  createClinician,
  openDevice,
}) => {
  await connectDevices(bob, carol);
  await createGroup(await createClinician('Dan Reyes'), 'Ward 9', [bob, carol]);
  const device = await openDevice(carol);
  const phone = getPhone(bob);
  await bob.services.sessionManager.signOut('signed_out');
  const newBob = await createClinician('Bob Osei', { phone });
  await confirmDevice(alice, newBob.session.identity);
  await expect(getListRow(device, GROUP_TITLE)).toContainText(
    'The safety code',
  );
  await expect(getListRow(device, 'Ward 9')).toContainText('signed out');

  await openTab(device, 'Contacts');
  await device.getButton(/^Confirm Bob Osei/).click();
  await confirmInSheet(device, 'Confirm');
  await openTab(device, 'Chats');
  await expect(getListRow(device, 'Ward 9')).toContainText('has a new phone');
  await expect(getListRow(device, GROUP_TITLE)).toContainText('confirmed');
  await openListedConversation(device);
  await expect(
    device.getVisibleText('registered on a new phone'),
  ).toBeVisible();
  await expect(device.getVisibleText(/safety code|signed out/)).toBeHidden();
});

test('replacement: the only admin returns, and is offered the demotion of the substitute', async ({
  group: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  const newAlice = await createClinician('Alice Hart', {
    phone: getPhone(alice),
  });
  await confirmDevice(bob, newAlice.session.identity);
  const device = await openDevice(newAlice, { width: 360, height: 640 });
  const offer = device.getVisibleText('while you changed phone');
  await expect(offer).toContainText('Bob Osei');
  await expectAccessible(device.page);
  await device.getButton('Remove admin role').click();
  await expect(offer).toBeHidden();
  await bob.waitUntil(
    ({ conversations }) =>
      !conversations.canManageConversation(conversationId, bob.userId),
  );
});
