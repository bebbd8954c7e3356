import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context/serverContext';
import type { AuditRecord } from '../database/auditRecord';
import { splitIntoPages } from '../database/splitIntoPages';
import type { Database } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

type AuditEvent = Pick<AuditRecord, 'type' | 'actorId' | 'userIds'> &
  Partial<Pick<AuditRecord, 'conversationId' | 'details'>>;

/** Skips the records that are stored already. */
export async function insertAuditRecords(
  transaction: Database,
  records: readonly Omit<AuditRecord, 'version'>[],
  importState: 'pending' | null = null,
): Promise<void> {
  await transaction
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
        import_state: importState,
      })),
    )
    .onConflict(conflict => conflict.column('event_id').doNothing())
    .execute();
}

function createAuditRecord(clock: ServerClock, event: AuditEvent) {
  return {
    eventId: randomUUID(),
    occurredAt: getDate(clock).toISOString(),
    conversationId: null,
    details: {},
    ...event,
  };
}

export async function recordAuditEvent(
  transaction: Database,
  clock: ServerClock,
  event: AuditEvent,
): Promise<void> {
  await insertAuditRecords(transaction, [createAuditRecord(clock, event)]);
}

/** For actions of the operator, or of the server on the operator's behalf. */
export async function recordOperatorEvents(
  { attribution, clock }: Pick<ServerContext, 'attribution' | 'clock'>,
  transaction: Database,
  events: readonly Omit<AuditEvent, 'actorId'>[],
): Promise<void> {
  for (const page of splitIntoPages(events)) {
    await insertAuditRecords(
      transaction,
      page.map(event =>
        createAuditRecord(clock, {
          ...event,
          actorId: null,
          details: { ...event.details, ...attribution },
        }),
      ),
    );
  }
}
