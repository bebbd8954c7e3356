import { ACCESS_CHANGE_RETENTION_MS } from '../audit/accessChanges';
import { insertAuditRecords } from '../audit/recordAuditEvent';
import type { ServerContext } from '../context/serverContext';
import type { AuditRecord } from '../database/auditRecord';
import { splitIntoPages } from '../database/splitIntoPages';
import type { DatabaseTransaction } from '../database/types';
import { getDate } from '../runtime/clock';
import { markCopiesKnown, readUnknownCopies } from './auditCopies';
import { enforceLostRemovals } from './enforceLostRemovals';

type ImportContext = Pick<
  ServerContext,
  'clock' | 'config' | 'crypto' | 'database' | 'mediaStore'
>;

/** Stores the `records` that the database lacks as pending. Of their effects, it only withholds messages. */
export async function importLostEvents(
  context: ImportContext,
  transaction: DatabaseTransaction,
  records: readonly AuditRecord[],
): Promise<void> {
  // The database lacks an expired access change because retention has deleted it.
  const expiryDate = getDate(context.clock, -ACCESS_CHANGE_RETENTION_MS);
  const retainedRecords = records.filter(
    ({ type, occurredAt }) =>
      type !== 'change_access' || new Date(occurredAt) > expiryDate,
  );
  for (const page of splitIntoPages(retainedRecords)) {
    await insertAuditRecords(transaction, page, 'pending');
  }
  const rows = await transaction
    .selectFrom('audit_events')
    .innerJoin('conversations', 'conversations.id', 'conversation_id')
    .select('conversations.id')
    .distinct()
    .where('import_state', '=', 'pending')
    .orderBy('conversations.id')
    .execute();
  for (const row of rows) {
    await enforceLostRemovals(context, transaction, row.id);
  }
}

/** Returns the paths of the copies that it skipped as invalid. */
export async function importAuditCopies(
  context: ImportContext,
): Promise<string[]> {
  const { fileNames, records, invalidPaths } = await readUnknownCopies(context);
  if (fileNames.length > 0) {
    await context.database.transaction().execute(async transaction => {
      await markCopiesKnown(transaction, fileNames);
      await importLostEvents(context, transaction, records);
    });
  }
  return invalidPaths;
}
