import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MAX_MEDIA_BYTES, ProtocolError } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { matchCurrentMember } from '../conversations/currentMembers';
import { checkSender, type Device } from '../conversations/memberships';
import { getDate } from '../runtime/clock';
import {
  assertMediaSize,
  deleteMediaFile,
  openMediaFile,
  writeMediaFile,
} from './mediaFiles';
import { assertMediaQuota } from './mediaQuota';
import {
  assertVolumeMounted,
  assertVolumeWritable,
  hasFile,
  rethrowAsOutage,
} from './mediaVolume';

/** `media_objects` with the `sequence` of each object's message, which is null until that message is sent. */
export const sequencedMediaObjects = sql`(
  select media_objects.*, coalesce(message_sequence, messages.sequence) as sequence
  from media_objects
  left join messages on (sender_id, messages.message_id, messages.conversation_id)
    = (uploader_id, media_objects.message_id, media_objects.conversation_id)
)`;

interface Upload {
  readonly conversationId: string;
  readonly messageId: string;
  /** Undefined for a chunked body. */
  readonly contentLength: number | undefined;
  readonly body: Readable;
}

/** The row precedes the file, so concurrent uploads count against the quota and retention finds a partial file. */
function reserveObject(
  {
    database,
    clock,
    config: { limits },
  }: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  uploader: Device,
  { conversationId, messageId, contentLength = MAX_MEDIA_BYTES }: Upload,
): Promise<string> {
  assertMediaSize(contentLength);
  return database.transaction().execute(async transaction => {
    const chain = await transaction
      .selectFrom('chains')
      .select('state')
      .where('conversation_id', '=', conversationId)
      .executeTakeFirst();
    const rejection = checkSender(conversationId, chain?.state, uploader);
    if (rejection) {
      throw rejection;
    }
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', uploader.userId)
      .forNoKeyUpdate()
      .execute();
    await assertMediaQuota(transaction, limits, {
      userId: uploader.userId,
      byteCount: contentLength,
      isSingleMember: chain?.state.members.length === 1,
    });
    const objectKey = randomUUID();
    await transaction
      .insertInto('media_objects')
      .values({
        object_key: objectKey,
        conversation_id: conversationId,
        message_id: messageId,
        uploader_id: uploader.userId,
        byte_count: contentLength,
        created_at: getDate(clock),
      })
      .execute();
    return objectKey;
  });
}

/** Deletes the file first, so that an interruption leaves a row for the next attempt. */
export async function deleteMediaObject(
  { database, config }: Pick<ServerContext, 'config' | 'database'>,
  objectKey: string,
): Promise<void> {
  await deleteMediaFile(config.mediaDirectory, objectKey);
  await database
    .deleteFrom('media_objects')
    .where('object_key', '=', objectKey)
    .execute();
}

/** Returns the object key. */
export async function storeUpload(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  uploader: Device,
  upload: Upload,
): Promise<string> {
  await assertVolumeWritable(context);
  const objectKey = await reserveObject(context, uploader, upload);
  try {
    const byteCount = await writeMediaFile(
      context.config.mediaDirectory,
      objectKey,
      upload.body,
    ).catch(rethrowAsOutage);
    if (byteCount === 0) {
      throw new ProtocolError(
        'invalid_request',
        'body: expected at least 1 byte',
        { field: 'body' },
      );
    }
    await context.database
      .updateTable('media_objects')
      .set({ byte_count: byteCount, is_complete: true })
      .where('object_key', '=', objectKey)
      .execute();
    return objectKey;
  } catch (error) {
    await deleteMediaObject(context, objectKey);
    throw upload.body.readableAborted
      ? new ProtocolError('invalid_request', 'body: upload was interrupted', {
          field: 'body',
        })
      : error;
  }
}

/**
 * Throws unless `device` is the uploader's, or was a member when the object's message was sequenced.
 * An object of a teaching library is for the current members only.
 */
async function findReadableObject(
  { database }: Pick<ServerContext, 'database'>,
  device: Device,
  objectKey: string,
) {
  const {
    rows: [object],
  } = await sql<{ byte_count: number; is_allowed: boolean }>`
    select byte_count, case when library_entry_id is not null
    then ${matchCurrentMember(sql.ref('object.conversation_id'), device)} else exists (
      select from membership_periods as period
      where period.conversation_id = object.conversation_id
        and user_id = ${device.userId} and identity_public_key = ${device.identityPublicKey}
        and coalesce(sequence between first_sequence and last_sequence, user_id = uploader_id)
    ) end as is_allowed
    from ${sequencedMediaObjects} as object
    where object_key = ${objectKey} and is_complete and coalesce(uploader_id, library_entry_id) is not null
  `.execute(database);
  if (object && !object.is_allowed) {
    throw new ProtocolError(
      'not_member',
      `device is not a recipient: objectKey=${objectKey}`,
    );
  }
  return object;
}

export async function openDownload(
  context: Pick<ServerContext, 'config' | 'database'>,
  device: Device,
  objectKey: string,
): Promise<{ body: Readable; byteCount: number }> {
  const object = await findReadableObject(context, device, objectKey);
  // Devices treat `not_found` as final, so an unmounted volume must not cause it.
  if (object && !(await hasFile(context, objectKey))) {
    await assertVolumeMounted(context);
  }
  const body =
    object &&
    (await openMediaFile(context.config.mediaDirectory, objectKey).catch(
      rethrowAsOutage,
    ));
  if (!body) {
    throw new ProtocolError(
      'not_found',
      `media object does not exist: objectKey=${objectKey}`,
    );
  }
  return { body, byteCount: object.byte_count };
}

/** Does nothing when the object has been deleted. */
export async function recordDownload(
  context: Pick<ServerContext, 'clock' | 'database'>,
  device: Device,
  objectKey: string,
): Promise<void> {
  const { database, clock } = context;
  await findReadableObject(context, device, objectKey);
  await sql`
    insert into media_downloads (object_key, user_id, downloaded_at)
    select object_key, ${device.userId}, ${getDate(clock)} from media_objects where object_key = ${objectKey}
    on conflict (object_key, user_id) do update set downloaded_at = excluded.downloaded_at
  `.execute(database);
}
