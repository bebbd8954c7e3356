import { memo, useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useMessageSearch } from '../../hooks/useMessageSearch';
import { getChatTitle } from '../../i18n/names';
import { matchesTerms } from '../../services/search/textMatching';
import { useTabBarInset } from '../../ui';
import type { ChatResult } from './SearchResultRows';
import { type SearchResult, SearchResults } from './SearchResults';

/** The chats, archived ones included, and the messages that match `query`. */
export const ChatsSearchResults = memo(function ChatsSearchResults({
  query,
}: {
  query: string;
}) {
  const navigation = useMainNavigation();
  const paddingBottom = useTabBarInset();
  const search = useMessageSearch(query);
  const chats = useLiveQuery(
    session =>
      session.chatActivity
        .listConversationIds()
        .map((conversationId): ChatResult => ({
          type: 'chat',
          conversationId,
          title: getChatTitle(session, conversationId),
        })),
    [],
  );
  const openResult = useCallback(
    (result: SearchResult) => {
      Keyboard.dismiss();
      navigation.navigate('Conversation', {
        conversationId: result.conversationId,
        ...(result.type === 'message' && {
          caseId: result.caseId,
          messageId: result.messageId,
        }),
      });
    },
    [navigation],
  );
  return (
    <SearchResults
      search={search}
      chatResults={chats.filter(({ title }) =>
        matchesTerms(title, search.terms),
      )}
      paddingBottom={paddingBottom}
      onSelect={openResult}
    />
  );
});
