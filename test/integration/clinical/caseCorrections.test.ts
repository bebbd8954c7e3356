import { decodePayload, encodePayload } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import {
  filterLibraryEntries,
  listLibraryEntries,
} from '../../../src/services/features/cases/caseLibrary';
import { takeCase } from '../../../src/services/features/cases/caseOwner';
import { shareCaseAgain } from '../../../src/services/features/cases/caseSharing';
import {
  getCaseView,
  listCaseActions,
} from '../../../src/services/features/cases/caseView';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import { sendAsLaterRelease } from '../../support/sendAsLaterRelease';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { blockUser } from '../people/support';
import {
  copySummary,
  correctCaseFields,
  expectCaseViews,
  reopenCase,
  resolveCase,
  setUpClinicalTests,
} from './support';

const { createWard } = setUpClinicalTests();

/** Bob is the author, and everyone has read the case. */
async function createWardWithCase() {
  const ward = await createWard();
  const ref = await queueCase(ward.bob, ward.conversationId, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
    recommendation: 'Digoxin second dose',
  });
  await ward.syncOnlineMembers();
  ward.members.forEach(device => device.readTimeline(ward.conversationId));
  return { ...ward, ref, messageRef: { ...ref, messageId: ref.caseId } };
}

describe('correction of a case message', () => {
  test('is unread, keeps earlier revisions, and renames the case in previews, the library and the summary', async () => {
    const {
      bob,
      carol,
      members,
      ref,
      timeline,
      conversationId,
      syncOnlineMembers,
    } = await createWardWithCase();
    bob.setOnline(false);
    correctCaseFields(bob, ref, {
      patientReference: 'Bed 7',
      recommendation: '',
    });
    await bob.restartApp();
    expectCaseViews([bob], ref, { patientReference: 'Bed 7' });
    expect(copySummary(bob, ref)).toMatch(
      /^Patient reference: Bed 4[^]*\[Correction not sent: Patient reference: Bed 7/m,
    );

    bob.setOnline(true);
    await syncOnlineMembers();
    expectCaseViews(members, ref, { patientReference: 'Bed 7' });
    expect(
      carol.session.unread.getMarkedIndexes(timeline).correctionIndexes,
    ).toHaveLength(1);
    const findCases = query =>
      filterLibraryEntries(listLibraryEntries(carol.session), { query });
    expect([findCases('Bed 7').length, findCases('Bed 4').length]).toEqual([
      1, 0,
    ]);
    expect(copySummary(carol, ref)).toMatch(
      /, corrected .*\nPatient reference: Bed 7\n\[Before correction: Patient reference: Bed 4\n {2}Recommendation: Digoxin second dose\]/,
    );

    // The notice in the thread also displays the correction.
    carol.readTimeline(conversationId, ref.caseId);
    expect(carol.session.unread.listUnreadTimelines(conversationId)).toEqual(
      [],
    );
    bob.session.composer.sendText(ref, 'Moved');
    await syncOnlineMembers();
    expect(
      carol.session.conversationPreviews.getPreview(conversationId).preview
        .threadLabel,
    ).toEqual({ title: 'Fast AF', patientReference: 'Bed 7' });
  });

  test('is offered to the owner too, names them, and merges with the author’s queued correction', async () => {
    const {
      bob,
      carol,
      members,
      ref,
      timeline,
      conversationId,
      syncOnlineMembers,
    } = await createWardWithCase();
    const listPermissions = () =>
      members.map(device =>
        listCaseActions(device.session, ref).includes('correct'),
      );
    expect(listPermissions()).toEqual([false, true, false]);
    takeCase(carol.session, ref);
    await syncOnlineMembers();
    expect(listPermissions()).toEqual([false, true, true]);

    correctCaseFields(carol, ref, { patientReference: 'Bed 7' });
    expectCaseViews([carol], ref, { patientReference: 'Bed 7' });
    await syncOnlineMembers();
    expect(
      members.map(device => device.session.unread.getUnreadCount(timeline)),
    ).toEqual([1, 1, 0]);
    bob.readTimeline(conversationId);
    expect(bob.session.unread.getUnreadCount(timeline)).toBe(0);

    bob.setOnline(false);
    correctCaseFields(bob, ref, { recommendation: 'Withhold it' });
    correctCaseFields(carol, ref, { patientReference: 'Bed 9' });
    await syncOnlineMembers();
    bob.setOnline(true);
    await syncOnlineMembers();
    expectCaseViews(members, ref, {
      patientReference: 'Bed 9',
      caseMessage: { content: { details: { recommendation: 'Withhold it' } } },
    });
    expect(copySummary(bob, ref)).toContain('corrected by Carol');
  });

  test('is not shown on a delivered shared copy until it is sent', async () => {
    const { bob, ref, timeline, syncOnlineMembers } =
      await createWardWithCase();
    const listTitles = () =>
      bob.session.timelineReader
        .listItems(timeline, 0)
        .flatMap(({ entry }) => entry.content?.details?.title ?? []);
    await shareCaseAgain(bob.session, ref);
    await syncOnlineMembers();
    bob.setOnline(false);
    correctCaseFields(bob, ref, { title: 'Slow AF' });
    expect(listTitles()).toEqual(['Slow AF', 'Fast AF']);

    bob.setOnline(true);
    await syncOnlineMembers();
    expect(listTitles()).toEqual(['Slow AF', 'Slow AF']);
  });

  test('applies from an owner who has only a shared copy', async () => {
    const {
      alice,
      members,
      ref,
      timeline,
      conversationId,
      syncOnlineMembers,
      addMember,
    } = await createWardWithCase();
    const dana = await addMember('Dana');
    await shareCaseAgain(alice.session, ref);
    await syncOnlineMembers();
    dana.readTimeline(conversationId);
    takeCase(dana.session, ref);
    correctCaseFields(dana, ref, { patientReference: 'Bed 7' });
    expectCaseViews([dana], ref, { patientReference: 'Bed 7' });
    await syncOnlineMembers();
    expectCaseViews(members, ref, { patientReference: 'Bed 7' });
    expect(dana.session.unread.getUnreadCount(timeline)).toBe(0);
  });

  test('by the owner keeps the acknowledgements and the position of the author’s urgent case', async () => {
    const {
      alice,
      bob,
      carol,
      members,
      ref,
      timeline,
      conversationId,
      syncOnlineMembers,
    } = await createWardWithCase();
    const { details } = getCaseView(bob.session, ref).caseMessage.content;
    const caseId = await bob.session.media.sendContentWithPhotos(
      timeline,
      { kind: 'case', details },
      [],
      { isUrgent: true },
    );
    const urgentRef = { conversationId, caseId };
    await syncOnlineMembers();
    alice.session.composer.sendAction(conversationId, {
      kind: 'acknowledge',
      targetMessageId: caseId,
      revision: 0,
    });
    await syncOnlineMembers();
    const { position } = getCaseView(bob.session, urgentRef).caseMessage;
    correctCaseFields(carol, urgentRef, { patientReference: 'Bed 7' });
    await syncOnlineMembers();
    expectCaseViews(members, urgentRef, {
      patientReference: 'Bed 7',
      caseMessage: {
        position,
        isUnread: true,
        urgency: { acknowledgedAt: { [alice.userId]: expect.any(Number) } },
      },
    });
  });

  test('from a blocked member only marks the message, until the next correction restates it', async () => {
    const { alice, bob, carol, ref, timeline, syncOnlineMembers } =
      await createWardWithCase();
    const isMarked = () =>
      bob.session.gaps.isEntryOutOfDate(
        getCaseView(bob.session, ref).caseMessage,
      );
    await blockUser(bob, carol);
    correctCaseFields(carol, ref, { patientReference: 'Bed 7' });
    await syncOnlineMembers();
    expectCaseViews([bob], ref, { patientReference: 'Bed 4' });
    expect(bob.session.unread.getUnreadCount(timeline)).toBe(0);

    correctCaseFields(bob, ref, { title: 'Flutter' });
    await syncOnlineMembers();
    expectCaseViews([alice], ref, {
      title: 'Flutter',
      patientReference: 'Bed 7',
    });
    expect(isMarked()).toBe(true);

    correctCaseFields(alice, ref, { question: 'Cardiovert?' });
    await syncOnlineMembers();
    expectCaseViews([bob], ref, { patientReference: 'Bed 7' });
    expect(isMarked()).toBe(false);
  });

  test('is ignored when another member sends it as the author, and without details', async () => {
    const { alice, bob, members, ref, conversationId, syncOnlineMembers } =
      await createWardWithCase();
    const { details } = getCaseView(alice.session, ref).caseMessage.content;
    alice.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: ref.caseId,
      text: 'Slow AF',
      details: { ...details, title: 'Slow AF' },
    });
    bob.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: ref.caseId,
      text: 'Slow AF',
    });
    await syncOnlineMembers();
    expectCaseViews(members, ref, { title: 'Fast AF' });
    expect(getCaseView(alice.session, ref).caseMessage.edit).toBeUndefined();
  });

  test('reaches a later member through the claimed title and through a shared copy, which is no target itself', async () => {
    const {
      alice,
      bob,
      ref,
      timeline,
      conversationId,
      syncOnlineMembers,
      addMember,
    } = await createWardWithCase();
    const dana = await addMember('Dana');
    bob.session.tasks.sendTask(ref, { text: 'Repeat ECG' });
    await syncOnlineMembers();
    correctCaseFields(bob, ref, {
      title: 'Atrial flutter',
      patientReference: 'Bed 5',
    });
    await syncOnlineMembers();
    expectCaseViews([dana], ref, {
      status: 'earlier',
      patientReference: 'Bed 5',
      title: 'Atrial flutter',
    });

    await shareCaseAgain(alice.session, ref);
    await syncOnlineMembers();
    dana.readTimeline(conversationId);
    const { messageId, content } = getCaseView(dana.session, ref).caseMessage;
    alice.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text: 'Sinus rhythm',
      details: { ...content.details, title: 'Sinus rhythm' },
    });
    await syncOnlineMembers();
    expectCaseViews([dana], ref, { title: 'Atrial flutter' });

    correctCaseFields(bob, ref, { patientReference: 'Bed 7' });
    await syncOnlineMembers();
    expectCaseViews([alice, dana], ref, { patientReference: 'Bed 7' });
    expect(dana.session.unread.findPreviewEntry(timeline).notice).toMatchObject(
      {
        kind: 'message_corrected',
        actorId: bob.userId,
      },
    );
    expect(
      alice
        .listMessages(conversationId)
        .map(message => message.content.details.patientReference),
    ).toEqual(['Bed 7', 'Bed 7']);
  });

  test('restores a case that a member had deleted on their device, and a deletion for everyone erases every revision', async () => {
    const {
      bob,
      carol,
      members,
      ref,
      messageRef,
      timeline,
      syncOnlineMembers,
    } = await createWardWithCase();
    carol.session.messageDeletion.deleteForMe(messageRef);
    correctCaseFields(bob, ref, { recommendation: 'Withhold it' });
    await syncOnlineMembers();
    expectCaseViews([carol], ref, {
      status: 'open',
      caseMessage: { content: { details: { recommendation: 'Withhold it' } } },
    });
    expect(carol.session.unread.getUnreadCount(timeline)).toBe(1);

    bob.session.messageDeletion.deleteForEveryone(messageRef);
    await syncOnlineMembers();
    for (const device of members) {
      expect(
        await dumpDecryptedRecords(device.disk.exportSnapshot()),
      ).not.toMatch(/Digoxin|Withhold|Bed 4/i);
    }
  });

  test('that release 1.0.0 stored as a placeholder applies after the update, and the placeholder disappears', async () => {
    const { bob, carol, ref, timeline, conversationId } =
      await createWardWithCase();
    const { caseMessage } = getCaseView(carol.session, ref);
    const json = encodePayload({
      kind: 'edit',
      targetMessageId: ref.caseId,
      text: 'Fast AF',
      details: { ...caseMessage.content.details, patientReference: 'Bed 7' },
    });
    const { position } = caseMessage;
    const placeholder = createMessageEntry(
      {
        ...caseMessage,
        messageId: crypto.randomUUID(),
        senderId: bob.userId,
        position: { ...position, sequence: position.sequence + 1 },
      },
      { kind: 'unsupported', json },
    );
    carol.setOnline(false);
    carol.session.store.runTransaction(() =>
      carol.session.timelines.addMessage({ ...placeholder, isUnread: true }),
    );
    await carol.restartApp();
    expectCaseViews([carol], ref, { patientReference: 'Bed 7' });
    expect(carol.listTexts(conversationId)).toEqual(['Fast AF']);
    expect(carol.session.unread.getUnreadCount(timeline)).toBe(1);
  });

  test.each([
    [1, { kind: 'edit', text: 'Fast AF' }],
    [
      2,
      {
        kind: 'edit',
        text: 'Fast AF',
        details: {
          title: 'Fast AF',
          question: '',
          situation: '',
          background: '',
          assessment: '',
          recommendation: '',
          patientReference: '',
          tags: [],
        },
      },
    ],
  ])(
    'has payload version %i, of which release 1.0.0 applies only 1',
    (version, fields) => {
      const payload = { ...fields, targetMessageId: crypto.randomUUID() };
      const json = encodePayload(payload);
      expect(JSON.parse(json).version).toBe(version);
      expect(decodePayload(json)).toEqual(payload);
    },
  );
});

describe('deletion of a conclusion', () => {
  test('reopens the case once, also for a member who never had the conclusion or had deleted it locally', async () => {
    const {
      alice,
      bob,
      carol,
      members,
      ref,
      conversationId,
      syncOnlineMembers,
      addMember,
    } = await createWardWithCase();
    const conclusionRef = {
      conversationId,
      messageId: resolveCase(carol, ref),
    };
    await syncOnlineMembers();
    await addMember('Dana');
    await shareCaseAgain(alice.session, ref);
    bob.session.messageDeletion.deleteForMe(conclusionRef);
    await syncOnlineMembers();
    expectCaseViews(members, ref, { status: 'resolved' });

    carol.setOnline(false);
    carol.session.messageDeletion.deleteForEveryone(conclusionRef);
    expectCaseViews([carol], ref, { status: 'open' });
    carol.setOnline(true);
    await syncOnlineMembers();
    expectCaseViews(members, ref, { status: 'open', conclusion: null });
    for (const device of members) {
      expect(copySummary(device, ref).match(/reopen.*/g)).toEqual([
        'reopened the case',
      ]);
    }
  });

  test('leaves the case resolved when the conclusion was replaced, or the sender may not delete it', async () => {
    const {
      alice,
      bob,
      carol,
      members,
      ref,
      conversationId,
      syncOnlineMembers,
    } = await createWardWithCase();
    const replacedId = resolveCase(bob, ref);
    reopenCase(bob, ref);
    const currentId = resolveCase(bob, ref, 'Cardioverted');
    await syncOnlineMembers();
    alice.session.messageDeletion.deleteForEveryone({
      conversationId,
      messageId: replacedId,
    });
    await sendAsLaterRelease(carol, conversationId, {
      kind: 'delete',
      targetMessageId: currentId,
    });
    await syncOnlineMembers();
    expectCaseViews(members, ref, {
      status: 'resolved',
      conclusion: { text: 'Cardioverted' },
    });

    // Release 1.0.0 sends the deletion alone.
    await sendAsLaterRelease(bob, conversationId, {
      kind: 'delete',
      targetMessageId: currentId,
    });
    await syncOnlineMembers();
    expectCaseViews(members, ref, { status: 'open' });
  });
});
