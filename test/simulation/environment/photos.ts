import { randomBytes } from 'node:crypto';
import { concatBytes } from '@wardline/protocol';
import jpeg from 'jpeg-js';
import { jpegImageCodec } from '../../../dev/standIns/jpegImageCodec';
import type { ImageCodec } from '../../../src/platform';
import type { EncodedPhoto } from '../../../src/services/features/photos/photoRenderer';

const PHOTO_SIZE = { width: 8, height: 8 };
const BLANK_JPEG = new Uint8Array(
  jpeg.encode({
    ...PHOTO_SIZE,
    data: new Uint8Array(PHOTO_SIZE.width * PHOTO_SIZE.height * 4),
  }).data,
);
const START_MARKER_BYTES = 2;
const COMMENT_MARKER = Uint8Array.of(0xff, 0xfe);

/** All photos have the same pixels, so no thumbnail needs the slow JavaScript encoder. */
export const blankImageCodec: ImageCodec = {
  ...jpegImageCodec,
  encodeJpeg: async () => BLANK_JPEG,
};

/** A JPEG that a comment segment of `commentByteCount` random bytes makes unique. */
export function createUniquePhoto(commentByteCount: number): EncodedPhoto {
  const comment = randomBytes(commentByteCount);
  comment.writeUInt16BE(commentByteCount);
  return {
    ...PHOTO_SIZE,
    jpeg: concatBytes(
      BLANK_JPEG.subarray(0, START_MARKER_BYTES),
      COMMENT_MARKER,
      comment,
      BLANK_JPEG.subarray(START_MARKER_BYTES),
    ),
  };
}
