/** Diacritics of Latin, Greek and Cyrillic, Hebrew points, and Arabic vowel marks and tatweel. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\u0640]/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Letters and punctuation that have no Unicode decomposition. */
const CHARACTER_FOLDS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const FOLDED_CHARACTERS = new RegExp(
  `[${Object.keys(CHARACTER_FOLDS).join('')}]`,
  'g',
);

/** Removes case, accent and width differences, so that folded texts can be compared by substring. */
export function foldSearchText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(
      FOLDED_CHARACTERS,
      character => CHARACTER_FOLDS[character] ?? character,
    );
}
