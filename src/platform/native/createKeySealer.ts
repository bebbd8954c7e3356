import { concatBytes } from '@wardline/protocol';
import {
  AEAD_AES_256_GCM,
  CipherSuite,
  type KDF,
  KDF_HKDF_SHA256,
  KEM_MLKEM768_X25519,
  type Key,
} from 'hpke';
import type { KeySealer } from '../crypto';
import type { NodeCryptoModule } from './nodeCryptoModule';

/**
 * HKDF-SHA256 (RFC 5869) on the synchronous HMAC. On WebCrypto, the five steps of a seal and their key imports take
 * about as long as its key encapsulation.
 */
function createSynchronousKdf(cryptoModule: NodeCryptoModule): KDF {
  const kdf = KDF_HKDF_SHA256();
  const computeHmac = (key: Uint8Array, data: Uint8Array) =>
    new Uint8Array(
      cryptoModule.createHmac('sha256', key).update(data).digest(),
    );
  return {
    ...kdf,
    Extract: async (salt, inputKey) =>
      computeHmac(salt.length > 0 ? salt : new Uint8Array(kdf.Nh), inputKey),

    /** This suite derives nothing that is longer than one block. */
    async Expand(key, info, byteCount) {
      if (byteCount > kdf.Nh) {
        throw new RangeError(
          `byteCount exceeds one block: byteCount=${byteCount} max=${kdf.Nh}`,
        );
      }
      const block = computeHmac(key, concatBytes(info, Uint8Array.of(1)));
      return block.slice(0, byteCount);
    },
  };
}

/** Uses the globals `crypto.subtle` and `SubtleCrypto`. */
export function createCipherSuite(cryptoModule: NodeCryptoModule) {
  return new CipherSuite(
    KEM_MLKEM768_X25519,
    () => createSynchronousKdf(cryptoModule),
    AEAD_AES_256_GCM,
  );
}

export function createKeySealer<K extends Key>(
  suite: CipherSuite<K>,
): KeySealer {
  return {
    async generateKeyPair() {
      const keyPair = await suite.GenerateKeyPair(true);
      return {
        publicKey: await suite.SerializePublicKey(keyPair.publicKey),
        privateKey: await suite.SerializePrivateKey(keyPair.privateKey),
      };
    },

    async sealSecret(publicKey, secret, info) {
      const { encapsulatedSecret, ciphertext } = await suite.Seal(
        await suite.DeserializePublicKey(publicKey),
        secret,
        { info },
      );
      return concatBytes(encapsulatedSecret, ciphertext);
    },

    async openSecret(privateKey, sealed, info) {
      return suite.Open(
        await suite.DeserializePrivateKey(privateKey, true),
        sealed.slice(0, suite.KEM.Nenc),
        sealed.slice(suite.KEM.Nenc),
        { info },
      );
    },
  };
}
