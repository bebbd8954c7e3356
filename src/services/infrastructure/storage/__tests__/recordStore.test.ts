import {
  captureStores,
  failWritesAfter,
} from '../../../../../test/support/storageFaults';
import { createScheduler } from '../../runtime/scheduler';
import { startCompaction } from '../compaction';
import { getStoreId, listStoreIds } from '../storeLayout';
import { defineTestTable, openTestStore, PARTITION_BY_ID } from './support';

const mainTable = defineTestTable('value', { defaultValue: 0 });
const partitionedTable = defineTestTable('value', {
  defaultValue: 0,
  partitioning: PARTITION_BY_ID,
});
const readValues = ({ table }) => ['a', 'b', 'c'].map(table.get);

describe.each([
  ['one store', mainTable],
  ['several stores', partitionedTable],
])('a transaction in %s', (_name, definition) => {
  test.each([...Array(15).keys()])(
    'is atomic when writes fail after %i of them',
    allowedWriteCount => {
      const { disk, store, table } = openTestStore([definition]);
      table.set('c', 9);
      failWritesAfter(disk, allowedWriteCount);
      let expectedValues = [1, 2, 0];
      try {
        store.runTransaction(() => {
          table.set('a', 1);
          table.set('b', 2);
          table.remove('c');
        });
      } catch {
        expectedValues = [0, 0, 9];
      }
      expect(readValues({ table })).toEqual(expectedValues);

      disk.setWriteHook(null);
      const restarted = openTestStore([definition], disk);
      expect(readValues(restarted)).toEqual(expectedValues);
      restarted.table.set('a', 5);
      const restartedAgain = openTestStore([definition], disk);
      expect(readValues(restartedAgain)).toEqual([
        5,
        ...expectedValues.slice(1),
      ]);
      expect(restartedAgain.store.getDataLossCount()).toBe(0);
    },
  );
});

test('a task that throws leaves no write and runs no commit callback', () => {
  const { store, table } = openTestStore([mainTable]);
  const handleCommit = jest.fn();
  expect(() =>
    store.runTransaction(() => {
      table.set('a', 1);
      store.runAfterCommit(handleCommit);
      throw new Error('task failed');
    }),
  ).toThrow('task failed');
  expect(readValues({ table })).toEqual([0, 0, 0]);
  expect(handleCommit).not.toHaveBeenCalled();
});

test('follow-ups with equal keys run once, after the task and inside its transaction', () => {
  const { store, table } = openTestStore([mainTable]);
  store.runTransaction(() => {
    for (const value of [1, 2]) {
      store.runBeforeCommit(
        () => table.set('b', table.get('b') + table.get('a')),
        'sum',
      );
      table.set('a', value);
    }
  });
  expect(readValues({ table })).toEqual([2, 2, 0]);
});

test('a record that is moved to another key is rejected', () => {
  const { disk, table } = openTestStore([mainTable]);
  table.set('a', 1);
  disk.writeValue(
    'store:main',
    'value:b',
    disk.readValue('store:main', 'value:a'),
  );
  expect(() => table.get('b')).toThrow(
    'record failed authentication: key=value:b',
  );
});

test('a table that is not in the catalogue cannot be opened', () => {
  expect(() =>
    openTestStore([mainTable]).store.openTable(defineTestTable('other')),
  ).toThrow('table is not in the catalogue: name=other');
});

test('partition keys map to the same stores in every release', () => {
  expect([
    getStoreId('content', 'notes'),
    getStoreId('content', 'notes', 1),
    getStoreId('index', 'notes'),
  ]).toEqual(['content-11', 'content-12', 'index-11']);
});

test('the segments of a partition fill every store before any gets a second', () => {
  const storeIds = listStoreIds('content');
  expect(
    new Set(storeIds.map((_id, index) => getStoreId('content', 'a', index))),
  ).toEqual(new Set(storeIds));
});

test('a read opens only the store of its record', () => {
  const { disk, table } = openTestStore([partitionedTable]);
  ['a', 'b', 'c'].forEach(id => table.set(id, 1));
  const restarted = openTestStore([partitionedTable], disk);
  restarted.table.get('b');
  expect([...restarted.platform.keyValueStorage.openedStoreIds]).toEqual([
    'main',
    getStoreId('content', 'b'),
  ]);
});

test('a deletion compacts the main store and only the stores in which it replaced a record', () => {
  const { platform, store, table } = openTestStore([partitionedTable]);
  const scheduler = createScheduler(platform);
  startCompaction(store, scheduler, platform.appLifecycle);
  ['a', 'b'].forEach(id => table.set(id, 1));
  store.runTransaction(() => {
    table.remove('b');
    table.set('c', 1);
    store.requestCompaction();
  });
  platform.appLifecycle.setState('background');
  scheduler.stopScheduler();
  expect(platform.keyValueStorage.compactedStoreIds).toEqual([
    getStoreId('content', 'b'),
    'main',
  ]);
});

test.each(['main', getStoreId('content', 'a')])(
  'a power failure that drops the last transaction of store %s is counted once',
  storeId => {
    const { disk, table } = openTestStore([partitionedTable]);
    table.set('a', 1);
    const dropLaterWrites = captureStores(disk, id => id === storeId);
    table.set('a', 2);
    dropLaterWrites();

    const restarted = openTestStore([partitionedTable], disk);
    const handleDataLoss = jest.fn();
    restarted.store.onDataLoss(handleDataLoss);
    readValues(restarted);
    restarted.table.set('b', 1);
    expect(handleDataLoss).toHaveBeenCalledTimes(1);

    const restartedAgain = openTestStore([partitionedTable], disk);
    readValues(restartedAgain);
    expect(restartedAgain.store.getDataLossCount()).toBe(1);
  },
);

test('a live query runs again only for the records that it read', () => {
  const { changeTracker, table } = openTestStore([mainTable]);
  const runQuery = jest.fn(() => [table.get(table.get('a') ? 'b' : 'c')]);
  const liveQuery = changeTracker.createLiveQuery(runQuery);
  const snapshots = [liveQuery.getSnapshot()];
  liveQuery.subscribe(() => snapshots.push(liveQuery.getSnapshot()));
  table.set('b', 2);
  table.set('a', 1);
  table.set('c', 3);
  table.set('a', 4);
  expect(snapshots).toEqual([[0], [2], [2]]);
  expect(snapshots[2]).toBe(snapshots[1]);
  expect(runQuery).toHaveBeenCalledTimes(3);
});

test('runAfterCommit merges only the calls with an equal key, at the position of the first', () => {
  const { store } = openTestStore([mainTable]);
  const calls: string[] = [];
  const recordCall = () => calls.push('unkeyed');
  store.runTransaction(() => {
    store.runAfterCommit(() => calls.push('keyed'), 'key');
    store.runAfterCommit(recordCall);
    store.runAfterCommit(() => calls.push('keyed'), 'key');
    store.runAfterCommit(recordCall);
  });
  expect(calls).toEqual(['keyed', 'unkeyed', 'unkeyed']);
});
