import { storageTables } from '../../src/services/infrastructure/storage/storageTables';

/** Removes the stored version of `tableName`, as in the data of a release without that table. */
export function markTableUnbuilt(store, tableName: string): void {
  const versions = store.openRecord(storageTables.tableVersions);
  versions.set({ ...versions.get(), [tableName]: undefined });
}
