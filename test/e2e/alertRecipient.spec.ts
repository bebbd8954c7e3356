import { queueCase } from '../../dev/headless/clinical';
import { expect, expectAccessible, type BrowserDevice } from './support';
import { getTab, getVisibleElement } from './support/commonSteps';
import { getConversationPage, test } from './support/conversationSteps';
import {
  choosePinCode,
  getCodeInput,
  requestCode,
  submitProfile,
} from './support/registrationSteps';

const getSystemState = ({ page }: BrowserDevice) =>
  page.evaluate(() => {
    const { platform, services } = window.wardline!;
    return {
      ...platform.systemNotifications.getState(),
      repetitionCount: platform.systemNotifications.getRepetitionCount(),
      isRunning: services.sessionManager.getSession() !== null,
    };
  });

async function closeAndroidApp(device: BrowserDevice) {
  await device.page.waitForFunction(() =>
    window.wardline!.platform.pushChannel.isConnected(),
  );
  await device.page.evaluate(() => window.wardline!.closeApp('android'));
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({ isRunning: false });
}

async function tapNotification(device: BrowserDevice) {
  const [{ id }] = (await getSystemState(device)).notifications;
  await Promise.all([
    device.page.waitForEvent('load'),
    device.page.evaluate(value => window.wardline!.tapNotification(value), id),
  ]);
  await expect(device.getButton('1')).toBeVisible();
}

test('alerts: a closed Android phone is woken and notified, and a tap opens the timeline after the PIN', async ({
  pair: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  const device = await openDevice(alice);
  const conversation = getConversationPage(device);
  await closeAndroidApp(device);
  const message = await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({
      notifications: [{ title: 'Wardline', body: 'New message', messages: [] }],
      playedSounds: ['normal'],
      badgeCount: 1,
      isRunning: false,
    });
  await tapNotification(device);
  await bob.waitForDeliveryState(message, 'delivered');
  await device.enterPinCode();
  await expect(conversation.getBody('Bed 4: potassium 6.8')).toBeVisible();
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({ notifications: [], badgeCount: 0 });

  await closeAndroidApp(device);
  const carol = await createClinician('Carol Diaz');
  await carol.session.contacts.requestConnection(alice.userId);
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({
      notifications: [{ body: 'New connection request' }],
      isRunning: false,
    });
  await tapNotification(device);
  await device.enterPinCode();
  await expect(getTab(device, 'Contacts')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('alerts: an urgent message names its case, and repeats on a closed Android phone until it is silenced or acknowledged', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const thread = await queueCase(bob, conversationId, {
    title: 'Leg ulcer',
    patientReference: 'Bed 2',
  });
  await alice.waitForMessage(conversationId, thread.caseId);
  alice.readTimeline(conversationId);
  alice.session.preferences.updatePreferences({
    areSystemPreviewsEnabled: true,
  });
  const device = await openDevice(alice);
  await closeAndroidApp(device);
  bob.session.composer.sendText(thread, 'Septic, come now', { isUrgent: true });
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({
      notifications: [
        {
          channel: 'urgent',
          messages: [
            {
              senderName: 'Bob Osei',
              text: expect.stringMatching(
                /^Urgent.*Bed 2.*Leg ulcer.*Septic, come now$/,
              ),
            },
          ],
        },
      ],
      isRunning: false,
    });
  await device.advanceTime(60_000);
  expect(await getSystemState(device)).toMatchObject({ repetitionCount: 2 });

  await tapNotification(device);
  await device.enterPinCode();
  await expect(
    getConversationPage(device).getBody('Septic, come now'),
  ).toBeVisible();
  await device.getButton('Silence').click();
  await expect(device.getButton('Silence')).toBeHidden();
  expect(await getSystemState(device)).toMatchObject({ reminder: null });

  bob.session.composer.sendText(thread, 'BP 70/40', { isUrgent: true });
  await expect(device.getButton('Silence')).toBeVisible();
  await expect(getVisibleElement(device, 'urgent-bar')).toHaveText(
    '2 urgent messages need you',
  );
  await getConversationPage(device)
    .getRow('BP 70/40')
    .getByRole('button', { name: 'Acknowledge' })
    .click();
  await expect
    .poll(() => getSystemState(device))
    .toMatchObject({ reminder: null, playedSounds: ['urgent', 'urgent'] });
});

test('alerts: system notifications show content only after their own opt-in, which turning previews off resets', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice, { width: 360, height: 640 });
  const [bannerSwitch, systemSwitch] = [
    'Notification previews',
    'Previews outside Wardline',
  ].map(name => device.page.getByRole('switch', { name }));
  const expectBody = body =>
    expect
      .poll(() => getSystemState(device))
      .toMatchObject({ notifications: [{ body }] });
  await getTab(device, 'Settings').click();
  await expect(systemSwitch).toBeHidden();
  await bannerSwitch.click();
  await device.setLifecycleState('background');
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await expectBody('New message');

  await device.setLifecycleState('active');
  await systemSwitch.click();
  await expectBody('Bed 4: potassium 6.8');
  await bannerSwitch.click();
  await expectBody('New message');
  await expect(systemSwitch).toBeHidden();
});

test('alerts: onboarding asks for the permissions, and Chats warns until a restriction is lifted', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice', { width: 360, height: 640 });
  const setRestrictions = restrictions =>
    device.page.evaluate(
      value => window.wardline!.setAlertRestrictions(value),
      restrictions,
    );
  const warning = device.page.getByTestId('alert-restriction');
  await setRestrictions(['permission_missing', 'battery_restricted']);
  const phoneNumber = await requestCode(device);
  await getCodeInput(device).fill(await server.waitForCode(phoneNumber));
  await submitProfile(device, 'Alice Okafor');
  await choosePinCode(device);

  await expect(
    device.getVisibleText('Wardline needs notifications'),
  ).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Turn on notifications').click();
  await expect(
    device.getVisibleText('pauses apps to save battery'),
  ).toBeVisible();
  await device.getButton('Not now').click();
  await expect(warning).toContainText(
    'Battery saving can delay or stop alerts',
  );
  await expectAccessible(device.page);

  await device.restart();
  await device.enterPinCode();
  await warning.getByRole('button', { name: 'Allow background use' }).click();
  await expect(warning).toBeHidden();
  await setRestrictions(['permission_missing']);
  await expect(warning).toContainText('Notifications are off');
});
