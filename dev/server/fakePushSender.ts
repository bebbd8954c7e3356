import type { PushPayload } from '@wardline/protocol';
import type { PushSender } from '../../server/src/push/pushSender';

interface RecordedWake {
  readonly pushToken: string;
  readonly payload: PushPayload;
}

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  readonly wakes: readonly RecordedWake[];
}

export function createFakePushSender(): FakePushSender {
  const wakes: RecordedWake[] = [];
  return {
    wakes,
    async sendWake(pushToken, payload) {
      wakes.push({ pushToken, payload });
    },
  };
}
