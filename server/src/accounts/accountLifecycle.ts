import {
  createFieldError,
  decodeBase64,
  encodeSignOutForSigning,
  type RouteInput,
  verifyIdentitySignature,
} from '@wardline/protocol';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { matchConnectionsOf } from '../connections/connectionRepository';
import {
  assertNoDeletionHold,
  deleteLostConnections,
  markConnectionsUnconfirmed,
} from '../connections/unconfirmedConnections';
import type { AccountContext } from '../context/accountContext';
import type { UserRow } from '../database/accountTables';
import type { DatabaseTransaction } from '../database/types';
import { deleteInvites } from '../invites/inviteService';
import {
  clearDeviceJoinData,
  deleteAccountJoinData,
} from '../joinRequests/joinRequestRepository';
import { deleteAlertData } from '../users/deleteAlertData';
import { getDate } from '../runtime/clock';
import { deleteSession } from '../users/provisionalSessions';
import {
  listRevokedTokenHashes,
  selectSessions,
  type Session,
} from '../users/sessions';
import {
  CLEARED_REACHABILITY,
  getUser,
  lockUsers,
  runSessionTransaction,
  updateUser,
} from '../users/userRepository';
import { publishUserUpdate } from './accountService';

/** Removes what the current device entered, and signals the contacts while the connections still exist. */
async function clearDeviceData(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await publishUserUpdate(context, transaction, userId, {
    ...CLEARED_REACHABILITY,
    full_name: null,
    profession: null,
    specialisation: null,
    organisation: null,
    is_verified: false,
    identity_public_key: null,
    device_name: null,
  });
  await transaction
    .updateTable('users')
    .set({ cover_user_id: null })
    .where('cover_user_id', '=', userId)
    .execute();
  // Colleagues that register again at the same time share these rows. Id order prevents a deadlock.
  await transaction
    .selectFrom('connections')
    .select('id')
    .where(matchConnectionsOf(userId))
    .orderBy('id')
    .forUpdate()
    .execute();
  await deleteInvites(transaction, userId);
  await clearDeviceJoinData(transaction, userId);
  await deleteAlertData(transaction, userId);
}

/** Also ends a provisional session. */
export async function endActiveSession(
  context: Pick<AccountContext, 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  state: 'replaced' | 'revoked',
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ state, staged_profile: null })
    .where('user_id', '=', userId)
    .where('state', 'in', ['active', 'provisional'])
    .execute();
  await context.relay.closeSessions(transaction, userId, `session_${state}`);
}

/** Prepares the locked `user` for a new device, whose holder may be another person with the same number. */
export async function replaceDevice(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  await endActiveSession(context, transaction, user.id, 'replaced');
  await clearDeviceData(context, transaction, user.id);
  await markConnectionsUnconfirmed(transaction, context.clock, user);
  if (user.identity_public_key) {
    await context.relay.suspendMemberships(
      transaction,
      user.id,
      'reregistered',
    );
  }
}

/** Deletes everything linked to the locked `user`. Its id, the hashes of its old tokens and its ciphertext in transit remain. */
export async function eraseAccount(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  await endActiveSession(context, transaction, user.id, 'revoked');
  await clearDeviceData(context, transaction, user.id);
  await transaction
    .deleteFrom('connections')
    .where(matchConnectionsOf(user.id))
    .execute();
  await deleteLostConnections(transaction, user.id);
  await transaction
    .deleteFrom('blocks')
    .where(where => where.or({ blocker_id: user.id, blocked_id: user.id }))
    .execute();
  await transaction
    .deleteFrom('reports')
    .where(where => where.or({ reporter_id: user.id, subject_id: user.id }))
    .execute();
  await context.relay.suspendMemberships(transaction, user.id, 'deleted');
  await deleteAccountJoinData(transaction, user.id);
  await updateUser(transaction, user.id, {
    phone: null,
    language: 'en',
    deleted_at: getDate(context.clock),
  });
}

/** Replaced sessions stay replaced, so that someone who took over the number cannot wipe the owner's device. */
export function deleteOwnAccount(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
): Promise<void> {
  const { userId } = session;
  return runSessionTransaction(context, session, [], async transaction => {
    await assertNoDeletionHold(transaction, context.clock, userId);
    await eraseAccount(
      context,
      transaction,
      await getUser(transaction, userId),
    );
    await recordAuditEvent(transaction, context.clock, {
      type: 'delete_account',
      actorId: userId,
      userIds: [userId],
      details: {
        revokedTokenHashes: await listRevokedTokenHashes(transaction, userId),
      },
    });
  });
}

/** The device of the locked `user` has deleted its keys, so its memberships are suspended and senders are notified. */
export async function applySignOut(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('user_id', '=', user.id)
    .where('state', '=', 'active')
    .execute();
  await publishUserUpdate(context, transaction, user.id, CLEARED_REACHABILITY);
  await deleteInvites(transaction, user.id);
  await clearDeviceJoinData(transaction, user.id);
  await context.relay.closeSessions(transaction, user.id, 'unauthenticated');
  if (user.identity_public_key) {
    await context.relay.suspendMemberships(transaction, user.id, 'signed_out');
  }
}

async function recordSignOut(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await applySignOut(context, transaction, await getUser(transaction, userId));
  await recordAuditEvent(transaction, context.clock, {
    type: 'sign_out',
    actorId: userId,
    userIds: [userId],
  });
}

export function signOut(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
): Promise<void> {
  return runSessionTransaction(
    context,
    session,
    [],
    (transaction, { isProvisional }) =>
      isProvisional
        ? deleteSession(transaction, session.tokenHash)
        : recordSignOut(context, transaction, session.userId),
  );
}

/** For a device that has deleted its token. Does nothing when the session has ended, so a repetition is safe. */
export function submitSignedSignOut(
  context: Pick<AccountContext, 'clock' | 'crypto' | 'database' | 'relay'>,
  { tokenHash, signature }: RouteInput<'submitSignedSignOut'>,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const activeSessionQuery = selectSessions(transaction)
      .where('token_hash', '=', Buffer.from(tokenHash, 'base64'))
      .where('state', '=', 'active');
    const session = await activeSessionQuery.executeTakeFirst();
    if (!session?.identity_public_key) {
      return;
    }
    if (
      !verifyIdentitySignature(
        context.crypto,
        session.identity_public_key,
        encodeSignOutForSigning(tokenHash),
        decodeBase64(signature),
      )
    ) {
      throw createFieldError(
        'invalid_signature',
        'signature',
        'does not match the identity key',
      );
    }
    await lockUsers(transaction, [session.user_id]);
    // The session can end while this transaction waits for the lock.
    if (await activeSessionQuery.executeTakeFirst()) {
      await recordSignOut(context, transaction, session.user_id);
    }
  });
}
