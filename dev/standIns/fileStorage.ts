import type { FileStorage } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

export interface MemoryFileStorage extends FileStorage {
  /** Changes only what `getFreeByteCount` reports. A write hook of the disk makes writes fail. */
  setFreeByteCount(byteCount: number): void;
}

export function createMemoryFileStorage(disk: MemoryDisk): MemoryFileStorage {
  let freeByteCount = 64_000_000_000;
  return {
    getFreeByteCount: async () => freeByteCount,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    listFiles: async () =>
      disk
        .listMetadata('files')
        .map(({ key, ...metadata }) => ({ fileName: key, ...metadata })),
    writeFile: async (fileName, data) =>
      disk.writeValue('files', fileName, data),
    readFile: async fileName => disk.readValue('files', fileName) ?? null,
    deleteFile: async fileName => disk.writeValue('files', fileName, null),
    listFileNames: async () => disk.listKeys('files'),
    async deleteAllFiles() {
      for (const fileName of disk.listKeys('files')) {
        disk.writeValue('files', fileName, null);
      }
    },
  };
}
