import { DAY_MS, DEFAULT_POLICY, MINUTE_MS } from '@wardline/protocol';
import { DEV_PIN_CODE } from '../../dev/headless/headlessDevice';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../dev/headless/scenarios';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getNextExpiryDays } from '../../src/services/messaging/retention/expirySetting';
import { setUpTestDevices } from '../support/testDevices';
import { createActionSender } from './messaging/support';

const { createDevice, createPair, getServer } = setUpTestDevices();

/** Only `devices` reconnect. They do so in the background, where the `ready` frame is their only source of the policy. */
async function changePolicy(changes, devices = []) {
  Object.assign(getServer().context.config.policy, changes);
  for (const device of devices) {
    device.platform.appLifecycle.setState('inactive');
    device.setOnline(false);
    await device.waitUntil(({ socket }) => !socket.isConnected());
    device.setOnline(true);
    await device.waitUntil(({ socket }) => socket.isConnected());
    device.platform.appLifecycle.setState('active');
  }
}

afterEach(() => changePolicy(DEFAULT_POLICY));

describe('maxExpiryDays', () => {
  test.each([
    [0, 7],
    [1, 1],
    [30, 7],
  ])(
    'a limit of 7 turns expiryDays=%d into %d when only the sender or only the recipient knows it',
    async (expiryDays, expectedDays) => {
      const { alice, bob, conversationId } = await createPair();
      await changePolicy({ maxExpiryDays: 7 }, [alice]);
      const sendAction = createActionSender(conversationId, [alice, bob]);
      await sendAction(bob, { kind: 'set_expiry', expiryDays });
      await alice.sendText(conversationId, 'Sent');
      await bob.sendText(conversationId, 'Received');
      await syncDevices(conversationId, [alice, bob]);

      const listExpiryDays = device =>
        device
          .listMessages(conversationId)
          .map(message => message.expiryDays ?? 0);
      expect(listExpiryDays(alice)).toEqual([expectedDays, expectedDays]);
      expect(listExpiryDays(bob)).toEqual([expectedDays, expiryDays]);
      expect(getNextExpiryDays(alice.session, conversationId)).toBe(
        expectedDays,
      );
      expect(
        alice.session.timelineReader
          .listItems({ conversationId, caseId: null }, 0)
          .flatMap(({ entry }) => entry.notice?.expiryDays ?? []),
      ).toEqual([expectedDays]);
    },
  );

  test('covers what was queued or undelivered when it was set, and spares earlier messages', async () => {
    const { alice, bob, conversationId } = await createPair();
    await alice.sendText(conversationId, 'Earlier');
    await bob.syncConversation(conversationId);
    bob.setOnline(false);
    await alice.sendText(conversationId, 'Undelivered');
    bob.queueText(conversationId, 'Queued');
    await changePolicy({ maxExpiryDays: 1 }, [bob]);
    await syncDevices(conversationId, [alice, bob]);
    await bob.waitForDeliveryState(
      bob.listMessages(conversationId).at(-1),
      'delivered',
    );

    bob.readTimeline(conversationId);
    bob.setOnline(false);
    bob.platform.clock.advanceTime(DAY_MS + MINUTE_MS);
    await bob.waitUntil(() => bob.listTexts(conversationId).length === 1);
    expect(bob.listTexts(conversationId)).toEqual(['Earlier']);
  });

  test('covers the copy of a pinned message that a new member gets', async () => {
    const { alice, bob } = await createPair();
    const groupId = await createGroup(alice, 'Ward 7', [bob]);
    const { messageId } = await alice.sendText(groupId, 'Door code 4471');
    await createActionSender(groupId, [alice, bob])(alice, {
      kind: 'pin',
      messageId,
      isPinned: true,
    });
    await changePolicy({ maxExpiryDays: 7 });
    const carol = await createDevice('Carol');
    await connectDevices(alice, carol);
    await alice.session.groups.addMembers(groupId, [carol.userId]);
    expect((await carol.waitForMessage(groupId, messageId)).expiryDays).toBe(7);
  });

  test('covers a note written after an offline restart', async () => {
    const device = await createDevice('Alice');
    await changePolicy({ maxExpiryDays: 30 }, [device]);
    device.setOnline(false);
    await device.restartApp();
    expect(
      (await device.sendText(NOTES_CONVERSATION_ID, 'Bed 4')).expiryDays,
    ).toBe(30);
  });
});

test('the idle lock counts from the last activity or unlock, ignores the wall clock and follows a new policy', async () => {
  const device = await createDevice('Alice');
  const { appLock, appStore } = device.services;
  const isLockedAfter = minuteCount => {
    device.platform.clock.advanceTime(minuteCount * MINUTE_MS);
    return appStore.getState().lock.isLocked;
  };
  device.setOnline(false);
  appLock.watchIdleTime();
  expect(isLockedAfter(14)).toBe(false);
  appLock.recordActivity();
  device.platform.clock.shiftWallTime(-DAY_MS);
  expect([isLockedAfter(14), isLockedAfter(1)]).toEqual([false, true]);

  appLock.recordActivity();
  expect(isLockedAfter(60)).toBe(true);
  await appLock.unlockWithPinCode(DEV_PIN_CODE);
  expect(isLockedAfter(14)).toBe(false);
  await changePolicy({ idleLockMinutes: 5 }, [device]);
  expect(isLockedAfter(0)).toBe(true);
});
