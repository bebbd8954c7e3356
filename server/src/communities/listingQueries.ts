import type { Listing, RouteInput, RouteOutput } from '@wardline/protocol';
import { type InferResult, sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { matchCurrentMember } from '../conversations/currentMembers';
import type { Device } from '../conversations/memberships';
import type { Database } from '../database/types';
import { toPublicProfile } from '../users/userViews';
import { extractQueryPrefixes } from './listingTerms';

const MAX_LISTED_ADMIN_COUNT = 5;

const isUnlistedByOperator = sql<boolean>`exists (
  select from unlisted_subjects where subject_id = community_listings.conversation_id
)`;
export const isDiscoverable = sql<boolean>`(is_listed and not is_closed and not ${isUnlistedByOperator})`;

function selectListings(database: Database) {
  return database
    .selectFrom('community_listings')
    .select([
      'conversation_id as conversationId',
      'name',
      'description',
      'specialty',
      'language',
      'is_verified_only as isVerifiedOnly',
      'member_count as memberCount',
      'admin_ids as adminIds',
      isDiscoverable.as('isListed'),
      isUnlistedByOperator.as('isUnlistedByOperator'),
    ]);
}

async function addAdminProfiles(
  database: Database,
  rows: InferResult<ReturnType<typeof selectListings>>,
): Promise<Listing[]> {
  const userIds = rows.flatMap(({ adminIds }) =>
    adminIds.slice(0, MAX_LISTED_ADMIN_COUNT),
  );
  const users = await database
    .selectFrom('users')
    .select([
      'id',
      'full_name',
      'profession',
      'specialisation',
      'organisation',
      'is_verified',
    ])
    .where('id', '=', sql<string>`any(${userIds}::uuid[])`)
    .where('suspended_at', 'is', null)
    .execute();
  const usersById = new Map(users.map(user => [user.id, user]));
  return rows.map(({ adminIds, ...listing }) => ({
    ...listing,
    adminCount: adminIds.length,
    admins: adminIds.slice(0, MAX_LISTED_ADMIN_COUNT).flatMap(adminId => {
      const user = usersById.get(adminId);
      return (user && toPublicProfile(user)) ?? [];
    }),
  }));
}

/** Null unless the listing is in Discover or `viewer` is a member. */
export async function findListing(
  database: Database,
  viewer: Device,
  conversationId: string,
): Promise<Listing | null> {
  const rows = await selectListings(database)
    .where('conversation_id', '=', conversationId)
    .where(where =>
      where.or([isDiscoverable, matchCurrentMember(conversationId, viewer)]),
    )
    .execute();
  const [listing = null] = await addAdminProfiles(database, rows);
  return listing;
}

export async function searchListings(
  { database, config }: Pick<ServerContext, 'config' | 'database'>,
  { query, language, offset }: RouteInput<'searchCommunities'>,
): Promise<RouteOutput<'searchCommunities'>> {
  const pageSize = config.limits.directoryPageSize;
  const prefixes = extractQueryPrefixes(query, language);
  if (!prefixes) {
    return { listings: [], nextOffset: null };
  }
  const rows = await selectListings(database)
    .where(isDiscoverable)
    .$if(prefixes.length > 0, select =>
      select.where(sql<boolean>`search_prefixes @> ${prefixes}::text[]`),
    )
    .orderBy('member_count', 'desc')
    .orderBy('conversation_id')
    .offset(offset)
    .limit(pageSize + 1)
    .execute();
  return {
    listings: await addAdminProfiles(database, rows.slice(0, pageSize)),
    nextOffset: rows.length > pageSize ? offset + pageSize : null,
  };
}
