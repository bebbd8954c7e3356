import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- conversation_id has no foreign key, because a row is deleted only together with its file.
    create table media_objects (
      object_key uuid primary key,
      conversation_id uuid not null,
      message_id uuid not null,
      uploader_id uuid references users,
      byte_count integer not null,
      is_complete boolean not null default false,
      created_at timestamptz not null,
      message_sequence integer
    );
    create index on media_objects (uploader_id, message_id) include (byte_count);

    create table media_downloads (
      object_key uuid not null references media_objects on delete cascade,
      user_id uuid not null references users,
      downloaded_at timestamptz not null,
      primary key (object_key, user_id)
    );
    create index on media_downloads (user_id);
  `.execute(database);
}
