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
  registerRoute(
    app,
    context,
    'connectJoinRequesters',
    async ({ session, input }) => {
      await connectJoinRequesters(context, session, input.requestIds);
      return {};
    },
  );
  registerRoute(
    app,
    context,
    'declineJoinRequests',
    async ({ session, input }) => {
      await declineJoinRequests(context, session, input.requestIds);
      return {};
    },
  );
  registerRoute(
    app,
    context,
    'withdrawJoinRequest',
    async ({ session, input }) => {
      await deleteOwnJoinRequest(context, session, input);
      return {};
    },
  );
  registerRoute(
    app,
    context,
    'dismissPlacement',
    async ({ session, input }) => {
      await dismissPlacement(context, session, input.placementId);
      return {};
    },
  );
}
