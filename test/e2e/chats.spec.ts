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

test('conversations: rows follow new messages, unread counts, drafts and delivery', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  const carol = await createClinician('Carol Diaz');
  const bobConversationId = await connectDevices(alice, bob);
  const carolConversationId = await connectDevices(alice, carol);
  const device = await openDevice(alice);
  const rows = device.page.getByTestId('chat-row');
  const bobRow = rows.filter({ hasText: 'Bob Osei' });
  const carolRow = rows.filter({ hasText: 'Carol Diaz' });
  const isBobFirst = async () =>
    (await bobRow.boundingBox())!.y < (await carolRow.boundingBox())!.y;

  await bob.sendText(bobConversationId, 'Bloods are back');
  await carol.sendText(carolConversationId, 'Round at nine');
  await expect(carolRow).toHaveAccessibleName(
    /Round at nine 1 unread message$/,
  );
  await expect.poll(isBobFirst).toBe(false);
  await bob.sendText(bobConversationId, 'Potassium\nis 6.1');
  await expect(bobRow).toHaveAccessibleName(
    /Potassium is 6\.1 2 unread messages$/,
  );
  await expect.poll(isBobFirst).toBe(true);
  await expect(getTab(device, 'Chats')).toHaveAccessibleName('Chats, 2 new');

  await bobRow.click();
  await device.page.getByRole('textbox').fill('Repeat the sample');
  await bob.waitUntil(
    ({ delivery }) =>
      delivery.getDeliveryStatus(bob.listMessages(bobConversationId).at(-1)!)
        ?.state === 'read',
  );
  await device.getButton('Back').click();
  await expect(bobRow).toHaveAccessibleName(/Draft: Repeat the sample$/);
  await expect(getTab(device, 'Chats')).toHaveAccessibleName('Chats, 1 new');

  await device.setOnline(false);
  await expect(device.getVisibleText('You’re offline')).toBeVisible();
  await bobRow.click();
  await device.getButton('Send').click();
  await device.getButton('Back').click();
  await expect(bobRow).toHaveAccessibleName(/Queued Repeat the sample/);
  await device.setOnline(true);
  await expect(bobRow).toHaveAccessibleName(/Delivered Repeat the sample/);
  await expect(device.getVisibleText('You’re offline')).toBeHidden();
});

test('conversations: New chat finds a colleague, and Back returns to Chats', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  await connectDevices(alice, await createClinician('Bob Osei'));
  await connectDevices(alice, await createClinician('Carol Díaz'));
  const device = await openDevice(alice);

  await device.getButton('New chat').click();
  await device.page.getByRole('searchbox').fill('quinn');
  await expect(device.getVisibleText('No colleague matches')).toBeVisible();
  await device.page.getByRole('searchbox').fill('diaz');
  await expect(getListRow(device, 'Bob Osei')).toBeHidden();
  await getListRow(device, 'Carol Díaz').click();
  await device.page.getByRole('textbox').fill('Are you on site?');
  await device.getButton('Send').click();
  await device.getButton('Back').click();

  await expect(getListRow(device, 'Carol Díaz')).toHaveAccessibleName(
    /Delivered Are you on site\?/,
  );
  // Without a group, case or task, Chats has no control for them.
  await expect(device.page.getByRole('radio')).toHaveText(['All', 'Unread']);
  await expect(device.getButton(/^(Jobs|Cases)/)).toHaveCount(0);
});

test('conversations: a list of 500 mounts only the rows near the viewport, and shows none below the tab bar', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const { store, conversationActivity } = alice.session;
  store.runTransaction(() => {
    for (let index = 0; index < 500; index++) {
      conversationActivity.recordActivity(
        getMainTimeline(randomUUID()),
        Date.now(),
      );
    }
  });
  const rows = (await openDevice(alice)).page.getByTestId('chat-row');

  await expect(rows.nth(8)).toBeVisible();
  await waitForStableScreen(rows.page());
  expect(await rows.count()).toBeLessThan(40);
  const isRowBelowTabBar = await rows
    .page()
    .evaluate(
      () =>
        !!document
          .elementFromPoint(innerWidth / 2, innerHeight - 20)!
          .closest('[data-testid=chat-row]'),
    );
  expect(isRowBelowTabBar).toBe(false);
});

test('accessibility: Chats with unread, draft and failed rows, and New chat', async ({
  createClinician,
  openDevice,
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
  const draftConversationId = await connectDevices(
    alice,
    await createClinician('Carol Diaz'),
  );
  await alice.sendText(draftConversationId, 'Morning');
  alice.session.drafts.updateDraft(getMainTimeline(draftConversationId), {
    text: 'About the dose',
  });
  const groupId = await createGroup(bob, 'Night team', [alice]);
  alice.setOnline(false);
  alice.session.composer.sendText(getMainTimeline(groupId), 'Give 5 mg');
  await bob.session.groups.closeGroup(groupId);
  const device = await openDevice(alice, { width: 320 });

  await expect(device.getButton(/^Night team/)).toContainText(
    'Not sent: Give 5 mg',
  );
  await device.setOnline(false);
  await expectAccessible(device.page);
  await device.getButton('New chat').click();
  await expect(device.page.getByRole('searchbox')).toBeVisible();
  await expectAccessible(device.page);
});
