import type { NetworkMonitor } from '../../src/platform';
import { createListenerSet } from './listenerSet';

export interface MemoryNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createMemoryNetworkMonitor(): MemoryNetworkMonitor {
  const { addListener, emitEvent } = createListenerSet<boolean>();
  let isCurrentlyOnline = true;
  return {
    addListener,
    isOnline: () => isCurrentlyOnline,
    setOnline(isOnline) {
      if (isOnline !== isCurrentlyOnline) {
        isCurrentlyOnline = isOnline;
        emitEvent(isOnline);
      }
    },
  };
}
