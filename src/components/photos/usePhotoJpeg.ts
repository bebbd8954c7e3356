import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { decodePreview } from '../../services/features/photos/media';
import type { DownloadStatus } from '../../services/messaging/attachments/attachmentDownloader';
import type { FileVariant } from '../../services/messaging/attachments/attachmentFiles';
import {
  type AttachmentRef,
  getAttachmentKey,
  parseAttachmentKey,
} from '../../services/messaging/attachments/attachmentRef';

interface PhotoJpeg {
  /** The best available image: the variant, a cached thumbnail or the tiny preview. Null while the app is locked. */
  readonly jpeg: Uint8Array | null;
  readonly status: DownloadStatus;
  readonly downloadProgress: number | null;
}

/** Decrypts a vault photo in memory. A stored file that cannot be read has the status `failed`. */
export function usePhotoJpeg(
  photoRef: AttachmentRef,
  variant: FileVariant,
): PhotoJpeg {
  const { media, attachments, scheduler } = useSession();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const photoKey = getAttachmentKey(photoRef);
  const ref = useMemo(() => parseAttachmentKey(photoKey), [photoKey]);
  const { preview, status, downloadProgress } = useLiveQuery(
    () => ({
      preview: media.getPhoto(ref)?.preview,
      status: attachments.getDownloadStatus(ref),
      downloadProgress: attachments.getDownloadProgress(ref),
    }),
    [attachments, media, ref],
  );
  const [result, setResult] = useState<{
    ref: AttachmentRef;
    jpeg: Uint8Array | null;
  }>();
  const previewJpeg = useMemo(
    () => (preview ? decodePreview(preview) : null),
    [preview],
  );
  const canLoad = !!preview && status === 'stored' && !isLocked;

  useEffect(() => {
    if (!canLoad) {
      return;
    }
    let isCurrent = true;
    media
      .loadJpeg(ref, variant)
      .catch(scheduler.reportUnexpectedError)
      .then(jpeg => isCurrent && setResult({ ref, jpeg: jpeg ?? null }));
    return () => {
      isCurrent = false;
      setResult(undefined);
    };
  }, [canLoad, media, ref, scheduler, variant]);

  if (!preview || isLocked) {
    return {
      jpeg: null,
      status: preview ? status : 'unavailable',
      downloadProgress,
    };
  }
  // A recycled list cell renders once with its previous photo's result.
  if (canLoad && result?.ref === ref) {
    const { jpeg } = result;
    return { jpeg, status: jpeg ? 'stored' : 'failed', downloadProgress };
  }
  return {
    jpeg: media.getCachedThumbnail(ref) ?? previewJpeg,
    status,
    downloadProgress,
  };
}
