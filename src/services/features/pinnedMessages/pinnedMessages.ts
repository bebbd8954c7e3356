import type { ExpiryDays } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { applyPin } from '../../messaging/conversations/chatSettings';
import type { MessageEntry } from '../../messaging/model/types';

/** Newest pin first, with the user's queued pins applied. */
export function listPinnedMessages(
  { chatSettings, outbox, timelineReader }: MessagingServices,
  conversationId: string,
): MessageEntry[] {
  return outbox
    .listItems(conversationId)
    .flatMap(({ payload }) => (payload.kind === 'pin' ? payload : []))
    .reduce(applyPin, chatSettings.getSettings(conversationId).pinnedMessageIds)
    .flatMap(
      messageId =>
        timelineReader.getMessage({ conversationId, messageId }) ?? [],
    )
    .filter(message => message.content.kind !== 'deleted')
    .reverse();
}

/** The period that the user's next message will carry, which includes a queued change. */
export function getNextExpiryDays(
  { chatSettings, outbox }: MessagingServices,
  conversationId: string,
): ExpiryDays {
  return outbox
    .listItems(conversationId)
    .reduce(
      (expiryDays, { payload }) =>
        payload.kind === 'set_expiry' ? payload.expiryDays : expiryDays,
      chatSettings.getSettings(conversationId).expiryDays ?? 0,
    );
}
