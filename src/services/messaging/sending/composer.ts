import {
  type ChatAction,
  type ContentPayload,
  type Envelope,
  isContentPayload,
  type MessageAction,
  parseInput,
  type Payload,
  payloadSchema,
  trimInput,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createId } from '../../infrastructure/runtime/createId';
import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import { getSendRestriction } from '../conversations/sendRestriction';
import type { Draft } from '../drafts/drafts';
import type { ConversationServices } from '../log/conversationLog';
import type { MessageEntry, MessageRef, TimelineRef } from '../model/types';
import { completePayload } from '../outbox/completePayload';
import { canApplyAction, createTombstone } from '../payloads/coreDefinitions';

type WithoutEnvelope<Variant> = Variant extends unknown
  ? Omit<Variant, keyof Envelope>
  : never;
export type OutgoingContent = WithoutEnvelope<ContentPayload>;

export interface SendOptions extends Partial<Omit<Draft, 'text'>> {
  /** For a caller that has stored photos under the id before it sends. */
  readonly messageId?: string;
  /** For a copy of an earlier message. */
  readonly writtenAt?: number;
  /** Runs in the transaction that queues the message, for example to clear the draft. */
  readonly onQueue?: () => void;
}

/**
 * Turns user actions into outbox items. Every call is synchronous and works offline. It throws, and changes
 * nothing, when the payload is invalid (a `ProtocolError` that names the field) or the disk is full.
 */
export function createComposer(
  context: SessionContext,
  services: ConversationServices,
) {
  const { store, crypto, userId, appStore, requestCompaction } = context;
  const {
    outbox,
    conversations,
    timelines,
    cases,
    chatSettings,
    chatActivity,
    payloadApplier,
    logApplier,
  } = services;

  function enqueuePayload(
    conversationId: string,
    input: Payload,
    messageId = createId(crypto),
  ): string {
    const payload = parseInput(
      payloadSchema,
      'text' in input ? { ...input, text: trimInput(input.text) } : input,
    );
    store.runTransaction(() => {
      const item = outbox.createItem({ conversationId, messageId }, payload);
      if (conversationId === NOTES_CONVERSATION_ID) {
        return payloadApplier.applyPayload(
          outbox.getPendingOrigin(item),
          completePayload(services, conversationId, payload),
        );
      }
      outbox.addItem(item);
      if (isContentPayload(payload)) {
        chatActivity.recordActivity(
          { conversationId, caseId: payload.thread?.caseId ?? null },
          item.createdAt,
        );
      }
    });
    return messageId;
  }

  /** Applies the personal default before the user's first message in a chat where nobody has chosen a period. */
  function applyDefaultExpiry(conversationId: string): void {
    const { defaultExpiryDays } = appStore.getState().preferences;
    const isNewChat =
      !outbox.hasEverSent(conversationId) &&
      chatSettings.getSettings(conversationId).expiryDays === null;
    if (
      defaultExpiryDays > 0 &&
      isNewChat &&
      conversations.canManageChat(conversationId, userId)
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
    const envelope: Envelope = {
      ...(quote && { quote: { ...quote, snippet: '' } }),
      // A case that is not stored yet is this user's own, still in the outbox.
      ...(caseId && {
        thread: {
          caseId,
          authorId:
            cases.getCase({ conversationId, caseId })?.authorId ?? userId,
          title: '',
        },
      }),
      ...(isUrgent && { isUrgent }),
      ...(mentionedUserIds.length > 0 && { mentionedUserIds }),
      ...(writtenAt !== undefined && { writtenAt }),
    };
    return store.runTransaction(() => {
      options.onQueue?.();
      // A group takes only its creator's default, when it is created.
      if (conversations.getConversation(conversationId).kind === 'direct') {
        applyDefaultExpiry(conversationId);
      }
      return enqueuePayload(
        conversationId,
        { ...content, ...envelope },
        options.messageId,
      );
    });
  }

  logApplier.onControlEventApplied(
    ({ event: { conversationId, authorId, action } }) => {
      const admittedMembers =
        action.type === 'add_members'
          ? action.members
          : action.type === 'approve_member'
            ? [action]
            : [];
      const { expiryDays, isUrgencyRestricted, pinnedMessageIds } =
        chatSettings.getSettings(conversationId);
      if (
        authorId === userId &&
        admittedMembers.length > 0 &&
        (expiryDays !== null ||
          isUrgencyRestricted ||
          pinnedMessageIds.length > 0)
      ) {
        const recipientIds = admittedMembers.map(member => member.userId);
        enqueuePayload(conversationId, {
          kind: 'shared_state',
          recipientIds,
          expiryDays: expiryDays ?? 0,
          isUrgencyRestricted,
          pinnedMessages: [],
        });
      }
    },
  );

  return {
    /** Returns the message id. */
    sendContent,
    sendText: (timeline: TimelineRef, text: string, options?: SendOptions) =>
      sendContent(timeline, { kind: 'text', text }, options),
    sendAction: (
      conversationId: string,
      action: MessageAction | Exclude<ChatAction, { kind: 'shared_state' }>,
    ) => enqueuePayload(conversationId, action),
    applyDefaultExpiry,
    getSendRestriction: (conversationId: string) =>
      getSendRestriction(context, services, conversationId),
    canSendUrgent: (conversationId: string) =>
      conversationId !== NOTES_CONVERSATION_ID &&
      payloadApplier.canSendUrgent(conversationId, userId),
    canApplyAction: (message: MessageEntry, kind: MessageAction['kind']) =>
      canApplyAction(message, kind, {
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

    /** Removes a failed message, or a failed correction or deletion of it, from the outbox. */
    discardFailedItems(ref: MessageRef): void {
      store.runTransaction(() => {
        const hasMessageFailed = !!outbox.getItem(ref)?.failure;
        const message = timelines.findMessage(
          ref.conversationId,
          ref.messageId,
        );
        const items = outbox
          .listItemsOfMessage(ref)
          .filter(item => hasMessageFailed || item.failure);
        items.forEach(outbox.removeItem);
        // Others still have the message, so this device must not show "Message deleted".
        if (message && items.some(({ payload }) => payload.kind === 'delete')) {
          timelines.replaceMessage(createTombstone(message, 'local'));
        }
        requestCompaction();
      });
    },

    /** An unsent message is removed from the outbox. A queued deletion for everyone is still sent. */
    deleteForMe(ref: MessageRef): void {
      store.runTransaction(() => {
        const message = timelines.findMessage(
          ref.conversationId,
          ref.messageId,
        );
        outbox
          .listItemsOfMessage(ref)
          .filter(
            ({ payload }) =>
              isContentPayload(payload) || payload.kind === 'edit',
          )
          .forEach(outbox.removeItem);
        if (message) {
          timelines.replaceMessage(createTombstone(message, 'local'));
        }
        requestCompaction();
      });
    },
  };
}

export type Composer = ReturnType<typeof createComposer>;
