import { decodeBase64 } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { startPhotoDownloader } from '../../messaging/attachments/attachmentDownloader';
import { createPhotoFiles } from '../../messaging/attachments/attachmentFiles';
import {
  findAttachment,
  listPhotoRefs,
  type PhotoRef,
} from '../../messaging/attachments/attachmentRef';
import { startPhotoUploader } from '../../messaging/attachments/attachmentUploader';
import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import { getPhotos } from '../../messaging/model/messageContent';
import type { MessageEntry } from '../../messaging/model/types';
import { getItemPhotos } from '../../messaging/outbox/outbox';
import { createPhotoSender } from '../../messaging/sending/attachmentSender';
import { isJpegWithinEdge, stripJpegMetadata } from './jpegSegments';
import { createPhotoLoader } from './photoLoader';
import { createPhotoRenderer, type EncodedPhoto } from './photoRenderer';
import { createVaultIndex } from './vaultIndex';

const MAX_RECEIVED_PREVIEW_EDGE = 128;

/** Returns null when a sender's `preview` is not a tiny JPEG. */
export function decodePreview(preview: string): Uint8Array | null {
  const jpeg = decodeBase64(preview);
  return isJpegWithinEdge(jpeg, MAX_RECEIVED_PREVIEW_EDGE) ? jpeg : null;
}

/** Photos and the vault. Files, downloads and the index follow the timelines and the outbox, in their transactions. */
export function createMedia(services: MessagingServices) {
  const { store, timelines, outbox, composer, contacts, platform } = services;
  const renderer = createPhotoRenderer(services);
  const files = createPhotoFiles(services);
  const { evictThumbnail, ...loader } = createPhotoLoader(services, files);
  const downloader = startPhotoDownloader(services, files, renderer);
  const { addPhotos, removeDeletedPhotos, listSenderPhotos, ...vault } =
    createVaultIndex(services);

  function registerPhotos(message: MessageEntry, refs: PhotoRef[]): void {
    addPhotos(message, refs);
    const isStored =
      message.conversationId === NOTES_CONVERSATION_ID ||
      outbox.getItem(message);
    if (contacts.isBlocked(message.senderId)) {
      // A blocked sender must not fill the phone's storage. Unblocking starts the download.
      refs.forEach(ref => downloader.setStatus(ref, 'failed'));
    } else if (!isStored) {
      refs.forEach(downloader.queueDownload);
    }
  }

  function releasePhotos(refs: PhotoRef[]): void {
    files.scheduleDeletion(refs);
    for (const ref of refs) {
      downloader.setStatus(ref, 'unavailable');
      evictThumbnail(ref);
    }
  }

  timelines.onMessageChange(({ previous, message }) => {
    const photos = getPhotos(message.content);
    const deletedRefs = listPhotoRefs(
      message,
      previous ? getPhotos(previous.content) : [],
    ).filter(({ photoIndex }) => !photos[photoIndex]);
    if (!previous && photos.length > 0) {
      registerPhotos(message, listPhotoRefs(message, photos));
    } else if (deletedRefs.length > 0) {
      removeDeletedPhotos(message);
      releasePhotos(deletedRefs);
    }
  });

  contacts.onBlockChange(({ userId, isBlocked }) => {
    if (!isBlocked) {
      listSenderPhotos(userId)
        .filter(ref => downloader.getStatus(ref) === 'failed')
        .forEach(downloader.queueDownload);
    }
  });

  outbox.onItemChange(({ item }) => {
    const discardedRefs = listPhotoRefs(item, getItemPhotos(item)).filter(
      ref => !findAttachment(services, ref),
    );
    if (discardedRefs.length > 0) {
      releasePhotos(discardedRefs);
    }
  });

  services.scheduler.runInBackground(() =>
    platform.photoPicker.deleteTemporaryFiles(),
  );

  return {
    ...loader,
    ...startPhotoUploader(services, files),
    vault,
    renderDraft: renderer.renderDraft,
    sendContentWithPhotos: createPhotoSender(services, files, renderer),
    getAttachment: (ref: PhotoRef) => findAttachment(services, ref),
    getDownloadStatus: downloader.getStatus,
    getDownloadProgress: downloader.getProgress,
    retryDownload: downloader.queueDownload,

    /** A vault photo, ready to be edited or sent again. Rejects when it is not on this device. */
    async readPhoto(ref: PhotoRef): Promise<EncodedPhoto> {
      const description = `photoIndex=${ref.photoIndex} of messageId=${ref.messageId}`;
      const jpeg = assertDefined(
        await files.readJpeg(ref, 'full'),
        description,
      );
      const { width, height } = assertDefined(
        findAttachment(services, ref),
        description,
      );
      return { jpeg: stripJpegMetadata(jpeg), width, height };
    },

    /** Deletes from this device only. A note that has nothing left is deleted whole. */
    deletePhoto(ref: PhotoRef): void {
      const message = timelines.findMessage(ref.conversationId, ref.messageId);
      if (!message || !('photos' in message.content)) {
        return;
      }
      const { content } = message;
      const photos = content.photos.map((photo, index) =>
        index === ref.photoIndex ? null : photo,
      );
      const isEmpty =
        content.kind === 'photo' && !content.text && !photos.some(Boolean);
      if (isEmpty && ref.conversationId === NOTES_CONVERSATION_ID) {
        return composer.deleteForMe(ref);
      }
      store.runTransaction(() => {
        timelines.replaceMessage({
          ...message,
          content: { ...content, photos },
        });
        services.requestCompaction();
      });
    },
  };
}
