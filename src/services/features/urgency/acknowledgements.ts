import {
  listAllMembers,
  type PageDelivery,
  type RecipientPage,
} from '@wardline/protocol';
import type { MessageEntry } from '../../messaging/model/types';
import { isShownOnBubble } from '../../messaging/outbox/outboxItem';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { listMessagePages } from './messagePages';
import { listMissedUserIds } from './missedMembers';

/** `paged`: texted or called, but the message has not reached the device. */
type AcknowledgementState =
  'not_alerted' | 'paged' | 'waiting' | 'acknowledged';

export interface Acknowledgement {
  readonly userId: string;
  readonly state: AcknowledgementState;
  readonly acknowledgedAt: number | null;
  readonly isRead?: boolean;
  readonly page?: RecipientPage;
}

export const hasPageState = (
  page: RecipientPage | undefined,
  ...states: PageDelivery['state'][]
) =>
  [page?.sms, page?.voice].some(
    delivery => delivery && states.includes(delivery.state),
  );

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
  const pages = listMessagePages(services, message);
  const acknowledgements = [
    ...delivery.listRecipients(message),
    ...listMissedUserIds(services, message).map(userId => ({
      userId,
      state: 'not_delivered',
    })),
  ].map(({ userId, state }): Acknowledgement => {
    const acknowledgedAt = message.urgency?.acknowledgedAt[userId] ?? null;
    const page = pages.find(candidate => candidate.userId === userId);
    const recipient = {
      userId,
      acknowledgedAt,
      page,
      isRead: state === 'read',
    };
    if (acknowledgedAt !== null) {
      return { ...recipient, state: 'acknowledged' };
    }
    if (state === 'delivered' || state === 'read') {
      return { ...recipient, state: 'waiting' };
    }
    return {
      ...recipient,
      state: hasPageState(page, 'sent') ? 'paged' : 'not_alerted',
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
