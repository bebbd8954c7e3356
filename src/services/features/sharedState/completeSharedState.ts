import type { DraftOf, PayloadOf } from '@wardline/protocol';
import type { MessageEntry } from '../../messaging/model/types';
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

/** The text of a shared `case` message is that of its case, which can have another author. */
const isOwnText = (
  { payloads, userId }: CompletionServices,
  { messageId, senderId, content }: MessageEntry,
) =>
  senderId === userId &&
  (payloads.getThreadId(content) ?? messageId) === messageId;

/** Omits the text of a pinned message that is out of date. A review vouches only for the reviewer's own texts. */
export function completeSharedState(
  services: CompletionServices,
  conversationId: string,
  draft: DraftOf<'shared_state'>,
): PayloadOf<'shared_state'> {
  const { gaps, timelines, conversationSettings } = services;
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
          (draft.isReviewed && isOwnText(services, message)),
      )
      .flatMap(message => createPinnedMessageCopy(services, message) ?? []),
  };
}
