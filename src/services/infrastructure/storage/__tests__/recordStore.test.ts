import { createMemoryPlatform } from '../../../../../dev/standIns/createMemoryPlatform';
import { createChangeTracker } from '../../runtime/changeTracker';
import { openEncryptedStore } from '../encryptedStores';
import { openRecordStore, RECORD_FORMAT_VERSION } from '../recordStore';

const dbKey = new Uint8Array(32).fill(7);

function openStore(platform = createMemoryPlatform()) {
  const changeTracker = createChangeTracker();
  const store = openRecordStore(
    openEncryptedStore(platform, dbKey),
    changeTracker,
  );
  const table = store.openTable('value', 0);
  return {
    platform,
    changeTracker,
    store,
    table,
    readValues: () => ['a', 'b', 'c'].map(table.get),
  };
}

test.each([0, 1, 2, 3, 4, 5])(
  'a transaction is atomic when writes fail after %i of them',
  allowedWriteCount => {
    const { platform, store, table, readValues } = openStore();
    table.set('c', 9);
    let writeCount = 0;
    platform.disk.setWriteHook(() => {
      if (writeCount++ >= allowedWriteCount) {
        throw new Error('disk full');
      }
    });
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
    expect(readValues()).toEqual(expectedValues);

    platform.disk.setWriteHook(null);
    const restarted = openStore(platform);
    expect(restarted.readValues()).toEqual(expectedValues);
    restarted.table.set('a', 5);
    expect(openStore(platform).readValues()).toEqual([
      5,
      ...expectedValues.slice(1),
    ]);
  },
);

test('a task that throws leaves no write and runs no commit callback', () => {
  const { store, table, readValues } = openStore();
  const handleCommit = jest.fn();
  expect(() =>
    store.runTransaction(() => {
      table.set('a', 1);
      store.runAfterCommit(handleCommit);
      throw new Error('task failed');
    }),
  ).toThrow('task failed');
  expect(readValues()).toEqual([0, 0, 0]);
  expect(handleCommit).not.toHaveBeenCalled();
});

test('a record that is moved to another key is rejected', () => {
  const { platform, table } = openStore();
  table.set('a', 1);
  platform.disk.writeValue(
    'store:records',
    'value:b',
    platform.disk.readValue('store:records', 'value:a'),
  );
  expect(() => table.get('b')).toThrow(
    'record failed authentication: key=value:b',
  );
});

test('a store from a later release is refused and left unchanged', () => {
  const { platform, store } = openStore();
  store.openRecord('formatVersion', 0).set(RECORD_FORMAT_VERSION + 1);
  const snapshot = platform.disk.exportSnapshot();
  expect(() => openStore(platform)).toThrow(
    'record format is from a later release',
  );
  expect(platform.disk.exportSnapshot()).toEqual(snapshot);
});

test('a live query runs again only for the records that it read', () => {
  const { changeTracker, table } = openStore();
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
