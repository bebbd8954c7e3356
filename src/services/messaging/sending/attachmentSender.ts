import { type Attachment, encodeBase64 } from '@wardline/protocol';
import {
  ENCRYPTION_OVERHEAD_BYTES,
  KEY_BYTES,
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

/**
 * Returns the function that stores `outgoingFiles`, each under a new content key, and queues their message.
 * It works offline and resolves to the message id. When it rejects, nothing is queued and no file remains.
 */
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
    const contentKey = encodeBase64(crypto.getRandomBytes(KEY_BYTES));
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

  return (
    timeline: TimelineRef,
    content: ContentWithoutAttachments,
    outgoingFiles: readonly OutgoingFile[],
    options: Omit<SendOptions, 'messageId'> = {},
  ): Promise<string> => {
    const messageId = createId(crypto);
    const messageRef = { conversationId: timeline.conversationId, messageId };
    return files.runWriteTask(
      listMessagePartRefs(messageRef, outgoingFiles.map(getFileSize)),
      async () => {
        const attachments: Attachment[] = [];
        for (const [attachmentIndex, file] of outgoingFiles.entries()) {
          attachments.push(
            await storeFile({ ...messageRef, attachmentIndex }, file),
          );
        }
        return composer.sendContent(
          timeline,
          payloads.replaceAttachments(content, attachments) as OutgoingContent,
          { ...options, messageId },
        );
      },
    );
  };
}

export type AttachmentSender = ReturnType<typeof createAttachmentSender>;
