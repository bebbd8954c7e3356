import { concatBytes, encodeBase64 } from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';

export const KEY_BYTES = 32;
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const ENCRYPTION_OVERHEAD_BYTES = 1 + NONCE_BYTES + TAG_BYTES;

/** A random key, in base64. */
export function generateKey(crypto: CryptoProvider): string {
  return encodeBase64(crypto.getRandomBytes(KEY_BYTES));
}

/** Returns a version byte, a random nonce, the AES-256-GCM ciphertext and its tag. */
export function encryptBytes(
  crypto: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  const nonce = crypto.getRandomBytes(NONCE_BYTES);
  return concatBytes(
    Uint8Array.of(FORMAT_VERSION),
    nonce,
    ...crypto.encryptAesGcm(key, nonce, plaintext, associatedData),
  );
}

/** Returns null when `encrypted` has another format version or fails authentication. */
export function decryptBytes(
  crypto: CryptoProvider,
  key: Uint8Array,
  encrypted: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array | null {
  if (encrypted[0] !== FORMAT_VERSION) {
    return null;
  }
  try {
    return crypto.decryptAesGcm(
      key,
      encrypted.subarray(1, 1 + NONCE_BYTES),
      encrypted.subarray(1 + NONCE_BYTES),
      associatedData,
    );
  } catch {
    return null;
  }
}

/** HKDF-SHA256 with an empty salt. */
export function deriveKey(
  crypto: CryptoProvider,
  inputKey: Uint8Array,
  info: Uint8Array,
  keyLength = KEY_BYTES,
): Uint8Array {
  return crypto.deriveHkdfSha256(inputKey, new Uint8Array(0), info, keyLength);
}
