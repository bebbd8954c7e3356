import { parseCodeInput } from '../parseCodeInput';

test.each([
  ['123', '12', '123'],
  ['1', '12', '1'],
  ['12a', '12', '12'],
  ['123 456', '', '123456'],
  ['\u200e123-456\n', '', '123456'],
  ['١٢٣٤٥٦', '', '123456'],
  ['۷۸۹۰۱۲', '', '789012'],
  ['१२३ ４５６', '', '123456'],
  ['𝟣𝟤𝟥𝟺𝟻𝟿', '', '123459'],
  ['Your code is 123456. It expires in 15 minutes.', '', '123456'],
  ['98123 456', '98', '123456'],
  ['1234567', '123456', '123456'],
  ['123456', '12', '123456'],
])('parses %j after %j as %j', (text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode, 6)).toBe(expectedCode);
});
