import type { EncryptedStores } from './encryptedStores';
import type { MigrationSteps } from './migrationRunner';
import {
  getRecordAddress,
  getRecordKey,
  parseRecordKey,
} from './recordAddress';
import { storageTables } from './storageTables';
import { FORMAT_1_STORE_ID, MAIN_STORE_ID } from './storeLayout';
import type { TableCatalogue } from './tableDefinition';

/** The layout of stores and records. Each table has its own version besides. */
export const STORAGE_FORMAT_VERSION = 2;

const VERSION_KEY = getRecordKey('formatVersion', '');
const FORMAT_1_JOURNAL = { storeId: FORMAT_1_STORE_ID, key: 'journal' };

function readFormatVersion(stores: EncryptedStores, storeId: string): number {
  const version = Number(stores.readJson({ storeId, key: VERSION_KEY }) ?? 0);
  if (version > STORAGE_FORMAT_VERSION) {
    throw new Error(
      `record format is from a later release: stored=${version} supported=${STORAGE_FORMAT_VERSION}`,
    );
  }
  return version;
}

function writeFormatVersion(stores: EncryptedStores, storeId: string): void {
  const json = `${STORAGE_FORMAT_VERSION}`;
  stores.writeJson({ storeId, key: VERSION_KEY, json });
}

function applyFormat1Journal(stores: EncryptedStores): void {
  const journal = JSON.parse(stores.readJson(FORMAT_1_JOURNAL) ?? '[]') as {
    key: string;
    value?: unknown;
  }[];
  for (const { key, value } of journal) {
    const json = value === undefined ? undefined : JSON.stringify(value);
    stores.writeJson({ storeId: FORMAT_1_STORE_ID, key, json });
  }
}

/** A record that its target store already has is skipped, so the copy needs no cursor that could outlive the data. */
function listCopySteps(
  stores: EncryptedStores,
  catalogue: TableCatalogue,
): (() => void)[] {
  applyFormat1Journal(stores);
  const source = stores.getRawStore(FORMAT_1_STORE_ID);
  const tableVersions: Record<string, number> = {};
  const keysByStoreId = new Map<string, string[]>();
  for (const key of source.getAllKeys()) {
    const { tableName, id } = parseRecordKey(key);
    const table = catalogue.get(tableName);
    if (table) {
      const { storeId } = getRecordAddress(table, id);
      const keys = keysByStoreId.get(storeId) ?? [];
      keysByStoreId.set(storeId, keys);
      keys.push(key);
      tableVersions[tableName] = 1;
    }
  }

  // `compactFile` also flushes, so a power failure cannot lose a copy after its source has been deleted.
  const copySteps = Array.from(keysByStoreId, ([storeId, keys]) => () => {
    const target = stores.getRawStore(storeId);
    const copiedKeys = new Set(target.getAllKeys());
    for (const key of keys) {
      const ciphertext = !copiedKeys.has(key) && source.get(key);
      if (ciphertext) {
        target.set(key, ciphertext);
      }
    }
    target.compactFile();
  });
  return [
    ...copySteps,
    () => {
      stores.writeJson({
        ...getRecordAddress(storageTables.tableVersions, ''),
        json: JSON.stringify(tableVersions),
      });
      writeFormatVersion(stores, MAIN_STORE_ID);
    },
  ];
}

/**
 * Distributes format 1's single store over the stores of `catalogue`. The source is deleted last, so every step can
 * be repeated. A new installation takes the same steps with no records. Throws for data of a later release.
 */
export function planFormatMigration(
  stores: EncryptedStores,
  catalogue: TableCatalogue,
): MigrationSteps {
  const sourceVersion = readFormatVersion(stores, FORMAT_1_STORE_ID);
  const steps =
    readFormatVersion(stores, MAIN_STORE_ID) < STORAGE_FORMAT_VERSION
      ? listCopySteps(stores, catalogue)
      : [];
  if (sourceVersion === 1) {
    steps.push(() => {
      stores.getRawStore(MAIN_STORE_ID).compactFile();
      stores.deleteStore(FORMAT_1_STORE_ID);
    });
  }
  if (sourceVersion < STORAGE_FORMAT_VERSION) {
    steps.push(() => writeFormatVersion(stores, FORMAT_1_STORE_ID));
  }
  return { steps, stepCount: steps.length };
}
