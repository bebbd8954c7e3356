import {
  decodeBase64,
  encodeFields,
  type MemberIdentity,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { deriveKey } from './aead';

const GROUP_COUNT = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

/** Returns 6 groups of 5 digits. A new device can show its own before it knows any colleague's key. */
function computeFingerprint(
  crypto: CryptoProvider,
  { userId, identityPublicKey }: MemberIdentity,
): string[] {
  const bytes = deriveKey(
    crypto,
    encodeFields('safety-code', userId, decodeBase64(identityPublicKey)),
    encodeFields('safety-code'),
    GROUP_COUNT * BYTES_PER_GROUP,
  );
  return Array.from({ length: GROUP_COUNT }, (_value, groupIndex) => {
    const groupBytes = bytes.subarray(
      groupIndex * BYTES_PER_GROUP,
      (groupIndex + 1) * BYTES_PER_GROUP,
    );
    const groupValue = groupBytes.reduce(
      (value, byte) => value * 256 + byte,
      0,
    );
    return String(groupValue % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  });
}

/** The fingerprints of `members` in user id order, which is the same on both devices. */
export function computeSafetyCode(
  crypto: CryptoProvider,
  ...members: readonly MemberIdentity[]
): { userId: string; digitGroups: string[] }[] {
  return members
    .map(member => ({
      userId: member.userId,
      digitGroups: computeFingerprint(crypto, member),
    }))
    .sort((left, right) => (left.userId < right.userId ? -1 : 1));
}
