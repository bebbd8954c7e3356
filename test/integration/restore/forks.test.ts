import { DAY_MS } from '@wardline/protocol';
import {
  connectDevices,
  createGroup,
  registerDevice,
} from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { generatePhone } from '../../support/apiAccount';
import {
  expectWorkingConversation,
  listNotices,
  reconnectDevices,
  setUpRestorableServer,
  waitForMembers,
} from './support';

const {
  server,
  createDevices,
  advanceServerTime,
  createBackup,
  restoreBackup,
} = setUpRestorableServer();

const getChain = (device, conversationId) =>
  device.session.conversations.chains.get(conversationId);

async function sendAndAwaitRotation(device, conversationId, text, epoch) {
  await device.sendText(conversationId, text);
  await device.waitUntil(() => getChain(device, conversationId).epoch > epoch);
}

test.each(['direct', 'group'])(
  'a %s conversation continues after two automatic rotations fork its chain',
  async kind => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await (kind === 'direct'
      ? connectDevices(alice, bob)
      : createGroup(alice, 'Ward 7', [bob]));
    advanceServerTime(8 * DAY_MS);
    await reconnectDevices(conversationId, [alice, bob]);
    const dumpPath = await createBackup();
    bob.setOnline(false);
    await sendAndAwaitRotation(alice, conversationId, 'lost', 1);
    await restoreBackup(dumpPath);
    await reconnectDevices(conversationId, [bob]);
    await sendAndAwaitRotation(bob, conversationId, 'first', 1);

    await reconnectDevices(conversationId, [alice]);
    await expectWorkingConversation(conversationId, [alice, bob]);
    expect(alice.listTexts(conversationId)[0]).toBe('lost');
    // Alice rotated before she sent.
    expect(alice.listMessages(conversationId).at(-2).position.epoch).toBe(3);
    expect(listNotices(alice, conversationId, 'branch_adopted')).toEqual([]);
  },
);

test('a lost message keeps the recipients of its abandoned branch', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  await connectDevices(alice, carol);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  const message = await alice.sendText(groupId, 'lost');
  await restoreBackup(dumpPath);
  await reconnectDevices(groupId, [bob]);
  await bob.session.keyRotation.rotateKey(groupId);

  await reconnectDevices(groupId, [alice]);
  expect(listNotices(alice, groupId, 'branch_adopted')).toHaveLength(1);
  expect(alice.session.delivery.listRecipients(message)).toEqual(
    [bob, carol].map(({ userId }) => ({ userId, state: 'not_delivered' })),
  );
});

test('an admin repeats a lost removal, and no device that saw it sends before then', async () => {
  const [alice, bob, carol, dan, erin] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dan',
    'Erin',
  );
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol, dan, erin]);
  const dumpPath = await createBackup();
  [carol, dan, erin].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await bob.syncConversation(groupId);
  await restoreBackup(dumpPath, { hasAuditCopies: false });
  await reconnectDevices(groupId, [carol, dan, erin]);
  await erin.session.groups.leaveGroup(groupId);

  const messageId = bob.queueText(groupId, 'not for Carol');
  await reconnectDevices(groupId, [bob]);
  expect(listNotices(bob, groupId, 'branch_adopted')).toHaveLength(1);
  await bob.restartApp();
  await reconnectDevices(groupId, [bob]);
  expect(bob.session.composer.getSendRestriction(groupId)).toBe(
    'recipient_unconfirmed',
  );
  expect(bob.session.timelines.findMessage(groupId, messageId)).toBeUndefined();
  // Dan's message could have confirmed state that Carol's second one changes.
  for (const sender of [carol, dan, carol]) {
    const message = await sender.sendText(groupId, 'earlier');
    await bob.waitForMessage(groupId, message.messageId);
  }
  expect(listNotices(bob, groupId, 'key_missing')).toHaveLength(2);

  await reconnectDevices(groupId, [alice]);
  await dan.waitForMessage(groupId, messageId);
  await waitForMembers(carol, groupId, [alice, bob, dan]);
  await expectWorkingConversation(groupId, [alice, bob, dan]);
  expect(dan.listTexts(groupId)).toContain('not for Carol');
  expect(carol.listTexts(groupId)).toEqual(Array(3).fill('earlier'));
});

test('a removed admin that forks the chain is removed again, with the member that it admitted', async () => {
  const [alice, bob, carol, dan] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dan',
  );
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await alice.session.groups.promoteMember(groupId, carol.userId);
  await connectDevices(carol, dan);
  const dumpPath = await createBackup();
  carol.setOnline(false);
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await bob.syncConversation(groupId);
  await restoreBackup(dumpPath, { hasAuditCopies: false });
  await reconnectDevices(groupId, [carol]);
  await carol.session.groups.addMembers(groupId, [dan.userId]);
  await carol.sendText(groupId, 'from a removed admin');
  await carol.session.groups.leaveGroup(groupId);

  const messageId = bob.queueText(groupId, 'not for Dan');
  await reconnectDevices(groupId, [dan, bob]);
  expect(bob.session.conversations.listExcludedUserIds(groupId)).toEqual([
    dan.userId,
  ]);
  const rejected = await dan.sendText(groupId, 'from an excluded member');
  await bob.waitForMessage(groupId, rejected.messageId);
  expect(bob.session.gaps.listGaps(groupId).at(-1).endPosition.sequence).toBe(
    rejected.position.sequence,
  );
  await reconnectDevices(groupId, [alice]);
  await alice.waitForMessage(groupId, messageId);
  await waitForMembers(dan, groupId, [alice, bob]);
  expect(dan.listTexts(groupId)).toEqual([
    'from a removed admin',
    'from an excluded member',
  ]);
  expect(bob.listTexts(groupId)).not.toContain('from a removed admin');
  await expectWorkingConversation(groupId, [alice, bob]);
});

test('a lost demotion is uploaded like any other control event', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await alice.session.groups.promoteMember(groupId, bob.userId);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  await alice.session.groups.demoteMember(groupId, bob.userId);
  await restoreBackup(dumpPath);

  await reconnectDevices(groupId, [alice, bob]);
  expect(bob.session.conversations.isGroupAdmin(groupId, bob.userId)).toBe(
    false,
  );
});

test('a device repeats its own lost departure, which hands over the group', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  carol.setOnline(false);
  await alice.session.groups.leaveGroup(groupId);
  await bob.syncConversation(groupId);
  await restoreBackup(dumpPath, { hasAuditCopies: false });
  await reconnectDevices(groupId, [carol]);
  await carol.session.groups.leaveGroup(groupId);

  await reconnectDevices(groupId, [bob, alice]);
  expect(listNotices(bob, groupId, 'branch_adopted')).toHaveLength(1);
  await waitForMembers(bob, groupId, [bob]);
  await expectWorkingConversation(groupId, [bob]);
});

test('a member whose admission is lost keeps its history, is told, and can be added again', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await connectDevices(alice, carol);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  // The lost admission has a higher epoch than the repeated one.
  for (let index = 0; index < 6; index++) {
    await alice.session.submitControlChange(groupId, () => ({}));
  }
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await waitForMembers(carol, groupId, [alice, bob, carol]);
  const { messageId } = await carol.sendText(groupId, '50 mg');
  const correctText = async text => {
    carol.session.composer.sendAction(groupId, {
      kind: 'edit',
      targetMessageId: messageId,
      text,
    });
    await carol.syncConversation(groupId);
    await alice.syncConversation(groupId);
  };
  await correctText('15 mg');
  await restoreBackup(dumpPath);
  await reconnectDevices(groupId, [bob]);
  await bob.session.groups.leaveGroup(groupId);

  await reconnectDevices(groupId, [carol, alice]);
  const { composer, conversationDeletion } = carol.session;
  expect(composer.getSendRestriction(groupId)).toBe('not_member');
  expect(conversationDeletion.isConversationDeletable(groupId)).toBe(true);
  expect(listNotices(carol, groupId, 'admission_lost')).toHaveLength(1);
  expect(carol.listTexts(groupId)).toEqual(['15 mg']);

  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await carol.waitUntil(({ conversations }) => conversations.isMember(groupId));
  await correctText('5 mg');
  expect(alice.listTexts(groupId)).toEqual(['5 mg']);
  await expectWorkingConversation(groupId, [alice, carol]);
});

test('a lost direct conversation gives way to the one that the peer has started since', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const aliceInvite = await alice.session.contacts.createInvite();
  const bobInvite = await bob.session.contacts.createInvite();
  const dumpPath = await createBackup();
  bob.setOnline(false);
  await alice.session.contacts.redeemInvite(bobInvite.code);
  const openConversation = (device, peer) =>
    device.session.directConversations.openDirectConversation(peer.userId);
  const lostId = await openConversation(alice, bob);
  const lostMessage = await alice.sendText(lostId, 'history');
  await restoreBackup(dumpPath);
  bob.setOnline(true);
  await bob.session.contacts.redeemInvite(aliceInvite.code);
  const conversationId = await openConversation(bob, alice);

  await reconnectDevices(lostId, [alice]);
  expect(alice.session.composer.getSendRestriction(lostId)).toBe('not_member');
  await alice.waitForDeliveryState(lostMessage, 'not_delivered');
  expect(await openConversation(alice, bob)).toBe(conversationId);
  await expectWorkingConversation(conversationId, [alice, bob]);
});

test('a device keeps the replaced prekey that a restored server has offered again', async () => {
  const [alice] = await createDevices('Alice');
  const { prekeys, serverClock } = alice.session;
  const { prekeyId } = await prekeys.getCurrentPrekey();
  await prekeys.replacePrekey();
  const replacedAt = serverClock.getEstimateMs();
  await prekeys.maintainPrekeys(null, replacedAt);

  await prekeys.maintainPrekeys(prekeyId, replacedAt + 8 * DAY_MS);
  expect(await prekeys.findPrivateKey(prekeyId)).not.toBeNull();
  await prekeys.maintainPrekeys(null, replacedAt + 16 * DAY_MS);
  expect(await prekeys.findPrivateKey(prekeyId)).toBeNull();
});

test('a device whose registration was incomplete in the backup is told that it is not recognised', async () => {
  let dumpPath;
  const device = await registerDevice(server, {
    fullName: 'Alice',
    phone: generatePhone(),
    overridePlatform: ({ transport }) => ({
      transport: {
        ...transport,
        async sendRequest(request) {
          if (String(request.body).includes('identityPublicKey')) {
            dumpPath ??= await createBackup();
          }
          return transport.sendRequest(request);
        },
      },
    }),
  });
  await restoreBackup(dumpPath);

  const { socket } = device.session;
  await device.waitUntil(
    () => socket.getStatus() === 'unauthenticated',
    20_000,
  );
  await expect(socket.waitUntilConnected()).rejects.toBeDefined();
  device.stopApp();
});

test('a former member whose admission and removal were lost can be added again below its cursor', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  await connectDevices(alice, carol);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const { groups } = alice.session;
  const dumpPath = await createBackup();
  await groups.addMembers(groupId, [carol.userId]);
  for (let index = 0; index < 15; index++) {
    await alice.sendText(groupId, 'lost');
  }
  await groups.removeMembers(groupId, [carol.userId]);
  await waitForMembers(carol, groupId, [alice, bob]);
  await restoreBackup(dumpPath);
  carol.setOnline(true);
  await carol.waitUntil(({ socket }) => socket.isConnected());

  await reconnectDevices(groupId, [alice, bob]);
  await groups.addMembers(groupId, [carol.userId]);
  await waitForMembers(carol, groupId, [alice, bob, carol]);
  await expectWorkingConversation(groupId, [alice, bob, carol]);
});

test('a member whose admission and removal are on an abandoned branch can be added again', async () => {
  const [alice, bob, carol, dan] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dan',
  );
  await connectDevices(alice, dan);
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const { groups } = alice.session;
  const dumpPath = await createBackup();
  [carol, dan].forEach(device => device.setOnline(false));
  await groups.addMembers(groupId, [dan.userId]);
  await groups.removeMembers(groupId, [dan.userId]);
  await bob.syncConversation(groupId);
  await restoreBackup(dumpPath);
  await reconnectDevices(groupId, [carol]);
  await carol.session.groups.leaveGroup(groupId);
  await reconnectDevices(groupId, [alice, bob]);
  await expectWorkingConversation(groupId, [alice, bob]);

  await groups.addMembers(groupId, [dan.userId]);
  await reconnectDevices(groupId, [dan]);
  await expectWorkingConversation(groupId, [alice, bob, dan]);
});

test('a former member does not upload a group that retention has deleted', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await bob.session.groups.leaveGroup(groupId);
  await alice.session.groups.leaveGroup(groupId);
  advanceServerTime(91 * DAY_MS);
  await runRetention(server.context);

  await reconnectDevices(groupId, [bob]);
  const { rowCount } = await server.context.pool.query(
    'select from conversations where id = $1',
    [groupId],
  );
  expect(rowCount).toBe(0);
  expect(listNotices(bob, groupId, 'log_restored')).toEqual([]);
});

test('a device detects a fork although retention has deleted the event at its cursor', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  await alice.session.submitControlChange(conversationId, () => ({}));
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, [bob]);
  await bob.sendText(conversationId, 'first');
  await bob.sendText(conversationId, 'second');
  await bob.session.submitControlChange(conversationId, () => ({}));
  advanceServerTime(91 * DAY_MS);
  await runRetention(server.context);

  await reconnectDevices(conversationId, [alice]);
  await expectWorkingConversation(conversationId, [alice, bob]);
});
