import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeUtf8 } from '@wardline/protocol';
import type { KeyValueStorage } from '../../src/platform';
import type { MemoryDisk, StorageEntry } from './memoryDisk';

const ENCRYPTION_KEY_BYTES = 32;

export interface MemoryKeyValueStorage extends KeyValueStorage {
  /** In order, with repetitions. */
  readonly compactedStoreIds: readonly string[];
  readonly openedStoreIds: Set<string>;
  /** Of the live keys and values of `storeIds`. */
  countBytes(storeIds: Iterable<string>): number;
  /** From now on, keeps overwritten and removed values until `compactFile`, as MMKV's append-only file does. */
  retainStaleEntries(): void;
  listStaleEntries(): readonly StorageEntry[];
}

/** Values are not encrypted here, so a dump shows exactly what the app passed to the store. */
export function createMemoryKeyValueStorage(
  disk: MemoryDisk,
): MemoryKeyValueStorage {
  const compactedStoreIds: string[] = [];
  const openedStoreIds = new Set<string>();
  let staleEntries: StorageEntry[] | undefined;

  const hasStore = (storeId: string) => !!disk.readValue('storeIndex', storeId);

  const countStoreBytes = (storeId: string) =>
    disk
      .listMetadata(`store:${storeId}`)
      .reduce((sum, { key, byteCount }) => sum + key.length + byteCount, 0);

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
      openedStoreIds.add(storeId);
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
        getByteCount: () => countStoreBytes(storeId),
        compactFile() {
          compactedStoreIds.push(storeId);
          discardStaleEntries(storeId);
        },
      };
    },
    hasStore,
    deleteStore(storeId) {
      if (hasStore(storeId)) {
        resetStore(storeId, null);
      }
    },
    compactedStoreIds,
    openedStoreIds,
    countBytes: storeIds =>
      [...storeIds].reduce((sum, storeId) => sum + countStoreBytes(storeId), 0),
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
