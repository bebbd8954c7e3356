import { concatBytes } from '@wardline/protocol';
import {
  AEAD_AES_256_GCM,
  CipherSuite,
  KDF_HKDF_SHA256,
  KEM_MLKEM768_X25519,
  type Key,
} from 'hpke';
import type { KeySealer } from '../crypto';

/** Uses the globals `crypto.subtle` and `SubtleCrypto`. */
export function createWebCryptoSuite() {
  return new CipherSuite(
    KEM_MLKEM768_X25519,
    KDF_HKDF_SHA256,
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
