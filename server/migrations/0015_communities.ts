import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table conversations add column is_community boolean not null default false;

    create table community_listings (
      conversation_id uuid primary key references conversations on delete cascade,
      name text not null,
      description text not null,
      specialty text not null,
      language text not null,
      is_verified_only boolean not null,
      is_listed boolean not null,
      search_prefixes text[] not null,
      member_count integer not null,
      admin_ids uuid[] not null,
      is_closed boolean not null
    );
    create index on community_listings (member_count desc, conversation_id);
    create index on community_listings using gin (search_prefixes) with (fastupdate = off);

    -- subject_id is a user id or a conversation id.
    create table reports (
      subject_id uuid not null,
      reporter_id uuid not null references users,
      subject_kind text not null check (subject_kind in ('community', 'profile')),
      subject_snapshot jsonb not null,
      reason text not null,
      comment text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (subject_id, reporter_id)
    );
    create index on reports (reporter_id);

    create table unlisted_subjects (subject_id uuid primary key);
  `.execute(database);
}
