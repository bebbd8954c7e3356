import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactNode } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { ChatFilter } from '../../services/messaging/conversationList/chatList';
import { EmptyState, useTabBarInset } from '../../ui';
import { PendingConfirmationsNotice } from '../contacts/PendingConfirmationsNotice';
import { ArchiveRow } from './ArchiveRow';
import { ChatList, type ChatListProps } from './ChatList';
import { DemotionOffers } from './DemotionOffers';

const EMPTY_ICONS = { all: Archive, unread: CheckCheck, groups: UsersRound };

function ListHeader({ children }: { children: ReactNode }) {
  return (
    <>
      <PendingConfirmationsNotice isCompact />
      <DemotionOffers />
      {children}
      <ArchiveRow />
    </>
  );
}

interface FilteredChatListProps extends Pick<ChatListProps, 'onScroll'> {
  filter: ChatFilter;
  paddingTop: number;
  /** Shown above the unfiltered list. */
  overview: ReactNode;
}

export const FilteredChatList = memo(function FilteredChatList({
  filter,
  paddingTop,
  overview,
  onScroll,
}: FilteredChatListProps) {
  const paddingBottom = useTabBarInset();
  const conversationIds = useLiveQuery(
    ({ chatList }) => chatList.listChatIds({ isArchived: false, filter }),
    [filter],
  );
  return (
    <ChatList
      conversationIds={conversationIds}
      ListHeaderComponent={
        filter === 'all' ? <ListHeader>{overview}</ListHeader> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          {...t(`chatList.emptyStates.${filter}`, { returnObjects: true })}
        />
      }
      contentContainerStyle={{ paddingTop, paddingBottom }}
      onScroll={onScroll}
    />
  );
});
