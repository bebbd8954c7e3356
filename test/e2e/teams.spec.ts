import { DAY_MS } from '@wardline/protocol';
import { formatGroupLink } from '../../src/services/features/joinRequests/groupCodeText';
import { registerApiAccount } from '../support/apiAccount';
import { redeemDeviceCode } from '../support/rawGroupCode';
import {
  type BrowserDevice,
  createGroup,
  expect,
  expectAccessible,
} from './support';
import {
  confirmInSheet,
  getField,
  getListRow,
  openTab,
} from './support/commonSteps';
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
import {
  choosePinCode,
  getCodeInput,
  requestCode,
  submitProfile,
} from './support/registrationSteps';
import { startCountingTaps } from './support/tapCounter';

const SMALL_DEVICE = { width: 360, height: 640 };
const OTHER_TITLES = ['Cath lab', 'Echo', 'Juniors', 'Theatre'];

const createCode = (admin, conversationId, placementEndsAt = null) =>
  admin.session.groupCodes.createCode({
    conversationIds: [conversationId],
    lifetimeMs: DAY_MS,
    maxUseCount: 10,
    placementEndsAt,
  });

const toggleSwitch = ({ page }: BrowserDevice, name: string) =>
  page.getByRole('switch', { name }).click();

test('teams: 60 people join five existing groups in at most 20 taps by the admin, and can message each other', async ({
  server,
  group: { alice, bob, carol, conversationId },
  createClinician,
  openDevice,
}) => {
  test.slow();
  const conversationIds = [conversationId];
  for (const title of OTHER_TITLES) {
    conversationIds.push(await createGroup(alice, title, [bob, carol]));
  }
  const admin = await openDevice(alice, SMALL_DEVICE);
  const getTapCount = await startCountingTaps(admin);
  await openListedConversation(admin, 'Theatre');
  await openChatInfo(admin);
  await toggleSwitch(admin, 'This group is a team');
  await admin.getButton('Invite with a code').click();
  await togglePeople(admin, ...OTHER_TITLES.slice(0, -1), GROUP_TITLE);
  await toggleSwitch(admin, 'Placement end date');
  await expectAccessible(admin.page);
  await admin.getButton('Create code').click();
  await admin.getButton('Share link').click();
  await expectAccessible(admin.page);
  const [invitation] = await admin.getSharedTexts();
  const code = /#([\w-]+)/.exec(invitation)[1].replaceAll('-', '');
  expect(invitation).not.toContain('Theatre');

  const nurse = await openDevice(
    await createClinician('Nadia Rahman', { profession: 'nurse' }),
    SMALL_DEVICE,
  );
  await nurse.getButton('Enter an invite code').click();
  await getField(nurse, 'Invite code').fill(invitation);
  await expect(nurse.getVisibleText('Invites you to 5 groups')).toBeVisible();
  await expectAccessible(nurse.page);
  await nurse.getButton('Ask to join').click();
  await expect(getListRow(nurse, 'Waiting to join 5 groups')).toBeVisible();
  const registrar = await createClinician('Zoe Adeyemi', { isListed: false });
  await registrar.session.groupCodes.redeemCode(code, true);
  for (let index = 1; index <= 58; index++) {
    await redeemDeviceCode(
      await registerApiAccount(server, {
        fullName: `Colleague ${index}`,
        isListed: false,
      }),
      code,
    );
  }

  await getListRow(admin, 'Join requests').click();
  await expect(admin.getButton('Approve all (60)')).toBeVisible();
  await expectAccessible(admin.page);
  await admin.getButton('Approve all (60)').click();
  await confirmInSheet(admin, 'Approve');
  for (const id of conversationIds) {
    await bob.waitUntil(
      ({ conversations }) => conversations.chains.get(id).members.length === 63,
    );
  }
  await expect(admin.getVisibleText('Nobody is waiting')).toBeVisible();
  expect(await getTapCount()).toBe(14);

  await openListedConversation(nurse, 'Theatre');
  await openChatInfo(nurse);
  await nurse.getButton('Members').click();
  await searchList(nurse, 'Search members', 'zoe');
  await getMemberRow(nurse, 'Zoe Adeyemi').click();
  await confirmInSheet(nurse, 'View profile');
  await expect(nurse.getButton('Message')).toBeVisible();
  await expectAccessible(nurse.page);
  await nurse.getButton('Message').click();
  await getConversationPage(nurse).sendText('Can you see bed 4?');
  const directId = await registrar.waitUntil(({ conversations }) =>
    conversations.conversationIds
      .get()
      .find(id => registrar.listTexts(id).includes('Can you see bed 4?')),
  );
  expect(conversationIds).not.toContain(directId);
  await registrar.sendText(directId, 'On my way');
  await expect(nurse.getVisibleText('On my way')).toBeVisible();
});

test('teams: a link that is opened before registration survives a restart and opens afterwards', async ({
  server,
  page,
  group: { alice, conversationId },
  createDevice,
}) => {
  const { code, codeId } = await createCode(alice, conversationId);
  const link = formatGroupLink(server.url, code);
  await page.setViewportSize(SMALL_DEVICE);
  await page.goto(link.slice(0, -1));
  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await page.goto(link);
  await expectAccessible(page);
  const appUrl = await page
    .getByRole('link', { name: 'Open in Wardline' })
    .getAttribute('href');

  const device = await createDevice('newcomer', SMALL_DEVICE);
  await expect(device.getButton('Get started')).toBeVisible();
  await device.page.evaluate(
    url => window.wardline.platform.incomingLinks.openLink(url),
    appUrl,
  );
  await expectAccessible(device.page);
  await device.restart();
  await expect(device.getVisibleText('Your group link is saved')).toBeVisible();
  const phone = await requestCode(device);
  await getCodeInput(device).fill(await server.waitForCode(phone));
  await submitProfile(device, 'Nadia Rahman');
  await choosePinCode(device);
  await device.getButton('Ask to join').click();
  await alice.waitUntil(({ joinRequests }) => joinRequests.listRequests()[0]);
  await expect(getListRow(device, 'Waiting to join 1 group')).toBeVisible();
  await expectAccessible(device.page);
  expect((await device.dumpStorage()).map(({ key }) => key)).not.toContain(
    'pendingGroupLink',
  );

  await alice.session.groupCodes.revokeCode(codeId);
  await openTab(device, 'Contacts');
  await device.getButton('Join a group').click();
  const field = getField(device, 'Group code');
  await field.pressSequentially(code.slice(0, -1).toLowerCase());
  await device.getButton('Continue').click();
  await expect(device.getVisibleText('This has 27')).toBeVisible();
  await field.pressSequentially(code.slice(-1));
  await expect(device.getVisibleText('has been revoked')).toBeVisible();
  await expectAccessible(device.page);

  const nextCode = await createCode(alice, conversationId);
  await device.restart();
  await expect(device.getButton('1')).toBeVisible();
  await device.page.evaluate(
    url => window.wardline.platform.incomingLinks.openLink(url),
    `wardline://join#${nextCode.code}`,
  );
  await device.enterPinCode();
  await expect(device.getButton('Ask to join')).toBeVisible();
});

test('teams: an admin describes the group, restricts posting, adds a second admin and steps down', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.session.teams.setTeam(conversationId, true);
  const device = await openDevice(alice, SMALL_DEVICE);
  await openListedConversation(device);
  await expect(device.getButton('Choose')).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Choose').click();
  await confirmInSheet(device, 'Let them message me');
  await expect
    .poll(() => bob.session.contacts.forecastConnection(alice.userId))
    .toEqual({ isAcceptedAtOnce: true });

  await openChatInfo(device);
  await device.getButton('Add a description').click();
  await getField(device, 'Description').fill('Night handover only');
  await expectAccessible(device.page);
  await device.getButton('Save').click();
  await toggleSwitch(device, 'Announcements only');
  await expect(device.getVisibleText('Night handover only')).toBeVisible();
  await expectAccessible(device.page);
  await getListRow(device, 'Choose a second admin').click();
  await togglePeople(device, 'Bob Osei');
  await expectAccessible(device.page);
  await device.getButton('Make admin').click();
  await device.getButton('Step down as admin').click();
  await confirmInSheet(device, 'Step down');
  await device.getButton('Back').click();
  await expect(device.getVisibleText('You stepped down')).toBeVisible();
  await expect(
    device.getVisibleText('Only admins can post here'),
  ).toBeVisible();
});

test.describe(() => {
  test.use({ serverOptions: {} });

  test('teams: an admin ends a placement, reviews a new phone, and removes a leaver from the profile', async ({
    server,
    group: { alice, bob, carol, conversationId },
    createClinician,
    openDevice,
  }) => {
    const { code } = await createCode(
      alice,
      conversationId,
      Date.now() + DAY_MS / 2,
    );
    const { joinRequests } = alice.session;
    for (const fullName of ['Dan Okafor', 'Eve Lindqvist']) {
      await redeemDeviceCode(
        await registerApiAccount(server, { fullName }),
        code,
      );
    }
    await joinRequests.refreshRequests();
    await joinRequests.approveRequests(joinRequests.listRequests());
    const replacement = await createClinician('Carla Nunes', {
      phone: carol.session.profiles.getAccount().phone,
    });
    await replacement.session.groupCodes.redeemCode(code);
    server.clock.advanceTime(DAY_MS / 2);

    const device = await openDevice(alice, SMALL_DEVICE);
    await expect(getListRow(device, 'Placement ended')).toBeVisible();
    await expectAccessible(device.page);
    await getListRow(device, 'Placement ended').click();
    await expectAccessible(device.page);
    await device.getButton('Keep everyone').click();
    await expectAccessible(device.page);
    await confirmInSheet(device, 'Cancel');
    await device.getButton('Remove 2 members').click();
    await expect(getListRow(device, '1 person wants to join')).toBeVisible();
    await device.page.evaluate(() =>
      window.wardline.tapNotification('joinRequests'),
    );
    await expect(
      device.getVisibleText(/You knew this number as .?Carol Núñez/),
    ).toBeVisible();
    await expect(device.getButton(/^Approve all/)).toHaveCount(0);
    await expect(
      device.getVisibleText('open jobs with their patient references'),
    ).toBeVisible();
    await expectAccessible(device.page);
    await device.getButton('Decline Carla Nunes').click();
    await device.getButton('Back').click();

    await openListedConversation(device);
    await openChatInfo(device);
    await expect(getMemberRow(device, 'Dan Okafor')).toHaveCount(0);
    await getMemberRow(device, 'Bob Osei').click();
    await confirmInSheet(device, 'View profile');
    await device.getButton('Remove from all my groups').click();
    await expectAccessible(device.page);
    await confirmInSheet(device, 'Remove');
    await expect(device.getButton('Remove from all my groups')).toHaveCount(0);
    await device.getButton('Remove connection').click();
    await confirmInSheet(device, 'Remove connection');
    await bob.waitUntil(
      ({ contacts, conversations }) =>
        !conversations.isMember(conversationId) &&
        !contacts.getContact(alice.userId),
    );
  });
});
