import { foldSearchText } from './searchText';

const ON_CALL_PHRASE = /(?<![\p{L}\p{N}])on[\s\p{Pd}]*call(?![\p{L}\p{N}])/gu;

const GENERIC_ORGANISATION_WORD =
  /^(?:the|and|hospitals?|nhs|foundation|trust)$/;

/** The names of a specialty that have several words, with their common form. */
const PHRASE_RULES: readonly (readonly [pattern: RegExp, stem: string])[] = [
  [/\b(?:general\s+practi(?:ce|tioners?)|family\s+medicine|gps)\b/g, 'gp'],
  [/\b(?:(?:intensive|critical)\s+care|i[ct]u)\b/g, 'intensiv'],
  [/\b(?:a\s*&\s*e|accident\s+(?:and|&)\s+emergency)\b/g, 'emergency'],
];

/** Applied in order to one folded word: American spellings, then endings, then synonyms. */
const STEM_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] =
  [
    [/ped(?=iatr|ic|ist)/, 'paed'],
    [/^hemat/, 'haemat'],
    [/gynec/, 'gynaec'],
    [/anesth/, 'anaesth'],
    [/(anaesth|neonat|obstetr|orthopaed|intensiv|radiograph|midwi).*/, '$1'],
    [/(olog|iatr|therap)(?:[iy].*)$/, '$1'],
    [/surg(?:eons?|ery|ical)$/, 'surg'],
    [/^nurs(?:es?|ing)$/, 'nurse'],
    [/^pharmac(?:y|ists?)$/, 'pharmacy'],
    [/^dent(?:al|ists?|istry)$/, 'dentist'],
    [/^pa?eds$/, 'paediatr'],
    [/^renal$/, 'nephrolog'],
    [/^pulmonolog$/, 'respiratory'],
  ];

/**
 * Gives the words for one specialty a common form: "pediatrician" and "paediatrics" become "paediatr". Other words are
 * unchanged. Index a text's words both before and after this, and query with the result, so that a prefix still matches.
 */
export function stemSpecialties(foldedText: string): string {
  return PHRASE_RULES.reduce(
    (text, rule) => text.replace(...rule),
    foldedText,
  ).replace(/\p{L}+/gu, word =>
    STEM_RULES.reduce((stem, rule) => stem.replace(...rule), word),
  );
}

/** Separates the words "on call", which select a status, from the rest of a search. */
export function parseOnCallQuery(query: string) {
  const foldedQuery = foldSearchText(query);
  const text = foldedQuery.replace(ON_CALL_PHRASE, ' ');
  return text === foldedQuery
    ? { isOnCall: false, text: query }
    : { isOnCall: true, text: text.trim() };
}

/** Equal for the usual spellings of one organisation, such as "St. Anne’s Hospital" and "Saint Annes". */
export function getOrganisationKey(organisation: string): string {
  const words =
    foldSearchText(organisation)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const distinctiveWords = words
    .filter(word => !GENERIC_ORGANISATION_WORD.test(word))
    .map(word => (word === 'saint' ? 'st' : word));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).join('');
}
