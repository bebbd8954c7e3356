import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import {
  tallyPoll,
  toggleVote,
} from '../../../src/services/features/polls/polls';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { reconnectDevices, setUpRestorableServer } from '../restore/support';
import { setUpGapTests } from './support';

const queuePoll = ({ session }, conversationId) => ({
  conversationId,
  messageId: session.composer.sendContent(getMainTimeline(conversationId), {
    kind: 'poll',
    question: 'Teaching on Friday?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  }),
});

function readPoll(
  { session: { gaps, timelines } },
  { conversationId, messageId },
) {
  const poll = timelines.findMessage(conversationId, messageId);
  return {
    voteCounts: tallyPoll(poll.content, poll.votes).options.map(
      option => option.voteCount,
    ),
    isClosed: !!poll.isPollClosed,
    isOutOfDate: gaps.isEntryOutOfDate(poll),
  };
}

const waitForRestatement = (device, ref) =>
  device.waitUntil(() => !readPoll(device, ref).isOutOfDate);

describe('a poll outside a case', () => {
  const { createWard } = setUpGapTests();

  test('is restated by an admin for a returning member', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    const ref = queuePoll(carol, conversationId);
    await ward.runWhileRemoved(carol, async () => {
      toggleVote(bob.session, ref, 1);
      await ward.syncMembers();
      await ward.sendAction(alice, {
        kind: 'close_poll',
        targetMessageId: ref.messageId,
      });
    });

    await waitForRestatement(carol, ref);
    expect(readPoll(carol, ref)).toMatchObject({
      voteCounts: [0, 1],
      isClosed: true,
    });
  });

  test('is not restated for a member who joined after it', async () => {
    const ward = await createWard();
    const { alice, conversationId } = ward;
    const { messageId } = queuePoll(alice, conversationId);
    await ward.syncMembers();
    const dave = await ward.addNewMember();
    const queuedKinds = [];
    alice.session.outbox.onItemChange(({ item }) =>
      queuedKinds.push(item.payload.kind),
    );
    const request = { kind: 'request_entries', messageIds: [messageId] };

    await ward.sendAction(dave, request);
    expect(queuedKinds).not.toContain('shared_entries');
    await ward.sendAction(ward.bob, request);
    expect(queuedKinds).toContain('shared_entries');
  });

  test('is restated by its author for the only admin, and by no other member', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    const ref = queuePoll(bob, conversationId);
    await ward.runWhileOffline(alice, () => {
      toggleVote(carol.session, ref, 0);
      return ward.syncMembers();
    });
    await ward.sendAction(carol, {
      kind: 'shared_entries',
      messageIds: [ref.messageId],
    });
    expect(readPoll(alice, ref).isOutOfDate).toBe(true);

    alice.session.sharedState.publishState(conversationId);
    await waitForRestatement(alice, ref);
    expect(readPoll(alice, ref).voteCounts).toEqual([1, 0]);
  });
});

describe('after a restore', () => {
  const { createDevices, createBackup, restoreBackup } =
    setUpRestorableServer();

  test('a poll with a lost vote stays marked, and one that a forked device restates takes later votes', async () => {
    const members = await createDevices('Alice', 'Bob', 'Carol');
    const [alice, bob, carol] = members;
    const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
    const earlierRef = queuePoll(bob, groupId);
    await syncDevices(groupId, members);
    bob.setOnline(false);
    const dumpPath = await createBackup();
    toggleVote(carol.session, earlierRef, 0);
    await syncDevices(groupId, [alice, carol]);
    await alice.session.keyRotation.rotateKey(groupId);
    await restoreBackup(dumpPath);
    await reconnectDevices(groupId, [bob]);
    await bob.session.keyRotation.rotateKey(groupId);
    await reconnectDevices(groupId, [alice]);
    bob.session.composer.sendAction(groupId, {
      kind: 'shared_entries',
      messageIds: [earlierRef.messageId],
    });
    const ref = queuePoll(alice, groupId);
    await syncDevices(groupId, [alice, bob]);
    expect(readPoll(alice, earlierRef)).toMatchObject({
      voteCounts: [1, 0],
      isOutOfDate: true,
    });

    alice.session.sharedState.publishState(groupId);
    toggleVote(alice.session, ref, 0);
    await syncDevices(groupId, [alice, bob]);
    await alice.session.groups.removeMembers(groupId, [bob.userId]);
    await alice.session.groups.addMembers(groupId, [bob.userId]);
    await bob.syncConversation(groupId);
    await waitForRestatement(bob, ref);
    toggleVote(alice.session, ref, 1);
    await syncDevices(groupId, [alice, bob]);
    expect(readPoll(bob, ref).voteCounts).toEqual([0, 1]);
  });
});
