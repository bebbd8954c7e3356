/** Each pattern partitions a text. A token that is wider than a row is partitioned by the next pattern. */
const TOKEN_PATTERNS = [
  // A word, together with the numbers and signs before it, so that "≥ 1 000 µg" stays in one row.
  /(?:(?:\S*\p{N}|[<>≤≥=±+−–×x/-])\s+)*\S+\s*|\s+/gu,
  /\S+\s*|\s+/gu,
  /\[U\+[\dA-F]+\]|[.,]?\d+(?:[.,]\d+)*|[^]/gu,
  /[^]/gu,
];

/** Breaks `line` into at least one row of at most `maxWidth`, not counting trailing spaces. The rows concatenate to `line`. */
export function wrapLine(
  line: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const rows: string[] = [];
  let row = '';
  let rowWidth = 0;

  function appendToken(token: string, patternIndex: number): void {
    const width = measureText(token.trimEnd());
    const pattern = TOKEN_PATTERNS[patternIndex];
    if (width > maxWidth && pattern) {
      token
        .match(pattern)
        ?.forEach(part => appendToken(part, patternIndex + 1));
      return;
    }
    if (width > 0 && rowWidth + width > maxWidth) {
      rows.push(row);
      row = '';
      rowWidth = 0;
    }
    row += token;
    rowWidth += measureText(token);
  }

  appendToken(line, 0);
  return [...rows, row];
}
