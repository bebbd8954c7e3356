import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import {
  listFirstLibraryEntries,
  listLibraryEntries,
  listRecentLibraryEntries,
  prefetchCases,
} from '../../services/features/cases/caseLibrary';

const QUERIES_BY_SCOPE = {
  first: listFirstLibraryEntries,
  recent: listRecentLibraryEntries,
  all: listLibraryEntries,
};

/**
 * Starts with one screen of cases, and widens to `scope` once those records are cached.
 * The query can read every case, so it is suspended while another screen, such as a thread, is in front.
 */
export function useLibraryEntries(scope: 'recent' | 'all') {
  const session = useSession();
  const isFocused = useIsFocused();
  const [loadedScope, setLoadedScope] =
    useState<keyof typeof QUERIES_BY_SCOPE>('first');
  useEffect(() => {
    let isCurrent = true;
    session.scheduler.runInBackground(() =>
      prefetchCases(session, scope).finally(
        () => isCurrent && setLoadedScope(scope),
      ),
    );
    return () => {
      isCurrent = false;
    };
  }, [scope, session]);

  const liveEntries = useLiveQuery(
    services => (isFocused ? QUERIES_BY_SCOPE[loadedScope](services) : null),
    [isFocused, loadedScope],
  );
  const [entries, setEntries] = useState(liveEntries ?? []);
  if (liveEntries && liveEntries !== entries) {
    setEntries(liveEntries);
  }
  return { entries, loadedScope, isLoading: loadedScope !== scope };
}
