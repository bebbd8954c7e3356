import { version } from '../../package.json';
import type { DeviceInfo, TimeSettings } from '../../src/platform';

export interface MemoryDeviceInfo extends DeviceInfo {
  /** Like Hermes, `Date` keeps the time zone that the process started in. */
  setTimeSettings(settings: TimeSettings): void;
  setLocale(locale: string): void;
}

export function createMemoryDeviceInfo(
  deviceName = 'Test phone',
  locale = 'en-GB',
): MemoryDeviceInfo {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  let timeSettings: TimeSettings = { timeZone, is24HourClock: !hour12 };
  return {
    getDeviceName: async () => deviceName,
    getAppVersion: () => version,
    getLocale: () => locale,
    listLanguageTags: () => [locale],
    setLocale(nextLocale) {
      locale = nextLocale;
    },
    getTimeSettings: () => timeSettings,
    setTimeSettings(settings) {
      timeSettings = settings;
    },
  };
}
