import { DAY_MS, hasErrorCode, isContentPayload } from '@wardline/protocol';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { getSendRestriction } from '../conversations/sendRestriction';
import type { LogServices } from '../log/logServices';
import { getMessageKey, parseMessageKey } from '../model/refs';
import type { MessageRef } from '../model/types';
import { MIN_RETRY_DURATION_MS, type OutboxItem } from '../outbox/outboxItem';
import type { AttachmentFiles } from './attachmentFiles';
import { listMessagePartRefs } from './attachmentRef';
import { createTransferLimiter, type PartRunner } from './transferLimiter';
import { createTransferProgress } from './transferProgress';
import { uploadObject } from './uploadObject';

/** The server removes an upload whose message is not sent within 7 days. */
const MAX_UPLOAD_AGE_MS = 6 * DAY_MS;
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
/** The two reasons for status 413. */
const PERMANENT_FAILURES = ['payload_too_large', 'quota_exceeded'] as const;

export type AttachmentUploaderDependencies = Pick<
  LogServices,
  | 'api'
  | 'changeTracker'
  | 'contacts'
  | 'conversations'
  | 'getSessionPhase'
  | 'logSync'
  | 'outbox'
  | 'payloads'
  | 'pinnedKeys'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'userId'
>;

/** Gives each part of each queued attachment an `objectKey`. A 413 fails the message; any other failure leaves it queued and is retried. */
export function startAttachmentUploader(
  services: AttachmentUploaderDependencies,
  files: AttachmentFiles,
) {
  const { store, api, scheduler, serverClock, outbox, payloads, logSync } =
    services;
  const { isAwaitingUpload } = outbox;
  const progress = createTransferProgress(services.changeTracker);
  const runLimited = createTransferLimiter(MAX_CONCURRENT_UPLOAD_COUNT);

  const canUpload = (conversationId: string) =>
    logSync.isSynced(conversationId) &&
    !getSendRestriction(services, conversationId);
  const { getGeneration } = services.conversations;

  async function uploadNextPart(
    item: OutboxItem,
    onProgress: () => void,
  ): Promise<void> {
    const { conversationId } = item;
    const uploads = item.uploads ?? {
      objectKeys: [],
      startedAt: serverClock.getLowerBoundMs(),
      generation: getGeneration(conversationId),
    };
    const uploadedCount = uploads.objectKeys.length;
    const partRefs = listMessagePartRefs(
      item,
      payloads.listAttachments(item.payload),
    );
    const reportProgress = (fraction: number) =>
      progress.setProgress(
        getMessageKey(item),
        (uploadedCount + fraction) / partRefs.length,
      );
    reportProgress(0);
    const partRef = partRefs[uploadedCount];
    const body = partRef && (await files.readFile(partRef, 'full'));
    if (!body) {
      return outbox.updateItem(item, { failure: 'photo_missing' });
    }
    const objectKey = await uploadObject(
      api,
      item,
      body,
      (direction, byteCount) => {
        if (direction === 'upload') {
          reportProgress(byteCount / body.length);
          onProgress();
        }
      },
    );
    outbox.updateItem(item, {
      uploads: { ...uploads, objectKeys: [...uploads.objectKeys, objectKey] },
    });
  }

  function unblockLaterItems(ref: MessageRef): void {
    const item = outbox.getItem(ref);
    if (item && !item.hasUploadFailed && canUpload(ref.conversationId)) {
      outbox.updateItem(ref, { hasUploadFailed: true });
    }
  }

  /**
   * A request's timeout grows to minutes with its size, so uploads stop blocking after `MIN_RETRY_DURATION_MS` without
   * progress. Progress does not extend the wait of an urgent message.
   */
  function startStallTimer(conversationId: string) {
    const listItems = () => outbox.listItems(conversationId);
    const startTimer = () =>
      scheduler.startTimer(
        () => listItems().filter(isAwaitingUpload).forEach(unblockLaterItems),
        MIN_RETRY_DURATION_MS,
      );
    let cancelTimer = startTimer();
    return {
      cancelTimer: () => cancelTimer(),
      recordProgress(): void {
        if (
          !listItems().some(
            ({ payload }) => isContentPayload(payload) && payload.isUrgent,
          )
        ) {
          cancelTimer();
          cancelTimer = startTimer();
        }
      },
    };
  }

  /** Resolves to false when no part can be uploaded. Reads the item when the part's turn comes, because it may be withdrawn by then. */
  async function attemptNextPart(
    ref: MessageRef,
    onProgress: () => void,
  ): Promise<boolean> {
    const item = outbox.getItem(ref);
    const isReady =
      item?.failure === null &&
      isAwaitingUpload(item) &&
      canUpload(ref.conversationId);
    if (isReady) {
      await uploadNextPart(item, onProgress);
    }
    return isReady;
  }

  async function uploadAttachments(
    ref: MessageRef,
    runPart: PartRunner,
  ): Promise<void> {
    const { cancelTimer, recordProgress } = startStallTimer(ref.conversationId);
    try {
      let hasUploaded = true;
      while (hasUploaded) {
        hasUploaded = await runPart(() => attemptNextPart(ref, recordProgress));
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
      cancelTimer();
      progress.clearProgress(getMessageKey(ref));
    }
  }

  const runUpload = createKeyedRetryingTask(services, messageKey => {
    const ref = parseMessageKey(messageKey);
    const item = outbox.getItem(ref);
    return runLimited(!!item && outbox.isMultipartUpload(item), runPart =>
      uploadAttachments(ref, runPart),
    );
  });

  /** The server may have removed the object, or lost it when its database was restored. */
  function hasStaleUpload({ conversationId, uploads }: OutboxItem) {
    return (
      !!uploads &&
      (uploads.generation !== getGeneration(conversationId) ||
        serverClock.getLowerBoundMs() - uploads.startedAt > MAX_UPLOAD_AGE_MS)
    );
  }

  /** Runs synchronously on each event that wakes the outbox sender, which therefore never sees a stale `objectKey`. */
  function startUploads(conversationId: string): void {
    for (const item of outbox.listItems(conversationId)) {
      if (hasStaleUpload(item)) {
        scheduler.runInBackground(() =>
          outbox.updateItem(item, { uploads: undefined }),
        );
      } else if (!item.failure && isAwaitingUpload(item)) {
        scheduler.runInBackground(() => runUpload(getMessageKey(item)));
      }
    }
  }

  outbox.onItemChange(({ item: { conversationId } }) =>
    store.runAfterCommit(
      () => startUploads(conversationId),
      `startUploads/${conversationId}`,
    ),
  );
  logSync.onConversationSynced(startUploads);
  services.contacts.onContactsChange(() =>
    outbox.listConversationIds().forEach(startUploads),
  );

  return {
    /** Covers all attachments of the message. Null while no upload is in flight. */
    getUploadProgress: (ref: MessageRef) =>
      progress.getProgress(getMessageKey(ref)),
  };
}
