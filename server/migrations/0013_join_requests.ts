import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table group_codes (
      id uuid primary key,
      token_hash bytea not null unique,
      creator_id uuid not null references users,
      conversation_ids uuid[] not null,
      max_use_count integer not null,
      placement_ends_at timestamptz,
      is_revoked boolean not null default false,
      valid_until timestamptz not null,
      expires_at timestamptz not null
    );
    create index on group_codes (creator_id);

    create table group_code_uses (
      code_id uuid not null references group_codes on delete cascade,
      user_id uuid not null references users,
      primary key (code_id, user_id)
    );
    create index on group_code_uses (user_id);

    create table join_requests (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users,
      request_id uuid not null,
      identity_public_key text not null,
      code_id uuid references group_codes on delete cascade,
      mac text,
      is_team_opt_in boolean not null,
      is_declined boolean not null,
      expires_at timestamptz not null,
      primary key (conversation_id, user_id),
      check ((code_id is null) = (mac is null))
    );
    create index on join_requests (user_id);
    create index on join_requests (request_id);
    create index on join_requests (code_id);

    create table placements (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users,
      placement_id uuid not null,
      ends_at timestamptz not null,
      primary key (conversation_id, user_id)
    );
    create index on placements (user_id);

    create table teams (conversation_id uuid primary key references conversations on delete cascade);

    create table team_choices (
      conversation_id uuid not null references teams on delete cascade,
      user_id uuid not null references users,
      is_opted_in boolean not null,
      primary key (conversation_id, user_id)
    );
    create index on team_choices (user_id);

    alter table connections add column ended_by uuid;
  `.execute(database);
}
