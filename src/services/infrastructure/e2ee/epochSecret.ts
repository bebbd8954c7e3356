import {
  type ChainState,
  concatBytes,
  decodeBase64,
  encodeBase64,
  encodeFields,
  type Prekey,
  type SealedKey,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { assertDefined } from '../runtime/errors';
import { deriveKey, KEY_BYTES } from './aead';
import type { Identity } from './identity';

/** The conversation, epoch and member that one sealed copy is bound to. */
export interface SealTarget {
  readonly conversationId: string;
  readonly epoch: number;
  readonly userId: string;
}

function encodeSealInfo({
  conversationId,
  epoch,
  userId,
}: SealTarget): Uint8Array {
  return encodeFields('sealed-epoch-secret', conversationId, epoch, userId);
}

export function computeEpochCommitment(
  crypto: CryptoProvider,
  conversationId: string,
  epoch: number,
  secret: Uint8Array,
): string {
  return encodeBase64(
    crypto.computeSha256(
      encodeFields('epoch-commitment', conversationId, epoch, secret),
    ),
  );
}

/** Resolves to null when `prekey.publicKey` is not a valid key. */
export function sealEpochSecret(
  crypto: CryptoProvider,
  target: SealTarget,
  prekey: Prekey,
  secret: Uint8Array,
): Promise<SealedKey | null> {
  return crypto.keySealer
    .sealSecret(decodeBase64(prekey.publicKey), secret, encodeSealInfo(target))
    .then(
      sealed => ({
        prekeyId: prekey.prekeyId,
        ciphertext: encodeBase64(sealed),
      }),
      () => null,
    );
}

/** Resolves to null when the copy does not open. The caller checks the commitment. */
export function openEpochSecret(
  crypto: CryptoProvider,
  target: SealTarget,
  privateKey: Uint8Array,
  sealedKey: SealedKey,
): Promise<Uint8Array | null> {
  return crypto.keySealer
    .openSecret(
      privateKey,
      decodeBase64(sealedKey.ciphertext),
      encodeSealInfo(target),
    )
    .catch(() => null);
}

/**
 * X25519 gives zeros for a low-order public key (RFC 7748), and libraries throw instead. Throwing would let that
 * peer stop this device's sync. The epoch key still depends on the sealed secret.
 */
function computeAgreement(
  identity: Identity,
  peerIdentityPublicKey: string,
): Uint8Array {
  try {
    return identity.computeSharedSecret(peerIdentityPublicKey);
  } catch {
    return new Uint8Array(KEY_BYTES);
  }
}

/** A group's key is the secret. A direct conversation's key also depends on the agreement of the two identity keys. */
export function deriveEpochKey(
  crypto: CryptoProvider,
  identity: Identity,
  chain: ChainState,
  secret: Uint8Array,
): Uint8Array {
  if (chain.kind === 'group') {
    return secret;
  }
  const peer = assertDefined(
    chain.members.find(member => member.userId !== identity.userId),
    'peer of a direct conversation',
  );
  const inputKey = concatBytes(
    computeAgreement(identity, peer.identityPublicKey),
    secret,
  );
  return deriveKey(
    crypto,
    inputKey,
    encodeFields('direct-key', chain.conversationId, chain.epoch),
  );
}
