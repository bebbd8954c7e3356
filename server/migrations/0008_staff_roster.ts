import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table roster_entries (
      phone text primary key,
      phone_hash text not null,
      full_name text not null,
      profession text not null,
      organisation text,
      end_date text,
      ends_at timestamptz,
      identity_public_key text,
      offboarded_by text check (offboarded_by in ('operator', 'end_date'))
    );
    create index on roster_entries (phone_hash);

    create table offboarded_accounts (
      user_id uuid primary key references users,
      phone text not null,
      full_name text,
      profession text,
      organisation text,
      offboarded_at timestamptz not null
    );
    create index on offboarded_accounts (phone);

    alter table invites add column reserved_by uuid references users;
    create index on invites (reserved_by) where reserved_by is not null;

    create index on audit_events ((user_ids[1])) where type in ('verify_account', 'unverify_account');
  `.execute(database);
}
