import fc from 'fast-check';
import { createEncryptedStores } from '../encryptedStores';
import { encodeIncrement, readRecord } from '../recordEncoding';
import { getStoreId } from '../storeLayout';
import { applyPatch, createPatch } from '../valuePatch';
import {
  DB_KEY,
  defineTestTable,
  openTestStore,
  PARTITION_BY_ID,
} from './support';

const definition = defineTestTable('value', {
  isIncremental: true,
  partitioning: PARTITION_BY_ID,
});
const copyJson = value => JSON.parse(JSON.stringify(value));
const { jsonValue } = fc.letrec(getArbitrary => ({
  jsonValue: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, 1, 2, 'a', 'b'),
    fc.array(getArbitrary('jsonValue')),
    fc
      .dictionary(
        fc.constantFrom('value', 'elements', 'x', 'y'),
        getArbitrary('jsonValue'),
      )
      .map(copyJson),
  ),
}));

test('a stored patch turns any JSON value into any other', async () => {
  await fc.assert(
    fc.asyncProperty(jsonValue, jsonValue, async (previous, next) => {
      expect(
        applyPatch(copyJson(previous), copyJson(createPatch(previous, next))),
      ).toEqual(next);
    }),
    { seed: 1, numRuns: 500 },
  );
});

function addMembers(memberCount) {
  const { disk, store, table } = openTestStore([definition]);
  let byteCount = 0;
  disk.addWriteListener(
    ({ key, value }) => (byteCount += key.length + (value?.length ?? 0)),
  );
  for (let index = 0; index < memberCount; index++) {
    const { order = [], votes = {} } = table.get('a') ?? {};
    const memberId = `${index}`.padStart(36, 'm');
    table.set('a', {
      text: 'Okafor',
      order: [memberId, ...order],
      votes: { ...votes, [memberId]: { index } },
    });
  }
  return { disk, store, table, byteCount };
}

test('the bytes written grow linearly with the number of changes, and a restart reads them all', () => {
  const { disk, table, byteCount } = addMembers(1000);
  expect(byteCount / addMembers(100).byteCount).toBeLessThan(12);
  expect(openTestStore([definition], disk).table.get('a')).toEqual(
    table.get('a'),
  );
});

test('a deletion leaves the removed part in no snapshot or patch', () => {
  const { platform, store, table } = openTestStore(
    [definition],
    addMembers(100).disk,
  );
  const storeId = getStoreId('content', 'a');
  const stores = createEncryptedStores(platform, DB_KEY);
  const listRecordKeys = () =>
    stores
      .getRawStore(storeId)
      .getAllKeys()
      .filter(key => key.startsWith('value:'));
  expect(listRecordKeys().length).toBeGreaterThan(1);
  store.runTransaction(() => {
    table.set('a', { ...table.get('a'), text: undefined });
    store.requestCompaction();
  });
  expect(listRecordKeys()).toEqual(['value:a']);
  expect(stores.readJson({ storeId, key: 'value:a' })).not.toContain('Okafor');
});

test('an emptied array keeps none of its earlier bytes', () => {
  const { platform, table } = openTestStore([definition]);
  table.set('a', ['x'.repeat(2000)]);
  table.set('a', []);
  expect(
    createEncryptedStores(platform, DB_KEY).readJson({
      storeId: getStoreId('content', 'a'),
      key: 'value:a',
    }),
  ).toBe('[]');
});

test('a store that loses its writes from any point on has a value that was once written', () => {
  const address = { storeId: 'content-0', key: 'value:a' };
  const jsonByKey = new Map();
  const readStoredRecord = () =>
    readRecord(({ key }) => jsonByKey.get(key), address, true);
  const writtenValues = [];
  for (let index = 0; index < 60; index++) {
    const value = [`${index}`.padStart(100), ...(writtenValues.at(-1) ?? [])];
    writtenValues.push(value);
    for (const { key, json } of encodeIncrement(
      address,
      value,
      readStoredRecord(),
    ).writes) {
      jsonByKey.set(key, json);
      expect(writtenValues).toContainEqual(readStoredRecord().value);
    }
  }
});
