import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { BANNER_DURATION_MS } from '../../src/services/features/notifications/notifications';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../src/services/features/urgency/senderAlerts';
import { MUTED_INDEFINITELY } from '../../src/services/messaging/conversationList/chatList';
import { expect } from './support';
import {
  chooseAttachment,
  openAvailability,
  sendUrgentText,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getVisibleElement,
  openTab,
} from './support/commonSteps';
import { startConversation } from './support/conversationSteps';
import {
  GROUP_TITLE,
  openChatInfo,
  openListedConversation,
  openMemberProfile,
  test,
} from './support/groupSteps';

test.describe(() => {
  test.use({ serverOptions: {} });

  test('clinical: writing to a user who is away offers the cover, until the availability ends', async ({
    group,
    server,
    openDevice,
  }) => {
    const alice = await openDevice(group.alice);
    const bob = await openDevice(group.bob);
    await startConversation(bob, 'Alice Hart');
    await openAvailability(alice);
    await alice.page.getByRole('radio', { name: 'Off duty' }).click();
    await alice.getButton('1 hour').click();
    await alice.getButton(/^Covering colleague/).click();
    await alice.page.getByRole('radio', { name: 'Carol Núñez' }).click();
    await alice.setOnline(false);
    await alice.getButton('Save').click();
    await expect(alice.getVisibleText('Can’t reach the server')).toBeVisible();
    await alice.setOnline(true);
    await alice.getButton('Save').click();
    await expect(
      alice.getButton(/^Availability Off duty until .*Carol Núñez is covering/),
    ).toBeVisible();

    const notice = getVisibleElement(bob, 'availability-card');
    await expect(notice).toContainText(/Alice Hart is off duty until .*\d/);
    await bob.getButton('Connect with Carol Núñez').click();
    const request = await group.carol.waitUntil(({ contacts }) =>
      contacts.getContact(group.bob.userId),
    );
    await group.carol.session.contacts.acceptRequest(request.connectionId);
    await bob.getButton('Message Carol Núñez').click();
    await expect(getVisibleElement(bob, 'conversation-heading')).toContainText(
      'Carol Núñez',
    );
    await bob.getButton('Back').click();
    await expect(notice).toBeVisible();
    await bob.getButton('Back').click();
    await openTab(bob, 'Contacts');
    await bob.getButton(/^Alice Hart .*Off duty until/).click();
    await expect(notice).toContainText('Carol Núñez is covering');

    await bob.setOnline(false);
    server.clock.advanceTime(HOUR_MS);
    await Promise.all([alice.advanceTime(HOUR_MS), bob.advanceTime(HOUR_MS)]);
    await expect(bob.page.getByText(/off duty/i)).toHaveCount(0);
    await expect(alice.getButton('Availability Not set')).toBeVisible();
  });

  test('clinical: the sender is alerted on another tab after five minutes, and withdraws the urgency after a restart', async ({
    group: { alice, bob },
    server,
    openDevice,
  }) => {
    const device = await openDevice(alice);
    const conversation = await startConversation(device, 'Bob Osei');
    await sendUrgentText(device, 'Potassium 6.8');
    await expect(
      conversation.getMark('Potassium 6.8', 'Delivered'),
    ).toBeVisible();
    await expect(getVisibleElement(device, 'urgent-draft-bar')).toHaveCount(0);
    await device.getButton('Back').click();
    await openTab(device, 'Vault');
    server.clock.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);
    await device.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);
    const toast = device.page
      .getByTestId('banner-stack')
      .getByText('Not acknowledged after 5 minutes');
    await expect(toast).toBeVisible();
    await device.simulateBackgroundInterval(3 * MINUTE_MS);
    await expect(toast).toBeVisible();
    await device.enterPinCode();
    await expect(toast).toBeVisible();
    await openTab(device, 'Chats');
    await openTab(device, 'Vault');
    await expect(toast).toHaveCount(0);

    await device.restart();
    await device.enterPinCode();
    await getVisibleElement(device, 'sender-alert')
      .getByText('Phone them')
      .click();
    await device.getButton('Urgent · Not acknowledged').click();
    await expect(getVisibleElement(device, 'recipient-waiting')).toContainText(
      'Bob Osei',
    );
    await device.getButton('Withdraw urgency').click();
    await confirmInSheet(device, 'Withdraw urgency');
    await bob.waitUntil(
      ({ urgency }) => urgency.listUnacknowledged().length === 0,
    );
    await expect(device.page.getByTestId('sender-alert')).toHaveCount(0);
  });
});

test('clinical: an urgent message in a muted conversation waits behind the lock, and names its patient', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  bob.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
  const queueChestPain = (patientReference: string) =>
    queueCase(alice, conversationId, { title: 'Chest pain', patientReference });
  const thread = await queueChestPain('Bed 4');
  await queueChestPain('Bed 9');
  const device = await openDevice(bob);
  await openTab(device, 'Vault');
  await device.simulateBackgroundInterval(3 * MINUTE_MS);
  alice.session.composer.sendText(thread, 'Stop the heparin', {
    isUrgent: true,
  });
  const toast = getVisibleElement(device, 'message-banner');
  await expect(toast).toHaveText('WardlineUrgent message');
  await device.advanceTime(BANNER_DURATION_MS);
  await device.enterPinCode();
  await expect(toast).toContainText('Urgent message');
  await expect(
    device.page.getByRole('tab', { name: /Chats.*1/ }),
  ).toBeVisible();

  await openTab(device, 'Chats');
  await openListedConversation(device);
  await device
    .getButton(/^Open thread: Chest pain/)
    .last()
    .click();
  await expect(getVisibleElement(device, 'composer')).toContainText('Bed 9');
  await expect(getVisibleElement(device, 'urgent-bar')).toContainText(
    /Not from this case.*Bed 4/,
  );
});

test('clinical: an urgent message shows while its conversation is being searched', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(bob);
  await openListedConversation(device);
  await device.getButton('Search this chat').click();
  await alice.sendText(conversationId, 'Come now', { isUrgent: true });
  await getVisibleElement(device, 'urgent-banner')
    .getByText('Come now')
    .click();
  await expect(getVisibleElement(device, 'message-row')).toContainText(
    'Come now',
  );
});

test('clinical: a mention is completed, bypasses mute and has its own badge', async ({
  group,
  openDevice,
}) => {
  group.carol.session.chatList.setMutedUntil(
    group.conversationId,
    MUTED_INDEFINITELY,
  );
  await group.carol.session.profiles.setAvailability({
    status: 'busy',
    endsAt: Date.now() + HOUR_MS,
  });
  const bob = await openDevice(group.bob);
  const carol = await openDevice(group.carol);
  await openTab(carol, 'Vault');
  await openListedConversation(bob);
  const field = getField(bob, 'Message');
  const suggestions = bob.page
    .getByRole('group', { name: 'People to mention' })
    .getByRole('button');
  await field.pressSequentially('Bed 4 @');
  await expect(suggestions).toHaveCount(2);
  await field.pressSequentially('nun');
  await suggestions.click();
  await bob.page.keyboard.type('please');
  await expect(field).toHaveValue('Bed 4 @Carol Núñez please');
  await expect(suggestions).toHaveCount(0);
  await expect(getVisibleElement(bob, 'availability-card')).toContainText(
    'Carol Núñez is busy until',
  );
  await bob.getButton('Send').click();

  await expect(getVisibleElement(carol, 'message-banner')).toBeVisible();
  await openTab(carol, 'Chats');
  await carol.getButton(new RegExp(`^${GROUP_TITLE}.*mention`, 'i')).click();
  await expect(getVisibleElement(carol, 'mention')).toHaveText('@Carol Núñez');
});

test('clinical: an admin limits urgent messages to admins', async ({
  group,
  openDevice,
}) => {
  const alice = await openDevice(group.alice);
  const bob = await openDevice(group.bob);
  await openListedConversation(bob);
  await getField(bob, 'Message').fill('Bed 4');
  await expect(bob.getButton('Mark as urgent')).toBeVisible();
  await openListedConversation(alice);
  await openChatInfo(alice);
  await alice.page
    .getByRole('switch', { name: 'Limit urgent messages to admins' })
    .click();
  await expect(bob.getButton('Mark as urgent')).toHaveCount(0);
  await chooseAttachment(bob, 'Urgent');
  await expect(
    bob.getVisibleText('Only admins can send urgent messages'),
  ).toBeVisible();
});

test('clinical: the profile of a group member shows shared groups and sends a request', async ({
  group: { bob, carol },
  openDevice,
}) => {
  const device = await openDevice(bob);
  await openMemberProfile(device, 'Carol Núñez');
  const profile = getVisibleElement(device, 'colleague-profile-screen');
  await expect(profile).toContainText(
    new RegExp(`Groups in common.*${GROUP_TITLE}`),
  );
  await profile.getByRole('button', { name: /^Connect/ }).click();
  expect(
    await carol.waitUntil(({ contacts }) => contacts.getContact(bob.userId)),
  ).toMatchObject({ state: 'incoming' });
});
