import { open } from 'node:fs/promises';
import { parseJson } from '@wardline/protocol';
import type { Selectable } from 'kysely';
import type { AuditEventsTable } from '../database/accountTables';
import {
  AUDIT_RECORD_VERSION,
  type AuditRecord,
  auditRecordSchema,
} from '../database/auditRecord';
import type { Database } from '../database/types';

const RECORDS_PER_PAGE = 1000;
/** Windows PowerShell redirects output as UTF-16. */
const UTF16_BYTE_ORDER_MARK = Buffer.of(0xff, 0xfe);
/** `npm run` prints its own lines before the redirected output. */
const NPM_BANNER_PREFIX = '> ';

type AuditRow = Selectable<AuditEventsTable>;

export function toAuditRecord(row: AuditRow): AuditRecord {
  return {
    version: AUDIT_RECORD_VERSION,
    eventId: row.event_id,
    occurredAt: row.occurred_at.toISOString(),
    type: row.type,
    actorId: row.actor_id,
    userIds: row.user_ids,
    conversationId: row.conversation_id,
    details: row.details,
  };
}

export function formatAuditLines(rows: readonly AuditRow[]): string {
  return rows.map(row => `${JSON.stringify(toAuditRecord(row))}\n`).join('');
}

/** Yields the whole log as JSON Lines, oldest first, one page at a time. */
export async function* exportAuditLog(
  database: Database,
): AsyncGenerator<string> {
  const query = database
    .selectFrom('audit_events')
    .selectAll()
    .orderBy('id')
    .limit(RECORDS_PER_PAGE);
  let rows = await query.execute();
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    yield formatAuditLines(rows);
    rows = await query.where('id', '>', lastRow.id).execute();
  }
}

/** Rejects at the first corrupted line. */
export async function readAuditLog(filePath: string): Promise<AuditRecord[]> {
  await using file = await open(filePath);
  const { buffer } = await file.read({ buffer: Buffer.alloc(2), position: 0 });
  const encoding = buffer.equals(UTF16_BYTE_ORDER_MARK) ? 'utf16le' : 'utf8';
  const records: AuditRecord[] = [];
  let lineNumber = 0;
  for await (const rawLine of file.readLines({ encoding })) {
    lineNumber++;
    // `trim` also removes a byte order mark.
    const line = rawLine.trim();
    if (line === '' || line.startsWith(NPM_BANNER_PREFIX)) {
      continue;
    }
    const { data, error } = auditRecordSchema.safeParse(parseJson(line));
    if (error) {
      const field = error.issues[0]?.path.join('.');
      throw new Error(
        `audit log is damaged at line ${lineNumber}: ${field ? `${field} is invalid` : 'expected a JSON object'}`,
      );
    }
    records.push(data);
  }
  if (records.length === 0) {
    throw new Error('audit log is empty');
  }
  return records;
}
