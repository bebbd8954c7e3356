import { EventEmitter, once } from 'node:events';
import type {
  CodeDelivery,
  CodeMessage,
} from '../../server/src/codeDelivery/codeDelivery';
import type { ServerClock } from '../../server/src/runtime/clock';

const WAIT_TIMEOUT_MS = 60_000;

export interface DeliveredCode extends CodeMessage {
  readonly deliveredAt: number;
}

export interface RecordingCodeDelivery extends CodeDelivery {
  /** Oldest first. */
  readonly deliveredCodes: readonly DeliveredCode[];
  /** Waits for a code that no earlier call has seen, and returns the number's newest one. */
  waitForCode(phone: string): Promise<string>;
}

export function createRecordingCodeDelivery(
  clock: ServerClock,
  isVoiceAvailable = true,
): RecordingCodeDelivery {
  const deliveredCodes: DeliveredCode[] = [];
  const unreadCodeByPhone = new Map<string, string>();
  // Any number of registrations can wait at once, and each wait times out.
  const deliveryEvents = new EventEmitter().setMaxListeners(0);
  return {
    isVoiceAvailable,
    deliveredCodes,
    async deliverCode(message) {
      deliveredCodes.push({ ...message, deliveredAt: clock.getWallTimeMs() });
      if (!deliveryEvents.emit(message.phone, message.code)) {
        unreadCodeByPhone.set(message.phone, message.code);
      }
    },
    async waitForCode(phone) {
      const unreadCode = unreadCodeByPhone.get(phone);
      if (unreadCode) {
        unreadCodeByPhone.delete(phone);
        return unreadCode;
      }
      const [code] = await once(deliveryEvents, phone, {
        signal: AbortSignal.timeout(WAIT_TIMEOUT_MS),
      }).catch(() => {
        throw new Error(`no code was delivered: timeoutMs=${WAIT_TIMEOUT_MS}`);
      });
      return code;
    },
  };
}
