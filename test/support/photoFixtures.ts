import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@wardline/protocol';
import sharp from 'sharp';

export const METADATA_MARKER = 'WardlineTestCamera';

/** Quadrants of red, green (top row), blue and white, with GPS tags, an ICC profile and XMP. */
export function createQuadrantImage({
  width = 320,
  height = 240,
  orientation = 1,
  format = 'jpeg' as 'jpeg' | 'png' | 'webp',
} = {}) {
  const quadrants = [255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 255];
  return sharp(Buffer.from(quadrants), {
    raw: { width: 2, height: 2, channels: 3 },
  })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: METADATA_MARKER },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/">${METADATA_MARKER}</x:xmpmeta>`,
    )
    .toFormat(format)
    .toBuffer();
}

/** Decodes with libvips, which is independent of the app's codecs. */
export async function inspectImage(image: Uint8Array) {
  const { format, exif, icc, iptc, xmp, comments } =
    await sharp(image).metadata();
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  /** Takes fractions of the width and height. */
  function getColor(x: number, y: number) {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    return [...data.subarray(offset, offset + 3)];
  }

  function getColorName(x: number, y: number) {
    const bits = getColor(x, y).map(value => Number(value > 127));
    const names = 'black blue green cyan red magenta yellow white'.split(' ');
    return names[parseInt(bits.join(''), 2)];
  }

  return {
    format,
    width,
    height,
    hasMetadata: [exif, icc, iptc, xmp, comments].some(Boolean),
    getColor,
    getColorName,
    /** In row order. */
    quadrants: [0.25, 0.75].flatMap(y =>
      [0.25, 0.75].map(x => getColorName(x, y)),
    ),

    /** The highest channel value in a rectangle given as fractions. */
    getMaxValue(left: number, top: number, right: number, bottom: number) {
      let maxValue = 0;
      for (let y = Math.floor(top * height); y < bottom * height; y++) {
        const [start, end] = [left, right].map(
          x => (y * width + Math.round(x * width)) * 3,
        );
        maxValue = Math.max(maxValue, ...data.subarray(start, end));
      }
      return maxValue;
    },
  };
}

/** The indexes of the values that decode as an image, from their start or from an embedded JPEG signature. */
export async function findDecodableImages(values: readonly Uint8Array[]) {
  const indexes: number[] = [];
  for (const [index, value] of values.entries()) {
    const bytes = Buffer.from(value);
    for (
      let offset = 0;
      offset !== -1 && bytes.length > 0;
      offset = bytes.indexOf('ffd8ff', offset + 1, 'hex')
    ) {
      await sharp(bytes.subarray(offset))
        .metadata()
        .then(
          () => indexes.push(index),
          () => {},
        );
    }
  }
  return indexes;
}

export async function readMediaFiles(mediaDirectory: string) {
  const fileNames = await readdir(mediaDirectory);
  return Promise.all(
    fileNames
      .filter(name => idSchema.safeParse(name).success)
      .map(name => readFile(join(mediaDirectory, name))),
  );
}
