import { sendSignal } from '../cluster/signals';
import type { AccountRelay } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import {
  countSuspendedGroups,
  filterVisibleMembers,
} from '../conversations/membershipQueries';
import { suspendMemberships } from '../conversations/suspendMemberships';

export function createAccountRelay(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
): AccountRelay {
  const { database } = context;
  return {
    suspendMemberships: (transaction, userId, reason) =>
      suspendMemberships(context, transaction, userId, reason),
    countSuspendedGroups: userId => countSuspendedGroups(database, userId),
    filterVisibleMembers: (viewerId, userIds) =>
      filterVisibleMembers(database, viewerId, userIds),
    notifyContactsChanged: (transaction, userIds) =>
      sendSignal(transaction, 'contacts_changed', userIds),
    closeSessions: (transaction, userId, errorCode) =>
      sendSignal(transaction, 'sessions_closed', [{ userId, errorCode }]),
  };
}
