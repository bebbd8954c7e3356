import type { Updateable } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { UserRow } from '../database/accountTables';
import type { Database, DatabaseTransaction, Tables } from '../database/types';
import { loadSession, type Session } from './sessions';

export type UserUpdate = Updateable<Tables['users']>;

export const CLEARED_AVAILABILITY = {
  availability_status: null,
  availability_ends_at: null,
  cover_user_id: null,
  on_call_details: null,
} satisfies UserUpdate;

/** Applies whenever an account loses its device. */
export const CLEARED_REACHABILITY = {
  ...CLEARED_AVAILABILITY,
  is_listed: false,
  prekey: null,
} satisfies UserUpdate;

/** Every change to an account or a pair of accounts holds these locks. Id order prevents deadlocks. */
export function lockUsers(
  transaction: DatabaseTransaction,
  userIds: readonly string[],
): Promise<UserRow[]> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function updateUser(
  transaction: DatabaseTransaction,
  userId: string,
  update: UserUpdate,
): Promise<UserRow> {
  return transaction
    .updateTable('users')
    .set(update)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Locks the caller and `otherUserIds`, then checks the session again,
 * so that a request in flight cannot write after its session was replaced or revoked.
 */
export function runSessionTransaction<Result>(
  context: Pick<ServerContext, 'database'>,
  session: Session,
  otherUserIds: readonly string[],
  operation: (
    transaction: DatabaseTransaction,
    currentSession: Session,
  ) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async transaction => {
    await lockUsers(transaction, [session.userId, ...otherUserIds]);
    return operation(
      transaction,
      await loadSession(transaction, session.tokenHash),
    );
  });
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
