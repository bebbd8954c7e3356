import { DAY_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { syncDevices } from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { correctCase } from '../../../src/services/features/cases/caseCorrections';
import { isCaseOwnerUnconfirmed } from '../../../src/services/features/cases/caseOwner';
import { shareCaseAgain } from '../../../src/services/features/cases/caseSharing';
import { reopenCase, resolveCase } from '../clinical/support';
import { reconnectDevice } from '../groups/support';
import { setUpGapTests } from './support';

const { createWard, getServer } = setUpGapTests();

/** Bob has posted the case. */
async function createCase() {
  const ward = await createWard();
  const { alice, bob, conversationId, syncMembers } = ward;
  const ref = await queueCase(bob, conversationId, { title: 'Left calf' });
  await syncMembers();
  return {
    ...ward,
    ref,
    async pinSharedCard(admin = alice) {
      await shareCaseAgain(admin.session, ref);
      await syncMembers();
      const messageId = admin.session.cases.getCase(ref).cardMessageIds[1];
      await ward.setPinned(admin, messageId);
      return messageId;
    },
    correctTitle(title) {
      const { details } = bob.session.cases.findCaseMessage(ref).content;
      correctCase(bob.session, ref, { ...details, title });
      return syncMembers();
    },
  };
}

test('deleting a conclusion that was replaced inside a gap does not confirm the status', async () => {
  const ward = await createCase();
  const { alice, carol, conversationId, ref } = ward;
  const messageId = resolveCase(alice, ref, 'No DVT');
  await ward.runWhileRemoved(carol, async () => {
    reopenCase(alice, ref);
    resolveCase(alice, ref, 'DVT');
    await ward.syncMembers();
  });
  alice.session.messageDeletion.deleteForEveryone({
    conversationId,
    messageId,
  });
  await ward.syncMembers();

  expect(alice.session.cases.isCaseOpen(ref)).toBe(false);
  expect(carol.session.gaps.isStateOutOfDate(ref)).toBe(true);
});

test('a conclusion that crosses a reopening is stale on a device that had the case as open', async () => {
  const ward = await createCase();
  const { alice, carol, members, conversationId, ref } = ward;
  await ward.runWhileRemoved(carol, () => {
    resolveCase(alice, ref, 'No DVT');
    return ward.syncMembers();
  });
  carol.interceptor.mapServerFrame = () => null;
  reopenCase(alice, ref);
  await syncDevices(conversationId, [alice]);
  await alice.waitForMessage(conversationId, resolveCase(carol, ref, 'DVT'));
  carol.interceptor.mapServerFrame = frame => frame;
  await reconnectDevice(carol);
  await ward.syncMembers();

  expect(members.map(({ session }) => session.cases.isCaseOpen(ref))).toEqual(
    members.map(() => true),
  );
});

test('an own case whose commit lies inside a gap has an unconfirmed status and owner', async () => {
  const ward = await createWard();
  const { alice, bob, conversationId } = ward;
  bob.setOnline(false);
  const ref = await queueCase(bob, conversationId, { title: 'Left calf' });
  bob.interceptor.mapServerFrame = frame =>
    JSON.stringify(frame).includes(ref.caseId) ? null : frame;
  bob.setOnline(true);
  await alice.waitForMessage(conversationId, ref.caseId);
  bob.setOnline(false);
  bob.interceptor.mapServerFrame = frame => frame;
  resolveCase(alice, ref, 'No DVT');
  await ward.syncMembers();
  getServer().clock.advanceTime(100 * DAY_MS);
  await runRetention(getServer().context);
  await reconnectDevice(bob);
  await ward.syncMembers();

  expect(bob.session.cases.isCaseOpen(ref)).toBe(true);
  expect(bob.session.gaps.isStateOutOfDate(ref)).toBe(true);
  expect(isCaseOwnerUnconfirmed(bob.session, ref)).toBe(true);
});

describe('the excerpt of a shared `case` message', () => {
  test('follows a correction after it was unpinned', async () => {
    const ward = await createCase();
    const messageId = await ward.pinSharedCard();
    const dave = await ward.addNewMember();
    await ward.setPinned(ward.alice, messageId, false);
    ward.bob.session.composer.sendContent(ward.ref, {
      kind: 'text',
      text: 'Stable',
    });
    await ward.correctTitle('Right calf');

    expect(ward.findMessage(dave, messageId).content.text).toBe('Right calf');
  });

  test('is deleted and unpinned with its case', async () => {
    const ward = await createCase();
    const { bob, conversationId, ref } = ward;
    const messageId = await ward.pinSharedCard();
    const dave = await ward.addNewMember();
    bob.session.messageDeletion.deleteForEveryone({
      conversationId,
      messageId: ref.caseId,
    });
    await ward.syncMembers();

    expect(ward.findMessage(dave, messageId).content.kind).toBe('deleted');
    expect(ward.getSettings(dave).pinnedMessageIds).toEqual([]);
  });

  test('is omitted from the review of a sharer who has a gap', async () => {
    const ward = await createCase();
    const { alice, conversationId } = ward;
    const messageId = await ward.pinSharedCard();
    await ward.runWhileOffline(alice, () => ward.correctTitle('Right calf'));
    const dave = await ward.addNewMember();
    alice.session.sharedState.publishState(conversationId);
    await ward.syncMembers();

    expect(ward.getSettings(dave).pinnedMessageIds).toEqual([messageId]);
    expect(ward.listPinnedTexts(dave)).toEqual([]);
  });
});
