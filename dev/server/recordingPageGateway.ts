import type {
  PageGateway,
  PageMessage,
} from '../../server/src/paging/pageGateway';
import type { ServerClock } from '../../server/src/runtime/clock';

export interface DeliveredPage extends PageMessage {
  readonly deliveredAt: number;
}

export interface RecordingPageGateway extends PageGateway {
  /** Oldest first. */
  readonly deliveredPages: readonly DeliveredPage[];
}

export function createRecordingPageGateway(
  clock: ServerClock,
  isVoiceAvailable = true,
): RecordingPageGateway {
  const deliveredPages: DeliveredPage[] = [];
  return {
    isVoiceAvailable,
    deliveredPages,
    async deliverPage(message) {
      deliveredPages.push({ ...message, deliveredAt: clock.getWallTimeMs() });
    },
  };
}
