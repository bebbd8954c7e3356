import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  parseJson,
  type PushPayload,
  wakeHelloSchema,
  type WakeServerFrame,
} from '@wardline/protocol';
import { type WebSocket, WebSocketServer } from 'ws';
import { createBatchLoader } from '../cluster/createBatchLoader';
import type { Subscriptions } from '../cluster/subscriptions';
import type { ServerContext } from '../context/serverContext';
import type { RelayCounters } from '../socket/relayCounters';
import { createPushPayload, type PushSender } from './pushSender';
import { findWakeSessions, type WakeSession } from './wakeTokens';

const MAX_HELLO_BYTES = 256;

interface WakeConnection {
  readonly socket: WebSocket;
  readonly wakeToken: string;
  isAlive: boolean;
}

function sendFrame(socket: WebSocket, frame: WakeServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** Without a session the device is woken first, so that the app learns of a revocation or requests a new token. */
function rejectSocket(socket: WebSocket, session: WakeSession | null): void {
  if (!session) {
    sendFrame(socket, { type: 'wake', ...createPushPayload(null) });
  }
  socket.terminate();
}

/** Holds one wake socket for each user. A newer socket replaces the older. */
export class WakeSocketServer implements PushSender {
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_HELLO_BYTES,
  });
  private readonly connectionsByUserId = new Map<string, WakeConnection>();
  private readonly helloTimers = new Map<WebSocket, NodeJS.Timeout | number>();
  private readonly findSession: (token: string) => Promise<WakeSession | null>;
  private heartbeatTimer: NodeJS.Timeout | number | undefined;

  constructor(
    private readonly context: Pick<
      ServerContext,
      'config' | 'database' | 'logger'
    >,
    private readonly counters: RelayCounters,
    private readonly subscriptions: Subscriptions,
    private readonly onChange: (userId: string) => void,
  ) {
    this.findSession = createBatchLoader(
      'wake sessions',
      context.logger,
      wakeTokens => findWakeSessions(context.database, wakeTokens),
    );
  }

  get reachableUserCount(): number {
    return this.connectionsByUserId.size;
  }

  canReachUser(userId: string): boolean {
    return this.connectionsByUserId.has(userId);
  }

  listUserIds(): string[] {
    return [...this.connectionsByUserId.keys()];
  }

  sendWake(userId: string, payload: PushPayload): void {
    const connection = this.connectionsByUserId.get(userId);
    if (connection) {
      sendFrame(connection.socket, { type: 'wake', ...payload });
    }
  }

  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.webSocketServer.handleUpgrade(request, stream, head, socket =>
      this.acceptSocket(socket),
    );
  }

  async closeIfSessionEnded(userId: string): Promise<void> {
    const connection = this.connectionsByUserId.get(userId);
    if (connection) {
      const session = await this.findSession(connection.wakeToken);
      if (!session || session.isSuspended) {
        rejectSocket(connection.socket, session);
      }
    }
  }

  close(): void {
    this.webSocketServer.close();
    clearInterval(this.heartbeatTimer);
    this.helloTimers.keys().forEach(socket => socket.terminate());
    this.closeConnections();
  }

  closeConnections(): void {
    this.listUserIds().forEach(userId => this.setConnection(userId, null));
  }

  private acceptSocket(socket: WebSocket): void {
    const { limits } = this.context.config;
    const terminateSocket = () => socket.terminate();
    socket.on('error', terminateSocket);
    if (this.helloTimers.size >= limits.maxUnauthenticatedSockets) {
      return terminateSocket();
    }
    this.heartbeatTimer ??= setInterval(
      () => this.checkHeartbeats(),
      limits.wakeHeartbeatIntervalMs,
    );
    this.helloTimers.set(
      socket,
      setTimeout(terminateSocket, limits.helloTimeoutMs),
    );
    socket.on('close', () => this.clearHelloTimer(socket));
    socket.once('message', (bytes: Buffer) =>
      this.authenticateSocket(socket, bytes).catch(error => {
        this.context.logger.warn({ err: error }, 'wake hello failed');
        terminateSocket();
      }),
    );
  }

  private async authenticateSocket(
    socket: WebSocket,
    bytes: Buffer,
  ): Promise<void> {
    const hello = wakeHelloSchema.safeParse(parseJson(bytes.toString())).data;
    if (!hello) {
      return socket.terminate();
    }
    const session = await this.findSession(hello.wakeToken);
    if (!session || session.isSuspended || socket.readyState !== socket.OPEN) {
      return rejectSocket(socket, session);
    }
    const { userId } = session;
    const connection = { socket, wakeToken: hello.wakeToken, isAlive: true };
    socket.on('pong', () => (connection.isAlive = true));
    socket.on('close', () => {
      this.subscriptions.removeSocket(userId);
      if (this.connectionsByUserId.get(userId) === connection) {
        this.setConnection(userId, null);
      }
    });
    await this.subscriptions.addSocket(userId);
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    this.clearHelloTimer(socket);
    sendFrame(socket, { type: 'ready' });
    this.setConnection(userId, connection);
    // A session that ended during the first read was signalled before the registration.
    await this.closeIfSessionEnded(userId);
  }

  private clearHelloTimer(socket: WebSocket): void {
    clearTimeout(this.helloTimers.get(socket));
    this.helloTimers.delete(socket);
  }

  private setConnection(
    userId: string,
    connection: WakeConnection | null,
  ): void {
    this.connectionsByUserId.get(userId)?.socket.terminate();
    if (connection) {
      this.connectionsByUserId.set(userId, connection);
    } else {
      this.connectionsByUserId.delete(userId);
    }
    this.counters.wakeConnectionCount = this.reachableUserCount;
    this.onChange(userId);
  }

  private checkHeartbeats(): void {
    for (const connection of this.connectionsByUserId.values()) {
      if (connection.isAlive) {
        connection.isAlive = false;
        connection.socket.ping();
        // WebSocket clients respond to a ping without reporting it.
        sendFrame(connection.socket, { type: 'heartbeat' });
      } else {
        connection.socket.terminate();
      }
    }
  }
}
