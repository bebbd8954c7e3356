import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { formatCaseSummary } from '../../../src/components/cases/formatCaseSummary';
import { formatRecordContent } from '../../../src/components/recordExport/recordContent';
import { getCaseName } from '../../../src/services/features/cases/caseName';
import {
  buildSummary,
  createRecordPdf,
} from '../../../src/services/features/recordExport/recordExport';
import { findMatchingMessage } from '../../../src/services/features/search/messageSearch';
import { createLocalCalendar } from '../../../src/services/infrastructure/time/localCalendar';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { readPdfPages } from '../../support/readPdfPages';
import { waitUntil } from '../../support/waitUntil';
import {
  expectCaseOwner,
  expectTask,
  getSystemState,
  listTaskNotices,
  listTaskTexts,
  setUpTaskTests,
  stripIsolates,
} from './support';

const { createWard } = setUpTaskTests();

test('lists tasks by due time under each filter, queued changes included', async () => {
  const { alice, bob, caseRef, addTask } = await createWard();
  const dueAt = Date.now() + HOUR_MS;
  await addTask(bob, 'Discharge letter', { assigneeId: alice.userId });
  const ecg = await addTask(bob, 'ECG', { dueAt: dueAt + 1 });
  await addTask(bob, 'Potassium', { assigneeId: bob.userId, dueAt });
  const listAll = () =>
    ['mine', 'unassigned', 'all'].map(filter => listTaskTexts(alice, filter));
  expect(listAll()).toEqual([
    ['Discharge letter'],
    ['ECG'],
    ['Potassium', 'ECG', 'Discharge letter'],
  ]);

  alice.setOnline(false);
  alice.session.tasks.completeTask(ecg);
  alice.session.tasks.sendTask(caseRef, { text: 'Cannula' });
  await alice.restartApp();
  expect(listAll()[1]).toEqual(['Cannula']);
  expect(alice.session.tasks.listRecentlyClosedTasks()).toEqual([ecg]);
  expect(alice.session.tasks.countOpenTasks(caseRef)).toBe(3);
});

test('the summary and the PDF list each step with its author and time, and search finds a note', async () => {
  const { alice, bob, carol, caseRef, addTask, syncMembers } =
    await createWard();
  const ref = await addTask(bob, 'Repeat potassium', {
    dueAt: Date.UTC(2040, 0, 1, 6),
  });
  for (const queueChange of [
    () => alice.session.tasks.assignTask(ref, alice.userId),
    () => alice.session.tasks.assignTask(ref, carol.userId),
    () => bob.session.tasks.cancelTask(ref),
    () => alice.session.tasks.reopenTask(ref),
    () => carol.session.tasks.completeTask(ref, 'Haemolysed'),
  ]) {
    queueChange();
    queueChange();
    await syncMembers();
  }
  const summary = await buildSummary(alice.session, caseRef);
  const calendar = createLocalCalendar('Asia/Kolkata');
  const normalizeLines = lines =>
    lines.map(line =>
      stripIsolates(line)
        .trim()
        .replace(/^\d{4}-\d\d-\d\d \d\d:\d\d \+05:30/, 'TIME'),
    );
  const expectedLines = [
    'Job: Repeat potassium',
    'Job status: Done · Owner: Carol · Due: 2040-01-01 11:30 +05:30',
    'TIME Alice took it',
    'TIME Alice gave it to Carol',
    'TIME Bob cancelled it',
    'TIME Alice reopened it',
    'TIME Carol marked it as done. Note: Haemolysed',
  ];
  const pdf = await createRecordPdf(
    alice.session,
    formatRecordContent(payloadTexts, summary, calendar, {
      enteredReference: '',
      hasPhotos: false,
    }),
  );
  for (const lines of [
    formatCaseSummary(payloadTexts, summary, calendar).split('\n'),
    readPdfPages(pdf.bytes).flatMap(page => page.lines),
  ]) {
    expect(normalizeLines(lines).join('\n')).toContain(
      expectedLines.join('\n'),
    );
  }
  expect(
    findMatchingMessage(bob.session, ref, ['potassium', 'haemolysed']),
  ).toMatchObject(ref);
});

test('two members who take a task offline end with one owner, and the other is told', async () => {
  const { alice, bob, carol, members, addTask, runConcurrently } =
    await createWard();
  const ref = await addTask(bob, 'Cannula');
  const takeTask = ({ tasks, userId }) => tasks.assignTask(ref, userId);
  await runConcurrently([carol, takeTask], [alice, takeTask]);
  expectTask(members, ref, { assigneeId: carol.userId });
  expect(members.map(listTaskNotices)).toEqual([
    ['The job’s owner wasn’t changed: task_reassigned'],
    [],
    [],
  ]);
  expect((await getSystemState(alice)).notifications).toContainEqual(
    expect.objectContaining({ id: 'tasks' }),
  );
});

test('a second completion is kept and reported, and its undo does not reopen the first', async () => {
  const { alice, bob, carol, members, addTask, runConcurrently } =
    await createWard();
  const ref = await addTask(bob, 'Give gentamicin');
  await runConcurrently(
    [carol, ({ tasks }) => tasks.completeTask(ref, 'Given')],
    [
      alice,
      ({ tasks }) => {
        tasks.completeTask(ref, 'Given too');
        tasks.reopenTask(ref);
      },
    ],
  );
  expectTask(members, ref, {
    status: 'completed',
    steps: [
      { senderId: carol.userId },
      { change: { note: 'Given too' }, isStale: true },
      { change: { type: 'reopen' }, isStale: true },
    ],
  });
  expect(listTaskNotices(alice)).toEqual([
    'Your tick didn’t close the job: task_completed',
    'The job wasn’t reopened: task_completed',
  ]);
});

test('a step that is sent hours late keeps the time at which it was made', async () => {
  const { bob, carol, addTask, advanceTime } = await createWard();
  const ref = await addTask(bob, 'Give gentamicin');
  carol.setOnline(false);
  carol.session.tasks.completeTask(ref);
  await advanceTime(3 * HOUR_MS);
  const [{ sentAt, writtenAt }] = bob.session.tasks.findTask(ref).content.steps;
  expect(Math.round((sentAt - writtenAt) / MINUTE_MS)).toBe(180);
});

test.each([
  [
    'leaves',
    ({ bob, conversationId }) => bob.session.groups.leaveGroup(conversationId),
  ],
  [
    'is removed',
    ({ alice, bob, conversationId }) =>
      alice.session.groups.removeMembers(conversationId, [bob.userId]),
  ],
  ['signs out', ({ bob }) => bob.services.sessionManager.signOut('signed_out')],
])(
  'the tasks and cases of an owner who %s become unassigned',
  async (_name, endMembership) => {
    const ward = await createWard();
    const { alice, bob, carol, caseRef, addTask } = ward;
    const ref = await addTask(alice, 'ECG', {
      assigneeId: bob.userId,
      dueAt: alice.session.serverClock.getEstimateMs() + HOUR_MS,
    });
    expect((await getSystemState(bob)).scheduledNotifications).toHaveLength(1);
    await endMembership(ward);
    for (const device of [alice, carol]) {
      await device.waitUntil(
        ({ tasks }) => tasks.listOpenTasks('unassigned').length,
      );
    }
    expectCaseOwner([alice, carol], caseRef, null);
    expect((await getSystemState(alice)).scheduledNotifications).toHaveLength(
      1,
    );
    await waitUntil(
      () =>
        bob.platform.systemNotifications.getState().scheduledNotifications
          .length === 0,
    );

    carol.session.tasks.assignTask(ref, carol.userId);
    await alice.waitUntil(
      ({ tasks }) => tasks.findTask(ref).content.assigneeId === carol.userId,
    );
  },
);

test('an open task and its case message outlast expiry and Delete for me, until it is closed', async () => {
  const ward = await createWard();
  const { alice, bob, conversationId, caseRef, timeline } = ward;
  await ward.sendAction(alice, { kind: 'set_expiry', expiryDays: 1 });
  const thread = await queueCase(bob, conversationId, { title: 'Leg ulcer' });
  const refs = [
    await ward.addTask(bob, 'Swab', {}, thread),
    await ward.addTask(bob, 'Order stock', {}, timeline),
  ];
  bob.session.composer.sendContent(thread, {
    kind: 'conclusion',
    text: 'Home',
  });
  await ward.syncMembers();
  alice.readTimeline(conversationId);
  alice.readTimeline(conversationId, thread.caseId);
  await ward.advanceTime(2 * DAY_MS);
  await alice.waitUntil(
    () => alice.listTexts(conversationId, thread.caseId).length === 1,
  );
  expect(listTaskTexts(alice, 'all')).toEqual(['Swab', 'Order stock']);
  expect(getCaseName(alice.session, thread).title).toBe('Leg ulcer');
  const { cases, messageDeletion, tasks } = alice.session;
  expect(
    [
      tasks.findTask(refs[0]),
      cases.findCaseMessage(thread),
      cases.findCaseMessage(caseRef),
    ].map(messageDeletion.listDeletionScopes),
  ).toEqual([['everyone'], ['everyone'], ['everyone', 'device']]);

  refs.forEach(ref => tasks.completeTask(ref));
  await ward.syncMembers();
  await ward.advanceTime(2 * DAY_MS);
  await alice.waitUntil(
    () => !refs.some(tasks.findTask) && !cases.findCaseMessage(thread),
  );
});

test('a task stays listed when its case is deleted, and its owner is told when it is deleted itself', async () => {
  const { bob, carol, conversationId, caseRef, addTask, syncMembers } =
    await createWard();
  const ref = await addTask(bob, 'ECG', { assigneeId: carol.userId });
  const { deleteForEveryone } = bob.session.messageDeletion;
  deleteForEveryone({ conversationId, messageId: caseRef.caseId });
  await syncMembers();
  expect(listTaskTexts(carol, 'mine')).toEqual(['ECG']);
  expect(getCaseName(carol.session, caseRef)).toEqual({
    title: null,
    patientReference: '',
  });

  deleteForEveryone(ref);
  await syncMembers();
  expect(listTaskTexts(carol, 'all')).toEqual([]);
  expect(listTaskNotices(carol)).toEqual(['One of your jobs was deleted']);
});

test('a blocked member’s steps apply, without their notes or any alert', async () => {
  const { alice, bob, carol, addTask, syncMembers } = await createWard();
  const ref = await addTask(bob, 'ECG');
  await alice.session.contacts.setBlocked(carol.userId, true);
  await addTask(carol, 'Hidden', { assigneeId: alice.userId });
  carol.session.tasks.assignTask(ref, alice.userId);
  carol.session.tasks.completeTask(ref, 'Unwelcome');
  await syncMembers();
  expectTask([alice], ref, {
    status: 'completed',
    steps: [{}, { change: { note: '' } }],
  });
  expect([listTaskTexts(alice, 'all'), listTaskNotices(alice)]).toEqual([
    [],
    [],
  ]);
});

test('a block that hides one of the user’s tasks is counted until the task is reassigned', async () => {
  const { alice, bob, carol, addTask, syncMembers } = await createWard();
  const ref = await addTask(carol, 'ECG', { assigneeId: alice.userId });
  await addTask(carol, 'Potassium');
  await alice.session.contacts.setBlocked(carol.userId, true);
  expect(alice.session.tasks.countHiddenOwnTasks()).toBe(1);
  bob.session.tasks.assignTask(ref, bob.userId);
  await syncMembers();
  expect(alice.session.tasks.countHiddenOwnTasks()).toBe(0);
});

test('a direct conversation with an open task cannot be deleted, and My notes holds personal tasks', async () => {
  const { alice, bob } = await createWard();
  const { conversations, conversationDeletion, tasks } = alice.session;
  for (const conversationId of [
    conversations.directConversationIds.get(bob.userId),
    NOTES_CONVERSATION_ID,
  ]) {
    const messageId = tasks.sendTask(getMainTimeline(conversationId), {
      text: 'Book leave',
    });
    await alice.waitForMessage(conversationId, messageId);
    expect(conversationDeletion.getDeletionRejection(conversationId)).toBe(
      'open_tasks',
    );
    tasks.completeTask({ conversationId, messageId });
    expect(
      conversationDeletion.getDeletionRejection(conversationId),
    ).toBeNull();
  }
});
