import type { Profile, RouteOutput } from '@wardline/protocol';
import { sql } from 'kysely';
import { listCoverUserIds } from '../connections/connectionRepository';
import { getContactState, toContact } from '../connections/toContact';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import { filterCommunityRequesters } from '../joinRequests/communityRequests';
import { loadUserViews, toProfile, type UserView } from '../users/userViews';

/** Keeps the viewer, the members of the viewer's conversations, and the users for whom `isAllowed` holds. */
async function loadAllowedViews(
  context: Pick<AccountContext, 'database' | 'relay'>,
  viewerId: string,
  userIds: readonly string[],
  isAllowed: (view: UserView) => boolean,
): Promise<UserView[]> {
  const views = await loadUserViews(context.database, viewerId, userIds);
  const deniedIds = new Set(
    views
      .filter(view => !view.is_viewer && !isAllowed(view))
      .map(view => view.id),
  );
  if (deniedIds.size > 0) {
    for (const userId of await context.relay.filterVisibleMembers(viewerId, [
      ...deniedIds,
    ])) {
      deniedIds.delete(userId);
    }
  }
  return views.filter(view => !deniedIds.has(view.id));
}

/** A profile is visible when it is listed, or belongs to a contact, a connection's cover or a member of a shared conversation. */
export async function queryProfiles(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  viewerId: string,
  userIds: readonly string[],
): Promise<Profile[]> {
  const coverIds = new Set(await listCoverUserIds(context, viewerId));
  const views = await loadAllowedViews(
    context,
    viewerId,
    userIds,
    view =>
      (view.is_listed && !view.suspended_at) ||
      getContactState(view) !== null ||
      coverIds.has(view.id),
  );
  return views.flatMap(
    view =>
      toContact(view, context.clock)?.profile ??
      toProfile(view, context.clock) ??
      [],
  );
}

/** Distinguishes a deleted account from one that the viewer may not see. */
export async function filterDeletedUserIds(
  { database }: Pick<ServerContext, 'database'>,
  userIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${userIds}::uuid[])`)
    .where('deleted_at', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}

export async function queryKeys(
  context: Pick<AccountContext, 'database' | 'relay'>,
  viewerId: string,
  userIds: readonly string[],
): Promise<RouteOutput<'queryKeys'>['keys']> {
  const requesterIds = new Set(
    await filterCommunityRequesters(context.database, viewerId, userIds),
  );
  const views = await loadAllowedViews(
    context,
    viewerId,
    userIds,
    view =>
      requesterIds.has(view.id) ||
      (view.connection_state === 'accepted' &&
        view.unconfirmed_user_id !== viewerId),
  );
  const rows = await context.database
    .selectFrom('users')
    .select([
      'id as userId',
      'identity_public_key as identityPublicKey',
      'prekey',
    ])
    .where('id', '=', sql<string>`any(${views.map(view => view.id)}::uuid[])`)
    .execute();
  return rows.flatMap(({ userId, identityPublicKey, prekey }) =>
    identityPublicKey && prekey ? { userId, identityPublicKey, prekey } : [],
  );
}
