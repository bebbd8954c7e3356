import { encodeUtf8 } from '@wardline/protocol';
import { assertEqual, assertFailure, assertTrue } from './assertions';
import type { Contract } from './contract';
import {
  createQuadrantImage,
  describeQuadrants,
  setOrientationTag,
  UPRIGHT_QUADRANTS,
} from './testImages';

export const imageCodecContract: Contract = [
  {
    title: 'keeps colours, and scales down but never up',
    async run({ imageCodec }) {
      const jpeg = await imageCodec.encodeJpeg(
        createQuadrantImage(200, 100),
        90,
      );
      assertEqual(
        jpeg.slice(0, 2),
        Uint8Array.of(0xff, 0xd8),
        'JPEG signature',
      );
      assertEqual(
        describeQuadrants(await imageCodec.decodeImage(jpeg, 2048)),
        '200x100 RGBW',
      );

      const scaled = await imageCodec.decodeImage(jpeg, 50);
      assertEqual(describeQuadrants(scaled), '50x25 RGBW');
      assertEqual(scaled.data.length, 50 * 25 * 4, 'byte length');
      const alphaOffset = (scaled.channelOrder ?? 'RGBA').indexOf('A');
      assertTrue(
        alphaOffset === -1 || scaled.data[alphaOffset] === 255,
        'the first pixel is opaque',
      );
      assertEqual(
        describeQuadrants(
          await imageCodec.decodeImage(
            await imageCodec.encodeJpeg(scaled, 90),
            50,
          ),
        ),
        '50x25 RGBW',
        'pixels that were encoded in the channel order of the decoder',
      );
    },
  },
  {
    title: 'applies each of the eight orientation tag values',
    async run({ imageCodec }) {
      const jpeg = await imageCodec.encodeJpeg(createQuadrantImage(64, 32), 90);
      for (const [index, expected] of UPRIGHT_QUADRANTS.entries()) {
        const pixels = await imageCodec.decodeImage(
          setOrientationTag(jpeg, index + 1),
          64,
        );
        assertEqual(
          describeQuadrants(pixels),
          expected,
          `orientation ${index + 1}`,
        );
      }
    },
  },
  {
    title: 'crops the upright image before it scales',
    async run({ imageCodec }) {
      // Upright, this is 200x400 BRWG.
      const jpeg = setOrientationTag(
        await imageCodec.encodeJpeg(createQuadrantImage(400, 200), 90),
        6,
      );
      const region = { x: 0.6, y: 0.4, width: 0.2, height: 0.2 };
      const describeCrop = async (maxEdge: number) =>
        describeQuadrants(await imageCodec.decodeImage(jpeg, maxEdge, region));
      assertEqual(await describeCrop(100), '40x80 RRGG');
      assertEqual(await describeCrop(40), '20x40 RRGG');
    },
  },
  {
    title: 'rejects bytes that are not an image',
    run: ({ imageCodec }) =>
      assertFailure(
        () => imageCodec.decodeImage(encodeUtf8('%PDF-1.7'), 64),
        'PDF header',
      ),
  },
];

export const cameraContract: Contract = [
  {
    title: 'reports a granted permission, also when asked again',
    isInteractive: true,
    async run({ camera }) {
      assertEqual(await camera.requestPermission(), 'granted');
      assertEqual(await camera.requestPermission(), 'granted');
    },
  },
];

export const photoPickerContract: Contract = [
  {
    title: 'reports a cancelled selection',
    isInteractive: true,
    async run({ photoPicker, driver }) {
      await driver.preparePhotoSelection(0);
      assertEqual(await photoPicker.pickPhotos(2), { status: 'cancelled' });
    },
  },
  {
    title: 'returns photos that decode after the temporary files are deleted',
    isInteractive: true,
    async run({ photoPicker, imageCodec, driver }) {
      await driver.preparePhotoSelection(2);
      const result = await photoPicker.pickPhotos(2);
      await photoPicker.deleteTemporaryFiles();
      assertTrue(
        result.status === 'picked',
        `status=${result.status} is picked`,
      );
      assertEqual(result.files.length, 2, 'file count');
      for (const file of result.files) {
        const { width, height } = await imageCodec.decodeImage(file, 16);
        assertEqual(Math.max(width, height), 16, 'long edge');
      }
    },
  },
];
