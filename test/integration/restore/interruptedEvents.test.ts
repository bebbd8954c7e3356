import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { generatePhone } from '../../support/apiAccount';
import { waitUntil } from '../../support/waitUntil';
import { createActionSender } from '../messaging/support';
import {
  expectWorkingConversation,
  listNotices,
  reconnectDevices,
  setUpRestorableServer,
  waitForMembers,
} from './support';

const { createDevice, createDevices, createBackup, restoreBackup } =
  setUpRestorableServer();

/** `device` receives events, and applies none until `resume` is called. */
function pauseApplying({ session: { logApplier } }) {
  const { applyEvents } = logApplier;
  const { promise, resolve } = Promise.withResolvers();
  const pause = { eventCount: 0, resume: resolve };
  logApplier.applyEvents = async (events, ...otherArguments) => {
    pause.eventCount += events.length;
    await (events.length > 0 && promise);
    return applyEvents(events, ...otherArguments);
  };
  return pause;
}

test('a device that applies a lost event after its next `ready` frame notices the restore', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await syncDevices(groupId, [alice, bob]);
  const dumpPath = await createBackup();
  const pause = pauseApplying(bob);
  await alice.sendText(groupId, 'lost');
  await waitUntil(() => pause.eventCount > 0);
  await restoreBackup(dumpPath);
  bob.setOnline(true);
  await bob.waitUntil(({ socket }) => socket.isConnected());

  pause.resume();
  await bob.session.logSync.waitUntilSynced(groupId);
  expect(listNotices(bob, groupId, 'log_restored')).toHaveLength(1);
});

test('a device that applies a lost admission after its next `ready` frame notices the restore', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  await connectDevices(alice, carol);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const dumpPath = await createBackup();
  const pause = pauseApplying(carol);
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await waitUntil(() => pause.eventCount > 0);
  await restoreBackup(dumpPath);
  carol.setOnline(true);
  await carol.waitUntil(({ socket }) => socket.isConnected());

  pause.resume();
  await carol.session.logSync.waitUntilSynced(groupId);
  expect(listNotices(carol, groupId, 'log_restored')).toHaveLength(1);
});

test('a device that stopped before its lost admission applies the upload below its cursor', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  await connectDevices(alice, carol);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const dumpPath = await createBackup();
  for (let index = 0; index < 10; index++) {
    await alice.sendText(groupId, 'lost');
  }
  await alice.session.groups.promoteMember(groupId, bob.userId);
  const lastSequence = alice.session.conversations.getCursorSequence(groupId);
  const { logApplier } = carol.session;
  const { applyEvents } = logApplier;
  logApplier.applyEvents = async events => {
    await applyEvents(events.filter(event => event.sequence <= lastSequence));
    await new Promise(() => {});
  };
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await carol.waitUntil(({ conversations }) =>
    conversations.isGroupAdmin(groupId, bob.userId),
  );
  await restoreBackup(dumpPath);
  await carol.restartApp();
  carol.setOnline(true);
  await carol.waitUntil(({ socket }) => socket.isConnected());

  await reconnectDevices(groupId, [alice]);
  await waitForMembers(carol, groupId, [alice, bob, carol]);
  await expectWorkingConversation(groupId, [alice, carol]);
});

test("a lost direct conversation whose inviter's key was never pinned is replaced for the inviter's new device", async () => {
  const phone = generatePhone();
  const alice = await createDevice('Alice', phone);
  const bob = await createDevice('Bob');
  const dumpPath = await createBackup();
  const lostInvite = await bob.session.contacts.createInvite();
  bob.setOnline(false);
  await alice.session.contacts.redeemInvite(lostInvite.code);
  const lostId = await alice.session.directConversations.openDirectConversation(
    bob.userId,
  );
  await restoreBackup(dumpPath);
  await reconnectDevices(lostId, [alice, bob]);
  const newAlice = await createDevice('Alice', phone);

  const { code } = await bob.session.contacts.createInvite();
  await newAlice.session.contacts.redeemInvite(code);
  const conversationId = await newAlice.waitUntil(({ directConversations }) =>
    directConversations.findDirectConversation(bob.userId),
  );
  await expectWorkingConversation(conversationId, [newAlice, bob]);
});

test('a lost setting whose sender missed its commit applies again after a later change', async () => {
  const members = await createDevices('Alice', 'Bob');
  const [alice, bob] = members;
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const getExpiryDays = ({ session }) =>
    session.conversationSettings.getSettings(groupId).expiryDays;
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await syncDevices(groupId, members);
  const dumpPath = await createBackup();
  pauseApplying(alice);
  alice.session.composer.sendAction(groupId, {
    kind: 'set_expiry',
    expiryDays: 7,
  });
  await bob.waitUntil(() => getExpiryDays(bob) === 7);
  await restoreBackup(dumpPath);
  await alice.restartApp();
  await reconnectDevices(groupId, [bob]);
  await createActionSender(groupId, [bob])(bob, {
    kind: 'set_expiry',
    expiryDays: 30,
  });

  await reconnectDevices(groupId, [alice]);
  await syncDevices(groupId, members);
  expect(members.map(getExpiryDays)).toEqual([7, 7]);
});

test('actions on a lost message are repeated or reported when its sender sends it again', async () => {
  const members = await createDevices('Alice', 'Bob');
  const [alice, bob] = members;
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await syncDevices(groupId, members);
  const dumpPath = await createBackup();
  pauseApplying(alice);
  const messageId = alice.session.tasks.sendTask(
    { conversationId: groupId, caseId: null },
    { text: 'Give gentamicin' },
  );
  const task = await bob.waitForMessage(groupId, messageId);
  await restoreBackup(dumpPath);
  await alice.restartApp();
  await reconnectDevices(groupId, [bob]);
  bob.session.tasks.completeTask(task);
  await createActionSender(groupId, [bob])(bob, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '👍',
    revision: 0,
  });

  await reconnectDevices(groupId, [alice]);
  await syncDevices(groupId, members);
  await syncDevices(groupId, members);
  expect(
    alice.session.timelines.findMessage(groupId, messageId).reactions,
  ).toMatchObject({ [bob.userId]: { emoji: '👍' } });
  expect(listNotices(bob, groupId, 'action_dropped')).toMatchObject([
    { reason: 'not_delivered', targetMessageId: messageId },
  ]);
});

test('a failed deletion is still shown as failed after a restore', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const message = await bob.sendText(groupId, 'Wrong patient');
  const dumpPath = await createBackup();
  bob.setOnline(false);
  bob.session.messageDeletion.deleteForEveryone(message);
  await alice.session.groups.closeGroup(groupId);
  await reconnectDevices(groupId, [bob]);
  await bob.waitForDeliveryState(message, 'failed');
  await alice.session.groups.leaveGroup(groupId);
  await reconnectDevices(groupId, [bob]);
  await restoreBackup(dumpPath);

  await reconnectDevices(groupId, [bob]);
  expect(listNotices(bob, groupId, 'log_restored')).toHaveLength(1);
  expect(bob.session.delivery.getDeliveryStatus(message).state).toBe('failed');
});
