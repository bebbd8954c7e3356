// MMKV loads and compacts a whole file, and cannot close one. Every constant here is part of the storage format.

/** Keys, cursors, the journal and the conversation list. It is the only store with data that a start opens. */
export const MAIN_STORE_ID = 'main';

/** The only store of format 1. Later formats keep their version in it, so that release 1.0.0 rejects them. */
export const FORMAT_1_STORE_ID = 'records';

/**
 * `content` stores hold message text and attachment keys. `index` stores hold ids, so a deletion does not compact them.
 */
const STORE_COUNTS = { content: 160, index: 32 } as const;

export type StoreFamily = keyof typeof STORE_COUNTS;

/** 32-bit FNV-1a of the UTF-16 code units. */
export function hashPartitionKey(partitionKey: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < partitionKey.length; index++) {
    hash = Math.imul(hash ^ partitionKey.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Consecutive segments take consecutive stores. Hashing each one would make some stores several times the mean size. */
export function getStoreId(
  family: StoreFamily,
  partitionKey: string,
  segmentIndex = 0,
): string {
  return `${family}-${(hashPartitionKey(partitionKey) + segmentIndex) % STORE_COUNTS[family]}`;
}

export function listStoreIds(family: StoreFamily): string[] {
  return Array.from(
    { length: STORE_COUNTS[family] },
    (_value, index) => `${family}-${index}`,
  );
}

/** The progress of a move between devices. It exists only during one. */
export const TRANSFER_STORE_ID = 'transfer';

export const RECORD_STORE_IDS = [
  MAIN_STORE_ID,
  FORMAT_1_STORE_ID,
  ...listStoreIds('content'),
  ...listStoreIds('index'),
];

export const ALL_STORE_IDS = [...RECORD_STORE_IDS, TRANSFER_STORE_ID];
