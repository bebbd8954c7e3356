import type { Account } from '@wardline/protocol';
import { sql } from 'kysely';
import type { OffboardingCause } from '../database/auditRecord';
import type { Database } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

/** An audit log has only the hash, and only the number survives a new `SERVER_SECRET`. */
type PhoneFilter = { readonly phone: string } | { readonly phone_hash: string };

/** The entries that admit their number. */
export function selectCurrentEntries(database: Database, clock: ServerClock) {
  return database
    .selectFrom('roster_entries')
    .where('offboarded_by', 'is', null)
    .where(where =>
      where('ends_at', 'is', null).or('ends_at', '>', getDate(clock)),
    );
}

/** Undefined for a later device, whose holder may be another person with the same number. */
export function findSuggestedProfile(
  database: Database,
  clock: ServerClock,
  phone: string,
): Promise<Account['suggestedProfile']> {
  return selectCurrentEntries(database, clock)
    .select(['full_name as fullName', 'profession', 'organisation'])
    .where('phone', '=', phone)
    .where('identity_public_key', 'is', null)
    .executeTakeFirst();
}

export async function markEntryOffboarded(
  database: Database,
  filter: PhoneFilter,
  cause: OffboardingCause,
): Promise<void> {
  await database
    .updateTable('roster_entries')
    .set({ offboarded_by: cause })
    .where(where => where.and(filter))
    .execute();
}

/** Keeps a roster entry whose number has another account. Returns whether anything was deleted. */
export async function deleteStaffRecords(
  database: Database,
  filter: PhoneFilter,
  userId: string | null,
): Promise<boolean> {
  const entries = await database
    .deleteFrom('roster_entries')
    .where(where => where.and(filter))
    .where(
      sql<boolean>`not exists (select from users where phone = roster_entries.phone)`,
    )
    .executeTakeFirst();
  const accounts = await database
    .deleteFrom('offboarded_accounts')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return entries.numDeletedRows + accounts.numDeletedRows > 0;
}
