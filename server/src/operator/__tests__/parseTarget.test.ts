import { parseAccountTarget, parsePhone, UsageError } from '../parseTarget';

test.each([
  ['+44 7700 900123', '+447700900123'],
  ['+44 (0)7700 900-123', '+447700900123'],
  ['(+44) 07700.900.123', '+447700900123'],
  ['0044 7700 900123\r\n', '+447700900123'],
  ['\u202a+44\u00a07700\u2011900123\u202c', '+447700900123'],
  ['＋４４７７００９００１２３', '+447700900123'],
  ['+٤٤٧٧٠٠٩٠٠١٢٣', '+447700900123'],
  ['tel:+1-202-555-0123', '+12025550123'],
  ['+39 02 1234 5678', '+390212345678'],
])('%j is %s', (input, phone) => {
  expect(parsePhone(input)).toBe(phone);
  expect(parseAccountTarget(input)).toEqual({ phone });
});

test.each([
  '07700 900123',
  '447700900123',
  '+44 77OO 900123',
  '+447700900123 +447700900124',
  '+44',
])('%j is rejected', input =>
  expect(() => parseAccountTarget(input)).toThrow(UsageError),
);
