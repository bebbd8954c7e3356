import {
  type ContentPayload,
  type Envelope,
  isContentPayload,
  isMessageAction,
  type MessageAction,
  type Payload,
  type UnsupportedPayload,
} from '@wardline/protocol';
import type { LocalStores } from '../localStores';
import type { SessionContext } from '../sessionContext';
import { applyMessageAction, createTombstone } from './applyMessageAction';
import { createChatActionApplier } from './chatActionApplier';
import {
  convertPayloadToEntry,
  createMessageEntry,
  getLatestRevision,
  getQuoteSnippet,
  isLocallyDeleted,
} from './messageContent';
import { storeCorrection } from './storeCorrection';
import type { MessageEntry, PayloadOrigin } from './types';

/** Applies decrypted payloads to the timelines. The result depends only on the order of the payloads. */
export function createPayloadApplier(
  context: SessionContext,
  stores: LocalStores,
) {
  const { userId, requestCompaction } = context;
  const { conversations, timelines, chatSettings, cases, outbox } = stores;
  const applyChatAction = createChatActionApplier(context, stores);

  function canSendUrgent(conversationId: string, senderId: string): boolean {
    return (
      !chatSettings.getSettings(conversationId).isUrgencyRestricted ||
      conversations.canManageChat(conversationId, senderId)
    );
  }

  /** A copy that an admin shared lacks earlier revisions, so its revision numbers are lower than the sender's. */
  function findQuotedRevision(
    conversationId: string,
    quote: NonNullable<Envelope['quote']>,
  ): number | null {
    const original = timelines.findMessage(conversationId, quote.messageId);
    if (!original) {
      return null;
    }
    const lowestRevision = original.sharedBy ? 0 : quote.revision;
    for (
      let revision = Math.min(quote.revision, getLatestRevision(original));
      revision >= lowestRevision;
      revision--
    ) {
      if (getQuoteSnippet(original, revision) === quote.snippet) {
        return revision;
      }
    }
    return null;
  }

  function appendMessage(message: MessageEntry): void {
    timelines.appendMessage({
      ...message,
      isUnread: message.senderId !== userId,
    });
  }

  function applyContent(origin: PayloadOrigin, payload: ContentPayload): void {
    const { conversationId, senderId } = origin;
    const { quote } = payload;
    const isUrgent =
      payload.isUrgent && canSendUrgent(conversationId, senderId);
    const message = convertPayloadToEntry(origin, {
      ...cases.admitPayload(origin, payload),
      isUrgent,
    });
    appendMessage(
      quote
        ? {
            ...message,
            quote: {
              messageId: quote.messageId,
              revision: findQuotedRevision(conversationId, quote),
            },
          }
        : message,
    );
  }

  function applyCorrection(
    origin: PayloadOrigin,
    corrected: MessageEntry,
  ): void {
    const { sentAt, position } = origin;
    storeCorrection(context, stores, { ...corrected, position }, sentAt);
    timelines.markApplied(origin, {
      caseId: corrected.caseId,
      index: timelines.getMessageIndex(corrected),
    });
  }

  /** Deleting a case's original card also deletes its shared copies, on devices that never had the original too. */
  function deleteCaseCopies(
    { conversationId, senderId }: PayloadOrigin,
    caseId: string,
  ): void {
    const record = cases.getCase({ conversationId, caseId });
    if (record && cases.canManageCase(record, senderId)) {
      cases.updateCase(record, { claimedTitle: null });
      requestCompaction();
      for (
        let card = cases.findCard(record);
        card;
        card = cases.findCard(record)
      ) {
        timelines.replaceMessage(
          createTombstone(
            card,
            senderId === record.authorId ? 'author' : 'admin',
          ),
        );
      }
    }
  }

  function applyAction(origin: PayloadOrigin, action: MessageAction): void {
    const { conversationId, senderId } = origin;
    const target = timelines.findMessage(
      conversationId,
      action.targetMessageId,
    );
    const changed =
      target &&
      applyMessageAction(target, action, {
        ...origin,
        isGroupAdmin: conversations.isGroupAdmin(conversationId, senderId),
      });
    if (changed && changed !== target) {
      if (action.kind === 'edit') {
        applyCorrection(origin, changed);
      } else {
        timelines.replaceMessage(changed);
      }
    }
    if (action.kind === 'delete') {
      deleteCaseCopies(origin, action.targetMessageId);
    }
  }

  /** After a deletion on this device only, a correction that can still be sent stays queued, because others have the original. */
  function discardObsoleteActions(tombstone: MessageEntry): void {
    outbox
      .listItemsOfMessage(tombstone)
      .filter(
        ({ payload, failure }) =>
          (failure !== null && failure !== 'no_response') ||
          (payload.kind === 'edit' && !isLocallyDeleted(tombstone.content)),
      )
      .forEach(outbox.removeItem);
  }

  timelines.onMessageChange(({ message }) => {
    if (message.content.kind === 'deleted') {
      discardObsoleteActions(message);
      requestCompaction();
    }
  });

  return {
    canSendUrgent,

    /** Call inside a transaction. A null `payload` failed decryption or validation, and becomes a placeholder. */
    applyPayload(
      origin: PayloadOrigin,
      payload: Payload | UnsupportedPayload | null,
    ): void {
      timelines.markApplied(origin, null);
      if (!payload || payload.kind === 'unsupported') {
        appendMessage(
          createMessageEntry(origin, payload ?? { kind: 'undecryptable' }),
        );
      } else if (isContentPayload(payload)) {
        applyContent(origin, payload);
      } else if (isMessageAction(payload)) {
        applyAction(origin, payload);
      } else {
        applyChatAction(origin, payload);
      }
    },
  };
}

export type PayloadApplier = ReturnType<typeof createPayloadApplier>;
