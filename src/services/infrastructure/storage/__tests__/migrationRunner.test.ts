import { createMemoryDisk } from '../../../../../dev/standIns/memoryDisk';
import {
  captureStores,
  failWritesAfter,
} from '../../../../../test/support/storageFaults';
import { createScheduler } from '../../runtime/scheduler';
import { createEncryptedStores } from '../encryptedStores';
import {
  planFormatMigration,
  STORAGE_FORMAT_VERSION,
} from '../formatMigration';
import { createMigrationRunner } from '../migrationRunner';
import { createTableCatalogue } from '../tableDefinition';
import {
  DB_KEY,
  defineTestTable,
  openTestStore,
  PARTITION_BY_ID,
} from './support';

const RECORD_IDS = ['a', 'b', 'c', 'd'];
const oldTables = [
  defineTestTable('dose', { partitioning: PARTITION_BY_ID }),
  defineTestTable('total', { scope: 'derived', defaultValue: 0 }),
];
const newTables = [
  {
    ...oldTables[0],
    version: 2,
    migrateValue: milligrams => milligrams * 1000,
  },
  { ...oldTables[1], version: 2 },
];

/** Every step takes its own time slice. */
async function migrateStore(tables, disk, reportProgress = () => {}) {
  const { platform, catalogue, store, table } = openTestStore(tables, disk);
  const total = store.openRecord(tables[1]);
  const scheduler = {
    ...createScheduler(platform),
    startTimeSlice: () => () => false,
  };
  const runner = createMigrationRunner(catalogue, scheduler, reportProgress);
  await runner.migrateTables(store);
  await runner.rebuildIndexes(store, () => [
    {
      tables: [tables[1]],
      steps: RECORD_IDS.map(
        id => () => total.set(total.get() + (table.get(id) ?? 0)),
      ),
      stepCount: RECORD_IDS.length,
    },
  ]);
  return { table, total };
}

async function createOldDisk() {
  const disk = createMemoryDisk();
  const { table, total } = await migrateStore(oldTables, disk);
  RECORD_IDS.forEach((id, index) => table.set(id, index + 1));
  total.set(10);
  return disk;
}

test('each record is converted and indexed once, whichever write fails', async () => {
  let isInterrupted = true;
  let allowedWriteCount = 0;
  for (; isInterrupted; allowedWriteCount++) {
    const disk = await createOldDisk();
    failWritesAfter(disk, allowedWriteCount);
    const [{ status }] = await Promise.allSettled([
      migrateStore(newTables, disk),
    ]);
    isInterrupted = status === 'rejected';
    disk.setWriteHook(null);
    const { table, total } = await migrateStore(newTables, disk);
    expect([...RECORD_IDS.map(table.get), total.get()]).toEqual([
      1000, 2000, 3000, 4000, 10_000,
    ]);
  }
  expect(allowedWriteCount).toBeGreaterThan(2 * RECORD_IDS.length);
});

test('progress rises during a migration, and a migrated store is not written', async () => {
  const disk = await createOldDisk();
  const fractions = [];
  await migrateStore(newTables, disk, fraction => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(RECORD_IDS.length);
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBeLessThan(1);

  failWritesAfter(disk, 0);
  expect((await migrateStore(newTables, disk)).total.get()).toBe(10_000);
});

test('the start after a data loss rebuilds the indexes, once', async () => {
  const disk = await createOldDisk();
  const dropLaterWrites = captureStores(disk, storeId => storeId !== 'main');
  const before = await migrateStore(oldTables, disk);
  before.table.set('a', 101);
  before.total.set(110);
  dropLaterWrites();
  const { table } = await migrateStore(oldTables, disk);
  table.set('a', table.get('a'));

  expect((await migrateStore(oldTables, disk)).total.get()).toBe(10);
  failWritesAfter(disk, 0);
  expect((await migrateStore(oldTables, disk)).total.get()).toBe(10);
});

test('a table from a later release is rejected and left unchanged', async () => {
  const disk = await createOldDisk();
  await migrateStore(newTables, disk);
  const snapshot = disk.exportSnapshot();
  await expect(migrateStore(oldTables, disk)).rejects.toThrow(
    'table is from a later release: name=dose stored=2 supported=1',
  );
  expect(disk.exportSnapshot()).toEqual(snapshot);
});

test('a store from a later release is rejected and left unchanged', () => {
  const { platform, disk, catalogue } = openTestStore(oldTables);
  const stores = createEncryptedStores(platform, DB_KEY);
  for (const storeId of ['main', 'records']) {
    stores.writeJson({
      storeId,
      key: 'formatVersion:',
      json: `${STORAGE_FORMAT_VERSION + 1}`,
    });
  }
  const snapshot = disk.exportSnapshot();
  expect(() => planFormatMigration(stores, catalogue)).toThrow(
    'record format is from a later release',
  );
  expect(disk.exportSnapshot()).toEqual(snapshot);
});

test('a new version of a table that is not derived needs migrateValue', () => {
  expect(() => createTableCatalogue([{ ...oldTables[0], version: 2 }])).toThrow(
    'table has no migrateValue: name=dose version=2',
  );
});
