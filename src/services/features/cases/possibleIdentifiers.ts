import { normalizeDigits } from '../../../text/normalizeDigits';

/** The English prefixes, then the German, French and Spanish names that have none of them. */
const MONTH =
  '(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|jänner|m(?:ä|ae)rz?|mai|okt(?:ober)?|dez(?:ember)?|f[ée]vr(?:ier)?|avr(?:il)?|juin|juil(?:let)?|ao[uû]t|déc(?:embre)?|ene(?:ro)?|abr(?:il)?|agosto|dic(?:iembre)?)\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th|er|\\.)?';
const BIRTH_DATE_LABEL =
  '(?:d\\.?o\\.?b|date of birth|geb(?:oren)?\\.?(?: am)?|geburtsdatum|n[ée]e? le|ddn|date de naissance|nacid[oa] el|f\\. ?nac|fecha de nacimiento)';

/**
 * An earlier pattern consumes its text, so that a part of its match is not listed again. All languages apply at once,
 * because a message need not be in the app's.
 */
const IDENTIFIER_PATTERNS = [
  /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g,
  // Dates with a day, a month and a year.
  /\b(?:\d{4}-\d\d-\d\d|\d\d?([./-])\d\d?\1(?:\d{4}|\d\d))\b/g,
  new RegExp(
    `\\b(?:(?:${DAY} (?:of |de )?${MONTH}|${MONTH} ${DAY})(?:,| del?)? \\d{4}|${DAY}([/-]?)${MONTH}\\1(?:\\d{4}|\\d\\d))\\b`,
    'gi',
  ),
  new RegExp(
    `\\b${BIRTH_DATE_LABEL}[ .:]{0,3}(?:${DAY} ${MONTH} \\d\\d|\\d[\\d ./-]{2,8}\\d)`,
    'gi',
  ),
  // US social security and phone numbers.
  /\b\d{3}-\d\d-\d{4}\b|\(\d{3}\) ?\d{3}[ -]\d{4}\b/g,
  // French social security and phone numbers, and Spanish identity numbers.
  /\b[12] \d\d \d\d \d[\dAB] \d{3} \d{3}(?: \d\d)?\b|(?:\+33 ?|\b0)[1-9](?:[ .]\d\d){4}\b|\b(?:\d|[XYZ]-?)\d{7}-?[A-Z]\b/g,
  // Spanish phone numbers.
  /(?:\+34 ?|\b)[6-9](?:\d\d \d\d|\d \d{3})(?: \d\d){2}\b/g,
  /\b(?:mrn|nhs|chi|hospital (?:no|number)|(?:fall|pat\.?|patienten)-?(?:nr|nummer|id)|kvnr|ipp|nir|nhc)\b[\s.:#]{0,3}[a-z]{0,3}\d(?:[ -]?\d)*/gi,
  // Record and phone numbers. A dose or a count has a unit.
  /(?:\+|\b)(?:[a-z]{0,3}\d{6,}|\d{2,5}(?:[ -]\d{3,6}){2,3})\b(?! ?(?:\/|(?:units?|unités|unidades|einheiten|i?u|ui|i\.? ?e|copi[ea]s|kopien|cells|cellules|células|zellen)\b))/gi,
  // In other letter cases, "MR" and "MS" are clinical abbreviations.
  /\b(?:(?:[Mm]r|Ms|Mx|Miss)(?:\. ?| )\p{Lu}|(?:[Mm]rs|MRS)(?:\. ?| )\p{L})[\p{L}\p{M}'’-]*/gu,
  /\b(?:(?:Herrn?|Frau|Monsieur|Madame|Señora?|Doña|Don) |(?:Mme|Mlle|Srt?a|Sr|Dña)(?:\. ?| )|(?:Hr|Fr|M)\. )\p{Lu}[\p{L}\p{M}'’-]*/gu,
  /\b(?:[Pp]atient(?:in|e)?|[Pp]aciente|[Pp]t|Pat\.|[Nn]ame|[Nn]om(?:bre)?|[Bb]aby)(?: is| called| ?:)?(?: \p{Lu}['’]?\p{L}\p{Ll}[\p{L}\p{M}'’-]*){2}/gu,
  /\b(?:bed|room|cubicle|cot|bett|zimmer|lit|chambre|cama|habitaci[oó]n) ?[a-z]?\d+[a-z]?\b/gi,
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
