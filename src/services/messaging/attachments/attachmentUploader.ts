import {
  DAY_MS,
  decodeUtf8,
  hasErrorCode,
  mediaObjectSchema,
  parseInput,
  parseJson,
  type PhotoAttachment,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { MessageRef } from '../model/types';
import {
  getItemPhotos,
  isAwaitingUpload,
  MIN_RETRY_DURATION_MS,
  type OutboxItem,
} from '../outbox/outbox';
import { getMessageKey, parseMessageKey } from '../timeline/timelineStore';
import type { PhotoFiles } from './attachmentFiles';
import { createTransferProgress } from './transferProgress';

/** The server removes an upload whose message is not sent within 7 days. */
const MAX_UPLOAD_AGE_MS = 6 * DAY_MS;
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
/** The two reasons for status 413. */
const PERMANENT_FAILURES = ['payload_too_large', 'quota_exceeded'] as const;

/** Gives each queued photo an `objectKey`. A 413 fails the message; any other failure leaves it queued and is retried. */
export function startPhotoUploader(
  services: MessagingServices,
  files: PhotoFiles,
) {
  const { store, api, scheduler, serverClock, outbox, logSync } = services;
  const progress = createTransferProgress(services.changeTracker);
  const runLimited = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

  const canUpload = (conversationId: string) =>
    logSync.isSynced(conversationId) &&
    !services.composer.getSendRestriction(conversationId);
  const { getGeneration } = services.conversations;

  function updateObjectKeys(
    ref: MessageRef,
    firstUpload: OutboxItem['firstUpload'],
    getObjectKey: (photo: PhotoAttachment, index: number) => string | null,
  ): void {
    const payload = outbox.getItem(ref)?.payload;
    if (payload && 'photos' in payload) {
      const photos = payload.photos.map((photo, index) => ({
        ...photo,
        objectKey: getObjectKey(photo, index),
      }));
      outbox.updateItem(ref, { payload: { ...payload, photos }, firstUpload });
    }
  }

  async function uploadNextPhoto(item: OutboxItem): Promise<void> {
    const { conversationId, messageId } = item;
    const photos = getItemPhotos(item);
    const photoIndex = photos.findIndex(photo => photo.objectKey === null);
    const reportProgress = (fraction: number) =>
      progress.setProgress(
        getMessageKey(item),
        (photoIndex + fraction) / photos.length,
      );
    const firstUpload = item.firstUpload ?? {
      startedAt: serverClock.getLowerBoundMs(),
      generation: getGeneration(conversationId),
    };
    reportProgress(0);
    const body = await files.readFile(
      { conversationId, messageId, photoIndex },
      'full',
    );
    if (!body) {
      return outbox.updateItem(item, { failure: 'photo_missing' });
    }
    const response = await api.sendRequest({
      method: 'POST',
      path: `/media?conversationId=${conversationId}&messageId=${messageId}`,
      body,
      onProgress: (direction, byteCount) =>
        direction === 'upload' && reportProgress(byteCount / body.length),
    });
    const { objectKey } = parseInput(
      mediaObjectSchema,
      parseJson(decodeUtf8(response)),
      'unavailable',
    );
    updateObjectKeys(item, firstUpload, (photo, index) =>
      index === photoIndex ? objectKey : photo.objectKey,
    );
  }

  function unblockLaterItems(ref: MessageRef): void {
    const item = outbox.getItem(ref);
    if (item && !item.hasUploadFailed && canUpload(ref.conversationId)) {
      outbox.updateItem(ref, { hasUploadFailed: true });
    }
  }

  async function uploadPhotos(ref: MessageRef): Promise<void> {
    try {
      let item = outbox.getItem(ref);
      while (
        item?.failure === null &&
        isAwaitingUpload(item) &&
        canUpload(ref.conversationId)
      ) {
        await uploadNextPhoto(item);
        item = outbox.getItem(ref);
      }
    } catch (error) {
      const failure = PERMANENT_FAILURES.find(code =>
        hasErrorCode(error, code),
      );
      if (failure) {
        return outbox.updateItem(ref, { failure });
      }
      // Going offline is not a failure, so the message keeps its position in the queue.
      if (canUpload(ref.conversationId)) {
        scheduler.startTimer(
          () => unblockLaterItems(ref),
          MIN_RETRY_DURATION_MS,
        );
      }
      throw error;
    } finally {
      progress.clearProgress(getMessageKey(ref));
    }
  }

  const runUpload = createKeyedRetryingTask(services, messageKey =>
    runLimited(uploadPhotos, parseMessageKey(messageKey)),
  );

  /** The server may have removed the object, or lost it when its database was restored. */
  function hasStaleUpload({ conversationId, firstUpload }: OutboxItem) {
    return (
      !!firstUpload &&
      (firstUpload.generation !== getGeneration(conversationId) ||
        serverClock.getLowerBoundMs() - firstUpload.startedAt >
          MAX_UPLOAD_AGE_MS)
    );
  }

  /** Runs synchronously on each event that wakes the outbox sender, which therefore never sees a stale `objectKey`. */
  function startUploads(conversationId: string): void {
    for (const item of outbox.listItems(conversationId)) {
      if (hasStaleUpload(item)) {
        scheduler.runInBackground(() =>
          updateObjectKeys(item, undefined, () => null),
        );
      } else if (!item.failure && isAwaitingUpload(item)) {
        scheduler.runInBackground(() => runUpload(getMessageKey(item)));
      }
    }
  }

  outbox.onItemChange(({ item }) =>
    store.runAfterCommit(() => startUploads(item.conversationId)),
  );
  logSync.onConversationSynced(startUploads);
  services.contacts.onContactsChange(() =>
    outbox.listConversationIds().forEach(startUploads),
  );

  return {
    /** Covers all photos of the message. Null while no upload is in flight. */
    getUploadProgress: (ref: MessageRef) =>
      progress.getProgress(getMessageKey(ref)),
  };
}
