import {
  foldSearchText,
  truncateCodePoints,
  type Profession,
  type Profile,
} from '@wardline/protocol';

const MAX_TERM_LENGTH = 32;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const JOINING_PUNCTUATION = /['.]/g;

function splitWords(foldedText: string): string[] {
  return (foldedText.match(WORD) ?? []).map(word =>
    truncateCodePoints(word, MAX_TERM_LENGTH),
  );
}

export function extractWords(text: string): string[] {
  return splitWords(foldSearchText(text));
}

/** The colon keeps filter terms apart from words. Without a profession, the result is a prefix of every filter term. */
export function getProfessionTerm(profession?: Profession): string {
  return `:${profession ?? ''}`;
}

export function getSortName(fullName: string): string {
  return truncateCodePoints(extractWords(fullName).join(' '), MAX_TERM_LENGTH);
}

/** Returns distinct terms in the byte order of the index. "O'Brien" yields "o", "brien" and "obrien". */
export function extractProfileTerms(profile: Profile): string[] {
  const text = foldSearchText(
    [
      profile.fullName,
      profile.profession,
      profile.specialisation,
      profile.organisation,
    ].join(' '),
  );
  const terms = new Set([
    getProfessionTerm(profile.profession),
    ...splitWords(text),
    ...splitWords(text.replace(JOINING_PUNCTUATION, '')),
  ]);
  return [...terms].sort((left, right) =>
    Buffer.compare(Buffer.from(left), Buffer.from(right)),
  );
}
