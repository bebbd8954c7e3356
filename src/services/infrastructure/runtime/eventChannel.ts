import type { Unsubscribe } from '../../../platform';

export interface EventChannel<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  /** Calls the listeners synchronously. An exception in one reaches the caller. */
  emitEvent(event: Event): void;
}

export function createEventChannel<Event = void>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      for (const listener of listeners) {
        listener(event);
      }
    },
  };
}
