import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wardline/protocol';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import {
  createEcgJpeg,
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { createGroup } from '../../../dev/headless/scenarios';
import { CACHED_THUMBNAIL_COUNT } from '../../../src/services/features/photos/photoLoader';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import {
  createMediaInterceptor,
  listFileNames,
  waitForFileCount,
} from './support';

const { createPair, createDevice } = setUpTestDevices();
const NOTES = getMainTimeline(NOTES_CONVERSATION_ID);

/** A device whose file writes complete only after `releaseWrites`. */
async function createDeviceWithHeldWrites() {
  const { promise, resolve } = Promise.withResolvers();
  const device = await createDevice('Alice', {
    overridePlatform: ({ fileStorage }) => ({
      fileStorage: {
        ...fileStorage,
        writeFile: (name, data) =>
          fileStorage.writeFile(name, data).then(() => promise),
      },
    }),
  });
  return { device, releaseWrites: resolve };
}

test('deleting one photo removes its files and key from this device only', async () => {
  const { alice, bob, conversationId } = await createPair();
  const source = await createEcgJpeg();
  const ref = await sendPhotos(alice, conversationId, {
    sources: [source, source],
    caption: 'Two strips',
  });
  const retainedRef = { ...ref, attachmentIndex: 1 };
  await Promise.all([waitForPhoto(bob, ref), waitForPhoto(bob, retainedRef)]);
  const { media } = bob.session;
  const { contentKey } = media.getPhoto(ref);
  await media.loadJpeg(ref, 'thumbnail');

  media.deletePhoto(ref);
  await waitForFileCount(bob, 2);
  expect(media.getCachedThumbnail(ref)).toBeNull();
  expect(media.vault.listPhotos(conversationId, 9)).toEqual([retainedRef]);
  expect(await dumpDecryptedRecords(bob.disk.exportSnapshot())).not.toContain(
    contentKey,
  );
  expect(bob.listTexts(conversationId)).toEqual(['Two strips']);
  expect(await waitForPhoto(bob, retainedRef)).not.toBeNull();
  expect(await waitForPhoto(alice, ref)).not.toBeNull();
});

test('a deletion for everyone hides the photo at once and then empties both vaults', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendPhotos(alice, conversationId);
  await waitForPhoto(bob, ref);
  alice.setOnline(false);
  alice.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: ref.messageId,
  });
  expect(alice.session.media.vault.listPhotos(conversationId, 9)).toEqual([]);
  expect(alice.session.media.vault.getPhotoCount(conversationId)).toBe(0);

  alice.setOnline(true);
  for (const device of [alice, bob]) {
    await waitForFileCount(device, 0);
    expect(device.session.media.vault.listConversationIds()).toEqual([]);
  }
});

test('a photo that is deleted during its download leaves no file', async () => {
  const downloads = createMediaInterceptor();
  const { alice, bob, conversationId } = await createPair(
    {},
    downloads.options,
  );
  const { promise, resolve } = Promise.withResolvers();
  downloads.handleRequest = (request, forward) =>
    promise.then(() => forward(request));
  const ref = await sendPhotos(alice, conversationId);
  await waitUntil(() => downloads.requestCount === 1);
  bob.session.messageDeletion.deleteForMe(ref);
  resolve();
  await bob.waitUntil(
    ({ attachments }) => attachments.getDownloadProgress(ref) === null,
  );
  expect(listFileNames(bob)).toEqual([]);
});

test('the files of a discarded message are deleted, also when termination interrupts that', async () => {
  const { alice, conversationId } = await createPair();
  const retainedRef = await sendPhotos(alice, conversationId);
  alice.setOnline(false);
  alice.session.messageDeletion.withdrawMessage(
    await queuePhotos(alice, conversationId),
  );
  alice.stopApp();
  expect(listFileNames(alice)).toHaveLength(4);

  await alice.restartApp();
  await waitForFileCount(alice, 2);
  expect(alice.session.outbox.listItems(conversationId)).toEqual([]);
  expect(await waitForPhoto(alice, retainedRef)).not.toBeNull();
});

test('a start deletes the files of an interrupted send and the copies left by the picker', async () => {
  const { device } = await createDeviceWithHeldWrites();
  queuePhotos(device, NOTES_CONVERSATION_ID);
  await waitForFileCount(device, 1);
  await device.restartApp({ shouldUnlock: false });
  await waitForFileCount(device, 0);
  expect(device.platform.photoPicker.getCleanupCount()).toBe(1);
});

test('a wipe during a send leaves no file', async () => {
  const { device, releaseWrites } = await createDeviceWithHeldWrites();
  const rejection = expect(
    queuePhotos(device, NOTES_CONVERSATION_ID),
  ).rejects.toThrow('write rejected');
  await waitForFileCount(device, 1);
  const wipe = device.services.sessionManager.wipeDevice('pin_attempts');
  await waitUntil(() => !device.services.sessionManager.getSession());
  releaseWrites();
  await Promise.all([wipe, rejection]);
  expect(listFileNames(device)).toEqual([]);
});

test('a full disk rejects the send, and leaves no message or file', async () => {
  const { alice, conversationId } = await createPair();
  alice.disk.setWriteHook(({ key, value }) => {
    if (value && key.endsWith('.thumbnail')) {
      throw new Error('ENOSPC');
    }
  });
  await expect(queuePhotos(alice, conversationId)).rejects.toThrow('ENOSPC');
  await waitForFileCount(alice, 0);
  expect(alice.listMessages(conversationId)).toEqual([]);
});

test("a blocked sender's photos are neither listed nor downloaded until unblocking", async () => {
  const downloads = createMediaInterceptor();
  const { alice, bob } = await createPair({}, downloads.options);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const earlierRef = await sendPhotos(alice, groupId);
  await waitForPhoto(bob, earlierRef);
  const { media, contacts } = bob.session;
  await contacts.setBlocked(alice.userId, true);
  const laterRef = await sendPhotos(alice, groupId);
  await bob.waitForMessage(groupId, laterRef.messageId);
  expect(media.vault.listPhotos(groupId, 9)).toEqual([]);
  expect(media.vault.getPhotoCount(groupId)).toBe(0);
  await bob.syncConversation(groupId);
  expect(downloads.requestCount).toBe(1);

  await contacts.setBlocked(alice.userId, false);
  expect(media.vault.listPhotos(groupId, 9)).toEqual([laterRef, earlierRef]);
  expect(await waitForPhoto(bob, laterRef)).not.toBeNull();
});

test('the thumbnail cache is bounded, and empty while the app is locked', async () => {
  const alice = await createDevice('Alice');
  const { media } = alice.session;
  const sources = Array(10).fill(await createEcgJpeg({ width: 8, height: 8 }));
  while (
    media.vault.getPhotoCount(NOTES_CONVERSATION_ID) <=
    2 * CACHED_THUMBNAIL_COUNT
  ) {
    await sendPhotos(alice, NOTES_CONVERSATION_ID, { sources });
  }
  const refs = media.vault.listPhotos(NOTES_CONVERSATION_ID, Infinity);
  const countCached = () => refs.filter(media.getCachedThumbnail).length;
  await Promise.all(refs.map(ref => media.loadJpeg(ref, 'thumbnail')));
  expect(countCached()).toBeGreaterThan(0);
  expect(countCached()).toBeLessThanOrEqual(2 * CACHED_THUMBNAIL_COUNT);

  const loadInFlight = media.loadJpeg(refs[0], 'thumbnail');
  alice.platform.appLifecycle.setState('background');
  alice.platform.clock.advanceTime(3 * MINUTE_MS);
  alice.platform.appLifecycle.setState('active');
  expect(await loadInFlight).toBeNull();
  expect(countCached()).toBe(0);

  await alice.services.appLock.unlockWithPinCode(DEV_PIN_CODE);
  expect(await media.loadJpeg(refs[0], 'thumbnail')).not.toBeNull();
});

describe('the vault index', () => {
  /** Adds entries without files, ten to a message. Returns them oldest first. */
  function appendPhotoEntries({ session }, attachment, photoCount) {
    return session.store.runTransaction(() =>
      Array.from({ length: photoCount / 10 }, () => randomUUID()).flatMap(
        messageId => {
          const photos = Array(10).fill(attachment);
          session.composer.sendContent(
            NOTES,
            { kind: 'photo', text: '', photos },
            { messageId },
          );
          return photos.map((_photo, attachmentIndex) => ({
            conversationId: NOTES_CONVERSATION_ID,
            messageId,
            attachmentIndex,
          }));
        },
      ),
    );
  }

  const ATTACHMENT = {
    objectKey: null,
    contentKey: Buffer.alloc(32).toString('base64'),
    width: 1,
    height: 1,
    byteCount: 1,
    preview: 'AA==',
  };

  test('decrypts as many records to open 5,000 photos as to open 50', async () => {
    async function countDecryptions(photoCount) {
      let decryptionCount = 0;
      const device = await createDevice('Alice', {
        overridePlatform: ({ crypto }) => ({
          crypto: {
            ...crypto,
            decryptAesGcm(...input) {
              decryptionCount += 1;
              return crypto.decryptAesGcm(...input);
            },
          },
        }),
      });
      appendPhotoEntries(device, ATTACHMENT, photoCount);
      await device.restartApp();
      const { vault } = device.session.media;
      decryptionCount = 0;
      const [conversationId] = vault.listConversationIds();
      expect(vault.getPhotoCount(conversationId)).toBe(photoCount);
      expect(vault.listPhotos(conversationId, 6)).toHaveLength(6);
      return decryptionCount;
    }
    const expectedCount = await countDecryptions(50);
    expect(expectedCount).toBeGreaterThan(0);
    expect(await countDecryptions(5000)).toBe(expectedCount);
  });

  test('pages in both directions across a page that deletions have emptied', async () => {
    const alice = await createDevice('Alice');
    const { media } = alice.session;
    const refs = appendPhotoEntries(alice, ATTACHMENT, 130);
    refs.splice(35, 50).forEach(media.deletePhoto);
    expect(media.vault.listPhotos(NOTES_CONVERSATION_ID, Infinity)).toEqual(
      refs.toReversed(),
    );
    expect(media.vault.getPhotoCount(NOTES_CONVERSATION_ID)).toBe(80);
    for (const step of [1, -1]) {
      expect(
        refs.map(ref =>
          media.vault.findAdjacentPhoto(ref, step, 'conversation'),
        ),
      ).toEqual(refs.map((_ref, index) => refs[index + step] ?? null));
    }
  });
});
