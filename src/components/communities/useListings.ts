import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { MAX_COMMUNITY_QUERY_LENGTH } from '@wardline/protocol';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';

export const LISTINGS_QUERY_KEY = 'listings';
const DEBOUNCE_DELAY_MS = 400;

export function useListingSearchQuery(
  text: string,
  language: string | undefined,
) {
  const { communities } = useSession();
  const query = useDebouncedValue(
    text.trim().slice(0, MAX_COMMUNITY_QUERY_LENGTH),
    DEBOUNCE_DELAY_MS,
  );
  return useInfiniteQuery({
    queryKey: [LISTINGS_QUERY_KEY, 'search', query, language],
    queryFn: ({ pageParam }) =>
      communities.searchListings({ query, language, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    // A community whose size changes between two requests can appear in both pages.
    select: ({ pages }) => [
      ...new Map(
        pages
          .flatMap(page => page.listings)
          .map(listing => [listing.conversationId, listing]),
      ).values(),
    ],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useListingQuery(conversationId: string) {
  const { communities } = useSession();
  return useQuery({
    queryKey: [LISTINGS_QUERY_KEY, conversationId],
    queryFn: () => communities.loadListing(conversationId),
    gcTime: 0,
  });
}

/** The user's membership of the community, or request to join it. */
export function useJoinState(conversationId: string) {
  return useLiveQuery(
    ({ conversations, joinRequests }) => ({
      isMember: conversations.isMember(conversationId),
      request: joinRequests
        .listOwnRequests()
        .find(request => request.conversationIds.includes(conversationId)),
    }),
    [conversationId],
  );
}
