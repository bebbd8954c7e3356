import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone text unique,
      full_name text,
      profession text,
      specialisation text,
      organisation text,
      is_listed boolean not null default false,
      is_verified boolean not null default false,
      identity_public_key text,
      prekey jsonb,
      device_name text,
      push_token text,
      availability_status text,
      availability_ends_at timestamptz,
      cover_user_id uuid references users,
      created_at timestamptz not null,
      suspended_at timestamptz,
      deleted_at timestamptz
    );
    create index on users (cover_user_id) where cover_user_id is not null;

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users,
      state text not null check (state in ('active', 'replaced', 'revoked')),
      created_at timestamptz not null
    );
    create index on sessions (user_id);
    create unique index sessions_one_active on sessions (user_id) where state = 'active';

    create table phone_verifications (
      phone_hash bytea primary key,
      request_times timestamptz[] not null default '{}',
      failed_attempt_count integer not null default 0,
      locked_until timestamptz,
      expires_at timestamptz not null
    );

    create table registration_codes (
      phone_hash bytea not null,
      code_hash bytea not null,
      expires_at timestamptz not null
    );
    create index on registration_codes (phone_hash);

    create table blocked_phones (phone_hash text primary key, phone text unique);

    create table connections (
      id uuid primary key default gen_random_uuid(),
      requester_id uuid not null references users,
      addressee_id uuid not null references users,
      state text not null check (state in ('pending', 'accepted', 'declined')),
      unconfirmed_user_id uuid,
      previous_profile jsonb,
      was_blocked boolean not null default false,
      is_requested_again boolean not null default false,
      created_at timestamptz not null,
      check (requester_id <> addressee_id),
      check (unconfirmed_user_id in (requester_id, addressee_id)),
      check (unconfirmed_user_id is null or state = 'accepted')
    );
    create unique index connections_pair
      on connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
    create index on connections (requester_id, addressee_id);
    create index on connections (addressee_id, requester_id);

    create table blocks (
      id uuid not null default gen_random_uuid(),
      blocker_id uuid not null references users,
      blocked_id uuid not null references users,
      previous_profile jsonb,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table invites (
      code text primary key,
      owner_id uuid not null references users,
      expires_at timestamptz not null,
      used_by uuid references users
    );
    create index on invites (owner_id);
    create index on invites (used_by);

    create table directory_terms (
      term text collate "C" not null,
      sort_name text collate "C" not null,
      user_id uuid not null references users,
      previous_term text collate "C" not null,
      all_terms text collate "C" not null,
      primary key (term, sort_name, user_id)
    );
    create index on directory_terms (user_id);

    create function list_prefixes(terms text) returns text[] language sql immutable parallel safe
      return array(select left(term, generate_series(1, length(term))) from string_to_table(terms, ' ') as term);
    -- One row per user. Every search would have to read the pending list that fastupdate keeps.
    create index directory_prefixes on directory_terms using gin (list_prefixes(all_terms))
      with (fastupdate = off) where previous_term = '';

    create table rate_limits (
      key_hash bytea primary key,
      hit_count integer not null,
      expires_at timestamptz not null
    );

    create table audit_events (
      id bigint generated always as identity primary key,
      event_id uuid not null unique,
      occurred_at timestamptz not null,
      type text not null,
      actor_id uuid,
      user_ids uuid[] not null,
      conversation_id uuid,
      details jsonb not null
    );
  `.execute(database);
}
