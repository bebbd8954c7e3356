import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MAX_MEDIA_BYTES } from '@wardline/protocol';
import {
  type MediaStore,
  MediaStoreError,
  type ObjectBody,
  PARTIAL_SUFFIX,
  toFileOutage,
} from './mediaStore';

const SUBJECT = 'MEDIA_DIRECTORY';

function rethrowAsOutage(error: unknown): never {
  throw toFileOutage(SUBJECT, error);
}

export function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
    throw error;
  }
  return null;
}

async function writeAtomically(path: string, body: ObjectBody) {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const partialPath = `${path}.${randomUUID()}${PARTIAL_SUFFIX}`;
  try {
    await writeFile(partialPath, body, { mode: 0o600, flush: true });
    const { size } = await stat(partialPath);
    await rename(partialPath, path);
    const directory = await open(dirname(path));
    await directory.sync().finally(() => directory.close());
    return size;
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
}

async function openFile(path: string) {
  const { size } = await stat(path);
  return { body: (await open(path)).createReadStream(), byteCount: size };
}

export function createDirectoryStore(directory: string): MediaStore {
  return {
    writeObject: (key, body) =>
      writeAtomically(join(directory, key), body).catch(rethrowAsOutage),

    openObject: key =>
      openFile(join(directory, key))
        .catch(ignoreMissingFile)
        .catch(rethrowAsOutage),

    statObject: key =>
      stat(join(directory, key))
        .then(({ size, mtime }) => ({ byteCount: size, modifiedAt: mtime }))
        .catch(ignoreMissingFile)
        .catch(rethrowAsOutage),

    deleteObject: key =>
      rm(join(directory, key), { force: true }).catch(rethrowAsOutage),

    async *listKeys(prefix) {
      try {
        const entries = await opendir(join(directory, prefix)).catch(
          ignoreMissingFile,
        );
        for await (const entry of entries ?? []) {
          if (entry.isFile()) {
            yield prefix + entry.name;
          }
        }
      } catch (error) {
        rethrowAsOutage(error);
      }
    },

    async assertWritable() {
      await access(directory, constants.W_OK).catch(rethrowAsOutage);
      const { bavail, bsize } = await statfs(directory).catch(rethrowAsOutage);
      if (bavail * bsize < MAX_MEDIA_BYTES) {
        throw new MediaStoreError(SUBJECT, 'ENOSPC');
      }
    },
  };
}
