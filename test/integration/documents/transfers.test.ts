import { createHash } from 'node:crypto';
import { DAY_MS } from '@wardline/protocol';
import {
  createReportPdf,
  queueDocument,
} from '../../../dev/headless/documents';
import { sendPhotos } from '../../../dev/headless/photos';
import { runRetention } from '../../../server/src/retention/runRetention';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import {
  createMediaInterceptor,
  listFileNames,
  waitForFileCount,
} from '../photos/support';

const { createPair, getServer } = setUpTestDevices();
const LARGE_PART_COUNT = 6;
const createLargePdf = () => createReportPdf({ paddingByteCount: 10_500_000 });
const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

async function createInterceptedPair() {
  const uploads = createMediaInterceptor();
  const downloads = createMediaInterceptor();
  const pair = await createPair(uploads.options, downloads.options);
  return {
    ...pair,
    uploads,
    downloads,
    timeline: getMainTimeline(pair.conversationId),
  };
}

const waitForStatus = (device, ref, expectedStatus) =>
  device.waitUntil(
    ({ attachments }) =>
      attachments.getAttachment(ref) &&
      attachments.getDownloadStatus(ref) === expectedStatus,
  );

/** The request after the first `completedCount` never gets a response. */
function stallAfter(interceptor, completedCount) {
  interceptor.handleRequest = (request, forward) =>
    interceptor.requestCount === completedCount + 1
      ? new Promise(() => {})
      : forward(request);
  return waitUntil(() => interceptor.requestCount > completedCount);
}

async function decryptDocument({ session }, ref) {
  const file = await session.plaintextFiles.createFile({ extension: 'pdf' });
  const fault = await session.documents.decryptDocument(ref, file);
  const hash = hashBytes(await file.readBytes(0, Infinity));
  await file.closeFile();
  return fault ?? hash;
}

const countReceipts = async ({ userId }) =>
  (
    await getServer().context.pool.query(
      'select from media_downloads where user_id = $1',
      [userId],
    )
  ).rowCount;

test('both transfers resume after a restart without repeating a finished part', async () => {
  const { alice, bob, timeline, uploads, downloads } =
    await createInterceptedPair();
  const pdf = await createLargePdf();
  const uploadStall = stallAfter(uploads, 3);
  const ref = await queueDocument(alice, timeline, pdf);
  await uploadStall;
  expect(alice.session.attachments.getUploadProgress(ref)).toBe(0.5);
  await alice.restartApp();
  await waitForStatus(bob, ref, 'on_request');
  expect(uploads.requestCount).toBe(LARGE_PART_COUNT + 1);
  expect(downloads.requestCount).toBe(0);

  const downloadStall = stallAfter(downloads, 3);
  bob.session.attachments.retryDownload(ref);
  await downloadStall;
  expect(bob.session.attachments.getDownloadProgress(ref)).toBe(0.5);
  expect(await countReceipts(bob)).toBe(0);
  await bob.restartApp();
  await waitForStatus(bob, ref, 'stored');
  expect(downloads.requestCount).toBe(LARGE_PART_COUNT + 1);
  expect(await decryptDocument(bob, ref)).toBe(hashBytes(pdf));
  await waitUntil(async () => (await countReceipts(bob)) === LARGE_PART_COUNT);

  bob.session.documents.deleteDocument(ref);
  await waitForFileCount(bob, 0);
});

test('both transfers resume after a network cut, and the server keeps the parts until they are requested', async () => {
  const { alice, bob, timeline, uploads, downloads } =
    await createInterceptedPair();
  const cutFourthRequest = async (device, interceptor) => {
    interceptor.handleRequest = (request, forward) => {
      if (interceptor.requestCount === 4) {
        device.setOnline(false);
      }
      return forward(request);
    };
    await waitUntil(() => interceptor.requestCount === 4);
    await waitUntil(() => !device.session.socket.isConnected());
    device.setOnline(true);
  };
  const pdf = await createLargePdf();
  const uploadCut = cutFourthRequest(alice, uploads);
  const ref = await queueDocument(alice, timeline, pdf);
  await uploadCut;
  await waitForStatus(bob, ref, 'on_request');
  expect(uploads.requestCount).toBe(LARGE_PART_COUNT + 1);

  const { context } = getServer();
  await context.pool.query(
    `update media_objects set created_at = created_at - interval '89 days' where message_id = $1`,
    [ref.messageId],
  );
  await runRetention(context);

  const downloadCut = cutFourthRequest(bob, downloads);
  bob.session.attachments.retryDownload(ref);
  await downloadCut;
  await waitForStatus(bob, ref, 'stored');
  expect(downloads.requestCount).toBe(LARGE_PART_COUNT + 1);
  expect(await decryptDocument(bob, ref)).toBe(hashBytes(pdf));
});

test('stalled multipart uploads block neither a later text nor a photo, and withdrawal deletes their parts', async () => {
  const { alice, bob, conversationId, timeline, uploads } =
    await createInterceptedPair();
  const pdf = await createReportPdf({ paddingByteCount: 2_500_000 });
  const stall = stallAfter(uploads, 0);
  const refs = [
    await queueDocument(alice, timeline, pdf),
    await queueDocument(alice, timeline, pdf),
  ];
  await stall;
  const messageId = alice.session.composer.sendText(timeline, 'Bed 4, now', {
    isUrgent: true,
  });
  await bob.waitForMessage(conversationId, messageId);
  await sendPhotos(alice, conversationId);

  refs.forEach(ref => alice.session.messageDeletion.withdrawMessage(ref));
  await waitForFileCount(alice, 2);
});

test('a part that is served at another index is rejected', async () => {
  const { alice, bob, timeline, downloads } = await createInterceptedPair();
  const ref = await queueDocument(alice, timeline, await createLargePdf());
  await waitForStatus(bob, ref, 'on_request');
  const [firstKey, secondKey] =
    bob.session.attachments.getAttachment(ref).objectKeys;
  downloads.handleRequest = (request, forward) =>
    forward({ ...request, url: request.url.replace(firstKey, secondKey) });
  bob.session.attachments.retryDownload(ref);
  await waitForStatus(bob, ref, 'failed');
  expect(listFileNames(bob)).toEqual([]);
});

test('a document is read only once it is opened, and its corrected caption once that is displayed', async () => {
  const { alice, bob, conversationId, timeline } =
    await createInterceptedPair();
  const ref = await queueDocument(alice, timeline, await createReportPdf());
  await waitForStatus(bob, ref, 'stored');
  bob.readTimeline(conversationId);
  expect(bob.session.timelineReader.getMessage(ref).isUnread).toBe(true);
  expect(bob.session.unread.getUnreadCount(timeline)).toBe(1);

  bob.session.receipts.markOpened(ref);
  expect(bob.session.unread.getUnreadCount(timeline)).toBe(0);
  await alice.waitForDeliveryState(
    await alice.waitForMessage(conversationId, ref.messageId),
    'read',
  );

  alice.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: ref.messageId,
    text: 'Repeat sample',
  });
  await bob.waitUntil(({ unread }) => unread.getUnreadCount(timeline) === 1);
  bob.readTimeline(conversationId);
  expect(bob.session.timelineReader.getMessage(ref).isUnread).toBe(false);
});

test('expiry deletes a partial download and releases the parts on the server', async () => {
  const { alice, bob, conversationId, timeline, downloads } =
    await createInterceptedPair();
  alice.session.composer.sendAction(conversationId, {
    kind: 'set_expiry',
    expiryDays: 1,
  });
  const ref = await queueDocument(alice, timeline, await createLargePdf());
  await waitForStatus(bob, ref, 'on_request');
  downloads.handleRequest = (request, forward) => {
    bob.session.attachments.pauseDownload(ref);
    return forward(request);
  };
  bob.session.attachments.retryDownload(ref);
  await waitForFileCount(bob, 1);

  bob.session.unread.clearUnreadEntries(timeline);
  await waitUntil(() => {
    bob.platform.clock.advanceTime(DAY_MS);
    return listFileNames(bob).length === 0;
  });
  await bob.restartApp();
  await waitUntil(async () => (await countReceipts(bob)) === LARGE_PART_COUNT);
  expect(downloads.requestCount).toBe(1);
  expect(bob.session.documents.vault.getByteCount(conversationId)).toBe(0);
});

test('a note is indexed and searchable, and its name never becomes a path', async () => {
  const { alice, uploads } = await createInterceptedPair();
  const pdf = await createReportPdf();
  const fileName = '../../Müller µg.pdf';
  const ref = await queueDocument(
    alice,
    getMainTimeline(NOTES_CONVERSATION_ID),
    pdf,
    { fileName, text: 'Baseline' },
  );
  const { documents, media, payloads, timelineReader } = alice.session;
  expect(documents.vault.listAttachments(NOTES_CONVERSATION_ID, 9)).toEqual([
    ref,
  ]);
  expect(documents.vault.getByteCount(NOTES_CONVERSATION_ID)).toBe(pdf.length);
  expect(media.vault.getPhotoCount(NOTES_CONVERSATION_ID)).toBe(0);
  expect(payloads.getSearchText(timelineReader.getMessage(ref).content)).toBe(
    `${fileName}\nBaseline`,
  );
  expect(listFileNames(alice)).toEqual([
    `${NOTES_CONVERSATION_ID}_${ref.messageId}_0_0.full`,
  ]);
  expect(await decryptDocument(alice, ref)).toBe(hashBytes(pdf));
  expect(uploads.requestCount).toBe(0);
});

test('a file that is truncated while it is read queues nothing and leaves no part', async () => {
  const { alice, conversationId, timeline } = await createInterceptedPair();
  const file = {
    byteCount: 5_000_000,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(offset > 0 ? 1 : byteCount),
  };
  await expect(
    alice.session.documents.sendDocument(timeline, file, {
      fileName: 'a.pdf',
      text: '',
    }),
  ).rejects.toThrow('truncated');
  await waitForFileCount(alice, 0);
  expect(alice.session.outbox.listItems(conversationId)).toEqual([]);
});

test('a resent document is encrypted again for its new message', async () => {
  const { alice, bob, conversationId, timeline } =
    await createInterceptedPair();
  const pdf = await createReportPdf({ paddingByteCount: 2_500_000 });
  const ref = await queueDocument(alice, timeline, pdf);
  await alice.session.resender.resendMessage(
    await alice.waitForMessage(conversationId, ref.messageId),
  );
  await bob.waitUntil(
    ({ documents }) => documents.vault.getCount(conversationId) === 2,
  );
  const [copyRef] = bob.session.documents.vault.listAttachments(
    conversationId,
    1,
  );
  await waitForStatus(bob, copyRef, 'stored');
  expect(await decryptDocument(bob, copyRef)).toBe(hashBytes(pdf));
});
