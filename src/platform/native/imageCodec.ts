import { Platform } from 'react-native';
import {
  Images,
  type Image,
  type RawPixelData,
} from 'react-native-nitro-image';
import type { ImageCodec, PixelBuffer } from '../media';
import { getDecodeLayout } from './getDecodeLayout';
import { ImageView } from './ImageView';
import { loadEncodedImage } from './loadEncodedImage';
import { readExifOrientation, UPRIGHT } from './readExifOrientation';
import { toArrayBuffer } from './toArrayBuffer';

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

type TrackImage = (image: Promise<Image>) => Promise<Image>;

/** Frees every tracked bitmap as soon as `operation` settles; each can take tens of megabytes. */
async function runWithImages<Result>(
  operation: (trackImage: TrackImage) => Promise<Result>,
): Promise<Result> {
  const images: Image[] = [];
  try {
    return await operation(async pendingImage => {
      const image = await pendingImage;
      images.push(image);
      return image;
    });
  } finally {
    images.forEach(image => image.dispose());
  }
}

function toPixelBuffer({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): PixelBuffer {
  if (
    pixelFormat === 'RGB' ||
    pixelFormat === 'BGR' ||
    pixelFormat === 'unknown' ||
    buffer.byteLength !== width * height * 4
  ) {
    throw new Error(
      `unsupported pixel layout: pixelFormat=${pixelFormat} width=${width} height=${height} byteLength=${buffer.byteLength}`,
    );
  }
  const data = new Uint8Array(buffer);
  return { width, height, data, channelOrder: pixelFormat };
}

export const imageCodec: ImageCodec = {
  ImageView,

  decodeImage: (encoded, maxEdge, region) =>
    runWithImages(async trackImage => {
      // iOS applies the orientation tag while resizing. Android's decoder ignores it; its picker converts HEIC to JPEG.
      const { rotationDegrees, isMirrored } =
        Platform.OS === 'android' ? readExifOrientation(encoded) : UPRIGHT;
      const isTransposed = rotationDegrees % 180 !== 0;
      let image = await trackImage(loadEncodedImage(encoded));
      const { scaledWidth, scaledHeight, left, top, width, height } =
        getDecodeLayout(
          isTransposed ? { width: image.height, height: image.width } : image,
          maxEdge,
          region,
        );
      image = await trackImage(
        isTransposed
          ? image.resizeAsync(scaledHeight, scaledWidth)
          : image.resizeAsync(scaledWidth, scaledHeight),
      );
      if (rotationDegrees !== 0) {
        image = await trackImage(image.rotateAsync(rotationDegrees));
      }
      if (isMirrored) {
        image = await trackImage(image.mirrorHorizontallyAsync());
      }
      // `cropAsync` ignores the orientation tag on both systems, so it runs on the upright image.
      image = await trackImage(
        image.cropAsync(left, top, left + width, top + height),
      );

      // Transparent pixels would become black in a JPEG, and hide black text or traces.
      const background = await trackImage(
        Images.createBlankImageAsync(width, height, true, WHITE),
      );
      image = await trackImage(
        background.renderIntoAsync(image, 0, 0, width, height),
      );
      return toPixelBuffer(await image.toRawPixelDataAsync());
    }),

  encodeJpeg: ({ width, height, data, channelOrder = 'RGBA' }, quality) =>
    runWithImages(async trackImage => {
      const image = await trackImage(
        Images.loadFromRawPixelDataAsync({
          buffer: toArrayBuffer(data),
          width,
          height,
          pixelFormat: channelOrder,
        }),
      );
      const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
      return new Uint8Array(buffer);
    }),
};
