import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/types';
import { getSection } from './directoryIndex';

const MAX_CODE_POINT = '\u{10ffff}';
/** Enough rows for a page when the words of a query often occur together. */
const SHORT_SCAN_ROW_COUNT = 200;
/** Beyond this many matches, a scan in result order soon fills a page, and sorting them all costs more. */
const MAX_SORTED_MATCH_COUNT = 500;

export type DirectoryCursor = readonly [
  term: string,
  sortName: string,
  userId: string,
  section: number,
];

export interface DirectoryQuery {
  /** A match has a term for each prefix. The first fixes the order. None contains a LIKE wildcard. */
  readonly prefixes: readonly string[];
  /** Selects the users who are on call at this time. */
  readonly onCallAt?: Date;
  /** Limits the search to these users. */
  readonly candidateIds?: readonly string[];
  readonly excludedUserId: string;
  readonly pageSize: number;
}

/** Returns the users that match every prefix, or null when they are too many to sort. */
async function findMatchingUserIds(
  database: Database,
  prefixes: readonly string[],
  isInSection: RawBuilder<unknown>,
): Promise<string[] | null> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from directory_terms
    where previous_term = '' and list_prefixes(all_terms) @> ${prefixes}::text[] and ${isInSection}
    limit ${MAX_SORTED_MATCH_COUNT + 1}
  `.execute(database);
  return rows.length > MAX_SORTED_MATCH_COUNT
    ? null
    : rows.map(row => row.user_id);
}

/** Returns up to `rowCount` matches. Every source gives the same order, so successive pages may use different ones. */
async function findSectionMatches(
  database: Database,
  { prefixes, onCallAt, candidateIds, excludedUserId }: DirectoryQuery,
  section: number,
  rowCount: number,
  cursor?: DirectoryCursor,
): Promise<DirectoryCursor[]> {
  const [scanPrefix = ''] = prefixes;
  const isCurrent = onCallAt
    ? sql`expires_at > ${onCallAt}`
    : sql`expires_at is null`;
  const isInRange = sql`
    section = ${section} and term >= ${cursor?.[0] ?? scanPrefix} and term < ${scanPrefix + MAX_CODE_POINT}
    ${cursor ? sql`and (term, sort_name, user_id) > (${sql.join(cursor.slice(0, 3))})` : sql``}
  `;
  async function selectMatches(source: RawBuilder<unknown>) {
    // `previous_term` keeps only a user's first term in the range, so that no user appears twice.
    // `coalesce` hides the filters from the planner, which would underestimate the matches and sort the whole range.
    const { rows } = await sql<
      Record<'term' | 'sort_name' | 'user_id', string>
    >`
      select term, sort_name, user_id from ${source} as source
      where ${isInRange} and previous_term < ${scanPrefix} and user_id <> ${excludedUserId}
        and coalesce(${isCurrent} and all_terms like all(${prefixes.map(prefix => `% ${prefix}%`)}), false)
      order by term, sort_name, user_id limit ${rowCount}
    `.execute(database);
    return rows.map(
      row => [row.term, row.sort_name, row.user_id, section] as const,
    );
  }
  // `offset 0` keeps the planner from also reading the whole index range.
  const selectUserMatches = (userIds: readonly string[]) =>
    selectMatches(
      sql`(select * from directory_terms where user_id = any(${userIds}::uuid[]) offset 0)`,
    );

  if (candidateIds) {
    return selectUserMatches(candidateIds);
  }
  if (prefixes.length > 1) {
    const matches = await selectMatches(sql`(
      select * from directory_terms where ${isInRange} order by term, sort_name, user_id limit ${SHORT_SCAN_ROW_COUNT}
    )`);
    if (matches.length === rowCount) {
      return matches;
    }
    // `+ 0` keeps the planner from reading the whole section through the primary key.
    const userIds = await findMatchingUserIds(
      database,
      prefixes,
      sql`section + 0 = ${section} and ${isCurrent}`,
    );
    if (userIds) {
      return userIds.length > 0 ? selectUserMatches(userIds) : [];
    }
  }
  return selectMatches(sql`directory_terms`);
}

export async function findDirectoryPage(
  database: Database,
  query: DirectoryQuery,
  cursor?: DirectoryCursor,
): Promise<{ userIds: string[]; nextCursor: DirectoryCursor | null }> {
  const { pageSize, onCallAt } = query;
  const cursorSection = cursor?.[3] ?? 0;
  const matches: DirectoryCursor[] = [];
  for (const isVerified of [true, false]) {
    const section = getSection(onCallAt !== undefined, isVerified);
    if (section >= cursorSection && matches.length <= pageSize) {
      matches.push(
        ...(await findSectionMatches(
          database,
          query,
          section,
          pageSize + 1 - matches.length,
          section === cursorSection ? cursor : undefined,
        )),
      );
    }
  }
  return {
    userIds: matches.slice(0, pageSize).map(([, , userId]) => userId),
    nextCursor: (matches.length > pageSize && matches[pageSize - 1]) || null,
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
