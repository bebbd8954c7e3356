import type { FileStorage } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

export function createMemoryFileStorage(disk: MemoryDisk): FileStorage {
  return {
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
