import { type Attachment, encodeBase64 } from '@wardline/protocol';
import { KEY_BYTES } from '../../infrastructure/e2ee/aead';
import { createId } from '../../infrastructure/runtime/createId';
import type { AttachmentFiles } from '../attachments/attachmentFiles';
import {
  type AttachmentRef,
  listAttachmentRefs,
} from '../attachments/attachmentRef';
import type { TimelineRef } from '../model/types';
import type {
  ContentWithoutAttachments,
  OutgoingContent,
} from '../payloads/payloadDefinition';
import type { MessageStores } from '../stores/messageStores';
import type { Composer, SendOptions } from './composer';

export interface OutgoingFile {
  readonly plaintext: Uint8Array;
  readonly thumbnail: Uint8Array;
  /** The attachment's fields that are particular to its media type. */
  readonly metadata: object;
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
    { plaintext, thumbnail, metadata }: OutgoingFile,
  ): Promise<Attachment> {
    const contentKey = encodeBase64(crypto.getRandomBytes(KEY_BYTES));
    const encrypted = files.encryptFile(ref, 'full', contentKey, plaintext);
    await files.writeFiles(ref, { contentKey, encrypted, thumbnail });
    return { ...metadata, contentKey, byteCount: encrypted.length };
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
      listAttachmentRefs(messageRef, outgoingFiles),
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
