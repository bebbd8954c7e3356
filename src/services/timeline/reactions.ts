import { REACTION_EMOJIS, type ReactionEmoji } from '@wardline/protocol';
import type { MessagingServices } from '../session';
import type { MessageEntry } from './types';

/** Who chose each emoji, without blocked people and withdrawn reactions. */
export function groupReactions(
  { contacts }: MessagingServices,
  { reactions = {} }: MessageEntry,
) {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    userIds: Object.keys(reactions).filter(
      userId =>
        reactions[userId]?.emoji === emoji && !contacts.isBlocked(userId),
    ),
  })).filter(({ userIds }) => userIds.length > 0);
}

/** Sets the user's reaction, or withdraws it when it is `emoji` already. */
export function toggleReaction(
  { composer, userId }: MessagingServices,
  { conversationId, messageId, reactions }: MessageEntry,
  emoji: ReactionEmoji,
): void {
  composer.sendAction(conversationId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: reactions?.[userId]?.emoji === emoji ? null : emoji,
  });
}
