import { createHash, createHmac, randomInt, verify } from 'node:crypto';
import type { VerificationCrypto } from '@wardline/protocol';

export const nodeVerificationCrypto: VerificationCrypto = {
  computeSha256: data => createHash('sha256').update(data).digest(),
  verifyEd25519(publicKey, message, signature) {
    const x = Buffer.from(publicKey).toString('base64url');
    return verify(
      null,
      message,
      { format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } },
      signature,
    );
  },
};

/** HMAC-SHA-256, for values too short to be protected by a plain hash. */
export function computeKeyedHash(
  serverSecret: string,
  label: 'phone' | 'rate-limit' | 'registration-code' | 'session-token',
  ...fields: readonly string[]
): Buffer {
  return createHmac('sha256', serverSecret)
    .update(JSON.stringify([label, ...fields]))
    .digest();
}

export function generateRandomCode(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)],
  ).join('');
}
