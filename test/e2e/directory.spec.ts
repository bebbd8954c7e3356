import {
  connectDevices,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import { getListRow, openTab } from './support/commonSteps';

test.use({ serverOptions: { limits: { directoryPageSize: 2 } } });

const formatNationalNumber = (phoneNumber: string) =>
  `0${phoneNumber.slice(3, 7)} ${phoneNumber.slice(7)}`;

test('directory: colleagues and listed unconnected users are found by name or phone number, and sent a request', async ({
  createClinician,
  openDevice,
}) => {
  const [colleagueNumber, unconnectedNumber] = [
    generatePhoneNumber(),
    generatePhoneNumber(),
  ];
  const alice = await createClinician('Alice Hart');
  await connectDevices(
    alice,
    await createClinician('Zoë Müller', { phone: colleagueNumber }),
  );
  const unconnectedUser = await createClinician('Jan Muller', {
    phone: unconnectedNumber,
  });
  await createClinician('Uma Muller', { isListed: false });
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');
  const searchField = device.page.getByRole('searchbox');
  const rows = device.page.getByRole('button', { name: /^(Zoë|Jan|Uma) / });

  await searchField.fill(formatNationalNumber(colleagueNumber));
  await expect(rows).toHaveText([/Zoë Müller/]);
  await searchField.fill(formatNationalNumber(unconnectedNumber));
  await expect(rows).toHaveText([/Jan Muller/]);
  await searchField.fill('MULLER');
  await expect(getListRow(device, 'Jan Muller')).toBeVisible();
  await expect(rows).toHaveCount(2);

  await device.getButton('Connect with Jan Muller').click();
  await expect(getListRow(device, 'Jan Muller')).toContainText('Request sent');
  await unconnectedUser.waitUntil(
    ({ contacts }) => contacts.getContact(alice.userId)?.state === 'incoming',
  );
  await getListRow(device, 'Jan Muller').click();
  await expect(
    device.getVisibleText('You can message them once they accept'),
  ).toBeVisible();
  await expect(device.getButton('Call')).toBeHidden();

  const { contacts } = unconnectedUser.session;
  await contacts.acceptRequest(contacts.getContact(alice.userId)!.connectionId);
  await expect(device.getButton('Call')).toBeVisible();
});

test('directory: results load in pages and filter by profession', async ({
  createClinician,
  openDevice,
}) => {
  for (const fullName of ['Bea Cole', 'Cy Dunn', 'Di Eze', 'Ed Fox']) {
    await createClinician(fullName);
  }
  await createClinician('Flo Gray', { profession: 'nurse' });
  const device = await openDevice(await createClinician('Alice Hart'));
  await openTab(device, 'Contacts');
  await device.getButton('Browse the directory').click();

  const connectButtons = device.getButton(/^Connect with/);
  await expect(connectButtons).toHaveCount(5);
  await device.page.getByRole('radio', { name: 'Nurse' }).click();
  await expect(connectButtons).toHaveCount(1);
  await expect(getListRow(device, 'Flo Gray')).toBeVisible();

  await device.getButton('Done').click();
  await device.page.getByRole('searchbox').fill('bea');
  await expect(getListRow(device, 'Bea Cole')).toBeVisible();
});

test('directory: an unreachable server keeps the search and own matches, and offers a retry', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await createClinician('Ama Osei');
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');
  await expect(getListRow(device, 'Bob Osei')).toBeVisible();
  await device.setOnline(false);

  const searchField = device.page.getByRole('searchbox');
  await searchField.fill('osei');
  await expect(device.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await expect(getListRow(device, 'Bob Osei')).toBeVisible();
  await expect(searchField).toHaveValue('osei');
  await device.setOnline(true);
  await device.getButton('Try again').click();
  await expect(getListRow(device, 'Ama Osei')).toBeVisible();

  await searchField.fill('x'.repeat(201));
  await expect(device.getVisibleText('That search is too long')).toBeVisible();
});

test('accessibility: directory with and without results', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await createClinician('Ama Osei', {
    specialisation: 'Dermatology',
    organisation: 'Northgate Hospital',
  });
  const device = await openDevice(alice, { width: 320 });
  await openTab(device, 'Contacts');

  await device.page.getByRole('searchbox').fill('osei');
  await expect(getListRow(device, 'Ama Osei')).toBeVisible();
  await expectAccessible(device.page);
  await device.page.getByRole('searchbox').fill('quinn');
  await expect(device.getVisibleText('No new colleagues found')).toBeVisible();
  await expectAccessible(device.page);
});
