import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 25;

/**
 * Lets requests in flight finish for at most `gracePeriodMs`.
 * Node closes only the connections that are idle when closing starts, and would keep the others alive after their response.
 */
export async function closeApp(
  app: FastifyInstance,
  gracePeriodMs: number,
): Promise<void> {
  const idleTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const graceTimer = setTimeout(
    () => app.server.closeAllConnections(),
    gracePeriodMs,
  );
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  }
}
