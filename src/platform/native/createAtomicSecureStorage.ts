import type { SecureStorage } from '../storage';

const PENDING_SUFFIX = '#pending';

/**
 * Makes `setItem` atomic over a `storage` that deletes an item before adding its new value, as
 * react-native-keychain does on iOS. The value is first written to a pending item, which replaces
 * the real one if that is found missing.
 */
export function createAtomicSecureStorage(
  storage: SecureStorage,
): SecureStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function commitItem(name: string, value: string) {
    await storage.setItem(name, value);
    await storage.removeItem(name + PENDING_SUFFIX);
  }

  async function readOrRecoverItem(name: string) {
    const value = await storage.getItem(name);
    if (value !== null) {
      return value;
    }
    const pendingValue = await storage.getItem(name + PENDING_SUFFIX);
    if (pendingValue !== null) {
      await commitItem(name, pendingValue);
    }
    return pendingValue;
  }

  return {
    getItem: name => runExclusively(() => readOrRecoverItem(name)),

    setItem: (name, value) =>
      runExclusively(async () => {
        // The pending item must not be overwritten while it is the only copy.
        await readOrRecoverItem(name);
        await storage.setItem(name + PENDING_SUFFIX, value);
        await commitItem(name, value);
      }),

    removeItem: name =>
      runExclusively(async () => {
        await storage.removeItem(name + PENDING_SUFFIX);
        await storage.removeItem(name);
      }),

    listItemNames: () =>
      runExclusively(async () => {
        const names = (await storage.listItemNames()).map(name =>
          name.replace(PENDING_SUFFIX, ''),
        );
        return [...new Set(names)];
      }),
  };
}
