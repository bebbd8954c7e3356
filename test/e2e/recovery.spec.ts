import { revokeDevice } from '../../server/src/accounts/operatorService';
import { expect, expectAccessible } from './support';
import { openTab } from './support/commonSteps';
import { openChat, test } from './support/conversationSteps';

test('revocation with a chat and a draft open wipes the phone and explains why', async ({
  pair,
  openPhone,
  server,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const phone = await openPhone(pair.alice);
  const chat = await openChat(phone, 'Bob Osei');
  await chat.field.fill('Repeat the potassium');
  await revokeDevice(server.context, pair.alice.userId);
  await expect(phone.getVisibleText('access was withdrawn')).toBeVisible();
  expect(await phone.dumpStorage()).toEqual([]);
  expect(await phone.page.content()).not.toMatch(/potassium|Osei/);
});

test('accessibility: a replaced phone is read-only, says why and can be erased', async ({
  pair: { alice, conversationId },
  openPhone,
  createClinician,
}) => {
  await alice.sendText(conversationId, 'Bed 4: potassium 6.8');
  const account = alice.session.profiles.getAccount()!;
  const phone = await openPhone(alice);
  const chat = await openChat(phone, 'Bob Osei');
  await phone.setOnline(false);
  await chat.sendText('Give calcium gluconate');
  await createClinician('Alice Hart', { phone: account.phone });
  await phone.setOnline(true);
  await expect(phone.getButton(/^This phone is read-only/)).toContainText(
    '1 message here will never be sent.',
  );
  await expect(chat.getBody('Bed 4: potassium 6.8')).toBeVisible();
  await expect(chat.field).toBeHidden();
  await expectAccessible(phone.page);

  await phone.getButton(/^This phone is read-only/).click();
  await expectAccessible(phone.page);
  await phone.getButton('Erase Wardline on this phone').click();
  await expect(phone.getButton('Get started')).toBeVisible();
  expect(await phone.dumpStorage()).toEqual([]);
  await expectAccessible(phone.page);
});

test('accessibility: a keychain error at start offers a retry that finds the data intact', async ({
  pair,
  openPhone,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const phone = await openPhone(pair.alice);
  await phone.page.evaluate(() => {
    const { platform, services } = window.wardline!;
    platform.secureStorage.setReadError(new Error('keychain unavailable'));
    services.stopServices();
    return services.startServices();
  });
  await expect(phone.getVisibleText('Wardline couldn’t start')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.page.evaluate(() =>
    window.wardline!.platform.secureStorage.setReadError(null),
  );
  await phone.getButton('Try again').click();
  await phone.enterPin();
  await expect(phone.getButton(/potassium 6\.8/)).toBeVisible();
});

test('accessibility: a rendering error is reported and shows a recovery screen without its message', async ({
  pair,
  openPhone,
  pageErrors,
}) => {
  const errorMessage = 'render failure for patient Jane Doe';
  await pair.alice.sendText(pair.conversationId, 'Any results?');
  const phone = await openPhone(pair.alice);
  const restoreHandle = await phone.page.evaluateHandle(message => {
    const { deviceInfo } = window.wardline!.platform;
    const { getAppVersion } = deviceInfo;
    deviceInfo.getAppVersion = () => {
      throw new Error(message);
    };
    return () => void Object.assign(deviceInfo, { getAppVersion });
  }, errorMessage);
  await openTab(phone, 'Settings');
  await expect(phone.getVisibleText('Something went wrong')).toBeVisible();
  expect(await phone.page.content()).not.toContain(errorMessage);
  expect(
    await phone.page.evaluate(() =>
      window.wardline!.platform.crashReporter.caughtErrors.map(String),
    ),
  ).toEqual([`Error: ${errorMessage}`]);
  await expectAccessible(phone.page);
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining(errorMessage)]);

  await restoreHandle.evaluate(restoreAppVersion => restoreAppVersion());
  await phone.getButton('Reopen Wardline').click();
  await expect(phone.getButton(/^Bob Osei/)).toBeVisible();
});
