import {
  concatBytes,
  decodeBase64,
  decodeIdentityPublicKey,
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
  MAX_GROUP_MEMBER_COUNT,
} from '@wardline/protocol';
import QuickLRU from 'quick-lru';
import type { CryptoProvider } from '../../../platform';
import { decryptBytes, encryptBytes } from './aead';
import type { Identity } from './identity';
import { padBytes, unpadBytes } from './padding';

const SIGNATURE_BYTES = 64;
const COUNTER_BYTES = 4;

export interface EpochKey {
  readonly epoch: number;
  readonly key: string;
  readonly rotationHash: string;
  /** Server time after which the next sender rotates the key. */
  readonly expiresAt: number;
}

/** The routing fields that the server sees. All of them are authenticated. */
export interface MessageHeader {
  readonly conversationId: string;
  readonly epoch: number;
  readonly messageId: string;
  readonly senderId: string;
  readonly quotedMessageId: string | null;
}

export interface MessagePlaintext {
  readonly counter: number;
  readonly payloadJson: string;
}

const decodedEpochKeys = new WeakMap<
  EpochKey,
  Record<'key' | 'rotationHash', Uint8Array>
>();

function decodeEpochKey(epochKey: EpochKey) {
  let decoded = decodedEpochKeys.get(epochKey);
  if (!decoded) {
    decoded = {
      key: decodeBase64(epochKey.key),
      rotationHash: decodeBase64(epochKey.rotationHash),
    };
    decodedEpochKeys.set(epochKey, decoded);
  }
  return decoded;
}

const signingKeys = new QuickLRU<string, Uint8Array>({
  maxSize: MAX_GROUP_MEMBER_COUNT,
});

function decodeSigningKey(identityPublicKey: string): Uint8Array {
  let signingKey = signingKeys.get(identityPublicKey);
  if (!signingKey) {
    ({ signingKey } = decodeIdentityPublicKey(identityPublicKey));
    signingKeys.set(identityPublicKey, signingKey);
  }
  return signingKey;
}

function encodeHeader(header: MessageHeader): Uint8Array {
  return encodeFields(
    'message-header',
    header.conversationId,
    header.epoch,
    header.messageId,
    header.senderId,
    header.quotedMessageId ?? '',
  );
}

function encodeForSigning(
  encodedHeader: Uint8Array,
  epochKey: EpochKey,
  body: Uint8Array,
): Uint8Array {
  return encodeFields(
    'message-signature',
    encodedHeader,
    decodeEpochKey(epochKey).rotationHash,
    body,
  );
}

/** The plaintext is the signature, a 32-bit big-endian counter, the payload and padding. */
export function encryptMessage(
  crypto: CryptoProvider,
  identity: Identity,
  epochKey: EpochKey,
  header: MessageHeader,
  message: MessagePlaintext,
): string {
  const encodedHeader = encodeHeader(header);
  const body = concatBytes(
    new Uint8Array(COUNTER_BYTES),
    encodeUtf8(message.payloadJson),
  );
  new DataView(body.buffer).setUint32(0, message.counter);
  const signature = identity.signMessage(
    encodeForSigning(encodedHeader, epochKey, body),
  );
  return encodeBase64(
    encryptBytes(
      crypto,
      decodeEpochKey(epochKey).key,
      padBytes(concatBytes(signature, body)),
      encodedHeader,
    ),
  );
}

type DecryptionParameters = [
  crypto: CryptoProvider,
  senderIdentityPublicKey: string,
  epochKey: EpochKey,
  message: MessageHeader & { readonly ciphertext: string },
];

/** `plaintext` is authentic only if `verifyEd25519` accepts `verificationInput`. */
function decryptUnverified(
  ...[crypto, senderIdentityPublicKey, epochKey, message]: DecryptionParameters
) {
  const encodedHeader = encodeHeader(message);
  const padded = decryptBytes(
    crypto,
    decodeEpochKey(epochKey).key,
    decodeBase64(message.ciphertext),
    encodedHeader,
  );
  const signedBody = padded && unpadBytes(padded);
  if (!signedBody || signedBody.length < SIGNATURE_BYTES + COUNTER_BYTES) {
    return null;
  }
  const body = signedBody.subarray(SIGNATURE_BYTES);
  return {
    verificationInput: [
      decodeSigningKey(senderIdentityPublicKey),
      encodeForSigning(encodedHeader, epochKey, body),
      signedBody.subarray(0, SIGNATURE_BYTES),
    ] as const,
    plaintext: {
      counter: new DataView(body.buffer, body.byteOffset).getUint32(0),
      payloadJson: decodeUtf8(body.subarray(COUNTER_BYTES)),
    },
  };
}

/** Returns null unless the message decrypts under `epochKey` and `senderIdentityPublicKey` signed it. */
export function decryptMessage(
  ...parameters: DecryptionParameters
): MessagePlaintext | null {
  const [crypto] = parameters;
  const unverified = decryptUnverified(...parameters);
  return unverified && crypto.verifyEd25519(...unverified.verificationInput)
    ? unverified.plaintext
    : null;
}

/** Decrypts at once. The returned function verifies outside the JavaScript thread, and resolves as `decryptMessage` returns. */
export function prepareVerification(
  ...parameters: DecryptionParameters
): () => Promise<MessagePlaintext | null> {
  const [crypto] = parameters;
  const unverified = decryptUnverified(...parameters);
  return async () =>
    unverified &&
    (await crypto.verifyEd25519Async(...unverified.verificationInput))
      ? unverified.plaintext
      : null;
}
