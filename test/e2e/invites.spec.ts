import { expect, expectAccessible, test } from './support';
import { getListRow, openTab } from './support/commonSteps';

test('acceptance 5: A shares an invite code, B enters it, and both see each other in Contacts', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await openPhone(await createClinician('Alice Hart'));
  const bob = await openPhone(await createClinician('Bob Osei'));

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

test('invites: a malformed, own, used or unknown code is refused with its reason', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const ownInvite = await alice.session.contacts.createInvite();
  const usedInvite = await bob.session.contacts.createInvite();
  await carol.session.contacts.redeemInvite(usedInvite.code);
  const phone = await openPhone(alice);
  await phone.getButton('Enter an invite code').click();

  for (const [text, expectedError] of [
    ['ABC', 'An invite code has 8 letters and digits'],
    [usedInvite.code.toLowerCase(), 'Invite no longer valid'],
    [ownInvite.code, 'your own invite code'],
    ['2222 2222', 'Invite no longer valid'],
  ]) {
    await phone.page.getByRole('textbox', { name: 'Invite code' }).fill(text);
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
    await phone.getButton('Connect').click();
    await expect(phone.page.getByRole('alert')).toContainText(expectedError);
  }
});

test('invites: an unreachable server keeps the typed code and offers a retry', async ({
  createClinician,
  openPhone,
}) => {
  const bob = await createClinician('Bob Osei');
  const { code } = await bob.session.contacts.createInvite();
  const phone = await openPhone(await createClinician('Alice Hart'));
  await phone.getButton('Enter an invite code').click();
  await phone.setOnline(false);

  const codeField = phone.page.getByRole('textbox', { name: 'Invite code' });
  await codeField.pressSequentially(code);
  await phone.getButton('Connect').click();
  await expect(phone.page.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );
  await expect(codeField).toHaveValue(`${code.slice(0, 4)}-${code.slice(4)}`);
  await phone.setOnline(true);
  await phone.getButton('Try again').click();
  await expect(getListRow(phone, 'Bob Osei')).toBeVisible();

  await phone.setOnline(false);
  await phone.getButton('Invite a colleague').click();
  await expect(phone.page.getByRole('dialog')).toContainText(
    'Can’t reach the server',
  );
  await phone.setOnline(true);
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Share invite')).toBeVisible();
});

test('accessibility: empty Chats, Redeem invite and the invite sheet', async ({
  createClinician,
  openPhone,
}) => {
  const phone = await openPhone(await createClinician('Alice Hart'), {
    width: 320,
  });
  await expect(phone.getButton('Invite a colleague')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.getButton('Enter an invite code').click();
  await phone.getButton('Connect').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.getButton('Back').click();
  await openTab(phone, 'Contacts');
  await expect(phone.getVisibleText('No colleagues yet')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.getButton('Invite a colleague').click();
  await expect(phone.getButton('Share invite')).toBeVisible();
  await expectAccessible(phone.page);
});
