import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createBiometricStorage } from '../keychain';

jest.mock('react-native', () => ({ Platform: {} }));
// Releases the item without a prompt, as Android does for 5 s after the device passcode is entered.
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  BIOMETRY_TYPE: { TOUCH_ID: 'TouchID', FINGERPRINT: 'Fingerprint' },
  getSupportedBiometryType: jest.fn(),
  getGenericPassword: async () => ({ password: 'secret' }),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock', cancel: 'Cancel' };

test('Android offers no biometric unlock, and only deletes an existing item', async () => {
  Platform.OS = 'android';
  Keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  const storage = createBiometricStorage('test');
  expect(await storage.getSecret(PROMPT)).toBeNull();
  expect(await storage.getBiometryKind()).toBeNull();
  await expect(storage.setSecret('secret')).rejects.toThrow('unsupported');
  await storage.removeSecret();
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'test.biometric',
  });
});

test('iOS offers biometric unlock', async () => {
  Platform.OS = 'ios';
  Keychain.getSupportedBiometryType.mockResolvedValue('TouchID');
  const storage = createBiometricStorage('test');
  expect(await storage.getBiometryKind()).toBe('fingerprint');
  expect(await storage.getSecret(PROMPT)).toBe('secret');
});
