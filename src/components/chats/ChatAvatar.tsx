import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Avatar, type AvatarProps } from '../../ui';

interface ChatAvatarProps {
  conversationId: string;
  size: number;
}

/** A direct conversation has its peer's avatar. */
export function ChatAvatar({ conversationId, size }: ChatAvatarProps) {
  const avatarProps = useLiveQuery(
    ({ conversations, names, profiles }): AvatarProps => {
      const { kind, peerId, isCommunity } =
        conversations.getConversation(conversationId);
      if (kind === 'group') {
        return {
          id: conversationId,
          name: names.getConversationTitle(conversationId),
          kind: isCommunity ? 'community' : 'group',
        };
      }
      return {
        id: peerId ?? conversationId,
        name: peerId ? profiles.getProfile(peerId)?.fullName : undefined,
        kind: kind === 'notes' ? 'notes' : 'person',
      };
    },
    [conversationId],
  );
  return <Avatar {...avatarProps} size={size} />;
}
