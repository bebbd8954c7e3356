import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  createFieldError,
  MAX_MEDIA_BYTES,
  ProtocolError,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { matchCurrentMember } from '../conversations/currentMembers';
import { checkSender, type Device } from '../conversations/memberships';
import { MediaStoreError, type OpenedObject } from '../mediaStore/mediaStore';
import { getDate } from '../runtime/clock';
import { lockUsers } from '../users/userRepository';
import { assertMediaQuota } from './mediaQuota';
import {
  assertBodySize,
  findStoredObject,
  openStoredObject,
  storeRequestBody,
} from './objectBodies';
import { assertStoreWritable, type StoreContext } from './storeMarker';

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

/** The row precedes the object, so that concurrent uploads count against the quota. */
function reserveObject(
  {
    database,
    clock,
    config: { limits },
  }: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  uploader: Device,
  { conversationId, messageId, contentLength = MAX_MEDIA_BYTES }: Upload,
): Promise<string> {
  assertBodySize(contentLength, MAX_MEDIA_BYTES);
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
    await lockUsers(transaction, [uploader.userId]);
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

/** Deletes the object first, so that an interruption leaves a row for the next attempt. */
export async function deleteMediaObject(
  { database, mediaStore }: StoreContext,
  objectKey: string,
): Promise<void> {
  await mediaStore.deleteObject(objectKey);
  await database
    .deleteFrom('media_objects')
    .where('object_key', '=', objectKey)
    .execute();
}

/** Succeeds during an outage of the store: a row without an uploader counts against no quota, and retention deletes it. */
export async function discardMediaObject(
  context: StoreContext,
  objectKey: string,
): Promise<void> {
  try {
    await deleteMediaObject(context, objectKey);
  } catch {
    await context.database
      .updateTable('media_objects')
      .set({ uploader_id: null })
      .where('object_key', '=', objectKey)
      .execute();
  }
}

/** Returns the object key. */
export async function storeUpload(
  context: StoreContext & Pick<ServerContext, 'clock'>,
  uploader: Device,
  upload: Upload,
): Promise<string> {
  await assertStoreWritable(context);
  const objectKey = await reserveObject(context, uploader, upload);
  try {
    const byteCount = await storeRequestBody(
      context.mediaStore,
      objectKey,
      upload.body,
      MAX_MEDIA_BYTES,
    );
    if (byteCount === 0) {
      throw createFieldError(
        'invalid_request',
        'body',
        'expected at least 1 byte',
      );
    }
    await context.database
      .updateTable('media_objects')
      .set({ byte_count: byteCount, is_complete: true })
      .where('object_key', '=', objectKey)
      .execute();
    return objectKey;
  } catch (error) {
    await discardMediaObject(context, objectKey);
    throw error;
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

export async function isObjectStored(
  context: StoreContext,
  device: Device,
  objectKey: string,
): Promise<boolean> {
  const row = await findReadableObject(context, device, objectKey);
  return (
    !!row &&
    !!(await findStoredObject(context, store => store.statObject(objectKey)))
  );
}

export async function openDownload(
  context: StoreContext,
  device: Device,
  objectKey: string,
): Promise<OpenedObject> {
  const row = await findReadableObject(context, device, objectKey);
  const object = row && (await openStoredObject(context, objectKey));
  if (!object) {
    throw new ProtocolError(
      'not_found',
      `media object does not exist: objectKey=${objectKey}`,
    );
  }
  // An operator may still be copying the file from a backup.
  if (object.byteCount !== row.byte_count) {
    object.body.destroy();
    throw new MediaStoreError(
      `objectKey=${objectKey}`,
      `expectedByteCount=${row.byte_count} actualByteCount=${object.byteCount}`,
    );
  }
  return object;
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
