import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useSession } from '../../hooks/useServices';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import {
  filterLibraryEntries,
  type LibraryFilter,
  listLibraryTags,
} from '../../services/features/cases/caseLibrary';
import { RECENT_CASE_COUNT } from '../../services/features/cases/caseStore';
import { getTimelineId } from '../../services/messaging/model/refs';
import {
  Chip,
  ChipRow,
  EmptyState,
  LoadingState,
  useTabBarInset,
  VirtualList,
} from '../../ui';
import { CaseLibraryHeader } from './CaseLibraryHeader';
import { CaseLibraryRow } from './CaseLibraryRow';
import { useLibraryEntries } from './useLibraryEntries';

/** Rarer and older tags are found by searching. */
const MAX_TAG_CHIP_COUNT = 20;

interface CaseLibraryProps extends Pick<LibraryFilter, 'query'> {
  /** Other sources of cases. They follow the list, or precede its empty state. */
  children: ReactNode;
}

export function CaseLibrary({ query = '', children }: CaseLibraryProps) {
  const { userId } = useSession();
  const paddingBottom = useTabBarInset();
  const startOfTodayMs = useStartOfToday();
  const [status, setStatus] = useState<LibraryFilter['status']>(null);
  const [selectedTag, setSelectedTag] = useState<string | null>(null);
  const [conversationId, setConversationId] = useState<string | null>(null);
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const { entries, loadedScope, isLoading } = useLibraryEntries(
    hasReachedEnd || query || status || selectedTag || conversationId || ownerId
      ? 'all'
      : 'recent',
  );
  // Chips for the first cases alone would change order a moment later.
  const tags = useMemo(
    () =>
      loadedScope === 'first'
        ? []
        : listLibraryTags(entries.slice(0, RECENT_CASE_COUNT)).slice(
            0,
            MAX_TAG_CHIP_COUNT,
          ),
    [entries, loadedScope],
  );
  // A tag whose chip is not rendered could not be deselected.
  const tag = tags.find(other => other === selectedTag);
  const matches = useMemo(
    () =>
      filterLibraryEntries(entries, {
        query,
        status,
        tag,
        conversationId,
        ownerId,
      }),
    [conversationId, entries, ownerId, query, status, tag],
  );

  return (
    <>
      {entries.length > 0 && (
        <ChipRow label={t('cases.library.filters')} role="group">
          <Chip
            role="checkbox"
            label={t('cases.library.mine')}
            isSelected={ownerId !== null}
            onPress={() => setOwnerId(ownerId ? null : userId)}
          />
          {(['open', 'resolved'] as const).map(option => (
            <Chip
              key={option}
              role="checkbox"
              label={t(`cases.statuses.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option === status ? null : option)}
            />
          ))}
          {tags.map(option => (
            <Chip
              key={option}
              role="checkbox"
              label={t('cases.library.tag', { tag: option })}
              isSelected={option === tag}
              onPress={() => setSelectedTag(option === tag ? null : option)}
            />
          ))}
        </ChipRow>
      )}
      <VirtualList
        data={matches}
        keyExtractor={getTimelineId}
        renderItem={({ item }) => (
          <CaseLibraryRow
            conversationId={item.conversationId}
            caseId={item.caseId}
            startOfTodayMs={startOfTodayMs}
          />
        )}
        ListHeaderComponent={
          <>
            <CaseLibraryHeader
              conversationId={conversationId}
              onSelect={setConversationId}
            />
            {matches.length === 0 && !isLoading && children}
          </>
        }
        ListFooterComponent={<>{matches.length > 0 && children}</>}
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : entries.length > 0 ? (
            <EmptyState
              icon={Search}
              title={t('cases.library.noMatchTitle')}
              body={t('cases.library.noMatchBody')}
            />
          ) : (
            <EmptyState
              icon={ClipboardList}
              title={t('cases.library.emptyTitle')}
              body={t('cases.library.emptyBody')}
            />
          )
        }
        onEndReached={() => !isLoading && setHasReachedEnd(true)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}
