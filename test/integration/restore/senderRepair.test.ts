import { DAY_MS } from '@wardline/protocol';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import {
  listNotices,
  reconnectDevices,
  setUpRestorableServer,
} from './support';

const {
  server,
  createDevices,
  advanceServerTime,
  createBackup,
  restoreBackup,
} = setUpRestorableServer();

async function sendAction(device, { conversationId, messageId }, action) {
  const actionId = device.session.composer.sendAction(conversationId, {
    targetMessageId: messageId,
    ...action,
  });
  await device.syncConversation(conversationId);
  return actionId;
}

function sendPoll(device, conversationId, question) {
  return device.waitForMessage(
    conversationId,
    device.session.composer.sendContent(
      { conversationId, caseId: null },
      { kind: 'poll', question, options: ['A', 'B'], isMultipleChoice: false },
    ),
  );
}

async function listStoredIds(conversationId) {
  const { rows } = await server.context.pool.query(
    'select message_id from messages where conversation_id = $1',
    [conversationId],
  );
  return rows.map(row => row.message_id);
}

const getMessage = (device, { conversationId, messageId }) =>
  device.session.timelines.findMessage(conversationId, messageId);

async function restoreAndSync(dumpPath, conversationId, devices) {
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, devices);
  await syncDevices(conversationId, devices);
}

test.each([
  ['', false],
  [' together with a rotation', true],
])(
  'a deletion that is lost%s is sent again under its messageId',
  async (_title, hasRotation) => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await connectDevices(alice, bob);
    const message = await alice.sendText(conversationId, 'wrong patient');
    await bob.syncConversation(conversationId);
    const dumpPath = await createBackup();
    bob.setOnline(false);
    if (hasRotation) {
      await alice.session.submitControlChange(conversationId, () => ({}));
    }
    alice.session.messageDeletion.deleteForEveryone(message);
    const [{ messageId }] = alice.session.outbox.listItems(conversationId);
    await alice.syncConversation(conversationId);
    await alice.restartApp();

    // The second restore loses the repetition.
    await restoreAndSync(dumpPath, conversationId, [alice]);
    await restoreAndSync(dumpPath, conversationId, [alice]);
    await reconnectDevices(conversationId, [bob]);
    expect(bob.listTexts(conversationId)).toEqual(['[deleted]']);
    expect(await listStoredIds(conversationId)).toContain(messageId);
  },
);

test('every order-independent action reaches the member that lacked it, and applies once on the others', async () => {
  const devices = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = devices;
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dose = await alice.sendText(groupId, '50 mg', { isUrgent: true });
  const request = await alice.sendText(groupId, 'Bed 4', { isUrgent: true });
  const openPoll = await sendPoll(alice, groupId, 'Echo?');
  const closedPoll = await sendPoll(alice, groupId, 'CT?');
  await syncDevices(groupId, devices);
  const dumpPath = await createBackup();
  carol.setOnline(false);
  // The repetitions get lower sequences than the originals.
  for (let index = 0; index < 12; index++) {
    await bob.sendText(groupId, 'lost');
  }
  await sendAction(alice, dose, { kind: 'edit', text: '15 mg' });
  await sendAction(alice, dose, { kind: 'edit', text: '5 mg' });
  await sendAction(alice, request, { kind: 'withdraw_urgency' });
  await sendAction(alice, closedPoll, { kind: 'close_poll' });
  await bob.syncConversation(groupId);
  await sendAction(bob, dose, { kind: 'acknowledge', revision: 2 });
  await sendAction(bob, dose, { kind: 'reaction', emoji: '👍', revision: 2 });
  for (const optionIndex of [0, 1]) {
    await sendAction(bob, openPoll, {
      kind: 'vote',
      optionIndexes: [optionIndex],
      profession: 'doctor',
    });
  }
  await alice.syncConversation(groupId);

  await restoreAndSync(dumpPath, groupId, [alice]);
  await reconnectDevices(groupId, [bob, carol]);
  await syncDevices(groupId, devices);
  for (const device of devices) {
    expect(getMessage(device, dose)).toMatchObject({
      content: { text: '5 mg' },
      edit: { earlierRevisions: [{ text: '50 mg' }, { text: '15 mg' }] },
      urgency: { acknowledgedAt: { [bob.userId]: expect.any(Number) } },
      reactions: { [bob.userId]: { emoji: '👍', revision: 2 } },
    });
    expect(getMessage(device, request).urgency.isWithdrawn).toBe(true);
    expect(getMessage(device, closedPoll).isPollClosed).toBe(true);
    expect(getMessage(device, openPoll).votes).toMatchObject({
      [bob.userId]: { optionIndexes: [1] },
    });
    expect(listNotices(device, groupId, 'action_dropped')).toEqual([]);
  }
  expect(carol.listTexts(groupId)).not.toContain('lost');
  await alice.waitForDeliveryState(dose, 'delivered');
});

test('a closed poll counts the votes that preceded its lost closure, and no others', async () => {
  const devices = await createDevices('Alice', 'Bob', 'Carol', 'Dan');
  const [alice, bob, carol, dan] = devices;
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol, dan]);
  const poll = await sendPoll(alice, groupId, 'CT?');
  const vote = { kind: 'vote', optionIndexes: [1], profession: 'doctor' };
  await syncDevices(groupId, devices);
  const dumpPath = await createBackup();
  carol.setOnline(false);
  await sendAction(bob, poll, vote);
  await sendAction(alice, poll, { kind: 'close_poll' });
  await sendAction(dan, poll, vote);

  await restoreAndSync(dumpPath, groupId, [alice]);
  await reconnectDevices(groupId, [bob, dan, carol]);
  await syncDevices(groupId, devices);
  for (const device of devices) {
    const { isPollClosed, votes = {} } = getMessage(device, poll);
    expect([isPollClosed, Object.keys(votes)]).toEqual([true, [bob.userId]]);
  }
});

test('a lost correction precedes a later one that was queued offline', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  bob.setOnline(false);
  const dose = await alice.sendText(conversationId, '50 mg');
  const dumpPath = await createBackup();
  await sendAction(alice, dose, { kind: 'edit', text: '15 mg' });
  alice.setOnline(false);
  alice.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: dose.messageId,
    text: '5 mg',
  });

  await restoreAndSync(dumpPath, conversationId, [alice, bob]);
  expect(getMessage(bob, dose)).toMatchObject({
    content: { text: '5 mg' },
    edit: { earlierRevisions: [{ text: '50 mg' }, { text: '15 mg' }] },
  });
});

test('a lost pin is reported and not sent again, unless every member had received it', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const message = await alice.sendText(conversationId, 'heparin 5000 units');
  const dumpPath = await createBackup();
  await sendAction(alice, message, { kind: 'set_expiry', expiryDays: 7 });
  await alice.waitForDeliveryState(
    await alice.sendText(conversationId, 'received'),
    'delivered',
  );
  bob.setOnline(false);
  const pinId = await sendAction(alice, message, {
    kind: 'pin',
    messageId: message.messageId,
    isPinned: true,
  });

  await restoreAndSync(dumpPath, conversationId, [alice, bob]);
  await reconnectDevices(conversationId, [alice]);
  expect(listNotices(alice, conversationId, 'action_dropped')).toMatchObject([
    { action: 'pin', reason: 'not_delivered' },
  ]);
  expect(await listStoredIds(conversationId)).not.toContain(pinId);
});

test('a retained correction is erased with its message', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  bob.setOnline(false);
  const message = await alice.sendText(conversationId, 'Bed 4');
  const dumpPath = await createBackup();
  const editId = await sendAction(alice, message, {
    kind: 'edit',
    text: 'Bed 4, Mrs Okafor',
  });
  alice.session.messageDeletion.deleteForEveryone(message);
  await alice.syncConversation(conversationId);
  expect(await dumpDecryptedRecords(alice.disk.exportSnapshot())).not.toContain(
    'Okafor',
  );

  await restoreAndSync(dumpPath, conversationId, [alice, bob]);
  expect(await listStoredIds(conversationId)).not.toContain(editId);
  expect(bob.listTexts(conversationId)).toEqual(['[deleted]']);
});

test('a deletion that a member could not decrypt after a lost rotation is sent again', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const message = await bob.sendText(conversationId, 'wrong patient');
  await syncDevices(conversationId, [alice, bob]);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  await alice.session.submitControlChange(conversationId, () => ({}));
  await restoreAndSync(dumpPath, conversationId, [bob]);
  bob.session.messageDeletion.deleteForEveryone(message);
  await bob.syncConversation(conversationId);

  await reconnectDevices(conversationId, [alice]);
  await alice.waitUntil(
    () => getMessage(alice, message).content.kind === 'deleted',
    20_000,
  );
  expect(alice.listTexts(conversationId)).not.toContain('wrong patient');
});

test('a superseded correction that retention has deleted is not sent again without its successor', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const dose = await alice.sendText(conversationId, '50 mg', {
    isUrgent: true,
  });
  await bob.syncConversation(conversationId);
  bob.setOnline(false);
  const supersededId = await sendAction(alice, dose, {
    kind: 'edit',
    text: '15 mg',
  });
  advanceServerTime(100 * DAY_MS);
  await runRetention(server.context);
  await sendAction(alice, dose, { kind: 'edit', text: '5 mg' });
  await reconnectDevices(conversationId, [bob]);
  const dumpPath = await createBackup();
  await alice.sendText(conversationId, 'lost');

  await restoreAndSync(dumpPath, conversationId, [alice, bob]);
  expect(await listStoredIds(conversationId)).not.toContain(supersededId);
});

test.each([
  ['urgent', 0],
  ['normal', 100],
])(
  'a repeated correction of an urgent message has the alert level %s after %d days',
  async (level, dayCount) => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await connectDevices(alice, bob);
    const dose = await alice.sendText(conversationId, '50 mg', {
      isUrgent: true,
    });
    await bob.syncConversation(conversationId);
    bob.setOnline(false);
    const dumpPath = await createBackup();
    const editId = await sendAction(alice, dose, {
      kind: 'edit',
      text: '5 mg',
    });
    advanceServerTime(dayCount * DAY_MS);

    await restoreAndSync(dumpPath, conversationId, [alice, bob]);
    const { rows } = await server.context.pool.query(
      'select alert from messages where message_id = $1',
      [editId],
    );
    expect(rows).toMatchObject([{ alert: { level } }]);
    expect(getMessage(bob, dose).content.text).toBe('5 mg');
  },
);

test('the replacement of an adopted review applies, whatever its changedAt', async () => {
  const devices = await createDevices('Alice', 'Bob');
  const [alice, bob] = devices;
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const dumpPath = await createBackup();
  await alice.sendText(groupId, 'lost');
  await bob.syncConversation(groupId);
  await restoreAndSync(dumpPath, groupId, devices);
  const { composer, conversationSettings } = alice.session;
  const state = { kind: 'shared_state', recipientIds: [bob.userId] };
  const replacesMessageId = composer.sendAction(groupId, {
    ...state,
    isReviewed: true,
  });
  await syncDevices(groupId, devices);

  // As when another manager's earlier state crosses the review.
  conversationSettings.updateSettings(groupId, { expiryDays: 7 });
  conversationSettings.setChangeTime(groupId, 1);
  composer.sendAction(groupId, { ...state, replacesMessageId });
  await syncDevices(groupId, devices);
  expect(bob.session.conversationSettings.getSettings(groupId).expiryDays).toBe(
    7,
  );
});
