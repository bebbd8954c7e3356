import type { DeviceInfo } from '../../src/platform';

export function createStaticDeviceInfo(
  deviceName = 'Test phone',
  locale = 'en-GB',
): DeviceInfo {
  return {
    getDeviceName: async () => deviceName,
    getAppVersion: () => '1.0.0',
    getLocale: () => locale,
  };
}
