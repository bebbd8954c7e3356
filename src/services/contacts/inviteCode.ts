import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@wardline/protocol';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const EXACT_CODE = new RegExp(`^${GROUP}${GROUP}$`);
/** Most specific first. Without a label only upper case counts, because words such as "messages" fit the alphabet. */
const EMBEDDED_CODES = [
  new RegExp(`\\b(${GROUP}\\p{Pd}${GROUP})\\b`, 'u'),
  new RegExp(`code(?: is|:)\\s*(${GROUP}[\\s\\p{Pd}]?${GROUP})\\b`, 'iu'),
  new RegExp(`\\b(${GROUP}${GROUP})\\b`),
];

/** "ABCD-2345" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** `text` is a code in any spelling, or a whole message that contains one. Returns null when it has none. */
export function extractInviteCode(text: string): string | null {
  const normalizedText = normalizeInviteCode(text);
  if (EXACT_CODE.test(normalizedText)) {
    return normalizedText;
  }
  const message = text.normalize('NFKC').replace(/https?:\/\/\S+|\p{Cf}/gu, '');
  const code = EMBEDDED_CODES.map(pattern => pattern.exec(message)?.[1]).find(
    Boolean,
  );
  return code ? normalizeInviteCode(code) : null;
}
