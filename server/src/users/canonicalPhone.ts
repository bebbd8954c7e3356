import { phoneSchema } from '@wardline/protocol';
import {
  type CountryCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Maps all spellings of a number to one, by removing trunk prefixes such as the 0 of +44 07700 900123. Anything else is unchanged. */
export function toCanonicalPhone(phone: string): string {
  const parsedPhone = phoneSchema.safeParse(
    parsePhoneNumberFromString(phone, { extract: false })?.number,
  ).data;
  return parsedPhone && parsedPhone !== phone
    ? toCanonicalPhone(parsedPhone)
    : phone;
}

/** Also turns the prefix 00 into +. */
export function removePhonePunctuation(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}\u2212()[\]./]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^\+?00/, '+');
}

/** The canonical form of an international number in any punctuation, or undefined when `input` is not one. */
export function findCanonicalPhone(input: string): string | undefined {
  return phoneSchema.safeParse(toCanonicalPhone(removePhonePunctuation(input)))
    .data;
}

/** A number outside every known range counts for each country that shares its calling code. */
export function isPhoneInCountries(
  phone: string,
  countries: readonly CountryCode[],
): boolean {
  return !!parsePhoneNumberFromString(phone)
    ?.getPossibleCountries()
    .some(country => countries.includes(country));
}
