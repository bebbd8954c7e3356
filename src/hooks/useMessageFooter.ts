import isEqual from 'fast-deep-equal';
import type { DeliveryStatus } from '../services/messaging/delivery';
import type { MessageRowData } from '../services/timeline/timelineRows';
import { useLiveQuery } from './useLiveQuery';

const MAX_READER_COUNT = 5;

function needsOwnMark(status: DeliveryStatus | null): boolean {
  return (
    !!status &&
    (status.state === 'queued' ||
      status.state === 'failed' ||
      status.notDeliveredCount > 0)
  );
}

/**
 * A message's delivery status and first readers. Null when the following message's footer stands for both,
 * which requires the same period and status: a skipped message must not appear read because a later one is.
 */
export function useMessageFooter({
  message,
  followingMessageId,
}: MessageRowData) {
  return useLiveQuery(
    session => {
      const { delivery, timelineReader } = session;
      const status = delivery.getDeliveryStatus(message);
      const followingMessage =
        followingMessageId !== null &&
        timelineReader.getMessage({
          conversationId: message.conversationId,
          messageId: followingMessageId,
        });
      if (
        followingMessage &&
        !needsOwnMark(status) &&
        followingMessage.expiryDays === message.expiryDays &&
        isEqual(status, delivery.getDeliveryStatus(followingMessage))
      ) {
        return null;
      }
      const readers = (
        status?.readCount ? delivery.listRecipients(message) : []
      )
        .filter(recipient => recipient.state === 'read')
        .slice(0, MAX_READER_COUNT)
        .map(({ userId }) => ({
          userId,
          name: session.names.getPersonName(userId),
        }));
      return { status, readers };
    },
    [followingMessageId, message],
  );
}
