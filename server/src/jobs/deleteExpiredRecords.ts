import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { getDate } from '../runtime/clock';
import { deleteExpiredProvisionalSessions } from '../users/provisionalSessions';

const EXPIRING_TABLES = [
  'code_requests',
  'registration_codes',
  'phone_verifications',
  'invites',
  'join_requests',
  'group_codes',
  'directory_terms',
  'rate_limits',
  'conversation_mutes',
  'reports',
  'library_entries',
  'pages',
  'page_deliveries',
] as const;

export async function deleteExpiredRecords({
  database,
  clock,
}: Pick<ServerContext, 'clock' | 'database'>): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await sql`delete from ${sql.table(table)} where expires_at <= ${getDate(clock)}`.execute(
      database,
    );
  }
  await deleteExpiredProvisionalSessions(database, clock);
}
