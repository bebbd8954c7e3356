import { normalizeDigits } from '../../../text/normalizeDigits';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';

/** An earlier pattern consumes its text, so that a part of its match is not listed again. */
const IDENTIFIER_PATTERNS = [
  /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g,
  // Dates with a day, a month and a year.
  /\b(?:\d{4}-\d\d-\d\d|\d\d?([./-])\d\d?\1(?:\d{4}|\d\d))\b/g,
  new RegExp(
    `\\b(?:(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}),? \\d{4}|${DAY}([/-]?)${MONTH}\\1(?:\\d{4}|\\d\\d))\\b`,
    'gi',
  ),
  new RegExp(
    `\\b(?:d\\.?o\\.?b|date of birth)[ .:]{0,3}(?:${DAY} ${MONTH} \\d\\d|\\d[\\d ./-]{2,8}\\d)`,
    'gi',
  ),
  // US social security and phone numbers.
  /\b\d{3}-\d\d-\d{4}\b|\(\d{3}\) ?\d{3}[ -]\d{4}\b/g,
  /\b(?:mrn|nhs|chi|hospital (?:no|number))\b[\s.:#]{0,3}[a-z]{0,3}\d(?:[ -]?\d)*/gi,
  // Record and phone numbers. A dose or a count has a unit.
  /(?:\+|\b)(?:[a-z]{0,3}\d{6,}|\d{2,5}(?:[ -]\d{3,6}){2,3})\b(?! ?(?:\/|units?\b|i?u\b|copies\b|cells\b))/gi,
  // In other letter cases, "MR" and "MS" are clinical abbreviations.
  /\b(?:(?:[Mm]r|Ms|Mx|Miss)(?:\. ?| )\p{Lu}|(?:[Mm]rs|MRS)(?:\. ?| )\p{L})[\p{L}\p{M}'’-]*/gu,
  /\b(?:[Pp]atient|[Pp]t|[Nn]ame|[Bb]aby)(?: is| called|:)?(?: \p{Lu}['’]?\p{L}\p{Ll}[\p{L}\p{M}'’-]*){2}/gu,
  /\b(?:bed|room|cubicle|cot) ?[a-z]?\d+[a-z]?\b/gi,
  // UK postcodes.
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/g,
];

/** The parts of `text` that have the format of a patient identifier. A name without a title has no such format. */
export function listPossibleIdentifiers(text: string): string[] {
  const matches = new Set<string>();
  IDENTIFIER_PATTERNS.reduce(
    (remainingText, pattern) =>
      remainingText.replace(pattern, match => {
        matches.add(match);
        return '\n';
      }),
    // An underscore separates the words of a file name.
    normalizeDigits(text).replace(/[\p{Zs}\t]+|_(?![\w.+-]{0,64}@)/gu, ' '),
  );
  return [...matches];
}
