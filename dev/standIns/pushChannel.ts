import type { PushChannel } from '../../src/platform';
import { createListenerSet } from './listenerSet';

export interface MemoryPushChannel extends PushChannel {
  getRegisteredToken(): string | null;
  fireWake(conversationId: string): void;
}

export function createMemoryPushChannel(): MemoryPushChannel {
  const { addListener, emitEvent } = createListenerSet<string>();
  let registeredToken: string | null = null;
  return {
    async register(token) {
      registeredToken = token;
    },
    onWake: addListener,
    getRegisteredToken: () => registeredToken,
    fireWake: emitEvent,
  };
}
