import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { listAcknowledgements } from '../../../src/services/features/urgency/acknowledgements';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  DELIVERY_TIMEOUT_MS,
} from '../../../src/services/features/urgency/senderAlerts';
import { MUTED_INDEFINITELY } from '../../../src/services/messaging/conversationList/chatList';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { setUpClinicalTests } from './support';

const { createWard, createPair, createDevice, advanceTime } =
  setUpClinicalTests();

function queueUrgent(device, conversationId, text = 'Potassium 6.8') {
  return {
    conversationId,
    messageId: device.queueText(conversationId, text, { isUrgent: true }),
  };
}

const sendAction = (device, { conversationId, messageId }, action) =>
  device.session.composer.sendAction(conversationId, {
    targetMessageId: messageId,
    ...action,
  });
const listPendingTexts = device =>
  device.session.urgency
    .listUnacknowledged()
    .map(message => message.content.text);
const acknowledgeAll = ({ session: { urgency } }) =>
  urgency.listUnacknowledged().forEach(urgency.acknowledgeMessage);
const waitForAlert = (device, kind, userIds) =>
  device.waitUntil(({ urgency }) =>
    urgency
      .listSenderAlerts()
      .find(
        alert => alert.kind === kind && `${alert.userIds}` === `${userIds}`,
      ),
  );
const waitForNoAlerts = device =>
  device.waitUntil(({ urgency }) => urgency.listSenderAlerts().length === 0);

test('an urgent message bypasses mute and stays, through reading and a restart, until it is acknowledged', async () => {
  const { alice, bob, carol, members, conversationId, syncOnlineMembers } =
    await createWard();
  bob.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
  const ref = queueUrgent(alice, conversationId);
  await bob.waitUntil(
    ({ notifications }) => notifications.getBanner(false, false)?.isUrgent,
  );
  await syncOnlineMembers();
  bob.readTimeline(conversationId);
  await bob.restartApp();
  expect(members.map(listPendingTexts)).toEqual([
    [],
    ['Potassium 6.8'],
    ['Potassium 6.8'],
  ]);

  acknowledgeAll(bob);
  expect(listPendingTexts(bob)).toEqual([]);
  await syncOnlineMembers();
  await alice.waitUntil(session => {
    const states = Object.fromEntries(
      listAcknowledgements(session, session.timelineReader.getMessage(ref)).map(
        ({ userId, state }) => [userId, state],
      ),
    );
    return (
      states[bob.userId] === 'acknowledged' &&
      states[carol.userId] === 'waiting'
    );
  });
});

test('every device ignores the sender’s own acknowledgement and a withdrawal by anyone else', async () => {
  const { alice, bob, carol, members, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = queueUrgent(bob, conversationId);
  await syncOnlineMembers();
  sendAction(bob, ref, { kind: 'acknowledge', revision: 0 });
  sendAction(alice, ref, { kind: 'withdraw_urgency' });
  sendAction(carol, ref, { kind: 'withdraw_urgency' });
  await syncOnlineMembers();
  for (const device of members) {
    expect(device.session.timelineReader.getMessage(ref).urgency).toEqual({
      acknowledgedAt: {},
      isWithdrawn: false,
    });
  }

  sendAction(bob, ref, { kind: 'withdraw_urgency' });
  await syncOnlineMembers();
  advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS, members);
  expect(members.flatMap(listPendingTexts)).toEqual([]);
  expect(bob.session.urgency.listSenderAlerts()).toEqual([]);
});

test('a correction needs a new acknowledgement, and one for the earlier text does not count', async () => {
  const { alice, bob, carol, members, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = queueUrgent(alice, conversationId, 'Give 10 units');
  await syncOnlineMembers();
  carol.setOnline(false);
  [bob, carol].forEach(acknowledgeAll);
  await syncOnlineMembers();
  sendAction(alice, ref, { kind: 'edit', text: 'Give 6 units' });
  await syncOnlineMembers();
  carol.setOnline(true);
  await syncOnlineMembers();
  expect(members.map(listPendingTexts)).toEqual([
    [],
    ['Give 6 units'],
    ['Give 6 units'],
  ]);

  acknowledgeAll(bob);
  await syncOnlineMembers();
  advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS, members);
  await waitForAlert(alice, 'unacknowledged', [carol.userId]);
});

test('only an admin limits urgent messages, and a sender whose message lost its urgency is notified', async () => {
  const {
    alice,
    bob,
    carol,
    members,
    conversationId,
    syncOnlineMembers,
    addMember,
  } = await createWard();
  const restriction = { kind: 'restrict_urgency', isUrgencyRestricted: true };
  carol.session.composer.sendAction(conversationId, restriction);
  await syncOnlineMembers();
  expect(bob.session.urgency.canSendUrgent(conversationId)).toBe(true);

  bob.setOnline(false);
  queueUrgent(bob, conversationId, 'From a member');
  alice.session.composer.sendAction(conversationId, restriction);
  await syncOnlineMembers();
  await addMember('Dana');
  queueUrgent(alice, conversationId, 'From the admin');
  await syncOnlineMembers();
  bob.setOnline(true);
  await syncOnlineMembers();
  expect(members.map(listPendingTexts)).toEqual([
    [],
    ...Array(3).fill(['From the admin']),
  ]);
  expect(carol.listTexts(conversationId)).toContain('From a member');
  await waitForAlert(bob, 'downgraded', []);
});

test('the sender is alerted at each stage, also after a restart, until the acknowledgement', async () => {
  const { alice, bob, conversationId } = await createPair();
  await bob.session.paging.setPagingEnabled(false);
  alice.setOnline(false);
  bob.setOnline(false);
  queueUrgent(alice, conversationId);
  expect(alice.session.urgency.listSenderAlerts()).toMatchObject([
    { kind: 'not_sent' },
  ]);
  await alice.restartApp();
  alice.session.urgency.dismissSenderAlert(
    await waitForAlert(alice, 'not_sent', [bob.userId]),
  );
  expect(alice.session.urgency.listSenderAlerts()).toEqual([]);

  alice.setOnline(true);
  await alice.syncConversation(conversationId);
  const deliveryAlert = waitForAlert(alice, 'not_delivered', [bob.userId]);
  advanceTime(DELIVERY_TIMEOUT_MS, [alice]);
  await deliveryAlert;
  await alice.restartApp();
  await waitForAlert(alice, 'not_delivered', [bob.userId]);

  bob.setOnline(true);
  await waitForNoAlerts(alice);
  const acknowledgementAlert = waitForAlert(alice, 'unacknowledged', [
    bob.userId,
  ]);
  advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS, [alice]);
  await acknowledgementAlert;
  await alice.restartApp();
  await waitForAlert(alice, 'unacknowledged', [bob.userId]);

  acknowledgeAll(bob);
  await waitForNoAlerts(alice);
});

test('an unsent correction of an acknowledged message alerts the sender', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = queueUrgent(alice, conversationId, 'Give 10 units');
  await syncDevices(conversationId, [alice, bob]);
  acknowledgeAll(bob);
  await syncDevices(conversationId, [alice, bob]);
  alice.setOnline(false);
  sendAction(alice, ref, { kind: 'edit', text: 'Give 6 units' });
  await waitForAlert(alice, 'not_sent', [bob.userId]);
});

test('a discarded or deleted urgent message leaves no alert or banner', async () => {
  const { alice, bob, conversationId } = await createPair();
  alice.setOnline(false);
  const discardedRef = queueUrgent(alice, conversationId);
  alice.session.messageDeletion.deleteForMe(discardedRef);
  expect(await dumpDecryptedRecords(alice.disk.exportSnapshot())).not.toContain(
    discardedRef.messageId,
  );

  alice.setOnline(true);
  sendAction(alice, queueUrgent(alice, conversationId), { kind: 'delete' });
  await syncDevices(conversationId, [alice, bob]);
  advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS, [alice]);
  expect(listPendingTexts(bob)).toEqual([]);
  expect(alice.session.urgency.listSenderAlerts()).toEqual([]);
});

test('a removed member is no longer awaited, and can dismiss the message', async () => {
  const { alice, bob, carol, members, conversationId, syncOnlineMembers } =
    await createWard();
  queueUrgent(alice, conversationId);
  await syncOnlineMembers();
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await carol.waitUntil(({ composer }) =>
    composer.getSendRestriction(conversationId),
  );
  acknowledgeAll(carol);
  expect(listPendingTexts(carol)).toEqual([]);
  expect(carol.session.outbox.listItems(conversationId)).toEqual([]);

  advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS, members);
  await waitForAlert(alice, 'unacknowledged', [bob.userId]);
});

describe('a member whom an urgent message misses', () => {
  const signOut = device =>
    device.services.sessionManager.signOut('signed_out');
  const leaveGroup = (device, conversationId) =>
    device.session.groups.leaveGroup(conversationId);

  test.each([
    ['signed out before it', signOut, false],
    ['left before it', leaveGroup, false],
    ['left without acknowledging', leaveGroup, true],
  ])(
    'is named when the only other member %s',
    async (_name, deactivateMember, isSentFirst) => {
      const [alice, bob] = await Promise.all([
        createDevice('Alice'),
        createDevice('Bob'),
      ]);
      const conversationId = await createGroup(alice, 'Ward 7', [bob]);
      if (isSentFirst) {
        queueUrgent(alice, conversationId);
        await syncDevices(conversationId, [alice, bob]);
      }
      await deactivateMember(bob, conversationId);
      await alice.syncConversation(conversationId);
      if (!isSentFirst) {
        await alice.sendText(conversationId, 'Come now', { isUrgent: true });
      }
      advanceTime(
        isSentFirst ? ACKNOWLEDGEMENT_TIMEOUT_MS : DELIVERY_TIMEOUT_MS,
        [alice],
      );
      await alice.waitUntil(
        ({ urgency }) => urgency.listSenderAlerts().length > 0,
      );
      expect(alice.session.urgency.listSenderAlerts()).toMatchObject([
        { userIds: [bob.userId] },
      ]);
    },
  );

  test('counts as not alerted, also after their new device is confirmed', async () => {
    const { alice, bob, carol, conversationId } = await createWard();
    const { phone } = carol.session.profiles.getAccount();
    await signOut(carol);
    const ref = queueUrgent(alice, conversationId);
    await syncDevices(conversationId, [alice, bob]);
    acknowledgeAll(bob);
    await syncDevices(conversationId, [alice, bob]);
    const { session } = alice;
    const listStates = () =>
      listAcknowledgements(session, session.timelineReader.getMessage(ref));
    const expectedStates = [
      { userId: bob.userId, state: 'acknowledged' },
      { userId: carol.userId, state: 'not_alerted' },
    ];
    expect(listStates()).toMatchObject(expectedStates);

    await createDevice('Carol', { phone });
    await session.approvals.confirmColleague(
      await alice.waitUntil(({ approvals }) => approvals.listRequests()[0]),
    );
    await alice.waitUntil(
      ({ conversations }) =>
        conversations.chains.get(conversationId).members.length === 3,
    );
    expect(listStates()).toMatchObject(expectedStates);
    advanceTime(DELIVERY_TIMEOUT_MS, [alice]);
    await waitForAlert(alice, 'not_delivered', [carol.userId]);
  });
});

test('an urgent message unarchives its conversation, and does not expire until it is acknowledged', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { chatList } = bob.session;
  chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
  chatList.setFlag(conversationId, 'archived', true);
  alice.session.composer.sendAction(conversationId, {
    kind: 'set_expiry',
    expiryDays: 1,
  });
  queueUrgent(alice, conversationId);
  await alice.sendText(conversationId, 'Routine');
  await syncDevices(conversationId, [alice, bob]);
  expect(chatList.hasFlag(conversationId, 'archived')).toBe(false);

  const waitForExpiry = text => {
    advanceTime(DAY_MS + HOUR_MS, [alice, bob]);
    return bob.waitUntil(() => !bob.listTexts(conversationId).includes(text));
  };
  bob.readTimeline(conversationId);
  await waitForExpiry('Routine');
  expect(listPendingTexts(bob)).toEqual(['Potassium 6.8']);
  await bob.restartApp();
  acknowledgeAll(bob);
  await bob.syncConversation(conversationId);
  await waitForExpiry('Potassium 6.8');
});
