import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions
      drop constraint sessions_state_check,
      add check (state in ('provisional', 'active', 'replaced', 'revoked')),
      add column staged_profile jsonb;

    alter table connections add column deletion_hold_ends_at timestamptz;
    update connections set deletion_hold_ends_at = now() + interval '30 days' where unconfirmed_user_id is not null;

    create table lost_connections (user_id uuid not null references users);
    create index on lost_connections (user_id);
  `.execute(database);
}
