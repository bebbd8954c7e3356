import { DAY_MS } from '@wardline/protocol';
import { isConversationActive } from '../conversations/membership';
import { getSendRestriction } from '../conversations/sendRestriction';
import {
  getLatestRevisionTime,
  isAwaitingAcknowledgement,
} from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import { hasFailedPermanently } from '../outbox/outboxItem';
import type { Delivery } from '../receipts/delivery';
import type { MessageStores } from '../stores/messageStores';
import type { createExpiryWaitList } from './expiryWaitList';

/** As long as the server keeps a message that is never delivered. */
export const MAX_WAITING_DAYS = 90;

type ExpiryHoldsDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'getSessionPhase'
  | 'outbox'
  | 'payloads'
  | 'pinnedKeys'
  | 'serverClock'
  | 'userId'
>;

/** The reasons to keep a message whose `expiryDays` have elapsed. */
export function createExpiryHolds(
  services: ExpiryHoldsDependencies,
  delivery: Delivery,
  waitList: ReturnType<typeof createExpiryWaitList>,
) {
  const { userId, serverClock, conversations, contacts } = services;
  const { payloads, outbox } = services;

  const canStillAcknowledge = (message: MessageEntry) =>
    isAwaitingAcknowledgement(message, userId) &&
    !contacts.isBlocked(message.senderId) &&
    !getSendRestriction(services, message.conversationId);

  /** The bubble is needed to show a failure of the correction. */
  const hasQueuedCorrection = (message: MessageEntry) =>
    outbox
      .listItemsOfMessage(message)
      .some(
        item => item.payload.kind === 'edit' && !hasFailedPermanently(item),
      );

  function isContextOfUnreadReply(message: MessageEntry): boolean {
    const { conversationId, content } = message;
    return (
      payloads.isThreadContext(content) &&
      waitList.hasWaitingMessages({
        conversationId,
        caseId: payloads.getOwningThreadId(message),
      })
    );
  }

  return {
    needsExpiryExtension: (message: MessageEntry) =>
      canStillAcknowledge(message) ||
      hasQueuedCorrection(message) ||
      (payloads.isInUse(message) &&
        isConversationActive(conversations, message.conversationId)) ||
      isContextOfUnreadReply(message),

    /** `failed`: a recipient lacks the user's own `message`, and no receipt can change that. */
    getDeliveryOutcome(
      message: MessageEntry,
    ): 'delivered' | 'pending' | 'failed' {
      const { conversationId } = message;
      const undeliveredRecipients = (
        delivery.hasReceipts(message) ? delivery.listRecipients(message) : []
      ).filter(({ state }) => state !== 'delivered' && state !== 'read');
      if (undeliveredRecipients.length === 0) {
        return 'delivered';
      }
      const { members = [], suspendedMembers = [] } =
        conversations.chains.get(conversationId) ?? {};
      const memberIds = new Set(
        [...members, ...suspendedMembers].map(member => member.userId),
      );
      const canReceiptArrive =
        conversations.isMember(conversationId) &&
        serverClock.getLowerBoundMs() <
          getLatestRevisionTime(message) + MAX_WAITING_DAYS * DAY_MS &&
        undeliveredRecipients.some(
          recipient =>
            recipient.state === 'sent' && memberIds.has(recipient.userId),
        );
      return canReceiptArrive ? 'pending' : 'failed';
    },
  };
}
