import { idSchema } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import {
  deleteMediaObject,
  sequencedMediaObjects,
} from '../media/mediaService';
import type { StoreContext } from '../media/storeMarker';
import { PARTIAL_SUFFIX } from '../mediaStore/mediaStore';
import { getDate } from '../runtime/clock';
import {
  GRACE_PERIOD_MS,
  MAX_RETENTION_MS,
  UNSENT_UPLOAD_RETENTION_MS,
} from './retentionPeriods';

const KEYS_PER_QUERY = 1000;

type ExpiryContext = StoreContext & Pick<ServerContext, 'clock'>;

export async function expireMediaObjects(
  context: ExpiryContext,
): Promise<void> {
  const { database, clock } = context;
  const graceStart = getDate(clock, -GRACE_PERIOD_MS);
  const { rows } = await sql<{ object_key: string }>`
    select object_key from (select * from ${sequencedMediaObjects} as object where library_entry_id is null) as object
    where uploader_id is null or created_at <= ${getDate(clock, -MAX_RETENTION_MS)} or case
      when sequence is null or not is_complete then created_at <= ${getDate(clock, -UNSENT_UPLOAD_RETENTION_MS)}
      else created_at <= ${graceStart} and not exists (
        select from membership_periods as period
        where period.conversation_id = object.conversation_id and user_id <> uploader_id
          and sequence between first_sequence and last_sequence
          and not exists (
            select from media_downloads
            where object_key = object.object_key and user_id = period.user_id and downloaded_at <= ${graceStart}
          )
      )
    end
  `.execute(database);
  for (const row of rows) {
    await deleteMediaObject(context, row.object_key);
  }
}

async function deleteIfStale(
  { clock, mediaStore }: ExpiryContext,
  key: string,
): Promise<void> {
  const stats = await mediaStore.statObject(key);
  if (
    stats &&
    stats.modifiedAt <= getDate(clock, -UNSENT_UPLOAD_RETENTION_MS)
  ) {
    await mediaStore.deleteObject(key);
  }
}

async function deleteObjectsWithoutRow(
  context: ExpiryContext,
  objectKeys: readonly string[],
): Promise<void> {
  const { rows } = await sql<{ key: string }>`
    select key from unnest(${objectKeys}::uuid[]) as key
    where not exists (select from media_objects where object_key = key)
  `.execute(context.database);
  for (const { key } of rows) {
    await deleteIfStale(context, key);
  }
}

/** Restoring the database from a backup leaves later uploads without a row. */
export async function deleteOrphanedObjects(
  context: ExpiryContext,
): Promise<void> {
  const objectKeys: string[] = [];
  for await (const key of context.mediaStore.listKeys('')) {
    if (key.endsWith(PARTIAL_SUFFIX)) {
      await deleteIfStale(context, key);
    } else if (idSchema.safeParse(key).success) {
      objectKeys.push(key);
    }
    if (objectKeys.length === KEYS_PER_QUERY) {
      await deleteObjectsWithoutRow(context, objectKeys.splice(0));
    }
  }
  await deleteObjectsWithoutRow(context, objectKeys);
}
