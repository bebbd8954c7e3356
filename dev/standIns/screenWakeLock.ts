import type { ScreenWakeLock } from '../../src/platform';
import { createSharedLock } from '../../src/platform/createSharedLock';

export interface MemoryScreenWakeLock extends ScreenWakeLock {
  isHeld(): boolean;
}

export function createMemoryScreenWakeLock(): MemoryScreenWakeLock {
  let isHeld = false;
  return {
    keepAwake: createSharedLock(isNowHeld => (isHeld = isNowHeld)),
    isHeld: () => isHeld,
  };
}
