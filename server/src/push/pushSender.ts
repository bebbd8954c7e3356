import type { PushPayload } from '@wardline/protocol';

/** Delivers a wake to a device that has no open socket. */
export interface PushSender {
  sendWake(pushToken: string, payload: PushPayload): Promise<void>;
}
