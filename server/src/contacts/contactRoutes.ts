import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { isAcceptedAtOnce } from './automaticAcceptance';
import { blockUser, unblockUser } from './blockService';
import {
  acceptConnection,
  confirmConnection,
  declineConnection,
  removeConnection,
  requestConnection,
} from './connectionService';
import { listContacts } from './contactService';

export function registerContactRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'listContacts', async ({ session }) => ({
    contacts: await listContacts(context, session.userId),
  }));
  registerRoute(app, context, 'requestConnection', ({ session, input }) =>
    requestConnection(context, session, input.userId),
  );
  registerRoute(app, context, 'acceptConnection', ({ session, input }) =>
    acceptConnection(context, session, input.connectionId),
  );
  registerRoute(app, context, 'confirmConnection', ({ session, input }) =>
    confirmConnection(context, session, input),
  );
  registerRoute(app, context, 'declineConnection', ({ session, input }) =>
    declineConnection(context, session, input.connectionId),
  );
  registerRoute(app, context, 'removeConnection', ({ session, input }) =>
    removeConnection(context, session, input.connectionId),
  );
  registerRoute(
    app,
    context,
    'forecastConnection',
    async ({ session, input }) => ({
      isAcceptedAtOnce: await isAcceptedAtOnce(
        context.database,
        context.clock,
        session.userId,
        input.userId,
      ),
    }),
  );
  registerRoute(app, context, 'blockUser', ({ session, input }) =>
    blockUser(context, session, input.userId),
  );
  registerRoute(app, context, 'unblockUser', ({ session, input }) =>
    unblockUser(context, session, input.userId),
  );
}
