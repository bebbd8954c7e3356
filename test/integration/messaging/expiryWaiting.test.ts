import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import { createActionSender, queueCase } from './support';

const { createPair, getServer } = setUpTestDevices();

/** Advances the server and `devices`, reconnects them and runs their periodic expiry check. */
async function advanceTime(devices, conversationId, durationMs) {
  for (const device of devices) {
    device.setOnline(false);
    device.platform.clock.advanceTime(durationMs);
  }
  getServer().clock.advanceTime(durationMs);
  devices.forEach(device => device.setOnline(true));
  await syncDevices(conversationId, devices);
  for (const device of devices) {
    device.setOnline(false);
    device.platform.clock.advanceTime(MINUTE_MS);
    device.setOnline(true);
  }
  await syncDevices(conversationId, devices);
}

async function createOneDayConversation({ isGroup = false } = {}) {
  const { alice, bob, ...pair } = await createPair();
  const conversationId = isGroup
    ? await createGroup(alice, 'Ward 7', [bob])
    : pair.conversationId;
  await createActionSender(conversationId, [alice, bob])(alice, {
    kind: 'set_expiry',
    expiryDays: 1,
  });
  return { alice, bob, conversationId };
}

/** Alice has resolved a case of which Bob has read nothing. */
async function createResolvedCase() {
  const { alice, bob, conversationId } = await createOneDayConversation();
  const caseId = queueCase(alice, conversationId, { title: 'Bed 4' });
  const { composer } = alice.session;
  composer.sendText({ conversationId, caseId }, 'Start heparin');
  composer.sendContent(
    { conversationId, caseId },
    { kind: 'conclusion', text: 'No heparin' },
  );
  await syncDevices(conversationId, [alice, bob]);
  return {
    bob,
    conversationId,
    caseId,
    advanceBob: durationMs => advanceTime([bob], conversationId, durationMs),
    listTexts: () => [
      ...bob.listTexts(conversationId),
      ...bob.listTexts(conversationId, caseId),
    ],
  };
}

const CASE_TEXTS = ['Bed 4', 'Start heparin', 'No heparin'];

test('an unread conclusion is kept, and its expiry countdown starts once it is marked as read', async () => {
  const { bob, conversationId, advanceBob, listTexts } =
    await createResolvedCase();
  await advanceBob(25 * HOUR_MS);
  expect(listTexts()).toEqual(CASE_TEXTS);
  bob.session.chatList.clearUnreadBadge(conversationId);
  await advanceBob(MINUTE_MS);
  await advanceBob(23 * HOUR_MS);
  expect(listTexts()).toEqual(CASE_TEXTS);
  await advanceBob(2 * HOUR_MS);
  expect(listTexts()).toEqual([]);
});

test('an unread reply keeps the root message and the conclusion of its case', async () => {
  const { bob, conversationId, caseId, advanceBob, listTexts } =
    await createResolvedCase();
  bob.readTimeline(conversationId);
  bob.session.receipts.markDisplayed({ conversationId, caseId }, [1]);
  await advanceBob(25 * HOUR_MS);
  expect(listTexts()).toEqual(CASE_TEXTS);
  bob.readTimeline(conversationId, caseId);
  await advanceBob(25 * HOUR_MS);
  expect(listTexts()).toEqual([]);
});

test('time with the app closed counts after a reading of 10 s, for the reader and the sender', async () => {
  const { alice, bob, conversationId } = await createOneDayConversation();
  const { messageId } = await alice.sendText(conversationId, 'Potassium 6.1');
  alice.stopApp();
  await bob.waitForMessage(conversationId, messageId);
  bob.readTimeline(conversationId);
  await bob.syncConversation(conversationId);
  bob.platform.clock.advanceTime(10 * SECOND_MS);
  bob.stopApp();
  getServer().clock.advanceTime(72 * HOUR_MS + MINUTE_MS);
  for (const device of [bob, alice]) {
    await device.restartApp();
    await device.syncConversation(conversationId);
    await waitUntil(() => {
      // Runs an expiry check, because the server may still be storing Bob's receipt.
      device.platform.appLifecycle.setState('inactive');
      device.platform.appLifecycle.setState('active');
      return device.listTexts(conversationId).length === 0;
    });
  }
});

describe('an undelivered message', () => {
  async function sendToStoppedDevice(options?) {
    const conversation = await createOneDayConversation(options);
    const { alice, bob, conversationId } = conversation;
    bob.stopApp();
    const message = await alice.sendText(conversationId, 'Stop heparin');
    const advanceAlice = durationMs =>
      advanceTime([alice], conversationId, durationMs);
    await advanceAlice(2 * DAY_MS);
    expect(alice.listTexts(conversationId)).toEqual(['Stop heparin']);
    return { ...conversation, message, advanceAlice };
  }

  test('stays with its sender until it is delivered', async () => {
    const { alice, bob, conversationId, message, advanceAlice } =
      await sendToStoppedDevice();
    await bob.restartApp();
    await alice.waitForDeliveryState(message, 'delivered');
    await advanceAlice(MINUTE_MS);
    expect(alice.listTexts(conversationId)).toEqual([]);
  });

  test('restarts its expiry countdown after its recipient is removed', async () => {
    const { alice, bob, conversationId, advanceAlice } =
      await sendToStoppedDevice({ isGroup: true });
    await alice.session.groups.removeMembers(conversationId, [bob.userId]);
    await advanceAlice(MINUTE_MS);
    await advanceAlice(23 * HOUR_MS);
    expect(alice.listTexts(conversationId)).toEqual(['Stop heparin']);
    await advanceAlice(2 * HOUR_MS);
    expect(alice.listTexts(conversationId)).toEqual([]);
  });

  test('waits no longer than the server keeps it', async () => {
    const { alice, conversationId } = await sendToStoppedDevice();
    alice.setOnline(false);
    alice.platform.clock.advanceTime(89 * DAY_MS);
    expect(alice.listTexts(conversationId)).toEqual(['Stop heparin']);
    alice.platform.clock.advanceTime(25 * HOUR_MS);
    expect(alice.listTexts(conversationId)).toEqual([]);
  });
});
