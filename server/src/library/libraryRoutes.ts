import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { registerRoute } from '../http/registerRoute';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import {
  acceptLibraryEntry,
  createLibraryEntry,
  deleteLibraryEntry,
  queryLibraryEntries,
} from './libraryService';

export function registerLibraryRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const countRequest = (userId: string) =>
    consumeRateLimit(context, 'libraryRequestsPerMinute', userId);

  registerRoute(
    app,
    context,
    'createLibraryEntry',
    async ({ session, input }) => {
      await consumeRateLimit(context, 'libraryEntriesPerDay', session.userId);
      await createLibraryEntry(context, session, input);
    },
  );
  registerRoute(
    app,
    context,
    'acceptLibraryEntry',
    async ({ session, input }) => {
      await countRequest(session.userId);
      await acceptLibraryEntry(context, session, input);
    },
  );
  registerRoute(
    app,
    context,
    'deleteLibraryEntry',
    async ({ session, input }) => {
      await countRequest(session.userId);
      await deleteLibraryEntry(context, session, input);
    },
  );
  registerRoute(
    app,
    context,
    'queryLibraryEntries',
    async ({ session, input }) => {
      await countRequest(session.userId);
      return queryLibraryEntries(context, session, input);
    },
  );
}
