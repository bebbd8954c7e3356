import { DAY_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { AccessChange } from '../database/accessChange';
import type { Database } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';
import { recordAuditEvent } from './recordAuditEvent';

/** These events show who blocked whom, and only a restore needs them, so they expire. */
export const ACCESS_CHANGE_RETENTION_MS = 90 * DAY_MS;

/** `userIds` is empty, so that the export of an account does not reveal who has blocked it. */
export function recordAccessChange(
  transaction: Database,
  clock: ServerClock,
  actorId: string,
  accessChange: AccessChange,
): Promise<void> {
  return recordAuditEvent(transaction, clock, {
    type: 'change_access',
    actorId,
    userIds: [],
    details: { accessChange },
  });
}

export async function expireAccessChanges({
  clock,
  database,
}: Pick<ServerContext, 'clock' | 'database'>): Promise<void> {
  await sql`
    delete from audit_events
    where type = 'change_access' and occurred_at <= ${getDate(clock, -ACCESS_CHANGE_RETENTION_MS)}
  `.execute(database);
}
