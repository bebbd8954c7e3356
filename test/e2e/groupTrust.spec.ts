import { computeSafetyCode } from '../../src/services/infrastructure/e2ee/safetyCode';
import { expect, expectAccessible, type HeadlessDevice } from './support';
import {
  confirmInSheet,
  getListRow,
  getTab,
  openTab,
} from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  getMemberRow,
  openChatInfo,
  openListedConversation,
  test,
} from './support/groupSteps';

function getPhoneNumber(device: HeadlessDevice) {
  return device.session.profiles.getAccount()!.phone;
}

test('a checked safety code is marked everywhere, until the colleague changes device', async ({
  group: { alice, bob },
  createClinician,
  openDevice,
}) => {
  const bobCode = computeSafetyCode(
    bob.session.crypto,
    bob.session.identity,
    alice.session.identity,
  );
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');
  await getListRow(device, 'Bob Osei').click();
  await device.getButton('Safety code').click();
  await expect(device.page.getByTestId('safety-code')).toHaveText(
    bobCode.map(part => part.digitGroups.join('')),
  );
  await device.page.getByRole('switch', { name: 'Code checked' }).click();
  await device.getButton('Back').click();
  await expect(device.getButton(/^Safety code/)).toContainText('Code checked');

  await openListedConversation(device);
  await openChatInfo(device);
  await getMemberRow(device, 'Bob Osei').click();
  await expect(device.page.getByRole('dialog')).toContainText('Code checked');
  await confirmInSheet(device, 'View profile');
  await createClinician('Bob Osei', { phone: getPhoneNumber(bob) });
  await device.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(device, 'Confirm');
  await expect(device.getVisibleText('Groups in common')).toBeVisible();
  await expect(device.getButton(/^Safety code/)).toHaveText('Safety code');
});

test("accessibility: a direct conversation's info blocks and unblocks the colleague", async ({
  group: { alice, bob },
  openDevice,
}) => {
  await bob.sendText(
    bob.session.directConversations.findDirectConversation(alice.userId)!,
    'Hello',
  );
  const device = await openDevice(alice);
  await openListedConversation(device, 'Bob Osei');
  await openChatInfo(device);
  await expect(device.getButton('Safety code')).toBeVisible();
  await expect(device.getButton('Leave group')).toHaveCount(0);
  await expectAccessible(device.page);
  await device.getButton('Block Bob Osei').click();
  await confirmInSheet(device, 'Block');
  await device.getButton('Back').click();
  await expect(device.getVisibleText('You blocked this person')).toBeVisible();
  await openChatInfo(device);
  await device.getButton('Unblock Bob Osei').click();
  await expect(device.getButton('Block Bob Osei')).toBeVisible();
});

test('an admin approves a new device from the group, which until then sees nothing', async ({
  group: { alice, bob, carol, conversationId },
  createClinician,
  openDevice,
}) => {
  const aliceDevice = await openDevice(alice);
  await openListedConversation(aliceDevice);
  const bobDevice = await openDevice(
    await createClinician('Robert Osei', { phone: getPhoneNumber(bob) }),
  );
  await carol.sendText(conversationId, 'Before the approval');
  await expect(bobDevice.getVisibleText('No chats yet')).toBeVisible();

  await expect(
    aliceDevice.getVisibleText('Bob Osei is waiting to rejoin'),
  ).toBeVisible();
  await aliceDevice.getButton('Review').click();
  await expect(aliceDevice.getVisibleText('Robert Osei')).toBeVisible();
  await expect(getMemberRow(aliceDevice, 'Bob Osei')).toContainText('Inactive');
  await aliceDevice.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(aliceDevice, 'Confirm');

  await openListedConversation(bobDevice);
  await carol.sendText(conversationId, 'After the approval');
  await expect(
    getConversationPage(bobDevice).getBody('After the approval'),
  ).toBeVisible();
  await expect(bobDevice.page.getByText('Before the approval')).toHaveCount(0);
  await expect(getMemberRow(aliceDevice, 'Robert Osei')).not.toContainText(
    'Inactive',
  );
});

test('an admin who is not a connection gets the request in Contacts, and rejects it', async ({
  group: { alice, bob, carol, conversationId },
  createClinician,
  openDevice,
}) => {
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.waitUntil(({ profiles }) => profiles.getProfile(carol.userId));
  await createClinician('Someone Else', { phone: getPhoneNumber(carol) });
  const device = await openDevice(bob);
  await expect(getTab(device, 'Contacts')).toHaveAccessibleName(
    'Contacts, 1 new',
  );
  await openTab(device, 'Contacts');
  await expect(device.getVisibleText('Someone Else')).toBeVisible();
  await device.getButton('Reject Carol Núñez’s new phone').click();
  await confirmInSheet(device, 'Reject');
  await expect(device.getVisibleText('Someone Else')).toHaveCount(0);
  await alice.syncConversation(conversationId);
  expect(
    alice.session.conversations.chains.get(conversationId)!.suspendedMembers,
  ).toEqual([]);
});

test("accessibility: a sign-out shows in the conversation, and the next device's safety code can be compared before it is confirmed", async ({
  group: { alice, bob },
  createClinician,
  openDevice,
}) => {
  const phoneNumber = getPhoneNumber(bob);
  await bob.services.sessionManager.signOut('signed_out');
  const aliceDevice = await openDevice(alice);
  await openListedConversation(aliceDevice, 'Bob Osei');
  await expect(aliceDevice.getVisibleText('Bob Osei signed out')).toBeVisible();
  await expect(
    aliceDevice.getVisibleText('What you send will wait'),
  ).toBeVisible();
  await getConversationPage(aliceDevice).sendText('Bed 4 needs review');

  const bobDevice = await openDevice(
    await createClinician('Bob Osei', { phone: phoneNumber }),
  );
  await bobDevice.getButton('Show my safety code').click();
  const digits = await bobDevice.page.getByTestId('safety-code').textContent();
  expect(digits).toMatch(/^\d{30}$/);
  await expectAccessible(bobDevice.page);
  await aliceDevice.getButton('Compare safety code').click();
  await expect(aliceDevice.page.getByTestId('safety-code')).toHaveText(digits!);
  await aliceDevice.page.getByRole('switch', { name: 'Code checked' }).click();
  await aliceDevice.getButton('Back').click();
  await expect(aliceDevice.getButton('Code checked')).toBeVisible();
  await aliceDevice.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(aliceDevice, 'Confirm');
  await bobDevice.getButton('Back').click();
  await expect(bobDevice.getButton(/^Alice Hart/)).toContainText(
    'Bed 4 needs review',
  );
});
