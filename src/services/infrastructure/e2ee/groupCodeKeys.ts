import {
  decodeBase64,
  encodeBase64,
  encodeFields,
  encodeUtf8,
  type MemberIdentity,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { deriveKey } from './aead';

/** Identifies `code` to the server, which can derive neither the code nor a MAC from it. */
export function deriveLookupToken(
  crypto: CryptoProvider,
  code: string,
): string {
  return encodeBase64(
    deriveKey(crypto, encodeUtf8(code), encodeFields('group-code-lookup')),
  );
}

export function computeJoinRequestMac(
  crypto: CryptoProvider,
  code: string,
  { userId, identityPublicKey }: MemberIdentity,
): string {
  return encodeBase64(
    deriveKey(
      crypto,
      encodeUtf8(code),
      encodeFields('join-request', userId, decodeBase64(identityPublicKey)),
    ),
  );
}
