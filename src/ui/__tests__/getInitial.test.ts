import { getInitial } from '../getInitial';

test.each([
  [' amara Okafor', 'A'],
  ['e\u0301lodie', 'É'],
  ['ßeta', 'S'],
  ['(ICU) nights', 'I'],
  ['🫀 Cardiology', 'C'],
  ['𠮷田', '𠮷'],
  ['\u200fليلى', 'ل'],
  ['🫀', '🫀'],
  [' ', ''],
])('the initial of %j is %j', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
