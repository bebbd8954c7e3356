import type { PayloadDraft } from '@wardline/protocol';
import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import type { LogServices } from '../log/logServices';
import type { MessageContent, MessageEntry, MessageRef } from '../model/types';
import type { Projection } from '../timeline/projections';
import { startAttachmentDownloader } from './attachmentDownloader';
import type { AttachmentFiles } from './attachmentFiles';
import {
  type AttachmentRef,
  findAttachment,
  listAttachmentRefs,
} from './attachmentRef';
import { startAttachmentUploader } from './attachmentUploader';

type AttachmentsDependencies = Pick<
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
  | 'timelines'
  | 'userId'
>;

/** The pipeline for attachments of every media type. Files and downloads follow the timelines and the outbox. */
export function createAttachments(
  services: AttachmentsDependencies,
  files: AttachmentFiles,
) {
  const { store, payloads, contacts, timelines, outbox } = services;
  const downloader = startAttachmentDownloader(services, files);

  function registerAttachments(
    message: MessageEntry,
    refs: AttachmentRef[],
  ): void {
    if (contacts.isBlocked(message.senderId)) {
      // A blocked sender must not fill the device's storage. Unblocking starts the download.
      refs.forEach(ref => downloader.setStatus(ref, 'failed'));
    } else if (
      message.conversationId !== NOTES_CONVERSATION_ID &&
      !outbox.getItem(message)
    ) {
      refs.forEach(downloader.queueDownload);
    }
  }

  /** Releases those attachments of `content` that no message or outbox item has any more. */
  function releaseAttachments(
    ref: MessageRef,
    content: MessageContent | PayloadDraft,
  ): void {
    const releasedRefs = listAttachmentRefs(
      ref,
      payloads.listAttachments(content),
    ).filter(attachmentRef => !findAttachment(services, attachmentRef));
    if (releasedRefs.length > 0) {
      files.scheduleDeletion(releasedRefs);
      releasedRefs.forEach(releasedRef =>
        downloader.setStatus(releasedRef, 'unavailable'),
      );
    }
  }

  const projection: Projection = {
    applyMessageChange({ previous, message, isNewContent }) {
      const attachments = payloads.listAttachments(message.content);
      if (isNewContent && attachments.length > 0) {
        registerAttachments(message, listAttachmentRefs(message, attachments));
      } else if (previous) {
        releaseAttachments(message, previous.content);
      }
    },
  };

  outbox.onItemChange(({ item }) => releaseAttachments(item, item.payload));

  return {
    ...startAttachmentUploader(services, files),
    projection,
    getAttachment: (ref: AttachmentRef) => findAttachment(services, ref),
    getDownloadStatus: downloader.getStatus,
    getDownloadProgress: downloader.getProgress,
    retryDownload: downloader.queueDownload,

    /** Deletes from this device only. */
    deleteAttachment(ref: AttachmentRef): void {
      const message = timelines.findMessage(ref.conversationId, ref.messageId);
      if (message) {
        const remaining = payloads
          .listAttachments(message.content)
          .map((attachment, index) =>
            index === ref.attachmentIndex ? null : attachment,
          );
        store.runTransaction(() => {
          timelines.replaceMessage({
            ...message,
            content: payloads.replaceAttachments(message.content, remaining),
          });
          store.requestCompaction();
        });
      }
    },
  };
}

export type Attachments = ReturnType<typeof createAttachments>;
