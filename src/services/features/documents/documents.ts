import type { PickedFile } from '../../../platform';
import type { PlaintextFile } from '../../infrastructure/plaintextFiles/plaintextFiles';
import { createAttachmentIndex } from '../../messaging/attachments/attachmentIndex';
import { defineAttachmentIndexTables } from '../../messaging/attachments/attachmentPages';
import {
  type AttachmentRef,
  listPartRefs,
} from '../../messaging/attachments/attachmentRef';
import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import type { MessageRef, TimelineRef } from '../../messaging/model/types';
import type { SendOptions } from '../../messaging/sending/composer';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { DOCUMENT_MEDIA_TYPE } from './documentDefinitions';
import { inspectPdf, type PdfFault } from './inspectPdf';

/** Small enough that an interrupted transfer repeats little, and that no part occupies the JavaScript thread for long. */
const DOCUMENT_PART_BYTES = 2_000_000;

export const documentIndexTables = defineAttachmentIndexTables('document');

type DocumentsDependencies = Pick<
  MessagingServices,
  | 'attachmentFiles'
  | 'attachments'
  | 'contacts'
  | 'messageDeletion'
  | 'outbox'
  | 'payloads'
  | 'sendWithAttachments'
  | 'store'
  | 'timelineReader'
  | 'timelines'
  | 'unread'
>;

/** PDFs and their part of the vault, on top of the attachment pipeline. */
export function createDocuments(services: DocumentsDependencies) {
  const { attachments, attachmentFiles, messageDeletion, timelines, unread } =
    services;
  const { projection, ...vault } = createAttachmentIndex(
    services,
    DOCUMENT_MEDIA_TYPE,
    documentIndexTables,
  );

  return {
    projection,
    vault,

    /** Works offline and resolves to the message id. When it rejects, nothing is queued and no file remains. */
    sendDocument(
      timeline: TimelineRef,
      { byteCount, readBytes }: Pick<PickedFile, 'byteCount' | 'readBytes'>,
      content: { readonly fileName: string; readonly text: string },
      options?: Omit<SendOptions, 'messageId'>,
    ): Promise<string> {
      async function readPart(partIndex: number): Promise<Uint8Array> {
        const offset = partIndex * DOCUMENT_PART_BYTES;
        const expectedLength = Math.min(
          DOCUMENT_PART_BYTES,
          byteCount - offset,
        );
        const part = await readBytes(offset, expectedLength);
        if (part.length !== expectedLength) {
          throw new Error(
            `picked file was truncated: partIndex=${partIndex} expected=${expectedLength} actual=${part.length}`,
          );
        }
        return part;
      }
      const plaintext = {
        byteCount,
        partByteCount: DOCUMENT_PART_BYTES,
        readPart,
      };
      return services.sendWithAttachments(
        timeline,
        { kind: 'document', ...content },
        [{ plaintext, metadata: {} }],
        options,
      );
    },

    /**
     * Decrypts into the empty `file`, one part at a time, and inspects the result: the sender may be any client, and
     * Android's renderer crashes on a PDF that needs a password. After `not_stored`, the download is queued again.
     */
    async decryptDocument(
      ref: AttachmentRef,
      file: PlaintextFile,
    ): Promise<PdfFault | 'not_stored' | null> {
      const attachment = attachments.getAttachment(ref);
      if (!attachment) {
        return 'not_stored';
      }
      for (const partRef of listPartRefs(ref, attachment)) {
        const part = await attachmentFiles.readPlaintext(partRef, 'full');
        if (!part) {
          attachments.retryDownload(ref);
          return 'not_stored';
        }
        await file.appendBytes(part);
      }
      return inspectPdf({
        byteCount: attachment.byteCount,
        readBytes: file.readBytes,
      });
    },

    /** A document that cannot be shown leaves the unread count, and its sender gets no read receipt. */
    dismissDocument({ conversationId, messageId }: MessageRef): void {
      const message = timelines.findMessage(conversationId, messageId);
      if (message) {
        services.store.runTransaction(() =>
          unread.removeUnreadEntry(message, timelines.getMessageIndex(message)),
        );
      }
    },

    /** Deletes from this device only. A note without a caption is deleted whole. */
    deleteDocument(ref: AttachmentRef): void {
      const content = timelines.findMessage(
        ref.conversationId,
        ref.messageId,
      )?.content;
      const isWholeNote =
        ref.conversationId === NOTES_CONVERSATION_ID &&
        content?.kind === 'document' &&
        !content.text;
      (isWholeNote
        ? messageDeletion.deleteForMe
        : attachments.deleteAttachment)(ref);
    },
  };
}
