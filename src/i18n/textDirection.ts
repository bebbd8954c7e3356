export const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Captures the letter before a number, and the first letter of the unit after it. The match ends where the number or its sign starts. */
const QUANTITY_CONTEXT_PATTERN =
  /(\p{L})[^\p{L}\p{N}\n]*[^\S\n](?=[^\p{L}\p{N}\s]*\p{N}[\p{N}\p{Pd}\p{Zs}.,/:%٫٬°]*(\p{L}))/gu;

export const hasRightToLeftText = (text: string) =>
  RIGHT_TO_LEFT_PATTERN.test(text);

/** The mark for the direction of a paragraph that starts with `text`. */
export function getDirectionMark(text: string): string {
  const [firstStrong = ''] = /[\p{L}\u200e\u200f]/u.exec(text) ?? [];
  return firstStrong === RIGHT_TO_LEFT_MARK || hasRightToLeftText(firstStrong)
    ? RIGHT_TO_LEFT_MARK
    : LEFT_TO_RIGHT_MARK;
}

/** Gives `text` its own direction, without effect on the text around it. */
export const isolateText = (text: string) => `\u2068${text}\u2069`;

/**
 * The bidirectional algorithm gives a number the direction of the word before it, which can put that word between the
 * number and its unit. Returns the marks to insert, by offset in `text`, so that a number takes its unit's direction.
 */
export function findQuantityMarks(text: string): Map<number, string> {
  const marks = new Map<number, string>();
  const paragraphMark = getDirectionMark(text);
  for (const match of text.matchAll(QUANTITY_CONTEXT_PATTERN)) {
    const [context, previousLetter = '', unitLetter = ''] = match;
    const mark = getDirectionMark(unitLetter);
    // In a left-to-right paragraph, a right-to-left word after a number is more often a name than a unit.
    const isUnit = mark === LEFT_TO_RIGHT_MARK || mark === paragraphMark;
    if (isUnit && mark !== getDirectionMark(previousLetter)) {
      marks.set(match.index + context.length, mark);
    }
  }
  return marks;
}
