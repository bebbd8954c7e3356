import type { ChatAction, ExpiryDays } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createId } from '../../infrastructure/runtime/createId';
import type { PayloadOrigin } from '../model/types';
import type { LocalStores } from '../stores/messageStores';

/**
 * Returns the function that discards a blocked peer's action on a direct conversation, and reports whether it did.
 * The peer's device has applied a discarded `set_expiry`, so unblocking restates this device's `expiryDays`.
 */
export function createBlockedPeerFilter(
  { store, crypto }: SessionContext,
  { contacts, conversations, chatSettings, outbox }: LocalStores,
) {
  /** By conversation id. */
  const discardedExpiryDays = store.openTable<ExpiryDays>(
    'discardedExpiryDays',
  );

  function restateExpiry(conversationId: string): void {
    const peerExpiryDays = discardedExpiryDays.get(conversationId);
    const expiryDays = chatSettings.getSettings(conversationId).expiryDays ?? 0;
    discardedExpiryDays.remove(conversationId);
    if (peerExpiryDays !== undefined && peerExpiryDays !== expiryDays) {
      outbox.addItem(
        outbox.createItem(
          { conversationId, messageId: createId(crypto) },
          { kind: 'set_expiry', expiryDays },
        ),
      );
    }
  }

  contacts.onBlockChange(({ userId, isBlocked }) => {
    const conversationId = conversations.directConversationIds.get(userId);
    // A block also ends with the peer's account, and then no contact remains.
    if (conversationId && !isBlocked && contacts.getContact(userId)) {
      restateExpiry(conversationId);
    }
  });

  return (
    { conversationId, senderId }: PayloadOrigin,
    action: ChatAction,
  ): boolean => {
    const isDiscarded =
      contacts.isBlocked(senderId) &&
      conversations.getConversation(conversationId).kind === 'direct';
    if (isDiscarded && action.kind === 'set_expiry') {
      discardedExpiryDays.set(conversationId, action.expiryDays);
    }
    return isDiscarded;
  };
}
