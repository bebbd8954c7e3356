import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { SECOND_MS } from '@wardline/protocol';

/** Ample for a proxy that has buffered the body. A slower client gets its response before the body ends. */
const DISCARD_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Reads the rest of a rejected request. Closing a connection with unread data resets it, and a proxy then reports
 * a failed upstream instead of the response. Never rejects.
 */
export async function discardRequestBody(
  request: IncomingMessage,
): Promise<void> {
  request.resume();
  if (!request.complete) {
    await Promise.allSettled([
      finished(request, { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) }),
    ]);
  }
}
