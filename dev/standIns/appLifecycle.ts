import type { AppLifecycle, AppLifecycleState } from '../../src/platform';
import { createListenerSet } from './listenerSet';

export interface MemoryAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

export function createMemoryAppLifecycle(): MemoryAppLifecycle {
  const { addListener, emitEvent } = createListenerSet<AppLifecycleState>();
  let currentState: AppLifecycleState = 'active';
  return {
    addListener,
    getState: () => currentState,
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        emitEvent(state);
      }
    },
  };
}
