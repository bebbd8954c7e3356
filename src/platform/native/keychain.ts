import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { BiometricStorage, SecureStorage } from '../storage';
import { createAtomicSecureStorage } from './createAtomicSecureStorage';
import { getErrorCode } from './getErrorCode';

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } =
  Keychain;

// Items are addressed by `service`; the library also requires an account name.
const ACCOUNT_NAME = 'wardline';

async function readItem(options: Keychain.GetOptions): Promise<string | null> {
  const item = await Keychain.getGenericPassword(options);
  return item ? item.password : null;
}

/** Storages with different `namespace` values share no items. */
export function createSecureStorage(namespace: string): SecureStorage {
  const servicePrefix = `${namespace}.item.`;

  const storage: SecureStorage = {
    getItem: name => readItem({ service: servicePrefix + name }),

    async setItem(name, value) {
      await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
        service: servicePrefix + name,
        // A key rotation, a revocation or a wake can arrive after the device's screen has locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(name) {
      await Keychain.resetGenericPassword({ service: servicePrefix + name });
    },

    async listItemNames() {
      // Without `skipUIAuth`, iOS shows a prompt for the biometric item.
      const services = await Keychain.getAllGenericPasswordServices({
        skipUIAuth: true,
      });
      return services
        .filter(service => service.startsWith(servicePrefix))
        .map(service => service.slice(servicePrefix.length));
    },
  };

  return Platform.OS === 'ios' ? createAtomicSecureStorage(storage) : storage;
}

export function createBiometricStorage(namespace: string): BiometricStorage {
  const service = `${namespace}.biometric`;
  async function removeSecret() {
    await Keychain.resetGenericPassword({ service });
  }

  // The library's Android keys are usable without a prompt for 5 s after the device passcode is entered
  // (CipherStorageKeystoreRsaEcb.kt, CipherStorageKeystoreAesGcm.kt), so that passcode would unlock the app.
  if (Platform.OS === 'android') {
    return {
      getBiometryKind: async () => null,
      setSecret: () =>
        Promise.reject(
          new Error('biometric storage is unsupported: os=android'),
        ),
      getSecret: async () => null,
      // Release 1.0.0 may have stored the item.
      removeSecret,
    };
  }

  // The device passcode is not accepted, and enrolling another face or finger invalidates the item.
  const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

  return {
    async getBiometryKind() {
      const type = await Keychain.getSupportedBiometryType();
      if (!type) {
        return null;
      }
      return type === BIOMETRY_TYPE.TOUCH_ID ||
        type === BIOMETRY_TYPE.FINGERPRINT
        ? 'fingerprint'
        : 'face';
    },

    async setSecret(secret) {
      await Keychain.setGenericPassword(ACCOUNT_NAME, secret, {
        service,
        accessControl,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      });
    },

    async getSecret(authenticationPrompt) {
      try {
        return await readItem({ service, accessControl, authenticationPrompt });
      } catch (error) {
        if (getErrorCode(error) === ERROR_CODE.AUTH_CANCELED) {
          return null;
        }
        throw error;
      }
    },

    removeSecret,
  };
}
