import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { describeMessage } from '../../../src/components/notifications/describeBanner';
import { runRetention } from '../../../server/src/retention/runRetention';
import { pinMessage } from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { listNotices, reconnectDevice } from '../groups/support';
import { dumpRecords } from '../messaging/support';
import { setUpGapTests } from './support';

const { createWard, getServer } = setUpGapTests();

const restrictUrgency = isUrgencyRestricted => ({
  kind: 'restrict_urgency',
  isUrgencyRestricted,
});

describe('a member who is added again', () => {
  test('loses a pinned message and a restriction that ended meanwhile, and passes neither on', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId, timeline } = ward;
    const doseId = await ward.sendPinnedText(alice, 'heparin 5000 units');
    await ward.sendAction(alice, restrictUrgency(true));
    await carol.session.groups.leaveGroup(conversationId);
    await ward.correctText(alice, doseId, 'STOPPED');
    await ward.setPinned(alice, doseId, false);
    await ward.sendAction(alice, restrictUrgency(false));
    await alice.session.groups.addMembers(conversationId, [carol.userId]);
    await ward.syncMembers();
    const urgentId = bob.session.composer.sendText(timeline, 'Bleeding', {
      isUrgent: true,
    });
    await ward.syncMembers();

    expect(ward.listPinnedTexts(carol)).toEqual([]);
    expect(ward.findMessage(carol, urgentId).urgency).toBeDefined();
    expect(ward.isEntryOutOfDate(carol, doseId)).toBe(true);
    expect(ward.isEntryOutOfDate(carol, urgentId)).toBe(false);
    expect(ward.isEntryOutOfDate(bob, doseId)).toBe(false);
    expect(listNotices(carol, conversationId)).toContainEqual({
      kind: 'membership_gap',
    });

    await alice.session.groups.promoteMember(conversationId, carol.userId);
    await ward.syncMembers();
    const dave = await ward.addNewMember(carol);
    expect(ward.getSettings(dave)).toEqual(ward.getSettings(alice));
    expect(ward.areSettingsOutOfDate(dave)).toBe(false);
    expect(dave.session.gaps.listGaps(conversationId)).toEqual([]);
    expect(await dumpRecords(dave)).not.toContain('heparin');
  });

  test('has a pinned message confirmed, corrected by its author, or shown with the admin’s differing text', async () => {
    const ward = await createWard();
    const { alice, bob, carol } = ward;
    const messageIds = [
      await ward.sendPinnedText(bob, 'Door code 4471'),
      await ward.sendPinnedText(alice, 'Morphine 50 mg'),
      await ward.sendPinnedText(bob, 'Insulin 40 units'),
    ];
    const [, morphineId, insulinId] = messageIds;
    await ward.runWhileRemoved(carol, async () => {
      await ward.correctText(alice, morphineId, 'Morphine 5 mg');
      await ward.correctText(bob, insulinId, 'Insulin 4 units');
    });

    expect(ward.getSettings(carol).pinnedMessageIds).toEqual(messageIds);
    expect(messageIds.map(id => ward.isEntryOutOfDate(carol, id))).toEqual([
      false,
      false,
      true,
    ]);
    expect(ward.findMessage(carol, morphineId).content.text).toBe(
      'Morphine 5 mg',
    );
    expect(ward.findMessage(carol, insulinId)).toMatchObject({
      content: { text: 'Insulin 40 units' },
      sharedRevision: { text: 'Insulin 4 units', sharedBy: alice.userId },
    });

    await ward.correctText(alice, morphineId, 'Morphine 2 mg');
    await ward.sendAction(bob, { kind: 'delete', targetMessageId: insulinId });
    expect(ward.listPinnedTexts(carol)).toEqual([
      'Morphine 2 mg',
      'Door code 4471',
    ]);
    expect(await dumpRecords(carol)).not.toContain('Insulin');
  });

  test('has an entry restated by a correction, until the next gap', async () => {
    const ward = await createWard();
    const { bob, carol, conversationId } = ward;
    const { messageId } = await bob.sendText(conversationId, '50 mg');
    await ward.runWhileRemoved(carol, () => {});
    await ward.correctText(bob, messageId, '5 mg');
    expect(ward.isEntryOutOfDate(carol, messageId)).toBe(false);
    expect(
      JSON.stringify(carol.session.chatList.getChatSummary(conversationId)),
    ).toContain('5 mg');
    await ward.runWhileRemoved(carol, () => {});
    expect(ward.isEntryOutOfDate(carol, messageId)).toBe(true);
    expect(carol.session.gaps.listGaps(conversationId)).toHaveLength(2);
    expect(
      JSON.stringify(carol.session.chatList.getChatSummary(conversationId)),
    ).not.toContain('5 mg');
  });
});

describe('a device that was offline for 100 days', () => {
  /** Bob has missed the end of a pinned dose and of a restriction, and a new `expiryDays`. Alice is offline. */
  async function createUnansweredGap({ isAdmin = false } = {}) {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    if (isAdmin) {
      await alice.session.groups.promoteMember(conversationId, bob.userId);
    }
    const doseId = await ward.sendPinnedText(carol, 'heparin 5000 units');
    await ward.sendAction(alice, restrictUrgency(true));
    await ward.runWhileOffline(bob, async () => {
      await ward.correctText(carol, doseId, 'STOPPED');
      await ward.setPinned(alice, doseId, false);
      await ward.sendAction(alice, restrictUrgency(false));
      await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 1 });
      alice.setOnline(false);
    });
    return { ...ward, doseId };
  }

  test('requests the state, and its messages from before the response expire everywhere', async () => {
    const ward = await createUnansweredGap();
    const { alice, bob, members, conversationId } = ward;
    expect(ward.areSettingsOutOfDate(bob)).toBe(true);
    const message = await bob.sendText(conversationId, 'Back');
    await reconnectDevice(alice);
    await ward.syncMembers();

    expect(ward.listPinnedTexts(bob)).toEqual([]);
    expect(ward.getSettings(bob)).toEqual(ward.getSettings(alice));
    expect(ward.areSettingsOutOfDate(bob)).toBe(false);
    expect(
      members.map(
        device => ward.findMessage(device, message.messageId).expiryDays,
      ),
    ).toEqual([1, 1, 1]);

    await bob.waitForDeliveryState(message, 'delivered');
    bob.setOnline(false);
    bob.platform.clock.advanceTime(DAY_MS + 2 * MINUTE_MS);
    await bob.waitUntil(() => !bob.listTexts(conversationId).includes('Back'));
  });

  test('shows one notice for the messages of several epochs, and marks an earlier message’s notification', async () => {
    const ward = await createWard();
    const { alice, bob, conversationId } = ward;
    const getEpoch = () =>
      alice.session.conversations.chains.get(conversationId).epoch;
    const { messageId } = await alice.sendText(conversationId, '50 mg');
    await ward.runWhileOffline(bob, async () => {
      for (const text of ['1', '2', '3']) {
        const previousEpoch = getEpoch();
        getServer().clock.advanceTime(8 * DAY_MS);
        await reconnectDevice(alice);
        await alice.sendText(conversationId, text);
        await alice.waitUntil(() => getEpoch() > previousEpoch);
      }
    });

    expect(
      listNotices(bob, conversationId).filter(
        notice => notice.kind === 'messages_missed',
      ),
    ).toEqual([{ kind: 'messages_missed', messageCount: 3 }]);
    const message = ward.findMessage(bob, messageId);
    expect(describeMessage(message, bob.session, payloadTexts, null)).toBe(
      'Possibly out of date · 50 mg',
    );
  });

  test('downgrades no urgent message before the response', async () => {
    const ward = await createUnansweredGap();
    const { bob, carol, timeline } = ward;
    const messageId = carol.session.composer.sendText(timeline, 'Bleeding', {
      isUrgent: true,
    });
    await ward.syncMembers();
    expect(ward.getSettings(bob).isUrgencyRestricted).toBe(true);
    expect(ward.findMessage(bob, messageId).urgency).toBeDefined();
  });

  test('as an admin shares nothing with a new member or the server, and one response serves both devices', async () => {
    const ward = await createUnansweredGap({ isAdmin: true });
    const { alice, bob, conversationId } = ward;
    const callRoute = jest.spyOn(bob.session.api, 'callRoute');
    bob.session.chatList.setMutedUntil(conversationId, Infinity);
    const dave = await ward.addNewMember(bob);
    expect(callRoute).toHaveBeenCalledWith('setConversationAlerts', {
      conversationId,
      mutedUntil: expect.any(Number),
    });
    expect(ward.areSettingsOutOfDate(dave)).toBe(true);
    expect(await dumpRecords(dave)).not.toContain('heparin');

    await reconnectDevice(alice);
    await ward.syncMembers();
    for (const device of [bob, dave]) {
      expect(ward.getSettings(device)).toEqual(ward.getSettings(alice));
      expect(ward.areSettingsOutOfDate(device)).toBe(false);
    }
  });

  test('as an admin without a response is asked for a review, which vouches for no other author’s text', async () => {
    const ward = await createUnansweredGap({ isAdmin: true });
    const { bob, carol, conversationId, doseId } = ward;
    const { sharedState } = bob.session;
    expect(sharedState.needsReview(conversationId)).toBe(false);
    getServer().clock.advanceTime(10 * MINUTE_MS);
    await reconnectDevice(bob);
    await bob.waitUntil(() => sharedState.needsReview(conversationId));

    await ward.sendAction(bob, { kind: 'set_expiry', expiryDays: 30 });
    sharedState.publishState(conversationId);
    expect(sharedState.needsReview(conversationId)).toBe(false);
    await ward.syncMembers();
    expect(ward.areSettingsOutOfDate(bob)).toBe(false);
    expect(ward.getSettings(carol)).toEqual(ward.getSettings(bob));
    expect(ward.listPinnedTexts(carol)).toEqual(['STOPPED']);
    expect(ward.isEntryOutOfDate(bob, doseId)).toBe(true);
    expect(await dumpRecords(await ward.addNewMember(bob))).not.toContain(
      'heparin',
    );
  });

  test('discards the `shared_state` that it had queued before the gap', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    await alice.session.groups.promoteMember(conversationId, bob.userId);
    const doseId = await ward.sendPinnedText(alice, 'heparin 5000 units');
    await ward.runWhileOffline(bob, async () => {
      bob.session.sharedState.publishState(conversationId);
      await ward.setPinned(alice, doseId, false);
      alice.setOnline(false);
    });
    expect(ward.listPinnedTexts(carol)).toEqual([]);
    expect(ward.areSettingsOutOfDate(bob)).toBe(true);
  });
});

test('messages under a missing epoch key make one gap, and the state is restated', async () => {
  const ward = await createWard();
  const { alice, bob, carol, conversationId } = ward;
  const doseId = await ward.sendPinnedText(alice, 'heparin 5000 units');
  bob.setOnline(false);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await ward.correctText(alice, doseId, 'STOPPED');
  await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
  const lastSequence =
    alice.session.conversations.getCursorSequence(conversationId);
  bob.interceptor.mapServerFrame = frame => {
    frame.events
      ?.filter(event => event.sealedKey && event.sequence <= lastSequence)
      .forEach(event => Object.assign(event, { sealedKey: null }));
    return frame;
  };
  await reconnectDevice(bob);
  await bob.waitUntil(() => !ward.areSettingsOutOfDate(bob));

  expect(
    listNotices(bob, conversationId).filter(
      notice => notice.kind === 'key_missing',
    ),
  ).toHaveLength(1);
  expect(ward.listPinnedTexts(bob)).toEqual(['STOPPED']);
  expect(ward.getSettings(bob).expiryDays).toBe(7);
});

test('a manager responds to 6 requests in an hour, and to the rest once afterwards', async () => {
  const ward = await createWard();
  const { alice, bob } = ward;
  const countResponses = () =>
    alice.interceptor.clientFrames.filter(frame => frame.type === 'send')
      .length;
  for (let requestCount = 0; requestCount < 8; requestCount++) {
    await ward.sendAction(bob, { kind: 'request_state' });
  }
  expect(countResponses()).toBe(6);
  getServer().clock.advanceTime(HOUR_MS + MINUTE_MS);
  await reconnectDevice(alice);
  await ward.syncMembers();
  expect(countResponses()).toBe(7);
});

describe('the pinned messages are the same on every device', () => {
  async function createFullList() {
    const ward = await createWard();
    const messageIds = [];
    for (const text of ['1', '2', '3', '4', '5']) {
      messageIds.push(await ward.sendPinnedText(ward.bob, text));
    }
    const expectPinnedIds = expectedIds =>
      ward.members.forEach(device =>
        expect(ward.getSettings(device).pinnedMessageIds).toEqual(expectedIds),
      );
    const deleteForMe = (device, messageId) =>
      device.session.messageDeletion.deleteForMe({
        conversationId: ward.conversationId,
        messageId,
      });
    return { ...ward, messageIds, expectPinnedIds, deleteForMe };
  }

  test('after an admin deletes one for itself, pins another and adds a member', async () => {
    const ward = await createFullList();
    const { alice, bob, messageIds } = ward;
    ward.deleteForMe(alice, messageIds[2]);
    const sixthId = await ward.sendPinnedText(bob, '6');
    ward.expectPinnedIds([...messageIds.slice(1), sixthId]);
    expect(ward.listPinnedTexts(alice)).toEqual(['6', '5', '4', '2']);
    await ward.addNewMember();
    ward.expectPinnedIds([...messageIds.slice(1), sixthId]);
  });

  test('after one that a device has deleted for itself is unpinned, or deleted for everyone', async () => {
    const ward = await createFullList();
    const { alice, bob, carol, messageIds } = ward;
    const [firstId, secondId, ...remainingIds] = messageIds;
    ward.deleteForMe(alice, firstId);
    ward.deleteForMe(carol, secondId);
    await ward.setPinned(alice, firstId, false);
    await ward.sendAction(bob, { kind: 'delete', targetMessageId: secondId });
    ward.expectPinnedIds(remainingIds);
  });

  test('after one was deleted while its `pin` was queued', async () => {
    const ward = await createFullList();
    const { alice, bob, carol, conversationId } = ward;
    const { messageId } = await bob.sendText(conversationId, '6');
    await ward.syncMembers();
    ward.deleteForMe(carol, messageId);
    alice.setOnline(false);
    await ward.setPinned(alice, messageId);
    await ward.sendAction(bob, { kind: 'delete', targetMessageId: messageId });
    await reconnectDevice(alice);
    await ward.syncMembers();
    ward.expectPinnedIds(ward.messageIds);
  });

  test('after an admin pins one in the position of an expired one', async () => {
    const ward = await createFullList();
    const { alice, bob, conversationId, messageIds } = ward;
    const { timelines, payloads } = alice.session;
    timelines.replaceMessage(
      payloads.createTombstone(
        ward.findMessage(alice, messageIds[4]),
        'expired',
      ),
    );
    const sixth = await bob.sendText(conversationId, '6');
    pinMessage(alice.session, sixth);
    await ward.syncMembers();
    ward.expectPinnedIds([...messageIds.slice(0, 4), sixth.messageId]);
  });
});

test('the `shared_state` of release 1.0.0 serves only its recipients, and pins no text that differs', async () => {
  const ward = await createWard();
  const { alice, bob, carol, conversationId } = ward;
  const messageId = await ward.sendPinnedText(carol, 'Insulin 40 units');
  await ward.runWhileOffline(bob, async () => {
    await ward.correctText(carol, messageId, 'Insulin 4 units');
    alice.setOnline(false);
  });
  const { store, payloadApplier } = bob.session;
  const applyState = recipientIds =>
    store.runTransaction(() =>
      payloadApplier.applyPayload(
        {
          conversationId,
          messageId: crypto.randomUUID(),
          senderId: alice.userId,
          sentAt: Date.now(),
          position: null,
          order: 1,
        },
        {
          kind: 'shared_state',
          recipientIds,
          expiryDays: 7,
          isUrgencyRestricted: false,
          pinnedMessages: [
            {
              messageId,
              senderId: carol.userId,
              sentAt: 0,
              text: 'Insulin 4 units',
              expiryDays: 0,
            },
          ],
        },
      ),
    );

  applyState([carol.userId]);
  expect(ward.areSettingsOutOfDate(bob)).toBe(true);
  applyState([bob.userId]);
  expect(ward.getSettings(bob)).toMatchObject({
    expiryDays: 7,
    pinnedMessageIds: [],
  });
});

test('a task that is sent again after the server has deleted it with its completion is restated', async () => {
  const ward = await createWard();
  const { alice, carol, conversationId, timeline } = ward;
  await ward.syncMembers();
  carol.interceptor.mapServerFrame = () => null;
  const messageId = carol.session.tasks.sendTask(timeline, {
    text: 'Give digoxin',
  });
  const task = await alice.waitForMessage(conversationId, messageId);
  carol.setOnline(false);
  carol.interceptor.mapServerFrame = frame => frame;
  await ward.runWhileOffline(carol, () => {
    alice.session.tasks.completeTask(task);
    return ward.syncMembers();
  });
  await ward.syncMembers();

  expect(ward.findMessage(carol, messageId).content.status).toBe('completed');
});

test("a shared copy does not duplicate the user's own message whose commit it missed", async () => {
  const ward = await createWard();
  const { alice, carol, conversationId } = ward;
  await ward.syncMembers();
  carol.interceptor.mapServerFrame = () => null;
  const messageId = carol.queueText(conversationId, 'Heparin 5000 units');
  await alice.waitForMessage(conversationId, messageId);
  carol.setOnline(false);
  carol.interceptor.mapServerFrame = frame => frame;
  await ward.setPinned(alice, messageId);
  getServer().clock.advanceTime(100 * DAY_MS);
  await runRetention(getServer().context);
  await ward.addNewMember();
  await reconnectDevice(carol);
  await ward.syncMembers();

  expect(carol.listTexts(conversationId)).toEqual(['Heparin 5000 units']);
});

test("the user's own setting whose commit it missed does not undo a restated later one", async () => {
  const ward = await createWard();
  const { alice, carol, conversationId } = ward;
  await alice.session.groups.promoteMember(conversationId, carol.userId);
  await ward.syncMembers();
  carol.interceptor.mapServerFrame = () => null;
  carol.session.composer.sendAction(conversationId, restrictUrgency(true));
  await alice.waitUntil(() => ward.getSettings(alice).isUrgencyRestricted);
  carol.setOnline(false);
  carol.interceptor.mapServerFrame = frame => frame;
  await ward.sendAction(alice, restrictUrgency(false));
  getServer().clock.advanceTime(100 * DAY_MS);
  await runRetention(getServer().context);
  await ward.addNewMember();
  await reconnectDevice(carol);
  await ward.syncMembers();

  expect(ward.getSettings(carol).isUrgencyRestricted).toBe(false);
  expect(carol.session.outbox.listItems(conversationId)).toEqual([]);
});
