import fc from 'fast-check';
import { getDecodeLayout } from '../../../../platform/native/getDecodeLayout';
import {
  adjustSelection,
  DEFAULT_SELECTION,
  enlargeToMinimumCrop,
} from '../editorTools';
import { getRetainedRegion } from '../photoEdits';
import { applyEdits, flattenAlpha } from '../pixelOperations';

function runTask(task) {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

function createImage(width, height, getColor = (x, y) => [x, y, 7]) {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    data.set([...color, 255], index * 4);
  }
  return { width, height, data, channelOrder: 'RGBA' };
}

function editImage(image, ...edits) {
  const { left, top, width, height } = getDecodeLayout(
    image,
    Infinity,
    getRetainedRegion(edits),
  );
  const cropped = createImage(width, height, (x, y) =>
    getPixel(image, left + x, top + y),
  );
  return runTask(applyEdits(cropped, edits));
}

const getPixel = ({ width, data }, x, y) => [
  ...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];
const createSpan = (startX, startY, endX, endY) => ({
  start: { x: startX, y: startY },
  end: { x: endX, y: endY },
});
const ROTATE = { kind: 'rotate' };

test('a rotation is clockwise, and four restore the image', () => {
  const image = createImage(5, 3);
  const rotated = editImage(image, ROTATE);
  expect([rotated.width, rotated.height]).toEqual([3, 5]);
  expect(getPixel(rotated, 0, 0)).toEqual([0, 2, 7]);
  expect(getPixel(rotated, 2, 4)).toEqual([4, 0, 7]);
  expect(editImage(image, ROTATE, ROTATE, ROTATE, ROTATE)).toEqual(image);
});

test('a crop keeps the selected pixels, whichever way it was dragged', () => {
  const cropped = editImage(createImage(8, 8), {
    kind: 'crop',
    ...createSpan(0.75, 1, 0.25, 0.5),
  });
  expect(cropped).toEqual(createImage(4, 4, (x, y) => [x + 2, y + 4, 7]));
});

test('pixelation replaces each cell with its mean and leaves other pixels unchanged', () => {
  const image = createImage(48, 48, x => [(x % 2) * 200, 0, 0]);
  const result = editImage(image, {
    kind: 'pixelate',
    ...createSpan(0, 0, 0.5, 1),
  });
  expect(result).toEqual(
    createImage(48, 48, x => [x < 24 ? 100 : (x % 2) * 200, 0, 0]),
  );
});

test('an earlier pixelation leaks no pixel that a cover hides', () => {
  const [first, second] = [0, 255].map(secretValue =>
    editImage(
      createImage(600, 600, (x, y) => [
        x >= 100 && x < 130 && y >= 300 && y < 330 ? secretValue : 90,
        90,
        90,
      ]),
      { kind: 'pixelate', ...createSpan(0, 0, 1, 1) },
      { kind: 'crop', ...createSpan(0, 0.5, 0.5, 1) },
      ROTATE,
      { kind: 'cover', ...createSpan(0.9, 100 / 300, 1, 130 / 300) },
    ),
  );
  expect(Buffer.compare(first.data, second.data)).toBe(0);
  expect(getPixel(first, 50, 50)).toEqual([90, 90, 90]);
});

test.each([
  { kind: 'cover', ...createSpan(0.1, 0.1, 0.2, 0.2) },
  { kind: 'cover', ...createSpan(0.4, 0.4, 0.6, 0.6) },
  { kind: 'pixelate', ...createSpan(0, 0, 0.75, 0.75) },
  { kind: 'arrow', color: '#FFD60A', ...createSpan(0.11, 0.21, 0.61, 0.61) },
])('a later crop shows the pixels that this edit produced: %j', edit => {
  const image = createImage(192, 256);
  const laterEdits = [
    ROTATE,
    { kind: 'crop', ...createSpan(0.25, 0.5, 0.625, 1) },
  ];
  expect(
    Buffer.compare(
      editImage(image, edit, ...laterEdits).data,
      editImage(editImage(image, edit), ...laterEdits).data,
    ),
  ).toBe(0);
});

test.each([
  [[0.75, 0.5, 0.25, 0.5], 256, [0.25, 0.375, 0.75, 0.625]],
  [[1, 0, 1, 0], 256, [0.75, 0, 1, 0.25]],
  [[0.5, 0.5, 0.6, 0.6], 32, [0, 0, 1, 1]],
])(
  'the crop %j of %d pixels is enlarged to %j',
  (corners, edge, expectedCorners) => {
    expect(
      enlargeToMinimumCrop(createSpan(...corners), {
        width: edge,
        height: edge,
      }),
    ).toEqual(createSpan(...expectedCorners));
  },
);

test('an arrow has its head at the end of the drag', () => {
  const result = editImage(
    createImage(400, 400, () => [0, 0, 0]),
    { kind: 'arrow', color: '#FFD60A', ...createSpan(0.25, 0.5, 0.75, 0.5) },
  );
  expect(getPixel(result, 200, 200)).toEqual([255, 214, 10]);
  expect(getPixel(result, 288, 207)).toEqual([255, 214, 10]);
  expect(getPixel(result, 112, 207)).toEqual([0, 0, 0]);
});

test('a mark on one edge does not wrap to the opposite edge', () => {
  const { start, end } = createSpan(0, 0, 0, 1);
  const result = editImage(
    createImage(400, 50, () => [0, 0, 0]),
    { kind: 'freehand', color: '#FFFFFF', points: [start, end] },
  );
  expect(getPixel(result, 0, 25)).toEqual([255, 255, 255]);
  expect(getPixel(result, 399, 25)).toEqual([0, 0, 0]);
});

test('any sequence of edits gives an opaque image and leaves the source unchanged', async () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: fraction, y: fraction });
  const edit = fc.record({
    kind: fc.constantFrom(
      'rotate',
      'crop',
      'cover',
      'pixelate',
      'arrow',
      'freehand',
    ),
    start: point,
    end: point,
    points: fc.array(point, { maxLength: 4 }),
    color: fc.constant('#0A84FF'),
  });
  const image = createImage(31, 17);
  await fc.assert(
    fc.property(fc.array(edit, { maxLength: 6 }), edits => {
      const { width, height, data } = editImage(image, ...edits);
      expect(data.length).toBe(width * height * 4);
      expect(data.length).toBeGreaterThan(0);
      expect(data.every((value, index) => index % 4 < 3 || value === 255)).toBe(
        true,
      );
    }),
    { seed: 5 },
  );
  runTask(applyEdits(image, [{ kind: 'cover', ...createSpan(0, 0, 1, 1) }]));
  expect(image).toEqual(createImage(31, 17));
});

test('transparent pixels become white, whatever colour they hide', () => {
  const data = Uint8Array.of(9, 9, 9, 0, 0, 0, 0, 51, 1, 2, 3, 255);
  runTask(flattenAlpha({ width: 3, height: 1, data }));
  expect([...data]).toEqual([
    255, 255, 255, 255, 204, 204, 204, 255, 1, 2, 3, 255,
  ]);
});

test.each(['BGRA', 'ARGB', 'ABGR', 'RGBX', 'XBGR'])(
  'channelOrder=%s gives the same colours as RGBA',
  channelOrder => {
    const reorderChannels = image => ({
      ...image,
      channelOrder,
      data: image.data.map((_, offset) => {
        const channel = channelOrder[offset % 4].replace('X', 'A');
        return image.data[offset - (offset % 4) + 'RGBA'.indexOf(channel)];
      }),
    });
    function renderImage(image) {
      runTask(flattenAlpha(image));
      return runTask(
        applyEdits(image, [
          { kind: 'pixelate', ...createSpan(0, 0, 0.5, 0.5) },
          { kind: 'arrow', color: '#e02010', ...createSpan(0, 1, 1, 0) },
          { kind: 'cover', ...createSpan(0.9, 0.9, 1, 1) },
          ROTATE,
        ]),
      );
    }
    const image = createImage(96, 64);
    image.data[95 * 4 + 3] = channelOrder.includes('A') ? 51 : 255;
    expect(renderImage(reorderChannels(image))).toEqual(
      reorderChannels(renderImage(image)),
    );
  },
);

test('a selection that is moved with buttons stops at the edge and keeps its size', () => {
  let selection = DEFAULT_SELECTION;
  for (let stepIndex = 0; stepIndex < 20; stepIndex++) {
    selection = adjustSelection(selection, 'move', { x: -1, y: 0 });
  }
  expect(selection.start).toEqual({ x: 0, y: 0.4 });
  expect(selection.end.x).toBeCloseTo(0.4);
});
