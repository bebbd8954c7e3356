import { queueCase } from '../../../dev/headless/clinical';
import {
  createReportPdf,
  queueDocument,
} from '../../../dev/headless/documents';
import {
  createCommunity,
  joinCommunity,
} from '../../../dev/headless/communities';
import { createEcgJpeg, waitForPhoto } from '../../../dev/headless/photos';
import { connectDevices, syncDevices } from '../../../dev/headless/scenarios';
import { formatTimestamp } from '../../../src/components/cases/formatSummaryEntry';
import {
  filterLibraryEntries,
  listLibraryEntries,
} from '../../../src/services/features/cases/caseLibrary';
import { findCaseName } from '../../../src/services/features/cases/caseName';
import { shareCaseAgain } from '../../../src/services/features/cases/caseSharing';
import { getCaseView } from '../../../src/services/features/cases/caseView';
import { getDefaultCaseNaming } from '../../../src/services/features/cases/getDefaultCaseNaming';
import {
  findPostTarget,
  getLinkedCases,
  listFileMessages,
  postToOriginalCase,
  sendReferral,
} from '../../../src/services/features/cases/referrals';
import { startMessageSearch } from '../../../src/services/features/search/messageSearch';
import { parseSearchTerms } from '../../../src/services/features/search/textMatching';
import { SourceChangedError } from '../../../src/services/infrastructure/runtime/errors';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import {
  copySummary,
  correctCaseFields,
  expectCaseViews,
  reopenCase,
  resolveCase,
  setUpClinicalTests,
} from './support';

const { createWard, createDevice, advanceTime } = setUpClinicalTests();

const ADVICE = 'Do NOT give the second digoxin dose';

const getMessage = (device, { conversationId }, messageId) =>
  device.session.timelineReader.getMessage({ conversationId, messageId });

const correctText = (device, { conversationId, messageId }, text) =>
  device.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text,
  });

const listSourceChanges = (device, timeline) =>
  device.session.timelineReader
    .listItems(timeline, 0)
    .flatMap(({ entry }) => entry.notice?.change ?? []);

/** Bob has posted a case in the ward group, and has a direct conversation with Dana. */
async function createWardWithSpecialist() {
  const [ward, dana] = await Promise.all([createWard(), createDevice('Dana')]);
  const { bob } = ward;
  await connectDevices(dana, bob);
  const directId = await bob.session.directConversations.openDirectConversation(
    dana.userId,
  );
  const ref = await queueCase(bob, ward.conversationId, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
  });
  async function syncAll() {
    await ward.syncOnlineMembers();
    await syncDevices(directId, [bob, dana]);
  }
  await syncAll();

  function referCase(fileMessages = []) {
    const source = getCaseView(bob.session, ref).caseMessage;
    return sendReferral(bob.session, {
      source,
      conversationId: directId,
      details: { ...source.content.details, patientReference: '' },
      photos: [],
      fileMessages,
    });
  }
  return {
    ...ward,
    dana,
    ref,
    direct: getMainTimeline(directId),
    syncAll,
    referCase,
  };
}

describe('referral', () => {
  test('queued offline, it takes the thread’s files with their consent, and names the patient only on the asker’s device', async () => {
    const { bob, carol, dana, ref, syncAll, referCase } =
      await createWardWithSpecialist();
    const { photo } = await carol.session.media.renderDraft(
      await createEcgJpeg(),
    );
    const messageId = await carol.session.media.sendContentWithPhotos(
      ref,
      { kind: 'photo', text: 'ECG at 02:00' },
      [{ ...photo, hasConsent: true }],
    );
    await waitForPhoto(bob, { ...ref, messageId, attachmentIndex: 0 });
    await queueDocument(bob, ref, await createReportPdf());
    carol.session.composer.sendText(ref, 'Family informed');
    await syncAll();

    bob.setOnline(false);
    const referral = await referCase(listFileMessages(bob.session, ref));
    await bob.restartApp();
    expect(getLinkedCases(bob.session, ref).referrals).toMatchObject([
      referral,
    ]);
    expect(getLinkedCases(bob.session, referral).original).toMatchObject(ref);
    bob.setOnline(true);
    await syncAll();

    const copies = dana.listMessages(referral.conversationId, referral.caseId);
    expect(copies).toMatchObject([
      {
        content: { text: 'ECG at 02:00', photos: [{ hasConsent: true }] },
        forwardedFrom: { authorName: 'Carol', profession: 'nurse' },
      },
      { content: { fileName: 'report.pdf' } },
    ]);
    expect(
      await waitForPhoto(dana, { ...copies[0], attachmentIndex: 0 }),
    ).toEqual(photo.jpeg);
    expect(await dumpDecryptedRecords(dana.disk.exportSnapshot())).not.toMatch(
      /Bed 4|Family/i,
    );
    expect(findPostTarget(bob.session, copies[0])).toBeUndefined();
    expect(
      filterLibraryEntries(listLibraryEntries(bob.session), { query: 'Bed 4' }),
    ).toHaveLength(2);

    correctCaseFields(bob, ref, { patientReference: 'Bed 7' });
    await syncAll();
    expectCaseViews([bob], referral, { patientReference: 'Bed 7' });
    expect(
      bob.session.conversationPreviews.getPreview(referral.conversationId)
        .preview.threadLabel,
    ).toMatchObject({ patientReference: 'Bed 7' });
    expect(copySummary(bob, referral)).toContain('Bed 7 · Ward 7');
    expect(listSourceChanges(bob, referral)).toEqual(['corrected']);

    bob.session.messageDeletion.deleteForMe({ ...ref, messageId: ref.caseId });
    expect(await dumpDecryptedRecords(bob.disk.exportSnapshot())).not.toMatch(
      /Bed [47]/i,
    );
  });

  test('queues the case and its files in one transaction, or nothing', async () => {
    const { bob, ref, direct, syncAll, referCase } =
      await createWardWithSpecialist();
    await queueDocument(bob, ref, await createReportPdf());
    await queueDocument(bob, ref, await createReportPdf());
    await syncAll();
    bob.setOnline(false);
    const { attachmentFiles, outbox } = bob.session;
    const countItems = () => outbox.listItems(direct.conversationId).length;
    const { writeFiles } = attachmentFiles;
    const itemCountsAtWrite = [];
    jest
      .spyOn(attachmentFiles, 'writeFiles')
      .mockImplementation((...args) =>
        itemCountsAtWrite.push(countItems()) === 2
          ? Promise.reject(new Error('disk full'))
          : writeFiles(...args),
      );
    const fileMessages = listFileMessages(bob.session, ref);
    await expect(referCase(fileMessages)).rejects.toThrow('disk full');
    expect(getLinkedCases(bob.session, ref).referrals).toEqual([]);
    await referCase(fileMessages);
    expect(itemCountsAtWrite).toEqual([0, 0, 0, 0]);
    expect(countItems()).toBe(3);

    correctText(bob, fileMessages[1], 'Wrong patient');
    await expect(referCase(fileMessages)).rejects.toThrow(SourceChangedError);
    expect(countItems()).toBe(3);
  });

  test('the asker is told of a correction inside a gap once the original case is restated', async () => {
    const { alice, bob, direct, conversationId, syncAll } =
      await createWardWithSpecialist();
    const ref = await queueCase(alice, conversationId, {
      title: 'Rash',
      patientReference: 'Bed 2',
    });
    await syncAll();
    const source = getCaseView(bob.session, ref).caseMessage;
    const referral = await sendReferral(bob.session, {
      source,
      conversationId: direct.conversationId,
      details: source.content.details,
      photos: [],
      fileMessages: [],
    });
    await alice.session.groups.removeMembers(conversationId, [bob.userId]);
    correctCaseFields(alice, ref, { patientReference: 'Bed 9' });
    await alice.syncConversation(conversationId);
    await alice.session.groups.addMembers(conversationId, [bob.userId]);
    await shareCaseAgain(alice.session, ref);
    await syncAll();
    expect(listSourceChanges(bob, referral)).toEqual(['corrected']);
  });

  test('a reply is posted once with its author and time, follows its correction and deletion, and the asker is told', async () => {
    const { bob, carol, dana, members, ref, syncAll, referCase } =
      await createWardWithSpecialist();
    const referral = await referCase();
    await syncAll();
    const adviceId = dana.session.composer.sendText(referral, ADVICE);
    await syncAll();
    advanceTime(2 * 60_000, [...members, dana]);
    const advice = getMessage(bob, referral, adviceId);
    expect(findPostTarget(dana.session, advice)).toBeUndefined();
    const [{ value: copyId }, repetition] = await Promise.allSettled([
      postToOriginalCase(bob.session, advice),
      postToOriginalCase(bob.session, advice),
    ]);
    expect(repetition.status).toBe('rejected');
    await syncAll();
    const time = formatTimestamp(
      carol.session.getLocalTime().calendar,
      advice.sentAt,
    );
    expect(copySummary(carol, ref)).toContain(
      `Bob (Doctor), forwarded from Dana (Doctor), written ${time}:\n  ${ADVICE}`,
    );

    correctText(dana, advice, 'Give 250 micrograms');
    await syncAll();
    expect(bob.session.unread.getUnreadCount(ref)).toBe(1);
    await syncAll();
    expect(carol.listTexts(ref.conversationId, ref.caseId)).toEqual([
      'Give 250 micrograms',
    ]);
    expect(copySummary(bob, ref)).not.toContain('The original has been');

    bob.session.messageDeletion.deleteForMe(advice);
    dana.session.messageDeletion.deleteForEveryone(advice);
    await syncAll();
    expect(listSourceChanges(bob, ref)).toEqual(['corrected', 'deleted']);
    expect(listSourceChanges(carol, ref)).toEqual([]);
    await syncAll();
    expect(getMessage(carol, ref, copyId).content.kind).toBe('deleted');
  });
});

describe('community', () => {
  async function createWardWithCommunity() {
    const ward = await createWardWithSpecialist();
    const { alice, bob, carol, members } = ward;
    const communityId = await createCommunity(alice, { name: 'GP forum' });
    await joinCommunity(alice, communityId, [bob, carol]);
    return {
      ...ward,
      communityId,
      syncCommunity: () => syncDevices(communityId, members),
    };
  }

  test('receives no forward from a case, also through another chat, and no group title', async () => {
    const {
      bob,
      carol,
      ref,
      direct,
      timeline,
      communityId,
      syncAll,
      syncCommunity,
    } = await createWardWithCommunity();
    const { composer, forwarder } = bob.session;
    const forwardToCommunity = message =>
      forwarder.forwardMessage(
        message,
        getMainTimeline(communityId),
        'patient',
      );
    const replyId = composer.sendText(ref, 'Potassium 2.9');
    const textId = composer.sendText(timeline, 'New AF guideline');
    await syncAll();
    const reply = getMessage(bob, ref, replyId);
    const copyId = await forwarder.forwardMessage(reply, direct, 'title');
    await syncAll();
    for (const message of [reply, getMessage(bob, direct, copyId)]) {
      await expect(forwardToCommunity(message)).rejects.toThrow(
        'cannot be forwarded',
      );
    }
    await forwardToCommunity(getMessage(bob, timeline, textId));
    await syncCommunity();
    expect(
      carol.listMessages(communityId).map(copy => copy.forwardedFrom),
    ).toEqual([
      {
        authorName: 'Bob',
        profession: 'doctor',
        writtenAt: expect.any(Number),
      },
    ]);
  });

  test('lets only the author or an admin resolve and reopen, and only the author correct, without a patient reference', async () => {
    const { alice, bob, carol, members, communityId, syncCommunity } =
      await createWardWithCommunity();
    const ref = await queueCase(bob, communityId, { title: 'Fast AF' });
    await syncCommunity();
    for (const [changeCase, device, expectedStatus] of [
      [resolveCase, carol, 'open'],
      [resolveCase, bob, 'resolved'],
      [reopenCase, carol, 'resolved'],
      [reopenCase, alice, 'open'],
    ]) {
      changeCase(device, ref);
      await syncCommunity();
      expectCaseViews(members, ref, { status: expectedStatus });
    }
    correctCaseFields(bob, ref, {
      title: 'Flutter',
      patientReference: 'Bed 4',
    });
    await syncCommunity();
    correctCaseFields(carol, ref, { title: 'Sinus rhythm' });
    await syncCommunity();
    expectCaseViews(members, ref, { title: 'Flutter', patientReference: '' });
  });
});

describe('forwarder', () => {
  test('a copy names its author and case, is searchable by them, keeps the shorter expiry and follows a corrected reference', async () => {
    const { alice, bob, carol, dana, ref, direct, conversationId, syncAll } =
      await createWardWithSpecialist();
    alice.session.composer.sendAction(conversationId, {
      kind: 'set_expiry',
      expiryDays: 7,
    });
    dana.session.composer.sendAction(direct.conversationId, {
      kind: 'set_expiry',
      expiryDays: 30,
    });
    await syncAll();
    const replyId = carol.session.composer.sendText(ref, 'Potassium 2.9', {
      isUrgent: true,
    });
    await syncAll();
    const reply = getMessage(bob, ref, replyId);
    const { composer, forwarder } = bob.session;
    const namedId = await forwarder.forwardMessage(reply, direct, 'patient');
    await forwarder.forwardMessage(reply, direct, 'title');
    await syncAll();

    const listCaseNames = () =>
      dana
        .listMessages(direct.conversationId)
        .map(copy => findCaseName(dana.session, copy));
    expect(listCaseNames()).toEqual([
      { title: 'Fast AF', patientReference: 'Bed 4' },
      { title: 'Fast AF', patientReference: '' },
    ]);
    const copy = getMessage(dana, direct, namedId);
    expect(copy).toMatchObject({
      expiryDays: 7,
      forwardedFrom: {
        authorName: 'Carol',
        groupTitle: 'Ward 7',
        writtenAt: reply.sentAt,
      },
    });
    expect(copy.urgency).toBeUndefined();
    const results = await new Promise(resolve =>
      startMessageSearch(
        dana.session,
        { terms: parseSearchTerms('bed 4 potassium') },
        progress => progress.status === 'complete' && resolve(progress.results),
      ),
    );
    expect(results).toMatchObject([{ messageId: namedId }]);

    correctCaseFields(bob, ref, { question: 'Cardiovert?' });
    await syncAll();
    correctCaseFields(bob, ref, { patientReference: 'Bed 7' });
    await syncAll();
    expect(listSourceChanges(bob, direct)).toEqual(['renamed']);
    composer.sendAction(
      direct.conversationId,
      forwarder.findCopyCorrection(copy),
    );
    await syncAll();
    expect(listCaseNames().map(name => name.patientReference)).toEqual([
      'Bed 7',
      '',
    ]);

    bob
      .listMessages(direct.conversationId)
      .forEach(bob.session.messageDeletion.deleteForEveryone);
    await syncAll();
    expect(await dumpDecryptedRecords(dana.disk.exportSnapshot())).not.toMatch(
      /Bed [47]|Fast AF|Potassium/i,
    );
  });

  test('includes the patient reference by default only for recipients who already have it', async () => {
    const { alice, bob, ref, direct, conversationId, syncAll, referCase } =
      await createWardWithSpecialist();
    const memberDirectId =
      await bob.session.directConversations.openDirectConversation(
        alice.userId,
      );
    const referral = await referCase();
    await syncAll();
    expect(
      [
        [ref, memberDirectId],
        [ref, direct.conversationId],
        [referral, direct.conversationId],
        [referral, conversationId],
      ].map(([thread, destinationId]) => {
        const messageId = bob.session.composer.sendText(
          thread,
          'Potassium 2.9',
        );
        return getDefaultCaseNaming(
          bob.session,
          getMessage(bob, thread, messageId),
          destinationId,
        );
      }),
    ).toEqual(['patient', 'title', 'title', 'title']);
  });

  test('rejects a case, a poll and a revision that has been replaced, and ignores an unauthorised deletion', async () => {
    const { alice, bob, carol, ref, direct, conversationId, syncAll } =
      await createWardWithSpecialist();
    const pollId = alice.session.composer.sendContent(ref, {
      kind: 'poll',
      question: 'Rate or rhythm?',
      options: ['Rate', 'Rhythm'],
      isMultipleChoice: false,
    });
    const replyId = alice.session.composer.sendText(ref, 'Give 500 micrograms');
    await syncAll();
    const forwardMessage = message =>
      bob.session.forwarder.forwardMessage(message, direct, 'patient');
    for (const messageId of [ref.caseId, pollId]) {
      await expect(
        forwardMessage(getMessage(bob, ref, messageId)),
      ).rejects.toThrow('cannot be forwarded');
    }
    const replaced = getMessage(bob, ref, replyId);
    correctText(alice, replaced, 'Give 250 micrograms');
    await syncAll();
    await expect(forwardMessage(replaced)).rejects.toThrow(SourceChangedError);
    await forwardMessage(getMessage(bob, ref, replyId));
    carol.session.composer.sendAction(conversationId, {
      kind: 'delete',
      targetMessageId: replyId,
    });
    await syncAll();
    expect(bob.listTexts(direct.conversationId)).toEqual([
      'Give 250 micrograms',
    ]);
    expect(listSourceChanges(bob, direct)).toEqual([]);
  });

  test('a copy of a message from before a gap says that it may be out of date', async () => {
    const { alice, bob, dana, ref, direct, conversationId, syncAll } =
      await createWardWithSpecialist();
    const replyId = alice.session.composer.sendText(ref, 'Give 500 micrograms');
    await syncAll();
    await alice.session.groups.removeMembers(conversationId, [bob.userId]);
    await alice.sendText(conversationId, 'Sent inside the gap');
    await alice.session.groups.addMembers(conversationId, [bob.userId]);
    await syncAll();
    await bob.session.forwarder.forwardMessage(
      getMessage(bob, ref, replyId),
      direct,
      'title',
    );
    await syncAll();
    expect(dana.listMessages(direct.conversationId)).toMatchObject([
      { forwardedFrom: { mayBeOutOfDate: true } },
    ]);
  });
});
