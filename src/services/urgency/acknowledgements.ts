import { listAllMembers } from '@wardline/protocol';
import { isShownOnBubble } from '../messaging/outbox';
import type { MessagingServices } from '../session';
import type { MessageEntry } from '../timeline/types';

export type AcknowledgementState = 'not_alerted' | 'waiting' | 'acknowledged';

export interface Acknowledgement {
  readonly userId: string;
  readonly state: AcknowledgementState;
  readonly acknowledgedAt: number | null;
}

/** One element for each recipient of the user's own `message`, without those who left before acknowledging. */
export function listAcknowledgements(
  { delivery, conversations, outbox }: MessagingServices,
  message: MessageEntry,
): Acknowledgement[] {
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
  return delivery
    .listRecipients(message)
    .flatMap(({ userId, state }): Acknowledgement | [] => {
      const acknowledgedAt = message.urgency?.acknowledgedAt[userId] ?? null;
      if (acknowledgedAt !== null) {
        return { userId, acknowledgedAt, state: 'acknowledged' };
      }
      const isDelivered = state === 'delivered' || state === 'read';
      return memberIds.has(userId)
        ? {
            userId,
            acknowledgedAt,
            state: isDelivered ? 'waiting' : 'not_alerted',
          }
        : [];
    });
}
