import {
  createFieldError,
  decodeBase64,
  encodeTransferCommitForSigning,
  ProtocolError,
  type RouteInput,
  type RouteOutput,
  type Transfer,
  TRANSFER_CODE_LIFETIME_MS,
  TRANSFER_LIFETIME_MS,
  verifyIdentitySignature,
} from '@wardline/protocol';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import { consumeRateLimit, createQuotaError } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import {
  getUser,
  lockUsers,
  runSessionTransaction,
  updateUser,
} from '../users/userRepository';
import {
  changeTransfer,
  createFinalUpdate,
  createNotFoundError,
  deleteEndedParts,
  discardParts,
  PENDING_STATES,
  toTransfer,
  type TransferCall,
  type TransferContext,
} from './lockedTransfer';
import { swapSessions } from './swapSessions';

export async function createTransfer(
  context: TransferContext,
  session: Session,
  { transferId, offer, expectedByteCount }: RouteInput<'createTransfer'>,
): Promise<Transfer> {
  const { limits } = context.config;
  const { userId, tokenHash } = session;
  if (expectedByteCount > limits.transferQuotaBytes) {
    throw createQuotaError(limits, 'transferQuotaBytes');
  }
  const row = await runSessionTransaction(
    context,
    session,
    [],
    async transaction => {
      const existingRow = await transaction
        .selectFrom('transfers')
        .selectAll()
        .where('id', '=', transferId)
        .executeTakeFirst();
      if (existingRow) {
        return existingRow;
      }
      await consumeRateLimit(context, 'transfersPerDay', userId, transaction);
      await transaction
        .updateTable('transfers')
        .set(createFinalUpdate('aborted'))
        .where('user_id', '=', userId)
        .where('state', 'in', PENDING_STATES)
        .execute();
      return transaction
        .insertInto('transfers')
        .values({
          id: transferId,
          user_id: userId,
          state: 'open',
          source_token_hash: tokenHash,
          offer,
          expected_byte_count: expectedByteCount,
          expires_at: getDate(context.clock, TRANSFER_CODE_LIFETIME_MS),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  );
  if (!row.source_token_hash.equals(tokenHash)) {
    throw createNotFoundError(transferId);
  }
  await discardParts(context, userId);
  return toTransfer(row);
}

export async function getTransferOffer(
  { clock, database }: TransferContext,
  { userId }: Session,
): Promise<RouteOutput<'getTransferOffer'>> {
  const row = await database
    .selectFrom('transfers')
    .select(['id', 'offer'])
    .where('user_id', '=', userId)
    .where('state', '=', 'open')
    .where('expires_at', '>', getDate(clock))
    .executeTakeFirst();
  if (!row?.offer) {
    throw new ProtocolError(
      'not_found',
      `account has no open transfer: userId=${userId}`,
    );
  }
  return { transferId: row.id, offer: row.offer };
}

export function requestTransfer(
  context: TransferContext,
  call: TransferCall & RouteInput<'requestTransfer'>,
): Promise<Transfer> {
  return changeTransfer(context, call, ['candidate', 'target'], row =>
    row.state === 'open'
      ? { request: call.request, target_token_hash: call.tokenHash }
      : null,
  );
}

/** Does nothing when `request` has been withdrawn or replaced since the user saw it. */
export function acceptTransfer(
  context: TransferContext,
  call: TransferCall & RouteInput<'acceptTransfer'>,
): Promise<Transfer> {
  return changeTransfer(context, call, ['source'], row =>
    row.state === 'open' && row.request === call.request
      ? {
          state: 'accepted',
          sealed_secret: call.sealedSecret,
          expires_at: getDate(context.clock, TRANSFER_LIFETIME_MS),
        }
      : null,
  );
}

/** Before the acceptance, the target has proved only that it holds the number, so it cannot end the transfer. */
export function abortTransfer(
  context: TransferContext,
  call: TransferCall,
): Promise<Transfer> {
  return changeTransfer(
    context,
    call,
    ['source', 'target'],
    (row, _transaction, role) =>
      role === 'target' && row.state === 'open'
        ? { request: null, target_token_hash: null }
        : createFinalUpdate('aborted'),
  );
}

export function commitTransfer(
  context: TransferContext & Pick<AccountContext, 'crypto' | 'relay'>,
  call: TransferCall & RouteInput<'commitTransfer'>,
): Promise<Transfer> {
  const { transferId, tokenHash } = call;
  return changeTransfer(context, call, ['target'], async (row, transaction) => {
    const user = await getUser(transaction, row.user_id);
    if (row.state !== 'accepted' || !user.identity_public_key) {
      return null;
    }
    if (
      !verifyIdentitySignature(
        context.crypto,
        user.identity_public_key,
        encodeTransferCommitForSigning(transferId, tokenHash),
        decodeBase64(call.signature),
      )
    ) {
      throw createFieldError(
        'invalid_signature',
        'signature',
        'does not match the identity key',
      );
    }
    await swapSessions(context, transaction, row.source_token_hash, tokenHash);
    await updateUser(transaction, user.id, { device_name: call.deviceName });
    await recordAuditEvent(transaction, context.clock, {
      type: 'transfer_device',
      actorId: user.id,
      userIds: [user.id],
      details: {
        transfer: {
          transferId,
          sourceTokenHash: row.source_token_hash.toString('base64'),
          targetTokenHash: tokenHash.toString('base64'),
        },
      },
    });
    return { ...createFinalUpdate('committed'), receipt: call.receipt };
  });
}

/** Aborts the transfers that no device has ended in time, and deletes the parts of all that have ended. */
export async function expireTransfers(
  context: Pick<ServerContext, 'clock' | 'database' | 'mediaStore'>,
): Promise<void> {
  const { database } = context;
  const now = getDate(context.clock);
  const expiredRows = await database
    .selectFrom('transfers')
    .select(['id', 'user_id'])
    .where('state', 'in', PENDING_STATES)
    .where('expires_at', '<=', now)
    .execute();
  for (const row of expiredRows) {
    await database.transaction().execute(async transaction => {
      await lockUsers(transaction, [row.user_id]);
      await transaction
        .updateTable('transfers')
        .set(createFinalUpdate('aborted'))
        .where('id', '=', row.id)
        .where('state', 'in', PENDING_STATES)
        .execute();
    });
  }
  await deleteEndedParts(context);
}
