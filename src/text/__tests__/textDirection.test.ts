import { findDirectionMarks } from '../textDirection';

test.each([
  'Hi @ليلى \u200e2.5 mg',
  'Ask ليلى, \u200e.5-1 mg',
  'أعط \u200e250 mg IV الآن',
  'مرحبا Bob \u200f2.5 ملغ',
  'أعط 5 ملغ',
  'Bed 4 ليلى',
  'Case: سرير 12',
  'Hi @ليلى \u200e88%',
  'Ring @ليلى \u200e020 7946 0958',
  'Bed 4 ليلى · \u200e14:30',
])('%j has a mark wherever its order needs one', markedText => {
  const markIndex = markedText.search(/\p{Cf}/u);
  expect([...findDirectionMarks(markedText.replace(/\p{Cf}/u, ''))]).toEqual(
    markIndex === -1 ? [] : [[markIndex, markedText[markIndex]]],
  );
});
