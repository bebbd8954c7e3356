import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { migrations } from '../migrations';
import type { ServerContext } from './context/serverContext';
import { createWorkerOptions } from './jobs/createWorkerOptions';

/**
 * Migrates the server's schema and the job queue's, one process at a time. The migrator's own lock is not
 * enough: it first reads the catalogue of every schema, which fails while another process alters a table.
 */
export function migrateDatabase(
  context: Pick<ServerContext, 'database' | 'logger' | 'pool'>,
): Promise<void> {
  const { database } = context;
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  return database.transaction().execute(async lockTransaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(
      lockTransaction,
    );
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
    await runMigrations(createWorkerOptions(context));
  });
}
