const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Captures the letter before a number, and the start of its unit if it has one. The match ends where the number or its sign starts. */
const NUMBER_CONTEXT_PATTERN =
  /(\p{L})[^\p{L}\p{N}\n]*[^\S\n](?=[^\p{L}\p{N}\s]*\p{N}[\p{N}\p{Pd}\p{Zs}.,/:٫٬]*([\p{L}%°])?)/gu;
/** Text that ends in a mention of a non-Latin name. */
const TRAILING_MENTION_PATTERN = /@[^@a-z\d\n]*$/i;
const FIELD_START_PATTERN = /(?<= · )/g;

export const hasRightToLeftText = (text: string) =>
  RIGHT_TO_LEFT_PATTERN.test(text);

/** Stops a right-to-left `name` from reversing the sentence that it starts, or a dose that follows it. */
export function isolateName(name: string): string {
  return hasRightToLeftText(name)
    ? `${LEFT_TO_RIGHT_MARK}${name}${LEFT_TO_RIGHT_MARK}`
    : name;
}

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
 * number and its unit. Returns the marks to insert, by offset in `text`, so that a number takes its unit's direction
 * and the fields of a label ("Bed 4 · Ward 12") keep their order.
 */
export function findDirectionMarks(text: string): Map<number, string> {
  const paragraphMark = getDirectionMark(text);
  const marks = new Map(
    Array.from(text.matchAll(FIELD_START_PATTERN), ({ index }) => [
      index,
      paragraphMark,
    ]),
  );
  for (const match of text.matchAll(NUMBER_CONTEXT_PATTERN)) {
    const [context, previousLetter = '', unit = ''] = match;
    const offset = match.index + context.length;
    const mark = getDirectionMark(unit);
    // In a left-to-right paragraph, a right-to-left word after a number is more often a name than a unit.
    const hasOwnDirection = unit
      ? mark === LEFT_TO_RIGHT_MARK || mark === paragraphMark
      : TRAILING_MENTION_PATTERN.test(text.slice(0, offset));
    if (hasOwnDirection && mark !== getDirectionMark(previousLetter)) {
      marks.set(offset, mark);
    }
  }
  return marks;
}
