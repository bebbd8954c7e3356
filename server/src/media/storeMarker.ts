/*
 * Devices treat `not_found` as final. The marker distinguishes the deployment's store from an empty mount point,
 * a wrong bucket or an unfinished copy, where every object would appear to be deleted.
 */
import type { ServerContext } from '../context/serverContext';
import { type MediaStore, MediaStoreError } from '../mediaStore/mediaStore';

export const MARKER_KEY = '.wardline-media';
const SAMPLED_OBJECT_COUNT = 20;

export type StoreContext = Pick<
  ServerContext,
  'config' | 'database' | 'mediaStore'
>;

export async function markStore(mediaStore: MediaStore): Promise<void> {
  if (!(await mediaStore.statObject(MARKER_KEY))) {
    await mediaStore.writeObject(MARKER_KEY, []);
  }
}

function sampleObjects({ database }: StoreContext) {
  return database
    .selectFrom('media_objects')
    .select('object_key')
    .where('is_complete', '=', true)
    .orderBy('created_at', 'desc')
    .limit(SAMPLED_OBJECT_COUNT)
    .execute();
}

/** A directory that has no marker but holds a stored object, as after an upgrade from 1.0.0, is marked. */
export async function assertStoreMarked(context: StoreContext): Promise<void> {
  const { config, mediaStore } = context;
  if (await mediaStore.statObject(MARKER_KEY)) {
    return;
  }
  if (typeof config.mediaLocation !== 'string') {
    throw new MediaStoreError(
      'MEDIA_BUCKET_URL',
      `${MARKER_KEY} is missing; check the bucket's name, or run copy-media --final`,
    );
  }
  for (const object of await sampleObjects(context)) {
    if (await mediaStore.statObject(object.object_key)) {
      return markStore(mediaStore);
    }
  }
  throw new MediaStoreError(
    'MEDIA_DIRECTORY',
    `${MARKER_KEY} is missing; mount the volume, or create that file on a new one`,
  );
}

/** Rejects with `unavailable` unless the store can take an upload. */
export async function assertStoreWritable(
  context: StoreContext,
): Promise<void> {
  await assertStoreMarked(context);
  await context.mediaStore.assertWritable();
}

/** Marks the store of a deployment without media. Rejects for a path that is not a directory, and only logs an outage. */
export async function prepareStore(
  context: StoreContext & Pick<ServerContext, 'logger'>,
): Promise<void> {
  try {
    if ((await sampleObjects(context)).length === 0) {
      await markStore(context.mediaStore);
    }
    await assertStoreWritable(context);
  } catch (error) {
    if (error instanceof MediaStoreError && error.reason === 'ENOTDIR') {
      throw error;
    }
    context.logger.error({ err: error }, 'media store is unavailable');
  }
}
