import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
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

test.each([
  ['4915123456789', 'DE', '+4915123456789'],
  ['49 30 123456', 'DE', '+4930123456'],
  ['436641234567', 'AT', '+436641234567'],
  // National numbers that begin with the digits of their calling code.
  ['0491 5123456', 'DE', '+494915123456'],
  ['393 123 4567', 'IT', '+393931234567'],
  ['91987 65432', 'IN', '+919198765432'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['016977 2345', 'GB', '+44169772345'],
] as const)('%j in %s is %s', (input, country, expectedPhone) => {
  expect(parsePhoneInput(input, country).phoneNumber?.number).toBe(
    expectedPhone,
  );
});

test("every country's example number parses with or without its calling code", () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples)!;
    for (const input of [
      example.formatNational(),
      example.number,
      example.number.slice(1),
    ]) {
      expect(parsePhoneInput(input, country).phoneNumber?.number).toBe(
        example.number,
      );
    }
  }
});

test.each([
  [' ', 'empty'],
  ['0770', 'too_short'],
  ['07700 90010', 'too_short'],
  ['07700 9001', 'too_short'],
  ['020 7946 001', 'too_short'],
  ['+49 151 2345678', 'too_short'],
  ['+49 151 234567890', 'too_long'],
  ['07700 900123 456', 'too_long'],
  ['+999 123 456 789', 'unknown_calling_code'],
  ['07700 9OO123', 'invalid'],
  ['07700 900123 ext 4', 'invalid'],
])('%j is rejected as %s', (input, expectedError) => {
  expect(parsePhoneInput(input, 'GB')).toEqual({ error: expectedError });
});

test('formatPhone groups digits without breakable spaces', () => {
  expect(formatPhone('+447700900123')).toBe('+44\u00a07700\u00a0900123');
});
