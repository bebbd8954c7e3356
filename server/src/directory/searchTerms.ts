import { hash } from 'node:crypto';
import {
  expandUmlauts,
  foldSearchText,
  getOrganisationKey,
  joinUnspacedWords,
  listUnspacedSuffixes,
  removeTitles,
  stemSpecialties,
  truncateCodePoints,
  type Profession,
  type Profile,
} from '@wardline/protocol';

const MAX_TERM_LENGTH = 32;
/** Each of a user's rows holds all their terms, so storage grows with the square of this count. */
const MAX_SUFFIX_COUNT = 32;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const JOINING_PUNCTUATION = /['.]/g;

export type IndexedProfile = Pick<
  Profile,
  | 'userId'
  | 'fullName'
  | 'profession'
  | 'specialisation'
  | 'organisation'
  | 'isVerified'
>;

function splitWords(foldedText: string): string[] {
  return (foldedText.match(WORD) ?? []).map(word =>
    truncateCodePoints(word, MAX_TERM_LENGTH),
  );
}

export function extractQueryWords(query: string): string[] {
  return splitWords(stemSpecialties(removeTitles(foldSearchText(query))));
}

/** The colon keeps filter terms apart from words. Without a profession, the result is a prefix of every filter term. */
export function getProfessionTerm(profession?: Profession): string {
  return `:${profession ?? ''}`;
}

/** A hash of fixed length, so that no organisation's term is a prefix of another's. */
export function getOrganisationTerm(organisation: string): string {
  return `@${hash('sha256', getOrganisationKey(organisation)).slice(0, 10)}`;
}

export function getSortName(fullName: string): string {
  return truncateCodePoints(
    splitWords(foldSearchText(fullName)).join(' '),
    MAX_TERM_LENGTH,
  );
}

/** The words by which `text` is found. "O'Brien" yields "o", "brien" and "obrien". */
export function extractTerms(text: string): string[] {
  const foldedText = foldSearchText(text);
  return [
    ...new Set([
      ...splitWords(foldedText),
      ...splitWords(foldSearchText(expandUmlauts(text))),
      ...splitWords(stemSpecialties(foldedText)),
      ...splitWords(foldedText.replace(JOINING_PUNCTUATION, '')),
      ...splitWords(joinUnspacedWords(foldedText))
        .flatMap(listUnspacedSuffixes)
        .slice(0, MAX_SUFFIX_COUNT),
    ]),
  ];
}

/** Returns distinct terms in the byte order of the index. */
export function extractProfileTerms(
  { fullName, profession, specialisation, organisation }: IndexedProfile,
  onCallRole?: string | null,
): string[] {
  return [
    getProfessionTerm(profession),
    ...(organisation ? [getOrganisationTerm(organisation)] : []),
    ...extractTerms(
      [fullName, profession, specialisation, organisation, onCallRole].join(
        ', ',
      ),
    ),
  ].sort((left, right) =>
    Buffer.compare(Buffer.from(left), Buffer.from(right)),
  );
}
