import { concatBytes } from '@wardline/protocol';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION_MARKER = 0xe0;
/** Baseline, extended and progressive. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables and the restart interval. */
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];
const COMMENT_MARKER = 0xfe;
/** Encoders write about 30 at most. Bounds this parser's memory, and the scans that a decoder must process. */
const MAX_SEGMENT_COUNT = 128;

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

interface Segment {
  readonly marker: number;
  /** Starts with the marker. A scan includes its entropy-coded data. */
  readonly bytes: Uint8Array;
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return ((bytes[offset] ?? 0) << 8) | (bytes[offset + 1] ?? 0);
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Skips stuffed zero bytes and the restart markers 0xd0 to 0xd7. */
function findScanEnd(jpeg: Uint8Array, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker !== 0 && (marker & 0xf8) !== 0xd0) {
      return offset;
    }
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
  }
  return jpeg.length;
}

/** A decoder may read any other marker as having no length, or as a frame, and so find a size that this parser does not. */
function isSupportedMarker(marker: number): boolean {
  return (
    (marker & 0xf0) === FIRST_APPLICATION_MARKER ||
    [
      ...FRAME_MARKERS,
      ...TABLE_MARKERS,
      START_OF_SCAN,
      COMMENT_MARKER,
    ].includes(marker)
  );
}

/** The segments between the start and end markers, or null when `jpeg` is malformed or unsupported. */
function parseSegments(jpeg: Uint8Array): Segment[] | null {
  const segments: Segment[] = [];
  let offset = hasJpegSignature(jpeg) ? 2 : jpeg.length;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      return segments;
    }
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    if (!isSupportedMarker(marker) || segments.length === MAX_SEGMENT_COUNT) {
      return null;
    }
    const headerEnd = offset + 2 + readUint16(jpeg, offset + 2);
    const end =
      marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    segments.push({ marker, bytes: jpeg.subarray(offset, end) });
    offset = end;
  }
  return null;
}

/** Removes every application segment (JFIF, EXIF, XMP, ICC, IPTC), every comment and any trailing data. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const segments = parseSegments(jpeg);
  if (!segments) {
    throw new Error(`malformed JPEG: byteCount=${jpeg.length}`);
  }
  return concatBytes(
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    ...segments
      .filter(({ marker }) => marker < FIRST_APPLICATION_MARKER)
      .map(({ bytes }) => bytes),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  );
}

/** Reads only the headers, so that a small file that declares a huge image never reaches a decoder. */
export function isJpegWithinEdge(jpeg: Uint8Array, maxEdge: number): boolean {
  const edges = (parseSegments(jpeg) ?? [])
    .filter(({ marker }) => FRAME_MARKERS.includes(marker))
    .flatMap(({ bytes }) => [readUint16(bytes, 5), readUint16(bytes, 7)]);
  return edges.length === 2 && edges.every(edge => edge > 0 && edge <= maxEdge);
}
