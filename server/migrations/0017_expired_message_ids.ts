import { type Kysely, sql } from 'kysely';

/** A sender that never got the response repeats its last message, also after retention has deleted it. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table expired_message_senders add column last_message_id uuid;
  `.execute(database);
}
