import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { MAX_MEDIA_BYTES, ProtocolError } from '@wardline/protocol';

export function assertMediaSize(
  byteCount: number,
  maxByteCount = MAX_MEDIA_BYTES,
): void {
  if (byteCount > maxByteCount) {
    throw new ProtocolError(
      'payload_too_large',
      `body: expected at most ${maxByteCount} bytes`,
      { field: 'body' },
    );
  }
}

/** Returns the byte count once the file and its directory entry are on disk. */
export async function writeMediaFile(
  mediaDirectory: string,
  objectKey: string,
  body: Readable,
  maxByteCount = MAX_MEDIA_BYTES,
): Promise<number> {
  let byteCount = 0;
  const file = await open(join(mediaDirectory, objectKey), 'ax', 0o600);
  try {
    // Destroying the request would close the connection before a rejection is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      assertMediaSize(byteCount, maxByteCount);
      await file.appendFile(chunk);
    }
    await file.sync();
  } finally {
    await file.close();
  }
  await syncDirectory(mediaDirectory);
  return byteCount;
}

export async function syncDirectory(directoryPath: string): Promise<void> {
  const directory = await open(directoryPath);
  await directory.sync().finally(() => directory.close());
}

/** Returns null when the file does not exist. */
export async function openMediaFile(
  mediaDirectory: string,
  objectKey: string,
): Promise<Readable | null> {
  try {
    return (await open(join(mediaDirectory, objectKey))).createReadStream();
  } catch (error) {
    return ignoreMissingFile(error);
  }
}

export function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export function deleteMediaFile(
  mediaDirectory: string,
  objectKey: string,
): Promise<void> {
  return rm(join(mediaDirectory, objectKey), { force: true });
}
