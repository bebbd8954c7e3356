import {
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeTemporaryUtf8,
  encodeUtf8,
} from '@wardline/protocol';
import type { KeyValueStore, Platform } from '../../../platform';
import { decryptBytes, deriveKey, encryptBytes } from '../e2ee/aead';
import type { RecordAddress, RecordWrite } from './recordAddress';

/** 24 bytes give the 32 base64 characters that MMKV takes as an AES-256 key. */
const STORE_KEY_BYTES = 24;

/**
 * JSON under AES-256-GCM with `dbKey`. The storage key is associated data, so records cannot be swapped.
 * A store is opened by its first use.
 */
export function createEncryptedStores(
  { crypto, keyValueStorage }: Pick<Platform, 'crypto' | 'keyValueStorage'>,
  dbKey: Uint8Array,
) {
  const storeKey = encodeBase64(
    deriveKey(crypto, dbKey, encodeFields('store-key'), STORE_KEY_BYTES),
  );
  const openStores = new Map<string, KeyValueStore>();

  /** Its values are ciphertext, which is valid under the same key in any store. */
  function getRawStore(storeId: string): KeyValueStore {
    const store =
      openStores.get(storeId) ?? keyValueStorage.openStore(storeId, storeKey);
    openStores.set(storeId, store);
    return store;
  }

  /** Creating a store takes disk space, and a read must work on a full disk. */
  const hasStore = (storeId: string) =>
    openStores.has(storeId) || keyValueStorage.hasStore(storeId);

  function readBytes({ storeId, key }: RecordAddress): Uint8Array | undefined {
    const encrypted = hasStore(storeId) && getRawStore(storeId).get(key);
    if (!encrypted) {
      return undefined;
    }
    const plaintext = decryptBytes(
      crypto,
      dbKey,
      encrypted,
      encodeTemporaryUtf8(key),
    );
    if (!plaintext) {
      throw new Error(`record failed authentication: key=${key}`);
    }
    return plaintext;
  }

  function writeBytes(
    { storeId, key }: RecordAddress,
    plaintext: Uint8Array,
  ): void {
    getRawStore(storeId).set(
      key,
      encryptBytes(crypto, dbKey, plaintext, encodeTemporaryUtf8(key)),
    );
  }

  return {
    getRawStore,
    hasStore,
    readBytes,
    writeBytes,
    listKeys: (storeId: string) =>
      hasStore(storeId) ? getRawStore(storeId).getAllKeys() : [],

    readJson(address: RecordAddress): string | undefined {
      const plaintext = readBytes(address);
      return plaintext && decodeUtf8(plaintext);
    },

    writeJson({ storeId, key, json }: RecordWrite): void {
      if (json === undefined) {
        getRawStore(storeId).remove(key);
      } else {
        writeBytes({ storeId, key }, encodeUtf8(json));
      }
    },

    deleteStore(storeId: string): void {
      openStores.delete(storeId);
      keyValueStorage.deleteStore(storeId);
    },
  };
}

export type EncryptedStores = ReturnType<typeof createEncryptedStores>;
