import { createCipheriv } from 'node:crypto';
import {
  MAX_MEDIA_BYTES,
  MAX_PHOTO_EDGE,
  MAX_PHOTO_PREVIEW_BYTES,
} from '@wardline/protocol';
import sharp from 'sharp';
import { drawEcgPixels } from '../../../../../dev/headless/photos';
import { createMemoryPlatform } from '../../../../../dev/standIns/createMemoryPlatform';
import { jpegImageCodec } from '../../../../../dev/standIns/jpegImageCodec';
import {
  createQuadrantImage,
  inspectImage,
  METADATA_MARKER,
} from '../../../../../test/support/photoFixtures';
import { createScheduler } from '../../../infrastructure/runtime/scheduler';
import { isJpegWithinEdge, stripJpegMetadata } from '../jpegSegments';
import { createPhotoRenderer, ImageDecodeError } from '../photoRenderer';

function createRenderer(overrides = {}) {
  const platform = createMemoryPlatform(overrides);
  return createPhotoRenderer({
    platform,
    scheduler: createScheduler(platform),
  });
}

function createNoise(byteCount, seed) {
  const key = Buffer.alloc(16, seed);
  return createCipheriv('aes-128-ctr', key, key)
    .update(Buffer.alloc(byteCount))
    .map(value => (value & 1) * 255);
}

test('metadata that the platform encoder adds is removed, in a progressive JPEG too', async () => {
  const tagged = await sharp(await createQuadrantImage())
    .keepMetadata()
    .jpeg({ progressive: true })
    .toBuffer();
  const encoded = Buffer.concat([tagged, Buffer.from(METADATA_MARKER)]);
  expect((await inspectImage(encoded)).hasMetadata).toBe(true);
  const renderer = createRenderer({
    imageCodec: { ...jpegImageCodec, encodeJpeg: async () => encoded },
  });

  const { photo, thumbnail } = await renderer.renderDraft(tagged);
  for (const jpeg of [
    photo.jpeg,
    thumbnail,
    await renderer.renderPreview(thumbnail),
  ]) {
    expect(Buffer.from(jpeg).includes(METADATA_MARKER)).toBe(false);
    expect(await inspectImage(jpeg)).toMatchObject({
      hasMetadata: false,
      quadrants: ['red', 'green', 'blue', 'white'],
    });
  }
});

test.each([0, 5, 15])(
  'two JPEGs that differ only under a cover give identical bytes: blockOffset=%d',
  async blockOffset => {
    const size = 256;
    const [left, top, edge] = [96 + blockOffset, 64 + blockOffset, 50];
    const cover = {
      kind: 'cover',
      start: { x: left / size, y: top / size },
      end: { x: (left + edge) / size, y: (top + edge) / size },
    };
    const [first, second] = await Promise.all(
      [1, 2].map(async seed => {
        const { data, ...imageSize } = drawEcgPixels({
          width: size,
          height: size,
        });
        const source = await sharp(data, { raw: { ...imageSize, channels: 4 } })
          .composite([
            {
              input: createNoise(edge * edge * 3, seed),
              raw: { width: edge, height: edge, channels: 3 },
              left,
              top,
            },
          ])
          .jpeg({ quality: 50 })
          .toBuffer();
        return createRenderer().renderDraft(source, [cover]);
      }),
    );
    expect(Buffer.compare(first.source, second.source)).not.toBe(0);
    expect(Buffer.compare(first.photo.jpeg, second.photo.jpeg)).toBe(0);
  },
);

test('a crop that raises the resolution uncovers nothing that a cover hid', async () => {
  const source = await createQuadrantImage({ width: 200, height: 8192 });
  const cover = {
    kind: 'cover',
    start: { x: 0, y: 0.25 },
    end: { x: 1, y: 0.25 },
  };
  const crop = {
    kind: 'crop',
    start: { x: 0, y: 0.242 },
    end: { x: 1, y: 0.258 },
  };
  const renderPhoto = async (...edits) =>
    inspectImage(
      (await createRenderer().renderDraft(source, edits)).photo.jpeg,
    );
  const covered = await renderPhoto(cover);
  expect([0.242, 0.258].map(y => covered.getColorName(0.25, y))).toEqual([
    'black',
    'black',
  ]);
  const cropped = await renderPhoto(cover, crop);
  expect([cropped.width, cropped.height]).toEqual([200, 131]);
  expect(cropped.getMaxValue(0, 0, 1, 1)).toBe(0);
});

test('the least compressible photo and its preview fit their limits', async () => {
  const renderer = createRenderer({
    imageCodec: {
      async decodeImage(_encoded, edge) {
        return {
          width: edge,
          height: edge,
          data: createNoise(edge * edge * 4, 1),
        };
      },
      encodeJpeg: ({ data, ...size }, quality) =>
        sharp(data.subarray(0, (data.length * 3) / 4), {
          raw: { ...size, channels: 3 },
        })
          .jpeg({ quality, chromaSubsampling: '4:4:4', optimiseCoding: false })
          .toBuffer(),
    },
  });
  const { photo } = await renderer.renderDraft(await createQuadrantImage());
  expect([photo.width, photo.height]).toEqual([MAX_PHOTO_EDGE, MAX_PHOTO_EDGE]);
  expect(photo.jpeg.length).toBeLessThan(MAX_MEDIA_BYTES - 1024);
  expect((await renderer.renderPreview(photo.jpeg)).length).toBeLessThan(
    MAX_PHOTO_PREVIEW_BYTES,
  );
});

test('edits return to the event loop when their time slice ends', async () => {
  let timeMs = 0;
  let yieldCount = 0;
  const renderer = createRenderer({
    clock: {
      getMonotonicTimeMs: () => timeMs++,
      yieldToEventLoop: async () => yieldCount++,
    },
  });
  await renderer.renderDraft(await createQuadrantImage(), [{ kind: 'rotate' }]);
  expect(yieldCount).toBe(240 / 16);
});

test.each(['', '%PDF-1.7', '\xff\xd8\xff'])(
  '%j is rejected as an invalid image',
  async text => {
    await expect(
      createRenderer().renderDraft(Buffer.from(text, 'latin1')),
    ).rejects.toBeInstanceOf(ImageDecodeError);
  },
);

test('a truncated JPEG, or one that declares too many pixels, is recognised from its headers', async () => {
  const jpeg = stripJpegMetadata(await createQuadrantImage());
  expect(isJpegWithinEdge(jpeg, 320)).toBe(true);
  expect(isJpegWithinEdge(jpeg, 319)).toBe(false);
  const acceptedLengths = [...jpeg.keys()].filter(length =>
    isJpegWithinEdge(jpeg.subarray(0, length), 320),
  );
  expect(acceptedLengths).toEqual([]);
});

test('no marker hides an oversized frame from the header check', async () => {
  const small = Buffer.from(
    stripJpegMetadata(await createQuadrantImage({ width: 8, height: 8 })),
  );
  const frameOffset = small.indexOf('ffc0', 0, 'hex');
  const oversized = Buffer.from(small);
  oversized.writeUInt16BE(16_000, frameOffset + 7);
  const files = [...Array(256).keys()].flatMap(marker => [
    // The oversized image is the content of a segment.
    Buffer.concat([
      Buffer.of(
        0xff,
        0xd8,
        0xff,
        marker,
        oversized.length >> 8,
        oversized.length,
      ),
      oversized.subarray(2),
      small.subarray(2),
    ]),
    // Its frame has another type.
    Buffer.concat([
      oversized.with(frameOffset + 1, marker).subarray(0, -2),
      small.subarray(2),
    ]),
  ]);
  const decodedWidths = await Promise.all(
    files.map(file =>
      sharp(file, { failOn: 'none' })
        .metadata()
        .then(
          ({ width }) => width,
          () => 0,
        ),
    ),
  );
  const oversizedFiles = files.filter(
    (_file, index) => decodedWidths[index] > 8,
  );
  expect(oversizedFiles.length).toBeGreaterThan(3);
  expect(oversizedFiles.filter(file => isJpegWithinEdge(file, 8))).toHaveLength(
    0,
  );
});

test('a JPEG of millions of empty segments is rejected', async () => {
  const jpeg = await createQuadrantImage();
  const file = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.alloc(9_000_000, 'ffe00002', 'hex'),
    jpeg.subarray(2),
  ]);
  expect(isJpegWithinEdge(file, MAX_PHOTO_EDGE)).toBe(false);
});
