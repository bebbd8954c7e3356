import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  parseJson,
  type PushPayload,
  wakeHelloSchema,
  type WakeServerFrame,
} from '@wardline/protocol';
import { WebSocket, WebSocketServer } from 'ws';
import { createBatchLoader } from '../cluster/createBatchLoader';
import type { Subscriptions } from '../cluster/subscriptions';
import type { ServerContext } from '../context/serverContext';
import type { RelayCounters } from '../socket/relayCounters';
import { createPushPayload, type PushSender } from './pushSender';
import { findWakeSessions, type WakeSession } from './wakeTokens';

const MAX_HELLO_BYTES = 256;

/** Holds its own state, so that all sockets share their listeners. Most of a deployment's sockets are of this kind. */
class WakeSocket extends WebSocket {
  /** Set once the token is accepted. */
  userId: string | null = null;
  wakeToken = '';
  isAlive = true;

  sendFrame(frame: WakeServerFrame): void {
    this.send(JSON.stringify(frame));
  }

  markAlive(): void {
    this.isAlive = true;
  }
}

/** Without a session the device is woken first, so that the app learns of a revocation or requests a new token. */
function rejectSocket(socket: WakeSocket, session: WakeSession | null): void {
  if (!session) {
    socket.sendFrame({ type: 'wake', ...createPushPayload(null) });
  }
  socket.terminate();
}

/** Holds one wake socket for each user. A newer socket replaces the older. */
export class WakeSocketServer implements PushSender {
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_HELLO_BYTES,
    WebSocket: WakeSocket,
  });
  private readonly socketsByUserId = new Map<string, WakeSocket>();
  private readonly helloTimers = new Map<WakeSocket, NodeJS.Timeout | number>();
  private readonly findSession: (token: string) => Promise<WakeSession | null>;
  private readonly handleClose: (this: WebSocket) => void;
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
    const releaseSocket = this.releaseSocket.bind(this);
    this.handleClose = function () {
      releaseSocket(this as WakeSocket);
    };
  }

  get reachableUserCount(): number {
    return this.socketsByUserId.size;
  }

  canReachUser(userId: string): boolean {
    return this.socketsByUserId.has(userId);
  }

  listUserIds(): string[] {
    return [...this.socketsByUserId.keys()];
  }

  sendWake(userId: string, payload: PushPayload): void {
    this.socketsByUserId.get(userId)?.sendFrame({ type: 'wake', ...payload });
  }

  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.webSocketServer.handleUpgrade(request, stream, head, socket =>
      this.acceptSocket(socket as WakeSocket),
    );
  }

  async closeIfSessionEnded(userId: string): Promise<void> {
    const socket = this.socketsByUserId.get(userId);
    if (socket) {
      const session = await this.findSession(socket.wakeToken);
      if (!session || session.isSuspended) {
        rejectSocket(socket, session);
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
    this.listUserIds().forEach(userId => this.setSocket(userId, null));
  }

  private acceptSocket(socket: WakeSocket): void {
    const { limits } = this.context.config;
    socket.on('error', socket.terminate);
    if (this.helloTimers.size >= limits.maxUnauthenticatedSockets) {
      return socket.terminate();
    }
    this.heartbeatTimer ??= setInterval(
      this.checkHeartbeats.bind(this),
      limits.wakeHeartbeatIntervalMs,
    );
    this.helloTimers.set(
      socket,
      setTimeout(() => socket.terminate(), limits.helloTimeoutMs),
    );
    socket.on('pong', socket.markAlive).on('close', this.handleClose);
    socket.once('message', (bytes: Buffer) =>
      this.authenticateSocket(socket, bytes).catch(error => {
        this.context.logger.warn({ err: error }, 'wake hello failed');
        socket.terminate();
      }),
    );
  }

  private async authenticateSocket(
    socket: WakeSocket,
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
    socket.userId = userId;
    socket.wakeToken = hello.wakeToken;
    await this.subscriptions.addSocket(userId);
    if (socket.readyState === socket.OPEN) {
      this.clearHelloTimer(socket);
      socket.sendFrame({ type: 'ready' });
      this.setSocket(userId, socket);
      // A session that ended during the first read was signalled before the registration.
      await this.closeIfSessionEnded(userId);
    }
  }

  private releaseSocket(socket: WakeSocket): void {
    const { userId } = socket;
    this.clearHelloTimer(socket);
    if (userId) {
      this.subscriptions.removeSocket(userId);
      if (this.socketsByUserId.get(userId) === socket) {
        this.setSocket(userId, null);
      }
    }
  }

  private clearHelloTimer(socket: WakeSocket): void {
    clearTimeout(this.helloTimers.get(socket));
    this.helloTimers.delete(socket);
  }

  private setSocket(userId: string, socket: WakeSocket | null): void {
    this.socketsByUserId.get(userId)?.terminate();
    if (socket) {
      this.socketsByUserId.set(userId, socket);
    } else {
      this.socketsByUserId.delete(userId);
    }
    this.counters.wakeConnectionCount = this.reachableUserCount;
    this.onChange(userId);
  }

  private checkHeartbeats(): void {
    for (const socket of this.socketsByUserId.values()) {
      if (socket.isAlive) {
        socket.isAlive = false;
        socket.ping();
        // WebSocket clients respond to a ping without reporting it.
        socket.sendFrame({ type: 'heartbeat' });
      } else {
        socket.terminate();
      }
    }
  }
}
