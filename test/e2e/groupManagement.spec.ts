import { HOUR_MS } from '@wardline/protocol';
import { expect } from './support';
import { confirmInSheet } from './support/commonSteps';
import { getChat } from './support/conversationSteps';
import {
  getMemberRow,
  GROUP_TITLE,
  openChatInfo,
  openListedChat,
  searchList,
  test,
  togglePeople,
} from './support/groupSteps';

test('New group keeps its input through both steps and a failure, and opens the chat', async ({
  trio: { alice, carol },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const nameField = phone.page.getByRole('textbox', { name: 'Group name' });
  await phone.getButton('New chat').click();
  await phone.getButton('New group').click();
  await expect(phone.getButton('Next')).toBeDisabled();
  await togglePeople(phone, 'Bob Osei');
  await searchList(phone, 'Search colleagues', 'nunez');
  await togglePeople(phone, 'Carol Núñez');
  await phone.getButton('Next (2)').click();
  await phone.getButton('Create group').click();
  await expect(
    phone.getVisibleText('Enter a name for the group.'),
  ).toBeVisible();
  await nameField.fill('x'.repeat(61));
  await expect(
    phone.getVisibleText('Use at most 60 characters.'),
  ).toBeVisible();
  await nameField.fill('Stroke MDT');

  await phone.getButton('Back').click();
  await phone.getButton('Deselect Bob Osei').click();
  await phone.getButton('Back').click();
  await confirmInSheet(phone, 'Keep editing');
  await phone.getButton('Next (1)').click();
  await phone.setOnline(false);
  await phone.getButton('Create group').click();
  await expect(phone.getVisibleText('Can’t reach the server')).toBeVisible();
  await expect(nameField).toHaveValue('Stroke MDT');
  await phone.setOnline(true);
  await phone.getButton('Create group').click();

  await expect(
    getChat(phone).list.getByText('You created the group'),
  ).toBeVisible();
  await getChat(phone).sendText('First meeting at 2');
  const conversationId = await carol.waitUntil(
    ({ chatList }) => chatList.listUnreadChatIds()[0],
  );
  expect(carol.listTexts(conversationId)).toEqual(['First meeting at 2']);
  expect(
    carol.session.conversations.chains.get(conversationId)!.members,
  ).toHaveLength(2);
  await phone.getButton('Back').click();
  await expect(
    phone.page.getByTestId('chats-screen').getByText('Stroke MDT'),
  ).toBeVisible();
});

test('an admin renames, removes and adds several people, promotes and closes', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  await openListedChat(phone);
  const info = await openChatInfo(phone);
  await phone.getButton(`Rename ${GROUP_TITLE}`).click();
  await phone.page.getByRole('textbox', { name: 'Group name' }).fill('Ward 8');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Rename Ward 8')).toBeVisible();

  await phone.getButton('Remove members').click();
  await togglePeople(phone, 'Bob Osei', 'Carol Núñez');
  await phone.getButton('Remove 2 members').click();
  await confirmInSheet(phone, 'Remove');
  await expect(info.getByText('1 member', { exact: true })).toBeVisible();
  await phone.getButton('Add members').click();
  await togglePeople(phone, 'Bob Osei', 'Carol Núñez');
  await phone.getButton('Add 2 members').click();
  await expect(info.getByText('3 members')).toBeVisible();

  await getMemberRow(phone, 'Bob Osei').click();
  await confirmInSheet(phone, 'Make admin');
  await phone.page
    .getByRole('dialog', { name: 'Make Bob Osei an admin?' })
    .getByRole('button', { name: 'Make admin' })
    .click();
  await expect(getMemberRow(phone, 'Bob Osei')).toContainText('Admin');
  await phone.getButton('Close group').click();
  await confirmInSheet(phone, 'Close group');
  await expect(info.getByText('Closed', { exact: true })).toBeVisible();
  await expect(info.getByText('Add members')).toHaveCount(0);
  await phone.getButton('Back').click();

  for (const line of [
    'You renamed the group to “Ward 8”',
    'You removed Bob Osei and Carol Núñez',
    'You added Bob Osei and Carol Núñez',
    'You made Bob Osei an admin',
    'You closed the group',
    'This group is closed',
  ]) {
    await expect(phone.getVisibleText(line)).toBeVisible();
  }
  await bob.syncConversation(conversationId);
  expect(bob.session.conversations.chains.get(conversationId)).toMatchObject({
    epoch: 3,
    isClosed: true,
  });
});

test('a member has no admin controls until the last admin leaves', async ({
  trio: { alice, bob },
  openPhone,
}) => {
  const [alicePhone, bobPhone] = await Promise.all([
    openPhone(alice),
    openPhone(bob),
  ]);
  for (const phone of [alicePhone, bobPhone]) {
    await openListedChat(phone);
    await openChatInfo(phone);
  }
  const adminControls = bobPhone.getButton(
    /^(Add members|Remove members|Rename|Close group)/,
  );
  await expect(getMemberRow(bobPhone, 'Carol Núñez')).toBeVisible();
  await expect(adminControls).toHaveCount(0);

  await alicePhone.setOnline(false);
  await alicePhone.getButton('Leave group').click();
  await expect(
    alicePhone.getVisibleText('Bob Osei will become one'),
  ).toBeVisible();
  await confirmInSheet(alicePhone, 'Leave group');
  await expect(
    alicePhone.getVisibleText('Can’t reach the server'),
  ).toBeVisible();
  await expect(alicePhone.page.getByRole('dialog')).toHaveCount(0);
  await alicePhone.setOnline(true);
  await alicePhone.getButton('Leave group').click();
  await confirmInSheet(alicePhone, 'Leave group');
  await expect(
    alicePhone.getVisibleText('You’re no longer a member'),
  ).toBeVisible();
  await expect(adminControls).toHaveCount(4);
});

test('a mute ends when the user unmutes, or when its time has passed', async ({
  trio: { bob },
  openPhone,
}) => {
  const phone = await openPhone(bob);
  await openListedChat(phone);
  await openChatInfo(phone);
  await phone.getButton('Mute').click();
  await confirmInSheet(phone, 'For 24 hours');
  await expect(phone.getVisibleText(/^Muted until /)).toBeVisible();
  await phone.getButton('Unmute').click();
  await expect(phone.getVisibleText(/^Muted/)).toHaveCount(0);

  await phone.getButton('Mute').click();
  await confirmInSheet(phone, 'For 1 hour');
  await expect(phone.getVisibleText(/^Muted until /)).toBeVisible();
  await phone.setOnline(false);
  await phone.advanceTime(HOUR_MS);
  await expect(phone.getVisibleText(/^Muted/)).toHaveCount(0);
  await expect(phone.getButton('Mute')).toBeVisible();
});

test('Message info shows who has and has not received and read a message', async ({
  trio: { alice, bob, carol, conversationId },
  openPhone,
}) => {
  carol.setOnline(false);
  await alice.sendText(conversationId, 'Bed 4 needs review');
  const phone = await openPhone(alice);
  await openListedChat(phone);
  await getChat(phone).chooseAction('Bed 4 needs review', 'Message info');
  await expect(phone.getButton(/^Bob Osei/)).toContainText('Delivered');
  await expect(phone.getButton(/^Carol Núñez/)).toContainText('Sent');
  await expect(phone.getVisibleText('Not received yet (1)')).toBeVisible();
  bob.readTimeline(conversationId);
  carol.setOnline(true);
  await expect(phone.getButton(/^Bob Osei/)).toContainText('Read');
  await expect(phone.getButton(/^Carol Núñez/)).toContainText('Delivered');
});
