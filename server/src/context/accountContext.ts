import type { ErrorCode, SuspensionReason } from '@wardline/protocol';
import type { Database, DatabaseTransaction } from '../database/types';
import type { ServerContext } from './serverContext';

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
  filterVisibleMembers(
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

export interface AccountContext extends ServerContext {
  readonly relay: AccountRelay;
}
