import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table library_entries (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      author_id uuid not null references users,
      ciphertext bytea,
      byte_count integer not null,
      is_accepted boolean not null default false,
      created_at timestamptz not null,
      expires_at timestamptz
    );
    create index on library_entries (conversation_id);
    alter table library_entries alter ciphertext set storage external;

    alter table media_objects add column library_entry_id uuid references library_entries on delete set null;
    create index on media_objects (library_entry_id) where library_entry_id is not null;
  `.execute(database);
}
