import { encodeUtf8 } from '@wardline/protocol';
import type { EncryptedStores } from './encryptedStores';
import {
  getRecordAddress,
  parseRecordKey,
  type RecordAddress,
} from './recordAddress';
import { storageTables } from './storageTables';
import { hashPartitionKey, RECORD_STORE_IDS } from './storeLayout';
import type { TableCatalogue } from './tableDefinition';

const KEYS_PER_PAGE = 256;
/** A sort cannot yield, so a larger store's keys are sorted in several partitions. */
const KEYS_PER_PARTITION = 4096;
/** The end of a key is an index or a random id. */
const PARTITION_KEY_LENGTH = 8;

interface CopiedRecord extends RecordAddress {
  readonly plaintext: Uint8Array;
}

interface KeyPage {
  readonly storeId: string;
  readonly prefix: string;
  readonly suffixesJson: string;
}

/**
 * Sorts `keys` into pages that each store their common prefix once. A store lists its keys only all at once, and an
 * index store has one for each message, so the plain list would be the largest object in memory during a copy.
 */
function packKeys(keys: readonly string[]) {
  const sortedKeys = [...keys].sort();
  const pages: Omit<KeyPage, 'storeId'>[] = [];
  for (let index = 0; index < keys.length; index += KEYS_PER_PAGE) {
    const page = sortedKeys.slice(index, index + KEYS_PER_PAGE);
    let prefix = page[0] ?? '';
    while (!page.at(-1)?.startsWith(prefix)) {
      prefix = prefix.slice(0, -1);
    }
    const suffixes = page.map(key => key.slice(prefix.length));
    pages.push({ prefix, suffixesJson: JSON.stringify(suffixes) });
  }
  return pages;
}

/** The members of each partition do not depend on the order of `keys`. */
function* partitionKeys(
  keys: readonly string[],
): Generator<void, string[][], void> {
  const partitions = Array.from(
    { length: Math.ceil(keys.length / KEYS_PER_PARTITION) },
    (): string[] => [],
  );
  for (const key of keys) {
    const hash = hashPartitionKey(key.slice(-PARTITION_KEY_LENGTH));
    partitions[hash % partitions.length]?.push(key);
    yield;
  }
  return partitions;
}

/** Runs before the copy, so that no plain list is in memory together with its records. */
export function* listKeyPages(
  stores: EncryptedStores,
): Generator<void, KeyPage[], void> {
  const pages: KeyPage[] = [];
  for (const storeId of RECORD_STORE_IDS) {
    for (const keys of yield* partitionKeys(stores.listKeys(storeId))) {
      pages.push(...packKeys(keys).map(page => ({ storeId, ...page })));
      yield;
    }
  }
  return pages;
}

function* iterateAddresses(
  pages: readonly KeyPage[],
): Generator<RecordAddress> {
  for (const { storeId, prefix, suffixesJson } of pages) {
    for (const suffix of JSON.parse(suffixesJson) as string[]) {
      yield { storeId, key: prefix + suffix };
    }
  }
}

/**
 * Everything that another device needs to open the same data, in a fixed order. No session may be open.
 * The versions, the journal and the transaction numbers are included, so the copy is migrated and repaired as the
 * original would have been. So are the derived tables, so that the first start need not read all history again.
 */
export function* iterateCopiedRecords(
  stores: EncryptedStores,
  catalogue: TableCatalogue,
  keyPages: readonly KeyPage[],
): Generator<CopiedRecord> {
  for (const { storeId, key } of iterateAddresses(keyPages)) {
    const plaintext =
      !catalogue.get(parseRecordKey(key).tableName)?.isHardwareBound &&
      stores.readBytes({ storeId, key });
    if (plaintext) {
      yield { storeId, key, plaintext };
    }
  }
  const address = getRecordAddress(storageTables.transferCount, '');
  const transferCount = Number(stores.readJson(address) ?? 0) + 1;
  yield { ...address, plaintext: encodeUtf8(`${transferCount}`) };
}
