import { findMember } from '@wardline/protocol';
import {
  type ConversationStore,
  NOTES_CONVERSATION_ID,
} from './conversationStore';

/** False for a user who has left, was removed or is suspended. */
export function isActiveMember(
  conversations: ConversationStore,
  conversationId: string,
  userId: string,
): boolean {
  const chain = conversations.chains.get(conversationId);
  return chain
    ? !!findMember(chain, userId)
    : conversationId === NOTES_CONVERSATION_ID;
}

/** False once this device can receive no further message of the conversation. */
export function isConversationActive(
  conversations: ConversationStore,
  conversationId: string,
): boolean {
  return (
    conversationId === NOTES_CONVERSATION_ID ||
    (conversations.isMember(conversationId) &&
      !conversations.chains.get(conversationId)?.isClosed)
  );
}
