import { MAX_PINNED_MESSAGE_COUNT, type PayloadOf } from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import type { MessageEntry } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';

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

/** Newest first, with the user's queued `pin` actions applied. */
export function listPinnedMessages(
  {
    conversationSettings,
    outbox,
    timelineReader,
  }: Pick<
    MessagingServices,
    'conversationSettings' | 'outbox' | 'timelineReader'
  >,
  conversationId: string,
): MessageEntry[] {
  return outbox
    .listPayloads(conversationId, 'pin')
    .reduce(
      applyPinPayload,
      conversationSettings.getSettings(conversationId).pinnedMessageIds,
    )
    .flatMap(
      messageId =>
        timelineReader.getMessage({ conversationId, messageId }) ?? [],
    )
    .filter(message => message.content.kind !== 'deleted')
    .reverse();
}

/** Unpins a message when it is deleted. */
export function createPinnedMessageProjection({
  conversationSettings,
}: Pick<MessagingServices, 'conversationSettings'>): Projection {
  return {
    applyMessageChange({ message: { conversationId, messageId, content } }) {
      if (content.kind !== 'deleted') {
        return;
      }
      const { pinnedMessageIds } =
        conversationSettings.getSettings(conversationId);
      if (pinnedMessageIds.includes(messageId)) {
        conversationSettings.updateSettings(conversationId, {
          pinnedMessageIds: applyPinPayload(pinnedMessageIds, {
            messageId,
            isPinned: false,
          }),
        });
      }
    },
  };
}
