import { randomUUID } from 'node:crypto';
import {
  DEV_PIN_CODE,
  type HeadlessDevice,
} from '../../dev/headless/headlessDevice';
import { connectDevices, createGroup } from '../../dev/headless/scenarios';
import {
  BANNER_BATCH_DELAY_MS,
  BANNER_DURATION_MS,
} from '../../src/services/features/notifications/notifications';
import { MUTED_INDEFINITELY } from '../../src/services/messaging/conversationList/chatList';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createDevice, createPair } = setUpTestDevices();

/** Alice's banner timers fire only on request, so that no result depends on the machine's speed. */
async function createScenario() {
  const timers = new Map<() => void, number>();
  const pair = await createPair({
    overridePlatform: ({ clock }) => ({
      clock: {
        ...clock,
        startTimer(callback, delayMs) {
          if (![BANNER_BATCH_DELAY_MS, BANNER_DURATION_MS].includes(delayMs)) {
            return clock.startTimer(callback, delayMs);
          }
          timers.set(callback, delayMs);
          return () => timers.delete(callback);
        },
      },
    }),
  });
  const { alice, bob, conversationId } = pair;

  function fireTimers(expectedDelayMs: number) {
    for (const [callback, delayMs] of [...timers]) {
      if (delayMs === expectedDelayMs && timers.delete(callback)) {
        callback();
      }
    }
  }

  return {
    ...pair,
    fireTimers,
    getBanner({ isLocked = false, arePreviewsEnabled = true } = {}) {
      fireTimers(BANNER_BATCH_DELAY_MS);
      return alice.session.notifications.getBanner(
        isLocked,
        arePreviewsEnabled,
      );
    },
    async receiveText(
      text: string,
      options = {},
      directConversationId = conversationId,
    ) {
      const message = await bob.sendText(directConversationId, text, options);
      return alice.waitForMessage(directConversationId, message.messageId);
    },
  };
}

async function fireWake(device: HeadlessDevice, conversationId: string) {
  const { logSync } = device.session;
  const lastPage = new Promise(resolve => logSync.onLastPage(resolve));
  device.platform.pushChannel.fireWake(conversationId);
  await lastPage;
  await logSync.syncConversation(conversationId);
}

test('a preview needs the preference and an unlocked app', async () => {
  const { receiveText, getBanner } = await createScenario();
  const message = await receiveText('Bed 4 is hypotensive', { isUrgent: true });
  expect(getBanner()).toMatchObject({
    previewMessage: message,
    isUrgent: true,
  });
  expect(getBanner({ arePreviewsEnabled: false })?.previewMessage).toBeNull();
  expect(getBanner({ isLocked: true })).toMatchObject({
    previewMessage: null,
    isUrgent: true,
  });
});

test('a banner expires, but an urgent one stays, also behind the lock, until a screen that lists the message is shown', async () => {
  const { alice, receiveText, getBanner, fireTimers } = await createScenario();
  const { notifications } = alice.session;
  await receiveText('Routine');
  await receiveText('Come now', { isUrgent: true });
  expect(getBanner()?.messageCount).toBe(2);
  fireTimers(BANNER_DURATION_MS);
  expect(getBanner()).toMatchObject({ messageCount: 1, isUrgent: true });

  notifications.setChatListVisible(true);
  alice.services.appLock.lockApp();
  fireTimers(BANNER_DURATION_MS);
  expect(getBanner({ isLocked: true })?.messageCount).toBe(1);
  await alice.services.appLock.unlockWithPinCode(DEV_PIN_CODE);
  fireTimers(BANNER_DURATION_MS);
  notifications.setChatListVisible(false);
  expect(getBanner()).toBeNull();
});

test('the conversation list gets a banner only for a message that it does not show', async () => {
  const { alice, conversationId, receiveText, getBanner } =
    await createScenario();
  const { setChatListVisible, setVisibleRowSource } =
    alice.session.notifications;
  setChatListVisible(true);
  setVisibleRowSource(() => [conversationId]);
  await receiveText('First');
  expect(getBanner()).toBeNull();
  setChatListVisible(false);
  await receiveText('Second');
  expect(getBanner()?.messageCount).toBe(1);

  setChatListVisible(true);
  setVisibleRowSource(() => []);
  await receiveText('Come now', { isUrgent: true });
  expect(getBanner()).toBeNull();
  await receiveText('Third');
  expect(getBanner()?.messageCount).toBe(1);
});

test('the conversation on screen alerts only behind the lock', async () => {
  const { alice, conversationId, receiveText, getBanner } =
    await createScenario();
  alice.session.notifications.setVisibleTimeline({
    conversationId,
    caseId: null,
  });
  await receiveText('First');
  expect(getBanner()).toBeNull();
  alice.services.appLock.lockApp();
  await receiveText('Second');
  expect(getBanner({ isLocked: true })?.messageCount).toBe(1);
});

test('mute silences messages and wakes, but not urgent messages', async () => {
  const { alice, conversationId, receiveText, getBanner } =
    await createScenario();
  alice.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
  await fireWake(alice, conversationId);
  await receiveText('Routine');
  await fireWake(alice, conversationId);
  expect(getBanner()).toBeNull();
  await receiveText('Come now', { isUrgent: true });
  expect(getBanner()).toMatchObject({ messageCount: 1, isUrgent: true });
});

test('a blocked user causes no banner, in a direct conversation or a group', async () => {
  const { alice, bob, conversationId, receiveText, getBanner } =
    await createScenario();
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  await receiveText('Before the block');
  expect(getBanner()).not.toBeNull();
  await alice.session.contacts.setBlocked(bob.userId, true);
  await receiveText('After the block', {}, groupId);
  await fireWake(alice, conversationId);
  await fireWake(alice, groupId);
  expect(getBanner()).toBeNull();
});

test('a deleted message leaves the banner', async () => {
  const { alice, receiveText, getBanner } = await createScenario();
  const message = await receiveText('Wrong patient');
  expect(getBanner()).not.toBeNull();
  alice.session.messageDeletion.deleteForMe(message);
  expect(getBanner()).toBeNull();
});

test('a catch-up in the background becomes one summary on return', async () => {
  const { alice, bob, conversationId, getBanner } = await createScenario();
  const carol = await createDevice('Carol');
  const otherConversationId = await connectDevices(alice, carol);
  alice.setOnline(false);
  alice.platform.appLifecycle.setState('background');
  for (let index = 0; index < 10; index++) {
    await bob.sendText(conversationId, `Result ${index}`);
    await carol.sendText(otherConversationId, `Result ${index}`);
  }
  alice.setOnline(true);
  await alice.syncConversation(conversationId);
  await alice.syncConversation(otherConversationId);
  expect(getBanner()).toBeNull();
  alice.platform.appLifecycle.setState('active');
  expect(getBanner()).toEqual({
    messageCount: 20,
    chatCount: 2,
    target: null,
    previewMessage: null,
    isUrgent: false,
  });
});

test('a wake for an unknown conversation is ignored', async () => {
  const { alice, conversationId, getBanner } = await createScenario();
  alice.platform.pushChannel.fireWake(randomUUID());
  alice.platform.pushChannel.fireWake('not an id');
  await fireWake(alice, conversationId);
  expect(getBanner()).toBeNull();
  expect(alice.session.conversations.conversationIds.get()).toEqual([
    conversationId,
  ]);
});

test('a wake alerts without an unread message only when its sync fails', async () => {
  const { alice, conversationId, getBanner } = await createScenario();
  await fireWake(alice, conversationId);
  expect(getBanner()).toBeNull();

  alice.setOnline(false);
  alice.platform.pushChannel.fireWake(conversationId);
  expect(await waitUntil(() => getBanner())).toMatchObject({
    messageCount: 1,
    target: { conversationId },
  });
});

test('a wake whose sync fails respects mute and blocking', async () => {
  const { alice, bob, conversationId, getBanner } = await createScenario();
  const mutedId = await createGroup(alice, 'Muted', [bob]);
  const unmutedId = await createGroup(alice, 'Unmuted', [bob]);
  alice.session.chatList.setMutedUntil(mutedId, MUTED_INDEFINITELY);
  await alice.session.contacts.setBlocked(bob.userId, true);
  alice.setOnline(false);
  for (const directConversationId of [conversationId, mutedId, unmutedId]) {
    alice.platform.pushChannel.fireWake(directConversationId);
  }
  expect(await waitUntil(() => getBanner())).toMatchObject({
    chatCount: 1,
    target: { conversationId: unmutedId },
  });
});
