import { z } from 'zod';
import { MINUTE_MS } from './limits';

export const WAKE_SOCKET_PATH = '/wake';
/** Each heartbeat powers up the device's radio, and mobile networks drop a connection that idles much longer. */
export const WAKE_HEARTBEAT_INTERVAL_MS = 4 * MINUTE_MS;

export const wakeTokenSchema = z.string().regex(/^[\w-]{1,128}$/);

/** The only frame that a device sends. */
export const wakeHelloSchema = z.object({
  type: z.literal('hello'),
  wakeToken: wakeTokenSchema,
});

/** The whole payload of a wake. */
export interface PushPayload {
  readonly title: 'New message';
  /** Null for a connection request, and for a `wakeToken` that is not valid. */
  readonly conversationId: string | null;
}

export type WakeServerFrame =
  | { readonly type: 'ready' | 'heartbeat' }
  | ({ readonly type: 'wake' } & PushPayload);
