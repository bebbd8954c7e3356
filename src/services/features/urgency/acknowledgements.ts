import { listAllMembers } from '@wardline/protocol';
import type { MessageEntry } from '../../messaging/model/types';
import { isShownOnBubble } from '../../messaging/outbox/outboxItem';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { listMissedUserIds } from './missedMembers';

type AcknowledgementState = 'not_alerted' | 'waiting' | 'acknowledged';

export interface Acknowledgement {
  readonly userId: string;
  readonly state: AcknowledgementState;
  readonly acknowledgedAt: number | null;
}

/**
 * One element for each recipient of the user's own `message`, and for each member that it missed. A member who left
 * without acknowledging is omitted, unless the message mentions them or no other recipient remains.
 */
export function listAcknowledgements(
  services: Pick<
    MessagingServices,
    'conversations' | 'delivery' | 'outbox' | 'store'
  >,
  message: MessageEntry,
): Acknowledgement[] {
  const { delivery, conversations, outbox } = services;
  const chain = conversations.chains.get(message.conversationId);
  const memberIds = new Set(
    chain ? listAllMembers(chain).map(member => member.userId) : [],
  );
  // The receipts of an earlier revision say nothing about a queued correction.
  if (outbox.listItemsOfMessage(message).some(isShownOnBubble)) {
    return [...memberIds]
      .filter(userId => userId !== message.senderId)
      .map(userId => ({ userId, acknowledgedAt: null, state: 'not_alerted' }));
  }
  const acknowledgements = [
    ...delivery.listRecipients(message),
    ...listMissedUserIds(services, message).map(userId => ({
      userId,
      state: 'not_delivered',
    })),
  ].map(({ userId, state }): Acknowledgement => {
    const acknowledgedAt = message.urgency?.acknowledgedAt[userId] ?? null;
    if (acknowledgedAt !== null) {
      return { userId, acknowledgedAt, state: 'acknowledged' };
    }
    const isDelivered = state === 'delivered' || state === 'read';
    return {
      userId,
      acknowledgedAt,
      state: isDelivered ? 'waiting' : 'not_alerted',
    };
  });
  const remaining = acknowledgements.filter(
    ({ userId, state }) =>
      state === 'acknowledged' ||
      memberIds.has(userId) ||
      message.mentionedUserIds?.includes(userId),
  );
  return remaining.length > 0 ? remaining : acknowledgements;
}
