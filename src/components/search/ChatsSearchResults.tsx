import { memo, useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useTabBarInset } from '../../ui';
import { getResultParams } from './getResultParams';
import { type SearchResult, SearchResults } from './SearchResults';
import { useChatResults } from './useChatResults';
import { useMessageSearch } from './useMessageSearch';

/** The conversations, archived ones included, and the messages that match `query`. */
export const ChatsSearchResults = memo(function ChatsSearchResults({
  query,
}: {
  query: string;
}) {
  const navigation = useMainNavigation();
  const paddingBottom = useTabBarInset();
  const search = useMessageSearch(query);
  const chatResults = useChatResults(search.terms);
  const openResult = useCallback(
    (result: SearchResult) => {
      Keyboard.dismiss();
      navigation.navigate(
        'Conversation',
        result.type === 'message'
          ? getResultParams(result, search.terms)
          : { conversationId: result.conversationId },
      );
    },
    [navigation, search.terms],
  );
  return (
    <SearchResults
      search={
        chatResults ? search : { ...search, results: [], status: 'scanning' }
      }
      chatResults={chatResults ?? []}
      paddingBottom={paddingBottom}
      onSelect={openResult}
    />
  );
});
