import jpeg from 'jpeg-js';
import type { ImageCodec, ImageRegion, PixelBuffer } from '../../src/platform';
import { getDecodeLayout } from '../../src/platform/native/getDecodeLayout';

const ORIENTATION_TAG = 0x0112;
const TIFF_ENTRY_BYTES = 12;
const TIFF_LITTLE_ENDIAN_MARK = 0x4949;

/** `exifBuffer` is jpeg-js's view of the APP1 segment: one padding byte, then the TIFF header. */
function readOrientation(exifBuffer: Uint8Array): number {
  const view = new DataView(
    exifBuffer.buffer,
    exifBuffer.byteOffset + 1,
    exifBuffer.length - 1,
  );
  const isLittleEndian = view.getUint16(0) === TIFF_LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}

/** Applies an EXIF `orientation` (1 to 8), crops, and scales down by nearest-neighbour sampling. */
function resamplePixels(
  source: PixelBuffer,
  orientation: number,
  maxEdge: number,
  region: ImageRegion | undefined,
): PixelBuffer {
  const isTransposed = orientation >= 5;
  const isSourceXReversed = [2, 3, 7, 8].includes(orientation);
  const isSourceYReversed = [3, 4, 6, 7].includes(orientation);
  const { scaledWidth, scaledHeight, left, top, width, height } =
    getDecodeLayout(
      isTransposed ? { width: source.height, height: source.width } : source,
      maxEdge,
      region,
    );
  const sourcePixels = new Uint32Array(source.data.buffer);
  const pixels = new Uint32Array(width * height).map((_, index) => {
    const xFraction = (left + (index % width) + 0.5) / scaledWidth;
    const yFraction = (top + Math.floor(index / width) + 0.5) / scaledHeight;
    const x = Math.floor((isTransposed ? yFraction : xFraction) * source.width);
    const y = Math.floor(
      (isTransposed ? xFraction : yFraction) * source.height,
    );
    const sourceX = isSourceXReversed ? source.width - 1 - x : x;
    const sourceY = isSourceYReversed ? source.height - 1 - y : y;
    return sourcePixels[sourceY * source.width + sourceX] ?? 0;
  });
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** The codec for Node, which decodes only JPEG and draws nothing. */
export const jpegImageCodec: ImageCodec = {
  async decodeImage(encoded, maxEdge, region) {
    const image: PixelBuffer & { exifBuffer?: Uint8Array } = jpeg.decode(
      encoded,
      { useTArray: true, tolerantDecoding: false },
    );
    return resamplePixels(
      image,
      image.exifBuffer ? readOrientation(image.exifBuffer) : 1,
      maxEdge,
      region,
    );
  },
  encodeJpeg: async ({ width, height, data }, quality) =>
    new Uint8Array(jpeg.encode({ width, height, data }, quality).data),
  ImageView: () => null,
};
