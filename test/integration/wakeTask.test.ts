import { DAY_MS } from '@wardline/protocol';
import type { HeadlessDevice } from '../../dev/headless/headlessDevice';
import { createGroup } from '../../dev/headless/scenarios';
import { revokeDevice } from '../../server/src/accounts/operatorService';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createDevice, createPair, getServer } = setUpTestDevices();

const getSession = (device: HeadlessDevice) =>
  device.services.sessionManager.getSession();
const isLocked = (device: HeadlessDevice) =>
  device.services.appStore.getState().lock.isLocked;
const waitForTaskEnd = device => waitUntil(() => !getSession(device));

async function closeScreens(device: HeadlessDevice) {
  const { pushChannel } = device.platform;
  await waitUntil(pushChannel.isConnected);
  device.closeScreens();
  // Outlasts the task of a wake that was deferred in the foreground.
  await pushChannel.fireWake(null);
  await waitForTaskEnd(device);
}

test('a wake delivers a message to a closed app, which stays locked, reads nothing and closes again', async () => {
  const { alice, bob, conversationId } = await createPair();
  await closeScreens(alice);
  const message = await bob.sendText(conversationId, 'Potassium 6.8');
  await bob.waitForDeliveryState(message, 'delivered');
  await waitForTaskEnd(alice);
  expect(isLocked(alice)).toBe(true);
  expect(bob.session.delivery.getDeliveryStatus(message)?.state).toBe(
    'delivered',
  );

  alice.setOnline(false);
  await alice.restartApp();
  expect(alice.listMessages(conversationId)).toMatchObject([
    { messageId: message.messageId, isUnread: true },
  ]);
});

test('a connection request and an admission to a group wake a closed app', async () => {
  const { alice, bob } = await createPair();
  const carol = await createDevice('Carol');
  await closeScreens(alice);
  const wakeIds = [];
  alice.platform.pushChannel.onWake(id => wakeIds.push(id));

  await carol.session.contacts.requestConnection(alice.userId);
  const groupId = bob.session.groups.createGroupId();
  await bob.session.groups.createGroup(groupId, 'Ward 7', [alice.userId]);
  await waitUntil(
    () =>
      wakeIds.includes(null) && wakeIds.includes(groupId) && getSession(alice),
  );
  await waitForTaskEnd(alice);

  alice.setOnline(false);
  await alice.restartApp();
  expect(alice.session.contacts.getContact(carol.userId)?.state).toBe(
    'incoming',
  );
  expect(alice.session.conversations.isMember(groupId)).toBe(true);
});

test("a join request notifies only the code's creator, whose app is closed, until it is decided", async () => {
  const { alice, bob } = await createPair();
  const carol = await createDevice('Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await alice.session.groups.promoteMember(groupId, bob.userId);
  const { code } = await alice.session.groupCodes.createCode({
    conversationIds: [groupId],
    lifetimeMs: DAY_MS,
    maxUseCount: 10,
    placementEndsAt: null,
  });
  const findNotification = ({ platform }) =>
    platform.systemNotifications
      .getState()
      .notifications.find(({ id }) => id === 'joinRequests');
  await closeScreens(alice);

  await carol.session.groupCodes.redeemCode(code);
  await waitUntil(() => findNotification(alice));
  await waitForTaskEnd(alice);
  const request = await bob.waitUntil(
    ({ joinRequests }) => joinRequests.listRequests()[0],
  );
  await bob.session.notifications.syncSystemAlerts();
  expect(findNotification(bob)).toBeUndefined();

  alice.setOnline(false);
  await alice.restartApp();
  await alice.session.notifications.syncSystemAlerts();
  expect(findNotification(alice).body).toBe(
    'Someone is waiting to join your group',
  );
  alice.setOnline(true);
  await bob.session.joinRequests.approveRequests([request]);
  await waitUntil(() => !findNotification(alice));
});

test('screens and a wake task share one session, in either order', async () => {
  const { alice, conversationId } = await createPair();
  const { services, platform } = alice;
  const screenSession = alice.session;
  const firstTask = platform.pushChannel.fireWake(conversationId);
  services.stopServices();
  expect(getSession(alice)).toBe(screenSession);
  expect(isLocked(alice)).toBe(true);
  await firstTask;
  expect(getSession(alice)).toBeNull();

  const sessions = new Set();
  services.appStore.subscribe(() => sessions.add(getSession(alice)));
  await Promise.all([
    platform.pushChannel.fireWake(conversationId),
    services.startServices(),
  ]);
  sessions.delete(null);
  expect(sessions.size).toBe(1);
  expect(isLocked(alice)).toBe(true);
  await alice.sendText(conversationId, 'The session is still open');
});

test('a closed app replaces a token that the server has lost, and wipes when it is revoked', async () => {
  const alice = await createDevice('Alice');
  const { context } = getServer();
  await closeScreens(alice);
  alice.setOnline(false);
  await context.pool.query(
    'update sessions set wake_token_hash = null where user_id = $1',
    [alice.userId],
  );
  alice.setOnline(true);
  await waitUntil(alice.platform.pushChannel.isConnected);
  await waitForTaskEnd(alice);

  await revokeDevice(context, alice.userId);
  await waitUntil(() => alice.disk.listKeys('keychain').length === 0);
  expect(alice.platform.pushChannel.isConnected()).toBe(false);
});
