import { createAtomicSecureStorage } from '../createAtomicSecureStorage';

/** A keychain that deletes before it adds, and whose process ends after `stepLimit` changes. */
function openStorage(items, stepLimit = Infinity) {
  let stepCount = 0;
  async function applyChange(change) {
    await Promise.resolve();
    if (stepCount++ >= stepLimit) {
      throw new Error('process terminated');
    }
    change();
  }
  return createAtomicSecureStorage({
    getItem: async name => items.get(name) ?? null,
    async setItem(name, value) {
      await applyChange(() => items.delete(name));
      await applyChange(() => items.set(name, value));
    },
    removeItem: name => applyChange(() => items.delete(name)),
    listItemNames: async () => [...items.keys()],
  });
}

const STEP_LIMITS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

async function createInterruptedItems(stepLimit) {
  const items = new Map([['key', 'first']]);
  await Promise.allSettled([
    openStorage(items, stepLimit).setItem('key', 'second'),
  ]);
  return items;
}

describe.each(STEP_LIMITS)(
  'after a write that is terminated at step %i',
  firstLimit => {
    test('the item survives a second termination at any step', async () => {
      for (const secondLimit of STEP_LIMITS) {
        const items = await createInterruptedItems(firstLimit);
        const [write] = await Promise.allSettled([
          openStorage(items, secondLimit).setItem('key', 'third'),
        ]);

        const storage = openStorage(items);
        expect(await storage.listItemNames()).toEqual(['key']);
        expect(await storage.getItem('key')).toMatch(
          write.status === 'fulfilled' ? /third/ : /first|second|third/,
        );
      }
    });

    test('removal leaves no copy', async () => {
      const items = await createInterruptedItems(firstLimit);
      await openStorage(items).removeItem('key');
      expect(items.size).toBe(0);
    });
  },
);

test('concurrent operations apply in call order', async () => {
  const items = new Map();
  const storage = openStorage(items);
  const [, value] = await Promise.all([
    storage.setItem('key', 'value'),
    storage.getItem('key'),
    storage.removeItem('key'),
  ]);
  expect(value).toBe('value');
  expect(items.size).toBe(0);
});
