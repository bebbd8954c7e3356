import { randomBytes, randomUUID } from 'node:crypto';
import { createNodeCryptoProvider } from '../../../../../dev/standIns/createNodeCryptoProvider';
import { createMemoryKeyValueStorage } from '../../../../../dev/standIns/keyValueStorage';
import { createMemoryDisk } from '../../../../../dev/standIns/memoryDisk';
import { createEncryptedStores } from '../encryptedStores';
import { iterateCopiedRecords, listKeyPages } from '../recordCopy';

const storeId = 'index-0';

function listCopiedKeys(keys: string[]) {
  const stores = createEncryptedStores(
    {
      crypto: createNodeCryptoProvider(),
      keyValueStorage: createMemoryKeyValueStorage(createMemoryDisk()),
    },
    randomBytes(32),
  );
  keys.forEach(key => stores.writeJson({ storeId, key, json: '1' }));
  const listing = listKeyPages(stores);
  let step = listing.next();
  while (!step.done) {
    step = listing.next();
  }
  return [...iterateCopiedRecords(stores, new Map(), step.value)]
    .filter(record => record.storeId === storeId)
    .map(record => record.key);
}

test('a store with several key partitions is copied whole, in an order that does not depend on its listing', () => {
  const keys = Array.from({ length: 4200 }, () => `ids:a/${randomUUID()}`);
  const copiedKeys = listCopiedKeys(keys);
  expect([...copiedKeys].sort()).toEqual([...keys].sort());
  expect(listCopiedKeys([...keys].reverse())).toEqual(copiedKeys);
});
