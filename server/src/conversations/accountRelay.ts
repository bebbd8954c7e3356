import type { ErrorCode, SuspensionReason } from '@wardline/protocol';
import { sendSignal } from '../cluster/signals';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/types';
import { countSuspendedGroups, filterFellowMembers } from './membershipQueries';
import { suspendMemberships } from './suspendMemberships';

/**
 * What accounts need from the relay. It uses only the database, so operator commands have it too.
 * A call with a transaction takes effect on every process when it commits.
 */
export interface AccountRelay {
  suspendMemberships(
    transaction: DatabaseTransaction,
    userId: string,
    reason: SuspensionReason,
  ): Promise<void>;
  countSuspendedGroups(userId: string): Promise<number>;
  filterFellowMembers(
    viewerId: string,
    userIds: readonly string[],
  ): Promise<string[]>;
  notifyContactsChanged(
    transaction: Database,
    userIds: readonly string[],
  ): Promise<void>;
  /** Closes the sockets of the sessions that `transaction` ends. */
  closeSessions(
    transaction: Database,
    userId: string,
    errorCode: ErrorCode,
  ): Promise<void>;
}

export function createAccountRelay(context: ServerContext): AccountRelay {
  const { database } = context;
  return {
    suspendMemberships: (transaction, userId, reason) =>
      suspendMemberships(context, transaction, userId, reason),
    countSuspendedGroups: userId => countSuspendedGroups(database, userId),
    filterFellowMembers: (viewerId, userIds) =>
      filterFellowMembers(database, viewerId, userIds),
    notifyContactsChanged: (transaction, userIds) =>
      sendSignal(transaction, 'contacts_changed', userIds),
    closeSessions: (transaction, userId, errorCode) =>
      sendSignal(transaction, 'sessions_closed', [{ userId, errorCode }]),
  };
}
