import {
  type CountryCode,
  isPossiblePhoneNumber,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import {
  findCanonicalPhone,
  removePhonePunctuation,
} from '../users/canonicalPhone';

/** Undoes a spreadsheet's number formats, unless they have dropped digits. */
function removeNumberFormat(cell: string): string {
  const [, leadingDigit, fraction = '', exponent] =
    /^\+?(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(cell) ?? [];
  if (!leadingDigit) {
    return cell
      .replace(/^(\+?\d+|\d{1,3}(?:,\d{3})+)[.,]00?$/, '$1')
      .replace(/^\d{1,3}(,\d{3})+$/, digits => digits.replaceAll(',', ''));
  }
  if (fraction.length !== Number(exponent)) {
    throw new Error(
      'the spreadsheet has rounded the number; format the column as text and enter the numbers again',
    );
  }
  return leadingDigit + fraction;
}

/** Shorter digit strings are valid in some other country too often to be rejected for it. */
const MIN_AMBIGUOUS_DIGIT_COUNT = 11;

/** `digits` may lack the trunk prefix, or begin with the calling code of `country`. */
function addCallingCode(digits: string, country: CountryCode | undefined) {
  if (!country) {
    throw new Error(
      'the number has no + and country code; add them, or pass --country, such as --country GB',
    );
  }
  const phone = parsePhoneNumberFromString(digits, country);
  if (
    phone?.isPossible() &&
    phone.number !== `+${digits}` &&
    digits.length >= MIN_AMBIGUOUS_DIGIT_COUNT &&
    isValidPhoneNumber(`+${digits}`)
  ) {
    throw new Error(
      `the number is ambiguous; write ${phone.number} or +${digits}`,
    );
  }
  return phone?.number ?? '';
}

/** Returns the canonical number, or throws the cause. */
export function parseRosterPhone(
  cell: string,
  country: CountryCode | undefined,
): string {
  const text = removePhonePunctuation(removeNumberFormat(cell));
  const phone = findCanonicalPhone(
    /^\d+$/.test(text) ? addCallingCode(text, country) : text,
  );
  if (!phone || !isPossiblePhoneNumber(phone)) {
    throw new Error(
      'expected one complete number, with + and its country code unless it is of --country',
    );
  }
  return phone;
}
