import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { TeachingCase } from '@wardline/protocol/payloads/teachingLibrary';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type {
  EntryRef,
  EntryView,
} from '../../services/features/teachingLibrary/teachingLibrary';

/** An entry never changes, and its plaintext must leave memory with the last screen that shows it. */
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export interface LibraryItem extends EntryView {
  /** Null when it cannot be read. Only someone who can withdraw the entry sees such an item. */
  readonly teachingCase: TeachingCase | null;
}

/** All entries of the library, or only `entryId`. A withdrawn one disappears at once. */
export function useTeachingCasesQuery(
  conversationId: string,
  entryId?: string,
) {
  const { teachingLibrary } = useSession();
  const entries = useLiveQuery(
    session =>
      session.teachingLibrary
        .listEntries(conversationId)
        .filter(entry => !entryId || entry.entryId === entryId),
    [conversationId, entryId],
  );
  const entryIds = entries.map(entry => entry.entryId).sort();
  const { data, isFetching, error, refetch } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['teachingCases', conversationId, entryIds],
    queryFn: () => teachingLibrary.loadCases(conversationId, entryIds),
    placeholderData: keepPreviousData,
  });
  const items = entries.flatMap((entry): LibraryItem | [] => {
    const teachingCase = data?.[entry.entryId];
    return teachingCase || (teachingCase === null && entry.canWithdraw)
      ? { ...entry, teachingCase }
      : [];
  });
  return { items, isLoading: isFetching, error, refetch };
}

export function useTeachingPhotoQuery(
  { conversationId, entryId }: EntryRef,
  teachingCase: TeachingCase,
  photoIndex: number,
) {
  const { teachingLibrary } = useSession();
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['teachingPhoto', conversationId, entryId, photoIndex],
    queryFn: () =>
      teachingLibrary.loadPhoto(
        { conversationId, entryId },
        teachingCase,
        photoIndex,
      ),
  });
}

export function useLibraryCounts(conversationId: string) {
  return useLiveQuery(
    ({ teachingLibrary }) => {
      const entries = teachingLibrary.listEntries(conversationId);
      return {
        caseCount: entries.filter(entry => entry.isAccepted).length,
        reviewCount: entries.filter(entry => entry.canAccept).length,
      };
    },
    [conversationId],
  );
}
