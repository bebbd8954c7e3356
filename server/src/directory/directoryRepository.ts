import { sql } from 'kysely';
import type { UserRow } from '../database/accountTables';
import type { Database, DatabaseTransaction } from '../database/types';
import { toDeclaredProfile } from '../profiles/userViews';
import { extractProfileTerms, getSortName } from './searchTerms';

const MAX_CODE_POINT = '\u{10ffff}';
const FREQUENCY_SAMPLE_SIZE = 2000;

export type DirectoryCursor = readonly [
  term: string,
  sortName: string,
  userId: string,
];

/** Call after any change to the profile, the keys or the suspension of `user`. */
export async function updateDirectoryEntry(
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  await transaction
    .deleteFrom('directory_terms')
    .where('user_id', '=', user.id)
    .execute();
  const profile = toDeclaredProfile(user);
  if (!profile || !user.is_listed || !user.prekey || user.suspended_at) {
    return;
  }
  const terms = extractProfileTerms(profile);
  const entry = {
    user_id: user.id,
    sort_name: getSortName(profile.fullName),
    all_terms: ` ${terms.join(' ')}`,
  };
  await transaction
    .insertInto('directory_terms')
    .values(
      terms.map((term, index) => ({
        ...entry,
        term,
        previous_term: terms[index - 1] ?? '',
      })),
    )
    .execute();
}

async function findRarestPrefix(
  database: Database,
  prefixes: readonly string[],
): Promise<string | undefined> {
  if (prefixes.length === 1) {
    return prefixes[0];
  }
  const { rows } = await sql<{ prefix: string }>`
    select prefix from unnest(${prefixes}::text[]) with ordinality as prefixes (prefix, position)
    order by (
      select count(*) from (
        select from directory_terms
        where term >= prefix and term < prefix || ${MAX_CODE_POINT}
        order by term limit ${FREQUENCY_SAMPLE_SIZE}
      ) as sample
    ), position
    limit 1
  `.execute(database);
  return rows[0]?.prefix;
}

export interface DirectoryQuery {
  /** A match has a term for each prefix. Prefixes contain no LIKE wildcards. */
  readonly prefixes: readonly string[];
  readonly excludedUserId: string;
  readonly pageSize: number;
}

/** `scanPrefix` is the prefix whose index range is read. It fixes the order, so all pages share it. */
export interface DirectoryPosition {
  readonly scanPrefix: string;
  readonly cursor: DirectoryCursor;
}

export async function findDirectoryPage(
  database: Database,
  { prefixes, excludedUserId, pageSize }: DirectoryQuery,
  position?: DirectoryPosition,
): Promise<{ userIds: string[]; nextPosition: DirectoryPosition | null }> {
  const scanPrefix =
    position?.scanPrefix ?? (await findRarestPrefix(database, prefixes)) ?? '';
  const rows = await database
    .selectFrom('directory_terms')
    .select(['term', 'sort_name', 'user_id'])
    .where(
      position
        ? sql<boolean>`(term, sort_name, user_id) > (${sql.join(position.cursor)})`
        : sql<boolean>`term >= ${scanPrefix}`,
    )
    .where('term', '<', scanPrefix + MAX_CODE_POINT)
    // Keeps only the user's first term in the range, so that no user appears twice.
    .where('previous_term', '<', scanPrefix)
    .where(
      'all_terms',
      'like',
      sql<string>`all(${prefixes.map(prefix => `% ${prefix}%`)})`,
    )
    .where('user_id', '<>', excludedUserId)
    .orderBy('term')
    .orderBy('sort_name')
    .orderBy('user_id')
    .limit(pageSize + 1)
    .execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    userIds: rows.slice(0, pageSize).map(row => row.user_id),
    nextPosition: lastRow
      ? {
          scanPrefix,
          cursor: [lastRow.term, lastRow.sort_name, lastRow.user_id],
        }
      : null,
  };
}

export async function findListedUserIdByPhone(
  database: Database,
  phone: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .innerJoin('directory_terms', 'user_id', 'users.id')
    .select('users.id')
    .where('phone', '=', phone)
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}
