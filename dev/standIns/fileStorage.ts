import type { FileStorage } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

export interface MemoryFileStorage extends FileStorage {
  /** Changes only what `getFreeByteCount` reports. A write hook of the disk makes writes fail. */
  setFreeByteCount(byteCount: number): void;
  /** Deletes each file that was written after the last `flushFiles`, as a power failure can. */
  dropUnflushedFiles(): void;
}

export function createMemoryFileStorage(disk: MemoryDisk): MemoryFileStorage {
  let freeByteCount = 64_000_000_000;
  const unflushedNames = new Set<string>();
  return {
    getFreeByteCount: async () => freeByteCount,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    listFiles: async () =>
      disk
        .listMetadata('files')
        .map(({ key, ...metadata }) => ({ fileName: key, ...metadata })),
    async writeFile(fileName, data) {
      disk.writeValue('files', fileName, data);
      unflushedNames.add(fileName);
    },
    flushFiles: async () => unflushedNames.clear(),
    dropUnflushedFiles: () =>
      unflushedNames.forEach(name => disk.writeValue('files', name, null)),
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
