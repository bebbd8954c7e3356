import { useLiveQuery } from '../hooks/useLiveQuery';
import {
  countBadgedConversations,
  countPendingRequests,
} from '../services/features/notifications/alertRules';

/** Read by each tab and not passed as an option, so that a new count does not render the navigator. */
export function useTabBadgeCount(routeName: string): number {
  return useLiveQuery(
    session => {
      switch (routeName) {
        case 'Chats':
          return countBadgedConversations(session);
        case 'Contacts':
          return countPendingRequests(session);
        default:
          return 0;
      }
    },
    [routeName],
  );
}
