import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { syncDevices } from '../../../dev/headless/scenarios';
import { setUpTestDevices } from '../../support/testDevices';

const { createPair, getServer } = setUpTestDevices();

/** The sender's clocks outlive the app's process, as those of a physical device do. */
async function createScenario() {
  const offsets = { wallMs: 0, monotonicMs: 30 * DAY_MS };
  const pair = await createPair({
    overridePlatform: ({ clock }) => ({
      clock: {
        ...clock,
        getWallTimeMs: () => clock.getWallTimeMs() + offsets.wallMs,
        getMonotonicTimeMs: () =>
          clock.getMonotonicTimeMs() + offsets.monotonicMs,
      },
    }),
  });
  const { alice, bob, conversationId } = pair;

  function advanceTime(durationMs) {
    getServer().clock.advanceTime(durationMs);
    offsets.wallMs += durationMs;
    offsets.monotonicMs += durationMs;
  }

  const steps = {
    write: () => alice.queueText(conversationId, 'give 10 units now'),
    wait6h: () => advanceTime(6 * HOUR_MS),
    setClockAhead: () => (offsets.wallMs += 6 * HOUR_MS),
    setClockBack: () => (offsets.wallMs -= 6 * HOUR_MS),
    restart: () => alice.restartApp({ shouldUnlock: false }),
    reboot() {
      alice.stopApp();
      offsets.monotonicMs = 0;
      return steps.restart();
    },
  };

  /** The messages of the sender and of the recipient. */
  async function listSyncedMessages() {
    alice.setOnline(true);
    await syncDevices(conversationId, [alice, bob]);
    return [alice, bob].map(device => device.listMessages(conversationId));
  }

  return { ...pair, steps, listSyncedMessages };
}

const getDelayMinutes = (writtenAt, sentAt) =>
  writtenAt === undefined ? null : Math.round((sentAt - writtenAt) / MINUTE_MS);

test.each([
  ['write', null],
  ['write wait6h', 360],
  ['setClockBack write', null],
  ['write setClockAhead', null],
  ['setClockAhead write wait6h', 360],
  ['write wait6h setClockBack', 360],
  ['write wait6h setClockBack reboot', 360],
  ['write setClockAhead reboot', null],
  ['wait6h reboot write setClockAhead', null],
  ['wait6h restart write setClockAhead restart', null],
  ['wait6h restart write wait6h setClockBack restart', 360],
  ['setClockBack wait6h reboot write wait6h reboot', 360],
])('offline steps "%s" give delayMinutes=%s', async (stepNames, expected) => {
  const { alice, steps, listSyncedMessages } = await createScenario();
  alice.setOnline(false);
  for (const stepName of stepNames.split(' ')) {
    await steps[stepName]();
  }
  for (const [{ writtenAt, sentAt }] of await listSyncedMessages()) {
    expect(getDelayMinutes(writtenAt, sentAt)).toBe(expected);
  }
});

test('an overtaken message has writtenAt however short its delay', async () => {
  const { alice, conversationId, listSyncedMessages } = await createScenario();
  alice.setOnline(false);
  const messageId = alice.queueText(conversationId, 'start heparin');
  const ref = { conversationId, messageId };
  alice.session.outbox.updateItem(ref, { failure: 'no_response' });
  alice.setOnline(true);
  await alice.sendText(conversationId, 'stop heparin');
  alice.session.composer.retryMessage(ref);

  for (const [stop, start] of await listSyncedMessages()) {
    expect(stop.writtenAt).toBeUndefined();
    expect(start.content.text).toBe('start heparin');
    expect(start.writtenAt).toBeLessThanOrEqual(stop.sentAt);
  }
});

test('a resent message keeps the time of its original', async () => {
  const { alice, conversationId, listSyncedMessages } = await createScenario();
  const original = await alice.sendText(conversationId, 'give 10 units now');
  await alice.session.resender.resendMessage(original);

  for (const [, copy] of await listSyncedMessages()) {
    expect(copy.writtenAt).toBe(original.sentAt);
  }
});

test('each revision keeps its own writtenAt', async () => {
  const { alice, conversationId, steps, listSyncedMessages } =
    await createScenario();
  const { messageId } = await alice.sendText(conversationId, 'give 10 units');
  const queueCorrection = text =>
    alice.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text,
    });
  alice.setOnline(false);
  queueCorrection('give 8 units');
  steps.wait6h();
  for (const [{ writtenAt, edit }] of await listSyncedMessages()) {
    expect(writtenAt).toBeUndefined();
    expect(getDelayMinutes(edit.writtenAt, edit.editedAt)).toBe(360);
  }

  queueCorrection('give 6 units');
  for (const [{ edit }] of await listSyncedMessages()) {
    expect(edit.writtenAt).toBeUndefined();
    expect(
      edit.earlierRevisions.map(({ writtenAt, sentAt }) =>
        getDelayMinutes(writtenAt, sentAt),
      ),
    ).toEqual([null, 360]);
  }
});
