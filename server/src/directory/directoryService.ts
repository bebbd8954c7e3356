import {
  createFieldError,
  idSchema,
  parseJson,
  parseOnCallQuery,
  type Profile,
  type RouteInput,
  type RouteOutput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectConfirmedConnections } from '../connections/connectionRepository';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import { findCanonicalPhone } from '../users/canonicalPhone';
import { getUser } from '../users/userRepository';
import {
  loadUserViews,
  selectGroupPeerIds,
  toProfile,
} from '../users/userViews';
import {
  type DirectoryCursor,
  findDirectoryPage,
  findListedUserIdByPhone,
} from './directoryRepository';
import {
  extractQueryWords,
  getOrganisationTerm,
  getProfessionTerm,
} from './searchTerms';

const termSchema = z.string().regex(/^[\p{L}\p{M}\p{N} :@]*$/u);
const cursorSchema = z.tuple([termSchema, termSchema, idSchema, z.int()]);

function decodePageToken(
  pageToken: string,
  [scanPrefix = '']: readonly string[],
): DirectoryCursor {
  const { data } = cursorSchema.safeParse(
    parseJson(Buffer.from(pageToken, 'base64url').toString()),
  );
  if (!data?.[0].startsWith(scanPrefix)) {
    throw createFieldError(
      'invalid_request',
      'pageToken',
      'expected the nextPageToken of the same query',
    );
  }
  return data;
}

async function loadProfilesInOrder(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  viewerId: string,
  userIds: readonly string[],
): Promise<Profile[]> {
  const views = await loadUserViews(database, viewerId, userIds);
  return views
    .sort((left, right) => userIds.indexOf(left.id) - userIds.indexOf(right.id))
    .flatMap(view => toProfile(view, clock) ?? []);
}

/** The users whose availability the viewer may see, or undefined for a verified viewer, who may see everyone's. */
async function listVisibleAvailabilityIds(
  database: Database,
  viewerId: string,
): Promise<string[] | undefined> {
  if ((await getUser(database, viewerId)).is_verified) {
    return undefined;
  }
  const { rows } = await sql<{ user_id: string }>`
    ${selectGroupPeerIds(viewerId)} union ${selectConfirmedConnections(database, viewerId)}
  `.execute(database);
  return rows.map(row => row.user_id);
}

export async function searchDirectory(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  viewerId: string,
  input: RouteInput<'searchDirectory'>,
): Promise<RouteOutput<'searchDirectory'>> {
  const { query, profession, organisation, pageToken } = input;
  await consumeRateLimit(context, 'directoryQueriesPerMinute', viewerId);
  const phone = findCanonicalPhone(query);
  if (phone) {
    const userId = await findListedUserIdByPhone(context.database, phone);
    return {
      profiles:
        userId && userId !== viewerId
          ? await loadProfilesInOrder(context, viewerId, [userId])
          : [],
      nextPageToken: null,
    };
  }
  const { text, isOnCall } = parseOnCallQuery(query);
  const prefixes = [...new Set(extractQueryWords(text))];
  if (prefixes.length === 0 && text.trim() !== '' && !isOnCall) {
    return { profiles: [], nextPageToken: null };
  }
  if (organisation) {
    prefixes.push(getOrganisationTerm(organisation));
  }
  if (profession || prefixes.length === 0) {
    prefixes.push(getProfessionTerm(profession));
  }
  const { userIds, nextCursor } = await findDirectoryPage(
    context.database,
    {
      prefixes,
      ...((isOnCall || input.isOnCall) && {
        onCallAt: getDate(context.clock),
        candidateIds: await listVisibleAvailabilityIds(
          context.database,
          viewerId,
        ),
      }),
      excludedUserId: viewerId,
      pageSize: context.config.limits.directoryPageSize,
    },
    pageToken ? decodePageToken(pageToken, prefixes) : undefined,
  );
  return {
    profiles: await loadProfilesInOrder(context, viewerId, userIds),
    nextPageToken:
      nextCursor &&
      Buffer.from(JSON.stringify(nextCursor)).toString('base64url'),
  };
}
