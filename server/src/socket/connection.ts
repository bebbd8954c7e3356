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
import type { RelayCounters } from './relayCounters';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;
const TEXT_FRAME = { binary: false };

/** A frame that is waiting for the database. Exactly one of its methods is called, once. */
export interface SocketRequest<Frame> {
  readonly frame: Frame;
  readonly device: Device;
  finish(response?: ServerFrame): void;
  reject(error: ProtocolError): void;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

function uncorkStream(stream: Duplex): void {
  stream.uncork();
}

/** The sending side of one WebSocket. */
export class Connection {
  /** Set once authenticated. */
  session: Session | null = null;
  /** Whether the peer has sent any byte since the last heartbeat. */
  isAlive = true;
  /** Frames pushed before `ready`, which must be the first. Null once it is sent. */
  private heldFrames: Buffer[] | null = [];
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
    frames.forEach(bytes => this.writeBytes(bytes));
  }

  sendFrame(frame: ServerFrame): void {
    this.sendBytes(encodeFrame(frame));
  }

  sendBytes(bytes: Buffer): void {
    if (this.heldFrames) {
      this.heldFrames.push(bytes);
    } else {
      this.writeBytes(bytes);
    }
  }

  sendError({ code, details }: ProtocolError, requestId?: string): void {
    const { rejectionCounts } = this.counters;
    rejectionCounts.set(code, (rejectionCounts.get(code) ?? 0) + 1);
    this.writeBytes(encodeFrame({ type: 'error', requestId, ...details }));
  }

  closeWithError(error: ProtocolError): void {
    if (this.isClosing || this.socket.readyState === WebSocket.CLOSED) {
      return;
    }
    this.isClosing = true;
    this.sendError(error);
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
    if (stream.writableNeedDrain) {
      const { promise, resolve } = Promise.withResolvers();
      stream.on('drain', resolve).on('close', resolve);
      await promise;
      stream.off('drain', resolve).off('close', resolve);
    }
  }

  private writeBytes(bytes: Buffer): void {
    if (!this.isOpen) {
      return;
    }
    if (this.stream.writableLength > this.limits.maxSocketBufferBytes) {
      // The log has every event, so the device catches up when it reconnects.
      this.counters.slowReaderCount++;
      this.socket.terminate();
      return;
    }
    // One system call writes all frames of this tick.
    if (!this.stream.writableCorked) {
      this.stream.cork();
      process.nextTick(uncorkStream, this.stream);
    }
    this.counters.sentFrameCount++;
    this.socket.send(bytes, TEXT_FRAME);
  }
}
