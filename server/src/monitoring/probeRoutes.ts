import { ProtocolError } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { prepareMediaDirectory } from '../media/mediaFiles';
import type { Relay } from '../relay/createRelay';

export function registerProbeRoutes(
  app: FastifyInstance,
  { pool, config }: Pick<ServerContext, 'config' | 'pool'>,
  relay: Relay,
): void {
  async function checkHealth() {
    await pool.query('select 1');
    return { status: 'ok' };
  }

  app.get('/health', checkHealth);
  app.get('/ready', async () => {
    if (!(await relay.isReady())) {
      throw new ProtocolError(
        'unavailable',
        'process is shutting down, has no signal connection or cannot store messages',
      );
    }
    await prepareMediaDirectory(config.mediaDirectory).catch(error => {
      throw new ProtocolError('unavailable', error.message);
    });
    return checkHealth();
  });
}
