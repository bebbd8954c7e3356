import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import type { SecureStorage } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

export interface MemorySecureStorage extends SecureStorage {
  /** While an error is set, `getItem` rejects with it. */
  setReadError(error: Error | null): void;
}

export function createMemorySecureStorage(
  disk: MemoryDisk,
): MemorySecureStorage {
  let readError: Error | null = null;
  return {
    async getItem(name) {
      if (readError) {
        throw readError;
      }
      const value = disk.readValue('keychain', name);
      return value ? decodeUtf8(value) : null;
    },
    setItem: async (name, value) =>
      disk.writeValue('keychain', name, encodeUtf8(value)),
    removeItem: async name => disk.writeValue('keychain', name, null),
    listItemNames: async () => disk.listKeys('keychain'),
    setReadError(error) {
      readError = error;
    },
  };
}
