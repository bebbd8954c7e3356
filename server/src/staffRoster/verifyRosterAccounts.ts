import { sql } from 'kysely';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { rankEntriesAsVerified } from '../directory/directoryIndex';
import { selectCurrentEntries } from './rosterRepository';

/**
 * Verifies the accounts of `phones` whose name, profession and identity key are those of their roster entry, and
 * returns their count. An account that was ever verified or unverified is left to the operator.
 * The caller holds the locks of the accounts.
 */
export async function verifyRosterAccounts(
  context: Pick<AccountContext, 'attribution' | 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  phones: readonly string[],
): Promise<number> {
  await sql`
    update roster_entries as entry set identity_public_key = users.identity_public_key
    from users
    where entry.phone = any(${phones}::text[]) and users.phone = entry.phone
      and entry.identity_public_key is null and users.identity_public_key is not null
  `.execute(transaction);
  const { rows } = await sql<{ id: string; peer_ids: string[] }>`
    update users set is_verified = true
    from ${selectCurrentEntries(transaction, context.clock).selectAll()} as entry
    where entry.phone = any(${phones}::text[])
      and (users.phone, users.profession, users.identity_public_key)
        = (entry.phone, entry.profession, entry.identity_public_key)
      and translate(users.full_name, '’', '''') = translate(entry.full_name, '’', '''')
      and not is_verified and prekey is not null and suspended_at is null
      and not exists (
        select from audit_events where type in ('verify_account', 'unverify_account') and user_ids[1] = users.id
      )
    returning id, array(
      select addressee_id::text from connections where requester_id = users.id and state <> 'declined'
      union select requester_id::text from connections where addressee_id = users.id and state <> 'declined'
    ) as peer_ids
  `.execute(transaction);
  await rankEntriesAsVerified(
    transaction,
    rows.map(row => row.id),
  );
  await recordOperatorEvents(
    context,
    transaction,
    rows.map(({ id }) => ({
      type: 'verify_account',
      userIds: [id],
      details: { isFromRoster: true },
    })),
  );
  await context.relay.notifyContactsChanged(transaction, [
    ...new Set(rows.flatMap(row => [row.id, ...row.peer_ids])),
  ]);
  return rows.length;
}
