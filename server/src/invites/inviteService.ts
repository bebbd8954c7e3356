import {
  createFieldError,
  type Contact,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  normalizeInviteCode,
  type RouteOutput,
} from '@wardline/protocol';
import { recordAccessChange } from '../audit/accessChanges';
import { deleteConcealedBlock } from '../connections/concealedBlocks';
import { saveConnection } from '../connections/connectionRepository';
import { toContact } from '../connections/toContact';
import {
  assertNotBlockedByViewer,
  getContact,
  getUserView,
} from '../contacts/contactService';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { Database, DatabaseTransaction } from '../database/types';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import { generateRandomCode } from '../runtime/crypto';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';
import { isConfirmedConnection } from '../users/userViews';

export const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);

export async function createInvite(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  session: Session,
): Promise<RouteOutput<'createInvite'>> {
  await consumeRateLimit(context, 'inviteCreationsPerDay', session.userId);
  const expiresAt = getDate(context.clock, INVITE_LIFETIME_MS);
  return runSessionTransaction(context, session, [], async transaction => {
    let invite: { code: string } | undefined;
    while (!invite) {
      invite = await transaction
        .insertInto('invites')
        .values({
          code: generateRandomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
          owner_id: session.userId,
          expires_at: expiresAt,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('code')
        .executeTakeFirst();
    }
    return { code: invite.code, expiresAt: expiresAt.getTime() };
  });
}

async function findInvite(database: Database, code: string) {
  return INVITE_CODE_PATTERN.test(code)
    ? database
        .selectFrom('invites')
        .selectAll()
        .where('code', '=', code)
        .executeTakeFirst()
    : undefined;
}

/** Returns null when the invite is not valid for `userId`. The caller holds the locks of both users. */
export async function applyInvite(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  userId: string,
  code: string,
): Promise<Contact | null> {
  const { clock } = context;
  const invite = await findInvite(transaction, code);
  if (!invite) {
    return null;
  }
  if (invite.owner_id === userId) {
    throw createFieldError('own_invite', 'code', 'belongs to the caller');
  }
  const owner = await getUserView(transaction, userId, invite.owner_id);
  if (invite.used_by === userId && isConfirmedConnection(owner)) {
    return toContact(owner, clock);
  }
  const redeemer = await getUserView(transaction, owner.id, userId);
  if (
    invite.used_by ||
    (invite.reserved_by ?? userId) !== userId ||
    invite.expires_at <= getDate(clock) ||
    owner.suspended_at ||
    redeemer.block_id
  ) {
    return null;
  }
  assertNotBlockedByViewer(owner);
  await deleteConcealedBlock(transaction, userId, owner.id);
  await transaction
    .updateTable('invites')
    .set({ used_by: userId })
    .where('code', '=', code)
    .execute();
  await recordAccessChange(transaction, clock, userId, {
    kind: 'use_invite',
    ownerId: owner.id,
    expiresAt: invite.expires_at.toISOString(),
  });
  await saveConnection(transaction, clock, {
    requester_id: userId,
    addressee_id: owner.id,
    state: 'accepted',
  });
  await context.relay.notifyContactsChanged(transaction, [userId, owner.id]);
  return getContact(transaction, clock, userId, owner.id);
}

export async function redeemInvite(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  session: Session,
  enteredCode: string,
): Promise<Contact> {
  const { userId } = session;
  const code = normalizeInviteCode(enteredCode);
  const invite = await findInvite(context.database, code);
  // A wrong guess must commit its hit, so the rejection is thrown after the transaction.
  const contact = await runSessionTransaction(
    context,
    session,
    invite ? [invite.owner_id] : [],
    async transaction => {
      await consumeRateLimit(
        context,
        'inviteGuessesPerHour',
        userId,
        transaction,
      );
      const result =
        invite && (await applyInvite(context, transaction, userId, code));
      if (result) {
        await refundRateLimit(
          context,
          'inviteGuessesPerHour',
          userId,
          transaction,
        );
      }
      return result;
    },
  );
  if (!contact) {
    throw createFieldError(
      'invite_invalid',
      'code',
      'unknown, expired or used',
    );
  }
  return contact;
}

/** Deletes the invites that `userId` created, redeemed or was admitted by. */
export async function deleteInvites(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('invites')
    .where(where =>
      where.or({ owner_id: userId, used_by: userId, reserved_by: userId }),
    )
    .execute();
}
