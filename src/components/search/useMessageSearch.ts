import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import {
  findMatchingMessage,
  type MessageSearch,
  type SearchProgress,
  startMessageSearch,
} from '../../services/features/search/messageSearch';
import { parseSearchTerms } from '../../services/features/search/textMatching';

/** Each change of `query` cancels the running scan. A message that is deleted or corrected leaves the results. */
export function useMessageSearch(query: string, conversationId?: string) {
  const session = useSession();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const searchRef = useRef<MessageSearch>(null);
  const [progress, setProgress] = useState<
    SearchProgress & { terms: readonly string[] }
  >();

  useEffect(() => {
    const search = startMessageSearch(
      session,
      { terms, conversationId },
      update => startTransition(() => setProgress({ ...update, terms })),
    );
    searchRef.current = search;
    return search.cancelSearch;
  }, [conversationId, session, terms]);

  // Until the new scan reports, earlier results that still match stay, so that the list does not flicker.
  const results = useLiveQuery(
    services =>
      (progress?.results ?? []).flatMap(
        ref => findMatchingMessage(services, ref, terms) ?? [],
      ),
    [progress, terms],
  );
  return {
    terms,
    results,
    status: progress?.terms === terms ? progress.status : 'scanning',
    loadNextPage: () => searchRef.current?.loadNextPage(),
  };
}

export type MessageSearchState = ReturnType<typeof useMessageSearch>;
