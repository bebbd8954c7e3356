import {
  ProtocolError,
  REQUEST_TIMEOUT_MS,
  type ServerFrame,
} from '@wardline/protocol';
import { NetworkError } from '../runtime/errors';
import type { Scheduler } from '../runtime/scheduler';

export const HELLO_REQUEST_ID = 'hello';

function getResponseRequestId(frame: ServerFrame): string | undefined {
  if (frame.type === 'ready') {
    return HELLO_REQUEST_ID;
  }
  if ('requestId' in frame) {
    return frame.requestId;
  }
  return 'messageId' in frame ? frame.messageId : undefined;
}

/** Matches response frames with their `hello`, `send` and `sync` requests. */
export function createPendingRequests(scheduler: Scheduler) {
  const callbacks = new Map<string, (result: ServerFrame | Error) => void>();
  return {
    waitForResponse(requestId: string): Promise<ServerFrame> {
      return new Promise((resolve, reject) => {
        const cancelTimeout = scheduler.startTimer(
          () =>
            settleRequest(
              new NetworkError(
                'timeout',
                `socket request requestId=${requestId}`,
              ),
            ),
          REQUEST_TIMEOUT_MS,
        );
        function settleRequest(result: ServerFrame | Error): void {
          cancelTimeout();
          callbacks.delete(requestId);
          if (result instanceof Error) {
            reject(result);
          } else {
            resolve(result);
          }
        }
        callbacks.set(requestId, settleRequest);
      });
    },

    handleFrame(frame: ServerFrame): void {
      const requestId = getResponseRequestId(frame);
      if (requestId) {
        callbacks.get(requestId)?.(
          frame.type === 'error'
            ? new ProtocolError(frame.code, frame.message, frame)
            : frame,
        );
      }
    },

    rejectAll(error: Error): void {
      callbacks.forEach(settleRequest => settleRequest(error));
    },
  };
}
