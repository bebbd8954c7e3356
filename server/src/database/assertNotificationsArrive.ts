import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { escapeIdentifier, type Pool } from 'pg';
import type { ServerConfig } from '../config/serverConfig';

/** A pooler in transaction mode accepts LISTEN but drops the notifications, so other processes' messages and revocations would be missed. */
export async function assertNotificationsArrive({
  pool,
  config,
}: {
  readonly config: ServerConfig;
  readonly pool: Pool;
}): Promise<void> {
  const channel = escapeIdentifier(randomUUID());
  const listener = await pool.connect();
  const signal = AbortSignal.timeout(config.limits.databaseConnectTimeoutMs);
  try {
    await listener.query(`listen ${channel}`);
    await Promise.all([
      once(listener, 'notification', { signal }),
      pool.query(`notify ${channel}`),
    ]);
  } catch (error) {
    throw signal.aborted
      ? new Error(
          'DATABASE_URL is not usable: LISTEN received no notification; a pooler must be in session mode',
        )
      : error;
  } finally {
    listener.release(true);
  }
}
