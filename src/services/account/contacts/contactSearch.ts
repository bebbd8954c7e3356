import {
  type Contact,
  expandUmlauts,
  foldSearchText,
  joinUnspacedWords,
  removeTitles,
  stemSpecialties,
} from '@wardline/protocol';
import {
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { parsePhoneInput } from '../phoneNumbers/phoneNumber';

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
  const ownNumber = parsePhoneNumberFromString(ownPhone);
  // Countries that share a calling code give the same E.164 value. The default serves a non-geographic `ownPhone`.
  const [country = 'US'] = ownNumber?.getPossibleCountries() ?? [];
  return parsePhoneInput(query, country).phoneNumber?.number ?? null;
}

/** Drops apostrophes, so that "obrien" finds O’Brien. */
export function foldName(text: string): string {
  return foldSearchText(text).replace(/'/g, '');
}

/** Matches every word of `query` against the profile, or a whole or partial number against the phone. */
export function filterContacts<Item extends Person>(
  contacts: readonly Item[],
  query: string,
  ownPhone?: string,
): readonly Item[] {
  const words = stemSpecialties(removeTitles(foldName(query)))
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
      (phone === exactPhone ||
        (partialPhone !== undefined && phone.includes(partialPhone)))
    ) {
      return true;
    }
    const { fullName, profession, specialisation, organisation } = profile;
    const role = profile.availability?.onCall?.role;
    const profileText = joinUnspacedWords(
      foldName(
        [
          fullName,
          expandUmlauts(fullName),
          profession,
          specialisation,
          organisation,
          role,
        ].join(', '),
      ),
    );
    let stemmedText: string | undefined;
    return words.every(
      word =>
        profileText.includes(word) ||
        (stemmedText ??= stemSpecialties(profileText)).includes(word),
    );
  });
}

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base' });

export function compareByName(
  left: Pick<Person, 'profile'>,
  right: Pick<Person, 'profile'>,
): number {
  return nameCollator.compare(left.profile.fullName, right.profile.fullName);
}
