import { randomUUID } from 'node:crypto';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import {
  connectDevices,
  createGroup,
  expect,
  expectAccessible,
  test,
  waitForStableScreen,
} from './support';
import { getListRow, getTab } from './support/commonSteps';

test('chats: rows follow new messages, unread counts, drafts and delivery', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const bobChatId = await connectDevices(alice, bob);
  const carolChatId = await connectDevices(alice, carol);
  const phone = await openPhone(alice);
  const rows = phone.page.getByTestId('chat-row');
  const bobRow = rows.filter({ hasText: 'Bob Osei' });
  const carolRow = rows.filter({ hasText: 'Carol Diaz' });
  const isBobFirst = async () =>
    (await bobRow.boundingBox())!.y < (await carolRow.boundingBox())!.y;

  await bob.sendText(bobChatId, 'Bloods are back');
  await carol.sendText(carolChatId, 'Round at nine');
  await expect(carolRow).toHaveAccessibleName(
    /Round at nine 1 unread message$/,
  );
  await expect.poll(isBobFirst).toBe(false);
  await bob.sendText(bobChatId, 'Potassium\nis 6.1');
  await expect(bobRow).toHaveAccessibleName(
    /Potassium is 6\.1 2 unread messages$/,
  );
  await expect.poll(isBobFirst).toBe(true);
  await expect(getTab(phone, 'Chats')).toHaveAccessibleName('Chats, 2 new');

  await bobRow.click();
  await phone.page.getByRole('textbox').fill('Repeat the sample');
  await bob.waitUntil(
    ({ delivery }) =>
      delivery.getDeliveryStatus(bob.listMessages(bobChatId).at(-1)!)?.state ===
      'read',
  );
  await phone.getButton('Back').click();
  await expect(bobRow).toHaveAccessibleName(/Draft: Repeat the sample$/);
  await expect(getTab(phone, 'Chats')).toHaveAccessibleName('Chats, 1 new');

  await phone.setOnline(false);
  await expect(phone.getVisibleText('You’re offline')).toBeVisible();
  await bobRow.click();
  await phone.getButton('Send').click();
  await phone.getButton('Back').click();
  await expect(bobRow).toHaveAccessibleName(/Queued Repeat the sample/);
  await phone.setOnline(true);
  await expect(bobRow).toHaveAccessibleName(/Delivered Repeat the sample/);
  await expect(phone.getVisibleText('You’re offline')).toBeHidden();
});

test('chats: New chat finds a colleague, and Back returns to Chats', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await connectDevices(alice, await createClinician('Carol Díaz'));
  const phone = await openPhone(alice);

  await phone.getButton('New chat').click();
  await phone.page.getByRole('searchbox').fill('quinn');
  await expect(phone.getVisibleText('No colleague matches')).toBeVisible();
  await phone.page.getByRole('searchbox').fill('diaz');
  await expect(getListRow(phone, 'Bob Osei')).toBeHidden();
  await getListRow(phone, 'Carol Díaz').click();
  await phone.page.getByRole('textbox').fill('Are you on site?');
  await phone.getButton('Send').click();
  await phone.getButton('Back').click();

  await expect(getListRow(phone, 'Carol Díaz')).toHaveAccessibleName(
    /Delivered Are you on site\?/,
  );
});

test('chats: a list of 500 mounts only the rows near the viewport', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const { store, chatActivity } = alice.session;
  store.runTransaction(() => {
    for (let index = 0; index < 500; index++) {
      chatActivity.recordActivity(getMainTimeline(randomUUID()), Date.now());
    }
  });
  const rows = (await openPhone(alice)).page.getByTestId('chat-row');

  await expect(rows.nth(8)).toBeVisible();
  await waitForStableScreen(rows.page());
  expect(await rows.count()).toBeLessThan(40);
});

test('accessibility: Chats with unread, draft and failed rows, and New chat', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei-Featherstonehaugh Montgomery');
  await bob.sendText(
    await connectDevices(alice, bob),
    'Can you review bed 4 before the round starts?',
  );
  await alice.sendText(
    await connectDevices(alice, await createClinician('ليلى حداد')),
    'شكرا جزيلا',
  );
  const draftChatId = await connectDevices(
    alice,
    await createClinician('Carol Diaz'),
  );
  await alice.sendText(draftChatId, 'Morning');
  alice.session.drafts.updateDraft(getMainTimeline(draftChatId), {
    text: 'About the dose',
  });
  const groupId = await createGroup(bob, 'Night team', [alice]);
  alice.setOnline(false);
  alice.session.composer.sendText(getMainTimeline(groupId), 'Give 5 mg');
  await bob.session.groups.closeGroup(groupId);
  const phone = await openPhone(alice, { width: 320 });

  await expect(phone.getButton(/^Night team/)).toContainText(
    'Not sent: Give 5 mg',
  );
  await phone.setOnline(false);
  await expectAccessible(phone.page);
  await phone.getButton('New chat').click();
  await expect(phone.page.getByRole('searchbox')).toBeVisible();
  await expectAccessible(phone.page);
});
