import {
  addRange,
  foldSearchText,
  type SequenceRange,
} from '@wardline/protocol';
import { getPrimaryText } from '../timeline/messageContent';
import type { MessageContent } from '../timeline/types';

/** Folded texts are stored, so any change to the result of `foldText` or `foldSearchText` needs a new version. */
export const FOLDING_VERSION = 1;
/** A code point with its combining marks, which a highlight must not separate. */
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;
/** Invisible characters, and the apostrophes and quotation marks that keyboards substitute or people omit. */
const IGNORED_PATTERN = /[\p{Cf}\p{Pi}\p{Pf}'"`´ʼ‚„＇＂]|\ufe0f/gu;
const DASH_PATTERN = /[\p{Pd}−]/gu;
/** Arabic-Indic and Persian digits, whose value is the last hexadecimal digit of their code point. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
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

/** The folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return foldCharacters(query.replace(/\p{Cf}/gu, ' '))
    .split(/\s+/)
    .filter(Boolean);
}

/** White space after a digit is dropped, so that "5mg" finds "5 mg" and an identifier is found in any grouping. */
export function foldText(text: string): string {
  return foldCharacters(text).replace(/(\d)\s+/g, '$1');
}

/** Terms match as substrings in any order, so scripts without spaces need no word segmentation. */
export function containsTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => foldedText.includes(term));
}

export function matchesTerms(text: string, terms: readonly string[]): boolean {
  return containsTerms(foldText(text), terms);
}

/** Excludes earlier revisions, so that a result never shows text that has been corrected. */
export function getSearchableText(content: MessageContent): string {
  if (content.kind === 'case') {
    const { title, tags, ...fields } = content.details;
    return [title, ...Object.values(fields), ...tags]
      .filter(Boolean)
      .join(' · ');
  }
  return content.kind === 'poll'
    ? [content.question, ...content.options].join(' · ')
    : (getPrimaryText(content) ?? '');
}

/** Ranges of indexes into `characters`. Folding changes lengths, so each folded offset is mapped to its character. */
function findMatchRanges(
  characters: readonly string[],
  terms: readonly string[],
): readonly SequenceRange[] {
  const foldedCharacters = characters
    .map(foldCharacters)
    .map((folded, index, all) =>
      /\d$/.test(all[index - 1] ?? '') ? folded.trimStart() : folded,
    );
  const foldedText = foldedCharacters.join('');
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  let ranges: readonly SequenceRange[] = [];
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    for (let count = 0; offset !== -1 && count < MAX_EXCERPT_LENGTH; count++) {
      const endOffset = offset + term.length;
      ranges = addRange(ranges, [
        characterIndexes[offset] ?? 0,
        characterIndexes[endOffset - 1] ?? 0,
      ]);
      offset = foldedText.indexOf(term, endOffset);
    }
  }
  return ranges;
}

/** Starts shortly before `matchIndex`, at a word boundary where there is one. */
function findExcerptStart(
  characters: readonly string[],
  matchIndex: number,
): number {
  const minIndex = matchIndex - EXCERPT_LEAD_LENGTH;
  if (minIndex <= 0) {
    return 0;
  }
  return minIndex + characters.slice(minIndex, matchIndex).indexOf(' ') + 1;
}

/** One line of the original characters of `text` around its first match. */
export function createExcerpt(
  text: string,
  terms: readonly string[],
): ExcerptSegment[] {
  const characters =
    text.replace(/\s+/g, ' ').trim().match(CHARACTER_PATTERN) ?? [];
  const ranges = findMatchRanges(characters, terms);
  let index = findExcerptStart(characters, ranges[0]?.[0] ?? 0);
  const endIndex = index + MAX_EXCERPT_LENGTH;
  const segments = [{ text: index > 0 ? '…' : '', isMatch: false }];

  function appendSegment(segmentEnd: number, isMatch: boolean): void {
    const segment = characters.slice(index, Math.min(segmentEnd, endIndex));
    segments.push({ text: segment.join(''), isMatch });
    index = segmentEnd;
  }

  for (const [first, last] of ranges) {
    appendSegment(first, false);
    appendSegment(last + 1, true);
  }
  appendSegment(endIndex, false);
  if (endIndex < characters.length) {
    segments.push({ text: '…', isMatch: false });
  }
  return segments.filter(segment => segment.text !== '');
}
