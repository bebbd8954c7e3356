import { assertEqual, assertFailure } from './assertions';
import type { Contract } from './contract';

const STORE_ID = 'contract-test';
const STORE_KEY = 'a'.repeat(32);
const PROMPT = { title: 'Wardline self-test', cancel: 'Cancel' };

/** Every byte value, in a view with an offset, which catches an implementation that stores the whole buffer. */
const BYTES = Uint8Array.from({ length: 300 }, (_, index) => index).subarray(
  5,
  290,
);
const OTHER_BYTES = Uint8Array.of(1, 2, 3);

export const secureStorageContract: Contract = [
  {
    title: 'stores, replaces, lists and removes items',
    async run({ secureStorage }) {
      await secureStorage.setItem('first', 'initial');
      await secureStorage.setItem('first', 'Zoë 🩺');
      await secureStorage.setItem('second', 'x'.repeat(4000));
      assertEqual(await secureStorage.getItem('first'), 'Zoë 🩺');
      assertEqual(await secureStorage.getItem('second'), 'x'.repeat(4000));
      assertEqual([...(await secureStorage.listItemNames())].sort(), [
        'first',
        'second',
      ]);

      await secureStorage.removeItem('first');
      await secureStorage.removeItem('second');
      assertEqual(await secureStorage.listItemNames(), []);
    },
  },
  {
    title: 'reads a missing item as null and ignores its removal',
    async run({ secureStorage }) {
      await secureStorage.removeItem('missing');
      assertEqual(await secureStorage.getItem('missing'), null);
    },
  },
];

export const biometricStorageContract: Contract = [
  {
    title: 'reads a missing secret as null',
    async run({ biometricStorage }) {
      await biometricStorage.removeSecret();
      assertEqual(await biometricStorage.getSecret(PROMPT), null);
    },
  },
  {
    title:
      'releases the secret only after an accepted prompt, and never without biometrics',
    isInteractive: true,
    async run({ biometricStorage, driver }) {
      if ((await biometricStorage.getBiometryKind()) === null) {
        await assertFailure(
          () => biometricStorage.setSecret('secret'),
          'setSecret',
        );
        return assertEqual(await biometricStorage.getSecret(PROMPT), null);
      }
      await biometricStorage.setSecret('secret');
      await driver.prepareBiometricPrompt(false);
      assertEqual(await biometricStorage.getSecret(PROMPT), null);
      await driver.prepareBiometricPrompt(true);
      assertEqual(await biometricStorage.getSecret(PROMPT), 'secret');
      await biometricStorage.removeSecret();
      assertEqual(await biometricStorage.getSecret(PROMPT), null);
    },
  },
];

export const keyValueStorageContract: Contract = [
  ...[STORE_KEY, undefined].map((encryptionKey): Contract[number] => ({
    title: `keeps only live values across compaction and reopening, ${encryptionKey ? 'with' : 'without'} a key`,
    run({ keyValueStorage }) {
      keyValueStorage.deleteStore(STORE_ID);
      const store = keyValueStorage.openStore(STORE_ID, encryptionKey);
      store.set('kept', OTHER_BYTES);
      store.set('kept', BYTES);
      store.set('removed', BYTES);
      store.remove('removed');
      store.compactFile();

      const reopenedStore = keyValueStorage.openStore(STORE_ID, encryptionKey);
      assertEqual(reopenedStore.getAllKeys(), ['kept']);
      assertEqual(reopenedStore.get('kept'), BYTES);
      assertEqual(reopenedStore.getByteCount() >= BYTES.length, true);
      assertEqual(reopenedStore.get('removed'), undefined);
    },
  })),
  {
    title: 'tells whether a store exists without creating it',
    run({ keyValueStorage }) {
      keyValueStorage.openStore(STORE_ID, STORE_KEY);
      assertEqual(keyValueStorage.hasStore(STORE_ID), true);
      assertEqual(
        ['unused', 'unused'].map(id => keyValueStorage.hasStore(id)),
        [false, false],
      );
    },
  },
  {
    title: 'opens a deleted store as empty and usable under another key',
    run({ keyValueStorage }) {
      keyValueStorage.openStore(STORE_ID, STORE_KEY).set('old', BYTES);
      keyValueStorage.deleteStore(STORE_ID);
      assertEqual(
        keyValueStorage.openStore(STORE_ID, STORE_KEY).getAllKeys(),
        [],
      );
      keyValueStorage.deleteStore(STORE_ID);
      keyValueStorage.deleteStore('contract-missing');

      const store = keyValueStorage.openStore(STORE_ID, 'b'.repeat(32));
      store.set('new', BYTES);
      assertEqual(store.get('new'), BYTES);
      keyValueStorage.deleteStore(STORE_ID);
    },
  },
  {
    title: 'rejects an encryption key of the wrong length',
    run: ({ keyValueStorage }) =>
      assertFailure(
        () => keyValueStorage.openStore(STORE_ID, 'a'.repeat(64)),
        'key of 64 characters',
      ),
  },
];

export const fileStorageContract: Contract = [
  {
    title: 'writes, replaces, lists and deletes files',
    async run({ fileStorage }) {
      await fileStorage.deleteAllFiles();
      await fileStorage.writeFile('first', BYTES);
      await fileStorage.writeFile('second', BYTES);
      await fileStorage.writeFile('second', OTHER_BYTES);
      assertEqual(await fileStorage.readFile('first'), BYTES);
      assertEqual(await fileStorage.readFile('second'), OTHER_BYTES);

      await fileStorage.deleteFile('first');
      assertEqual(await fileStorage.listFileNames(), ['second']);
      await fileStorage.deleteAllFiles();
      assertEqual(await fileStorage.listFileNames(), []);
    },
  },
  {
    title:
      'flushes, and reports each file’s size and write time, and the free space',
    async run({ fileStorage }) {
      await fileStorage.deleteAllFiles();
      await fileStorage.flushFiles();
      await fileStorage.writeFile('first', BYTES);
      await fileStorage.flushFiles();
      const files = await fileStorage.listFiles();
      await fileStorage.deleteAllFiles();
      assertEqual(
        files.map(file => [
          file.fileName,
          file.byteCount,
          Math.abs(Date.now() - file.modifiedAt) < 60_000,
        ]),
        [['first', BYTES.length, true]],
      );
      assertEqual((await fileStorage.getFreeByteCount()) > 10_000_000, true);
    },
  },
  {
    title: 'reads a missing file as null and ignores its deletion',
    async run({ fileStorage }) {
      await fileStorage.deleteFile('missing');
      assertEqual(await fileStorage.readFile('missing'), null);
    },
  },
  {
    title: 'stores a file of 10 MB',
    async run({ fileStorage, crypto }) {
      const data = new Uint8Array(10_000_000).fill(0xa5);
      await fileStorage.writeFile('large', data);
      const storedData = await fileStorage.readFile('large');
      await fileStorage.deleteFile('large');
      assertEqual(
        storedData && crypto.computeSha256(storedData),
        crypto.computeSha256(data),
      );
    },
  },
];

export const plaintextCacheContract: Contract = [
  {
    title: 'appends and reads byte ranges',
    async run({ plaintextCache: cache }) {
      const path = await cache.createFile('ranges.tmp');
      assertEqual(await cache.getByteCount(path), 0);
      await cache.appendBytes(path, BYTES.subarray(0, 100));
      await cache.appendBytes(path, BYTES.subarray(100));
      assertEqual(await cache.getByteCount(path), BYTES.length);
      assertEqual(await cache.readBytes(path, 90, 20), BYTES.slice(90, 110));
      assertEqual(await cache.readBytes(path, 280, 20), BYTES.slice(280));
      assertEqual((await cache.readBytes(path, BYTES.length, 20)).length, 0);
      await cache.deleteFile(path);
    },
  },
  {
    title: 'deletes one file or all files, also when they are missing',
    async run({ plaintextCache: cache }) {
      const firstPath = await cache.createFile('first.tmp');
      const secondPath = await cache.createFile('second.tmp');
      await cache.deleteFile(firstPath);
      await cache.deleteFile(firstPath);
      await assertFailure(() => cache.getByteCount(firstPath), 'firstPath');
      assertEqual(await cache.getByteCount(secondPath), 0);
      await cache.deleteAllFiles();
      await cache.deleteAllFiles();
      await assertFailure(() => cache.getByteCount(secondPath), 'secondPath');
    },
  },
];
