import type { Services } from '../../src/bootstrap/createServices';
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
}

declare global {
  interface Window {
    /** Set once the services have started. */
    wardline?: DeviceHandle;
  }
}
