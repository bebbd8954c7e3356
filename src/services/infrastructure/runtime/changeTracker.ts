import isEqual from 'fast-deep-equal';
import type { Unsubscribe } from '../../../platform';
import { createEventChannel } from './eventChannel';

/** In-memory state that live queries can depend on. */
export interface Signal<Value> {
  get(): Value;
  set(value: Value): void;
}

/** Has the shape that `useSyncExternalStore` takes. The snapshot keeps its identity while it is deeply equal. */
export interface LiveQuery<Value> {
  getSnapshot(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

/** Records which records and signals a query reads, and runs it again when one of them changes. */
export function createChangeTracker() {
  const changes = createEventChannel<readonly string[]>();
  let activeReadKeys: Set<string> | null = null;
  let changeCount = 0;
  let signalCount = 0;

  function recordRead(key: string): void {
    activeReadKeys?.add(key);
  }

  function notifyChanges(keys: readonly string[]): void {
    changeCount += 1;
    changes.emitEvent(keys);
  }

  function createSignal<Value>(initialValue: Value): Signal<Value> {
    const key = `signal/${signalCount++}`;
    let currentValue = initialValue;
    return {
      get() {
        recordRead(key);
        return currentValue;
      },
      set(value) {
        if (value !== currentValue) {
          currentValue = value;
          notifyChanges([key]);
        }
      },
    };
  }

  /** `runQuery` must be synchronous and return plain data: objects, arrays and primitives. */
  function createLiveQuery<Value>(runQuery: () => Value): LiveQuery<Value> {
    let snapshot: { value: Value } | null = null;
    let readKeys = new Set<string>();
    let validChangeCount = -1;

    function getSnapshot(): Value {
      if (snapshot && validChangeCount === changeCount) {
        return snapshot.value;
      }
      readKeys = activeReadKeys = new Set();
      try {
        const value = runQuery();
        if (!snapshot || !isEqual(snapshot.value, value)) {
          snapshot = { value };
        }
        validChangeCount = changeCount;
        return snapshot.value;
      } finally {
        activeReadKeys = null;
      }
    }

    return {
      getSnapshot,
      subscribe: listener =>
        changes.addListener(keys => {
          if (
            validChangeCount === changeCount - 1 &&
            !keys.some(key => readKeys.has(key))
          ) {
            validChangeCount = changeCount;
          } else {
            listener();
          }
        }),
    };
  }

  /** Calls `listener` each time that the result of `runQuery` has changed. */
  function watchValue(
    runQuery: () => unknown,
    listener: () => void,
  ): Unsubscribe {
    const query = createLiveQuery(runQuery);
    let value = query.getSnapshot();
    return query.subscribe(() => {
      const previousValue = value;
      value = query.getSnapshot();
      if (value !== previousValue) {
        listener();
      }
    });
  }

  return {
    isRecordingReads: () => activeReadKeys !== null,
    recordRead,
    notifyChanges,
    createSignal,
    createLiveQuery,
    watchValue,
  };
}

export type ChangeTracker = ReturnType<typeof createChangeTracker>;
