import type { DraftOf, PayloadOf } from '@wardline/protocol';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { createPinnedMessageCopy } from './messageCopies';

export type CompletionServices = Pick<
  MessagingServices,
  | 'conversationSettings'
  | 'conversations'
  | 'gaps'
  | 'payloads'
  | 'timelines'
  | 'userId'
>;

/** All the shared state of a direct conversation. Undefined for a group. */
export function findDirectConversationState(
  { conversations, conversationSettings }: CompletionServices,
  conversationId: string,
): PayloadOf<'request_state'>['unconfirmedState'] {
  const { expiryDays, pinnedMessageIds } =
    conversationSettings.getSettings(conversationId);
  return conversations.getConversation(conversationId).kind === 'direct'
    ? { expiryDays, pinnedMessageIds }
    : undefined;
}

/** Omits the text of a pinned message that is out of date. A review vouches only for the reviewer's own texts. */
export function completeSharedState(
  services: CompletionServices,
  conversationId: string,
  draft: DraftOf<'shared_state'>,
): PayloadOf<'shared_state'> {
  const { userId, gaps, timelines, conversationSettings } = services;
  const settings = conversationSettings.getSettings(conversationId);
  const changedAt = conversationSettings.getChangeTime(conversationId);
  return {
    ...draft,
    ...settings,
    ...(changedAt !== null && { changedAt }),
    expiryDays: settings.expiryDays ?? 0,
    earlierExpiries: conversationSettings.getEarlierExpiries(conversationId),
    isExpiryUnset: settings.expiryDays === null,
    pinnedMessages: settings.pinnedMessageIds
      .flatMap(
        messageId => timelines.findMessage(conversationId, messageId) ?? [],
      )
      .filter(
        message =>
          !gaps.isEntryOutOfDate(message) ||
          (draft.isReviewed && message.senderId === userId),
      )
      .flatMap(message => createPinnedMessageCopy(services, message) ?? []),
  };
}
