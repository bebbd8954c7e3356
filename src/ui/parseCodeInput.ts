import { normalizeDigits } from '../text/normalizeDigits';

function extractDigits(text: string, maxDigitCount: number): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, maxDigitCount);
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
