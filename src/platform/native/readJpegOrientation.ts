const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const TIFF_HEADER_OFFSET = 10;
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

/** Returns `UPRIGHT` when `encoded` is not a JPEG or has no valid EXIF orientation tag. */
export function readJpegOrientation(encoded: Uint8Array): Orientation {
  const view = new DataView(encoded.buffer, encoded.byteOffset, encoded.length);
  try {
    if (view.getUint16(0) !== START_OF_IMAGE) {
      return UPRIGHT;
    }
    let offset = 2;
    while (view.getUint16(offset) !== START_OF_SCAN) {
      if (
        view.getUint16(offset) === APP1_MARKER &&
        view.getUint32(offset + 4) === EXIF_SIGNATURE
      ) {
        return readTiffOrientation(view, offset + TIFF_HEADER_OFFSET);
      }
      offset += 2 + view.getUint16(offset + 2);
    }
    return UPRIGHT;
  } catch {
    // DataView throws when a length or offset points past the end of the file.
    return UPRIGHT;
  }
}
