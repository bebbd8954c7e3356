import { Client, escapeIdentifier } from 'pg';
import { getMaintenanceDatabaseUrl } from '../../dev/server/database';

/** While unavailable, the test database has no connection and rejects new ones. Other databases are unaffected. */
export async function setDatabaseAvailable(
  databaseUrl: string,
  isAvailable: boolean,
): Promise<void> {
  const databaseName = new Client(databaseUrl).database!;
  const client = new Client(getMaintenanceDatabaseUrl());
  await client.connect();
  try {
    await client.query(
      `alter database ${escapeIdentifier(databaseName)} allow_connections ${isAvailable}`,
    );
    if (!isAvailable) {
      await client.query(
        'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = current_user',
        [databaseName],
      );
    }
  } finally {
    await client.end();
  }
}
