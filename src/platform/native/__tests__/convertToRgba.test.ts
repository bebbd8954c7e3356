import { convertToRgba } from '../convertToRgba';

const CHANNEL_VALUES = { R: 200, G: 130, B: 7, A: 255, X: 0 };

function createRawPixels(pixelFormat) {
  const bytes = Uint8Array.from(
    pixelFormat.repeat(2),
    channel => CHANNEL_VALUES[channel],
  );
  return { buffer: bytes.buffer, width: 2, height: 1, pixelFormat };
}

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'BGRX', 'XRGB', 'XBGR'])(
  'converts %s',
  pixelFormat => {
    expect([...convertToRgba(createRawPixels(pixelFormat)).data]).toEqual([
      200, 130, 7, 255, 200, 130, 7, 255,
    ]);
  },
);

test.each([
  createRawPixels('RGB'),
  { ...createRawPixels('RGBA'), pixelFormat: 'unknown' },
  { ...createRawPixels('RGBA'), width: 1 },
])('rejects pixelFormat=$pixelFormat width=$width', rawPixels => {
  expect(() => convertToRgba(rawPixels)).toThrow('unsupported pixel layout');
});
