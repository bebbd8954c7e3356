import { getDate, type ServerContext } from '../context';

const EXPIRING_TABLES = [
  'code_requests',
  'registration_codes',
  'phone_verifications',
  'invites',
  'rate_limits',
] as const;

export async function deleteExpiredRecords({
  database,
  clock,
}: ServerContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expires_at', '<=', getDate(clock))
      .execute();
  }
}
