import {
  connectDevices,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import { getListRow, openTab } from './support/commonSteps';

test.use({ serverOptions: { limits: { directoryPageSize: 2 } } });

const formatNationalNumber = (phone: string) =>
  `0${phone.slice(3, 7)} ${phone.slice(7)}`;

test('directory: colleagues and listed strangers are found by name or phone, and sent a request', async ({
  createClinician,
  openPhone,
}) => {
  const [colleagueNumber, strangerNumber] = [
    generatePhoneNumber(),
    generatePhoneNumber(),
  ];
  const alice = await createClinician('Alice Hart');
  await connectDevices(
    alice,
    await createClinician('Zoë Müller', { phone: colleagueNumber }),
  );
  const stranger = await createClinician('Jan Muller', {
    phone: strangerNumber,
  });
  await createClinician('Uma Muller', { isListed: false });
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');
  const searchField = phone.page.getByRole('searchbox');
  const rows = phone.page.getByRole('button', { name: /^(Zoë|Jan|Uma) / });

  await searchField.fill(formatNationalNumber(colleagueNumber));
  await expect(rows).toHaveText([/Zoë Müller/]);
  await searchField.fill(formatNationalNumber(strangerNumber));
  await expect(rows).toHaveText([/Jan Muller/]);
  await searchField.fill('MULLER');
  await expect(getListRow(phone, 'Jan Muller')).toBeVisible();
  await expect(rows).toHaveCount(2);

  await phone.getButton('Connect with Jan Muller').click();
  await expect(getListRow(phone, 'Jan Muller')).toContainText('Request sent');
  await stranger.waitUntil(
    ({ contacts }) => contacts.getContact(alice.userId)?.state === 'incoming',
  );
  await getListRow(phone, 'Jan Muller').click();
  await expect(
    phone.getVisibleText('You can message them once they accept'),
  ).toBeVisible();
  await expect(phone.getButton('Call')).toBeHidden();

  const { contacts } = stranger.session;
  await contacts.acceptRequest(contacts.getContact(alice.userId)!.connectionId);
  await expect(phone.getButton('Call')).toBeVisible();
});

test('directory: results load in pages and filter by profession', async ({
  createClinician,
  openPhone,
}) => {
  for (const fullName of ['Bea Cole', 'Cy Dunn', 'Di Eze', 'Ed Fox']) {
    await createClinician(fullName);
  }
  await createClinician('Flo Gray', { profession: 'nurse' });
  const phone = await openPhone(await createClinician('Alice Hart'));
  await openTab(phone, 'Contacts');
  await phone.getButton('Browse the directory').click();

  const connectButtons = phone.getButton(/^Connect with/);
  await expect(connectButtons).toHaveCount(5);
  await phone.page.getByRole('radio', { name: 'Nurse' }).click();
  await expect(connectButtons).toHaveCount(1);
  await expect(getListRow(phone, 'Flo Gray')).toBeVisible();

  await phone.getButton('Done').click();
  await phone.page.getByRole('searchbox').fill('bea');
  await expect(getListRow(phone, 'Bea Cole')).toBeVisible();
});

test('directory: an unreachable server keeps the search and own matches, and offers a retry', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await createClinician('Ama Osei');
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');
  await expect(getListRow(phone, 'Bob Osei')).toBeVisible();
  await phone.setOnline(false);

  const searchField = phone.page.getByRole('searchbox');
  await searchField.fill('osei');
  await expect(phone.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await expect(getListRow(phone, 'Bob Osei')).toBeVisible();
  await expect(searchField).toHaveValue('osei');
  await phone.setOnline(true);
  await phone.getButton('Try again').click();
  await expect(getListRow(phone, 'Ama Osei')).toBeVisible();

  await searchField.fill('x'.repeat(201));
  await expect(phone.getVisibleText('That search is too long')).toBeVisible();
});

test('accessibility: directory with and without results', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await createClinician('Ama Osei', {
    specialisation: 'Dermatology',
    organisation: 'Northgate Hospital',
  });
  const phone = await openPhone(alice, { width: 320 });
  await openTab(phone, 'Contacts');

  await phone.page.getByRole('searchbox').fill('osei');
  await expect(getListRow(phone, 'Ama Osei')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.page.getByRole('searchbox').fill('quinn');
  await expect(phone.getVisibleText('No new colleagues found')).toBeVisible();
  await expectAccessible(phone.page);
});
