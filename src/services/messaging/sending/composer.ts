import {
  clearPatientReferences,
  type ConversationActionDraft,
  type DraftEnvelope,
  isContentPayload,
  type MessageAction,
  type MessageActionDraft,
  parsePayloadDraft,
  type PayloadDraft,
  trimInput,
} from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import { getSendRestriction } from '../conversations/sendRestriction';
import { isPostingRestricted } from '../inbox/postingRestriction';
import type { LogServices } from '../log/logServices';
import type { MessageEntry, MessageRef, TimelineRef } from '../model/types';
import { completePayload } from '../outbox/completePayload';
import type { OutgoingContent } from '../payloads/payloadDefinition';

/** The revision is the one that was on screen when the user chose Reply. */
export interface QuoteRef {
  readonly messageId: string;
  readonly revision: number;
}

export interface SendOptions extends Pick<
  DraftEnvelope,
  'forwardedFrom' | 'isUrgent' | 'mentionedUserIds' | 'writtenAt'
> {
  readonly quote?: QuoteRef | null;
  /** For a caller that has stored attachments under the id before it sends. */
  readonly messageId?: string;
  /** Runs in the transaction that queues the message, for example to clear the draft. */
  readonly onQueue?: (messageId: string) => void;
  /** Runs last in the same transaction, to queue the messages that must follow this one. */
  readonly onDidQueue?: (messageId: string) => void;
}

type ComposerDependencies = Pick<
  LogServices,
  | 'appStore'
  | 'conversationActivity'
  | 'conversationSettings'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'gaps'
  | 'getSessionPhase'
  | 'getPolicy'
  | 'outbox'
  | 'payloadApplier'
  | 'payloads'
  | 'pinnedKeys'
  | 'store'
  | 'timelines'
  | 'userId'
>;

/**
 * Turns user actions into outbox items. Every call is synchronous and works offline. It throws, and changes
 * nothing, when the payload is invalid (a `ProtocolError` that names the field) or the disk is full.
 */
export function createComposer(services: ComposerDependencies) {
  const { store, crypto, userId, appStore, payloads, outbox } = services;
  const {
    conversations,
    conversationSettings,
    conversationActivity,
    payloadApplier,
  } = services;

  function enqueuePayload(
    conversationId: string,
    input: PayloadDraft,
    messageId = createId(crypto),
  ): string {
    const text =
      input.kind === 'edit' ? null : payloads.getCorrectableText(input);
    const payload = parsePayloadDraft({
      ...(text === null
        ? input
        : payloads.replaceCorrectableText(input, trimInput(text))),
      ...(input.kind === 'edit' && { text: trimInput(input.text) }),
    });
    store.runTransaction(() => {
      const item = outbox.createItem(
        { conversationId, messageId },
        conversations.isCommunity(conversationId)
          ? clearPatientReferences(payload)
          : payload,
      );
      if (conversationId === NOTES_CONVERSATION_ID) {
        return payloadApplier.applyPayload(
          outbox.getPendingOrigin(item),
          completePayload(services, item),
        );
      }
      outbox.addItem(item);
      if (isContentPayload(payload)) {
        conversationActivity.recordActivity(
          { conversationId, caseId: payload.thread?.caseId ?? null },
          item.createdAt,
        );
      }
    });
    return messageId;
  }

  /**
   * Applies the personal default before the user's first message in a conversation where no member has set
   * `expiryDays`.
   */
  function applyDefaultExpiry(conversationId: string): void {
    const { defaultExpiryDays } = appStore.getState().preferences;
    const isNewConversation =
      !outbox.hasEverSent(conversationId) &&
      conversationSettings.getSettings(conversationId).expiryDays === null;
    if (
      defaultExpiryDays > 0 &&
      isNewConversation &&
      conversations.canManageConversation(conversationId, userId)
    ) {
      enqueuePayload(conversationId, {
        kind: 'set_expiry',
        expiryDays: defaultExpiryDays,
      });
    }
  }

  function sendContent(
    { conversationId, caseId }: TimelineRef,
    content: OutgoingContent,
    options: SendOptions = {},
  ): string {
    const { quote, isUrgent, mentionedUserIds = [], writtenAt } = options;
    const { forwardedFrom, messageId = createId(crypto) } = options;
    const envelope: DraftEnvelope = {
      ...(forwardedFrom && { forwardedFrom }),
      ...(quote && { quote }),
      ...(caseId && { thread: { caseId } }),
      ...(isUrgent && { isUrgent }),
      ...(mentionedUserIds.length > 0 && { mentionedUserIds }),
      ...(writtenAt !== undefined && { writtenAt }),
    };
    return store.runTransaction(() => {
      options.onQueue?.(messageId);
      // A group takes only its creator's default, when it is created.
      if (conversations.getConversation(conversationId).kind === 'direct') {
        applyDefaultExpiry(conversationId);
      }
      enqueuePayload(conversationId, { ...content, ...envelope }, messageId);
      options.onDidQueue?.(messageId);
      return messageId;
    });
  }

  return {
    /** Returns the message id. */
    sendContent,
    sendText: (timeline: TimelineRef, text: string, options?: SendOptions) =>
      sendContent(timeline, { kind: 'text', text }, options),
    sendAction: (
      conversationId: string,
      action: MessageActionDraft | ConversationActionDraft,
    ) => enqueuePayload(conversationId, action),
    applyDefaultExpiry,
    getSendRestriction: (conversationId: string) =>
      getSendRestriction(services, conversationId),
    /** As `getSendRestriction`, which covers actions, plus what restricts only new messages. */
    getContentRestriction: (conversationId: string) =>
      getSendRestriction(services, conversationId) ??
      (isPostingRestricted(services, conversationId, userId)
        ? ('announcements_only' as const)
        : null),
    canApplyAction: (message: MessageEntry, kind: MessageAction['kind']) =>
      // The members that have the original would ignore the `edit` of an excerpt.
      !(kind === 'edit' && message.excerptOf) &&
      payloads.canApplyAction(message, kind, {
        senderId: userId,
        isGroupAdmin: conversations.isGroupAdmin(
          message.conversationId,
          userId,
        ),
      }),

    /** Queues a failed message, or a failed correction or deletion of it, again under the same id. */
    retryMessage(ref: MessageRef): void {
      outbox
        .listItemsOfMessage(ref)
        .forEach(item =>
          outbox.updateItem(item, { failure: null, attemptCount: 0 }),
        );
    },
  };
}

export type Composer = ReturnType<typeof createComposer>;
