import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeUtf8 } from '@wardline/protocol';
import type { KeyValueStorage } from '../../src/platform';
import type { MemoryDisk, StorageEntry } from './memoryDisk';

const ENCRYPTION_KEY_BYTES = 32;

export interface MemoryKeyValueStorage extends KeyValueStorage {
  getCompactionCount(): number;
  /** From now on, keeps overwritten and removed values until `compactFile`, as MMKV's append-only file does. */
  retainStaleEntries(): void;
  listStaleEntries(): readonly StorageEntry[];
}

/** Values are not encrypted here, so a dump shows exactly what the app passed to the store. */
export function createMemoryKeyValueStorage(
  disk: MemoryDisk,
): MemoryKeyValueStorage {
  let compactionCount = 0;
  let staleEntries: StorageEntry[] | undefined;

  function discardStaleEntries(storeId: string) {
    staleEntries = staleEntries?.filter(
      entry => entry.area !== `store:${storeId}`,
    );
  }

  function resetStore(storeId: string, keyHash: Uint8Array | null) {
    disk.writeValue('storeIndex', storeId, keyHash);
    disk.clearArea(`store:${storeId}`);
    discardStaleEntries(storeId);
  }

  return {
    openStore(storeId, encryptionKey) {
      const area = `store:${storeId}` as const;
      const keyHash = hashEncryptionKey(encryptionKey);
      const storedKeyHash = disk.readValue('storeIndex', storeId);
      // Like MMKV, a store that is opened with another key loses its content.
      if (!storedKeyHash || !equalBytes(storedKeyHash, keyHash)) {
        resetStore(storeId, keyHash);
      }

      function writeValue(key: string, value: Uint8Array | null) {
        const staleValue = staleEntries && disk.readValue(area, key);
        disk.writeValue(area, key, value);
        if (staleValue) {
          staleEntries?.push({ area, key, value: staleValue });
        }
      }

      return {
        get: key => disk.readValue(area, key),
        set: writeValue,
        remove: key => writeValue(key, null),
        getAllKeys: () => disk.listKeys(area),
        compactFile() {
          compactionCount += 1;
          discardStaleEntries(storeId);
        },
      };
    },
    deleteStore: storeId => resetStore(storeId, null),
    getCompactionCount: () => compactionCount,
    retainStaleEntries() {
      staleEntries ??= [];
    },
    listStaleEntries: () => staleEntries ?? [],
  };
}

function hashEncryptionKey(encryptionKey: string | undefined): Uint8Array {
  if (encryptionKey === undefined) {
    return new Uint8Array();
  }
  const keyBytes = encodeUtf8(encryptionKey);
  if (keyBytes.length !== ENCRYPTION_KEY_BYTES) {
    throw new Error(
      `invalid encryptionKey length: expected=${ENCRYPTION_KEY_BYTES} actual=${keyBytes.length}`,
    );
  }
  return sha256(keyBytes);
}
