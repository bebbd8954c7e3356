import { opendir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { deleteMediaFile, ignoreMissingFile } from '../media/mediaFiles';
import {
  deleteMediaObject,
  sequencedMediaObjects,
} from '../media/mediaService';
import { getDate } from '../runtime/clock';
import {
  GRACE_PERIOD_MS,
  MAX_RETENTION_MS,
  UNSENT_UPLOAD_RETENTION_MS,
} from './retentionPeriods';

const FILES_PER_QUERY = 1000;

export async function expireMediaObjects(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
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

async function deleteFilesWithoutRow(
  {
    database,
    clock,
    config: { mediaDirectory },
  }: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  objectKeys: readonly string[],
): Promise<void> {
  const { rows } = await sql<{ file_name: string }>`
    select file_name from unnest(${objectKeys}::uuid[]) as file_name
    where not exists (select from media_objects where object_key = file_name)
  `.execute(database);
  for (const { file_name: fileName } of rows) {
    const stats = await stat(join(mediaDirectory, fileName)).catch(
      ignoreMissingFile,
    );
    if (stats && stats.mtime <= getDate(clock, -UNSENT_UPLOAD_RETENTION_MS)) {
      await deleteMediaFile(mediaDirectory, fileName);
    }
  }
}

/** Restoring the database from a backup leaves later uploads without a row. */
export async function deleteOrphanedFiles(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
): Promise<void> {
  const directory = await opendir(context.config.mediaDirectory).catch(
    ignoreMissingFile,
  );
  const objectKeys: string[] = [];
  for await (const entry of directory ?? []) {
    if (entry.isFile() && idSchema.safeParse(entry.name).success) {
      objectKeys.push(entry.name);
    }
    if (objectKeys.length === FILES_PER_QUERY) {
      await deleteFilesWithoutRow(context, objectKeys.splice(0));
    }
  }
  await deleteFilesWithoutRow(context, objectKeys);
}
