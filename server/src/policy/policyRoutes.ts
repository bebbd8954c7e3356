import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { registerRoute } from '../http/registerRoute';

export function registerPolicyRoutes(
  app: FastifyInstance,
  context: Pick<ServerContext, 'config' | 'database'>,
): void {
  registerRoute(app, context, 'getPolicy', async () => context.config.policy);
}
