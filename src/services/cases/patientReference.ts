import { foldSearchText } from '@wardline/protocol';

/** Shorter parts, such as a bed number or a title, are too common in clinical text to identify anyone. */
const MIN_PART_LENGTH = 4;
/** Words that label a part of a reference. */
const LABEL_WORDS = new Set([
  'ward',
  'room',
  'patient',
  'hospital',
  'number',
  'born',
  'miss',
  'bed',
  'bay',
  'mr',
  'mrs',
  'ms',
  'no',
]);

const splitTokens = (text: string): string[] =>
  text.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

function isIdentifyingPart(token: string): boolean {
  const isShortName = /^\p{Lu}\p{Ll}{1,2}$/u.test(token);
  return (
    (token.length >= MIN_PART_LENGTH || isShortName) &&
    !LABEL_WORDS.has(foldSearchText(token))
  );
}

/** Whether `text` has `reference`, or a name or number from it, in any case, spacing or punctuation. */
export function containsPatientReference(
  text: string,
  reference: string,
): boolean {
  const textTokens = splitTokens(foldSearchText(text));
  const referenceTokens = splitTokens(reference);
  const containsTokens = (tokens: readonly string[]) => {
    const part = foldSearchText(tokens.join(''));
    // Scripts without letter case often have no spaces between words either.
    const isSubstringMatch =
      (tokens.length > 1 && part.length >= MIN_PART_LENGTH) ||
      /\p{Lo}|\p{N}{5}/u.test(part);
    return isSubstringMatch
      ? textTokens.join('').includes(part)
      : textTokens.includes(part);
  };
  const numbers = (reference.match(/\p{N}[\p{N}\s./-]*/gu) ?? [])
    .map(splitTokens)
    .filter(tokens => tokens.join('').length >= MIN_PART_LENGTH);
  return [
    referenceTokens,
    ...numbers,
    ...referenceTokens.filter(isIdentifyingPart).map(token => [token]),
  ].some(containsTokens);
}
