import { ProtocolError, type Transfer } from '@wardline/protocol';
import type { Updateable } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { TransferRow } from '../database/transferTables';
import type { DatabaseTransaction, Tables } from '../database/types';
import { getDate } from '../runtime/clock';
import { selectSessions, toActiveSession } from '../users/sessions';
import { lockUsers } from '../users/userRepository';

export type TransferContext = Pick<
  ServerContext,
  'clock' | 'config' | 'database' | 'logger' | 'mediaStore'
>;
type TransferUpdate = Updateable<Tables['transfers']>;

/** A `candidate` is the account's provisional session while the transfer is open and has no request from it. */
type TransferRole = 'source' | 'target' | 'candidate';

export interface TransferCall {
  readonly transferId: string;
  readonly tokenHash: Buffer;
}

export const PENDING_STATES = ['open', 'accepted'] as const;

/** Only the outcome outlives a transfer. */
export function createFinalUpdate(
  state: 'committed' | 'aborted',
): TransferUpdate {
  return {
    state,
    offer: null,
    request: null,
    sealed_secret: null,
    part_count: 0,
    expected_byte_count: 0,
    uploaded_byte_count: 0,
    stored_byte_count: 0,
  };
}

export function toTransfer(row: TransferRow): Transfer {
  return {
    transferId: row.id,
    state: row.state,
    request: row.request,
    sealedSecret: row.sealed_secret,
    receipt: row.receipt,
    partCount: row.part_count,
    expectedByteCount: Number(row.expected_byte_count),
    uploadedByteCount: Number(row.uploaded_byte_count),
    storedByteCount: Number(row.stored_byte_count),
  };
}

export function createNotFoundError(transferId: string): ProtocolError {
  return new ProtocolError(
    'not_found',
    `transfer does not exist for this session: transferId=${transferId}`,
  );
}

const isPending = ({ state }: TransferRow) =>
  state === 'open' || state === 'accepted';

/** Deletes each file before its row, so that an interruption leaves the row for the next call. */
export async function deleteEndedParts(
  { database, mediaStore }: Pick<ServerContext, 'database' | 'mediaStore'>,
  userId?: string,
): Promise<void> {
  const query = database
    .selectFrom('transfer_parts')
    .innerJoin('transfers', 'transfers.id', 'transfer_id')
    .select(['transfer_id', 'object_key'])
    .where('state', 'not in', PENDING_STATES);
  const parts = await (
    userId ? query.where('user_id', '=', userId) : query
  ).execute();
  for (const [transferId, transferParts] of Map.groupBy(
    parts,
    part => part.transfer_id,
  )) {
    for (const part of transferParts) {
      await mediaStore.deleteObject(part.object_key);
    }
    await database
      .deleteFrom('transfer_parts')
      .where('transfer_id', '=', transferId)
      .execute();
  }
}

/** Never rejects, because the transfer has already ended and retention repeats the deletion. */
export function discardParts(
  context: TransferContext,
  userId: string,
): Promise<void> {
  return deleteEndedParts(context, userId).catch((error: unknown) =>
    context.logger.error({ err: error }, 'transfer parts were not deleted'),
  );
}

/** The source and the target keep their roles after their sessions have ended, so that both learn the outcome. */
async function findRole(
  transaction: DatabaseTransaction,
  row: TransferRow | undefined,
  tokenHash: Buffer,
): Promise<TransferRole | null> {
  const sessionRow = await selectSessions(transaction)
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (sessionRow?.state !== 'revoked') {
    if (row?.source_token_hash.equals(tokenHash)) {
      return 'source';
    }
    if (row?.target_token_hash?.equals(tokenHash)) {
      return 'target';
    }
  }
  const { userId, isProvisional } = toActiveSession(sessionRow);
  return isProvisional && row?.user_id === userId && row.state === 'open'
    ? 'candidate'
    : null;
}

async function canContinue(
  { clock }: TransferContext,
  transaction: DatabaseTransaction,
  row: TransferRow,
): Promise<boolean> {
  const sessions = await selectSessions(transaction)
    .where('user_id', '=', row.user_id)
    .where('state', 'in', ['active', 'provisional'])
    .where('suspended_at', 'is', null)
    .execute();
  const hasSession = (tokenHash: Buffer | null) =>
    sessions.some(session => tokenHash?.equals(session.token_hash));
  return (
    row.expires_at > getDate(clock) &&
    hasSession(row.source_token_hash) &&
    (row.state === 'open' || hasSession(row.target_token_hash))
  );
}

/**
 * Runs `createUpdate` under the account's lock, if the caller has one of `roles` and the transfer has not ended.
 * A transfer that cannot continue is aborted in the same transaction, so no device sees a state that could be undone.
 */
export async function changeTransfer(
  context: TransferContext,
  { transferId, tokenHash }: TransferCall,
  roles: readonly TransferRole[],
  createUpdate: (
    row: TransferRow,
    transaction: DatabaseTransaction,
    role: TransferRole,
  ) => TransferUpdate | null | Promise<TransferUpdate | null> = () => null,
): Promise<Transfer> {
  const { row, hasJustEnded } = await context.database
    .transaction()
    .execute(async transaction => {
      const query = transaction
        .selectFrom('transfers')
        .selectAll()
        .where('id', '=', transferId);
      const userId = (await query.executeTakeFirst())?.user_id;
      if (userId) {
        await lockUsers(transaction, [userId]);
      }
      const current = await query.executeTakeFirst();
      const role = await findRole(transaction, current, tokenHash);
      if (!current || !role || !roles.includes(role)) {
        throw createNotFoundError(transferId);
      }
      const update =
        isPending(current) &&
        ((await canContinue(context, transaction, current))
          ? await createUpdate(current, transaction, role)
          : createFinalUpdate('aborted'));
      const updated = update
        ? await transaction
            .updateTable('transfers')
            .set(update)
            .where('id', '=', transferId)
            .returningAll()
            .executeTakeFirstOrThrow()
        : current;
      return { row: updated, hasJustEnded: !!update && !isPending(updated) };
    });
  if (hasJustEnded) {
    await discardParts(context, row.user_id);
  }
  return toTransfer(row);
}
