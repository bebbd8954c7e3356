import { encodeBase64, type PhotoAttachment } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import type {
  EncodedPhoto,
  PhotoRenderer,
} from '../../features/photos/photoRenderer';
import { KEY_BYTES } from '../../infrastructure/e2ee/aead';
import { createId } from '../../infrastructure/runtime/createId';
import type { PhotoFiles } from '../attachments/attachmentFiles';
import { listPhotoRefs, type PhotoRef } from '../attachments/attachmentRef';
import type { TimelineRef } from '../model/types';
import type { OutgoingContent, SendOptions } from './composer';

type WithoutPhotos<Content> = Content extends { photos: unknown }
  ? Omit<Content, 'photos'>
  : never;

/**
 * Returns the function that stores `photos` in the vault, each under a new content key, and queues their message.
 * It works offline and resolves to the message id. When it rejects, nothing is queued and no file remains.
 */
export function createPhotoSender(
  { crypto, composer }: MessagingServices,
  files: PhotoFiles,
  renderer: PhotoRenderer,
) {
  async function storePhoto(
    ref: PhotoRef,
    { jpeg, width, height }: EncodedPhoto,
  ): Promise<PhotoAttachment> {
    const contentKey = encodeBase64(crypto.getRandomBytes(KEY_BYTES));
    const thumbnail = await renderer.renderThumbnail(jpeg);
    const preview = encodeBase64(await renderer.renderPreview(thumbnail));
    const encrypted = files.encryptJpeg(ref, 'full', contentKey, jpeg);
    await files.writeFiles(ref, { contentKey, encrypted, thumbnail });
    const byteCount = encrypted.length;
    return { objectKey: null, contentKey, width, height, byteCount, preview };
  }

  return (
    timeline: TimelineRef,
    content: WithoutPhotos<OutgoingContent>,
    photos: readonly EncodedPhoto[],
    options: Omit<SendOptions, 'messageId'> = {},
  ): Promise<string> => {
    const messageId = createId(crypto);
    const messageRef = { conversationId: timeline.conversationId, messageId };
    return files.runWriteTask(listPhotoRefs(messageRef, photos), async () => {
      const attachments: PhotoAttachment[] = [];
      for (const [photoIndex, photo] of photos.entries()) {
        attachments.push(
          await storePhoto({ ...messageRef, photoIndex }, photo),
        );
      }
      return composer.sendContent(
        timeline,
        { ...content, photos: attachments },
        { ...options, messageId },
      );
    });
  };
}
