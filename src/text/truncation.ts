import { truncateCodePoints } from '@wardline/protocol';

export const ELLIPSIS = '…';

/** Excludes emoji and the scripts without spaces between words, which can be cut after any character. */
const WORD_CHARACTER =
  /[^\s\p{N}\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff\uff00-\uffef\u{10000}-\u{10ffff}]/u
    .source;
/** Keeps a flag, a skin tone, combining marks and a joined emoji sequence whole. */
const CHARACTER = /[\u{1f1e6}-\u{1f1ff}]{2}|\S/u.source;
const CHARACTER_EXTENSION = /(?:[\p{M}\p{Emoji_Modifier}]|\u200d\S)*/u.source;

const DIGITS = /\p{N}+/u.source;
const COMPARATOR = /(?:[<>≤≥~≈±]=?\s*)?/u.source;

/** Matches each of the space-separated `words` in lower case, in upper case and capitalised. */
function createWordPattern(words: string): string {
  const capitalizedWords = words.replace(/(?:^| )./g, start =>
    start.toUpperCase(),
  );
  return `(?:${[words, words.toUpperCase(), capitalizedWords].join(' ').replaceAll(' ', '|')})`;
}

/** Joins two numbers: "5 - 10", "2 x 500", "1 in 1000", "5 bis 10". */
const CONNECTOR = `\\s*(?:[\\p{Pd}xX×/±:]|${createWordPattern('to or and in bis oder und auf mal zu à ou et fois sur a hasta o y por')})\\s*(?=\\p{N})`;
/** A word that precedes the unit: "2 million units", "2 millones de unidades", "5000 I. E.". */
const UNIT_PREFIX = createWordPattern(
  'thousand tausend tsd[.]? mille mil million millionen millions mill[oó]n millones mio[.]? mill[.] international internationalen? de i[.] u[.]',
);
const DIVISOR = `(?:\\s*/\\s*|\\s+${createWordPattern('per pro je par por')}\\s+)`;
const UNIT_WORD = /[^\s\p{N}/、。，]{0,20}/u.source;
/** Follows a divisor: "15 mg/kg KG/Tag", "15 mg/kg de peso/día". */
const DIVISOR_SUFFIX = `(?:\\s+(?:de\\s+)?${createWordPattern('kg körpergewicht poids peso')}\\b)?`;
/** No list has the units of every language, so any word after a number counts as one, with its divisors. */
const UNIT = `\\s*(?:${UNIT_PREFIX}\\s+)*${UNIT_WORD}(?:${DIVISOR}${UNIT_WORD}${DIVISOR_SUFFIX})*`;
const QUANTITY = `${COMPARATOR}${WORD_CHARACTER}{0,24}(?:${DIGITS}(?:${CONNECTOR}|${UNIT}))+`;

/** Text is cut only between tokens. A token is a quantity with its unit, a word, or else one character. */
const TOKEN_PATTERN = new RegExp(
  `(?:${QUANTITY}|${WORD_CHARACTER}{1,24}|${CHARACTER})${CHARACTER_EXTENSION}`,
  'gu',
);

/** The offsets of the token that contains or follows `offset`. */
export function findTokenRange(
  text: string,
  offset: number,
): { start: number; end: number } {
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (index + token.length > offset) {
      return { start: index, end: index + token.length };
    }
  }
  return { start: text.length, end: text.length };
}

/** The last offset, up to `maxOffset`, at which a token ends. A first word that is too long is cut between letters. */
export function findCutOffset(text: string, maxOffset: number): number {
  const { start } = findTokenRange(text, maxOffset);
  return (
    text.slice(0, start).trimEnd().length ||
    text.slice(0, maxOffset).search(/[^\p{L}\p{M}]|$/u)
  );
}

/** Keeps at most `maxLength` code points. A cut gets an ellipsis, and never splits a number or parts it from its unit. */
export function truncateText(text: string, maxLength: number): string {
  const maxOffset = truncateCodePoints(text, maxLength).length;
  return maxOffset === text.length
    ? text
    : text.slice(0, findCutOffset(text, maxOffset)) + ELLIPSIS;
}
