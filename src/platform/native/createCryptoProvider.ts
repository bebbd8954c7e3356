import { concatBytes, decodeBase64, encodeBase64 } from '@wardline/protocol';
import QuickLRU from 'quick-lru';
import type { CryptoProvider, KeySealer } from '../crypto';
import type { KeyObject, NodeCryptoModule } from './nodeCryptoModule';
import { toArrayBuffer } from './toArrayBuffer';

const CURVE_KEY_BYTES = 32;
const GCM_TAG_BYTES = 16;
const SCRYPT_MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const VERIFICATION_KEY_CACHE_SIZE = 1000;
/** Nonces and ids come from a pool, because a call to the generator costs about as much as encrypting a record. */
const MAX_POOLED_RANDOM_BYTES = 16;
const RANDOM_POOL_BYTES = 4096;

/** The DER bytes that precede a raw key in the PKCS #8 and SPKI structures of RFC 8410. */
const DER_PREFIXES = {
  x25519: {
    pkcs8: decodeBase64('MC4CAQAwBQYDK2VuBCIEIA=='),
    spki: decodeBase64('MCowBQYDK2VuAyEA'),
  },
  ed25519: {
    pkcs8: decodeBase64('MC4CAQAwBQYDK2VwBCIEIA=='),
    spki: decodeBase64('MCowBQYDK2VwAyEA'),
  },
};

type Curve = keyof typeof DER_PREFIXES;

function encodeDerKey<Type extends 'pkcs8' | 'spki'>(
  curve: Curve,
  type: Type,
  rawKey: Uint8Array,
) {
  // OpenSSL ignores bytes after a DER structure, so it would accept a longer key.
  if (rawKey.length !== CURVE_KEY_BYTES) {
    throw new RangeError(
      `invalid key length: curve=${curve} expected=${CURVE_KEY_BYTES} actual=${rawKey.length}`,
    );
  }
  const key = concatBytes(DER_PREFIXES[curve][type], rawKey);
  return { key, format: 'der', type } as const;
}

/** Results that callers keep are plain Uint8Arrays, because a Buffer's `slice` and `buffer` alias other memory. */
export function createCryptoProvider(
  cryptoModule: NodeCryptoModule,
  keySealer: KeySealer,
): CryptoProvider {
  const verificationKeys = new QuickLRU<string, KeyObject>({
    maxSize: VERIFICATION_KEY_CACHE_SIZE,
  });

  let randomPool: Uint8Array = new Uint8Array(0);
  let randomPoolOffset = 0;

  function getRandomBytes(byteCount: number): Uint8Array {
    if (byteCount > MAX_POOLED_RANDOM_BYTES) {
      return new Uint8Array(cryptoModule.randomBytes(byteCount));
    }
    if (randomPoolOffset + byteCount > randomPool.length) {
      randomPool = getRandomBytes(RANDOM_POOL_BYTES);
      randomPoolOffset = 0;
    }
    const startOffset = randomPoolOffset;
    randomPoolOffset += byteCount;
    const bytes = randomPool.slice(startOffset, randomPoolOffset);
    randomPool.fill(0, startOffset, randomPoolOffset);
    return bytes;
  }

  function importPrivateKey(curve: Curve, rawKey: Uint8Array): KeyObject {
    return cryptoModule.createPrivateKey(encodeDerKey(curve, 'pkcs8', rawKey));
  }

  function importPublicKey(curve: Curve, rawKey: Uint8Array): KeyObject {
    return cryptoModule.createPublicKey(encodeDerKey(curve, 'spki', rawKey));
  }

  function exportPublicKey(privateKey: KeyObject): Uint8Array {
    const spki = cryptoModule
      .createPublicKey(privateKey)
      .export({ format: 'der', type: 'spki' });
    return new Uint8Array(spki).slice(-CURVE_KEY_BYTES);
  }

  function getVerificationKey(rawKey: Uint8Array): KeyObject {
    const cacheKey = encodeBase64(rawKey);
    let key = verificationKeys.get(cacheKey);
    if (!key) {
      key = importPublicKey('ed25519', rawKey);
      verificationKeys.set(cacheKey, key);
    }
    return key;
  }

  return {
    keySealer,
    getRandomBytes,

    computeSha256: data =>
      new Uint8Array(cryptoModule.createHash('sha256').update(data).digest()),

    deriveHkdfSha256: (inputKey, salt, info, keyLength) =>
      new Uint8Array(
        cryptoModule.hkdfSync('sha256', inputKey, salt, info, keyLength),
      ),

    deriveScrypt: (password, salt, { N, r, p, keyLength }) =>
      new Promise((resolve, reject) => {
        const options = { N, r, p, maxmem: SCRYPT_MAX_MEMORY_BYTES };
        cryptoModule.scrypt(password, salt, keyLength, options, (error, key) =>
          key ? resolve(new Uint8Array(key)) : reject(error),
        );
      }),

    // GCM is a stream mode, so `final` returns no bytes.
    encryptAesGcm(key, nonce, plaintext, associatedData) {
      const cipher = cryptoModule.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return [ciphertext, cipher.getAuthTag()];
    },

    decryptAesGcm(key, nonce, ciphertext, associatedData) {
      // OpenSSL accepts truncated tags, which are easier to forge.
      if (ciphertext.length < GCM_TAG_BYTES) {
        throw new RangeError(
          `ciphertext is shorter than its tag: length=${ciphertext.length}`,
        );
      }
      const tagOffset = ciphertext.length - GCM_TAG_BYTES;
      const decipher = cryptoModule.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(tagOffset));
      const plaintext = decipher.update(ciphertext.subarray(0, tagOffset));
      // Checks the tag.
      decipher.final();
      return new Uint8Array(toArrayBuffer(plaintext));
    },

    getX25519PublicKey: privateKey =>
      exportPublicKey(importPrivateKey('x25519', privateKey)),

    computeX25519Secret: (privateKey, publicKey) =>
      new Uint8Array(
        cryptoModule.diffieHellman({
          privateKey: importPrivateKey('x25519', privateKey),
          publicKey: importPublicKey('x25519', publicKey),
        }) as Uint8Array,
      ),

    createEd25519Signer(seed) {
      const privateKey = importPrivateKey('ed25519', seed);
      return {
        publicKey: exportPublicKey(privateKey),
        signMessage: message =>
          new Uint8Array(cryptoModule.sign(null, message, privateKey)),
      };
    },

    verifyEd25519(publicKey, message, signature) {
      try {
        const key = getVerificationKey(publicKey);
        return cryptoModule.verify(null, message, key, signature);
      } catch {
        return false;
      }
    },

    verifyEd25519Async: (publicKey, message, signature) =>
      new Promise(resolve => {
        try {
          const key = getVerificationKey(publicKey);
          cryptoModule.verify(null, message, key, signature, (error, isValid) =>
            resolve(!error && isValid === true),
          );
        } catch {
          resolve(false);
        }
      }),
  };
}
