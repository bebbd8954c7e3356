import { decodeBase64 } from '@wardline/protocol';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { connectDevices } from '../../../dev/headless/scenarios';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import {
  createQuadrantImage,
  findDecodableImages,
  inspectImage,
  METADATA_MARKER,
  readMediaFiles,
} from '../../support/photoFixtures';
import { dumpRawStorage, findEncodedText } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { CASE_CONTENT, createMediaInterceptor } from './support';

const { createPair, createDevice, getServer } = setUpTestDevices();

test.each([
  { width: 800, height: 600, expectedSize: { width: 800, height: 600 } },
  { width: 4000, height: 250, expectedSize: { width: 2048, height: 128 } },
])(
  'a JPEG of $width px with GPS tags arrives without metadata and is never enlarged',
  async ({ expectedSize, ...size }) => {
    const { alice, bob, conversationId } = await createPair();
    const source = await createQuadrantImage(size);
    expect(source.includes(METADATA_MARKER)).toBe(true);
    const ref = await sendPhotos(alice, conversationId, { sources: [source] });

    const jpeg = await waitForPhoto(bob, ref);
    expect(Buffer.from(jpeg).includes(METADATA_MARKER)).toBe(false);
    expect(await inspectImage(jpeg)).toMatchObject({
      ...expectedSize,
      hasMetadata: false,
      quadrants: ['red', 'green', 'blue', 'white'],
    });
    expect(bob.session.media.getPhoto(ref)).toMatchObject(expectedSize);
  },
);

test('the recipient has no original pixel under a cover, in the photo, its thumbnail or its preview', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendPhotos(alice, conversationId, {
    sources: [await createQuadrantImage({ width: 800, height: 800 })],
    edits: [{ kind: 'cover', start: { x: 0, y: 0 }, end: { x: 0.5, y: 0.5 } }],
  });
  const full = await inspectImage(await waitForPhoto(bob, ref));
  expect(full.getMaxValue(0, 0, 0.5, 0.5)).toBe(0);

  const { media } = bob.session;
  for (const jpeg of [
    await media.loadJpeg(ref, 'thumbnail'),
    decodeBase64(media.getPhoto(ref).preview),
  ]) {
    const image = await inspectImage(jpeg);
    expect(image.quadrants).toEqual(['black', 'green', 'blue', 'white']);
    // A third is the preview's first JPEG block. The next one also holds uncovered pixels.
    expect(image.getMaxValue(0, 0, 1 / 3, 1 / 3)).toBeLessThanOrEqual(1);
  }
});

test('no stored value on either device or the server decodes as an image', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendPhotos(alice, conversationId);
  const jpeg = await waitForPhoto(bob, ref);
  const serverFiles = await readMediaFiles(getServer().mediaDirectory);
  const deviceValues = [alice, bob].flatMap(({ disk }) =>
    disk.listEntries().map(entry => entry.value),
  );
  expect(serverFiles).not.toEqual([]);
  const control = Buffer.concat([Buffer.from('prefix'), jpeg]);
  expect(
    await findDecodableImages([control, ...serverFiles, ...deviceValues]),
  ).toEqual([0]);

  const { contentKey, preview } = bob.session.media.getPhoto(ref);
  for (const dump of [
    await getServer().dumpDatabase(),
    getServer().getLogText(),
    dumpRawStorage(alice.disk.exportSnapshot()),
    dumpRawStorage(bob.disk.exportSnapshot()),
  ]) {
    expect(findEncodedText(dump, contentKey)).toEqual([]);
    expect(findEncodedText(dump, preview)).toEqual([]);
  }
});

test('a vault photo sent to another conversation, as a case, has a new key and object', async () => {
  const { alice, bob, conversationId } = await createPair();
  const carol = await createDevice('Carol');
  const otherConversationId = await connectDevices(bob, carol);
  const ref = await sendPhotos(alice, conversationId);
  const jpeg = await waitForPhoto(bob, ref);

  const { media } = bob.session;
  const messageId = await media.sendContentWithPhotos(
    getMainTimeline(otherConversationId),
    CASE_CONTENT,
    [await media.readPhoto(ref)],
  );
  const copyRef = {
    conversationId: otherConversationId,
    messageId,
    attachmentIndex: 0,
  };
  expect(await waitForPhoto(carol, copyRef)).toEqual(jpeg);
  const copy = carol.session.media.getPhoto(copyRef);
  expect(copy.contentKey).not.toBe(media.getPhoto(ref).contentKey);
  expect(copy.objectKey).not.toBe(media.getPhoto(ref).objectKey);

  media.deletePhoto(ref);
  expect(await waitForPhoto(bob, copyRef)).toEqual(jpeg);
});

test('sending a photo message again copies its caption under a new key and object, once', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendPhotos(alice, conversationId, { caption: 'Lead II' });
  const [message] = alice.listMessages(conversationId);
  expect(alice.session.resender.canResendMessage(message)).toBe(true);
  await alice.session.resender.resendMessage(message);
  expect(alice.session.resender.canResendMessage(message)).toBe(false);

  const { messageId } = alice.listMessages(conversationId)[1];
  expect(await waitForPhoto(bob, { ...ref, messageId })).toEqual(
    await waitForPhoto(bob, ref),
  );
  expect(bob.listTexts(conversationId)).toEqual(['Lead II', 'Lead II']);
  const [first, second] = bob
    .listMessages(conversationId)
    .map(({ content }) => content.photos[0]);
  expect(second.contentKey).not.toBe(first.contentKey);
  expect(second.objectKey).not.toBe(first.objectKey);
});

test('a photo in My notes is stored and never uploaded', async () => {
  const interceptor = createMediaInterceptor();
  const alice = await createDevice('Alice', interceptor.options);
  const ref = await sendPhotos(alice, NOTES_CONVERSATION_ID);
  await alice.restartApp();
  await alice.waitUntil(({ socket }) => socket.isConnected());
  expect(await inspectImage(await waitForPhoto(alice, ref))).toMatchObject({
    width: 320,
  });
  expect(alice.session.media.vault.listConversationIds()).toEqual([
    NOTES_CONVERSATION_ID,
  ]);
  expect(interceptor.requestCount).toBe(0);
});
