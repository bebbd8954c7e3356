import type { Profile } from '@wardline/protocol';
import type { RecordStore } from '../../infrastructure/storage/recordStore';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { foldName } from './contactSearch';

/** Small enough that a bucket's storage key reveals no name. */
const BUCKET_COUNT = 128;

/** Equal for names that read alike. A bracketed ending is ignored, because it could imitate a displayed detail. */
export function getNameKey(fullName: string): string {
  return foldName(fullName)
    .replace(/(.)\(.*/, '$1')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function getBucketId(nameKey: string): string {
  let codeSum = 0;
  for (let index = 0; index < nameKey.length; index++) {
    codeSum += nameKey.charCodeAt(index);
  }
  return String(codeSum % BUCKET_COUNT);
}

export const namesakeIndexTables = {
  namesakeBucket: defineTable<
    readonly { readonly userId: string; readonly nameKey: string }[]
  >({
    name: 'namesakeBucket',
    version: 1,
    scope: 'derived',
    defaultValue: [],
  }),
};

/** The ids of stored profiles by name. A lookup reads one record. */
export function createNamesakeIndex(store: RecordStore) {
  const buckets = store.openTable(namesakeIndexTables.namesakeBucket);

  function listUserIds(fullName: string): string[] {
    const nameKey = getNameKey(fullName);
    return buckets
      .get(getBucketId(nameKey))
      .flatMap(entry => (entry.nameKey === nameKey ? entry.userId : []));
  }

  return {
    listUserIds,

    addProfile({ userId, fullName }: Profile): void {
      if (!listUserIds(fullName).includes(userId)) {
        const nameKey = getNameKey(fullName);
        const bucketId = getBucketId(nameKey);
        buckets.set(bucketId, [...buckets.get(bucketId), { userId, nameKey }]);
      }
    },

    removeProfile({ userId, fullName }: Profile): void {
      const bucketId = getBucketId(getNameKey(fullName));
      buckets.set(
        bucketId,
        buckets.get(bucketId).filter(entry => entry.userId !== userId),
      );
    },
  };
}
