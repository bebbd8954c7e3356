import type { WakeServerFrame } from '@wardline/protocol';
import type {
  CancelTimer,
  Platform,
  PushChannel,
  SocketConnection,
} from '../../src/platform';
import { createWakeListeners } from '../../src/platform/createWakeListeners';
import { getRetryDelayMs } from '../../src/services/infrastructure/runtime/scheduler';

export interface SocketPushChannel extends PushChannel {
  isConnected(): boolean;
  /** Delivers a wake at once, in the foreground too. Resolves when its task has ended. */
  fireWake(conversationId: string | null): Promise<void>;
}

/**
 * Android's wake service, on the server's real wake socket. It outlives `stopServices`, which with the `background`
 * state is a closed Android app. After `unregister` the device is as unreachable as a closed iPhone.
 */
export function createSocketPushChannel({
  transport,
  networkMonitor,
  appLifecycle,
  clock,
}: Pick<
  Platform,
  'appLifecycle' | 'clock' | 'networkMonitor' | 'transport'
>): SocketPushChannel {
  const { onWake, dispatchWake } = createWakeListeners();
  let registration: { wakeToken: string; socketUrl: string } | null = null;
  let connection: SocketConnection | null = null;
  let cancelRetry: CancelTimer | null = null;
  let failureCount = 0;
  let isConnected = false;
  let hasDeferredWake = false;

  function handleFrame(frame: WakeServerFrame): void {
    if (frame.type !== 'wake') {
      isConnected = true;
      failureCount = 0;
    } else if (appLifecycle.getState() === 'active') {
      hasDeferredWake = true;
    } else {
      void dispatchWake(frame.conversationId);
    }
  }

  function replaceConnection(): void {
    const previousConnection = connection;
    connection = null;
    isConnected = false;
    previousConnection?.close();
    cancelRetry?.();
    if (!registration || !networkMonitor.isOnline()) {
      return;
    }
    const { wakeToken, socketUrl } = registration;
    const socket = transport.openSocket(socketUrl, {
      onOpen: () =>
        socket.sendFrame(JSON.stringify({ type: 'hello', wakeToken })),
      onFrame: text => connection === socket && handleFrame(JSON.parse(text)),
      onClose() {
        if (connection === socket) {
          isConnected = false;
          cancelRetry = clock.startTimer(
            replaceConnection,
            getRetryDelayMs(++failureCount),
          );
        }
      },
    });
    connection = socket;
  }

  networkMonitor.addListener(replaceConnection);
  appLifecycle.addListener(() => {
    if (hasDeferredWake) {
      hasDeferredWake = false;
      void dispatchWake(null);
    }
  });

  return {
    async register(wakeToken, socketUrl) {
      if (registration?.wakeToken !== wakeToken) {
        registration = { wakeToken, socketUrl };
        replaceConnection();
      }
    },
    async unregister() {
      registration = null;
      hasDeferredWake = false;
      replaceConnection();
    },
    onWake,
    isConnected: () => isConnected,
    fireWake: dispatchWake,
  };
}
