import { chatsText } from '../chats';
import { formatCount, formatNameList } from '../common';

test('formatCount selects the singular for 1 only', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'photo'))).toEqual([
    '0 photos',
    '1 photo',
    '2 photos',
  ]);
  expect(formatCount(2, 'reply', 'replies')).toBe('2 replies');
});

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

test('a right-to-left name is isolated, unless the message after it is right-to-left too', () => {
  expect(formatNameList(['ليلى', 'Ben'])).toBe('\u200eليلى\u200e and Ben');
  expect(chatsText.formatPreviewWithSender('ليلى', '5 mg')).toBe(
    '\u200eليلى\u200e: 5 mg',
  );
  expect(chatsText.formatPreviewWithSender('ليلى', 'شكرا')).toBe('ليلى: شكرا');
});
