import type { Attachment } from '@wardline/protocol';
import {
  ENCRYPTION_OVERHEAD_BYTES,
  generateKey,
} from '../../infrastructure/e2ee/aead';
import { createId } from '../../infrastructure/runtime/createId';
import type {
  AttachmentFiles,
  PartSource,
} from '../attachments/attachmentFiles';
import {
  type AttachmentRef,
  listMessagePartRefs,
  listPartRefs,
} from '../attachments/attachmentRef';
import type { AttachmentSize } from '../model/attachmentParts';
import type { TimelineRef } from '../model/types';
import type {
  ContentWithoutAttachments,
  OutgoingContent,
} from '../payloads/payloadDefinition';
import type { MessageStores } from '../stores/messageStores';
import type { Composer, SendOptions } from './composer';

export interface OutgoingFile {
  /** A `PartSource` for a kind whose schema is multipart. */
  readonly plaintext: Uint8Array | PartSource;
  readonly thumbnail?: Uint8Array;
  /** The attachment's fields that are particular to its media type. */
  readonly metadata: object;
}

function getFileSize({ plaintext }: OutgoingFile): AttachmentSize {
  return 'readPart' in plaintext
    ? { byteCount: plaintext.byteCount, partByteCount: plaintext.partByteCount }
    : { byteCount: plaintext.length + ENCRYPTION_OVERHEAD_BYTES };
}

type QueueMessage = (
  timeline: TimelineRef,
  options?: Omit<SendOptions, 'messageId'>,
) => string;

/** Stores outgoing files, each under a new content key, and queues their message. */
export function createAttachmentSender(
  { crypto, payloads }: Pick<MessageStores, 'crypto' | 'payloads'>,
  files: AttachmentFiles,
  composer: Composer,
) {
  async function storeFile(
    ref: AttachmentRef,
    file: OutgoingFile,
  ): Promise<Attachment> {
    const { plaintext, thumbnail, metadata } = file;
    const size = getFileSize(file);
    const contentKey = generateKey(crypto);
    for (const [partIndex, partRef] of listPartRefs(ref, size).entries()) {
      const encrypted = files.encryptFile(
        partRef,
        'full',
        contentKey,
        'readPart' in plaintext
          ? await plaintext.readPart(partIndex)
          : plaintext,
      );
      await files.writeFiles(partRef, { contentKey, encrypted, thumbnail });
    }
    return { ...metadata, ...size, contentKey };
  }

  /** Stores the files and runs `task`, which can queue their message inside a transaction of its own. Otherwise the files are deleted. */
  function prepareMessage<Result>(
    conversationId: string,
    content: ContentWithoutAttachments,
    outgoingFiles: readonly OutgoingFile[],
    task: (queueMessage: QueueMessage) => Result | Promise<Result>,
  ): Promise<Result> {
    const messageId = createId(crypto);
    const messageRef = { conversationId, messageId };
    return files.runWriteTask(
      listMessagePartRefs(messageRef, outgoingFiles.map(getFileSize)),
      async () => {
        const attachments: Attachment[] = [];
        for (const [attachmentIndex, file] of outgoingFiles.entries()) {
          attachments.push(
            await storeFile({ ...messageRef, attachmentIndex }, file),
          );
        }
        return task((timeline, options) =>
          composer.sendContent(
            timeline,
            payloads.replaceAttachments(
              content,
              attachments,
            ) as OutgoingContent,
            { ...options, messageId },
          ),
        );
      },
    );
  }

  return {
    prepareMessage,

    /** Works offline and resolves to the message id. When it rejects, nothing is queued and no file remains. */
    sendWithAttachments: (
      timeline: TimelineRef,
      content: ContentWithoutAttachments,
      outgoingFiles: readonly OutgoingFile[],
      options?: Omit<SendOptions, 'messageId'>,
    ) =>
      prepareMessage(
        timeline.conversationId,
        content,
        outgoingFiles,
        queueMessage => queueMessage(timeline, options),
      ),
  };
}

export type AttachmentSender = ReturnType<
  typeof createAttachmentSender
>['sendWithAttachments'];
