import type { Platform } from '../../platform';
import { RECORD_STORE_ID } from './encryptedStore';

const INSTALLATION_STORE_ID = 'installation';
const MARKER_KEY = 'marker';

/**
 * The marker is written before the first secret and removed as the first step of a wipe. Without it, any stored
 * data is stale: a wipe was interrupted, or the keychain outlived an iOS reinstall.
 */
export function hasInstallationMarker({ keyValueStorage }: Platform): boolean {
  return (
    keyValueStorage.openStore(INSTALLATION_STORE_ID).get(MARKER_KEY) !==
    undefined
  );
}

export function writeInstallationMarker({ keyValueStorage }: Platform): void {
  keyValueStorage
    .openStore(INSTALLATION_STORE_ID)
    .set(MARKER_KEY, Uint8Array.of(1));
}

/** Deletes keys first, so that whatever an interruption leaves is unreadable. */
export async function deleteLocalData(platform: Platform): Promise<void> {
  const { secureStorage, keyValueStorage } = platform;
  keyValueStorage.deleteStore(INSTALLATION_STORE_ID);
  await secureStorage.removeItem('keys');
  await platform.biometricStorage.removeSecret();
  for (const name of await secureStorage.listItemNames()) {
    await secureStorage.removeItem(name);
  }
  keyValueStorage.deleteStore(RECORD_STORE_ID);
  await platform.fileStorage.deleteAllFiles();
  await platform.photoPicker.deleteTemporaryFiles();
}
