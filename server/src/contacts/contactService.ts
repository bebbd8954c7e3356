import {
  createFieldError,
  type Contact,
  ProtocolError,
} from '@wardline/protocol';
import {
  listConnectedUserIds,
  selectBlockedUserIds,
} from '../connections/connectionRepository';
import { getContactState, toContact } from '../connections/toContact';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { queryProfiles } from '../profiles/profileService';
import type { ServerClock } from '../runtime/clock';
import { loadUserViews, type UserView } from '../users/userViews';

export function createNotFoundError(
  field: 'userId' | 'connectionId',
): ProtocolError {
  return createFieldError('not_found', field, 'not found');
}

export async function listContacts(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  userId: string,
): Promise<Contact[]> {
  const connectedIds = await listConnectedUserIds(database, userId);
  const blocks = await selectBlockedUserIds(database, userId).execute();
  const views = await loadUserViews(database, userId, [
    ...connectedIds,
    ...blocks.map(block => block.blocked_id),
  ]);
  return views.flatMap(view => toContact(view, clock) ?? []);
}

export async function getUserView(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<UserView> {
  const [view] = await loadUserViews(database, viewerId, [userId]);
  // A deleted account has no phone number.
  if (!view?.phone) {
    throw createNotFoundError('userId');
  }
  return view;
}

export async function getContact(
  database: Database,
  clock: ServerClock,
  viewerId: string,
  userId: string,
): Promise<Contact> {
  const contact = toContact(
    await getUserView(database, viewerId, userId),
    clock,
  );
  if (!contact) {
    throw createNotFoundError('userId');
  }
  return contact;
}

/** A request or a block puts the other profile in the caller's contacts, so it must be visible already. */
export async function assertVisibleOtherUser(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (userId === viewerId) {
    throw createFieldError(
      'invalid_request',
      'userId',
      'expected another user',
    );
  }
  const [profile] = await queryProfiles(context, viewerId, [userId]);
  if (!profile) {
    throw createNotFoundError('userId');
  }
}

export function assertNotBlockedByViewer(view: UserView): void {
  if (getContactState(view) === 'blocked') {
    throw new ProtocolError(
      'invalid_state',
      `caller has blocked this user: userId=${view.id}`,
    );
  }
}
