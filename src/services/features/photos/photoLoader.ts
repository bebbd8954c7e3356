import QuickLRU from 'quick-lru';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type {
  AttachmentFiles,
  FileVariant,
} from '../../messaging/attachments/attachmentFiles';
import {
  getAttachmentKey,
  type AttachmentRef,
} from '../../messaging/attachments/attachmentRef';

/** QuickLRU holds up to twice this count. */
export const CACHED_THUMBNAIL_COUNT = 100;

/** Decrypts photos for display, and only while the app is unlocked. Thumbnails are cached in memory until it locks. */
export function createPhotoLoader(
  { appStore, scheduler }: Pick<SessionContext, 'appStore' | 'scheduler'>,
  files: AttachmentFiles,
) {
  const thumbnails = new QuickLRU<string, Uint8Array>({
    maxSize: CACHED_THUMBNAIL_COUNT,
  });
  const isLocked = () => appStore.getState().lock.isLocked;
  const getCachedThumbnail = (ref: AttachmentRef) =>
    thumbnails.get(getAttachmentKey(ref)) ?? null;

  scheduler.addCleanup(
    appStore.subscribe(() => isLocked() && thumbnails.clear()),
  );
  scheduler.addCleanup(() => thumbnails.clear());

  files.onDeletion(ref => thumbnails.delete(getAttachmentKey(ref)));

  return {
    getCachedThumbnail,

    /** Resolves to null when the app is locked or the photo cannot be read. */
    async loadJpeg(
      ref: AttachmentRef,
      variant: FileVariant,
    ): Promise<Uint8Array | null> {
      const cachedJpeg = variant === 'thumbnail' && getCachedThumbnail(ref);
      if (cachedJpeg) {
        return cachedJpeg;
      }
      const jpeg = await files.readPlaintext(ref, variant);
      if (!jpeg || isLocked()) {
        return null;
      }
      if (variant === 'thumbnail') {
        thumbnails.set(getAttachmentKey(ref), jpeg);
      }
      return jpeg;
    },
  };
}
