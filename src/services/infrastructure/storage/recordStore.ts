import isEqual from 'fast-deep-equal';
import QuickLRU from 'quick-lru';
import type { ChangeTracker } from '../runtime/changeTracker';
import { StorageWriteError } from '../runtime/errors';
import { createEventChannel } from '../runtime/eventChannel';
import type { JournaledStores } from './journaledStores';
import {
  getRecordAddress,
  getRecordKey,
  parseRecordKey,
  type RecordAddress,
} from './recordAddress';
import {
  encodeIncrement,
  encodeSnapshot,
  PATCH_KEY_SEPARATOR,
  readRecord,
  type StoredRecord,
} from './recordEncoding';
import { storageTables } from './storageTables';
import { listStoreIds, MAIN_STORE_ID, type StoreFamily } from './storeLayout';
import type { TableCatalogue, TableDefinition } from './tableDefinition';

/** Each table has its own cache, so that a long sync evicts no contact or conversation, and a lookup builds no key. */
const CACHED_RECORDS_PER_TABLE = 1500;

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

interface PendingWrite {
  readonly table: TableDefinition;
  readonly id: string;
  value: unknown;
}

interface Transaction {
  /** One for each record, in the order of their first writes. */
  readonly writes: PendingWrite[];
  readonly writesByTable: Map<TableDefinition, Map<string, PendingWrite>>;
  readonly followUps: Map<unknown, () => void>;
  readonly commitCallbacks: Map<unknown, () => void>;
  readonly compactedFamilies: Set<StoreFamily>;
}

/** The only owner of a session's persistent state: typed tables, transactions, a read cache and change tracking. */
export function openRecordStore(
  stores: JournaledStores,
  catalogue: TableCatalogue,
  changeTracker: ChangeTracker,
) {
  const caches = new Map<TableDefinition, QuickLRU<string, StoredRecord>>();
  const compactionRequests = createEventChannel();
  const uncompactedStoreIds = openRecord(storageTables.uncompactedStoreIds);
  let transaction: Transaction | null = null;
  let isClosed = false;

  function getCache(table: TableDefinition) {
    let cache = caches.get(table);
    if (!cache) {
      cache = new QuickLRU({ maxSize: CACHED_RECORDS_PER_TABLE });
      caches.set(table, cache);
    }
    return cache;
  }

  function readStoredRecord(
    table: TableDefinition,
    id: string,
    address = getRecordAddress(table, id),
  ): StoredRecord {
    return readRecord(
      isClosed ? () => undefined : stores.readJson,
      address,
      table.isIncremental,
    );
  }

  function getCommittedRecord(
    table: TableDefinition,
    id: string,
    address?: RecordAddress,
  ): StoredRecord {
    const cache = getCache(table);
    let record = cache.get(id);
    if (!record) {
      record = readStoredRecord(table, id, address);
      cache.set(id, record);
    }
    return record;
  }

  /** Whether the previous value of `write` must leave its store's file. */
  function isErasure(
    { compactedFamilies }: Transaction,
    { table, id }: PendingWrite,
  ): boolean {
    return (
      !!table.partitioning &&
      compactedFamilies.has(table.partitioning.family) &&
      getCommittedRecord(table, id).value !== undefined
    );
  }

  /** The main store is always included, because its journal has held every value. */
  function recordUncompactedStores(current: Transaction): void {
    const storeIds = current.writes
      .filter(write => isErasure(current, write))
      .map(({ table, id }) => getRecordAddress(table, id).storeId);
    uncompactedStoreIds.set([
      ...new Set([...uncompactedStoreIds.get(), ...storeIds, MAIN_STORE_ID]),
    ]);
    runAfterCommit(compactionRequests.emitEvent);
  }

  function encodeWrite(
    current: Transaction,
    write: PendingWrite,
    address: RecordAddress,
  ) {
    const { table, id, value } = write;
    if (!table.isIncremental) {
      return encodeSnapshot(address, value);
    }
    const previous = getCommittedRecord(table, id, address);
    return isErasure(current, write)
      ? encodeSnapshot(address, value, previous.patchCount)
      : encodeIncrement(address, value, previous);
  }

  function commitWrites(current: Transaction): void {
    const encodedWrites = current.writes.map(write => {
      const address = getRecordAddress(write.table, write.id);
      return { write, address, encoded: encodeWrite(current, write, address) };
    });
    try {
      stores.writeBatch(encodedWrites.flatMap(({ encoded }) => encoded.writes));
    } catch (error) {
      throw new StorageWriteError(error);
    }
    for (const { write, encoded } of encodedWrites) {
      getCache(write.table).set(write.id, encoded.record);
    }
    changeTracker.notifyChanges(
      encodedWrites.map(({ address }) => address.key),
    );
  }

  function runInTransaction<Result>(
    task: (current: Transaction) => Result,
  ): Result {
    if (transaction) {
      return task(transaction);
    }
    const current: Transaction = (transaction = {
      writes: [],
      writesByTable: new Map(),
      followUps: new Map(),
      commitCallbacks: new Map(),
      compactedFamilies: new Set(),
    });
    let result: Result;
    try {
      result = task(current);
      for (const [key, runFollowUp] of current.followUps) {
        current.followUps.delete(key);
        runFollowUp();
      }
      if (current.compactedFamilies.size > 0) {
        recordUncompactedStores(current);
      }
    } finally {
      transaction = null;
    }
    if (isClosed) {
      const [write] = current.writes;
      throw new Error(
        `write rejected: store is closed, table=${write?.table.name}`,
      );
    }
    if (current.writes.length > 0) {
      commitWrites(current);
    }
    current.commitCallbacks.forEach(callback => callback());
    return result;
  }

  /**
   * Runs `callback` once the current transaction has committed, or at once outside a transaction. Calls with equal
   * `key` run once, at the position of the first.
   */
  function runAfterCommit(callback: () => void, key: unknown = {}): void {
    runInTransaction(({ commitCallbacks }) =>
      commitCallbacks.set(key, callback),
    );
  }

  function openTable<Value, Default>(
    table: TableDefinition<Value, Default>,
  ): Table<Value, Default> {
    if (catalogue.get(table.name) !== table) {
      throw new Error(`table is not in the catalogue: name=${table.name}`);
    }

    const findPendingWrite = (id: string) =>
      transaction?.writesByTable.get(table)?.get(id);

    function readValue(id: string, readCommitted: typeof getCommittedRecord) {
      const { value } = findPendingWrite(id) ?? readCommitted(table, id);
      return (value as Value | undefined) ?? table.defaultValue;
    }

    function readTrackedValue(id: string) {
      if (changeTracker.isRecordingReads()) {
        changeTracker.recordRead(getRecordKey(table.name, id));
      }
      return readValue(id, getCommittedRecord);
    }

    function writeValue(id: string, value: unknown): void {
      const pendingWrite = findPendingWrite(id);
      if (pendingWrite) {
        pendingWrite.value = value;
        return;
      }
      runInTransaction(({ writes, writesByTable }) => {
        const write = { table, id, value };
        writes.push(write);
        writesByTable.set(
          table,
          (writesByTable.get(table) ?? new Map()).set(id, write),
        );
      });
    }

    return {
      get: readTrackedValue,
      getUncached: id => readValue(id, readStoredRecord),
      set: writeValue,
      setIfChanged(id, value) {
        if (findPendingWrite(id) || !isEqual(readTrackedValue(id), value)) {
          writeValue(id, value);
        }
      },
      remove: id => writeValue(id, undefined),
    };
  }

  function openRecord<Value>(
    definition: TableDefinition<Value, Value>,
  ): SingleRecord<Value> {
    const table = openTable(definition);
    return {
      get: () => table.get(''),
      set: value => table.setIfChanged('', value),
    };
  }

  return {
    openTable,
    openRecord,
    runAfterCommit,
    compactStore: stores.compactStore,
    onCompactionRequest: compactionRequests.addListener,
    getDataLossCount: stores.getDataLossCount,
    onDataLoss: stores.onDataLoss,

    /** Commits every write of the synchronous `task`, or none. A nested call joins the outer transaction. */
    runTransaction: <Result>(task: () => Result) =>
      runInTransaction(() => task()),

    /** Runs `followUp` inside the current transaction, after its task. Pending calls with equal `key` run once. */
    runBeforeCommit(followUp: () => void, key: unknown = followUp): void {
      runInTransaction(({ followUps }) => followUps.set(key, followUp));
    },

    /**
     * Call in each transaction that deletes message content or a key. It schedules a rewrite of the main store, and
     * of the stores of `family` in which the transaction replaces or removes a record.
     */
    requestCompaction(family: StoreFamily = 'content'): void {
      runInTransaction(current => current.compactedFamilies.add(family));
    },

    /** Sorted. It opens every store of the table, so it is only for migrations. */
    listRecordIds({ name, partitioning }: TableDefinition): string[] {
      return (
        partitioning ? listStoreIds(partitioning.family) : [MAIN_STORE_ID]
      )
        .flatMap(stores.listKeys)
        .filter(
          key =>
            key.startsWith(getRecordKey(name, '')) &&
            !key.includes(PATCH_KEY_SEPARATOR),
        )
        .map(key => parseRecordKey(key).id)
        .sort();
    },

    /** Afterwards reads find nothing and writes throw, so late tasks cannot recreate wiped data. */
    closeStore(): void {
      isClosed = true;
      caches.clear();
    },
  };
}

export type RecordStore = ReturnType<typeof openRecordStore>;
