import {
  applySignOut,
  eraseAccount,
  replaceDevice,
} from '../accounts/accountLifecycle';
import { publishUserUpdate } from '../accounts/accountService';
import { applyOffboarding } from '../accounts/offboarding';
import { applyRevocation, applySuspension } from '../accounts/operatorService';
import { deletePhoneBlock, insertPhoneBlock } from '../accounts/phoneBlocks';
import { toAuditRecord } from '../audit/auditLogFile';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import type { UserRow } from '../database/accountTables';
import type { AuditEventType, AuditRecord } from '../database/auditRecord';
import type { DatabaseTransaction } from '../database/types';
import { applyUnlisting } from '../reports/applyUnlisting';
import {
  deleteStaffRecords,
  markEntryOffboarded,
} from '../staffRoster/rosterRepository';
import { replayTransfer } from '../transfers/swapSessions';
import { lockUsers } from '../users/userRepository';
import { deferSuspensions, replaySuspension } from './deferredSuspensions';
import { importLostEvents } from './importLostEvents';
import { replayAccessChange } from './replayAccessChange';

type RegisteredUser = UserRow & { readonly phone: string };

type AccountEffect = (
  context: AccountContext,
  transaction: DatabaseTransaction,
  user: RegisteredUser,
  occurredAt: Date,
) => Promise<void>;

/** `verify_account` is absent, because the restored name may not be the one that was verified. */
const ACCOUNT_EFFECTS: Partial<Record<AuditEventType, AccountEffect>> = {
  revoke_device: applyRevocation,
  delete_account: (context, transaction, user) =>
    eraseAccount(context, transaction, user),
  offboard_account: applyOffboarding,
  reregister_account: replaceDevice,
  sign_out: applySignOut,
  suspend_account: (context, transaction, user) =>
    applySuspension(context, transaction, user.id, true),
  unsuspend_account: (context, transaction, user) =>
    applySuspension(context, transaction, user.id, false),
  unverify_account: (context, transaction, user) =>
    publishUserUpdate(context, transaction, user.id, { is_verified: false }),
};

export interface ReapplyResult {
  /** The events that the database lacked. */
  importedCount: number;
  appliedCount: number;
  /** Account events whose account is not in the backup, or has registered again since the restore. */
  readonly skippedRecords: AuditRecord[];
}

/** An account that the backup lacks is stored as deleted, so that its device is still wiped. */
async function revokeTokens(
  transaction: DatabaseTransaction,
  userId: string,
  { details, occurredAt }: AuditRecord,
): Promise<void> {
  const date = new Date(occurredAt);
  for (const tokenHash of details.revokedTokenHashes ?? []) {
    await transaction
      .insertInto('users')
      .values({ id: userId, created_at: date, deleted_at: date })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction
      .insertInto('sessions')
      .values({
        token_hash: Buffer.from(tokenHash, 'base64'),
        user_id: userId,
        state: 'revoked',
        created_at: date,
      })
      .onConflict(conflict =>
        conflict.column('token_hash').doUpdateSet({ state: 'revoked' }),
      )
      .execute();
  }
}

/** A session that is newer than the event belongs to a device that the event did not concern. */
async function findAffectedUser(
  transaction: DatabaseTransaction,
  userId: string,
  { occurredAt }: AuditRecord,
): Promise<RegisteredUser | null> {
  const [user] = await lockUsers(transaction, [userId]);
  const newerSession = await transaction
    .selectFrom('sessions')
    .select('state')
    .where('user_id', '=', userId)
    .where('state', '=', 'active')
    .where('created_at', '>', new Date(occurredAt))
    .executeTakeFirst();
  return user?.phone && !newerSession ? { ...user, phone: user.phone } : null;
}

/** Needs no account in the backup. */
async function applyPhoneEffect(
  transaction: DatabaseTransaction,
  {
    type,
    userIds: [userId],
    details: { phoneHash, offboardedBy },
  }: AuditRecord,
): Promise<void> {
  if (!phoneHash) {
    return;
  }
  const filter = { phone_hash: phoneHash };
  if (type === 'revoke_device') {
    await insertPhoneBlock(transaction, { ...filter, phone: null });
  } else if (type === 'unblock_registration') {
    await deletePhoneBlock(transaction, { ...filter, phone: null });
  } else if (type === 'delete_staff_records') {
    await deleteStaffRecords(transaction, filter, userId ?? null);
  } else if (offboardedBy) {
    await markEntryOffboarded(transaction, filter, offboardedBy);
  }
}

async function applyRecord(
  context: AccountContext,
  transaction: DatabaseTransaction,
  record: AuditRecord,
  result: ReapplyResult,
): Promise<void> {
  const applyEffect = ACCOUNT_EFFECTS[record.type];
  const [userId] = record.userIds;
  const { actorId, occurredAt, details } = record;
  if (applyEffect && userId) {
    const user = await findAffectedUser(transaction, userId, record);
    if (user) {
      await applyEffect(context, transaction, user, new Date(occurredAt));
      result.appliedCount++;
    } else {
      result.skippedRecords.push(record);
    }
    await revokeTokens(transaction, userId, record);
  } else if (record.type === 'transfer_device') {
    if (await replayTransfer(context, transaction, record)) {
      result.appliedCount++;
    } else {
      result.skippedRecords.push(record);
    }
  } else if (record.type === 'revoke_replaced_devices' && userId) {
    await revokeTokens(transaction, userId, record);
    result.appliedCount++;
  } else if (details.accessChange && actorId) {
    await replayAccessChange(context, transaction, {
      actorId,
      occurredAt,
      change: details.accessChange,
    });
    result.appliedCount++;
  }
  const subjectId = userId ?? record.conversationId;
  const isUnlisted = record.type === 'unlist_subject';
  if (subjectId && (isUnlisted || record.type === 'relist_subject')) {
    await applyUnlisting(context, transaction, subjectId, isUnlisted);
    result.appliedCount++;
  }
  await applyPhoneEffect(transaction, record);
}

/** Imports `records`, and repeats the effects of every pending event, in one transaction. Idempotent. */
export function reapplyAuditLog(
  baseContext: AccountContext,
  records: readonly AuditRecord[],
): Promise<ReapplyResult> {
  const context = {
    ...baseContext,
    relay: { ...baseContext.relay, suspendMemberships: deferSuspensions },
  };
  return context.database.transaction().execute(async transaction => {
    await importLostEvents(context, transaction, records);
    const pendingRows = await transaction
      .with('pending', query =>
        query
          .updateTable('audit_events')
          .set({ import_state: 'applied' })
          .where('import_state', '=', 'pending')
          .returningAll(),
      )
      .selectFrom('pending')
      .selectAll()
      .orderBy('occurred_at')
      .orderBy('id')
      .execute();
    const lostRecords = pendingRows.map(toAuditRecord);
    const result = {
      importedCount: lostRecords.length,
      appliedCount: 0,
      skippedRecords: [],
    };
    for (const record of lostRecords) {
      await applyRecord(context, transaction, record, result);
    }
    // A second pass, because the log has each suspension before the account event that caused it.
    for (const record of lostRecords) {
      await replaySuspension(context, transaction, record);
    }
    await recordOperatorEvents(context, transaction, [
      { type: 'reapply_audit_log', userIds: [] },
    ]);
    return result;
  });
}
