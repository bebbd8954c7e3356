import { MINUTE_MS } from '@wardline/protocol';
import { setAccountVerified } from '../../server/src/accounts/operatorService';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { expect, expectAccessible, type BrowserDevice } from './support';
import { openTab } from './support/commonSteps';
import { test as baseTest } from './support/conversationSteps';
import { enterNewPinCode } from './support/registrationSteps';

const openSettings = (device: BrowserDevice) => openTab(device, 'Settings');

const test = baseTest.extend<{ device: BrowserDevice }>({
  device: async ({ createClinician, openDevice }, provide) => {
    const device = await openDevice(await createClinician('Alice Hart'));
    await openSettings(device);
    await provide(device);
  },
});

const getAccount = ({ page }: BrowserDevice) =>
  page.evaluate(() =>
    window
      .wardline!.services.sessionManager.getSession()!
      .profiles.getAccount()!,
  );

test('a profile edit is kept after a failed save, and shows in Settings once saved', async ({
  device,
  server,
}) => {
  const { page } = device;
  await setAccountVerified(
    server.context,
    (await getAccount(device)).userId,
    true,
  );
  await expect(device.getVisibleText('Verified')).toBeVisible();
  await device.getButton('Edit profile').click();
  await expect(
    device.getVisibleText('removes your Verified badge'),
  ).toBeVisible();
  await page.getByLabel('Full name').fill('Alice Hart-Osei');
  await device.getButton('Back').click();
  await device.getButton('Keep editing').click();
  await device.setOnline(false);
  await device.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await device.setOnline(true);
  await device.getButton('Try again').click();
  await expect(device.getVisibleText('Alice Hart-Osei')).toBeVisible();
  await expect(device.getVisibleText('Self-declared')).toBeVisible();
});

test('changing the PIN needs the current one, and only the new one unlocks', async ({
  device,
}) => {
  const alert = device.page.getByRole('alert');
  await device.getButton('Change PIN').click();
  await device.enterPinCode('000000');
  await expect(alert).toContainText('9 attempts left');
  await device.enterPinCode();
  await expect(device.getVisibleText('Choose a new PIN')).toBeVisible();
  await enterNewPinCode(device, '135790');

  await device.getButton(/^Lock now/).click();
  await device.enterPinCode();
  await expect(alert).toContainText('9 attempts left');
  await device.enterPinCode('135790');
  await expect(device.getButton('Change PIN')).toBeVisible();
});

test('a lock during a PIN change asks for the current PIN again', async ({
  device,
}) => {
  await device.page.evaluate(() =>
    window.wardline!.services.appLock.setBiometricUnlockEnabled(true),
  );
  await device.getButton('Change PIN').click();
  await device.enterPinCode();
  await expect(device.getVisibleText('Choose a new PIN')).toBeVisible();
  await device.simulateBackgroundInterval(3 * MINUTE_MS);
  await device.getButton('Unlock with your face').click();
  await expect(
    device.page.getByRole('heading', { name: 'Enter your current PIN' }),
  ).toBeVisible();
});

test('biometric unlock is off until the PIN enables it', async ({ device }) => {
  const biometricSwitch = device.page.getByRole('switch', {
    name: 'Unlock with your face',
  });
  await expect(biometricSwitch).not.toBeChecked();
  await biometricSwitch.click();
  await device.enterPinCode();
  await expect(biometricSwitch).toBeChecked();

  await device.restart();
  await device.getButton('Unlock with your face').click();
  await openSettings(device);
  await biometricSwitch.click();
  await expect(biometricSwitch).not.toBeChecked();
  await device.getButton(/^Lock now/).click();
  await expect(device.getButton('Forgot PIN?')).toBeVisible();
  await expect(device.getButton('Unlock with your face')).toBeHidden();
});

test('preferences have private defaults, apply at once and survive a restart', async ({
  device,
}) => {
  const { page } = device;
  const switches = ['Notification previews', 'Send crash reports'].map(name =>
    page.getByRole('switch', { name }),
  );
  const isReportingEnabled = () =>
    page.evaluate(() => window.wardline!.platform.crashReporter.isEnabled());
  expect(await isReportingEnabled()).toBe(false);
  for (const control of switches) {
    await expect(control).not.toBeChecked();
    await control.click();
  }
  await device.getButton(/^Automatic deletion/).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await device.getButton(/^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(244, 244, 246)',
  );

  await device.restart();
  await device.enterPinCode();
  await openSettings(device);
  for (const control of switches) {
    await expect(control).toBeChecked();
  }
  await expect(device.getButton(/^Automatic deletion/)).toContainText(
    '30 days',
  );
  await expect(device.getButton(/^Appearance/)).toContainText('Dark');
  expect(await isReportingEnabled()).toBe(true);
});

test('signing out warns that history is lost, and works offline', async ({
  device,
}) => {
  await device.setOnline(false);
  await device.getButton('Sign out').click();
  await expect(
    device.getVisibleText('history can’t be restored'),
  ).toBeVisible();
  await device.getButton('Sign out and erase').click();
  await expect(device.getVisibleText('You’ve signed out')).toBeVisible();
  expect(await device.dumpStorage()).toMatchObject([
    { key: 'pendingSignOuts' },
  ]);
});

test('signing out and deleting the account say which messages will still arrive', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const dialog = device.page.getByRole('dialog');
  await device.setOnline(false);
  await device.page.evaluate(timeline => {
    const { composer } = window.wardline!.services.sessionManager.getSession()!;
    ['Stop the heparin', 'Repeat the APTT'].forEach(text =>
      composer.sendText(timeline, text),
    );
  }, getMainTimeline(conversationId));
  await openSettings(device);

  await device.getButton('Sign out').click();
  await expect(dialog).toContainText('2 unsent messages will be lost.');
  await device.getButton('Cancel').click();
  await device.getButton(/^Wipe linked data/).click();
  await expect(dialog).toContainText('2 unsent messages will be lost.');
  await expect(dialog).toContainText('already sent still reaches them');
});

test('a linked-data wipe erases the device only once the server has deleted the account', async ({
  device,
  server,
}) => {
  const account = await getAccount(device);
  await device.setOnline(false);
  await device.getButton(/^Wipe linked data/).click();
  await device.getButton('Delete account and data').click();
  await expect(device.getVisibleText('Deletion didn’t finish')).toBeVisible();
  expect(await server.dumpDatabase()).toContain(account.phone);

  await device.setOnline(true);
  await device.getButton(/^Wipe linked data/).click();
  await device.getButton('Delete account and data').click();
  await expect(
    device.getVisibleText('deleted from the server too'),
  ).toBeVisible();
  expect(await device.dumpStorage()).toEqual([]);
  expect(await server.dumpDatabase()).not.toContain(account.phone);
});

test('accessibility: Settings, its screens and its sheets', async ({
  device,
}) => {
  const { page } = device;
  await expectAccessible(page);
  for (const rowTitle of [
    'Edit profile',
    'Change PIN',
    'Unlock with your face',
    'What the server can see',
  ]) {
    await device.getVisibleText(rowTitle).click();
    await expect(page.getByRole('heading', { name: rowTitle })).toBeVisible();
    await expectAccessible(page);
    await device.getButton('Back').click();
  }
  for (const rowName of ['Sign out', /^Wipe linked data/]) {
    await device.getButton(rowName).click();
    await expectAccessible(page);
    await device.getButton('Cancel').click();
  }
  await device.getButton(/^Appearance/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Automatic' }).click();
  await device.getButton(/^Automatic deletion/).click();
  await expectAccessible(page);
});
