import { foldSearchText } from '@wardline/protocol';

/** A shorter number is too common in clinical text to identify anyone, unless its label is beside it. */
const MIN_NUMBER_LENGTH = 4;
/** Words that label or connect the parts of a reference. */
const LABEL_WORDS = new Set(
  `ward room bed bay cubicle icu itu hdu ed patient pt hospital number no id mrn nhs dob born age aged
  mr mrs ms miss dr man woman male female the and of in on at`.split(/\s+/),
);

const splitTokens = (text: string): string[] =>
  foldSearchText(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

const isNumber = (token = '') => /^\p{N}/u.test(token);

/** The whole reference, its names, its long numbers, and labelled numbers such as "bed 12", without separators. */
function listIdentifyingParts(reference: string): string[] {
  const tokens = splitTokens(reference);
  const numbers = [
    ...(reference.match(/\p{N}[\p{N}\s./-]*/gu) ?? []),
    ...tokens.filter(isNumber),
  ].map(number => splitTokens(number).join(''));
  return [
    tokens.join(''),
    ...numbers.filter(number => number.length >= MIN_NUMBER_LENGTH),
    ...tokens.flatMap((token, index) => {
      if (LABEL_WORDS.has(token)) {
        return isNumber(tokens[index + 1]) ? token + tokens[index + 1] : [];
      }
      return token.length > 1 && !isNumber(token) ? token : [];
    }),
  ].filter(Boolean);
}

/** Whether `text` has `reference`, or a name or number from it, in any case, spacing or punctuation. */
export function containsPatientReference(
  text: string,
  reference: string,
): boolean {
  const spacedText = ` ${splitTokens(text).join(' ')} `;
  return listIdentifyingParts(reference).some(part => {
    // Scripts without letter case often have no spaces between words either.
    const boundary = /\p{Lo}|\p{N}{5}/u.test(part) ? '' : ' ';
    // `part` has only letters and digits, so it needs no escaping.
    return new RegExp(boundary + [...part].join(' ?') + boundary, 'u').test(
      spacedText,
    );
  });
}
