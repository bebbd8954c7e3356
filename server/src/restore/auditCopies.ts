/*
 * The media store survives a restore of the database, so it holds a copy of the audit log. Each file is named
 * `<time in ms>-<uuid>.jsonl`. Its first line is the MAC of the others, which have the format of an export.
 */
import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { basename } from 'node:path/posix';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, encodeFields, parseJson } from '@wardline/protocol';
import { sql } from 'kysely';
import { formatAuditLines } from '../audit/auditLogFile';
import type { ServerContext } from '../context/serverContext';
import { type AuditRecord, auditRecordSchema } from '../database/auditRecord';
import { splitIntoPages } from '../database/splitIntoPages';
import type { Database } from '../database/types';
import { assertStoreMarked, type StoreContext } from '../media/storeMarker';
import type { MediaStore } from '../mediaStore/mediaStore';

const KEY_PREFIX = 'audit/';
const FILE_EXTENSION = '.jsonl';
const RECORDS_PER_FILE = 1000;
const COPY_RETENTION_MS = 90 * DAY_MS;

type CopyContext = StoreContext & Pick<ServerContext, 'clock'>;

export async function listAuditCopyKeys(
  mediaStore: MediaStore,
): Promise<string[]> {
  const keys = await Array.fromAsync(mediaStore.listKeys(KEY_PREFIX));
  return keys.filter(key => key.endsWith(FILE_EXTENSION));
}

function encodeCopy({ config }: CopyContext, lines: string): Buffer {
  const mac = createHmac('sha256', config.serverSecret)
    .update(encodeFields('audit-copy', lines))
    .digest('base64');
  return Buffer.from(`${JSON.stringify({ mac })}\n${lines}`);
}

/** Returns null when the MAC or a record is invalid. */
function decodeCopy(context: CopyContext, bytes: Buffer): AuditRecord[] | null {
  const lines = bytes.toString('utf8', bytes.indexOf('\n') + 1);
  const expectedBytes = encodeCopy(context, lines);
  if (
    bytes.length !== expectedBytes.length ||
    !timingSafeEqual(bytes, expectedBytes)
  ) {
    return null;
  }
  const values = lines.trimEnd().split('\n').map(parseJson);
  return auditRecordSchema.array().safeParse(values).data ?? null;
}

/** Call in a transaction that has the events of `fileNames`. */
export async function markCopiesKnown(
  transaction: Database,
  fileNames: readonly string[],
): Promise<void> {
  for (const page of splitIntoPages(fileNames)) {
    await transaction
      .insertInto('audit_copies')
      .values(page.map(fileName => ({ file_name: fileName })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Returns the number of events copied. Waits for another process's batch. */
function copyBatch(context: CopyContext): Promise<number> {
  return context.database.transaction().execute(async transaction => {
    const rows = await transaction
      .selectFrom('audit_events')
      .selectAll()
      .where(sql<boolean>`not is_copied`)
      .orderBy('id')
      .limit(RECORDS_PER_FILE)
      .forUpdate()
      .execute();
    if (rows.length === 0) {
      return 0;
    }
    await assertStoreMarked(context);
    const fileName = `${Math.floor(context.clock.getWallTimeMs())}-${randomUUID()}${FILE_EXTENSION}`;
    await context.mediaStore.writeObject(KEY_PREFIX + fileName, [
      encodeCopy(context, formatAuditLines(rows)),
    ]);
    await markCopiesKnown(transaction, [fileName]);
    await transaction
      .updateTable('audit_events')
      .set({ is_copied: true })
      .where(
        'id',
        'in',
        rows.map(row => row.id),
      )
      .execute();
    return rows.length;
  });
}

/** Without `actorId`, any event counts. */
export async function hasUncopiedEvents(
  database: Database,
  actorId: string | undefined,
): Promise<boolean> {
  const { rows } = await sql`
    select from audit_events where not is_copied ${actorId ? sql`and actor_id = ${actorId}` : sql``} limit 1
  `.execute(database);
  return rows.length > 0;
}

/** Copies the committed events that have no copy yet. */
export async function copyAuditEvents(context: CopyContext): Promise<void> {
  let copiedCount;
  do {
    copiedCount = await copyBatch(context);
  } while (copiedCount === RECORDS_PER_FILE);
}

/** Reads the copies that were written after the database's backup. Rejects during an outage of the media store. */
export async function readUnknownCopies(context: CopyContext) {
  await assertStoreMarked(context);
  const storedNames = (await listAuditCopyKeys(context.mediaStore)).map(key =>
    basename(key),
  );
  const { rows } = await sql<{ file_name: string }>`
    select unnest(${storedNames}::text[]) as file_name except select file_name from audit_copies order by 1
  `.execute(context.database);
  const fileNames: string[] = [];
  const records: AuditRecord[] = [];
  const invalidPaths: string[] = [];
  for (const { file_name: fileName } of rows) {
    const filePath = KEY_PREFIX + fileName;
    const object = await context.mediaStore.openObject(filePath);
    if (!object) {
      // Retention has deleted it since the listing.
      continue;
    }
    const fileRecords = decodeCopy(context, await buffer(object.body));
    if (fileRecords) {
      fileNames.push(fileName);
      records.push(...fileRecords);
    } else {
      invalidPaths.push(filePath);
    }
  }
  return { fileNames, records, invalidPaths };
}

export async function expireAuditCopies(context: CopyContext): Promise<void> {
  const expiryTimeMs = context.clock.getWallTimeMs() - COPY_RETENTION_MS;
  for await (const key of context.mediaStore.listKeys(KEY_PREFIX)) {
    const fileName = basename(key);
    if (Number.parseInt(fileName, 10) <= expiryTimeMs) {
      await context.mediaStore.deleteObject(key);
      await context.database
        .deleteFrom('audit_copies')
        .where('file_name', '=', fileName)
        .execute();
    }
  }
}
