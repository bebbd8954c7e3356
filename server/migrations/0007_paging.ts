import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table messages add column alert jsonb;
    create index on messages (conversation_id, sequence) where alert ?| array['cancelsMessageId', 'acknowledgesSequence'];

    create table conversation_mutes (
      user_id uuid not null references users,
      conversation_id uuid not null references conversations on delete cascade,
      expires_at timestamptz not null,
      primary key (user_id, conversation_id)
    );
    create index on conversation_mutes (conversation_id);

    create table urgency_restrictions (
      conversation_id uuid primary key references conversations on delete cascade,
      is_restricted boolean not null,
      sequence integer not null
    );

    -- One row for each batch of messages and due time, so that a send adds no index entry of its own.
    create table paging_jobs (
      due_at timestamptz not null,
      conversation_ids uuid[] not null,
      sequences integer[] not null
    );
    alter table paging_jobs alter conversation_ids set storage external;
    create index on paging_jobs (due_at);

    -- No foreign keys to accounts or conversations below, so that paging locks none of their rows.
    alter table users add column language text not null default 'en';

    create table paging_states (
      user_id uuid primary key,
      is_enabled boolean not null default true,
      reminded_at timestamptz
    );

    create table page_deliveries (
      id uuid primary key default gen_random_uuid(),
      recipient_id uuid not null,
      sender_id uuid not null,
      channel text not null,
      reason text not null,
      state text not null,
      failure_count integer not null default 0,
      created_at timestamptz not null,
      due_at timestamptz,
      sent_at timestamptz,
      expires_at timestamptz not null
    );
    create index on page_deliveries (due_at) where due_at is not null;
    create index on page_deliveries (recipient_id, created_at);
    create index on page_deliveries (created_at);

    create table pages (
      conversation_id uuid not null,
      sequence integer not null,
      recipient_id uuid not null,
      sender_id uuid not null,
      message_id uuid not null,
      sent_at timestamptz not null,
      next_step text not null default 'sms',
      due_at timestamptz,
      suppression text,
      sms_delivery_id uuid,
      voice_delivery_id uuid,
      read_at timestamptz,
      expires_at timestamptz not null,
      primary key (conversation_id, sequence, recipient_id)
    );
    create index on pages (due_at) where due_at is not null;
    create index on pages (sent_at) where read_at is null;
    create index on pages (recipient_id);
  `.execute(database);
}
