import { formatNameList } from '../formatNameList';

test.each([
  ['', ''],
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and C'],
  ['ABCD', 'A, B, C and 1 other'],
  ['ABCDE', 'A, B, C and 2 others'],
])('formatNameList joins %j as %j', (names, expectedText) => {
  expect(formatNameList([...names])).toBe(expectedText);
});

test('a right-to-left name is isolated', () => {
  expect(formatNameList(['ليلى', 'Ben'])).toBe('\u200eليلى\u200e and Ben');
});
