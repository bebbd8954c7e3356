import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table audit_events
      add column is_copied boolean not null default false,
      add column import_state text check (import_state in ('pending', 'applied'));
    create index on audit_events (id) where not is_copied;
    create index on audit_events (import_state) where import_state = 'pending';
    create index on audit_events (conversation_id) where conversation_id is not null;
    create index on audit_events (occurred_at) where type = 'change_access';

    create table audit_copies (file_name text primary key);
  `.execute(database);
}
