import {
  decodeBase64,
  encodeFields,
  type MemberIdentity,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../platform';
import { deriveKey } from './aead';

const GROUP_COUNT = 12;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

/** Returns 12 groups of 5 digits. Both people get the same code if and only if they hold the same two keys. */
export function computeSafetyCode(
  crypto: CryptoProvider,
  own: MemberIdentity,
  peer: MemberIdentity,
): string[] {
  const fields = (own.userId < peer.userId ? [own, peer] : [peer, own]).flatMap(
    member => [member.userId, decodeBase64(member.identityPublicKey)],
  );
  const bytes = deriveKey(
    crypto,
    encodeFields('safety-code', ...fields),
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
