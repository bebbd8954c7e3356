import type { MessagingServices } from '../session';

/** Messages to an unconfirmed recipient wait, so that restriction still allows writing. */
export function canWriteInChat(
  { composer }: MessagingServices,
  conversationId: string,
): boolean {
  const restriction = composer.getSendRestriction(conversationId);
  return restriction === null || restriction === 'recipient_unconfirmed';
}
