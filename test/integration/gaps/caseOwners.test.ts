import { queueCase } from '../../../dev/headless/clinical';
import {
  isCaseOwnerUnconfirmed,
  takeCase,
} from '../../../src/services/features/cases/caseOwner';
import { expectCaseOwner } from '../tasks/support';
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
