import {
  connectDevices,
  syncEachDevice,
} from '../../../dev/headless/scenarios';
import { getGroupTitleError } from '../../../src/services/infrastructure/e2ee/groupTitle';
import { findEncodedText } from '../../support/storageDumps';
import {
  getChain,
  getTitle,
  GROUP_TITLE,
  listNotices,
  listRoles,
  setUpGroupTests,
  waitForEpoch,
} from './support';

const { getServer, createMember, createThreeMemberGroup } = setUpGroupTests();

test('each change is a system line, and a batch takes one epoch', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const { groups } = alice.session;
  const memberIds = [bob.userId, carol.userId];
  await groups.removeMembers(conversationId, memberIds);
  expect(getChain(alice, conversationId).epoch).toBe(2);
  await alice.sendText(conversationId, 'while they were out');
  await groups.addMembers(conversationId, memberIds);
  expect(getChain(alice, conversationId).epoch).toBe(3);
  await groups.renameGroup(conversationId, 'Ward 7');
  await groups.leaveGroup(conversationId);
  await bob.syncConversation(conversationId);
  expect(getChain(bob, conversationId).epoch).toBe(4);
  await bob.session.groups.promoteMember(conversationId, carol.userId);
  await carol.syncConversation(conversationId);
  await carol.session.groups.renameGroup(conversationId, 'Ward 8');
  await carol.session.groups.closeGroup(conversationId);
  await syncEachDevice(conversationId, [alice, bob]);

  expect(listNotices(bob, conversationId).map(notice => notice.kind)).toEqual([
    'group_created',
    'members_removed',
    'membership_gap',
    'members_added',
    'group_renamed',
    'member_left',
    'admin_succeeded',
    'member_promoted',
    'group_renamed',
    'group_closed',
  ]);
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(getTitle(bob, conversationId)).toBe('Ward 8');
  expect(getTitle(alice, conversationId)).toBe('Ward 7');
});

test('a member cannot manage the group, and an admin adds only connections', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const unconnectedUser = await createMember('Stranger');
  await expect(
    bob.session.groups.removeMembers(conversationId, [carol.userId]),
  ).rejects.toMatchObject({ code: 'not_admin' });
  await expect(
    alice.session.groups.addMembers(conversationId, [unconnectedUser.userId]),
  ).rejects.toMatchObject({ code: 'not_connected' });
});

test('titles reach new members and never the server', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  await alice.session.groups.renameGroup(
    conversationId,
    ' Mr Lindqvist,\n\u202ebed 3 ',
  );
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await waitForEpoch(dave, conversationId, 2);
  expect(getTitle(dave, conversationId)).toBe('Mr Lindqvist, bed 3');

  const dump = (await getServer().dumpDatabase()) + getServer().getLogText();
  expect(dump).toContain(conversationId);
  expect(findEncodedText(dump, GROUP_TITLE)).toEqual([]);
  expect(findEncodedText(dump, 'Mr Lindqvist')).toEqual([]);
});

test.each([
  [' \u200b\n', 'empty'],
  ['🫀'.repeat(60), null],
  ['🫀'.repeat(61), 'too_long'],
])('title %j has error %s', (text, expectedError) => {
  expect(getGroupTitleError(text)).toBe(expectedError);
});

test('a creation whose response was lost is completed with the edited form', async () => {
  const { alice, bob, carol } = await createThreeMemberGroup();
  const { groups } = alice.session;
  const conversationId = groups.createGroupId();
  alice.interceptor.mapResponse = (request, response) =>
    request.url.endsWith('/groups') && response.status === 200
      ? { status: 504, body: new Uint8Array() }
      : response;
  await expect(
    groups.createGroup(conversationId, 'First', [bob.userId]),
  ).rejects.toThrow();
  await groups.createGroup(conversationId, '🫀'.repeat(60), [carol.userId]);

  await carol.syncConversation(conversationId);
  expect(getTitle(carol, conversationId)).toBe('🫀'.repeat(60));
  expect(listRoles(carol, conversationId)).toEqual([
    [alice.userId, 'admin'],
    [carol.userId, 'member'],
  ]);
});

test.each(['conversation_closed', 'not_member'])(
  'a queued message fails with %s and keeps its text',
  async failure => {
    const { alice, bob, conversationId } = await createThreeMemberGroup();
    bob.setOnline(false);
    bob.queueText(conversationId, 'K is 6.1');
    await (failure === 'not_member'
      ? alice.session.groups.removeMembers(conversationId, [bob.userId])
      : alice.session.groups.closeGroup(conversationId));
    bob.setOnline(true);
    await bob.syncConversation(conversationId);
    await bob.restartApp();

    expect(bob.listTexts(conversationId)).toEqual(['K is 6.1']);
    expect(
      bob.session.delivery.getDeliveryStatus(
        bob.listMessages(conversationId)[0],
      ),
    ).toMatchObject({ state: 'failed', failure });
    expect(bob.session.composer.getSendRestriction(conversationId)).toBe(
      failure,
    );
    await alice.syncConversation(conversationId);
    expect(alice.listTexts(conversationId)).toEqual([]);
  },
);

test('receipts list the members of the epoch in which the message was sent', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  carol.setOnline(false);
  const message = await alice.sendText(conversationId, 'Handover at 8');
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await syncEachDevice(conversationId, [bob, dave]);
  bob.readTimeline(conversationId);
  await alice.waitUntil(
    ({ delivery }) => delivery.getDeliveryStatus(message).readCount,
  );

  expect(alice.session.delivery.listRecipients(message)).toEqual([
    { userId: bob.userId, state: 'read' },
    { userId: carol.userId, state: 'sent' },
  ]);
});

test("a blocked admin's changes and keys still apply", async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  await bob.session.contacts.setBlocked(alice.userId, true);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await waitForEpoch(bob, conversationId, 2);
  expect(getChain(bob, conversationId)).toEqual(
    getChain(alice, conversationId),
  );
});
