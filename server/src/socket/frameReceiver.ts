import {
  type ClientFrame,
  type ClientFrameOf,
  clientFrameSchema,
  idSchema,
  MAX_CLIENT_FRAME_BYTES,
  parseInput,
  parseJson,
  ProtocolError,
  SECOND_MS,
} from '@wardline/protocol';
import { z } from 'zod';
import type { Limits } from '../config/limits';
import type { ServerContext } from '../context/serverContext';
import type { Device } from '../conversations/memberships';
import { toProtocolError } from '../http/toProtocolError';
import { syncConversation } from '../sync/syncConversation';
import type { Connection, SocketRequest } from './connection';

const compiledFrameSchema = z.compile(clientFrameSchema, { strict: true });

export interface FrameHandlers {
  openSession(
    connection: Connection,
    frame: ClientFrameOf<'hello'>,
  ): Promise<void>;
  enqueueSend(request: SocketRequest<ClientFrameOf<'send'>>): void;
  enqueueReceipt(request: SocketRequest<ClientFrameOf<'ack' | 'read'>>): void;
}

export function createLimitError(
  limits: Limits,
  name: keyof Limits,
  retryAfterMs = SECOND_MS,
): ProtocolError {
  return new ProtocolError(
    'rate_limited',
    `limit exceeded: ${name}=${limits[name]}`,
    { retryAfterMs },
  );
}

/** Works on a frame that failed validation too. */
function findRequestId(frame: unknown): string | undefined {
  const { type, messageId, requestId }: Record<string, unknown> = Object(frame);
  return idSchema.safeParse(type === 'send' ? messageId : requestId).data;
}

/** The receiving side of one WebSocket: validates, limits and dispatches its frames. */
export class FrameReceiver {
  hasReceivedHello = false;
  private windowEndTimeMs = 0;
  private windowCounts = { framesPerSecond: 0, sendsPerSecond: 0 };
  private pendingByteCount = 0;
  private lastSync: Promise<void> | undefined;

  constructor(
    private readonly context: Pick<
      ServerContext,
      'clock' | 'config' | 'crypto' | 'database' | 'logger'
    >,
    private readonly connection: Connection,
    private readonly handlers: FrameHandlers,
  ) {}

  receiveFrame(bytes: Buffer): void {
    const input = parseJson(bytes.toString());
    try {
      this.countRate('framesPerSecond');
      if (bytes.length > MAX_CLIENT_FRAME_BYTES) {
        throw new ProtocolError(
          'payload_too_large',
          `frame is too large: byteCount=${bytes.length} limit=${MAX_CLIENT_FRAME_BYTES}`,
        );
      }
      this.dispatchFrame(parseInput(compiledFrameSchema, input), bytes.length);
    } catch (error) {
      if (this.hasReceivedHello) {
        this.connection.sendError(
          this.reportError(error),
          findRequestId(input),
        );
      } else {
        this.connection.closeWithError(this.reportError(error));
      }
    }
  }

  private dispatchFrame(frame: ClientFrame, byteCount: number): void {
    const { connection, handlers } = this;
    if (frame.type === 'hello' && !this.hasReceivedHello) {
      this.hasReceivedHello = true;
      handlers
        .openSession(connection, frame)
        .catch(error => connection.closeWithError(this.reportError(error)));
      return;
    }
    const { session } = connection;
    if (!session || !connection.isReady) {
      throw new ProtocolError(
        'unauthenticated',
        `frame precedes hello and ready: type=${frame.type}`,
      );
    }
    switch (frame.type) {
      case 'hello':
        throw new ProtocolError(
          'invalid_state',
          'type: hello is valid only as the first frame',
        );
      case 'ping':
        return connection.sendFrame({
          type: 'pong',
          serverTime: this.context.clock.getWallTimeMs(),
        });
      case 'send':
        this.countRate('sendsPerSecond');
        return handlers.enqueueSend(
          this.createRequest(frame, session, byteCount),
        );
      case 'ack':
      case 'read':
        return handlers.enqueueReceipt(
          this.createRequest(frame, session, byteCount),
        );
      case 'sync':
        this.lastSync = this.respondToSync(
          this.createRequest(frame, session, byteCount),
          this.lastSync,
        );
    }
  }

  /** One page at a time, at the pace of the reader, so that many requests cannot fill the pool or the buffer. */
  private async respondToSync(
    request: SocketRequest<ClientFrameOf<'sync'>>,
    previousSync: Promise<void> | undefined,
  ): Promise<void> {
    await previousSync;
    await this.connection.waitForDrain();
    try {
      request.finish(
        this.connection.isOpen
          ? await syncConversation(this.context, request.device, request.frame)
          : undefined,
      );
    } catch (error) {
      request.reject(this.reportError(error));
    }
  }

  private createRequest<Frame>(
    frame: Frame,
    device: Device,
    byteCount: number,
  ): SocketRequest<Frame> {
    const { limits } = this.context.config;
    if (this.pendingByteCount > limits.maxPendingFrameBytes) {
      throw createLimitError(limits, 'maxPendingFrameBytes');
    }
    this.pendingByteCount += byteCount;
    return {
      frame,
      device,
      finish: response => {
        this.pendingByteCount -= byteCount;
        if (response) {
          this.connection.sendFrame(response);
        }
      },
      reject: error => {
        this.pendingByteCount -= byteCount;
        this.connection.sendError(error, findRequestId(frame));
      },
    };
  }

  private countRate(name: keyof typeof this.windowCounts): void {
    const { limits } = this.context.config;
    const timeMs = performance.now();
    if (timeMs >= this.windowEndTimeMs) {
      this.windowEndTimeMs = timeMs + SECOND_MS;
      this.windowCounts = { framesPerSecond: 0, sendsPerSecond: 0 };
    }
    if (++this.windowCounts[name] > limits[name]) {
      throw createLimitError(
        limits,
        name,
        Math.ceil(this.windowEndTimeMs - timeMs),
      );
    }
  }

  private reportError(error: unknown): ProtocolError {
    if (!(error instanceof ProtocolError)) {
      this.context.logger.error({ err: error }, 'frame failed');
    }
    return toProtocolError(error);
  }
}
