import isEqual from 'fast-deep-equal';
import QuickLRU from 'quick-lru';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { EncryptedStore } from './encryptedStores';
import { openJournaledStore } from './journaledStores';

export const RECORD_FORMAT_VERSION = 1;
const CACHED_RECORD_COUNT = 4000;

/** Values are immutable JSON. An `id` becomes part of the storage key, so it must hold no user text. */
export interface Table<Value, Default = undefined> {
  get(id: string): Value | Default;
  /** For scans: neither fills the cache nor becomes a dependency of a live query. */
  getUncached(id: string): Value | Default;
  set(id: string, value: Value): void;
  setIfChanged(id: string, value: Value): void;
  remove(id: string): void;
}

export interface SingleRecord<Value> {
  get(): Value;
  /** Writes nothing when `value` is deeply equal to the stored one. */
  set(value: Value): void;
}

interface Transaction {
  readonly writes: Map<string, unknown>;
  readonly commitCallbacks: (() => void)[];
}

/** The only owner of a session's persistent state: typed tables, transactions, a read cache and change tracking. */
export function openRecordStore(
  encryptedStore: EncryptedStore,
  changeTracker: ChangeTracker,
) {
  const journaledStore = openJournaledStore(encryptedStore);
  const cache = new QuickLRU<string, unknown>({ maxSize: CACHED_RECORD_COUNT });
  let transaction: Transaction | null = null;
  let isClosed = false;

  function readUncached(key: string): unknown {
    if (transaction?.writes.has(key)) {
      return transaction.writes.get(key);
    }
    return isClosed ? undefined : journaledStore.readValue(key);
  }

  function readValue(key: string): unknown {
    changeTracker.recordRead(key);
    if (transaction?.writes.has(key)) {
      return transaction.writes.get(key);
    }
    if (!cache.has(key)) {
      cache.set(key, readUncached(key));
    }
    return cache.get(key);
  }

  function writeValue(key: string, value: unknown): void {
    runTransaction(() => transaction?.writes.set(key, value));
  }

  /** Commits every write of the synchronous `task`, or none. A nested call joins the outer transaction. */
  function runTransaction<Result>(task: () => Result): Result {
    if (transaction) {
      return task();
    }
    if (isClosed) {
      throw new Error('record store is closed');
    }
    const { writes, commitCallbacks }: Transaction = (transaction = {
      writes: new Map(),
      commitCallbacks: [],
    });
    let result: Result;
    try {
      result = task();
    } finally {
      transaction = null;
    }
    if (writes.size > 0) {
      journaledStore.writeBatch(writes);
      writes.forEach((value, key) => cache.set(key, value));
      changeTracker.notifyChanges([...writes.keys()]);
    }
    commitCallbacks.forEach(callback => callback());
    return result;
  }

  function openTable<Value>(name: string): Table<Value>;
  function openTable<Value>(
    name: string,
    defaultValue: Value,
  ): Table<Value, Value>;
  function openTable<Value>(name: string, defaultValue?: Value): Table<Value> {
    const getValue = (id: string) =>
      (readValue(`${name}:${id}`) as Value | undefined) ?? defaultValue;
    return {
      get: getValue,
      getUncached: id =>
        (readUncached(`${name}:${id}`) as Value | undefined) ?? defaultValue,
      set: (id, value) => writeValue(`${name}:${id}`, value),
      setIfChanged(id, value) {
        if (!isEqual(getValue(id), value)) {
          writeValue(`${name}:${id}`, value);
        }
      },
      remove: id => writeValue(`${name}:${id}`, undefined),
    };
  }

  function openRecord<Value>(
    name: string,
    defaultValue: Value,
  ): SingleRecord<Value> {
    const table = openTable(name, defaultValue);
    return {
      get: () => table.get(''),
      set: value => table.setIfChanged('', value),
    };
  }

  const formatVersion = openRecord('formatVersion', 0);
  if (formatVersion.get() > RECORD_FORMAT_VERSION) {
    throw new Error(
      `record format is from a later release: stored=${formatVersion.get()} supported=${RECORD_FORMAT_VERSION}`,
    );
  }
  formatVersion.set(RECORD_FORMAT_VERSION);

  return {
    openTable,
    openRecord,
    runTransaction,
    compactFile: journaledStore.compactFile,

    /** Runs `callback` once the current transaction has committed, or at once outside a transaction. */
    runAfterCommit(callback: () => void): void {
      runTransaction(() => transaction?.commitCallbacks.push(callback));
    },

    /** Afterwards reads find nothing and writes throw, so late tasks cannot recreate wiped data. */
    closeStore(): void {
      isClosed = true;
      cache.clear();
    },
  };
}

export type RecordStore = ReturnType<typeof openRecordStore>;
