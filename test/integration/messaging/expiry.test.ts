import { randomUUID } from 'node:crypto';
import { DAY_MS, decodePayload, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { COMPACTION_DELAY_MS } from '../../../src/services/infrastructure/storage/compaction';
import {
  ENTRIES_PER_SCAN_STEP,
  threadScansTables,
} from '../../../src/services/messaging/retention/threadScans';
import { setUpTestDevices } from '../../support/testDevices';
import { waitForFileCount } from '../photos/support';
import {
  createActionSender,
  dumpRecords,
  dumpStaleEntries,
  getUnreadCount,
  queueCase,
} from './support';

const { createPair, getServer } = setUpTestDevices();

/** A conversation with `expiryDays=1` and one message from Alice, which Bob has received and not read. */
async function createExpiringConversation() {
  const { alice, bob, conversationId } = await createPair();
  const sendAction = createActionSender(conversationId, [alice, bob]);
  await sendAction(bob, { kind: 'set_expiry', expiryDays: 1 });
  const { messageId } = await alice.sendText(conversationId, 'Okafor: text');
  const waitForDelivery = () =>
    Promise.all(
      alice
        .listMessages(conversationId)
        .map(message =>
          alice.waitUntil(
            ({ delivery }) =>
              delivery.getDeliveryStatus(message)?.state !== 'sent',
          ),
        ),
    );
  await waitForDelivery();

  /** Advances the server and both devices together. */
  async function advanceTime(durationMs: number) {
    await waitForDelivery();
    [alice, bob].forEach(device => advanceOffline(device, durationMs));
    getServer().clock.advanceTime(durationMs);
    [alice, bob].forEach(device => device.setOnline(true));
    await syncDevices(conversationId, [alice, bob]);
  }
  return { alice, bob, conversationId, messageId, sendAction, advanceTime };
}

/** The periodic check runs synchronously once `durationMs` covers its interval. */
function advanceOffline(device: HeadlessDevice, durationMs: number) {
  device.setOnline(false);
  device.platform.clock.advanceTime(durationMs);
}

test('the expiry countdown starts on each device when the message is read there, and runs offline', async () => {
  const { alice, bob, conversationId, advanceTime } =
    await createExpiringConversation();
  bob.platform.keyValueStorage.retainStaleEntries();
  await waitForPhoto(
    bob,
    await sendPhotos(alice, conversationId, { caption: 'Okafor: caption' }),
  );
  await advanceTime(2 * DAY_MS);
  expect(alice.listTexts(conversationId)).toEqual([]);

  bob.readTimeline(conversationId);
  advanceOffline(bob, 23 * HOUR_MS);
  expect(bob.listTexts(conversationId)).toHaveLength(2);
  advanceOffline(bob, HOUR_MS);
  await waitForFileCount(bob, 0);
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
  expect(await dumpStaleEntries(bob)).toContain('Okafor:');
  advanceOffline(bob, COMPACTION_DELAY_MS);
  expect(await dumpStaleEntries(bob)).not.toContain('Okafor:');
});

test('a message keeps the expiryDays that it was sent with', async () => {
  const { alice, conversationId, sendAction, advanceTime } =
    await createExpiringConversation();
  await sendAction(alice, { kind: 'set_expiry', expiryDays: 0 });
  await alice.sendText(conversationId, 'Kept');
  await sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
  await alice.sendText(conversationId, 'One week');
  await advanceTime(6 * DAY_MS);
  expect(alice.listTexts(conversationId)).toEqual(['Kept', 'One week']);
  await advanceTime(2 * DAY_MS);
  expect(alice.listTexts(conversationId)).toEqual(['Kept']);
});

test.each([
  ['ahead after reading', 0, 400 * DAY_MS],
  ['behind while reading and then corrected', -400 * DAY_MS, 400 * DAY_MS],
  ['behind after reading', 0, -400 * DAY_MS],
])(
  'a device clock that is %s neither shortens nor extends the expiry countdown',
  async (_description, shiftBeforeMs, shiftAfterMs) => {
    const { bob, conversationId, advanceTime } =
      await createExpiringConversation();
    bob.platform.clock.shiftWallTime(shiftBeforeMs);
    bob.readTimeline(conversationId);
    bob.platform.clock.shiftWallTime(shiftAfterMs);
    advanceOffline(bob, 2 * MINUTE_MS);
    await bob.restartApp();
    bob.platform.clock.shiftWallTime(shiftBeforeMs + shiftAfterMs);
    await advanceTime(23 * HOUR_MS);
    expect(bob.listTexts(conversationId)).toEqual(['Okafor: text']);
    await advanceTime(2 * HOUR_MS);
    expect(bob.listTexts(conversationId)).toEqual([]);
  },
);

test('time with the app closed counts only when it is known to follow the reading', async () => {
  const { alice, bob, conversationId, advanceTime } =
    await createExpiringConversation();
  await advanceTime(MINUTE_MS);
  [alice, bob].forEach(device => device.setOnline(false));
  getServer().clock.advanceTime(2 * DAY_MS);
  await Promise.all([alice.restartApp(), bob.restartApp()]);
  bob.readTimeline(conversationId);
  await advanceTime(MINUTE_MS);
  await advanceTime(HOUR_MS);
  expect(alice.listTexts(conversationId)).toEqual([]);
  expect(bob.listTexts(conversationId)).toEqual(['Okafor: text']);
  await advanceTime(DAY_MS);
  expect(bob.listTexts(conversationId)).toEqual([]);
});

test('an unread correction is kept, and its expiry countdown starts when it is read', async () => {
  const { alice, bob, conversationId, messageId, sendAction, advanceTime } =
    await createExpiringConversation();
  bob.readTimeline(conversationId);
  await sendAction(alice, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Okafor: corrected',
  });
  await advanceTime(2 * DAY_MS);
  expect(bob.listTexts(conversationId)).toEqual(['Okafor: corrected']);
  bob.readTimeline(conversationId);
  await advanceTime(25 * HOUR_MS);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
});

test.each(['skipped', 'marked as read', 'hidden by a block'])(
  'a message that is %s expires without a read receipt',
  async dismissal => {
    const { alice, bob, conversationId, messageId } =
      await createExpiringConversation();
    const { chatList, contacts, receipts, timelines, ownWatermarks } =
      bob.session;
    const { sequence } = timelines.findMessage(
      conversationId,
      messageId,
    )!.position!;
    if (dismissal === 'skipped') {
      const latest = await alice.sendText(conversationId, 'Latest');
      await bob.waitForMessage(conversationId, latest.messageId);
      receipts.markDisplayed(latest, [timelines.getMessageIndex(latest)]);
      bob.session.unread.skipUnreadEntries(latest, Infinity);
    } else if (dismissal === 'marked as read') {
      chatList.clearUnreadBadge(conversationId);
    } else {
      await contacts.setBlocked(alice.userId, true);
    }
    advanceOffline(bob, MINUTE_MS);
    advanceOffline(bob, 23 * HOUR_MS);
    expect(await dumpRecords(bob)).toContain('Okafor:');
    advanceOffline(bob, 2 * HOUR_MS);
    expect(await dumpRecords(bob)).not.toContain('Okafor:');
    expect(ownWatermarks.getWatermarks(conversationId).read).toEqual(
      dismissal === 'skipped'
        ? { sequence: sequence + 1, excludedRanges: [[sequence, sequence]] }
        : { sequence: 0, excludedRanges: [] },
    );
  },
);

test('a message that is read after it was marked as read restarts its expiry countdown', async () => {
  const { bob, conversationId } = await createExpiringConversation();
  bob.session.chatList.clearUnreadBadge(conversationId);
  advanceOffline(bob, MINUTE_MS);
  advanceOffline(bob, 23 * HOUR_MS);
  bob.readTimeline(conversationId);
  advanceOffline(bob, 23 * HOUR_MS);
  expect(bob.listTexts(conversationId)).toEqual(['Okafor: text']);
  advanceOffline(bob, 2 * HOUR_MS);
  expect(bob.listTexts(conversationId)).toEqual([]);
});

test('a message of a kind from a later release expires too', async () => {
  const { alice, bob, conversationId } = await createExpiringConversation();
  const json = '{"version":1,"kind":"audio","text":"Okafor:","expiryDays":1}';
  bob.session.store.runTransaction(() =>
    bob.session.payloadApplier.applyPayload(
      {
        conversationId,
        messageId: randomUUID(),
        senderId: alice.userId,
        sentAt: Date.now(),
        position: null,
        order: 0,
      },
      decodePayload(json),
    ),
  );
  bob.readTimeline(conversationId);
  advanceOffline(bob, MINUTE_MS);
  advanceOffline(bob, 25 * HOUR_MS);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
});

test('in a conversation that is never opened, the expiry countdown starts 90 days after arrival', async () => {
  const { bob, conversationId } = await createExpiringConversation();
  advanceOffline(bob, 89 * DAY_MS);
  advanceOffline(bob, DAY_MS + HOUR_MS);
  expect(getUnreadCount(bob, conversationId)).toBe(1);
  advanceOffline(bob, DAY_MS + HOUR_MS);
  expect(getUnreadCount(bob, conversationId)).toBe(0);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
});

test('a message is kept while its correction is queued, so that a failure can be shown', async () => {
  const { alice, conversationId, messageId } =
    await createExpiringConversation();
  const { composer, outbox } = alice.session;
  alice.setOnline(false);
  const correctionId = composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Okafor: corrected',
  });
  advanceOffline(alice, 25 * HOUR_MS);
  outbox.updateItem(
    { conversationId, messageId: correctionId },
    { failure: 'not_member' },
  );
  expect(alice.listTexts(conversationId)).toEqual(['Okafor: corrected']);
  advanceOffline(alice, 25 * HOUR_MS);
  expect(await dumpRecords(alice)).not.toContain('Okafor:');
});

test('an open or reopened case is kept, and its expiry countdown restarts when it is resolved', async () => {
  const { alice, bob, conversationId, sendAction, advanceTime } =
    await createExpiringConversation();
  const caseId = queueCase(alice, conversationId, {
    title: 'Okafor: case',
    background: 'Okafor: history',
  });
  const thread = { conversationId, caseId };
  async function sendAndRead(kind: 'text' | 'conclusion') {
    alice.session.composer.sendContent(thread, {
      kind,
      text: `Okafor: ${kind}`,
    });
    await syncDevices(conversationId, [alice, bob]);
    bob.readTimeline(conversationId);
    bob.readTimeline(conversationId, caseId);
    await alice.waitForDeliveryState(
      alice.listMessages(conversationId, caseId).at(-1)!,
      'read',
    );
  }
  await sendAndRead('text');
  await advanceTime(2 * DAY_MS);
  await sendAndRead('conclusion');
  await sendAction(alice, { kind: 'reopen_case', caseId });
  await advanceTime(23 * HOUR_MS);
  await sendAndRead('conclusion');
  await advanceTime(23 * HOUR_MS);
  expect(bob.listTexts(conversationId)).toEqual(['Okafor: case']);
  expect(bob.listTexts(conversationId, caseId)).toHaveLength(3);
  await advanceTime(2 * HOUR_MS);
  expect((await dumpRecords(alice)) + (await dumpRecords(bob))).not.toContain(
    'Okafor:',
  );
});

test('every reply of a long case expires, also when the app ends just after the resolution', async () => {
  const { alice, bob, conversationId, advanceTime } =
    await createExpiringConversation();
  const caseId = queueCase(alice, conversationId, { title: 'Okafor: case' });
  const thread = { conversationId, caseId };
  const replyCount = 2 * ENTRIES_PER_SCAN_STEP + 1;
  for (let index = 0; index < replyCount; index++) {
    alice.session.composer.sendText(thread, `Okafor: ${index}`);
  }
  await syncDevices(conversationId, [alice, bob]);
  bob.readTimeline(conversationId, caseId);
  const countScans = ({ store }) =>
    store.openRecord(threadScansTables.expiryThreadScans).get().length;

  bob.session.composer.sendContent(thread, {
    kind: 'conclusion',
    text: 'Okafor: conclusion',
  });
  await bob.waitUntil(countScans);
  await bob.restartApp();
  await bob.waitUntil(session => countScans(session) === 0);
  await syncDevices(conversationId, [alice, bob]);
  const countReplies = () =>
    bob.listTexts(conversationId, caseId).filter(text => /\d/.test(text))
      .length;
  await advanceTime(23 * HOUR_MS);
  expect(countReplies()).toBe(replyCount);
  await advanceTime(2 * HOUR_MS);
  await bob.waitUntil(() => countReplies() === 0);
});

test('a message that overtakes a failed set_expiry carries the new expiryDays, until a later change replaces it', async () => {
  const { alice, conversationId } = await createPair();
  const { store, composer, outbox } = alice.session;
  store.runTransaction(() => {
    const messageId = composer.sendAction(conversationId, {
      kind: 'set_expiry',
      expiryDays: 7,
    });
    outbox.updateItem(
      { conversationId, messageId },
      { failure: 'no_response' },
    );
  });
  expect((await alice.sendText(conversationId, 'Later')).expiryDays).toBe(7);
  composer.sendAction(conversationId, { kind: 'set_expiry', expiryDays: 90 });
  expect((await alice.sendText(conversationId, 'Latest')).expiryDays).toBe(90);
  expect(outbox.listItems(conversationId)).toEqual([]);
});

test('the personal default of a promoted admin does not change an existing group', async () => {
  const { alice, bob } = await createPair();
  bob.session.preferences.updatePreferences({ defaultExpiryDays: 1 });
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await syncDevices(groupId, [alice, bob]);
  expect((await bob.sendText(groupId, 'First')).expiryDays).toBeUndefined();
});

test('the personal default applies to a new conversation, and never overrides a choice', async () => {
  const { alice, bob, conversationId } = await createPair();
  alice.session.preferences.updatePreferences({ defaultExpiryDays: 30 });
  bob.session.preferences.updatePreferences({ defaultExpiryDays: 1 });
  expect((await alice.sendText(conversationId, 'First')).expiryDays).toBe(30);
  await bob.syncConversation(conversationId);
  expect((await bob.sendText(conversationId, 'Second')).expiryDays).toBe(30);
});
