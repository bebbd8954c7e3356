import { DAY_MS } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { getOwningCaseId } from '../../features/cases/caseStore';
import { getLatestRevisionTime } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import { hasFailedPermanently } from '../outbox/outbox';
import { canApplyAction } from '../payloads/coreDefinitions';
import type { createExpiryWaitList } from './expiryWaitList';

/** As long as the server keeps a message that is never delivered. */
export const MAX_WAITING_DAYS = 90;

/** The reasons to keep a message whose deletion period has passed. */
export function createExpiryHolds(
  services: MessagingServices,
  waitList: ReturnType<typeof createExpiryWaitList>,
) {
  const { userId, serverClock, conversations, contacts } = services;
  const { composer, delivery, outbox } = services;

  const isAwaitingAcknowledgement = (message: MessageEntry) =>
    canApplyAction(message, 'acknowledge', {
      senderId: userId,
      isGroupAdmin: false,
    }) &&
    !contacts.isBlocked(message.senderId) &&
    !composer.getSendRestriction(message.conversationId);

  /** The bubble is needed to show a failure of the correction. */
  const hasQueuedCorrection = (message: MessageEntry) =>
    outbox
      .listItemsOfMessage(message)
      .some(
        item => item.payload.kind === 'edit' && !hasFailedPermanently(item),
      );

  /** Without the card a reply names no patient, and without the conclusion a withdrawn order looks current. */
  function isContextOfUnreadReply(message: MessageEntry): boolean {
    const { conversationId, content } = message;
    return (
      (content.kind === 'case' || content.kind === 'conclusion') &&
      waitList.hasWaitingMessages({
        conversationId,
        caseId: getOwningCaseId(message),
      })
    );
  }

  return {
    needsAnotherPeriod: (message: MessageEntry) =>
      isAwaitingAcknowledgement(message) ||
      hasQueuedCorrection(message) ||
      isContextOfUnreadReply(message),

    /** `failed`: a recipient lacks the user's own `message`, and no receipt can change that. */
    getDeliveryOutcome(
      message: MessageEntry,
    ): 'delivered' | 'pending' | 'failed' {
      const { conversationId } = message;
      const unreachedRecipients = (
        delivery.hasReceipts(message) ? delivery.listRecipients(message) : []
      ).filter(({ state }) => state !== 'delivered' && state !== 'read');
      if (unreachedRecipients.length === 0) {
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
        unreachedRecipients.some(
          recipient =>
            recipient.state === 'sent' && memberIds.has(recipient.userId),
        );
      return canReceiptArrive ? 'pending' : 'failed';
    },
  };
}
