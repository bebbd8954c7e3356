import { hexToBytes } from '@noble/hashes/utils.js';
import { concatBytes } from '@wardline/protocol';
import type { PixelBuffer } from '../../src/platform';

const COLORS = {
  R: [255, 0, 0],
  G: [0, 255, 0],
  B: [0, 0, 255],
  W: [255, 255, 255],
};
const COLOR_TOLERANCE = 64;

/** Red, green, blue and white quadrants, in row order. */
export function createQuadrantImage(
  width: number,
  height: number,
): PixelBuffer {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y += 1) {
    const [left, right] =
      y < height / 2 ? [COLORS.R, COLORS.G] : [COLORS.B, COLORS.W];
    for (let x = 0; x < width; x += 1) {
      data.set(x < width / 2 ? left : right, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** Returns the size and the colour at the centre of each quadrant, such as `64x32 RGBW`. */
export function describeQuadrants({
  width,
  height,
  data,
  channelOrder = 'RGBA',
}: PixelBuffer): string {
  function getColorName(xFraction: number, yFraction: number) {
    const offset =
      (Math.floor(yFraction * height) * width + Math.floor(xFraction * width)) *
      4;
    const color = Array.from(
      'RGB',
      channel => data[offset + channelOrder.indexOf(channel)],
    );
    const match = Object.entries(COLORS).find(([, channels]) =>
      channels.every(
        (value, index) =>
          Math.abs(value - (color[index] ?? NaN)) < COLOR_TOLERANCE,
      ),
    );
    return match?.[0] ?? '?';
  }
  const names = [0.25, 0.75].flatMap(y =>
    [0.25, 0.75].map(x => getColorName(x, y)),
  );
  return `${width}x${height} ${names.join('')}`;
}

/** Replaces the leading APPn segments of `jpeg` with an EXIF segment that holds only an orientation tag. */
export function setOrientationTag(
  jpeg: Uint8Array,
  tagValue: number,
): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  let offset = 2;
  while ((view.getUint16(offset) & 0xfff0) === 0xffe0) {
    offset += 2 + view.getUint16(offset + 2);
  }
  const segmentHeader = 'ffe10022457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directory = `00010112000300000001000${tagValue}000000000000`;
  return concatBytes(
    jpeg.subarray(0, 2),
    hexToBytes(segmentHeader + tiffHeader + directory),
    jpeg.subarray(offset),
  );
}

/** The upright form of a 64x32 quadrant image with each EXIF orientation tag value, from 1 to 8. */
export const UPRIGHT_QUADRANTS = [
  '64x32 RGBW',
  '64x32 GRWB',
  '64x32 WBGR',
  '64x32 BWRG',
  '32x64 RBGW',
  '32x64 BRWG',
  '32x64 WGBR',
  '32x64 GWRB',
];
