import { PAYLOAD_KINDS } from '@wardline/protocol';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { createGroup } from '../../../dev/headless/scenarios';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { sendAsLaterRelease } from '../../support/sendAsLaterRelease';
import { setUpTestDevices } from '../../support/testDevices';
import { reopenCase, resolveCase } from '../clinical/support';
import { listNotices, reconnectDevice } from '../groups/support';
import { blockUser } from '../people/support';
import { dumpRecords, getUnreadCount, queueCase } from './support';

const { createPair } = setUpTestDevices();
const POLL = {
  kind: 'poll',
  question: 'Anticoagulate?',
  options: ['Yes', 'No'],
  isMultipleChoice: false,
};

/** `device` fetches what `sendPayloads` sends, as a release that does not know `kinds` would. */
async function receiveAsEarlierRelease(
  device,
  conversationId,
  kinds,
  sendPayloads,
) {
  device.setOnline(false);
  await sendPayloads();
  const removedEntries = kinds.map(kind => [kind, PAYLOAD_KINDS.get(kind)]);
  kinds.forEach(kind => PAYLOAD_KINDS.delete(kind));
  try {
    device.setOnline(true);
    await device.syncConversation(conversationId);
  } finally {
    removedEntries.forEach(entry => PAYLOAD_KINDS.set(...entry));
  }
}

const getReadWatermark = (device, conversationId) =>
  device.session.ownWatermarks.getWatermarks(conversationId).read;

test('an unknown kind keeps its urgency, mention and thread, is never read, and takes its own index after an update', async () => {
  const { alice, bob, conversationId } = await createPair();
  const caseId = queueCase(alice, conversationId, { title: 'AF' });
  const thread = { conversationId, caseId };
  let pollId;
  await receiveAsEarlierRelease(
    bob,
    conversationId,
    ['poll', 'vote'],
    async () => {
      const { composer } = alice.session;
      pollId = composer.sendContent(thread, POLL, {
        isUrgent: true,
        mentionedUserIds: [bob.userId],
      });
      const targetMessageId = pollId;
      composer.sendAction(conversationId, {
        kind: 'vote',
        targetMessageId,
        optionIndexes: [1],
        profession: 'doctor',
      });
      composer.sendAction(conversationId, {
        kind: 'reaction',
        targetMessageId,
        emoji: '👍',
        revision: 0,
      });
      composer.sendText(thread, 'Later reply');
      await alice.syncConversation(conversationId);
    },
  );

  expect(bob.listTexts(conversationId, caseId)).toEqual([
    '[unsupported]',
    'Later reply',
  ]);
  expect(bob.session.chatList.getChatSummary(conversationId)).toMatchObject({
    unreadCount: 3,
    mentionCount: 1,
  });
  const [placeholder] = bob.session.urgency.listUnacknowledged();
  const { sequence } = placeholder.position;
  bob.session.urgency.acknowledgeMessage(placeholder);
  expect(bob.session.outbox.listItems(conversationId)).toEqual([]);
  bob.readTimeline(conversationId);
  bob.readTimeline(conversationId, caseId);
  expect(getReadWatermark(bob, conversationId).excludedRanges).toEqual([
    [sequence, sequence + 2],
  ]);

  await bob.restartApp();
  expect(bob.listMessages(conversationId, caseId)).toMatchObject([
    {
      messageId: pollId,
      content: POLL,
      votes: { [alice.userId]: { optionIndexes: [1] } },
      reactions: { [alice.userId]: { emoji: '👍' } },
    },
    { content: { text: 'Later reply' } },
  ]);
  expect(bob.session.cases.getCase(thread).replyCount).toBe(2);
  expect(getUnreadCount(bob, conversationId)).toBe(1);
  expect(bob.session.urgency.listUnacknowledged()).toMatchObject([
    { messageId: pollId },
  ]);
  bob.readTimeline(conversationId, caseId);
  expect(getReadWatermark(bob, conversationId).excludedRanges).toEqual([]);
  expect(bob.session.deferredPayloads.listPayloads(conversationId)).toEqual([]);
});

test('an unknown action adds no bubble, marks its target, and is applied after an update', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { messageId } = await alice.sendText(conversationId, '50 mg');
  await bob.waitForMessage(conversationId, messageId);
  bob.readTimeline(conversationId);
  await receiveAsEarlierRelease(bob, conversationId, ['edit', 'pin'], () => {
    alice.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text: '5 mg',
    });
    alice.session.composer.sendAction(conversationId, {
      kind: 'pin',
      messageId,
      isPinned: true,
    });
    return alice.syncConversation(conversationId);
  });
  expect(bob.listMessages(conversationId)).toMatchObject([
    { content: { text: '50 mg' }, hasUnsupportedAction: true },
  ]);
  expect(getUnreadCount(bob, conversationId)).toBe(0);

  await bob.restartApp();
  const [message] = bob.listMessages(conversationId);
  expect([message.content.text, message.hasUnsupportedAction]).toEqual([
    '5 mg',
    undefined,
  ]);
  expect(getUnreadCount(bob, conversationId)).toBe(1);
  expect(
    bob.session.conversationSettings.getSettings(conversationId)
      .pinnedMessageIds,
  ).toEqual([messageId]);
});

test('a replay uses the role that the sender had in the log', async () => {
  const { alice, bob } = await createPair();
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  await receiveAsEarlierRelease(alice, groupId, ['set_expiry'], () => {
    bob.session.composer.sendAction(groupId, {
      kind: 'set_expiry',
      expiryDays: 1,
    });
    return bob.syncConversation(groupId);
  });
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await alice.restartApp();
  expect(alice.session.deferredPayloads.listPayloads(groupId)).toEqual([]);
  expect(
    alice.session.conversationSettings.getSettings(groupId).expiryDays,
  ).toBeNull();
});

test('a replayed setting does not replace a later one', async () => {
  const { alice, bob, conversationId } = await createPair();
  const setExpiry = expiryDays => {
    alice.session.composer.sendAction(conversationId, {
      kind: 'set_expiry',
      expiryDays,
    });
    return alice.syncConversation(conversationId);
  };
  await receiveAsEarlierRelease(bob, conversationId, ['set_expiry'], () =>
    setExpiry(1),
  );
  await receiveAsEarlierRelease(bob, conversationId, [], () => setExpiry(30));
  await bob.restartApp();
  expect(
    bob.session.conversationSettings.getSettings(conversationId).expiryDays,
  ).toBe(30);
});

test('deleting a conversation erases its unknown actions, and keeps a setting for the replay', async () => {
  const { alice, bob, conversationId } = await createPair();
  await receiveAsEarlierRelease(
    bob,
    conversationId,
    ['set_expiry'],
    async () => {
      for (const payload of [
        { kind: 'set_expiry', expiryDays: 7 },
        { kind: 'set_topic', isAction: true, text: 'Okafor: topic' },
      ]) {
        await sendAsLaterRelease(alice, conversationId, payload);
      }
    },
  );
  expect(
    await bob.session.conversationDeletion.deleteConversation(conversationId),
  ).toBeNull();
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
  await bob.restartApp();
  expect(
    bob.session.conversationSettings.getSettings(conversationId).expiryDays,
  ).toBe(7);
});

test('an unknown value of a known setting adds a notice, and an unknown setting adds nothing', async () => {
  const { alice, bob, conversationId } = await createPair();
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'set_expiry',
    expiryDays: 14,
  });
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'set_topic',
    isAction: true,
  });
  await bob.syncConversation(conversationId);
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(listNotices(bob, conversationId)).toEqual([
    { kind: 'unsupported_setting', actorId: alice.userId },
  ]);
});

test('a replayed photo is downloaded and enters the vault', async () => {
  const { alice, bob, conversationId } = await createPair();
  let photoRef;
  await receiveAsEarlierRelease(bob, conversationId, ['photo'], async () => {
    photoRef = await sendPhotos(alice, conversationId);
  });
  await bob.restartApp();
  await waitForPhoto(bob, photoRef);
  expect(bob.session.media.vault.getPhotoCount(conversationId)).toBe(1);
});

test('an unknown expiryDays is unsupported, stays so across a restart, and is erased with the actions on it', async () => {
  const { alice, bob, conversationId } = await createPair();
  const targetMessageId = await sendAsLaterRelease(alice, conversationId, {
    kind: 'text',
    text: 'Okafor: 50 mg',
    expiryDays: 14,
  });
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'annotate',
    targetMessageId,
    text: 'Okafor: note',
  });
  await bob.syncConversation(conversationId);
  await bob.restartApp();
  expect(bob.listMessages(conversationId)).toMatchObject([
    { content: { kind: 'unsupported' }, expiryDays: 30 },
  ]);

  await sendAsLaterRelease(alice, conversationId, {
    kind: 'delete',
    targetMessageId,
  });
  await bob.syncConversation(conversationId);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
});

test('a log that stopped at an unknown control event resumes once the event is known', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, bob } = await createPair(
    {},
    { overridePlatform: interceptor.overridePlatform },
  );
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  interceptor.mapServerFrame = frame =>
    JSON.parse(
      JSON.stringify(frame).replaceAll('promote_member', 'future_action'),
    );
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await alice.sendText(groupId, 'After the event');
  await reconnectDevice(bob);
  expect(bob.session.composer.getSendRestriction(groupId)).toBe(
    'unsupported_event',
  );

  interceptor.mapServerFrame = frame => frame;
  await bob.restartApp();
  await bob.waitUntil(({ composer }) => !composer.getSendRestriction(groupId));
  expect(bob.listTexts(groupId)).toEqual(['After the event']);
});

test('an unknown action on a deleted message is not stored', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { messageId } = await alice.sendText(conversationId, '50 mg');
  bob.session.messageDeletion.deleteForMe(
    await bob.waitForMessage(conversationId, messageId),
  );
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'annotate',
    targetMessageId: messageId,
    text: 'Okafor: note',
  });
  await bob.syncConversation(conversationId);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
});

test('an unknown action of a blocked member marks no message', async () => {
  const { alice, bob } = await createPair();
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const { messageId } = await bob.sendText(groupId, '50 mg');
  await blockUser(bob, alice);
  await sendAsLaterRelease(alice, groupId, {
    kind: 'annotate',
    targetMessageId: messageId,
  });
  await bob.syncConversation(groupId);
  expect(bob.session.deferredPayloads.listPayloads(groupId)).toHaveLength(1);
  expect(bob.listMessages(groupId)[0].hasUnsupportedAction).toBeUndefined();
});

test('a payload that stays unsupported is read again only after an update', async () => {
  const { alice, bob, conversationId } = await createPair();
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'text',
    text: '50 mg',
    expiryDays: 14,
  });
  await bob.syncConversation(conversationId);
  const listReplayableIds = () =>
    bob.session.deferredPayloads.listReplayableConversationIds();
  expect(listReplayableIds()).toEqual([]);

  jest
    .spyOn(bob.platform.deviceInfo, 'getAppVersion')
    .mockReturnValue('99.0.0');
  expect(listReplayableIds()).toEqual([conversationId]);
  bob.services.stopServices();
  await bob.services.startServices();
  await bob.syncConversation(conversationId);
  expect(listReplayableIds()).toEqual([]);
  expect(bob.listTexts(conversationId)).toEqual(['[unsupported]']);
});

test.each([
  ['a reopening', reopenCase, false],
  ['another conclusion', resolveCase, true],
])(
  'a replayed conclusion does not replace %s that followed it',
  async (_name, changeStatus, isResolved) => {
    const { alice, bob, conversationId } = await createPair();
    const ref = {
      conversationId,
      caseId: queueCase(alice, conversationId, { title: 'AF' }),
    };
    await receiveAsEarlierRelease(bob, conversationId, ['conclusion'], () => {
      resolveCase(alice, ref, 'Discharge');
      return alice.syncConversation(conversationId);
    });
    changeStatus(alice, ref);
    await alice.syncConversation(conversationId);
    await bob.syncConversation(conversationId);
    await bob.restartApp();
    expect(bob.listTexts(conversationId, ref.caseId)).toContain('Discharge');
    expect(bob.session.cases.getCase(ref)).toMatchObject({
      isResolved,
      conclusionMessageId: alice.session.cases.getCase(ref).conclusionMessageId,
    });
  },
);
