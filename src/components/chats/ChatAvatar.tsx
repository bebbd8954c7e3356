import Globe from 'lucide-react-native/icons/globe';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Avatar } from '../../ui';

const KIND_ICONS = {
  direct: undefined,
  group: UsersRound,
  community: Globe,
  notes: NotebookPen,
};

interface ChatAvatarProps {
  conversationId: string;
  size: number;
}

/** A direct conversation has its peer's avatar. A group has an icon, so that it is never mistaken for one person. */
export function ChatAvatar({ conversationId, size }: ChatAvatarProps) {
  const { id, name, kind } = useLiveQuery(
    ({ conversations, profiles }) => {
      const conversation = conversations.getConversation(conversationId);
      const { peerId } = conversation;
      return {
        id: peerId ?? conversationId,
        name: peerId ? profiles.getProfile(peerId)?.fullName : undefined,
        kind: conversation.isCommunity
          ? ('community' as const)
          : conversation.kind,
      };
    },
    [conversationId],
  );
  return <Avatar id={id} name={name} icon={KIND_ICONS[kind]} size={size} />;
}
