import {
  createFieldError,
  type Account,
  type Prekey,
  ProtocolError,
  type RouteInput,
  verifyPrekey,
} from '@wardline/protocol';
import { recordAccessChange } from '../audit/accessChanges';
import { countConcealedBlocks } from '../connections/concealedBlocks';
import { listConnectedUserIds } from '../connections/connectionRepository';
import { notifyCoverViewers } from '../connections/notifyCoverViewers';
import { getContactState } from '../connections/toContact';
import { countUnsettledConnections } from '../connections/unconfirmedConnections';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { updateDirectoryEntry } from '../directory/directoryIndex';
import { findSuggestedProfile } from '../staffRoster/rosterRepository';
import type { Session } from '../users/sessions';
import {
  CLEARED_AVAILABILITY,
  getUser,
  runSessionTransaction,
  updateUser,
  type UserUpdate,
} from '../users/userRepository';
import {
  hasEffectiveCover,
  loadUserViews,
  toProfile,
} from '../users/userViews';

/** Applies a change that others can see: updates the directory and signals the user's contacts. */
export async function publishUserUpdate(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  update: UserUpdate,
): Promise<void> {
  await updateDirectoryEntry(
    transaction,
    await updateUser(transaction, userId, update),
  );
  await context.relay.notifyContactsChanged(transaction, [
    userId,
    ...(await listConnectedUserIds(transaction, userId)),
  ]);
  await notifyCoverViewers(context, transaction, [userId]);
}

export function createDeletedAccountError(userId: string): ProtocolError {
  return new ProtocolError(
    'session_revoked',
    `account was deleted: userId=${userId}`,
  );
}

export async function getAccount(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  userId: string,
): Promise<Account> {
  const [view] = await loadUserViews(context.database, userId, [userId]);
  if (!view?.phone) {
    throw createDeletedAccountError(userId);
  }
  const concealedBlockCount = await countConcealedBlocks(
    context.database,
    userId,
  );
  const { unconfirmedCount, lostCount } = await countUnsettledConnections(
    context.database,
    userId,
  );
  const profile = toProfile(view, context.clock);
  return {
    userId,
    phone: view.phone,
    profile,
    suggestedProfile: profile
      ? undefined
      : await findSuggestedProfile(context.database, context.clock, view.phone),
    isListed: view.is_listed,
    identityPublicKey: view.identity_public_key,
    pendingConfirmations: {
      colleagueCount: unconfirmedCount,
      groupCount: await context.relay.countSuspendedGroups(userId),
    },
    ...(lostCount > 0 && { lostConnectionCount: lostCount }),
    ...(concealedBlockCount > 0 && { concealedBlockCount }),
  };
}

export function assertValidPrekey(
  context: Pick<ServerContext, 'crypto'>,
  userId: string,
  identityPublicKey: string | null,
  prekey: Prekey,
  field: string,
): void {
  if (
    !identityPublicKey ||
    !verifyPrekey(context.crypto, userId, identityPublicKey, prekey)
  ) {
    throw createFieldError(
      'invalid_signature',
      field,
      'does not match the identity key',
    );
  }
}

export async function publishPrekey(
  context: Pick<ServerContext, 'crypto' | 'database'>,
  session: Session,
  prekey: Prekey,
): Promise<void> {
  assertValidPrekey(
    context,
    session.userId,
    session.identityPublicKey,
    prekey,
    'signature',
  );
  await runSessionTransaction(context, session, [], transaction =>
    updateUser(transaction, session.userId, { prekey }),
  );
}

async function replaceAvailability(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  update: UserUpdate,
): Promise<void> {
  const { availability_ends_at: endsAt } = await getUser(transaction, userId);
  if (endsAt && endsAt.getTime() > context.clock.getWallTimeMs()) {
    await recordAccessChange(transaction, context.clock, userId, {
      kind: 'end_availability',
    });
  }
  await publishUserUpdate(context, transaction, userId, update);
}

export async function setAvailability(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  session: Session,
  { status, endsAt, coverUserId, onCall }: RouteInput<'setAvailability'>,
): Promise<Account> {
  const { maxAvailabilityDurationMs } = context.config.limits;
  const durationMs = endsAt - context.clock.getWallTimeMs();
  if (durationMs <= 0 || durationMs > maxAvailabilityDurationMs) {
    throw createFieldError(
      'invalid_request',
      'endsAt',
      `expected a time within the next ${maxAvailabilityDurationMs} ms`,
    );
  }
  if (coverUserId) {
    const [cover] = await loadUserViews(context.database, session.userId, [
      coverUserId,
    ]);
    if (!cover || getContactState(cover) !== 'accepted') {
      throw createFieldError(
        'not_connected',
        'coverUserId',
        'expected an accepted connection',
      );
    }
  }
  const { userId } = session;
  await runSessionTransaction(context, session, [], async transaction => {
    await replaceAvailability(context, transaction, userId, {
      availability_status: status,
      availability_ends_at: new Date(endsAt),
      cover_user_id: coverUserId,
      on_call_details: (status === 'on_call' && onCall) || null,
    });
    const [view] = await loadUserViews(transaction, userId, [userId]);
    if (view?.cover_user_id && !hasEffectiveCover(view, context.clock)) {
      throw createFieldError(
        'recipient_unavailable',
        'coverUserId',
        'expected an available user',
      );
    }
  });
  return getAccount(context, userId);
}

export async function clearAvailability(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
): Promise<Account> {
  await runSessionTransaction(context, session, [], transaction =>
    replaceAvailability(
      context,
      transaction,
      session.userId,
      CLEARED_AVAILABILITY,
    ),
  );
  return getAccount(context, session.userId);
}
