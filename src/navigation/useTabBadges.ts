import { useLiveQuery } from '../hooks/useLiveQuery';

/**
 * `chats` counts conversations with an unacknowledged urgent message, and unread conversations, muted ones only for a
 * mention. `contacts` counts requests that await a response.
 */
export function useTabBadges(): { chats: number; contacts: number } {
  const chats = useLiveQuery(
    ({ chatList, unread, urgency }) =>
      new Set([
        ...urgency.listUnacknowledged().map(message => message.conversationId),
        ...chatList
          .listUnreadChatIds()
          .filter(
            conversationId =>
              !chatList.isMuted(conversationId) ||
              unread
                .listUnreadTimelines(conversationId)
                .some(timeline => unread.getMentionCount(timeline) > 0),
          ),
      ]).size,
    [],
  );
  const contacts = useLiveQuery(
    session =>
      session.contacts.searchContacts(['incoming', 'unconfirmed']).length +
      session.approvals.listGroupOnlyRequests().length,
    [],
  );
  return { chats, contacts };
}
