import { MINUTE_MS } from '@wardline/protocol';
import { syncDevices } from '../../../dev/headless/scenarios';
import { takeCase } from '../../../src/services/features/cases/caseOwner';
import {
  getChosenItems,
  listHandoverChoices,
} from '../../../src/services/features/handovers/handoverChoices';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { copySummary } from '../clinical/support';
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

const INCOMPLETE_NOTICE =
  '1 open case or job didn’t move with the handover. Check who has it';

const handOverOwnItems = ({ session }, recipient) =>
  session.handovers.sendHandover({
    recipientId: recipient.userId,
    ...getChosenItems(listHandoverChoices(session).filter(item => item.isOwn)),
  });

/** Bob has offered his case and its task to Carol. */
async function createPendingHandover() {
  const ward = await createWard();
  const { bob, carol, members, caseRef } = ward;
  const taskRef = await ward.addTask(bob, 'ECG', { assigneeId: bob.userId });
  const refs = handOverOwnItems(bob, carol);
  await ward.syncMembers();
  return {
    ...ward,
    taskRef,
    refs,
    createClosure: (outcome, note) => session =>
      session.handovers.closeHandover(refs, outcome, note),
    expectOwner(expectedOwner, devices = members) {
      expectCaseOwner(devices, caseRef, expectedOwner);
      expectTask(devices, taskRef, { assigneeId: expectedOwner.userId });
    },
  };
}

test('a plain member hands over its case and task in an announcements-only group', async () => {
  const ward = await createWard();
  const { alice, bob, carol, members, caseRef, conversationId } = ward;
  const taskRef = await ward.addTask(alice, 'ECG', { assigneeId: bob.userId });
  alice.session.composer.sendAction(conversationId, {
    kind: 'restrict_posting',
    isAnnouncementOnly: true,
  });
  await ward.syncMembers();

  const refs = handOverOwnItems(bob, carol);
  await ward.syncMembers();
  carol.session.handovers.closeHandover(refs, 'accepted');
  await ward.syncMembers();

  expectCaseOwner(members, caseRef, carol);
  expectTask(members, taskRef, { assigneeId: carol.userId });
});

test('responsibility moves when the acceptance is in the log, and not while it is queued', async () => {
  const handover = await createPendingHandover();
  const { alice, bob, carol, members, caseRef } = handover;
  carol.setOnline(false);
  handover.createClosure('accepted')(carol.session);
  handover.createClosure('declined')(carol.session);
  handover.expectOwner(bob);

  await carol.restartApp();
  carol.setOnline(true);
  await handover.syncMembers();
  handover.expectOwner(carol);
  expect(members.map(listTaskNotices)).toEqual([
    [],
    ['Carol accepted your handover'],
    [],
  ]);
  expect(stripIsolates(copySummary(alice, caseRef))).toMatch(
    /Carol accepted it in a handover\n\n.* Carol took over the case/,
  );
});

test('a decline tells the sender, and no other member can answer or withdraw', async () => {
  const handover = await createPendingHandover();
  const { alice, bob, carol, refs } = handover;
  for (const [device, outcome] of [
    [alice, 'accepted'],
    [bob, 'accepted'],
    [carol, 'withdrawn'],
  ]) {
    await handover.sendAction(device, {
      kind: 'close_handover',
      targetMessageId: refs[0].messageId,
      outcome,
      note: '',
    });
  }
  expect(bob.session.handovers.listPendingBatches()).toHaveLength(1);
  handover.createClosure('declined', 'In theatre')(carol.session);
  await handover.syncMembers();
  handover.expectOwner(bob);
  expect(listTaskNotices(bob)).toEqual([
    'Carol declined your handover. Its cases and jobs are still with you',
  ]);
  expect(bob.session.handovers.findHandover(refs[0]).content.closure.note).toBe(
    'In theatre',
  );
});

test('the sender is warned after 15 minutes, also with the app closed, and when the recipient has left', async () => {
  const handover = await createPendingHandover();
  const { alice, bob, carol, conversationId, refs } = handover;
  const findWarning = ({ handovers }) =>
    handovers.findWarning(handovers.findHandover(refs[0]));
  await getSystemState(bob);
  await handover.advanceTime(14 * MINUTE_MS);
  expect(findWarning(bob.session)).toBeNull();
  await handover.advanceTime(2 * MINUTE_MS);
  expect(findWarning(bob.session)).toBe('timed_out');
  expect(bob.platform.systemNotifications.listDueNotifications()).toMatchObject(
    [{ body: 'Your handover hasn’t been accepted' }],
  );

  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await bob.waitUntil(session => findWarning(session) === 'recipient_left');
  handover.createClosure('withdrawn')(bob.session);
  expect((await getSystemState(bob)).scheduledNotifications).toEqual([]);
});

test('a task that a block hides from the recipient stays with the sender, who is told', async () => {
  const { alice, bob, carol, members, addTask, syncMembers } =
    await createWard();
  const ref = await addTask(carol, 'ECG', { assigneeId: bob.userId });
  await alice.session.contacts.setBlocked(carol.userId, true);
  const refs = handOverOwnItems(bob, alice);
  await syncMembers();
  alice.session.handovers.closeHandover(refs, 'accepted');
  await syncMembers();
  expectTask(members.slice(1), ref, { assigneeId: bob.userId });
  expect(listTaskNotices(bob)).toContain(INCOMPLETE_NOTICE);
});

describe('an acceptance that crosses', () => {
  test('a completion leaves the task closed', async () => {
    const handover = await createPendingHandover();
    const { bob, carol, members, caseRef, taskRef } = handover;
    await handover.runConcurrently(
      [bob, ({ tasks }) => tasks.completeTask(taskRef)],
      [carol, handover.createClosure('accepted')],
    );
    expectTask(members, taskRef, {
      status: 'completed',
      assigneeId: bob.userId,
    });
    expectCaseOwner(members, caseRef, carol);
    expect(listTaskNotices(carol)).toEqual([]);
  });

  test('a reassignment leaves that task with its new owner, and tells both parties', async () => {
    const handover = await createPendingHandover();
    const { alice, bob, carol, members, caseRef, taskRef } = handover;
    await handover.runConcurrently(
      [alice, ({ tasks, userId }) => tasks.assignTask(taskRef, userId)],
      [carol, handover.createClosure('accepted')],
    );
    expectTask(members, taskRef, { assigneeId: alice.userId });
    expectCaseOwner(members, caseRef, carol);
    expect(listTaskNotices(bob)).toContain(INCOMPLETE_NOTICE);
    expect(listTaskNotices(carol)).toEqual([INCOMPLETE_NOTICE]);
  });

  test('the acceptance of another handover of the same items moves nothing', async () => {
    const handover = await createPendingHandover();
    const { alice, bob, carol } = handover;
    const otherRefs = handOverOwnItems(bob, alice);
    await handover.syncMembers();
    // Carol encrypts her acceptance before Alice's reaches her.
    carol.interceptor.mapServerFrame = () => null;
    alice.session.handovers.closeHandover(otherRefs, 'accepted');
    await alice.syncConversation(handover.conversationId);
    handover.createClosure('accepted')(carol.session);
    await bob.waitUntil(
      ({ handovers }) => handovers.listPendingBatches().length === 0,
    );
    carol.setOnline(false);
    carol.interceptor.mapServerFrame = frame => frame;
    carol.setOnline(true);
    await handover.syncMembers();
    handover.expectOwner(alice);
    expect(listTaskNotices(carol)).toEqual([
      '2 open cases or jobs didn’t move with the handover. Check who has them',
    ]);
  });

  test.each([
    [
      'withdrawal',
      (session, refs) => session.handovers.closeHandover(refs, 'withdrawn'),
      'handover_withdrawn',
    ],
    [
      'deletion',
      (session, [ref]) => session.messageDeletion.deleteForEveryone(ref),
      'message_deleted',
    ],
  ])(
    'a %s has the effect of whichever is first in the log',
    async (_name, retractHandover, expectedReason) => {
      for (const isAcceptanceFirst of [true, false]) {
        const handover = await createPendingHandover();
        const { bob, carol, refs } = handover;
        const steps = [
          [carol, handover.createClosure('accepted')],
          [bob, session => retractHandover(session, refs)],
        ];
        await handover.runConcurrently(
          ...(isAcceptanceFirst ? steps : steps.reverse()),
        );
        handover.expectOwner(isAcceptanceFirst ? carol : bob);
        expect(listTaskNotices(carol).slice(-1)).toEqual(
          isAcceptanceFirst
            ? []
            : [`The handover wasn’t accepted: ${expectedReason}`],
        );
        expect(listTaskNotices(bob)).toHaveLength(isAcceptanceFirst ? 2 : 0);
      }
    },
  );
});

test('a handover across conversations is one batch, and is refused whole if one lacks the recipient', async () => {
  const { alice, bob, carol, addTask, syncMembers } = await createWard();
  const directId = bob.session.conversations.directConversationIds.get(
    alice.userId,
  );
  async function syncBothConversations() {
    await syncDevices(directId, [alice, bob]);
    await syncMembers();
  }
  await addTask(bob, 'ECG');
  await addTask(bob, 'Dressing', { assigneeId: carol.userId });
  await addTask(
    bob,
    'Call family',
    { assigneeId: bob.userId },
    getMainTimeline(directId),
  );
  await syncBothConversations();
  expect(() => handOverOwnItems(bob, carol)).toThrow('not a member');
  expect(bob.session.outbox.listConversationIds()).toEqual([]);

  const [ref] = handOverOwnItems(bob, alice);
  await syncBothConversations();
  const { handovers } = alice.session;
  expect(handovers.listPendingBatches().map(batch => batch.length)).toEqual([
    2,
  ]);
  expect(carol.session.handovers.listPendingBatches()).toEqual([]);
  handovers.closeHandover(handovers.findBatch(ref), 'accepted');
  await syncBothConversations();
  expect(
    [alice, bob, carol].map(device => listTaskTexts(device, 'mine')),
  ).toEqual([['ECG', 'Call family'], [], ['Dressing']]);
});

test('two members who take a case offline end with one owner, and the others are told', async () => {
  const { alice, carol, members, caseRef, runConcurrently } =
    await createWard();
  const queueChange = session => takeCase(session, caseRef);
  await runConcurrently([carol, queueChange], [alice, queueChange]);
  expectCaseOwner(members, caseRef, carol);
  expect(members.map(listTaskNotices)).toEqual([
    ['You didn’t take over the case: case_owner_changed'],
    ['Carol took over the case'],
    [],
  ]);
});
