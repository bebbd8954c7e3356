import {
  connectDevices,
  syncEachDevice,
} from '../../../dev/headless/scenarios';
import { canDecryptMessage, recordEpochKeys } from '../../support/epochKeys';
import { waitUntil } from '../../support/waitUntil';
import {
  dropPushedControlEvents,
  findMessageEvent,
  getChain,
  listNotices,
  listRoles,
  reconnectDevice,
  setUpGroupTests,
  waitForEpoch,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests({
  limits: { maxSyncPageEventCount: 5 },
});

/** Dave is Alice's connection and not yet a member. */
async function createGroupWithCandidate() {
  const [threeMemberGroup, dave] = await Promise.all([
    createThreeMemberGroup(),
    createMember('Dave'),
  ]);
  await connectDevices(dave, threeMemberGroup.alice);
  return { ...threeMemberGroup, dave };
}

test('a new member reads a message whose sender had not seen the join', async () => {
  const { alice, bob, dave, conversationId } = await createGroupWithCandidate();
  await bob.sendText(conversationId, 'before');
  dropPushedControlEvents(bob);
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await bob.sendText(conversationId, 'after');
  await dave.syncConversation(conversationId);

  expect(bob.interceptor.serverFrames).toContainEqual(
    expect.objectContaining({ code: 'stale_epoch' }),
  );
  expect(dave.listTexts(conversationId)).toEqual(['after']);
  expect(listNotices(dave, conversationId)).toMatchObject([
    { kind: 'members_added' },
  ]);
});

test('a message queued offline is unreadable to a member who joined and left meanwhile', async () => {
  const { alice, bob, dave, conversationId } = await createGroupWithCandidate();
  const [aliceKeys, daveKeys] = [alice, dave].map(device =>
    recordEpochKeys(device, conversationId),
  );
  bob.setOnline(false);
  const messageId = bob.queueText(conversationId, 'queued');
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await waitForEpoch(dave, conversationId, 2);
  await dave.session.groups.leaveGroup(conversationId);
  bob.setOnline(true);
  await Promise.all(
    [alice, bob].map(device =>
      device.waitForMessage(conversationId, messageId),
    ),
  );
  await dave.syncConversation(conversationId);

  const event = findMessageEvent(bob, messageId);
  expect(event.epoch).toBe(3);
  expect(daveKeys).toMatchObject([{ epoch: 2 }]);
  expect(canDecryptMessage(daveKeys, bob.session, event)).toBe(false);
  expect(canDecryptMessage(aliceKeys, bob.session, event)).toBe(true);
});

test('a group_key that was received but not stored is delivered again', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  let snapshot;
  bob.interceptor.mapServerFrame = frame => {
    if (frame.type === 'group_key') {
      snapshot ??= bob.disk.exportSnapshot();
      queueMicrotask(() => bob.stopApp());
    }
    return frame;
  };
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await waitUntil(() => snapshot);
  await alice.sendText(conversationId, 'new epoch');
  bob.disk.importSnapshot(snapshot);
  await bob.restartApp();
  await bob.syncConversation(conversationId);

  expect(bob.listTexts(conversationId)).toEqual(['new epoch']);
  expect(getChain(bob, conversationId).epoch).toBe(2);
});

test('two admins remove different members at once', async () => {
  const { alice, bob, carol, dave, conversationId } =
    await createGroupWithCandidate();
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.syncConversation(conversationId);
  await Promise.all([
    alice.session.groups.removeMembers(conversationId, [carol.userId]),
    bob.session.groups.removeMembers(conversationId, [dave.userId]),
  ]);
  await syncEachDevice(conversationId, [alice, bob, carol, dave]);

  expect(getChain(bob, conversationId)).toEqual(
    getChain(alice, conversationId),
  );
  expect(getChain(bob, conversationId).epoch).toBe(4);
  expect(listRoles(bob, conversationId)).toEqual([
    [alice.userId, 'admin'],
    [bob.userId, 'admin'],
  ]);
  expect(
    [carol, dave].map(device =>
      device.session.conversations.isMember(conversationId),
    ),
  ).toEqual([false, false]);
});

test('two admins leave at once, and then two members send at once', async () => {
  const { alice, bob, carol, dave, conversationId } =
    await createGroupWithCandidate();
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await bob.syncConversation(conversationId);
  await Promise.all(
    [alice, bob].map(admin => admin.session.groups.leaveGroup(conversationId)),
  );
  await syncEachDevice(conversationId, [carol, dave]);
  await Promise.all([
    carol.sendText(conversationId, 'one'),
    dave.sendText(conversationId, 'two'),
  ]);
  await syncEachDevice(conversationId, [carol, dave]);

  expect(getChain(dave, conversationId)).toEqual(
    getChain(carol, conversationId),
  );
  expect(getChain(dave, conversationId).epoch).toBe(4);
  expect(listRoles(dave, conversationId)).toEqual([
    [carol.userId, 'admin'],
    [dave.userId, 'member'],
  ]);
  expect(dave.listTexts(conversationId)).toEqual(
    carol.listTexts(conversationId),
  );
  expect(dave.listTexts(conversationId).sort()).toEqual(['one', 'two']);
});

test('a device that was offline for 24 epochs reads exactly what was sent while it was a member', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  [bob, carol].forEach(device => device.setOnline(false));
  for (let index = 0; index < 12; index++) {
    await alice.session.groups.removeMembers(conversationId, [carol.userId]);
    await alice.sendText(conversationId, `excluded ${index}`);
    await alice.session.groups.addMembers(conversationId, [carol.userId]);
    await alice.sendText(conversationId, `included ${index}`);
  }
  alice.setOnline(false);
  await Promise.all([bob, carol].map(reconnectDevice));

  const sentTexts = alice.listTexts(conversationId);
  expect(sentTexts).toHaveLength(24);
  expect(getChain(bob, conversationId).epoch).toBe(25);
  expect(bob.listTexts(conversationId)).toEqual(sentTexts);
  expect(carol.listTexts(conversationId)).toEqual(
    sentTexts.filter(text => text.startsWith('included')),
  );
  expect(listNotices(carol, conversationId)).toEqual(
    listNotices(alice, conversationId).flatMap(notice =>
      notice.kind === 'members_added'
        ? [{ kind: 'membership_gap' }, notice]
        : notice,
    ),
  );
});
