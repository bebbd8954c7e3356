import {
  addRange,
  foldSearchText,
  type SequenceRange,
} from '@wardline/protocol';
import { getPrimaryText } from '../timeline/messageContent';
import type { MessageContent } from '../timeline/types';

/** A code point with its combining marks, which a highlight must not separate. */
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;
const EXCERPT_LEAD_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 160;

export interface ExcerptSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** The folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return foldSearchText(query)
    .split(/[\s\p{Cf}]+/u)
    .filter(Boolean);
}

/** Terms match as substrings in any order, so scripts without spaces need no word segmentation. */
export function matchesTerms(text: string, terms: readonly string[]): boolean {
  const foldedText = foldSearchText(text);
  return terms.every(term => foldedText.includes(term));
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
  const foldedCharacters = characters.map(foldSearchText);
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
