import {
  addRange,
  foldSearchText,
  type SequenceRange,
} from '@wardline/protocol';
import {
  ELLIPSIS,
  findCutOffset,
  findTokenRange,
} from '../../../text/truncation';
import { getTermPatterns } from './termPatterns';

/** A code point with its combining marks, which a highlight must not separate. */
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;
/** Invisible characters, and the apostrophes and quotation marks that keyboards substitute or people omit. */
const IGNORED_PATTERN = /[\p{Cf}\p{Pi}\p{Pf}'"`´ʼ‚„＇＂]|\ufe0f/gu;
const DASH_PATTERN = /[\p{Pd}−]/gu;
/** Arabic-Indic and Persian digits, whose value is the last hexadecimal digit of their code point. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIGIT_GROUPS_PATTERN = /(?<!\S)\(?\d{2,6}(?:[-\s()]+\d{2,6})+(?!\S)/g;
const MIN_IDENTIFIER_DIGIT_COUNT = 7;
const EXCERPT_LEAD_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 160;

export interface ExcerptSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** Also folds the Persian forms of yeh and kaf into the Arabic ones. */
function foldCharacters(text: string): string {
  return foldSearchText(text.replace(IGNORED_PATTERN, ''))
    .replace(DASH_PATTERN, '-')
    .replace(ARABIC_DIGIT_PATTERN, digit => `${digit.charCodeAt(0) % 16}`)
    .replace(/\u06cc/g, '\u064a')
    .replace(/\u06a9/g, '\u0643');
}

/** The folded words of `query`. The digit groups of a phone number or an identifier are one term. */
export function parseSearchTerms(query: string): string[] {
  return foldCharacters(query.replace(/\p{Cf}/gu, ' '))
    .replace(DIGIT_GROUPS_PATTERN, groups => {
      const digits = groups.replace(/\D/g, '');
      return digits.length >= MIN_IDENTIFIER_DIGIT_COUNT ? digits : groups;
    })
    .split(/\s+/)
    .filter(Boolean);
}

/** The form of `text` that is stored for `mayMatchTerms`. A change of the result needs a new version of `textPage`. */
export function foldText(text: string): string {
  return foldCharacters(text).replace(/(\d)\s+/g, '$1');
}

/** False only when the text that `foldText` folded does not match. */
export function mayMatchTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => getTermPatterns(term).loose.test(foldedText));
}

/** Terms match in any order and inside words, so scripts without spaces need no word segmentation. */
export function matchesTerms(text: string, terms: readonly string[]): boolean {
  const foldedText = foldCharacters(text);
  return terms.every(
    term => foldedText.search(getTermPatterns(term).exact) !== -1,
  );
}

/** Inclusive ranges of offsets in `text`. Folding changes lengths, so each folded offset is mapped to its character. */
export function findMatchRanges(
  text: string,
  terms: readonly string[],
): readonly SequenceRange[] {
  const characters = [...text.matchAll(CHARACTER_PATTERN)].map(
    ({ 0: character, index }) => ({
      folded: foldCharacters(character),
      firstOffset: index,
      lastOffset: index + character.length - 1,
    }),
  );
  const foldedText = characters.map(({ folded }) => folded).join('');
  const charactersByOffset = characters.flatMap(character =>
    Array.from({ length: character.folded.length }, () => character),
  );
  return terms
    .flatMap(term =>
      [...foldedText.matchAll(getTermPatterns(term).exact)].slice(
        0,
        MAX_EXCERPT_LENGTH,
      ),
    )
    .reduce<readonly SequenceRange[]>(
      (ranges, { 0: match, index }) =>
        addRange(ranges, [
          charactersByOffset[index]?.firstOffset ?? 0,
          charactersByOffset[index + match.length - 1]?.lastOffset ?? 0,
        ]),
      [],
    );
}

/** The part of `text` from `startOffset` to `endOffset`, split at the edges of `matchRanges`. */
export function splitAtMatches(
  text: string,
  matchRanges: readonly SequenceRange[],
  startOffset = 0,
  endOffset = text.length,
): ExcerptSegment[] {
  const offsets = [
    startOffset,
    ...matchRanges.flatMap(([first, last]) => [first, last + 1]),
  ];
  return offsets.map((offset, index) => ({
    text: text.slice(
      offset,
      Math.min(offsets[index + 1] ?? endOffset, endOffset),
    ),
    isMatch: index % 2 === 1,
  }));
}

/** The start of the first token in the `EXCERPT_LEAD_LENGTH` characters before `tokenStart`. */
function findExcerptStart(line: string, tokenStart: number): number {
  const minOffset = tokenStart - EXCERPT_LEAD_LENGTH;
  const { start, end } = findTokenRange(line, minOffset);
  return start >= minOffset ? start : findTokenRange(line, end).start;
}

/** One line of the original characters of `text` around its first match. */
export function createExcerpt(
  text: string,
  terms: readonly string[],
): ExcerptSegment[] {
  const line = text.replace(/\s+/g, ' ').trim();
  const ranges = findMatchRanges(line, terms);
  const matchToken = findTokenRange(line, ranges[0]?.[0] ?? 0);
  const startOffset = findExcerptStart(line, matchToken.start);
  const endOffset = findCutOffset(
    line,
    Math.max(startOffset + MAX_EXCERPT_LENGTH, matchToken.end),
  );
  return [
    { text: startOffset > 0 ? ELLIPSIS : '', isMatch: false },
    ...splitAtMatches(line, ranges, startOffset, endOffset),
    { text: endOffset < line.length ? ELLIPSIS : '', isMatch: false },
  ].filter(segment => segment.text !== '');
}
