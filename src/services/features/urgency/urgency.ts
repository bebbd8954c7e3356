import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import { canWriteInConversation } from '../../messaging/conversations/sendRestriction';
import { getLatestRevision } from '../../messaging/model/messageContent';
import { getMessageKey } from '../../messaging/model/refs';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type {
  MessageChange,
  Projection,
} from '../../messaging/timeline/projections';
import { listAcknowledgements } from './acknowledgements';
import { createSenderAlerts } from './senderAlerts';
import { isUrgencyAllowed } from './urgencyDefinitions';

export const urgencyTables = {
  unacknowledgedMessages: defineTable<readonly MessageRef[]>({
    name: 'unacknowledgedMessages',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

type UrgencyDependencies = Pick<
  MessagingServices,
  | 'api'
  | 'changeTracker'
  | 'conversationSettings'
  | 'composer'
  | 'contacts'
  | 'conversations'
  | 'delivery'
  | 'getSessionPhase'
  | 'logSync'
  | 'outbox'
  | 'pinnedKeys'
  | 'platform'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

/** Indexes the urgent messages that this user has yet to acknowledge, and alerts the user about their own. */
export function createUrgency(services: UrgencyDependencies) {
  const { userId, conversations } = services;
  const { applyMessageChange: updateSenderAlerts, ...senderAlerts } =
    createSenderAlerts(services);
  const { store, timelineReader, composer, outbox, conversationSettings } =
    services;
  const pendingRefs = store.openRecord(urgencyTables.unacknowledgedMessages);

  const needsAcknowledgement = (message: MessageEntry) =>
    composer.canApplyAction(message, 'acknowledge');

  function setPending(
    { conversationId, messageId }: MessageRef,
    isPending: boolean,
  ): void {
    const ref = { conversationId, messageId };
    const otherRefs = pendingRefs
      .get()
      .filter(other => getMessageKey(other) !== getMessageKey(ref));
    pendingRefs.set(isPending ? [ref, ...otherRefs] : otherRefs);
  }

  function updatePendingIndex({
    previous,
    message,
    isNewContent,
  }: MessageChange): void {
    if (!message.urgency && !previous?.urgency) {
      return;
    }
    if (!needsAcknowledgement(message)) {
      setPending(message, false);
    } else if (
      !previous ||
      isNewContent ||
      getLatestRevision(previous) !== getLatestRevision(message)
    ) {
      setPending(message, true);
    }
  }

  /** A message that this device cannot display must not be acknowledged. */
  const canSendAcknowledgement = ({ conversationId, content }: MessageEntry) =>
    content.kind !== 'unsupported' &&
    canWriteInConversation(services, conversationId);

  const projection: Projection = {
    applyMessageChange(change) {
      updatePendingIndex(change);
      updateSenderAlerts(change);
    },
  };

  return {
    ...senderAlerts,
    projection,
    canSendAcknowledgement,
    listAcknowledgements: (message: MessageEntry) =>
      listAcknowledgements(services, message),

    canSendUrgent: (conversationId: string) =>
      conversationId !== NOTES_CONVERSATION_ID &&
      isUrgencyAllowed(services, {
        conversationId,
        isManager: conversations.canManageConversation(conversationId, userId),
      }),

    /** Whether only admins may send urgent messages, with the user's queued change applied. */
    isRestricted: (conversationId: string): boolean =>
      (
        outbox.listPayloads(conversationId, 'restrict_urgency').at(-1) ??
        conversationSettings.getSettings(conversationId)
      ).isUrgencyRestricted,

    /** Newest first, without blocked senders' messages and those whose acknowledgement is queued. */
    listUnacknowledged: (): MessageEntry[] =>
      pendingRefs
        .get()
        .flatMap(ref => timelineReader.getMessage(ref) ?? [])
        .filter(needsAcknowledgement),

    /** Acknowledges the revision that `message` shows. When that cannot be sent, only removes it from the index. */
    acknowledgeMessage(message: MessageEntry): void {
      if (canSendAcknowledgement(message)) {
        composer.sendAction(message.conversationId, {
          kind: 'acknowledge',
          targetMessageId: message.messageId,
          revision: getLatestRevision(message),
        });
      } else {
        setPending(message, false);
      }
    },
  };
}
