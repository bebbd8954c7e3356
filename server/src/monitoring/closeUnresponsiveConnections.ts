import type { Socket } from 'node:net';
import type { Pool, PoolClient } from 'pg';

/**
 * Closes a database connection whose query gets no bytes for `timeoutMs`. Connections to an unreachable host
 * would otherwise fill the pool. The driver's `query_timeout` leaves the connection open, inside its transaction.
 */
export function closeUnresponsiveConnections(
  pool: Pool,
  timeoutMs: number,
): void {
  const watchedClients = new WeakSet<PoolClient>();
  pool.on('acquire', client => {
    if (watchedClients.has(client)) {
      return;
    }
    watchedClients.add(client);
    const socket = client.connection.stream as Socket;
    let completedByteCount = socket.bytesWritten;
    client.on('drain', () => (completedByteCount = socket.bytesWritten));
    socket.setTimeout(timeoutMs).on('timeout', () => {
      if (socket.bytesWritten > completedByteCount) {
        const error = new Error(
          `database did not respond: timeoutMs=${timeoutMs}`,
        );
        socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
      }
    });
  });
}
