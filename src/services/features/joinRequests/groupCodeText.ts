import {
  INVITE_CODE_LENGTH,
  JOIN_PAGE_PATH,
  normalizeInviteCode,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { normalizeDigits } from '../../../text/normalizeDigits';

/** Crockford's base 32, in which O reads as 0, and I and L as 1. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const BLOCK_LENGTH = 4;
const BLOCK_COUNT = 7;
/** 140 random bits. */
export const GROUP_CODE_LENGTH = BLOCK_LENGTH * BLOCK_COUNT;

const SYMBOL = '[0-9A-Z]';
const BLOCK = `${SYMBOL}{${BLOCK_LENGTH}}`;
const EXACT_CODE = new RegExp(`^${SYMBOL}{${GROUP_CODE_LENGTH}}$`);
const PARTIAL_CODE = new RegExp(
  `^(?:${BLOCK}[\\s\\p{Pd}]*){1,${BLOCK_COUNT}}${SYMBOL}{0,${BLOCK_LENGTH - 1}}$`,
  'iu',
);

function createCodePattern(prefix: string, separator: string): RegExp {
  return new RegExp(
    `${prefix}\\b(${BLOCK}(?:${separator}${BLOCK}){${BLOCK_COUNT - 1}})\\b`,
    'iu',
  );
}

/** Most specific first. Mail clients can wrap a line after a hyphen. */
const EMBEDDED_CODES = [
  createCodePattern('join/?#', '\\p{Pd}?'),
  createCodePattern('', '\\p{Pd}\\s*'),
  createCodePattern('code(?: is)?:?\\s*', '\\s*'),
  createCodePattern('\\s', ''),
];

export function generateGroupCode(crypto: CryptoProvider): string {
  return Array.from(
    crypto.getRandomBytes(GROUP_CODE_LENGTH),
    byte => ALPHABET[byte % ALPHABET.length],
  ).join('');
}

/** Seven blocks of four, separated by hyphens. */
export function formatGroupCode(code: string): string {
  return code.replace(new RegExp(`${BLOCK}(?!$)`, 'g'), '$&-');
}

/** The code is in the fragment, which a browser does not send. */
export function formatGroupLink(serverUrl: string, code: string): string {
  return `${serverUrl.replace(/\/$/, '')}${JOIN_PAGE_PATH}#${formatGroupCode(code)}`;
}

/** The letters and digits of `text` in upper case. */
export function stripCodeSeparators(text: string): string {
  return normalizeInviteCode(normalizeDigits(text)).replace(
    /[\p{P}\p{S}]/gu,
    '',
  );
}

/** Whether `text` is the beginning of a code, and too long for an invite code. */
export function isPartialGroupCode(text: string): boolean {
  return (
    PARTIAL_CODE.test(text.trim()) &&
    stripCodeSeparators(text).length > INVITE_CODE_LENGTH
  );
}

/** `text` is a code in any spelling, a link, or a whole message that contains either. Returns null when it has none. */
export function extractGroupCode(text: string): string | null {
  // Mail filters wrap a link in another, with `#` percent-encoded.
  const message = normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/%23/g, '#');
  const code = stripCodeSeparators(
    EMBEDDED_CODES.map(pattern => pattern.exec(message)?.[1]).find(Boolean) ??
      message,
  );
  return EXACT_CODE.test(code)
    ? code.replace(/O/g, '0').replace(/[IL]/g, '1').replace(/U/g, 'V')
    : null;
}
