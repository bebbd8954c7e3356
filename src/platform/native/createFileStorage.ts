import { Platform } from 'react-native';
import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import type { FileStorage, StoredFile } from '../storage';
import { readFileBytes } from './readFileBytes';
import { runIgnoringMissingFile } from './runIgnoringMissingFile';
import FileSync from './specs/NativeFileSync';

const FILE_NAME_PATTERN = /^\w[^/]*$/;
const TEMPORARY_SUFFIX = '.partial';

/** iOS writes through a hidden `.dat.nosync…` file in the same directory, which stays if the process ends. */
const isTemporaryFile = (name: string) =>
  name.startsWith('.') || name.endsWith(TEMPORARY_SUFFIX);

export function createFileStorage(directoryName: string): FileStorage {
  const directory = `${fs.DocumentDirectoryPath}/${directoryName}`;
  let writeCount = 0;

  function getPath(fileName: string): string {
    if (!FILE_NAME_PATTERN.test(fileName)) {
      throw new RangeError(
        `fileName must start with a word character and contain no slash: fileName=${fileName}`,
      );
    }
    return `${directory}/${fileName}`;
  }

  async function listFiles(): Promise<StoredFile[]> {
    const items = await runIgnoringMissingFile(directory, fs.readDir);
    return (items ?? [])
      .filter(({ name }) => !isTemporaryFile(name))
      .map(({ name, size, mtime }) => ({
        fileName: name,
        byteCount: size,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
  }

  return {
    async writeFile(fileName, data) {
      const path = getPath(fileName);
      await fs.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      if (Platform.OS === 'ios') {
        // NSFileManager writes atomically, and its move fails when the target exists.
        await fs.writeFile(path, fromByteArray(data), 'base64');
        return;
      }
      writeCount += 1;
      const temporaryPath = getPath(`${writeCount}${TEMPORARY_SUFFIX}`);
      try {
        await fs.writeFile(temporaryPath, fromByteArray(data), 'base64');
        await fs.moveFile(temporaryPath, path);
      } catch (error) {
        await runIgnoringMissingFile(temporaryPath, fs.unlink);
        throw error;
      }
    },

    readFile: async fileName =>
      runIgnoringMissingFile(getPath(fileName), readFileBytes),

    async deleteFile(fileName) {
      await runIgnoringMissingFile(getPath(fileName), fs.unlink);
    },

    async flushFiles() {
      await runIgnoringMissingFile(directory, path =>
        FileSync.flushDirectory(path),
      );
    },

    listFiles,
    listFileNames: async () => (await listFiles()).map(file => file.fileName),
    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,

    async deleteAllFiles() {
      await runIgnoringMissingFile(directory, fs.unlink);
    },
  };
}
