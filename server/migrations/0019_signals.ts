import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table signals (
      position bigint generated always as identity,
      transaction_id xid8 not null default pg_current_xact_id(),
      created_at timestamptz not null default clock_timestamp(),
      id uuid not null,
      part_index integer not null,
      subjects text not null,
      payload text not null
    ) with (toast_tuple_target = 8160);
    -- A row is rarely read and is deleted within minutes, so compression would only delay the commit.
    alter table signals alter subjects set storage external, alter payload set storage external;
    create index on signals (transaction_id);
    create index on signals (created_at);
  `.execute(database);
}
