import {
  foldSearchText,
  joinUnspacedWords,
  listUnspacedSuffixes,
  removeTitles,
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
  'userId' | 'fullName' | 'profession' | 'specialisation' | 'organisation'
>;

function splitWords(foldedText: string): string[] {
  return (foldedText.match(WORD) ?? []).map(word =>
    truncateCodePoints(word, MAX_TERM_LENGTH),
  );
}

export function extractQueryWords(query: string): string[] {
  return splitWords(removeTitles(foldSearchText(query)));
}

/** The colon keeps filter terms apart from words. Without a profession, the result is a prefix of every filter term. */
export function getProfessionTerm(profession?: Profession): string {
  return `:${profession ?? ''}`;
}

export function getSortName(fullName: string): string {
  return truncateCodePoints(
    splitWords(foldSearchText(fullName)).join(' '),
    MAX_TERM_LENGTH,
  );
}

/** Returns distinct terms in the byte order of the index. "O'Brien" yields "o", "brien" and "obrien". */
export function extractProfileTerms(profile: IndexedProfile): string[] {
  const text = foldSearchText(
    [
      profile.fullName,
      profile.profession,
      profile.specialisation,
      profile.organisation,
    ].join(', '),
  );
  const terms = new Set([
    getProfessionTerm(profile.profession),
    ...splitWords(text),
    ...splitWords(text.replace(JOINING_PUNCTUATION, '')),
    ...splitWords(joinUnspacedWords(text))
      .flatMap(listUnspacedSuffixes)
      .slice(0, MAX_SUFFIX_COUNT),
  ]);
  return [...terms].sort((left, right) =>
    Buffer.compare(Buffer.from(left), Buffer.from(right)),
  );
}
