import { HOUR_MS } from '@wardline/protocol';
import { expect } from './support';
import { confirmInSheet } from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  getMemberRow,
  GROUP_TITLE,
  openChatInfo,
  openListedConversation,
  searchList,
  test,
  togglePeople,
} from './support/groupSteps';

test('New group keeps its input through both steps and a failure, and opens the conversation', async ({
  group: { alice, carol },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const nameField = device.page.getByRole('textbox', { name: 'Group name' });
  await device.getButton('New chat').click();
  await device.getButton('New group').click();
  await expect(device.getButton('Next')).toBeDisabled();
  await togglePeople(device, 'Bob Osei');
  await searchList(device, 'Search colleagues', 'nunez');
  await togglePeople(device, 'Carol Núñez');
  await device.getButton('Next (2)').click();
  await device.getButton('Create group').click();
  await expect(
    device.getVisibleText('Enter a name for the group.'),
  ).toBeVisible();
  await nameField.fill('x'.repeat(61));
  await expect(
    device.getVisibleText('Use at most 60 characters.'),
  ).toBeVisible();
  await nameField.fill('Stroke MDT');

  await device.getButton('Back').click();
  await device.getButton('Deselect Bob Osei').click();
  await device.getButton('Back').click();
  await confirmInSheet(device, 'Keep editing');
  await device.getButton('Next (1)').click();
  await device.setOnline(false);
  await device.getButton('Create group').click();
  await expect(device.getVisibleText('Can’t reach the server')).toBeVisible();
  await expect(nameField).toHaveValue('Stroke MDT');
  await device.setOnline(true);
  await device.getButton('Create group').click();

  await expect(
    getConversationPage(device).list.getByText('You created the group'),
  ).toBeVisible();
  await getConversationPage(device).sendText('First meeting at 2');
  const conversationId = await carol.waitUntil(
    ({ chatList }) => chatList.listUnreadChatIds()[0],
  );
  expect(carol.listTexts(conversationId)).toEqual(['First meeting at 2']);
  expect(
    carol.session.conversations.chains.get(conversationId)!.members,
  ).toHaveLength(2);
  await device.getButton('Back').click();
  await expect(
    device.page.getByTestId('chats-screen').getByText('Stroke MDT'),
  ).toBeVisible();
});

test('an admin renames, removes and adds several members, promotes and closes', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  await openListedConversation(device);
  const info = await openChatInfo(device);
  await device.getButton(`Rename ${GROUP_TITLE}`).click();
  await device.page.getByRole('textbox', { name: 'Group name' }).fill('Ward 8');
  await device.getButton('Save').click();
  await expect(device.getButton('Rename Ward 8')).toBeVisible();

  await device.getButton('Remove members').click();
  await togglePeople(device, 'Bob Osei', 'Carol Núñez');
  await device.getButton('Remove 2 members').click();
  await confirmInSheet(device, 'Remove');
  await expect(info.getByText('1 member', { exact: true })).toBeVisible();
  await device.getButton('Add members').click();
  await togglePeople(device, 'Bob Osei', 'Carol Núñez');
  await device.getButton('Add 2 members').click();
  await expect(info.getByText('3 members')).toBeVisible();

  await getMemberRow(device, 'Bob Osei').click();
  await confirmInSheet(device, 'Make admin');
  await device.page
    .getByRole('dialog', { name: 'Make Bob Osei an admin?' })
    .getByRole('button', { name: 'Make admin' })
    .click();
  await expect(getMemberRow(device, 'Bob Osei')).toContainText('Admin');
  await device.getButton('Close group').click();
  await confirmInSheet(device, 'Close group');
  await expect(info.getByText('Closed', { exact: true })).toBeVisible();
  await expect(info.getByText('Add members')).toHaveCount(0);
  await device.getButton('Back').click();

  for (const line of [
    'You renamed the group to “Ward 8”',
    'You removed Bob Osei and Carol Núñez',
    'You added Bob Osei and Carol Núñez',
    'You made Bob Osei an admin',
    'You closed the group',
    'This group is closed',
  ]) {
    await expect(device.getVisibleText(line)).toBeVisible();
  }
  await bob.syncConversation(conversationId);
  expect(bob.session.conversations.chains.get(conversationId)).toMatchObject({
    epoch: 3,
    isClosed: true,
  });
});

test('a member has no admin controls until the last admin leaves', async ({
  group: { alice, bob },
  openDevice,
}) => {
  const [aliceDevice, bobDevice] = await Promise.all([
    openDevice(alice),
    openDevice(bob),
  ]);
  for (const device of [aliceDevice, bobDevice]) {
    await openListedConversation(device);
    await openChatInfo(device);
  }
  const adminControls = bobDevice.getButton(
    /^(Add members|Remove members|Rename|Close group)/,
  );
  await expect(getMemberRow(bobDevice, 'Carol Núñez')).toBeVisible();
  await expect(adminControls).toHaveCount(0);

  await aliceDevice.setOnline(false);
  await aliceDevice.getButton('Leave group').click();
  await expect(
    aliceDevice.getVisibleText('Bob Osei will become one'),
  ).toBeVisible();
  await confirmInSheet(aliceDevice, 'Leave group');
  await expect(
    aliceDevice.getVisibleText('Can’t reach the server'),
  ).toBeVisible();
  await expect(aliceDevice.page.getByRole('dialog')).toHaveCount(0);
  await aliceDevice.setOnline(true);
  await aliceDevice.getButton('Leave group').click();
  await confirmInSheet(aliceDevice, 'Leave group');
  await expect(
    aliceDevice.getVisibleText('You’re no longer a member'),
  ).toBeVisible();
  await expect(adminControls).toHaveCount(4);
});

test('a mute ends when the user unmutes, or when its time has passed', async ({
  group: { bob },
  openDevice,
}) => {
  const device = await openDevice(bob);
  await openListedConversation(device);
  await openChatInfo(device);
  await device.getButton('Mute').click();
  await confirmInSheet(device, 'For 24 hours');
  await expect(device.getVisibleText(/^Muted until /)).toBeVisible();
  await device.getButton('Unmute').click();
  await expect(device.getVisibleText(/^Muted/)).toHaveCount(0);

  await device.getButton('Mute').click();
  await confirmInSheet(device, 'For 1 hour');
  await expect(device.getVisibleText(/^Muted until /)).toBeVisible();
  await device.setOnline(false);
  await device.advanceTime(HOUR_MS);
  await expect(device.getVisibleText(/^Muted/)).toHaveCount(0);
  await expect(device.getButton('Mute')).toBeVisible();
});

test('Message info shows who has and has not received and read a message', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  carol.setOnline(false);
  await alice.sendText(conversationId, 'Bed 4 needs review');
  const device = await openDevice(alice);
  await openListedConversation(device);
  await getConversationPage(device).chooseAction(
    'Bed 4 needs review',
    'Message info',
  );
  await expect(device.getButton(/^Bob Osei/)).toContainText('Delivered');
  await expect(device.getButton(/^Carol Núñez/)).toContainText('Sent');
  await expect(device.getVisibleText('Awaiting delivery (1)')).toBeVisible();
  bob.readTimeline(conversationId);
  carol.setOnline(true);
  await expect(device.getButton(/^Bob Osei/)).toContainText('Read');
  await expect(device.getButton(/^Carol Núñez/)).toContainText('Delivered');
});
