import { createMemoryPlatform } from '../../../../../dev/standIns/createMemoryPlatform';
import { createMemoryDisk } from '../../../../../dev/standIns/memoryDisk';
import { createChangeTracker } from '../../runtime/changeTracker';
import { createEncryptedStores } from '../encryptedStores';
import { openJournaledStores } from '../journaledStores';
import { openRecordStore } from '../recordStore';
import { storageTables } from '../storageTables';
import { createTableCatalogue, defineTable } from '../tableDefinition';

export const DB_KEY = new Uint8Array(32).fill(7);
export const PARTITION_BY_ID = { family: 'content', getPartitionKey: id => id };

export const defineTestTable = (name, options = {}) =>
  defineTable({ name, version: 1, scope: 'history', ...options });

/** A new process on `disk`. */
export function openTestStore(tables, disk = createMemoryDisk()) {
  const platform = createMemoryPlatform({ disk });
  const changeTracker = createChangeTracker();
  const catalogue = createTableCatalogue([
    ...Object.values(storageTables),
    ...tables,
  ]);
  const store = openRecordStore(
    openJournaledStores(createEncryptedStores(platform, DB_KEY)),
    catalogue,
    changeTracker,
  );
  return {
    platform,
    disk,
    changeTracker,
    catalogue,
    store,
    table: store.openTable(tables[0]),
  };
}
