import {
  type ControlEventAuthor,
  decodeIdentityPublicKey,
  encodeFields,
  encodeIdentityPublicKey,
  type MemberIdentity,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { deriveKey } from './aead';

export interface Identity extends ControlEventAuthor, Readonly<MemberIdentity> {
  computeSharedSecret(peerIdentityPublicKey: string): Uint8Array;
}

/** For a read-only device that has deleted its seed. */
export function createPublicIdentity(
  userId: string,
  identityPublicKey: string,
): Identity {
  function rejectUse(): never {
    throw new Error(`identityPrivateKey has been deleted: userId=${userId}`);
  }
  return {
    userId,
    identityPublicKey,
    signMessage: rejectUse,
    computeSharedSecret: rejectUse,
  };
}

export function deriveIdentity(
  crypto: CryptoProvider,
  userId: string,
  identityPrivateKey: Uint8Array,
): Identity {
  const agreementPrivateKey = deriveKey(
    crypto,
    identityPrivateKey,
    encodeFields('identity-agreement-key'),
  );
  const signer = crypto.createEd25519Signer(
    deriveKey(crypto, identityPrivateKey, encodeFields('identity-signing-key')),
  );
  return {
    userId,
    identityPublicKey: encodeIdentityPublicKey({
      agreementKey: crypto.getX25519PublicKey(agreementPrivateKey),
      signingKey: signer.publicKey,
    }),
    signMessage: message => signer.signMessage(message),
    computeSharedSecret: peerIdentityPublicKey =>
      crypto.computeX25519Secret(
        agreementPrivateKey,
        decodeIdentityPublicKey(peerIdentityPublicKey).agreementKey,
      ),
  };
}
