import { MAX_PINNED_MESSAGE_COUNT, type PayloadOf } from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { isLocallyDeleted } from '../../messaging/model/messageContent';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

type PinnedMessageServices = Pick<
  MessagingServices,
  'conversationSettings' | 'outbox' | 'timelineReader' | 'timelines'
>;

/**
 * Concurrent `pin` payloads can exceed the limit, and then the oldest pinned message is dropped. An unchanged list
 * keeps its identity.
 */
export function applyPinPayload(
  pinnedMessageIds: readonly string[],
  { messageId, isPinned }: Pick<PayloadOf<'pin'>, 'messageId' | 'isPinned'>,
): readonly string[] {
  const messageIds = setListMembership(pinnedMessageIds, messageId, isPinned);
  return messageIds.length > MAX_PINNED_MESSAGE_COUNT
    ? messageIds.slice(1)
    : messageIds;
}

/** The user's own deletion leaves its tombstone before it is in the log. */
export function isDeletedInLog(
  { timelines, outbox }: Pick<MessagingServices, 'outbox' | 'timelines'>,
  ref: MessageRef,
): boolean {
  const message = timelines.findMessage(ref.conversationId, ref.messageId);
  return (
    message?.content.kind === 'deleted' &&
    !isLocallyDeleted(message.content) &&
    outbox.findUnsentChange(ref) !== 'delete'
  );
}

/** Oldest first, with the user's queued `pin` actions applied. This device need not have the messages. */
function listPinnedRefs(
  { conversationSettings, outbox }: PinnedMessageServices,
  conversationId: string,
): MessageRef[] {
  return outbox
    .listPayloads(conversationId, 'pin')
    .reduce(
      applyPinPayload,
      conversationSettings.getSettings(conversationId).pinnedMessageIds,
    )
    .map(messageId => ({ conversationId, messageId }));
}

function findDeletionReason(
  { timelines }: PinnedMessageServices,
  { conversationId, messageId }: MessageRef,
) {
  const content = timelines.findMessage(conversationId, messageId)?.content;
  return content?.kind === 'deleted' ? content.reason : null;
}

/** The pinned messages that this device shows, newest first. */
export function listPinnedMessages(
  services: PinnedMessageServices,
  conversationId: string,
): MessageEntry[] {
  return listPinnedRefs(services, conversationId)
    .flatMap(ref => services.timelineReader.getMessage(ref) ?? [])
    .filter(message => message.content.kind !== 'deleted')
    .reverse();
}

/** The pinned messages that other members see, and that this device lacks, hides or has deleted for itself. */
export function listUnavailablePinnedRefs(
  services: PinnedMessageServices,
  conversationId: string,
): MessageRef[] {
  return listPinnedRefs(services, conversationId).filter(
    ref =>
      findDeletionReason(services, ref) === 'local' ||
      !(
        findDeletionReason(services, ref) ||
        services.timelineReader.getMessage(ref)
      ),
  );
}

export const isPinnedListFull = (
  services: PinnedMessageServices,
  conversationId: string,
) =>
  listPinnedMessages(services, conversationId).length +
    listUnavailablePinnedRefs(services, conversationId).length >=
  MAX_PINNED_MESSAGE_COUNT;

/** Expiry is local and so unpins nothing. In a full list, an expired message is unpinned before the oldest is dropped. */
export function pinMessage(
  services: PinnedMessageServices & Pick<MessagingServices, 'composer'>,
  { conversationId, messageId }: MessageRef,
): void {
  const { sendAction } = services.composer;
  const pinnedRefs = listPinnedRefs(services, conversationId);
  const expiredRef = pinnedRefs.find(
    ref => findDeletionReason(services, ref) === 'expired',
  );
  if (expiredRef && pinnedRefs.length >= MAX_PINNED_MESSAGE_COUNT) {
    sendAction(conversationId, {
      kind: 'pin',
      messageId: expiredRef.messageId,
      isPinned: false,
    });
  }
  sendAction(conversationId, { kind: 'pin', messageId, isPinned: true });
}

/** Only a deletion in the log unpins a message. Call after starting the listeners that delete further messages with it. */
export function startUnpinningDeletedMessages(
  services: Pick<
    MessagingServices,
    'conversationSettings' | 'outbox' | 'payloadApplier' | 'timelines'
  >,
): void {
  const { conversationSettings, payloadApplier, timelines } = services;
  payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind !== 'delete') {
      return;
    }
    const { conversationId, senderId, isGroupAdmin } = origin;
    const { targetMessageId } = action;
    const target = timelines.findMessage(conversationId, targetMessageId);
    const isAuthorized =
      !target || target.senderId === senderId || isGroupAdmin;
    const { pinnedMessageIds } =
      conversationSettings.getSettings(conversationId);
    const remainingIds = pinnedMessageIds.filter(
      messageId =>
        !(isAuthorized && messageId === targetMessageId) &&
        !isDeletedInLog(services, { conversationId, messageId }),
    );
    if (remainingIds.length < pinnedMessageIds.length) {
      conversationSettings.updateSettings(conversationId, {
        pinnedMessageIds: remainingIds,
      });
    }
  });
}
