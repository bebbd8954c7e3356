import { queueCase } from '../../dev/headless/clinical';
import { connectDevices, createGroup } from '../../dev/headless/scenarios';
import { correctCase } from '../../src/services/features/cases/caseCorrections';
import { shareCaseAgain } from '../../src/services/features/cases/caseSharing';
import { createAlertIndex } from '../../src/services/features/notifications/alertIndex';
import { MIN_SOUND_INTERVAL_MS } from '../../src/services/features/notifications/systemAlerts';
import { StorageWriteError } from '../../src/services/infrastructure/runtime/errors';
import { MUTED_INDEFINITELY } from '../../src/services/messaging/conversationList/chatList';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createDevice, createPair } = setUpTestDevices();

const stripIsolates = text => text.replace(/[\u2066-\u2069]/g, '');

/** Alice is the recipient, and her app is in the background. */
async function createScenario(preferences = {}, options = {}) {
  const pair = await createPair(options);
  const { alice, bob, conversationId } = pair;
  alice.session.preferences.updatePreferences(preferences);
  alice.platform.appLifecycle.setState('background');

  async function getSystemState() {
    await alice.session.notifications.syncSystemAlerts();
    return alice.platform.systemNotifications.getState();
  }

  return {
    ...pair,
    getSystemState,
    listBodies: async () =>
      (await getSystemState()).notifications.map(({ body }) =>
        stripIsolates(body),
      ),
    async receiveText(text, sendOptions = {}, targetId = conversationId) {
      const { messageId } = await bob.sendText(targetId, text, sendOptions);
      const message = await alice.waitForMessage(targetId, messageId);
      await getSystemState();
      return message;
    },
    async receiveAction(action) {
      bob.session.composer.sendAction(conversationId, action);
      await bob.syncConversation(conversationId);
      await alice.syncConversation(conversationId);
    },
  };
}

test('a message posts one content-free notification with sound and badge, and reading removes both', async () => {
  const { alice, bob, conversationId } = await createScenario();
  const { getState } = alice.platform.systemNotifications;
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await waitUntil(() => getState().badgeCount === 1);
  expect(getState()).toMatchObject({
    playedSounds: ['normal'],
    reminder: null,
  });
  expect(getState().notifications).toEqual([
    {
      id: conversationId,
      channel: 'normal',
      title: 'Wardline',
      body: 'New message',
      messages: [],
      isSilent: false,
    },
  ]);

  alice.platform.appLifecycle.setState('active');
  alice.readTimeline(conversationId);
  await waitUntil(() => getState().badgeCount === 0);
  expect(getState()).toMatchObject({
    notifications: [],
    playedSounds: ['normal'],
  });
});

test('the preference for banner previews puts no content in a system notification', async () => {
  const { alice, bob, receiveText, getSystemState, listBodies } =
    await createScenario({ arePreviewsEnabled: true });
  await receiveText('Bed 4: potassium 6.8');
  await createGroup(bob, 'Ward 7', [alice]);
  expect((await listBodies()).sort()).toEqual([
    'New message',
    'You were added to a group',
  ]);
  expect(JSON.stringify(await getSystemState())).not.toMatch(
    /Bob|potassium|Ward 7/,
  );
});

test('a preview follows a correction, a deletion, the preference and a block', async () => {
  const { alice, bob, receiveText, receiveAction, getSystemState, listBodies } =
    await createScenario({ areSystemPreviewsEnabled: true });
  const listLines = async () =>
    (await getSystemState()).notifications.flatMap(({ messages }) =>
      messages.map(({ senderName, text }) => `${senderName}: ${text}`),
    );
  const dose = await receiveText('Give 50 mg');
  const mistake = await receiveText('Wrong patient');
  expect(await listLines()).toEqual(['Bob: Give 50 mg', 'Bob: Wrong patient']);

  const soundCount = (await getSystemState()).playedSounds.length;
  alice.platform.clock.advanceTime(MIN_SOUND_INTERVAL_MS);
  await receiveAction({ kind: 'delete', targetMessageId: mistake.messageId });
  expect(await listLines()).toEqual(['Bob: Give 50 mg']);
  expect((await getSystemState()).playedSounds).toHaveLength(soundCount);
  await receiveAction({
    kind: 'edit',
    targetMessageId: dose.messageId,
    text: 'Give 5 mg',
  });
  expect(await listLines()).toEqual(['Bob: Corrected · Give 5 mg']);
  expect((await getSystemState()).playedSounds).toHaveLength(soundCount + 1);

  alice.session.preferences.updatePreferences({
    areSystemPreviewsEnabled: false,
  });
  expect([await listLines(), await listBodies()]).toEqual([
    [],
    ['New message'],
  ]);
  await alice.session.contacts.setBlocked(bob.userId, true);
  expect(await getSystemState()).toMatchObject({
    notifications: [],
    badgeCount: 0,
  });
});

test('an urgent message bypasses mute, and repeats after the process ends and after reading, until it is acknowledged', async () => {
  const { alice, conversationId, receiveText, getSystemState } =
    await createScenario();
  alice.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
  await receiveText('Routine');
  expect(await getSystemState()).toMatchObject({
    notifications: [],
    playedSounds: [],
    badgeCount: 0,
  });
  const message = await receiveText('Come now', { isUrgent: true });
  alice.stopApp();
  alice.platform.clock.advanceTime(60_000);
  expect(alice.platform.systemNotifications.getRepetitionCount()).toBe(2);

  await alice.restartApp();
  expect(await getSystemState()).toMatchObject({
    notifications: [{ channel: 'urgent', body: 'Urgent message and 1 more' }],
    playedSounds: ['urgent'],
  });
  alice.readTimeline(conversationId);
  expect(await getSystemState()).toMatchObject({
    notifications: [],
    reminder: { intervalSeconds: 30 },
    badgeCount: 1,
  });
  alice.setOnline(false);
  alice.session.urgency.acknowledgeMessage(message);
  expect(await getSystemState()).toMatchObject({
    reminder: null,
    badgeCount: 0,
  });
});

test('the correction of a case alerts once, however often the case was shared', async () => {
  const { alice, bob, conversationId, getSystemState, receiveText } =
    await createScenario({ areSystemPreviewsEnabled: true });
  const ref = await queueCase(bob, conversationId, { title: 'Bed 4' });
  for (let index = 0; index < 4; index++) {
    await bob.syncConversation(conversationId);
    await shareCaseAgain(bob.session, ref);
  }
  await receiveText('Stop heparin');
  const { details } = bob.session.cases.findCaseMessage(ref).content;
  correctCase(bob.session, ref, { ...details, title: 'Bed 14' });
  await bob.syncConversation(conversationId);
  await alice.syncConversation(conversationId);

  const { messages } = (await getSystemState()).notifications.find(
    ({ id }) => id === conversationId,
  );
  expect(messages.slice(-2).map(({ text }) => text)).toEqual([
    'Stop heparin',
    expect.stringContaining('Bed 14'),
  ]);
});

test('a silenced message stays silent when a later one is withdrawn, and repeats again when it is corrected', async () => {
  const { alice, receiveText, receiveAction, getSystemState } =
    await createScenario();
  const isRepeating = async () => (await getSystemState()).reminder !== null;
  const first = await receiveText('Bed 4', { isUrgent: true });
  await alice.platform.systemNotifications.stopReminder();
  const second = await receiveText('Bed 5', { isUrgent: true });
  expect(await isRepeating()).toBe(true);
  await receiveAction({
    kind: 'withdraw_urgency',
    targetMessageId: second.messageId,
  });
  expect(await isRepeating()).toBe(false);
  await receiveAction({
    kind: 'edit',
    targetMessageId: first.messageId,
    text: 'Bed 14',
  });
  expect(await isRepeating()).toBe(true);
});

test('an open app plays a sound instead, which the preference and the visible timeline suppress unless it is urgent', async () => {
  const { alice, conversationId, receiveText, getSystemState } =
    await createScenario({ areInAppSoundsEnabled: false });
  const { notifications, preferences } = alice.session;
  alice.platform.appLifecycle.setState('active');
  await receiveText('Sounds disabled');
  preferences.updatePreferences({ areInAppSoundsEnabled: true });
  notifications.setVisibleTimeline({ conversationId, caseId: null });
  await receiveText('On screen');
  expect((await getSystemState()).playedSounds).toEqual([]);
  await receiveText('Come now', { isUrgent: true });
  notifications.setVisibleTimeline(null);
  alice.platform.clock.advanceTime(MIN_SOUND_INTERVAL_MS);
  await receiveText('Elsewhere');
  alice.platform.appLifecycle.setState('background');
  expect(await getSystemState()).toMatchObject({
    notifications: [],
    playedSounds: ['urgent', 'normal'],
  });
});

test('an alert that one process could not post is posted by the next, and a dismissed one is not', async () => {
  let isBlocked = false;
  const { alice, bob, conversationId, listBodies } = await createScenario(
    {},
    {
      overridePlatform({ appLifecycle, systemNotifications }) {
        appLifecycle.setState('background');
        return {
          systemNotifications: {
            ...systemNotifications,
            listNotificationIds: () =>
              isBlocked
                ? new Promise(() => {})
                : systemNotifications.listNotificationIds(),
          },
        };
      },
    },
  );
  isBlocked = true;
  const { messageId } = await bob.sendText(conversationId, 'Result');
  await alice.waitForMessage(conversationId, messageId);
  alice.stopApp();
  isBlocked = false;
  await alice.restartApp({ shouldUnlock: false });
  expect(await listBodies()).toEqual(['New message']);
  await alice.platform.systemNotifications.removeNotification(conversationId);
  await alice.restartApp({ shouldUnlock: false });
  expect(await listBodies()).toEqual([]);
});

test('a wake whose sync fails posts a notification', async () => {
  const { alice, conversationId, listBodies } = await createScenario();
  alice.setOnline(false);
  void alice.platform.pushChannel.fireWake(conversationId);
  await waitUntil(async () => (await listBodies())[0] === 'New message');
  alice.setOnline(true);
  await alice.syncConversation(conversationId);
  expect(await listBodies()).toEqual([]);
});

test('a wake on a full disk posts a notification, which sounds once', async () => {
  const { alice, bob, conversationId, getSystemState, listBodies } =
    await createScenario(
      {},
      {
        overridePlatform: ({ crashReporter }) => ({
          crashReporter: {
            ...crashReporter,
            reportError: error =>
              error instanceof StorageWriteError ||
              crashReporter.reportError(error),
          },
        }),
      },
    );
  alice.disk.setWriteHook(() => {
    throw new Error('write failed: the disk is full');
  });
  await bob.sendText(conversationId, 'Result');
  await alice.platform.pushChannel.fireWake(conversationId);
  await waitUntil(async () => (await listBodies()).length > 0);
  const { playedSounds } = await getSystemState();
  alice.platform.clock.advanceTime(MIN_SOUND_INTERVAL_MS);
  expect(await getSystemState()).toMatchObject({
    notifications: [{ body: 'New message' }],
    playedSounds,
  });
});

test('later messages evict an alert whose change of state a full disk has rejected', async () => {
  const { session, disk } = await createDevice('Alice');
  const alertIndex = createAlertIndex(session);
  const addAlert = messageId =>
    alertIndex.addMessageAlert({ conversationId: 'chat', messageId });
  addAlert('earlier');
  const [{ alertId }] = alertIndex.listAlerts();
  disk.setWriteHook(() => {
    throw new Error('write failed: the disk is full');
  });
  alertIndex.updateStates(new Map([[alertId, 'announced']]));
  disk.setWriteHook(null);

  const messageIds = ['a', 'b', 'c', 'd', 'e'];
  messageIds.forEach(addAlert);
  expect(alertIndex.listAlerts().map(({ source }) => source.messageId)).toEqual(
    messageIds,
  );
});

test('a connection request and an admission to a group alert until they are handled', async () => {
  const { alice, bob, listBodies } = await createScenario();
  const { contacts, notifications, preferences } = alice.session;
  const carol = await createDevice('Carol');
  const { connectionId } = await carol.session.contacts.requestConnection(
    alice.userId,
  );
  await waitUntil(async () => (await listBodies()).length === 1);
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  await createGroup(alice, 'Own group', [bob]);
  expect((await listBodies()).sort()).toEqual([
    'New connection request',
    'You were added to a group',
  ]);
  preferences.updatePreferences({ areSystemPreviewsEnabled: true });
  expect((await listBodies()).sort()).toEqual([
    'Bob added you to Ward 7',
    'Carol wants to connect',
  ]);

  await contacts.acceptRequest(connectionId);
  alice.platform.appLifecycle.setState('active');
  notifications.setVisibleTimeline({ conversationId: groupId, caseId: null });
  expect(await listBodies()).toEqual([]);
});

test('a tap resolves only to a timeline that exists', async () => {
  const { alice, conversationId } = await createScenario();
  const targets = [];
  alice.session.notifications.onNotificationTap(target => targets.push(target));
  [conversationId, 'requests', 'unknown', `${conversationId}/unknown`].forEach(
    alice.platform.systemNotifications.tapNotification,
  );
  expect(targets).toEqual([
    { conversationId, caseId: null },
    'requests',
    null,
    null,
  ]);
});

test('a wipe removes every notification, the reminder and the badge', async () => {
  const { alice, receiveText, getSystemState } = await createScenario({
    areSystemPreviewsEnabled: true,
  });
  const carol = await createDevice('Carol');
  const otherId = await connectDevices(alice, carol);
  await carol.sendText(otherId, 'Handover');
  await alice.syncConversation(otherId);
  await receiveText('Come now', { isUrgent: true });
  expect(await getSystemState()).toMatchObject({
    notifications: [{}, {}],
    badgeCount: 2,
  });
  await alice.services.sessionManager.signOut('signed_out');
  expect(alice.platform.systemNotifications.getState()).toMatchObject({
    notifications: [],
    reminder: null,
    badgeCount: 0,
  });
});
