import { queueCase } from '../../../dev/headless/clinical';
import { correctCase } from '../../../src/services/features/cases/caseCorrections';
import {
  prepareSecondOpinion,
  shareCaseAgain,
} from '../../../src/services/features/cases/caseSharing';
import { getCaseView } from '../../../src/services/features/cases/caseView';
import {
  tallyPoll,
  toggleVote,
} from '../../../src/services/features/polls/polls';
import { prepareTeachingCase } from '../../../src/services/features/teachingLibrary/prepareTeachingCase';
import { copySummary, reopenCase, resolveCase } from '../clinical/support';
import { setUpGapTests } from './support';

const { createWard } = setUpGapTests();

/** Alice's open case has a poll, in which Bob has chosen the first option. */
async function createCaseWithPoll() {
  const ward = await createWard();
  const { alice, bob, conversationId, syncMembers } = ward;
  const ref = await queueCase(alice, conversationId, { title: 'Swollen calf' });
  const pollId = alice.session.composer.sendContent(ref, {
    kind: 'poll',
    question: 'Anticoagulate?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  });
  await syncMembers();

  async function sendVote(device, optionIndex) {
    toggleVote(
      device.session,
      { conversationId, messageId: pollId },
      optionIndex,
    );
    await syncMembers();
  }

  await sendVote(bob, 0);
  return {
    ...ward,
    ref,
    pollId,
    sendVote,
    getView: ({ session }) => ({
      ...getCaseView(session, ref),
      isOutOfDate: session.gaps.isStateOutOfDate(ref),
    }),
    listVoteCounts(device) {
      const { content, votes } = ward.findMessage(device, pollId);
      return tallyPoll(content, votes).options.map(option => option.voteCount);
    },
    async sendConclusion(text) {
      const messageId = resolveCase(alice, ref, text);
      await syncMembers();
      return messageId;
    },
    async shareAgain(device = alice) {
      await shareCaseAgain(device.session, ref);
      await syncMembers();
    },
  };
}

test('a returning member’s totals and status are marked, and sharing the case again repairs them', async () => {
  const ward = await createCaseWithPoll();
  const { alice, bob, carol, ref, pollId } = ward;
  await ward.runWhileRemoved(carol, async () => {
    await ward.sendVote(bob, 1);
    await ward.sendVote(alice, 1);
    await ward.sendConclusion('No DVT');
  });

  expect(carol.session.timelineReader.getLastItem(ref).entry.notice).toEqual({
    kind: 'thread_gap',
  });
  expect(ward.getView(carol)).toMatchObject({
    status: 'open',
    isOutOfDate: true,
  });
  expect(ward.listVoteCounts(carol)).toEqual([1, 0]);
  expect(ward.isEntryOutOfDate(carol, pollId)).toBe(true);
  const summary = copySummary(carol, ref);
  expect(summary).toContain('Status, possibly out of date: Open');
  expect(summary).toMatch(/^Last complete sync: /m);
  expect(summary).toMatch(
    /^Gap from .+ to .+: this phone was not in the chat/m,
  );
  expect(summary).toMatch(/possibly out of date:\n {2}Poll \(open\)/);
  expect(copySummary(bob, ref)).not.toMatch(/Gap|out of date/);

  await ward.sendVote(carol, 0);
  await ward.shareAgain();
  expect(ward.getView(carol)).toMatchObject({
    status: 'resolved',
    conclusion: { text: 'No DVT', senderId: alice.userId },
    isOutOfDate: false,
  });
  expect(ward.listVoteCounts(carol)).toEqual([1, 2]);
  expect(copySummary(carol, ref)).toMatch(/^Gap from /m);
  expect(copySummary(carol, ref)).not.toContain('possibly out of date');
  expect(ward.getView(bob).replyCount).toBe(2);

  await ward.sendVote(bob, 0);
  expect(ward.listVoteCounts(carol)).toEqual([2, 1]);
});

test('sharing again restates a missed reopening, and drops a vote that followed a missed closure', async () => {
  const ward = await createCaseWithPoll();
  const { alice, carol, ref, pollId } = ward;
  await ward.sendConclusion('No DVT');
  await ward.runWhileRemoved(carol, async () => {
    reopenCase(alice, ref);
    await ward.sendAction(alice, {
      kind: 'close_poll',
      targetMessageId: pollId,
    });
  });
  await ward.sendVote(carol, 1);
  await ward.shareAgain();

  expect(ward.getView(carol)).toMatchObject({
    status: 'open',
    conclusion: null,
    isOutOfDate: false,
  });
  expect(ward.findMessage(carol, pollId).isPollClosed).toBe(true);
  expect(ward.listVoteCounts(carol)).toEqual([1, 0]);
});

test('sharing again restates a conclusion that was corrected inside the gap', async () => {
  const ward = await createCaseWithPoll();
  const { alice, carol } = ward;
  const conclusionId = await ward.sendConclusion('Apixaban 50 mg');
  await ward.runWhileRemoved(carol, () =>
    ward.correctText(alice, conclusionId, 'Apixaban 5 mg'),
  );
  await ward.shareAgain();
  expect(ward.getView(carol)).toMatchObject({
    conclusion: { text: 'Apixaban 5 mg' },
    isOutOfDate: false,
  });
});

test('a conclusion after the gap confirms the status, and not the poll', async () => {
  const ward = await createCaseWithPoll();
  const { carol, ref, pollId } = ward;
  await ward.runWhileRemoved(carol, () => {});
  expect(carol.session.gaps.isStateOutOfDate(ref)).toBe(true);
  await ward.sendConclusion('No DVT');
  expect(carol.session.gaps.isStateOutOfDate(ref)).toBe(false);
  expect(ward.isEntryOutOfDate(carol, pollId)).toBe(true);
});

test('the drafts of a referral and of a teaching case are out of date until the details are restated', async () => {
  const ward = await createCaseWithPoll();
  const { carol, ref } = ward;
  const listMarks = async () => [
    (await prepareSecondOpinion(carol.session, ref)).isOutOfDate,
    (await prepareTeachingCase(carol.session, ref)).isOutOfDate,
  ];
  await ward.runWhileRemoved(carol, () => {});
  await ward.sendConclusion('No DVT');
  expect(await listMarks()).toEqual([true, true]);
  await ward.shareAgain();
  expect(await listMarks()).toEqual([false, false]);
});

test('a new member marks a shared case that a reopening has overtaken', async () => {
  const ward = await createCaseWithPoll();
  const { alice, bob, conversationId, ref } = ward;
  await ward.sendConclusion('No DVT');
  const dave = await ward.addNewMember();
  alice.interceptor.mapServerFrame = () => null;
  reopenCase(bob, ref);
  await bob.syncConversation(conversationId);
  await shareCaseAgain(alice.session, ref);
  await dave.waitUntil(({ cases }) => cases.findCaseMessage(ref));

  expect(ward.getView(dave).isOutOfDate).toBe(true);
});

test('an admin whose copy is out of date restates nothing, and a new member marks its card', async () => {
  const ward = await createCaseWithPoll();
  const { alice, bob, carol, conversationId, pollId } = ward;
  await ward.runWhileRemoved(bob, () =>
    ward.runWhileRemoved(carol, () => ward.sendConclusion('No DVT')),
  );
  await alice.session.groups.promoteMember(conversationId, carol.userId);
  const dave = await ward.addNewMember();
  await ward.shareAgain(carol);

  for (const device of [bob, carol, dave]) {
    expect(ward.getView(device).isOutOfDate).toBe(true);
  }
  expect(ward.isEntryOutOfDate(bob, pollId)).toBe(true);
  expect(ward.getView(alice)).toMatchObject({
    status: 'resolved',
    isOutOfDate: false,
  });

  await ward.shareAgain();
  expect(ward.getView(dave)).toMatchObject({
    conclusion: { text: 'No DVT' },
    isOutOfDate: false,
  });
});

test('older threads are out of date at once, and get their notices before a reply or after a restart', async () => {
  const ward = await createWard();
  const { alice, conversationId } = ward;
  const refs = [];
  for (let index = 0; index < 23; index++) {
    refs.push(
      await queueCase(alice, conversationId, { title: `Bed ${index}` }),
    );
  }
  const [repliedRef, confirmedRef, idleRef] = refs;
  const replyId = alice.session.composer.sendText(idleRef, '50 mg');
  await ward.syncMembers();
  const listNoticeKinds = ref =>
    alice.session.timelineReader
      .listItems(ref, 0)
      .flatMap(({ entry }) => entry.notice?.kind ?? []);
  const { gaps, scheduler, store, timelines } = alice.session;
  alice.setOnline(false);
  scheduler.stopScheduler();

  store.runTransaction(() => {
    gaps.recordGap(conversationId, Date.now(), { kind: 'key_missing' });
    timelines.appendNotice(repliedRef, Date.now(), {
      kind: 'own_stale_conclusion',
    });
    gaps.confirmState(confirmedRef, null);
  });
  expect(listNoticeKinds(idleRef)).toEqual([]);
  expect(gaps.isStateOutOfDate(idleRef)).toBe(true);
  expect(ward.isEntryOutOfDate(alice, replyId)).toBe(true);
  expect(copySummary(alice, idleRef)).toMatch(/^Gap from /m);

  await alice.restartApp();
  await alice.waitUntil(() => listNoticeKinds(idleRef).length > 0);
  expect(refs.map(listNoticeKinds)).toEqual([
    ['thread_gap', 'own_stale_conclusion'],
    ...refs.slice(1).map(() => ['thread_gap']),
  ]);
  expect(refs.filter(ref => !alice.session.gaps.isStateOutOfDate(ref))).toEqual(
    [confirmedRef],
  );
  expect(
    alice.session.conversationActivity.getActivity(conversationId).caseId,
  ).toBe(repliedRef.caseId);
});

test('a thread that started inside the gap begins with a gap notice', async () => {
  const ward = await createWard();
  const { alice, carol, conversationId } = ward;
  let ref;
  await ward.runWhileRemoved(carol, async () => {
    ref = await queueCase(alice, conversationId, { title: 'Rash' });
    await ward.syncMembers();
  });
  alice.session.composer.sendText(ref, 'Spreading');
  const laterRef = await queueCase(alice, conversationId, { title: 'Fall' });
  await ward.syncMembers();

  expect(
    carol.session.timelineReader
      .listItems(ref, 0)
      .map(({ entry }) => entry.notice?.kind ?? entry.content.text),
  ).toEqual(['thread_gap', 'Spreading']);
  expect(copySummary(carol, ref)).toMatch(/^Gap from /m);
  expect(carol.session.gaps.isStateOutOfDate(laterRef)).toBe(false);
  expect(copySummary(carol, laterRef)).not.toMatch(/Gap|incomplete/);
});

test('sharing again restates corrected details once, and the author’s next correction still applies', async () => {
  const ward = await createCaseWithPoll();
  const { alice, bob, carol, ref } = ward;
  const getCaseMessage = device => ward.getView(device).caseMessage;
  function sendCorrection(situation) {
    const { details } = getCaseMessage(alice).content;
    correctCase(alice.session, ref, { ...details, situation });
    return ward.syncMembers();
  }
  await ward.setPinned(alice, ref.caseId);
  await ward.runWhileRemoved(carol, () => sendCorrection('Left leg'));
  expect(ward.isEntryOutOfDate(carol, ref.caseId)).toBe(true);

  await ward.shareAgain();
  await ward.shareAgain();
  expect(ward.isEntryOutOfDate(carol, ref.caseId)).toBe(false);
  for (const device of [bob, carol]) {
    expect(getCaseMessage(device).content.details.situation).toBe('Left leg');
    expect(getCaseMessage(device).edit.earlierRevisions).toHaveLength(1);
  }

  await sendCorrection('Right leg');
  expect(getCaseMessage(carol).content.details.situation).toBe('Right leg');
});

test.each(['original', 'shared'])(
  'a new member’s excerpt of the pinned %s card follows a corrected title',
  async cardType => {
    const ward = await createCaseWithPoll();
    const { alice, ref } = ward;
    if (cardType === 'shared') {
      await ward.shareAgain();
    }
    const cardId = alice.session.cases.getCase(ref).cardMessageIds.at(-1);
    await ward.setPinned(alice, cardId);
    const dave = await ward.addNewMember();
    expect(ward.listPinnedTexts(dave)).toEqual(['Swollen calf']);

    for (const title of ['Swollen left calf', 'Swollen right calf']) {
      const { details } = ward.getView(alice).caseMessage.content;
      correctCase(alice.session, ref, { ...details, title });
      await ward.syncMembers();
      expect(ward.listPinnedTexts(dave)).toEqual([title]);
    }
    // The author's new device stores the same entry.
    expect(
      alice.session.composer.canApplyAction(
        ward.findMessage(dave, cardId),
        'edit',
      ),
    ).toBe(false);
  },
);

test('a new member gets a pinned task as a task, and keeps it when it is unpinned inside a gap', async () => {
  const ward = await createWard();
  const { alice, timeline } = ward;
  const taskId = alice.session.tasks.sendTask(timeline, { text: 'Check INR' });
  await ward.syncMembers();
  await ward.setPinned(alice, taskId);
  const dave = await ward.addNewMember();
  const listOpenTaskIds = () =>
    dave.session.tasks.listOpenTasks().map(task => task.messageId);
  expect(listOpenTaskIds()).toEqual([taskId]);
  expect(ward.listPinnedTexts(dave)).toEqual(['Check INR']);
  expect(
    dave.session.timelineReader
      .listItems(timeline, 0)
      .filter(({ entry }) => entry.content?.text === 'Check INR'),
  ).toHaveLength(1);

  await ward.runWhileRemoved(dave, () => ward.setPinned(alice, taskId, false));
  expect(listOpenTaskIds()).toEqual([taskId]);
  expect(ward.listPinnedTexts(dave)).toEqual([]);
});

test('details that an admin shares from before its gap stay marked for a new member until they are restated', async () => {
  const ward = await createCaseWithPoll();
  const { alice, bob, carol, conversationId, ref } = ward;
  const getCaseMessage = device => ward.getView(device).caseMessage;
  await ward.runWhileRemoved(carol, () => {
    const { details } = getCaseMessage(alice).content;
    correctCase(alice.session, ref, { ...details, situation: 'Left leg' });
    return ward.syncMembers();
  });
  await alice.session.groups.promoteMember(conversationId, carol.userId);
  const dave = await ward.addNewMember();
  await ward.shareAgain(carol);
  await ward.sendConclusion('No DVT');
  const { messageId } = getCaseMessage(dave);
  expect(ward.isEntryOutOfDate(dave, messageId)).toBe(true);
  expect(ward.isEntryOutOfDate(carol, messageId)).toBe(true);
  expect(ward.isEntryOutOfDate(bob, messageId)).toBe(false);

  await ward.shareAgain();
  expect(getCaseMessage(dave).content.details.situation).toBe('Left leg');
  expect(ward.isEntryOutOfDate(dave, messageId)).toBe(false);
});

describe('a status change that was queued before a gap', () => {
  test('does not replace a conclusion from inside the gap, and tells its author', async () => {
    const ward = await createCaseWithPoll();
    const { alice, bob, carol, ref } = ward;
    await ward.runWhileOffline(bob, () => {
      resolveCase(bob, ref, 'DVT, start apixaban');
      return ward.sendConclusion('No DVT');
    });

    for (const device of [alice, carol]) {
      expect(ward.getView(device)).toMatchObject({
        conclusion: { text: 'No DVT' },
        staleConclusion: { text: 'DVT, start apixaban' },
      });
    }
    expect(ward.getView(bob)).toMatchObject({
      conclusion: null,
      isOutOfDate: true,
    });
    expect(bob.session.timelineReader.getLastItem(ref).entry.notice.kind).toBe(
      'own_stale_conclusion',
    );
  });

  test('does not reopen a case that has a newer conclusion', async () => {
    const ward = await createCaseWithPoll();
    const { alice, bob, ref } = ward;
    await ward.sendConclusion('No DVT');
    await ward.runWhileOffline(bob, () => {
      reopenCase(bob, ref);
      reopenCase(alice, ref);
      return ward.sendConclusion('Baker’s cyst');
    });
    expect(ward.getView(alice).conclusion.text).toBe('Baker’s cyst');
  });

  test('applies to a case that was queued with it', async () => {
    const ward = await createWard();
    const { alice, bob, conversationId } = ward;
    let ref;
    await ward.runWhileOffline(bob, async () => {
      ref = await queueCase(bob, conversationId, { title: 'Fall' });
      resolveCase(bob, ref, 'No fracture');
      await alice.sendText(conversationId, 'Missed');
    });
    expect(getCaseView(alice.session, ref).status).toBe('resolved');
  });
});
