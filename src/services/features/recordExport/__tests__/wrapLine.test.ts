import fc from 'fast-check';
import { wrapLine } from '../wrapLine';

const measureText = text => [...text].length;

describe('wrapLine', () => {
  test.each([
    ['', ['']],
    ['Give now 12.5 mg', ['Give now ', '12.5 mg']],
    ['Stop at ≥ 1 000 µg', ['Stop at ', '≥ 1 000 µg']],
    ['Bisoprolol12.5mg', ['Bisoprolol', '12.5mg']],
  ])(
    'keeps a number whole and with its sign and unit: %j',
    (line, expectedRows) => {
      expect(wrapLine(line, 13, measureText)).toEqual(expectedRows);
    },
  );

  test('keeps every character in order and every row within maxWidth', () => {
    const lines = fc.string({
      unit: fc.constantFrom(...'ab12 .,≥-\u00a0😀', '[U+4E2D]'),
      size: 'medium',
    });
    fc.assert(
      fc.property(lines, fc.integer({ min: 1, max: 20 }), (line, maxWidth) => {
        const rows = wrapLine(line, maxWidth, measureText);
        expect(rows.join('')).toBe(line);
        expect(
          rows.filter(row => measureText(row.trimEnd()) > maxWidth),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
