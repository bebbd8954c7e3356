import {
  createContext,
  type DependencyList,
  use,
  useMemo,
  useSyncExternalStore,
} from 'react';
import type { ScreenSession } from '../bootstrap/screenServices';
import { getTextLanguage } from '../i18n';
import { useSession } from './useServices';

/** Decides when a live query's listener is called after a change. By default, at once. */
export const QuerySchedulerContext = createContext((listener: () => void) =>
  listener(),
);

const deferredListeners = new Set<() => void>();

function flushDeferredListeners(): void {
  const listeners = [...deferredListeners];
  deferredListeners.clear();
  listeners.forEach(listener => listener());
}

function deferListener(listener: () => void): void {
  if (deferredListeners.size === 0) {
    setTimeout(flushDeferredListeners, 0);
  }
  deferredListeners.add(listener);
}

/**
 * Returns the result of `runQuery`, and renders again when a record or signal that it read changes the result.
 * `runQuery` must be synchronous and return plain data: objects, arrays and primitives.
 * `isDeferred` runs it again in the task after the change: for a query of every row, which most changes leave equal.
 */
export function useLiveQuery<Value>(
  runQuery: (session: ScreenSession) => Value,
  dependencies: DependencyList,
  { isDeferred = false } = {},
): Value {
  const session = useSession();
  const scheduleListener = isDeferred
    ? deferListener
    : use(QuerySchedulerContext);
  const liveQuery = useMemo(
    () => {
      const { subscribe, getSnapshot } = session.changeTracker.createLiveQuery(
        () => runQuery(session),
      );
      return {
        getSnapshot,
        subscribe: (listener: () => void) =>
          subscribe(() => scheduleListener(listener)),
      };
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks `dependencies` at each call site.
    [session, scheduleListener, getTextLanguage(), ...dependencies],
  );
  return useSyncExternalStore(liveQuery.subscribe, liveQuery.getSnapshot);
}
