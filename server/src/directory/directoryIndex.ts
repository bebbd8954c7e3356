import { sql } from 'kysely';
import type { UserRow } from '../database/accountTables';
import type { DatabaseTransaction } from '../database/types';
import { toPublicProfile } from '../users/userViews';
import {
  extractProfileTerms,
  getSortName,
  type IndexedProfile,
} from './searchTerms';

/** Stored. A search reads two consecutive sections, so verified users come first. */
export function getSection(isOnCall: boolean, isVerified: boolean): number {
  return (isOnCall ? 2 : 0) + (isVerified ? 0 : 1);
}

export function toTermRows(
  profile: IndexedProfile,
  onCall?: { readonly role: string | null; readonly endsAt: Date },
) {
  const terms = extractProfileTerms(profile, onCall?.role);
  const sortName = getSortName(profile.fullName);
  const allTerms = ` ${terms.join(' ')}`;
  return terms.map((term, index) => ({
    section: getSection(onCall !== undefined, profile.isVerified),
    expires_at: onCall?.endsAt ?? null,
    term,
    sort_name: sortName,
    user_id: profile.userId,
    previous_term: terms[index - 1] ?? '',
    all_terms: allTerms,
  }));
}

/** Call after any change to the profile, the availability, the keys or the suspension of `user`. */
export async function updateDirectoryEntry(
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  await transaction
    .deleteFrom('directory_terms')
    .where('user_id', '=', user.id)
    .execute();
  const profile = toPublicProfile(user);
  if (!profile || !user.is_listed || !user.prekey || user.suspended_at) {
    return;
  }
  const rows = toTermRows(profile);
  if (user.availability_status === 'on_call' && user.availability_ends_at) {
    rows.push(
      ...toTermRows(profile, {
        role: user.on_call_details?.role ?? null,
        endsAt: user.availability_ends_at,
      }),
    );
  }
  await transaction.insertInto('directory_terms').values(rows).execute();
}

/** Has the effect of `updateDirectoryEntry` for many users whose only change is that they became verified. */
export async function rankEntriesAsVerified(
  transaction: DatabaseTransaction,
  userIds: readonly string[],
): Promise<void> {
  await sql`
    update directory_terms set section = section - section % 2 where user_id = any(${userIds}::uuid[])
  `.execute(transaction);
}
