import fc from 'fast-check';
import sharp from 'sharp';
import {
  createQuadrantImage,
  setOrientationTag,
  UPRIGHT_QUADRANTS,
} from '../../../../dev/contracts/testImages';
import { jpegImageCodec } from '../../../../dev/standIns/jpegImageCodec';
import { readExifOrientation, UPRIGHT } from '../readExifOrientation';

const encodeTestJpeg = () =>
  jpegImageCodec.encodeJpeg(createQuadrantImage(64, 32), 90);

function transformQuadrants({ rotationDegrees, isMirrored }) {
  const permuteText = (text, indices) =>
    indices.map(index => text[index]).join('');
  let quadrants = 'RGBW';
  for (let degrees = 0; degrees < rotationDegrees; degrees += 90) {
    quadrants = permuteText(quadrants, [2, 0, 3, 1]);
  }
  return isMirrored ? permuteText(quadrants, [1, 0, 3, 2]) : quadrants;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the transform for tag value %i makes the image upright',
  async tagValue => {
    const orientation = readExifOrientation(
      setOrientationTag(await encodeTestJpeg(), tagValue),
    );
    expect(transformQuadrants(orientation)).toBe(
      UPRIGHT_QUADRANTS[tagValue - 1].slice(-4),
    );
  },
);

test('reads a little-endian tag that follows other segments and entries', () => {
  const jpeg = Buffer.from(
    [
      'ffd8',
      'ffe00006 4a464946',
      'ffe10006 68747470',
      'ffe1002e 457869660000 49492a0008000000 0200',
      '0001 0300 01000000 40000000',
      '1201 0300 01000000 06000000',
      '00000000 ffda',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  expect(readExifOrientation(jpeg)).toEqual({
    rotationDegrees: 90,
    isMirrored: false,
  });
});

test.each(['jpeg', 'png', 'webp'])(
  'reads the tag of a %s file',
  async format => {
    const image = sharp(Buffer.from(await encodeTestJpeg())).toFormat(format);
    expect(readExifOrientation(await image.toBuffer())).toBe(UPRIGHT);
    expect(
      readExifOrientation(
        await image.withMetadata({ orientation: 7 }).toBuffer(),
      ),
    ).toEqual({ rotationDegrees: 270, isMirrored: true });
  },
);

test('treats untagged, truncated and arbitrary bytes as upright', async () => {
  const jpeg = await encodeTestJpeg();
  expect(readExifOrientation(jpeg)).toBe(UPRIGHT);
  expect(readExifOrientation(setOrientationTag(jpeg, 9))).toBe(UPRIGHT);
  expect(readExifOrientation(setOrientationTag(jpeg, 6).slice(0, 25))).toBe(
    UPRIGHT,
  );
  await fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), bytes => {
      expect(readExifOrientation(Uint8Array.of(0xff, 0xd8, ...bytes))).toBe(
        UPRIGHT,
      );
    }),
    { seed: 1 },
  );
});
