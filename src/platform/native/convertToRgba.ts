import type { RawPixelData } from 'react-native-nitro-image';
import type { PixelBuffer } from '../media';

const OPAQUE_ALPHA = 0xff000000;

/** Reorders the channels of opaque pixels in place. `pixelFormat` names them in memory order. */
export function convertToRgba({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): PixelBuffer {
  if (pixelFormat.length !== 4 || buffer.byteLength !== width * height * 4) {
    throw new Error(
      `unsupported pixel layout: pixelFormat=${pixelFormat} width=${width} height=${height} byteLength=${buffer.byteLength}`,
    );
  }
  if (pixelFormat !== 'RGBA') {
    // Every supported processor is little-endian, so the first byte is the lowest of its word.
    const redShift = pixelFormat.indexOf('R') * 8;
    const greenShift = pixelFormat.indexOf('G') * 8;
    const blueShift = pixelFormat.indexOf('B') * 8;
    const pixels = new Uint32Array(buffer);
    for (let index = width * height - 1; index >= 0; index -= 1) {
      const pixel = pixels[index] ?? 0;
      pixels[index] =
        OPAQUE_ALPHA |
        (((pixel >>> blueShift) & 0xff) << 16) |
        (((pixel >>> greenShift) & 0xff) << 8) |
        ((pixel >>> redShift) & 0xff);
    }
  }
  return { width, height, data: new Uint8Array(buffer) };
}
