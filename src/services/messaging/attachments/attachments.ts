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
  listPartRefs,
} from './attachmentRef';
import {
  type AttachmentUploaderDependencies,
  startAttachmentUploader,
} from './attachmentUploader';

const MAX_AUTOMATIC_DOWNLOAD_BYTES = 10_000_000;

type AttachmentsDependencies = AttachmentUploaderDependencies &
  Pick<LogServices, 'timelines'>;

/** The pipeline for attachments of every media type. Files and downloads follow the timelines and the outbox. */
export function createAttachments(
  services: AttachmentsDependencies,
  files: AttachmentFiles,
) {
  const { store, payloads, contacts, timelines, outbox } = services;
  const downloader = startAttachmentDownloader(services, files);

  function registerAttachments(message: MessageEntry): void {
    if (
      message.conversationId === NOTES_CONVERSATION_ID ||
      outbox.getItem(message)
    ) {
      return;
    }
    const attachments = payloads.listAttachments(message.content);
    for (const ref of listAttachmentRefs(message, attachments)) {
      const { byteCount = 0 } = attachments[ref.attachmentIndex] ?? {};
      if (byteCount > MAX_AUTOMATIC_DOWNLOAD_BYTES) {
        downloader.setStatus(ref, 'on_request');
      } else if (contacts.isBlocked(message.senderId)) {
        // A blocked sender must not fill the device's storage.
        downloader.setStatus(ref, 'failed');
      } else {
        downloader.queueDownload(ref);
      }
    }
  }

  /** Releases those attachments of `content` that no message or outbox item has any more. */
  function releaseAttachments(
    messageRef: MessageRef,
    content: MessageContent | PayloadDraft,
  ): void {
    const attachments = payloads.listAttachments(content);
    for (const ref of listAttachmentRefs(messageRef, attachments)) {
      const attachment = attachments[ref.attachmentIndex];
      if (attachment && !findAttachment(services, ref)) {
        files.scheduleDeletion(listPartRefs(ref, attachment));
        downloader.discardDownload(ref, attachment);
      }
    }
  }

  const projection: Projection = {
    applyMessageChange({ previous, message, isNewContent }) {
      const attachments = payloads.listAttachments(message.content);
      if (isNewContent && attachments.length > 0) {
        registerAttachments(message);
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
    /** Stops after the part in flight. Finished parts stay, so `retryDownload` resumes. */
    pauseDownload: (ref: AttachmentRef) =>
      downloader.setStatus(ref, 'on_request'),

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
