/*
 * Devices treat `not_found` as final, and retention deletes objects without a row. The marker holds the database's id,
 * and so distinguishes the deployment's store from an empty mount point, an unfinished copy or another deployment's.
 */
import { text } from 'node:stream/consumers';
import { idSchema } from '@wardline/protocol';
import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE } from 'kysely/migration';
import type { ServerContext } from '../context/serverContext';
import { MediaStoreError } from '../mediaStore/mediaStore';

export const MARKER_KEY = '.wardline-media';
const SAMPLED_OBJECT_COUNT = 20;

export type StoreContext = Pick<
  ServerContext,
  'config' | 'database' | 'mediaStore'
>;

/** The time of the first migration. Unlike a generated id, it is also in every dump of 1.0.0. */
async function loadDatabaseId({ database }: StoreContext): Promise<string> {
  const { id } = await database
    .selectNoFrom(
      sql<string>`(select min(timestamp) from ${sql.table(DEFAULT_MIGRATION_TABLE)})`.as(
        'id',
      ),
    )
    .executeTakeFirstOrThrow();
  return id;
}

function isDirectory({ config }: StoreContext): boolean {
  return typeof config.mediaLocation === 'string';
}

function createMarkerError(context: StoreContext, reason: string) {
  return new MediaStoreError(
    isDirectory(context) ? 'MEDIA_DIRECTORY' : 'MEDIA_BUCKET_URL',
    `${MARKER_KEY} ${reason}`,
  );
}

export async function markStore(context: StoreContext): Promise<void> {
  await context.mediaStore.writeObject(MARKER_KEY, [
    Buffer.from(await loadDatabaseId(context)),
  ]);
}

/** Rejects when the marker is another database's. An operator assigns a store by writing an empty one. */
export async function checkMarker(
  context: StoreContext,
): Promise<'valid' | 'empty' | 'missing'> {
  const marker = await context.mediaStore.openObject(MARKER_KEY);
  if (!marker) {
    return 'missing';
  }
  const databaseId = (await text(marker.body)).trim();
  if (databaseId && databaseId !== (await loadDatabaseId(context))) {
    throw createMarkerError(
      context,
      'names another database; check this variable and DATABASE_URL',
    );
  }
  return databaseId ? 'valid' : 'empty';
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

/** Whether neither the database nor the store has a file. */
async function isStoreUnused(context: StoreContext): Promise<boolean> {
  if ((await sampleObjects(context)).length > 0) {
    return false;
  }
  for await (const key of context.mediaStore.listKeys('')) {
    if (idSchema.safeParse(key).success) {
      return false;
    }
  }
  return true;
}

async function hasSampledObject(context: StoreContext): Promise<boolean> {
  for (const object of await sampleObjects(context)) {
    if (await context.mediaStore.statObject(object.object_key)) {
      return true;
    }
  }
  return false;
}

/**
 * A directory of 1.0.0 is recognised by its files, whereas a bucket with files may be an unfinished copy. An unused
 * directory may be a mount point, so only `prepareStore` marks it.
 */
export async function assertStoreMarked(context: StoreContext): Promise<void> {
  const markerState = await checkMarker(context);
  if (markerState === 'valid') {
    return;
  }
  const canMarkStore = isDirectory(context) ? hasSampledObject : isStoreUnused;
  if (markerState === 'empty' || (await canMarkStore(context))) {
    return markStore(context);
  }
  throw createMarkerError(
    context,
    isDirectory(context)
      ? "is missing; mount this deployment's volume, or create that file on it"
      : "is missing; check the bucket's name, or run copy-media --final",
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
    if (
      (await checkMarker(context)) === 'missing' &&
      (await isStoreUnused(context))
    ) {
      await markStore(context);
    }
    await assertStoreWritable(context);
  } catch (error) {
    if (error instanceof MediaStoreError && error.reason === 'ENOTDIR') {
      throw error;
    }
    context.logger.error({ err: error }, 'media store is unavailable');
  }
}
