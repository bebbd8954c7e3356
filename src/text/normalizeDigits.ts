const DECIMAL_DIGIT = /\p{Nd}/u;

/**
 * Replaces the decimal digits of any script with ASCII digits. Unicode encodes each script's digits
 * contiguously from 0 to 9, and some such ranges are adjacent.
 */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
      offset++;
    }
    return String(offset % 10);
  });
}
