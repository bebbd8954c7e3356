import type { PushPayload } from '@wardline/protocol';

/** Delivers wakes to the devices that this process can reach. */
export interface PushSender {
  readonly reachableUserCount: number;
  canReachUser(userId: string): boolean;
  sendWake(userId: string, payload: PushPayload): void;
}

export function createPushPayload(conversationId: string | null): PushPayload {
  return { title: 'New message', conversationId };
}
