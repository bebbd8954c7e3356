import type { MessagingServices } from '../../../bootstrap/createSession';
import { NOTES_CONVERSATION_ID } from '../conversations/conversationStore';
import {
  canWriteInChat,
  getReadOnlyReason,
} from '../conversations/sendRestriction';
import { reportDroppedAction } from '../inbox/actionOutcome';
import { isLocallyDeleted } from '../model/messageContent';
import type { MessageEntry, MessageRef } from '../model/types';
import { isAwaitingUpload, isShownOnBubble } from '../outbox/outbox';
import { createTombstone } from '../payloads/coreDefinitions';

export type DeletionScope = 'everyone' | 'device';

/** A bubble that shows an unsent message, correction or deletion cannot be hidden, because its failure would be too. */
export function listDeletionScopes(
  { composer, outbox }: MessagingServices,
  message: MessageEntry,
): DeletionScope[] {
  const { conversationId, content } = message;
  const canSend = !getReadOnlyReason(
    composer.getSendRestriction(conversationId),
  );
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
    !(canSend && outbox.listItemsOfMessage(message).some(isShownOnBubble))
  ) {
    scopes.push('device');
  }
  return scopes;
}

/**
 * Erases this device's copy at once, also offline. Unsent text is never sent. The deletion is sent regardless,
 * because the server may have stored an unconfirmed attempt.
 */
export function deleteForEveryone(
  {
    store,
    outbox,
    composer,
    timelines,
    userId,
    requestCompaction,
  }: MessagingServices,
  ref: MessageRef,
): void {
  store.runTransaction(() => {
    outbox.listItemsOfMessage(ref).forEach(outbox.removeItem);
    const message = timelines.findMessage(ref.conversationId, ref.messageId);
    if (message) {
      timelines.replaceMessage(
        createTombstone(
          message,
          message.senderId === userId ? 'author' : 'admin',
        ),
      );
    }
    composer.sendAction(ref.conversationId, {
      kind: 'delete',
      targetMessageId: ref.messageId,
    });
    requestCompaction();
  });
}

/** Deletes a message that was unsent when the user chose to. Returns false if it has been sent since. */
export function withdrawMessage(
  services: MessagingServices,
  ref: MessageRef,
): boolean {
  const { store, outbox, composer } = services;
  const item = outbox.getItem(ref);
  store.runTransaction(() => {
    if (
      item &&
      (isAwaitingUpload(item) || !canWriteInChat(services, ref.conversationId))
    ) {
      return composer.deleteForMe(ref);
    }
    deleteForEveryone(services, ref);
    if (!item) {
      reportDroppedAction(
        services,
        services,
        ref,
        'cancel_send',
        'already_sent',
      );
    }
  });
  return !!item;
}
