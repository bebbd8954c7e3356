import { computeSafetyCode } from '../../src/services/infrastructure/e2ee/safetyCode';
import { expect, expectAccessible, type HeadlessDevice } from './support';
import {
  confirmInSheet,
  getListRow,
  getTab,
  openTab,
} from './support/commonSteps';
import { getChat } from './support/conversationSteps';
import {
  getMemberRow,
  openChatInfo,
  openListedChat,
  test,
} from './support/groupSteps';

function getPhoneNumber(device: HeadlessDevice) {
  return device.session.profiles.getAccount()!.phone;
}

test('a checked safety code is marked everywhere, until the colleague changes phone', async ({
  trio: { alice, bob },
  createClinician,
  openPhone,
}) => {
  const bobCode = computeSafetyCode(
    bob.session.crypto,
    bob.session.identity,
    alice.session.identity,
  );
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');
  await getListRow(phone, 'Bob Osei').click();
  await phone.getButton('Safety code').click();
  await expect(phone.page.getByTestId('safety-code')).toHaveText(
    bobCode.map(part => part.digitGroups.join('')),
  );
  await phone.page.getByRole('switch', { name: 'Code checked' }).click();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Safety code/)).toContainText('Code checked');

  await openListedChat(phone);
  await openChatInfo(phone);
  await getMemberRow(phone, 'Bob Osei').click();
  await expect(phone.page.getByRole('dialog')).toContainText('Code checked');
  await confirmInSheet(phone, 'View profile');
  await createClinician('Bob Osei', { phone: getPhoneNumber(bob) });
  await phone.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(phone, 'Confirm');
  await expect(phone.getVisibleText('Groups in common')).toBeVisible();
  await expect(phone.getButton(/^Safety code/)).toHaveText('Safety code');
});

test("accessibility: a direct chat's info blocks and unblocks the colleague", async ({
  trio: { alice, bob },
  openPhone,
}) => {
  await bob.sendText(
    bob.session.directChats.findDirectChat(alice.userId)!,
    'Hello',
  );
  const phone = await openPhone(alice);
  await openListedChat(phone, 'Bob Osei');
  await openChatInfo(phone);
  await expect(phone.getButton('Safety code')).toBeVisible();
  await expect(phone.getButton('Leave group')).toHaveCount(0);
  await expectAccessible(phone.page);
  await phone.getButton('Block Bob Osei').click();
  await confirmInSheet(phone, 'Block');
  await phone.getButton('Back').click();
  await expect(phone.getVisibleText('You blocked this person')).toBeVisible();
  await openChatInfo(phone);
  await phone.getButton('Unblock Bob Osei').click();
  await expect(phone.getButton('Block Bob Osei')).toBeVisible();
});

test('an admin approves a new phone from the group, which until then sees nothing', async ({
  trio: { alice, bob, carol, conversationId },
  createClinician,
  openPhone,
}) => {
  const alicePhone = await openPhone(alice);
  await openListedChat(alicePhone);
  const bobPhone = await openPhone(
    await createClinician('Robert Osei', { phone: getPhoneNumber(bob) }),
  );
  await carol.sendText(conversationId, 'Before the approval');
  await expect(bobPhone.getVisibleText('No chats yet')).toBeVisible();

  await expect(
    alicePhone.getVisibleText('Bob Osei is waiting to rejoin'),
  ).toBeVisible();
  await alicePhone.getButton('Review').click();
  await expect(alicePhone.getVisibleText('Robert Osei')).toBeVisible();
  await expect(getMemberRow(alicePhone, 'Bob Osei')).toContainText('Inactive');
  await alicePhone.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(alicePhone, 'Confirm');

  await openListedChat(bobPhone);
  await carol.sendText(conversationId, 'After the approval');
  await expect(getChat(bobPhone).getBody('After the approval')).toBeVisible();
  await expect(bobPhone.page.getByText('Before the approval')).toHaveCount(0);
  await expect(getMemberRow(alicePhone, 'Robert Osei')).not.toContainText(
    'Inactive',
  );
});

test('an admin who is not a connection gets the request in Contacts, and rejects it', async ({
  trio: { alice, bob, carol, conversationId },
  createClinician,
  openPhone,
}) => {
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.waitUntil(({ profiles }) => profiles.getProfile(carol.userId));
  await createClinician('Someone Else', { phone: getPhoneNumber(carol) });
  const phone = await openPhone(bob);
  await expect(getTab(phone, 'Contacts')).toHaveAccessibleName(
    'Contacts, 1 new',
  );
  await openTab(phone, 'Contacts');
  await expect(phone.getVisibleText('Someone Else')).toBeVisible();
  await phone.getButton('Reject Carol Núñez’s new phone').click();
  await confirmInSheet(phone, 'Reject');
  await expect(phone.getVisibleText('Someone Else')).toHaveCount(0);
  await alice.syncConversation(conversationId);
  expect(
    alice.session.conversations.chains.get(conversationId)!.suspendedMembers,
  ).toEqual([]);
});

test("accessibility: a sign-out shows in the chat, and the next phone's safety code can be compared before it is confirmed", async ({
  trio: { alice, bob },
  createClinician,
  openPhone,
}) => {
  const phoneNumber = getPhoneNumber(bob);
  await bob.services.sessionManager.signOut('signed_out');
  const alicePhone = await openPhone(alice);
  await openListedChat(alicePhone, 'Bob Osei');
  await expect(alicePhone.getVisibleText('Bob Osei signed out')).toBeVisible();
  await expect(
    alicePhone.getVisibleText('What you send will wait'),
  ).toBeVisible();
  await getChat(alicePhone).sendText('Bed 4 needs review');

  const bobPhone = await openPhone(
    await createClinician('Bob Osei', { phone: phoneNumber }),
  );
  await bobPhone.getButton('Show my safety code').click();
  const digits = await bobPhone.page.getByTestId('safety-code').textContent();
  expect(digits).toMatch(/^\d{30}$/);
  await expectAccessible(bobPhone.page);
  await alicePhone.getButton('Compare safety code').click();
  await expect(alicePhone.page.getByTestId('safety-code')).toHaveText(digits!);
  await alicePhone.page.getByRole('switch', { name: 'Code checked' }).click();
  await alicePhone.getButton('Back').click();
  await expect(alicePhone.getButton('Code checked')).toBeVisible();
  await alicePhone.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(alicePhone, 'Confirm');
  await bobPhone.getButton('Back').click();
  await expect(bobPhone.getButton(/^Alice Hart/)).toContainText(
    'Bed 4 needs review',
  );
});
