import type { Duplex } from 'node:stream';
import {
  type ProtocolError,
  SECOND_MS,
  type ServerFrame,
  type ServerFrameOf,
} from '@wardline/protocol';
import { WebSocket } from 'ws';
import type { Limits } from '../config/limits';
import type { Device } from '../conversations/memberships';
import type { Session } from '../users/sessions';
import { encodeFrame, joinFrames } from './encodeFrame';
import type { RelayCounters } from './relayCounters';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;

/** A frame that is waiting for the database. Exactly one of its methods is called, once. */
export interface SocketRequest<Frame> {
  readonly frame: Frame;
  readonly device: Device;
  finish(response?: ServerFrame): void;
  reject(error: ProtocolError): void;
}

/** The sending side of one WebSocket. */
export class Connection {
  private static unflushedConnections: Connection[] = [];

  /** Set once authenticated. */
  session: Session | null = null;
  /** Whether the peer has sent any byte since the last heartbeat. */
  isAlive = true;
  /** Frames pushed before `ready`, which must be the first. Null once it is sent. */
  private heldFrames: Buffer[] | null = [];
  /** The frames of this tick, which one system call writes. */
  private unflushedFrames: Buffer[] | null = null;
  private isClosing = false;

  constructor(
    readonly socket: WebSocket,
    private readonly stream: Duplex,
    private readonly limits: Limits,
    private readonly counters: RelayCounters,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  get isReady(): boolean {
    return this.heldFrames === null;
  }

  sendReady(frame: ServerFrameOf<'ready'>): void {
    const frames = [encodeFrame(frame), ...(this.heldFrames ?? [])];
    this.heldFrames = null;
    this.counters.sentFrameCount++;
    frames.forEach(bytes => this.writeBytes(bytes));
  }

  sendFrame(frame: ServerFrame): void {
    this.sendBytes(encodeFrame(frame));
  }

  /** `bytes` joins `frameCount` results of `encodeFrame`. */
  sendBytes(bytes: Buffer, frameCount = 1): void {
    this.counters.sentFrameCount += frameCount;
    if (this.heldFrames) {
      this.heldFrames.push(bytes);
    } else {
      this.writeBytes(bytes);
    }
  }

  sendError({ code, details }: ProtocolError, requestId?: string): void {
    const { rejectionCounts } = this.counters;
    rejectionCounts.set(code, (rejectionCounts.get(code) ?? 0) + 1);
    this.counters.sentFrameCount++;
    this.writeBytes(encodeFrame({ type: 'error', requestId, ...details }));
  }

  closeWithError(error: ProtocolError): void {
    if (this.isClosing || this.socket.readyState === WebSocket.CLOSED) {
      return;
    }
    this.isClosing = true;
    this.sendError(error);
    this.flushFrames();
    this.socket.close(
      error.code === 'unavailable'
        ? CLOSE_CODE_TRY_AGAIN_LATER
        : CLOSE_CODE_POLICY_VIOLATION,
      error.code,
    );
    const timer = setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS);
    this.socket.once('close', () => clearTimeout(timer));
  }

  /** Resolves when the kernel has accepted the buffered frames, or the socket has closed. */
  async waitForDrain(): Promise<void> {
    const { stream } = this;
    this.flushFrames();
    if (stream.writableNeedDrain) {
      const { promise, resolve } = Promise.withResolvers();
      stream.on('drain', resolve).on('close', resolve);
      await promise;
      stream.off('drain', resolve).off('close', resolve);
    }
  }

  private static flushConnections(): void {
    const connections = Connection.unflushedConnections;
    Connection.unflushedConnections = [];
    connections.forEach(connection => connection.flushFrames());
  }

  private writeBytes(bytes: Buffer): void {
    if (this.unflushedFrames) {
      this.unflushedFrames.push(bytes);
    } else {
      this.unflushedFrames = [bytes];
      if (Connection.unflushedConnections.push(this) === 1) {
        process.nextTick(Connection.flushConnections);
      }
    }
  }

  private flushFrames(): void {
    const frames = this.unflushedFrames;
    this.unflushedFrames = null;
    if (!frames || !this.isOpen) {
      return;
    }
    if (this.stream.writableLength > this.limits.maxSocketBufferBytes) {
      // The log has every event, so the device catches up when it reconnects.
      this.counters.slowReaderCount++;
      this.socket.terminate();
    } else {
      // Without compression `ws` queues nothing, so its control frames cannot interleave with these bytes.
      this.stream.write(joinFrames(frames));
    }
  }
}
