import { isContentPayload, type Payload } from '@wardline/protocol';
import { completeCasePayload } from '../../features/cases/completeCasePayload';
import { getPrimaryText, getQuoteSnippet } from '../model/messageContent';
import type { LocalStores } from '../stores/messageStores';

/** Adds what a payload copies from the chat's current state: quote snippet, text hash, case title, settings and pinned messages. */
export function completePayload(
  stores: LocalStores,
  conversationId: string,
  queuedPayload: Payload,
): Payload {
  const { timelines, cases, chatSettings, outbox } = stores;
  const payload = completeCasePayload(stores, conversationId, queuedPayload);
  const settings = chatSettings.getSettings(conversationId);
  const expiryDays = settings.expiryDays ?? 0;

  if (payload.kind === 'shared_state') {
    const pinnedMessages = settings.pinnedMessageIds.flatMap(messageId => {
      const message = timelines.findMessage(conversationId, messageId);
      const text = message && getPrimaryText(message.content);
      return text
        ? {
            messageId,
            senderId: message.senderId,
            sentAt: message.sentAt,
            text,
            expiryDays: message.expiryDays ?? 0,
          }
        : [];
    });
    return {
      ...payload,
      expiryDays,
      isUrgencyRestricted: settings.isUrgencyRestricted,
      pinnedMessages,
    };
  }
  if (payload.kind === 'reaction' && payload.revision !== undefined) {
    const target = timelines.findMessage(
      conversationId,
      payload.targetMessageId,
    );
    return {
      ...payload,
      textHash: target && timelines.hashRevision(target, payload.revision),
    };
  }
  if (!isContentPayload(payload)) {
    return payload;
  }

  // A failed `set_expiry` item does not block the queue; later payloads still use its `expiryDays`.
  const messageExpiryDays = outbox
    .listItems(conversationId)
    .reduce(
      (days, item) =>
        item.failure && item.payload.kind === 'set_expiry'
          ? item.payload.expiryDays
          : days,
      expiryDays,
    );
  const { quote, thread } = payload;
  const original =
    quote && timelines.findMessage(conversationId, quote.messageId);
  return {
    ...payload,
    ...(messageExpiryDays > 0 && { expiryDays: messageExpiryDays }),
    ...(original && {
      quote: {
        ...quote,
        textHash: timelines.hashRevision(original, quote.revision),
        snippet: getQuoteSnippet(original, quote.revision) ?? '',
      },
    }),
    ...(thread && {
      thread: {
        ...thread,
        title:
          cases.getCaseTitle({ conversationId, caseId: thread.caseId }) ?? '',
      },
    }),
  };
}
