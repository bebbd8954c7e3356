import type { Unsubscribe } from '../../src/platform';

export function createListenerSet<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event: Event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}
