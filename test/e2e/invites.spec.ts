import { expect, expectAccessible, test } from './support';
import { getListRow, openTab } from './support/commonSteps';

test('acceptance 5: A shares an invite code, B enters it, and both see each other in Contacts', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await openDevice(await createClinician('Alice Hart'));
  const bob = await openDevice(await createClinician('Bob Osei'));

  await openTab(alice, 'Contacts');
  await alice.getButton('Invite a colleague').click();
  await alice.getButton('Share invite').click();
  await alice.getButton('Copy code').click();
  const code = await alice.page.getByTestId('invite-code').innerText();
  const [invitation] = await alice.getSharedTexts();
  expect(await alice.getCopiedTexts()).toEqual([code]);
  expect(invitation).toContain(
    await alice.page.evaluate(
      () => window.wardline!.services.config.downloadUrl,
    ),
  );
  await alice.page
    .getByRole('dialog')
    .getByRole('button', { name: /Close|Dismiss/ })
    .last()
    .click();

  await bob.getButton('Enter an invite code').click();
  const codeField = bob.page.getByRole('textbox', { name: 'Invite code' });
  await codeField.fill(invitation!);
  await expect(codeField).toHaveValue(code);
  await bob.getButton('Connect').click();

  await expect(bob.getButton('Message Alice Hart')).toBeVisible();
  await expect(alice.getButton('Message Bob Osei')).toBeVisible();
});

test('invites: a malformed, own, used or unknown code is rejected with its reason', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const ownInvite = await alice.session.contacts.createInvite();
  const usedInvite = await bob.session.contacts.createInvite();
  await carol.session.contacts.redeemInvite(usedInvite.code);
  const device = await openDevice(alice);
  await device.getButton('Enter an invite code').click();

  for (const [text, expectedError] of [
    ['ABC', 'An invite code has 8 letters and digits'],
    [usedInvite.code.toLowerCase(), 'Invite no longer valid'],
    [ownInvite.code, 'your own invite code'],
    ['2222 2222', 'Invite no longer valid'],
  ]) {
    await device.page.getByRole('textbox', { name: 'Invite code' }).fill(text);
    await expect(device.page.getByRole('alert')).toHaveCount(0);
    await device.getButton('Connect').click();
    await expect(device.page.getByRole('alert')).toContainText(expectedError);
  }
});

test('invites: an unreachable server keeps the typed code and offers a retry', async ({
  createClinician,
  openDevice,
}) => {
  const bob = await createClinician('Bob Osei');
  const { code } = await bob.session.contacts.createInvite();
  const device = await openDevice(await createClinician('Alice Hart'));
  await device.getButton('Enter an invite code').click();
  await device.setOnline(false);

  const codeField = device.page.getByRole('textbox', { name: 'Invite code' });
  await codeField.pressSequentially(code);
  await device.getButton('Connect').click();
  await expect(device.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await expect(codeField).toHaveValue(`${code.slice(0, 4)}-${code.slice(4)}`);
  await device.setOnline(true);
  await device.getButton('Try again').click();
  await expect(getListRow(device, 'Bob Osei')).toBeVisible();

  await device.setOnline(false);
  await device.getButton('Invite a colleague').click();
  await expect(device.page.getByRole('dialog')).toContainText(
    'Can’t reach the server',
  );
  await device.setOnline(true);
  await device.getButton('Try again').click();
  await expect(device.getButton('Share invite')).toBeVisible();
});

test('accessibility: empty Chats, Redeem invite and the invite sheet', async ({
  createClinician,
  openDevice,
}) => {
  const device = await openDevice(await createClinician('Alice Hart'), {
    width: 320,
  });
  await expect(device.getButton('Invite a colleague')).toBeVisible();
  await expectAccessible(device.page);

  await device.getButton('Enter an invite code').click();
  await device.getButton('Connect').click();
  await expect(device.page.getByRole('alert')).toBeVisible();
  await expectAccessible(device.page);

  await device.getButton('Back').click();
  await openTab(device, 'Contacts');
  await expect(device.getVisibleText('No colleagues yet')).toBeVisible();
  await expectAccessible(device.page);

  await device.getButton('Invite a colleague').click();
  await expect(device.getButton('Share invite')).toBeVisible();
  await expectAccessible(device.page);
});
