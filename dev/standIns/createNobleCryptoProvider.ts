import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import {
  AEAD_AES_256_GCM,
  KDF_HKDF_SHA256,
  KEM_MLKEM768_X25519,
} from '@panva/hpke-noble';
import { CipherSuite } from 'hpke';
import type { CryptoProvider } from '../../src/platform';
import { createKeySealer } from '../../src/platform/native/createKeySealer';

const verifyEd25519: CryptoProvider['verifyEd25519'] = (
  publicKey,
  message,
  signature,
) => {
  try {
    return ed25519.verify(signature, message, publicKey, { zip215: false });
  } catch {
    return false;
  }
};

/** Real cryptography in JavaScript, for browsers, whose own API is asynchronous. */
export function createNobleCryptoProvider(): CryptoProvider {
  return {
    keySealer: createKeySealer(
      new CipherSuite(KEM_MLKEM768_X25519, KDF_HKDF_SHA256, AEAD_AES_256_GCM),
    ),
    getRandomBytes: randomBytes,
    computeSha256: sha256,
    deriveHkdfSha256: (inputKey, salt, info, keyLength) =>
      hkdf(sha256, inputKey, salt, info, keyLength),
    deriveScrypt: (password, salt, { N, r, p, keyLength }) =>
      scryptAsync(password, salt, { N, r, p, dkLen: keyLength }),
    encryptAesGcm: (key, nonce, plaintext, associatedData) => [
      gcm(key, nonce, associatedData).encrypt(plaintext),
    ],
    decryptAesGcm: (key, nonce, ciphertext, associatedData) =>
      gcm(key, nonce, associatedData).decrypt(ciphertext),
    getX25519PublicKey: x25519.getPublicKey,
    computeX25519Secret: x25519.getSharedSecret,
    createEd25519Signer(seed) {
      const privateKey = seed.slice();
      return {
        publicKey: ed25519.getPublicKey(privateKey),
        signMessage: message => ed25519.sign(message, privateKey),
      };
    },
    verifyEd25519,
    verifyEd25519Async: async (...parameters) => verifyEd25519(...parameters),
  };
}
