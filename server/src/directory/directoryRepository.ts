import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../database/accountTables';
import type { Database, DatabaseTransaction } from '../database/types';
import { toDeclaredProfile } from '../users/userViews';
import {
  extractProfileTerms,
  getSortName,
  type IndexedProfile,
} from './searchTerms';

const MAX_CODE_POINT = '\u{10ffff}';
/** Enough rows for a page when the words of a query often occur together. */
const SHORT_SCAN_ROW_COUNT = 200;
/** Beyond this many matches, a scan in result order soon fills a page, and sorting them all costs more. */
const MAX_SORTED_MATCH_COUNT = 500;

export type DirectoryCursor = readonly [
  term: string,
  sortName: string,
  userId: string,
];

export function toTermRows(profile: IndexedProfile) {
  const terms = extractProfileTerms(profile);
  const sortName = getSortName(profile.fullName);
  const allTerms = ` ${terms.join(' ')}`;
  return terms.map((term, index) => ({
    term,
    sort_name: sortName,
    user_id: profile.userId,
    previous_term: terms[index - 1] ?? '',
    all_terms: allTerms,
  }));
}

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
  await transaction
    .insertInto('directory_terms')
    .values(toTermRows(profile))
    .execute();
}

export interface DirectoryQuery {
  /** A match has a term for each prefix. The first fixes the order. None contains a LIKE wildcard. */
  readonly prefixes: readonly string[];
  readonly excludedUserId: string;
  readonly pageSize: number;
}

/** Returns the users that match every prefix, or null when they are too many to sort. */
async function findMatchingUserIds(
  database: Database,
  prefixes: readonly string[],
): Promise<string[] | null> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from directory_terms
    where previous_term = '' and list_prefixes(all_terms) @> ${prefixes}::text[]
    limit ${MAX_SORTED_MATCH_COUNT + 1}
  `.execute(database);
  return rows.length > MAX_SORTED_MATCH_COUNT
    ? null
    : rows.map(row => row.user_id);
}

/** Returns up to `pageSize + 1` matches. Every source gives the same order, so successive pages may use different ones. */
async function findPageRows(
  database: Database,
  { prefixes, excludedUserId, pageSize }: DirectoryQuery,
  cursor?: DirectoryCursor,
) {
  const [scanPrefix = ''] = prefixes;
  const isInRange = sql`
    ${cursor ? sql`(term, sort_name, user_id) > (${sql.join(cursor)})` : sql`term >= ${scanPrefix}`}
    and term < ${scanPrefix + MAX_CODE_POINT}
  `;
  async function selectMatches(source: RawBuilder<unknown>) {
    // `previous_term` keeps only a user's first term in the range, so that no user appears twice.
    // `coalesce` hides the patterns from the planner, which would underestimate the matches and sort the whole range.
    const { rows } = await sql<
      Record<'term' | 'sort_name' | 'user_id', string>
    >`
      select term, sort_name, user_id from ${source} as source
      where ${isInRange} and previous_term < ${scanPrefix} and user_id <> ${excludedUserId}
        and coalesce(all_terms like all(${prefixes.map(prefix => `% ${prefix}%`)}), false)
      order by term, sort_name, user_id limit ${pageSize + 1}
    `.execute(database);
    return rows;
  }

  if (prefixes.length > 1) {
    const rows = await selectMatches(sql`(
      select * from directory_terms where ${isInRange} order by term, sort_name, user_id limit ${SHORT_SCAN_ROW_COUNT}
    )`);
    if (rows.length > pageSize) {
      return rows;
    }
    const userIds = await findMatchingUserIds(database, prefixes);
    if (userIds) {
      // `offset 0` keeps the planner from also reading the whole index range.
      return selectMatches(
        sql`(select * from directory_terms where user_id = any(${userIds}::uuid[]) offset 0)`,
      );
    }
  }
  return selectMatches(sql`directory_terms`);
}

export async function findDirectoryPage(
  database: Database,
  query: DirectoryQuery,
  cursor?: DirectoryCursor,
): Promise<{ userIds: string[]; nextCursor: DirectoryCursor | null }> {
  const { pageSize } = query;
  const rows = await findPageRows(database, query, cursor);
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    userIds: rows.slice(0, pageSize).map(row => row.user_id),
    nextCursor: lastRow
      ? [lastRow.term, lastRow.sort_name, lastRow.user_id]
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
