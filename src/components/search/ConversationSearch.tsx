import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import {
  AppText,
  Button,
  Chip,
  CompactTextScope,
  IconButton,
  SearchField,
  useAndroidBack,
} from '../../ui';
import { UnreadThreadsBar } from '../cases/UnreadThreadsBar';
import { type SearchResult, SearchResults } from './SearchResults';
import { useMessageSearch } from './useMessageSearch';

/** In `results` the list of results replaces the conversation. In `message` the conversation shows one of them. */
export type SearchMode = 'closed' | 'results' | 'message';

interface ConversationSearchProps {
  conversationId: string;
  mode: SearchMode;
  onModeChange: (mode: SearchMode) => void;
  onShowMessage: (
    message: MessageEntry,
    searchTerms: readonly string[],
  ) => void;
}

/** Replaces the conversation's header while the user searches the conversation and its case threads. */
export function ConversationSearch({
  conversationId,
  mode,
  onModeChange,
  onShowMessage,
}: ConversationSearchProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [shownMessageId, setShownMessageId] = useState<string>();
  const search = useMessageSearch(useDeferredValue(query), conversationId);
  const { results, status } = search;
  const unreadCount = useLiveQuery(
    ({ chatList }) => chatList.getChatSummary(conversationId).unreadCount,
    [conversationId],
  );
  const shownIndex = results.findIndex(
    ({ messageId }) => messageId === shownMessageId,
  );
  const olderResult = results[shownIndex + 1];
  const newerResult = results[shownIndex - 1];
  const closeSearch = () => onModeChange('closed');
  const showResults = () => onModeChange('results');
  useAndroidBack(useIsFocused(), closeSearch);

  function showResult(result: SearchResult | undefined): void {
    if (result?.type !== 'message') {
      return;
    }
    if (result.messageId === results.at(-1)?.messageId) {
      search.loadNextPage();
    }
    Keyboard.dismiss();
    setShownMessageId(result.messageId);
    onModeChange('message');
    onShowMessage(result, search.terms);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.fieldLine}>
          <SearchField
            label={t('search.searchChat')}
            value={query}
            onChangeText={text => {
              setQuery(text);
              showResults();
            }}
            autoFocus
            style={styles.fill}
          />
          <CompactTextScope>
            <Button
              variant="text"
              label={t('common.done')}
              onPress={closeSearch}
            />
          </CompactTextScope>
        </View>
        {mode === 'results' && unreadCount > 0 && (
          <View style={styles.unreadLine} aria-live="polite">
            <Chip
              role="button"
              isSelected
              icon={MessageCircle}
              label={t('chats.unreadCount', { count: unreadCount })}
              onPress={closeSearch}
            />
          </View>
        )}
        {mode === 'message' && (
          <View style={styles.stepper}>
            <IconButton
              icon={List}
              label={t('search.showResults')}
              onPress={showResults}
            />
            <AppText
              variant="secondary"
              weight="600"
              aria-live="polite"
              hasTabularNumerals
              style={styles.fill}
            >
              {shownIndex === -1
                ? t(
                    status === 'complete'
                      ? 'search.messageCount'
                      : 'search.partialMessageCount',
                    { count: results.length },
                  )
                : t(
                    status === 'complete'
                      ? 'search.position'
                      : 'search.partialPosition',
                    { position: shownIndex + 1, total: results.length },
                  )}
            </AppText>
            <IconButton
              icon={ChevronUp}
              label={t('search.olderResult')}
              isRepeatable
              isDisabled={!olderResult}
              onPress={() => showResult(olderResult)}
            />
            <IconButton
              icon={ChevronDown}
              label={t('search.newerResult')}
              isRepeatable
              isDisabled={!newerResult}
              onPress={() => showResult(newerResult)}
            />
          </View>
        )}
      </View>
      {mode === 'results' ? (
        <SearchResults search={search} onSelect={showResult} />
      ) : (
        <UnreadThreadsBar conversationId={conversationId} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  fieldLine: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.listMargin,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  unreadLine: { flexDirection: 'row', paddingHorizontal: spacing.listMargin },
  fill: { flex: 1 },
}));
