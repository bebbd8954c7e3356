import { type Contact, foldSearchText } from '@wardline/protocol';
import {
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

type Person = Pick<Contact, 'profile' | 'phone'>;

/** Digits with an optional leading `+`. Null when `query` is not spelled like a phone number or part of one. */
function extractPhoneDigits(query: string): string | null {
  const text = query.normalize('NFKC').replace(/\(0\)|\p{Cf}/gu, '');
  return /^[\p{Nd}\p{Pd}\s()+./]+$/u.test(text) && /\p{Nd}/u.test(text)
    ? parseIncompletePhoneNumber(text)
    : null;
}

/** The E.164 value of a complete number. A national number is read in the country of `ownPhone`. */
export function parsePhoneQuery(query: string, ownPhone = ''): string | null {
  const digits = extractPhoneDigits(query);
  if (!digits) {
    return null;
  }
  const defaultCallingCode =
    parsePhoneNumberFromString(ownPhone)?.countryCallingCode;
  const phoneNumber = [digits.replace(/^00/, '+'), digits]
    .map(spelling =>
      parsePhoneNumberFromString(spelling, { defaultCallingCode }),
    )
    .find(candidate => candidate?.isPossible());
  return phoneNumber?.number ?? null;
}

/** Drops apostrophes, so that "obrien" finds O’Brien. */
function foldName(text: string): string {
  return foldSearchText(text).replace(/'/g, '');
}

/** Matches every word of `query` against the profile, or a whole or partial number against the phone. */
export function filterContacts<Item extends Person>(
  contacts: readonly Item[],
  query: string,
  ownPhone?: string,
): readonly Item[] {
  const words = foldName(query)
    .split(/[\s,.\p{Pd}\p{Cf}]+/u)
    .filter(Boolean);
  if (words.length === 0) {
    return contacts;
  }
  const exactPhone = parsePhoneQuery(query, ownPhone);
  const partialPhone = extractPhoneDigits(query)?.replace(/^0{1,2}/, '');

  return contacts.filter(({ profile, phone }) => {
    if (
      phone &&
      partialPhone !== undefined &&
      (phone === exactPhone || phone.includes(partialPhone))
    ) {
      return true;
    }
    const { fullName, profession, specialisation, organisation } = profile;
    const profileText = foldName(
      [fullName, profession, specialisation, organisation].join(' '),
    );
    return words.every(word => profileText.includes(word));
  });
}

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base' });

export function compareByName(left: Person, right: Person): number {
  return nameCollator.compare(left.profile.fullName, right.profile.fullName);
}
