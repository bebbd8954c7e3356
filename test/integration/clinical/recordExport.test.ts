import { queueCase } from '../../../dev/headless/clinical';
import { queueDocument } from '../../../dev/headless/documents';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { createEcgJpeg, waitForPhoto } from '../../../dev/headless/photos';
import { describeNotice } from '../../../src/components/message/describeNotice';
import { formatRecordContent } from '../../../src/components/recordExport/recordContent';
import { replacePolicy } from '../../../src/redux/features/policySlice';
import {
  prepareSecondOpinion,
  shareCaseAgain,
} from '../../../src/services/features/cases/caseSharing';
import { listCaseActions } from '../../../src/services/features/cases/caseView';
import { toggleVote } from '../../../src/services/features/polls/polls';
import { toggleReaction } from '../../../src/services/features/reactions/reactions';
import {
  buildSummary,
  createRecordPdf,
  RecordTooLargeError,
  shareRecordPdf,
} from '../../../src/services/features/recordExport/recordExport';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { readPdfPages } from '../../support/readPdfPages';
import {
  copySummary,
  correctCaseFields,
  resolveCase,
  setUpClinicalTests,
} from './support';

const { createDevice, createWard } = setUpClinicalTests();

const DETAILS = { title: 'Swollen calf', patientReference: 'Bed 4, Ж-17' };

const maskTimes = text =>
  text.replace(/\d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d/g, 'TIME');

async function createPdf({ session }, scope, options = {}) {
  return createRecordPdf(
    session,
    formatRecordContent(
      payloadTexts,
      await buildSummary(session, scope),
      session.getLocalTime().calendar,
      {
        enteredReference: '',
        hasPhotos: false,
        ...options,
      },
    ),
  );
}

async function renderRecord(device, scope, options) {
  const pdf = await createPdf(device, scope, options);
  const pages = readPdfPages(pdf.bytes);
  const footerLineCount = pdf.hasEscapes ? 2 : 1;
  const bodyLines = pages
    .flatMap(page => page.lines.slice(2, -footerLineCount))
    .map(maskTimes);
  const imageCount = pages.reduce((sum, page) => sum + page.imageCount, 0);
  return { pdf, pages, bodyLines, imageCount };
}

/** Returns the record of a case whose only reply is `text`, and that reply's rows. */
async function renderReply(text) {
  const device = await createDevice('Alice');
  const ref = await queueCase(device, NOTES_CONVERSATION_ID, DETAILS);
  device.session.composer.sendText(ref, text);
  const record = await renderRecord(device, ref);
  const rows = record.bodyLines.slice(
    record.bodyLines.indexOf('TIME Alice (Doctor):') + 1,
    -1,
  );
  return { ...record, rows };
}

const listNotices = ({ session }, timeline) =>
  session.timelineReader
    .listItems(timeline, 0)
    .flatMap(({ entry }) =>
      entry.notice ? describeNotice(entry, session, payloadTexts) : [],
    );

async function createPhotos() {
  const photo = { jpeg: await createEcgJpeg(), width: 320, height: 240 };
  return [{ ...photo, hasConsent: true }, photo];
}

describe('content', () => {
  test('equals the copied summary, with the patient reference and the page number on every page', async () => {
    const { alice, bob, carol, conversationId, syncOnlineMembers } =
      await createWard();
    const { composer } = bob.session;
    const ref = await queueCase(bob, conversationId, {
      ...DETAILS,
      question: 'Anticoagulate?\nPlatelets 80',
    });
    const pollId = composer.sendContent(ref, {
      kind: 'poll',
      question: 'Treat now?',
      options: ['Yes', 'No'],
      isMultipleChoice: false,
    });
    const doseId = composer.sendText(ref, 'Fentanyl 500 µg', {
      isUrgent: true,
    });
    await syncOnlineMembers();
    composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: doseId,
      text: 'Fentanyl 50 µg if pain ≥ 7',
    });
    for (let index = 0; index < 30; index++) {
      composer.sendText(ref, `Observation ${index}: sufficient flow`);
    }
    await syncOnlineMembers();
    toggleVote(carol.session, { conversationId, messageId: pollId }, 0);
    toggleReaction(
      carol.session,
      carol.session.timelines.findMessage(conversationId, doseId),
      '👍',
    );
    carol.session.urgency
      .listUnacknowledged()
      .forEach(carol.session.urgency.acknowledgeMessage);
    resolveCase(alice, ref);
    await syncOnlineMembers();

    const { pdf, pages, bodyLines } = await renderRecord(alice, ref);

    expect(bodyLines).toEqual(
      maskTimes(copySummary(alice, ref))
        .replace(/^ {2}/gm, '▌ ')
        .replace('👍 ', '')
        .replace('Copied', 'Exported')
        .split(/\n+/),
    );
    expect(bodyLines.join('\n'))
      .toContain(`TIME Bob (Doctor), urgent, corrected TIME:
▌ Fentanyl 50 µg if pain ≥ 7
▌ [Before correction: Fentanyl 500 µg]
Acknowledged TIME Carol
Reacted (thumbs up): Carol`);
    expect(pdf.hasEscapes).toBe(false);
    expect(pages.map(({ lines }) => [lines[0], lines.at(-1)])).toEqual(
      [1, 2, 3].map(pageNumber => [
        'Patient reference: Bed 4, Ж-17',
        `Page ${pageNumber} of 3`,
      ]),
    );
  });

  test('names documents and voice notes, says that they are not included, and counts neither as a photo', async () => {
    const device = await createDevice('Alice');
    const ref = await queueCase(device, NOTES_CONVERSATION_ID, DETAILS);
    await queueDocument(device, ref, new Uint8Array(10), {
      fileName: 'Тропонин.pdf',
      text: '≥ 50 µg/L',
    });
    await device.session.sendWithAttachments(ref, { kind: 'voice' }, [
      {
        plaintext: new Uint8Array(10),
        metadata: { durationMs: 65_000, waveform: [1] },
      },
    ]);

    const { pdf, bodyLines } = await renderRecord(device, ref, {
      hasPhotos: true,
    });

    const expectedText = `TIME Alice (Doctor):
▌ [Document “Тропонин.pdf”. The file is not included.]
▌ ≥ 50 µg/L
TIME Alice (Doctor):
▌ [Voice note, 1:05. The audio is not included.]`;
    expect(bodyLines.slice(-6, -1).join('\n')).toBe(expectedText);
    expect(pdf).toMatchObject({
      photoCount: 0,
      missingPhotoCount: 0,
      hasEscapes: false,
    });
  });

  test('keeps Latin, Greek, Cyrillic and clinical symbols code point for code point', async () => {
    const letters = [
      [0x41, 0x24f],
      [0x386, 0x3ce],
      [0x400, 0x4ff],
      [0x1ea0, 0x1ef9],
    ]
      .flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_value, index) =>
          String.fromCodePoint(first + index),
        ),
      )
      .filter(character => /\p{L}/u.test(character));
    const text = `${letters.join('')}\u00b5g\u03bcg≥≤±×½10⁹O₂°→↑↓♀€(\\)<b>{{count}}`;
    const { pdf, rows } = await renderReply(text);
    expect(rows.map(row => row.slice(2)).join('')).toBe(text);
    expect(pdf.hasEscapes).toBe(false);
  });

  test('prints the code point of a missing, right-to-left or invisible character, with a note', async () => {
    const { pdf, pages, rows } = await renderReply(
      '中 5 mg\nלא 10 mg\n1\u202e25\nJose\u0301',
    );
    expect(rows).toEqual([
      '▌ [U+4E2D] 5 mg',
      '▌ [U+05DC][U+05D0] 10 mg',
      '▌ 1[U+202E]25',
      '▌ José',
    ]);
    expect(pdf.hasEscapes).toBe(true);
    expect(pages[0].lines.at(-1)).toContain(
      'a character that this PDF cannot show',
    );
  });

  test('marks every row of user text, after a line break, a wrap or a page break, and keeps it within the margin', async () => {
    const forgedHeading = '2027-01-08 10:00 +00:00 Bob (Doctor):';
    const { pages, rows } = await renderReply(
      `OK${' '.repeat(300)}${forgedHeading}\u2028${`${forgedHeading}\n`.repeat(60)}${'W'.repeat(300)}`,
    );
    expect(pages.length).toBeGreaterThan(1);
    expect(rows.filter(row => row === '▌ TIME Bob (Doctor):')).toHaveLength(61);
    expect(rows.filter(row => !row.startsWith('▌'))).toEqual([]);
    expect(
      Math.min(...pages.map(page => page.rightMargin)),
    ).toBeGreaterThanOrEqual(50);
  });

  test('lists selected messages in log order and marks what lies between them', async () => {
    const { alice, conversationId, timeline, syncOnlineMembers } =
      await createWard();
    const ids = [
      'Before',
      'Give 5 mg',
      'Wait',
      'Deleted',
      'Given',
      'Later',
    ].map(text => alice.queueText(conversationId, text));
    await syncOnlineMembers();
    alice.session.messageDeletion.deleteForMe({
      conversationId,
      messageId: ids[3],
    });
    alice.setOnline(false);
    const unsentId = alice.queueText(conversationId, 'Repeat at 6');
    alice.queueText(conversationId, 'After');

    const { pages, bodyLines } = await renderRecord(
      alice,
      { ...timeline, messageIds: [unsentId, ids[4], ids[1]] },
      { enteredReference: 'Bed 9' },
    );

    expect(pages[0].lines[0]).toBe(
      'Patient reference (entered at export): Bed 9',
    );
    expect(bodyLines.slice(-10, -1)).toEqual([
      expect.stringMatching(/^Incomplete: 1 message left out/),
      'TIME Alice (Doctor):',
      '▌ Give 5 mg',
      '1 message left out here (not selected)',
      'TIME Alice (Doctor):',
      '▌ Given',
      '1 message left out here (not selected)',
      'TIME Alice (Doctor), not sent:',
      '▌ Repeat at 6',
    ]);
  });
});

describe('photos', () => {
  test('are embedded only on request, each with its consent, and a missing one is named', async () => {
    const { alice, bob, conversationId } = await createWard();
    const ref = await queueCase(
      alice,
      conversationId,
      DETAILS,
      await createPhotos(),
    );
    const photoRefs = [0, 1].map(attachmentIndex => ({
      conversationId,
      messageId: ref.caseId,
      attachmentIndex,
    }));
    await Promise.all(photoRefs.map(photoRef => waitForPhoto(bob, photoRef)));

    const expectedText =
      'Photos: 2, not included\nPatient consent recorded for 1 photo\nNo consent recorded for 1 photo';
    const textRecord = await renderRecord(bob, ref);
    expect(textRecord.imageCount).toBe(0);
    expect(textRecord.bodyLines.join('\n')).toContain(expectedText);
    expect(copySummary(bob, ref)).toContain(expectedText);

    const photoRecord = await renderRecord(bob, ref, { hasPhotos: true });
    expect(photoRecord.imageCount).toBe(2);
    expect(photoRecord.bodyLines.slice(-5, -1)).toEqual([
      'Photo 1 of 2 from Alice (Doctor), TIME',
      '▌ Patient consent recorded',
      'Photo 2 of 2 from Alice (Doctor), TIME',
      '▌ No consent recorded',
    ]);

    bob.session.media.deletePhoto(photoRefs[0]);
    const partialRecord = await renderRecord(bob, ref, { hasPhotos: true });
    expect(partialRecord.pdf).toMatchObject({
      photoCount: 1,
      missingPhotoCount: 1,
    });
    expect(partialRecord.bodyLines).toContain(
      '▌ Not included: the photo is not on this phone',
    );
  });

  test('are limited to 50 MB in total, and none is read beyond the limit', async () => {
    const device = await createDevice('Alice');
    const [photo] = await createPhotos();
    const ref = await queueCase(
      device,
      NOTES_CONVERSATION_ID,
      DETAILS,
      Array(3).fill(photo),
    );
    const readPhoto = jest.spyOn(device.session.media, 'readPhoto');
    function exportPhotos(byteCounts) {
      readPhoto.mockClear().mockImplementation(async ({ attachmentIndex }) => {
        const jpeg = new Uint8Array(byteCounts[attachmentIndex]);
        jpeg.set(photo.jpeg);
        return { ...photo, jpeg };
      });
      return createPdf(device, ref, { hasPhotos: true });
    }

    const pdf = await exportPhotos([20_000_000, 20_000_000, 10_000_000]);
    expect(pdf.photoCount).toBe(3);
    await expect(
      exportPhotos([25_000_000, 25_000_001, 1_000_000]),
    ).rejects.toThrow(RecordTooLargeError);
    expect(readPhoto).toHaveBeenCalledTimes(2);
  });

  test('keep their consent when shared again, resent or copied for a second opinion', async () => {
    const { alice, bob, conversationId, syncOnlineMembers } =
      await createWard();
    const ref = await queueCase(
      alice,
      conversationId,
      DETAILS,
      await createPhotos(),
    );
    await syncOnlineMembers();
    await shareCaseAgain(alice.session, ref);
    await alice.session.resender.resendMessage(
      alice.listMessages(conversationId)[0],
    );
    await syncOnlineMembers();
    const { photoDrafts } = await prepareSecondOpinion(alice.session, ref);

    expect(
      [
        ...bob
          .listMessages(conversationId)
          .map(message => message.content.photos),
        photoDrafts.map(draft => draft.photo),
      ].map(photos => photos.map(photo => !!photo.hasConsent)),
    ).toEqual(Array(4).fill([true, false]));
  });
});

describe('sharing', () => {
  async function prepareSharing() {
    const ward = await createWard();
    const ref = await queueCase(ward.alice, ward.conversationId, DETAILS);
    await ward.syncOnlineMembers();
    const pdf = await createPdf(ward.bob, ref);
    const sharePdf = (isAuthorized = true) =>
      shareRecordPdf(ward.bob.session, ref, pdf, () => isAuthorized);
    return { ...ward, ref, pdf, sharePdf };
  }

  test('announces only an export that reached a destination, also after being offline, and leaves no file', async () => {
    const { alice, bob, ref, pdf, sharePdf, syncOnlineMembers } =
      await prepareSharing();
    const { shareSheet, plaintextCache } = bob.platform;
    bob.setOnline(false);
    expect(await sharePdf(false)).toBe('cancelled');
    shareSheet.setCancelling(true);
    expect(await sharePdf()).toBe('cancelled');
    shareSheet.setCancelling(false);
    expect(await sharePdf()).toBe('shared');
    bob.setOnline(true);
    await syncOnlineMembers();

    expect(shareSheet.sharedPdfs).toEqual([pdf.bytes]);
    expect(plaintextCache.listPaths()).toEqual([]);
    expect(listNotices(alice, ref)).toEqual([
      'Bob exported this case as a PDF',
    ]);
    expect(listNotices(bob, ref)).toEqual(['You exported this case as a PDF']);
  });

  test('announces the export and deletes the file when the app is terminated behind the receiving app', async () => {
    const { alice, bob, ref, sharePdf, syncOnlineMembers } =
      await prepareSharing();
    bob.platform.shareSheet.sharePdf = async () => {
      bob.platform.appLifecycle.setState('background');
      return 'shared';
    };
    bob.setOnline(false);
    const sharing = sharePdf().catch(error => error.name);
    await bob.waitUntil(
      ({ outbox }) => outbox.listItems(ref.conversationId).length > 0,
    );
    expect(bob.platform.plaintextCache.listPaths()).toHaveLength(1);

    await bob.restartApp();
    bob.setOnline(true);

    expect(await sharing).toBe('PlaintextFileClosedError');
    await syncOnlineMembers();
    expect(listNotices(alice, ref)).toEqual([
      'Bob exported this case as a PDF',
    ]);
    expect(bob.platform.plaintextCache.listPaths()).toEqual([]);
  });

  test('reports that a former member cannot announce it', async () => {
    const { bob, conversationId, ref, sharePdf } = await prepareSharing();
    await bob.session.groups.leaveGroup(conversationId);
    expect(await sharePdf()).toBe('unannounced');
    expect(listNotices(bob, ref)).toEqual(['You exported this case as a PDF']);
    expect(bob.session.outbox.listItems(conversationId)).toEqual([]);
  });

  test('offers neither export nor Copy summary when the policy forbids export', async () => {
    const { bob, ref } = await prepareSharing();
    const { session } = bob;
    expect(listCaseActions(session, ref)).toEqual(
      expect.arrayContaining(['copySummary', 'exportRecord']),
    );
    session.appStore.dispatch(
      replacePolicy({ ...session.getPolicy(), isExportAllowed: false }),
    );
    expect(listCaseActions(session, ref)).toEqual([
      'resolve',
      'addContent',
      'take',
      'secondOpinion',
    ]);
  });
});

test('a record has the corrected reference, its earlier value, and the origin of a forwarded reply', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const ref = await queueCase(alice, NOTES_CONVERSATION_ID, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
  });
  correctCaseFields(alice, ref, { patientReference: 'Bed 7' });
  const advice = await bob.sendText(conversationId, 'Withhold digoxin');
  await syncOnlineMembers();
  await alice.session.forwarder.forwardMessage(advice, ref, 'none');
  const { pages, bodyLines } = await renderRecord(alice, ref);
  expect(pages[0].lines[0]).toContain('Bed 7');
  expect(bodyLines.join(' ').replaceAll('▌ ', '')).toMatch(
    /Before correction: Patient reference: Bed 4.*forwarded from Bob \(Doctor\), written TIME in Ward 7: Withhold digoxin/,
  );
});
