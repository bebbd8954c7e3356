import { queueCase } from '../../../dev/headless/clinical';
import { syncDevices } from '../../../dev/headless/scenarios';
import {
  isCaseOwnerUnconfirmed,
  takeCase,
} from '../../../src/services/features/cases/caseOwner';
import { reconnectDevice } from '../groups/support';
import { expectCaseOwner, listTaskNotices } from '../tasks/support';
import { setUpGapTests } from './support';

const { createWard } = setUpGapTests();

async function createCase() {
  const ward = await createWard();
  const ref = await queueCase(ward.alice, ward.conversationId, {
    title: 'Bed 4',
  });
  function changeOwner({ session }) {
    takeCase(session, ref);
    return ward.syncMembers();
  }
  await ward.syncMembers();
  return { ...ward, ref, changeOwner };
}

/** Bob has taken Alice's case. */
async function createTakenCase() {
  const ward = await createCase();
  await ward.changeOwner(ward.bob);
  return ward;
}

test('an admin marks an owner from before its gap, and does not pass it on as confirmed', async () => {
  const ward = await createTakenCase();
  const { alice, carol, ref } = ward;
  await ward.runWhileOffline(alice, () => ward.changeOwner(carol));
  const dave = await ward.addNewMember();
  alice.session.handovers.sendHandover({
    recipientId: dave.userId,
    cases: [ref],
    tasks: [],
  });
  await ward.syncMembers();

  expect(
    [alice, carol, dave].map(({ session }) =>
      isCaseOwnerUnconfirmed(session, ref),
    ),
  ).toEqual([true, false, true]);
});

test.each(['alice', 'bob'])(
  'a returning member is given the confirmed owner, %s',
  async name => {
    const ward = await createTakenCase();
    const { carol, ref } = ward;
    await ward.runWhileRemoved(carol, () => ward.changeOwner(ward[name]));

    await carol.waitUntil(session => !isCaseOwnerUnconfirmed(session, ref));
    expectCaseOwner([carol], ref, ward[name]);
  },
);

test('marks the author as the owner when the first change of owner is inside a gap', async () => {
  const ward = await createCase();
  const { alice, bob, ref } = ward;
  await ward.runWhileOffline(alice, () => ward.changeOwner(bob));

  expectCaseOwner([alice], ref, alice);
  expect(isCaseOwnerUnconfirmed(alice.session, ref)).toBe(true);
});

test('a returning member is told that the author is still the owner', async () => {
  const ward = await createCase();
  const { alice, carol, ref } = ward;
  await ward.runWhileRemoved(carol, () => {});

  await carol.waitUntil(session => !isCaseOwnerUnconfirmed(session, ref));
  expect(carol.session.gaps.getNoticeIndex(ref)).toBeGreaterThanOrEqual(0);
  expectCaseOwner([carol], ref, alice);
});

describe('an acceptance that follows the withdrawal of its handover', () => {
  async function createHandover() {
    const ward = await createCase();
    const refs = ward.alice.session.handovers.sendHandover({
      recipientId: ward.bob.userId,
      cases: [ward.ref],
      tasks: [],
    });
    await ward.syncMembers();
    const closeHandover = ({ session }, outcome) =>
      session.handovers.closeHandover(refs, outcome);
    return { ...ward, closeHandover };
  }

  test('moves the case on every device when the recipient has a gap', async () => {
    const ward = await createHandover();
    const { alice, bob, members, ref } = ward;
    await ward.runWhileOffline(bob, () => {
      ward.closeHandover(alice, 'withdrawn');
      ward.closeHandover(bob, 'accepted');
      return ward.syncMembers();
    });

    expectCaseOwner(members, ref, bob);
    expect(listTaskNotices(alice)).toContain('Bob took over the case');
  });

  test('moves nothing for a member who joined after the handover', async () => {
    const ward = await createHandover();
    const { alice, bob, carol, conversationId, ref } = ward;
    const dave = await ward.addNewMember();
    alice.session.composer.sendContent(ref, { kind: 'text', text: 'Stable' });
    await ward.syncMembers();
    bob.interceptor.mapServerFrame = () => null;
    ward.closeHandover(alice, 'withdrawn');
    await syncDevices(conversationId, [alice]);
    ward.closeHandover(bob, 'accepted');
    const [acceptance] = bob.session.outbox.listItems(conversationId);
    await alice.waitUntil(({ timelines }) =>
      timelines.getAppliedMessage(acceptance),
    );
    bob.interceptor.mapServerFrame = frame => frame;
    await reconnectDevice(bob);
    await ward.syncMembers();

    expectCaseOwner([alice, bob, carol], ref, alice);
    expect(dave.session.cases.isCaseOpen(ref)).toBe(true);
    expectCaseOwner([dave], ref, null);
  });
});
