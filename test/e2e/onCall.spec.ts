import { HOUR_MS } from '@wardline/protocol';
import { setAccountVerified } from '../../server/src/accounts/operatorService';
import { expect, expectAccessible, test } from './support';
import { getField, getListRow, getTab, openTab } from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import { startCountingTaps } from './support/tapCounter';

test.use({ serverOptions: {} });

const SMALL_PHONE = { width: 360, height: 640 };

test('teams: an unknown on-call specialist gets a message in 5 taps', async ({
  createClinician,
  openDevice,
  server,
}) => {
  const [referrer, specialist, unverified] = await Promise.all([
    createClinician('Rita Rao', { organisation: 'St Anne’s Hospital' }),
    createClinician('Zara Quinn', {
      specialisation: 'Cardiologist',
      organisation: 'St. Annes',
    }),
    createClinician('Abe Adler', { profession: 'student' }),
    createClinician('Cy Dunn', { specialisation: 'Cardiology' }),
  ]);
  for (const { userId } of [referrer, specialist]) {
    await setAccountVerified(server.context, userId, true);
  }
  await unverified.session.profiles.setAvailability({
    status: 'on_call',
    endsAt: Date.now() + HOUR_MS,
    onCall: { role: 'Cardiology Registrar' },
  });
  const specialistDevice = await openDevice(specialist, SMALL_PHONE);
  await openTab(specialistDevice, 'Settings');
  await specialistDevice.getButton(/^Availability/).click();
  await specialistDevice.page.getByRole('radio', { name: 'On call' }).click();
  await getField(specialistDevice, 'Role (optional)').fill(
    ' Cardiology  Registrar ',
  );
  await getField(specialistDevice, 'Bleep or extension (optional)').fill(
    '2041',
  );
  await specialistDevice.page
    .getByRole('switch', { name: /^Accept verified/ })
    .click();
  await expectAccessible(specialistDevice.page);
  await specialistDevice.getButton('Save').click();
  await openTab(specialistDevice, 'Chats');

  const device = await openDevice(referrer, SMALL_PHONE);
  const { page } = device;
  const getTapCount = await startCountingTaps(device);
  await getTab(device, 'Contacts').click();
  await page.getByRole('searchbox').click();
  await page.keyboard.type('on call cardiology');
  await expect(page.getByTestId('contact-none')).toHaveText([
    /Zara Quinn.*Verified.*On call until [^S]*Cardiology Registrar.*2041/s,
    /Abe Adler.*Self-declared.*On call.*Self-declared: .?Cardiology Registrar/s,
  ]);
  await expectAccessible(page);
  await device.getButton('Message Zara Quinn').click();
  await getConversationPage(device).field.click();
  await page.keyboard.type('New AF in bed 4');
  await device.getButton('Send').click();
  await expect(getListRow(specialistDevice, 'Rita Rao')).toContainText(
    'New AF in bed 4',
  );
  expect(await getTapCount()).toBe(5);

  await device.getButton('Back').click();
  await page.getByRole('searchbox').fill('cardiology');
  await expect(page.getByTestId(/^contact-/)).toHaveText([
    /Zara Quinn/,
    /Cy Dunn/,
  ]);
  await page.getByRole('checkbox', { name: 'My organisation' }).click();
  await expect(device.getVisibleText('No new colleagues found')).toBeVisible();
  await expect(page.getByTestId(/^contact-/)).toHaveText([/Zara Quinn/]);
});

test('directory: a recycled row does not show the progress of a request to another user', async ({
  createClinician,
  openDevice,
  server,
}) => {
  const clinicians = await Promise.all(
    ['Rita Rao', 'Zara Quinn', 'Abe Adler'].map(name => createClinician(name)),
  );
  for (const { userId, session } of clinicians) {
    await setAccountVerified(server.context, userId, true);
    await session.profiles.setAvailability({
      status: 'on_call',
      endsAt: Date.now() + HOUR_MS,
      onCall: { acceptsVerified: true },
    });
  }
  const device = await openDevice(clinicians[0]);
  const searchField = device.page.getByRole('searchbox');
  await openTab(device, 'Contacts');
  await searchField.fill('quinn');
  // The request stays pending.
  await device.page.route('**/connections', () => {});
  await device.getButton('Message Zara Quinn').click();
  await expect(device.getButton('Message Zara Quinn')).toBeHidden();
  await searchField.fill('adler');
  await expect(getListRow(device, 'Abe Adler')).toBeVisible();
  expect(await device.getButton('Message Abe Adler').isVisible()).toBe(true);
});
