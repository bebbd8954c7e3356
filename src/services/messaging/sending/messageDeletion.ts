import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import { canWriteInConversation } from '../conversations/sendRestriction';
import { reportDroppedAction } from '../inbox/actionOutcome';
import { isLocallyDeleted } from '../model/messageContent';
import type { DeletionReason, MessageEntry, MessageRef } from '../model/types';
import {
  isRevisionPayload,
  isShownOnBubble,
  type OutboxItem,
} from '../outbox/outboxItem';
import type { MessageStores } from '../stores/messageStores';
import type { Composer } from './composer';

export type DeletionScope = 'everyone' | 'device';

type MessageDeletionDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'getSessionPhase'
  | 'outbox'
  | 'payloads'
  | 'pinnedKeys'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

export function createMessageDeletion(
  services: MessageDeletionDependencies,
  composer: Composer,
) {
  const { store, userId, payloads, timelines, outbox } = services;

  /** Does nothing for a message that is not stored. */
  function eraseMessage(
    ref: MessageRef,
    getReason: (message: MessageEntry) => DeletionReason,
  ): void {
    const message = timelines.findMessage(ref.conversationId, ref.messageId);
    if (message) {
      timelines.replaceMessage(
        payloads.createTombstone(message, getReason(message)),
      );
    }
  }

  function eraseItems(
    ref: MessageRef,
    isErased: (item: OutboxItem) => unknown,
  ): OutboxItem[] {
    const items = outbox.listItemsOfMessage(ref).filter(isErased);
    items.forEach(outbox.removeItem);
    store.requestCompaction();
    return items;
  }

  /** An unsent message is removed from the outbox. A queued deletion for everyone is still sent. */
  function deleteForMe(ref: MessageRef): void {
    store.runTransaction(() => {
      eraseItems(ref, ({ payload }) => isRevisionPayload(payload));
      eraseMessage(ref, () => 'local');
    });
  }

  /**
   * Erases this device's copy at once, also offline. Unsent text is never sent. The deletion is sent regardless,
   * because the server may have stored an unconfirmed attempt.
   */
  function deleteForEveryone(ref: MessageRef): void {
    store.runTransaction(() => {
      eraseItems(ref, () => true);
      eraseMessage(ref, ({ senderId }) =>
        senderId === userId ? 'author' : 'admin',
      );
      composer.sendAction(ref.conversationId, {
        kind: 'delete',
        targetMessageId: ref.messageId,
      });
    });
  }

  return {
    deleteForMe,
    deleteForEveryone,

    /** A bubble that shows an unsent message, correction or deletion cannot be hidden, because its failure would be too. */
    listDeletionScopes(message: MessageEntry): DeletionScope[] {
      const { conversationId, content } = message;
      const canSend = canWriteInConversation(services, conversationId);
      const scopes: DeletionScope[] = [];
      if (
        canSend &&
        conversationId !== NOTES_CONVERSATION_ID &&
        composer.canApplyAction(message, 'delete')
      ) {
        scopes.push('everyone');
      }
      if (
        !isLocallyDeleted(content) &&
        !(canSend && payloads.isInUse(message)) &&
        !(canSend && outbox.listItemsOfMessage(message).some(isShownOnBubble))
      ) {
        scopes.push('device');
      }
      return scopes;
    },

    /** Removes a failed message, or a failed correction or deletion of it, from the outbox. */
    discardFailedItems(ref: MessageRef): void {
      store.runTransaction(() => {
        const hasMessageFailed = !!outbox.getItem(ref)?.failure;
        const items = eraseItems(ref, item => hasMessageFailed || item.failure);
        // Others still have the message, so this device must not show "Message deleted".
        if (items.some(({ payload }) => payload.kind === 'delete')) {
          eraseMessage(ref, () => 'local');
        }
      });
    },

    /** Deletes a message that was unsent when the user chose to. Returns false if it has been sent since. */
    withdrawMessage(ref: MessageRef): boolean {
      const item = outbox.getItem(ref);
      store.runTransaction(() => {
        if (
          item &&
          (outbox.isAwaitingUpload(item) ||
            !canWriteInConversation(services, ref.conversationId))
        ) {
          return deleteForMe(ref);
        }
        deleteForEveryone(ref);
        if (!item) {
          reportDroppedAction(services, ref, 'cancel_send', 'already_sent');
        }
      });
      return !!item;
    },
  };
}

export type MessageDeletion = ReturnType<typeof createMessageDeletion>;
