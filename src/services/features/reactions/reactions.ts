import { REACTION_EMOJIS, type ReactionEmoji } from '@wardline/protocol';
import { getLatestRevision } from '../../messaging/model/messageContent';
import type { MessageEntry } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export function getReaction(
  message: MessageEntry,
  userId: string,
  revision = getLatestRevision(message),
): ReactionEmoji | null {
  const reaction = message.reactions?.[userId];
  return reaction?.revision === revision ? reaction.emoji : null;
}

/** The senders of each emoji for `revision`, without blocked users and withdrawn reactions. */
export function groupReactions(
  { contacts }: Pick<MessagingServices, 'contacts'>,
  message: MessageEntry,
  revision = getLatestRevision(message),
) {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    userIds: Object.keys(message.reactions ?? {}).filter(
      userId =>
        getReaction(message, userId, revision) === emoji &&
        !contacts.isBlocked(userId),
    ),
  })).filter(({ userIds }) => userIds.length > 0);
}

/** Sets the user's reaction, or withdraws it when it is `emoji` already. */
export function toggleReaction(
  { composer, userId }: Pick<MessagingServices, 'composer' | 'userId'>,
  message: MessageEntry,
  emoji: ReactionEmoji,
): void {
  composer.sendAction(message.conversationId, {
    kind: 'reaction',
    targetMessageId: message.messageId,
    revision: getLatestRevision(message),
    emoji: getReaction(message, userId) === emoji ? null : emoji,
  });
}
