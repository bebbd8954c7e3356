import { phoneSchema } from '@wardline/protocol';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Maps all spellings of a number to one, by removing trunk prefixes such as the 0 of +44 07700 900123. Anything else is unchanged. */
export function toCanonicalPhone(phone: string): string {
  const parsedPhone = phoneSchema.safeParse(
    parsePhoneNumberFromString(phone, { extract: false })?.number,
  ).data;
  return parsedPhone && parsedPhone !== phone
    ? toCanonicalPhone(parsedPhone)
    : phone;
}

/** The canonical form of an international number in any punctuation, or undefined when `input` is not one. */
export function findCanonicalPhone(input: string): string | undefined {
  const text = input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}\u2212()[\]./]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^\+?00/, '+');
  return phoneSchema.safeParse(toCanonicalPhone(text)).data;
}
