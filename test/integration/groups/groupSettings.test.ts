import { queueCase } from '../../../dev/headless/clinical';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { listManagedGroupIds } from '../../../src/services/features/groups/groupMembers';
import { findEncodedText } from '../../support/storageDumps';
import {
  getChain,
  listNotices,
  listRoles,
  reconnectDevice,
  setUpGroupTests,
} from './support';

const { getServer, createMember, createThreeMemberGroup } = setUpGroupTests();
const DESCRIPTION = 'Night handover only.\n  Bleep 4412 for “urgent” calls.';

const getSettings = (device, conversationId) =>
  device.session.conversationSettings.getSettings(conversationId);

const restrictPosting = (device, conversationId, isAnnouncementOnly = true) =>
  device.session.composer.sendAction(conversationId, {
    kind: 'restrict_posting',
    isAnnouncementOnly,
  });

test('a demoted admin loses its rights, and the only admin cannot step down', async () => {
  const { alice, bob, carol, members, conversationId } =
    await createThreeMemberGroup();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.syncConversation(conversationId);
  await bob.session.groups.demoteMember(conversationId, alice.userId);
  await bob.session.groups.demoteMember(conversationId, alice.userId);
  await syncDevices(conversationId, members);

  expect(listNotices(carol, conversationId).slice(-2)).toMatchObject([
    { kind: 'member_promoted' },
    { kind: 'member_demoted', actorId: bob.userId, userIds: [alice.userId] },
  ]);
  await expect(
    alice.session.groups.removeMembers(conversationId, [carol.userId]),
  ).rejects.toMatchObject({ code: 'not_admin' });
  await expect(
    bob.session.groups.demoteMember(conversationId, bob.userId),
  ).rejects.toMatchObject({ code: 'last_admin' });
});

test('two admins who step down concurrently leave one', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.syncConversation(conversationId);
  const results = await Promise.allSettled(
    [alice, bob].map(({ session, userId }) =>
      session.groups.demoteMember(conversationId, userId),
    ),
  );
  await carol.syncConversation(conversationId);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
    'last_admin',
  ]);
  expect(
    listRoles(carol, conversationId).filter(([, role]) => role === 'admin'),
  ).toHaveLength(1);
});

test('only an admin changes the settings, which reach a later member and never the server', async () => {
  const { alice, bob, members, conversationId } =
    await createThreeMemberGroup();
  for (const [device, description] of [
    [alice, DESCRIPTION],
    [bob, 'Replaced'],
  ]) {
    device.session.composer.sendAction(conversationId, {
      kind: 'set_description',
      description,
    });
    restrictPosting(device, conversationId, device === alice);
    await syncDevices(conversationId, members);
  }
  const dan = await createMember('Dan');
  await connectDevices(dan, alice);
  await alice.session.groups.addMembers(conversationId, [dan.userId]);
  await syncDevices(conversationId, [...members, dan]);

  for (const device of [...members, dan]) {
    expect(getSettings(device, conversationId)).toMatchObject({
      description: DESCRIPTION,
      isAnnouncementOnly: true,
    });
  }
  expect(
    listNotices(bob, conversationId).flatMap(notice => notice.action ?? []),
  ).toEqual(['set_description', 'restrict_posting']);
  expect(
    findEncodedText(await getServer().dumpDatabase(), 'Night handover'),
  ).toEqual([]);
});

test('restrict_posting has no effect in a direct conversation', async () => {
  const [alice, bob] = await Promise.all(
    ['Alice', 'Bob'].map(name => createMember(name)),
  );
  const conversationId = await connectDevices(alice, bob);
  restrictPosting(alice, conversationId);
  await syncDevices(conversationId, [alice, bob]);
  expect(getSettings(bob, conversationId).isAnnouncementOnly).toBe(false);
});

test("announcements only fails a member's queued message, allows reactions, and allows a retry once it ends", async () => {
  const { alice, bob, carol, members, conversationId } =
    await createThreeMemberGroup();
  bob.setOnline(false);
  const ref = {
    conversationId,
    messageId: bob.queueText(conversationId, 'Queued'),
  };
  restrictPosting(alice, conversationId);
  const { messageId } = await alice.sendText(conversationId, 'New rota');
  bob.setOnline(true);
  await bob.syncConversation(conversationId);
  bob.session.composer.sendAction(conversationId, {
    kind: 'reaction',
    targetMessageId: messageId,
    revision: 0,
    emoji: '👍',
  });
  await syncDevices(conversationId, members);

  expect(bob.session.outbox.getItem(ref).failure).toBe('announcements_only');
  expect(carol.listTexts(conversationId)).toEqual(['New rota']);
  expect(carol.listMessages(conversationId)[0].reactions).toHaveProperty(
    bob.userId,
  );

  restrictPosting(alice, conversationId, false);
  await syncDevices(conversationId, members);
  bob.session.composer.retryMessage(ref);
  await carol.waitForMessage(conversationId, ref.messageId);
});

test('receivers reject content from a client that ignores announcements only, and its sender sees it as not delivered', async () => {
  const { alice, bob, carol, members, conversationId } =
    await createThreeMemberGroup();
  restrictPosting(alice, conversationId);
  await syncDevices(conversationId, members);
  bob.session.conversationSettings.updateSettings(conversationId, {
    isAnnouncementOnly: false,
  });
  const message = await bob.sendText(conversationId, 'Ignored');
  await bob.waitForDeliveryState(message, 'not_delivered');
  await carol.syncConversation(conversationId);

  expect(carol.listTexts(conversationId)).toEqual([]);
  expect(listNotices(carol, conversationId).at(-1)).toEqual({
    kind: 'post_rejected',
    actorId: bob.userId,
  });
});

test.each([
  ['shown', false, ['Bed 4 is arresting']],
  ['rejected while urgency is restricted', true, []],
])(
  "a member's urgent message that is committed under announcements only is %s",
  async (_name, isUrgencyRestricted, expectedTexts) => {
    const { alice, bob, carol, members, conversationId } =
      await createThreeMemberGroup();
    restrictPosting(alice, conversationId);
    alice.session.composer.sendAction(conversationId, {
      kind: 'restrict_urgency',
      isUrgencyRestricted,
    });
    await syncDevices(conversationId, members);
    bob.session.conversationSettings.updateSettings(conversationId, {
      isAnnouncementOnly: false,
      isUrgencyRestricted: false,
    });
    await bob.sendText(conversationId, 'Bed 4 is arresting', {
      isUrgent: true,
    });
    await carol.syncConversation(conversationId);

    expect(carol.listTexts(conversationId)).toEqual(expectedTexts);
    expect(carol.session.urgency.listUnacknowledged()).toHaveLength(
      expectedTexts.length,
    );
  },
);

test('a conclusion that crosses announcements only resolves the case for everyone', async () => {
  const { alice, bob, members, conversationId } =
    await createThreeMemberGroup();
  const ref = await queueCase(alice, conversationId, { title: 'Bed 4' });
  await syncDevices(conversationId, members);
  bob.interceptor.mapServerFrame = () => null;
  restrictPosting(alice, conversationId);
  await alice.syncConversation(conversationId);
  const messageId = bob.session.composer.sendContent(ref, {
    kind: 'conclusion',
    text: 'Discharge',
  });
  await alice.waitUntil(({ timelines }) =>
    timelines.getAppliedMessage({ conversationId, messageId }),
  );
  bob.interceptor.mapServerFrame = frame => frame;
  await reconnectDevice(bob);
  await syncDevices(conversationId, members);

  expect(members.map(({ session }) => session.cases.isCaseOpen(ref))).toEqual([
    false,
    false,
    false,
  ]);
});

test('a returning member rejects nothing under the setting from before its absence', async () => {
  const { alice, bob, carol, members, conversationId } =
    await createThreeMemberGroup();
  restrictPosting(alice, conversationId);
  await syncDevices(conversationId, members);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  restrictPosting(alice, conversationId, false);
  await syncDevices(conversationId, [alice, bob]);
  alice.interceptor.mapClientFrame = frame =>
    frame.type === 'send' ? null : frame;
  await alice.session.groups.addMembers(conversationId, [carol.userId]);
  await bob.sendText(conversationId, 'Bed 4 needs review');
  await carol.syncConversation(conversationId);

  expect(getSettings(carol, conversationId).isAnnouncementOnly).toBe(true);
  expect(carol.listTexts(conversationId)).toEqual(['Bed 4 needs review']);
});

test('removal from all managed groups includes a suspended membership', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const conversationIds = [
    conversationId,
    await createGroup(alice, 'Theatre', [carol]),
  ];
  await createGroup(bob, 'Managed by Bob', [alice, carol]);
  await createMember('Carol', carol.phone);
  await Promise.all(conversationIds.map(id => alice.syncConversation(id)));

  expect(listManagedGroupIds(alice.session, carol.userId)).toEqual(
    conversationIds,
  );
  await alice.session.groups.removeFromGroups(
    conversationIds.map(id => ({
      conversationId: id,
      userIds: [carol.userId],
    })),
  );
  expect(
    conversationIds.flatMap(id => getChain(alice, id).suspendedMembers),
  ).toEqual([]);
});
