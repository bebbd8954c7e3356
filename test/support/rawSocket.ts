import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
  type AlertHint,
  type Cursor,
  PROTOCOL_VERSION,
  ProtocolError,
  type ServerFrame,
  type ServerFrameOf,
  serverFrameSchema,
  SOCKET_PATH,
} from '@wardline/protocol';
import { type ClientOptions, WebSocket } from 'ws';

type FrameType = ServerFrame['type'];

/** A socket without client logic. It records every frame, after validating it against the protocol. */
export class RawSocket {
  readonly frames: ServerFrame[] = [];
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private closeCode: number | undefined;

  private constructor(readonly webSocket: WebSocket) {
    webSocket.on('message', data => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(String(data))));
      this.changes.emit('change');
    });
    webSocket.on('close', code => {
      this.closeCode = code;
      this.changes.emit('change');
    });
  }

  /** Opens a socket without sending `hello`. */
  static async open(
    serverUrl: string,
    options?: ClientOptions,
  ): Promise<RawSocket> {
    const socket = new RawSocket(
      new WebSocket(serverUrl + SOCKET_PATH, options),
    );
    await once(socket.webSocket, 'open');
    return socket;
  }

  /** Resolves after `ready`, or rejects with the server's `ProtocolError`. */
  static async connect(
    serverUrl: string,
    sessionToken: string,
    options?: ClientOptions,
  ): Promise<RawSocket> {
    const socket = await RawSocket.open(serverUrl, options);
    await socket.sendRequest(
      { type: 'hello', protocolVersion: PROTOCOL_VERSION, sessionToken },
      () => true,
    );
    return socket;
  }

  sendFrame(frame: unknown): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  getFrames<Type extends FrameType>(...types: Type[]): ServerFrameOf<Type>[] {
    return this.frames.filter((frame): frame is ServerFrameOf<Type> =>
      types.includes(frame.type as Type),
    );
  }

  /** Resolves to the first matching frame, which may have arrived already. */
  waitForFrame<Type extends FrameType>(
    type: Type,
    isMatch: (frame: ServerFrameOf<Type>) => unknown = () => true,
  ): Promise<ServerFrameOf<Type>> {
    return this.waitUntil(() => this.getFrames(type).find(isMatch));
  }

  /** Evaluates `getResult` after each frame until it is truthy. Rejects when the socket closes first. */
  async waitUntil<Result>(
    getResult: () => Result,
  ): Promise<NonNullable<Result>> {
    for (;;) {
      const result = getResult();
      if (result) {
        return result;
      }
      if (this.closeCode) {
        throw new Error(`socket closed: closeCode=${this.closeCode}`);
      }
      await once(this.changes, 'change');
    }
  }

  /** Resolves to the close code. */
  waitForClose(): Promise<number> {
    return this.waitUntil(() => this.closeCode);
  }

  /** Resolves to the confirmation, or rejects with the server's `ProtocolError`. */
  sendMessage(fields: {
    conversationId: string;
    epoch: number;
    messageId?: string;
    ciphertext?: string;
    quotedMessageId?: string;
    alert?: AlertHint;
  }) {
    const frame = {
      type: 'send',
      messageId: randomUUID(),
      ciphertext: 'AAAA',
      ...fields,
    };
    return this.sendRequest<'message' | 'already_sent'>(
      frame,
      response =>
        ('messageId' in response && response.messageId === frame.messageId) ||
        (response.type === 'error' && response.requestId === frame.messageId),
    );
  }

  requestSync(conversationId: string, cursor: Cursor | null = null) {
    const requestId = randomUUID();
    return this.sendRequest<'sync_page' | 'log_reset'>(
      { type: 'sync', requestId, conversationId, cursor },
      response => 'requestId' in response && response.requestId === requestId,
    );
  }

  async close(): Promise<void> {
    this.webSocket.terminate();
    await this.waitForClose();
  }

  private async sendRequest<Type extends FrameType>(
    frame: unknown,
    isResponse: (response: ServerFrame) => boolean,
  ): Promise<ServerFrameOf<Type>> {
    let checkedCount = this.frames.length;
    this.sendFrame(frame);
    const response = await this.waitUntil(() => {
      const newFrames = this.frames.slice(checkedCount);
      checkedCount = this.frames.length;
      return newFrames.find(isResponse);
    });
    if (response.type === 'error') {
      throw new ProtocolError(response.code, response.message, response);
    }
    return response as ServerFrameOf<Type>;
  }
}
