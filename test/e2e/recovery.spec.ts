import { revokeDevice } from '../../server/src/accounts/operatorService';
import { expect, expectAccessible } from './support';
import { openTab } from './support/commonSteps';
import { openConversation, test } from './support/conversationSteps';

test('revocation with a conversation and a draft open wipes the device and explains why', async ({
  pair,
  openDevice,
  server,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const device = await openDevice(pair.alice);
  const conversation = await openConversation(device, 'Bob Osei');
  await conversation.field.fill('Repeat the potassium');
  await revokeDevice(server.context, pair.alice.userId);
  await expect(device.getVisibleText('access was withdrawn')).toBeVisible();
  expect(await device.dumpStorage()).toEqual([]);
  expect(await device.page.content()).not.toMatch(/potassium|Osei/);
});

test('accessibility: a replaced device is read-only, says why and can be erased', async ({
  pair: { alice, conversationId },
  openDevice,
  createClinician,
}) => {
  await alice.sendText(conversationId, 'Bed 4: potassium 6.8');
  const account = alice.session.profiles.getAccount()!;
  const device = await openDevice(alice);
  const conversation = await openConversation(device, 'Bob Osei');
  await device.setOnline(false);
  await conversation.sendText('Give calcium gluconate');
  await createClinician('Alice Hart', { phone: account.phone });
  await device.setOnline(true);
  await expect(device.getButton(/^This phone is read-only/)).toContainText(
    '1 message here will never be sent.',
  );
  await expect(conversation.getBody('Bed 4: potassium 6.8')).toBeVisible();
  await expect(conversation.field).toBeHidden();
  await expectAccessible(device.page);

  await device.getButton(/^This phone is read-only/).click();
  await expectAccessible(device.page);
  await device.getButton('Erase Wardline on this phone').click();
  await expect(device.getButton('Get started')).toBeVisible();
  expect(await device.dumpStorage()).toEqual([]);
  await expectAccessible(device.page);
});

test('accessibility: a keychain error at start offers a retry that finds the data intact', async ({
  pair,
  openDevice,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const device = await openDevice(pair.alice);
  await device.page.evaluate(() => {
    const { platform, services } = window.wardline!;
    platform.secureStorage.setReadError(new Error('keychain unavailable'));
    services.stopServices();
    return services.startServices();
  });
  await expect(device.getVisibleText('Wardline couldn’t start')).toBeVisible();
  await expectAccessible(device.page);

  await device.page.evaluate(() =>
    window.wardline!.platform.secureStorage.setReadError(null),
  );
  await device.getButton('Try again').click();
  await device.enterPinCode();
  await expect(device.getButton(/potassium 6\.8/)).toBeVisible();
});

test('accessibility: a rendering error is reported and shows a recovery screen without its message', async ({
  pair,
  openDevice,
  pageErrors,
}) => {
  const errorMessage = 'render failure for patient Jane Doe';
  await pair.alice.sendText(pair.conversationId, 'Any results?');
  const device = await openDevice(pair.alice);
  const restoreHandle = await device.page.evaluateHandle(message => {
    const { deviceInfo } = window.wardline!.platform;
    const { getAppVersion } = deviceInfo;
    deviceInfo.getAppVersion = () => {
      throw new Error(message);
    };
    return () => void Object.assign(deviceInfo, { getAppVersion });
  }, errorMessage);
  await openTab(device, 'Settings');
  await expect(device.getVisibleText('Something went wrong')).toBeVisible();
  expect(await device.page.content()).not.toContain(errorMessage);
  expect(
    await device.page.evaluate(() =>
      window.wardline!.platform.crashReporter.caughtErrors.map(String),
    ),
  ).toEqual([`Error: ${errorMessage}`]);
  await expectAccessible(device.page);
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining(errorMessage)]);

  await restoreHandle.evaluate(restoreAppVersion => restoreAppVersion());
  await device.getButton('Reopen Wardline').click();
  await expect(device.getButton(/^Bob Osei/)).toBeVisible();
});
