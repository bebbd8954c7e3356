const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits contiguously from 0 to 9, and some such ranges are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset++;
  }
  return offset % 10;
}

function extractDigits(text: string, maxDigitCount: number): string {
  return Array.from(text)
    .filter(character => DECIMAL_DIGIT.test(character))
    .slice(0, maxDigitCount)
    .map(getDigitValue)
    .join('');
}

/** Returns up to `length` ASCII digits. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(
  text: string,
  previousCode: string,
  length: number,
): string {
  if (text.startsWith(previousCode)) {
    const appendedDigits = extractDigits(
      text.slice(previousCode.length),
      length,
    );
    if (appendedDigits.length === length) {
      return appendedDigits;
    }
  }
  return extractDigits(text, length);
}
