import type { Platform } from '../../../platform';
import { runAllSteps } from '../runtime/errors';
import { ALL_STORE_IDS } from './storeLayout';

const INSTALLATION_STORE_ID = 'installation';
const MARKER_KEY = 'marker';

/**
 * Owns the wipe. A marker is written before the first secret and removed as the first step of a wipe. Without it,
 * any stored data is stale: a wipe was interrupted, or the keychain outlived an iOS reinstall.
 */
export function createInstallation(platform: Platform) {
  const { secureStorage, keyValueStorage, fileStorage, systemNotifications } =
    platform;
  const pendingWrites = new Set<Promise<void>>();
  let isWiped = false;

  async function runGuardedWrite(
    name: string,
    write: () => Promise<void>,
  ): Promise<void> {
    if (isWiped) {
      throw new Error(
        `write rejected: local data has been wiped, name=${name}`,
      );
    }
    const pendingWrite = write();
    pendingWrites.add(pendingWrite);
    await pendingWrite.finally(() => pendingWrites.delete(pendingWrite));
  }

  /** A task that outlives a wipe cannot recreate a keychain item or a file through this platform. */
  const guardedPlatform: Platform = {
    ...platform,
    secureStorage: {
      getItem: name => secureStorage.getItem(name),
      removeItem: name => secureStorage.removeItem(name),
      listItemNames: () => secureStorage.listItemNames(),
      setItem: (name, value) =>
        runGuardedWrite(name, () => secureStorage.setItem(name, value)),
    },
    fileStorage: {
      readFile: fileName => fileStorage.readFile(fileName),
      deleteFile: fileName => fileStorage.deleteFile(fileName),
      listFileNames: () => fileStorage.listFileNames(),
      listFiles: () => fileStorage.listFiles(),
      flushFiles: () => fileStorage.flushFiles(),
      getFreeByteCount: () => fileStorage.getFreeByteCount(),
      deleteAllFiles: () => fileStorage.deleteAllFiles(),
      writeFile: (fileName, data) =>
        runGuardedWrite(fileName, () => fileStorage.writeFile(fileName, data)),
    },
  };

  /** Keys go before data, so whatever an interruption leaves is unreadable. */
  const wipeSteps: readonly (() => unknown)[] = [
    () => keyValueStorage.deleteStore(INSTALLATION_STORE_ID),
    () => secureStorage.removeItem('keys'),
    () => platform.plaintextCache.deleteAllFiles(),
    () => Promise.allSettled(pendingWrites),
    async () => {
      for (const name of await secureStorage.listItemNames()) {
        if (name !== 'pendingSignOuts' && name !== 'pendingGroupLink') {
          await secureStorage.removeItem(name);
        }
      }
    },
    () => platform.biometricStorage.removeSecret(),
    () => platform.pushChannel?.unregister(),
    ...ALL_STORE_IDS.map(storeId => () => keyValueStorage.deleteStore(storeId)),
    () => fileStorage.deleteAllFiles(),
    () => systemNotifications.stopReminder(),
    () => systemNotifications.setBadgeCount(0),
    async () => {
      for (const id of await systemNotifications.listScheduledIds()) {
        await systemNotifications.cancelScheduledNotification(id);
      }
    },
    async () => {
      for (const id of await systemNotifications.listNotificationIds()) {
        await systemNotifications.removeNotification(id);
      }
    },
    () => platform.photoPicker.deleteTemporaryFiles(),
  ];

  return {
    guardedPlatform,

    hasMarker: () =>
      keyValueStorage.openStore(INSTALLATION_STORE_ID).get(MARKER_KEY) !==
      undefined,

    /** Flushes the marker, because losing it in a power failure would wipe the device. */
    writeMarker(): void {
      const store = keyValueStorage.openStore(INSTALLATION_STORE_ID);
      store.set(MARKER_KEY, Uint8Array.of(1));
      store.compactFile();
      isWiped = false;
    },

    /** A failed step does not prevent the later ones. Rejects with the first failure. */
    async deleteLocalData(): Promise<void> {
      isWiped = true;
      await runAllSteps(wipeSteps);
    },
  };
}

export type Installation = ReturnType<typeof createInstallation>;
