import isEqual from 'fast-deep-equal';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import type { DeliveryStatus } from '../../services/messaging/receipts/delivery';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';
import { getMarkPosition } from '../gaps/getMarkPosition';

const MAX_READER_COUNT = 5;

/** `peerName` is null in a group. */
function describeUnsentChange(
  change: 'edit' | 'delete',
  peerName: string | null,
): string {
  return peerName
    ? t(`delivery.unsentChanges.${change}.direct`, { name: peerName })
    : t(`delivery.unsentChanges.${change}.group`);
}

function needsOwnMark(status: DeliveryStatus | null): boolean {
  return (
    !!status &&
    (status.state === 'queued' ||
      status.state === 'failed' ||
      status.notDeliveredCount > 0)
  );
}

/** The content that recipients have instead of the bubble's, or the reason why a queued reply is blocked. */
export function getUnsentNote(
  { outbox, conversations, names }: ScreenSession,
  message: MessageEntry,
): string | null {
  const change = outbox.findUnsentChange(message);
  if (change) {
    const { peerId } = conversations.getConversation(message.conversationId);
    return describeUnsentChange(change, peerId && names.getPersonName(peerId));
  }
  const item = outbox.getItem(message);
  const prerequisite = item && !item.failure && outbox.findPrerequisite(item);
  if (!prerequisite) {
    return null;
  }
  if (prerequisite.payload.kind !== 'case') {
    return t('delivery.waitsForQuote');
  }
  return prerequisite.failure
    ? t('delivery.waitsForFailedCase')
    : t('delivery.waitsForCase');
}

/**
 * A message's delivery status and first readers. Null when the following message's footer applies to both,
 * which requires the same `expiryDays`, out-of-date mark and status: a skipped message must not appear read because
 * a later one is.
 */
export function useMessageFooter({
  message,
  followingMessageId,
}: MessageRowData) {
  return useLiveQuery(
    session => {
      const { delivery, timelineReader } = session;
      const status = delivery.getDeliveryStatus(message);
      const markPosition = getMarkPosition(session, message);
      const followingMessage =
        followingMessageId !== null &&
        timelineReader.getMessage({
          conversationId: message.conversationId,
          messageId: followingMessageId,
        });
      if (
        followingMessage &&
        !needsOwnMark(status) &&
        (message.writtenAt ?? message.edit?.writtenAt) === undefined &&
        followingMessage.expiryDays === message.expiryDays &&
        getMarkPosition(session, followingMessage) === markPosition &&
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
      return {
        status,
        readers,
        unsentNote: getUnsentNote(session, message),
        hasOutOfDateMark: markPosition === 'footer',
      };
    },
    [followingMessageId, message],
    { isDeferred: true },
  );
}
