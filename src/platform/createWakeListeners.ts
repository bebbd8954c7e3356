import type { WakeListener } from './network';
import type { Unsubscribe } from './system';

export function createWakeListeners() {
  const listeners = new Set<WakeListener>();
  return {
    onWake(listener: WakeListener): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Never rejects, because React Native does not end a headless task that does. */
    async dispatchWake(conversationId: string | null): Promise<void> {
      await Promise.allSettled(
        [...listeners].map(async listener => listener(conversationId)),
      );
    },
  };
}
