import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table code_requests (
      id uuid primary key default gen_random_uuid(),
      phone_hash bytea not null,
      state text not null default 'pending' check (state in ('pending', 'sent', 'failed')),
      requested_at timestamptz not null,
      expires_at timestamptz not null
    )
  `.execute(database);
}
