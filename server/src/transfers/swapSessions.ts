import { endActiveSession } from '../accounts/accountLifecycle';
import type { AccountContext } from '../context/accountContext';
import type { AuditRecord } from '../database/auditRecord';
import type { DatabaseTransaction } from '../database/types';
import { lockUsers } from '../users/userRepository';
import { createFinalUpdate } from './lockedTransfer';

/**
 * Returns false, and changes nothing, unless the source's session is active. The caller holds the account's lock.
 * The target inherits `created_at`, because audit events from before the transfer concern its identity key too.
 */
export async function swapSessions(
  context: Pick<AccountContext, 'relay'>,
  transaction: DatabaseTransaction,
  sourceTokenHash: Buffer,
  targetTokenHash: Buffer,
): Promise<boolean> {
  const source = await transaction
    .selectFrom('sessions')
    .select(['user_id', 'state', 'created_at'])
    .where('token_hash', '=', sourceTokenHash)
    .where('state', '=', 'active')
    .executeTakeFirst();
  if (!source) {
    return false;
  }
  await endActiveSession(context, transaction, source.user_id, 'replaced');
  await transaction
    .insertInto('sessions')
    .values({ ...source, token_hash: targetTokenHash })
    .onConflict(conflict => conflict.column('token_hash').doUpdateSet(source))
    .execute();
  return true;
}

/** Repeats a `transfer_device` event on a restored database. Returns whether it applied. */
export async function replayTransfer(
  context: Pick<AccountContext, 'relay'>,
  transaction: DatabaseTransaction,
  { userIds: [userId], details: { transfer }, occurredAt }: AuditRecord,
): Promise<boolean> {
  if (!userId || !transfer) {
    return false;
  }
  const tokenHashes = {
    source_token_hash: Buffer.from(transfer.sourceTokenHash, 'base64'),
    target_token_hash: Buffer.from(transfer.targetTokenHash, 'base64'),
  };
  await lockUsers(transaction, [userId]);
  const isSwapped = await swapSessions(
    context,
    transaction,
    tokenHashes.source_token_hash,
    tokenHashes.target_token_hash,
  );
  if (isSwapped) {
    // A device that had not yet read the outcome is still waiting for this row.
    await transaction
      .insertInto('transfers')
      .values({
        ...tokenHashes,
        id: transfer.transferId,
        user_id: userId,
        state: 'committed',
        expires_at: new Date(occurredAt),
      })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet({ ...tokenHashes, ...createFinalUpdate('committed') }),
      )
      .execute();
  }
  return isSwapped;
}
