import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';

const compareNewestFirst = (left: MessageEntry, right: MessageEntry) =>
  getLatestRevisionTime(right) - getLatestRevisionTime(left);

/**
 * The unacknowledged messages and sender alerts of `conversationId`, or of every conversation, newest first.
 * With `hasTimeline`, incoming messages are `linkedMessages`, because the timeline has their text and button.
 */
export function useUrgentItems(
  conversationId: string | undefined,
  hasTimeline: boolean,
) {
  return useLiveQuery(
    session => {
      const isIncluded = (message: MessageEntry) =>
        !conversationId || message.conversationId === conversationId;
      const messages = session.urgency.listUnacknowledged().filter(isIncluded);
      return {
        linkedMessages: hasTimeline ? messages.sort(compareNewestFirst) : [],
        banners: [
          ...(hasTimeline ? [] : messages).map(message => ({
            message,
            alert: null,
          })),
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
