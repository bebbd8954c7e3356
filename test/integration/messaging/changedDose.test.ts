import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import {
  groupReactions,
  toggleReaction,
} from '../../../src/services/features/reactions/reactions';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../../support/testDevices';
import { createActionSender, dumpRecords, getUnreadCount } from './support';

const { createPair, createDevice } = setUpTestDevices();

/** A group with one message from its admin Alice, which Bob has read. */
async function createPrescription(originalText = 'Give 50 mg') {
  const { alice, bob } = await createPair();
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const sendAction = createActionSender(groupId, [alice]);
  await sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
  const { messageId } = await alice.sendText(groupId, originalText);
  await bob.waitForMessage(groupId, messageId);
  bob.readTimeline(groupId);
  return {
    alice,
    bob,
    groupId,
    messageId,
    sendAction,
    getMessage: ({ session }: HeadlessDevice) =>
      session.timelineReader.getMessage({
        conversationId: groupId,
        messageId,
      })!,
    sendCorrection: (text: string) =>
      sendAction(alice, { kind: 'edit', targetMessageId: messageId, text }),
  };
}

test('a correction stays unread when the reader skips it', async () => {
  const { alice, bob, groupId, sendCorrection } = await createPrescription();
  await sendCorrection('Give 5 mg');
  await alice.sendText(groupId, 'Skipped');
  const latest = await alice.sendText(groupId, 'Latest');
  await bob.waitForMessage(groupId, latest.messageId);
  bob.session.receipts.markDisplayed(getMainTimeline(groupId), [
    bob.session.timelines.getMessageIndex(latest),
  ]);
  bob.session.unread.skipUnreadEntries(latest, Infinity);
  expect(getUnreadCount(bob, groupId)).toBe(1);
  bob.readTimeline(groupId);
  expect(getUnreadCount(bob, groupId)).toBe(0);
});

test('a correction reaches a reader who deleted the original, and restores neither its text nor its quotes', async () => {
  const { bob, groupId, messageId, getMessage, sendCorrection } =
    await createPrescription();
  const reply = await bob.sendText(groupId, 'Agreed', {
    quote: { messageId, revision: 0 },
  });
  bob.session.messageDeletion.deleteForMe(getMessage(bob));
  await sendCorrection('Give 5 mg');
  await syncDevices(groupId, [bob]);
  expect(bob.listTexts(groupId)).toEqual(['Agreed', 'Give 5 mg']);
  expect(getUnreadCount(bob, groupId)).toBe(1);
  expect(getMessage(bob).expiryDays).toBe(7);
  expect(
    bob.session.timelineReader.resolveQuote(groupId, reply.quote!),
  ).toBeNull();
  expect(await dumpRecords(bob)).not.toContain('Give 50 mg');
});

test('a correction does not restore a message that was also deleted for everyone', async () => {
  const { alice, bob, groupId, messageId, ...conversation } =
    await createPrescription();
  bob.session.messageDeletion.deleteForMe(conversation.getMessage(bob));
  await conversation.sendAction(alice, {
    kind: 'delete',
    targetMessageId: messageId,
  });
  await conversation.sendCorrection('Give 5 mg');
  await syncDevices(groupId, [bob]);
  expect(await dumpRecords(bob)).not.toContain('Give 5');
});

test('a reaction stays with the revision that was on screen, also when it is sent after the correction', async () => {
  const { alice, bob, groupId, getMessage, sendCorrection } =
    await createPrescription();
  toggleReaction(alice.session, getMessage(alice), '👍');
  bob.setOnline(false);
  toggleReaction(bob.session, getMessage(bob), '✅');
  await sendCorrection('Give 5 mg');
  bob.setOnline(true);
  await syncDevices(groupId, [alice, bob]);
  const listEmojis = (device: HeadlessDevice, revision?: number) =>
    groupReactions(device.session, getMessage(device), revision).map(
      ({ emoji }) => emoji,
    );
  for (const device of [alice, bob]) {
    expect(listEmojis(device)).toEqual([]);
    expect(listEmojis(device, 0)).toEqual(['👍', '✅']);
  }

  toggleReaction(bob.session, getMessage(bob), '✅');
  await syncDevices(groupId, [alice, bob]);
  expect(listEmojis(alice)).toEqual(['✅']);
});

test.each([
  ['within', ''],
  ['beyond', 'Reviewed on the ward round. '.repeat(6)],
])(
  'a member with a shared copy and the others agree on the quoted dose, which is %s the snippet',
  async (_description, prefix) => {
    const { alice, bob, groupId, messageId, ...conversation } =
      await createPrescription(`${prefix}Give 50 mg`);
    const carol = await createDevice('Carol');
    await connectDevices(alice, carol);
    const quote = { messageId, revision: 0 };
    await conversation.sendCorrection(`${prefix}Give 5 mg`);
    await conversation.sendAction(alice, {
      kind: 'pin',
      messageId,
      isPinned: true,
    });
    await alice.session.groups.addMembers(groupId, [carol.userId]);
    await carol.waitForMessage(groupId, messageId);
    await bob.sendText(groupId, 'Agreed to 50', { quote });
    await carol.sendText(groupId, 'Agreed to 5', { quote });
    toggleReaction(carol.session, conversation.getMessage(carol), '✅');
    await syncDevices(groupId, [alice, bob, carol]);

    const listEditedFlags = (device: HeadlessDevice) =>
      device
        .listMessages(groupId)
        .slice(1)
        .map(
          reply =>
            device.session.timelineReader.resolveQuote(groupId, reply.quote!)
              ?.isEditedSince ?? 'unavailable',
        );
    expect([alice, carol].map(listEditedFlags)).toEqual([
      [true, false],
      ['unavailable', false],
    ]);
    expect(
      groupReactions(alice.session, conversation.getMessage(alice)),
    ).toEqual([{ emoji: '✅', userIds: [carol.userId] }]);
  },
);
