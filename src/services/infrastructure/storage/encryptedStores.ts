import {
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
} from '@wardline/protocol';
import type { Platform } from '../../../platform';
import { decryptBytes, deriveKey, encryptBytes } from '../e2ee/aead';

export const RECORD_STORE_ID = 'records';

/** 24 bytes give the 32 base64 characters that MMKV takes as an AES-256 key. */
const STORE_KEY_BYTES = 24;

/** JSON values under AES-256-GCM with `dbKey`. The storage key is associated data, so records cannot be swapped. */
export function openEncryptedStore(
  { crypto, keyValueStorage }: Pick<Platform, 'crypto' | 'keyValueStorage'>,
  dbKey: Uint8Array,
) {
  const storeKey = encodeBase64(
    deriveKey(crypto, dbKey, encodeFields('store-key'), STORE_KEY_BYTES),
  );
  const keyValueStore = keyValueStorage.openStore(RECORD_STORE_ID, storeKey);
  return {
    readValue(key: string): unknown {
      const encrypted = keyValueStore.get(key);
      if (!encrypted) {
        return undefined;
      }
      const plaintext = decryptBytes(crypto, dbKey, encrypted, encodeUtf8(key));
      if (!plaintext) {
        throw new Error(`record failed authentication: key=${key}`);
      }
      return JSON.parse(decodeUtf8(plaintext));
    },

    /** An undefined `value` removes the record. */
    writeValue(key: string, value: unknown): void {
      if (value === undefined) {
        keyValueStore.remove(key);
      } else {
        keyValueStore.set(
          key,
          encryptBytes(
            crypto,
            dbKey,
            encodeUtf8(JSON.stringify(value)),
            encodeUtf8(key),
          ),
        );
      }
    },

    getAllKeys: () => keyValueStore.getAllKeys(),
    compactFile: () => keyValueStore.compactFile(),
  };
}

export type EncryptedStore = ReturnType<typeof openEncryptedStore>;
