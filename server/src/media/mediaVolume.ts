import {
  access,
  constants,
  mkdir,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_MEDIA_BYTES, ProtocolError } from '@wardline/protocol';
import type { ServerContext } from '../context/serverContext';
import { ignoreMissingFile } from './mediaFiles';

/** Distinguishes the volume from its empty mount point. */
export const VOLUME_MARKER_NAME = '.wardline-media';
const SAMPLED_OBJECT_COUNT = 20;

type VolumeContext = Pick<ServerContext, 'config' | 'database'>;

function createOutageError(reason: string): ProtocolError {
  return new ProtocolError(
    'unavailable',
    `MEDIA_DIRECTORY is not usable: ${reason}`,
  );
}

/** Rethrows a file system error as `unavailable`, which devices retry. */
export function rethrowAsOutage(error: NodeJS.ErrnoException): never {
  throw error.syscall ? createOutageError(String(error.code)) : error;
}

export async function hasFile(
  { config }: VolumeContext,
  fileName: string,
): Promise<boolean> {
  return !!(await stat(join(config.mediaDirectory, fileName))
    .catch(ignoreMissingFile)
    .catch(rethrowAsOutage));
}

export async function markVolume(mediaDirectory: string): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  await writeFile(join(mediaDirectory, VOLUME_MARKER_NAME), '');
}

function sampleObjects({ database }: VolumeContext) {
  return database
    .selectFrom('media_objects')
    .select('object_key')
    .where('is_complete', '=', true)
    .orderBy('created_at', 'desc')
    .limit(SAMPLED_OBJECT_COUNT)
    .execute();
}

/** A directory that has no marker but holds a stored object, as after an upgrade from 1.0.0, is marked. */
export async function assertVolumeMounted(
  context: VolumeContext,
): Promise<void> {
  if (await hasFile(context, VOLUME_MARKER_NAME)) {
    return;
  }
  for (const object of await sampleObjects(context)) {
    if (await hasFile(context, object.object_key)) {
      return markVolume(context.config.mediaDirectory).catch(rethrowAsOutage);
    }
  }
  throw createOutageError(
    `${VOLUME_MARKER_NAME} is missing; mount the volume, or create that file on a new one`,
  );
}

/** Rejects with `unavailable` unless the volume can take an upload of the largest size. */
export async function assertVolumeWritable(
  context: VolumeContext,
): Promise<void> {
  const { mediaDirectory } = context.config;
  await assertVolumeMounted(context);
  await access(mediaDirectory, constants.W_OK).catch(rethrowAsOutage);
  const { bavail, bsize } = await statfs(mediaDirectory).catch(rethrowAsOutage);
  if (bavail * bsize < MAX_MEDIA_BYTES) {
    throw createOutageError('ENOSPC');
  }
}

/** Marks the volume of a deployment without media. Rejects for a path that is not a directory, and only logs an outage. */
export async function prepareVolume(
  context: VolumeContext & Pick<ServerContext, 'logger'>,
): Promise<void> {
  try {
    if ((await sampleObjects(context)).length === 0) {
      await markVolume(context.config.mediaDirectory);
    }
    await assertVolumeWritable(context);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EEXIST' || code === 'ENOTDIR') {
      throw createOutageError(code);
    }
    context.logger.error({ err: error }, 'media volume is unavailable');
  }
}
