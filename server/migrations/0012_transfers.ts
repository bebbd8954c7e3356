import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table transfers (
      id uuid primary key,
      user_id uuid not null references users,
      state text not null check (state in ('open', 'accepted', 'committed', 'aborted')),
      source_token_hash bytea not null,
      target_token_hash bytea,
      offer text,
      request text,
      sealed_secret text,
      receipt text,
      part_count integer not null default 0,
      expected_byte_count bigint not null default 0,
      uploaded_byte_count bigint not null default 0,
      stored_byte_count bigint not null default 0,
      expires_at timestamptz not null
    );
    create unique index transfers_one_pending on transfers (user_id) where state in ('open', 'accepted');

    create table transfer_parts (
      transfer_id uuid not null references transfers,
      part_index integer not null,
      object_key uuid not null,
      primary key (transfer_id, part_index)
    );
  `.execute(database);
}
