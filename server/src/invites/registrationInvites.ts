/* An invite that admits a new account is reserved for it, and connects it with the owner once it has registered. */
import { normalizeInviteCode } from '@wardline/protocol';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';
import { applyInvite, INVITE_CODE_PATTERN } from './inviteService';

/** Returns the normalized code, or undefined when it admits nobody. */
export async function lockUnusedInvite(
  { clock }: Pick<AccountContext, 'clock'>,
  transaction: DatabaseTransaction,
  enteredCode: string,
): Promise<string | undefined> {
  const code = normalizeInviteCode(enteredCode);
  if (!INVITE_CODE_PATTERN.test(code)) {
    return undefined;
  }
  const invite = await transaction
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'owner_id')
    .select('code')
    .where('code', '=', code)
    .where('used_by', 'is', null)
    .where('reserved_by', 'is', null)
    .where('suspended_at', 'is', null)
    .where('expires_at', '>', getDate(clock))
    .forUpdate('invites')
    .executeTakeFirst();
  return invite?.code;
}

export async function reserveInvite(
  transaction: DatabaseTransaction,
  code: string,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ reserved_by: userId })
    .where('code', '=', code)
    .execute();
}

export async function redeemReservedInvite(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
): Promise<void> {
  const invite = await context.database
    .selectFrom('invites')
    .select(['code', 'owner_id'])
    .where('reserved_by', '=', session.userId)
    .where('used_by', 'is', null)
    .executeTakeFirst();
  if (invite) {
    await runSessionTransaction(
      context,
      session,
      [invite.owner_id],
      transaction =>
        applyInvite(context, transaction, session.userId, invite.code),
    );
  }
}
