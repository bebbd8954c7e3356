import { formatPhone, parsePhoneInput } from '../phoneNumber';

test.each([
  ['07700 900123', 'GB'],
  ['7700900123', 'GB'],
  ['(07700) 900-123', 'GB'],
  ['07700.900.123\n', 'GB'],
  ['07700/900\u2011123', 'GB'],
  ['44 7700 900123', 'GB'],
  ['+44 (0)7700 900123', 'US'],
  ['(+44) 7700 900123', 'DE'],
  ['0044 7700 900123', 'US'],
  ['+0044 7700 900123', 'US'],
  ['011 44 7700 900123', 'US'],
  ['0011 44 7700 900123', 'AU'],
  ['tel:+44-7700-900123', 'US'],
  ['\u202a+44\u00a07700\u00a0900123\u202c', 'US'],
  ['＋４４ ７７００ ９００１２３', 'JP'],
  ['٠٠٤٤٧٧٠٠٩٠٠١٢٣', 'EG'],
  ['۰۷۷۰۰۹۰۰۱۲۳', 'GB'],
  ['०७७०० ९००१२३', 'GB'],
  ['০৭৭০০৯০০১২৩', 'GB'],
] as const)('%j in %s is +447700900123', (input, country) => {
  expect(parsePhoneInput(input, country).phoneNumber?.number).toBe(
    '+447700900123',
  );
});

test('an Italian number keeps its leading zero', () => {
  expect(parsePhoneInput('02 1234 5678', 'IT').phoneNumber?.number).toBe(
    '+390212345678',
  );
});

test.each([
  [' ', 'empty'],
  ['0770', 'too_short'],
  ['07700 900123 456', 'too_long'],
  ['+999 123 456 789', 'unknown_calling_code'],
  ['07700 9OO123', 'invalid'],
  ['07700 900123 ext 4', 'invalid'],
])('%j is refused as %s', (input, expectedError) => {
  expect(parsePhoneInput(input, 'GB')).toEqual({ error: expectedError });
});

test('formatPhone groups digits without breakable spaces', () => {
  expect(formatPhone('+447700900123')).toBe('+44\u00a07700\u00a0900123');
});
