import { randomUUID } from 'node:crypto';
import {
  decodePayload,
  encodePayload,
  HOUR_MS,
  MAX_CASE_TITLE_LENGTH,
  MAX_CIPHERTEXT_BYTES,
  MAX_PATIENT_REFERENCE_LENGTH,
} from '@wardline/protocol';
import {
  MAX_TASK_NOTE_LENGTH,
  MAX_TASK_TEXT_LENGTH,
} from '@wardline/protocol/payloads/tasks';
import {
  MAX_SHARED_CASE_COUNT,
  MAX_SHARED_MESSAGE_COUNT,
  MAX_SHARED_STEP_COUNT,
} from '@wardline/protocol/payloads/taskSharing';
import { correctCase } from '../../../src/services/features/cases/caseCorrections';
import { getCaseName } from '../../../src/services/features/cases/caseName';
import { takeCase } from '../../../src/services/features/cases/caseOwner';
import { getCaseView } from '../../../src/services/features/cases/caseView';
import { findLatestReply } from '../../../src/services/features/handovers/handoverSections';
import { dumpRecords } from '../messaging/support';
import {
  CASE_DETAILS,
  expectCaseOwner,
  expectTask,
  listTaskNotices,
  listTaskTexts,
  setUpTaskTests,
} from './support';

const { createWard } = setUpTaskTests();

test('a new member gets every open task with its patient and owner, and no closed task or case message', async () => {
  const ward = await createWard();
  const { bob, carol, members, conversationId, caseRef } = ward;
  const texts = Array.from(
    { length: MAX_SHARED_MESSAGE_COUNT + 1 },
    (_, index) => `Task ${index}`,
  );
  texts.forEach(text => bob.session.tasks.sendTask(caseRef, { text }));
  const closedRef = await ward.addTask(bob, 'Closed');
  const [ref] = carol.session.tasks.listOpenTasks();
  carol.session.tasks.completeTask(closedRef);
  carol.session.tasks.assignTask(ref, carol.userId);
  takeCase(carol.session, caseRef);
  await ward.syncMembers();

  const dave = await ward.addNewMember();
  expect(listTaskTexts(dave, 'all').sort()).toEqual(texts);
  expectTask(members, ref, { assigneeId: carol.userId });
  expectCaseOwner(members, caseRef, carol);
  expect(dave.session.tasks.findTask(closedRef)).toBeUndefined();
  expect(getCaseView(dave.session, caseRef)).toMatchObject({
    title: 'Fast AF',
    patientReference: 'Bed 4',
    caseMessage: null,
  });

  carol.session.tasks.reopenTask(closedRef);
  dave.session.tasks.completeTask(ref);
  await ward.syncMembers();
  expectTask(members, closedRef, { status: 'open' });
  expectTask(members, ref, { status: 'completed' });

  bob.session.messageDeletion.deleteForEveryone({
    conversationId,
    messageId: caseRef.caseId,
  });
  await ward.syncMembers();
  expect(JSON.stringify(await dumpRecords(dave))).not.toContain('Bed 4');
});

test('a new task in an earlier case names its patient', async () => {
  const { bob, caseRef, addNewMember, addTask } = await createWard();
  const dave = await addNewMember();
  await addTask(bob, 'ECG');
  expect(getCaseName(dave.session, caseRef)).toEqual({
    title: 'Fast AF',
    patientReference: 'Bed 4',
  });
});

test('a task from a member who missed a correction does not give a later member the earlier patient reference', async () => {
  const ward = await createWard();
  const { bob, carol, caseRef } = ward;
  await ward.addTask(bob, 'ECG');
  const dave = await ward.addNewMember();
  await ward.runWhileRemoved(carol, async () => {
    const { details } = bob.session.cases.findCaseMessage(caseRef).content;
    correctCase(bob.session, caseRef, {
      ...details,
      patientReference: 'Bed 9',
    });
  });
  await ward.addTask(carol, 'Potassium');
  expect(getCaseName(dave.session, caseRef).patientReference).toBe('Bed 9');
});

test('the copy of a latest reply keeps its write time and the origin that it was forwarded from', async () => {
  const ward = await createWard();
  const { bob, caseRef } = ward;
  const writtenAt = bob.session.serverClock.getEstimateMs() - HOUR_MS;
  const fields = {
    writtenAt,
    forwardedFrom: {
      authorName: 'Cardiology registrar',
      writtenAt,
      caseName: { title: 'Heart block', patientReference: 'Bed 9' },
    },
  };
  bob.session.composer.sendContent(
    caseRef,
    { kind: 'text', text: 'Stop digoxin' },
    fields,
  );
  await ward.syncMembers();
  const dave = await ward.addNewMember();
  bob.session.handovers.sendHandover({
    recipientId: dave.userId,
    cases: [caseRef],
    tasks: [],
  });
  await ward.syncMembers();
  expect(findLatestReply(dave.session, caseRef)).toMatchObject(fields);
});

test('a handover of a resolved case’s task does not give a later member that case as open', async () => {
  const ward = await createWard();
  const { bob, caseRef } = ward;
  const taskRef = await ward.addTask(bob, 'Discharge letter');
  bob.session.composer.sendContent(caseRef, {
    kind: 'conclusion',
    text: 'No further digoxin',
  });
  await ward.syncMembers();
  const dave = await ward.addNewMember();
  bob.session.handovers.sendHandover({
    recipientId: dave.userId,
    cases: [],
    tasks: [taskRef],
  });
  await ward.syncMembers();
  expect(getCaseView(dave.session, caseRef)).toMatchObject({
    status: 'earlier',
    patientReference: 'Bed 4',
    caseMessage: null,
  });
});

test('a handover from a member who missed the conclusion gives a later member an out-of-date status', async () => {
  const ward = await createWard();
  const { bob, carol, caseRef } = ward;
  await ward.runWhileRemoved(carol, () => {
    bob.session.composer.sendContent(caseRef, {
      kind: 'conclusion',
      text: 'Stop digoxin',
    });
    return ward.syncMembers();
  });
  const dave = await ward.addNewMember();
  carol.session.handovers.sendHandover({
    recipientId: dave.userId,
    cases: [caseRef],
    tasks: [],
  });
  await ward.syncMembers();

  expect(getCaseView(dave.session, caseRef).status).toBe('open');
  expect(dave.session.gaps.isStateOutOfDate(caseRef)).toBe(true);
});

test('the recipient of a handover gets the case and latest reply that they lack, and later corrections of them', async () => {
  const ward = await createWard();
  const { bob, carol, members, caseRef } = ward;
  const replyId = bob.session.composer.sendText(caseRef, 'Rate now 110');
  const taskRef = await ward.addTask(bob, 'ECG');
  takeCase(carol.session, caseRef);
  await ward.syncMembers();
  const dave = await ward.addNewMember();
  const refs = carol.session.handovers.sendHandover({
    recipientId: dave.userId,
    cases: [caseRef],
    tasks: [taskRef],
  });
  await ward.syncMembers();
  expect(getCaseView(dave.session, caseRef).caseMessage).toMatchObject({
    senderId: bob.userId,
    sharedBy: carol.userId,
    content: { details: CASE_DETAILS },
  });
  expectCaseOwner(members, caseRef, carol);
  await ward.correctText(bob, replyId, 'Rate now 101');
  expect(findLatestReply(dave.session, caseRef).content.text).toBe(
    'Rate now 101',
  );

  // This member lacks the handover, and still follows its acceptance.
  const erin = await ward.addNewMember();
  dave.session.handovers.closeHandover(refs, 'accepted');
  await ward.syncMembers();
  expectCaseOwner(members, caseRef, dave);
  expectTask(members, taskRef, { assigneeId: dave.userId });
  expect(getCaseView(erin.session, caseRef).caseMessage).toBeNull();
});

test.each(['runWhileRemoved', 'runWhileOffline'])(
  'after %s, every task and handover that was open is restated',
  async gapFunctionName => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId, caseRef, addTask } = ward;
    const refs = [];
    for (const text of ['Kept', 'Completed', 'Reassigned', 'Deleted']) {
      refs.push(await addTask(bob, text, { assigneeId: carol.userId }));
    }
    const [kept, completed, reassigned, deleted] = refs;
    const { tasks, handovers, messageDeletion } = bob.session;
    const handoverRefs = handovers.sendHandover({
      recipientId: carol.userId,
      cases: [caseRef],
      tasks: [],
    });
    await ward[gapFunctionName](carol, async () => {
      tasks.completeTask(completed, 'K 4.1');
      tasks.assignTask(reassigned, bob.userId);
      messageDeletion.deleteForEveryone(deleted);
      tasks.sendTask(caseRef, { text: 'Added', assigneeId: carol.userId });
      handovers.closeHandover(handoverRefs, 'withdrawn');
      takeCase(alice.session, caseRef);
      await bob.syncConversation(conversationId);
      await alice.syncConversation(conversationId);
    });
    await ward.syncMembers();

    expect(listTaskTexts(carol, 'mine')).toEqual(['Kept', 'Added']);
    expect(listTaskTexts(carol, 'all')).toEqual(listTaskTexts(bob, 'all'));
    expectTask([carol], completed, { steps: [{ change: { note: 'K 4.1' } }] });
    expectCaseOwner([carol], caseRef, alice);
    expect(carol.session.handovers.listPendingBatches()).toEqual([]);
    expect(
      [kept, completed, reassigned].filter(ref =>
        ward.isEntryOutOfDate(carol, ref.messageId),
      ),
    ).toEqual([]);
    expect(listTaskNotices(carol).sort()).toEqual([
      'Bob marked your job as done: Completed',
      'Bob reassigned your job: Reassigned',
      'One of your jobs was deleted',
    ]);
  },
);

test('a task that has ended and expired inside a gap is not shown as deleted by an admin', async () => {
  const ward = await createWard();
  const { alice, bob, carol } = ward;
  const { payloads, store, tasks, timelines } = alice.session;
  const ref = await ward.addTask(bob, 'Completed');
  await ward.runWhileRemoved(carol, async () => {
    tasks.completeTask(ref);
    await alice.syncConversation(ref.conversationId);
    const task = ward.findMessage(alice, ref.messageId);
    store.runTransaction(() =>
      timelines.replaceMessage(payloads.createTombstone(task, 'expired')),
    );
  });

  const findContent = () => ward.findMessage(carol, ref.messageId).content;
  await carol.waitUntil(() => findContent().kind === 'deleted');
  expect(findContent().reason).toBe('expired');
});

test('the largest shared_tasks payload fits one message', () => {
  const id = randomUUID();
  const createText = length => '\u0001'.repeat(length);
  const times = { sentAt: 253_402_300_799_999, writtenAt: 253_402_300_799_999 };
  const messageIds = Array(MAX_SHARED_MESSAGE_COUNT).fill(id);
  const caseIds = Array(MAX_SHARED_CASE_COUNT).fill(id);
  const json = encodePayload({
    kind: 'shared_tasks',
    messageIds,
    caseIds,
    handovers: [],
    deletedMessageIds: [],
    expiredMessageIds: [],
    caseOwners: caseIds.map(caseId => ({
      caseId,
      ownerId: id,
      sequence: 2 ** 31 - 1,
    })),
    tasks: messageIds.map(messageId => ({
      ...times,
      messageId,
      senderId: id,
      assigneeId: id,
      initialAssigneeId: id,
      dueAt: times.sentAt,
      expiryDays: 90,
      status: 'completed',
      isOutOfDate: false,
      text: createText(MAX_TASK_TEXT_LENGTH),
      patientReference: createText(MAX_PATIENT_REFERENCE_LENGTH),
      thread: {
        caseId: id,
        authorId: id,
        title: createText(MAX_CASE_TITLE_LENGTH),
      },
      steps: Array(MAX_SHARED_STEP_COUNT).fill({
        ...times,
        senderId: id,
        order: Number.MAX_SAFE_INTEGER,
        change: { type: 'complete', note: createText(MAX_TASK_NOTE_LENGTH) },
      }),
    })),
  });
  expect(decodePayload(json).kind).toBe('shared_tasks');
  // The remainder is for the signature and the padding.
  expect(json.length).toBeLessThan(0.9 * MAX_CIPHERTEXT_BYTES);
});
