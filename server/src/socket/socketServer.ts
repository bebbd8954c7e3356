import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  MAX_CLIENT_FRAME_BYTES,
  ProtocolError,
  SOCKET_PATH,
} from '@wardline/protocol';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../context/serverContext';
import { Connection } from './connection';
import type { ConnectionRegistry } from './connectionRegistry';
import {
  createLimitError,
  FrameReceiver,
  type FrameHandlers,
} from './frameReceiver';
import type { RelayCounters } from './relayCounters';
import { createHelloLoaders, openSession } from './socketSessions';

const MAX_BYTES_BEFORE_HELLO = 4096;

/** Accepts WebSockets, and drops those that do not authenticate or stop responding. */
export class SocketServer {
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    // A frame up to this size is rejected with `payload_too_large`; a larger one is not buffered and closes with 1009.
    maxPayload: 2 * MAX_CLIENT_FRAME_BYTES,
  });
  private readonly connections = new Set<Connection>();
  private readonly helloTimers = new Map<Connection, NodeJS.Timeout | number>();
  private readonly handlers: FrameHandlers;
  private heartbeatTimer: NodeJS.Timeout | number | undefined;
  isReceiving = true;

  constructor(
    private readonly context: Pick<
      ServerContext,
      'clock' | 'config' | 'crypto' | 'database' | 'logger'
    >,
    private readonly registry: ConnectionRegistry,
    private readonly counters: RelayCounters,
    handlers: Omit<FrameHandlers, 'openSession'>,
  ) {
    const loaders = createHelloLoaders(context);
    this.handlers = {
      ...handlers,
      openSession: async (connection, frame) => {
        clearTimeout(this.helloTimers.get(connection));
        await openSession(context, loaders, registry, connection, frame);
        this.helloTimers.delete(connection);
        this.updateCounters();
      },
    };
  }

  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.webSocketServer.handleUpgrade(request, stream, head, socket =>
      this.acceptSocket(socket, stream),
    );
  }

  startHeartbeats(): void {
    this.heartbeatTimer = setInterval(
      () => this.checkHeartbeats(),
      this.context.config.limits.socketHeartbeatIntervalMs,
    );
  }

  /** Rejects new sockets and ignores further frames, which devices repeat after reconnecting. */
  stopReceiving(): void {
    this.isReceiving = false;
    this.webSocketServer.close();
    clearInterval(this.heartbeatTimer);
  }

  async closeConnections(): Promise<void> {
    const error = new ProtocolError('unavailable', 'server is shutting down');
    await Promise.all(
      [...this.connections].map(connection => {
        connection.closeWithError(error);
        return new Promise(resolve => connection.socket.once('close', resolve));
      }),
    );
  }

  private acceptSocket(socket: WebSocket, stream: Duplex): void {
    const { limits } = this.context.config;
    const connection = new Connection(socket, stream, limits, this.counters);
    const receiver = new FrameReceiver(this.context, connection, this.handlers);
    this.connections.add(connection);

    socket.on('message', (bytes: Buffer) => {
      if (this.isReceiving && connection.isOpen) {
        this.counters.receivedFrameCount++;
        receiver.receiveFrame(bytes);
      }
    });
    // `ws` has already started to close the socket, with a code for the protocol violation.
    socket.on('error', error =>
      connection.closeWithError(
        new ProtocolError('invalid_request', error.message),
      ),
    );
    socket.on('close', () => this.releaseConnection(connection));
    let unauthenticatedByteCount = 0;
    stream.on('data', (chunk: Buffer) => {
      connection.isAlive = true;
      if (
        !receiver.hasReceivedHello &&
        (unauthenticatedByteCount += chunk.length) > MAX_BYTES_BEFORE_HELLO
      ) {
        connection.closeWithError(
          new ProtocolError(
            'payload_too_large',
            `hello is too large: limit=${MAX_BYTES_BEFORE_HELLO}`,
          ),
        );
        socket.pause();
      }
    });

    if (this.helloTimers.size >= limits.maxUnauthenticatedSockets) {
      connection.closeWithError(
        createLimitError(limits, 'maxUnauthenticatedSockets'),
      );
    } else {
      const closeOnTimeout = () =>
        connection.closeWithError(
          new ProtocolError(
            'request_timeout',
            `no hello within helloTimeoutMs=${limits.helloTimeoutMs}`,
          ),
        );
      this.helloTimers.set(
        connection,
        setTimeout(closeOnTimeout, limits.helloTimeoutMs),
      );
    }
    this.updateCounters();
  }

  private releaseConnection(connection: Connection): void {
    clearTimeout(this.helloTimers.get(connection));
    this.helloTimers.delete(connection);
    this.connections.delete(connection);
    if (connection.session) {
      this.registry.removeConnection(connection.session.userId, connection);
    }
    this.updateCounters();
  }

  private updateCounters(): void {
    this.counters.connectionCount = this.connections.size;
    this.counters.unauthenticatedConnectionCount = this.helloTimers.size;
  }

  private checkHeartbeats(): void {
    for (const connection of this.connections) {
      if (connection.isAlive) {
        connection.isAlive = false;
        connection.socket.ping();
      } else {
        this.counters.deadConnectionCount++;
        connection.socket.terminate();
      }
    }
  }
}
