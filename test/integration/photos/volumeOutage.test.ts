import fileSystem from 'node:fs/promises';
import {
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';

const { createPair, getServer } = setUpTestDevices();

const getStatus = async path => (await fetch(getServer().url + path)).status;
const countRejectedUploads = () =>
  getServer().getLogText().split('"route":"/media"').length - 1;

/** Resolves to a function that ends the outage. */
async function unmountVolume() {
  const { mediaDirectory } = getServer();
  await fileSystem.rename(mediaDirectory, `${mediaDirectory}.detached`);
  await fileSystem.mkdir(mediaDirectory);
  // Fails if anything was written to the mount point.
  return () => fileSystem.rename(`${mediaDirectory}.detached`, mediaDirectory);
}

function fillVolume() {
  jest
    .spyOn(fileSystem, 'statfs')
    .mockResolvedValue({ bavail: 0, bsize: 4096 });
  return jest.restoreAllMocks;
}

function makeVolumeReadOnly() {
  jest
    .spyOn(fileSystem, 'access')
    .mockRejectedValue({ code: 'EROFS', syscall: 'access' });
  return jest.restoreAllMocks;
}

test.each([
  ['unmounted', unmountVolume, 'failed'],
  ['full', fillVolume, 'stored'],
  ['read-only', makeVolumeReadOnly, 'stored'],
])(
  'while the volume is %s, texts flow and only its probe fails; every photo arrives afterwards',
  async (_name, startOutage, expectedDownloadStatus) => {
    const { alice, bob, conversationId } = await createPair();
    bob.setOnline(false);
    const earlierRef = await sendPhotos(alice, conversationId);
    const endOutage = await startOutage();
    expect(await getStatus('/ready')).toBe(200);
    expect(await getStatus('/health/media')).toBe(503);

    bob.setOnline(true);
    await bob.waitForMessage(conversationId, earlierRef.messageId);
    await bob.waitUntil(
      ({ attachments }) =>
        attachments.getDownloadStatus(earlierRef) === expectedDownloadStatus,
    );
    const baselineCount = countRejectedUploads();
    const queuedRef = await queuePhotos(alice, conversationId);
    const messageId = alice.queueText(conversationId, 'Bed 4 needs review');
    await waitUntil(() => countRejectedUploads() > baselineCount + 1);
    alice.platform.clock.advanceTime(30_000);
    await bob.waitForMessage(conversationId, messageId);

    await endOutage();
    expect(await getStatus('/health/media')).toBe(200);
    for (const ref of [earlierRef, queuedRef]) {
      expect(await waitForPhoto(bob, ref)).toEqual(
        (await alice.session.media.readPhoto(ref)).jpeg,
      );
    }
  },
);
