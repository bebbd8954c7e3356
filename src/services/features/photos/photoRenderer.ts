import { MAX_MEDIA_BYTES, MAX_PHOTO_EDGE } from '@wardline/protocol';
import type { ImageRegion, PixelBuffer } from '../../../platform';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import {
  hasJpegSignature,
  type ImageSize,
  stripJpegMetadata,
} from './jpegSegments';
import { getRetainedRegion, type PhotoEdit } from './photoEdits';
import { applyEdits, flattenAlpha } from './pixelOperations';

const PHOTO_QUALITY = 88;
/** For scaled copies, and for a photo that would exceed `MAX_JPEG_BYTES`. Even noise fits at this quality. */
const REDUCED_QUALITY = 70;
/** Reserves bytes for the encryption's header and tag. */
const MAX_JPEG_BYTES = MAX_MEDIA_BYTES - 1024;
const THUMBNAIL_EDGE = 512;
const PREVIEW_EDGE = 24;

/** An upright JPEG without metadata, within `MAX_PHOTO_EDGE`. */
export interface EncodedPhoto extends ImageSize {
  readonly jpeg: Uint8Array;
  readonly hasConsent?: boolean;
}

/** Exists only in memory. Only `photo`, the result of the edits, is ever stored or sent. */
export interface PhotoDraft {
  readonly source: Uint8Array;
  readonly edits: readonly PhotoEdit[];
  readonly photo: EncodedPhoto;
  readonly thumbnail: Uint8Array;
}

/** Returns `draft` itself when it has that value already. */
export function applyConsent(
  draft: PhotoDraft,
  hasConsent = false,
): PhotoDraft {
  return !!draft.photo.hasConsent === hasConsent
    ? draft
    : { ...draft, photo: { ...draft.photo, hasConsent } };
}

export class ImageDecodeError extends Error {
  override readonly name = 'ImageDecodeError';

  constructor(byteCount: number) {
    super(`data is not a decodable image: byteCount=${byteCount}`);
  }
}

export function createPhotoRenderer({
  platform: { imageCodec },
  scheduler,
}: Pick<SessionContext, 'platform' | 'scheduler'>) {
  const decodeImage = (
    encoded: Uint8Array,
    maxEdge: number,
    region?: ImageRegion,
  ) =>
    imageCodec.decodeImage(encoded, maxEdge, region).catch(() => {
      throw new ImageDecodeError(encoded.length);
    });

  const encodeJpeg = async (pixels: PixelBuffer, quality: number) =>
    stripJpegMetadata(await imageCodec.encodeJpeg(pixels, quality));

  const scaleJpeg = async (jpeg: Uint8Array, maxEdge: number) =>
    encodeJpeg(await decodeImage(jpeg, maxEdge), REDUCED_QUALITY);

  return {
    /** Always starts from `source`, so edits and undo add no generation loss. Rejects with an `ImageDecodeError`. */
    async renderDraft(
      source: Uint8Array,
      edits: readonly PhotoEdit[] = [],
    ): Promise<PhotoDraft> {
      const original = await decodeImage(
        source,
        MAX_PHOTO_EDGE,
        getRetainedRegion(edits),
      );
      if (!hasJpegSignature(source)) {
        await scheduler.runInTimeSlices(flattenAlpha(original));
      }
      const pixels = await scheduler.runInTimeSlices(
        applyEdits(original, edits),
      );
      const { width, height } = pixels;
      let jpeg = await encodeJpeg(pixels, PHOTO_QUALITY);
      if (jpeg.length > MAX_JPEG_BYTES) {
        jpeg = await encodeJpeg(pixels, REDUCED_QUALITY);
      }
      const thumbnail = await scaleJpeg(jpeg, THUMBNAIL_EDGE);
      return { source, edits, thumbnail, photo: { jpeg, width, height } };
    },

    renderThumbnail: (jpeg: Uint8Array) => scaleJpeg(jpeg, THUMBNAIL_EDGE),
    renderPreview: (jpeg: Uint8Array) => scaleJpeg(jpeg, PREVIEW_EDGE),
  };
}
