import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@wardline/protocol';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const EXACT_CODE = new RegExp(`^${GROUP}${GROUP}$`);
const SPACED_CODE = `${GROUP}[\\s\\p{Pd}]?${GROUP}`;
const NOT_A_NUMBER = `(?!\\d{${GROUP_LENGTH}}\\W?\\d{${GROUP_LENGTH}})`;
/** Precedes the code in `invites.invitation`, in each language. */
const INVITATION_LABEL =
  "(?:invite code|einladungscode|code d['’]invitation|código de invitación)(?: is| lautet| est?| ?:)";
/**
 * Most specific first. Digits alone count only after the invitation's own label, because record and phone numbers
 * fit the alphabet. Without a label only upper case counts, because words such as "messages" fit it too.
 */
const EMBEDDED_CODES = [
  new RegExp(`${INVITATION_LABEL}\\s*(${SPACED_CODE})\\b`, 'iu'),
  new RegExp(`\\b${NOT_A_NUMBER}(${GROUP}\\p{Pd}${GROUP})\\b`, 'u'),
  new RegExp(`code(?: is|:)\\s*${NOT_A_NUMBER}(${SPACED_CODE})\\b`, 'iu'),
  new RegExp(`\\b${NOT_A_NUMBER}(${GROUP}${GROUP})\\b`),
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
