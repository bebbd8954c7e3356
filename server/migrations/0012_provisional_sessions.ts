import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions
      drop constraint sessions_state_check,
      add check (state in ('provisional', 'active', 'replaced', 'revoked')),
      add column staged_profile jsonb;

    alter table connections add column deletion_hold_ends_at timestamptz;
    update connections set deletion_hold_ends_at = now() + interval '30 days' where unconfirmed_user_id is not null;

    alter table users add column lost_connection_count integer not null default 0;
  `.execute(database);
}
