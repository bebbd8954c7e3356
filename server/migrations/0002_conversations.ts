import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every send updates a conversation and every receipt a membership. Free space in
    -- each page, and no index on the updated columns, keep those updates heap-only.
    create table conversations (
      id uuid primary key,
      direct_pair_key text unique,
      head_hash text not null,
      last_sequence integer not null,
      last_event_id uuid not null,
      updated_at timestamptz not null default now()
    ) with (fillfactor = 50);

    create table chains (
      conversation_id uuid primary key references conversations on delete cascade,
      state jsonb not null,
      device_check_length integer,
      unfinished_uploader_id uuid
    );

    -- user_id has no foreign key: a chain uploaded after a restore can name an account that the backup lacks.
    create table memberships (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null,
      status text not null check (status in ('active', 'suspended', 'former')),
      identity_public_key text,
      pending_inviter_id uuid,
      joined_sequence integer not null,
      periods jsonb not null,
      watermarks jsonb not null,
      frozen_watermarks jsonb,
      acknowledged_at timestamptz,
      updated_at timestamptz not null default now(),
      primary key (conversation_id, user_id)
    ) with (fillfactor = 70);
    create index on memberships (user_id);

    create view membership_periods as
      select conversation_id, user_id, identity_public_key, acknowledged_at,
        (period ->> 0)::integer as first_sequence,
        (period ->> 1)::integer as last_sequence,
        (watermarks #>> '{delivered,sequence}')::integer as delivered_sequence
      from memberships, jsonb_array_elements(periods) as period;

    create table control_events (
      conversation_id uuid not null references conversations on delete cascade,
      sequence integer not null,
      event_id uuid not null,
      sent_at timestamptz not null,
      chain_index integer not null,
      action_type text not null,
      body text not null,
      signature text not null,
      primary key (conversation_id, sequence),
      unique (conversation_id, chain_index)
    );

    create table sealed_keys (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null,
      sequence integer not null,
      prekey_id uuid not null,
      ciphertext text not null,
      acknowledged_at timestamptz,
      primary key (conversation_id, user_id, sequence)
    );

    -- No foreign key, which would cost a query per row: the inserting statement locks the conversation.
    create table messages (
      conversation_id uuid not null,
      sequence integer not null,
      epoch integer not null,
      event_id uuid not null,
      sent_at timestamptz not null,
      sender_id uuid not null,
      message_id uuid not null,
      quoted_message_id uuid,
      acknowledged_at timestamptz,
      ciphertext bytea not null,
      primary key (conversation_id, sequence),
      constraint messages_sender_message unique (sender_id, message_id)
    );
    -- Ciphertext does not compress.
    alter table messages alter ciphertext set storage external;

    create table expired_message_senders (
      conversation_id uuid not null references conversations on delete cascade,
      sender_id uuid not null,
      last_sequence integer not null,
      primary key (conversation_id, sender_id)
    );

    create table online_users (
      user_id uuid not null,
      process_name text not null,
      primary key (user_id, process_name)
    );
  `.execute(database);
}
