import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { ChatFilter } from '../../services/messaging/conversationList/chatList';
import { EmptyState, useTabBarInset } from '../../ui';
import { PendingConfirmationsNotice } from '../contacts/PendingConfirmationsNotice';
import { ArchiveRow } from './ArchiveRow';
import { ChatList, type ChatListProps } from './ChatList';
import { DemotionOffers } from './DemotionOffers';
import { useVisibleRowReport } from './useVisibleRowReport';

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
  /** Shown above a filtered list, because the user may never leave it. */
  notices: ReactElement;
  /** Shown above the unfiltered list. */
  overview: ReactNode;
}

export const FilteredChatList = memo(function FilteredChatList({
  filter,
  paddingTop,
  notices,
  overview,
  onScroll,
}: FilteredChatListProps) {
  const paddingBottom = useTabBarInset();
  const conversationIds = useLiveQuery(
    ({ chatList }) => chatList.listChatIds({ isArchived: false, filter }),
    [filter],
  );
  const listRef = useVisibleRowReport(
    conversationIds,
    paddingTop,
    paddingBottom,
  );
  return (
    <ChatList
      ref={listRef}
      conversationIds={conversationIds}
      ListHeaderComponent={
        filter === 'all' ? <ListHeader>{overview}</ListHeader> : notices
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
