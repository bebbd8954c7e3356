import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table conversations add column is_community boolean not null default false;
  `.execute(database);
}
