import { type DependencyList, useMemo, useSyncExternalStore } from 'react';
import type { ScreenSession } from '../bootstrap/screenServices';
import { getTextLanguage } from '../i18n';
import { useSession } from './useServices';

/**
 * Returns the result of `runQuery`, and renders again when a record or signal that it read changes the result.
 * `runQuery` must be synchronous and return plain data: objects, arrays and primitives.
 */
export function useLiveQuery<Value>(
  runQuery: (session: ScreenSession) => Value,
  dependencies: DependencyList,
): Value {
  const session = useSession();
  const liveQuery = useMemo(
    () => session.changeTracker.createLiveQuery(() => runQuery(session)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks `dependencies` at each call site.
    [session, getTextLanguage(), ...dependencies],
  );
  return useSyncExternalStore(liveQuery.subscribe, liveQuery.getSnapshot);
}
