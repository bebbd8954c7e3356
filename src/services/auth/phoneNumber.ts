import { phoneSchema } from '@wardline/protocol';
import {
  type CountryCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js';
import { normalizeDigits } from '../../i18n/normalizeDigits';

export type PhoneInputError =
  'empty' | 'too_short' | 'too_long' | 'unknown_calling_code' | 'invalid';

export type PhoneInputResult =
  | { readonly phoneNumber: PhoneNumber; readonly error?: undefined }
  | { readonly phoneNumber?: undefined; readonly error: PhoneInputError };

function getLengthError(text: string, country: CountryCode): PhoneInputError {
  switch (validatePhoneNumberLength(text, country)) {
    case 'TOO_SHORT':
      return 'too_short';
    case 'TOO_LONG':
      return 'too_long';
    case 'INVALID_COUNTRY':
      return 'unknown_calling_code';
    default:
      return 'invalid';
  }
}

/**
 * `country` applies only to a number without its own calling code. Only the length is validated,
 * because bundled metadata would refuse number ranges that are allocated after a release.
 */
export function parsePhoneInput(
  input: string,
  country: CountryCode,
): PhoneInputResult {
  const text = normalizeDigits(input.normalize('NFKC'))
    .replace(/[\s\p{Cf}\p{Pd}\u2212()[\]./]/gu, '')
    .replace(/^tel:/i, '');
  if (text === '') {
    return { error: 'empty' };
  }
  if (!/^\+?\d+$/.test(text)) {
    return { error: 'invalid' };
  }
  // 00 is tried as `+` first: a country's own international prefix may differ, or be longer, such as 0011.
  const internationalText = text.replace(/^\+?00/, '+');
  const phoneNumber = [internationalText, text]
    .map(candidate => parsePhoneNumberFromString(candidate, country))
    .find(
      candidate =>
        candidate?.isPossible() &&
        phoneSchema.safeParse(candidate.number).success,
    );
  return phoneNumber
    ? { phoneNumber }
    : { error: getLengthError(internationalText, country) };
}

/** Groups an E.164 number with no-break spaces. */
export function formatPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
  ).replace(/ /g, '\u00a0');
}
