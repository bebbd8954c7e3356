const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const EXIF_HEADER_BYTES = 6;
const PNG_SIGNATURE = 0x89504e47;
const PNG_HEADER_BYTES = 8;
const PNG_EXIF_CHUNK_TYPE = 0x65584966;
const WEBP_SIGNATURE = 0x57454250;
const WEBP_HEADER_BYTES = 12;
const WEBP_EXIF_CHUNK_TYPE = 0x45584946;
const CHUNK_HEADER_BYTES = 8;
const TIFF_LITTLE_ENDIAN_MARK = 0x4949;
const TIFF_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** The transform that makes stored pixels upright: a clockwise rotation, then a horizontal mirror. */
export interface Orientation {
  readonly rotationDegrees: 0 | 90 | 180 | 270;
  readonly isMirrored: boolean;
}

export const UPRIGHT: Orientation = { rotationDegrees: 0, isMirrored: false };

const ORIENTATION_BY_TAG_VALUE: Partial<Record<number, Orientation>> = {
  2: { rotationDegrees: 0, isMirrored: true },
  3: { rotationDegrees: 180, isMirrored: false },
  4: { rotationDegrees: 180, isMirrored: true },
  5: { rotationDegrees: 90, isMirrored: true },
  6: { rotationDegrees: 90, isMirrored: false },
  7: { rotationDegrees: 270, isMirrored: true },
  8: { rotationDegrees: 270, isMirrored: false },
};

function readTiffOrientation(view: DataView, tiffOffset: number): Orientation {
  const isLittleEndian = view.getUint16(tiffOffset) === TIFF_LITTLE_ENDIAN_MARK;
  const readUint16 = (offset: number) => view.getUint16(offset, isLittleEndian);
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  for (let index = 0; index < readUint16(directoryOffset); index += 1) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (readUint16(entryOffset) === ORIENTATION_TAG) {
      return ORIENTATION_BY_TAG_VALUE[readUint16(entryOffset + 8)] ?? UPRIGHT;
    }
  }
  return UPRIGHT;
}

function findJpegTiffOffset(view: DataView): number | null {
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    if (
      view.getUint16(offset) === APP1_MARKER &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return offset + 4 + EXIF_HEADER_BYTES;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** A chunk is its data length, its type, the data and a checksum. */
function findPngTiffOffset(view: DataView): number | null {
  let offset = PNG_HEADER_BYTES;
  while (offset < view.byteLength) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    if (view.getUint32(offset + 4) === PNG_EXIF_CHUNK_TYPE) {
      return dataOffset;
    }
    offset = dataOffset + view.getUint32(offset) + 4;
  }
  return null;
}

/** A chunk is its type, its data length and the data, padded to an even length. */
function findWebpTiffOffset(view: DataView): number | null {
  let offset = WEBP_HEADER_BYTES;
  while (offset < view.byteLength) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    if (view.getUint32(offset) === WEBP_EXIF_CHUNK_TYPE) {
      // Some encoders keep the header that precedes the TIFF structure in a JPEG.
      const hasExifHeader = view.getUint32(dataOffset) === EXIF_SIGNATURE;
      return dataOffset + (hasExifHeader ? EXIF_HEADER_BYTES : 0);
    }
    const dataLength = view.getUint32(offset + 4, true);
    offset = dataOffset + dataLength + (dataLength % 2);
  }
  return null;
}

function findTiffOffset(view: DataView): number | null {
  if (view.getUint16(0) === START_OF_IMAGE) {
    return findJpegTiffOffset(view);
  }
  if (view.getUint32(0) === PNG_SIGNATURE) {
    return findPngTiffOffset(view);
  }
  return view.getUint32(8) === WEBP_SIGNATURE ? findWebpTiffOffset(view) : null;
}

/** Returns `UPRIGHT` unless `encoded` is a JPEG, PNG or WebP file with a valid EXIF orientation tag. */
export function readExifOrientation(encoded: Uint8Array): Orientation {
  const view = new DataView(encoded.buffer, encoded.byteOffset, encoded.length);
  try {
    const tiffOffset = findTiffOffset(view);
    return tiffOffset === null
      ? UPRIGHT
      : readTiffOrientation(view, tiffOffset);
  } catch {
    // DataView throws when a length or offset points past the end of the file.
    return UPRIGHT;
  }
}
