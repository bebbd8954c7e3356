import { concatBytes, encodeBase64, encodeUtf8 } from '@wardline/protocol';
import type { CryptoProvider } from '../../src/platform';
import { createNobleCryptoProvider } from '../standIns/createNobleCryptoProvider';
import { assertEqual, assertFailure } from './assertions';
import type { Contract } from './contract';
import {
  AES_GCM_VECTORS,
  ED25519_VECTORS,
  HKDF_VECTORS,
  SCRYPT_VECTOR,
  SHA256_VECTORS,
  X25519_VECTOR,
} from './cryptoVectors';

const INFO = encodeUtf8('contract');

function flipBit(bytes: Uint8Array, byteIndex: number): Uint8Array {
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}

async function assertInteroperable(
  sender: CryptoProvider,
  receiver: CryptoProvider,
) {
  // Views with an offset catch an implementation that reads the whole underlying buffer.
  const key = sender.getRandomBytes(40).subarray(3, 35);
  const message = sender.getRandomBytes(5000).subarray(7, 4990);
  const nonce = sender.getRandomBytes(12);

  const ciphertext = concatBytes(
    ...sender.encryptAesGcm(key, nonce, message, INFO),
  );
  assertEqual(
    receiver.decryptAesGcm(key, nonce, ciphertext, INFO),
    message,
    'plaintext',
  );

  const signer = sender.createEd25519Signer(key);
  assertEqual(
    receiver.verifyEd25519(
      signer.publicKey,
      message,
      signer.signMessage(message),
    ),
    true,
    'signature validity',
  );

  const peerKey = receiver.getRandomBytes(32);
  assertEqual(
    sender.computeX25519Secret(key, receiver.getX25519PublicKey(peerKey)),
    receiver.computeX25519Secret(peerKey, sender.getX25519PublicKey(key)),
    'shared secret',
  );

  const { publicKey, privateKey } = await receiver.keySealer.generateKeyPair();
  const sealed = await sender.keySealer.sealSecret(publicKey, key, INFO);
  for (const { keySealer } of [receiver, sender]) {
    assertEqual(
      await keySealer.openSecret(privateKey, sealed, INFO),
      key,
      'opened secret',
    );
  }
}

export const cryptoContract: Contract = [
  {
    title: 'returns distinct random bytes of the requested length',
    run({ crypto }) {
      const samples = Array.from({ length: 1000 }, () =>
        crypto.getRandomBytes(12),
      );
      assertEqual(concatBytes(...samples).length, 12_000);
      assertEqual(new Set(samples.map(encodeBase64)).size, 1000);
    },
  },
  {
    title: 'matches the SHA-256 vectors',
    run({ crypto }) {
      for (const { message, digest } of SHA256_VECTORS) {
        assertEqual(crypto.computeSha256(message), digest);
      }
    },
  },
  {
    title: 'matches the HKDF vectors',
    run({ crypto }) {
      for (const { inputKey, salt, info, outputKey } of HKDF_VECTORS) {
        assertEqual(
          crypto.deriveHkdfSha256(inputKey, salt, info, outputKey.length),
          outputKey,
        );
      }
    },
  },
  {
    title: 'matches the scrypt vector',
    async run({ crypto }) {
      const { password, salt, parameters, key } = SCRYPT_VECTOR;
      assertEqual(await crypto.deriveScrypt(password, salt, parameters), key);
    },
  },
  {
    title: 'matches the AES-GCM vectors and rejects altered input',
    async run({ crypto }) {
      for (const {
        key,
        nonce,
        plaintext,
        associatedData,
        ciphertext,
      } of AES_GCM_VECTORS) {
        const decryptBytes = (
          bytes: Uint8Array,
          data: Uint8Array = associatedData,
        ) => crypto.decryptAesGcm(key, nonce, bytes, data);
        assertEqual(
          concatBytes(
            ...crypto.encryptAesGcm(key, nonce, plaintext, associatedData),
          ),
          ciphertext,
        );
        assertEqual(decryptBytes(ciphertext), plaintext);
        await assertFailure(
          () => decryptBytes(flipBit(ciphertext, 0)),
          'altered ciphertext',
        );
        await assertFailure(
          () => decryptBytes(ciphertext.slice(0, -4)),
          'truncated tag',
        );
        await assertFailure(
          () => decryptBytes(ciphertext, INFO),
          'other associated data',
        );
      }
    },
  },
  {
    title: 'matches the X25519 vector and rejects a low-order key',
    async run({ crypto }) {
      const { privateKey, publicKey, peerPublicKey, sharedSecret } =
        X25519_VECTOR;
      assertEqual(crypto.getX25519PublicKey(privateKey), publicKey);
      assertEqual(
        crypto.computeX25519Secret(privateKey, peerPublicKey),
        sharedSecret,
      );
      await assertFailure(
        () => crypto.computeX25519Secret(privateKey, new Uint8Array(32)),
        'low-order public key',
      );
    },
  },
  {
    title: 'matches the Ed25519 vectors and returns false for invalid input',
    async run({ crypto }) {
      for (const { seed, publicKey, message, signature } of ED25519_VECTORS) {
        const signer = crypto.createEd25519Signer(seed);
        assertEqual(signer.publicKey, publicKey);
        assertEqual(signer.signMessage(message), signature);
        for (const verifySignature of [
          crypto.verifyEd25519,
          crypto.verifyEd25519Async,
        ]) {
          assertEqual(
            await verifySignature(publicKey, message, signature),
            true,
          );
          const results = await Promise.all([
            verifySignature(publicKey, flipBit(message, 0), signature),
            verifySignature(publicKey, message, flipBit(signature, 40)),
            verifySignature(publicKey, message, signature.slice(1)),
            verifySignature(flipBit(publicKey, 0), message, signature),
            verifySignature(publicKey.slice(1), message, signature),
            verifySignature(concatBytes(publicKey, INFO), message, signature),
          ]);
          assertEqual(
            results,
            results.map(() => false),
          );
        }
      }
    },
  },
  {
    title: 'opens a sealed secret only with the same key, bytes and info',
    async run({ crypto: { keySealer, getRandomBytes } }) {
      const { publicKey, privateKey } = await keySealer.generateKeyPair();
      assertEqual(
        [publicKey.length, privateKey.length],
        [1216, 32],
        'key lengths',
      );
      const secret = getRandomBytes(32);
      const sealed = await keySealer.sealSecret(publicKey, secret, INFO);
      assertEqual(await keySealer.openSecret(privateKey, sealed, INFO), secret);
      await assertFailure(
        () => keySealer.openSecret(secret, sealed, INFO),
        'other private key',
      );
      await assertFailure(
        () => keySealer.openSecret(privateKey, flipBit(sealed, 0), INFO),
        'altered bytes',
      );
      await assertFailure(
        () => keySealer.openSecret(privateKey, sealed, flipBit(INFO, 0)),
        'other info',
      );
      await assertFailure(
        () => keySealer.sealSecret(secret, secret, INFO),
        'short public key',
      );
    },
  },
  {
    title: 'interoperates with the noble provider in both directions',
    async run({ crypto }) {
      const reference = createNobleCryptoProvider();
      await assertInteroperable(crypto, reference);
      await assertInteroperable(reference, crypto);
    },
  },
];
