import type { Services } from '../../src/bootstrap/createServices';
import type { AlertRestriction } from '../../src/platform';
import type { MemoryPlatform } from '../standIns/createMemoryPlatform';

/** What device.html exposes to the control page, browser tests and benchmarks. */
export interface DeviceHandle {
  readonly platform: MemoryPlatform;
  readonly services: Services;
  /** What a screen reader has been asked to speak, oldest first. */
  readonly announcements: readonly string[];
  getGalleryCount(): number;
  /** Passes through `inactive`, as iOS does. */
  setBackgrounded(isBackgrounded: boolean): void;
  /** Ends the screens. Android's wake service keeps running, whereas nothing of the app runs on iOS. */
  closeApp(system: 'android' | 'ios'): Promise<void>;
  /** Opens a closed app. */
  tapNotification(id: string): void;
  /** Leaves the app, changes the system's settings and returns. */
  setAlertRestrictions(restrictions: readonly AlertRestriction[]): void;
  /** Also while the app is closed. */
  getPhoneNumber(): string | undefined;
}

declare global {
  interface Window {
    /** Set once the services have started. */
    wardline?: DeviceHandle;
  }
}
