import { phoneSchema } from '@wardline/protocol';
import {
  type CountryCode,
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { normalizeDigits } from '../../../text/normalizeDigits';

type PhoneInputError =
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
    default: {
      const phoneNumber = parsePhoneNumberFromString(text, country);
      return (phoneNumber && findDigitCountError(phoneNumber)) ?? 'invalid';
    }
  }
}

/**
 * Finds a missing or extra digit in a number whose length only another kind of number in its country has.
 * An unknown number of a mobile's length passes, because its range may have been allocated after this release.
 */
function findDigitCountError(
  phoneNumber: PhoneNumber,
): PhoneInputError | undefined {
  const { number, nationalNumber, countryCallingCode } = phoneNumber;
  const [mainCountry] =
    metadata.country_calling_codes[countryCallingCode] ?? [];
  if (phoneNumber.isValid() || !mainCountry) {
    return undefined;
  }
  if (nationalNumber.length < mobileExamples[mainCountry].length) {
    return 'too_short';
  }
  return parsePhoneNumberFromString(number.slice(0, -1))?.getType() === 'MOBILE'
    ? 'too_long'
    : undefined;
}

/** Whether `digits` begin with the calling code of `country`, rather than being a national number that starts alike. */
function hasCallingCode(digits: string, country: CountryCode): boolean {
  return (
    digits.startsWith(getCountryCallingCode(country)) &&
    isValidPhoneNumber(`+${digits}`) &&
    parsePhoneNumberFromString(digits, country)?.getType() !== 'MOBILE'
  );
}

/** `country` applies only to a number without its own calling code. */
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
  const internationalText = hasCallingCode(text, country)
    ? `+${text}`
    : text.replace(/^\+?00/, '+');
  const phoneNumber = [internationalText, text]
    .map(candidate => parsePhoneNumberFromString(candidate, country))
    .find(
      candidate =>
        candidate?.isPossible() &&
        phoneSchema.safeParse(candidate.number).success,
    );
  if (!phoneNumber) {
    return { error: getLengthError(internationalText, country) };
  }
  const error = findDigitCountError(phoneNumber);
  return error ? { error } : { phoneNumber };
}

/** Groups an E.164 number with no-break spaces. */
export function formatPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
  ).replace(/ /g, '\u00a0');
}
