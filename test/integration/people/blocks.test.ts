import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { routes } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import {
  getChain,
  getTitle,
  listChatIds,
  listNotices,
  setUpGroupTests,
  waitForNewKey,
} from '../groups/support';
import { blockUser, signOut } from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

const getDirectId = (device, peer) =>
  device.session.directConversations.findDirectConversation(peer.userId);
const getSettings = (device, conversationId) =>
  device.session.conversationSettings.getSettings(conversationId);
const listMemberIds = (device, conversationId) =>
  getChain(device, conversationId).members.map(member => member.userId);
const waitForBlock = (blocker, { userId }) =>
  blocker.waitUntil(({ contacts }) => contacts.isBlocked(userId));

function listRows(device) {
  return listChatIds(device).map(conversationId => {
    const { preview, lastActivityAt, unreadCount } =
      device.session.chatList.getChatSummary(conversationId);
    return { conversationId, preview, lastActivityAt, unreadCount };
  });
}

function pinMessageAndSetExpiry({ session: { composer } }, message) {
  const { conversationId, messageId } = message;
  composer.sendAction(conversationId, {
    kind: 'pin',
    messageId,
    isPinned: true,
  });
  composer.sendAction(conversationId, { kind: 'set_expiry', expiryDays: 1 });
}

describe('actions of a blocked user', () => {
  test('change neither the list nor the settings of a direct conversation, and unblocking restates expiryDays', async () => {
    const { alice, bob, conversationId } = await createThreeMemberGroup();
    const directId = getDirectId(bob, alice);
    const message = await bob.sendText(directId, 'Stop heparin');
    await bob.sendText(conversationId, 'Handover at 8');
    await blockUser(bob, alice);
    const rows = listRows(bob);
    const settings = getSettings(bob, directId);

    pinMessageAndSetExpiry(alice, message);
    await syncDevices(directId, [alice, bob]);
    expect(getSettings(bob, directId)).toEqual(settings);
    expect(listNotices(bob, directId)).toEqual([]);
    expect(listRows(bob)).toEqual(rows);

    await blockUser(bob, alice, false);
    await syncDevices(directId, [alice, bob]);
    expect(getSettings(alice, directId).expiryDays).toBe(0);
    expect(getSettings(bob, directId).expiryDays).toBe(0);
  });

  test('apply to a group without reaching the list, and only membership changes have a notice', async () => {
    const { alice, bob, carol, conversationId } =
      await createThreeMemberGroup();
    const message = await bob.sendText(conversationId, 'Stop heparin');
    await bob.sendText(getDirectId(bob, alice), 'Please stop');
    await blockUser(bob, alice);
    const rows = listRows(bob);

    pinMessageAndSetExpiry(alice, message);
    await alice.syncConversation(conversationId);
    await alice.session.groups.renameGroup(conversationId, 'Renamed');
    await alice.session.groups.removeMembers(conversationId, [carol.userId]);
    await alice.session.groups.promoteMember(conversationId, bob.userId);
    await signOut(alice);
    await bob.syncConversation(conversationId);
    await bob.syncConversation(getDirectId(bob, alice));

    expect(listRows(bob)).toEqual(rows);
    expect(listNotices(bob, conversationId).map(({ kind }) => kind)).toEqual([
      'group_created',
      'members_removed',
      'member_promoted',
      'member_suspended',
    ]);
    expect(getTitle(bob, conversationId)).toBe('Renamed');
    expect(getSettings(bob, conversationId).expiryDays).toBe(1);
    expect(listMemberIds(bob, conversationId)).toEqual([bob.userId]);
  });

  test('do not move a case in the library', async () => {
    const { alice, bob, conversationId } = await createThreeMemberGroup();
    const ref = await queueCase(bob, conversationId, { title: 'Fall' });
    await queueCase(bob, conversationId, { title: 'Fever' });
    await syncDevices(conversationId, [alice, bob]);
    await blockUser(bob, alice);
    const recentCases = bob.session.cases.listRecentCases();
    alice.session.composer.sendContent(ref, {
      kind: 'conclusion',
      text: 'Admit',
    });
    await syncDevices(conversationId, [alice, bob]);
    expect(bob.session.cases.getCase(ref).isResolved).toBe(true);
    expect(bob.session.cases.listRecentCases()).toEqual(recentCases);
  });

  test('do not list an empty direct conversation before the unblock', async () => {
    const { alice, bob, conversationId } = await createThreeMemberGroup();
    const directId = getDirectId(bob, alice);
    await blockUser(bob, alice);
    await alice.sendText(directId, 'Hello');
    await bob.syncConversation(directId);
    expect(listChatIds(bob)).toEqual([conversationId]);
    await blockUser(bob, alice, false);
    expect(listChatIds(bob)).toEqual([directId, conversationId]);
  });

  test('carry no text in a shared pinned message or the title of a thread', async () => {
    const { alice, bob, carol, conversationId } =
      await createThreeMemberGroup();
    await blockUser(bob, alice);
    const rows = listRows(bob);
    const { store, payloadApplier, cases } = bob.session;
    const thread = {
      caseId: randomUUID(),
      authorId: carol.userId,
      title: 'Read this',
    };
    const pinnedMessage = {
      messageId: randomUUID(),
      senderId: carol.userId,
      sentAt: Date.now(),
      text: 'Read this',
      expiryDays: 0,
    };
    for (const payload of [
      { kind: 'text', text: 'Reply', thread },
      {
        kind: 'shared_state',
        recipientIds: [bob.userId],
        expiryDays: 0,
        isUrgencyRestricted: false,
        pinnedMessages: [pinnedMessage],
      },
    ]) {
      const origin = {
        conversationId,
        messageId: randomUUID(),
        senderId: alice.userId,
        sentAt: Date.now(),
        position: null,
        order: 1,
      };
      store.runTransaction(() => payloadApplier.applyPayload(origin, payload));
    }
    expect(bob.listTexts(conversationId)).toEqual([]);
    expect(cases.getCaseTitle({ conversationId, ...thread })).toBeNull();
    expect(listRows(bob)).toEqual(rows);
  });
});

describe('registering again', () => {
  test('keeps a block, and names the user only after a confirmation', async () => {
    const { alice, bob } = await createThreeMemberGroup();
    const unconnectedUser = await createMember('Dave');
    await blockUser(bob, unconnectedUser);
    const newBob = await createMember('Bob', bob.phone);
    const { contacts, profiles } = newBob.session;
    await unconnectedUser.session.contacts.requestConnection(bob.userId);
    await contacts.refreshContacts();
    expect(contacts.listContacts()).toEqual([]);
    expect(profiles.getAccount().concealedBlockCount).toBe(1);
    const { code } = await contacts.createInvite();
    await expect(
      unconnectedUser.session.contacts.redeemInvite(code),
    ).rejects.toMatchObject({ code: 'invite_invalid' });

    await waitForNewKey(alice, newBob);
    await alice.session.approvals.confirmColleague(newBob.session.identity);
    await waitForBlock(newBob, unconnectedUser);
  });

  test('hides a blocked member of a group that the unconfirmed device joins, although its contact list loads slowly', async () => {
    const [alice, bob, carol] = await Promise.all(
      ['Alice', 'Bob', 'Carol'].map(name => createMember(name)),
    );
    await blockUser(bob, carol);
    const newBob = await createMember('Bob', bob.phone);
    await connectDevices(newBob, alice);
    newBob.setOnline(false);
    const conversationId = await createGroup(alice, 'Ward', [carol]);
    await alice.session.groups.addMembers(conversationId, [newBob.userId]);
    await carol.syncConversation(conversationId);
    const { messageId } = await carol.sendText(conversationId, 'Hello');

    const { transport } = newBob.session.platform;
    const { sendRequest } = transport;
    transport.sendRequest = async request => {
      await setTimeout(
        request.url.endsWith(routes.listContacts.path) ? 500 : 0,
      );
      return sendRequest(request);
    };
    newBob.setOnline(true);
    await newBob.waitForMessage(conversationId, messageId);
    expect(newBob.listTexts(conversationId)).toEqual([]);
  });

  test('lets the new device connect with a blocked user whom it cannot list', async () => {
    const [alice, bob] = await Promise.all(
      ['Alice', 'Bob'].map(name => createMember(name)),
    );
    await blockUser(bob, alice);
    const newBob = await createMember('Bob', bob.phone);
    expect(
      await newBob.session.contacts.requestConnection(alice.userId),
    ).toMatchObject({ state: 'outgoing' });
  });
});

test.each(['createGroup', 'addMembers'])(
  '%s admits everyone else, and names a blocker and a signed-out user alike',
  async operation => {
    const { alice, bob, carol } = await createThreeMemberGroup();
    const dave = await createMember('Dave');
    await connectDevices(dave, alice);
    await blockUser(bob, alice);
    await signOut(dave);
    const { groups } = alice.session;
    const conversationId = groups.createGroupId();
    const userIds = [bob.userId, carol.userId, dave.userId];
    const isCreation = operation === 'createGroup';
    let rejectedIds = await groups.createGroup(
      conversationId,
      'Ward',
      isCreation ? userIds : [],
    );
    if (!isCreation) {
      rejectedIds = await groups.addMembers(conversationId, userIds);
    }

    expect(rejectedIds).toEqual([bob.userId, dave.userId]);
    expect(listMemberIds(alice, conversationId)).toEqual([
      alice.userId,
      carol.userId,
    ]);
    expect(listNotices(alice, conversationId).at(-1)).toEqual({
      kind: 'members_not_added',
      userIds: rejectedIds,
    });
  },
);
