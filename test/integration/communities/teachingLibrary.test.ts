import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@wardline/protocol';
import { MAX_LIBRARY_ENTRY_COUNT } from '@wardline/protocol/payloads/teachingLibrary';
import { queueCase } from '../../../dev/headless/clinical';
import { submitTeachingCase } from '../../../dev/headless/communities';
import { createEcgJpeg } from '../../../dev/headless/photos';
import { deleteExpiredRecords } from '../../../server/src/jobs/deleteExpiredRecords';
import { runRetention } from '../../../server/src/retention/runRetention';
import { getErrorText } from '../../../src/i18n/getErrorText';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import { listCaseActions } from '../../../src/services/features/cases/caseView';
import { toggleVote } from '../../../src/services/features/polls/polls';
import { parseSearchTerms } from '../../../src/services/features/search/textMatching';
import { MAX_PROPOSAL_COUNT } from '../../../src/services/features/teachingLibrary/libraryIndex';
import { matchesTeachingCase } from '../../../src/services/features/teachingLibrary/teachingCaseText';
import { generateBase64 } from '../../support/rawConversation';
import {
  dumpDecryptedRecords,
  findEncodedText,
} from '../../support/storageDumps';
import { resolveCase, setUpClinicalTests } from '../clinical/support';
import { listNotices } from '../groups/support';
import { blockUser, deleteAccount } from '../people/support';

const TITLE = 'Syncope with Brugada pattern';
const CONCLUSION = 'Fever unmasked it. Référé for an ICD.';
const PATIENT_REFERENCE = 'Okonkwo 4455667';
const { createWard, getServer, advanceTime } = setUpClinicalTests();

const getLibrary = device => device.session.teachingLibrary;
const listEntries = (device, { conversationId }) =>
  getLibrary(device).listEntries(conversationId);
const loadCase = async (device, { conversationId, entryId }) =>
  (await getLibrary(device).loadCases(conversationId, [entryId]))[entryId];
const listChanges = (device, { conversationId }) =>
  listNotices(device, conversationId).flatMap(notice => notice.change ?? []);
const submitText = (device, conversationId, title = 'Gout') =>
  getLibrary(device).submitCase(
    conversationId,
    {
      details: { ...EMPTY_CASE_FORM, title, tags: [] },
      conclusion: 'Colchicine',
      polls: [],
    },
    [],
  );

/** Bob has proposed a resolved case with a photo and a poll. */
async function createProposal() {
  const ward = await createWard();
  const { bob, carol, conversationId, syncOnlineMembers } = ward;
  const { photo } = await bob.session.media.renderDraft(await createEcgJpeg());
  const caseRef = await queueCase(
    bob,
    conversationId,
    { title: TITLE, patientReference: PATIENT_REFERENCE, tags: ['ECG'] },
    [photo],
  );
  const messageId = bob.session.composer.sendContent(caseRef, {
    kind: 'poll',
    question: 'Admit?',
    options: ['Telemetry', 'Home'],
    isMultipleChoice: false,
  });
  await syncOnlineMembers();
  expect(listCaseActions(bob.session, caseRef)).not.toContain('addToLibrary');
  toggleVote(carol.session, { conversationId, messageId }, 0);
  resolveCase(bob, caseRef, CONCLUSION);
  await syncOnlineMembers();
  const ref = await submitTeachingCase(bob, caseRef);
  await syncOnlineMembers();
  return { ...ward, caseRef, ref };
}

async function createEntry() {
  const ward = await createProposal();
  await getLibrary(ward.alice).acceptEntry(ward.ref);
  await ward.syncOnlineMembers();
  return ward;
}

test('a proposal is visible to its author and the admins until an admin accepts it', async () => {
  const { alice, bob, carol, caseRef, ref, syncOnlineMembers } =
    await createProposal();
  expect(listCaseActions(bob.session, caseRef)).toContain('addToLibrary');
  expect(listCaseActions(alice.session, caseRef)).not.toContain('addToLibrary');
  expect(listEntries(alice, ref)).toMatchObject([
    { isAccepted: false, canAccept: true },
  ]);
  expect(listEntries(bob, ref)).toMatchObject([
    { canAccept: false, canWithdraw: true },
  ]);
  expect(listEntries(carol, ref)).toEqual([]);
  expect(await loadCase(carol, ref)).toBeNull();

  await expect(getLibrary(bob).acceptEntry(ref)).rejects.toMatchObject({
    code: 'not_admin',
  });
  bob.session.composer.sendAction(ref.conversationId, {
    kind: 'accept_entry',
    ...getLibrary(bob).index.getEntry(ref.conversationId, ref.entryId),
  });
  await syncOnlineMembers();
  expect(listEntries(carol, ref)).toEqual([]);

  await Promise.all([1, 2].map(() => getLibrary(alice).acceptEntry(ref)));
  await syncOnlineMembers();
  expect(listEntries(carol, ref)).toMatchObject([
    { isAccepted: true, canWithdraw: false },
  ]);
  expect(listChanges(carol, ref)).toEqual(['accepted']);
  expect(listChanges(alice, ref)).toEqual(['proposed', 'accepted']);
  await blockUser(carol, bob);
  expect(listEntries(carol, ref)).toEqual([]);
});

test('a later member reads and searches an entry that neither the server nor its own storage can read', async () => {
  const { alice, ref, addMember, syncOnlineMembers } = await createEntry();
  const dan = await addMember('Dan');
  await syncOnlineMembers();
  const teachingCase = await loadCase(dan, ref);
  expect(teachingCase).toMatchObject({
    details: { title: TITLE },
    conclusion: CONCLUSION,
  });
  expect(teachingCase.polls).toEqual([
    {
      question: 'Admit?',
      voterCount: 1,
      options: [
        { text: 'Telemetry', voteCount: 1 },
        { text: 'Home', voteCount: 0 },
      ],
    },
  ]);
  expect(JSON.stringify(teachingCase)).not.toContain('Okonkwo');
  const jpeg = await getLibrary(dan).loadPhoto(ref, teachingCase, 0);
  expect(await dan.platform.imageCodec.decodeImage(jpeg, 2048)).toMatchObject({
    width: 320,
    height: 240,
  });
  expect(
    ['brugada FEVER', 'refere', '#ecg', 'telemetry', 'brugada gout'].map(
      query => matchesTeachingCase(teachingCase, parseSearchTerms(query)),
    ),
  ).toEqual([true, true, true, true, false]);
  expect(findEncodedText(await getServer().dumpDatabase(), TITLE)).toEqual([]);
  expect(await dumpDecryptedRecords(dan.disk.exportSnapshot())).not.toContain(
    TITLE,
  );

  await alice.session.groups.removeMembers(ref.conversationId, [dan.userId]);
  for (const request of [
    () => loadCase(dan, ref),
    () => getLibrary(dan).loadPhoto(ref, teachingCase, 0),
  ]) {
    await expect(request()).rejects.toMatchObject({ code: 'not_member' });
  }
});

test.each(['alice', 'bob'])(
  'a withdrawal by %s deletes the entry, its photo and every copy of its key',
  async name => {
    const ward = await createEntry();
    const { carol, ref, members, syncOnlineMembers } = ward;
    const { contentKey } = getLibrary(carol).index.getEntry(
      ref.conversationId,
      ref.entryId,
    );
    const [{ objectKey }] = (await loadCase(carol, ref)).photos;
    await expect(getLibrary(carol).withdrawEntry(ref)).rejects.toMatchObject({
      code: 'not_admin',
    });
    carol.session.composer.sendAction(ref.conversationId, {
      kind: 'withdraw_entry',
      ...ref,
    });
    await syncOnlineMembers();
    expect(listEntries(carol, ref)).toHaveLength(1);

    await getLibrary(ward[name]).withdrawEntry(ref);
    await getLibrary(ward[name]).withdrawEntry(ref);
    await syncOnlineMembers();
    expect(await readdir(getServer().mediaDirectory)).not.toContain(objectKey);
    expect(listChanges(carol, ref)).toEqual(['accepted', 'withdrawn']);
    for (const device of members) {
      expect(
        await dumpDecryptedRecords(device.disk.exportSnapshot()),
      ).not.toContain(contentKey);
    }
    const { api } = ward.bob.session;
    await api.callRoute('createLibraryEntry', {
      ...ref,
      ciphertext: 'AAAA',
      objectKeys: [],
    });
    expect(
      await api.callRoute('queryLibraryEntries', {
        ...ref,
        entryIds: [ref.entryId],
      }),
    ).toEqual({ entries: [] });
  },
);

test('the author is told of a declined proposal, which can no longer be accepted', async () => {
  const { alice, bob, carol, ref, syncOnlineMembers } = await createProposal();
  await getLibrary(alice).withdrawEntry(ref);
  await expect(getLibrary(alice).acceptEntry(ref)).rejects.toMatchObject({
    code: 'not_found',
  });
  await syncOnlineMembers();
  expect(listChanges(bob, ref)).toEqual(['proposed', 'declined']);
  expect(listChanges(carol, ref)).toEqual([]);
});

test('a closed group serves its entries, and an author can still withdraw one', async () => {
  const { alice, bob, carol, ref, syncOnlineMembers } = await createEntry();
  await alice.session.groups.closeGroup(ref.conversationId);
  await syncOnlineMembers();
  expect(await loadCase(carol, ref)).not.toBeNull();
  await getLibrary(bob).withdrawEntry(ref);
  expect(await loadCase(carol, ref)).toBeNull();
});

test('concurrent acceptances by two admins both apply, and the server cannot swap their content', async () => {
  const { alice, bob, carol, conversationId, syncOnlineMembers } =
    await createWard();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await syncOnlineMembers();
  const [first, second] = await Promise.all(
    [alice, bob].map(device => submitText(device, conversationId)),
  );
  await syncOnlineMembers();
  expect(listEntries(carol, first)).toHaveLength(2);
  await getServer().context.pool.query(
    'update library_entries set ciphertext = (select ciphertext from library_entries where id = $1) where id = $2',
    [first.entryId, second.entryId],
  );
  expect(await loadCase(carol, first)).not.toBeNull();
  expect(await loadCase(carol, second)).toBeNull();
});

test('an admin who publishes reviewed state erases no entry that it has missed', async () => {
  const { alice, carol, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = await submitText(alice, conversationId);
  await syncOnlineMembers();
  const { conversationSettings, sharedState } = alice.session;
  conversationSettings.updateSettings(conversationId, {
    libraryEntries: [],
    expiryDays: 7,
  });
  sharedState.publishState(conversationId);
  await syncOnlineMembers();
  expect(
    carol.session.conversationSettings.getSettings(conversationId).expiryDays,
  ).toBe(7);
  expect(await loadCase(carol, ref)).not.toBeNull();
});

test('another admin restores the entries that a reviewed state lacks, also for a member admitted since', async () => {
  const { alice, bob, conversationId, addMember, syncOnlineMembers } =
    await createWard();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  const ref = await submitText(alice, conversationId);
  await syncOnlineMembers();
  bob.setOnline(false);
  alice.session.conversationSettings.updateSettings(conversationId, {
    libraryEntries: [],
  });
  alice.session.sharedState.publishState(conversationId);
  const dan = await addMember('Dan');
  await syncOnlineMembers();
  expect(listEntries(dan, ref)).toEqual([]);
  bob.setOnline(true);
  for (const device of [alice, dan]) {
    await device.waitUntil(() => listEntries(device, ref).length === 1);
    expect(await loadCase(device, ref)).not.toBeNull();
  }
});

describe('the original of an entry', () => {
  const getConclusionId = ({ bob, caseRef }) =>
    bob.session.cases.getCase(caseRef).conclusionMessageId;
  const correctConclusion = ward => ({
    kind: 'edit',
    targetMessageId: getConclusionId(ward),
    text: 'Quinidine 200 mg',
  });
  const waitForMark = (device, { conversationId, entryId }) =>
    device.waitUntil(
      () =>
        getLibrary(device).index.getEntry(conversationId, entryId)?.isOutdated,
    );

  test.each([
    ['a corrected conclusion', correctConclusion],
    [
      'corrected details',
      ({ caseRef }) => ({
        kind: 'edit',
        targetMessageId: caseRef.caseId,
        text: TITLE,
        details: {
          ...EMPTY_CASE_FORM,
          title: TITLE,
          tags: [],
          question: '5 mg?',
        },
      }),
    ],
    [
      'a reopening',
      ({ caseRef }) => ({ kind: 'reopen_case', caseId: caseRef.caseId }),
    ],
    [
      'a deleted conclusion',
      ward => ({ kind: 'delete', targetMessageId: getConclusionId(ward) }),
    ],
    [
      'a deleted case',
      ({ caseRef }) => ({ kind: 'delete', targetMessageId: caseRef.caseId }),
    ],
  ])(
    'marks it as outdated after %s, also for later members',
    async (_, createAction) => {
      const ward = await createEntry();
      const { bob, carol, ref, addMember, syncOnlineMembers } = ward;
      const dan = await addMember('Dan');
      await syncOnlineMembers();
      expect(listEntries(dan, ref)).toMatchObject([{ isOutdated: false }]);
      bob.session.composer.sendAction(ref.conversationId, createAction(ward));
      await waitForMark(dan, ref);
      await syncOnlineMembers();
      await waitForMark(await addMember('Eve'), ref);
      expect(listEntries(carol, ref)).toMatchObject([{ isOutdated: true }]);
      expect(listChanges(bob, ref)).toEqual([
        'proposed',
        'accepted',
        'outdated',
      ]);
    },
  );

  test('marks a proposal, which stays marked once accepted', async () => {
    const ward = await createProposal();
    const { alice, bob, carol, ref, syncOnlineMembers } = ward;
    bob.session.composer.sendAction(
      ref.conversationId,
      correctConclusion(ward),
    );
    await waitForMark(alice, ref);
    await getLibrary(alice).acceptEntry(ref);
    await syncOnlineMembers();
    expect(listEntries(carol, ref)).toMatchObject([{ isOutdated: true }]);
  });

  test('is monitored by an admin once its author has left', async () => {
    const { alice, bob, carol, ref, caseRef } = await createEntry();
    await deleteAccount(bob);
    alice.session.composer.sendAction(ref.conversationId, {
      kind: 'reopen_case',
      caseId: caseRef.caseId,
    });
    expect(await waitForMark(carol, ref)).toBe(true);
  });

  test('can expire without marking it, and another member cannot mark it', async () => {
    const ward = await createEntry();
    const { alice, bob, carol, ref, caseRef, syncOnlineMembers } = ward;
    const { payloads, timelines } = bob.session;
    for (const messageId of [getConclusionId(ward), caseRef.caseId]) {
      timelines.replaceMessage(
        payloads.createTombstone(
          timelines.findMessage(ref.conversationId, messageId),
          'expired',
        ),
      );
    }
    carol.session.composer.sendAction(ref.conversationId, {
      kind: 'propose_entry',
      ...getLibrary(carol).index.getEntry(ref.conversationId, ref.entryId),
      isOutdated: true,
    });
    await syncOnlineMembers();
    for (const device of [alice, bob, carol]) {
      expect(listEntries(device, ref)).toMatchObject([{ isOutdated: false }]);
    }
  });
});

test('each limit has its own message, and a withdrawal frees the quota', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const readFailure = request => request.then(() => null, getErrorText);
  const refs = [];
  for (let index = 0; index < MAX_PROPOSAL_COUNT; index++) {
    refs.push(await submitText(bob, conversationId));
  }
  await syncOnlineMembers();
  expect(await readFailure(submitText(bob, conversationId))).toContain(
    'waiting for an admin',
  );

  const { pool, config } = getServer().context;
  await getLibrary(alice).acceptEntry(refs[0]);
  await pool.query('update library_entries set byte_count = $1 where id = $2', [
    config.limits.libraryQuotaBytes,
    refs[0].entryId,
  ]);
  expect(await readFailure(getLibrary(alice).acceptEntry(refs[1]))).toContain(
    'library is full',
  );
  expect(await readFailure(submitText(alice, conversationId))).toContain(
    'library is full',
  );
  await getLibrary(alice).withdrawEntry(refs[0]);
  expect(await readFailure(getLibrary(alice).acceptEntry(refs[1]))).toBeNull();
});

test('a quota of 0 is reported as turned off, and not as full', async () => {
  const { alice, conversationId } = await createWard();
  const quota = jest.replaceProperty(
    getServer().context.config.limits,
    'libraryQuotaBytes',
    0,
  );
  const errorText = await submitText(alice, conversationId).catch(getErrorText);
  quota.restore();
  expect(errorText).toContain('turned off');
});

test('a full index rejects another entry, and reaches a new member', async () => {
  const { alice, conversationId, addMember, syncOnlineMembers } =
    await createWard();
  const { composer } = alice.session;
  for (let index = 0; index <= MAX_LIBRARY_ENTRY_COUNT; index++) {
    composer.sendAction(conversationId, {
      kind: 'accept_entry',
      entryId: randomUUID(),
      authorId: alice.userId,
      contentKey: generateBase64(32),
    });
  }
  await syncOnlineMembers();
  expect(listNotices(alice, conversationId)).toContainEqual(
    expect.objectContaining({ reason: 'library_full' }),
  );
  await expect(submitText(alice, conversationId)).rejects.toMatchObject({
    details: { limitName: 'maxLibraryEntryCount' },
  });
  const dan = await addMember('Dan');
  await syncOnlineMembers();
  expect(listEntries(dan, { conversationId })).toHaveLength(
    MAX_LIBRARY_ENTRY_COUNT,
  );
});

test('an entry outlives retention and its author’s account, and an undecided proposal expires', async () => {
  const { bob, carol, ref, caseRef, members, syncOnlineMembers } =
    await createEntry();
  const proposalRef = await submitTeachingCase(bob, caseRef);
  await syncOnlineMembers();
  const [proposedPhoto] = (await loadCase(bob, proposalRef)).photos;
  await deleteAccount(bob);
  advanceTime(100 * DAY_MS, members);
  const { context, mediaDirectory } = getServer();
  await deleteExpiredRecords(context);
  await runRetention(context);
  expect(await readdir(mediaDirectory)).not.toContain(proposedPhoto.objectKey);
  expect(await getServer().dumpDatabase()).not.toContain(proposalRef.entryId);
  await expect(
    getLibrary(carol).loadPhoto(ref, await loadCase(carol, ref), 0),
  ).resolves.not.toHaveLength(0);
});
