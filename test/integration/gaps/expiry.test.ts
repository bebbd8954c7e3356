import { DAY_MS, SECOND_MS } from '@wardline/protocol';
import { runRetention } from '../../../server/src/retention/runRetention';
import { completeSharedState } from '../../../src/services/features/sharedState/completeSharedState';
import { expiryBackfillTables } from '../../../src/services/features/sharedState/expiryBackfill';
import { reconnectDevice } from '../groups/support';
import { setUpGapTests } from './support';

const { createWard, getServer } = setUpGapTests();

/** Alice, the only admin, is offline, so Bob's settings are unconfirmed. */
async function createUnconfirmedWard(knownExpiryDays, missedExpiryDays) {
  const ward = await createWard();
  const { alice, bob } = ward;
  const setExpiry = expiryDays =>
    ward.sendAction(alice, { kind: 'set_expiry', expiryDays });
  await setExpiry(knownExpiryDays);
  await ward.runWhileOffline(bob, async () => {
    await setExpiry(missedExpiryDays);
    alice.setOnline(false);
  });
  return ward;
}

const waitForBackfill = (device, conversationId) =>
  device.waitUntil(
    ({ store }) =>
      !store.openTable(expiryBackfillTables.expiryBackfill).get(conversationId),
  );

describe('a message without `expiryDays` that is received on unconfirmed settings', () => {
  test('takes no expiryDays that ended between its queueing and a commit that its sender missed', async () => {
    const ward = await createWard();
    const { alice, bob, conversationId } = ward;
    await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
    bob.setOnline(false);
    const messageId = bob.queueText(conversationId, '5 mg');
    getServer().clock.advanceTime(60 * SECOND_MS);
    await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 0 });
    bob.interceptor.mapServerFrame = frame =>
      JSON.stringify(frame).includes(messageId) ? null : frame;
    bob.setOnline(true);
    await alice.waitForMessage(conversationId, messageId);
    bob.setOnline(false);
    bob.interceptor.mapServerFrame = frame => frame;
    getServer().clock.advanceTime(100 * DAY_MS);
    await runRetention(getServer().context);
    await reconnectDevice(bob);
    await ward.syncMembers();
    await waitForBackfill(bob, conversationId);

    expect(ward.findMessage(bob, messageId).content.text).toBe('5 mg');
    expect(ward.findMessage(bob, messageId).expiryDays).toBeUndefined();
  });

  test('takes no expiryDays that was set between it and its correction', async () => {
    const ward = await createUnconfirmedWard(0, 0);
    const { alice, bob, carol, conversationId } = ward;
    bob.setOnline(false);
    const { messageId } = await carol.sendText(conversationId, '50 mg');
    await reconnectDevice(alice);
    await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 1 });
    await ward.correctText(carol, messageId, '5 mg');
    await reconnectDevice(bob);
    await ward.syncMembers();
    await waitForBackfill(bob, conversationId);

    expect(ward.findMessage(bob, messageId).expiryDays).toBeUndefined();
  });

  test.each([
    [7, 0],
    [0, 1],
  ])(
    'takes the missed expiryDays=%d, although a change to %d precedes the confirmation',
    async (missedExpiryDays, expiryDays) => {
      const ward = await createUnconfirmedWard(0, missedExpiryDays);
      const { alice, bob, members, conversationId } = ward;
      // As if the clock of the server that commits the message were ahead.
      bob.interceptor.mapServerFrame = frame =>
        frame.type === 'message'
          ? { ...frame, sentAt: frame.sentAt + 4 * SECOND_MS }
          : frame;
      const { messageId } = await bob.sendText(conversationId, 'Back');
      bob.interceptor.mapServerFrame = frame => frame;
      alice.session.composer.sendAction(conversationId, {
        kind: 'set_expiry',
        expiryDays,
      });
      await reconnectDevice(alice);
      await ward.syncMembers();

      expect(ward.areSettingsOutOfDate(bob)).toBe(false);
      await waitForBackfill(bob, conversationId);
      expect(
        members.map(
          device => ward.findMessage(device, messageId).expiryDays ?? 0,
        ),
      ).toEqual(members.map(() => missedExpiryDays));
    },
  );

  test.each([
    [
      'after 30 days without a confirmation',
      ({ bob }) => {
        getServer().clock.advanceTime(31 * DAY_MS);
        return reconnectDevice(bob);
      },
    ],
    [
      'when its user leaves',
      ({ bob, conversationId }) =>
        bob.session.groups.leaveGroup(conversationId),
    ],
  ])('takes the device’s own value %s', async (_title, endWaiting) => {
    const ward = await createUnconfirmedWard(7, 0);
    const { bob, carol, conversationId } = ward;
    const { messageId } = await carol.sendText(conversationId, 'Bed 4');
    await ward.syncMembers();
    expect(ward.findMessage(bob, messageId).expiryDays).toBeUndefined();

    await endWaiting(ward);
    await bob.waitUntil(
      () => ward.findMessage(bob, messageId).expiryDays === 7,
    );
  });
});

describe('a `shared_state` for Bob that a change has overtaken', () => {
  async function createOvertakenState() {
    const ward = await createWard();
    const { alice, bob, conversationId } = ward;
    const state = completeSharedState(alice.session, conversationId, {
      kind: 'shared_state',
      recipientIds: [bob.userId],
    });
    await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
    const createOrigin = sender => ({
      conversationId,
      messageId: crypto.randomUUID(),
      senderId: sender.userId,
      sentAt: Date.now(),
      position: null,
    });
    const applyExchange = ({ session: { store, sharedState } }) =>
      store.runTransaction(() => {
        sharedState.applyRequest(createOrigin(bob), { kind: 'request_state' });
        sharedState.applyState(createOrigin(alice), state);
      });
    return { ...ward, applyExchange };
  }

  test('confirms nothing, and is requested again', async () => {
    const ward = await createOvertakenState();
    const { bob } = ward;
    ward.applyExchange(bob);
    expect(ward.areSettingsOutOfDate(bob)).toBe(true);

    await ward.syncMembers();
    await bob.waitUntil(() => !ward.areSettingsOutOfDate(bob));
    expect(ward.getSettings(bob).expiryDays).toBe(7);
  });

  test('leaves the request open for the next admin', async () => {
    const { alice, bob, carol, conversationId, applyExchange } =
      await createOvertakenState();
    const queuedState = new Promise(carol.session.sharedState.onStateQueued);
    applyExchange(carol);
    await alice.session.groups.promoteMember(conversationId, carol.userId);
    expect(await queuedState).toEqual({
      conversationId,
      recipientIds: [bob.userId],
    });
  });
});
