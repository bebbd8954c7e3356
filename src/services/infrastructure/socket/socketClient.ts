import {
  type ClientFrame,
  type ClientFrameOf,
  parseJson,
  PROTOCOL_VERSION,
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
  type ServerFrame,
  type ServerFrameOf,
  serverFrameSchema,
  SOCKET_PATH,
} from '@wardline/protocol';
import type {
  CancelTimer,
  Platform,
  SocketConnection,
  Unsubscribe,
} from '../../../platform';
import type { ChangeTracker } from '../runtime/changeTracker';
import { NetworkError } from '../runtime/errors';
import { createEventChannel } from '../runtime/eventChannel';
import { getRetryDelayMs, type Scheduler } from '../runtime/scheduler';
import { createPendingRequests, HELLO_REQUEST_ID } from './pendingRequests';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

const REJECTION_STATUSES = [
  'unauthenticated',
  'account_suspended',
  'unsupported_version',
] as const;

/** After a rejection the client keeps retrying with backoff, because the operator can reverse it. */
export type SocketStatus =
  'offline' | 'connecting' | 'connected' | (typeof REJECTION_STATUSES)[number];

interface SocketClientOptions {
  readonly platform: Pick<
    Platform,
    'transport' | 'networkMonitor' | 'appLifecycle'
  >;
  readonly scheduler: Scheduler;
  readonly changeTracker: ChangeTracker;
  readonly serverUrl: string;
  readonly sessionToken: string;
}

/**
 * Keeps one authenticated socket open, with a heartbeat and reconnection with backoff. `networkMonitor` selects the
 * status and skips waits, but never prevents an attempt.
 */
export function createSocketClient({
  platform,
  scheduler,
  changeTracker,
  serverUrl,
  sessionToken,
}: SocketClientOptions) {
  const { transport, networkMonitor, appLifecycle } = platform;
  const status = changeTracker.createSignal<SocketStatus>('offline');
  const frames = createEventChannel<ServerFrame>();
  const pendingRequests = createPendingRequests(scheduler);
  let connection: SocketConnection | null = null;
  let subscriptions: Unsubscribe[] = [];
  let readyFrame: Promise<unknown> | null = null;
  let failureCount = 0;
  let isAwaitingPong = false;
  // One timer serves each phase in turn: backoff, connection timeout, heartbeat interval, heartbeat timeout.
  let cancelTimer: CancelTimer = () => {};

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    cancelTimer = scheduler.startTimer(callback, delayMs);
  }

  function openConnection(): void {
    closeConnection();
    // A closed connection can still deliver callbacks, so each one checks that its connection is current.
    const newConnection = transport.openSocket(
      serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
      {
        onOpen: () =>
          connection === newConnection &&
          writeFrame({
            type: 'hello',
            protocolVersion: PROTOCOL_VERSION,
            sessionToken,
          }),
        onFrame: text => connection === newConnection && handleFrame(text),
        onClose: () => connection === newConnection && scheduleReconnection(),
      },
    );
    connection = newConnection;
    replaceTimer(scheduleReconnection, REQUEST_TIMEOUT_MS);
  }

  function closeConnection(): void {
    const closingConnection = connection;
    connection = null;
    closingConnection?.close();
    cancelTimer();
    if (!networkMonitor.isOnline() || subscriptions.length === 0) {
      status.set('offline');
    } else if (status.get() === 'connected' || status.get() === 'offline') {
      status.set('connecting');
    }
    pendingRequests.rejectAll(
      new NetworkError('unreachable', 'socket request'),
    );
  }

  function scheduleReconnection(): void {
    closeConnection();
    failureCount += 1;
    replaceTimer(openConnection, getRetryDelayMs(failureCount));
  }

  /** A pending ping keeps its deadline, so that repeated probes cannot keep an unresponsive socket open. */
  function sendHeartbeat(): void {
    if (!isAwaitingPong) {
      isAwaitingPong = true;
      writeFrame({ type: 'ping' });
      replaceTimer(scheduleReconnection, REQUEST_TIMEOUT_MS);
    }
  }

  function handleFrame(text: string): void {
    // An unknown frame is ignored. If it was a log event, the next event reveals the gap.
    const frame = serverFrameSchema.safeParse(parseJson(text)).data;
    if (!frame) {
      return;
    }
    // Tasks that fail without a connection restart at `ready`, so no other frame may begin the connected status.
    if (frame.type === 'ready' || (frame.type === 'pong' && isConnected())) {
      failureCount = 0;
      isAwaitingPong = false;
      status.set('connected');
      replaceTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    } else if (frame.type === 'error' && !frame.requestId) {
      // Only a registered device connects, so `registration_incomplete` means that a restore has lost its identity.
      const rejectionCode =
        frame.code === 'registration_incomplete'
          ? 'unauthenticated'
          : frame.code;
      const rejection = REJECTION_STATUSES.find(code => code === rejectionCode);
      if (rejection) {
        status.set(rejection);
        scheduleReconnection();
      }
    }
    frames.emitEvent(frame);
    pendingRequests.handleFrame(frame);
  }

  function writeFrame(frame: ClientFrame): void {
    connection?.sendFrame(JSON.stringify(frame));
  }

  function isConnected(): boolean {
    return status.get() === 'connected';
  }

  /** Skips the backoff, or probes a socket that may have disconnected while the app was suspended. */
  function checkConnection(): void {
    if (isConnected()) {
      sendHeartbeat();
    } else if (!connection && subscriptions.length > 0) {
      openConnection();
    }
  }

  function handleNetworkChange(isOnline: boolean): void {
    failureCount = 0;
    if (!isOnline) {
      scheduleReconnection();
    } else if (isConnected()) {
      sendHeartbeat();
    } else {
      // Also replaces an attempt that started without a network.
      openConnection();
    }
  }

  return {
    getStatus: status.get,
    isConnected,
    checkConnection,

    /** Rejects when the current connection attempt fails or times out. */
    async waitUntilConnected(): Promise<void> {
      if (isConnected()) {
        return;
      }
      checkConnection();
      if (!connection) {
        throw new NetworkError('unreachable', 'hello');
      }
      readyFrame ??= pendingRequests
        .waitForResponse(HELLO_REQUEST_ID)
        .finally(() => (readyFrame = null));
      await readyFrame;
    },

    startConnecting(): void {
      subscriptions = [
        networkMonitor.addListener(handleNetworkChange),
        appLifecycle.addListener(
          state => state === 'active' && checkConnection(),
        ),
      ];
      openConnection();
    },

    stopConnecting(): void {
      subscriptions.splice(0).forEach(removeListener => removeListener());
      closeConnection();
    },

    /** A listener's failure is reported and does not affect other listeners. */
    onFrame<Type extends ServerFrame['type']>(
      types: readonly Type[],
      listener: (frame: ServerFrameOf<Type>) => unknown,
    ): Unsubscribe {
      return frames.addListener(frame => {
        if (types.some(type => type === frame.type)) {
          scheduler.runInBackground(() =>
            listener(frame as ServerFrameOf<Type>),
          );
        }
      });
    },

    /** Drops the frame when the socket is not connected. */
    sendReceipt(frame: ClientFrameOf<'ack' | 'read'>): void {
      if (isConnected()) {
        writeFrame(frame);
      }
    },

    async sendRequest(
      frame: ClientFrameOf<'send' | 'sync'>,
    ): Promise<ServerFrame> {
      if (!isConnected()) {
        throw new NetworkError('unreachable', frame.type);
      }
      writeFrame(frame);
      if (frame.type === 'send') {
        return pendingRequests.waitForResponse(frame.messageId);
      }
      try {
        return await pendingRequests.waitForResponse(frame.requestId);
      } catch (error) {
        // The server responds to a socket's syncs in order, so every later one would wait behind this one.
        if (error instanceof NetworkError && isConnected()) {
          scheduleReconnection();
        }
        throw error;
      }
    },
  };
}

export type SocketClient = ReturnType<typeof createSocketClient>;
