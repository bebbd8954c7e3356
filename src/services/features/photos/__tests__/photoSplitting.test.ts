import { isPhotoTooLong, listSplitCrops } from '../photoSplitting';

test.each([
  [184, 2048, true],
  [2048, 400, true],
  [878, 2048, false],
  [1200, 200, false],
])('isPhotoTooLong(%d x %d) is %s', (width, height, expected) => {
  expect(isPhotoTooLong({ width, height })).toBe(expected);
});

test.each([
  [{ width: 184, height: 2048 }, 10, 7, 'y'],
  [{ width: 184, height: 2048 }, 3, 3, 'y'],
  [{ width: 2048, height: 400 }, 10, 4, 'x'],
])(
  '%j with maxPartCount=%d gives %d overlapping parts that omit nothing',
  (size, maxPartCount, expectedCount, axis) => {
    const crops = listSplitCrops(size, maxPartCount);
    expect(crops).toHaveLength(expectedCount);
    expect([crops[0].start, crops.at(-1).end]).toEqual([
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ]);
    crops
      .slice(1)
      .forEach(({ start }, index) =>
        expect((crops[index].end[axis] - start[axis]) * 2048).toBeCloseTo(
          Math.min(size.width, size.height) / 8,
        ),
      );
  },
);
