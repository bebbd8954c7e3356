import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import {
  connectJoinRequesters,
  declineJoinRequests,
  deleteOwnJoinRequest,
  listJoinRequests,
  listOwnJoinRequests,
} from './joinRequestService';
import { dismissPlacement, listPlacements } from './placementService';

export function registerJoinRequestRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'listJoinRequests', async ({ session }) => ({
    requests: await listJoinRequests(context, session.userId),
    ownRequests: await listOwnJoinRequests(context, session.userId),
    ...(await listPlacements(context, session.userId)),
  }));
  registerRoute(app, context, 'connectJoinRequesters', ({ session, input }) =>
    connectJoinRequesters(context, session, input.requestIds),
  );
  registerRoute(app, context, 'declineJoinRequests', ({ session, input }) =>
    declineJoinRequests(context, session, input.requestIds),
  );
  registerRoute(app, context, 'withdrawJoinRequest', ({ session, input }) =>
    deleteOwnJoinRequest(context, session, input),
  );
  registerRoute(app, context, 'dismissPlacement', ({ session, input }) =>
    dismissPlacement(context, session, input.placementId),
  );
}
