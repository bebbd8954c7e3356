import {
  hasErrorCode,
  MAX_PHOTO_EDGE,
  ProtocolError,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { isJpegWithinEdge } from '../../features/photos/jpegSegments';
import {
  ImageDecodeError,
  type PhotoRenderer,
} from '../../features/photos/photoRenderer';
import { ignoreErrorCode } from '../../infrastructure/runtime/errors';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { PhotoFiles } from './attachmentFiles';
import {
  findAttachment,
  getPhotoKey,
  parsePhotoKey,
  type PhotoRef,
} from './attachmentRef';
import { createTransferProgress } from './transferProgress';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;
/** After this many damaged responses, only the user starts another attempt. */
const MAX_DAMAGED_RESPONSE_COUNT = 3;

/** `unavailable`: the server no longer has the object, or does not serve it to this device. */
export type DownloadStatus = 'stored' | 'pending' | 'failed' | 'unavailable';

/** Downloads received photos from a persistent queue. Nothing is stored unless the whole photo is authentic. */
export function startPhotoDownloader(
  services: MessagingServices,
  files: PhotoFiles,
  renderer: PhotoRenderer,
) {
  const { store, api, socket, scheduler } = services;
  const statuses = store.openTable<DownloadStatus>('downloadStatus', 'stored');
  const queuedKeys = store.openRecord<readonly string[]>('downloadQueue', []);
  const damagedResponseCounts = new Map<string, number>();
  const progress = createTransferProgress(services.changeTracker);
  const runLimited = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);

  function setStatus(
    ref: PhotoRef,
    status: DownloadStatus,
    { isQueued = false } = {},
  ): void {
    const key = getPhotoKey(ref);
    const isDeleted = !findAttachment(services, ref);
    store.runTransaction(() => {
      if (isDeleted || status === 'stored') {
        statuses.remove(key);
      } else {
        statuses.setIfChanged(key, status);
      }
      queuedKeys.set(
        setListMembership(queuedKeys.get(), key, isQueued && !isDeleted),
      );
    });
  }

  async function storeDownload(
    ref: PhotoRef,
    contentKey: string,
    encrypted: Uint8Array,
  ): Promise<void> {
    const jpeg = files.decryptJpeg(ref, 'full', encrypted);
    if (!jpeg || !isJpegWithinEdge(jpeg, MAX_PHOTO_EDGE)) {
      throw new ImageDecodeError(encrypted.length);
    }
    await files.runWriteTask([ref], async () => {
      const thumbnail = await renderer.renderThumbnail(jpeg);
      await files.writeFiles(ref, { contentKey, encrypted, thumbnail });
    });
  }

  async function downloadPhoto(ref: PhotoRef): Promise<void> {
    const isStored =
      (await files.readJpeg(ref, 'thumbnail')) &&
      (await files.readJpeg(ref, 'full'));
    const attachment = findAttachment(services, ref);
    if (isStored || !attachment?.objectKey) {
      return setStatus(ref, isStored ? 'stored' : 'unavailable', {
        isQueued: !!isStored,
      });
    }
    if (!socket.isConnected()) {
      return;
    }
    const reportProgress = (byteCount: number) =>
      progress.setProgress(getPhotoKey(ref), byteCount / attachment.byteCount);
    reportProgress(0);
    const encrypted = await api.sendRequest({
      method: 'GET',
      path: `/media/${attachment.objectKey}`,
      responseByteCount: attachment.byteCount,
      onProgress: (_direction, byteCount) => reportProgress(byteCount),
    });
    await storeDownload(ref, attachment.contentKey, encrypted);
    setStatus(ref, 'stored', { isQueued: true });
  }

  /** The server keeps a photo until every recipient has sent this receipt, so a stored photo stays queued until then. */
  async function sendReceipt(key: string): Promise<void> {
    const ref = parsePhotoKey(key);
    const objectKey = findAttachment(services, ref)?.objectKey;
    if (objectKey) {
      await api
        .callRoute('confirmMediaDownload', { objectKey })
        .catch(ignoreErrorCode('not_member'));
    }
    if (statuses.get(key) === 'stored') {
      setStatus(ref, 'stored');
    }
  }

  async function attemptDownload(key: string): Promise<void> {
    const ref = parsePhotoKey(key);
    try {
      await downloadPhoto(ref);
    } catch (error) {
      if (hasErrorCode(error, 'not_found', 'not_member')) {
        return setStatus(ref, 'unavailable');
      }
      if (error instanceof ImageDecodeError) {
        const responseCount = (damagedResponseCounts.get(key) ?? 0) + 1;
        damagedResponseCounts.set(key, responseCount);
        if (responseCount >= MAX_DAMAGED_RESPONSE_COUNT) {
          return setStatus(ref, 'failed');
        }
      }
      const status = socket.isConnected() ? 'failed' : 'pending';
      setStatus(ref, status, { isQueued: true });
      // A damaged response is no fault of this app, so it is retried like a server error and not reported as a crash.
      throw error instanceof ImageDecodeError
        ? new ProtocolError('unavailable', error.message)
        : error;
    } finally {
      progress.clearProgress(key);
    }
  }

  async function processQueuedPhoto(key: string): Promise<void> {
    const isQueued = () => queuedKeys.get().includes(key);
    if (isQueued() && statuses.get(key) !== 'stored') {
      await attemptDownload(key);
    }
    if (isQueued() && statuses.get(key) === 'stored') {
      await sendReceipt(key);
    }
  }

  const runDownload = createKeyedRetryingTask(services, key =>
    runLimited(processQueuedPhoto, key),
  );
  const startDownload = (key: string) =>
    scheduler.runInBackground(() => runDownload(key));

  socket.onFrame(['ready'], () =>
    [...queuedKeys.get()].reverse().forEach(startDownload),
  );

  return {
    setStatus,
    getStatus: (ref: PhotoRef) => statuses.get(getPhotoKey(ref)),
    /** Null while no download is in flight. */
    getProgress: (ref: PhotoRef) => progress.getProgress(getPhotoKey(ref)),

    queueDownload(ref: PhotoRef): void {
      setStatus(ref, 'pending', { isQueued: true });
      store.runAfterCommit(() => startDownload(getPhotoKey(ref)));
    },
  };
}
