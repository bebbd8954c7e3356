import { hasErrorCode, ProtocolError } from '@wardline/protocol';
import pLimit from 'p-limit';
import { ignoreErrorCode } from '../../infrastructure/runtime/errors';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import type { MessageStores } from '../stores/messageStores';
import type { AttachmentFiles } from './attachmentFiles';
import {
  type AttachmentRef,
  findAttachment,
  getAttachmentKey,
  parseAttachmentKey,
} from './attachmentRef';
import { createTransferProgress } from './transferProgress';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;
/** After this many corrupted responses, only the user starts another attempt. */
const MAX_CORRUPTED_RESPONSE_COUNT = 3;

/** `unavailable`: the server no longer has the object, or does not serve it to this device. */
export type DownloadStatus = 'stored' | 'pending' | 'failed' | 'unavailable';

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

/** Downloads received attachments from a persistent queue. Nothing is stored unless the whole file is authentic. */
export function startAttachmentDownloader(
  services: AttachmentDownloaderDependencies,
  files: AttachmentFiles,
) {
  const { store, api, socket, scheduler, payloads, timelines } = services;
  const statuses = store.openTable(attachmentDownloaderTables.downloadStatus);
  const queuedKeys = store.openRecord(attachmentDownloaderTables.downloadQueue);
  const corruptedResponseCounts = new Map<string, number>();
  const progress = createTransferProgress(services.changeTracker);
  const runLimited = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);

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

  async function storeDownload(
    ref: AttachmentRef,
    contentKey: string,
    encrypted: Uint8Array,
  ): Promise<void> {
    const content = timelines.findMessage(
      ref.conversationId,
      ref.messageId,
    )?.content;
    const plaintext = files.decryptFile(ref, 'full', encrypted);
    const thumbnail =
      content &&
      plaintext &&
      (await payloads.renderThumbnail(content, plaintext));
    if (!thumbnail) {
      throw new CorruptedFileError(
        `download is not a valid file: byteCount=${encrypted.length}`,
      );
    }
    await files.runWriteTask([ref], () =>
      files.writeFiles(ref, { contentKey, encrypted, thumbnail }),
    );
  }

  async function downloadAttachment(ref: AttachmentRef): Promise<void> {
    const isStored =
      (await files.readPlaintext(ref, 'thumbnail')) &&
      (await files.readPlaintext(ref, 'full'));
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
      progress.setProgress(
        getAttachmentKey(ref),
        byteCount / attachment.byteCount,
      );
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

  /** The server keeps an attachment until every recipient has sent this receipt, so a stored attachment stays queued until then. */
  async function sendReceipt(key: string): Promise<void> {
    const ref = parseAttachmentKey(key);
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
    const ref = parseAttachmentKey(key);
    try {
      await downloadAttachment(ref);
    } catch (error) {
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

  async function processQueuedAttachment(key: string): Promise<void> {
    const isQueued = () => queuedKeys.get().includes(key);
    if (isQueued() && statuses.get(key) !== 'stored') {
      await attemptDownload(key);
    }
    if (isQueued() && statuses.get(key) === 'stored') {
      await sendReceipt(key);
    }
  }

  const runDownload = createKeyedRetryingTask(services, key =>
    runLimited(processQueuedAttachment, key),
  );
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

    queueDownload(ref: AttachmentRef): void {
      setStatus(ref, 'pending', { isQueued: true });
      store.runAfterCommit(() => startDownload(getAttachmentKey(ref)));
    },
  };
}
