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
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const dev = await createClinician('Dev Patel');
  await alice.session.contacts.requestConnection(dev.userId);
  const phone = await openPhone(alice);
  await bob.session.contacts.requestConnection(alice.userId);
  await carol.session.contacts.requestConnection(alice.userId);

  await expect(getTab(phone, 'Contacts')).toHaveAccessibleName(
    'Contacts, 2 new',
  );
  await openTab(phone, 'Contacts');
  await phone.setOnline(false);
  await phone.getButton('Accept Bob Osei').click();
  await expect(phone.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await phone.setOnline(true);
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Message Bob Osei')).toBeVisible();
  await bob.waitUntil(
    ({ contacts }) => contacts.getContact(alice.userId)?.state === 'accepted',
  );

  await phone.getButton('Decline Carol Diaz').click();
  await expect(getListRow(phone, 'Carol Diaz')).toBeHidden();
  await carol.waitUntil(({ contacts }) => !contacts.getContact(alice.userId));

  await phone.getButton('Withdraw request to Dev Patel').click();
  await expect(getListRow(phone, 'Dev Patel')).toBeHidden();
  await dev.waitUntil(({ contacts }) => !contacts.getContact(alice.userId));
  await expect(getTab(phone, 'Contacts')).toHaveAccessibleName('Contacts');
});

test('contacts: a blocked person cannot request again until unblocked', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  await bob.session.contacts.requestConnection(alice.userId);
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');

  await phone.getButton('Block Bob Osei').click();
  await confirmInSheet(phone, 'Block');
  await expect(phone.getButton(/^Blocked people/)).toBeVisible();
  await bob.session.contacts.requestConnection(alice.userId);
  await phone.page.evaluate(() =>
    window
      .wardline!.services.sessionManager.getSession()!
      .contacts.refreshContacts(),
  );
  await expect(phone.getButton('Accept Bob Osei')).toBeHidden();

  await phone.getButton(/^Blocked people/).click();
  await phone.getButton('Unblock Bob Osei').click();
  await expect(phone.getVisibleText('Nobody is blocked')).toBeVisible();
  await phone.getButton('Back').click();
  await bob.session.contacts.requestConnection(alice.userId);
  await expect(phone.getButton('Accept Bob Osei')).toBeVisible();
});

test('contacts: a profile shows its details and can call, message and block', async ({
  createClinician,
  openPhone,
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
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');
  await getListRow(phone, 'Bob Osei').click();

  const profileScreen = phone.page.getByTestId('colleague-profile-screen');
  for (const expectedText of [
    'Self-declared',
    'Nurse',
    'Tissue viability',
    'Northgate Hospital',
  ]) {
    await expect(profileScreen).toContainText(expectedText);
  }
  await phone.getButton('Call').click();
  expect(await phone.getOpenedUrls()).toEqual([`tel:${bobNumber}`]);

  await phone.getButton('Message').click();
  await expect(phone.page.getByRole('textbox')).toBeVisible();
  await phone.getButton('Back').click();

  await phone.getButton('Block').click();
  await confirmInSheet(phone, 'Block');
  await expect(phone.getButton('Unblock Bob Osei')).toBeVisible();
  await expect(phone.getButton('Message')).toBeHidden();
  await phone.getButton('Unblock Bob Osei').click();
  await expect(phone.getButton('Message')).toBeVisible();
});

test('contacts: a re-registered colleague returns only after confirmation', async ({
  createClinician,
  openPhone,
}) => {
  const bobNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  await createGroup(alice, 'Night team', [
    await createClinician('Bob Osei', { phone: bobNumber }),
  ]);
  const alicePhone = await openPhone(alice);
  const bobPhone = await openPhone(
    await createClinician('Robert Osei', { phone: bobNumber }),
  );

  const pendingNotice = bobPhone.getVisibleText(
    '1 colleague and 1 group have been asked',
  );
  await expect(pendingNotice).toBeVisible();
  await expect(bobPhone.page.getByText(/Alice Hart|Night team/)).toHaveCount(0);

  await openTab(alicePhone, 'Contacts');
  const request = alicePhone.page.getByRole('group', {
    name: 'Bob Osei’s number is on a new phone',
  });
  await expect(request).toContainText('by another route');
  await expect(request).toContainText('Robert Osei');
  await alicePhone.getButton('Confirm Bob Osei’s new phone').click();
  await confirmInSheet(alicePhone, 'Confirm');

  await expect(alicePhone.getButton('Message Robert Osei')).toBeVisible();
  await expect(bobPhone.getButton(/^Night team/)).toBeVisible();
  await expect(bobPhone.getVisibleText('been asked to confirm')).toBeHidden();
});

test('contacts: rejecting a new phone ends the connection', async ({
  createClinician,
  openPhone,
}) => {
  const bobNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  await connectDevices(
    alice,
    await createClinician('Bob Osei', { phone: bobNumber }),
  );
  const newOwner = await createClinician('Sam Reed', { phone: bobNumber });
  const phone = await openPhone(alice);
  await openTab(phone, 'Contacts');

  await expect(phone.getVisibleText('Sam Reed')).toBeVisible();
  await phone.getButton('Reject Bob Osei’s new phone').click();
  await confirmInSheet(phone, 'Reject');

  await expect(phone.getVisibleText('No colleagues yet')).toBeVisible();
  await newOwner.waitUntil(
    ({ profiles }) =>
      profiles.getAccount()?.pendingConfirmations.colleagueCount === 0,
  );
  expect(newOwner.session.contacts.listContacts()).toEqual([]);
});

test('accessibility: Contacts, profiles and Blocked people', async ({
  createClinician,
  openPhone,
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
  const phone = await openPhone(alice, { width: 320 });
  await openTab(phone, 'Contacts');
  await expect(phone.getButton('Accept Carol Diaz')).toBeVisible();
  await expectAccessible(phone.page);

  for (const rowName of [/^Bob Osei/, /^Carol Diaz/, /^Blocked people/]) {
    await phone.getButton(rowName).click();
    await expect(phone.getButton('Back')).toBeVisible();
    await expectAccessible(phone.page);
    await phone.getButton('Back').click();
  }

  await createClinician('Erin M Walsh', { phone: erinNumber });
  await expect(phone.getVisibleText('Erin M Walsh')).toBeVisible();
  await expectAccessible(phone.page);
});
