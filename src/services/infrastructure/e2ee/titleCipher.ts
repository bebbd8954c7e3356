import {
  concatBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
} from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { decryptBytes, encryptBytes } from './aead';
import { getGroupTitleError, normalizeGroupTitle } from './groupTitle';
import { padBytes, unpadBytes } from './padding';

const SALT_BYTES = 32;

/** The salt keeps the server from guessing a title from its commitment. */
export interface SaltedTitle {
  readonly text: string;
  readonly salt: string;
}

export function createSaltedTitle(
  crypto: CryptoProvider,
  text: string,
): SaltedTitle {
  return { text, salt: encodeBase64(crypto.getRandomBytes(SALT_BYTES)) };
}

export function computeTitleCommitment(
  crypto: CryptoProvider,
  conversationId: string,
  title: SaltedTitle,
): string {
  return encodeBase64(
    crypto.computeSha256(
      encodeFields(
        'title-commitment',
        conversationId,
        decodeBase64(title.salt),
        title.text,
      ),
    ),
  );
}

export function encryptTitle(
  crypto: CryptoProvider,
  conversationId: string,
  key: Uint8Array,
  title: SaltedTitle,
): string {
  const plaintext = concatBytes(
    decodeBase64(title.salt),
    padBytes(encodeUtf8(title.text)),
  );
  return encodeBase64(
    encryptBytes(crypto, key, plaintext, encodeFields('title', conversationId)),
  );
}

/** Returns null also for a title that this app would not send. The caller checks the commitment. */
export function decryptTitle(
  crypto: CryptoProvider,
  conversationId: string,
  key: Uint8Array,
  encryptedTitle: string,
): SaltedTitle | null {
  const plaintext = decryptBytes(
    crypto,
    key,
    decodeBase64(encryptedTitle),
    encodeFields('title', conversationId),
  );
  const textBytes = plaintext && unpadBytes(plaintext.subarray(SALT_BYTES));
  if (!textBytes) {
    return null;
  }
  const text = decodeUtf8(textBytes);
  return text === normalizeGroupTitle(text) && !getGroupTitleError(text)
    ? { text, salt: encodeBase64(plaintext.subarray(0, SALT_BYTES)) }
    : null;
}
