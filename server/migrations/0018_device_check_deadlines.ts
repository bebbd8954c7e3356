import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table chains add column device_check_due_at timestamptz;
  `.execute(database);
}
