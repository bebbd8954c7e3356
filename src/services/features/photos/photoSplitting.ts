import { MAX_PHOTO_EDGE } from '@wardline/protocol';
import type { ImageSize } from './jpegSegments';
import type { PhotoEdit } from './photoEdits';

// Lengths are multiples of the photo's short edge.
/** Exceeds the aspect ratio of every camera and of a single screenshot. */
const MIN_SPLIT_LENGTH = 3;
const MAX_PART_LENGTH = 16 / 9;
/** About two lines of text in a screenshot, so that a line at a boundary is whole in one part. */
const OVERLAP_LENGTH = 0.125;

/** True when scaling to `MAX_PHOTO_EDGE` has left few pixels on the short edge. */
export function isPhotoTooLong({ width, height }: ImageSize): boolean {
  const longEdge = Math.max(width, height);
  return (
    longEdge === MAX_PHOTO_EDGE &&
    longEdge >= MIN_SPLIT_LENGTH * Math.min(width, height)
  );
}

/** Equal, overlapping crops along the long edge, from the top or the left. */
export function listSplitCrops(
  { width, height }: ImageSize,
  maxPartCount: number,
): PhotoEdit[] {
  const length = Math.max(width, height) / Math.min(width, height);
  const partCount = Math.min(
    maxPartCount,
    Math.ceil((length - OVERLAP_LENGTH) / (MAX_PART_LENGTH - OVERLAP_LENGTH)),
  );
  const stride = (1 - OVERLAP_LENGTH / length) / partCount;
  const axis = width > height ? 'x' : 'y';
  return Array.from({ length: partCount }, (_value, index) => ({
    kind: 'crop',
    start: { x: 0, y: 0, [axis]: index * stride },
    end: { x: 1, y: 1, [axis]: 1 - (partCount - 1 - index) * stride },
  }));
}
