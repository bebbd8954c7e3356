import {
  type ContentPayload,
  type Envelope,
  isContentPayload,
  isMessageAction,
  type MessageAction,
  type Payload,
  type UnsupportedPayload,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createChatActionApplier } from '../../timeline/chatActionApplier';
import {
  convertPayloadToEntry,
  createPlaceholderEntry,
  getLatestRevision,
  getQuoteSnippet,
  isLocallyDeleted,
} from '../model/messageContent';
import type { MessageEntry, PayloadOrigin } from '../model/types';
import { hasFailedPermanently } from '../outbox/outbox';
import {
  type Actor,
  applyMessageAction,
  createTombstone,
} from '../payloads/coreDefinitions';
import type { LocalStores } from '../stores/messageStores';
import { settleItem } from './actionOutcome';
import { applyActionToErasedText } from './erasedText';
import { storeCorrection } from './storeCorrection';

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

  /** This device's number for a sender's revision. They differ when either device joined late or missed a correction. */
  function findLocalRevision(
    message: MessageEntry,
    { revision, textHash }: { revision?: number; textHash?: string },
  ): number | null {
    const latestRevision = getLatestRevision(message);
    if (!textHash) {
      return revision ?? latestRevision;
    }
    return (
      [
        revision ?? latestRevision,
        ...[...Array(latestRevision + 1).keys()].reverse(),
      ].find(
        candidate => timelines.hashRevision(message, candidate) === textHash,
      ) ?? null
    );
  }

  function findQuotedRevision(
    conversationId: string,
    quote: NonNullable<Envelope['quote']>,
  ): number | null {
    const original = timelines.findMessage(conversationId, quote.messageId);
    if (!original) {
      return null;
    }
    const revision = findLocalRevision(original, quote);
    return revision !== null &&
      getQuoteSnippet(original, revision) === quote.snippet
      ? revision
      : null;
  }

  /** A reaction to text that this device never had only withdraws the sender's earlier one. */
  function localizeReaction(
    target: MessageEntry,
    action: MessageAction,
  ): MessageAction {
    if (action.kind !== 'reaction') {
      return action;
    }
    const revision = findLocalRevision(target, action);
    return revision === null
      ? { ...action, emoji: null }
      : { ...action, revision };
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

  /** Someone who has deleted the original may still act on it, so its correction arrives as a new entry. */
  function applyToErasedText(
    origin: PayloadOrigin & Actor,
    tombstone: MessageEntry,
    action: MessageAction,
  ): void {
    const result = applyActionToErasedText(tombstone, action, origin);
    if (result && action.kind === 'delete') {
      timelines.replaceMessage({ ...tombstone, erasedText: undefined });
    } else if (result && action.kind === 'edit' && origin.senderId !== userId) {
      const corrected = { ...result, sentAt: origin.sentAt };
      appendMessage(corrected);
      applyCorrection(origin, corrected);
    }
  }

  function applyAction(origin: PayloadOrigin, action: MessageAction): void {
    const { conversationId, senderId } = origin;
    const target = timelines.findMessage(
      conversationId,
      action.targetMessageId,
    );
    const actor = {
      ...origin,
      isGroupAdmin: conversations.isGroupAdmin(conversationId, senderId),
    };
    if (target?.erasedText) {
      applyToErasedText(actor, target, action);
    }
    const changed =
      target &&
      applyMessageAction(target, localizeReaction(target, action), actor);
    if (changed && changed !== target) {
      if (action.kind === 'edit') {
        applyCorrection(origin, changed);
      } else {
        timelines.replaceMessage(changed);
      }
    }
    // The sender's receipts follow a correction, so one that is never displayed here must not be acknowledged.
    if (
      action.kind === 'edit' &&
      origin.position &&
      !timelines.findAffectedMessage(origin)
    ) {
      const { sequence } = origin.position;
      stores.ownWatermarks.addMissedRange(conversationId, [sequence, sequence]);
    }
    if (action.kind === 'delete') {
      deleteCaseCopies(origin, action.targetMessageId);
    }
  }

  /** After a deletion on this device only, a correction that can still be sent stays queued, because others have the original. */
  function discardObsoleteActions(tombstone: MessageEntry): void {
    for (const item of outbox.listItemsOfMessage(tombstone)) {
      if (hasFailedPermanently(item)) {
        outbox.removeItem(item);
      } else if (
        item.payload.kind === 'edit' &&
        !isLocallyDeleted(tombstone.content)
      ) {
        settleItem(context, stores, item);
      }
    }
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
        appendMessage(createPlaceholderEntry(origin, payload));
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
