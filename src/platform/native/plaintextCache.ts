import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { PlaintextCache } from '../storage';
import { runIgnoringMissingFile } from './runIgnoringMissingFile';

const DIRECTORY = `${fs.CachesDirectoryPath}/plaintext`;

async function getByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export const plaintextCache: PlaintextCache = {
  getByteCount,

  async createFile(fileName) {
    const path = `${DIRECTORY}/${fileName}`;
    await fs.mkdir(DIRECTORY);
    await fs.writeFile(path, '', 'base64');
    return path;
  },

  appendBytes: (path, data) =>
    fs.appendFile(path, fromByteArray(data), 'base64'),

  async readBytes(path, offset, maxByteCount) {
    // Android rejects a read at the end of the file, and iOS reads to the end when the length is 0.
    const byteCount = Math.min(
      maxByteCount,
      (await getByteCount(path)) - offset,
    );
    return byteCount > 0
      ? toByteArray(await fs.read(path, byteCount, offset, 'base64'))
      : new Uint8Array(0);
  },

  async deleteFile(path) {
    await runIgnoringMissingFile(path, fs.unlink);
  },

  async deleteAllFiles() {
    await runIgnoringMissingFile(DIRECTORY, fs.unlink);
  },
};
