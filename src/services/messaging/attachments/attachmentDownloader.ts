import {
  type Attachment,
  hasErrorCode,
  ProtocolError,
} from '@wardline/protocol';
import { ENCRYPTION_OVERHEAD_BYTES } from '../../infrastructure/e2ee/aead';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { hasSeveralParts, listObjectKeys } from '../model/attachmentParts';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import type { MessageStores } from '../stores/messageStores';
import type { AttachmentFiles } from './attachmentFiles';
import {
  type AttachmentRef,
  findAttachment,
  getAttachmentKey,
  listPartRefs,
  parseAttachmentKey,
  type PartRef,
} from './attachmentRef';
import { startMediaReceipts } from './mediaReceipts';
import { createTransferLimiter, type PartRunner } from './transferLimiter';
import { createTransferProgress } from './transferProgress';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;
/** After this many corrupted responses, only the user starts another attempt. */
const MAX_CORRUPTED_RESPONSE_COUNT = 3;

/**
 * `on_request`: only the user starts the download.
 * `unavailable`: the server no longer has the object, or does not serve it to this device.
 */
export type DownloadStatus =
  'stored' | 'on_request' | 'pending' | 'failed' | 'unavailable';

class CorruptedFileError extends Error {
  override readonly name = 'CorruptedFileError';
}

export const attachmentDownloaderTables = {
  downloadStatus: defineTable<DownloadStatus>({
    name: 'downloadStatus',
    version: 1,
    scope: 'device',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: 'stored',
  }),
  downloadQueue: defineTable<readonly string[]>({
    name: 'downloadQueue',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
};

function getObjectByteCount(
  { byteCount, partByteCount }: Attachment,
  partIndex: number,
): number {
  return partByteCount
    ? Math.min(partByteCount, byteCount - partIndex * partByteCount) +
        ENCRYPTION_OVERHEAD_BYTES
    : byteCount;
}

type AttachmentDownloaderDependencies = Pick<
  MessageStores,
  | 'api'
  | 'changeTracker'
  | 'outbox'
  | 'payloads'
  | 'scheduler'
  | 'socket'
  | 'store'
  | 'timelines'
>;

/** Downloads received attachments from a persistent queue. Each part is stored once it is authenticated, and is not fetched again. */
export function startAttachmentDownloader(
  services: AttachmentDownloaderDependencies,
  files: AttachmentFiles,
) {
  const { store, api, socket, scheduler, payloads, timelines } = services;
  const statuses = store.openTable(attachmentDownloaderTables.downloadStatus);
  const queuedKeys = store.openRecord(attachmentDownloaderTables.downloadQueue);
  const corruptedResponseCounts = new Map<string, number>();
  const progress = createTransferProgress(services.changeTracker);
  const runLimited = createTransferLimiter(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const queueReceipts = startMediaReceipts(services);

  const findContent = (ref: AttachmentRef) =>
    timelines.findMessage(ref.conversationId, ref.messageId)?.content;

  function setStatus(
    ref: AttachmentRef,
    status: DownloadStatus,
    { isQueued = false } = {},
  ): void {
    const key = getAttachmentKey(ref);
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

  const isInQueue = (ref: AttachmentRef) =>
    queuedKeys.get().includes(getAttachmentKey(ref));

  async function storePart(
    ref: PartRef,
    contentKey: string,
    encrypted: Uint8Array,
  ): Promise<void> {
    const content = findContent(ref);
    const plaintext = files.decryptFile(ref, 'full', encrypted);
    const thumbnail =
      content && plaintext
        ? await payloads.renderThumbnail(content, plaintext)
        : null;
    if (thumbnail === null) {
      throw new CorruptedFileError(
        `download is not a valid file: byteCount=${encrypted.length}`,
      );
    }
    await files.runWriteTask([ref], () =>
      files.writeFiles(ref, { contentKey, encrypted, thumbnail }),
    );
  }

  async function isPartStored(ref: PartRef): Promise<boolean> {
    const content = findContent(ref);
    const needsThumbnail =
      content && payloads.findMediaType(content)?.renderThumbnail;
    return (
      (!needsThumbnail || !!(await files.readPlaintext(ref, 'thumbnail'))) &&
      !!(await files.readPlaintext(ref, 'full'))
    );
  }

  /** Resolves to whether the part is stored. It is not while offline, or once the download has been cancelled. */
  async function downloadPart(
    ref: PartRef,
    attachment: Attachment,
  ): Promise<boolean> {
    if (await isPartStored(ref)) {
      return true;
    }
    const { index = 0, count = 1 } = ref.part ?? {};
    const objectKey = listObjectKeys(attachment)[index];
    if (!objectKey) {
      throw new ProtocolError(
        'not_found',
        `attachment has no objectKey: partIndex=${index}`,
      );
    }
    if (!socket.isConnected() || !isInQueue(ref)) {
      return false;
    }
    const responseByteCount = getObjectByteCount(attachment, index);
    const reportProgress = (byteCount: number) =>
      progress.setProgress(
        getAttachmentKey(ref),
        (index + byteCount / responseByteCount) / count,
      );
    reportProgress(0);
    const encrypted = await api.sendRequest({
      method: 'GET',
      path: `/media/${objectKey}`,
      responseByteCount,
      onProgress: (_direction, byteCount) => reportProgress(byteCount),
    });
    if (ref.part && encrypted.length !== responseByteCount) {
      throw new CorruptedFileError(
        `part size mismatch: partIndex=${index} expected=${responseByteCount} actual=${encrypted.length}`,
      );
    }
    await storePart(ref, attachment.contentKey, encrypted);
    return true;
  }

  async function downloadAttachment(
    ref: AttachmentRef,
    runPart: PartRunner,
  ): Promise<void> {
    const attachment = findAttachment(services, ref);
    if (!attachment) {
      return setStatus(ref, 'unavailable');
    }
    for (const partRef of listPartRefs(ref, attachment)) {
      if (!(await runPart(() => downloadPart(partRef, attachment)))) {
        return;
      }
    }
    store.runTransaction(() => {
      setStatus(ref, 'stored');
      queueReceipts(listObjectKeys(attachment));
    });
  }

  async function attemptDownload(
    ref: AttachmentRef,
    runPart: PartRunner,
  ): Promise<void> {
    const key = getAttachmentKey(ref);
    try {
      if (isInQueue(ref)) {
        await downloadAttachment(ref, runPart);
      }
    } catch (error) {
      if (!isInQueue(ref)) {
        return;
      }
      if (hasErrorCode(error, 'not_found', 'not_member')) {
        return setStatus(ref, 'unavailable');
      }
      if (error instanceof CorruptedFileError) {
        const responseCount = (corruptedResponseCounts.get(key) ?? 0) + 1;
        corruptedResponseCounts.set(key, responseCount);
        if (responseCount >= MAX_CORRUPTED_RESPONSE_COUNT) {
          return setStatus(ref, 'failed');
        }
      }
      const status = socket.isConnected() ? 'failed' : 'pending';
      setStatus(ref, status, { isQueued: true });
      // A corrupted response is not a client error, so it is retried like a server error and not reported as a crash.
      throw error instanceof CorruptedFileError
        ? new ProtocolError('unavailable', error.message)
        : error;
    } finally {
      progress.clearProgress(key);
    }
  }

  const runDownload = createKeyedRetryingTask(services, key => {
    const ref = parseAttachmentKey(key);
    return runLimited(hasSeveralParts(findAttachment(services, ref)), runPart =>
      attemptDownload(ref, runPart),
    );
  });
  const startDownload = (key: string) =>
    scheduler.runInBackground(() => runDownload(key));

  socket.onFrame(['ready'], () =>
    [...queuedKeys.get()].reverse().forEach(startDownload),
  );

  return {
    setStatus,
    getStatus: (ref: AttachmentRef) => statuses.get(getAttachmentKey(ref)),
    /** Null while no download is in flight. */
    getProgress: (ref: AttachmentRef) =>
      progress.getProgress(getAttachmentKey(ref)),

    /** For an attachment that has been deleted from this device. The server need not keep it for a later download. */
    discardDownload(ref: AttachmentRef, attachment: Attachment): void {
      if (statuses.get(getAttachmentKey(ref)) !== 'stored') {
        queueReceipts(listObjectKeys(attachment));
      }
      setStatus(ref, 'unavailable');
    },

    queueDownload(ref: AttachmentRef): void {
      setStatus(ref, 'pending', { isQueued: true });
      store.runAfterCommit(() => startDownload(getAttachmentKey(ref)));
    },
  };
}
