import { z } from 'zod';
import {
  concatBytes,
  decodeBase64,
  encodeBase64,
  encodeFields,
} from './encoding';
import {
  createBase64Schema,
  idSchema,
  signatureSchema,
  timestampSchema,
} from './primitives';

const IDENTITY_KEY_VERSION = 1;

interface SignatureVerifier<Result> {
  verifyEd25519(
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ): Result;
}

/** The primitives that verification needs. The app's `CryptoProvider` satisfies it. */
export interface VerificationCrypto extends SignatureVerifier<boolean> {
  computeSha256(data: Uint8Array): Uint8Array;
}

export interface IdentityPublicKeys {
  readonly agreementKey: Uint8Array;
  readonly signingKey: Uint8Array;
}

/** A version byte, the X25519 public key and the Ed25519 public key. */
export const identityPublicKeySchema = createBase64Schema(65).refine(
  text =>
    text.length >= 4 &&
    decodeBase64(text.slice(0, 4))[0] === IDENTITY_KEY_VERSION,
  `expected identity key version ${IDENTITY_KEY_VERSION}`,
);

export function encodeIdentityPublicKey(keys: IdentityPublicKeys): string {
  return encodeBase64(
    concatBytes(
      Uint8Array.of(IDENTITY_KEY_VERSION),
      keys.agreementKey,
      keys.signingKey,
    ),
  );
}

export function decodeIdentityPublicKey(
  identityPublicKey: string,
): IdentityPublicKeys {
  const bytes = decodeBase64(identityPublicKey);
  return { agreementKey: bytes.slice(1, 33), signingKey: bytes.slice(33) };
}

/** Six hexadecimal digits by which an operator tells one user's devices apart. Too short to authenticate a key. */
export function formatDeviceCode(identityPublicKey: string): string {
  const { signingKey } = decodeIdentityPublicKey(identityPublicKey);
  return Array.from(signingKey.subarray(0, 3), byte =>
    byte.toString(16).padStart(2, '0'),
  )
    .join('')
    .toUpperCase();
}

export function verifyIdentitySignature<Result>(
  crypto: SignatureVerifier<Result>,
  identityPublicKey: string,
  message: Uint8Array,
  signature: Uint8Array,
): Result {
  return crypto.verifyEd25519(
    decodeIdentityPublicKey(identityPublicKey).signingKey,
    message,
    signature,
  );
}

export const prekeySchema = z.object({
  prekeyId: idSchema,
  publicKey: createBase64Schema(1216),
  createdAt: timestampSchema,
  signature: signatureSchema,
});
export type Prekey = z.infer<typeof prekeySchema>;

export function encodePrekeyForSigning(
  userId: string,
  prekey: Omit<Prekey, 'signature'>,
): Uint8Array {
  return encodeFields(
    'prekey',
    userId,
    prekey.prekeyId,
    decodeBase64(prekey.publicKey),
    prekey.createdAt,
  );
}

export function verifyPrekey<Result>(
  crypto: SignatureVerifier<Result>,
  userId: string,
  identityPublicKey: string,
  prekey: Prekey,
): Result {
  return verifyIdentitySignature(
    crypto,
    identityPublicKey,
    encodePrekeyForSigning(userId, prekey),
    decodeBase64(prekey.signature),
  );
}

/** `tokenHash` is the base64 SHA-256 of the session token. */
export function encodeSignOutForSigning(tokenHash: string): Uint8Array {
  return encodeFields('sign-out', decodeBase64(tokenHash));
}

export function encodeControlEventForSigning(body: string): Uint8Array {
  return encodeFields('control-event', body);
}

export function hashControlEvent(
  crypto: VerificationCrypto,
  body: string,
): string {
  return encodeBase64(
    crypto.computeSha256(encodeFields('control-event-hash', body)),
  );
}
