import { randomUUID } from 'node:crypto';
import type { AuditRecord } from '../database/auditRecord';
import type { Database } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

type AuditEvent = Pick<AuditRecord, 'type' | 'actorId' | 'userIds'> &
  Partial<Pick<AuditRecord, 'conversationId' | 'details'>>;

/** Returns the records that were not stored already. */
export async function insertAuditRecords<
  Entry extends Omit<AuditRecord, 'version'>,
>(transaction: Database, records: readonly Entry[]): Promise<Entry[]> {
  const rows = await transaction
    .insertInto('audit_events')
    .values(
      records.map(record => ({
        event_id: record.eventId,
        occurred_at: new Date(record.occurredAt),
        type: record.type,
        actor_id: record.actorId,
        user_ids: [...record.userIds],
        conversation_id: record.conversationId,
        details: record.details,
      })),
    )
    .onConflict(conflict => conflict.column('event_id').doNothing())
    .returning('event_id')
    .execute();
  const insertedIds = new Set(rows.map(row => row.event_id));
  // Deleting drops the second copy of a record that `records` repeats.
  return records.filter(record => insertedIds.delete(record.eventId));
}

export async function recordAuditEvent(
  transaction: Database,
  clock: ServerClock,
  event: AuditEvent,
): Promise<void> {
  await insertAuditRecords(transaction, [
    {
      eventId: randomUUID(),
      occurredAt: getDate(clock).toISOString(),
      conversationId: null,
      details: {},
      ...event,
    },
  ]);
}
