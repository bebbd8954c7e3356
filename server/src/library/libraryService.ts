import {
  createFieldError,
  DAY_MS,
  isAdmin,
  ProtocolError,
  type RouteInput,
  type RouteOutput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { recordAccessChange } from '../audit/accessChanges';
import type { Limits } from '../config/limits';
import type { ServerContext } from '../context/serverContext';
import { assertAdmin, loadMemberChain } from '../conversations/currentMembers';
import { checkSender, type Device } from '../conversations/memberships';
import type { Database } from '../database/types';
import { discardMediaObject } from '../media/mediaService';
import { createQuotaError } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';

const PROPOSAL_LIFETIME_MS = 30 * DAY_MS;

type LibraryContext = Pick<
  ServerContext,
  'clock' | 'config' | 'database' | 'mediaStore'
>;
type EntryRef = RouteInput<'acceptLibraryEntry'>;

async function loadOpenGroup(
  database: Database,
  device: Device,
  conversationId: string,
) {
  const chain = await loadMemberChain(database, device, conversationId);
  const rejection = checkSender(conversationId, chain, device);
  if (rejection) {
    throw rejection;
  }
  if (chain.kind !== 'group') {
    throw createFieldError(
      'invalid_request',
      'conversationId',
      'expected a group',
    );
  }
  return chain;
}

/** Only accepted entries count, so that a plain member cannot exhaust the group's quota. */
async function assertLibraryQuota(
  database: Database,
  limits: Limits,
  conversationId: string,
  addedByteCount: number,
): Promise<void> {
  if (limits.libraryQuotaBytes === 0) {
    throw new ProtocolError('quota_exceeded', 'LIBRARY_QUOTA_BYTES is 0', {
      limitName: 'libraryDisabled',
    });
  }
  const { usedBytes } = await database
    .selectFrom('library_entries')
    .select(sql<number>`coalesce(sum(byte_count), 0)::float8`.as('usedBytes'))
    .where('conversation_id', '=', conversationId)
    .where('is_accepted', '=', true)
    .executeTakeFirstOrThrow();
  if (usedBytes + addedByteCount > limits.libraryQuotaBytes) {
    throw createQuotaError(limits, 'libraryQuotaBytes');
  }
}

function selectEntry(
  database: Database,
  { conversationId, entryId }: EntryRef,
) {
  return database
    .selectFrom('library_entries')
    .select(['author_id', 'byte_count', 'is_accepted'])
    .where('id', '=', entryId)
    .where('conversation_id', '=', conversationId);
}

/** Does nothing for an `entryId` that has been used. */
export async function createLibraryEntry(
  { database, clock, config }: LibraryContext,
  author: Device,
  input: RouteInput<'createLibraryEntry'>,
): Promise<void> {
  const { conversationId, entryId, objectKeys } = input;
  const ciphertext = Buffer.from(input.ciphertext, 'base64');
  await loadOpenGroup(database, author, conversationId);
  await database.transaction().execute(async transaction => {
    const inserted = await transaction
      .insertInto('library_entries')
      .values({
        id: entryId,
        conversation_id: conversationId,
        author_id: author.userId,
        ciphertext,
        byte_count: 0,
        created_at: getDate(clock),
        expires_at: getDate(clock, PROPOSAL_LIFETIME_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      return;
    }
    const objects = await transaction
      .updateTable('media_objects')
      .set({ library_entry_id: entryId })
      .where('object_key', '=', sql<string>`any(${objectKeys}::uuid[])`)
      .where(where =>
        where.and({
          conversation_id: conversationId,
          uploader_id: author.userId,
          message_id: entryId,
          is_complete: true,
        }),
      )
      .returning('byte_count')
      .execute();
    if (objects.length !== objectKeys.length) {
      throw createFieldError(
        'invalid_request',
        'objectKeys',
        `expected distinct uploads of the caller with messageId=${entryId}`,
      );
    }
    const byteCount = objects.reduce(
      (sum, object) => sum + object.byte_count,
      ciphertext.length,
    );
    await assertLibraryQuota(
      transaction,
      config.limits,
      conversationId,
      byteCount,
    );
    await transaction
      .updateTable('library_entries')
      .set({ byte_count: byteCount })
      .where('id', '=', entryId)
      .execute();
  });
}

export async function acceptLibraryEntry(
  { database, config }: LibraryContext,
  admin: Device,
  ref: EntryRef,
): Promise<void> {
  const { conversationId, entryId } = ref;
  assertAdmin(await loadOpenGroup(database, admin, conversationId), admin);
  await database.transaction().execute(async transaction => {
    // Concurrent acceptances must not exceed the quota together.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`library/${conversationId}`}, 0))`.execute(
      transaction,
    );
    const entry = await selectEntry(transaction, ref)
      .where('ciphertext', 'is not', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!entry) {
      throw new ProtocolError(
        'not_found',
        `library entry does not exist: entryId=${entryId}`,
      );
    }
    if (entry.is_accepted) {
      return;
    }
    await assertLibraryQuota(
      transaction,
      config.limits,
      conversationId,
      entry.byte_count,
    );
    await transaction
      .updateTable('library_entries')
      .set({ is_accepted: true, expires_at: null })
      .where('id', '=', entryId)
      .execute();
  });
}

/** Returns the entry's objects, now incomplete: they are never served, and retention deletes any that the caller does not. */
export function eraseLibraryEntry(database: Database, entryId: string) {
  return database
    .with('deleted_entry', query =>
      query
        .updateTable('library_entries')
        .set({ ciphertext: null, byte_count: 0 })
        .where('id', '=', entryId),
    )
    .updateTable('media_objects')
    .set({ library_entry_id: null, is_complete: false })
    .where('library_entry_id', '=', entryId)
    .returning('object_key')
    .execute();
}

/** Works in a closed group too, because a patient can revoke consent at any time. Idempotent. */
export async function deleteLibraryEntry(
  context: LibraryContext,
  caller: Device,
  ref: EntryRef,
): Promise<void> {
  const { database } = context;
  const chain = await loadMemberChain(database, caller, ref.conversationId);
  const entry = await selectEntry(database, ref).executeTakeFirst();
  if (!entry) {
    return;
  }
  if (entry.author_id !== caller.userId) {
    assertAdmin(chain, caller);
  }
  const objects = await database.transaction().execute(async transaction => {
    await recordAccessChange(transaction, context.clock, caller.userId, {
      kind: 'delete_library_entry',
      entryId: ref.entryId,
    });
    return eraseLibraryEntry(transaction, ref.entryId);
  });
  for (const object of objects) {
    await discardMediaObject(context, object.object_key);
  }
}

/** An entry that awaits acceptance is served only to its author and the admins. */
export async function queryLibraryEntries(
  { database }: Pick<ServerContext, 'database'>,
  caller: Device,
  { conversationId, entryIds }: RouteInput<'queryLibraryEntries'>,
): Promise<RouteOutput<'queryLibraryEntries'>> {
  const chain = await loadMemberChain(database, caller, conversationId);
  const rows = await database
    .selectFrom('library_entries')
    .select(['id', 'ciphertext'])
    .where('id', '=', sql<string>`any(${entryIds}::uuid[])`)
    .where('conversation_id', '=', conversationId)
    .$if(!isAdmin(chain, caller.userId), query =>
      query.where(where =>
        where.or({ is_accepted: true, author_id: caller.userId }),
      ),
    )
    .execute();
  return {
    entries: rows.flatMap(({ id, ciphertext }) =>
      ciphertext
        ? { entryId: id, ciphertext: ciphertext.toString('base64') }
        : [],
    ),
  };
}
