import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg, waitForPhoto } from '../../../dev/headless/photos';
import { listLibraryEntries } from '../../../src/services/features/cases/caseLibrary';
import {
  prepareSecondOpinion,
  shareCaseAgain,
} from '../../../src/services/features/cases/caseSharing';
import {
  getCaseView,
  listCaseActions,
} from '../../../src/services/features/cases/caseView';
import { toggleVote } from '../../../src/services/features/polls/polls';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import {
  copySummary,
  expectCaseViews,
  reopenCase,
  resolveCase,
  setUpClinicalTests,
} from './support';

const { createWard } = setUpClinicalTests();

const TITLE = 'Swollen left calf';
const deleteCaseMessage = (device, { conversationId, caseId }) =>
  device.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: caseId,
  });

/** Bob is the author. */
async function createWardWithCase({ hasPhoto = false } = {}) {
  const ward = await createWard();
  const photos = hasPhoto
    ? [(await ward.bob.session.media.renderDraft(await createEcgJpeg())).photo]
    : [];
  const ref = await queueCase(
    ward.bob,
    ward.conversationId,
    { title: TITLE, question: 'Scan today?', patientReference: 'MRN 4471902' },
    photos,
  );
  await ward.syncOnlineMembers();
  return { ...ward, ref };
}

test('any member of a group resolves and reopens, and the summary names them', async () => {
  const { alice, bob, carol, members, ref, syncOnlineMembers } =
    await createWardWithCase();
  expect(
    members.map(device =>
      listCaseActions(device.session, ref).includes('resolve'),
    ),
  ).toEqual([true, true, true]);

  for (const [changeCase, device, expectedStatus] of [
    [resolveCase, carol, 'resolved'],
    [reopenCase, alice, 'open'],
    [resolveCase, bob, 'resolved'],
    [reopenCase, carol, 'open'],
  ]) {
    changeCase(device, ref);
    await syncOnlineMembers();
    expectCaseViews(members, ref, {
      status: expectedStatus,
      conclusion: expectedStatus === 'open' ? null : { text: 'DVT confirmed' },
    });
  }
  expect(copySummary(alice, ref)).toMatch(
    /Carol \(Nurse\), conclusion:[^]*Carol reopened the case/,
  );
});

test('a shared case payload cannot take over or rewrite a case', async () => {
  const { alice, carol, bob, members, ref, timeline, syncOnlineMembers } =
    await createWardWithCase();
  const { details } = getCaseView(carol.session, ref).caseMessage.content;
  for (const device of [carol, alice]) {
    device.session.composer.sendContent(timeline, {
      kind: 'case',
      details: { ...details, title: 'Swollen right calf' },
      photos: [],
      sharedCase: {
        caseId: ref.caseId,
        authorId: device.userId,
        isResolved: true,
      },
    });
  }
  await syncOnlineMembers();
  expectCaseViews(members, ref, {
    title: TITLE,
    authorId: bob.userId,
    status: 'open',
  });
});

test('each thread has its own messages and unread count', async () => {
  const { alice, bob, ref, conversationId, syncOnlineMembers } =
    await createWardWithCase();
  const otherRef = await queueCase(bob, conversationId, {
    title: 'New confusion',
  });
  bob.session.composer.sendText(ref, 'Wells score 3');
  bob.session.composer.sendText(otherRef, 'Sodium 121');
  bob.session.composer.sendText(otherRef, 'On a thiazide');
  await syncOnlineMembers();
  alice.readTimeline(conversationId);
  alice.readTimeline(conversationId, ref.caseId);

  expect(alice.listTexts(conversationId)).toEqual([TITLE, 'New confusion']);
  expect(alice.listTexts(conversationId, ref.caseId)).toEqual([
    'Wells score 3',
  ]);
  expect([ref, otherRef].map(alice.session.unread.getUnreadCount)).toEqual([
    0, 2,
  ]);
});

test('a case payload in the outbox has a thread and is in the library, also after a restart', async () => {
  const { bob, members, conversationId, syncOnlineMembers } =
    await createWard();
  bob.setOnline(false);
  const ref = await queueCase(bob, conversationId, { title: TITLE });
  bob.session.composer.sendText(ref, 'Wells score 3');
  await bob.restartApp();
  expectCaseViews([bob], ref, { status: 'unsent', title: TITLE });
  expect(listLibraryEntries(bob.session)).toMatchObject([ref]);
  expect(copySummary(bob, ref)).toContain('not sent:\n  Wells score 3');

  bob.setOnline(true);
  await syncOnlineMembers();
  expectCaseViews(members, ref, {
    status: 'open',
    title: TITLE,
    replyCount: 1,
  });
});

test('a reply of release 1.0.0 that overtakes its case payload names the case, and the payload joins that thread', async () => {
  const { alice, bob, members, conversationId, syncOnlineMembers } =
    await createWard();
  bob.setOnline(false);
  const ref = await queueCase(bob, conversationId, { title: TITLE });
  const caseMessageRef = { conversationId, messageId: ref.caseId };
  const { outbox, composer, cases } = bob.session;
  outbox.updateItem(caseMessageRef, { failure: 'quota_exceeded' });
  composer.sendText(ref, 'Wells score 3');
  jest.spyOn(outbox, 'findPrerequisite').mockReturnValue(undefined);
  jest.spyOn(cases, 'getCaseTitle').mockReturnValue(TITLE);
  bob.setOnline(true);
  await syncOnlineMembers();
  expectCaseViews([alice], ref, { title: TITLE, caseMessage: null });

  bob.session.composer.retryMessage(caseMessageRef);
  await syncOnlineMembers();
  expectCaseViews(members, ref, {
    status: 'open',
    authorId: bob.userId,
    replyCount: 1,
  });
});

test('deleting a case message keeps its replies and leaves none of its text, also for a later member', async () => {
  const {
    bob,
    carol,
    members,
    ref,
    conversationId,
    syncOnlineMembers,
    addMember,
  } = await createWardWithCase();
  await addMember('Dana');
  carol.session.composer.sendText(ref, 'Measured 4 cm larger');
  await shareCaseAgain(bob.session, ref);
  await syncOnlineMembers();
  deleteCaseMessage(carol, ref);
  await syncOnlineMembers();
  expectCaseViews(members, ref, { status: 'open' });

  deleteCaseMessage(bob, ref);
  await syncOnlineMembers();
  expectCaseViews(members, ref, {
    status: 'deleted',
    title: null,
    replyCount: 1,
  });
  for (const device of members) {
    expect(device.listTexts(conversationId, ref.caseId)).toEqual([
      'Measured 4 cm larger',
    ]);
    expect(listLibraryEntries(device.session)).toEqual([]);
    expect(
      await dumpDecryptedRecords(device.disk.exportSnapshot()),
    ).not.toMatch(/Swollen|4471902/);
  }
});

test('a later member sees which case a reply belongs to, and gets the case message when it is shared again', async () => {
  const {
    alice,
    bob,
    carol,
    members,
    ref,
    conversationId,
    syncOnlineMembers,
    addMember,
  } = await createWardWithCase({ hasPhoto: true });
  const dana = await addMember('Dana');
  carol.session.composer.sendText(ref, 'Measured 4 cm larger');
  await syncOnlineMembers();
  expectCaseViews([dana], ref, {
    status: 'earlier',
    title: TITLE,
    caseMessage: null,
    replyCount: 1,
  });

  await shareCaseAgain(alice.session, ref);
  await syncOnlineMembers();
  expectCaseViews(members, ref, {
    status: 'open',
    authorId: bob.userId,
    replyCount: 1,
  });
  const { messageId } = getCaseView(dana.session, ref).caseMessage;
  expect(
    await waitForPhoto(dana, { conversationId, messageId, attachmentIndex: 0 }),
  ).not.toBeNull();
  expect(
    members.map(device => listLibraryEntries(device.session).length),
  ).toEqual([1, 1, 1, 1]);
});

test.each([
  ['resolved', [], [resolveCase]],
  ['open', [resolveCase], [reopenCase]],
])(
  'a queued case payload leaves the case %s for a later member',
  async (expectedStatus, earlierChanges, laterChanges) => {
    const { alice, bob, members, ref, syncOnlineMembers, addMember } =
      await createWardWithCase();
    await addMember('Dana');
    earlierChanges.forEach(changeCase => changeCase(alice, ref));
    await syncOnlineMembers();
    bob.setOnline(false);
    await shareCaseAgain(bob.session, ref);
    laterChanges.forEach(changeCase => changeCase(alice, ref));
    await syncOnlineMembers();
    bob.setOnline(true);
    await syncOnlineMembers();
    expectCaseViews(members, ref, { status: expectedStatus });
  },
);

test('the summary attributes and timestamps each entry', async () => {
  const { alice, bob, carol, ref, conversationId, syncOnlineMembers } =
    await createWardWithCase();
  const { composer } = bob.session;
  const messageId = composer.sendContent(ref, {
    kind: 'poll',
    question: 'Treat now?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  });
  const doseId = composer.sendText(ref, 'Apixaban 5 mg', { isUrgent: true });
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: doseId,
    text: 'Apixaban 10 mg',
  });
  await syncOnlineMembers();
  toggleVote(carol.session, { conversationId, messageId }, 0);
  carol.session.urgency.acknowledgeMessage(
    carol.session.urgency.listUnacknowledged()[0],
  );
  resolveCase(
    bob,
    ref,
    'DVT confirmed\n2027-01-01 09:00 +00:00 Alice (Doctor):',
  );
  await syncOnlineMembers();

  const summary = copySummary(alice, ref);
  expect(summary.replace(/\d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d/g, 'TIME'))
    .toBe(`Case: ${TITLE}
Chat: Ward 7
Status: Resolved
Last complete sync: TIME
Posted by Bob (Doctor), TIME
Patient reference: MRN 4471902
Question: Scan today?

TIME Bob (Doctor):
  Poll (open): Treat now?
  - Yes: 1 vote (1 nurse)
  - No: 0 votes

TIME Bob (Doctor), urgent, corrected TIME:
  Apixaban 10 mg
  [Before correction: Apixaban 5 mg]
Acknowledged TIME Carol

TIME Bob (Doctor), conclusion:
  DVT confirmed
  TIME Alice (Doctor):

Copied from Wardline by Alice (Doctor), TIME`);
  const { sentAt } = getCaseView(alice.session, ref).caseMessage;
  expect(Date.parse(summary.match(/Posted by .*, (.*)/)[1])).toBe(
    sentAt - (sentAt % 60_000),
  );
});

test('a second opinion starts without the patient reference, and counts missing photos', async () => {
  const { bob, ref, conversationId } = await createWardWithCase({
    hasPhoto: true,
  });
  const draft = await prepareSecondOpinion(bob.session, ref);
  expect(draft.values).toMatchObject({ title: TITLE, patientReference: '' });
  expect([draft.photoDrafts.length, draft.missingCount]).toEqual([1, 0]);

  bob.session.media.deletePhoto({
    conversationId,
    messageId: ref.caseId,
    attachmentIndex: 0,
  });
  expect(await prepareSecondOpinion(bob.session, ref)).toMatchObject({
    photoDrafts: [],
    missingCount: 1,
  });
});
