import { sql, type Kysely } from 'kysely';

/** `connections.was_blocked` stays, because processes of release 1.0.0 read it during a rolling upgrade. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table blocks add column is_concealed boolean not null default false;

    insert into blocks (blocker_id, blocked_id, is_concealed)
      select unconfirmed_user_id, case requester_id when unconfirmed_user_id then addressee_id else requester_id end, true
      from connections
      where was_blocked and not is_requested_again and unconfirmed_user_id is not null
      on conflict do nothing;
  `.execute(database);
}
