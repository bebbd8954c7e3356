import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { registerRoute } from '../http/registerRoute';
import { searchDirectory } from './directoryService';

export function registerDirectoryRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(app, context, 'searchDirectory', ({ session, input }) =>
    searchDirectory(context, session.userId, input),
  );
}
