import type { Unsubscribe } from './system';

/** A hint: the system can miss a change, so no connection attempt may depend on `isOnline`. */
export interface NetworkMonitor {
  isOnline(): boolean;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface HttpRequest {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly body?: string | Uint8Array;
  readonly signal: AbortSignal;
  /** Called as bytes enter the send buffer or are received. `totalByteCount` is 0 when unknown. */
  readonly onProgress?: (
    direction: 'upload' | 'download',
    byteCount: number,
    totalByteCount: number,
  ) => void;
}

export interface HttpResponse {
  readonly status: number;
  readonly body: Uint8Array;
}

export interface SocketHandlers {
  onOpen(): void;
  onFrame(frame: string): void;
  /** Called once, also when the connection could not be opened. */
  onClose(): void;
}

export interface SocketConnection {
  sendFrame(frame: string): void;
  close(): void;
}

export interface Transport {
  /** Resolves for every HTTP status. Rejects on a network error or abort. Nothing is cached. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
}

/**
 * `conversationId` is null when the wake concerns the account, as a connection request does. The process and its
 * timers run until a returned promise settles, for a minute at most.
 */
export type WakeListener = (conversationId: string | null) => unknown;

/** Starts the app without screens. Wakes that arrive in the foreground become one null wake when the app leaves it. */
export interface PushChannel {
  /** Keeps a wake socket open until `unregister`, also after the app has closed. Idempotent. */
  register(wakeToken: string, socketUrl: string): Promise<void>;
  unregister(): Promise<void>;
  onWake(listener: WakeListener): Unsubscribe;
}
