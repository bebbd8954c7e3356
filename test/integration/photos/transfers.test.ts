import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MAX_MEDIA_BYTES } from '@wardline/protocol';
import {
  createEcgJpeg,
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import {
  createMediaInterceptor,
  listFileNames,
  respondWithStatus,
  waitForFileCount,
} from './support';

const QUOTA_BYTES = 1_000_000;
const { createPair, getServer } = setUpTestDevices({
  limits: { mediaQuotaBytes: QUOTA_BYTES },
});

async function createInterceptedPair() {
  const uploads = createMediaInterceptor();
  const downloads = createMediaInterceptor();
  return {
    uploads,
    downloads,
    ...(await createPair(uploads.options, downloads.options)),
  };
}

const deleteServerObject = objectKey =>
  rm(join(getServer().mediaDirectory, objectKey));
const waitForStatus = (device, ref, expectedStatus) =>
  device.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(ref) === expectedStatus,
  );
const forwardWithSize = byteCount => (request, forward) =>
  forward({ ...request, body: new Uint8Array(byteCount) });

test('photos queued offline are in the vault, survive a restart and are sent in order', async () => {
  const { alice, bob, conversationId } = await createPair();
  alice.setOnline(false);
  const sources = [
    await createEcgJpeg(),
    await createEcgJpeg({ beatCount: 9 }),
  ];
  const firstRef = await queuePhotos(alice, conversationId, {
    sources,
    caption: 'first',
  });
  const secondRef = { ...firstRef, attachmentIndex: 1 };
  alice.queueText(conversationId, 'second');
  await alice.restartApp();
  expect(alice.session.media.vault.listPhotos(conversationId, 9)).toEqual([
    secondRef,
    firstRef,
  ]);

  alice.setOnline(true);
  await alice.syncConversation(conversationId);
  await bob.syncConversation(conversationId);
  expect(bob.listTexts(conversationId)).toEqual(['first', 'second']);
  for (const ref of [firstRef, secondRef]) {
    expect(await waitForPhoto(bob, ref)).toEqual(
      (await alice.session.media.readPhoto(ref)).jpeg,
    );
  }
  expect(alice.session.media.vault.getPhotoCount(conversationId)).toBe(2);
});

test('going offline during an upload keeps the order of the queue', async () => {
  const { alice, conversationId, uploads } = await createInterceptedPair();
  uploads.handleRequest = (request, forward) => {
    uploads.handleRequest = null;
    alice.setOnline(false);
    return forward(request);
  };
  const ref = await queuePhotos(alice, conversationId, { caption: 'first' });
  alice.queueText(conversationId, 'second');
  await waitUntil(
    () =>
      uploads.requestCount === 1 &&
      alice.session.attachments.getUploadProgress(ref) === null,
  );

  alice.setOnline(true);
  await alice.syncConversation(conversationId);
  expect(alice.listTexts(conversationId)).toEqual(['first', 'second']);
});

test('a failing upload stays queued beyond three attempts and stops blocking later messages', async () => {
  const { alice, bob, conversationId, uploads } = await createInterceptedPair();
  uploads.handleRequest = respondWithStatus(503);
  const ref = await queuePhotos(alice, conversationId, { caption: 'photo' });
  const messageId = alice.queueText(conversationId, 'text');
  await waitUntil(() => uploads.requestCount > 3);
  alice.platform.clock.advanceTime(30_000);
  await alice.waitForMessage(conversationId, messageId);
  expect(alice.session.outbox.getItem(ref)).toMatchObject({
    failure: null,
    attemptCount: 0,
  });

  uploads.handleRequest = null;
  alice.platform.clock.advanceTime(30_000);
  expect(await waitForPhoto(bob, ref)).not.toBeNull();
  expect(bob.listTexts(conversationId)).toEqual(['text', 'photo']);
});

test.each([
  ['the size limit', forwardWithSize(MAX_MEDIA_BYTES + 1), 'payload_too_large'],
  ['a proxy', respondWithStatus(413), 'payload_too_large'],
  ['the quota', forwardWithSize(QUOTA_BYTES + 1), 'quota_exceeded'],
])(
  'a 413 from %s fails the message until the user retries',
  async (_source, handleRequest, expectedFailure) => {
    const { alice, bob, conversationId, uploads } =
      await createInterceptedPair();
    uploads.handleRequest = handleRequest;
    const ref = await queuePhotos(alice, conversationId);
    await alice.sendText(conversationId, 'later');
    const { delivery, timelineReader, composer } = alice.session;
    expect(
      delivery.getDeliveryStatus(timelineReader.getMessage(ref)),
    ).toMatchObject({
      state: 'failed',
      failure: expectedFailure,
    });
    expect(uploads.requestCount).toBe(1);

    uploads.handleRequest = null;
    composer.retryMessage(ref);
    expect(await waitForPhoto(bob, ref)).not.toBeNull();
  },
);

test('a queued photo whose file is lost fails with its own reason', async () => {
  const { alice, conversationId } = await createPair();
  alice.setOnline(false);
  const ref = await queuePhotos(alice, conversationId);
  alice.disk.clearArea('files');
  alice.setOnline(true);
  expect(
    await alice.waitUntil(({ outbox }) => outbox.getItem(ref).failure),
  ).toBe('photo_missing');
});

test.each([
  ['truncated', body => body.subarray(0, -1)],
  ['altered', body => body.with(100, body[100] ^ 1)],
  ['empty', () => new Uint8Array()],
])(
  'a download that is %s gives an error, stores nothing and can be retried',
  async (_kind, changeBody) => {
    const { alice, bob, conversationId, downloads } =
      await createInterceptedPair();
    downloads.handleRequest = async (request, forward) => ({
      status: 200,
      body: changeBody((await forward(request)).body),
    });
    const ref = await sendPhotos(alice, conversationId);
    await waitForStatus(bob, ref, 'failed');
    expect(listFileNames(bob)).toEqual([]);
    expect(await bob.session.media.loadJpeg(ref, 'full')).toBeNull();

    downloads.handleRequest = null;
    bob.session.attachments.retryDownload(ref);
    expect(await waitForPhoto(bob, ref)).toEqual(
      (await alice.session.media.readPhoto(ref)).jpeg,
    );
  },
);

test('a download that termination interrupts resumes at the next start, while locked too', async () => {
  const { alice, bob, conversationId, downloads } =
    await createInterceptedPair();
  downloads.handleRequest = () => new Promise(() => {});
  const ref = await sendPhotos(alice, conversationId);
  await waitUntil(() => downloads.requestCount === 1);
  downloads.handleRequest = null;
  await bob.restartApp({ shouldUnlock: false });
  await waitForStatus(bob, ref, 'stored');
  expect(listFileNames(bob)).toHaveLength(2);
});

test('a photo that the server no longer has is unavailable', async () => {
  const { alice, bob, conversationId } = await createPair();
  bob.setOnline(false);
  const ref = await sendPhotos(alice, conversationId);
  await deleteServerObject(alice.session.media.getPhoto(ref).objectKey);
  bob.setOnline(true);
  await waitForStatus(bob, ref, 'unavailable');
  expect(listFileNames(bob)).toEqual([]);
});

test('a corrupted local file is downloaded again on request', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendPhotos(alice, conversationId);
  const jpeg = await waitForPhoto(bob, ref);
  await waitForFileCount(bob, 2);
  listFileNames(bob).forEach(name =>
    bob.disk.writeValue('files', name, Uint8Array.of(1, 2)),
  );
  expect(await bob.session.media.loadJpeg(ref, 'full')).toBeNull();
  bob.session.attachments.retryDownload(ref);
  expect(await waitForPhoto(bob, ref)).toEqual(jpeg);
});

// Last, because it advances the shared server's clock.
test('an upload whose message waited 8 days is repeated, regardless of the device clock', async () => {
  const { alice, bob, conversationId, uploads } = await createInterceptedPair();
  alice.platform.clock.shiftWallTime(30 * DAY_MS);
  uploads.handleRequest = (request, forward) =>
    forward(request).finally(() => alice.setOnline(false));
  const ref = await queuePhotos(alice, conversationId);
  await deleteServerObject(
    await alice.waitUntil(
      ({ outbox }) => outbox.getItem(ref).uploads?.objectKeys[0],
    ),
  );
  getServer().clock.advanceTime(8 * DAY_MS);

  uploads.handleRequest = null;
  alice.setOnline(true);
  expect(await waitForPhoto(bob, ref)).not.toBeNull();
  expect(uploads.requestCount).toBe(2);
});
