import QuickLRU from 'quick-lru';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type {
  PhotoFiles,
  PhotoVariant,
} from '../../messaging/attachments/attachmentFiles';
import {
  getPhotoKey,
  type PhotoRef,
} from '../../messaging/attachments/attachmentRef';

/** QuickLRU holds up to twice this count. */
export const CACHED_THUMBNAIL_COUNT = 100;

/** Decrypts photos for display, and only while the app is unlocked. Thumbnails are cached in memory until it locks. */
export function createPhotoLoader(
  { appStore, scheduler }: SessionContext,
  files: PhotoFiles,
) {
  const thumbnails = new QuickLRU<string, Uint8Array>({
    maxSize: CACHED_THUMBNAIL_COUNT,
  });
  const isLocked = () => appStore.getState().lock.isLocked;
  const getCachedThumbnail = (ref: PhotoRef) =>
    thumbnails.get(getPhotoKey(ref)) ?? null;

  scheduler.addCleanup(
    appStore.subscribe(() => isLocked() && thumbnails.clear()),
  );
  scheduler.addCleanup(() => thumbnails.clear());

  return {
    getCachedThumbnail,
    evictThumbnail: (ref: PhotoRef) => thumbnails.delete(getPhotoKey(ref)),

    /** Resolves to null when the app is locked or the photo cannot be read. */
    async loadJpeg(
      ref: PhotoRef,
      variant: PhotoVariant,
    ): Promise<Uint8Array | null> {
      const cachedJpeg = variant === 'thumbnail' && getCachedThumbnail(ref);
      if (cachedJpeg) {
        return cachedJpeg;
      }
      const jpeg = await files.readJpeg(ref, variant);
      if (!jpeg || isLocked()) {
        return null;
      }
      if (variant === 'thumbnail') {
        thumbnails.set(getPhotoKey(ref), jpeg);
      }
      return jpeg;
    },
  };
}
