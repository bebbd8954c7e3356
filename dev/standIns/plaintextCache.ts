import { concatBytes } from '@noble/hashes/utils.js';
import type { PlaintextCache } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

export interface MemoryPlaintextCache extends PlaintextCache {
  /** For the stand-ins of libraries that open a path. Throws when the file is missing. */
  readFile(path: string): Uint8Array;
  listPaths(): string[];
}

export function createMemoryPlaintextCache(
  disk: MemoryDisk,
): MemoryPlaintextCache {
  const listPaths = () => disk.listKeys('cache');

  function readFile(path: string): Uint8Array {
    const data = disk.readValue('cache', path);
    if (!data) {
      throw new Error(`file not found: path=${path}`);
    }
    return data;
  }

  return {
    readFile,
    listPaths,
    async createFile(fileName) {
      const path = `/cache/${fileName}`;
      disk.writeValue('cache', path, new Uint8Array(0));
      return path;
    },
    appendBytes: async (path, data) =>
      disk.writeValue('cache', path, concatBytes(readFile(path), data)),
    readBytes: async (path, offset, maxByteCount) =>
      readFile(path).slice(offset, offset + maxByteCount),
    getByteCount: async path => readFile(path).length,
    deleteFile: async path => disk.writeValue('cache', path, null),
    async deleteAllFiles() {
      listPaths().forEach(path => disk.writeValue('cache', path, null));
    },
  };
}
