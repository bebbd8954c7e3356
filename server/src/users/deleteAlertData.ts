import { sql } from 'kysely';
import type { Database } from '../database/types';

/** A new device inherits no mute, switch or page. */
export async function deleteAlertData(
  database: Database,
  userId: string,
): Promise<void> {
  await sql`
    with mutes as (delete from conversation_mutes where user_id = ${userId}),
      states as (delete from paging_states where user_id = ${userId})
    delete from page_deliveries where recipient_id = ${userId} and due_at is not null
  `.execute(database);
}
