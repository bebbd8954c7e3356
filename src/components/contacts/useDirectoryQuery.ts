import { useInfiniteQuery } from '@tanstack/react-query';
import { parseOnCallQuery, type Profile, routes } from '@wardline/protocol';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSession } from '../../hooks/useServices';
import type { DirectoryFilters } from './directoryFilters';

const DEBOUNCE_DELAY_MS = 400;
const NO_PROFILES: readonly Profile[] = [];

/** A null `query` disables the search. An empty one returns every listed profile. */
export function useDirectoryQuery(
  query: string | null,
  filters: DirectoryFilters,
) {
  const { contacts } = useSession();
  const isSettled =
    useDebouncedValue(query, DEBOUNCE_DELAY_MS) === query || query === '';
  const isValid = routes.searchDirectory.input.safeParse({ query }).success;
  const result = useInfiniteQuery({
    queryKey: ['directory', query, filters],
    queryFn: ({ pageParam }) =>
      contacts.searchDirectory({
        query: query ?? '',
        ...filters,
        pageToken: pageParam,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextPageToken,
    // A profile that is edited between two requests can appear in both pages.
    select: ({ pages }) => [
      ...new Map(
        pages
          .flatMap(page => page.profiles)
          .map(profile => [profile.userId, profile]),
      ).values(),
    ],
    enabled: isSettled && isValid,
    // A cached search would refetch all its pages when it is shown again, against the rate limit.
    gcTime: 0,
  });
  const isLoading = isValid && (result.isPending || result.isFetching);

  return {
    profiles: result.data ?? NO_PROFILES,
    isQueryTooLong: query !== null && !isValid,
    isOnCall: filters.isOnCall || parseOnCallQuery(query ?? '').isOnCall,
    isLoading,
    error: result.error,
    hasNextPage: result.hasNextPage,
    loadNextPage(): void {
      if (result.hasNextPage && !isLoading && !result.error) {
        result.fetchNextPage();
      }
    },
    retryRequest: () =>
      result.isFetchNextPageError ? result.fetchNextPage() : result.refetch(),
  };
}

export type DirectoryQuery = ReturnType<typeof useDirectoryQuery>;
