import { useLiveQuery } from '../../hooks/useLiveQuery';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';

const compareNewestFirst = (left: MessageEntry, right: MessageEntry) =>
  getLatestRevisionTime(right) - getLatestRevisionTime(left);

/**
 * The unacknowledged messages and sender alerts of `conversationId`, or of every conversation, newest first.
 * With `hasTimeline`, `linkedMessages` are those that can be acknowledged there. Everything else needs a banner.
 */
export function useUrgentItems(
  conversationId: string | undefined,
  hasTimeline: boolean,
) {
  return useLiveQuery(
    session => {
      const isIncluded = (message: MessageEntry) =>
        !conversationId || message.conversationId === conversationId;
      const isLinked = (message: MessageEntry) =>
        hasTimeline && canWriteInConversation(session, message.conversationId);
      const messages = session.urgency.listUnacknowledged().filter(isIncluded);
      return {
        linkedMessages: messages.filter(isLinked).sort(compareNewestFirst),
        banners: [
          ...messages
            .filter(message => !isLinked(message))
            .map(message => ({ message, alert: null })),
          ...session.urgency
            .listSenderAlerts()
            .filter(({ message }) => isIncluded(message))
            .map(alert => ({ message: alert.message, alert })),
        ].sort((left, right) =>
          compareNewestFirst(left.message, right.message),
        ),
      };
    },
    [conversationId, hasTimeline],
  );
}
