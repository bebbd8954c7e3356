import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ChatFlag } from '../../services/messaging/conversationList/chatList';
import type { IconComponent, SheetAction } from '../../ui';

export type ChatRowAction = SheetAction & { icon: IconComponent };

/** What the user can do to a conversation's row. The row's sheet and Chat info offer the same. */
export function useChatActions(conversationId: string): ChatRowAction[] {
  const { chatList } = useSession();
  const { isPinned, isArchived, isUnread } = useLiveQuery(
    () => ({
      isPinned: chatList.hasFlag(conversationId, 'pinned'),
      isArchived: chatList.hasFlag(conversationId, 'archived'),
      isUnread: chatList.listUnreadChatIds().includes(conversationId),
    }),
    [chatList, conversationId],
  );
  const setFlag = (flag: ChatFlag, isSet: boolean) =>
    saveOrShowError(() => chatList.setFlag(conversationId, flag, isSet));

  return [
    {
      label: isPinned ? t('chatList.unpin') : t('chatList.pin'),
      icon: isPinned ? PinOff : Pin,
      iconColor: 'violet',
      onPress: () => setFlag('pinned', !isPinned),
    },
    {
      label: isUnread ? t('chatList.markRead') : t('chatList.markUnread'),
      icon: isUnread ? CheckCheck : MessageSquareDot,
      iconColor: 'blue',
      onPress: () =>
        isUnread
          ? saveOrShowError(() => chatList.clearUnreadBadge(conversationId))
          : setFlag('markedUnread', true),
    },
    {
      label: isArchived ? t('chatList.unarchive') : t('chatList.archive'),
      icon: isArchived ? ArchiveRestore : Archive,
      iconColor: 'teal',
      onPress: () => setFlag('archived', !isArchived),
    },
  ];
}
