import {
  idSchema,
  parseJson,
  type Profile,
  ProtocolError,
  type RouteInput,
  type RouteOutput,
} from '@wardline/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context/serverContext';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { findCanonicalPhone } from '../users/canonicalPhone';
import { loadUserViews, toProfile } from '../users/userViews';
import {
  type DirectoryCursor,
  findDirectoryPage,
  findListedUserIdByPhone,
} from './directoryRepository';
import { extractQueryWords, getProfessionTerm } from './searchTerms';

const termSchema = z.string().regex(/^[\p{L}\p{M}\p{N} :]*$/u);
const cursorSchema = z.tuple([termSchema, termSchema, idSchema]);

function decodePageToken(
  pageToken: string,
  [scanPrefix = '']: readonly string[],
): DirectoryCursor {
  const { data } = cursorSchema.safeParse(
    parseJson(Buffer.from(pageToken, 'base64url').toString()),
  );
  if (!data?.[0].startsWith(scanPrefix)) {
    throw new ProtocolError(
      'invalid_request',
      'pageToken: expected the nextPageToken of the same query',
      { field: 'pageToken' },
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

export async function searchDirectory(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  viewerId: string,
  { query, profession, pageToken }: RouteInput<'searchDirectory'>,
): Promise<RouteOutput<'searchDirectory'>> {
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
  const prefixes = [...new Set(extractQueryWords(query))];
  if (prefixes.length === 0 && query.trim() !== '') {
    return { profiles: [], nextPageToken: null };
  }
  if (profession || prefixes.length === 0) {
    prefixes.push(getProfessionTerm(profession));
  }
  const { userIds, nextCursor } = await findDirectoryPage(
    context.database,
    {
      prefixes,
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
