import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import pLimit from 'p-limit';
import { openEpochSecret } from '../../src/services/infrastructure/e2ee/epochSecret';
import { createRouteCaller, registerApiAccount } from '../support/apiAccount';
import { canDecryptMessage, recordEpochKeys } from '../support/epochKeys';
import { createFrameInterceptor } from '../support/frameInterceptor';
import { createGroup, expect, expectAccessible } from './support';
import { confirmInSheet } from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  getMemberRow,
  GROUP_TITLE,
  openChatInfo,
  openListedConversation,
  searchList,
  test,
  togglePeople,
} from './support/groupSteps';

test('acceptance 10: adding to a group of 500 shows "Group is full", and the count stays at 500', async ({
  server,
  createClinician,
  openDevice,
}) => {
  test.slow();
  const admin = await createClinician('Alice Hart');
  const { groups, contacts, secrets, socket } = admin.session;
  const conversationId = groups.createGroupId();
  const callAsAdmin = createRouteCaller(
    server.url,
    (await secrets.readSecret('session'))!.sessionToken,
  );
  const [extraId, ...memberIds] =
    await test.step('register 500 colleagues', () => {
      // Online, the admin would fetch the whole contact list after each connection.
      admin.setOnline(false);
      return pLimit(12).map(
        Array(MAX_GROUP_MEMBER_COUNT).keys(),
        async index => {
          const account = await registerApiAccount(server, {
            fullName: index === 0 ? 'Zoe Extra' : `Colleague ${index}`,
          });
          await account.callRoute(
            'redeemInvite',
            await callAsAdmin('createInvite'),
          );
          return account.userId;
        },
      );
    });
  await test.step('create the group', async () => {
    admin.setOnline(true);
    await admin.waitUntil(() => socket.isConnected());
    await contacts.refreshContacts();
    await groups.createGroup(conversationId, GROUP_TITLE, memberIds);
  });

  const device = await openDevice(admin);
  await openListedConversation(device);
  const info = await openChatInfo(device);
  await expect(info.getByText('500 members')).toBeVisible();
  await device.getButton(/^Add members/).click();
  await togglePeople(device, 'Zoe Extra');
  await expect(device.page.getByRole('alert')).toContainText('Group is full');
  await expect(device.getButton('Add 1 member')).toBeDisabled();
  const errorCode = await device.page.evaluate(
    input =>
      window
        .wardline!.services.sessionManager.getSession()!
        .groups.addMembers(input.conversationId, [input.extraId])
        .catch(error => error.code),
    { conversationId, extraId },
  );
  expect(errorCode).toBe('group_full');
  await device.getButton('Back').click();
  await expect(info.getByText('500 members')).toBeVisible();
  const { rows } = await server.context.pool.query(
    `select (select count(*)::int from memberships where conversation_id = $1) as "memberCount",
      (select count(*)::int from sealed_keys where conversation_id = $1) as "sealedKeyCount"`,
    [conversationId],
  );
  expect(rows).toEqual([{ memberCount: 500, sealedKeyCount: 500 }]);

  await test.step('search the virtualised member list', async () => {
    await device.getButton(/^See all members/).click();
    const memberRows = device.page
      .getByTestId('group-members-screen')
      .getByTestId('member-row');
    await expect(memberRows.nth(8)).toBeVisible();
    expect(await memberRows.count()).toBeLessThan(50);
    await searchList(device, 'Search members', 'colleague 499');
    await expect(memberRows.filter({ visible: true })).toHaveText([
      /Colleague 499/,
    ]);
  });
});

test('acceptance 11: after a removal the epoch increases, and the removed member cannot decrypt a new message', async ({
  server,
  createClinician,
  openDevice,
}) => {
  const interceptor = createFrameInterceptor();
  const [alice, bob, carol] = await Promise.all([
    createClinician('Alice Hart'),
    createClinician('Bob Osei', {
      overridePlatform: interceptor.overridePlatform,
    }),
    createClinician('Carol Núñez'),
  ]);
  const conversationId = await createGroup(alice, GROUP_TITLE, [bob, carol]);
  const [bobKeys, carolKeys] = [bob, carol].map(device =>
    recordEpochKeys(device, conversationId),
  );
  const sender = alice.session;
  const { prekeys } = carol.session;
  const carolPrivateKey = await prekeys.findPrivateKey(
    (await prekeys.getCurrentPrekey()).prekeyId,
  );
  const [aliceDevice, carolDevice] = await Promise.all([
    openDevice(alice),
    openDevice(carol),
  ]);
  await Promise.all([
    openListedConversation(aliceDevice),
    openListedConversation(carolDevice),
  ]);
  await getConversationPage(aliceDevice).sendText('Before the removal');
  await expect(
    getConversationPage(carolDevice).getBody('Before the removal'),
  ).toBeVisible();

  await getConversationPage(carolDevice).field.fill('I can take bed 3');

  const info = await openChatInfo(aliceDevice);
  await getMemberRow(aliceDevice, 'Carol Núñez').click();
  await confirmInSheet(aliceDevice, 'Remove from group');
  await confirmInSheet(aliceDevice, 'Remove');
  await expect(info.getByText('2 members')).toBeVisible();
  await aliceDevice.getButton('Back').click();
  await getConversationPage(aliceDevice).sendText('After the removal');
  await bob.waitUntil(() =>
    bob.listTexts(conversationId).includes('After the removal'),
  );

  const events = interceptor.serverFrames.filter(
    frame => frame.type === 'message',
  );
  expect(events.map(event => event.epoch)).toEqual([1, 2]);
  expect(
    events.map(event => canDecryptMessage(bobKeys, sender, event)),
  ).toEqual([true, true]);
  expect(
    events.map(event => canDecryptMessage(carolKeys, sender, event)),
  ).toEqual([true, false]);

  const { rows: newCopies } = await server.context.pool.query(
    `select user_id as "userId", prekey_id as "prekeyId", ciphertext from sealed_keys
    where conversation_id = $1 and sequence > $2`,
    [conversationId, events[0].sequence],
  );
  expect(newCopies.map(copy => copy.userId).sort()).toEqual(
    [alice.userId, bob.userId].sort(),
  );
  for (const copy of newCopies) {
    expect(
      await openEpochSecret(
        sender.crypto,
        { conversationId, epoch: 2, userId: copy.userId },
        carolPrivateKey!,
        copy,
      ),
    ).toBeNull();
  }
  await expect(
    carolDevice.getVisibleText('Alice Hart removed you'),
  ).toBeVisible();
  await expect(
    carolDevice.getVisibleText('You’re no longer in this chat'),
  ).toBeVisible();
  await expect(carolDevice.page.getByText('After the removal')).toHaveCount(0);

  await test.step('the draft does not hide the removal, and can be copied and discarded', async () => {
    await carolDevice.getButton('Back').click();
    await carolDevice.getButton(/Alice Hart removed you/).click();
    await carolDevice.getButton('Copy').click();
    expect(await carolDevice.getCopiedTexts()).toEqual(['I can take bed 3']);
    await expectAccessible(carolDevice.page);
    await carolDevice.getButton('Discard draft').click();
    await confirmInSheet(carolDevice, 'Discard');
    await expect(carolDevice.page.getByText('I can take bed 3')).toHaveCount(0);
  });
});
