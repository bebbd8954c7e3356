import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
  parseJson,
} from '@wardline/protocol';
import {
  type LibraryEntry,
  type TeachingCase,
  teachingCaseSchema,
} from '@wardline/protocol/payloads/teachingLibrary';
import type { CryptoProvider } from '../../../platform';
import { decryptBytes, encryptBytes } from '../../infrastructure/e2ee/aead';
import { padBytes, unpadBytes } from '../../infrastructure/e2ee/padding';

/** A photo's index, or the case itself. */
type EntryPart = number | 'case';

/** Binds each part of an entry to its group, id and author. Decryption returns null for a part that is not valid. */
export function createEntryCipher(
  crypto: CryptoProvider,
  conversationId: string,
  { entryId, authorId, contentKey }: LibraryEntry,
) {
  const key = decodeBase64(contentKey);
  const getAssociatedData = (part: EntryPart) =>
    encodeFields('library-entry', conversationId, entryId, authorId, part);
  const encryptPart = (part: EntryPart, plaintext: Uint8Array) =>
    encryptBytes(crypto, key, plaintext, getAssociatedData(part));
  const decryptPart = (part: EntryPart, encrypted: Uint8Array) =>
    decryptBytes(crypto, key, encrypted, getAssociatedData(part));

  return {
    encryptPart,
    decryptPart,

    encryptCase: (teachingCase: TeachingCase) =>
      encodeBase64(
        encryptPart('case', padBytes(encodeUtf8(JSON.stringify(teachingCase)))),
      ),

    decryptCase(ciphertext: string): TeachingCase | null {
      const padded = decryptPart('case', decodeBase64(ciphertext));
      const json = padded && unpadBytes(padded);
      return (
        json &&
        (teachingCaseSchema.safeParse(parseJson(decodeUtf8(json))).data ?? null)
      );
    },
  };
}
