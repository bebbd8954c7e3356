import { importRoster } from '../../server/src/operator/importRoster';
import { expect, expectAccessible, generatePhoneNumber, test } from './support';
import {
  choosePinCode,
  getCodeInput,
  getPhoneInput,
  requestCode,
  submitProfile,
} from './support/registrationSteps';

const policy = { supportContact: 'IT desk, extension 4400' };

async function addRosterEntry(server, fullName) {
  const phone = generatePhoneNumber();
  await importRoster(
    server.context,
    [
      {
        rowNumber: 2,
        phone,
        fullName,
        profession: 'pharmacist',
        organisation: 'Royal Free',
      },
    ],
    false,
    () => {},
  );
  return phone;
}

test.describe('REGISTRATION_POLICY=roster', () => {
  test.use({ serverOptions: { registrationPolicy: 'roster', policy } });

  test('policy: a stranger is told whom to contact, and a number on the roster is prefilled and verified', async ({
    createDevice,
    server,
  }) => {
    const device = await createDevice('alice', { width: 360, height: 640 });
    await getCodeInput(device).fill(
      await server.waitForCode(await requestCode(device)),
    );
    await expect(
      device.getVisibleText(/can’t register here.*IT desk/),
    ).toBeVisible();
    await expectAccessible(device.page);

    const phone = await addRosterEntry(server, 'Zoë Okafor');
    await device.getButton('Use another number').click();
    await getPhoneInput(device).fill(phone);
    await device.getButton('Send code').click();
    await getCodeInput(device).fill(await server.waitForCode(phone));
    await expect(
      device.page.getByRole('textbox', { name: 'Full name' }),
    ).toHaveValue('Zoë Okafor');
    await expect(
      device.page.getByRole('textbox', { name: 'Organisation' }),
    ).toHaveValue('Royal Free');
    await device.getButton('Continue').click();
    await choosePinCode(device);
    await device.page.getByRole('tab', { name: 'Settings' }).click();
    await expect(device.getVisibleText(/^Verified/)).toBeVisible();
  });
});

test.describe('REGISTRATION_POLICY=invited', () => {
  test.use({
    serverOptions: {
      registrationPolicy: 'invited',
      policy,
      limits: { codeRequestsPerDay: 2 },
    },
  });

  test('policy: an invite admits and connects a newcomer, and an exhausted SMS budget is named', async ({
    createClinician,
    createDevice,
    server,
  }) => {
    const bob = await createClinician('Bob Reyes', {
      phone: await addRosterEntry(server, 'Bob Reyes'),
    });
    const device = await createDevice('alice', { width: 360, height: 640 });
    await getCodeInput(device).fill(
      await server.waitForCode(await requestCode(device)),
    );
    await device.page.evaluate(() =>
      window.wardline.platform.incomingLinks.openLink(
        `wardline://join#${'A'.repeat(28)}`,
      ),
    );
    await expect(device.getVisibleText('isn’t an invite')).toBeVisible();
    await expect(
      device.getVisibleText(/No colleague to invite you.*IT desk/),
    ).toBeVisible();
    const inviteInput = device.page.getByRole('textbox', {
      name: 'Invite code',
    });
    await inviteInput.fill('ABCD-2345');
    await inviteInput.press('Enter');
    await expect(device.getVisibleText('Invite no longer valid')).toBeVisible();
    await expectAccessible(device.page);

    await inviteInput.fill((await bob.session.contacts.createInvite()).code);
    await inviteInput.press('Enter');
    await submitProfile(device, 'Alice Okafor');
    await choosePinCode(device);
    await expect(device.getVisibleText('doesn’t match a group')).toBeVisible();
    await device.getButton('Back').click();
    await device.page.getByRole('tab', { name: 'Contacts' }).click();
    await expect(device.getVisibleText('Bob Reyes').first()).toBeVisible();

    const lateDevice = await createDevice('carol');
    await lateDevice.getButton('Get started').click();
    await getPhoneInput(lateDevice).fill(generatePhoneNumber());
    await lateDevice.getButton('Send code').click();
    await expect(
      lateDevice.getVisibleText(/all the codes it may send today.*IT desk/),
    ).toBeVisible();
  });
});
