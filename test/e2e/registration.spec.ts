import { createRecordingCodeDelivery } from '../../dev/server/recordingCodeDelivery';
import { expect, expectAccessible, generatePhoneNumber, test } from './support';
import {
  choosePinCode,
  enterNewPinCode,
  getCodeInput,
  getPhoneInput,
  requestCode,
  submitProfile,
} from './support/registrationSteps';

const UNREACHABLE_TEXT = 'Can’t reach the server';

test('acceptance 1: a fresh install registers and shows the empty Chats tab', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  const phoneNumber = await requestCode(device);
  await getCodeInput(device).fill(await server.waitForCode(phoneNumber));
  await device.page.getByLabel('Specialisation').fill('Intensive care');
  await device.page.getByRole('switch', { name: 'List me' }).click();
  await submitProfile(device, 'Alice Okafor');
  await choosePinCode(device);

  await expect(
    device.page.getByRole('tab', { name: 'Chats', selected: true }),
  ).toBeVisible();
  await expect(
    device.getVisibleText('Invite a colleague').first(),
  ).toBeVisible();
  expect(
    await device.page.evaluate(() =>
      window
        .wardline!.services.sessionManager.getSession()!
        .api.callRoute('getAccount', {}),
    ),
  ).toMatchObject({
    phone: phoneNumber,
    isListed: true,
    identityPublicKey: expect.any(String),
    profile: {
      fullName: 'Alice Okafor',
      profession: 'nurse',
      specialisation: 'Intensive care',
      organisation: null,
    },
  });
});

test('acceptance 2: after 60 s "Call me instead" delivers a code that signs in', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  const phoneNumber = await requestCode(device);
  await server.waitForCode(phoneNumber);
  await device.advanceTime(30_000);
  await expect(device.getVisibleText(/or a call in 0:[0-3]\d/)).toBeVisible();
  await expect(device.getButton('Call me instead')).toBeHidden();

  await device.advanceTime(30_000);
  await device.getButton('Call me instead').click();
  const spokenCode = await server.waitForCode(phoneNumber);
  expect(server.codeDelivery.deliveredCodes.at(-1)).toMatchObject({
    phone: phoneNumber,
    channel: 'voice',
    code: spokenCode,
  });
  await expect(device.getVisibleText('Answer the call')).toBeVisible();
  await getCodeInput(device).pressSequentially(spokenCode);
  await expect(
    device.page.getByRole('heading', { name: 'Your profile' }),
  ).toBeVisible();
});

test('the country follows the locale, the list and a pasted calling code', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice', { locale: 'en-DE' });
  const phoneNumber = generatePhoneNumber();
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill('+1 (202) 555-0123');
  await expect(device.getVisibleText('United States (+1)')).toBeVisible();
  await getPhoneInput(device).fill('011');

  await device.getButton(/Germany \(\+49\)/).click();
  await device.page.getByRole('searchbox').fill('united k');
  await device.page.getByRole('radio', { name: 'United Kingdom' }).click();
  await device.getButton('Send code').click();
  await expect(device.page.getByRole('alert')).toContainText('too short');

  await getPhoneInput(device).fill(phoneNumber.replace('+44', '0'));
  await device.getButton('Send code').click();
  expect(await server.waitForCode(phoneNumber)).toMatch(/^\d{6}$/);
});

test('the fourth request in an hour shows "Try again later", and the earlier code still works after a restart', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  const phoneNumber = await requestCode(device);
  const firstCode = await server.waitForCode(phoneNumber);
  // Checking the number is not a request.
  await device.getButton('Back').click();
  await device.getButton('Send code').click();
  for (const expectedText of [
    'A new code is on its way',
    'A new code is on its way',
    'Try again later',
  ]) {
    await device.advanceTime(60_000);
    await device.getButton('Resend code').click();
    await expect(device.getVisibleText(expectedText)).toBeVisible();
  }

  await device.restart();
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill(phoneNumber);
  await device.getButton('Send code').click();
  await expect(device.getVisibleText('Try again later')).toBeVisible();
  await device.getButton('I already have a code').click();
  await getCodeInput(device).fill(firstCode);
  await expect(device.page.getByLabel('Full name')).toBeVisible();
});

test('a slow call shows a spinner, times out after 10 s and can be retried', async ({
  createDevice,
}) => {
  const device = await createDevice('alice');
  const phoneNumber = generatePhoneNumber();
  let isResponding = false;
  await device.page.route(
    '**/auth/code',
    route => isResponding && route.continue(),
  );
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill(phoneNumber);
  await device.getButton('Send code').click();
  await expect(device.getButton('Send code')).toHaveAttribute(
    'aria-busy',
    'true',
  );

  await device.advanceTime(10_000);
  await expect(device.page.getByRole('alert')).toContainText('took too long');
  await expect(getPhoneInput(device)).toHaveValue(phoneNumber);
  isResponding = true;
  await device.getButton('Try again').click();
  await expect(getCodeInput(device)).toBeVisible();
});

test('each step survives an unreachable server without retyping', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  const phoneNumber = generatePhoneNumber();
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill(phoneNumber);
  for (const submitStep of [
    () => device.getButton('Send code').click(),
    async () =>
      getCodeInput(device).fill(await server.waitForCode(phoneNumber)),
    () => submitProfile(device, 'Alice Okafor'),
    () => choosePinCode(device),
  ]) {
    const stepCaption = await device.getVisibleText(/^Step \d/).textContent();
    await device.setOnline(false);
    await submitStep();
    await expect(device.getVisibleText(UNREACHABLE_TEXT)).toBeVisible();
    await device.setOnline(true);
    await device.getButton('Try again').click();
    await expect(device.getVisibleText(stepCaption!)).toBeHidden();
  }
  await expect(device.page.getByRole('tab', { name: 'Chats' })).toBeVisible();
});

test('an incomplete registration resumes after a restart and can be abandoned', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  await getCodeInput(device).fill(
    await server.waitForCode(await requestCode(device)),
  );
  await expect(device.page.getByLabel('Full name')).toBeVisible();
  await device.restart();
  await device.getButton('Continue').click();
  await expect(device.getVisibleText('Enter your full name')).toBeVisible();
  await expect(device.getVisibleText('Choose your profession')).toBeVisible();
  await submitProfile(device, 'Alice Okafor');
  await device.enterPinCode('135790');
  await device.enterPinCode('135791');
  await expect(device.page.getByRole('alert')).toContainText('didn’t match');

  await device.restart();
  await expect(device.getVisibleText('Choose a PIN')).toBeVisible();
  await device.getButton('Back').click();
  await expect(device.page.getByLabel('Full name')).toHaveValue('Alice Okafor');
  await device.getButton('Back').click();
  await device.getButton('Start again').click();
  await expect(device.getButton('Get started')).toBeVisible();
  expect(await device.dumpStorage()).toEqual([]);
});

test.describe('on a server without a voice gateway', () => {
  test.use({
    serverOptions: {
      codeDelivery: createRecordingCodeDelivery(
        { getWallTimeMs: Date.now },
        false,
      ),
    },
  });

  test('"Call me instead" says that calls are unavailable and leaves the text option', async ({
    createDevice,
  }) => {
    const device = await createDevice('alice');
    await requestCode(device);
    await device.advanceTime(60_000);
    await device.getButton('Call me instead').click();
    await expect(device.page.getByRole('alert')).toContainText(
      'Calls aren’t available',
    );
    await device.getButton('Resend code').click();
    await expect(
      device.getVisibleText('A new code is on its way'),
    ).toBeVisible();
  });
});

test.describe('with its own server clock', () => {
  test.use({ serverOptions: {} });

  test('five incorrect codes lock entry for 15 minutes', async ({
    createDevice,
    server,
  }) => {
    const device = await createDevice('alice');
    const phoneNumber = await requestCode(device);
    const code = await server.waitForCode(phoneNumber);
    for (let attempt = 1; attempt <= 5; attempt++) {
      await getCodeInput(device).fill(code === '000000' ? '111111' : '000000');
      await expect(getCodeInput(device)).toHaveValue('');
      await expect(device.page.getByRole('alert')).toContainText(
        attempt < 5 ? 'That code is wrong' : 'Try again in 15 minutes',
      );
    }
    await expect(getCodeInput(device)).not.toBeEditable();

    server.clock.advanceTime(15 * 60_000);
    await device.advanceTime(15 * 60_000);
    await device.getButton('Resend code').click();
    await getCodeInput(device).fill(await server.waitForCode(phoneNumber));
    await expect(device.page.getByLabel('Full name')).toBeVisible();
  });
});

test('accessibility: Welcome and every registration screen', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice', { width: 320, height: 640 });
  const { page } = device;
  await expectAccessible(page);
  await device.getButton('Get started').click();
  await device.getButton('Send code').click();
  await expectAccessible(page);
  await device.getButton(/Country/).click();
  await expect(page.getByRole('radio', { name: 'Albania' })).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Back').click();
  await device.getButton('Back').click();
  const phoneNumber = await requestCode(device);
  await expectAccessible(page);
  await getCodeInput(device).fill(await server.waitForCode(phoneNumber));
  await device.getButton('Continue').click();
  await expectAccessible(page);
  await submitProfile(device, 'Alice Okafor');
  await expect(device.getVisibleText('Choose a PIN')).toBeVisible();
  await expectAccessible(page);

  await enterNewPinCode(device);
  const biometricButton = device.getButton('Unlock with your face');
  await expect(biometricButton).toBeVisible();
  await expectAccessible(page);
  await biometricButton.click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await device.getButton(/^Lock now/).click();
  await biometricButton.click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
