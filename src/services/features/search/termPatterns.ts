import QuickLRU from 'quick-lru';

/** A run of this many digits is found in any grouping. A shorter one is not: "41" is not "4 1g", nor "57" "5-7". */
const MIN_GROUPED_DIGIT_COUNT = 5;
const SEPARATORS = '[-\\s()]*';

interface TermPatterns {
  /** Finds the term in folded text. */
  readonly exact: RegExp;
  /** Also matches after any separators have been removed from a text that `exact` matches. */
  readonly loose: RegExp;
}

const patternCache = new QuickLRU<string, TermPatterns>({ maxSize: 100 });

const isNumber = (part = '') => /^\d/.test(part);
const isAlphanumeric = (part = '') => /^[\p{L}\d]/u.test(part);
const escapePattern = (text: string) =>
  text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

function getPartPattern(part: string, index: number, parts: string[]): string {
  const previous = parts[index - 1];
  const next = parts[index + 1];
  if (part === '-' && isAlphanumeric(previous) && isAlphanumeric(next)) {
    return isNumber(previous) && isNumber(next) ? '-\\s*' : '[-\\s]*';
  }
  if (!isNumber(part)) {
    const allowsHyphen = isAlphanumeric(part) && isAlphanumeric(next);
    return escapePattern(part) + (allowsHyphen ? '-?' : '');
  }
  return [
    previous === undefined ? '(?<!\\d[.,]?)' : '',
    [...part].join(part.length >= MIN_GROUPED_DIGIT_COUNT ? SEPARATORS : ''),
    next === undefined ? '(?![.,]?\\d)' : '[-\\s]*',
  ].join('');
}

/** A number matches only a whole number. A hyphen in a word, and white space before a unit, are optional. */
export function getTermPatterns(term: string): TermPatterns {
  const patterns = patternCache.get(term) ?? {
    exact: new RegExp(
      (term.match(/\d+|\D/gu) ?? []).map(getPartPattern).join(''),
      'g',
    ),
    loose: new RegExp(
      [...term.replace(/-/g, '')].map(escapePattern).join(SEPARATORS),
    ),
  };
  patternCache.set(term, patterns);
  return patterns;
}
