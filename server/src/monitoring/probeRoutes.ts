import { ProtocolError } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { assertStoreWritable, type StoreContext } from '../media/storeMarker';
import type { Relay } from '../relay/createRelay';

export function registerProbeRoutes(
  app: FastifyInstance,
  context: StoreContext & Pick<ServerContext, 'pool'>,
  relay: Relay,
): void {
  async function checkHealth() {
    await context.pool.query('select 1');
    return { status: 'ok' };
  }

  app.get('/health', checkHealth);
  // Separate from `/ready`, because a process without media still relays texts.
  app.get('/health/media', async () => {
    await assertStoreWritable(context);
    return { status: 'ok' };
  });
  // Separate from `/ready`, because a process without NATS signals through PostgreSQL.
  app.get('/health/signals', async () => {
    if (!relay.isSignalBusConnected()) {
      throw new ProtocolError(
        'unavailable',
        'process has no LISTEN connection or cannot reach NATS_URL',
      );
    }
    return { status: 'ok' };
  });
  app.get('/ready', async () => {
    if (!(await relay.isReady())) {
      throw new ProtocolError(
        'unavailable',
        'process is shutting down, has no signal connection or cannot store messages',
      );
    }
    return checkHealth();
  });
}
