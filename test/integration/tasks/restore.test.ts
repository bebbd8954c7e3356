import { queueCase } from '../../../dev/headless/clinical';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import {
  isCaseOwnerUnconfirmed,
  takeCase,
} from '../../../src/services/features/cases/caseOwner';
import { listCaseActions } from '../../../src/services/features/cases/caseView';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { reconnectDevices, setUpRestorableServer } from '../restore/support';
import { CASE_DETAILS, expectCaseOwner, expectTask } from './support';

const { createDevices, createBackup, restoreBackup } = setUpRestorableServer();

test('confirming a task after a restore gives every member the step that the log has lost', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const ref = {
    conversationId,
    messageId: bob.session.tasks.sendTask(getMainTimeline(conversationId), {
      text: 'Give gentamicin',
    }),
  };
  const listMarks = () =>
    members.map(({ session: { gaps, tasks } }) =>
      gaps.isEntryOutOfDate(tasks.findTask(ref)),
    );
  await syncDevices(conversationId, members);
  const dumpPath = await createBackup();
  // The admin has no gap, and restates the task without the lost step.
  alice.setOnline(false);
  bob.session.tasks.completeTask(ref);
  await syncDevices(conversationId, [bob, carol]);
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, members);
  await syncDevices(conversationId, members);
  await syncDevices(conversationId, members);
  expect(listMarks()).toEqual([false, true, true]);
  expectTask([alice], ref, { status: 'open' });

  bob.session.taskSharing.confirmTask(ref);
  await syncDevices(conversationId, members);
  await syncDevices(conversationId, members);
  expectTask(members, ref, { status: 'completed' });
  expect(listMarks()).toEqual([false, false, false]);
});

test('a case owner that a restore has lost is kept as unconfirmed, until that member takes the case again', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const ref = await queueCase(alice, conversationId, CASE_DETAILS);
  const listMarks = () =>
    members.map(({ session }) => isCaseOwnerUnconfirmed(session, ref));
  await syncDevices(conversationId, members);
  takeCase(carol.session, ref);
  const handoverRefs = carol.session.handovers.sendHandover({
    recipientId: bob.userId,
    cases: [ref],
    tasks: [],
  });
  await syncDevices(conversationId, members);
  const dumpPath = await createBackup();
  // The admin has no gap, and restates the previous owner.
  alice.setOnline(false);
  bob.session.handovers.closeHandover(handoverRefs, 'accepted');
  await syncDevices(conversationId, [bob, carol]);
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, members);
  await syncDevices(conversationId, members);
  await syncDevices(conversationId, members);
  expectCaseOwner([alice], ref, carol);
  expectCaseOwner([bob, carol], ref, bob);
  expect(listMarks()).toEqual([false, true, true]);

  expect(listCaseActions(bob.session, ref)).toContain('take');
  takeCase(bob.session, ref);
  await syncDevices(conversationId, members);
  expectCaseOwner(members, ref, bob);
  expect(listMarks()).toEqual([false, false, false]);
});

test('a new member does not take the author for the confirmed owner when the sharing member’s owner is unconfirmed', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  await connectDevices(alice, carol);
  const conversationId = await createGroup(alice, 'Ward 7', [bob]);
  const ref = await queueCase(alice, conversationId, CASE_DETAILS);
  await syncDevices(conversationId, [alice, bob]);
  takeCase(bob.session, ref);
  await syncDevices(conversationId, [alice, bob]);
  const dumpPath = await createBackup();
  await alice.sendText(conversationId, 'lost');
  await syncDevices(conversationId, [alice, bob]);
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, members);
  await alice.session.groups.addMembers(conversationId, [carol.userId]);
  await syncDevices(conversationId, members);
  bob.session.handovers.sendHandover({
    recipientId: carol.userId,
    cases: [ref],
    tasks: [],
  });
  await syncDevices(conversationId, members);
  expect(isCaseOwnerUnconfirmed(carol.session, ref)).toBe(true);

  takeCase(bob.session, ref);
  await syncDevices(conversationId, members);
  expectCaseOwner(members, ref, bob);
  expect(isCaseOwnerUnconfirmed(carol.session, ref)).toBe(false);
});

test('a member’s conclusion also resolves the case for an admin whose announcements-only setting is confirmed', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const ref = await queueCase(bob, conversationId, CASE_DETAILS);
  await syncDevices(conversationId, members);
  alice.session.composer.sendAction(conversationId, {
    kind: 'restrict_posting',
    isAnnouncementOnly: true,
  });
  await syncDevices(conversationId, members);
  const dumpPath = await createBackup();
  alice.setOnline(false);
  takeCase(carol.session, ref);
  await syncDevices(conversationId, [bob, carol]);
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, [bob, carol]);
  const messageId = bob.session.composer.sendContent(ref, {
    kind: 'conclusion',
    text: 'Stop digoxin',
  });
  await carol.waitForMessage(conversationId, messageId);
  await reconnectDevices(conversationId, [alice]);
  await syncDevices(conversationId, members);

  expect(members.map(({ session }) => session.cases.isCaseOpen(ref))).toEqual([
    false,
    false,
    false,
  ]);
});

test('a member without a gap learns of an acceptance that a restore has lost', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const messageId = alice.session.tasks.sendTask(
    getMainTimeline(conversationId),
    { text: 'Give gentamicin' },
  );
  const [ref] = alice.session.handovers.sendHandover({
    recipientId: bob.userId,
    cases: [],
    tasks: [{ conversationId, messageId }],
  });
  await syncDevices(conversationId, members);
  const dumpPath = await createBackup();
  alice.setOnline(false);
  bob.session.handovers.closeHandover([ref], 'accepted');
  await syncDevices(conversationId, [bob, carol]);
  await restoreBackup(dumpPath);
  await reconnectDevices(conversationId, members);

  async function restateHandover({ session }) {
    session.taskSharing.queueSharedTasks(conversationId, [ref.messageId]);
    await syncDevices(conversationId, members);
    const handover = alice.session.handovers.findHandover(ref);
    return [
      handover.content.closure?.outcome,
      alice.session.gaps.isEntryOutOfDate(handover),
    ];
  }
  expect(await restateHandover(alice)).toEqual([undefined, false]);
  expect(
    bob.session.gaps.isEntryOutOfDate(bob.session.handovers.findHandover(ref)),
  ).toBe(true);
  expect(await restateHandover(carol)).toEqual([undefined, true]);
  expect(await restateHandover(bob)).toEqual(['accepted', false]);
});
