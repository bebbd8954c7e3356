import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { getMessageKey } from '../../services/messaging/model/refs';
import type { MessageEntry } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import {
  AppText,
  EmptyState,
  Notice,
  SectionLabel,
  useAnnouncement,
} from '../../ui';
import {
  type ChatResult,
  ChatResultRow,
  MessageResultRow,
} from './SearchResultRows';
import type { MessageSearchState } from './useMessageSearch';

/** About one screen, which is rendered in time slices with the results. */
const INITIAL_ROW_COUNT = 8;
/** Rows beyond the screen that one task mounts. */
const BATCH_ROW_COUNT = 3;
/** In screen heights. Each keystroke renders every mounted row again, so few are mounted beyond the screen. */
const WINDOW_SIZE = 2;

export type SearchResult = ChatResult | MessageEntry;
type ResultItem =
  SearchResult | { readonly type: 'heading'; readonly title: string };

interface SearchResultsProps {
  search: MessageSearchState;
  /** Undefined in a search within one conversation. */
  chatResults?: readonly ChatResult[];
  paddingBottom?: number;
  onSelect: (result: SearchResult) => void;
}

function createSection(
  title: string,
  results: readonly SearchResult[],
): ResultItem[] {
  return results.length > 0 ? [{ type: 'heading', title }, ...results] : [];
}

function getItemKey(item: ResultItem): string {
  switch (item.type) {
    case 'heading':
      return item.title;
    case 'chat':
      return item.conversationId;
    case 'message':
      return getMessageKey(item);
  }
}

/** Not a `VirtualList`, which renders its rows from a layout effect, in one task, and so would delay the next keystroke. */
export function SearchResults({
  search: { terms, results, status, loadNextPage },
  chatResults,
  paddingBottom = 0,
  onSelect,
}: SearchResultsProps) {
  const listRef = useRef<FlatList<ResultItem>>(null);
  const startOfTodayMs = useStartOfToday();
  const hasQuery = terms.length > 0;
  const isComplete = status === 'complete';
  const messageCountText = t(
    isComplete ? 'search.messageCount' : 'search.partialMessageCount',
    { count: results.length },
  );
  useAnnouncement(hasQuery && isComplete ? messageCountText : undefined);
  const items = hasQuery
    ? [
        ...createSection(t('search.chats'), chatResults ?? []),
        ...createSection(messageCountText, results),
      ]
    : [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  function renderItem({ item }: { item: ResultItem }) {
    switch (item.type) {
      case 'heading':
        return <SectionLabel inset="list">{item.title}</SectionLabel>;
      case 'chat':
        return <ChatResultRow result={item} terms={terms} onPress={onSelect} />;
      case 'message':
        return (
          <MessageResultRow
            result={item}
            terms={terms}
            showsChat={!!chatResults}
            startOfTodayMs={startOfTodayMs}
            onPress={onSelect}
          />
        );
    }
  }

  function renderFooter() {
    if (!hasQuery) {
      return (
        <EmptyState
          icon={Search}
          title={t('search.promptTitle')}
          body={t('search.promptBody')}
        />
      );
    }
    if (status === 'failed') {
      return (
        <Notice
          tone="warning"
          text={t('search.failed')}
          style={styles.footer}
        />
      );
    }
    if (!isComplete) {
      return (
        <AppText
          variant="secondary"
          tone="secondary"
          align="center"
          style={styles.footer}
        >
          {t('search.searching')}
        </AppText>
      );
    }
    return items.length === 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('search.noMatchTitle')}
        body={t('search.noMatchBody')}
      />
    ) : undefined;
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      updateCellsBatchingPeriod={0}
      windowSize={WINDOW_SIZE}
      onEndReached={loadNextPage}
      ListFooterComponent={renderFooter()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      testID="search-results"
    />
  );
}

const styles = StyleSheet.create({ footer: { margin: spacing.lg } });
