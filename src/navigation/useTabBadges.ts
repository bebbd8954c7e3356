import { useLiveQuery } from '../hooks/useLiveQuery';
import {
  countBadgedConversations,
  countPendingRequests,
} from '../services/features/notifications/alertRules';

export function useTabBadges(): { chats: number; contacts: number } {
  return {
    chats: useLiveQuery(countBadgedConversations, []),
    contacts: useLiveQuery(countPendingRequests, []),
  };
}
