import { describeOptionTally } from '../../../src/components/polls/describeTally';
import {
  tallyPoll,
  toggleVote,
} from '../../../src/services/features/polls/polls';
import { setUpClinicalTests } from './support';

const { createWard } = setUpClinicalTests();

/** Bob is the author. */
async function createWardWithPoll(isMultipleChoice) {
  const ward = await createWard();
  const { bob, members, conversationId, timeline, syncOnlineMembers } = ward;
  const messageId = bob.session.composer.sendContent(timeline, {
    kind: 'poll',
    question: 'Next test?',
    options: ['CT', 'MRI'],
    isMultipleChoice,
  });
  const ref = { conversationId, messageId };
  await syncOnlineMembers();
  return {
    ...ward,
    ref,
    sendAction: (device, action) =>
      device.session.composer.sendAction(conversationId, {
        targetMessageId: messageId,
        ...action,
      }),
    async expectTallies(...expectedLines) {
      await syncOnlineMembers();
      for (const device of members) {
        const { content, votes } =
          device.session.timelineReader.getMessage(ref);
        expect(
          tallyPoll(content, votes).options.map(describeOptionTally),
        ).toEqual(expectedLines);
      }
    },
  };
}

test('each member has one changeable vote, and tallies agree despite blocking and a changed profession', async () => {
  const { alice, bob, carol, ref, expectTallies } =
    await createWardWithPoll(false);
  await alice.session.contacts.setBlocked(carol.userId, true);
  carol.setOnline(false);
  toggleVote(carol.session, ref, 1);
  toggleVote(carol.session, ref, 0);
  toggleVote(alice.session, ref, 0);
  toggleVote(bob.session, ref, 1);
  await carol.restartApp();
  carol.setOnline(true);
  await expectTallies(
    'CT: 2 votes (1 doctor, 1 nurse)',
    'MRI: 1 vote (1 doctor)',
  );

  await carol.session.profiles.updateProfile({
    fullName: 'Carol',
    profession: 'student',
  });
  toggleVote(bob.session, ref, 1);
  await expectTallies('CT: 2 votes (1 doctor, 1 nurse)', 'MRI: 0 votes');
});

test('a multiple-choice vote counts each option once', async () => {
  const { alice, carol, ref, sendAction, expectTallies } =
    await createWardWithPoll(true);
  toggleVote(alice.session, ref, 0);
  toggleVote(alice.session, ref, 1);
  sendAction(carol, {
    kind: 'vote',
    optionIndexes: [1, 1, 1],
    profession: 'nurse',
  });
  await expectTallies(
    'CT: 1 vote (1 doctor)',
    'MRI: 2 votes (1 doctor, 1 nurse)',
  );
});

test('every device ignores two choices in a single-choice poll, and an option that does not exist', async () => {
  const { carol, ref, sendAction, expectTallies } =
    await createWardWithPoll(false);
  toggleVote(carol.session, ref, 0);
  sendAction(carol, {
    kind: 'vote',
    optionIndexes: [0, 1],
    profession: 'nurse',
  });
  sendAction(carol, { kind: 'vote', optionIndexes: [2], profession: 'nurse' });
  await expectTallies('CT: 1 vote (1 nurse)', 'MRI: 0 votes');
});

test.each([
  ['its author', 'bob'],
  ['an admin', 'alice'],
])(
  'a poll is closed by %s but not by another member, and a later vote is ignored by every device',
  async (_role, closerName) => {
    const ward = await createWardWithPoll(false);
    const { alice, carol, ref, sendAction, expectTallies, syncOnlineMembers } =
      ward;
    sendAction(carol, { kind: 'close_poll' });
    await syncOnlineMembers();
    toggleVote(alice.session, ref, 0);
    await expectTallies('CT: 1 vote (1 doctor)', 'MRI: 0 votes');

    carol.setOnline(false);
    toggleVote(carol.session, ref, 1);
    sendAction(ward[closerName], { kind: 'close_poll' });
    await syncOnlineMembers();
    carol.setOnline(true);
    await expectTallies('CT: 1 vote (1 doctor)', 'MRI: 0 votes');
  },
);
