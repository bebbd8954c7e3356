import { SECOND_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { correctCase } from '../../../src/services/features/cases/caseCorrections';
import { shareCaseAgain } from '../../../src/services/features/cases/caseSharing';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createActionSender } from '../messaging/support';
import { reconnectDevices, setUpRestorableServer } from '../restore/support';
import { expectCaseOwner } from '../tasks/support';

const { createDevices, createBackup, restoreBackup, advanceServerTime } =
  setUpRestorableServer();

/** Alice is the admin, and Carol has yet to join. */
async function createWard() {
  const devices = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = devices;
  const conversationId = await createGroup(alice, 'Ward 7', [bob]);
  const members = [alice, bob];

  /** A request and its response take one round each. */
  async function syncMembers() {
    const onlineMembers = members.filter(({ platform }) =>
      platform.networkMonitor.isOnline(),
    );
    await syncDevices(conversationId, onlineMembers);
    await syncDevices(conversationId, onlineMembers);
  }

  return {
    alice,
    bob,
    carol,
    conversationId,
    syncMembers,

    async addCarol(admin = alice) {
      await connectDevices(admin, carol);
      await admin.session.groups.addMembers(conversationId, [carol.userId]);
      members.push(carol);
      await syncMembers();
    },

    /** Alice sees nothing of the change, so she has no gap. */
    async loseChange(sendChange, returningMembers = members) {
      await syncMembers();
      alice.setOnline(false);
      const backup = await createBackup();
      await sendChange();
      await syncMembers();
      advanceServerTime(10 * SECOND_MS);
      await restoreBackup(backup);
      await reconnectDevices(conversationId, returningMembers);
      await syncMembers();
    },
  };
}

describe('a member who never saw a lost change', () => {
  test('does not revert the correction of a pinned copy that it supplied', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    const { messageId } = await bob.sendText(conversationId, '50 mg');
    await ward.syncMembers();
    await createActionSender(conversationId, [alice])(alice, {
      kind: 'pin',
      messageId,
      isPinned: true,
    });
    await ward.addCarol();
    await ward.loseChange(
      () =>
        bob.session.composer.sendAction(conversationId, {
          kind: 'edit',
          targetMessageId: messageId,
          text: '5 mg',
        }),
      [alice, carol],
    );

    const { gaps, timelines } = carol.session;
    expect(gaps.areSettingsOutOfDate(conversationId)).toBe(false);
    expect(timelines.findMessage(conversationId, messageId).content.text).toBe(
      '5 mg',
    );
  });

  test('does not revert the correction of a case by sharing it again', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    await ward.addCarol();
    const ref = await queueCase(bob, conversationId, { title: 'Left calf' });
    const getDetails = ({ session }) =>
      session.cases.findCaseMessage(ref).content.details;
    await ward.loseChange(
      () =>
        correctCase(bob.session, ref, {
          ...getDetails(bob),
          title: 'Right calf',
        }),
      [alice, carol],
    );
    await shareCaseAgain(alice.session, ref);
    await ward.syncMembers();

    expect(carol.session.cases.getCase(ref).cardMessageIds).toHaveLength(2);
    expect(getDetails(carol).title).toBe('Right calf');
  });

  test('does not confirm the lost step of an out-of-date task copy', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    await alice.session.groups.promoteMember(conversationId, bob.userId);
    const messageId = alice.session.tasks.sendTask(
      getMainTimeline(conversationId),
      { text: 'Give gentamicin' },
    );
    const task = await bob.waitForMessage(conversationId, messageId);
    await ward.loseChange(() => bob.session.tasks.assignTask(task, bob.userId));
    carol.setOnline(true);
    await carol.waitUntil(({ socket }) => socket.isConnected());
    await ward.addCarol(bob);
    alice.session.taskSharing.queueSharedTasks(conversationId, [messageId]);
    await ward.syncMembers();

    const copy = carol.session.timelines.findMessage(conversationId, messageId);
    expect(copy.content.assigneeId).toBe(bob.userId);
    expect(carol.session.gaps.isEntryOutOfDate(copy)).toBe(true);
  });

  test('takes a case on every device by accepting a handover whose withdrawal was lost', async () => {
    const ward = await createWard();
    const { alice, bob, conversationId } = ward;
    const ref = await queueCase(bob, conversationId, { title: 'Bed 4' });
    await ward.syncMembers();
    const refs = bob.session.handovers.sendHandover({
      recipientId: alice.userId,
      cases: [ref],
      tasks: [],
    });
    await ward.loseChange(() =>
      bob.session.handovers.closeHandover(refs, 'withdrawn'),
    );
    alice.session.handovers.closeHandover(refs, 'accepted');
    await ward.syncMembers();

    expectCaseOwner([alice, bob], ref, alice);
    expect(bob.session.handovers.findHandover(refs[0]).content).toMatchObject({
      closure: { outcome: 'accepted' },
    });
  });

  test('ignores a closure whose sender had seen a lost one', async () => {
    const ward = await createWard();
    const { alice, bob, carol, conversationId } = ward;
    await ward.addCarol();
    const ref = await queueCase(bob, conversationId, { title: 'Bed 4' });
    const refs = bob.session.handovers.sendHandover({
      recipientId: carol.userId,
      cases: [ref],
      tasks: [],
    });
    await ward.loseChange(
      () => bob.session.handovers.closeHandover(refs, 'withdrawn'),
      [alice],
    );
    // As if it had been queued before the withdrawal arrived.
    carol.session.composer.sendAction(conversationId, {
      kind: 'close_handover',
      targetMessageId: refs[0].messageId,
      outcome: 'accepted',
      note: '',
    });
    await reconnectDevices(conversationId, [carol]);
    await ward.syncMembers();

    expect(
      alice.session.handovers.findHandover(refs[0]).content.closure,
    ).toBeUndefined();
  });
});
