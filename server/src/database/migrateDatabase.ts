import { Migrator } from 'kysely/migration';
import { migrations } from '../../migrations';
import type { Database } from './types';

/** Safe when processes start together: the migrator holds an advisory lock and uses one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
