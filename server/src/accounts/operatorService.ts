import { ProtocolError } from '@wardline/protocol';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import { createNotFoundError } from '../contacts/contactService';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { UserRow } from '../database/accountTables';
import type { AuditDetails, AuditEventType } from '../database/auditRecord';
import type { DatabaseTransaction } from '../database/types';
import { deleteInvites } from '../invites/inviteService';
import { getDate } from '../runtime/clock';
import { listRevokedTokenHashes } from '../users/sessions';
import { CLEARED_REACHABILITY, lockUsers } from '../users/userRepository';
import { eraseAccount } from './accountLifecycle';
import { publishUserUpdate } from './accountService';
import {
  deletePhoneBlock,
  insertPhoneBlock,
  toPhoneBlock,
} from './phoneBlocks';

function runOperatorAction(
  context: Pick<ServerContext, 'attribution' | 'clock' | 'database'>,
  type: AuditEventType,
  userId: string,
  applyAction: (
    transaction: DatabaseTransaction,
    user: UserRow & { phone: string },
  ) => Promise<AuditDetails> | Promise<void>,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const [user] = await lockUsers(transaction, [userId]);
    if (!user?.phone) {
      throw createNotFoundError('userId');
    }
    const details = await applyAction(transaction, {
      ...user,
      phone: user.phone,
    });
    await recordOperatorEvents(context, transaction, [
      { type, userIds: [userId], details: details ?? {} },
    ]);
  });
}

/** Includes replaced sessions, because the lost device may be one that the user has replaced already. */
export async function revokeAllSessions(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ state: 'revoked', staged_profile: null })
    .where('user_id', '=', userId)
    .execute();
}

function findUserByPhone(
  context: Pick<ServerContext, 'database'>,
  phone: string,
): Promise<UserRow | undefined> {
  return context.database
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
}

export function setAccountVerified(
  context: Pick<AccountContext, 'attribution' | 'clock' | 'database' | 'relay'>,
  userId: string,
  isVerified: boolean,
): Promise<void> {
  return runOperatorAction(
    context,
    isVerified ? 'verify_account' : 'unverify_account',
    userId,
    async (transaction, user) => {
      if (isVerified && !(user.full_name && user.identity_public_key)) {
        throw new ProtocolError(
          'registration_incomplete',
          `account has no profile or identity key: userId=${userId}`,
        );
      }
      await publishUserUpdate(context, transaction, userId, {
        is_verified: isVerified,
      });
    },
  );
}

/** The caller holds the lock of `userId`. */
export async function applySuspension(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await publishUserUpdate(context, transaction, userId, {
    suspended_at: isSuspended ? getDate(context.clock) : null,
  });
  if (isSuspended) {
    await context.relay.closeSessions(transaction, userId, 'account_suspended');
  }
}

/** A suspended account keeps its data, session and memberships, but every request is rejected. */
export function setAccountSuspended(
  context: Pick<AccountContext, 'attribution' | 'clock' | 'database' | 'relay'>,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  return runOperatorAction(
    context,
    isSuspended ? 'suspend_account' : 'unsuspend_account',
    userId,
    transaction => applySuspension(context, transaction, userId, isSuspended),
  );
}

/** Revokes the devices of the locked `user`. */
export async function applyRevocation(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  { id: userId }: UserRow,
): Promise<void> {
  await revokeAllSessions(transaction, userId);
  await context.relay.closeSessions(transaction, userId, 'session_revoked');
  await publishUserUpdate(context, transaction, userId, CLEARED_REACHABILITY);
  await deleteInvites(transaction, userId);
  await context.relay.suspendMemberships(transaction, userId, 'revoked');
}

/** Wipes the account's devices at their next connection, and blocks its number until `unblockRegistration`. */
export function revokeDevice(
  context: Pick<
    AccountContext,
    'attribution' | 'clock' | 'config' | 'database' | 'relay'
  >,
  userId: string,
): Promise<void> {
  return runOperatorAction(
    context,
    'revoke_device',
    userId,
    async (transaction, user) => {
      const block = toPhoneBlock(context, user.phone);
      await insertPhoneBlock(transaction, block);
      await applyRevocation(context, transaction, user);
      return {
        phoneHash: block.phone_hash,
        revokedTokenHashes: await listRevokedTokenHashes(transaction, userId),
      };
    },
  );
}

/** Takes the number, because a block outlives the deletion of its account. Returns whether it was blocked. */
export async function unblockRegistration(
  context: Pick<ServerContext, 'attribution' | 'clock' | 'config' | 'database'>,
  phone: string,
): Promise<boolean> {
  const user = await findUserByPhone(context, phone);
  return context.database.transaction().execute(async transaction => {
    const block = toPhoneBlock(context, phone);
    const wasBlocked = await deletePhoneBlock(transaction, block);
    if (wasBlocked) {
      await recordOperatorEvents(context, transaction, [
        {
          type: 'unblock_registration',
          userIds: user ? [user.id] : [],
          details: { phoneHash: block.phone_hash },
        },
      ]);
    }
    return wasBlocked;
  });
}

export function deleteAccount(
  context: Pick<AccountContext, 'attribution' | 'clock' | 'database' | 'relay'>,
  userId: string,
): Promise<void> {
  return runOperatorAction(
    context,
    'delete_account',
    userId,
    async (transaction, user) => {
      await revokeAllSessions(transaction, userId);
      await eraseAccount(context, transaction, user);
      return {
        revokedTokenHashes: await listRevokedTokenHashes(transaction, userId),
      };
    },
  );
}
