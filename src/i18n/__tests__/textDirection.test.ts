import { findQuantityMarks } from '../textDirection';

test.each([
  'Hi @ليلى \u200e2.5 mg',
  'Ask ليلى, \u200e.5-1 mg',
  'أعط \u200e250 mg IV الآن',
  'مرحبا Bob \u200f2.5 ملغ',
  'أعط 5 ملغ',
  'Bed 4 ليلى',
  'Case: سرير 12 · Ward A',
])('%j has a mark wherever a number needs one', markedText => {
  const markIndex = markedText.search(/\p{Cf}/u);
  expect([...findQuantityMarks(markedText.replace(/\p{Cf}/u, ''))]).toEqual(
    markIndex === -1 ? [] : [[markIndex, markedText[markIndex]]],
  );
});
