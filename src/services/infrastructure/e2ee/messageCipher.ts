import {
  concatBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
  verifyIdentitySignature,
} from '@wardline/protocol';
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
    decodeBase64(epochKey.rotationHash),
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
      decodeBase64(epochKey.key),
      padBytes(concatBytes(signature, body)),
      encodedHeader,
    ),
  );
}

/** Returns null unless the message decrypts under `epochKey` and `senderIdentityPublicKey` signed it. */
export function decryptMessage(
  crypto: CryptoProvider,
  senderIdentityPublicKey: string,
  epochKey: EpochKey,
  message: MessageHeader & { readonly ciphertext: string },
): MessagePlaintext | null {
  const encodedHeader = encodeHeader(message);
  const padded = decryptBytes(
    crypto,
    decodeBase64(epochKey.key),
    decodeBase64(message.ciphertext),
    encodedHeader,
  );
  const plaintext = padded && unpadBytes(padded);
  if (!plaintext || plaintext.length < SIGNATURE_BYTES + COUNTER_BYTES) {
    return null;
  }
  const body = plaintext.subarray(SIGNATURE_BYTES);
  const signedBytes = encodeForSigning(encodedHeader, epochKey, body);
  if (
    !verifyIdentitySignature(
      crypto,
      senderIdentityPublicKey,
      signedBytes,
      plaintext.subarray(0, SIGNATURE_BYTES),
    )
  ) {
    return null;
  }
  return {
    counter: new DataView(body.buffer, body.byteOffset).getUint32(0),
    payloadJson: decodeUtf8(body.subarray(COUNTER_BYTES)),
  };
}
