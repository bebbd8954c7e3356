import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV,
} from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';
import { toArrayBuffer } from './toArrayBuffer';

const ENCRYPTION_TYPE = 'AES-256';
const ENCRYPTION_KEY_PATTERN = /^[ -~]{32}$/;
const PADDING_KEY = '#padding';
/** The largest memory page on iOS and Android, and so the largest minimum size of an MMKV file. */
const MAX_PAGE_BYTES = 16 * 1024;

/**
 * An instance stays open until the process ends. `deleteMMKV` would free its native object, which the
 * library's own AppState listeners then use, so an open store is emptied instead of being deleted.
 */
const instances = new Map<string, MMKV>();

function openInstance(
  storeId: string,
  encryptionKey: string | undefined,
): MMKV {
  let instance = instances.get(storeId);
  if (!instance) {
    instance = createMMKV({
      id: storeId,
      encryptionKey,
      encryptionType: ENCRYPTION_TYPE,
      // The default discards the whole store after a checksum error.
      recoveryStrategy: 'recover-on-error',
    });
    instances.set(storeId, instance);
  } else if (encryptionKey === undefined) {
    instance.decrypt();
  } else {
    // Does nothing when the key is unchanged.
    instance.encrypt(encryptionKey, ENCRYPTION_TYPE);
  }
  return instance;
}

/**
 * `trim` skips a file of one page, and otherwise leaves old bytes in the free space after the live data.
 * Padding larger than that space forces a rewrite, and is then written over it.
 */
function compactInstance(instance: MMKV): void {
  instance.trim();
  instance.set(
    PADDING_KEY,
    new ArrayBuffer(instance.byteSize + MAX_PAGE_BYTES),
  );
  instance.remove(PADDING_KEY);
  instance.trim();
}

export const mmkvStorage: KeyValueStorage = {
  openStore(storeId, encryptionKey) {
    // MMKV silently truncates a longer key and zero-pads a shorter one.
    if (
      encryptionKey !== undefined &&
      !ENCRYPTION_KEY_PATTERN.test(encryptionKey)
    ) {
      throw new RangeError(
        `encryptionKey must have 32 ASCII characters: length=${encryptionKey.length}`,
      );
    }
    const instance = openInstance(storeId, encryptionKey);

    return {
      get(key) {
        const buffer = instance.getBuffer(key);
        return buffer && new Uint8Array(buffer);
      },
      set: (key, value) => instance.set(key, toArrayBuffer(value)),
      remove(key) {
        // A removal appends to the file. On a full disk it returns false, as it does for a missing key.
        if (!instance.remove(key) && instance.contains(key)) {
          throw new Error(`removal failed: storeId=${storeId} key=${key}`);
        }
      },
      getAllKeys: () =>
        instance.getAllKeys().filter(key => key !== PADDING_KEY),
      getByteCount: () => instance.byteSize,
      compactFile: () => compactInstance(instance),
    };
  },

  hasStore: storeId => existsMMKV(storeId),

  deleteStore(storeId) {
    const instance = instances.get(storeId);
    if (instance) {
      instance.clearAll();
      // `clearAll` leaves the bytes of the first page in the file.
      compactInstance(instance);
    } else {
      deleteMMKV(storeId);
    }
  },
};
