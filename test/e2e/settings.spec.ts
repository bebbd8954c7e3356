import { MINUTE_MS } from '@wardline/protocol';
import { setAccountVerified } from '../../server/src/accounts/operatorService';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { expect, expectAccessible, type Phone } from './support';
import { openTab } from './support/commonSteps';
import { test as baseTest } from './support/conversationSteps';
import { choosePin } from './support/registrationSteps';

const openSettings = (phone: Phone) => openTab(phone, 'Settings');

const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ createClinician, openPhone }, provide) => {
    const phone = await openPhone(await createClinician('Alice Hart'));
    await openSettings(phone);
    await provide(phone);
  },
});

const getAccount = ({ page }: Phone) =>
  page.evaluate(() =>
    window
      .wardline!.services.sessionManager.getSession()!
      .profiles.getAccount()!,
  );

test('a profile edit is kept after a failed save, and shows in Settings once saved', async ({
  phone,
  server,
}) => {
  const { page } = phone;
  await setAccountVerified(
    server.context,
    (await getAccount(phone)).userId,
    true,
  );
  await expect(phone.getVisibleText('Verified')).toBeVisible();
  await phone.getButton('Edit profile').click();
  await expect(
    phone.getVisibleText('removes your Verified badge'),
  ).toBeVisible();
  await page.getByLabel('Full name').fill('Alice Hart-Osei');
  await phone.getButton('Back').click();
  await phone.getButton('Keep editing').click();
  await phone.setOnline(false);
  await phone.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await phone.setOnline(true);
  await phone.getButton('Try again').click();
  await expect(phone.getVisibleText('Alice Hart-Osei')).toBeVisible();
  await expect(phone.getVisibleText('Self-declared')).toBeVisible();
});

test('changing the PIN needs the current one, and only the new one unlocks', async ({
  phone,
}) => {
  const alert = phone.page.getByRole('alert');
  await phone.getButton('Change PIN').click();
  await phone.enterPin('000000');
  await expect(alert).toContainText('9 attempts left');
  await phone.enterPin();
  await expect(phone.getVisibleText('Choose a new PIN')).toBeVisible();
  await choosePin(phone, '135790');

  await phone.getButton(/^Lock now/).click();
  await phone.enterPin();
  await expect(alert).toContainText('9 attempts left');
  await phone.enterPin('135790');
  await expect(phone.getButton('Change PIN')).toBeVisible();
});

test('a lock during a PIN change asks for the current PIN again', async ({
  phone,
}) => {
  await phone.page.evaluate(() =>
    window.wardline!.services.appLock.setBiometricUnlockEnabled(true),
  );
  await phone.getButton('Change PIN').click();
  await phone.enterPin();
  await expect(phone.getVisibleText('Choose a new PIN')).toBeVisible();
  await phone.backgroundFor(3 * MINUTE_MS);
  await phone.getButton('Unlock with your face').click();
  await expect(
    phone.page.getByRole('heading', { name: 'Enter your current PIN' }),
  ).toBeVisible();
});

test('biometric unlock is off until the PIN enables it', async ({ phone }) => {
  const biometricSwitch = phone.page.getByRole('switch', {
    name: 'Unlock with your face',
  });
  await expect(biometricSwitch).not.toBeChecked();
  await biometricSwitch.click();
  await phone.enterPin();
  await expect(biometricSwitch).toBeChecked();

  await phone.restart();
  await phone.getButton('Unlock with your face').click();
  await openSettings(phone);
  await biometricSwitch.click();
  await expect(biometricSwitch).not.toBeChecked();
  await phone.getButton(/^Lock now/).click();
  await expect(phone.getButton('Forgot PIN?')).toBeVisible();
  await expect(phone.getButton('Unlock with your face')).toBeHidden();
});

test('preferences have private defaults, apply at once and survive a restart', async ({
  phone,
}) => {
  const { page } = phone;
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
  await phone.getButton(/^Automatic deletion/).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await phone.getButton(/^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(244, 244, 246)',
  );

  await phone.restart();
  await phone.enterPin();
  await openSettings(phone);
  for (const control of switches) {
    await expect(control).toBeChecked();
  }
  await expect(phone.getButton(/^Automatic deletion/)).toContainText('30 days');
  await expect(phone.getButton(/^Appearance/)).toContainText('Dark');
  expect(await isReportingEnabled()).toBe(true);
});

test('signing out warns that history is lost, and works offline', async ({
  phone,
}) => {
  await phone.setOnline(false);
  await phone.getButton('Sign out').click();
  await expect(phone.getVisibleText('history can’t be restored')).toBeVisible();
  await phone.getButton('Sign out and erase').click();
  await expect(phone.getVisibleText('You’ve signed out')).toBeVisible();
  expect(await phone.dumpStorage()).toMatchObject([{ key: 'pendingSignOuts' }]);
});

test('signing out and deleting the account say which messages will never arrive', async ({
  pair: { alice, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const dialog = phone.page.getByRole('dialog');
  await phone.setOnline(false);
  await phone.page.evaluate(timeline => {
    const { composer } = window.wardline!.services.sessionManager.getSession()!;
    ['Stop the heparin', 'Repeat the APTT'].forEach(text =>
      composer.sendText(timeline, text),
    );
  }, getMainTimeline(conversationId));
  await openSettings(phone);

  await phone.getButton('Sign out').click();
  await expect(dialog).toContainText('2 unsent messages will be lost.');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Wipe linked data/).click();
  await expect(dialog).toContainText('2 unsent messages will be lost.');
  await expect(dialog).toContainText('not yet delivered will never arrive');
});

test('a linked-data wipe erases the phone only once the server has deleted the account', async ({
  phone,
  server,
}) => {
  const account = await getAccount(phone);
  await phone.setOnline(false);
  await phone.getButton(/^Wipe linked data/).click();
  await phone.getButton('Delete account and data').click();
  await expect(phone.getVisibleText('Deletion didn’t finish')).toBeVisible();
  expect(await server.dumpDatabase()).toContain(account.phone);

  await phone.setOnline(true);
  await phone.getButton(/^Wipe linked data/).click();
  await phone.getButton('Delete account and data').click();
  await expect(
    phone.getVisibleText('deleted from the server too'),
  ).toBeVisible();
  expect(await phone.dumpStorage()).toEqual([]);
  expect(await server.dumpDatabase()).not.toContain(account.phone);
});

test('accessibility: Settings, its screens and its sheets', async ({
  phone,
}) => {
  const { page } = phone;
  await expectAccessible(page);
  for (const rowTitle of [
    'Edit profile',
    'Change PIN',
    'Unlock with your face',
    'What the server can see',
  ]) {
    await phone.getVisibleText(rowTitle).click();
    await expect(page.getByRole('heading', { name: rowTitle })).toBeVisible();
    await expectAccessible(page);
    await phone.getButton('Back').click();
  }
  for (const rowName of ['Sign out', /^Wipe linked data/]) {
    await phone.getButton(rowName).click();
    await expectAccessible(page);
    await phone.getButton('Cancel').click();
  }
  await phone.getButton(/^Appearance/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Automatic' }).click();
  await phone.getButton(/^Automatic deletion/).click();
  await expectAccessible(page);
});
