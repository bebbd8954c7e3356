import { sql, type Kysely } from 'kysely';

/** `users.push_token` stays, because processes of release 1.0.0 write it during a rolling upgrade. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add column wake_token_hash bytea unique;
    update users set push_token = null where push_token is not null;
  `.execute(database);
}
