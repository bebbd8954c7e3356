import {
  connectDevices,
  createGroup,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import {
  confirmInSheet,
  getListRow,
  getTab,
  openTab,
} from './support/commonSteps';

test('contacts: requests are accepted, declined and withdrawn', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const dev = await createClinician('Dev Patel');
  await alice.session.contacts.requestConnection(dev.userId);
  const device = await openDevice(alice);
  await bob.session.contacts.requestConnection(alice.userId);
  await carol.session.contacts.requestConnection(alice.userId);

  await expect(getTab(device, 'Contacts')).toHaveAccessibleName(
    'Contacts, 2 new',
  );
  await openTab(device, 'Contacts');
  await device.setOnline(false);
  await device.getButton('Accept Bob Osei').click();
  await expect(device.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await device.setOnline(true);
  await device.getButton('Try again').click();
  await expect(device.getButton('Message Bob Osei')).toBeVisible();
  await bob.waitUntil(
    ({ contacts }) => contacts.getContact(alice.userId)?.state === 'accepted',
  );

  await device.getButton('Decline Carol Diaz').click();
  await expect(getListRow(device, 'Carol Diaz')).toBeHidden();
  await carol.waitUntil(({ contacts }) => !contacts.getContact(alice.userId));

  await device.getButton('Withdraw request to Dev Patel').click();
  await expect(getListRow(device, 'Dev Patel')).toBeHidden();
  await dev.waitUntil(({ contacts }) => !contacts.getContact(alice.userId));
  await expect(getTab(device, 'Contacts')).toHaveAccessibleName('Contacts');
});

test('contacts: a blocked user cannot request again until unblocked', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  await bob.session.contacts.requestConnection(alice.userId);
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');

  await device.getButton('Block Bob Osei').click();
  await confirmInSheet(device, 'Block');
  await expect(device.getButton(/^Blocked people/)).toBeVisible();
  await bob.session.contacts.requestConnection(alice.userId);
  await device.page.evaluate(() =>
    window
      .wardline!.services.sessionManager.getSession()!
      .contacts.refreshContacts(),
  );
  await expect(device.getButton('Accept Bob Osei')).toBeHidden();

  await device.getButton(/^Blocked people/).click();
  await device.getButton('Unblock Bob Osei').click();
  await expect(device.getVisibleText('Nobody is blocked')).toBeVisible();
  await device.getButton('Back').click();
  await bob.session.contacts.requestConnection(alice.userId);
  await expect(device.getButton('Accept Bob Osei')).toBeVisible();
});

test('contacts: a profile shows its details and can call, message and block', async ({
  createClinician,
  openDevice,
}) => {
  const bobNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei', {
    phone: bobNumber,
    profession: 'nurse',
    specialisation: 'Tissue viability',
    organisation: 'Northgate Hospital',
  });
  await bob.sendText(await connectDevices(alice, bob), 'Dressing changed');
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');
  await getListRow(device, 'Bob Osei').click();

  const profileScreen = device.page.getByTestId('colleague-profile-screen');
  for (const expectedText of [
    'Self-declared',
    'Nurse',
    'Tissue viability',
    'Northgate Hospital',
  ]) {
    await expect(profileScreen).toContainText(expectedText);
  }
  await device.getButton('Call').click();
  expect(await device.getOpenedUrls()).toEqual([`tel:${bobNumber}`]);

  await device.getButton('Message').click();
  await expect(device.page.getByRole('textbox')).toBeVisible();
  await device.getButton('Back').click();

  await device.getButton('Block').click();
  await confirmInSheet(device, 'Block');
  await expect(device.getButton('Unblock Bob Osei')).toBeVisible();
  await expect(device.getButton('Message')).toBeHidden();
  await device.getButton('Unblock Bob Osei').click();
  await expect(device.getButton('Message')).toBeVisible();
});

test('contacts: a re-registered colleague returns only after confirmation', async ({
  createClinician,
  openDevice,
}) => {
  const bobNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  await createGroup(alice, 'Night team', [
    await createClinician('Bob Osei', { phone: bobNumber }),
  ]);
  const aliceDevice = await openDevice(alice);
  const bobDevice = await openDevice(
    await createClinician('Robert Osei', { phone: bobNumber }),
  );

  const pendingNotice = bobDevice.getVisibleText(
    '1 colleague and 1 group have been asked',
  );
  await expect(pendingNotice).toBeVisible();
  await expect(bobDevice.page.getByText(/Alice Hart|Night team/)).toHaveCount(
    0,
  );

  await openTab(aliceDevice, 'Contacts');
  const request = aliceDevice.page.getByRole('group', {
    name: 'Bob Osei’s number is on a new phone',
  });
  await expect(request).toContainText('by another route');
  await expect(request).toContainText('Robert Osei');
  await aliceDevice.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(aliceDevice, 'Confirm');

  await expect(aliceDevice.getButton('Message Robert Osei')).toBeVisible();
  await expect(bobDevice.getButton(/^Night team/)).toBeVisible();
  await expect(bobDevice.getVisibleText('been asked to confirm')).toBeHidden();
});

test('contacts: rejecting a new device ends the connection', async ({
  createClinician,
  openDevice,
}) => {
  const bobNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  await connectDevices(
    alice,
    await createClinician('Bob Osei', { phone: bobNumber }),
  );
  const newOwner = await createClinician('Sam Reed', { phone: bobNumber });
  const device = await openDevice(alice);
  await openTab(device, 'Contacts');

  const getTop = async (text: string) =>
    (await device.getVisibleText(text).boundingBox())!.y;
  await expect
    .poll(
      async () => (await getTop('Sam Reed')) < (await getTop('Join a group')),
    )
    .toBe(true);
  await device.getButton('Reject Bob Osei’s new phone').click();
  await confirmInSheet(device, 'Reject');

  await expect(device.getVisibleText('No colleagues yet')).toBeVisible();
  await newOwner.waitUntil(
    ({ profiles }) =>
      profiles.getAccount()?.pendingConfirmations.colleagueCount === 0,
  );
  expect(newOwner.session.contacts.listContacts()).toEqual([]);
});

test('accessibility: Contacts, profiles and Blocked people', async ({
  createClinician,
  openDevice,
}) => {
  const erinNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei-Featherstonehaugh Montgomery', {
    specialisation: 'Paediatric intensive care',
    organisation: 'Northgate University Hospitals Foundation Trust',
  });
  const carol = await createClinician('Carol Diaz', {
    profession: 'pharmacist',
  });
  await connectDevices(alice, bob);
  await connectDevices(alice, await createClinician('ليلى حداد'));
  await connectDevices(
    alice,
    await createClinician('Erin Walsh', { phone: erinNumber }),
  );
  await carol.session.contacts.requestConnection(alice.userId);
  await alice.session.contacts.requestConnection(
    (await createClinician('Dev Patel')).userId,
  );
  await alice.session.contacts.setBlocked(
    (await createClinician('Finn Moss')).userId,
    true,
  );
  const device = await openDevice(alice, { width: 320 });
  await openTab(device, 'Contacts');
  await expect(device.getButton('Accept Carol Diaz')).toBeVisible();
  const hiddenHeight = await device
    .getVisibleText('Foundation Trust')
    .evaluate(subtitle => subtitle.scrollHeight - subtitle.clientHeight);
  expect(hiddenHeight).toBe(0);
  await expectAccessible(device.page);

  for (const rowName of [/^Bob Osei/, /^Carol Diaz/, /^Blocked people/]) {
    await device.getButton(rowName).click();
    await expect(device.getButton('Back')).toBeVisible();
    await expectAccessible(device.page);
    await device.getButton('Back').click();
  }

  await createClinician('Erin M Walsh', { phone: erinNumber });
  await expect(device.getVisibleText('Erin M Walsh')).toBeVisible();
  await expectAccessible(device.page);
});
